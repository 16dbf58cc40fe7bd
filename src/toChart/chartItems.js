import dayjs from 'dayjs';
import {calendarDaysBetween, formatTime, startOfMinute} from '../../common/time.js';
import {flagLab, isCritical} from '../labs/flag.js';
import {describeEvent} from './describeEvent.js';
import {doseEvents, dripEvents, isLabFromReport, labEvent, noteEvents, oldestFirst} from './events.js';

// A result that was drawn before her shift is still hers if it came back after report.
function criticalLabEvents(slot, analytes) {
  return slot.labs
    .filter((lab) => lab.takenAt >= startOfMinute(slot.createdAt) || !isLabFromReport(slot, lab))
    .map((lab) => flagLab(analytes[lab.analyteId], lab, slot))
    .filter(({flag}) => isCritical(flag))
    .map(labEvent);
}

/** The events that she has to chart for one patient, oldest first, each with `isCharted`. */
export function chartItems(slot, {doses, analytes}) {
  const charted = new Set(slot.charted);
  return oldestFirst([
    ...doseEvents(slot, doses),
    ...dripEvents(slot),
    ...criticalLabEvents(slot, analytes),
    ...noteEvents(slot),
  ]).map((event) => ({...event, isCharted: charted.has(event.id)}));
}

export function uncharted(items) {
  return items.filter(({isCharted}) => !isCharted);
}

// A chart is read on other days, so it can't say "Yesterday".
function chartTime(time, now, t) {
  const isToday = calendarDaysBetween(time, now) === 0;
  return isToday ? formatTime(time) : t('time.onDay', {day: dayjs(time).format('MMM D'), time: formatTime(time)});
}

/** The items as timed lines for a note. */
export function factsForNote(items, now, t) {
  return items.map((item) => `${chartTime(item.at, now, t)}: ${describeEvent(item, t)}`).join('\n');
}
