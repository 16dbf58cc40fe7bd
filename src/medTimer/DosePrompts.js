import {useTranslation} from 'react-i18next';
import {Notice} from '../components/Notice.js';
import {useFromClock} from '../services/useFromClock.js';
import {Countdown} from './Countdown.js';
import {missedTimes, openReassessments} from './doses.js';
import {useDayAndTime} from './useDayAndTime.js';

function ReassessPrompt({reassessAt, onClear}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  const isDue = useFromClock((now) => now >= reassessAt);
  return (
    <Notice
      tone={isDue ? 'caution' : 'muted'}
      icon="stethoscope"
      title={isDue ? t('medTimer.reassess.due') : t('medTimer.reassess.coming')}
      text={
        <>
          {dayAndTime(reassessAt)} · <Countdown to={reassessAt} variant="small" />
        </>
      }
      action={{label: t('medTimer.reassess.clear'), onPress: onClear}}
    />
  );
}

function MissedPrompt({times, onClear}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  return (
    <Notice
      tone="caution"
      title={t('medTimer.missed.title')}
      text={t('medTimer.missed.text', {
        count: times.length,
        first: dayAndTime(times[0]),
        last: dayAndTime(times.at(-1)),
      })}
      action={{label: t('common.clear'), onPress: onClear}}
    />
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
