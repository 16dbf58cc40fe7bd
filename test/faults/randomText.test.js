import fc from 'fast-check';
import {AGE_UNITS, parseAge} from '../../common/age.js';
import {readPrice} from '../../common/community/price.js';
import {searchByName} from '../../common/searchByName.js';
import {readWeight} from '../../common/weight.js';
import {i18n} from '../../src/app/i18n.js';
import {searchDrugs} from '../../src/calculators/drugs.js';
import {searchYSiteDrugs} from '../../src/compatibility/ySiteDrugs.js';
import {readHours} from '../../src/credentials/entryFields.js';
import {searchStates} from '../../src/credentials/states.js';
import {BUNDLED_ANALYTES} from '../../src/labs/analytes.js';
import {parseResult} from '../../src/labs/typedResult.js';
import {DURATION_UNITS, readDuration} from '../../src/medTimer/duration.js';

// `parseNumber` and the Library's search have such tests beside their code. These are for the other readers.

const ANALYTES = Object.values(BUNDLED_ANALYTES);
const LAB_UNITS = ANALYTES.flatMap((analyte) => analyte.units.map((unit) => [analyte, unit]));

const keypadText = fc.string({unit: fc.constantFrom(...'0011259.,.- <>e+−'), maxLength: 16});
const pastedPage = fc.string({minLength: 1}).map((text) => text.repeat(500));
const anyText = fc.oneof(
  {arbitrary: keypadText, weight: 20},
  {arbitrary: fc.string({maxLength: 4}), weight: 10},
  {arbitrary: fc.string({unit: 'binary'}), weight: 10},
  fc.constantFrom('constructor', '__proto__', 'Infinity', 'NaN', '(', '\\', '[a-'),
  pastedPage,
);

function numbersIn(value) {
  return value instanceof Object
    ? Object.values(value).flatMap(numbersIn)
    : [value].filter((part) => typeof part === 'number');
}

test.each([
  ['a weight', (text, unit) => readWeight({text, unit, exactKg: null}), ['kg', 'lb']],
  ['an age', parseAge, AGE_UNITS],
  ['an interval', (text, unit) => readDuration({text, unit}), DURATION_UNITS],
  ['a lab result', (text, [analyte, unit]) => parseResult(text, analyte, unit), LAB_UNITS],
  ['CE hours', readHours, [{}, {allowZero: true}]],
  ['a price', readPrice, [null]],
])('any text typed as %s gives a real number, or an error that has wording', (_, read, settings) => {
  const typed = anyText.filter((text) => text.trim() !== '');
  fc.assert(
    fc.property(typed, fc.constantFrom(...settings), (text, setting) => {
      const reading = read(text, setting);
      const numbers = numbersIn(reading);
      expect(reading.error ? i18n.exists(reading.error) : numbers.length > 0 && numbers.every(Number.isFinite)).toBe(
        true,
      );
    }),
    {numRuns: 1000},
  );
});

test.each([
  ['labs', (text) => searchByName(ANALYTES, text)],
  ['infusions', searchDrugs],
  ['Y-site drugs', searchYSiteDrugs],
  ['states', searchStates],
])('any search of the %s gives a list with no repeats', (_, search) => {
  fc.assert(
    fc.property(anyText, (text) => {
      const found = search(text);
      expect(found).toHaveLength(new Set(found).size);
    }),
    {numRuns: 300},
  );
});
