import {OUTSIDE} from './planes.js';
import {inSteps} from './steps.js';

const FAINTEST_EDGE = 20;

/** From `first` inward, leaves only the ink that is darker than the surface just before it. */
function eraseFromEnd(ink, light, first, step, length) {
  const surface = Math.max(light[first - step], light[first - 3 * step], light[first - 7 * step]);
  if (surface > OUTSIDE && light[first - step] !== OUTSIDE) {
    for (let at = first, end = first + length * step; at !== end; at += step) {
      const contrast = (255 * (surface - light[at])) / surface;
      if (contrast < ink[at] / 2) {
        ink[at] = 0;
      }
    }
  }
}

function eraseInColumn({data, height, xStep, yStep}, light, x, reach) {
  for (let at = x * xStep, end = at + height * yStep; at < end; at += yStep) {
    if (data[at] > FAINTEST_EDGE) {
      const first = at;
      while (at < end && data[at] > FAINTEST_EDGE) {
        at += yStep;
      }
      const length = Math.min(reach, (at - first) / yStep);
      if (length > 1) {
        eraseFromEnd(data, light, first, yStep, length);
        eraseFromEnd(data, light, at - yStep, -yStep, length);
      }
    }
  }
}

/** The dark side of the paper's edge or of a sharp shadow looks like ink, but real ink has paper on both sides. */
export function* eraseEdges(ink, light, reach) {
  yield* inSteps(ink.width, ink.height, (x) => eraseInColumn(ink, light.data, x, Math.round(reach)));
}
