import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Button} from './Button.js';
import {Icon} from './Icon.js';
import {Column, Row} from './Layout.js';
import {Text} from './Text.js';

const ICONS = {
  muted: 'information-outline',
  action: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  critical: 'alert-octagon',
};

/** A message that stays on the screen. `action` is the {label, onPress} of what to do about it. */
export function Notice({text, title, tone = 'muted', icon = ICONS[tone], action}) {
  const {tones} = useTheme();
  const isAlert = tone === 'caution' || tone === 'critical';
  return (
    <Row role={isAlert ? 'alert' : undefined} style={[styles.notice, {backgroundColor: tones[tone].ground}]}>
      <Icon name={icon} size={20} tone={tone} />
      <Column fill gap={4}>
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{text}</Text>
        {action && <Button kind="outlined" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {alignItems: 'flex-start', borderRadius: 12, padding: 12},
  action: {alignSelf: 'flex-start', marginTop: 4},
});
