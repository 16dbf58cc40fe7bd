import fc from 'fast-check';
import {makeEcg} from '../../../test/ecg.js';
import {sum} from '../numbers.js';
import {bazettQtc, NOT_MEASURED} from './measure.js';
import {readSignal} from './readSignal.js';

/** The errors in one measurement, over sinus strips drawn with it from `min` to `max`. */
function errorsIn(name, min, max) {
  return fc.sample(fc.integer({min, max}), {seed: 1, numRuns: 25}).map((drawn) => {
    const reading = readSignal(makeEcg('sinus', {rateBpm: 62, [name]: drawn}));
    return Math.abs(reading[name] - drawn);
  });
}

function worstError(name, min, max) {
  return Math.max(...errorsIn(name, min, max));
}

test('the rate is within 1 of the drawn rate', () => {
  expect(worstError('rateBpm', 30, 150)).toBeLessThanOrEqual(1);
});

test('the PR is within 12 ms, short or long', () => {
  expect(worstError('prMs', 110, 400)).toBeLessThanOrEqual(12);
});

test('the QRS is within half a small box, narrow or wide', () => {
  expect(worstError('qrsMs', 70, 170)).toBeLessThanOrEqual(20);
});

test('the QRS is within 12 ms on average', () => {
  const errors = errorsIn('qrsMs', 70, 170);
  expect(sum(errors) / errors.length).toBeLessThanOrEqual(12);
});

test('the QT is within 20 ms, even when dangerously long', () => {
  expect(worstError('qtMs', 320, 640)).toBeLessThanOrEqual(20);
});

// The numbers of problems from MedCalc-Bench.
test.each([
  [402, 158, 652.347453],
  [244, 178, 420.265948],
  [440, 50, 401.663209],
  [490, 73, 540.482809],
  [418, 62, 424.909559],
  [305, 77, 345.517125],
])('a QT of %d ms at a rate of %d has a QTc of %d ms', (qtMs, rateBpm, qtcMs) => {
  expect(bazettQtc(qtMs, rateBpm)).toBeCloseTo(qtcMs, 5);
});

test('the QTc follows from the QT and rate as they are shown', () => {
  const {qtMs, rateBpm, qtcMs} = readSignal(makeEcg('sinus-tachy'));
  expect(qtcMs).toBe(Math.round(bazettQtc(qtMs, rateBpm)));
});

test.each(['afib', 'aflutter', 'junctional', 'avb3', 'vt'])('%s has no PR', (rhythm) => {
  expect(readSignal(makeEcg(rhythm)).prMs).toBeNull();
});

test.each(['vf', 'asystole'])('%s has nothing to measure', (rhythm) => {
  expect(readSignal(makeEcg(rhythm))).toMatchObject({...NOT_MEASURED, beats: []});
});

test('the marks on a beat span the intervals that are shown', () => {
  const {beats, prMs, qrsMs, qtMs} = readSignal(makeEcg('sinus'));
  const {pStart, qrsStart, qrsEnd, tEnd} = beats[2];
  const spans = [qrsStart - pStart, qrsEnd - qrsStart, tEnd - qrsStart];
  expect(spans.map((seconds) => Math.round(seconds * 1000))).toEqual([prMs, qrsMs, qtMs]);
});

test('a QRS is marked where it was drawn', () => {
  const [first] = readSignal(makeEcg('sinus', {hz: 120})).beats;
  expect(Math.abs(first.qrsStart - 0.45)).toBeLessThan(0.02);
});

test('a PVC is marked, but not with the edges of the other beats', () => {
  const odd = readSignal(makeEcg('pvc')).beats.filter((beat) => !beat.isTypical);
  const unmeasured = {pStart: null, qrsStart: null, qrsEnd: null, tEnd: null};
  expect(odd).toMatchObject([unmeasured, unmeasured]);
});
