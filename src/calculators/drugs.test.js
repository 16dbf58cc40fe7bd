import drugs from '../../json/drugs.json' with {type: 'json'};
import {standardStrength} from './bagLabel.js';
import {limitIn} from './doseLimit.js';
import {dosingFor, searchDrugs} from './drugs.js';
import {infusionRate} from './formulas.js';

const CHILD = {value: 4, unit: 'years'};
const DOSINGS = drugs.flatMap((drug) => [drug.adult, drug.child].filter(Boolean));

function strengthsOffered(drugId, age) {
  const {bags, doseUnits} = dosingFor(drugId, age);
  return bags.map((bag) => standardStrength(bag, doseUnits[0]));
}

function idsFound(text, recentIds) {
  return searchDrugs(text, recentIds).map((drug) => drug.id);
}

test('at least 28 infusions have standard bags', () => {
  expect(drugs.filter((drug) => drug.adult.bags.length > 0).length).toBeGreaterThanOrEqual(28);
});

test('a drug’s id is its name in lower case', () => {
  expect(drugs.filter((drug) => drug.id !== drug.name.toLowerCase())).toEqual([]);
});

test('every bag works with every dose unit of its drug', () => {
  const infusions = DOSINGS.flatMap(({bags, doseUnits}) =>
    bags.flatMap((bag) => doseUnits.map((doseUnit) => ({...bag, doseUnit, dose: 1, weightKg: 70}))),
  );
  expect(infusions.filter((inputs) => infusionRate(inputs).error)).toEqual([]);
});

test('every bag names its source', () => {
  expect(DOSINGS.filter((dosing) => dosing.bags.length > 0 && !dosing.bagSource)).toEqual([]);
});

test('every start, step, maximum and limit names its source', () => {
  expect(DOSINGS.filter((dosing) => (dosing.limit || dosing.titrations.length > 0) && !dosing.doseSource)).toEqual([]);
});

test('no listed titration runs past its drug’s limit', () => {
  const runsPast = ({titrations, limit}) =>
    limit && titrations.some(({max, doseUnit}) => max > limitIn(doseUnit, limit, 70).value);
  expect(DOSINGS.filter(runsPast)).toEqual([]);
});

test.each([
  ['norepinephrine', ['16 mcg/mL', '32 mcg/mL', '64 mcg/mL']],
  ['epinephrine', ['20 mcg/mL', '40 mcg/mL']],
  ['phenylephrine', ['80 mcg/mL', '400 mcg/mL']],
  ['heparin', ['100 units/mL']],
  ['oxytocin', ['60 milliunits/mL', '10 milliunits/mL']],
  ['nicardipine', ['0.1 mg/mL', '0.2 mg/mL', '0.5 mg/mL']],
  ['vasopressin', ['0.2 units/mL', '0.4 units/mL', '1 unit/mL']],
])('the bags of %s have the standard strengths', (drugId, strengths) => {
  expect(strengthsOffered(drugId, null)).toEqual(strengths);
});

test('a child is offered children’s strengths', () => {
  expect(strengthsOffered('epinephrine', CHILD)).toEqual(['10 mcg/mL', '20 mcg/mL', '40 mcg/mL']);
});

test('a child is offered nothing where only adult values are listed', () => {
  expect(dosingFor('nicardipine', CHILD)).toMatchObject({bags: [], titrations: [], limit: null, guidance: null});
});

test.each([
  [' LEVO ', 'norepinephrine'],
  ['cardene', 'nicardipine'],
  ['pit', 'oxytocin'],
  ['mag  sulfate', 'magnesium sulfate'],
])('searching for "%s" finds %s first', (text, drugId) => {
  expect(idsFound(text)[0]).toBe(drugId);
});

test('recent drugs come first, newest on top', () => {
  expect(idsFound('', ['propofol', 'heparin']).slice(0, 3)).toEqual(['propofol', 'heparin', 'amiodarone']);
});

test('"epi" offers epinephrine before a recent norepinephrine', () => {
  expect(idsFound('epi', ['norepinephrine'])).toEqual(['epinephrine', 'norepinephrine']);
});

test('a generic name comes before another drug’s brand', () => {
  expect(idsFound('ni', ['cisatracurium'])[0]).toBe('nicardipine');
});
