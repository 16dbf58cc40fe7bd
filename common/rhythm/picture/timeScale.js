import {valueAt} from '../numbers.js';
import {gridProfile} from './gridProfile.js';
import {lineSpacing, prominence} from './lineSpacing.js';

const BAND_MM = 11;
const WINDOW_MM = 45;
const STEEP_MM = 3;

/** The grid's profile along a trace, with the columns of its tall strokes left out. */
export function* profileUnder(grey, sheet, {left, right, y, strokes, swingMm}, pxPerMm) {
  const under = {width: right - left + 1, toPicture: (x, row) => sheet.toPicture(left + x, row)};
  const reach = BAND_MM * pxPerMm;
  const profile = yield* gridProfile(grey, under, Math.max(0, y - reach), Math.min(sheet.height, y + reach));
  const steep = strokes.filter(({top, bottom}) => bottom - top > Math.min(STEEP_MM, swingMm / 2) * pxPerMm);
  if (steep.length < strokes.length / 8) {
    for (const {x} of steep) {
      const column = x - left - profile.left;
      profile.ripple.fill(0, Math.max(0, column - 2), Math.max(0, column + 3));
    }
  }
  return {...profile, width: under.width};
}

/** How many `millimetres` along the paper each column lies. `clarity` is how many times the grid outdoes noise. */
export function* measureGrid({ripple, left, width}, {pxPerMm, lineMm}) {
  const rough = lineMm * pxPerMm;
  const window = Math.min(ripple.length, Math.round(WINDOW_MM * pxPerMm));
  const windows = yield* lineSpacing(ripple, {window, least: rough / 1.3, most: rough * 1.3, step: 1.007});
  const spacings = windows.map(({spacing}) => spacing);
  const hop = windows.length > 1 ? windows[1].x - windows[0].x : window;
  const millimetres = new Float32Array(width);
  for (let x = 1; x < width; x++) {
    millimetres[x] = millimetres[x - 1] + lineMm / valueAt(spacings, (x - left - windows[0].x) / hop);
  }
  const finer = prominence(windows, [5], [4, 6]);
  const clarity = Math.max(prominence(windows, [1], [0.7, 1.5]), prominence(windows, [1, 2, 3], [1.5, 2.5]), finer);
  const hasBothBoxes = lineMm > 1 && finer > 1.8;
  return {pxPerMm, millimetres, clarity, hasBothBoxes, hasSmallBoxes: lineMm === 1 || hasBothBoxes};
}
