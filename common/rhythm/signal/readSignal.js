import network from '../../../json/rhythmNetwork.json' with {type: 'json'};
import {describeStrip} from './features/describeStrip.js';
import {FINDING_WITHOUT_BEATS, listFindings} from './findings.js';
import {markBeats, measure, NOT_MEASURED} from './measure.js';
import {isFlat, nameRhythm, nameWithoutBeats} from './nameRhythm.js';
import {surveyStrip} from './surveyStrip.js';

function withNothingToMeasure(rhythm) {
  return {...rhythm, ...NOT_MEASURED, findings: [FINDING_WITHOUT_BEATS[rhythm.label]], beats: []};
}

/**
 * Reads 2.5 to 30 seconds of one lead, `{millivolts, hz}`. Gives `{label, confidence, alternates, rateBpm, prMs, qrsMs,
 * qtMs, qtcMs, findings, beats}`, with null for what wasn't measured.
 */
export function readSignal(signal) {
  const strip = surveyStrip(signal);
  if (strip.beats.length === 0 || isFlat(strip.trace)) {
    return withNothingToMeasure(nameWithoutBeats(strip));
  }
  const features = describeStrip(strip);
  const rhythm = nameRhythm(network, features);
  if (rhythm.label in FINDING_WITHOUT_BEATS) {
    return withNothingToMeasure(rhythm);
  }
  const measurements = measure(strip, features, rhythm.label);
  return {
    ...rhythm,
    ...measurements,
    findings: listFindings(features, rhythm.label, measurements),
    beats: markBeats(strip, measurements),
  };
}
