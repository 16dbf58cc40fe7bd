import {screen} from '@testing-library/react-native';
import {launch, openApp, tap, type} from '../../test/app.js';
import {testDrip} from '../../test/drips.js';
import {testPotassium} from '../../test/labs.js';
import {testSlot} from '../../test/patients.js';
import {setUpPhone} from '../../test/phone.js';
import {dosingFor} from '../calculators/drugs.js';

const CHILD = {value: 17, unit: 'years'};
const HEPARIN = {
  id: 'drug-heparin',
  bags: [{amount: 20000, amountUnit: 'units', volumeMl: 250}],
  limit: {dose: 25, doseUnit: 'units/kg/h'},
};
const unitNumbers = [HEPARIN, {id: 'lab-potassium', critical: {low: 3, high: 5.5, unit: 'mEq/L'}}];

test('Labs marks her limits as hers', async () => {
  await openApp({unitNumbers});
  await tap('Labs', 'BMP');
  expect(screen.getByText('Critical on your unit ≤3.0 or ≥5.5 mEq/L')).toBeOnTheScreen();
});

test('the list of sheets flags by her limits', async () => {
  await openApp({unitNumbers, slots: [testSlot({labs: [testPotassium(5.6)]})]});
  await tap('Brain Sheets');
  expect(screen.getByText(/K 5.6 · Critical high/)).toBeOnTheScreen();
});

describe.each([
  ['Home', []],
  ['the list of sheets', ['Brain Sheets']],
  ['To chart', ['To chart', 'Patient A']],
  ['Report', ['Give report']],
])('%s', (_name, taps) => {
  const slots = [testSlot({labs: [testPotassium(6.8)]})];

  test('says when a lab is critical by her limit', async () => {
    await openApp({unitNumbers, slots});
    await tap(...taps);
    expect(screen.getByText(/Your unit’s limit$/)).toBeOnTheScreen();
  });

  test('doesn’t call Penlight’s limit hers', async () => {
    await openApp({slots});
    await tap(...taps);
    expect(screen.queryByText(/Your unit’s/)).toBeNull();
  });
});

test('the calculator offers only her bags, and marks them', async () => {
  await openApp({unitNumbers});
  await tap('Calculators', 'Heparin', '20,000 units in 250 mL');
  expect(screen.queryByText('25,000 units in 250 mL')).toBeNull();
  expect(screen.getByText('These are your unit’s bags.')).toBeOnTheScreen();
});

test('a titration table ends at her maximum', async () => {
  await openApp({unitNumbers});
  await tap('Calculators', 'Titration table', 'Heparin');
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('25');
});

test('a drip over her maximum says so', async () => {
  await openApp({unitNumbers, slots: [testSlot({drips: [testDrip('heparin', 26)]})]});
  await tap('Brain Sheets', 'Patient A');
  expect(screen.getByText(/Your unit stops at 25 units\/kg\/h/)).toBeOnTheScreen();
});

test('the Y-site check warns of her bag’s strength', async () => {
  await openApp({unitNumbers});
  await tap('Compatibility', 'Add Heparin', 'Add fentaNYL');
  expect(screen.getByText(/your unit’s can be stronger \(Heparin\)/)).toBeOnTheScreen();
});

test('a known child gets neither her bags nor her maximum', () => {
  expect(dosingFor('heparin', CHILD, {[HEPARIN.id]: HEPARIN})).toEqual(dosingFor('heparin', CHILD));
});

describe.each([
  ['damaged', '{'],
  ['from a newer version', JSON.stringify({version: 99, record: HEPARIN})],
])('when her numbers are %s', (_name, text) => {
  test.each(['Labs', 'Calculators'])('%s says that they aren’t in use', async (tool) => {
    const phone = await setUpPhone({unitNumbers});
    const key = [...phone.storage.texts.keys()].find((name) => name.endsWith(HEPARIN.id));
    phone.storage.texts.set(key, text);
    await launch(phone);
    await tap(tool);
    expect(screen.getByText('Your unit’s numbers couldn’t be read')).toBeOnTheScreen();
  });
});

test('a calculated dose over her maximum says so', async () => {
  await openApp({unitNumbers});
  await tap('Calculators', 'Heparin', '20,000 units in 250 mL');
  await type('Weight', '80');
  await type('Dose', '26');
  expect(screen.getByText('Over your unit’s maximum')).toBeOnTheScreen();
});
