import {centreLine} from './centreLine.js';
import {hasGridOnBothSides, hasSquareBoxes, scaleAcross} from './checkGrid.js';
import {chooseLead} from './chooseLead.js';
import {eraseEdges} from './eraseEdges.js';
import {eraseGrid} from './eraseGrid.js';
import {addFaintTips} from './faintTips.js';
import {findTraces} from './findTraces.js';
import {BOX_MM, roughScale} from './gridLines.js';
import {inkOnPaper} from './ink.js';
import {isFlat, isOversized, isPenLine, isPlainlyEcg, looksLikeChart} from './lineKinds.js';
import {toSamples} from './samples.js';
import {measureGrid, profileUnder} from './timeScale.js';

const FAINTEST_PEN = 30;
const MIN_CLARITY = 2.5;

function differs(scale, pxPerMm) {
  return Math.abs(Math.log(scale.pxPerMm / pxPerMm)) > 0.2;
}

/** The `{grid}` under a trace, or the `{betterScale}` that it asks for, or neither if it isn't ECG paper. */
function* gridUnder(grey, sheet, trace, scale) {
  const {pxPerMm} = scale;
  const profile = yield* profileUnder(grey, sheet, trace, pxPerMm);
  const along = scale.isSure ? scale : yield* roughScale(profile);
  if (!along || differs(along, pxPerMm)) {
    return {betterScale: along};
  }
  const grid = yield* measureGrid(profile, along);
  if (grid.clarity < MIN_CLARITY) {
    return {};
  }
  if (isPlainlyEcg(trace, grid) || (yield* hasSquareBoxes(grey, sheet, trace, grid))) {
    return {grid};
  }
  const across = yield* scaleAcross(grey, sheet, trace, pxPerMm);
  return across && differs(across, pxPerMm) ? {betterScale: across} : {};
}

/** Reads the `flat` paper at one scale. Gives a reading, a `{betterScale}` to try, or null. */
export function* readTrace(grey, sheet, flat, scale) {
  const {pxPerMm} = scale;
  const ink = yield* inkOnPaper(flat, 3 * pxPerMm);
  yield* eraseGrid(ink, BOX_MM * pxPerMm);
  yield* eraseEdges(ink, flat, BOX_MM * pxPerMm);
  const lines = (yield* findTraces(ink, pxPerMm, FAINTEST_PEN)).filter((line) => isPenLine(line, flat, pxPerMm));
  if (lines.length === 0) {
    return null;
  }

  const {source, trace} = chooseLead(lines);
  if (!scale.isSure && scale.lineMm === BOX_MM && isOversized(trace)) {
    return {betterScale: {pxPerMm: BOX_MM * pxPerMm, lineMm: 1}};
  }
  const {grid, betterScale} = yield* gridUnder(grey, sheet, trace, scale);
  if (!grid) {
    return betterScale ? {betterScale} : null;
  }
  const isInDoubt = isFlat(trace) || (!scale.isSure && grid.clarity < 2 * MIN_CLARITY);
  if (looksLikeChart(trace, grid) || (isInDoubt && !(yield* hasGridOnBothSides(grey, sheet, trace, grid)))) {
    return null;
  }
  if (!source) {
    return {reason: 'severalLeads'};
  }

  const rows = centreLine(ink, trace);
  yield;
  const repairs = addFaintTips(ink, trace, rows, pxPerMm);
  yield;
  return {source, repairs, samples: toSamples(sheet, trace, rows, grid.millimetres)};
}
