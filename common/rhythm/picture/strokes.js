// A stroke is an unbroken run of ink down one column: `{x, top, bottom, peak, darkness}`.
import {clamp, median, quantile, spread} from '../numbers.js';
import {inSteps} from './steps.js';

const SAMPLE_COLUMNS = 48;
const MOST_STROKES_IN_A_COLUMN = 14;

/** How dark the pen usually is, and the least ink that isn't noise or what is left of the grid. */
function inkLevels({data, width, height, xStep, yStep}) {
  const columns = spread(0.15 * width, 0.85 * width, SAMPLE_COLUMNS)
    .map(Math.floor)
    .map((x) => new Uint8Array(height).map((_, y) => data[x * xStep + y * yStep]).sort());
  const pen = quantile(
    columns.map((column) => column[height - 1]),
    0.6,
  );
  const noise = median(columns.map((column) => column[Math.floor(0.88 * height)]));
  return {pen, noise, least: clamp(2.2 * noise, 0.16 * pen, 0.5 * pen)};
}

/** Erasing a level grid line cuts a steep stroke in two. */
function isCutShort(stroke, nextTop, pxPerMm) {
  return stroke && stroke.bottom - stroke.top > pxPerMm && nextTop - stroke.bottom <= 0.8 * pxPerMm + 1;
}

function strokesIn({data, height, xStep, yStep}, x, {pen, least}, pxPerMm) {
  const strokes = [];
  for (let y = 0, at = x * xStep; y < height; y++, at += yStep) {
    if (data[at] > least) {
      let top = y;
      let peak = 0;
      // One faint pixel doesn't end a stroke.
      for (; y < height && (data[at] > least || (y + 1 < height && data[at + yStep] > least)); y++, at += yStep) {
        peak = data[at] > peak ? data[at] : peak;
      }
      if (y - top > pxPerMm && isCutShort(strokes[strokes.length - 1], top, pxPerMm)) {
        const above = strokes.pop();
        top = above.top;
        peak = Math.max(peak, above.peak);
      }
      strokes.push({x, top, bottom: y - 1, peak, darkness: peak < pen ? peak / pen : 1});
    }
  }
  if (strokes.length > MOST_STROKES_IN_A_COLUMN) {
    return strokes.sort((a, b) => b.peak - a.peak).slice(0, MOST_STROKES_IN_A_COLUMN);
  }
  return strokes;
}

/** The strokes of each column. There are no columns where nothing is dark enough to be a pen. */
export function* findStrokes(ink, pxPerMm, faintestPen) {
  const levels = inkLevels(ink);
  const columns = [];
  if (levels.pen >= faintestPen) {
    yield* inSteps(ink.width, ink.height, (x) => columns.push(strokesIn(ink, x, levels, pxPerMm)));
  }
  return {columns, ...levels};
}

/** The rows of blank paper between two strokes. */
export function gapBetween(one, other) {
  const gap = (one.top > other.top ? one.top - other.bottom : other.top - one.bottom) - 1;
  return gap > 0 ? gap : 0;
}

export function lengthOf({top, bottom}) {
  return bottom - top + 1;
}

export function middleOf({top, bottom}) {
  return (top + bottom) / 2;
}
