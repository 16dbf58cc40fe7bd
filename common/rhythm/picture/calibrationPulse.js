import {median} from './numbers.js';
import {SAMPLES_PER_MM} from './samples.js';

const END_ZONE = 30 * SAMPLES_PER_MM;
const EDGE = SAMPLES_PER_MM;
const NARROWEST_TOP = 1.5 * SAMPLES_PER_MM;
const WIDEST_TOP = 11 * SAMPLES_PER_MM;
const LEVEL_MV = 0.04;
const LOWEST_MV = 0.4;

/** Where a square pulse near the start ends, or 0: a level top with a sheer drop of the same size on each side. */
function endOfPulse(millivolts) {
  const baseline = median(millivolts.slice(0, 2 * END_ZONE));
  for (let from = 0; from < END_ZONE; from++) {
    let to = from;
    while (Math.abs(millivolts[to + 1] - millivolts[from]) < LEVEL_MV && to - from <= WIDEST_TOP) {
      to++;
    }
    const fall = millivolts[to] - millivolts[to + EDGE];
    // The picture may begin on top of the pulse.
    const rise = millivolts[from] - (from < EDGE ? baseline : millivolts[from - EDGE]);
    const isSquare = Math.abs(fall) > LOWEST_MV && Math.abs(rise - fall) < 0.4 * Math.abs(rise);
    if (isSquare && to - from >= NARROWEST_TOP && to - from <= WIDEST_TOP) {
      return to + 3 * EDGE;
    }
    from += Math.floor((to - from) / 2);
  }
  return 0;
}

/** The samples between the calibration pulses at either end, which would pass for wide beats. */
export function withoutCalibrationPulse(samples) {
  const millivolts = samples.map((sample) => sample.millivolts);
  const first = endOfPulse(millivolts);
  return samples.slice(first, samples.length - endOfPulse(millivolts.reverse()));
}
