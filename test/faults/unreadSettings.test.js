import {act, screen} from '@testing-library/react-native';
import {NEEDED_AT_LAUNCH} from '../../src/app/storedKinds.js';
import {launch, tap} from '../app.js';
import {holdClockTicks} from '../clockTicks.js';
import {testSlot} from '../patients.js';
import {setUpPhone} from '../phone.js';

beforeAll(() => {
  holdClockTicks();
});

async function launchWithTooNew(kind, records) {
  const phone = await setUpPhone(records);
  phone.storage.texts.set(`plain/${kind}/newer`, JSON.stringify({version: 99}));
  await launch(phone);
  return phone;
}

async function startCodeWithNoStorage() {
  const phone = await setUpPhone();
  const failing = jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValue(new Error('Busy'));
  await launch(phone);
  await tap('Code Cards', 'Adult cardiac arrest', 'Start code');
  return {mendStorage: () => failing.mockRestore()};
}

test.each(NEEDED_AT_LAUNCH)('with %s from a newer version, a code still sets its alarm', async (kind) => {
  const {notifications} = await launchWithTooNew(kind);
  await tap('Code Cards', 'Adult cardiac arrest', 'Start code');
  expect(notifications.pending()[0].title).toBe('Rhythm check is due');
});

test('with no storage at all, a code’s clocks run', async () => {
  await startCodeWithNoStorage();
  expect(screen.getByText('CPR cycle')).toBeOnTheScreen();
});

test('storage that comes back in the middle of a code brings Home only once she leaves the cards', async () => {
  const {mendStorage} = await startCodeWithNoStorage();
  mendStorage();
  await tap('Try again');
  expect(screen.getByText('CPR cycle')).toBeOnTheScreen();
  await tap('Go back', 'Go back');
  expect(screen.getByLabelText('Edit Home')).toBeOnTheScreen();
});

test('while her lock setting can’t be read, a card shows no patient', async () => {
  await launchWithTooNew('thisPhone', {slots: [testSlot({room: '412'})]});
  await tap('Code Cards', 'Child cardiac arrest', 'Start code');
  expect(screen.getByLabelText('Weight')).toBeOnTheScreen();
  expect(screen.queryByText(/412/)).toBeNull();
});

test('an alarm for a tool that can’t open leads to the reason why', async () => {
  const {notifications} = await launchWithTooNew('profile');
  await tap('Code Cards');
  await act(async () => notifications.tap({opens: {screen: 'MedTimer'}}));
  expect(await screen.findByText('Update Penlight to open this')).toBeOnTheScreen();
});

test('recent picks that can’t be read don’t interrupt a calculation', async () => {
  await launchWithTooNew('recents');
  await tap('Calculators', 'Norepinephrine');
  expect(screen.queryByText("That edit wasn't saved")).toBeNull();
});
