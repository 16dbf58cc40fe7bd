import Big from 'big.js';

const MOST_DIGITS = 12;
const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
// 25,000 is twenty-five thousand on one keypad and twenty-five on another.
const COMMA_EITHER_WAY = /^[1-9]\d{0,2},\d{3}$/;
// With a second comma or a point, as in 1,250.5, the commas can only be grouping thousands.
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * The one reader of typed clinical numbers. Returns {value, decimals}, or {error} and no value.
 * `decimals` is how many she typed, for lab values, which keep theirs.
 */
export function parseNumber(text, {allowZero = false, allowNegative = false} = {}) {
  const typed = text.trim();
  if (typed === '') {
    return {error: 'number.empty'};
  }
  const unsigned = typed.replace(/^[-−–+]\s*/, '');
  if (COMMA_EITHER_WAY.test(unsigned)) {
    return {
      error: 'number.ambiguousComma',
      whole: unsigned.replace(',', ''),
      decimal: Number(unsigned.replace(',', '.')),
    };
  }
  const digits = GROUPED_THOUSANDS.test(unsigned) ? unsigned.replaceAll(',', '') : unsigned.replace(',', '.');
  if (digits.replace(/\D/g, '').length > MOST_DIGITS) {
    return {error: 'number.tooLong', most: MOST_DIGITS};
  }
  if (!DECIMAL.test(digits)) {
    return {error: 'number.notANumber'};
  }

  const size = Number(digits);
  const isNegative = size > 0 && /^[-−–]/.test(typed);
  if (isNegative && !allowNegative) {
    return {error: 'number.negative'};
  }
  if (size === 0 && !allowZero) {
    return {error: 'number.zero'};
  }
  return {value: isNegative ? -size : size, decimals: digits.split('.')[1]?.length ?? 0};
}

/** Prefills a field: no commas and no exponent, so that `parseNumber` reads it back. */
export function toFieldText(value) {
  return value === null || value === undefined ? '' : new Big(value).toFixed();
}
