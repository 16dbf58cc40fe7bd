import {screen} from '@testing-library/react-native';
import {openApp, tap, type} from '../../test/app.js';

async function openAnalyte(name, options) {
  await openApp(options);
  await tap('Labs');
  await type('Search labs', name);
  await tap(name);
}

async function setAge(text, unit) {
  await tap('Age and sex');
  await type('Age', text);
  await tap(unit, 'Set');
}

test('with no age, a panel shows adult ranges and says so', async () => {
  await openApp();
  await tap('Labs', 'BMP');
  expect(screen.getByText('3.5–5.0 mEq/L')).toBeOnTheScreen();
  expect(screen.getByText('No age entered, so adult ranges for either sex apply.')).toBeOnTheScreen();
});

test('an age set on one panel holds for the next', async () => {
  await openApp();
  await tap('Labs', 'BMP');
  await setAge('3', 'Days');
  await tap('Go back', 'CBC');
  expect(screen.getByText('13.4–19.9 g/dL')).toBeOnTheScreen();
});

test('the age is forgotten once she leaves Labs', async () => {
  await openApp();
  await tap('Labs');
  await setAge('3', 'Days');
  await tap('Go back', 'Labs');
  expect(screen.getByText(/^No age entered/)).toBeOnTheScreen();
});

test('a bad age is not taken', async () => {
  await openApp();
  await tap('Labs');
  await setAge('1958', 'Years');
  expect(screen.getByText("An age can't be over 125 years.")).toBeOnTheScreen();
});

test('a search with no match says what to try', async () => {
  await openApp();
  await tap('Labs');
  await type('Search labs', 'zzz');
  expect(screen.getByText(/^No lab matches that/)).toBeOnTheScreen();
});

test.each([
  ['4.2', 'Normal'],
  ['5.4', 'High'],
  ['6,8', 'Critical high'],
])('a potassium typed as %s shows %s', async (text, verdict) => {
  await openAnalyte('Potassium');
  await type('Result', text);
  expect(screen.getByText(verdict)).toBeOnTheScreen();
});

test('the verdict goes when the result stops being a number', async () => {
  await openAnalyte('Potassium');
  await type('Result', '4.2');
  await type('Result', '4.2.');
  expect(screen.queryByText('Normal')).toBeNull();
});

test('platelets of 150000 are normal once she picks the unit that the error names', async () => {
  await openAnalyte('Platelets');
  await type('Result', '150000');
  expect(screen.getByText(/choose cells\/mcL/)).toBeOnTheScreen();
  await tap('cells/mcL');
  expect(screen.getByText('Normal')).toBeOnTheScreen();
});

test('ranges are in SI units when Settings says so', async () => {
  await openAnalyte('Glucose', {profile: [{id: 'profile', role: 'rn', labUnits: 'si'}]});
  expect(screen.getByText('3.9–5.5 mmol/L')).toBeOnTheScreen();
});

test('a range names its source', async () => {
  await openAnalyte('Potassium');
  expect(screen.getByText('Source: USMLE laboratory values')).toBeOnTheScreen();
});

test('a range with no source says so', async () => {
  await openAnalyte('Prothrombin time');
  expect(screen.getByText(/^No source/)).toBeOnTheScreen();
});

test('a child with no range is told so in place of a verdict', async () => {
  await openAnalyte('Prothrombin time');
  await setAge('6', 'Months');
  await type('Result', '12');
  expect(screen.getByText('No range for age')).toBeOnTheScreen();
  expect(screen.queryByText('Normal')).toBeNull();
});

test('magnesium shows the labor and delivery limit on request', async () => {
  await openAnalyte('Magnesium');
  await tap('Labor and delivery patient');
  expect(screen.getByText('≤1.0 or ≥8.0 mg/dL')).toBeOnTheScreen();
});
