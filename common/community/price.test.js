import fc from 'fast-check';
import {formatPrice, MOST_PRICE_CENTS, readPrice} from './price.js';

test.each([
  ['$1,200.50', 120050],
  ['1,200', 120000],
  [' $ 19.99 ', 1999],
  ['12,50', 1250],
  ['.5', 50],
  ['25$', 2500],
  ['25 USD', 2500],
  ['0', 0],
  ['Free', 0],
])('%p is %p cents', (text, value) => {
  expect(readPrice(text)).toEqual({value});
});

test.each([
  ['', 'number.empty'],
  ['-5', 'number.negative'],
  ['-$5', 'number.negative'],
  ['$-1,200', 'number.negative'],
  ['20 obo', 'number.notANumber'],
  ['1.200', 'marketplace.price.decimals'],
  ['10,000.01', 'marketplace.price.tooHigh'],
])('%p is refused as %s', (text, error) => {
  expect(readPrice(text)).toMatchObject({error});
});

test.each([
  [120050, '$1,200.50'],
  [4500, '$45'],
  [5, '$0.05'],
])('%p cents shows as %s', (cents, text) => {
  expect(formatPrice(cents)).toBe(text);
});

test('every price reads back as it is shown', () => {
  fc.assert(
    fc.property(fc.nat(MOST_PRICE_CENTS), (value) => {
      expect(readPrice(formatPrice(value))).toEqual({value});
    }),
    {seed: 8},
  );
});
