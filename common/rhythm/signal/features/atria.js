import {clamp, differences, mean, median, quantile, ratio, rootMeanSquare, shareOf, span} from '../../numbers.js';
import {bridge, humps, msIn, smooth} from '../filters.js';
import {strongestRepeat} from '../repeats.js';
import {CENTRE} from '../typicalBeat.js';

/** The share of P waves that keep time, allowing for one that a QRS hides. */
function marchingShare(pGaps) {
  const usual = median(pGaps);
  return shareOf(pGaps, (pGap) => [1, 2].some((steps) => Math.abs(pGap - steps * usual) < 0.12 * usual));
}

/** Flutter in step with the beats is part of the typical beat, so it is sought with only the QRS taken out. */
function findSawtooth({trace, beats, waves: {qrs}}) {
  const between = trace.slice();
  beats.forEach(({at}) => bridge(between, at - CENTRE + qrs.start, at - CENTRE + qrs.end));
  const heights = humps(smooth(between, 12), 72);
  // Cut down to the size of the teeth, the T waves don't drown them.
  const toothMv = median(heights.map(Math.abs));
  const teeth = heights.map((height) => clamp(height, -toothMv, toothMv));
  return {toothMv, ...strongestRepeat(teeth, 160, 280)};
}

/** Whether there are P waves, whether they are tied to the beats, and whether anything else goes on between beats. */
export function atrialFeatures(strip) {
  const {beats, gap, pWaves} = strip;
  const {p, qrs, t} = strip.waves;
  const {checks, all, extra, heights, noise} = pWaves;
  const matches = checks.map((check) => check.match);
  const drifts = checks.map((check) => msIn(check.drift));
  const pGaps = differences(all);
  const flutter = strongestRepeat(heights, 160, 300);
  const sawtooth = findSawtooth(strip);
  return {
    pMv: p.height,
    pWidthMs: msIn(p.end - p.start),
    prMs: msIn(qrs.start - p.start),
    pPeakToQrsMs: msIn(qrs.start - p.peak),
    // The textbook limit of 200 ms, softened by the error of the measurement.
    longPr: Math.tanh((msIn(qrs.start - p.start) - 200) / 20),
    pClarity: Math.abs(p.height) / (noise + 0.002),
    pShare: shareOf(checks, (check) => check.isPresent),
    pMatch: mean(matches),
    worstPMatch: quantile(matches, 0),
    prDriftMs: median(drifts.map(Math.abs)),
    prRangeMs: span(drifts),
    steadyPrShare: shareOf(drifts, (drift) => Math.abs(drift) <= 32),
    extraPsPerBeat: extra.length / beats.length,
    extraPClarity: median(extra.map((at) => heights[at])) / (noise + 0.002),
    halfwayBump: pWaves.halfwayBump,
    tFromHalfwayMs: msIn(Math.abs(t.peak - p.peak - gap / 2)),
    marchingShare: marchingShare(pGaps),
    psPerBeat: ratio(gap, median(pGaps)),
    atrialNoiseMv: noise,
    atrialBusyness: ratio(noise, rootMeanSquare(heights)),
    flutterLikeness: flutter.likeness,
    sawtoothLikeness: sawtooth.likeness,
    toothMv: sawtooth.toothMv,
    teethPerBeat: msIn(gap) / sawtooth.periodMs,
  };
}
