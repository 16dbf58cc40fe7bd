import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Icon} from './Icon.js';
import {Row} from './Layout.js';
import {Text} from './Text.js';

/** A flag. It always has words, so that colour never carries the meaning alone. */
export function Badge({label, icon, tone = 'muted'}) {
  const {tones} = useTheme();
  return (
    <Row gap={4} style={[styles.badge, {backgroundColor: tones[tone].ground}]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {maxWidth: '100%', borderRadius: 8, paddingHorizontal: 8, paddingVertical: 3},
  label: {flexShrink: 1},
});
