import {searchYSiteDrugs} from './ySiteDrugs.js';

function found(text) {
  return searchYSiteDrugs(text).map((drug) => drug.id);
}

test.each([
  ['levo', 'norepinephrine'],
  ['neo', 'phenylephrine'],
  ['bicarb', 'sodium bicarbonate'],
  [' ZOSYN ', 'piperacillin-tazobactam'],
  ['pip/tazo', 'piperacillin-tazobactam'],
  ['solumedrol', 'methylprednisolone'],
  ['lactated ringer’s', "lactated Ringer's"],
  ['NS', 'sodium chloride 0.9%'],
])('“%s” offers %s first', (text, drugId) => {
  expect(found(text)[0]).toBe(drugId);
});

test('a name that could be two drugs offers both', () => {
  expect(found('nitro')).toEqual(['nitroglycerin', 'nitroprusside']);
});

test('a name is not found inside another drug’s', () => {
  expect(found('epinephrine')).toEqual(['epinephrine']);
});

test.each(['ephedrine', 'hydromorphone', 'nifedipine', '?'])('“%s” finds no look-alike', (text) => {
  expect(found(text)).toEqual([]);
});
