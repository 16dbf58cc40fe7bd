import {clamp, median} from '../../common/rhythm/numbers.js';
import {resample} from '../../common/rhythm/signal/cleanTrace.js';
import {addWave, bridge, cutWave, peaks, rises, samplesIn} from '../../common/rhythm/signal/filters.js';

const MM_PER_SECOND = 25;
const MM_PER_MILLIVOLT = 10;

function blur(samples, amount) {
  return samples.map(
    (value, at) => value + amount * ((samples[at - 1] ?? value) + (samples[at + 1] ?? value) - 2 * value),
  );
}

function clipPeaks(samples, share) {
  const level = median(samples);
  const reach = Math.max(0.6, share * Math.max(...samples.map((value) => Math.abs(value - level))));
  return samples.map((value) => clamp(value, level - reach, level + reach));
}

/** The steep strokes of a QRS print faintly, so some come back short, or with part of them cut across. */
function fadeStrokes(samples, random) {
  const faded = samples.slice();
  const [fading, lostShare] = [0.5 * random() ** 3, 0.15 * random() ** 8];
  for (const at of peaks(rises(samples, 4).map(Math.abs), 0.15, 200)) {
    const [from, to] = [at - samplesIn(40), at + samplesIn(40)];
    addWave(faded, cutWave(samples, from, to), from, -random(0, fading));
    const cutMs = random() < lostShare ? 50 : 10;
    bridge(faded, at - samplesIn(random(0, cutMs)), at + samplesIn(random(0, cutMs)));
  }
  return faded;
}

/** On some strips the trace strays once, up a heavy grid line or a printed letter. */
function addStrayMark(samples, random) {
  const marked = samples.slice();
  if (random() < 0.05) {
    addWave(marked, [0.3, 0.7, 1, 1, 0.7, 0.3], Math.floor(random(0, samples.length)), random(-0.6, 0.8));
  }
  return marked;
}

function addWander(samples, hz, random) {
  const [millivolts, cyclesPerSecond, phase] = [0.3 * random() ** 2, random(0.03, 0.35), random(0, 2 * Math.PI)];
  return samples.map((value, at) => value + millivolts * Math.sin(phase + (2 * Math.PI * cyclesPerSecond * at) / hz));
}

/** The ink's centre is found to within part of a pixel, and now and then a grid line or speck pulls it aside. */
function addPixelNoise(samples, pixelMv, random) {
  const [noise, step, glitchShare] = [random(0, 0.35), random(0.05, 0.6), 0.004 * random() ** 2];
  return samples.map((value) => {
    const glitch = random() < glitchShare ? random(-0.12, 0.12) : 0;
    return Math.round((value / pixelMv + random(-noise, noise)) / step) * step * pixelMv + glitch;
  });
}

/** A clean 250 Hz signal as it might come back from a photo of 3 to 14 pixels a millimetre. */
export function degrade({millivolts, hz}, random) {
  const pixelsPerMm = 3 * (14 / 3) ** random();
  const pixelHz = pixelsPerMm * MM_PER_SECOND;
  const gain = Math.exp(random(-0.3, 0.3));
  const traced = addStrayMark(fadeStrokes(millivolts, random), random);
  const blurred = blur(resample(traced, hz, pixelHz), random(0.05, 0.3)).map((value) => value * gain);
  const clipped = clipPeaks(blurred, random(0.7, 1.5));
  return {
    millivolts: addPixelNoise(addWander(clipped, pixelHz, random), 1 / (pixelsPerMm * MM_PER_MILLIVOLT), random),
    hz: pixelHz * random(0.995, 1.005),
  };
}
