import {centreLine} from './centreLine.js';
import {findTraces} from './findTraces.js';
import {inkOnScreen} from './ink.js';
import {best, chunks, median, quantile} from './numbers.js';
import {transposed} from './planes.js';
import {toSamples} from './samples.js';
import {flatten, transposedSheet} from './sheet.js';
import {middleOf} from './strokes.js';

// A screen has no millimetres. Taking the picture as this wide gives the trace follower sizes of the right order.
const PICTURE_MM = 250;
const FLAT_MM = 1.5;
const USUAL_HEIGHT_MV = 1.2;

/** How much longer a trace's steepest strokes are than its usual ones. The ECG beats the pleth and the breathing. */
function sharpnessOf({strokes}) {
  const lengths = strokes.map(({top, bottom}) => bottom - top + 1);
  return quantile(lengths, 0.98) / median(lengths);
}

function* findEcg(ink, pxPerMm) {
  const traces = (yield* findTraces(ink, pxPerMm)).filter(({swingMm}) => swingMm > FLAT_MM);
  const sharpest = Math.max(...traces.map(sharpnessOf));
  return traces.find((trace) => sharpnessOf(trace) > 0.6 * sharpest);
}

/** A sheet around the trace, turned so that its baseline is level. */
function sheetAround({strokes, left, right, swingMm}, screen, pxPerMm) {
  const centreOf = (part) => ({x: median(part.map(({x}) => x)), y: median(part.map(middleOf))});
  const half = Math.floor(strokes.length / 2);
  const slopes = strokes.slice(0, half).map((stroke, index) => {
    const later = strokes[index + half];
    return (middleOf(later) - middleOf(stroke)) / (later.x - stroke.x);
  });
  const tilt = Math.atan(median(slopes));
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const centre = centreOf(strokes);
  const width = Math.round((1.15 * (right - left)) / cos);
  const height = Math.round((3 * swingMm + 20) * pxPerMm);
  const toPicture = (x, y) => {
    const [along, down] = [x - width / 2, y - height / 2];
    return screen.toPicture(centre.x + along * cos - down * sin, centre.y + along * sin + down * cos);
  };
  return {width, height, toPicture};
}

/** A monitor scales its trace to fill the space, so its height says nothing about millivolts. */
function atUsualSize(samples) {
  const parts = chunks(
    samples.map(({millivolts}) => millivolts),
    samples.length / 3,
  );
  const gain = USUAL_HEIGHT_MV / median(parts.map((part) => Math.max(...part) - Math.min(...part)));
  return samples.map(({millivolts, upX, upY, ...rest}) => ({
    ...rest,
    millivolts: millivolts * gain,
    upX: upX / gain,
    upY: upY / gain,
  }));
}

/** The ECG on a monitor's dark screen as `{source, samples}`, at no known time scale, or null. */
export function* readMonitor({pen}) {
  const pxPerMm = Math.max(pen.width, pen.height) / PICTURE_MM;
  const glow = yield* inkOnScreen(pen, 4 * pxPerMm);
  const upright = {width: pen.width, height: pen.height, toPicture: (x, y) => ({x, y})};
  for (const [view, screen] of [
    [glow, upright],
    [transposed(glow), transposedSheet(upright)],
  ]) {
    const tilted = yield* findEcg(view, pxPerMm);
    if (tilted) {
      const sheet = sheetAround(tilted, screen, pxPerMm);
      const ink = yield* flatten(glow, sheet);
      const trace = best(yield* findTraces(ink, pxPerMm), ({y}) => -Math.abs(y - sheet.height / 2));
      if (trace?.swingMm > FLAT_MM) {
        const rows = centreLine(ink, trace);
        return {
          source: 'monitor',
          samples: atUsualSize(
            toSamples(
              sheet,
              trace,
              rows,
              rows.map((_, x) => x / pxPerMm),
            ),
          ),
        };
      }
    }
  }
  return null;
}
