import {fireEvent, screen} from '@testing-library/react-native';
import {openApp, relaunch, tap, type} from '../../test/app.js';
import {answerBar, chooseDrug, openCalculator, result} from '../../test/calculators.js';
import {testSlot} from '../../test/patients.js';
import {createMemorySecrets} from '../../test/standIns/memoryStorage.js';

const BED_1 = testSlot({letter: 'A', room: 'Bed 1', weightKg: 80});
const BED_2 = testSlot({letter: 'B', room: 'Bed 2'});
const INFANT = testSlot({age: {value: 6, unit: 'months'}, weightKg: 7});

describe('a typed weight', () => {
  beforeEach(() => openCalculator('Maintenance fluids'));

  test.each([
    ['0,5', '2 mL/h'],
    ['2,75', '11 mL/h'],
    ['.5', '2 mL/h'],
    ['5.', '20 mL/h'],
    [' 80 ', '120 mL/h'],
  ])('"%s" gives %s', async (text, expected) => {
    await type('Weight', text);
    expect(result()).toBe(expected);
  });

  test.each([
    ['1,250', /without the comma/],
    ['1.2.3', /at most one decimal point/],
    ['1e3', /Use digits/],
    ['8o', /Use digits/],
    ['-4', /negative/],
    ['0', /more than 0/],
    ['800', /between 0.2 and 500 kg/],
    ['251', /from 0.5 to 250 kg/],
  ])('"%s" stays as typed, with an error in place of the last result', async (text, message) => {
    await type('Weight', '25');
    await type('Weight', text);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(result()).toBeNull();
  });

  test('left empty gets an inline error', () => {
    fireEvent(screen.getByLabelText('Weight'), 'blur');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });

  test('is not scolded for "0." on the way to 0.5', async () => {
    fireEvent(screen.getByLabelText('Weight'), 'focus');
    await type('Weight', '0.');
    expect(screen.queryByText(/more than 0/)).toBeNull();
  });

  test('in pounds is worked out in kilograms', async () => {
    await tap('lb');
    await type('Weight', '154');
    expect(result()).toBe('109.9 mL/h');
  });

  test('of 154 lb is still 154 lb after showing as kg', async () => {
    await tap('lb');
    await type('Weight', '154');
    await tap('kg');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69.85');
    await tap('lb');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154');
  });

  test('follows her to the next tab', async () => {
    await type('Weight', '25');
    await tap('Reverse');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('25');
  });
});

test('the weight starts in the unit from Settings', async () => {
  await openCalculator('Maintenance fluids', {profile: [{id: 'profile', role: 'rn', weightUnit: 'lb'}]});
  expect(screen.getByRole('radio', {name: 'lb'})).toBeChecked();
});

test('the calculators open when patient data is locked', async () => {
  const phone = await openCalculator('Reverse', {slots: [BED_1]});
  await relaunch({...phone, secrets: createMemorySecrets()});
  await tap('Calculators', 'Maintenance fluids');
  await type('Weight', '25');
  expect(result()).toBe('65 mL/h');
});

test('opened from bed 1 and then from bed 2, which has no weight, the weight is empty', async () => {
  await openApp({slots: [BED_1, BED_2]});
  await tap('Brain Sheets', 'Bed 1 · Patient A', 'Open calculator', 'Go back', 'Go back');
  await tap('Bed 2 · Patient B', 'Open calculator');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
  expect(answerBar()).toHaveTextContent(/Bed 2 · Patient B/);
});

describe('for a patient', () => {
  beforeEach(async () => {
    await openCalculator('Maintenance fluids', {slots: [BED_1, BED_2]});
    await tap(/Change patient/, 'Bed 1 · Patient A');
  });

  test('the result says whose weight it uses', () => {
    expect(screen.getByText('Bed 1 · Patient A · 80 kg from the sheet')).toBeOnTheScreen();
  });

  test('an edited weight is no longer credited to the sheet', async () => {
    await type('Weight', '70');
    expect(screen.getByText('Bed 1 · Patient A · 70 kg as entered')).toBeOnTheScreen();
  });

  test('the next bed, which has no weight, starts empty and says whose it is', async () => {
    await tap(/Change patient/, 'Bed 2 · Patient B');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
    expect(screen.getByText('Bed 2 · Patient B has no weight on the brain sheet.')).toBeOnTheScreen();
    expect(answerBar()).toHaveTextContent(/Enter the weight/);
  });
});

describe('for a six-month-old', () => {
  beforeEach(async () => {
    await openCalculator('Titration table', {slots: [INFANT]});
    await tap(/Change patient/, 'Patient A');
  });

  test('70 kg is questioned', async () => {
    await type('Weight', '70');
    expect(screen.getByText(/Is 70 kg right\? That is unusual at this age/)).toBeOnTheScreen();
  });

  test('no adult bag or dose is offered', async () => {
    await chooseDrug('niCARdipine');

    expect(screen.queryByText('20 mg in 200 mL')).toBeNull();
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('');
    expect(screen.getByText(/No dose is listed for this age group/)).toBeOnTheScreen();
  });
});
