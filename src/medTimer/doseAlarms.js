import {startOfMinute} from '../../common/time.js';
import {cooldownEndsAt, openReassessments, snoozeEndsAt} from './doses.js';
import {comingDueTimes} from './schedule.js';

function timesToRing(dose, now, {repeats, until}) {
  return {
    due: comingDueTimes(dose, now, repeats, until),
    reassess: openReassessments(dose).map(({reassessAt}) => reassessAt),
    prnFree: [cooldownEndsAt(dose)],
    snoozed: [snoozeEndsAt(dose)],
  };
}

function sharedAlarm({at, reasons, doseIds}) {
  const [reason] = reasons;
  return {
    key: 'doses',
    at,
    wording: doseIds.size > 1 || reasons.size > 1 ? 'medTimer.alarms.several' : `medTimer.alarms.${reason}`,
    opens: {screen: 'Doses', params: {doseIds: [...doseIds].sort()}},
  };
}

function minutesToRing(doses, now, reach) {
  const byMinute = new Map();

  function ring(at, reason, doseId) {
    const minute = byMinute.get(at) ?? {at, reasons: new Set(), doseIds: new Set()};
    minute.reasons.add(reason);
    minute.doseIds.add(doseId);
    byMinute.set(at, minute);
  }

  for (const dose of doses) {
    for (const [reason, times] of Object.entries(timesToRing(dose, now, reach))) {
      times.filter((time) => time !== null).forEach((time) => ring(startOfMinute(time), reason, dose.id));
    }
  }
  return [...byMinute.values()].filter(({at}) => at > now).sort((a, b) => a.at - b.at);
}

/** The next `count` alarms for these doses, soonest first. All that falls in one minute shares an alarm. */
export function doseAlarms(doses, now, count) {
  // Repeats are the costly part, so none is worked out past the time by which the count is sure to be reached.
  const until = minutesToRing(doses, now, {repeats: 1})[count - 1]?.at;
  return minutesToRing(doses, now, {repeats: count, until}).slice(0, count).map(sharedAlarm);
}
