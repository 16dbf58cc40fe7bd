// A heated stylus barely marks the paper during a QRS. What is left is a break in the line, with a tip above or below.
import {chunks, median, span, valueAt} from '../numbers.js';

const WEAK_SHARE = 0.6;
const WIDEST_BREAK_MM = 3.5;
const TALLEST_WAVE_MM = 22;
const BESIDE_MM = 1.3;
const FOOT_MM = 0.9;
const FAINT_SHARE = 0.1;

/** The short stretches, as first and last column, where the line is much fainter than it is nearby. */
function breaksIn({data, xStep, yStep}, left, rows, pxPerMm) {
  const inks = rows.map((y, column) => data[(left + column) * xStep + Math.round(y) * yStep]);
  const usual = chunks(inks, 12 * pxPerMm).map(median);
  const breaks = [];
  inks.forEach((ink, column) => {
    const pen = valueAt(usual, (column * usual.length) / inks.length - 0.5);
    if (ink >= WEAK_SHARE * pen) {
      return;
    }
    if (column - breaks.at(-1)?.last <= 0.5 * pxPerMm) {
      breaks.at(-1).last = column;
    } else {
      breaks.push({first: column, last: column, pen});
    }
  });
  const margin = 3 * pxPerMm;
  return breaks.filter(
    ({first, last}) => last - first < WIDEST_BREAK_MM * pxPerMm && first > margin && last < rows.length - margin,
  );
}

/** How far a thin mark runs up (-1) or down (1) a column. Text and level lines are wide, so they don't count. */
function reachOf({data, height, xStep, yStep}, x, fromY, way, faint, pxPerMm) {
  const beside = Math.round(BESIDE_MM * pxPerMm) * xStep;
  const reach = {y: fromY, gain: 0};
  let gain = 0;
  for (let y = fromY + way; y >= 0 && y < height && way * (y - fromY) < TALLEST_WAVE_MM * pxPerMm; y += way) {
    const at = x * xStep + y * yStep;
    const thin = data[at] - (data[at - beside] + data[at + beside]) / 2;
    gain += (Math.min(4, Math.max(0, thin / faint)) - 1) / pxPerMm;
    if (gain > reach.gain) {
      reach.y = y;
      reach.gain = gain;
    } else if (gain < reach.gain - 3) {
      break;
    }
  }
  return reach;
}

function tipOf(ink, left, rows, {first, last}, way, faint, pxPerMm) {
  const outermost = way * Math.max(...rows.slice(first - 2, last + 3).map((y) => way * y));
  let tip = {gain: 1.5};
  for (let column = first - 1; column <= last + 1; column++) {
    const reach = reachOf(ink, left + column, Math.round(outermost + way * 0.5 * pxPerMm), way, faint, pxPerMm);
    tip = reach.gain > tip.gain ? {...reach, column} : tip;
  }
  return tip.column ? [tip] : [];
}

function redraw(rows, {first, last, tips}, pxPerMm) {
  const foot = Math.round(FOOT_MM * pxPerMm);
  const feet = [Math.max(first - 2, tips[0].column - foot), Math.min(last + 2, tips.at(-1).column + foot)];
  const [start, end] = feet.map((column) => ({column, y: rows[column]}));
  [...tips, end].forEach((to, index) => {
    const from = tips[index - 1] ?? start;
    for (let column = from.column + 1; column <= to.column; column++) {
      rows[column] = from.y + ((to.y - from.y) * (column - from.column)) / (to.column - from.column);
    }
  });
}

/** Redraws each break in the centre line, in place, through the tips that belong to it. Says how many it redrew. */
export function addFaintTips(ink, {left, noise}, rows, pxPerMm) {
  const breaks = breaksIn(ink, left, rows, pxPerMm).map((gap) => {
    // Erasing a dark grid line leaves a break too, but a narrow or level one, with scraps of the line beside it.
    const isLevel = span(rows.slice(gap.first - 2, gap.last + 3)) < 0.4 * pxPerMm;
    const caution = (gap.last - gap.first < 0.5 * pxPerMm ? 2 : 1) * (isLevel ? 1.5 : 1);
    const faint = caution * Math.max(FAINT_SHARE * gap.pen, noise, 4);
    const tips = [-1, 1].flatMap((way) => tipOf(ink, left, rows, gap, way, faint, pxPerMm));
    return {...gap, tips: tips.sort((a, b) => a.column - b.column)};
  });
  const withTips = breaks.filter(({tips}) => tips.length > 0);
  withTips.forEach((gap) => redraw(rows, gap, pxPerMm));
  return withTips.length;
}
