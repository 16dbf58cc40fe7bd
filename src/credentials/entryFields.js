import {MOST_CE_HOURS} from '../../common/credentialLimits.js';
import {parseNumber} from '../../common/typedNumber.js';

const EARLIEST_DATE = '1950-01-01';
const LATEST_DATE = '2100-12-31';

/** One tidy line. Pasted text brings line breaks and control characters, and a cut can leave half an emoji. */
export function readLine(text, most, errorIfEmpty) {
  const value = text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  if (value === '' && errorIfEmpty) {
    return errorIfEmpty;
  }
  return value.length > most ? {error: 'credentials.errors.tooLong', most} : {value};
}

export function readHours(text, options) {
  const typed = parseNumber(text, options);
  return typed.value > MOST_CE_HOURS ? {error: 'credentials.errors.tooManyHours', most: MOST_CE_HOURS} : typed;
}

export function readDate(date) {
  if (date === null) {
    return {error: 'credentials.errors.date'};
  }
  return date < EARLIEST_DATE || date > LATEST_DATE ? {error: 'credentials.errors.year'} : {value: date};
}

export function readPastDate(date, today) {
  return date !== null && date > today ? {error: 'credentials.errors.future'} : readDate(date);
}
