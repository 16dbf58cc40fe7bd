import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {dayAndTime} from '../../components/dayAndTime.js';
import {Column, Row} from '../../components/Layout.js';
import {TileChoice} from '../../components/TileChoice.js';
import {TimeField} from '../../components/TimeField.js';
import {useServices} from '../../services/useServices.js';
import {toMinuteOfDay} from '../orderSummary.js';
import {likelyDueTime, likelyGivenTime, timesAround} from '../schedule.js';

/** Tiles for the usual times, and the picker for any other. The picker gives no day, so she can correct our guess. */
export function DoseTimeField({label, shortcuts, isPast, value, onChange, error}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [readings, setReadings] = useState([]);
  const otherReading = readings.includes(value) && readings.find((time) => time !== value);
  const offersOther = Boolean(otherReading) && !(isPast && otherReading > clock.now());

  function pick(timeOfDay) {
    const minutesOfDay = [toMinuteOfDay(timeOfDay)];
    const likelyTime = isPast ? likelyGivenTime : likelyDueTime;
    setReadings(Object.values(timesAround(minutesOfDay, clock.now())));
    onChange(likelyTime(minutesOfDay, clock.now()));
  }

  return (
    <Column>
      <TileChoice label={label} options={shortcuts} value={value} onChange={onChange} />
      <TimeField label={t('medTimer.form.time')} value={value} onChange={pick} error={error} />
      {offersOther && (
        <Row>
          <Button
            kind="text"
            label={t('medTimer.form.otherDay', {time: dayAndTime(otherReading, clock.now(), t)})}
            onPress={() => onChange(otherReading)}
          />
        </Row>
      )}
    </Column>
  );
}
