import fc from 'fast-check';
import {ageInDays, isChild} from '../../common/age.js';
import {edgeAge, matchingBands} from './ageBands.js';
import {BUNDLED_ANALYTES} from './analytes.js';
import {limitsFor} from './limits.js';

const analytes = Object.values(BUNDLED_ANALYTES);
const bandLists = analytes.flatMap(({ranges, critical, criticalByShiftType = {}}) => [
  ranges,
  critical,
  ...Object.values(criticalByShiftType),
]);
const {hemoglobin, potassium} = BUNDLED_ANALYTES;

const anySex = fc.constantFrom('f', 'm');
const anyAge = fc.oneof(
  fc.record({value: fc.nat(400), unit: fc.constant('days')}),
  fc.record({value: fc.nat(240), unit: fc.constant('months')}),
  fc.record({value: fc.nat(110), unit: fc.constant('years')}),
);

test('at most one band matches any age', () => {
  fc.assert(
    fc.property(anyAge, anySex, (age, sex) => {
      expect(bandLists.filter((bands) => matchingBands(bands, age, sex).length > 1)).toEqual([]);
    }),
  );
});

test("an age exactly on a band's edge matches the band that starts there, and no other", () => {
  for (const bands of bandLists) {
    const matches = bands.map((band) => matchingBands(bands, edgeAge(band.from), band.sex));
    expect(matches).toEqual(bands.map((band) => [band]));
  }
});

test.each(['sodium', 'potassium', 'glucose', 'creatinine', 'calcium', 'hemoglobin', 'wbc', 'platelets', 'ph'])(
  '%s has a range on every day of childhood',
  (id) => {
    const days = Array.from({length: 18 * 366}, (_, value) => ({value, unit: 'days'}));
    expect(days.filter((age) => !limitsFor(BUNDLED_ANALYTES[id], {age, sex: 'f'}).range)).toEqual([]);
  },
);

test('a known child never gets a band that reaches into adulthood', () => {
  fc.assert(
    fc.property(anyAge.filter(isChild), fc.option(anySex), fc.constantFrom('ld', 'icu'), (age, sex, shiftType) => {
      const bands = analytes.flatMap((analyte) => Object.values(limitsFor(analyte, {age, sex, shiftType})));
      const ends = bands.filter(Boolean).map((band) => (band.until ? ageInDays(edgeAge(band.until)) : Infinity));
      expect(Math.max(...ends)).toBeLessThanOrEqual(ageInDays({value: 18, unit: 'years'}));
    }),
  );
});

test('every analyte has a range for any adult', () => {
  fc.assert(
    fc.property(fc.integer({min: 18, max: 125}), fc.option(anySex), (value, sex) => {
      expect(analytes.filter((analyte) => !limitsFor(analyte, {age: {value, unit: 'years'}, sex}).range)).toEqual([]);
    }),
  );
});

test("with no sex, the range spans a woman's and a man's", () => {
  expect(limitsFor(hemoglobin, {age: {value: 40, unit: 'years'}, sex: null}).range).toMatchObject({low: 12, high: 18});
});

test('with no age, the adult range for either sex applies', () => {
  expect(limitsFor(hemoglobin, {age: null, sex: 'm'}).range).toMatchObject({low: 12, high: 18});
});

test("a teenager with no sex gets the span of a girl's and a boy's range", () => {
  const {range} = limitsFor(hemoglobin, {age: {value: 15, unit: 'years'}, sex: null});
  expect(range).toMatchObject({low: 12, high: 16.5});
});

test('12 months and 1 year get the same limits', () => {
  expect(limitsFor(potassium, {age: {value: 12, unit: 'months'}})).toEqual(
    limitsFor(potassium, {age: {value: 1, unit: 'years'}}),
  );
});
