import fc from 'fast-check';
import {EDGES, moveEdges, trimEdge, WHOLE_PHOTO} from './cropBox.js';

const place = fc.double({min: -2, max: 3, noNaN: true});
const drags = fc.array(fc.dictionary(fc.constantFrom(...EDGES), place));

test('no drag takes a box off the photo or turns it inside out', () => {
  fc.assert(
    fc.property(drags, (moves) => {
      const {left, top, right, bottom} = moves.reduce(moveEdges, WHOLE_PHOTO);
      expect(Math.min(left, top, 1 - right, 1 - bottom)).toBeGreaterThanOrEqual(0);
      expect(Math.min(right - left, bottom - top)).toBeGreaterThan(0.04);
    }),
  );
});

test('trimming an edge moves it alone toward the middle', () => {
  expect(trimEdge(WHOLE_PHOTO, 'bottom', 0.25)).toEqual({...WHOLE_PHOTO, bottom: 0.75});
});
