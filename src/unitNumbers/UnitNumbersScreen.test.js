import {screen} from '@testing-library/react-native';
import {chooseFromMenu, findControl, openApp, tap, type} from '../../test/app.js';
import {openStores} from '../../test/phone.js';

const POTASSIUM = {id: 'lab-potassium', critical: {low: 2.9, high: 5.5, unit: 'mEq/L'}};

async function openNumbers(...unitNumbers) {
  const phone = await openApp({unitNumbers});
  await tap('Settings', 'Your unit’s numbers');
  return async () => (await openStores(phone)).unitNumbers.all();
}

test('changing one limit keeps the other', async () => {
  const stored = await openNumbers();
  await tap('Potassium');
  await type('Critical high', '5.5');
  await tap('Save');
  expect(await stored()).toEqual([POTASSIUM]);
});

test('a limit that contradicts its range is refused with the reason', async () => {
  const stored = await openNumbers();
  await tap('Potassium');
  await type('Critical low', '3.8');
  await tap('Save');
  expect(screen.getByText('A critical low must be below the normal range, which is 3.5–5.0 mEq/L.')).toBeOnTheScreen();
  expect(await stored()).toEqual([]);
});

test('a drug takes a ticked bag, a typed bag and a maximum', async () => {
  await openNumbers();
  await tap('Drugs', 'Diltiazem', '125 mg in 125 mL', 'Other bag');
  await type('Amount in bag', '100');
  await type('Bag volume', '100');
  await type('Maximum dose', '10');
  await tap('Add this bag', 'Save');
  expect(await findControl('Diltiazem')).toHaveTextContent(
    /125 mg in 125 mL · 100 mg in 100 mL · up to 10 mg\/h.*Yours/,
  );
});

test('a maximum above Penlight’s gets a second look', async () => {
  await openNumbers();
  await tap('Drugs', 'Diltiazem');
  await type('Maximum dose', '150');
  expect(screen.getByText(/above Penlight’s 15 mg\/h/)).toBeOnTheScreen();
});

test('a reset goes back to Penlight’s limits', async () => {
  await openNumbers(POTASSIUM);
  await tap('Potassium', 'Reset to Penlight’s');
  expect(await findControl('Potassium')).toHaveTextContent(/≥6.0/);
});

test('Undo takes a reset back', async () => {
  const stored = await openNumbers(POTASSIUM);
  await tap('Potassium', 'Reset to Penlight’s', 'Undo');
  expect(await stored()).toEqual([POTASSIUM]);
});

test('Reset all leaves none of hers', async () => {
  const stored = await openNumbers(POTASSIUM, {id: 'drug-heparin', limit: {dose: 2000, doseUnit: 'units/h'}});
  await chooseFromMenu('Actions for your numbers', 'Reset all');
  await tap('Reset them all');
  expect(await stored()).toEqual([]);
});
