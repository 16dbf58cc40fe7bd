import {quantile} from '../numbers.js';

const EDGE_SHARE = 0.4;

/** The dark core of a stroke: its ends, and the row on which its ink balances. */
function coreOf({data, xStep, yStep}, {x, top, bottom, peak}) {
  const edge = EDGE_SHARE * peak;
  const core = {x, top: bottom, bottom: top, y: 0};
  let mass = 0;
  for (let y = top; y <= bottom; y++) {
    const ink = data[x * xStep + y * yStep] - edge;
    if (ink > 0) {
      core.top = Math.min(core.top, y);
      core.bottom = y;
      core.y += ink * ink * y;
      mass += ink * ink;
    }
  }
  core.y /= mass;
  core.isEven = mass / (core.bottom - core.top + 1) > 0.3 * (peak - edge) ** 2;
  return core;
}

/** How far the core at `index` juts out past those on both sides, at its 'top' or its 'bottom'. */
function jut(cores, index, reach, end) {
  const outward = end === 'top' ? -1 : 1;
  const drops = cores.slice(index - reach, index + reach + 1).map((core) => outward * (cores[index][end] - core[end]));
  const isMiddleOfTip = Math.floor((drops.indexOf(0) + drops.lastIndexOf(0)) / 2) === reach;
  const height = Math.min(drops[0], drops[2 * reach]);
  // A scrap of grid line that touches the trace is one column wide, and fainter than the pen.
  const isScrap = !cores[index].isEven && Math.min(drops[reach - 1], drops[reach + 1]) > 0.75 * height;
  return isMiddleOfTip && !isScrap && Math.min(...drops) >= 0 ? height : 0;
}

/** At the tip of a sharp wave the way up and the way down share a column, and the pen was at its far end. */
function penRow(cores, index, thickness) {
  const {top, bottom, y} = cores[index];
  const reach = Math.ceil(thickness / 2) + 1;
  if (bottom - top < thickness + 1 || index < reach || index + reach >= cores.length) {
    return y;
  }
  const up = jut(cores, index, reach, 'top');
  const down = jut(cores, index, reach, 'bottom');
  if (up === down) {
    return y;
  }
  return up > down ? top + (thickness - 1) / 2 : bottom - (thickness - 1) / 2;
}

/** The row of the pen's middle in every column of a trace. Gaps are bridged with straight lines. */
export function centreLine(ink, {strokes, left, right}) {
  const cores = strokes.map((stroke) => coreOf(ink, stroke));
  const thickness = quantile(
    cores.map(({top, bottom}) => bottom - top + 1),
    0.3,
  );
  const rows = new Float32Array(right - left + 1);
  cores.forEach(({x}, index) => {
    const to = x - left;
    const from = index === 0 ? to : cores[index - 1].x - left;
    rows[to] = penRow(cores, index, thickness);
    for (let gap = from + 1; gap < to; gap++) {
      rows[gap] = rows[from] + ((rows[to] - rows[from]) * (gap - from)) / (to - from);
    }
  });
  return rows;
}
