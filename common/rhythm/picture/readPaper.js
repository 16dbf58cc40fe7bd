import {centreLine} from './centreLine.js';
import {eraseEdges} from './eraseEdges.js';
import {eraseGrid} from './eraseGrid.js';
import {addFaintTips} from './faintTips.js';
import {findPaper} from './findPaper.js';
import {findTraces} from './findTraces.js';
import {BOX_MM, possibleScales} from './gridLines.js';
import {inkOnPaper} from './ink.js';
import {best} from './numbers.js';
import {toSamples} from './samples.js';
import {flatten, transposedSheet} from './sheet.js';
import {millimetresAlong} from './timeScale.js';

const FLAT_MM = 1.2;
// No ECG is beyond these, so small boxes have been taken for big ones.
const THICKEST_PEN_MM = 1.9;
const TALLEST_WAVES_MM = 38;
// Three or six rows of short leads, with one or two long rhythm strips below them.
const ROWS_WITH_A_RHYTHM_STRIP = [4, 5, 7];

/** The trace to read. A flat line may be the paper's edge, so it counts only where nothing has waves. */
function chooseLead(traces) {
  const withWaves = traces.filter(({swingMm}) => swingMm > FLAT_MM);
  const heaviest = best(withWaves.length > 0 ? withWaves : traces, ({weight}) => weight);
  const leads = withWaves.filter(({weight}) => weight > 0.5 * heaviest.weight);
  if (leads.length <= 2) {
    return {source: 'paper', trace: leads.find(({weight}) => weight > 0.85 * heaviest.weight) ?? heaviest};
  }
  return ROWS_WITH_A_RHYTHM_STRIP.includes(leads.length) ? {source: 'page', trace: leads.at(-1)} : {};
}

function* readSheet(planes, sheet) {
  const scales = yield* possibleScales(planes.grey, sheet);
  const flat = scales.length > 0 && (yield* flatten(planes.pen, sheet));
  for (const pxPerMm of scales) {
    const reading = yield* readAtScale(planes.grey, sheet, flat, pxPerMm);
    if (reading) {
      return reading;
    }
  }
  return null;
}

function* readAtScale(grey, sheet, flat, pxPerMm) {
  const ink = yield* inkOnPaper(flat, 3 * pxPerMm);
  yield* eraseGrid(ink, BOX_MM * pxPerMm);
  yield* eraseEdges(ink, flat, 5 * pxPerMm);
  const traces = yield* findTraces(ink, pxPerMm);
  if (traces.length === 0) {
    return null;
  }
  const {source, trace} = chooseLead(traces);
  if (!trace) {
    return {reason: 'severalLeads'};
  }
  if (trace.thicknessMm > THICKEST_PEN_MM || trace.swingMm > TALLEST_WAVES_MM) {
    return null;
  }
  const {millimetres} = yield* millimetresAlong(grey, sheet, {...trace, pxPerMm});
  const rows = centreLine(ink, trace);
  addFaintTips(ink, trace, rows, pxPerMm);
  return {source, samples: toSamples(sheet, trace, rows, millimetres)};
}

/** The trace on gridded paper as `{source, samples}`, a `{reason}` not to read it, or null if there is none. */
export function* readPaper(planes) {
  const paper = yield* findPaper(planes.grey);
  if (!paper) {
    return null;
  }
  const ways = [paper, transposedSheet(paper)].filter(({width, height}) => width > 0.45 * height);
  for (const sheet of ways.sort((a, b) => b.width - a.width)) {
    const reading = yield* readSheet(planes, sheet);
    if (reading) {
      return reading;
    }
  }
  return null;
}
