// Stage 3. A line earns up to 1 for each column in which it has a dark stroke, and pays for leaps and gaps.
import {inSteps} from './steps.js';
import {gapBetween, middleOf} from './strokes.js';

const LEAP_COST = 0.7;
const SKIP_COST = 0.3;
const FAINT_COST = 0.2;
// Staying far from its own baseline costs a line too, which keeps it out of text and the next lead.
const STRAY_COST_PER_MM = 0.04;
const MAX_STRAY_COST = 0.6;
const BASELINE_MM = 30;
const LONGEST_GAP_MM = 30;
const MOST_LOOSE_ENDS = 5;
const WORK_PER_COLUMN = 200;

/** The best line that ends in this stroke: one of the `ends` made longer, or a new one. */
function extend(ends, stroke, pxPerMm) {
  let from = null;
  let score = 0;
  for (let i = 0; i < ends.length; i++) {
    const end = ends[i];
    if (end.score > score) {
      const joined = end.score - LEAP_COST * gapBetween(end.stroke, stroke) - SKIP_COST * (stroke.x - end.stroke.x - 1);
      if (joined > score && gapBetween(end.stroke, stroke) < 10 * pxPerMm) {
        score = joined;
        from = end;
      }
    }
  }
  const before = from ? from.baseline : middleOf(stroke);
  const stray = Math.max(0, stroke.top - before, before - stroke.bottom) / pxPerMm;
  score += stroke.darkness - FAINT_COST - Math.min(MAX_STRAY_COST, STRAY_COST_PER_MM * stray) * stroke.darkness;
  if (from && score > from.score) {
    from.isLoose = false;
  }
  const baseline = before + (middleOf(stroke) - before) / (BASELINE_MM * pxPerMm);
  return {stroke, from, score, baseline, isLoose: !from || score > from.score};
}

/** The lines that stopped before column `x`, as under glare, and may yet go on. */
function looseEnds(ends, x, pxPerMm) {
  const worth = (end) => end.score - SKIP_COST * (x - end.stroke.x);
  const loose = ends.filter((end) => end.isLoose && worth(end) > 0 && x - end.stroke.x < LONGEST_GAP_MM * pxPerMm);
  return loose.length > MOST_LOOSE_ENDS ? loose.sort((a, b) => worth(b) - worth(a)).slice(0, MOST_LOOSE_ENDS) : loose;
}

/** The longest, darkest line through the columns, as at most one stroke from each. */
export function* followLine(columns, pxPerMm) {
  let ends = [];
  let finest = null;
  yield* inSteps(columns.length, WORK_PER_COLUMN, (x) => {
    const extended = columns[x].map((stroke) => extend(ends, stroke, pxPerMm));
    finest = extended.reduce((most, end) => (most && most.score >= end.score ? most : end), finest);
    ends = extended.concat(looseEnds(ends, x, pxPerMm));
  });
  const line = [];
  for (let end = finest; end; end = end.from) {
    line.push(end.stroke);
  }
  return line.reverse();
}
