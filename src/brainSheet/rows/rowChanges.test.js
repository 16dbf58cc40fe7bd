import {testSlot} from '../../../test/patients.js';
import {at} from '../../../test/timeZones.js';
import {rowChanges, withRowEdit} from './rowChanges.js';

const VENT = {key: 'ventSettings', kind: 'text'};

function changesAfter(textsByTime) {
  const write = (slot, [time, text]) => ({
    ...slot,
    ...withRowEdit(slot, VENT, {values: {ventSettings: text}}, at(time)),
  });
  return rowChanges(Object.entries(textsByTime).reduce(write, testSlot()));
}

test('to fill an empty row is no change, however late', () => {
  expect(changesAfter({'14:00': 'P', '14:01': 'PEEP 5'})).toEqual([]);
});

test('to correct a row while taking report is no change', () => {
  expect(changesAfter({'07:05': 'PEEP 5', '07:20': 'PEEP 8'})).toEqual([]);
});

test('a change keeps what she was handed, through every keystroke', () => {
  expect(changesAfter({'07:05': 'PEEP 5', '14:00': '', '14:01': 'PEEP', '14:02': 'PEEP 10'})).toMatchObject([
    {was: 'PEEP 5', text: 'PEEP 10', at: at('14:02')},
  ]);
});

test('a row that she puts back is no change', () => {
  expect(changesAfter({'07:05': 'PEEP 5', '14:00': 'PEEP 8', '14:01': 'PEEP 5'})).toEqual([]);
});

test('to save a row as it is keeps the time of its change', () => {
  expect(changesAfter({'07:05': 'PEEP 5', '14:00': 'PEEP 8', '18:00': 'PEEP 8'})).toMatchObject([{at: at('14:00')}]);
});

test('words that she adds at the end stand alone', () => {
  expect(changesAfter({'07:05': 'PEEP 5', '14:00': 'PEEP 5, FiO2 40'})).toMatchObject([{added: 'FiO2 40'}]);
});

test.each(['PEEP 12', 'PEEP 1.5'])('%s is a new number, not words added to PEEP 1', (text) => {
  expect(changesAfter({'07:05': 'PEEP 1', '14:00': text})).toMatchObject([{added: null}]);
});
