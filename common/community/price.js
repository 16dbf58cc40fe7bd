import {z} from 'zod';
import {parseNumber} from '../typedNumber.js';
import {readInput} from './readInput.js';

export const MOST_PRICE_CENTS = 1_000_000;

// A price never has three decimals, so unlike in a dose, this comma can only be grouping thousands.
const THOUSANDS = /^(-?[1-9]\d{0,2}),(\d{3})$/;

export function formatPrice(cents) {
  const amount = (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
  return `$${amount.replace(/\B(?=(\d{3})+\b)/g, ',')}`;
}

export const priceCentsSchema = z
  .int()
  .min(0, "A price can't be negative")
  .refine((cents) => cents <= MOST_PRICE_CENTS, {
    error: `A price is at most ${MOST_PRICE_CENTS} cents`,
    params: {error: 'marketplace.price.tooHigh', most: formatPrice(MOST_PRICE_CENTS)},
  });

/** Reads dollars as they are typed or pasted, and gives the {value} in cents. */
export function readPrice(text) {
  const amount = text
    .trim()
    .replace(/^free$/i, '0')
    .replace(/^(-?)\$\s*|\s*(?:\$|usd)$/gi, '$1')
    .replace(THOUSANDS, '$1$2');
  const dollars = parseNumber(amount, {allowZero: true});
  if (dollars.error) {
    return dollars;
  }
  if (dollars.decimals > 2) {
    return {error: 'marketplace.price.decimals'};
  }
  return readInput(priceCentsSchema, Math.round(dollars.value * 100));
}
