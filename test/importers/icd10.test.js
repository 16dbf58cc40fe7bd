import {gzipSync} from 'node:zlib';
import {setUpImporter, zipOf} from './importer.js';

const runImporter = setUpImporter('scripts/importIcd10.js', 'icd10');

const LINES = [
  ['A00', 0, 'Cholera'],
  ['A009', 1, 'Cholera, unspecified'],
  ['I10', 1, 'Essential (primary) hypertension'],
  ['Z9981', 1, 'Dependence on supplemental oxygen'],
].map(([code, flag, title], index) => `0000${index + 1} ${code.padEnd(7)} ${flag} ${'Short'.padEnd(60)} ${title}`);
const ORDER_FILE = `${LINES.join('\r\n')}\r\n`;
const BILLABLE = [
  'A00.9 Cholera, unspecified',
  'I10 Essential (primary) hypertension',
  'Z99.81 Dependence on supplemental oxygen',
];

const titlesOf = ({entries}) => entries.map(({code, key}) => `${code} ${key}`);

test.each([
  ['as published', {'order.txt': ORDER_FILE}],
  ['saved by an editor', {'order.txt': `\ufeff${LINES.join('  \n')}\n\n`}],
  ['gzipped', {'order.txt.gz': gzipSync(ORDER_FILE)}],
  ['in its zip', {'codes.zip': zipOf('Code Descriptions/icd10cm-order-2027.txt', ORDER_FILE)}],
])('the order file %s gives its billable codes', (_, files) => {
  expect(titlesOf(runImporter(files))).toEqual(BILLABLE);
});

test.each([
  ['codes.txt', 'A009    Cholera, unspecified', 'line 1 is not a line of the ICD-10-CM order file'],
  ['empty.txt', '', 'it is empty'],
  ['short.txt', LINES.slice(0, 3).join('\n'), 'it stops at I10'],
  ['gap.txt', LINES.toSpliced(1, 1).join('\n'), 'order number 2 is missing'],
  ['cut.gz', gzipSync(ORDER_FILE).subarray(0, 40), 'unexpected end of file'],
  ['other.zip', zipOf('icd10cm_order_addenda_2027.txt', 'Add'), 'it holds 0 files'],
])('%s is refused by name', (name, content, cause) => {
  expect(runImporter({[name]: content})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${name}: ${cause}`),
  });
});

test('a refused file leaves the old set whole', () => {
  runImporter({'order.txt': ORDER_FILE});
  expect(titlesOf(runImporter({'page.html': '<html></html>'}))).toEqual(BILLABLE);
});
