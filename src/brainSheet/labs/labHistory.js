import {flagLab} from '../../labs/flag.js';
import {convert, unitNamed} from '../../labs/labUnits.js';

/** Each analyte's newest result as `{analyte, lab, flag, previous, trend}`, in the order that she first added them. */
export function latestLabs(slot, analytes) {
  return newestFirstByAnalyte(slot.labs).map(([lab, previous]) => readLab(lab, previous, slot, analytes));
}

/** Every result in the same shape, analyte by analyte, newest first. */
export function labHistory(slot, analytes) {
  return newestFirstByAnalyte(slot.labs).flatMap((labs) =>
    labs.map((lab, index) => readLab(lab, labs[index + 1], slot, analytes)),
  );
}

/** Whether two versions of a slot have the same results with the same flags. */
export function hasSameLabs(before, after) {
  return ['labs', 'age', 'sex', 'shiftType'].every((field) => before[field] === after[field]);
}

/** 'up', 'down' or 'same'. It is 'unknown' when "<" or ">" hides the direction, as from ">500" to 600. */
export function trendOf(analyte, lab, previous) {
  const before = convert(previous.value, unitNamed(analyte, previous.unit), unitNamed(analyte, lab.unit)).rounded;
  if (lab.value === before && !lab.comparator && !previous.comparator) {
    return 'same';
  }
  if (lab.value >= before && lab.comparator !== '<' && previous.comparator !== '>') {
    return 'up';
  }
  if (lab.value <= before && lab.comparator !== '>' && previous.comparator !== '<') {
    return 'down';
  }
  return 'unknown';
}

function newestFirstByAnalyte(labs) {
  const analyteIds = [...new Set(labs.map((lab) => lab.analyteId))];
  // Reversed first, so that of two results with one time, the one typed later is the newer.
  const newestFirst = [...labs].reverse().sort((a, b) => b.takenAt - a.takenAt);
  return analyteIds.map((id) => newestFirst.filter((lab) => lab.analyteId === id));
}

function readLab(lab, previous, slot, analytes) {
  const analyte = analytes[lab.analyteId];
  return {...flagLab(analyte, lab, slot), previous, trend: previous ? trendOf(analyte, lab, previous) : null};
}
