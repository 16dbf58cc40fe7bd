import fc from 'fast-check';
import {DRAWN_RHYTHMS, makeEcg} from '../../../test/ecg.js';
import {FINDINGS} from './findings.js';
import {readSignal} from './readSignal.js';

function read(rhythm, options) {
  return readSignal(makeEcg(rhythm, options));
}

function readAltered(rhythm, alter) {
  const {millivolts, hz} = makeEcg(rhythm);
  return readSignal({millivolts: millivolts.map((value, at) => alter(value, at / hz)), hz});
}

test.each(DRAWN_RHYTHMS)('a textbook strip of %s is named with confidence', (rhythm) => {
  const {label, confidence} = read(rhythm);
  expect(label).toBe(rhythm);
  expect(confidence).toBeGreaterThanOrEqual(0.5);
});

test('a regular wide rhythm at 120 with no P waves is VT', () => {
  expect(read('vt', {rateBpm: 120}).label).toBe('vt');
});

test('a PR that grows until a beat drops is second-degree block', () => {
  expect(read('avb2', {prStepMs: 60}).label).toBe('avb2');
});

test('2:1 block is told from sinus bradycardia', () => {
  expect(read('avb2', {cycle: 2, rateBpm: 88}).label).toBe('avb2');
});

test('a blocked P half as tall as the QRS is not counted as a beat', () => {
  expect(read('avb2', {cycle: 2, rateBpm: 80, pMv: 0.6})).toMatchObject({label: 'avb2', rateBpm: 40});
});

test('a QRS that printed faintly is not a dropped beat', () => {
  const fadeThirdQrs = (value, seconds) => (seconds > 2.02 && seconds < 2.17 ? value / 4 : value);
  expect(readAltered('sinus', fadeThirdQrs).rateBpm).toBe(75);
});

test('a thin spike between two beats is not a beat', () => {
  const addSpike = (value, seconds) => (Math.abs(seconds - 2.55) < 0.01 ? value + 1 : value);
  expect(readAltered('sinus', addSpike)).toMatchObject({label: 'sinus', rateBpm: 75});
});

test('a QRS of only 3 mm is still found', () => {
  expect(readAltered('sinus', (value) => 0.2 * value).rateBpm).toBe(75);
});

test.each([75, 133.3, 500, 1000])('a trace sampled at %d Hz reads the same', (hz) => {
  expect(read('sinus', {hz})).toMatchObject({label: 'sinus', rateBpm: 75});
});

test.each([2.5, 30])('a strip of %d seconds is read', (seconds) => {
  expect(read('sinus', {seconds})).toMatchObject({label: 'sinus', rateBpm: 75});
});

test.each([0.5, 2])('a gain of %d changes nothing', (gain) => {
  expect(readAltered('avb1', (value) => value * gain)).toMatchObject({label: 'avb1', rateBpm: 68});
});

test('a wandering baseline changes nothing', () => {
  const wander = (value, seconds) => value + 0.5 * Math.sin(1.5 * seconds);
  expect(readAltered('sinus', wander)).toMatchObject({label: 'sinus', rateBpm: 75});
});

test('atrial fibrillation is explained as irregular, with no P waves and a narrow QRS', () => {
  expect(read('afib').findings).toEqual(['irregular', 'noPWaves', 'narrowQrs']);
});

test('complete block is explained by its extra P waves and varying PR', () => {
  expect(read('avb3').findings).toEqual(expect.arrayContaining(['regular', 'extraPWaves', 'varyingPr']));
});

test('any scribble gives a well-formed reading', () => {
  const level = fc.oneof({arbitrary: fc.constant(0), weight: 8}, fc.integer({min: -3000, max: 3000}));
  const scribble = fc.array(level, {minLength: 190, maxLength: 500, size: 'max'});
  fc.assert(
    fc.property(scribble, fc.integer({min: 20, max: 75}), (microvolts, hz) => {
      const reading = readSignal({millivolts: Float32Array.from(microvolts, (value) => value / 1000), hz});
      const confidences = [reading, ...reading.alternates].map(({confidence}) => confidence);
      const measured = [reading.rateBpm, reading.prMs, reading.qrsMs, reading.qtMs, reading.qtcMs];
      expect(DRAWN_RHYTHMS).toContain(reading.label);
      expect(reading.confidence).toBeLessThan(1);
      expect(confidences).toEqual([...confidences].sort((a, b) => b - a).slice(0, 4));
      expect(measured.filter((value) => value !== null && !(value > 0))).toEqual([]);
      expect(FINDINGS).toEqual(expect.arrayContaining(reading.findings));
    }),
    {seed: 1, numRuns: 60},
  );
});
