import {chunks, clamp, quantile, withoutDrift} from '../numbers.js';
import {OUTSIDE} from './planes.js';
import {bandOf, flatten} from './sheet.js';

const ROW_SPACING = 5.3;
const FEWEST_ROWS = 10;
const MOST_ROWS = 25;
const SAMPLE_SIZE = 700;

/** Writes how much darker each pixel of a row is than the usual brightness around it. */
function findDips(row, reach, dips) {
  const levels = chunks(row, 2 * reach).map((part) => part.sort()[Math.floor(0.6 * part.length)]);
  const size = row.length / levels.length;
  for (let part = 0, x = 0; x < row.length; part++) {
    let level = levels[part - 1] || levels[part];
    const change = ((levels[part] || level) - level) / size;
    for (const end = Math.min(row.length, (part + 0.5) * size); x < end; x++, level += change) {
      dips[x] = row[x] === OUTSIDE ? 0 : level - row[x];
    }
  }
}

/** Marks the blurred sides of each pen stroke as pen too. */
function widenPen(dips, pen, reach) {
  dips.slice().forEach((dip, at) => {
    if (dip >= pen) {
      dips.fill(Infinity, Math.max(0, at - reach), at + reach + 1);
    }
  });
}

function addRow(totals, dips, grid, pen) {
  for (let x = 0; x < dips.length; x++) {
    const dip = dips[x];
    if (dip < pen && dip > -grid) {
      totals[x] += dip < grid ? dip : grid;
    }
  }
}

/**
 * The ripple that the upright grid lines make along a band of the sheet, beginning at column `left`.
 * Pixels as dark as the pen are left out, because beats repeat too and would pass for a grid.
 */
export function* gridProfile(grey, sheet, top, bottom, penBlur = 0) {
  const rows = clamp(Math.round(Math.abs(bottom - top) / ROW_SPACING), FEWEST_ROWS, MOST_ROWS);
  const {data, width} = yield* flatten(grey, bandOf(sheet, top, bottom, rows));
  const rowOf = (values, y) => values.subarray(y * width, (y + 1) * width);
  const dips = new Float32Array(data.length);
  for (let y = 0; y < rows; y++) {
    findDips(rowOf(data, y), clamp(width / 60, 12, 30), rowOf(dips, y));
  }
  yield;

  const sample = new Float32Array(SAMPLE_SIZE).map((_, index) => dips[(index * 7919) % dips.length]);
  const grid = 2 + 1.6 * quantile(sample, 0.85);
  const pen = Math.max(1.5 * grid, 0.5 * quantile(sample, 0.99));
  if (penBlur > 0) {
    widenPen(dips, pen, penBlur);
  }
  const totals = new Float32Array(width);
  for (let y = 0; y < rows; y++) {
    addRow(totals, rowOf(dips, y), Math.max(grid, pen / 4), pen);
  }

  const middle = rowOf(data, Math.floor(rows / 2));
  const isSeen = (value) => value !== OUTSIDE;
  const left = middle.findIndex(isSeen);
  return {left, ripple: withoutDrift(totals.slice(left, middle.findLastIndex(isSeen) + 1), clamp(width / 60, 12, 30))};
}
