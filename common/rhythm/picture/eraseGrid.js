import {chunks, quantile, spread} from '../numbers.js';
import {transposed} from './planes.js';

const SAMPLES = 12;
const PATCH_BOXES = 4;
const FAINTEST_LINE = 6;
// Printed lines vary, so a little more than their usual ink is taken away.
const MARGIN = 1.15;

/** The ink that each column has in most of its rows from `top` to `bottom`. */
function columnInk({data, width, xStep, yStep}, top, bottom) {
  const offsets = spread(top, bottom - 1, SAMPLES).map((y) => Math.round(y) * yStep);
  const samples = new Uint8Array(SAMPLES);
  return new Uint8Array(width).map((_, x) => {
    for (let i = 0, at = x * xStep; i < SAMPLES; i++) {
      samples[i] = data[at + offsets[i]];
    }
    return samples.sort()[SAMPLES / 2];
  });
}

/** The whole number of pixels, near `box`, after which the inks repeat best. */
function repeatOf(inks, box) {
  const lags = spread(0.8 * box, 1.25 * box, Math.ceil(0.45 * box) + 1).map(Math.round);
  const strong = quantile(inks, 0.85);
  const matches = new Float32Array(lags.length);
  inks.subarray(0, -lags.at(-1)).forEach((own, x) => {
    for (let i = 0; own > strong && i < lags.length; i++) {
      matches[i] += Math.min(own, inks[x + lags[i]]);
    }
  });
  return lags[matches.indexOf(Math.max(...matches))];
}

/** The part of each column's ink that is grid. A grid line has a twin one big box away, and the trace has none. */
function gridInk(inks, box) {
  const repeats = chunks(inks, 8 * box).map((part) => repeatOf(part, box));
  const around = (x) => Math.max(inks[x - 1] ?? 0, inks[x] ?? 0, inks[x + 1] ?? 0);
  return inks.map((own, x) => {
    if (own < FAINTEST_LINE) {
      return 0;
    }
    const repeat = repeats[Math.floor((x * repeats.length) / inks.length)];
    const twin = Math.max(around(x - repeat), around(x + repeat));
    // Far more ink than its twin means that the trace runs along this line, and has covered much of it.
    return own > 1.6 * twin ? 0.6 * twin : Math.min(own, twin);
  });
}

function eraseColumn({data, xStep, yStep}, x, top, bottom, line) {
  // Ink on top of a line had less light left to take.
  const gain = 255 / Math.max(128, 255 - line);
  for (let at = x * xStep + top * yStep, end = at + (bottom - top) * yStep; at < end; at += yStep) {
    data[at] = (data[at] - line) * gain;
  }
}

function* eraseUprightLines(ink, box) {
  const cuts = spread(0, ink.height, Math.ceil(ink.height / (PATCH_BOXES * box)) + 1).map(Math.round);
  for (const [index, bottom] of cuts.slice(1).entries()) {
    gridInk(columnInk(ink, cuts[index], bottom), box).forEach((line, x) => {
      if (line > 0) {
        eraseColumn(ink, x, cuts[index], bottom, MARGIN * line);
      }
    });
    yield;
  }
}

/** Takes the grid out of flattened ink, in place. A photocopy's grid is as black as its trace, so colour can't. */
export function* eraseGrid(ink, box) {
  yield* eraseUprightLines(ink, box);
  yield* eraseUprightLines(transposed(ink), box);
}
