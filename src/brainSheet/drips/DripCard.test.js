import {screen} from '@testing-library/react-native';
import {chooseFromMenu, findControl, openApp, relaunch, tap, type} from '../../../test/app.js';
import {testDrip} from '../../../test/drips.js';
import {testSlot} from '../../../test/patients.js';
import {openStores} from '../../../test/phone.js';

const NOREPINEPHRINE = testDrip('norepinephrine', 0.1);
const UP = 'Step Norepinephrine up';
const TYPE = 'Type a dose or rate for Norepinephrine';
const CONFIRM = 'Confirm Norepinephrine';

async function openSheet(drip = NOREPINEPHRINE, fields = {}) {
  const phone = await openApp({slots: [testSlot({weightKg: 80, drips: [drip], ...fields})]});
  await tap('Brain Sheets', 'Patient A');
  return phone;
}

async function storedSlot(phone) {
  return (await openStores(phone)).slots.get('slot-A');
}

test('four taps from Home step a drip up, show the new rate and confirm it', async () => {
  const phone = await openApp({slots: [testSlot({drips: [NOREPINEPHRINE]})]});
  await tap('Brain Sheets', 'Patient A', UP);
  expect(screen.getByLabelText('New rate')).toHaveDisplayValue('33');
  await tap(CONFIRM);
  expect((await storedSlot(phone)).drips).toEqual([{...NOREPINEPHRINE, dose: 0.11, rateMlHr: 33}]);
});

test('until she confirms, the running rate stays on the card and on the disk', async () => {
  const phone = await openSheet();
  await tap(UP);
  expect(screen.getByText('Norepinephrine: not confirmed yet')).toBeOnTheScreen();
  expect(screen.getByText('30 mL/h')).toBeOnTheScreen();
  expect((await storedSlot(phone)).drips).toEqual([NOREPINEPHRINE]);
});

test('several steps are kept as one change, with its time', async () => {
  const phone = await openSheet();
  await tap(UP, UP, CONFIRM);
  expect((await storedSlot(phone)).dripChanges).toMatchObject([
    {kind: 'changed', at: phone.clock.now(), was: {dose: 0.1}, drip: {dose: 0.12}},
  ]);
});

test('the dose follows a typed rate', async () => {
  await openSheet();
  await tap(TYPE);
  await type('New rate', '32');
  await tap(CONFIRM);
  expect(screen.getByText('0.107 mcg/kg/min')).toBeOnTheScreen();
  expect(screen.getByText('32 mL/h')).toBeOnTheScreen();
});

test('the rate follows a typed dose, at the drip’s own weight', async () => {
  await openSheet(NOREPINEPHRINE, {weightKg: 100});
  await tap(TYPE);
  await type('New dose', '0.2');
  expect(screen.getByLabelText('New rate')).toHaveDisplayValue('60');
});

test('a bad dose has no rate, and can’t be confirmed', async () => {
  await openSheet();
  await tap(UP);
  await type('New dose', '0.1.2');
  expect(screen.getByLabelText('New rate')).toHaveDisplayValue('');
  expect(await findControl(CONFIRM)).toBeDisabled();
});

test('leaving with an unconfirmed step asks first', async () => {
  await openSheet();
  await tap(UP, 'Go back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a drip can’t be stepped down to nothing', async () => {
  await openSheet(testDrip('norepinephrine', 0.01));
  expect(await findControl('Step Norepinephrine down')).toBeDisabled();
});

test('with no step sourced in her unit of dose, she gives the ordered one once', async () => {
  const phone = await openSheet(testDrip('norepinephrine', 8, {doseUnit: 'mcg/min'}));
  await tap(UP);
  await type('Ordered step', '2');
  await tap('Set', CONFIRM);
  await relaunch(phone);
  await tap('Brain Sheets', 'Patient A', UP);
  expect(screen.getByLabelText('New dose')).toHaveDisplayValue('12');
});

test('a child doesn’t get an adult’s step', async () => {
  await openSheet(testDrip('nicardipine', 2), {age: {value: 9, unit: 'years'}});
  await tap('Step niCARdipine up');
  expect(screen.getByLabelText('Ordered step')).toHaveDisplayValue('');
});

test('a drip over its maximum says so', async () => {
  await openSheet(testDrip('nicardipine', 17.5));
  expect(screen.getByText('Over the maximum')).toBeOnTheScreen();
});

test('a step past the maximum says so before she confirms', async () => {
  await openSheet(testDrip('nicardipine', 15));
  await tap('Step niCARdipine up');
  expect(screen.getByText('Over the maximum')).toBeOnTheScreen();
});

test('no Undo appears under the thumb that tapped Confirm', async () => {
  await openSheet();
  await tap(UP, CONFIRM);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a step takes away an earlier Undo, which could lie over Confirm', async () => {
  await openSheet(NOREPINEPHRINE, {drips: [NOREPINEPHRINE, testDrip('heparin', 12)]});
  await chooseFromMenu('Actions for Heparin', 'Stop the drip');
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await tap(UP);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('she can take back the last change, and its record goes too', async () => {
  const phone = await openSheet();
  await tap(UP, CONFIRM);
  await chooseFromMenu('Actions for Norepinephrine', 'Take back last change');
  await tap('Take it back');
  expect(await storedSlot(phone)).toMatchObject({drips: [NOREPINEPHRINE], dripChanges: []});
});

test('a stopped drip leaves the sheet, and its changes stay', async () => {
  const phone = await openSheet();
  await tap(UP, CONFIRM);
  await chooseFromMenu('Actions for Norepinephrine', 'Stop the drip');
  expect(await storedSlot(phone)).toMatchObject({drips: [], dripChanges: [{kind: 'changed'}, {kind: 'stopped'}]});
});

test('a drip entered by mistake leaves nothing behind', async () => {
  const phone = await openSheet();
  await tap(UP, CONFIRM);
  await chooseFromMenu('Actions for Norepinephrine', 'Entered by mistake');
  expect(await storedSlot(phone)).toMatchObject({drips: [], dripChanges: []});
});
