import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../common/time.js';

export const CYCLE_MS = 2 * MINUTE_MS;
export const EPINEPHRINE_MINUTES = {due: 3, late: 5};

// Compressions restart after each of these.
const STARTS_A_CYCLE = [
  'shock',
  'noShock',
  'shockable',
  'notShockable',
  'vf',
  'pulselessVt',
  'pea',
  'asystole',
  'cprResumed',
];

/** True from the return of circulation until she logs a sign of another arrest. */
export function hasPulse({log}) {
  return log.findLast(({event}) => event === 'rosc' || STARTS_A_CYCLE.includes(event))?.event === 'rosc';
}

export function cycleStartedAt({log, startedAt}) {
  return log.findLast(({event}) => STARTS_A_CYCLE.includes(event))?.at ?? startedAt;
}

export function lastEpinephrineAt({log}) {
  return log.findLast(({event}) => event === 'epinephrine')?.at ?? null;
}

/** "1:05", or "1:01:05" from an hour. */
export function formatClock(ms) {
  const elapsed = Math.max(ms, 0);
  const hours = Math.floor(elapsed / HOUR_MS);
  const minutes = String(Math.floor((elapsed % HOUR_MS) / MINUTE_MS));
  const seconds = String(Math.floor((elapsed % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** The time left, rounded up so that it never reads 0:00 early. Once due, it counts up: "+0:12". */
export function formatCountdown(dueAt, now) {
  return now < dueAt ? formatClock(Math.ceil((dueAt - now) / SECOND_MS) * SECOND_MS) : `+${formatClock(now - dueAt)}`;
}
