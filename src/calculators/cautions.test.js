import {capCautions, doseCautions, pumpCautions} from './cautions.js';
import {dosingFor} from './drugs.js';

const CHILD = {value: 4, unit: 'years'};

function messages(drugId, dose, doseUnit, {weightKg = null, age = null} = {}) {
  return doseCautions({dose, doseUnit, weightKg}, dosingFor(drugId, age)).map((caution) => caution.message);
}

test('a dose exactly on the maximum does not warn', () => {
  expect(messages('nicardipine', 15, 'mg/h')).toEqual([]);
});

test.each([
  ['nicardipine', 15.1, 'mg/h', null],
  ['nicardipine', 251, 'mcg/min', null],
  ['nicardipine', 3.2, 'mcg/kg/min', 80],
  ['dopamine', 4001, 'mcg/min', 80],
  ['propofol', 67, 'mcg/kg/min', 80],
])('%s at %d %s is over its maximum', (drugId, dose, doseUnit, weightKg) => {
  expect(messages(drugId, dose, doseUnit, {weightKg})).toEqual(['calculators.limit.over.labelMax']);
});

test('a dose exactly on the maximum in another unit does not warn', () => {
  expect(messages('dopamine', 4000, 'mcg/min', {weightKg: 80})).toEqual([]);
});

test('a limit per kg says that it needs a weight', () => {
  expect(messages('dopamine', 9000, 'mcg/min')).toEqual(['calculators.limit.needsWeight']);
});

test('a limit in another kind of unit says that it could not be checked', () => {
  expect(messages('dopamine', 5, 'units/h')).toEqual(['calculators.limit.otherKind']);
});

test('a drug with no limit says that the dose was not checked', () => {
  expect(messages('heparin', 1000, 'units/h')).toEqual(['calculators.limit.none']);
});

test('a child is held to a child’s limit', () => {
  expect(messages('epinephrine', 1.5, 'mcg/kg/min', {age: CHILD})).toEqual(['calculators.limit.over.practice']);
});

test('an adult limit never passes a child’s dose', () => {
  expect(messages('nicardipine', 10, 'mg/h', {age: CHILD})).toEqual(['calculators.limit.noneForChild']);
});

test('a child’s dose that is too much for an adult warns', () => {
  expect(messages('nicardipine', 20, 'mg/h', {age: CHILD})).toEqual(['calculators.limit.overAdult']);
});

test.each([
  [8, 0],
  [8.01, 1],
])('a dose of %d under a cap of 8 gives %d warnings', (dose, count) => {
  expect(capCautions({dose, doseUnit: 'mg/h', cap: 8})).toHaveLength(count);
});

test.each([
  [0.0036, ['calculators.pump.tooSlow']],
  [0.1, []],
  [999, []],
  [1000, ['calculators.pump.tooFast']],
])('a pump rate of %d mL/h gives %j', (rate, expected) => {
  expect(pumpCautions(rate).map((caution) => caution.message)).toEqual(expected);
});
