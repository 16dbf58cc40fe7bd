import {moveLeg, openCalipers, readCalipers} from './calipers.js';

const THREE_SECONDS = {hz: 100, strip: {millivolts: Array(301).fill(0)}, beats: [{at: 0.4}, {at: 1.2}, {at: 2}]};

test('calipers open across the first two beats', () => {
  expect(readCalipers(openCalipers(THREE_SECONDS))).toEqual({ms: 800, bpm: 75});
});

test('crossed legs measure the same span', () => {
  expect(readCalipers({first: 1.2, second: 0.4}).ms).toBe(800);
});

test('a span too short for a beat has no rate', () => {
  expect(readCalipers({first: 1, second: 1.08})).toEqual({ms: 80, bpm: null});
});

test('a leg stops at the end of the trace', () => {
  expect(moveLeg({first: 1, second: 2}, 'second', 9, THREE_SECONDS)).toEqual({first: 1, second: 3});
});
