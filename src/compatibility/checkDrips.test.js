import fc from 'fast-check';
import {strengthIn} from '../../common/units.js';
import pairs from '../../json/compatibility.json' with {type: 'json'};
import {i18n} from '../app/i18n.js';
import {checkDrips} from './checkDrips.js';
import {indexPairs} from './pairTable.js';
import {summarize} from './wording.js';
import {findYSiteDrug, ownLineReason} from './ySiteDrugs.js';

const DRUG_IDS = [...new Set(pairs.flatMap(({drugA, drugB}) => [drugA, drugB]))];

function drip(drugId, bag) {
  return {drugId, drugName: findYSiteDrug(drugId).name, bag};
}

function check(...drugIds) {
  return checkDrips(drugIds.map((drugId) => drip(drugId)));
}

test('the table holds 496 different pairs', () => {
  expect([pairs.length, indexPairs(pairs).size]).toEqual([496, 496]);
});

test('every pair gives its verdict in either order', () => {
  const verdicts = pairs.map((pair) => pair.result);
  expect(pairs.map(({drugA, drugB}) => check(drugA, drugB)[0].result)).toEqual(verdicts);
  expect(pairs.map(({drugA, drugB}) => check(drugB, drugA)[0].result)).toEqual(verdicts);
});

test('nothing is compatible on one second-hand source, or against a source', () => {
  const isSupported = ({evidence}) =>
    evidence.every(({result}) => result === 'C') && (evidence.length > 1 || !evidence[0].isSecondHand);
  expect(pairs.filter((pair) => pair.result === 'C' && !isSupported(pair))).toEqual([]);
});

test('a drug that must have its own line is compatible with nothing', () => {
  const withOwnLine = pairs.filter(({drugA, drugB}) => ownLineReason(drugA) || ownLineReason(drugB));
  expect(withOwnLine.filter(({result}) => result !== 'I')).toEqual([]);
});

test('every limit is a strength of one of its pair’s drugs', () => {
  const isUsable = (limit, {drugA, drugB}) =>
    [drugA, drugB].includes(limit.drug) && strengthIn(limit, limit.amountUnit) > 0;
  expect(pairs.filter((pair) => pair.limits.some((limit) => !isUsable(limit, pair)))).toEqual([]);
});

test('every “up to” in the evidence for a usable pair is kept as numbers', () => {
  for (const {evidence, limits} of pairs.filter((pair) => pair.result !== 'I')) {
    const tested = evidence.flatMap(({conditions}) =>
      conditions.includes('up to') ? conditions.match(/[\d.]+(?= \w+\/m?L)/g) : [],
    );
    expect(limits.map(({amount}) => String(amount))).toEqual(expect.arrayContaining(tested));
  }
});

test('a pair is not inferred from two drugs that are each compatible with a third', () => {
  expect(check('atropine', 'dexmedetomidine', 'mannitol').map(({result}) => result)).toEqual(['ND', 'C', 'C']);
});

test('a drug that we don’t know has no data', () => {
  expect(checkDrips([drip('heparin'), {drugId: null, drugName: 'Octreotide'}])).toMatchObject([{result: 'ND'}]);
});

test('any number of drips has every pair checked, and is cleared only if each pair is', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(DRUG_IDS, {minLength: 2, maxLength: 12}), (drugIds) => {
      const findings = check(...drugIds);
      expect(findings).toHaveLength((drugIds.length * (drugIds.length - 1)) / 2);
      const {tone, text} = summarize(findings, i18n.t);
      expect(tone === 'good').toBe(findings.every(({result}) => result === 'C') && !text.includes('Check your bag'));
    }),
  );
});

test.each([
  ['below the limit', {amount: 2.5, amountUnit: 'mg', volumeMl: 250}, 'C'],
  ['exactly on the limit', {amount: 3, amountUnit: 'mg', volumeMl: 100}, 'C'],
  ['above the limit', {amount: 2500, amountUnit: 'mcg', volumeMl: 50}, 'ND'],
  ['in a unit that doesn’t convert', {amount: 1, amountUnit: 'units', volumeMl: 250}, 'ND'],
])('a fentanyl bag %s', (_name, bag, result) => {
  expect(checkDrips([drip('midazolam'), drip('fentanyl', bag)])).toMatchObject([{result}]);
});

test('the standard heparin bag has no data at its strength', () => {
  const heparin = drip('heparin', {amount: 25000, amountUnit: 'units', volumeMl: 250});
  expect(summarize(checkDrips([heparin, drip('fentanyl')]), i18n.t).title).toBe(
    'No data at this strength: do not run together',
  );
});

test('a compatible pair isn’t green while a standard bag is stronger than was tested', () => {
  expect(summarize(check('heparin', 'fentanyl'), i18n.t).tone).toBe('caution');
});

test('a strong bag never softens an incompatible verdict', () => {
  const furosemide = drip('furosemide', {amount: 100, amountUnit: 'mg', volumeMl: 10});
  expect(checkDrips([furosemide, drip('amiodarone')])).toMatchObject([{result: 'I'}]);
});

test('an all-clear carries every drug’s limit and the diluent', () => {
  expect(summarize(check('fentanyl', 'midazolam', 'norepinephrine'), i18n.t)).toMatchObject({
    title: 'Compatible, within limits',
    text: 'All 3 pairs. Tested only up to fentaNYL 30 mcg/mL, Midazolam 4 mg/mL, Norepinephrine 320 mcg/mL. Check your bag: a standard one can be stronger (fentaNYL, Midazolam). Some pairs were tested in dextrose 5% only.',
  });
});
