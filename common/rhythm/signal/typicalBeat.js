import {best, clamp, differences, mean, median} from '../numbers.js';
import {bestPlace, excerpt, likeness, samplesIn, smooth} from './filters.js';

const QRS_REACH = samplesIn(90);
const MOST_SHIFT = samplesIn(32);
const MOST_FAMILIES = 4;
const SAME_SHAPE = 0.8;

/** Where the QRS lies in the typical beat's samples. */
export const CENTRE = samplesIn(720);
const LENGTH = CENTRE + samplesIn(1000);

function qrsAt(trace, at) {
  return excerpt(trace, at - QRS_REACH, at + QRS_REACH);
}

/** The beat, moved to where it best matches the model beat. */
function alignTo(model, beat, trace) {
  const shape = qrsAt(trace, model.at);
  const likenessAt = (place) => likeness(shape, qrsAt(trace, place));
  const at = bestPlace(beat.at - MOST_SHIFT, beat.at + MOST_SHIFT, likenessAt);
  return {...beat, at, likeness: likenessAt(at)};
}

function groupByShape(beats, trace) {
  const families = [];
  for (const beat of beats) {
    const family = families.find(([first]) => alignTo(first, beat, trace).likeness > SAME_SHAPE);
    if (family) {
      family.push(beat);
    } else if (families.length < MOST_FAMILIES) {
      families.push([beat]);
    }
  }
  return families;
}

/** In bigeminy the PVCs are as many as the patient's own beats, but they come earlier and are blunter. */
function ownFamily(beats, trace) {
  const gaps = differences(beats.map((beat) => beat.at));
  const gapBefore = (beat) => gaps[beats.indexOf(beat) - 1] ?? mean(gaps);
  const weightOf = (beat) => (gapBefore(beat) * beat.sharpness) / beat.swing;
  return best(groupByShape(beats, trace), (family) => family.length * mean(family.map(weightOf)));
}

function medianBeat(trace, beats) {
  const windows = beats.map((beat) => excerpt(trace, beat.at - CENTRE, beat.at - CENTRE + LENGTH));
  return new Float32Array(LENGTH).map((_, at) => median(windows.map((samples) => samples[at])));
}

/** Some PVCs are much like the patient's own beats, so an early beat must match more closely to count as typical. */
function markTypical(beats) {
  const gaps = differences(beats.map((beat) => beat.at));
  const earlyGap = 0.8 * median(gaps);
  const usualUnlikeness = 1 - median(beats.map((beat) => beat.likeness));
  const closeMatch = clamp(1 - 5 * usualUnlikeness, SAME_SHAPE, 0.95);
  return beats.map((beat, index) => ({
    ...beat,
    isTypical: beat.likeness > (gaps[index - 1] < earlyGap ? closeMatch : SAME_SHAPE),
  }));
}

/**
 * The median of the patient's own beats, in which noise and waves that aren't tied to the QRS cancel out.
 * Each beat comes back lined up with it, with its `likeness` to it and whether it `isTypical`.
 */
export function findTypicalBeat(trace, found) {
  const smoothed = smooth(trace, 8);
  const family = ownFamily(found, smoothed);
  const usualSwing = median(family.map((beat) => beat.swing));
  const model = best(family, (beat) => -Math.abs(beat.swing - usualSwing));
  const aligned = found.map((beat) => alignTo(model, beat, smoothed));
  const samples = medianBeat(
    trace,
    aligned.filter((beat) => beat.likeness > SAME_SHAPE),
  );
  const shape = qrsAt(smooth(samples, 8), CENTRE);
  const compared = aligned.map((beat) => ({...beat, likeness: likeness(shape, qrsAt(smoothed, beat.at))}));
  return {samples, beats: markTypical(compared)};
}
