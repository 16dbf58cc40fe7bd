// Calipers are two legs, {first, second}, each in seconds from the start of the trace.
import {clamp} from '../../../common/rhythm/numbers.js';
import {durationOf} from '../../../common/rhythm/overlay.js';
import {MINUTE_MS, SECOND_MS} from '../../../common/time.js';

export const LEGS = ['first', 'second'];

// No two beats are closer than this.
const SHORTEST_BEAT_MS = 200;

/** They open from the first beat to the second, or to one second on a strip with no such beats. */
export function openCalipers({beats}) {
  return beats.length >= 2 ? {first: beats[0].at, second: beats[1].at} : {first: 0, second: 1};
}

export function moveLeg(calipers, leg, seconds, result) {
  return {...calipers, [leg]: clamp(seconds, 0, durationOf(result))};
}

/** The span, and the rate of beats that far apart (or null). */
export function readCalipers({first, second}) {
  const ms = Math.round(Math.abs(second - first) * SECOND_MS);
  return {ms, bpm: ms >= SHORTEST_BEAT_MS ? Math.round(MINUTE_MS / ms) : null};
}
