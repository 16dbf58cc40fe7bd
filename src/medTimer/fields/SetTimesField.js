import {useTranslation} from 'react-i18next';
import {toggleItem} from '../../../common/lists.js';
import choices from '../../../json/medTimer.json' with {type: 'json'};
import {dayAndTime} from '../../components/dayAndTime.js';
import {Field} from '../../components/Field.js';
import {Row} from '../../components/Layout.js';
import {Tile} from '../../components/Tile.js';
import {TileChoice} from '../../components/TileChoice.js';
import {TimeField} from '../../components/TimeField.js';
import {formatMinuteOfDay, toMinuteOfDay} from '../orderSummary.js';
import {timesAround} from '../schedule.js';

const USUAL_TIMES = choices.passHours.map((hour) => toMinuteOfDay({hour, minute: 0}));

function ascending(numbers) {
  return [...new Set(numbers)].sort((a, b) => a - b);
}

/** The times of day that a dose repeats at, and which of them comes first. */
export function SetTimesField({entry: {times, dueAt}, now, onChange, error}) {
  const {t} = useTranslation();
  const label = t('medTimer.form.times');
  const starts = times.length > 0 ? ascending([dueAt, ...Object.values(timesAround(times, now))]) : [];

  return (
    <>
      <Field label={label} error={error}>
        <Row wrap role="group" aria-label={label}>
          {ascending([...USUAL_TIMES, ...times]).map((time) => (
            <Tile
              key={time}
              role="checkbox"
              label={formatMinuteOfDay(time)}
              checked={times.includes(time)}
              onPress={() => onChange({times: toggleItem(times, time)})}
            />
          ))}
        </Row>
      </Field>
      <TimeField
        label={t('medTimer.form.anotherTime')}
        value={null}
        onChange={(timeOfDay) => onChange({times: ascending([...times, toMinuteOfDay(timeOfDay)])})}
      />
      {starts.length > 0 && (
        <TileChoice
          label={t('medTimer.form.nextDue')}
          options={starts.map((time) => ({value: time, label: dayAndTime(time, now, t)}))}
          value={dueAt}
          onChange={(time) => onChange({dueAt: time})}
        />
      )}
    </>
  );
}
