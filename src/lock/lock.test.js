import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../common/time.js';
import {findControl, openApp, relaunch, setAppState, tap, type} from '../../test/app.js';
import {testSlot} from '../../test/patients.js';

const WHO = 'Room 412 · Test Patient';

async function openWithLockOn() {
  const phone = await openApp({slots: [testSlot({room: '412', name: 'Test Patient', weightKg: 80})]});
  await tap('Settings', '5 min', 'Go back');
  return phone;
}

async function leaveFor(phone, minutes) {
  await setAppState('background');
  phone.clock.advance(minutes * MINUTE_MS);
  await setAppState('active');
}

test('with the lock off, a sheet stays open', async () => {
  const phone = await openApp({slots: [testSlot()]});
  await tap('Brain Sheets');
  await leaveFor(phone, 600);
  expect(screen.getByText('Patient A')).toBeOnTheScreen();
});

test('a short pause doesn’t lock', async () => {
  const phone = await openWithLockOn();
  await tap('Brain Sheets', WHO);
  await leaveFor(phone, 4);
  expect(screen.getByText(WHO)).toBeOnTheScreen();
});

test.each([[[]], [['Brain Sheets']], [['Brain Sheets', WHO, 'Open calculator']], [['Med Timer']]])(
  'after five idle minutes, no patient shows at Home, then %j',
  async (taps) => {
    const phone = await openWithLockOn();
    await tap(...taps);
    await leaveFor(phone, 5);
    expect(screen.queryByText(/Test Patient/)).toBeNull();
    expect(screen.getByText('Patient data is locked')).toBeOnTheScreen();
  },
);

test('typing counts as activity', async () => {
  const phone = await openWithLockOn();
  await tap('Brain Sheets', WHO, 'Notes');
  await leaveFor(phone, 4);
  await type('Notes', 'Family called');
  await leaveFor(phone, 4);
  expect(screen.getByText(WHO)).toBeOnTheScreen();
});

test('unsaved typing is still there after she unlocks', async () => {
  const phone = await openWithLockOn();
  await tap('Brain Sheets', WHO, 'Weight');
  await type('Weight', '82');
  await leaveFor(phone, 5);
  await tap('Unlock');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('82');
});

test('a stranger can’t unlock by restarting the app', async () => {
  const phone = await openWithLockOn();
  phone.deviceLock.recognises = false;
  await relaunch(phone);
  await tap('Brain Sheets', 'Unlock');
  expect(screen.queryByText(WHO)).toBeNull();
});

test('a stranger can’t turn the lock off', async () => {
  const phone = await openWithLockOn();
  phone.deviceLock.recognises = false;
  await tap('Settings', 'Never');
  expect(await findControl('5 min')).toBeChecked();
});

test('while locked, a code card lists no patient and takes a typed weight', async () => {
  const phone = await openWithLockOn();
  await tap('Brain Sheets');
  await leaveFor(phone, 5);
  await tap('Code Cards', 'Stroke', 'Next', 'Next', 'Yes, a lytic is planned', 'Tenecteplase');
  await type('Weight', '80');
  expect(screen.getByText(/22\.5 mg/)).toBeOnTheScreen();
  expect(screen.queryByText(/Test Patient/)).toBeNull();
});

test('while locked, the calculators offer no patient', async () => {
  const phone = await openWithLockOn();
  await leaveFor(phone, 5);
  await tap('Calculators');
  expect(screen.queryByText('No patient')).toBeNull();
});

test('the lock can’t be turned on without a passcode', async () => {
  const phone = await openApp();
  phone.deviceLock.hasPasscode = false;
  await tap('Settings', '5 min');
  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
});

test('removing the phone’s passcode doesn’t shut her out of her sheets', async () => {
  const phone = await openWithLockOn();
  Object.assign(phone.deviceLock, {hasPasscode: false, recognises: false});
  await relaunch(phone);
  await tap('Brain Sheets', 'Unlock');
  expect(screen.getByText(WHO)).toBeOnTheScreen();
});
