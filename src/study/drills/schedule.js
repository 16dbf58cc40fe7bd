import {shuffle} from '../../../common/study/shuffle.js';
import {DAY_MS, HOUR_MS} from '../../../common/time.js';

// `progress` holds a {level, dueAt} for each card that she has seen, by its id.

export const ROUND_LENGTH = 10;
// The wait at each level. A miss drops a card to the first, and each right answer moves it up one.
const WAITS_MS = [0, 12 * HOUR_MS, 4 * DAY_MS, 14 * DAY_MS, 60 * DAY_MS];
const MISSED_LEVEL = 0;
const UNSEEN_LEVEL = 1;

export function recordAnswer(progress, cardId, isRight, now) {
  const before = progress[cardId]?.level ?? UNSEEN_LEVEL;
  const level = isRight ? Math.min(before + 1, WAITS_MS.length - 1) : MISSED_LEVEL;
  return {...progress, [cardId]: {level, dueAt: now + WAITS_MS[level]}};
}

export function wasMissed(progress, cardId) {
  return progress[cardId]?.level <= UNSEEN_LEVEL;
}

export function countDue(progress, now) {
  return Object.values(progress).filter(({dueAt}) => dueAt <= now).length;
}

/** Cards that are due, least known first. Then new ones, and then those that are due soonest. */
export function chooseRound(cards, progress, now, random) {
  const unseen = cards.filter(({id}) => !progress[id]);
  const seen = cards.filter(({id}) => progress[id]).sort((a, b) => progress[a.id].dueAt - progress[b.id].dueAt);
  const due = seen
    .filter(({id}) => progress[id].dueAt <= now)
    .sort((a, b) => progress[a.id].level - progress[b.id].level);
  return [...due, ...shuffle(unseen, random), ...seen.slice(due.length)].slice(0, ROUND_LENGTH);
}
