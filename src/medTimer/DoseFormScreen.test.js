import {fireEvent, screen} from '@testing-library/react-native';
import {chooseFromMenu, findControl, openApp, relaunch, setAppState, settle, tap, type} from '../../test/app.js';
import {testDose, testPrn} from '../../test/doses.js';
import {testSlot} from '../../test/patients.js';
import {openStores, setUpPhone} from '../../test/phone.js';
import {pickTime} from '../../test/pickers.js';
import {at} from '../../test/timeZones.js';
import {give} from './doseEdits.js';

async function openForm({now = '10:00', ...options} = {}) {
  const phone = await openApp({paid: false, slots: [testSlot()], ...options});
  phone.clock.set(at(now));
  await setAppState('active');
  await tap('Med Timer', 'Add dose');
  return phone;
}

async function addForNewPatient() {
  const phone = await openForm({slots: []});
  await tap('morphine', 'New patient…', 'Now');
  await type('Room', ' 412 ');
  await tap('Save');
  return phone;
}

test('a recent drug takes 6 taps from Home, with its repeat', async () => {
  await openApp({slots: [testSlot()], recentDoses: [{id: 'orders', orders: [testDose({repeat: {everyMin: 480}})]}]});
  await tap('Med Timer', 'Add dose', 'cefepime', 'Patient A', 'Today 12:00', 'Save');
  expect(screen.getByText('Due: Today 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Every 8 h')).toBeOnTheScreen();
});

test('a typed drug is offered next time, and is nowhere on the disk as plain text', async () => {
  const phone = await openForm();
  await type('Drug', 'Zosyn');
  await tap('Patient A', 'Now', 'Save', 'Add dose');
  expect(await findControl('Zosyn')).toBeOnTheScreen();
  expect([...phone.storage.texts].join()).not.toContain('Zosyn');
});

test('at 23:10, a dose for 02:00 is due in 2 h 50 min', async () => {
  await openForm({now: '23:10'});
  await pickTime('Time', '02:00');
  expect(await findControl('Time: Tomorrow 02:00')).toBeOnTheScreen();
  await tap('morphine', 'Patient A', 'Save');
  expect(screen.getByText('in 2 h 50 min')).toBeOnTheScreen();
});

test('at 09:10, a dose for 09:00 is due now', async () => {
  await openForm({now: '09:10'});
  await pickTime('Time', '09:00');
  await tap('morphine', 'Patient A', 'Save');
  expect(screen.getByText('10 min ago')).toBeOnTheScreen();
});

test('she can say that she meant tomorrow', async () => {
  await openForm();
  await pickTime('Time', '09:00');
  await tap('Make it Tomorrow 09:00', 'morphine', 'Patient A', 'Save');
  expect(screen.getByText('in 23 h')).toBeOnTheScreen();
});

test('a dose at set times rings at each of them', async () => {
  const phone = await openForm({now: '19:30'});
  await tap('morphine', 'Patient A', 'Set times', '21:00', '09:00', 'Save');
  const [first, second] = phone.notifications.pending();
  expect([first.at, second.at]).toEqual([at('21:00'), at('09:00', '2027-01-08')]);
});

test('a PRN that the last shift gave starts in cooldown', async () => {
  await openForm();
  await tap('morphine', 'Patient A', 'PRN', '4 h');
  await pickTime('Time', '06:30');
  await tap('Save');
  expect(screen.getByText('30 min left')).toBeOnTheScreen();
});

test.each([
  ['0', 'This must be more than 0.'],
  ['-4', "This can't be negative."],
  ['240', 'Enter from 1 minute to 72 hours.'],
])('an interval of %s hours gets an inline error', async (hours, message) => {
  await openForm();
  await tap('PRN', 'Every: other');
  await type('Every: how long', hours);
  await tap('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an empty form names all that it lacks', async () => {
  await openForm();
  await tap('Save');
  expect(screen.getAllByText(/^Choose (or type a drug|who it is for|a time)\.$/)).toHaveLength(3);
});

test('a second card for the same PRN is refused', async () => {
  await openForm({doses: [testPrn()]});
  await type('Drug', ' Morphine');
  await tap('Patient A', 'PRN', '4 h', 'Save');
  expect(screen.getByText(/already has this PRN/)).toBeOnTheScreen();
});

test('a PRN that is deleted and added again keeps its cooldown', async () => {
  await openForm({doses: [give(testPrn({isDeleted: true}), at('09:00'))]});
  await tap('morphine', 'Patient A', 'PRN', '4 h', 'Save');
  expect(screen.getByText('3 h left')).toBeOnTheScreen();
});

test('a changed interval counts from the dose already given', async () => {
  await openApp({slots: [testSlot()], doses: [give(testPrn(), at('09:00'))]});
  await tap('Med Timer');
  await chooseFromMenu('Actions for morphine', 'Edit');
  await tap('6 h', 'Save');
  expect(screen.getByText('5 h left')).toBeOnTheScreen();
});

describe('adding a set time', () => {
  async function addEveningTime(dose) {
    await openApp({slots: [testSlot()], doses: [dose]});
    await tap('Med Timer');
    await chooseFromMenu('Actions for cefepime', 'Edit');
    await tap('21:00', 'Save');
  }

  test("doesn't reopen the dose that she just gave", async () => {
    await addEveningTime(give(testDose({dueAt: at('09:00'), repeat: {times: [540]}}), at('09:00')));
    expect(screen.getByText('Due: Today 21:00')).toBeOnTheScreen();
  });

  test("doesn't drop a dose that is overdue", async () => {
    await addEveningTime(testDose({dueAt: at('00:00'), repeat: {times: [0]}}));
    expect(screen.getByText('Due: Today 00:00')).toBeOnTheScreen();
  });
});

test('a double tap on Save makes one dose and one patient', async () => {
  const phone = await openForm({slots: []});
  await tap('morphine', 'New patient…', 'Now');
  const save = await findControl('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  const {doses, slots} = await openStores(phone);
  expect([doses.all().length, slots.all().length]).toEqual([1, 1]);
});

describe('a bare slot', () => {
  test('has a letter and a room', async () => {
    await addForNewPatient();
    expect(screen.getByRole('radio', {name: 'Room 412 · Patient A'})).toBeOnTheScreen();
  });

  test('leaves Brain Sheets locked for someone who never subscribed', async () => {
    await relaunch(await addForNewPatient());
    await tap('Brain Sheets');
    expect(await findControl(/Restore/)).toBeOnTheScreen();
  });

  test('opens as a med-surg sheet once she subscribes', async () => {
    await relaunch(await setUpPhone({phone: await addForNewPatient(), paid: true}));
    await tap('Brain Sheets', 'Room 412 · Patient A');
    expect(await findControl('Allergies')).toBeOnTheScreen();
  });
});
