// Stage 2. The grid's big boxes are 5 mm, and its small ones 1 mm.
import {gridProfile} from './gridProfile.js';
import {lineSpacing, prominence} from './lineSpacing.js';
import {median, quantile} from './numbers.js';

export const BOX_MM = 5;

const MIN_LINE_SPACING = 2.6;
const MIN_BOX_PIXELS = 10.5;
const MIN_CLARITY = 4;
const STANDS_OUT = 2;
const FEWEST_LINES = 10;
const FEWEST_SMALL_BOXES = 35;
// As big boxes, this many would be 17 seconds of paper.
const MOST_BIG_BOXES = 85;

/** The clearest evenly spaced lines in a ripple that are at most `most` pixels apart, or null. */
function* clearestLines(ripple, most) {
  if (most < 2 * MIN_LINE_SPACING) {
    return null;
  }
  const window = Math.round(0.28 * ripple.length);
  const windows = yield* lineSpacing(ripple, {window, least: MIN_LINE_SPACING, most, step: 1.015});
  if (
    quantile(
      windows.map(({clarity}) => clarity),
      0.6,
    ) < MIN_CLARITY
  ) {
    return null;
  }
  const spacing = median(windows.map((each) => each.spacing));
  return {
    spacing,
    count: ripple.length / spacing,
    hasFinerLines: prominence(windows, [5], [4, 6]) > STANDS_OUT,
    hasHeavyFifthLine: prominence(windows, [0.2, 0.4, 0.6], [0.3, 0.5, 0.7]) > STANDS_OUT,
  };
}

function* findLines(grey, sheet) {
  const reach = Math.min(sheet.height / 4, Math.max(80, sheet.width / 14));
  const {ripple} = yield* gridProfile(grey, sheet, sheet.height / 2 - reach, sheet.height / 2 + reach);
  const lines = yield* clearestLines(ripple, ripple.length / FEWEST_LINES);
  if (!lines || lines.count >= FEWEST_SMALL_BOXES) {
    return lines;
  }
  // So few lines may be tall, regular beats. If so, the real grid is finer and keeps no step with them.
  const finer = yield* clearestLines(ripple, lines.spacing / 1.4);
  const times = finer && lines.spacing / finer.spacing;
  return finer && Math.abs(times / Math.round(times) - 1) > 0.035 && !lines.hasFinerLines ? finer : lines;
}

/**
 * Roughly how many pixels make a millimetre along the sheet: no answer without a grid, and two, likelier first, where
 * the grid alone doesn't say if its lines are 1 mm apart or 5. A wrong choice puts the rate out by a factor of five.
 */
export function* possibleScales(grey, sheet) {
  const lines = yield* findLines(grey, sheet);
  if (!lines) {
    return [];
  }
  const [ifSmall, ifBig] = [lines.spacing, lines.spacing / BOX_MM];
  if (lines.spacing < MIN_BOX_PIXELS) {
    return [ifSmall];
  }
  if (lines.hasFinerLines || lines.count < FEWEST_SMALL_BOXES) {
    return [ifBig];
  }
  return lines.hasHeavyFifthLine || lines.count > MOST_BIG_BOXES ? [ifSmall] : [ifBig, ifSmall];
}
