import {BUNDLED_ANALYTES} from '../../labs/analytes.js';
import {labHistory, latestLabs, trendOf} from './labHistory.js';

function potassium(value, takenAt) {
  return {analyteId: 'potassium', value, unit: 'mEq/L', takenAt};
}

function glucose(value, more) {
  return {analyteId: 'glucose', value, unit: 'mg/dL', takenAt: 0, ...more};
}

function latest(labs, age = null) {
  return latestLabs({age, sex: null, labs}, BUNDLED_ANALYTES);
}

test('the latest result is the one drawn last, not the one typed last', () => {
  expect(latest([potassium(6.8, 200), potassium(4.1, 100)])).toMatchObject([{lab: {value: 6.8}, trend: 'up'}]);
});

test('of two results with one time, the one typed later is the latest', () => {
  expect(latest([potassium(6.8, 100), potassium(4.1, 100)])).toMatchObject([{lab: {value: 4.1}, trend: 'down'}]);
});

test('a first result has no trend, whatever other labs there are', () => {
  expect(latest([potassium(4.1, 100), glucose(90)]).map((line) => line.trend)).toEqual([null, null]);
});

test("the flag follows the patient's current age", () => {
  const labs = [potassium(6.8, 100)];
  expect([latest(labs)[0].flag, latest(labs, {value: 2, unit: 'days'})[0].flag]).toEqual(['critHigh', 'high']);
});

test("the history keeps each analyte's results together, newest first", () => {
  const labs = [potassium(4.1, 100), glucose(90), potassium(5.2, 200)];
  expect(labHistory({labs}, BUNDLED_ANALYTES).map((line) => line.lab.value)).toEqual([5.2, 4.1, 90]);
});

test.each([
  ['180 mg/dL to 12 mmol/L', 'up', glucose(180), glucose(12, {unit: 'mmol/L'})],
  ['180 mg/dL to 10 mmol/L', 'same', glucose(180), glucose(10, {unit: 'mmol/L'})],
  ['>500 to 420', 'down', glucose(500, {comparator: '>'}), glucose(420)],
  ['500 to >500', 'up', glucose(500), glucose(500, {comparator: '>'})],
  ['>500 to 640', 'unknown', glucose(500, {comparator: '>'}), glucose(640)],
  ['>500 to >500', 'unknown', glucose(500, {comparator: '>'}), glucose(500, {comparator: '>'})],
])('the trend from %s is %s', (_, trend, previous, lab) => {
  expect(trendOf(BUNDLED_ANALYTES.glucose, lab, previous)).toBe(trend);
});
