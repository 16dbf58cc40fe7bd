import {median} from './numbers.js';
import {SAMPLES_PER_MM} from './samples.js';

const END_ZONE = 30 * SAMPLES_PER_MM;
const EDGE = 1.5 * SAMPLES_PER_MM;
const NARROWEST_TOP = 1.5 * SAMPLES_PER_MM;
const WIDEST_TOP = 11 * SAMPLES_PER_MM;
const LEVEL_MV = 0.04;
const LOWEST_MV = 0.4;

/** Where a square pulse near the start ends, or 0: a level top with a sheer drop on each side. */
function endOfPulse(millivolts) {
  const baseline = median(millivolts.slice(0, 2 * END_ZONE));
  for (let from = 0; from < END_ZONE; from++) {
    let to = from;
    while (Math.abs(millivolts[to + 1] - millivolts[from]) < LEVEL_MV && to - from <= WIDEST_TOP) {
      to++;
    }
    const height = millivolts[from] - baseline;
    const isSheer = (beside) => (millivolts[from] - millivolts[beside]) / height > 0.6;
    // The picture may begin on top of the pulse.
    const isSquare = Math.abs(height) > LOWEST_MV && isSheer(to + EDGE) && (from < EDGE || isSheer(from - EDGE));
    if (isSquare && to - from >= NARROWEST_TOP && to - from <= WIDEST_TOP) {
      return to + 2 * EDGE;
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
