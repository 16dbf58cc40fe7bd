import fc from 'fast-check';
import {
  formatAmount,
  formatDose,
  formatDrawVolume,
  formatDrops,
  formatRate,
  formatStrength,
  formatWeight,
  keepUnitsAttached,
} from './formatDose.js';

test.each([
  [1, '1 mg'],
  [0.5, '0.5 mg'],
  [0.12345, '0.123 mg'],
  [1.005, '1.01 mg'],
  [99.96, '100 mg'],
  [666.666667, '667 mg'],
  [4812.5, '4,813 mg'],
  [1234567, '1,234,567 mg'],
  [0.0000001, '0.0000001 mg'],
])('a dose of %d is written "%s"', (value, text) => {
  expect(formatDose(value, 'mg')).toBe(text);
});

test.each([
  [15, '15 mL/h'],
  [11.25, '11.3 mL/h'],
  [9.375, '9.38 mL/h'],
  [9.995, '10 mL/h'],
  [1.005, '1.01 mL/h'],
  [0.0036, '0.0036 mL/h'],
])('a rate of %d is written "%s"', (value, text) => {
  expect(formatRate(value)).toBe(text);
});

test.each([
  [1.25, '1.3 mL'],
  [0.125, '0.13 mL'],
  [20, '20 mL'],
])('a volume to draw of %d is written "%s"', (value, text) => {
  expect(formatDrawVolume(value)).toBe(text);
});

test('drops are whole, and halves round up', () => {
  expect(formatDrops(36.5)).toBe('37 gtt/min');
});

test('an ordered amount keeps every digit', () => {
  expect(formatAmount(1012.255, 'mg')).toBe('1,012.255 mg');
});

test('one unit is singular', () => {
  expect(formatAmount(1, 'units/h')).toBe('1 unit/h');
});

test.each([
  [80, '80 kg'],
  [69.85322498, '69.85 kg'],
  [0.625, '0.625 kg'],
])('a weight of %d is written "%s"', (value, text) => {
  expect(formatWeight(value)).toBe(text);
});

test('a strength is written in the unit asked for', () => {
  expect(formatStrength({amount: 4, amountUnit: 'mg', volumeMl: 250}, 'mcg')).toBe('16 mcg/mL');
});

test('a line can break only between quantities', () => {
  expect(keepUnitsAttached('4 mg ÷ 250 mL')).toBe('4\u00a0mg ÷ 250\u00a0mL');
});

describe('any value above zero', () => {
  const shown = fc
    .tuple(
      fc.double({min: 1e-9, max: 1e9, noNaN: true}),
      fc.constantFrom(formatRate, formatDrawVolume, formatDrops, (value) => formatDose(value, 'mg')),
    )
    .map(([value, format]) => format(value));

  test('never shows as 0', () => {
    fc.assert(fc.property(shown, (text) => expect(text).toMatch(/[1-9]/)));
  });

  test('has a leading zero and no trailing zero', () => {
    fc.assert(fc.property(shown, (text) => expect(text).toMatch(/^\d{1,3}(,\d{3})*(\.\d*[1-9])? /)));
  });
});
