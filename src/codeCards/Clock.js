import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useNow} from '../services/useNow.js';

// Well under a second, so that a late tick never makes the seconds skip.
export const TICK_MS = 250;

/** Shows the {label, time, isDue} from `read(now)`. It keeps its own time, so a tick redraws nothing else. */
export function Clock({read}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {label, time, isDue} = read(useNow(TICK_MS));
  const tone = isDue ? 'critical' : 'muted';

  return (
    <Column
      gap={0}
      accessible
      role="timer"
      aria-label={t('codeCards.clock.reading', {label, time})}
      style={[styles.clock, {backgroundColor: tones[tone].ground}]}
    >
      <Text variant="label" tone={tone} align="center">
        {label}
      </Text>
      <Text role="none" variant="heading" tone={isDue ? 'critical' : 'plain'} align="center" style={styles.time}>
        {time}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  clock: {flexGrow: 1, flexShrink: 1, minWidth: 76, borderRadius: 12, padding: 6},
  time: {fontVariant: ['tabular-nums']},
});
