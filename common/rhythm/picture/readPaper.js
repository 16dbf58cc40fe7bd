import {findPaper} from './findPaper.js';
import {areSameLines, BOX_MM, roughScale} from './gridLines.js';
import {gridProfile} from './gridProfile.js';
import {readTrace} from './readTrace.js';
import {flatten, transposedSheet} from './sheet.js';

const FEW_BOXES = 25;
const PEN_BLUR = 3;

function* scaleOf(grey, sheet) {
  const reach = Math.min(sheet.height / 3.5, Math.max(80, sheet.width / 14));
  const band = [sheet.height / 2 - reach, sheet.height / 2 + reach];
  const scale = yield* roughScale(yield* gridProfile(grey, sheet, ...band));
  if (scale?.lineMm !== BOX_MM || sheet.width > FEW_BOXES * BOX_MM * scale.pxPerMm) {
    return scale;
  }
  // So few lines may be the blur beside tall beats. Leaving that out from the start would lose a photocopy's grid.
  const finer = yield* roughScale(yield* gridProfile(grey, sheet, ...band, PEN_BLUR));
  const isOtherGrid = finer?.pxPerMm < 0.7 * scale.pxPerMm && !areSameLines(finer, scale.pxPerMm);
  return isOtherGrid && finer.isClear ? finer : scale;
}

function* readSheet({grey, pen}, sheet) {
  const scale = yield* scaleOf(grey, sheet);
  if (!scale) {
    return null;
  }
  const flat = yield* flatten(pen, sheet);
  let reading = yield* readTrace(grey, sheet, flat, scale);
  if (reading?.betterScale) {
    reading = yield* readTrace(grey, sheet, flat, {...reading.betterScale, isSure: true, wasDisputed: true});
  }
  return reading?.betterScale ? null : reading;
}

/** The trace on gridded paper as `{source, samples, …}`, a `{reason}` not to read it, or null. */
export function* readPaper(planes) {
  const paper = yield* findPaper(planes.grey);
  const ways = paper ? [paper, transposedSheet(paper)] : [];
  for (const sheet of ways.filter(({width, height}) => width > 0.45 * height).sort((a, b) => b.width - a.width)) {
    const reading = yield* readSheet(planes, sheet);
    if (reading) {
      return reading;
    }
  }
  return null;
}
