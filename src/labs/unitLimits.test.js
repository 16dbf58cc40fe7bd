import {BUNDLED_ANALYTES} from './analytes.js';
import {flagResult} from './flag.js';
import {withUnitLimits} from './unitLimits.js';

const GENERAL = {critical: {low: 1.2, high: 4, unit: 'mg/dL'}};
const IN_LABOR = {shiftType: 'ld'};

function magnesiumFlag(record, value, patient, unit = 'mg/dL') {
  const {magnesium} = withUnitLimits(BUNDLED_ANALYTES, {'lab-magnesium': record});
  return flagResult(magnesium, {value, unit}, patient);
}

test('an adult is flagged by her limit', () => {
  expect(magnesiumFlag(GENERAL, 4, {})).toBe('critHigh');
});

test('her limit holds for a result in another unit', () => {
  expect(magnesiumFlag(GENERAL, 1.7, {}, 'mmol/L')).toBe('critHigh');
});

test('a known child is not flagged by her limit', () => {
  expect(magnesiumFlag(GENERAL, 4, {age: {value: 17, unit: 'years'}})).toBe('high');
});

test('her general limit leaves labor and delivery’s alone', () => {
  expect(magnesiumFlag(GENERAL, 7, IN_LABOR)).toBe('high');
});

test('labor and delivery’s limit changes when she sets that one', () => {
  expect(magnesiumFlag({laborCritical: {low: 1, high: 7, unit: 'mg/dL'}}, 7, IN_LABOR)).toBe('critHigh');
});
