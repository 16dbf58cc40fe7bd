import fc from 'fast-check';
import {isOddWeight, readWeight, switchWeightUnit, typedWeightEntry, weightEntry} from './weight.js';

test('pounds are read as exact kilograms', () => {
  expect(readWeight(typedWeightEntry('154', 'lb'))).toEqual({weightKg: 69.85322498});
});

test('154 lb switched back and forth ten times is still 154 lb', () => {
  const switches = Array(10).fill(['kg', 'lb']).flat();
  expect(switches.reduce(switchWeightUnit, typedWeightEntry('154', 'lb'))).toMatchObject({text: '154', unit: 'lb'});
});

test('the stored weight never changes with the display unit', () => {
  const weights = fc.double({min: 0.2, max: 500, noNaN: true});
  fc.assert(
    fc.property(weights, fc.array(fc.constantFrom('kg', 'lb')), (weightKg, switches) => {
      expect(readWeight(switches.reduce(switchWeightUnit, weightEntry(weightKg, 'lb')))).toEqual({weightKg});
    }),
  );
});

test('text that is not a weight survives a switch of unit', () => {
  expect(switchWeightUnit(typedWeightEntry('8o', 'kg'), 'lb').text).toBe('8o');
});

test('no weight reads as empty', () => {
  expect(readWeight(weightEntry(null, 'kg')).error).toBe('number.empty');
});

test.each(['800', '0.1'])('%s kg is refused', (text) => {
  expect(readWeight(typedWeightEntry(text, 'kg')).error).toBe('calculators.weight.outOfRange');
});

test.each([
  [70, {value: 6, unit: 'months'}],
  [8, {value: 2, unit: 'days'}],
  [8, {value: 60, unit: 'years'}],
  [300, null],
])('%d kg at %j is questioned', (weightKg, age) => {
  expect(isOddWeight(weightKg, age)).toBe(true);
});

test.each([
  [7, {value: 6, unit: 'months'}],
  [0.6, {value: 2, unit: 'days'}],
  [180, {value: 60, unit: 'years'}],
  [3, null],
])('%d kg at %j is not questioned', (weightKg, age) => {
  expect(isOddWeight(weightKg, age)).toBe(false);
});
