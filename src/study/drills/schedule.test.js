import {DAY_MS} from '../../../common/time.js';
import {chooseRound, countDue, recordAnswer, ROUND_LENGTH} from './schedule.js';

const CARDS = Array.from({length: 30}, (_, index) => ({id: `card-${index}`}));

function after(...answers) {
  return answers.reduce((progress, [id, isRight]) => recordAnswer(progress, id, isRight, 0), {});
}

function roundIds(progress, now) {
  return chooseRound(CARDS, progress, now, () => 0.5).map(({id}) => id);
}

test('a missed card leads the next round', () => {
  expect(roundIds(after(['card-20', false]), 0)[0]).toBe('card-20');
});

test('a card that she missed and then got comes back the next day', () => {
  const progress = after(['card-20', false], ['card-20', true]);
  expect([countDue(progress, 0), countDue(progress, DAY_MS)]).toEqual([0, 1]);
});

test('a card that she knew makes way for new ones', () => {
  expect(roundIds(after(['card-0', true]), DAY_MS)).not.toContain('card-0');
});

test('a missed card comes before known ones that have been due for longer', () => {
  const progress = recordAnswer(after(['card-0', true]), 'card-20', false, 9 * DAY_MS);
  expect(roundIds(progress, 9 * DAY_MS).slice(0, 2)).toEqual(['card-20', 'card-0']);
});

test('a deck that she knows by heart still gives a full round', () => {
  const progress = after(...CARDS.map(({id}) => [id, true]));
  expect(new Set(roundIds(progress, 0)).size).toBe(ROUND_LENGTH);
});
