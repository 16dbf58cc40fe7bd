import {searchStates, STATES, suggestionFor} from './states.js';

test('the list has the 50 states and DC', () => {
  expect(new Set(STATES.map(({code}) => code)).size).toBe(51);
});

test.each(['HI', 'ID', 'LA', 'MN', 'MT', 'ND', 'TN', 'WV'])(
  '%s, whose sources conflict or are silent, gets no hours',
  (code) => {
    expect(suggestionFor(code, 'RN').ceHours).toBeNull();
  },
);

test("an LPN gets her own state's LPN hours", () => {
  expect(suggestionFor('DE', 'LPN')).toEqual({cycleYears: 2, ceHours: 24});
});

test("an APRN never gets an RN's figures", () => {
  expect(suggestionFor('TX', 'APRN')).toEqual({cycleYears: null, ceHours: null});
});

test.each([
  [' tx', 'TX'],
  ['D.C.', 'DC'],
  ['york', 'NY'],
  ['ma', 'MA'],
])('searching for "%s" finds %s first', (text, code) => {
  expect(searchStates(text)[0].code).toBe(code);
});
