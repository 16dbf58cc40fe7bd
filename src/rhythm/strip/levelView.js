import {durationOf, markAt, tracePoints} from '../../../common/rhythm/overlay.js';

// A small box of 25 mm/s paper comes out 8 dp wide, a little over life size.
const DP_PER_SECOND = 200;
const TALLEST_DP = 220;
// Android draws an SVG into one bitmap of its full size.
const WIDEST_DP = 2200;
const MARGIN_DP = 24;

function turn({x, y}, radians) {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

function boundsOf(points) {
  const xs = points.map(({x}) => x);
  const ys = points.map(({y}) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top};
}

/**
 * The part of the photo around the trace, turned so that time runs to the right, and enlarged enough to check.
 * `toView` takes a point of the photo to dp, `toPhoto` takes it back, and `transform` is `toView` for SVG.
 */
export function levelView(result) {
  const seconds = durationOf(result);
  const [first, last] = [markAt(result, 0), markAt(result, seconds)];
  const tilt = Math.atan2(last.bottom.y - first.bottom.y, last.bottom.x - first.bottom.x);
  const shown = [...tracePoints(result), first.top, first.bottom, last.top, last.bottom];
  const bounds = boundsOf(shown.map((point) => turn(point, -tilt)));
  const scale = Math.min(Math.min(DP_PER_SECOND * seconds, WIDEST_DP) / bounds.width, TALLEST_DP / bounds.height);
  const shift = {x: MARGIN_DP - bounds.left * scale, y: MARGIN_DP - bounds.top * scale};

  return {
    width: bounds.width * scale + 2 * MARGIN_DP,
    height: bounds.height * scale + 2 * MARGIN_DP,
    transform: `translate(${shift.x} ${shift.y}) scale(${scale}) rotate(${(-tilt * 180) / Math.PI})`,
    toView(point) {
      const {x, y} = turn(point, -tilt);
      return {x: x * scale + shift.x, y: y * scale + shift.y};
    },
    toPhoto: ({x, y}) => turn({x: (x - shift.x) / scale, y: (y - shift.y) / scale}, tilt),
  };
}

/** The line along the paper's grid at one moment, from the view's top to its bottom. */
export function lineAcross(view, result, seconds) {
  const mark = markAt(result, seconds);
  const [high, low] = [view.toView(mark.top), view.toView(mark.bottom)];
  const atHeight = (y) => ({x: high.x + ((low.x - high.x) * (y - high.y)) / (low.y - high.y), y});
  return {top: atHeight(0), bottom: atHeight(view.height)};
}

export function svgPoints(points) {
  return points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
