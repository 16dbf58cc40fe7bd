import {best} from '../numbers.js';
import {SAMPLES_PER_MM} from './samples.js';

// A gap this wide could hide a beat, which would read as a pause.
const WIDEST_GAP = 4 * SAMPLES_PER_MM;

/** The longest stretch of the trace in which the pen is never out of sight for long. */
export function longestStretch(samples) {
  const stretches = [{first: 0, last: 0}];
  samples.forEach(({isSeen}, index) => {
    const stretch = stretches[stretches.length - 1];
    if (isSeen && index - stretch.last > WIDEST_GAP) {
      stretches.push({first: index, last: index});
    } else if (isSeen) {
      stretch.last = index;
    }
  });
  const {first, last} = best(stretches, (stretch) => stretch.last - stretch.first);
  return samples.slice(first, last + 1);
}
