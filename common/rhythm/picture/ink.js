// Ink is how far a pixel stands out from its surroundings, from 0 to 255. Shadow and uneven light drop out of it.
import {valueAt} from '../numbers.js';
import {createPlane, OUTSIDE} from './planes.js';
import {inSteps} from './steps.js';

const SAMPLES_ACROSS = 4;
// Below this brightness, noise would pass for ink.
const DIMMEST_PAPER = 40;
const BRIGHTEST_SCREEN = 130;

/** The brightness that `share` of a block's pixels stay under. */
function blockBrightness({data, width, height}, left, top, block, share, samples) {
  const step = block / SAMPLES_ACROSS;
  let count = 0;
  samples.fill(255);
  for (let y = top; y < top + block && y < height; y += step) {
    for (let x = left; x < left + block && x < width; x += step) {
      const value = data[y * width + x];
      if (value !== OUTSIDE) {
        samples[count++] = value;
      }
    }
  }
  return count === 0 ? OUTSIDE : samples.sort()[Math.floor(share * count)];
}

function darkInk(data, out, from, to, paper, change) {
  for (let i = from, light = paper; i < to; i++, light += change) {
    const value = data[i];
    if (value < light && value !== OUTSIDE) {
      out[i] = (255 * (light - value)) / (light > DIMMEST_PAPER ? light : DIMMEST_PAPER);
    }
  }
}

function glowingInk(data, out, from, to, screen, change) {
  for (let i = from, light = screen; i < to && light < BRIGHTEST_SCREEN; i++, light += change) {
    out[i] = data[i] - light;
  }
}

function* inkOf(plane, roughBlock, share, fill) {
  const {width, height} = plane;
  const block = SAMPLES_ACROSS * Math.max(3, Math.round(roughBlock / SAMPLES_ACROSS));
  const samples = new Uint8Array(SAMPLES_ACROSS ** 2);
  const columns = [];
  yield* inSteps(Math.ceil(width / block), 2 * height, (column) => {
    const blocks = new Uint8Array(Math.ceil(height / block));
    columns.push(blocks.map((_, row) => blockBrightness(plane, column * block, row * block, block, share, samples)));
  });

  const ink = createPlane(width, height);
  yield* inSteps(height, width, (y) => {
    const row = y / block - 0.5;
    let before = valueAt(columns[0], row);
    for (let column = 0, from = 0; from < width; column++) {
      const to = Math.min(width, (column + 0.5) * block);
      const after = column < columns.length ? valueAt(columns[column], row) : before;
      fill(plane.data, ink.data, y * width + from, y * width + to, before, (after - before) / block);
      before = after;
      from = to;
    }
  });
  return ink;
}

/** Dark marks narrower than `block` pixels, on light paper. */
export function inkOnPaper(plane, block) {
  return inkOf(plane, block, 0.7, darkInk);
}

/** Bright marks narrower than `block` pixels, on a dark screen. */
export function inkOnScreen(plane, block) {
  return inkOf(plane, block, 0.3, glowingInk);
}
