import {median, quantile} from '../numbers.js';
import {gapBetween, lengthOf} from './strokes.js';

/** Printed letters are narrower than this, so text falls apart into shorter pieces. */
export const LONG_PIECE_MM = 5;

const END_PIECE_MM = 12;
const END_ZONE_MM = 24;
const SHORTEST_EDGE_MM = 14;

/** A line cut wherever it lifts from the paper by more than `gap` pixels. */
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

/** Near either end, a stroke far taller than any beat is the paper's edge. */
function betweenEdges(strokes, from, to, pxPerMm) {
  const inner = strokes.filter(({x}) => x >= from && x <= to);
  const tallest = Math.max(SHORTEST_EDGE_MM * pxPerMm, 1.4 * quantile(inner.map(lengthOf), 0.998));
  const edges = strokes.filter((stroke) => lengthOf(stroke) > tallest).map(({x}) => x);
  const left = edges.findLast((x) => x < from) ?? -Infinity;
  const right = edges.find((x) => x > to) ?? Infinity;
  return strokes.filter(({x}) => x > left + 2 * pxPerMm && x < right - 2 * pxPerMm);
}

/** Drops the scraps at either end of a line: a lead's name, a detached calibration pulse, marks on the desk. */
export function withoutScraps(line, pxPerMm) {
  const zone = Math.min(END_ZONE_MM * pxPerMm, line.length / 6);
  const [from, to] = [line[0].x + zone, line.at(-1).x - zone];
  const pieces = piecesOf(betweenEdges(line, from, to, pxPerMm), 0.5 * pxPerMm);
  const darknessOf = (piece) => median(piece.map(({darkness}) => darkness));
  const usual = darknessOf(line);
  const isTrace = (piece) => {
    const isAtEnd = piece.at(-1).x < from || piece[0].x > to;
    return piece.length > (isAtEnd ? END_PIECE_MM : LONG_PIECE_MM) * pxPerMm && darknessOf(piece) > 0.6 * usual;
  };
  return pieces.slice(pieces.findIndex(isTrace), pieces.findLastIndex(isTrace) + 1).flat();
}
