import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../common/time.js';
import {Row} from '../components/Layout.js';
import {Clock} from './Clock.js';
import {
  CYCLE_MS,
  cycleStartedAt,
  EPINEPHRINE_MINUTES,
  formatClock,
  formatCountdown,
  hasPulse,
  lastEpinephrineAt,
} from './clocks.js';

function readCycle(code, now, t) {
  if (hasPulse(code)) {
    return {label: t('codeCards.clock.cycle'), time: t('codeCards.clock.pulse')};
  }
  const dueAt = cycleStartedAt(code) + CYCLE_MS;
  const isDue = now >= dueAt;
  return {
    label: isDue ? t('codeCards.clock.rhythmDue') : t('codeCards.clock.cycle'),
    time: formatCountdown(dueAt, now),
    isDue,
  };
}

function readEpinephrine(code, now, t) {
  const givenAt = lastEpinephrineAt(code);
  if (givenAt === null) {
    return {label: t('codeCards.clock.sinceEpinephrine'), time: t('codeCards.clock.noneYet')};
  }
  const isDue = !hasPulse(code) && now - givenAt >= EPINEPHRINE_MINUTES.due * MINUTE_MS;
  const label = isDue ? t('codeCards.clock.epinephrineDue') : t('codeCards.clock.sinceEpinephrine');
  return {label, time: formatClock(now - givenAt), isDue};
}

export function ArrestClocks({card, code}) {
  const {t} = useTranslation();
  return (
    <Row wrap gap={6}>
      <Clock read={(now) => ({label: t('codeCards.clock.total'), time: formatClock(now - code.startedAt)})} />
      <Clock read={(now) => readCycle(code, now, t)} />
      {card.doses.epinephrine && <Clock read={(now) => readEpinephrine(code, now, t)} />}
    </Row>
  );
}
