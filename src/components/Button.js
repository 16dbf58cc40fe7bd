import {StyleSheet} from 'react-native';
import {ActivityIndicator, useTheme} from 'react-native-paper';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** A pill button whose label wraps under large text. `kind` is 'filled' (a screen's main action), 'outlined' or 'text'. */
export function Button({label, icon, kind = 'filled', loading, disabled, style, ...props}) {
  const {colors} = useTheme();
  const color = kind === 'filled' ? colors.onPrimary : colors.primary;
  const ground = {
    filled: {backgroundColor: colors.primary},
    outlined: {borderWidth: 1, borderColor: colors.outline},
    text: {paddingHorizontal: 12},
  }[kind];

  return (
    <Touchable aria-label={label} disabled={disabled || loading} style={[styles.pill, ground, style]} {...props}>
      {loading && <ActivityIndicator size={18} color={color} />}
      {icon && !loading && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" align="center" style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 24,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  label: {flexShrink: 1},
});
