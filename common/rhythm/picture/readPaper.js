import {findPaper} from './findPaper.js';
import {roughScale} from './gridLines.js';
import {gridProfile} from './gridProfile.js';
import {readTrace} from './readTrace.js';
import {flatten, transposedSheet} from './sheet.js';

function* readSheet({grey, pen}, sheet) {
  const reach = Math.min(sheet.height / 4, Math.max(80, sheet.width / 14));
  const scale = yield* roughScale(yield* gridProfile(grey, sheet, sheet.height / 2 - reach, sheet.height / 2 + reach));
  if (!scale) {
    return null;
  }
  const flat = yield* flatten(pen, sheet);
  let reading = yield* readTrace(grey, sheet, flat, scale);
  if (reading?.betterScale) {
    reading = yield* readTrace(grey, sheet, flat, {...reading.betterScale, isSure: true});
  }
  return reading?.betterScale ? null : reading;
}

/** The trace on gridded paper as `{source, repairs, samples}`, a `{reason}` not to read it, or null. */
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
