import {median, quantile, ratio, rootMeanSquare} from '../../numbers.js';
import {rises, smooth} from '../filters.js';
import {strongestRepeat} from '../repeats.js';

/** What needs no beats to be found. VT and VF never rest on a baseline, and only VT repeats itself. */
export function wholeTraceFeatures({trace}) {
  const smoothed = smooth(trace, 8);
  const sizes = smoothed.map(Math.abs);
  const slopes = rises(smoothed, 8).map(Math.abs);
  const peakMv = quantile(sizes, 0.99);
  const repeat = strongestRepeat(smoothed, 140, 560);
  return {
    peakMv,
    offBaseline: ratio(median(sizes), peakMv),
    restlessness: ratio(median(slopes), quantile(slopes, 0.98)),
    pitch: ratio(rootMeanSquare(slopes), rootMeanSquare(sizes)),
    fastRepeatLikeness: repeat.likeness,
    fastRepeatMs: repeat.periodMs,
  };
}
