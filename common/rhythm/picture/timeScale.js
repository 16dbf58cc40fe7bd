import {BOX_MM} from './gridLines.js';
import {gridProfile} from './gridProfile.js';
import {lineSpacing} from './lineSpacing.js';
import {median, valueAt} from './numbers.js';

/** How many millimetres along the paper each column from `left` to `right` lies, measured beside row `y`. */
export function* millimetresAlong(grey, sheet, {left, right, y, pxPerMm}) {
  const box = BOX_MM * pxPerMm;
  const under = {width: right - left + 1, toPicture: (x, row) => sheet.toPicture(left + x, row)};
  const profile = yield* gridProfile(grey, under, y - 2.2 * box, y + 2.2 * box);
  const window = Math.min(profile.ripple.length, Math.round(9 * box));
  const windows = yield* lineSpacing(profile.ripple, {window, least: box / 1.35, most: box * 1.35, step: 1.006});
  const boxes = windows.map(({spacing}) => spacing);
  const hop = windows.length > 1 ? windows[1].x - windows[0].x : window;
  const millimetres = new Float32Array(under.width);
  for (let x = 1; x < under.width; x++) {
    millimetres[x] = millimetres[x - 1] + BOX_MM / valueAt(boxes, (x - profile.left - windows[0].x) / hop);
  }
  return {millimetres, clarity: median(windows.map(({clarity}) => clarity))};
}
