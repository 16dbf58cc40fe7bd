import {resample} from './cleanTrace.js';
import {bestPlace, HZ, likeness} from './filters.js';

const COARSE_HZ = 50;
const STEP_MS = 1000 / COARSE_HZ;

/** The period, from `shortestMs` to `longestMs`, at which the trace is most like itself. */
export function strongestRepeat(trace, shortestMs, longestMs) {
  const coarse = resample(trace, HZ, COARSE_HZ);
  const likenessAt = (lag) => likeness(coarse.subarray(lag), coarse);
  const lag = bestPlace(Math.round(shortestMs / STEP_MS), Math.round(longestMs / STEP_MS), likenessAt);
  return {periodMs: lag * STEP_MS, likeness: likenessAt(lag)};
}
