import {chunks, clamp, withoutDrift} from './numbers.js';
import {OUTSIDE} from './planes.js';
import {bandOf, flatten} from './sheet.js';

const ROWS = 25;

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
export function* gridProfile(grey, sheet, top, bottom) {
  const {data, width} = yield* flatten(grey, bandOf(sheet, top, bottom, ROWS));
  const rowOf = (values, y) => values.subarray(y * width, (y + 1) * width);
  const dips = new Float32Array(data.length);
  for (let y = 0; y < ROWS; y++) {
    findDips(rowOf(data, y), clamp(width / 60, 12, 30), rowOf(dips, y));
  }
  yield;

  const sample = new Float32Array(2000).map((_, index) => dips[(index * 7919) % dips.length]).sort();
  const grid = 2 + 1.6 * sample[0.85 * sample.length];
  const pen = Math.max(1.5 * grid, 0.5 * sample[0.99 * sample.length]);
  const totals = new Float32Array(width);
  for (let y = 0; y < ROWS; y++) {
    addRow(totals, rowOf(dips, y), Math.max(grid, pen / 4), pen);
  }

  const middle = rowOf(data, Math.floor(ROWS / 2));
  const isSeen = (value) => value !== OUTSIDE;
  const left = middle.findIndex(isSeen);
  return {left, ripple: withoutDrift(totals.slice(left, middle.findLastIndex(isSeen) + 1), clamp(width / 60, 12, 30))};
}
