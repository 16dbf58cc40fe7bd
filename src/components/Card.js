import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Touchable} from './Touchable.js';

/** A raised card, which is a button when given `onPress`. `flush` drops the padding, for a card of rows. */
export function Card({tone = 'plain', flush, style, ...props}) {
  const {colors, tones, shadows} = useTheme();
  const Surface = props.onPress ? Touchable : View;
  const look = {backgroundColor: tones[tone].ground, borderColor: colors.outlineVariant, boxShadow: shadows.card};
  return <Surface style={[styles.card, look, !flush && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: 16, borderWidth: 1},
  padded: {padding: 16, gap: 8},
});
