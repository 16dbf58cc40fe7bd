import {setUpImporter, zipOf} from './importer.js';

const runImporter = setUpImporter('scripts/importPills.js', 'pill');

function trait(code, value) {
  return `<subjectOf><characteristic><code code="${code}"/>${value}</characteristic></subjectOf>`;
}

function product({
  tag = 'manufacturedProduct',
  imprint = 'T;10',
  basis = 'ACTIM',
  amount = 'value="10" unit="mg"',
} = {}) {
  return `<${tag}>
      <name>Testbrand</name>
      <formCode displayName="TABLET, FILM COATED, EXTENDED RELEASE"/>
      <ingredient classCode="${basis}">
        <quantity><numerator ${amount}/><denominator value="1" unit="1"/></quantity>
        <ingredientSubstance>
          <name>TESTOLOL SODIUM</name>
          <activeMoiety><activeMoiety><name>TESTOLOL</name></activeMoiety></activeMoiety>
        </ingredientSubstance>
      </ingredient>
      <ingredient classCode="IACT"><ingredientSubstance><name>TALC</name></ingredientSubstance></ingredient>
    </${tag}>
    ${trait('SPLCOLOR', '<value code="C48325"/>')}
    ${trait('SPLSHAPE', '<value code="C48348"/>')}
    ${trait('SPLIMPRINT', `<value>${imprint}</value>`)}`;
}

function label(listing = product(), {setId = 'set-1', version = 1} = {}) {
  return `<document xmlns="urn:hl7-org:v3"><setId root="${setId}"/><versionNumber value="${version}"/>
    <component><structuredBody><component><section><subject>
      <manufacturedProduct>${listing}</manufacturedProduct>
    </subject></section></component></structuredBody></component></document>`;
}

const pillOf = (listing) => runImporter({'label.xml': label(listing)}).entries[0];

test('a label gives its pill’s imprint, drug, color and shape', () => {
  expect(pillOf(product())).toMatchObject({
    key: 'T 10',
    body: 'testolol 10 mg extended-release tablet',
    colors: ['white'],
    shape: 'round',
    label: 'set-1',
  });
});

test('a strength that is the salt’s names the salt', () => {
  expect(pillOf(product({basis: 'ACTIB'})).body).toMatch(/^testolol sodium 10 mg/);
});

test('a strength is written the safe way', () => {
  expect(pillOf(product({amount: 'value=".50" unit="ug"'})).body).toMatch(/^testolol 0\.5 mcg/);
});

test('words about where an imprint is are not part of it', () => {
  expect(pillOf(product({imprint: '4;on;one;side;and;T;on;the;other;side'})).key).toBe('4 T');
});

test('the pills of a kit are read', () => {
  const kit = `<manufacturedProduct><part>${product({tag: 'partProduct'})}</part></manufacturedProduct>`;
  expect(pillOf(kit).key).toBe('T 10');
});

test('a release, which is a zip of zips, is read as it is', () => {
  const release = zipOf('prescription/one.zip', zipOf('label.xml', label()));
  expect(runImporter({'release.zip': release}).entries).toHaveLength(1);
});

test('a repackaged pill is listed once', () => {
  const files = {'in/a.xml': label(), 'in/more/b.xml': label(product(), {setId: 'set-2'})};
  expect(runImporter(files, 'in').entries).toHaveLength(1);
});

test('pictures and hidden files beside the labels are passed over', () => {
  expect(runImporter({'in/a.xml': label(), 'in/._a.xml': '\0', 'in/box.jpg': '\0'}, 'in').status).toBe(0);
});

test('only the newest version of a label counts', () => {
  const files = {
    'in/a.xml': label(product({imprint: 'NEW'}), {version: 10}),
    'in/b.xml': label(product(), {version: 9}),
  };
  expect(runImporter(files, 'in').entries.map(({key}) => key)).toEqual(['NEW']);
});

test('a pill with no clear strength is left out, and counted', () => {
  const files = {'in/a.xml': label(), 'in/b.xml': label(product({imprint: 'X', amount: ''}), {setId: 'set-2'})};
  const {entries, stdout} = runImporter(files, 'in');
  expect(entries).toHaveLength(1);
  expect(stdout).toContain('Left out for want of a clear strength, color or shape: 1');
});

test.each([
  ['index.xml', '<index/>', 'it is XML, but not an SPL drug label'],
  ['cut.xml', label().slice(0, 300), 'it is not whole XML'],
  ['pills.csv', 'imprint,drug', 'it is not whole XML'],
  ['plain.xml', label(product({imprint: 'none'})), 'it holds no SPL label of an imprinted pill'],
])('%s is refused by name', (name, content, cause) => {
  expect(runImporter({[name]: content})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${name}: ${cause}`),
  });
});
