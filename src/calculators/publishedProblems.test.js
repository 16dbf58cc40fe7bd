import {doseFromRate, dripRate, infusionRate, maintenanceRate, singleDose} from './formulas.js';

// The numbers of problems from drug labels, nursing texts and MedCalc-Bench, with answers to six decimals.

test.each([
  [{dose: 5, doseUnit: 'mcg/kg/min', amount: 800, amountUnit: 'mg', volumeMl: 500, weightKg: 80}, 15],
  [{dose: 2, doseUnit: 'mcg/kg/min', amount: 1600, amountUnit: 'mcg', volumeMl: 1, weightKg: 60}, 4.5],
  [{dose: 30, doseUnit: 'mcg/min', amount: 100, amountUnit: 'mcg', volumeMl: 1}, 18],
  [{dose: 0.375, doseUnit: 'mcg/kg/min', amount: 200, amountUnit: 'mcg', volumeMl: 1, weightKg: 100}, 11.25],
  [{dose: 2, doseUnit: 'mcg/kg/min', amount: 1, amountUnit: 'mg', volumeMl: 1, weightKg: 80}, 9.6],
  [{dose: 1, doseUnit: 'mg/min', amount: 8, amountUnit: 'mg', volumeMl: 1}, 7.5],
  [{dose: 0.5, doseUnit: 'milliunits/min', amount: 10, amountUnit: 'units', volumeMl: 1000}, 3],
  [{dose: 10, doseUnit: 'mcg/min', amount: 50, amountUnit: 'mg', volumeMl: 250}, 3],
  [{dose: 10, doseUnit: 'mcg/kg/min', amount: 800, amountUnit: 'mg', volumeMl: 250, weightKg: 85}, 15.9375],
])('%j runs at %d mL/h', (inputs, expected) => {
  expect(infusionRate(inputs).value).toBeCloseTo(expected, 6);
});

test.each([
  [{rateMlPerH: 25, amount: 800, amountUnit: 'mg', volumeMl: 500, doseUnit: 'mcg/min'}, 666.666667],
  [{rateMlPerH: 10.5, amount: 200, amountUnit: 'mcg', volumeMl: 1, weightKg: 70, doseUnit: 'mcg/kg/min'}, 0.5],
  [{rateMlPerH: 60, amount: 4, amountUnit: 'mg', volumeMl: 1, doseUnit: 'mg/min'}, 4],
])('%j delivers a dose of %d', (inputs, expected) => {
  expect(doseFromRate(inputs).value).toBeCloseTo(expected, 6);
});

test.each([[{dose: 10, doseUnit: 'mg/kg', amount: 125, amountUnit: 'mg', volumeMl: 5, weightKg: 50}, 20]])(
  '%j is %d mL to draw',
  (inputs, expected) => {
    expect(singleDose(inputs).drawMl).toBeCloseTo(expected, 6);
  },
);

test.each([[{dose: 60, doseUnit: 'units/kg', weightKg: 80}, 4800]])('%j is a single dose of %d', (inputs, expected) => {
  expect(singleDose(inputs).value).toBeCloseTo(expected, 6);
});

test.each([
  [{volumeMl: 1000, minutes: 300, dropFactorGttPerMl: 15}, 50],
  [{volumeMl: 1000, minutes: 1440, dropFactorGttPerMl: 60}, 41.666667],
  [{volumeMl: 4000, minutes: 1440, dropFactorGttPerMl: 20}, 55.555556],
  [{volumeMl: 3000, minutes: 1440, dropFactorGttPerMl: 15}, 31.25],
])('%j drips at %d gtt/min', (inputs, expected) => {
  expect(dripRate(inputs).value).toBeCloseTo(expected, 6);
});

test.each([
  [{weightKg: 1.7}, 6.8],
  [{weightKg: 9}, 36],
  [{weightKg: 15.46}, 50.92],
  [{weightKg: 52.3}, 92.3],
])('%j needs %d mL/h of maintenance fluid', (inputs, expected) => {
  expect(maintenanceRate(inputs).value).toBeCloseTo(expected, 6);
});
