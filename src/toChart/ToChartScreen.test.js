import {screen} from '@testing-library/react-native';
import {chooseFromMenu, findControl, openApp, relaunch, tap, type} from '../../test/app.js';
import {testDose, testPrn} from '../../test/doses.js';
import {testPotassium} from '../../test/labs.js';
import {testSlot} from '../../test/patients.js';
import {pickTime} from '../../test/pickers.js';
import {at} from '../../test/timeZones.js';
import {give} from '../medTimer/doseEdits.js';

const WHO = 'Room 412 · Test Patient';

function openShift() {
  const quickNotes = [{id: 'note', at: at('09:10'), text: 'Provider notified'}];
  return openApp({
    slots: [
      testSlot({room: '412', name: 'Test Patient', labs: [testPotassium(6.8)], quickNotes}),
      testSlot({letter: 'B'}),
    ],
    doses: [give(testPrn(), at('08:00'))],
  });
}

async function openList() {
  const phone = await openShift();
  await tap('To chart', WHO);
  return phone;
}

test('each patient has a list of their own', async () => {
  await openShift();
  await tap('To chart');
  expect(await findControl(WHO)).toHaveTextContent(/3 left to chart/);
  expect(await findControl('Patient B')).toHaveTextContent(/Nothing left to chart/);
});

test('what she checks off is still checked after a restart', async () => {
  const phone = await openList();
  await tap('Gave morphine');
  await relaunch(phone);
  await tap('To chart', WHO);
  expect(await findControl('Gave morphine')).toBeChecked();
});

test('Undo after Check all keeps what she had checked before', async () => {
  await openList();
  await tap('Gave morphine', 'Check all', 'Undo');
  expect(screen.getByText('2 left to chart')).toBeOnTheScreen();
});

test('the Note Writer gets the unchecked facts, and no name or room', async () => {
  await openList();
  await tap('Gave morphine', 'Note Writer');
  expect(screen.getByText('09:00: K 6.8 mEq/L (Critical high) 09:10: Provider notified.')).toBeOnTheScreen();
});

test('a quick note survives the app being killed in mid-sentence', async () => {
  const phone = await openList();
  await tap('Quick note');
  await type('What happened', 'Found on the fl');
  await relaunch(phone);
  await tap('To chart', WHO);
  expect(await findControl('Found on the fl')).toHaveTextContent(/Today 10:00/);
});

test('a blank quick note adds nothing', async () => {
  await openList();
  await tap('Quick note');
  await type('What happened', '  ');
  await tap('Done');
  expect(screen.getByText('3 left to chart')).toBeOnTheScreen();
});

test('Undo brings a deleted quick note back with its time', async () => {
  await openList();
  await chooseFromMenu('Actions for Provider notified', 'Delete');
  await tap('Undo');
  expect(screen.getByRole('checkbox', {name: 'Provider notified'})).toHaveTextContent(/Today 09:10/);
});

test('a PRN’s last dose that she was told of is not hers to chart', async () => {
  await openApp({slots: [testSlot()]});
  await tap('Brain Sheets', 'Patient A', 'Add dose', 'morphine', 'PRN', '4 h');
  await pickTime('Time', '05:00');
  await tap('Save');
  expect(screen.getByText('Nothing left to chart')).toBeOnTheScreen();
});

describe('after she deletes a dose that she gave', () => {
  beforeEach(async () => {
    await openShift();
    await tap('Med Timer');
    await chooseFromMenu('Actions for morphine', 'Delete');
    await tap('Go back', 'To chart', WHO);
  });

  test('it is still there to chart', () => {
    expect(screen.getByText('Gave morphine')).toBeOnTheScreen();
  });

  test('she can remove it if it was a mistake', async () => {
    await chooseFromMenu('Actions for Gave morphine', 'Remove all its entries');
    expect(screen.queryByText('Gave morphine')).toBeNull();
  });
});

test('End shift says how many are left', async () => {
  await openShift();
  await tap('Brain Sheets', 'End shift');
  expect(screen.getByText(/^3 items are still left to chart\./)).toBeOnTheScreen();
});

test('End shift doesn’t speak of a list that a free user can’t open', async () => {
  await openApp({paid: false, slots: [testSlot({isBare: true})], doses: [give(testDose(), at('10:00'))]});
  await tap('Med Timer', 'End shift');
  expect(screen.getByText(/^This erases/)).toBeOnTheScreen();
});

describe('after she deletes a patient', () => {
  let phone;

  beforeEach(async () => {
    phone = await openShift();
    await tap('Brain Sheets');
    await chooseFromMenu(`Actions for ${WHO}`, 'Delete');
  });

  test('their alarms and to-chart list are gone', async () => {
    await tap('End shift');
    expect(screen.getByText(/^This erases/)).toBeOnTheScreen();
    expect(phone.notifications.pending()).toEqual([]);
  });

  test('Undo brings back their doses, alarms and to-chart list', async () => {
    await tap('Undo', WHO);
    expect(screen.getByText('morphine')).toBeOnTheScreen();
    expect(screen.getByText('3 left to chart')).toBeOnTheScreen();
    expect(phone.notifications.pending()).toMatchObject([{at: at('12:00')}]);
  });
});
