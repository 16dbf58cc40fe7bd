import {joinDoseUnit, splitDoseUnit, strengthIn, unitFactor} from './units.js';

test.each([
  ['g', 'mcg', 1000000],
  ['mcg', 'mg', 0.001],
  ['units', 'milliunits', 1000],
  ['mEq', 'mEq', 1],
])('%s converts to %s by %d', (from, to, factor) => {
  expect(unitFactor(from, to)).toBe(factor);
});

test.each([
  ['mg', 'units'],
  ['mEq', 'mg'],
  ['milliunits', 'mcg'],
  ['cc', 'cc'],
])('%s never converts to %s', (from, to) => {
  expect(unitFactor(from, to)).toBeNull();
});

test.each(['mg', 'mg/kg', 'mEq/h', 'milliunits/kg/min'])('%s splits and joins unchanged', (doseUnit) => {
  expect(joinDoseUnit(splitDoseUnit(doseUnit))).toBe(doseUnit);
});

test.each(['', 'mL/h', 'mg/day', 'mg/min/kg', undefined])('%p is not a dose unit', (doseUnit) => {
  expect(splitDoseUnit(doseUnit)).toBeNull();
});

test('a bag’s strength comes in the unit asked for', () => {
  expect(strengthIn({amount: 400, amountUnit: 'mg', volumeMl: 250}, 'mcg')).toBe(1600);
});
