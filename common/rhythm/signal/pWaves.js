import {median, ratio} from '../numbers.js';
import {addWave, bestPlace, bridge, cutWave, excerpt, humps, likeness, peaks, samplesIn, smooth} from './filters.js';
import {CENTRE} from './typicalBeat.js';
import {EARLIEST_P, LATEST_P, P_REACH_MS, P_SMOOTHING_MS} from './waveEdges.js';

const LEAST_P_MV = 0.02;
const PR_LEEWAY = samplesIn(16);
const P_HALF_WIDTH = samplesIn(64);

/** What the atria did: the trace with every QRS and T wave taken out, which uncovers a P wave on a T. */
function atrialTrace({trace, typical, beats, waves: {qrs, t}}) {
  const atrial = trace.slice();
  const qrsAndT = cutWave(typical, qrs.start, t.end);
  for (const beat of beats) {
    const shift = beat.at - CENTRE;
    if (beat.isTypical) {
      addWave(atrial, qrsAndT, shift + qrs.start, -1);
      bridge(atrial, shift + qrs.start, shift + qrs.end);
    } else {
      bridge(atrial, beat.at - samplesIn(100), shift + t.end + samplesIn(60));
    }
  }
  return smooth(atrial, P_SMOOTHING_MS);
}

/** For each typical beat whose P would be on the strip: is the typical P there, and how far off is the best one? */
function checkEachBeat({typical, beats, waves: {p, qrs}}, atrial, heights) {
  const around = (trace, at) => excerpt(trace, at - P_HALF_WIDTH, at + Math.min(P_HALF_WIDTH, qrs.start - p.peak));
  const shape = around(smooth(typical.subarray(0, qrs.start), P_SMOOTHING_MS), p.peak);
  const heightAt = (at) => Math.sign(p.height) * heights[at];
  return beats.flatMap((beat, index) => {
    const expected = beat.at - CENTRE + p.peak;
    if (!beat.isTypical || expected < P_HALF_WIDTH) {
      return [];
    }
    const likenessAt = (at) => likeness(shape, around(atrial, at));
    const match = likenessAt(bestPlace(expected - PR_LEEWAY, expected + PR_LEEWAY, likenessAt));
    const qrsStart = beat.at - CENTRE + qrs.start;
    const tallest = bestPlace(
      Math.max(beats[index - 1]?.at ?? 0, qrsStart - EARLIEST_P),
      qrsStart - LATEST_P,
      heightAt,
    );
    return {beat, match, isPresent: match > 0.5 && Math.abs(p.height) > LEAST_P_MV, drift: tallest - expected};
  });
}

/** Leaves out the P waves of the beats, and the waves at either end whose QRS may be off the strip. */
function extraAmong(places, {trace, beats, waves: {p, qrs, t}}) {
  const isOnStrip = (at) => at > t.end - qrs.start && at < trace.length - (CENTRE - p.start) - P_HALF_WIDTH;
  const isOwned = (at) => beats.some((beat) => Math.abs(beat.at - CENTRE + p.peak - at) < P_HALF_WIDTH);
  return places.filter((at) => isOnStrip(at) && !isOwned(at));
}

/**
 * In 2:1 block the blocked P is in every beat, so it is taken out along with the T wave that it sits on.
 * This gives the height, against the P's, of any such bump about halfway from one P to the next.
 */
function halfwayBump({typical, gap, waves: {p, qrs, t}}) {
  const heights = humps(smooth(typical, P_SMOOTHING_MS), 36);
  const isHalfway = (at) => at > p.peak + 0.42 * gap && at < p.peak + 0.55 * gap;
  const isApart = (at) => at > qrs.end + P_HALF_WIDTH && (t.height < 0 || Math.abs(at - t.peak) > samplesIn(48));
  const bumps = peaks(heights, 0.75 * LEAST_P_MV, 60).filter((at) => isHalfway(at) && isApart(at));
  return ratio(Math.max(0, ...bumps.map((at) => heights[at])), Math.abs(p.height));
}

/** The P waves: `checks` of the one before each beat, the places of `all` that stand out, and the `extra` ones. */
export function findPWaves(strip) {
  const atrial = atrialTrace(strip);
  const heights = humps(atrial, P_REACH_MS);
  const noise = median(heights.map(Math.abs));
  const all = peaks(heights, Math.max(1.5 * LEAST_P_MV, 0.6 * Math.abs(strip.waves.p.height), 4 * noise), 200);
  return {
    atrial,
    heights,
    noise,
    all,
    extra: extraAmong(all, strip),
    checks: checkEachBeat(strip, atrial, heights),
    halfwayBump: halfwayBump(strip),
  };
}
