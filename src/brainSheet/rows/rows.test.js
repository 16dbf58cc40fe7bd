import fc from 'fast-check';
import icu from '../../../json/templates/icu.json' with {type: 'json'};
import {moveRow, placeRow, readRow, rowsBySection} from './rows.js';

const ROWS = [
  {key: 'a', label: 'A', section: 'situation'},
  {key: 'b', label: 'B', section: 'situation'},
  {key: 'c', label: 'C', section: 'assessment'},
];
const TYPED = {key: 'new', label: 'Side', kind: 'pick', section: 'situation', optionsText: 'Left, Right'};

const keysOf = (rows) => rows.map((row) => row.key);

test('a new row goes last in its section', () => {
  expect(keysOf(placeRow(ROWS, {key: 'new', section: 'situation'}))).toEqual(['a', 'b', 'new', 'c']);
});

test('a renamed row keeps its place', () => {
  expect(keysOf(placeRow(ROWS, {...ROWS[0], label: 'Z'}))).toEqual(['a', 'b', 'c']);
});

test('a row at the edge of its section moves into the next', () => {
  expect(moveRow(ROWS, 'b', 1)[1]).toMatchObject({key: 'b', section: 'assessment'});
});

test('no run of moves loses a row from the sheet', () => {
  const move = fc.tuple(fc.constantFrom(...keysOf(icu.rows)), fc.constantFrom(-1, 1));
  fc.assert(
    fc.property(fc.array(move, {maxLength: 60}), (moves) => {
      const moved = moves.reduce((rows, [key, step]) => moveRow(rows, key, step), icu.rows);
      const shown = rowsBySection(moved).flatMap((group) => keysOf(group.rows));
      expect(shown.sort()).toEqual(keysOf(icu.rows).sort());
    }),
  );
});

test('choices may be split by commas or lines, with blanks and repeats', () => {
  expect(readRow({...TYPED, optionsText: ' Left,\nRight , Left,'}, ROWS).row.options).toEqual(['Left', 'Right']);
});

test('a pick row needs two choices', () => {
  expect(readRow({...TYPED, optionsText: 'Left'}, ROWS).error).toBe('brainSheet.rows.badOptions');
});

test('a name that the sheet already has is refused, whatever its case', () => {
  expect(readRow({...TYPED, label: ' a '}, ROWS).error).toBe('brainSheet.rows.nameTaken');
});

test('an 81st row is refused', () => {
  const rows = Array.from({length: 80}, (_, index) => ({key: `${index}`, label: `${index}`}));
  expect(readRow(TYPED, rows).error).toBe('brainSheet.rows.tooMany');
});
