import {handleSchema} from './handle.js';
import {readInput} from './readInput.js';

test('a pasted handle loses its @ and spaces, and keeps its case', () => {
  expect(readInput(handleSchema, ' @Night.Owl_2 ')).toEqual({value: 'Night.Owl_2'});
});

test.each([
  ['ab', 'community.input.tooShort'],
  ['a'.repeat(21), 'community.input.tooLong'],
  ['nurse@example.com', 'community.handle.characters'],
  ['nurs\u0435', 'community.handle.characters'],
  ['PenlightTeam', 'community.barred.official'],
  ['oh_SHIT99', 'community.barred.offensive'],
])('%p is refused as %s', (handle, error) => {
  expect(readInput(handleSchema, handle)).toMatchObject({error});
});

test('a word that only holds a barred one passes', () => {
  expect(readInput(handleSchema, 'badminton_rn')).toEqual({value: 'badminton_rn'});
});
