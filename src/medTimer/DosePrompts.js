import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Button} from '../components/Button.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useDayAndTime} from '../components/useDayAndTime.js';
import {useFromClock} from '../services/useFromClock.js';
import {Countdown} from './Countdown.js';
import {missedTimes, openReassessments} from './doses.js';

function Prompt({tone, title, action, children}) {
  const {tones} = useTheme();
  return (
    <Row wrap gap={0} style={[styles.prompt, {backgroundColor: tones[tone].ground}]}>
      <Column gap={0} style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        <Text variant="small">{children}</Text>
      </Column>
      <Button kind="text" {...action} />
    </Row>
  );
}

function ReassessPrompt({reassessAt, onClear}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  const isDue = useFromClock((now) => now >= reassessAt);
  return (
    <Prompt
      tone={isDue ? 'caution' : 'muted'}
      title={isDue ? t('medTimer.reassess.due') : t('medTimer.reassess.coming')}
      action={{icon: 'check', label: t('common.done'), 'aria-label': t('medTimer.reassess.clear'), onPress: onClear}}
    >
      {dayAndTime(reassessAt)} · <Countdown to={reassessAt} variant="small" />
    </Prompt>
  );
}

function MissedPrompt({times, onClear}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  return (
    <Prompt tone="caution" title={t('medTimer.missed.title')} action={{label: t('common.clear'), onPress: onClear}}>
      {t('medTimer.missed.text', {count: times.length, first: dayAndTime(times[0]), last: dayAndTime(times.at(-1))})}
    </Prompt>
  );
}

/** What stays on a dose until she clears it. */
export function DosePrompts({dose, actions}) {
  const missed = missedTimes(dose);
  return (
    <>
      {openReassessments(dose).map((given) => (
        <ReassessPrompt
          key={given.givenAt}
          reassessAt={given.reassessAt}
          onClear={() => actions.clearReassessment(given)}
        />
      ))}
      {missed.length > 0 && <MissedPrompt times={missed} onClear={actions.clearMissed} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {justifyContent: 'flex-end', borderRadius: 12, paddingLeft: 12, paddingVertical: 6},
  words: {flexGrow: 1, flexBasis: 140},
});
