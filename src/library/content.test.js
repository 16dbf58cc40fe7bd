import {z} from 'zod';
import {ENTRIES, KINDS} from './entries.js';
import {PILL_COLORS, PILL_SHAPES} from './pillLooks.js';
import {meaningsOf, nameOf} from './search/terms.js';

const text = z.string().regex(/^\S(.*\S)?$/);
const aliases = z.array(text).optional();
const source = text.nullable();

function entryOf(kind, fields) {
  return z.strictObject({
    id: z.string().startsWith(`${kind}-`),
    kind: z.literal(kind),
    key: text,
    body: text,
    ...fields,
  });
}

const SHAPES = {
  abbr: z.union([entryOf('abbr', {aliases}), entryOf('abbr', {doNotUse: z.literal(true), writeInstead: text})]),
  jargon: entryOf('jargon', {aliases}),
  icd10: entryOf('icd10', {code: z.string().regex(/^[A-Z]\d[A-Z\d](\.[A-Z\d]{1,4})?$/)}),
  pill: entryOf('pill', {
    body: z.string().regex(/^[a-z ]+ [\d,.]+ (mg|mcg) .*(tablet|capsule)$/i),
    colors: z.array(z.enum(Object.keys(PILL_COLORS))).min(1),
    shape: z.enum(Object.keys(PILL_SHAPES)),
    aliases,
    label: z.guid().nullable(),
  }),
  range: z.union([
    entryOf('range', {aliases, values: z.array(z.object({label: text, value: text})).optional(), note: text, source}),
    entryOf('range', {aliases, body: z.literal(''), analyteId: text}),
  ]),
  audit: entryOf('audit', {aliases, items: z.array(z.object({id: text, text})).min(6), source}),
};

const ALL = Object.values(ENTRIES).flat();

function repeats(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test.each([
  ['abbr', 700],
  ['jargon', 250],
  ['icd10', 1000],
  ['pill', 300],
  ['audit', 12],
])('%s has at least %i entries', (kind, fewest) => {
  expect(ENTRIES[kind].length).toBeGreaterThanOrEqual(fewest);
});

test.each(KINDS)('each %s entry has the shape of its kind', (kind) => {
  expect(ENTRIES[kind].filter((entry) => !SHAPES[kind].safeParse(entry).success)).toEqual([]);
});

test('no id is repeated', () => {
  expect(repeats(ALL.map(({id}) => id))).toEqual([]);
});

test.each(KINDS.filter((kind) => kind !== 'pill'))('no %s key is repeated', (kind) => {
  expect(repeats(ENTRIES[kind].map(({key}) => key.toLowerCase()))).toEqual([]);
});

test('pills that share an imprint differ in color', () => {
  expect(repeats(ENTRIES.pill.map(({key, colors}) => `${nameOf(key)} ${colors}`))).toEqual([]);
});

test('every pill but L484 names its label', () => {
  expect(ENTRIES.pill.filter(({label}) => !label).map(({key}) => key)).toEqual(['L484']);
});

test('no strength has a trailing zero or a bare decimal point', () => {
  expect(ENTRIES.pill.filter(({body}) => /\.\d*0 | \.\d/.test(body))).toEqual([]);
});

test('a code has the id that the importer gives it', () => {
  expect(ENTRIES.icd10.filter(({id, code}) => id !== `icd10-${code.replace('.', '')}`)).toEqual([]);
});

test('no abbreviation lists a meaning twice', () => {
  expect(ENTRIES.abbr.flatMap((entry) => repeats(meaningsOf(entry)))).toEqual([]);
});

test.each(['U', 'IU', 'QD', 'QOD', 'MS', 'MSO4', 'MgSO4'])('%s is marked do-not-use', (key) => {
  expect(ENTRIES.abbr.find((entry) => entry.key === key).doNotUse).toBe(true);
});

test('no audit repeats an item’s id', () => {
  expect(ENTRIES.audit.flatMap(({items}) => repeats(items.map(({id}) => id)))).toEqual([]);
});
