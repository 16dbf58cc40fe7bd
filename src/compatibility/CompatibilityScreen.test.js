import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../common/time.js';
import {openApp, setAppState, tap, type} from '../../test/app.js';
import {testDrip} from '../../test/drips.js';
import {testSlot} from '../../test/patients.js';

async function check(...names) {
  await openApp();
  await tap('Compatibility');
  for (const name of names) {
    await type('Add a drug', name);
    await tap(`Add ${name}`);
  }
}

test('a ward name is added under its generic name', async () => {
  await check();
  await type('Add a drug', 'levo');
  await tap('Add Norepinephrine');
  expect(screen.getByText('1. Norepinephrine')).toBeOnTheScreen();
});

test('an unknown drug says so', async () => {
  await check();
  await type('Add a drug', 'ephedrine');
  expect(screen.getByText("“ephedrine” isn't in this table")).toBeOnTheScreen();
});

test('the summary names the worst pair', async () => {
  await check('fentaNYL', 'Amiodarone', 'Heparin');
  expect(screen.getByText('Amiodarone + Heparin.')).toBeOnTheScreen();
});

test('no data reads as do not run together', async () => {
  await check('Oxytocin', 'Heparin');
  expect(screen.getAllByText('No data: do not run together')[0]).toBeOnTheScreen();
});

test('a cell shows its evidence, marked where it is second-hand', async () => {
  await check('Amiodarone', 'Vasopressin');
  await tap('Amiodarone + Vasopressin: Compatible');
  expect(screen.getByText('Ramaley 2013 study')).toBeOnTheScreen();
  expect(screen.getByText(/Medidosis ICU chart \(second-hand\)/)).toBeOnTheScreen();
});

test.each(['Clevidipine', 'niCARdipine'])('%s says that it must have its own line', async (name) => {
  await check(name);
  expect(screen.getByText(`${name} must have its own line`)).toBeOnTheScreen();
});

test('a drug picked twice is added once', async () => {
  await check('Heparin', 'Heparin');
  expect(screen.getAllByLabelText('Remove Heparin')).toHaveLength(1);
});

test('a seventh drug has to wait until one is removed', async () => {
  await check('Heparin', 'Propofol', 'Midazolam', 'Esmolol', 'Ketamine', 'Morphine');
  expect(screen.queryByLabelText('Add a drug')).toBeNull();
  await tap('Remove Esmolol');
  expect(screen.getByLabelText('Add a drug')).toBeOnTheScreen();
});

test('after a subscription ends, an existing sheet still opens its matrix', async () => {
  const drips = [testDrip('amiodarone', 1), testDrip('heparin', 12)];
  await openApp({paid: false, slots: [testSlot({drips})]});
  await tap('Brain Sheets', 'Patient A', /^Amiodarone \+ Heparin/);
  expect(screen.getByLabelText('Amiodarone + Heparin: Incompatible')).toBeOnTheScreen();
});

test('a check with no sheet locks when the subscription ends', async () => {
  const {clock} = await openApp();
  await tap('Compatibility');
  clock.advance(400 * DAY_MS);
  await setAppState('active');
  expect(screen.queryByLabelText('Add a drug')).toBeNull();
});
