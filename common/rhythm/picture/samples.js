import {median, valueAt} from '../numbers.js';

export const SAMPLES_PER_MM = 10;

const MM_PER_MILLIVOLT = 10;
const POST_SPACING = 16;

/** For every few columns: where the baseline is in the picture, and where one row down from it leads. */
function postsAlong(sheet, left, columns, baseline) {
  const posts = {x: [], y: [], downX: [], downY: []};
  for (let column = 0; column < columns + POST_SPACING; column += POST_SPACING) {
    const {x, y} = sheet.toPicture(left + column, baseline);
    const below = sheet.toPicture(left + column, baseline + 1);
    posts.x.push(x);
    posts.y.push(y);
    posts.downX.push(below.x - x);
    posts.downY.push(below.y - y);
  }
  return posts;
}

/**
 * The trace at even steps of time. Each sample has its `millivolts`, its place `x, y` in the picture, the picture's
 * step `upX, upY` for one millivolt more, and whether the pen `isSeen` there.
 */
export function toSamples(sheet, {left, strokes}, rows, millimetres) {
  const baseline = median(rows);
  const posts = postsAlong(sheet, left, rows.length, baseline);
  const seen = new Set(strokes.map(({x}) => x - left));
  const samples = [];
  for (let column = 0; column < rows.length - 1; column++) {
    const post = Math.floor(column / POST_SPACING);
    const downX = posts.downX[post];
    const downY = posts.downY[post];
    const alongX = (posts.x[post + 1] - posts.x[post]) / POST_SPACING;
    const alongY = (posts.y[post + 1] - posts.y[post]) / POST_SPACING;
    const columnMm = millimetres[column + 1] - millimetres[column];
    const rowsPerMillivolt = (MM_PER_MILLIVOLT * Math.hypot(alongX, alongY)) / (columnMm * Math.hypot(downX, downY));
    while (samples.length < millimetres[column + 1] * SAMPLES_PER_MM) {
      const at = column + (samples.length / SAMPLES_PER_MM - millimetres[column]) / columnMm;
      const down = valueAt(rows, at) - baseline;
      samples.push({
        millivolts: -down / rowsPerMillivolt,
        x: posts.x[post] + alongX * (at - post * POST_SPACING) + downX * down,
        y: posts.y[post] + alongY * (at - post * POST_SPACING) + downY * down,
        upX: -downX * rowsPerMillivolt,
        upY: -downY * rowsPerMillivolt,
        isSeen: seen.has(column),
      });
    }
  }
  return samples;
}
