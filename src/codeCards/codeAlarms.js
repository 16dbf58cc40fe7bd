import {MINUTE_MS} from '../../common/time.js';
import {CYCLE_MS, cycleStartedAt, EPINEPHRINE_MINUTES, hasPulse, lastEpinephrineAt} from './clocks.js';
import {isRunning} from './code.js';

// A locked phone can't plan again, so it is given half an hour of cycles at once.
const CYCLES_AHEAD = 15;

function rhythmChecks(code, now) {
  const startedAt = cycleStartedAt(code);
  const cyclesDone = Math.max(Math.floor((now - startedAt) / CYCLE_MS), 0);
  return Array.from({length: CYCLES_AHEAD}, (_, index) => ({
    key: `${code.id}:rhythmCheck`,
    at: startedAt + (cyclesDone + index + 1) * CYCLE_MS,
    wording: 'codeCards.alarms.rhythmCheck',
    isLast: index === CYCLES_AHEAD - 1,
  }));
}

function epinephrineReminders(code) {
  const givenAt = lastEpinephrineAt(code);
  if (givenAt === null) {
    return [];
  }
  return Object.values(EPINEPHRINE_MINUTES).map((minutes) => ({
    key: `${code.id}:doseDue`,
    at: givenAt + minutes * MINUTE_MS,
    wording: 'codeCards.alarms.doseDue',
    values: {minutes},
  }));
}

function stepTimers(code) {
  return Object.values(code.timers).map((at, index) => ({
    key: `${code.id}:timer${index}`,
    at,
    wording: 'codeCards.alarms.timer',
  }));
}

function alarmsOf(code, now) {
  const inArrest = code.isArrest && !hasPulse(code);
  const arrestAlarms = inArrest ? [...rhythmChecks(code, now), ...epinephrineReminders(code)] : [];
  const opens = {screen: 'CodeCard', params: {cardId: code.cardId}};
  return [...arrestAlarms, ...stepTimers(code)].map((alarm) => ({...alarm, opens}));
}

/** What the running codes ask of the alarm planner, soonest first. */
export function codeAlarms(codes, now) {
  return codes
    .filter(isRunning)
    .flatMap((code) => alarmsOf(code, now))
    .filter((alarm) => alarm.at > now)
    .sort((a, b) => a.at - b.at);
}
