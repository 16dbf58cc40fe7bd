import fc from 'fast-check';
import {AMOUNT_UNITS, joinDoseUnit, unitFactor} from '../../common/units.js';
import {doseFromRate, dripRate, infusionRate, maintenanceRate, singleDose} from './formulas.js';

const DOPAMINE = {dose: 5, doseUnit: 'mcg/kg/min', weightKg: 80, amount: 400, amountUnit: 'mg', volumeMl: 250};

const thousandths = (min, max) => fc.integer({min: min * 1000, max: max * 1000}).map((count) => count / 1000);
const unitPairs = AMOUNT_UNITS.flatMap((from) =>
  AMOUNT_UNITS.filter((to) => unitFactor(from, to)).map((to) => [from, to]),
);
const infusions = fc
  .record({
    dose: thousandths(0.001, 2000),
    weightKg: thousandths(0.5, 250),
    amount: thousandths(0.1, 25000),
    volumeMl: thousandths(1, 1000),
    units: fc.constantFrom(...unitPairs),
    perKg: fc.boolean(),
    time: fc.constantFrom('min', 'h'),
  })
  .map(({units, perKg, time, ...numbers}) => ({
    ...numbers,
    doseUnit: joinDoseUnit({amountUnit: units[0], perKg, time}),
    amountUnit: units[1],
  }));

test('a dose turned into a rate and back is the same dose', () => {
  fc.assert(
    fc.property(infusions, ({dose, ...infusion}) => {
      const rateMlPerH = infusionRate({...infusion, dose}).value;
      expect(doseFromRate({...infusion, rateMlPerH}).value / dose).toBeCloseTo(1, 9);
    }),
  );
});

test('a heavier patient never gets less maintenance fluid', () => {
  fc.assert(
    fc.property(thousandths(0.5, 249), thousandths(0.001, 1), (weightKg, extraKg) => {
      expect(maintenanceRate({weightKg: weightKg + extraKg}).value).toBeGreaterThan(maintenanceRate({weightKg}).value);
    }),
  );
});

test('arithmetic is exact in decimals', () => {
  const inputs = {dose: 0.01, doseUnit: 'mcg/kg/min', weightKg: 0.6, amount: 100, amountUnit: 'mcg', volumeMl: 1};
  expect(infusionRate(inputs)).toEqual({value: 0.0036});
});

test('a dose that is not per kg ignores the weight', () => {
  expect(infusionRate({...DOPAMINE, dose: 400, doseUnit: 'mcg/min'})).toEqual({value: 15});
});

test('a dose in units with a bag in mg is refused, naming both', () => {
  expect(infusionRate({...DOPAMINE, doseUnit: 'units/h'})).toEqual({
    error: 'calculators.errors.unitMismatch',
    doseAmountUnit: 'units',
    amountUnit: 'mg',
  });
});

test.each([
  {dose: 0},
  {dose: -4},
  {dose: NaN},
  {amount: 0},
  {volumeMl: undefined},
  {weightKg: undefined},
  {weightKg: 800},
  {doseUnit: 'mcg/kg'},
  {doseUnit: 'mcg/kg/day'},
  {amountUnit: 'cc'},
])('an infusion with %p gives an error and no value', (change) => {
  const result = infusionRate({...DOPAMINE, ...change});
  expect(result).toHaveProperty('error');
  expect(result).not.toHaveProperty('value');
});

test('a single dose converts to the unit of its vial', () => {
  const inputs = {dose: 2, doseUnit: 'mcg/kg', weightKg: 25, amount: 0.1, amountUnit: 'mg', volumeMl: 2};
  expect(singleDose(inputs)).toEqual({value: 50, drawMl: 1});
});

test('a single dose refuses half a vial', () => {
  expect(singleDose({dose: 2, doseUnit: 'mg', amount: 10, amountUnit: 'mg'})).toHaveProperty('error');
});

test('a single dose refuses a unit that is a rate', () => {
  expect(singleDose(DOPAMINE).error).toBe('calculators.errors.doseUnit');
});

test('a drop factor that no tubing has is refused', () => {
  expect(dripRate({volumeMl: 1000, minutes: 60, dropFactorGttPerMl: 12}).error).toBe('calculators.errors.dropFactor');
});

test('maintenance fluid comes in three parts', () => {
  expect(maintenanceRate({weightKg: 25}).parts.map((part) => part.mlPerH)).toEqual([40, 20, 5]);
});

test.each([
  [0.5, 2],
  [10, 40],
  [20, 60],
  [250, 290],
])('maintenance fluid at the edge weight of %d kg is %d mL/h', (weightKg, expected) => {
  expect(maintenanceRate({weightKg}).value).toBe(expected);
});

test.each([0.49, 250.1])('maintenance fluid refuses %d kg', (weightKg) => {
  expect(maintenanceRate({weightKg})).toEqual({error: 'calculators.errors.maintenanceWeight', min: 0.5, max: 250});
});
