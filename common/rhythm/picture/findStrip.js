import {withoutCalibrationPulse} from './calibrationPulse.js';
import {rightWayUp} from './direction.js';
import {TILE} from './lineSlope.js';
import {halvePlanes, toPlanes} from './planes.js';
import {readMonitor} from './readMonitor.js';
import {readPaper} from './readPaper.js';
import {longestStretch} from './stretches.js';

function rounded(value, places) {
  return Math.round(value * 10 ** places) / 10 ** places;
}

function toStrip({source, samples: found}, shrink) {
  const {samples, certainty} = rightWayUp(withoutCalibrationPulse(longestStretch(found)));
  const inPicture = (value) => rounded((value + 0.5) * shrink, 1);
  return {
    source,
    quality: certainty,
    millivolts: samples.map(({millivolts}) => rounded(millivolts, 3)),
    x: samples.map(({x}) => inPicture(x)),
    y: samples.map(({y}) => inPicture(y)),
    upX: samples.map(({upX}) => Math.round(upX * shrink)),
    upY: samples.map(({upY}) => Math.round(upY * shrink)),
  };
}

function* attempt(read, planes) {
  const reading = Math.min(planes.grey.width, planes.grey.height) >= TILE ? yield* read(planes) : null;
  yield;
  return reading?.samples ? {strip: toStrip(reading, planes.shrink)} : reading;
}

/**
 * Stages 1 to 3: `{strip}` or the `{reason}` that there is none. A strip has its `source`, a `quality` from 0 to 1,
 * and a list for each field of its samples (see samples.js).
 */
export function* findStrip(image) {
  const planes = yield* toPlanes(image);
  return (
    (yield* attempt(readPaper, planes)) ??
    (yield* attempt(readMonitor, planes)) ??
    // The soft, wide lines of a close-up show better at half the size.
    (yield* attempt(readPaper, yield* halvePlanes(planes))) ?? {reason: 'noStrip'}
  );
}
