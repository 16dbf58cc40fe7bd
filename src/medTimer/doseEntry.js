import {readFields} from '../../common/readFields.js';
import {give, refusalToGive} from './doseEdits.js';
import {tidyName} from './drugName.js';
import {durationEntry, readDuration} from './duration.js';
import {samePrnAs, withRunningCooldown} from './samePrn.js';
import {dueTimeAfter, likelyDueTime} from './schedule.js';

const UNUSED = {value: null};

/** The part of the form that a recent drug fills in. `timing` is 'once', 'every', 'times' or 'prn'. */
export function orderEntry({drugName, kind, repeat, prnIntervalMin, reassessMin}) {
  const scheduledTiming = (repeat?.everyMin && 'every') || (repeat?.times && 'times') || 'once';
  return {
    drugName,
    timing: kind === 'prn' ? 'prn' : scheduledTiming,
    interval: durationEntry(prnIntervalMin ?? repeat?.everyMin ?? null, 'h'),
    times: repeat?.times ?? [],
    reassess: durationEntry(reassessMin, 'min'),
  };
}

/** What the dose form holds. A `slotId` of undefined means that she hasn't chosen yet. */
export function doseEntry(dose) {
  return {...orderEntry(dose), slotId: dose.slotId, room: '', dueAt: dose.dueAt, lastGivenAt: null};
}

/** New times neither drop a dose that is waiting nor reopen one that she has dealt with. */
function startOfSetTimes(times, {dueAt, administrations, notGiven}, now) {
  if (dueAt !== null && dueAt <= now) {
    return dueAt;
  }
  const doneUntil = Math.max(
    ...[...administrations, ...notGiven].flatMap((past) => [past.dueAt ?? 0, past.givenAt ?? 0]),
  );
  const likely = likelyDueTime(times, now);
  return likely > doneUntil ? likely : dueTimeAfter(doneUntil, {times});
}

/** A dose at set times starts at one of them, so changing the times chooses its start again. */
export function changedEntry(entry, fields, {dose, now}) {
  const changed = {...entry, ...fields};
  if (changed.timing !== 'times' || (entry.timing === 'times' && changed.times === entry.times)) {
    return changed;
  }
  return {...changed, dueAt: changed.times.length > 0 ? startOfSetTimes(changed.times, dose, now) : null};
}

function readDrug({drugName, slotId, timing}, {id}, allDoses) {
  if (tidyName(drugName) === '') {
    return {error: 'medTimer.errors.drug'};
  }
  // A second card for the same PRN would know nothing of the first one's cooldown.
  const isListed = timing === 'prn' && samePrnAs({id, slotId, drugName}, allDoses).some(({isDeleted}) => !isDeleted);
  return isListed ? {error: 'medTimer.errors.prnListed'} : {value: tidyName(drugName)};
}

function readInterval({timing, interval}) {
  if (timing !== 'prn' && timing !== 'every') {
    return UNUSED;
  }
  return interval.text.trim() === '' ? {error: 'medTimer.errors.interval'} : readDuration(interval);
}

function readDueAt({timing, dueAt, times}, {administrations}) {
  if (timing === 'prn') {
    return UNUSED;
  }
  const isMissing = dueAt === null || (timing === 'times' && times.length === 0);
  if (isMissing) {
    return {error: 'medTimer.errors.time'};
  }
  return administrations.some((given) => given.dueAt === dueAt)
    ? {error: 'medTimer.errors.dueTimeGiven'}
    : {value: dueAt};
}

function readLastGiven({timing, lastGivenAt}, dose, now) {
  if (timing !== 'prn' || lastGivenAt === null) {
    return UNUSED;
  }
  return refusalToGive(dose, lastGivenAt, now) ?? {value: lastGivenAt};
}

/** Returns the `dose` with the entry written over it, or `errors` by field. */
export function readDose(entry, dose, {allDoses, now}) {
  const {values, errors} = readFields({
    drugName: readDrug(entry, dose, allDoses),
    slotId: entry.slotId === undefined ? {error: 'medTimer.errors.patient'} : {value: entry.slotId},
    interval: readInterval(entry),
    dueAt: readDueAt(entry, dose),
    lastGivenAt: readLastGiven(entry, dose, now),
    reassessMin: entry.reassess.text.trim() === '' ? UNUSED : readDuration(entry.reassess),
  });
  if (errors) {
    return {errors};
  }

  const {interval, lastGivenAt, ...fields} = values;
  const isPrn = entry.timing === 'prn';
  const repeats = {every: {everyMin: interval}, times: {times: [...entry.times].sort((a, b) => a - b)}};
  const ordered = {
    ...dose,
    ...fields,
    kind: isPrn ? 'prn' : 'scheduled',
    repeat: repeats[entry.timing] ?? null,
    prnIntervalMin: isPrn ? interval : null,
  };
  if (lastGivenAt !== null) {
    return {dose: give(ordered, lastGivenAt, {isFromReport: lastGivenAt < dose.createdAt})};
  }
  const isNew = !allDoses.some(({id}) => id === dose.id);
  return {dose: isNew && isPrn ? withRunningCooldown(ordered, allDoses, now) : ordered};
}
