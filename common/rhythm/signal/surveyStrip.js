import {differences, median} from '../numbers.js';
import {cleanTrace} from './cleanTrace.js';
import {samplesIn} from './filters.js';
import {findBeats} from './findBeats.js';
import {findPWaves} from './pWaves.js';
import {findTypicalBeat} from './typicalBeat.js';
import {findWaves} from './waveEdges.js';

// A QRS that the end of the strip cuts through would pass for one of another shape.
const END_MARGIN = samplesIn(60);

const CLUTTERED_END = samplesIn(350);

/** An odd shape at either end is as likely to be a label, or part of the calibration pulse, as a PVC. */
function withoutOddEnds(beats, trace) {
  const kept = beats.filter(({at, isTypical}) => isTypical || Math.min(at, trace.length - at) > CLUTTERED_END);
  return kept.length >= 2 ? kept : beats;
}

/**
 * Finds the beats and their waves. Places and gaps are in samples of the cleaned `trace`.
 * With fewer than two beats there is no rhythm to survey, and `beats` is empty.
 */
export function surveyStrip(signal) {
  const trace = cleanTrace(signal);
  const found = findBeats(trace).filter(({at}) => at > END_MARGIN && at < trace.length - END_MARGIN);
  if (found.length < 2) {
    return {trace, beats: []};
  }
  const {samples: typical, beats: compared} = findTypicalBeat(trace, found);
  const beats = withoutOddEnds(compared, trace);
  const gaps = differences(beats.map((beat) => beat.at));
  const gap = Math.round(median(gaps));
  const strip = {trace, beats, gaps, gap, typical, waves: findWaves(typical, gap)};
  return {...strip, pWaves: findPWaves(strip)};
}
