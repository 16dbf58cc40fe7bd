import {lettersAfter, spanEqualTo, spanStartingWith} from './termTable.js';

const MAY_HOLD_A_TYPO = /^[a-z]{4,}$/;
// A shorter word, once corrected, is the start of too many others.
const SHORTEST_UNFINISHED = 6;

/** The word with one letter dropped, swapped, added or changed, trying only the letters that the table has there. */
function correctionsOf(table, word) {
  return [...word].flatMap((typed, at) => {
    const before = word.slice(0, at);
    const after = word.slice(at + 1);
    return [
      before + after,
      before + after.slice(0, 1) + typed + after.slice(1),
      ...lettersAfter(table, before).flatMap((letter) => [before + letter + typed + after, before + letter + after]),
    ];
  });
}

/** The spans of the terms that she may have meant by `word`. */
export function spansCloseTo(table, word) {
  const corrections = MAY_HOLD_A_TYPO.test(word) ? new Set(correctionsOf(table, word)) : [];
  const spanOf = word.length < SHORTEST_UNFINISHED ? spanEqualTo : spanStartingWith;
  const others = [...corrections].filter((correction) => correction !== word);
  return [spanStartingWith(table, word), ...others.map((correction) => spanOf(table, correction))];
}
