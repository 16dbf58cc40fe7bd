import {withoutCalibrationPulse} from './calibrationPulse.js';
import {rightWayUp} from './direction.js';
import {TILE} from './lineSlope.js';
import {toPlanes} from './planes.js';
import {qualityOf} from './quality.js';
import {readMonitor} from './readMonitor.js';
import {readPaper} from './readPaper.js';
import {longestStretch} from './stretches.js';

const FEWEST_SAMPLES = 200;

function rounded(value, places) {
  return Math.round(value * 10 ** places) / 10 ** places;
}

function toStrip(reading, shrink) {
  const clear = withoutCalibrationPulse(longestStretch(reading.samples));
  if (clear.length < FEWEST_SAMPLES) {
    return null;
  }
  const {samples, certainty} = rightWayUp(clear);
  const inPicture = (value) => rounded((value + 0.5) * shrink, 1);
  return {
    source: reading.source,
    quality: certainty * qualityOf(samples, reading),
    millivolts: samples.map(({millivolts}) => rounded(millivolts, 3)),
    x: samples.map(({x}) => inPicture(x)),
    y: samples.map(({y}) => inPicture(y)),
    upX: samples.map(({upX}) => Math.round(upX * shrink)),
    upY: samples.map(({upY}) => Math.round(upY * shrink)),
  };
}

function readsLeftToRight({x, y}) {
  return x.at(-1) - x[0] > Math.abs(y.at(-1) - y[0]);
}

/**
 * Stages 1 to 3: `{strip}` or the `{reason}` that there is none. A strip has its `source`, a `quality` from 0 to 1,
 * and a list for each field of its samples (see samples.js).
 */
export function* findStrip(image) {
  const planes = yield* toPlanes(image);
  if (Math.min(planes.grey.width, planes.grey.height) < TILE) {
    return {reason: 'noStrip'};
  }
  const reading = (yield* readPaper(planes)) ?? (yield* readMonitor(planes));
  yield;
  const strip = reading?.samples && toStrip(reading, planes.shrink);
  // On a turned page there is no telling which row is the rhythm strip.
  if (strip?.source === 'page' && !readsLeftToRight(strip)) {
    return {reason: 'severalLeads'};
  }
  return strip ? {strip} : {reason: reading?.reason ?? 'noStrip'};
}
