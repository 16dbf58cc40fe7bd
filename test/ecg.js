import {seededRandom} from '../scripts/rhythm/seededRandom.js';

// A wave is {start, length, shape}, in seconds. Its shape gives millivolts as its phase goes from 0 to 1.
function hump(millivolts) {
  return (phase) => millivolts * Math.sin(Math.PI * phase) ** 1.3;
}

/** Straight lines through evenly spaced levels. */
function zigzag(...levels) {
  return (phase) => {
    const place = phase * (levels.length - 1);
    const corner = Math.min(Math.floor(place), levels.length - 2);
    return levels[corner] + (levels[corner + 1] - levels[corner]) * (place - corner);
  };
}

function pWave(start, {pMv}) {
  return {start, length: 0.1, shape: hump(pMv)};
}

function narrowBeat(start, {qrsMs, qtMs}) {
  const tLength = (0.45 * qtMs) / 1000;
  return [
    {start, length: qrsMs / 1000, shape: zigzag(0, -0.1, 0.5, 1.2, 0.4, -0.25, 0)},
    {start: start + qtMs / 1000 - tLength, length: tLength, shape: hump(0.3)},
  ];
}

function wideBeat(start) {
  return [
    {start, length: 0.16, shape: hump(-1.4)},
    {start: start + 0.16, length: 0.22, shape: hump(0.5)},
  ];
}

function sinusBeat(start, shape) {
  return [pWave(start - shape.prMs / 1000, shape), ...narrowBeat(start, shape)];
}

/** Times at a rate, from before the strip starts until after it ends. Each gap varies by up to `jitter` of itself. */
function times({rateBpm, seconds, random}, jitter = 0.01) {
  const starts = [0.45 - 60 / rateBpm];
  while (starts.at(-1) < seconds + 1) {
    starts.push(starts.at(-1) + (60 / rateBpm) * random(1 - jitter, 1 + jitter));
  }
  return starts;
}

function sinus(strip) {
  return times(strip).flatMap((start) => sinusBeat(start, strip));
}

function withoutP(strip, jitter) {
  return times(strip, jitter).flatMap((start) => narrowBeat(start, strip));
}

function fibrillation(strip, rateBpm, millivolts) {
  const starts = times({...strip, rateBpm}, 0.35).map((start) => start - 0.5);
  return starts.slice(1).map((end, index) => {
    const height = millivolts * strip.random(0.3, 1);
    return {start: starts[index], length: end - starts[index], shape: (at) => height * Math.sin(2 * Math.PI * at)};
  });
}

function flutter(strip) {
  const teeth = times({...strip, rateBpm: 300}, 0);
  const shape = zigzag(0.12, 0.04, -0.04, -0.16, 0.12);
  return [...withoutP(strip, 0), ...teeth.map((start) => ({start: start - 0.45, length: 0.2, shape}))];
}

function everyFourthEarlyAndWide(strip) {
  const early = (0.35 * 60) / strip.rateBpm;
  return times(strip).flatMap((start, index) => (index % 4 === 3 ? wideBeat(start - early) : sinusBeat(start, strip)));
}

/** Of every `cycle` P waves the last is blocked, and the PR grows by `prStepMs` until then. */
function droppedBeats({cycle = 4, prStepMs = 0, ...strip}) {
  return times(strip).flatMap((start, index) => {
    const pr = (strip.prMs + (index % cycle) * prStepMs) / 1000;
    return [pWave(start, strip), ...(index % cycle === cycle - 1 ? [] : narrowBeat(start + pr, strip))];
  });
}

function completeBlock({atrialBpm = 83, ...strip}) {
  return [...withoutP(strip), ...times({...strip, rateBpm: atrialBpm}).map((start) => pWave(start + 0.3, strip))];
}

function paced(strip) {
  const spike = (start) => ({start: start - 0.012, length: 0.012, shape: zigzag(0, 1.5, 0)});
  return times(strip, 0).flatMap((start) => [spike(start), ...wideBeat(start)]);
}

const RHYTHMS = {
  sinus: {rateBpm: 75, waves: sinus},
  'sinus-brady': {rateBpm: 48, waves: sinus},
  'sinus-tachy': {rateBpm: 118, prMs: 140, waves: sinus},
  avb1: {rateBpm: 68, prMs: 270, waves: sinus},
  pvc: {rateBpm: 75, waves: everyFourthEarlyAndWide},
  afib: {rateBpm: 95, waves: (strip) => [...withoutP(strip, 0.35), ...fibrillation(strip, 400, 0.05)]},
  aflutter: {rateBpm: 75, waves: flutter},
  svt: {rateBpm: 185, waves: withoutP},
  junctional: {rateBpm: 48, waves: withoutP},
  avb2: {rateBpm: 75, waves: droppedBeats},
  avb3: {rateBpm: 36, waves: completeBlock},
  paced: {rateBpm: 70, waves: paced},
  vt: {rateBpm: 160, waves: (strip) => times(strip).flatMap(wideBeat)},
  vf: {rateBpm: 300, waves: (strip) => fibrillation(strip, strip.rateBpm, 0.6)},
  asystole: {rateBpm: 0, waves: () => []},
};

export const DRAWN_RHYTHMS = Object.keys(RHYTHMS);

/**
 * A textbook lead II strip of a rhythm, as `{millivolts, hz}`.
 * `rateBpm`, `pMv`, `prMs`, `qrsMs` and `qtMs` may be set. In second-degree block, the rate is that of the P waves.
 */
export function makeEcg(rhythm, {seconds = 6, hz = 250, noiseMv = 0.01, seed = 1, ...chosen} = {}) {
  const random = seededRandom(seed);
  const {waves, ...shape} = {pMv: 0.15, prMs: 160, qrsMs: 90, ...RHYTHMS[rhythm], ...chosen};
  const qtMs = Math.min(480, 410 * Math.sqrt(60 / shape.rateBpm));
  const millivolts = Float32Array.from({length: Math.round(seconds * hz)}, () => random(-noiseMv, noiseMv));
  for (const wave of waves({qtMs, ...shape, seconds, random})) {
    const end = Math.min(millivolts.length, (wave.start + wave.length) * hz);
    for (let at = Math.max(0, Math.ceil(wave.start * hz)); at < end; at += 1) {
      millivolts[at] += wave.shape(Math.min(1, Math.max(0, (at / hz - wave.start) / wave.length)));
    }
  }
  return {millivolts, hz};
}
