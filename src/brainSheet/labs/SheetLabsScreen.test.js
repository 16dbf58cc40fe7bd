import {fireEvent, screen} from '@testing-library/react-native';
import {findControl, openApp, relaunch, settle, tap, type} from '../../../test/app.js';
import {testSlot} from '../../../test/patients.js';

const WOMAN = {age: {value: 34, unit: 'years'}, sex: 'f'};
const HIGH_POTASSIUM = {
  id: 'lab-1',
  analyteId: 'potassium',
  value: 6.8,
  decimals: 1,
  unit: 'mEq/L',
  takenAt: new Date('2027-01-07T04:30').getTime(),
};

async function openLabs(fields) {
  const phone = await openApp({slots: [testSlot({...WOMAN, ...fields})]});
  await tap('Brain Sheets', 'Patient A', 'Labs');
  return phone;
}

async function addLab(name, text) {
  await tap(name);
  await type('Result', text);
  await tap('Save');
}

async function chooseTime(time) {
  await tap(/^Drawn at/);
  await type('HH:mm', time);
  await tap('Set');
}

test('the editor says whose labs they are', async () => {
  await openLabs();
  expect(screen.getByText('Patient A')).toBeOnTheScreen();
});

test('a result is timed when she saves it', async () => {
  const phone = await openLabs();
  await tap('Potassium');
  await type('Result', '4.0');
  phone.clock.set('2027-01-07T10:20');
  await tap('Save');
  expect(screen.getByText('Today 10:20')).toBeOnTheScreen();
});

test('the time that she chose carries over to the next lab', async () => {
  await openLabs();
  await tap('Sodium');
  await chooseTime('04:30');
  await type('Result', '138');
  await tap('Save');
  await addLab('Potassium', '4.0');
  expect(screen.getAllByText('Today 04:30')).toHaveLength(2);
});

test('a time in the future is refused', async () => {
  await openLabs();
  await tap('Sodium');
  await type('Result', '138');
  await chooseTime('23:00');
  await tap('Save');
  expect(screen.getByText(/later than now/)).toBeOnTheScreen();
});

test('a repeat shows its trend on the sheet', async () => {
  await openLabs({labs: [HIGH_POTASSIUM]});
  await addLab('Potassium', '5.0');
  await tap('Done');
  expect(screen.getByText('Down from 6.8')).toBeOnTheScreen();
});

test("a normal repeat takes the critical flag off the patient's card", async () => {
  await openLabs({labs: [HIGH_POTASSIUM]});
  await addLab('Potassium', '5.0');
  await tap('Done', 'Go back');
  expect(screen.queryByText(/Critical/)).toBeNull();
});

test('a "less than" result found by search is still there after a relaunch', async () => {
  const phone = await openLabs();
  await type('Search labs', 'trop');
  await tap('Troponin I');
  await type('Result', '0.010');
  await tap('Less than', 'Save');
  await relaunch(phone);
  await tap('Brain Sheets', 'Patient A');
  expect(screen.getByText('TnI <0.010 ng/mL')).toBeOnTheScreen();
});

test('a bad result gets an error, and what she typed stays', async () => {
  await openLabs();
  await addLab('Potassium', '6.8.1');
  expect(screen.getByText('Use digits and at most one decimal point.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Result')).toHaveDisplayValue('6.8.1');
});

test('saving with no result asks for one', async () => {
  await openLabs();
  await tap('Potassium', 'Save');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

test('a double tap on Save makes one result', async () => {
  await openLabs();
  await tap('Potassium');
  await type('Result', '4.0');
  const save = await findControl('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(screen.getAllByText('K 4.0 mEq/L')).toHaveLength(1);
});

test.each(['Cancel', 'Go back'])('%s asks before dropping a typed result', async (way) => {
  await openLabs();
  await tap('Potassium');
  await type('Result', '6.8');
  await tap(way);
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Undo brings back a deleted result', async () => {
  await openLabs({labs: [HIGH_POTASSIUM]});
  await tap('Delete K 6.8 mEq/L');
  expect(screen.queryByText('K 6.8 mEq/L')).toBeNull();
  await tap('Undo');
  expect(screen.getByText('K 6.8 mEq/L')).toBeOnTheScreen();
});

test('a magnesium of 6 is not critical on a labor and delivery sheet', async () => {
  await openLabs({shiftType: 'ld'});
  await addLab('Magnesium', '6');
  expect(screen.getByText('Added Mg 6 mg/dL: High')).toBeOnTheScreen();
});

test('a sheet with no age says that its flags assume an adult', async () => {
  await openApp({slots: [testSlot({labs: [HIGH_POTASSIUM]})]});
  await tap('Brain Sheets', 'Patient A');
  expect(screen.getByText('No age entered, so adult ranges for either sex apply.')).toBeOnTheScreen();
});
