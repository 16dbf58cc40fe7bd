// Where a result's times lie in the picture that was read, in that picture's pixels.
import {clamp, valueAt} from './numbers.js';

const MARK_TOP_MV = 1.2;
const MARK_BOTTOM_MV = -0.7;

/** The point straight above or below a sample, along the paper's own grid, at a height in millivolts. */
function atHeight(strip, index, millivolts) {
  const rise = millivolts - valueAt(strip.millivolts, index);
  return {
    x: valueAt(strip.x, index) + rise * valueAt(strip.upX, index),
    y: valueAt(strip.y, index) + rise * valueAt(strip.upY, index),
  };
}

export function durationOf({strip, hz}) {
  return (strip.millivolts.length - 1) / hz;
}

export function tracePoints({strip}) {
  return strip.x.map((x, index) => ({x, y: strip.y[index]}));
}

export function pointAt({strip, hz}, seconds) {
  return {x: valueAt(strip.x, seconds * hz), y: valueAt(strip.y, seconds * hz)};
}

/** A line across the trace at one moment: the edge of an interval, or a caliper's leg. */
export function markAt({strip, hz}, seconds) {
  return {top: atHeight(strip, seconds * hz, MARK_TOP_MV), bottom: atHeight(strip, seconds * hz, MARK_BOTTOM_MV)};
}

/** The moment whose mark passes nearest to a point. */
export function secondsAt(result, point) {
  const {x, y, upX, upY} = result.strip;
  const isPast = (index) => (point.y - y[index]) * upX[index] - (point.x - x[index]) * upY[index] > 0;
  let [early, late] = [0, x.length];
  while (early < late) {
    const middle = Math.floor((early + late) / 2);
    [early, late] = isPast(middle) ? [middle + 1, late] : [early, middle];
  }
  return clamp((early - 0.5) / result.hz, 0, durationOf(result));
}
