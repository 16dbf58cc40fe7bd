import {parseNumber} from '../../common/typedNumber.js';
import {formatResultWithUnit} from './formatLab.js';

/**
 * Reads a result as it is copied from a report: "6.8", "-6", "<0.01".
 * Gives `{result: {value, decimals, unit, comparator?}}` or `{error}`.
 */
export function parseResult(text, analyte, unit) {
  const {comparator, digits} = splitComparator(text);
  const number = parseNumber(digits, {allowZero: true, allowNegative: canBeNegative(unit)});
  if (number.error) {
    return number;
  }
  const result = {value: number.value, decimals: number.decimals, unit: unit.name, ...(comparator && {comparator})};
  if (isPossible(result.value, unit)) {
    return {result};
  }
  // Platelets of 150000 or a hemoglobin of 70 is a real result in the wrong unit. Flagging it would mislead.
  const otherUnit = analyte.units.find((other) => isPossible(result.value, other));
  return {
    error: otherUnit ? 'labs.result.wrongUnit' : 'labs.result.impossible',
    typed: formatResultWithUnit(result),
    otherUnit: otherUnit?.name,
  };
}

export function canBeNegative(unit) {
  return unit.min < 0;
}

export function splitComparator(text) {
  const typed = text.trim();
  return /^[<>]/.test(typed) ? {comparator: typed[0], digits: typed.slice(1)} : {digits: typed};
}

function isPossible(value, unit) {
  return value >= (unit.min ?? 0) && value <= unit.max;
}
