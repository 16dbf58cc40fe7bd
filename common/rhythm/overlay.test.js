import fc from 'fast-check';
import {stripPicture} from '../../test/stripPicture.js';
import {analyze} from './analyze.js';
import {durationOf, markAt, pointAt, secondsAt, tracePoints} from './overlay.js';

const PX_PER_MM = 6;
const picture = stripPicture({tiltDegrees: 10, pxPerMm: PX_PER_MM, seconds: 4});
const result = analyze(picture);

test('the trace lies on the ink of a tilted picture', () => {
  const redAt = ({x, y}) => picture.pixels[4 * (Math.floor(y) * picture.width + Math.floor(x))];
  const points = tracePoints(result);
  expect(points.filter((point) => redAt(point) < 140).length / points.length).toBeGreaterThan(0.95);
});

test('marks one second apart are 25 mm apart', () => {
  const [one, two] = [markAt(result, 1).top, markAt(result, 2).top];
  expect(Math.hypot(two.x - one.x, two.y - one.y) / PX_PER_MM).toBeCloseTo(25, 0);
});

test('a finger anywhere on a mark gives the time of that mark', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 3900}), (ms) => {
      const {top, bottom} = markAt(result, ms / 1000);
      for (const point of [top, bottom, pointAt(result, ms / 1000)]) {
        expect(Math.abs(1000 * secondsAt(result, point) - ms)).toBeLessThan(8);
      }
    }),
    {seed: 1},
  );
});

test('a finger beyond the trace gives its nearer end', () => {
  expect(secondsAt(result, {x: -50, y: 100})).toBe(0);
  expect(secondsAt(result, {x: 5000, y: 100})).toBe(durationOf(result));
});
