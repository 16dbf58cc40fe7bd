import {median, quantile, ratio} from '../numbers.js';
import {humps, msIn, peaks, rises, samplesIn, smooth} from './filters.js';
import {takeSecondLook} from './secondLook.js';

const REFRACTORY_MS = 190;
const LEAST_SWING_MV = 0.015;
const SHARPNESS_WEIGHT = 0.8;

// Strengths are shares of a usual beat's.
const FAINT = 0.18;
const WEAK = 0.25;
const FAIR = 0.5;
const STRONG = 0.7;

/** A weak burst counts only if it is this many times the activity between beats. */
const STANDS_OUT = 4;

/** How much is going on around each sample, with the level of a `usual` beat and of the `quiet` between beats. */
function activity(trace, reachMs) {
  const levels = smooth(smooth(trace.map(Math.abs), reachMs), 20);
  // Even a very slow rhythm has a beat in most two-second stretches.
  const stretch = samplesIn(2000);
  const highest = [];
  for (let from = 0; from === 0 || from + stretch <= levels.length; from += stretch / 2) {
    highest.push(Math.max(...levels.subarray(from, from + stretch)));
  }
  return {levels, usual: quantile(highest, 0.55), quiet: quantile(levels, 0.3)};
}

/** Every burst of activity. A narrow QRS stands out by its `sharpness`, and a wide one by its `swing`. */
function findBursts(smoothed) {
  const sharp = activity(humps(smoothed, 16), 28);
  const broad = activity(rises(smoothed, 16), 60);
  const perSharpness = ratio(SHARPNESS_WEIGHT, sharp.usual);
  const perSwing = ratio(1 - SHARPNESS_WEIGHT, broad.usual);
  const strengths = sharp.levels.map((sharpness, at) => sharpness * perSharpness + broad.levels[at] * perSwing);
  const quietStrength = quantile(strengths, 0.3);
  return peaks(strengths, FAINT, REFRACTORY_MS).map((at) => {
    const [strength, sharpness, swing] = [strengths[at], sharp.levels[at], broad.levels[at]];
    const isSmallAndCrisp = strength > Math.max(WEAK, STANDS_OUT * quietStrength) && sharpness > 0.3 * swing;
    const isLargeAndWide = swing > Math.max(0.47 * broad.usual, STANDS_OUT * broad.quiet);
    return {at, strength, sharpness, swing, isSmallAndCrisp, isLargeAndWide};
  });
}

function isTWave(burst, before) {
  const latestMs = burst.strength < STRONG ? 450 : 280;
  return (
    before !== undefined &&
    msIn(burst.at - before.at) < latestMs &&
    burst.sharpness < 0.7 * before.sharpness &&
    burst.swing < 1.6 * before.swing
  );
}

function isPWave(burst, after) {
  return (
    after !== undefined &&
    msIn(after.at - burst.at) < 350 &&
    burst.sharpness < 0.85 * after.sharpness &&
    burst.strength < STRONG
  );
}

/** The QRS complexes, in order, as `{at, sharpness, swing}`. */
export function findBeats(trace) {
  const smoothed = smooth(trace, 8);
  const bursts = findBursts(smoothed).filter((burst) => burst.swing > LEAST_SWING_MV);
  const likely = bursts.filter(
    (burst, index, all) => !isTWave(burst, all[index - 1]) && !isPWave(burst, all[index + 1]),
  );
  const usual = median(likely.map((burst) => burst.strength).filter((strength) => strength > FAIR));
  // Near either end, a burst may be the T or P wave of a QRS that is off the strip.
  const isNearEnd = ({at}) => msIn(at) < 400 || msIn(trace.length - at) < 200;
  const isBeat = (burst) =>
    isNearEnd(burst) ? burst.strength > 0.6 * usual : burst.strength > FAIR * usual || burst.isLargeAndWide;
  const beats = likely.filter((burst) => burst.isSmallAndCrisp || isBeat(burst));
  return takeSecondLook(beats, bursts, smoothed).map(({at, sharpness, swing}) => ({at, sharpness, swing}));
}
