// Judged by size alone, some beats are missed and some other things pass for beats. Their neighbours tell which.
import {differences, median} from '../numbers.js';
import {bestPlace, cutWave, excerpt, likeness, samplesIn} from './filters.js';

const P_REACH = samplesIn(64);
const EARLIEST_TWIN = samplesIn(300);
const LATEST_TWIN = samplesIn(90);

/** A tall blocked P can pass for a small beat. Its twin lies just before the real ones. */
function isBlockedP(beat, beats, trace) {
  if (beat.strength > 0.65) {
    return false;
  }
  const waveAt = (at) => cutWave(trace, at - P_REACH, at + P_REACH);
  const shape = waveAt(beat.at);
  const likenessAt = (at) => likeness(shape, waveAt(at));
  const hasRoomForP = (other, index) => other.at - (beats[index - 1]?.at ?? 0) > EARLIEST_TWIN + P_REACH;
  const real = beats.filter((other, index) => beat.strength < 0.6 * other.strength && hasRoomForP(other, index));
  const hasTwin = ({at}) => likenessAt(bestPlace(at - EARLIEST_TWIN, at - LATEST_TWIN, likenessAt)) > 0.9;
  return real.slice(-3).filter(hasTwin).length >= 2;
}

/** A QRS that printed faintly leaves what looks like a pause. But its stump is on time, and a T wave follows it. */
function isFadedBeat(burst, beats, trace) {
  const next = beats.findIndex((beat) => beat.at >= burst.at);
  const gap = median(differences(beats.map((beat) => beat.at)));
  const isOneGapFrom = (beat) => Math.abs(Math.abs(beat.at - burst.at) - gap) < 0.08 * gap;
  if (next < 1 || !isOneGapFrom(beats[next - 1]) || !isOneGapFrom(beats[next])) {
    return false;
  }
  const tWaveOf = ({at}) => excerpt(trace, at + samplesIn(80), at + Math.min(samplesIn(400), Math.round(gap / 2)));
  return likeness(tWaveOf(burst), tWaveOf(beats[next - 1])) > 0.8;
}

/** Where the trace strayed up a grid line, there is a spike thinner than a QRS, and the rhythm goes on unmoved. */
function isStrayMark(beat, index, beats) {
  const gap = median(differences(beats.map(({at}) => at)));
  const crispnessOf = ({sharpness, swing}) => sharpness / swing;
  const isBetweenBeats = beats[index + 1]?.at - beats[index - 1]?.at < 1.2 * gap;
  return isBetweenBeats && crispnessOf(beat) > 1.08 * median(beats.map(crispnessOf));
}

/** The `beats` without any blocked P waves or stray marks, and with any faded beats from among the `bursts`. */
export function takeSecondLook(beats, bursts, trace) {
  const real = beats.filter((beat, index) => !isBlockedP(beat, beats, trace) && !isStrayMark(beat, index, beats));
  return bursts.filter((burst) => real.includes(burst) || isFadedBeat(burst, real, trace));
}
