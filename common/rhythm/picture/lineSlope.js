import {median} from '../numbers.js';

/** The side of the square of pixels that `lineSlope` needs around its point. */
export const TILE = 36;

const ROWS = 32;
const COLUMNS = 56;
const RIDGE_REACH = 2;
const STRONGEST_RIDGE = 80;
const RIDGE_RANGE = 4 * 255;

// Square roots with a ceiling, so that one black trace counts for less than several faint grid lines.
const SOFTENED = Int16Array.from({length: 2 * RIDGE_RANGE + 1}, (_, index) => {
  const ridge = index - RIDGE_RANGE;
  return 4 * Math.sign(ridge) * Math.sqrt(Math.min(Math.abs(ridge), STRONGEST_RIDGE));
});

/** How much darker each pixel of two rows is than those to its left and right. */
function ridges({data, xStep, yStep}, left, y, columns) {
  const both = new Array(columns + 2 * RIDGE_REACH);
  for (let i = 0, end = both.length, at = left * xStep + y * yStep; i < end; i++, at += xStep) {
    both[i] = data[at] + data[at + yStep];
  }
  const row = new Array(columns);
  for (let i = 0; i < columns; i++) {
    row[i] = SOFTENED[RIDGE_RANGE + both[i] - 2 * both[i + RIDGE_REACH] + both[i + 2 * RIDGE_REACH]];
  }
  return row;
}

function addShifted(upper, lower, shift) {
  const sums = upper.slice();
  for (let i = shift < 0 ? -shift : 0, end = sums.length - (shift > 0 ? shift : 0); i < end; i++) {
    sums[i] += lower[i + shift];
  }
  return sums;
}

/** The fast Hough transform: the rows summed along every lean from `-rows.length` to `rows.length` pixels. */
function leaningSums(rows) {
  if (rows.length === 1) {
    return [rows[0], rows[0], rows[0]];
  }
  const half = rows.length / 2;
  const upper = leaningSums(rows.slice(0, half));
  const lower = leaningSums(rows.slice(half));
  const sums = [];
  for (let lean = -rows.length; lean <= rows.length; lean++) {
    const halfLean = Math.trunc(lean / 2);
    sums.push(addShifted(upper[half + halfLean], lower[half + halfLean], lean - halfLean));
  }
  return sums;
}

function contrastOf(sums) {
  let total = 0;
  for (let i = 0, end = sums.length; i < end; i++) {
    const value = sums[i];
    total += value * value;
  }
  return Math.sqrt(total / sums.length);
}

/** How the near-upright lines around a point lean (x per y, up to a half), and how strongly they stand out. */
export function lineSlope(plane, x, y) {
  const reach = Math.min(COLUMNS / 2, x, plane.width - x);
  const rows = [];
  for (let row = y - ROWS / 2; row < y + ROWS / 2; row += 2) {
    rows.push(ridges(plane, x - reach, row, 2 * (reach - RIDGE_REACH)));
  }
  const contrasts = leaningSums(rows).map(contrastOf);
  const peak = contrasts.indexOf(Math.max(...contrasts));
  if (peak === 0 || peak === ROWS) {
    return {slope: 0, strength: 0};
  }
  const [before, top, after] = contrasts.slice(peak - 1, peak + 2);
  const lean = peak - ROWS / 2 + (after - before) / (2 * (2 * top - before - after));
  return {slope: lean / ROWS, strength: top - median(contrasts)};
}
