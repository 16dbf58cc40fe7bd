import {chunks, median, quantile, span, spread, sum, withoutDrift} from '../numbers.js';
import {followLine} from './followLine.js';
import {LONG_PIECE_MM, piecesOf, withoutScraps} from './pieces.js';
import {findStrokes, gapBetween, lengthOf, middleOf} from './strokes.js';

const MOST_LINES = 8;
const MOST_FALSE_LINES = 3;
const SHORTEST_LINE_MM = 35;
const MIN_UNBROKEN_SHARE = 0.55;

/** How far the baseline strays from a straight line. */
function wanderOf(middles) {
  const levels = chunks(middles, middles.length / 10).map(median);
  const straight = spread(levels[0], levels.at(-1), levels.length);
  return span(levels.map((level, index) => level - straight[index]));
}

/** `swingMm` is the usual height of the waves, and `sharpness` how much steeper than usual the steepest are. */
function describe(strokes, pxPerMm) {
  const [left, right] = [strokes[0].x, strokes.at(-1).x];
  const middles = strokes.map(middleOf);
  const lengths = strokes.map(lengthOf);
  const swings = chunks(withoutDrift(middles, 8 * pxPerMm), 40 * pxPerMm).map(span);
  const pieces = piecesOf(strokes, 0.2 * pxPerMm).filter((piece) => piece.length > LONG_PIECE_MM * pxPerMm);
  return {
    strokes,
    left,
    right,
    y: median(middles),
    swingMm: quantile(swings, 0.4) / pxPerMm,
    heightMm: median(chunks(middles, middles.length / 3).map(span)) / pxPerMm,
    wanderMm: wanderOf(middles) / pxPerMm,
    thicknessMm: quantile(lengths, 0.1) / pxPerMm,
    sharpness: quantile(lengths, 0.985) / median(lengths),
    ink: median(strokes.map(({peak}) => peak)),
    unbroken: sum(pieces.map((piece) => piece.length)) / (right - left + 1),
    weight: sum(pieces.flat().map(({darkness}) => darkness)),
  };
}

/** Every long pen line in the ink, from top to bottom. */
export function* findTraces(ink, pxPerMm, faintestPen) {
  const {columns, noise} = yield* findStrokes(ink, pxPerMm, faintestPen);
  const traces = [];
  let shortest = SHORTEST_LINE_MM * pxPerMm;
  for (let tries = 0; tries < Math.min(MOST_LINES, traces.length + MOST_FALSE_LINES); tries++) {
    const line = yield* followLine(columns, pxPerMm);
    if (sum(line.map(({darkness}) => darkness)) < 0.6 * shortest) {
      break;
    }
    for (const stroke of line) {
      columns[stroke.x] = columns[stroke.x].filter((other) => gapBetween(other, stroke) > 2 * pxPerMm);
    }
    const strokes = withoutScraps(line, pxPerMm);
    const trace = strokes.length >= shortest && describe(strokes, pxPerMm);
    if (trace && trace.unbroken >= MIN_UNBROKEN_SHARE) {
      traces.push({...trace, noise});
      shortest = Math.max(shortest, 0.5 * trace.weight);
    }
  }
  return traces.sort((a, b) => a.y - b.y);
}
