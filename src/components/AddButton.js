import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from './Button.js';

const MARGIN = 16;

/** The floating button that adds to a list. */
export function AddButton({label, onPress}) {
  const {shadows} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Button
      icon="plus"
      label={label}
      onPress={onPress}
      style={[styles.floating, {bottom: insets.bottom + MARGIN, boxShadow: shadows.floating}]}
    />
  );
}

const styles = StyleSheet.create({
  floating: {position: 'absolute', right: MARGIN, minHeight: 56, borderRadius: 28},
});
