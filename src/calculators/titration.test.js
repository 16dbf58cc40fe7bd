import {titrationDoses} from './titration.js';

function dosesOf(range) {
  return titrationDoses(range).doses;
}

test('0.1 to 0.7 by 0.1 is seven exact rows', () => {
  expect(dosesOf({start: 0.1, step: 0.1, max: 0.7})).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7]);
});

test('a step that would pass the maximum stops on it', () => {
  expect(dosesOf({start: 2, step: 5, max: 10})).toEqual([2, 7, 10]);
});

test('a start that equals the maximum is one row', () => {
  expect(dosesOf({start: 2, step: 5, max: 2})).toEqual([2]);
});

test('200 rows are allowed', () => {
  expect(dosesOf({start: 1, step: 1, max: 200})).toHaveLength(200);
});

test.each([
  [201, '201'],
  [1e9, '1,000,000,000'],
])('%d rows are refused with their count', (max, rowCount) => {
  expect(titrationDoses({start: 1, step: 1, max})).toEqual({
    error: 'calculators.errors.tooManyRows',
    field: 'step',
    rowCount,
    maxRows: 200,
  });
});

test('a maximum below the start is refused', () => {
  expect(titrationDoses({start: 2, step: 1, max: 1}).error).toBe('calculators.errors.maxBelowStart');
});

test('a step of zero is refused', () => {
  expect(titrationDoses({start: 1, step: 0, max: 2}).error).toBe('calculators.errors.notPositive');
});
