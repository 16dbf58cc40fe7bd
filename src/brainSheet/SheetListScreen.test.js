import {fireEvent, screen} from '@testing-library/react-native';
import {chooseFromMenu, findControl, openApp, relaunch, settle, tap, type} from '../../test/app.js';
import {testSlot} from '../../test/patients.js';

const EMPTY = 'No patients yet — add one to start report.';

async function openList(options) {
  const phone = await openApp(options);
  await tap('Brain Sheets');
  return phone;
}

test('an empty list says how to start', async () => {
  await openList();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('a new patient is on the list after a restart', async () => {
  const phone = await openList();
  await tap('New', 'Telemetry');
  await type('Room', ' 412 ');
  await type('Name', 'Test Patient');
  await tap('Add patient');
  await relaunch(phone);
  await tap('Brain Sheets');
  expect(screen.getByText('Room 412 · Test Patient')).toBeOnTheScreen();
});

test('a double tap on Add patient adds one', async () => {
  await openList();
  await tap('New');
  const button = await findControl('Add patient');
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();
  await tap('Go back');
  expect(screen.getAllByText(/^Patient [A-Z]$/)).toHaveLength(1);
});

test('the next patient starts on the same shift type', async () => {
  await openList();
  await tap('New', 'ER', 'Add patient', 'Go back', 'New');
  expect(screen.getByRole('radio', {name: 'ER'})).toBeChecked();
});

test('the card shows code status and allergies', async () => {
  await openList({slots: [testSlot({values: {codeStatus: 'DNR', allergies: 'Latex'}})]});
  expect(screen.getByText('Code status: DNR')).toBeOnTheScreen();
  expect(screen.getByText('Allergies: Latex')).toBeOnTheScreen();
});

test('an empty allergy or code status row reads Not entered', async () => {
  await openList({slots: [testSlot()]});
  expect(screen.getByText('Code status: Not entered')).toBeOnTheScreen();
  expect(screen.getByText('Allergies: Not entered')).toBeOnTheScreen();
});

test('Undo brings a deleted patient back whole', async () => {
  await openList({slots: [testSlot({values: {allergies: 'Latex'}})]});
  await chooseFromMenu('Actions for Patient A', 'Delete');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  await tap('Undo');
  expect(screen.getByText('Allergies: Latex')).toBeOnTheScreen();
});

test('a deleted patient’s letter isn’t reused that shift', async () => {
  await openList({slots: [testSlot()]});
  await chooseFromMenu('Actions for Patient A', 'Delete');
  await tap('New', 'Add patient');
  expect(screen.getByText('Patient B')).toBeOnTheScreen();
});

test('End shift erases nothing until she confirms', async () => {
  await openList({slots: [testSlot()]});
  await tap('End shift', 'Cancel');
  expect(screen.getByText('Patient A')).toBeOnTheScreen();
});

test('End shift leaves no patient on the disk', async () => {
  const phone = await openList({slots: [testSlot(), testSlot({letter: 'B'})]});
  await tap('End shift', 'End shift');
  expect([...phone.storage.texts.keys()].filter((key) => key.startsWith('vault/'))).toEqual([]);
});

test('when a subscription ends mid-shift, her sheets still open', async () => {
  await openList({paid: false, slots: [testSlot({values: {notes: 'Family called'}})]});
  await tap('Patient A');
  expect(screen.getByText('Family called')).toBeOnTheScreen();
});

test('when a subscription ends mid-shift, New leads to the Paywall', async () => {
  await openList({paid: false, slots: [testSlot()]});
  await tap('New');
  expect(await findControl(/Restore/)).toBeOnTheScreen();
});

test('when a subscription ends mid-shift, a patient added in the free Med Timer gets no sheet', async () => {
  await openList({paid: false, slots: [testSlot(), testSlot({letter: 'B', isBare: true})]});
  expect(screen.getByText('Patient A')).toBeOnTheScreen();
  expect(screen.queryByText('Patient B')).toBeNull();
});
