import {best, median, ratio, rootMeanSquare, shareOf, span, sum} from '../../numbers.js';
import {excerpt, humps, msIn, samplesIn} from '../filters.js';
import {CENTRE} from '../typicalBeat.js';

const FAST_GAP = samplesIn(600);

/** The size and shape of the typical QRS and T wave. */
export function shapeFeatures({typical, beats, waves: {qrs, t}}) {
  const complex = excerpt(typical, qrs.start, qrs.end + 1);
  const qrsMv = span(complex);
  const spikes = humps(typical, 8).map(Math.abs);
  const spikeIn = (from, to) => ratio(Math.max(...excerpt(spikes, from, to)), qrsMv);
  const own = beats.filter((beat) => beat.isTypical);
  return {
    qrsMs: msIn(qrs.end - qrs.start),
    qrsMv,
    uprightShare: ratio(Math.max(...complex) - complex[0], qrsMv),
    bulkMs: msIn(ratio(sum(complex.map((value) => Math.abs(value - complex[0]))), qrsMv)),
    crispness: median(own.map((beat) => beat.sharpness / beat.swing)),
    spikeAtQrs: spikeIn(qrs.start - samplesIn(20), qrs.start + samplesIn(28)),
    spikeAtP: spikeIn(qrs.start - samplesIn(280), qrs.start - samplesIn(20)),
    tToQrs: ratio(t.height, qrsMv),
    qtMs: msIn(t.end - qrs.start),
  };
}

/** How far a beat's QRS and T wave lie from the typical ones, as a share of their size. */
function misfitOf(beat, {trace, typical}) {
  const [before, after] = [samplesIn(80), Math.min(samplesIn(280), trace.length - beat.at)];
  const expected = typical.subarray(CENTRE - before, CENTRE + after);
  const errors = excerpt(trace, beat.at - before, beat.at + after).map((value, at) => value - expected[at]);
  return ratio(rootMeanSquare(errors), rootMeanSquare(expected));
}

function longestFastOddRun({beats, gaps}) {
  let run = 0;
  let longest = 0;
  beats.forEach((beat, index) => {
    const runSoFar = gaps[index - 1] < FAST_GAP ? run : 0;
    run = beat.isTypical ? 0 : runSoFar + 1;
    longest = Math.max(longest, run);
  });
  return longest;
}

/** The beats that differ from the rest. A PVC is the oddest and the earliest, and a pause follows it. */
export function oddBeatFeatures(strip) {
  const {gaps, gap} = strip;
  const own = strip.beats.filter((beat) => beat.isTypical);
  const usualSwing = median(own.map((beat) => beat.swing));
  const usualBluntness = median(own.map((beat) => beat.swing / beat.sharpness));
  const beats = strip.beats.map((beat, index) => ({
    likeness: beat.likeness,
    misfit: misfitOf(beat, strip),
    size: ratio(beat.swing, usualSwing),
    bluntness: ratio(beat.swing / beat.sharpness, usualBluntness),
    gapBefore: (gaps[index - 1] ?? gap) / gap,
    gapAfter: (gaps[index] ?? gap) / gap,
  }));
  const oddest = best(beats, (beat) => beat.misfit / beat.gapBefore);
  const earliest = best(beats, (beat) => beat.gapAfter - 2 * beat.gapBefore);
  return {
    oddShare: shareOf(strip.beats, (beat) => !beat.isTypical),
    fastOddRun: longestFastOddRun(strip),
    usualUnlikeness: 1 - median(beats.map((beat) => beat.likeness)),
    usualMisfit: median(beats.map((beat) => beat.misfit)),
    oddestUnlikeness: 1 - oddest.likeness,
    oddestMisfit: oddest.misfit,
    oddestSize: oddest.size,
    oddestBluntness: oddest.bluntness,
    oddestGapBefore: oddest.gapBefore,
    oddestGapAfter: oddest.gapAfter,
    earliestUnlikeness: 1 - earliest.likeness,
    earliestMisfit: earliest.misfit,
    earliestBluntness: earliest.bluntness,
    earliestPauseError: Math.abs(earliest.gapBefore + earliest.gapAfter - 2),
  };
}
