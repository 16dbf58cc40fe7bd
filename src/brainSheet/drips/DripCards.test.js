import {screen} from '@testing-library/react-native';
import {findControl, openApp, tap, type} from '../../../test/app.js';
import {testDrip} from '../../../test/drips.js';
import {testSlot} from '../../../test/patients.js';

const HEPARIN = testDrip('heparin', 12);
const AMIODARONE = testDrip('amiodarone', 1);

async function openList(...drips) {
  await openApp({slots: [testSlot({weightKg: 80, drips})]});
  await tap('Brain Sheets');
}

test('one drip has no verdict', async () => {
  await openList(HEPARIN);
  expect(screen.queryByText(/Y-site/)).toBeNull();
});

test('the list card shows the worst verdict', async () => {
  await openList(testDrip('norepinephrine', 0.1), HEPARIN, AMIODARONE);
  expect(screen.getByText('Y-site · Incompatible: do not run together')).toBeOnTheScreen();
});

test('three taps from Home open the matrix, filled in', async () => {
  await openApp({slots: [testSlot({drips: [HEPARIN, AMIODARONE]})]});
  await tap('Brain Sheets', 'Patient A', /Y-site/);
  expect(await findControl('Heparin + Amiodarone: Incompatible')).toBeOnTheScreen();
});

test('a bag above the tested limit has no data at this strength', async () => {
  await openList(HEPARIN, testDrip('fentanyl', 50));
  await tap('Patient A');
  expect(await findControl(/Y-site/)).toHaveTextContent(/No data at this strength.*hanging is stronger \(Heparin\)/);
});

test('a drug that we don’t know has no data', async () => {
  await openList(HEPARIN, {...AMIODARONE, drugId: null, drugName: 'Study drug'});
  expect(screen.getByText('Y-site · No data: do not run together')).toBeOnTheScreen();
});

test('a drug that only the Y-site table knows is checked', async () => {
  await openList(AMIODARONE);
  await tap('Patient A', 'Add drip');
  await type('Search or type a drug', 'lasix');
  await tap('Furosemide', 'mg/h');
  await type('Amount in bag', '100');
  await type('Bag volume', '100');
  await type('Dose', '5');
  await tap('Save');
  expect(await findControl(/Y-site/)).toHaveTextContent(/Incompatible/);
});

test('an own-line drug is named among drips that are otherwise compatible', async () => {
  await openList(testDrip('norepinephrine', 0.1), testDrip('vasopressin', 0.03), testDrip('clevidipine', 2));
  expect(screen.getByText('Clevidipine must have its own line')).toBeOnTheScreen();
  expect(screen.queryByText(/Compatible/)).toBeNull();
});

test('eight drips have all 28 pairs checked', async () => {
  const drugIds = ['norepinephrine', 'vasopressin', 'propofol', 'fentanyl', 'midazolam', 'esmolol'];
  await openList(...drugIds.map((drugId) => testDrip(drugId, 0.05)), HEPARIN, AMIODARONE);
  await tap('Patient A', /Y-site/);
  expect(screen.getAllByLabelText(/ \+ .*: /)).toHaveLength(28);
});
