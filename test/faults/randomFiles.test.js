import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {TextDecoder} from 'node:util';
import {deserialize, serialize} from 'node:v8';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {readPills} from '../../scripts/library/labels.js';
import {readOrderFile} from '../../scripts/library/orderFile.js';
import {zipOf} from '../importers/importer.js';

// The importers run on Node, which has these two. The test setup takes them away because Hermes doesn't.
Object.assign(global, {TextDecoder, structuredClone: (value) => deserialize(serialize(value))});

const ORDER_FILE = ['A009', 'I10', 'Z9981']
  .map((code, index) => `0000${index + 1} ${code.padEnd(7)} 1 ${'Short'.padEnd(60)} Title of ${code}\n`)
  .join('');

const TRAITS = {
  SPLCOLOR: '<value code="C48325"/>',
  SPLSHAPE: '<value code="C48348"/>',
  SPLIMPRINT: '<value>T;10</value>',
};
const LABEL = `<document>
<setId root="set-1"/>
<versionNumber value="1"/>
<component><structuredBody><component><section><subject><manufacturedProduct><manufacturedProduct>
<name>Testbrand</name>
<formCode displayName="TABLET"/>
<ingredient classCode="ACTIB"><quantity>
<numerator value="10" unit="mg"/>
<denominator value="1"/>
</quantity>
<ingredientSubstance><name>TESTOLOL</name></ingredientSubstance>
</ingredient></manufacturedProduct>
${Object.entries(TRAITS)
  .map(([code, value]) => `<subjectOf><characteristic><code code="${code}"/>${value}</characteristic></subjectOf>`)
  .join('\n')}
</manufacturedProduct></subject></section></component></structuredBody></component></document>`;

const folder = mkdtempSync(path.join(tmpdir(), 'penlight-'));
afterAll(() => rmSync(folder, {recursive: true}));

function withBytesChanged(content) {
  const bytes = Buffer.from(content);
  return fc
    .tuple(fc.nat(bytes.length), fc.uint8Array({maxLength: 3}), fc.constantFrom(0, 0, 0, 1, Infinity))
    .map(([at, noise, lost]) =>
      Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(at + noise.length + lost)]),
    );
}

function withPartChanged(text, parts) {
  const odd = fc.oneof(fc.constantFrom('', '0', '-1', '1e999', 'NaN', 'constructor'), fc.string({unit: 'grapheme'}));
  return fc
    .tuple(fc.constantFrom(...text.matchAll(parts)), odd)
    .map(([part, other]) => text.slice(0, part.index) + other + text.slice(part.index + part[0].length));
}

test.each([
  ['order.txt', withBytesChanged(ORDER_FILE), readOrderFile],
  ['order.txt.gz', withBytesChanged(gzipSync(ORDER_FILE)), readOrderFile],
  ['order.zip', withBytesChanged(zipOf('icd10cm_order_2027.txt', ORDER_FILE)), readOrderFile],
  ['label.xml', withBytesChanged(LABEL), readPills],
  ['lines.xml', withPartChanged(LABEL, /^.+$/gm), readPills],
  ['values.xml', withPartChanged(LABEL, /(?<==")[^"]+/g), readPills],
  ['labels.zip', withBytesChanged(zipOf('one.zip', zipOf('label.xml', LABEL))), readPills],
])('%s, spoiled at random, gives sound entries or is refused by name', async (name, spoiled, read) => {
  const file = path.join(folder, name);
  await fc.assert(
    fc.asyncProperty(spoiled, async (content) => {
      writeFileSync(file, content);
      await read(file, () => {}).then(
        (entries) => expect(JSON.stringify(entries)).not.toMatch(/undefined|null|native code/),
        (error) => {
          expect(error.message).toContain(name);
          expect(error.cause?.name).not.toBe('TypeError');
        },
      );
    }),
    {numRuns: 200},
  );
});
