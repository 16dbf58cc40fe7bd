import {readdirSync} from 'node:fs';
import groups from '../../json/codeCardGroups.json' with {type: 'json'};
import {i18n} from '../app/i18n.js';
import {loadCard} from './loadCard.js';

const LISTED = groups.flatMap((group) => group.cards);
const VIAL_MG_PER_ML = {
  adenosine: 3,
  alteplase: 1,
  amiodarone: 50,
  atropine: 0.1,
  epinephrine: 0.1,
  lidocaine: 20,
  naloxone: 0.4,
  tenecteplase: 5,
};

function waysOut(step) {
  return step.choices ?? (step.next ? [step] : []);
}

function stepOf(cardId, stepId) {
  return loadCard(cardId).steps.find((step) => step.id === stepId);
}

test('the list holds the fourteen cards that are bundled', () => {
  expect(LISTED).toHaveLength(14);
  expect(LISTED.map(({id}) => `${id}.json`).sort()).toEqual(readdirSync('json/codeCards').sort());
});

describe.each(LISTED)('$title', ({id, title}) => {
  const card = loadCard(id);
  const ways = card.steps.flatMap(waysOut);

  test('is named as in the list', () => {
    expect(card).toMatchObject({id, title});
  });

  test('names a current edition of its guideline', () => {
    expect(card.guideline).toMatch(/202[56] guideline/);
  });

  test('each branch leads to a step or a card', () => {
    expect(ways.filter((way) => !stepOf(id, way.next) && !LISTED.some((other) => other.id === way.card))).toEqual([]);
  });

  test('each step can be reached', () => {
    const reached = new Set([card.steps[0]]);
    for (const step of reached) {
      waysOut(step)
        .filter((way) => way.next)
        .forEach((way) => reached.add(stepOf(id, way.next)));
    }
    expect(card.steps.filter((step) => !reached.has(step))).toEqual([]);
  });

  test('its steps use exactly its doses', () => {
    expect(new Set(card.steps.flatMap((step) => step.doses ?? []))).toEqual(new Set(Object.keys(card.doses)));
  });

  test('each volume comes from the drug’s vial, never its bag', () => {
    const vialOf = (doseId) => VIAL_MG_PER_ML[doseId.match(/^[a-z]+/)[0]];
    expect(Object.entries(card.doses).filter(([doseId, dose]) => dose.mgPerMl !== vialOf(doseId))).toEqual([]);
  });

  test('everything that it logs has a name', () => {
    const events = [...card.pinnedEvents, ...card.events, ...ways.flatMap((way) => way.logs ?? [])];
    expect(events.filter((event) => !i18n.exists(`codeCards.events.${event}`))).toEqual([]);
  });
});

test.each([
  ['childCpr', /finger/i],
  ['choking', /finger|Heimlich/i],
  ['adultTachycardia', /sotalol/i],
  ['afterArrest', /92–98|systolic|32–36|24 h/i],
  ['childArrest', /\b5th percentile/],
  ['adultBradycardia', /0\.5|\b2–20/],
])('%s holds no value of an older edition: %s', (cardId, stale) => {
  expect(JSON.stringify(loadCard(cardId))).not.toMatch(stale);
});

test('choking starts with back blows, not with abdominal thrusts alone', () => {
  expect(stepOf('choking', 'thrusts').text).toContain('5 back blows, then 5 abdominal thrusts');
});

test('cardioversion uses the 2025 energies, not the older ranges', () => {
  const shocks = Object.entries(loadCard('adultTachycardia').doses).filter(([, dose]) => dose.unit === 'J');
  const joules = shocks.map(([rhythm, dose]) => [rhythm, dose.amount, dose.toAmount].filter(Boolean).join(' '));
  expect(joules).toEqual(['fibrillation 200', 'flutter 200', 'narrow 100', 'vt 100']);
});

test('stroke offers tenecteplase beside alteplase', () => {
  expect(stepOf('stroke', 'before').choices.map((choice) => choice.label)).toEqual(['Tenecteplase', 'Alteplase']);
});

test('a stable, wide, irregular tachycardia leads to neither a drug nor a shock', () => {
  const {next} = stepOf('adultTachycardia', 'width').choices.find(({label}) => label === 'Wide and irregular');
  expect(stepOf('adultTachycardia', next).title).toBe('Ask an expert before any drug');
});
