import {findStrip} from './picture/findStrip.js';
import {SAMPLES_PER_MM} from './picture/samples.js';
import {finish, withProgress} from './picture/steps.js';
import {beatSpacing} from './signal/beatSpacing.js';
import {readSignal} from './signal/readSignal.js';

/** A longer picture is slower to read, and reads no better. */
export const BEST_LONG_SIDE = 2000;
export const PAPER_SPEEDS = [25, 50];
/** The rates that a monitor can be said to show. */
export const HEART_RATES = {min: 15, max: 300};

const MIN_SECONDS = 2.1;
const MAX_SECONDS = 30;
const USUAL_PASSES = 4;
const USUAL_FIXED_WORK = 12_000_000;

function measure(strip, hz) {
  if (strip.millivolts.length < MIN_SECONDS * hz) {
    return {found: false, reason: 'tooShort', strip};
  }
  const reading = readSignal({millivolts: new Float32Array(strip.millivolts.slice(0, MAX_SECONDS * hz)), hz});
  const tempered = (guess) => ({...guess, confidence: Math.round(100 * guess.confidence * strip.quality) / 100});
  return {found: true, ...tempered(reading), alternates: reading.alternates.map(tempered), hz, strip};
}

function readMonitorStrip(strip, heartRate) {
  const samplesPerBeat = beatSpacing(new Float32Array(strip.millivolts));
  if (!samplesPerBeat) {
    return {found: false, reason: 'noBeats'};
  }
  if (!heartRate) {
    return {found: false, reason: 'needsHeartRate', strip};
  }
  const result = measure(strip, (samplesPerBeat * heartRate) / 60);
  return result.found ? {...result, rateBpm: heartRate, paperSpeed: null} : result;
}

/** Reads a result's `strip` again, at another paper speed or with a monitor's heart rate. It needs no pixels. */
export function readStrip(strip, {paperSpeed = 25, heartRate} = {}) {
  if (strip.source === 'monitor') {
    return readMonitorStrip(strip, heartRate);
  }
  return {...measure(strip, paperSpeed * SAMPLES_PER_MM), paperSpeed};
}

/** `analyze` as a generator that yields its progress, from 0 to 1, every few milliseconds. */
export function* analyzeInSteps(image, options) {
  const work = USUAL_FIXED_WORK + USUAL_PASSES * image.width * image.height;
  const {strip, reason} = yield* withProgress(findStrip(image), work);
  yield 1;
  return strip ? readStrip(strip, options) : {found: false, reason};
}

/**
 * Reads the rhythm in `{pixels, width, height, pixelFormat}`, at four bytes a pixel. The result is plain JSON.
 * Unless it is `found`, its `reason` is 'noStrip', 'severalLeads', 'tooShort', 'needsHeartRate' or 'noBeats'.
 */
export function analyze(image, options) {
  return finish(analyzeInSteps(image, options));
}
