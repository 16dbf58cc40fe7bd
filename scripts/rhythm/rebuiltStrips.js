import {differences} from '../../common/rhythm/numbers.js';
import {resample} from '../../common/rhythm/signal/cleanTrace.js';
import {addWave, bridge, cutWave, HZ} from '../../common/rhythm/signal/filters.js';
import {surveyStrip} from '../../common/rhythm/signal/surveyStrip.js';
import {CENTRE} from '../../common/rhythm/signal/typicalBeat.js';

// The data has few heart blocks and almost no slow VT, so these set real patients' waves to textbook timings.

const SECONDS = 10;

function ticks(rateBpm, random, jitter = random(0, 0.03)) {
  const times = [random(-3, -1)];
  while (times.at(-1) < SECONDS) {
    times.push(times.at(-1) + (60 / rateBpm) * random(1 - jitter, 1 + jitter));
  }
  return times;
}

function conducted(ps, pr) {
  return {ps, beats: ps.map((time) => time + pr)};
}

function secondDegreeBlock(random) {
  const cycle = Math.floor(random(2, 6));
  const pr = random(0.14, 0.24);
  const growth = random() < 0.5 ? 0 : random(0.08, 0.2);
  const ps = ticks(random(60, 105), random);
  const prAt = (step) => pr + growth * (1 - 0.5 ** step);
  return {ps, beats: ps.flatMap((time, index) => (index % cycle === cycle - 1 ? [] : time + prAt(index % cycle)))};
}

function flutter(random) {
  const teeth = ticks(random(240, 330), random, 0.005);
  const [fewest, spread, delay] = [Math.floor(random(2, 5)), random() < 0.3 ? 3 : 0, random(0, 0.2)];
  const beats = [];
  for (let tooth = 0; tooth < teeth.length; tooth += fewest + Math.floor(random(0, spread))) {
    beats.push(teeth[tooth] + delay);
  }
  return {ps: [], beats, teeth};
}

function addSawtooth(millivolts, teeth, random) {
  const [depth, fallShare] = [random(0.12, 0.35), random(0.5, 0.78)];
  const starts = teeth.map((time) => Math.round(time * HZ));
  differences(starts).forEach((length, index) => {
    const tooth = Array.from({length}, (_, at) => Math.min(at / fallShare, (length - at) / (1 - fallShare)) / length);
    addWave(millivolts, tooth, starts[index], -depth);
  });
}

// Sinus rhythm and first-degree block are here so that being rebuilt is no clue to the label.
const TIMINGS = {
  sinus: (random) => conducted(ticks(random(42, 130), random), random(0.13, 0.185)),
  avb1: (random) => conducted(ticks(random(45, 90), random), random(0.22, 0.38)),
  aflutter: flutter,
  avb2: secondDegreeBlock,
  avb3: (random) => ({ps: ticks(random(62, 115), random), beats: ticks(random(25, 55), random, 0.01)}),
  junctional: (random) => ({ps: [], beats: ticks(random(38, 90), random, 0.01)}),
  svt: (random) => ({ps: [], beats: ticks(random(155, 230), random, 0.01)}),
  vt: (random) => ({ps: [], beats: ticks(random(115, 200), random)}),
};

/** What is left of the strip without its waves, backwards so that it keeps no step with them. */
function noiseOf({beats, waves: {p}, pWaves}) {
  const noise = pWaves.atrial.slice();
  beats.forEach(({at}) => bridge(noise, at - CENTRE + p.start, at - CENTRE + p.end));
  bridge(noise, 0, beats[0].at);
  bridge(noise, beats.at(-1).at, noise.length);
  return noise.reverse();
}

/** A strip of `rhythm` made from the P wave, QRS, T wave and noise of the `donor` strip. */
function rebuildAs(rhythm, donor, random) {
  const strip = surveyStrip(donor);
  const {p, qrs, t} = strip.waves;
  const {ps, beats, teeth = []} = TIMINGS[rhythm](random);
  const gap = ((beats.at(-1) - beats[0]) * HZ) / (beats.length - 1);
  const qrsAndT = cutWave(strip.typical, qrs.start, t.end);
  const qrsLength = qrs.end - qrs.start;
  const tWave = resample(qrsAndT.subarray(qrsLength), 1, Math.min(1.25, (gap / strip.gap) ** 0.55));
  const beat = [...qrsAndT.subarray(0, qrsLength), ...tWave];
  const pWave = cutWave(strip.typical, p.start, p.end);
  const noisiness = random();
  const millivolts = noiseOf(strip).map((value) => value * noisiness);
  ps.forEach((time) => addWave(millivolts, pWave, Math.round(time * HZ), random(0.9, 1.1)));
  beats.forEach((time) => addWave(millivolts, beat, Math.round(time * HZ), random(0.96, 1.04)));
  addSawtooth(millivolts, teeth, random);
  return {id: `${donor.id} as ${rhythm}`, rhythm, millivolts, hz: HZ};
}

/** Paced beats start in a ventricle, so wide ones stand in for VT. Sinus strips with a plain P wave give the rest. */
export function rebuildStrips(strips, random) {
  const wavesOf = (strip) => surveyStrip(strip).waves;
  const isWide = ({qrs}) => qrs.end - qrs.start > 0.14 * HZ;
  const wide = strips.filter((strip) => strip.rhythm === 'paced' && isWide(wavesOf(strip)));
  const plain = strips.filter((strip) => /^sinus(-brady)?$/.test(strip.rhythm) && wavesOf(strip).p.height > 0.05);
  const rhythms = ['sinus', 'avb2', 'avb3', 'avb1', 'sinus', 'avb2', 'avb3', 'junctional', 'svt', 'aflutter'];
  return [
    ...wide.map((donor) => rebuildAs('vt', donor, random)),
    ...plain.map((donor) => rebuildAs(rhythms[Math.floor(random(0, rhythms.length))], donor, random)),
  ];
}
