import fc from 'fast-check';
import {makeEcg} from '../../../test/ecg.js';
import {describeStrip} from './features/describeStrip.js';
import {nameRhythm} from './nameRhythm.js';
import {REASSURING} from './reassurance.js';
import {surveyStrip} from './surveyStrip.js';

// With a network that calls everything sinus rhythm, only the rules stand between a nurse and false comfort.
const ALWAYS_SINUS = {labels: ['sinus'], quantiles: {}, hidden: [], output: [[0]], temperature: 1};

function reassures(rhythm, options) {
  const {label, confidence} = nameRhythm(ALWAYS_SINUS, describeStrip(surveyStrip(makeEcg(rhythm, options))));
  return REASSURING.includes(label) && confidence >= 0.5;
}

function between(min, max) {
  return fc.integer({min, max});
}

function expectNeverReassures(rhythm, ranges) {
  const strips = fc.record({seed: between(1, 1000), seconds: between(6, 10), ...ranges});
  expect(fc.sample(strips, {seed: 1, numRuns: 40}).filter((options) => reassures(rhythm, options))).toEqual([]);
}

test.each(REASSURING)('a plain strip of %s may reassure', (rhythm) => {
  expect(reassures(rhythm)).toBe(true);
});

test('three beats are too few to reassure', () => {
  expect(reassures('sinus', {seconds: 2.5})).toBe(false);
});

test('second-degree block never reassures', () => {
  expectNeverReassures('avb2', {rateBpm: between(65, 100), cycle: between(2, 5), prStepMs: between(0, 60)});
});

test('complete block never reassures', () => {
  expectNeverReassures('avb3', {rateBpm: between(28, 55), atrialBpm: between(65, 110)});
});

test('VT never reassures', () => {
  expectNeverReassures('vt', {rateBpm: between(105, 240)});
});

test('VF never reassures', () => {
  expectNeverReassures('vf', {rateBpm: between(200, 420)});
});

test('beats with no P waves never reassure', () => {
  expectNeverReassures('junctional', {rateBpm: between(40, 100)});
});
