import {MINUTE_MS} from '../../common/time.js';
import {openDueTimes} from './schedule.js';

export const SNOOZE_MIN = 10;
const OVERDUE_AFTER_MS = 30 * MINUTE_MS;
const NEVER = Number.MAX_SAFE_INTEGER;

/**
 * A dose holds times and never a state, so it is right however long the app was closed.
 * - `dueAt` is the oldest due time that she hasn't dealt with, or null when there is none.
 * - `administrations` are {givenAt, dueAt, reassessAt, reassessedAt}, in the order that she logged them.
 *   One that she was only told of, or that came from a deleted card, has `isFromReport`.
 * - `notGiven` are {dueAt, isSeen}: due times that she skipped, or that a later dose passed over.
 * - `isDeleted` hides a dose but keeps its record, since she still has to chart what she gave.
 */
export function createDose(fields) {
  return {
    slotId: null,
    kind: 'scheduled',
    dueAt: null,
    repeat: null,
    prnIntervalMin: null,
    reassessMin: null,
    snoozedAt: null,
    administrations: [],
    notGiven: [],
    ...fields,
  };
}

/** A deleted patient's doses stay stored but count for nothing, so that Undo brings them back. */
export function currentDoses(doses, slotIds) {
  const known = new Set([null, ...slotIds]);
  return doses.filter((dose) => known.has(dose.slotId) && !dose.isDeleted);
}

export function lastGivenAt({administrations}) {
  return administrations.length > 0 ? Math.max(...administrations.map(({givenAt}) => givenAt)) : null;
}

export function cooldownEndsAt(dose) {
  const givenAt = lastGivenAt(dose);
  return dose.kind === 'prn' && givenAt !== null ? givenAt + dose.prnIntervalMin * MINUTE_MS : null;
}

export function openReassessments({administrations}) {
  return administrations.filter(({reassessAt, reassessedAt}) => reassessAt !== null && reassessedAt === null);
}

export function missedTimes({notGiven}) {
  return notGiven.filter(({isSeen}) => !isSeen).map(({dueAt}) => dueAt);
}

/** When the dose or one of its reassessments is first due. */
function callsAt(dose) {
  return Math.min(dose.dueAt ?? NEVER, ...openReassessments(dose).map(({reassessAt}) => reassessAt));
}

export function isWaiting(dose, now) {
  return callsAt(dose) <= now;
}

/** Null once she has dealt with whatever she snoozed. */
export function snoozeEndsAt(dose) {
  return dose.snoozedAt !== null && callsAt(dose) <= dose.snoozedAt ? dose.snoozedAt + SNOOZE_MIN * MINUTE_MS : null;
}

/** 'pending', 'due', 'overdue', 'given' or 'cooldown'. A PRN that may be given is pending. */
export function doseState(dose, now) {
  if (dose.kind === 'prn') {
    return now < (cooldownEndsAt(dose) ?? now) ? 'cooldown' : 'pending';
  }
  if (dose.dueAt === null) {
    return 'given';
  }
  if (now < dose.dueAt) {
    return 'pending';
  }
  return now < dose.dueAt + OVERDUE_AFTER_MS ? 'due' : 'overdue';
}

/** All that the passing of time changes about a dose, apart from its countdowns. */
export function doseStatus(dose, now) {
  const snoozeEnd = snoozeEndsAt(dose);
  return {
    state: doseState(dose, now),
    dueAgainAt: openDueTimes(dose, now).slice(1).at(-1) ?? null,
    canSnooze: isWaiting(dose, now),
    snoozedUntil: snoozeEnd !== null && snoozeEnd > now ? snoozeEnd : null,
  };
}

/** The doses that have a due time. */
export function soonestDueFirst(doses) {
  return doses.filter(({dueAt}) => dueAt !== null).sort((a, b) => a.dueAt - b.dueAt);
}

/** Whatever has waited longest or comes soonest, then the PRNs as they come free, then what is done. */
export function mostUrgentFirst(doses) {
  return doses
    .map((dose) => ({
      dose,
      needsHerAt: Math.min(callsAt(dose), ...missedTimes(dose)),
      freeAt: dose.kind === 'prn' ? (cooldownEndsAt(dose) ?? 0) : NEVER,
    }))
    .sort((a, b) => a.needsHerAt - b.needsHerAt || a.freeAt - b.freeAt || a.dose.createdAt - b.dose.createdAt)
    .map(({dose}) => dose);
}
