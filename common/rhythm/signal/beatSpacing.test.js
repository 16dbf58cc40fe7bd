import {makeEcg} from '../../../test/ecg.js';
import {beatSpacing} from './beatSpacing.js';

test.each([
  ['sinus', 75, 6, 140],
  ['sinus-brady', 40, 4, 300],
  ['sinus-tachy', 130, 10, 90],
  ['svt', 190, 8, 120],
  ['vt', 170, 5, 200],
  ['avb3', 35, 7, 150],
])('the beats of %s at %d, over %d seconds at %d Hz, are found with no scale', (rhythm, rateBpm, seconds, hz) => {
  const pixels = makeEcg(rhythm, {rateBpm, seconds, hz}).millivolts.map((value) => 400 + 85 * value);
  const drawnSpacing = (60 / rateBpm) * hz;
  expect(Math.abs(beatSpacing(pixels) / drawnSpacing - 1)).toBeLessThan(0.02);
});

test('a flat line has no spacing', () => {
  expect(beatSpacing(new Float32Array(900).fill(120))).toBeNull();
});

test('a lone beat has no spacing', () => {
  expect(beatSpacing(makeEcg('junctional', {rateBpm: 10, seconds: 5}).millivolts)).toBeNull();
});
