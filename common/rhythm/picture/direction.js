// A phone held flat over a desk can't tell which way is up, so the trace itself has to.
import {smooth, sum, withoutDrift} from '../numbers.js';
import {SAMPLES_PER_MM} from './samples.js';

const STRIDE = 4;
const PER_MM = SAMPLES_PER_MM / STRIDE;
// Log odds that a picture with a level strip is the right way up.
const USUALLY_UPRIGHT = 6;

function skewOf(values) {
  const power = sum(values.map((value) => Math.abs(value * value * value)));
  return sum(values.map((value) => value * value * value)) / (power || 1);
}

function slopesOf(values) {
  return values.map((value, index) => (index === 0 ? 0 : Math.abs(value - values[index - 1])));
}

/** Three signs of a trace that is the right way up, each from -1 to 1. */
function uprightSigns(samples) {
  const trace = samples.filter((_, index) => index % STRIDE === 0).map(({millivolts}) => millivolts);
  const sharp = withoutDrift(trace, 2 * PER_MM);
  const qrs = smooth(
    slopesOf(sharp).map((slope) => slope ** 3),
    Math.round(1.5 * PER_MM),
  );
  const usual = sum(qrs) / qrs.length;
  let held = trace[0];
  const betweenBeats = trace.map((value, index) => (held = qrs[index] > usual / 2 ? held : value));
  const waves = withoutDrift(smooth(betweenBeats, 1), 5 * PER_MM);
  const activity = smooth(slopesOf(waves), Math.round(2 * PER_MM));
  const lag = Math.round(6.5 * PER_MM);
  const after = sum(qrs.map((size, index) => size * (activity[index + lag] ?? 0)));
  const before = sum(qrs.map((size, index) => size * (activity[index - lag] ?? 0)));
  return {qrsUp: skewOf(sharp), wavesUp: skewOf(waves), tAfterQrs: (after - before) / (after + before || 1)};
}

function upsideDown(sample) {
  return {...sample, millivolts: -sample.millivolts, upX: -sample.upX, upY: -sample.upY};
}

/** The samples in the order of time and the right way up, and how sure that is, from 0.5 to 1. */
export function rightWayUp(found) {
  const [first, last] = [found[0], found.at(-1)];
  const {upX, upY} = found[Math.floor(found.length / 2)];
  const isMirrored = (last.x - first.x) * upY - (last.y - first.y) * upX > 0;
  const samples = isMirrored ? found.toReversed() : found;
  const isLevel = Math.abs(last.x - first.x) > Math.abs(last.y - first.y);
  const {qrsUp, wavesUp, tAfterQrs} = uprightSigns(samples);
  const odds = 3 * qrsUp + 4 * wavesUp + 10 * tAfterQrs + (isLevel ? USUALLY_UPRIGHT : 0);
  return {
    samples: odds >= 0 ? samples : samples.map(upsideDown).reverse(),
    certainty: 1 / (1 + Math.exp(-Math.abs(odds))),
  };
}
