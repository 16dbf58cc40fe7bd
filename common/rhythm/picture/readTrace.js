import {centreLine} from './centreLine.js';
import {hasGridOnBothSides, hasSquareBoxes, scaleAcross} from './checkGrid.js';
import {chooseLead} from './chooseLead.js';
import {eraseEdges} from './eraseEdges.js';
import {eraseGrid} from './eraseGrid.js';
import {addFaintTips} from './faintTips.js';
import {findTraces} from './findTraces.js';
import {areSameLines, BOX_MM, roughScale} from './gridLines.js';
import {inkOnPaper} from './ink.js';
import {hasSharpWaves, isFlat, isOversized, isPenLine, isPlainlyEcg, looksLikeChart} from './lineKinds.js';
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
  const again = scale.isSure ? scale : yield* roughScale(profile);
  // A second look sees fewer of the same lines, which is no reason to take small boxes for big ones.
  const isSameGrid = again && scale.lineMm === 1 && areSameLines(again, pxPerMm);
  const along = isSameGrid ? scale : again;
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

/** A faint grid, a second guess, or a mere handful of bare lines could each be a wrong scale. */
function isDoubtful({clarity, hasSmallBoxes, millimetres}, {wasDisputed}) {
  return clarity < (wasDisputed ? 3 : 1.4) * MIN_CLARITY || (!hasSmallBoxes && millimetres.at(-1) < 14 * BOX_MM);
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
  const isInDoubt = isFlat(trace) || (grid.clarity < 1.6 * MIN_CLARITY && !hasSharpWaves(trace));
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
  return {
    source,
    repairs,
    isScaleDoubtful: isDoubtful(grid, scale),
    samples: toSamples(sheet, trace, rows, grid.millimetres),
  };
}
