import fc from 'fast-check';
import {collectFavorites, createCatalog} from '../catalog.js';
import {ENTRIES} from '../entries.js';
import {looksOf} from '../pillLooks.js';
import {packCollection} from './collection.js';
import {search} from './search.js';
import {isOnlyPartOfImprints, nameOf, termsOf} from './terms.js';

const SEEDED = {seed: 7, numRuns: 200};
const CHOLERA = {id: 'icd10-A009', kind: 'icd10', code: 'A00.9', key: 'Cholera, unspecified', body: ''};
const HEART_FAILURE = {id: 'icd10-I509', kind: 'icd10', code: 'I50.9', key: 'Heart failure, unspecified', body: ''};

const catalog = createCatalog(() => [packCollection('icd10', [CHOLERA, HEART_FAILURE])]);
const ask = (text, options) => search(catalog.collections(), text, options);
const found = (text, options) => ask(text, options).entries.map(({code, key}) => code ?? key);
const anyOf = (entries) => fc.nat(entries.length - 1).map((index) => entries[index]);

test.each([
  ['npo', 'NPO'],
  ['N.P.O.', 'NPO'],
  ['  Banana   bag ', 'Banana bag'],
  ['i509', 'I50.9'],
  ['I 50.9', 'I50.9'],
  ['l 484', 'L484'],
  ['Ｌ４８４', 'L484'],
  ['µg', 'ug'],
  ['SpO₂', 'SpO2'],
  ['Guillain-Barré syndrome', 'G61.0'],
  ['athlete’s foot', 'B35.3'],
  ['cancer of the prostate', 'C61'],
  ['adls', 'ADL'],
  ['furosemide 80mg', '3171 V'],
  ['d/c', 'D/C'],
  ['d&c', 'D&C'],
  ['full code', 'Full code'],
  ['i and o', 'I&O'],
  ['a&o x4', 'A&Ox4'],
  ['ckd stage 4', 'N18.4'],
])('"%s" finds %s first', (text, first) => {
  expect(found(text)[0]).toBe(first);
});

test.each([
  ['normal potassium', 'Potassium'],
  ['dig level', 'Digoxin'],
  ['What’s the normal range for ICP?', 'Intracranial pressure'],
  ['what does npo mean', 'NPO'],
  ['icd 10 for htn', 'I10'],
  ['what is a fib', 'AFib'],
  ['what is a code blue?', 'Code blue'],
  ['uti code', 'N39.0'],
  ['white oval pill L484', 'L484'],
  ['normal potasium', 'Potassium'],
])('the question "%s" is answered with %s', (text, answer) => {
  expect(found(text)[0]).toBe(answer);
});

test('a color typed with an imprint rules out a pill of another color', () => {
  expect(found('blue l484')).toEqual([]);
});

test('a pill described by its look is still known to be only part of an imprint', () => {
  const {entries, plainText} = ask('white l48');
  expect(isOnlyPartOfImprints(entries, plainText)).toBe(true);
});

test('an abbreviation among other words is written out', () => {
  expect(found('left hip fx')).toEqual(['S72.002A']);
});

test('an exact key comes before an everyday name', () => {
  expect(found('chf').slice(0, 2)).toEqual(['CHF', 'I50.9']);
});

test('any entry is found by its own key', () => {
  fc.assert(
    fc.property(anyOf(Object.values(ENTRIES).flat()), (entry) => {
      expect(ask(entry.key).entries.slice(0, 5)).toContain(entry);
    }),
    SEEDED,
  );
});

test('words match unfinished and in any order', () => {
  expect(found('fail hear congest')).toContain('I50.9');
});

test.each(['pnuemonia', 'pneumona', 'pneumonnia', 'pneumonea', 'neumonia'])('the typo "%s" is forgiven', (text) => {
  expect(found(text, {kind: 'icd10'})).toContain('J18.9');
});

test('a real word is not corrected into another', () => {
  expect(found('melena', {kind: 'icd10'})).toEqual(['K92.1']);
});

test.each(['L485', 'L448', '1484', 'I05.9', 'I50.99'])('%s, one slip from a real code, finds nothing', (text) => {
  expect(found(text)).toEqual([]);
});

test('a code typed with a space is not read as words', () => {
  expect(found('c 19', {kind: 'icd10'})).not.toContain('U07.1');
});

test('an imprint finds only pills that carry it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{0,3} ?[0-9]{1,3}$/), (imprint) => {
      const carriesIt = (pill) => termsOf(pill).names.some((name) => name.startsWith(nameOf(imprint)));
      expect(ask(imprint, {kind: 'pill'}).entries.filter((pill) => !carriesIt(pill))).toEqual([]);
    }),
    SEEDED,
  );
});

test.each(['M 30', 'IBU 400', 'APAP 500'])('the imprint %s is not read as a drug and its strength', (imprint) => {
  expect(found(imprint, {kind: 'pill'})).toEqual([]);
});

test('a pill can be read from either side', () => {
  expect(found('teva 3926')).toEqual(['3926 TEVA']);
});

test('a strength of 5 does not find 2.5', () => {
  expect(found('amlodipine 5 mg')).toEqual(['127 C']);
});

test.each([
  ['U 12', true],
  ['U 128', false],
])('whether "%s" is only part of an imprint: %s', (text, isPart) => {
  expect(isOnlyPartOfImprints(ask(text).entries, text)).toBe(isPart);
});

test('color and shape tell apart two pills with one imprint', () => {
  const {entries} = ask('a 04', {kind: 'pill', looks: looksOf({color: 'white', shapeGroup: 'round'})});
  expect(entries.map(({body}) => body)).toEqual(['oxyCODONE 5 mg tablet']);
});

test('a favorite comes before other partial matches', () => {
  const favorites = collectFavorites([catalog.findEntry('icd10-W19XXXA')]);
  expect(found('unspec', {favorites})[0]).toBe('W19.XXXA');
});

test('an exact key comes before a favorite', () => {
  const favorites = collectFavorites([catalog.findEntry('abbr-peep')]);
  expect(found('pe', {favorites, kind: 'abbr'}).slice(0, 2)).toEqual(['PE', 'PEEP']);
});

test('a longer page starts with the shorter one', () => {
  expect(found('acute', {limit: 60}).slice(0, 30)).toEqual(found('acute'));
});

test('a code in the full set is found by its words', () => {
  expect(ask('cholera').entries).toEqual([CHOLERA]);
});

test('a code in both sets is listed once, with its everyday names', () => {
  expect(ask('i509').entries).toEqual([expect.objectContaining({body: expect.stringContaining('CHF')})]);
});

test('a starred code in the full set is found by its id', () => {
  expect(catalog.findEntry('icd10-A009')).toEqual(CHOLERA);
});

test.each(['.*', '(((', '\\', '💊', '__proto__ constructor'])('"%s" finds nothing', (text) => {
  expect(found(text)).toEqual([]);
});

test('no text gives a repeated entry or more than a page', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.string({maxLength: 3})), (text) => {
      const ids = ask(text).entries.map(({id}) => id);
      expect([...new Set(ids)].slice(0, 30)).toEqual(ids);
    }),
    SEEDED,
  );
});

test('a pasted page is refused', () => {
  expect(ask('heart failure '.repeat(5000))).toMatchObject({error: 'library.tooLong', entries: []});
});
