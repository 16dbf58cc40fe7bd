import {labHistory} from '../brainSheet/labs/labHistory.js';
import {rowChanges} from '../brainSheet/rows/rowChanges.js';
import {flagResult, isCritical} from '../labs/flag.js';
import {formatResultWithUnit} from '../labs/formatLab.js';
import {describeEvent} from '../toChart/describeEvent.js';
import {doseEvents, dripEvents, isLabFromReport, labEvent, noteEvents, oldestFirst} from '../toChart/events.js';

function rowEvents(slot) {
  return rowChanges(slot).map((change) => ({id: `row:${change.row.key}`, kind: 'row', ...change}));
}

function hasMoved({analyte, flag, previous, trend}, slot) {
  const wasNormal = !previous || flagResult(analyte, previous, slot) === 'normal';
  return trend !== 'same' && !(wasNormal && flag === 'normal');
}

/** Of one analyte's new results, newest first: the first that was critical, and where it stands now. */
function labNews(lines, slot) {
  const [latest] = lines;
  const firstCritical = lines.findLast(({flag}) => isCritical(flag));
  if (firstCritical) {
    return [...new Set([firstCritical, latest])];
  }
  return lines.some((line) => hasMoved(line, slot)) ? [latest] : [];
}

function labEvents(slot, analytes) {
  const lines = labHistory(slot, analytes).filter(({lab}) => !isLabFromReport(slot, lab));
  const linesOf = (analyte) => lines.filter((line) => line.analyte === analyte);
  return [...new Set(lines.map(({analyte}) => analyte))]
    .flatMap((analyte) => labNews(linesOf(analyte), slot))
    .map((line) => ({...labEvent(line), was: line.previous && formatResultWithUnit(line.previous)}));
}

// The next nurse needs where a drip began and where it ended up, not every step on the way.
function asOneStep(steps) {
  const last = steps.at(-1);
  return {...last, change: {...last.change, was: steps[0].change.was}, count: steps.length};
}

function netDripEvents(slot) {
  const events = dripEvents(slot);
  const steps = events.filter(({change}) => change.kind === 'changed');
  const dripIds = [...new Set(steps.map(({change}) => change.dripId))];
  return [
    ...events.filter((event) => !steps.includes(event)),
    ...dripIds.map((id) => asOneStep(steps.filter(({change}) => change.dripId === id))),
  ];
}

function isOutOfRoutine({kind, dose}) {
  return kind === 'notGiven' || (kind === 'given' && dose.kind === 'prn');
}

/** What changed for one patient since she took report, as events, oldest first. */
export function shiftChanges(slot, {doses, analytes}) {
  return oldestFirst([
    ...rowEvents(slot),
    ...labEvents(slot, analytes),
    ...netDripEvents(slot),
    ...doseEvents(slot, doses).filter(isOutOfRoutine),
    ...noteEvents(slot),
  ]);
}

function describeRow({row: {label}, text, added}, t) {
  if (added) {
    return t('report.rowAdded', {label, added});
  }
  return text ? t('report.rowNow', {label, text}) : t('report.rowCleared', {label});
}

/** A change as a `title`, with a `detail` if there is more worth saying. */
export function describeChange(change, t) {
  const {kind, was, added, count} = change;
  const title = kind === 'row' ? describeRow(change, t) : describeEvent(change, t);
  if (count > 1) {
    return {title, detail: t('report.inSteps', {count})};
  }
  return {title, detail: was && !added ? t('report.was', {was}) : null};
}
