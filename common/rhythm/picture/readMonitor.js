import {best, chunks, median, quantile, span} from '../numbers.js';
import {centreLine} from './centreLine.js';
import {findTraces} from './findTraces.js';
import {inkOnScreen} from './ink.js';
import {transposed} from './planes.js';
import {toSamples} from './samples.js';
import {flatten, transposedSheet} from './sheet.js';
import {middleOf} from './strokes.js';

// A screen has no millimetres. Taking the picture as this wide gives the trace follower sizes of the right order.
const PICTURE_MM = 250;
const FLAT_MM = 2.5;
const ROUND_WAVES = 3;
const FAINTEST_GLOW = 35;
const USUAL_HEIGHT_MV = 1.2;

/** A glowing line has dark screen on both sides. The edge of a light page on a dark desk doesn't. */
function glows({strokes, ink}, {data, xStep, yStep}, pxPerMm) {
  const away = Math.round(1.5 * pxPerMm) + 1;
  const leads = strokes.map((stroke) => {
    const lightAt = (y) => data[stroke.x * xStep + y * yStep] ?? 0;
    return lightAt(Math.round(middleOf(stroke))) - Math.max(lightAt(stroke.top - away), lightAt(stroke.bottom + away));
  });
  return quantile(leads, 0.3) > Math.max(FAINTEST_GLOW, 0.5 * ink);
}

/** The ECG is the highest trace with sharp waves. The pleth and the breathing are round. */
function* findEcg(ink, light, pxPerMm) {
  const lines = yield* findTraces(ink, pxPerMm, FAINTEST_GLOW);
  const traces = lines.filter((line) => line.swingMm > FLAT_MM && line.unbroken > 0.8 && glows(line, light, pxPerMm));
  const sharpest = Math.max(...traces.map(({sharpness}) => sharpness));
  const ecg = traces.find(({sharpness}) => sharpness > 0.5 * sharpest);
  // Round waves under an unreadable line are the pleth, which would pass for VT.
  const isAbove = (line) => line.swingMm > FLAT_MM && line.y < ecg.y;
  return ecg?.sharpness < ROUND_WAVES && lines.some(isAbove) ? null : ecg;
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
  const gain = USUAL_HEIGHT_MV / median(parts.map(span));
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
  const ways = [
    {view: glow, light: pen, screen: upright},
    {view: transposed(glow), light: transposed(pen), screen: transposedSheet(upright)},
  ];
  for (const {view, light, screen} of ways) {
    const tilted = yield* findEcg(view, light, pxPerMm);
    if (tilted) {
      const sheet = sheetAround(tilted, screen, pxPerMm);
      const ink = yield* flatten(glow, sheet);
      const trace = best(yield* findTraces(ink, pxPerMm, FAINTEST_GLOW), ({y}) => -Math.abs(y - sheet.height / 2));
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
