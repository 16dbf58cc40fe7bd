import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useDayAndTime} from '../components/useDayAndTime.js';
import {Countdown} from './Countdown.js';
import {cooldownEndsAt, lastGivenAt} from './doses.js';

const BADGES = {
  pending: {icon: 'clock-outline', tone: 'muted'},
  available: {icon: 'pill', tone: 'muted'},
  due: {icon: 'bell-ring-outline', tone: 'action'},
  overdue: {icon: 'alert-outline', tone: 'caution'},
  given: {icon: 'check', tone: 'good'},
  cooldown: {icon: 'timer-sand', tone: 'muted'},
};

/** A dose's state, its countdown, and the times behind them. `status` comes from `doseStatus`. */
export function DoseTiming({dose, status: {state, dueAgainAt, snoozedUntil}}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  const badge = dose.kind === 'prn' && state === 'pending' ? 'available' : state;
  const freeAt = state === 'cooldown' ? cooldownEndsAt(dose) : null;
  const times = {dueAt: dose.dueAt, dueAgainAt, freeAt, lastGivenAt: lastGivenAt(dose), snoozedUntil};

  return (
    <Column gap={2}>
      <Row wrap>
        <Badge label={t(`medTimer.states.${badge}`)} {...BADGES[badge]} />
        {dose.dueAt !== null && (
          <Countdown to={dose.dueAt} variant="title" tone={state === 'overdue' ? 'caution' : 'plain'} />
        )}
        {freeAt !== null && <Countdown to={freeAt} ahead="left" variant="title" />}
      </Row>
      {Object.entries(times)
        .filter(([, time]) => time !== null)
        .map(([name, time]) => (
          <Text key={name} variant="small" tone="muted">
            {t(`medTimer.times.${name}`, {time: dayAndTime(time)})}
          </Text>
        ))}
    </Column>
  );
}
