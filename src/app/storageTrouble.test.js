import {screen} from '@testing-library/react-native';
import {launch, openApp, tap, type} from '../../test/app.js';
import {testSlot} from '../../test/patients.js';
import {setUpPhone} from '../../test/phone.js';

const WHO = 'Room 412 · Patient A';

function phoneWithPatient() {
  return setUpPhone({slots: [testSlot({room: '412'})]});
}

async function launchWithoutKey() {
  const phone = await phoneWithPatient();
  phone.secrets.values.clear();
  await launch(phone);
  return phone;
}

test('after storage fails at launch, her sheets are there on retry', async () => {
  const phone = await phoneWithPatient();
  const failing = jest.spyOn(phone.storage, 'getMany').mockRejectedValue(new Error('Busy'));
  await launch(phone);
  failing.mockRestore();
  await tap('Try again', 'Brain Sheets');
  expect(screen.getByText(WHO)).toBeOnTheScreen();
});

test('after the keychain fails at launch, her sheets are there on retry', async () => {
  const phone = await phoneWithPatient();
  const failing = jest.spyOn(phone.secrets, 'get').mockRejectedValue(new Error('Locked'));
  await launch(phone);
  failing.mockRestore();
  await tap('Brain Sheets', 'Try again');
  expect(screen.getByText(WHO)).toBeOnTheScreen();
});

test('a lost key is explained, and never looks like an empty list', async () => {
  await launchWithoutKey();
  await tap('Brain Sheets');
  expect(screen.getByText("Patient data can't be unlocked")).toBeOnTheScreen();
  expect(screen.queryByText(/No patients yet/)).toBeNull();
});

test('Start fresh erases nothing until she confirms', async () => {
  const phone = await launchWithoutKey();
  await tap('Brain Sheets', 'Start fresh', 'Cancel');
  expect(phone.storage.texts.has('vault/slots/slot-A')).toBe(true);
});

test('after Start fresh she can take report again', async () => {
  await launchWithoutKey();
  await tap('Brain Sheets', 'Start fresh', 'Erase and start fresh', 'New', 'Add patient');
  expect(screen.getByText('Patient A')).toBeOnTheScreen();
});

test('with the key lost, a tool that holds no patient data still opens', async () => {
  await launchWithoutKey();
  await tap('Calculators');
  expect(screen.getByRole('tab', {name: 'Reverse'})).toBeOnTheScreen();
});

test('on a full disk she is told, and what she typed stays', async () => {
  const phone = await openApp({slots: [testSlot()]});
  await tap('Brain Sheets', 'Patient A', 'Notes');
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await type('Notes', 'Family called');
  expect(screen.getByText("That edit wasn't saved")).toBeOnTheScreen();
  await tap('OK');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Family called');
});

test('data from a newer version asks her to update', async () => {
  const phone = await setUpPhone();
  phone.storage.texts.set('plain/templates/x', JSON.stringify({version: 99, record: {id: 'x'}}));
  await launch(phone);
  await tap('Brain Sheets', 'Templates');
  expect(screen.getByText('Update Penlight to open this')).toBeOnTheScreen();
});
