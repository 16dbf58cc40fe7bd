// A sheet is a flat rectangle, `{width, height, toPicture(x, y)}`, that knows where its points are in the picture.
import {createPlane} from './planes.js';
import {inSteps} from './steps.js';

// Within a cell this small, even curled paper is as good as flat.
const CELL = 32;

export function transposedSheet({width, height, toPicture}) {
  return {width: height, height: width, toPicture: (x, y) => toPicture(y, x)};
}

/** `rows` evenly spaced rows of the sheet, from `top` to `bottom`. */
export function bandOf({width, toPicture}, top, bottom, rows) {
  return {width, height: rows, toPicture: (x, y) => toPicture(x, top + (y * (bottom - top)) / rows)};
}

function between(from, to, share) {
  return {x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share};
}

/** Fills `out` from `first` up to `end` with the pixels on the way from one point to another. */
function copyLine({data, width, height}, from, to, out, first, end) {
  const {floor, min, max} = Math;
  const stepX = (to.x - from.x) / CELL;
  const stepY = (to.y - from.y) / CELL;
  const right = width - 1;
  const bottom = height - 1;
  let {x, y} = from;
  if (max(y, to.y) < 0 || min(y, to.y) > bottom || max(x, to.x) < 0 || min(x, to.x) > right) {
    return;
  }
  const isAllInside = min(x, y, to.x, to.y) >= 0 && max(x, to.x) < right && max(y, to.y) < bottom;
  for (let i = first; i < end; i++, x += stepX, y += stepY) {
    if (isAllInside || (y >= 0 && y < bottom && x >= 0 && x < right)) {
      const column = floor(x);
      const row = floor(y);
      const share = x - column;
      const at = row * width + column;
      const upperLeft = data[at];
      const lowerLeft = data[at + width];
      const upper = upperLeft + (data[at + 1] - upperLeft) * share;
      out[i] = upper + (lowerLeft + (data[at + width + 1] - lowerLeft) * share - upper) * (y - row);
    }
  }
}

/** The sheet's pixels as if seen from straight above. */
export function* flatten(plane, {width, height, toPicture}) {
  const flat = createPlane(width, height);
  const cornersAt = (y) => Array.from({length: Math.ceil(width / CELL) + 1}, (_, cell) => toPicture(cell * CELL, y));
  let above;
  let below = cornersAt(0);
  yield* inSteps(height, 2 * width, (y) => {
    if (y % CELL === 0) {
      above = below;
      below = cornersAt(y + CELL);
    }
    const points = above.map((corner, cell) => between(corner, below[cell], (y % CELL) / CELL));
    for (let cell = 0, x = 0; x < width; cell++, x += CELL) {
      copyLine(plane, points[cell], points[cell + 1], flat.data, y * width + x, y * width + Math.min(width, x + CELL));
    }
  });
  return flat;
}
