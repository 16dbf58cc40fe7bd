import {useTranslation} from 'react-i18next';
import {HOUR_MS, MINUTE_MS} from '../../../common/time.js';
import choices from '../../../json/medTimer.json' with {type: 'json'};
import {dayAndTime} from '../../components/dayAndTime.js';
import {TileChoice} from '../../components/TileChoice.js';
import {DoseTimeField} from './DoseTimeField.js';
import {DurationField} from './DurationField.js';
import {SetTimesField} from './SetTimesField.js';

const TIMINGS = ['once', 'every', 'times', 'prn'];
const HOURS_AHEAD = [1, 2, 3];

/** When a dose is due, or how often it may be given. `now` is a whole minute. */
export function TimingFields({entry, now, asksLastGiven, onChange, errorFor}) {
  const {t} = useTranslation();
  const {timing} = entry;
  const rightNow = {value: now, label: t('medTimer.form.now')};
  const startOfHour = now - new Date(now).getMinutes() * MINUTE_MS;
  const comingHours = HOURS_AHEAD.map((hours) => startOfHour + hours * HOUR_MS);

  return (
    <>
      <TileChoice
        label={t('medTimer.form.timing')}
        options={TIMINGS.map((value) => ({value, label: t(`medTimer.form.timings.${value}`)}))}
        value={timing}
        onChange={(chosen) => onChange({timing: chosen})}
      />
      {(timing === 'every' || timing === 'prn') && (
        <DurationField
          label={t('medTimer.form.interval')}
          choices={choices.intervalsMin}
          entry={entry.interval}
          onChange={(interval) => onChange({interval})}
          error={errorFor('interval')}
        />
      )}
      {(timing === 'once' || timing === 'every') && (
        <DoseTimeField
          label={timing === 'once' ? t('medTimer.form.due') : t('medTimer.form.nextDue')}
          shortcuts={[rightNow, ...comingHours.map((time) => ({value: time, label: dayAndTime(time, now, t)}))]}
          value={entry.dueAt}
          onChange={(dueAt) => onChange({dueAt})}
          error={errorFor('dueAt')}
        />
      )}
      {timing === 'times' && <SetTimesField entry={entry} now={now} onChange={onChange} error={errorFor('dueAt')} />}
      {timing === 'prn' && asksLastGiven && (
        <DoseTimeField
          isPast
          label={t('medTimer.form.lastGiven')}
          shortcuts={[{value: null, label: t('medTimer.form.notYet')}, rightNow]}
          value={entry.lastGivenAt}
          onChange={(lastGivenAt) => onChange({lastGivenAt})}
          error={errorFor('lastGivenAt')}
        />
      )}
    </>
  );
}
