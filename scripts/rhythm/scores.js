import {mean, ratio, shareOf, sum} from '../../common/rhythm/numbers.js';
import {REASSURING} from '../../common/rhythm/signal/reassurance.js';
import {print} from '../bench/measure.js';

const COMMON = ['sinus', 'sinus-brady', 'sinus-tachy', 'afib', 'avb1', 'pvc'];
const DANGEROUS = ['vt', 'vf', 'asystole', 'avb2', 'avb3'];
const MEASUREMENTS = ['rateBpm', 'prMs', 'qrsMs', 'qtMs'];
const CALIBRATION_BINS = 10;

function isRight({strip, reading}) {
  return reading?.label === strip.rhythm;
}

function scoreRhythm(results, rhythm) {
  const actual = results.filter(({strip}) => strip.rhythm === rhythm);
  const named = results.filter(({reading}) => reading?.label === rhythm);
  return {
    count: actual.length,
    recall: shareOf(actual, isRight),
    precision: shareOf(named, isRight),
    f1: ratio(2 * actual.filter(isRight).length, actual.length + named.length),
  };
}

function calibrationError(results) {
  const read = results.filter(({reading}) => reading);
  const excess = new Array(CALIBRATION_BINS).fill(0);
  for (const result of read) {
    const {confidence} = result.reading;
    const bin = Math.min(CALIBRATION_BINS - 1, Math.floor(confidence * CALIBRATION_BINS));
    excess[bin] += confidence - Number(isRight(result));
  }
  return ratio(sum(excess.map(Math.abs)), read.length);
}

function printRhythms(results) {
  print('| Rhythm | Strips | Recall | Precision | F1 |\n|---|---|---|---|---|');
  for (const rhythm of new Set(results.map(({strip}) => strip.rhythm))) {
    const {count, recall, precision, f1} = scoreRhythm(results, rhythm);
    print(`| ${rhythm} | ${count} | ${recall.toFixed(2)} | ${precision.toFixed(2)} | ${f1.toFixed(2)} |`);
  }
}

function printMeasurement(results, name) {
  const known = results.filter(({strip}) => strip[name]);
  const measured = known.filter(({reading}) => reading?.[name]);
  const error = mean(measured.map(({strip, reading}) => Math.abs(reading[name] - strip[name])));
  print(`${name}: mean error ${error.toFixed(1)}, measured on ${measured.length} of ${known.length}`);
}

export function printFalseReassurance(results) {
  const dangerous = results.filter(({strip}) => DANGEROUS.includes(strip.rhythm));
  const missed = dangerous.filter(({reading}) => REASSURING.includes(reading?.label) && reading.confidence >= 0.5);
  print(`Dangerous rhythms given a reassuring name at 0.5 or more: ${missed.length} of ${dangerous.length}`);
  missed.forEach(({strip, reading}) =>
    print(`  ${strip.id}: ${strip.rhythm} as ${reading.label}, ${reading.confidence}`),
  );
}

/** Prints how well each `reading` matches its labelled `strip`. A reading is null where no strip was found. */
export function printScores(results) {
  printRhythms(results);
  print(`Macro F1 of the common six: ${mean(COMMON.map((rhythm) => scoreRhythm(results, rhythm).f1)).toFixed(3)}`);
  print(`Expected calibration error: ${calibrationError(results).toFixed(3)}`);
  MEASUREMENTS.forEach((name) => printMeasurement(results, name));
  printFalseReassurance(results);
}
