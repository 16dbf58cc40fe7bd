import {screen} from '@testing-library/react-native';
import {chooseFromMenu, openApp, tap, type} from '../../test/app.js';
import {testPrn} from '../../test/doses.js';
import {testDrip} from '../../test/drips.js';
import {testSlot} from '../../test/patients.js';
import {at} from '../../test/timeZones.js';
import {give} from '../medTimer/doseEdits.js';

const VALUES = {diagnosis: 'Sepsis', codeStatus: 'Full code', history: 'COPD', neuro: 'Alert', toDo: 'CT'};

function openShift() {
  return openApp({
    slots: [testSlot({weightKg: 80, values: VALUES}), testSlot({letter: 'B'})],
    doses: [give(testPrn(), at('08:00'))],
  });
}

test('one tap starts report, in the order that she speaks it', async () => {
  await openShift();
  await tap('Give report');
  const headings = screen.getAllByRole('heading').map(({props}) => props.children);
  expect(headings.filter((heading) => !heading.startsWith('Report'))).toEqual([
    'Patient A',
    'Situation',
    'Background',
    'Changed this shift',
    'Assessment',
    'Doses',
    'Recommendation',
  ]);
});

test('an empty row is left out, but empty allergies are said', async () => {
  await openShift();
  await tap('Give report');
  expect(screen.queryByText('Isolation')).toBeNull();
  expect(screen.getByText('Allergies')).toBeOnTheScreen();
});

test('report says when a PRN was last given', async () => {
  await openShift();
  await tap('Give report');
  expect(screen.getByText('Last given: Today 08:00')).toBeOnTheScreen();
});

test('one patient’s weight and doses never appear under the next one’s name', async () => {
  await openShift();
  await tap('Give report', 'Next patient');
  expect(screen.getByText('Patient B')).toBeOnTheScreen();
  expect(screen.queryByText(/80 kg|morphine/)).toBeNull();
});

test('from a sheet, report starts with that patient', async () => {
  await openShift();
  await tap('Brain Sheets', 'Patient B');
  await chooseFromMenu('Sheet actions', 'Give report');
  expect(screen.getByText('Report · 2 of 2')).toBeOnTheScreen();
});

test('a new code status is among the changes, with the old one', async () => {
  await openShift();
  await tap('Brain Sheets', 'Patient A', 'Code status', 'DNR', 'Done', 'Go back', 'Give report');
  expect(screen.getByText('Code status: now DNR')).toBeOnTheScreen();
  expect(screen.getByText('Today 10:00 · was Full code')).toBeOnTheScreen();
});

test('a new weight is among the changes', async () => {
  await openShift();
  await tap('Brain Sheets', 'Patient A', 'Weight');
  await type('Weight', '83');
  await tap('Save', 'Go back', 'Give report');
  expect(screen.getByText('Weight: now 83 kg')).toBeOnTheScreen();
});

test('a drip is in report even if the sheet has no Drips row', async () => {
  const rows = testSlot().rows.filter(({kind}) => kind !== 'drip');
  await openApp({slots: [testSlot({rows, drips: [testDrip('norepinephrine', 0.1)]})]});
  await tap('Give report');
  expect(screen.getByText('Norepinephrine')).toBeOnTheScreen();
});
