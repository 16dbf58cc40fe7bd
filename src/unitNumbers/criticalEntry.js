import {ADULT_AGE, ageInDays} from '../../common/age.js';
import {readFields} from '../../common/readFields.js';
import {toFieldText} from '../../common/typedNumber.js';
import {edgeAge} from '../labs/ageBands.js';
import {isAbove, isBelow} from '../labs/flag.js';
import {formatRange} from '../labs/formatLab.js';
import {limitsFor, limitsIn} from '../labs/limits.js';
import {parseResult} from '../labs/typedResult.js';

const IS_OUTSIDE = {low: isBelow, high: isAbove};

/** The limits in force for an adult, in labor and delivery or not. */
export function adultCritical(analyte, inLabor) {
  return limitsFor(analyte, {shiftType: inLabor ? 'ld' : null}).critical;
}

export function criticalEntry(analyte, band, unit) {
  const {low, high} = limitsIn(analyte, band, unit);
  return {low: toFieldText(low?.rounded), high: toFieldText(high?.rounded)};
}

/** Her {low, high} as `values`, or else `errors`. One may be left empty, for a limit that her unit doesn't have. */
export function readCritical(entry, analyte, unit) {
  const reading = readFields({
    low: readLimit('low', entry.low, analyte, unit),
    high: readLimit('high', entry.high, analyte, unit),
  });
  const hasNeither = reading.values?.low === null && reading.values.high === null;
  return hasNeither ? {errors: {high: {error: 'unitNumbers.lab.errors.neither'}}} : reading;
}

function adultRanges(analyte) {
  return analyte.ranges.filter(({until}) => !until || ageInDays(edgeAge(until)) > ageInDays(ADULT_AGE));
}

// Her limit covers every adult, so it must be outside the normal range of each sex and age.
function readLimit(side, text, analyte, unit) {
  if (text.trim() === '') {
    return {value: null};
  }
  const typed = parseResult(text, analyte, unit);
  if (typed.error) {
    return typed.otherUnit ? {...typed, error: 'labs.result.impossible'} : typed;
  }
  const {value, comparator} = typed.result;
  if (comparator) {
    return {error: 'unitNumbers.lab.errors.comparator'};
  }
  const contradicted = adultRanges(analyte).find((range) => {
    const edge = limitsIn(analyte, range, unit)[side];
    return !edge || !IS_OUTSIDE[side](value, edge);
  });
  return contradicted ? {error: `unitNumbers.lab.errors.${side}`, contradicted} : {value};
}

/** The `errors` of `readCritical`, with the range that each contradicts put into words. */
export function withRangesNamed(errors, analyte, unit, t) {
  const named = ({contradicted, ...refusal}) => ({
    ...refusal,
    range: contradicted && formatRange(analyte, contradicted, unit, t),
  });
  return errors && Object.fromEntries(Object.entries(errors).map(([side, refusal]) => [side, named(refusal)]));
}
