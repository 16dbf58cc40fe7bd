import {ageInDays, isChild, parseAge} from './age.js';

test('12 months is as old as 1 year', () => {
  expect(ageInDays({value: 12, unit: 'months'})).toBe(ageInDays({value: 1, unit: 'years'}));
});

test('childhood ends on the eighteenth birthday', () => {
  expect([17, 18].map((value) => isChild({value, unit: 'years'}))).toEqual([true, false]);
});

test('a missing age is not a known child', () => {
  expect(isChild(null)).toBe(false);
});

test('an empty field is no age', () => {
  expect(parseAge('  ', 'years')).toEqual({age: null});
});

test('a baby born today is 0 days old', () => {
  expect(parseAge('0', 'days')).toEqual({age: {value: 0, unit: 'days'}});
});

test('an age may have a half, from either keypad', () => {
  expect(parseAge('2,5', 'years')).toEqual({age: {value: 2.5, unit: 'years'}});
});

test.each(['years', 'months'])('0 %s asks for a finer unit', (unit) => {
  expect(parseAge('0', unit).error).toBe('labs.age.tooCoarse');
});

test('a year of birth is not an age', () => {
  expect(parseAge('1958', 'years').error).toBe('labs.age.tooOld');
});

test.each(['-4', '8o'])('"%s" is refused', (text) => {
  expect(parseAge(text, 'years').error).toMatch(/^number\./);
});
