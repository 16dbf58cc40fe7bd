import {best, clamp} from '../../common/rhythm/numbers.js';
import {HZ} from '../../common/rhythm/signal/filters.js';
import {surveyStrip} from '../../common/rhythm/signal/surveyStrip.js';
import {degrade} from './degrade.js';

/** The part of a PVC strip that is kept must hold its oddest beat, or the label would be wrong. */
function startOfCut(strip, seconds, random) {
  const latest = strip.millivolts.length / strip.hz - seconds;
  if (strip.rhythm !== 'pvc') {
    return random(0, latest);
  }
  const oddest = best(surveyStrip(strip).beats, (beat) => -beat.likeness);
  return clamp(oddest.at / HZ - seconds * random(0.2, 0.8), 0, latest);
}

/** Some `seconds` of a strip, as they might come back from a photo. */
export function asPhotographed(strip, seconds, random) {
  const from = Math.floor(startOfCut(strip, seconds, random) * strip.hz);
  const millivolts = strip.millivolts.subarray(from, from + Math.round(seconds * strip.hz));
  return degrade({millivolts, hz: strip.hz}, random);
}
