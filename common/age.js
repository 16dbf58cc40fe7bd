import {parseNumber} from './typedNumber.js';

export const AGE_UNITS = ['years', 'months', 'days'];
export const ADULT_AGE = {value: 18, unit: 'years'};

const OLDEST_AGE = {value: 125, unit: 'years'};
// A month is exactly a twelfth of a year, so 12 months and 1 year fall in the same age band.
const DAYS_IN = {days: 1, months: 365.25 / 12, years: 365.25};

export function ageInDays(age) {
  return age.value * DAYS_IN[age.unit];
}

/** True only for a known child: a missing age is not one. */
export function isChild(age) {
  return Boolean(age) && ageInDays(age) < ageInDays(ADULT_AGE);
}

/** Gives `{age}`, which is null when nothing is typed, or `{error}`. */
export function parseAge(text, unit) {
  if (text.trim() === '') {
    return {age: null};
  }
  const number = parseNumber(text, {allowZero: true});
  if (number.error) {
    return number;
  }
  // "0 years" could be a newborn or an 11-month-old, and their ranges are far apart.
  if (number.value === 0 && unit !== 'days') {
    return {error: 'labs.age.tooCoarse'};
  }
  const age = {value: number.value, unit};
  if (ageInDays(age) > ageInDays(OLDEST_AGE)) {
    return {error: 'labs.age.tooOld', years: OLDEST_AGE.value};
  }
  return {age};
}
