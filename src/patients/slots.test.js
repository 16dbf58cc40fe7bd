import {slotLetter} from './slots.js';

test('letters carry on past Z', () => {
  expect([0, 25, 26, 27, 52].map(slotLetter)).toEqual(['A', 'Z', 'AA', 'AB', 'BA']);
});
