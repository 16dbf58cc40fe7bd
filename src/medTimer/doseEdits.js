import {MINUTE_MS, startOfMinute} from '../../common/time.js';
import {dueTimeAfter, earlyWindowMs, openDueTimes} from './schedule.js';

/** Why the dose can't be logged as given at that time, or null if it can. */
export function refusalToGive(dose, givenAt, now) {
  if (givenAt > now) {
    return {error: 'medTimer.errors.future'};
  }
  const leastGapMs = (dose.kind === 'prn' ? dose.prnIntervalMin : 1) * MINUTE_MS;
  if (dose.administrations.some((other) => Math.abs(startOfMinute(givenAt) - other.givenAt) < leastGapMs)) {
    return dose.kind === 'prn' ? {error: 'medTimer.errors.cooldown'} : {error: 'medTimer.errors.alreadyGiven'};
  }
  return null;
}

export function isEarly({dueAt, repeat}, givenAt) {
  return dueAt !== null && startOfMinute(givenAt) < dueAt - earlyWindowMs(repeat);
}

/**
 * With several due times open, this is the latest of them, and the rest are kept as missed.
 * Counting it as the oldest would leave the drug showing as due just after she gave it.
 */
export function give(dose, time, marks = {}) {
  const givenAt = startOfMinute(time);
  const open = openDueTimes(dose, givenAt + earlyWindowMs(dose.repeat));
  const dueAt = open.at(-1) ?? dose.dueAt;
  const reassessAt = dose.reassessMin === null ? null : givenAt + dose.reassessMin * MINUTE_MS;
  return {
    ...dose,
    dueAt: dueTimeAfter(dueAt, dose.repeat),
    administrations: [...dose.administrations, {givenAt, dueAt, reassessAt, reassessedAt: null, ...marks}],
    notGiven: [...dose.notGiven, ...open.slice(0, -1).map((missedAt) => ({dueAt: missedAt, isSeen: false}))],
  };
}

/** Removes the administration that she logged last, and opens its due time again. */
export function takeBackLast(dose) {
  const administrations = dose.administrations.slice(0, -1);
  const {dueAt} = dose.administrations.at(-1);
  if (dose.kind === 'prn' || dueAt === null) {
    return {...dose, administrations};
  }
  return {...dose, administrations, dueAt, notGiven: dose.notGiven.filter((other) => other.dueAt < dueAt)};
}

/** For a repeat that was held or refused. */
export function skip(dose) {
  return {
    ...dose,
    dueAt: dueTimeAfter(dose.dueAt, dose.repeat),
    notGiven: [...dose.notGiven, {dueAt: dose.dueAt, isSeen: true}],
  };
}

export function snooze(dose, now) {
  return {...dose, snoozedAt: startOfMinute(now)};
}

export function clearReassessment(dose, givenAt, now) {
  const administrations = dose.administrations.map((given) =>
    given.givenAt === givenAt ? {...given, reassessedAt: startOfMinute(now)} : given,
  );
  return {...dose, administrations};
}

export function clearMissed(dose) {
  return {...dose, notGiven: dose.notGiven.map((missed) => ({...missed, isSeen: true}))};
}
