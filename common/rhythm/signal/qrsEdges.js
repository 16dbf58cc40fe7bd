import {quantile} from '../numbers.js';
import {bestPlace, humps, rises, samplesIn, smooth} from './filters.js';

const NEAR_CENTRE = samplesIn(60);
const SURROUNDINGS = samplesIn(300);
const MARGIN = samplesIn(8);

/** Walks from `from`, and gives the last place steeper than `steep` before the trace stays flatter for `flatMs`. */
function lastSteep(slopes, {from, direction, steep, flatMs, furthestMs}) {
  const furthest = samplesIn(furthestMs);
  const flat = samplesIn(flatMs);
  let edge = from;
  for (let at = from; Math.abs(at - edge) <= flat && Math.abs(at - from) < furthest; at += direction) {
    if (slopes[at] > steep) {
      edge = at;
    }
  }
  return edge;
}

function steepestNear(slopes, centre) {
  return bestPlace(centre - NEAR_CENTRE, centre + NEAR_CENTRE, (at) => slopes[at]);
}

/** The span of the big strokes, which reaches across the notch or flat top of a wide QRS. */
function mainStrokes(samples, centre) {
  const slopes = rises(smooth(samples, 8), 12).map(Math.abs);
  const from = steepestNear(slopes, centre);
  const steep = 0.3 * slopes[from];
  return {
    start: lastSteep(slopes, {from, direction: -1, steep, flatMs: 48, furthestMs: 140}) + MARGIN,
    end: lastSteep(slopes, {from, direction: 1, steep, flatMs: 56, furthestMs: 140}) - MARGIN,
  };
}

/** The `start` and `end` of the QRS around `centre`: its big strokes, and any small Q or S beside them. */
export function findQrs(samples, centre) {
  const strokes = mainStrokes(samples, centre);
  const smoothed = smooth(samples, 4);
  // The tip of a small wave is level but bent, so a bend counts as a slope.
  const bends = humps(smoothed, 12);
  const slopes = rises(smoothed, 4).map((rise, at) => Math.abs(rise) + 0.75 * Math.abs(bends[at]));
  const steepest = slopes[steepestNear(slopes, centre)];
  const noise = quantile(slopes.subarray(centre - SURROUNDINGS, centre + SURROUNDINGS), 0.3);
  const toStart = {
    from: strokes.start,
    direction: -1,
    steep: 0.07 * steepest + 2 * noise + 0.002,
    flatMs: 12,
    furthestMs: 56,
  };
  const toEnd = {
    from: strokes.end,
    direction: 1,
    steep: 0.02 * steepest + 1.7 * noise + 0.008,
    flatMs: 16,
    furthestMs: 56,
  };
  return {start: lastSteep(slopes, toStart) - MARGIN, end: lastSteep(slopes, toEnd)};
}
