import fc from 'fast-check';
import {parseNumber, toFieldText} from './typedNumber.js';

test.each([
  ['0,5', 0.5],
  ['2,75', 2.75],
  ['0,125', 0.125],
  [',5', 0.5],
])('a comma keypad’s %s is %d', (text, value) => {
  expect(parseNumber(text).value).toBe(value);
});

test.each([
  ['.5', 0.5],
  ['5.', 5],
  [' 80 ', 80],
  ['\u00a080\n', 80],
  ['1,250.5', 1250.5],
  ['1,000,000', 1000000],
])('%j is %d', (text, value) => {
  expect(parseNumber(text).value).toBe(value);
});

test.each(['25,000', '1,250'])('%s is ambiguous, and gives no value', (text) => {
  expect(parseNumber(text)).toEqual({
    error: 'number.ambiguousComma',
    whole: expect.any(String),
    decimal: expect.any(Number),
  });
});

test.each(['1.2.3', '1e3', '8o', '1 5', '1/2', '.', '0x10', 'Infinity', '1.250,5'])('%s is not a number', (text) => {
  expect(parseNumber(text)).toEqual({error: 'number.notANumber'});
});

test.each([
  ['', 'number.empty'],
  ['0', 'number.zero'],
  ['-4', 'number.negative'],
  ['1234567890123', 'number.tooLong'],
])('%j is refused as %s', (text, error) => {
  expect(parseNumber(text).error).toBe(error);
});

test('zero is a value where it is allowed', () => {
  expect(parseNumber('0', {allowZero: true}).value).toBe(0);
});

test.each(['-6', '−6', '– 6'])('%s is a value where negatives are allowed', (text) => {
  expect(parseNumber(text, {allowNegative: true}).value).toBe(-6);
});

test('the decimals that she typed are counted', () => {
  expect(parseNumber('4.0').decimals).toBe(1);
});

test('a prefilled field reads back as the same number', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1e9}), fc.integer({min: 0, max: 9}), (digits, places) => {
      const value = Number(`${digits}e-${places}`);
      expect(parseNumber(toFieldText(value)).value).toBe(value);
    }),
  );
});

test('any text gives either a number above zero or an error', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.stringMatching(/^[-\d., ]*$/)), (text) => {
      const {value, error} = parseNumber(text);
      expect(Number.isFinite(value) && value > 0).toBe(error === undefined);
    }),
    {numRuns: 2000},
  );
});
