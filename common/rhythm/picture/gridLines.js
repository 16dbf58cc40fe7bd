// Stage 2. The grid's big boxes are 5 mm, and its small ones 1 mm.
import {median} from '../numbers.js';
import {lineSpacing, prominence} from './lineSpacing.js';

export const BOX_MM = 5;

const MIN_LINE_SPACING = 2.6;
const MIN_BOX_PIXELS = 10.5;
const MIN_CLARITY = 1.8;
const STANDS_OUT = 2;
const FEWEST_LINES = 10;
// As big boxes, this many would be 17 seconds of paper.
const MOST_BIG_BOXES = 85;
const TEN_SECONDS_OF_BOXES = 56;
// Fewer lines than this may be no grid at all, but regular beats or the grain of a desk.
const FEW_LINES = 40;

/** Whether the lines from which a scale was taken are about `spacing` pixels apart. */
export function areSameLines({pxPerMm, lineMm}, spacing) {
  return Math.abs(Math.log((pxPerMm * lineMm) / spacing)) < 0.1;
}

/**
 * Roughly how many pixels make a millimetre along a profile, or null if it shows no grid. Taking small boxes for big
 * ones puts the rate out by a factor of five, so unless the answer `isSure` it has to be checked under the trace.
 * `lineMm` says which of the two showed best.
 */
export function* roughScale({ripple, isFreeOfBeats}) {
  const most = ripple.length / FEWEST_LINES;
  if (most < 2 * MIN_LINE_SPACING) {
    return null;
  }
  const window = Math.round(0.25 * ripple.length);
  const windows = yield* lineSpacing(ripple, {window, least: MIN_LINE_SPACING, most, step: 1.018});
  const clarity = prominence(windows, [1, 2], [0.7, 1.5, 2.5]);
  if (clarity < MIN_CLARITY) {
    return null;
  }

  const spacing = median(windows.map((each) => each.spacing));
  const count = ripple.length / spacing;
  const hasFinerLines = spacing > BOX_MM * MIN_LINE_SPACING && prominence(windows, [5], [4, 6]) > STANDS_OUT;
  const hasHeavyFifthLine = isFreeOfBeats && prominence(windows, [0.2, 0.4, 0.6], [0.3, 0.5, 0.7]) > STANDS_OUT;
  const mostIfBig = hasHeavyFifthLine ? TEN_SECONDS_OF_BOXES : MOST_BIG_BOXES;
  const lineMm = spacing < MIN_BOX_PIXELS || count > (hasFinerLines ? 1.5 * MOST_BIG_BOXES : mostIfBig) ? 1 : BOX_MM;
  const isClear = clarity > 2 * MIN_CLARITY;
  const isSure = isClear && lineMm === BOX_MM && hasFinerLines && count > FEW_LINES;
  return {pxPerMm: spacing / lineMm, lineMm, isClear, isSure};
}
