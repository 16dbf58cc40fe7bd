import fc from 'fast-check';
import {edgeAge} from './ageBands.js';
import {BUNDLED_ANALYTES} from './analytes.js';
import {flagResult} from './flag.js';
import {unitNamed} from './labUnits.js';
import {limitsIn} from './limits.js';
import {parseResult} from './typedResult.js';

const WOMAN = {age: {value: 40, unit: 'years'}, sex: 'f'};
const MAN = {...WOMAN, sex: 'm'};
const NEWBORN = {age: {value: 3, unit: 'days'}, sex: 'f'};

function flagOf(analyteId, text, patient = WOMAN, unitName) {
  const analyte = BUNDLED_ANALYTES[analyteId];
  const {result} = parseResult(text, analyte, unitName ? unitNamed(analyte, unitName) : analyte.units[0]);
  return flagResult(analyte, result, patient);
}

/** The flag of a value on each limit as it is shown, for every analyte, band and unit. */
function flagsOnLimits(bandsOf) {
  return Object.values(BUNDLED_ANALYTES).flatMap((analyte) =>
    bandsOf(analyte).flatMap((band) => analyte.units.flatMap((unit) => flagsOnBand(analyte, band, unit))),
  );
}

function flagsOnBand(analyte, band, unit) {
  const patient = {age: edgeAge(band.from), sex: band.sex};
  return Object.entries(limitsIn(analyte, band, unit))
    .filter(([, limit]) => limit)
    .map(([side, {rounded}]) => ({
      where: `${analyte.id} from ${band.from}: ${rounded} ${unit.name}`,
      side,
      flag: flagResult(analyte, {value: rounded, unit: unit.name}, patient),
    }));
}

test.each([
  ['2.5', 'critLow'],
  ['3.4', 'low'],
  ['4.2', 'normal'],
  ['5.1', 'high'],
  ['6.8', 'critHigh'],
])("an adult's potassium of %s is %s", (text, flag) => {
  expect(flagOf('potassium', text)).toBe(flag);
});

test('a value exactly on a normal limit is normal, in every band and unit', () => {
  expect(flagsOnLimits((analyte) => analyte.ranges).filter(({flag}) => flag !== 'normal')).toEqual([]);
});

test('a value exactly on a critical limit is critical, in every band and unit', () => {
  const expected = {low: 'critLow', high: 'critHigh'};
  expect(flagsOnLimits((analyte) => analyte.critical).filter(({side, flag}) => flag !== expected[side])).toEqual([]);
});

test('a result of 0 is a value', () => {
  expect(flagOf('neutrophils', '0')).toBe('critLow');
});

test('a base excess of −6 is a value', () => {
  expect(flagOf('baseExcess', '−6')).toBe('low');
});

test.each([
  ['50', '2.8', 'critLow'],
  ['69', '3.8', 'low'],
  ['70', '3.9', 'normal'],
  ['99', '5.5', 'normal'],
  ['100', '5.6', 'high'],
  ['400', '22.2', 'critHigh'],
])('a glucose of %s mg/dL or %s mmol/L is %s', (conventional, si, flag) => {
  expect([flagOf('glucose', conventional), flagOf('glucose', si, WOMAN, 'mmol/L')]).toEqual([flag, flag]);
});

test('any glucose has the same flag in mg/dL and in mmol/L', () => {
  const nearLimit = fc.tuple(fc.constantFrom(50, 70, 99, 400), fc.integer({min: -3, max: 3})).map(([a, b]) => a + b);
  fc.assert(
    fc.property(fc.oneof(nearLimit, fc.nat(900)), (mgPerDl) => {
      expect(flagOf('glucose', (mgPerDl / 18).toFixed(2), WOMAN, 'mmol/L')).toBe(flagOf('glucose', String(mgPerDl)));
    }),
  );
});

test("a hemoglobin of 12.5 is a woman's normal and a man's low", () => {
  expect([flagOf('hemoglobin', '12.5', WOMAN), flagOf('hemoglobin', '12.5', MAN)]).toEqual(['normal', 'low']);
});

test("a newborn's potassium of 6.8 is high, not critical", () => {
  expect(flagOf('potassium', '6.8', NEWBORN)).toBe('high');
});

test("an adult's normal creatinine is high for a toddler", () => {
  expect(flagOf('creatinine', '1.0', {age: {value: 2, unit: 'years'}, sex: null})).toBe('high');
});

test('a child with no range gets no verdict', () => {
  expect(flagOf('troponinI', '5', NEWBORN)).toBe('noRange');
});

test("a child's own critical limit applies even where there is no range", () => {
  expect(flagOf('totalBilirubin', '21', NEWBORN)).toBe('critHigh');
});

describe('magnesium', () => {
  test('6 is critical on a medical floor', () => {
    expect(flagOf('magnesium', '6', {...WOMAN, shiftType: 'medsurg'})).toBe('critHigh');
  });

  test.each([
    ['6', 'high'],
    ['8.4', 'critHigh'],
  ])('%s is %s in labor and delivery', (text, flag) => {
    expect(flagOf('magnesium', text, {...WOMAN, shiftType: 'ld'})).toBe(flag);
  });

  test('a teenage mother gets the labor and delivery limit', () => {
    expect(flagOf('magnesium', '6', {age: {value: 15, unit: 'years'}, sex: 'f', shiftType: 'ld'})).toBe('high');
  });

  test("a newborn on a labor and delivery sheet keeps a newborn's limit", () => {
    expect(flagOf('magnesium', '6', {...NEWBORN, shiftType: 'ld'})).toBe('critHigh');
  });
});

test.each([
  ['troponinI', '<0.01', 'normal'],
  ['egfr', '>60', 'normal'],
  ['tsh', '<0.01', 'low'],
  ['glucose', '<70', 'low'],
  ['glucose', '>500', 'critHigh'],
  ['glucose', '<20', 'critLow'],
  ['glucose', '>80', 'unclear'],
  ['glucose', '<500', 'unclear'],
  ['troponinI', '<0.5', 'unclear'],
])('%s of %s is %s', (analyteId, text, flag) => {
  expect(flagOf(analyteId, text)).toBe(flag);
});

test('the limits are those of the analyte handed in', () => {
  const potassium = {...BUNDLED_ANALYTES.potassium, critical: [{from: '18y', high: 5.5}]};
  expect(flagResult(potassium, {value: 5.6, unit: 'mEq/L'}, WOMAN)).toBe('critHigh');
});
