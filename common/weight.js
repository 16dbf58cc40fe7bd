import Big from 'big.js';
import {ageInDays} from './age.js';
import {roundWeight} from './formatDose.js';
import {parseNumber, toFieldText} from './typedNumber.js';

const KG_PER_UNIT = {kg: 1, lb: 0.45359237};
const MIN_KG = 0.2;
const MAX_KG = 500;
const YEAR = 365;

// Wider than any growth chart: these catch a slipped digit or pounds typed as kilograms, not a small or large patient.
const ANY_AGE = {lowKg: 0.4, highKg: 250};
const LIKELY_WEIGHTS = [
  {underDays: 31, lowKg: 0.4, highKg: 6.5},
  {underDays: YEAR / 2, lowKg: 0.6, highKg: 11},
  {underDays: YEAR, lowKg: 3, highKg: 15},
  {underDays: 2 * YEAR, lowKg: 5, highKg: 19},
  {underDays: 5 * YEAR, lowKg: 8, highKg: 30},
  {underDays: 10 * YEAR, lowKg: 12, highKg: 65},
  {underDays: 14 * YEAR, lowKg: 18, highKg: 120},
  {underDays: 18 * YEAR, lowKg: 28, highKg: 180},
  {underDays: Infinity, lowKg: 30, highKg: 250},
];

export const WEIGHT_UNITS = Object.keys(KG_PER_UNIT);

/** What a weight field holds. Its text is rounded, so the entry keeps the exact weight until she types over it. */
export function weightEntry(weightKg, unit) {
  if (weightKg === null) {
    return typedWeightEntry('', unit);
  }
  const shown = new Big(weightKg).div(KG_PER_UNIT[unit]).toNumber();
  return {text: toFieldText(roundWeight(shown)), unit, exactKg: weightKg};
}

export function typedWeightEntry(text, unit) {
  return {text, unit, exactKg: null};
}

/** Shows the same weight in another unit. Text that isn't a weight stays as typed. */
export function switchWeightUnit(entry, unit) {
  const {weightKg, error} = readWeight(entry);
  return error ? typedWeightEntry(entry.text, unit) : weightEntry(weightKg, unit);
}

export function readWeight({text, unit, exactKg}) {
  if (exactKg !== null) {
    return checkWeight(exactKg);
  }
  const typed = parseNumber(text);
  return typed.error ? typed : checkWeight(new Big(typed.value).times(KG_PER_UNIT[unit]).toNumber());
}

export function checkWeight(weightKg) {
  const isPossible = Number.isFinite(weightKg) && weightKg >= MIN_KG && weightKg <= MAX_KG;
  return isPossible ? {weightKg} : {error: 'calculators.weight.outOfRange', min: MIN_KG, max: MAX_KG};
}

/** Whether a weight deserves a second look. `age` may be missing. */
export function isOddWeight(weightKg, age) {
  const {lowKg, highKg} = age ? LIKELY_WEIGHTS.find((band) => ageInDays(age) < band.underDays) : ANY_AGE;
  return weightKg < lowKg || weightKg > highKg;
}
