import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** One choice that she taps instead of typing. Its `role` is 'radio', 'checkbox' or 'button'. */
export function Tile({label, detail, checked, role = 'radio', style, ...props}) {
  const {colors} = useTheme();
  const look = checked
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.outline};
  const ink = checked && {color: colors.onPrimary};

  return (
    <Touchable role={role} aria-checked={checked} style={[styles.tile, look, style]} {...props}>
      <Text variant="strong" align="center" style={ink}>
        {label}
      </Text>
      {detail && (
        <Text variant="small" tone="muted" align="center" style={ink}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {maxWidth: '100%', borderRadius: 12, borderWidth: 1, paddingHorizontal: 14, paddingVertical: 6},
});
