import {mean, median} from '../numbers.js';
import {HZ, smooth, subtract} from './filters.js';

const BASELINE_HZ = 25;
const BASELINE_REACH = 12;

/** The same trace at another sampling rate. */
export function resample(samples, fromHz, toHz) {
  const step = fromHz / toHz;
  const reach = Math.floor(step / 2);
  const last = samples.length - 1;
  const resampled = new Float32Array(Math.ceil(samples.length / step));
  for (let at = 0; at < resampled.length; at += 1) {
    const place = Math.min(last, at * step);
    const before = Math.floor(place);
    resampled[at] =
      reach > 0
        ? mean(samples.slice(Math.max(0, before - reach), before + reach + 1))
        : samples[before] + (samples[Math.ceil(place)] - samples[before]) * (place - before);
  }
  return resampled;
}

/** A running median over about a second follows wander and curled paper, but not the waves. */
function baselineOf(trace) {
  const coarse = resample(trace, HZ, BASELINE_HZ);
  const levels = coarse.map((_, at) =>
    median(coarse.subarray(Math.max(0, at - BASELINE_REACH), at + BASELINE_REACH + 1)),
  );
  return smooth(resample(levels, BASELINE_HZ, HZ), 300);
}

/** The trace at the working rate, on a level baseline. */
export function cleanTrace({millivolts, hz}) {
  const trace = resample(millivolts, hz, HZ);
  return subtract(trace, baselineOf(trace));
}
