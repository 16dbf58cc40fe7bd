// Ruled paper, wood grain and a chart's axis each look like part of an ECG grid. These checks ask for the rest.
import {median, spread} from '../numbers.js';
import {BOX_MM, roughScale} from './gridLines.js';
import {gridProfile} from './gridProfile.js';
import {lineSpacing, prominence} from './lineSpacing.js';

const MIN_CLARITY = 2;

/** How many times the big boxes, or the small ones if the paper has them, stand out from the noise in a profile. */
function* clarityOf({ripple}, {pxPerMm, hasSmallBoxes}) {
  const box = BOX_MM * pxPerMm;
  if (ripple.length < 2 * box) {
    return 0;
  }
  const window = Math.min(ripple.length, Math.round(9 * box));
  let clarity = 0;
  for (const spacing of hasSmallBoxes ? [box, pxPerMm] : [box]) {
    const windows = yield* lineSpacing(ripple, {window, least: spacing / 1.4, most: spacing * 1.4, step: 1.02});
    clarity = Math.max(clarity, prominence(windows, spacing === box ? [1, 2] : [1], [0.6, 1.5]));
  }
  return clarity;
}

/** The profile of the level lines around a point. */
function profileAcross(grey, sheet, x, y, box) {
  const across = {width: Math.round(6 * box), toPicture: (row, column) => sheet.toPicture(column, y - 3 * box + row)};
  return gridProfile(grey, across, x - 2 * box, x + 2 * box);
}

/** Whether level lines, about as far apart as the upright ones, run along a trace. */
export function* hasSquareBoxes(grey, sheet, {left, right, y}, grid) {
  const box = BOX_MM * grid.pxPerMm;
  const clarities = [];
  for (const x of spread(left + 2 * box, right - 2 * box, 3)) {
    clarities.push(yield* clarityOf(yield* profileAcross(grey, sheet, x, y, box), grid));
  }
  return median(clarities) > MIN_CLARITY;
}

/** The scale that the level lines give. Beats can't be mistaken for these. */
export function* scaleAcross(grey, sheet, {left, right, y}, pxPerMm) {
  return yield* roughScale(yield* profileAcross(grey, sheet, (left + right) / 2, y, BOX_MM * pxPerMm));
}

export function* hasGridOnBothSides(grey, sheet, {left, right, y}, grid) {
  const box = BOX_MM * grid.pxPerMm;
  const along = {width: right - left, toPicture: (x, row) => sheet.toPicture(left + x, row)};
  for (const way of [-1, 1]) {
    const profile = yield* gridProfile(grey, along, y + 0.3 * way * box, y + 1.5 * way * box);
    if ((yield* clarityOf(profile, grid)) < 2 * MIN_CLARITY) {
      return false;
    }
  }
  return true;
}
