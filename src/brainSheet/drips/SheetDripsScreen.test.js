import {screen} from '@testing-library/react-native';
import {chooseFromMenu, findControl, openApp, tap, type} from '../../../test/app.js';
import {testSlot} from '../../../test/patients.js';
import {openStores} from '../../../test/phone.js';

const NOREPINEPHRINE = {
  id: 'drip-1',
  drugId: 'norepinephrine',
  drugName: 'Norepinephrine',
  bag: {amount: 4, amountUnit: 'mg', volumeMl: 250},
  dose: 0.1,
  doseUnit: 'mcg/kg/min',
  weightKg: 80,
  rateMlHr: 30,
};

async function openDrips(fields) {
  const phone = await openApp({slots: [testSlot({weightKg: 80, ...fields})]});
  await tap('Brain Sheets', 'Patient A', 'Drips');
  return phone;
}

async function enterNorepinephrine() {
  await tap('Add drip', 'Norepinephrine', '4 mg in 250 mL');
  await type('Dose', '0.1');
}

async function storedDrips(phone) {
  const {slots} = await openStores(phone);
  return slots.get('slot-A').drips;
}

test('a drip is stored with the bag and weight that it was worked out with', async () => {
  const phone = await openDrips();
  await enterNorepinephrine();
  await tap('Save');

  expect(await storedDrips(phone)).toEqual([{...NOREPINEPHRINE, id: expect.any(String)}]);
});

test('the sheet shows a drip’s drug, bag, dose and rate', async () => {
  await openApp({slots: [testSlot({weightKg: 80, drips: [NOREPINEPHRINE]})]});
  await tap('Brain Sheets', 'Patient A');

  expect(screen.getByText('Norepinephrine')).toBeOnTheScreen();
  expect(screen.getByText('0.1 mcg/kg/min')).toBeOnTheScreen();
  expect(screen.getByText('30 mL/h')).toBeOnTheScreen();
  expect(screen.getByText('4 mg in 250 mL · dosed for 80 kg')).toBeOnTheScreen();
});

test('a drip says when the sheet’s weight has moved from its own', async () => {
  await openDrips({weightKg: 84, drips: [NOREPINEPHRINE]});
  expect(screen.getByText(/dosed for 80 kg \(the sheet has 84 kg\)/)).toBeOnTheScreen();
});

test('a new dose is worked out with the drip’s own weight', async () => {
  const phone = await openDrips({weightKg: 84, drips: [NOREPINEPHRINE]});
  await chooseFromMenu('Actions for Norepinephrine', 'Edit bag or weight');
  await type('Dose', '0.2');
  await tap('Save');

  expect(await storedDrips(phone)).toEqual([{...NOREPINEPHRINE, dose: 0.2, rateMlHr: 60}]);
});

test('saving an untouched form keeps the rate that she read off the pump', async () => {
  const drips = [{...NOREPINEPHRINE, dose: 0.107, rateMlHr: 32}];
  const phone = await openDrips({drips});
  await chooseFromMenu('Actions for Norepinephrine', 'Edit bag or weight');
  await tap('Save');

  expect(await storedDrips(phone)).toEqual(drips);
});

test('a drip with a bad dose can’t be saved', async () => {
  await openDrips({drips: [NOREPINEPHRINE]});
  await chooseFromMenu('Actions for Norepinephrine', 'Edit bag or weight');
  await type('Dose', '1.2.3');

  expect(await findControl('Save')).toBeDisabled();
});

test('leaving an unsaved drip asks first', async () => {
  await openDrips();
  await enterNorepinephrine();
  await tap('Go back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('stopping the last drip shows the empty state', async () => {
  await openDrips({drips: [NOREPINEPHRINE]});
  await chooseFromMenu('Actions for Norepinephrine', 'Stop the drip');

  expect(screen.getByText('No drips on this sheet')).toBeOnTheScreen();
});

test('Undo puts a stopped drip back in its place', async () => {
  const drips = [NOREPINEPHRINE, {...NOREPINEPHRINE, id: 'drip-2', drugId: null, drugName: 'Study drug'}];
  const phone = await openDrips({drips});
  await chooseFromMenu('Actions for Norepinephrine', 'Stop the drip');
  await tap('Undo');

  expect(await storedDrips(phone)).toEqual(drips);
});

test('a running drip can’t be edited into another drug', async () => {
  await openDrips({drips: [NOREPINEPHRINE]});
  await chooseFromMenu('Actions for Norepinephrine', 'Edit bag or weight');

  expect(screen.getByLabelText('Dose')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Change drug/)).toBeNull();
});
