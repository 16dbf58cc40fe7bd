import {screen} from '@testing-library/react-native';
import {openApp, tap, type} from '../../../test/app.js';
import {testDrip} from '../../../test/drips.js';
import {testSlot} from '../../../test/patients.js';
import {openStores} from '../../../test/phone.js';

async function openCalculator(fields) {
  const phone = await openApp({slots: [testSlot({weightKg: 80, ...fields})]});
  await tap('Calculators');
  return async () => (await openStores(phone)).slots.get('slot-A').drips;
}

async function calculate(dose) {
  await tap('Norepinephrine', '4 mg in 250 mL');
  await type('Dose', dose);
}

test('a calculator’s result is saved to the sheet as a drip', async () => {
  const storedDrips = await openCalculator();
  await tap(/Change patient/, 'Patient A');
  await calculate('0.1');
  await tap('Save as a drip', 'Save');
  expect(await storedDrips()).toMatchObject([{drugId: 'norepinephrine', dose: 0.1, rateMlHr: 30}]);
});

test('a dose worked out from the pump keeps the pump’s rate', async () => {
  const storedDrips = await openCalculator();
  await tap(/Change patient/, 'Patient A', 'Reverse', 'Norepinephrine', '4 mg in 250 mL');
  await type('Pump rate', '32');
  await tap('Save as a drip', 'Save');
  expect(await storedDrips()).toMatchObject([{dose: 0.107, rateMlHr: 32}]);
});

test('a weight typed for no patient doesn’t follow the drip to a sheet', async () => {
  const storedDrips = await openCalculator();
  await type('Weight', '120');
  await calculate('0.1');
  await tap('Save as a drip', 'Patient A', 'Save');
  expect(await storedDrips()).toMatchObject([{weightKg: 80, rateMlHr: 30}]);
});

test('a drug that is already running is changed, once she agrees', async () => {
  const storedDrips = await openCalculator({drips: [testDrip('norepinephrine', 0.1)]});
  await tap(/Change patient/, 'Patient A');
  await calculate('0.2');
  await tap('Save as a drip', 'Save', 'Change it');
  expect(await storedDrips()).toEqual([testDrip('norepinephrine', 0.2)]);
});

test('with no patients, there is nowhere to save a drip', async () => {
  await openApp();
  await tap('Calculators');
  await type('Weight', '80');
  await calculate('0.1');
  expect(screen.queryByText('Save as a drip')).toBeNull();
});
