import {followLine} from './followLine.js';
import {chunks, median, quantile, sum, withoutDrift} from './numbers.js';
import {findStrokes, gapBetween, middleOf} from './strokes.js';

const MOST_LINES = 8;
const SHORTEST_LINE_MM = 35;
// Printed letters are narrower than this, so text falls apart into shorter pieces.
const LONG_PIECE_MM = 5;
const MIN_UNBROKEN_SHARE = 0.55;
const END_PIECE_MM = 12;

/** The line cut wherever it lifts from the paper by more than `gap` pixels. */
export function piecesOf(strokes, gap) {
  const pieces = [];
  strokes.forEach((stroke, index) => {
    const before = strokes[index - 1];
    if (!before || stroke.x - before.x - 1 > gap || gapBetween(before, stroke) > 2 * gap) {
      pieces.push([]);
    }
    pieces[pieces.length - 1].push(stroke);
  });
  return pieces;
}

/** Drops the scraps at either end: a lead's name, a detached calibration pulse, marks on the desk. */
function withoutScraps(strokes, pxPerMm) {
  const pieces = piecesOf(strokes, 0.5 * pxPerMm);
  const isLong = (piece) => piece.length > END_PIECE_MM * pxPerMm;
  return pieces.slice(pieces.findIndex(isLong), pieces.findLastIndex(isLong) + 1).flat();
}

function describe(strokes, pxPerMm) {
  const [left, right] = [strokes[0].x, strokes.at(-1).x];
  const middles = strokes.map(middleOf);
  const swings = chunks(withoutDrift(middles, 8 * pxPerMm), 40 * pxPerMm).map(
    (part) => Math.max(...part) - Math.min(...part),
  );
  const pieces = piecesOf(strokes, 0.2 * pxPerMm).filter((piece) => piece.length > LONG_PIECE_MM * pxPerMm);
  return {
    strokes,
    left,
    right,
    y: median(middles),
    swingMm: quantile(swings, 0.4) / pxPerMm,
    thicknessMm:
      quantile(
        strokes.map(({top, bottom}) => bottom - top + 1),
        0.3,
      ) / pxPerMm,
    unbroken: sum(pieces.map((piece) => piece.length)) / (right - left + 1),
    weight: sum(pieces.flat().map(({darkness}) => darkness)),
  };
}

/** Every long pen line in the ink, from top to bottom. `swingMm` is the usual height of its waves. */
export function* findTraces(ink, pxPerMm) {
  const {columns, noise} = yield* findStrokes(ink);
  const traces = [];
  let shortest = SHORTEST_LINE_MM * pxPerMm;
  for (let tries = 0; tries < MOST_LINES; tries++) {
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
