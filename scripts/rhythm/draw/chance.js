import {seededRandom} from '../seededRandom.js';

export function createChance(seed) {
  const between = seededRandom(seed);
  return {
    between,
    sometimes: (share) => between() < share,
    oneOf: (choices) => choices[Math.floor(between(0, choices.length))],
  };
}
