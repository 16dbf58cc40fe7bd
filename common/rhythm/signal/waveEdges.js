import {clamp} from '../numbers.js';
import {bestPlace, bridge, humps, HZ, samplesIn, smooth} from './filters.js';
import {findQrs} from './qrsEdges.js';
import {CENTRE} from './typicalBeat.js';

/** A P wave peaks this far before its QRS starts, at the most and at the least. */
export const EARLIEST_P = samplesIn(440);
export const LATEST_P = samplesIn(40);
export const P_SMOOTHING_MS = 12;
export const P_REACH_MS = 48;

/** Where a wave meets the baseline: the place that sags furthest under a line from its peak towards `limit`. */
function footOf(samples, {peak, height}, limit, steepness) {
  const slope = (steepness * (samples[limit] - samples[peak])) / (limit - peak);
  const sagAt = (at) => Math.sign(height) * (samples[peak] + slope * (at - peak) - samples[at]);
  return bestPlace(Math.min(peak, limit), Math.max(peak, limit), sagAt);
}

/** How much a place looks like the peak of a wave. The dip between two upright waves mustn't outdo them. */
function prominence(heights, at) {
  const isTurn = (heights[at] - heights[at - 1]) * (heights[at] - heights[at + 1]) >= 0;
  return Math.max(heights[at], -0.65 * heights[at]) * (isTurn ? 1 : 0.75);
}

/** The QT, and so the place and width of the T wave, goes with the square root of the gap between beats. */
function scaledToRate(ms, gap) {
  return ms * Math.sqrt(Math.min(gap / HZ, 1.6));
}

function findTPeak(samples, qrs, gap) {
  const after = (ms) => qrs.start + samplesIn(scaledToRate(ms, gap));
  const heights = humps(samples, scaledToRate(145, gap));
  const earliest = Math.max(qrs.end + samplesIn(50), after(180));
  const usualLatest = Math.min(after(400), qrs.start + Math.round(0.7 * gap));
  // A later wave is the T of a long QT only if it is clearly the largest. Otherwise it is a U wave.
  const latest = clamp(qrs.start + gap - samplesIn(300), usualLatest, after(540));
  const peak = bestPlace(earliest, latest, (at) => prominence(heights, at) * (at > usualLatest ? 0.5 : 1));
  return {peak, height: heights[peak]};
}

function findP(samples, qrs, previousTPeak) {
  const beforeQrs = smooth(samples.slice().fill(samples[qrs.start], qrs.start), P_SMOOTHING_MS);
  const heights = humps(beforeQrs, P_REACH_MS);
  const latest = qrs.start - LATEST_P;
  const earliest = clamp(previousTPeak + samplesIn(120), qrs.start - EARLIEST_P, latest);
  const nearness = (at) => 1 - (0.3 * (latest - at)) / EARLIEST_P;
  const peak = bestPlace(earliest, latest, (at) => prominence(heights, at) * nearness(at));
  const wave = {peak, height: heights[peak]};
  const reach = samplesIn(88);
  return {
    ...wave,
    start: footOf(beforeQrs, wave, peak - reach, 0.6),
    end: Math.min(qrs.start, footOf(beforeQrs, wave, peak + reach, 0.6)),
  };
}

/**
 * The places of the `p`, `qrs` and `t` in a typical beat that repeats every `gap` samples.
 * The `p` is only the best candidate: whether the beats really have it is judged later.
 */
export function findWaves(samples, gap) {
  const qrs = findQrs(samples, CENTRE);
  const withoutQrs = samples.slice();
  bridge(withoutQrs, qrs.start, qrs.end);
  const slowWaves = smooth(withoutQrs, 20);
  const t = findTPeak(slowWaves, qrs, gap);
  const p = findP(samples, qrs, t.peak - gap);
  const room = clamp(p.start + gap - t.peak, samplesIn(75), samplesIn(scaledToRate(190, gap)));
  return {p, qrs, t: {...t, end: footOf(slowWaves, t, t.peak + room, 1)}};
}
