import {median} from '../numbers.js';
import {SAMPLES_PER_MM} from './samples.js';

const END_ZONE = 25 * SAMPLES_PER_MM;
const EDGE = 2 * SAMPLES_PER_MM;
const NARROW_TOP = 1.5 * SAMPLES_PER_MM;
const USUAL_TOP = 3 * SAMPLES_PER_MM;
const WIDEST_TOP = 11 * SAMPLES_PER_MM;
const LEVEL_MV = 0.05;
const LOWEST_MV = 0.4;

/** A level top well off the baseline, with sheer sides. One is enough for a wide top, as the other is often lost. */
function isPulse(millivolts, from, to, baseline) {
  const height = millivolts[from] - baseline;
  if (Math.abs(height) < LOWEST_MV || to - from < NARROW_TOP || to - from > WIDEST_TOP) {
    return false;
  }
  const sheerSides = [from - EDGE, to + EDGE].filter((at) => (millivolts[from] - millivolts[at]) / height > 0.55);
  return sheerSides.length >= (from < EDGE || to - from >= USUAL_TOP ? 1 : 2);
}

/** Where a pulse near the start ends, or 0. */
function endOfPulse(millivolts) {
  const baseline = median(millivolts.slice(0, 2 * END_ZONE));
  let end = 0;
  for (let from = 0; from < END_ZONE; from += 2) {
    let to = from;
    while (Math.abs(millivolts[to + 1] - millivolts[from]) < LEVEL_MV && to - from <= WIDEST_TOP) {
      to++;
    }
    end = isPulse(millivolts, from, to, baseline) ? to + 2 * EDGE : end;
  }
  return end;
}

/** The samples between the calibration pulses at either end, which would pass for wide beats. */
export function withoutCalibrationPulse(samples) {
  const millivolts = samples.map((sample) => sample.millivolts);
  const first = endOfPulse(millivolts);
  return samples.slice(first, samples.length - endOfPulse(millivolts.reverse()));
}
