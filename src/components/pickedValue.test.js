import {joinPicked, pickOption, splitPicked, typeOther} from './pickedValue.js';

const ALLERGIES = ['NKDA', 'Penicillins', 'Latex'];

function afterPicking(value, option) {
  return joinPicked(pickOption(splitPicked(value, ALLERGIES, true), option, true));
}

test('a drug allergy replaces NKDA', () => {
  expect(afterPicking('NKDA', 'Penicillins')).toBe('Penicillins');
});

test('NKDA can stand beside latex', () => {
  expect(afterPicking('Penicillins, Latex', 'NKDA')).toBe('Latex, NKDA');
});

test('a typed allergy replaces NKDA, since it may be a drug', () => {
  expect(joinPicked(typeOther({picked: ['NKDA'], other: ''}, 'ketorolac', true))).toBe('ketorolac');
});

test('a second tap unticks one of several', () => {
  expect(afterPicking('Penicillins, Latex', 'Latex')).toBe('Penicillins');
});

test('a double tap on a single choice leaves it picked', () => {
  expect(pickOption({picked: ['DNR'], other: ''}, 'DNR', false).picked).toEqual(['DNR']);
});

test('what she typed reopens as she typed it, commas and all', () => {
  expect(splitPicked('Latex, eggs, Penicillins', ALLERGIES, true)).toEqual({
    picked: ['Latex'],
    other: 'eggs, Penicillins',
  });
});
