import {StyleSheet} from 'react-native';
import {Icon} from './Icon.js';
import {Column} from './Layout.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

export function CheckRow({label, detail, checked, onChange, style}) {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={[styles.row, style]}>
      <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={checked ? 'action' : 'muted'} />
      <Column fill gap={0}>
        <Text>{label}</Text>
        {detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8},
});
