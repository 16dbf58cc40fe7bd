import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Button} from './Button.js';
import {Icon} from './Icon.js';
import {Column} from './Layout.js';
import {Text} from './Text.js';

/** Fills a screen that has nothing to show, and says what to do next. `action` is a {label, onPress}. */
export function EmptyState({icon, title, text, action, children}) {
  const {tones} = useTheme();
  return (
    <Column gap={12} style={styles.centred}>
      <View style={[styles.disc, {backgroundColor: tones.action.ground}]}>
        <Icon name={icon} size={40} tone="action" />
      </View>
      {title && (
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
      )}
      <Text tone="muted" align="center">
        {text}
      </Text>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16},
  disc: {borderRadius: 40, padding: 20},
});
