import {screen} from '@testing-library/react-native';
import {findControl, openApp, tap} from '../../test/app.js';
import {testDose, testPrn} from '../../test/doses.js';
import {testSlot} from '../../test/patients.js';
import {at} from '../../test/timeZones.js';
import {give} from './doseEdits.js';

function dosesAt(...times) {
  return times.map((time, index) => testDose({drugName: `${index} drug`, dueAt: at(time)}));
}

async function openList(doses) {
  await openApp({slots: [testSlot({values: {allergies: 'Morphine, kiwi (hives)'}}), testSlot({letter: 'B'})], doses});
  await tap('Brain Sheets');
}

test('a dose added from a sheet is on that sheet', async () => {
  await openList([]);
  await tap('Patient B', 'Add dose', 'morphine', 'Now', 'Save');
  expect(await findControl('morphine')).toHaveTextContent(/Due now/);
});

test('a sheet shows no other patient’s dose', async () => {
  await openList([testDose()]);
  await tap('Patient B');
  expect(screen.queryByText('cefepime')).toBeNull();
});

test('a PRN in cooldown can’t be given from the sheet', async () => {
  await openList([give(testPrn(), at('09:00'))]);
  await tap('Patient A', 'Mark given: morphine');
  expect(screen.getByText('Too soon to give')).toBeOnTheScreen();
});

test('later doses wait behind Show all', async () => {
  await openList(dosesAt('11:00', '12:00', '13:00', '14:00'));
  await tap('Patient A');
  expect(screen.getAllByText('Mark given')).toHaveLength(3);
  await tap('Show all 4 doses');
  expect(screen.getAllByText('Mark given')).toHaveLength(4);
});

test('a dose that is due never waits behind Show all', async () => {
  await openList(dosesAt('09:00', '09:00', '10:00', '10:00', '14:00'));
  await tap('Patient A');
  expect(screen.getAllByText('Mark given')).toHaveLength(4);
});

test.each([
  [['12:00', '11:00'], '1 drug · Due Today 11:00'],
  [['09:00', '09:00', '11:00'], '0 drug and 1 more · Overdue · Today 09:00'],
])('with doses at %s, the list card reads %s', async (times, line) => {
  await openList(dosesAt(...times));
  expect(screen.getByText(line)).toBeOnTheScreen();
});

test('the dose form shows the allergy row as written', async () => {
  await openList([]);
  await tap('Patient A', 'Add dose');
  expect(screen.getByText('Allergies: Morphine, kiwi (hives)')).toBeOnTheScreen();
});

test('the allergy row on the dose form follows the chosen patient', async () => {
  await openList([]);
  await tap('Go back', 'Med Timer', 'Add dose', 'Patient A', 'Patient B');
  expect(screen.getByText('Allergies: Not entered')).toBeOnTheScreen();
});

test('the dose that she tapped on Home comes first on the sheet', async () => {
  await openApp({slots: [testSlot()], doses: dosesAt('09:00', '11:00')});
  await tap('1 drug');
  expect(screen.getAllByText(/^\d drug$/)[0]).toHaveTextContent('1 drug');
});
