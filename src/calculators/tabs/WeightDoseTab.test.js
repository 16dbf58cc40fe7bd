import {screen} from '@testing-library/react-native';
import {tap, type} from '../../../test/app.js';
import {chooseDrug, openCalculator, result, typeBag} from '../../../test/calculators.js';

beforeEach(async () => {
  await openCalculator('Weight dose');
  await type('Weight', '80');
});

describe('an infusion', () => {
  test('shows its formula with her numbers in it', async () => {
    await chooseDrug('Norepinephrine', '4 mg in 250 mL');
    await type('Dose', '0,125');

    expect(result()).toBe('37.5 mL/h');
    expect(screen.getByText('0.125 mcg/kg/min × 80 kg × 60 min/h ÷ 16 mcg/mL = 37.5 mL/h')).toBeOnTheScreen();
  });

  test('has no rate until she chooses the bag', async () => {
    await chooseDrug('Heparin');
    await type('Dose', '18');
    expect(result()).toBeNull();
  });

  test('over the maximum warns and still calculates', async () => {
    await chooseDrug('DOPamine', '400 mg in 250 mL');
    await type('Dose', '60');

    expect(screen.getByText(/The label’s maximum is 50 mcg\/kg\/min/)).toBeOnTheScreen();
    expect(result()).toBe('180 mL/h');
  });

  test('that is not dosed per kg needs no weight', async () => {
    await type('Weight', '');
    await chooseDrug('niCARdipine', '20 mg in 200 mL');
    await type('Dose', '5');
    expect(result()).toBe('50 mL/h');
  });

  test('too slow for a pump shows its rate with a note, never 0', async () => {
    await type('Weight', '0.6');
    await typeBag('100', 'mcg', '1');
    await type('Dose', '0.01');

    expect(result()).toBe('0.0036 mL/h');
    expect(screen.getByText(/pumps can’t run this slowly/)).toBeOnTheScreen();
  });

  test('dosed in units from a bag in mg names the mismatch', async () => {
    await typeBag('100', 'mg', '100');
    await tap('units/h');
    await type('Dose', '5');

    expect(screen.getByText(/The dose is in units but the drug is supplied in mg/)).toBeOnTheScreen();
    expect(result()).toBeNull();
  });

  test('from a bag typed as 25,000 asks for it without the comma', async () => {
    await typeBag('25,000', 'units', '250');
    await tap('units/h');
    await type('Dose', '1000');

    expect(screen.getByText(/without the comma/)).toBeOnTheScreen();
    expect(result()).toBeNull();
  });

  test('can be any drug, bag and unit that she types', async () => {
    await type('Search or type a drug', 'Potassium chloride');
    await tap('Use “Potassium chloride”', 'Other unit', 'mEq', 'Not per kg', 'Per hour', 'Use mEq/h');
    await typeBag('20', 'mEq', '100');
    await type('Dose', '10');
    expect(result()).toBe('50 mL/h');
  });

  test('carries no dose over to the next drug', async () => {
    await chooseDrug('DOPamine', '400 mg in 250 mL');
    await type('Dose', '5');
    await tap(/Change drug/, 'Clear and change', 'Norepinephrine');
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  });

  test('keeps what she typed if she decides not to change the drug', async () => {
    await chooseDrug('DOPamine', '400 mg in 250 mL');
    await type('Dose', '5');
    await tap(/Change drug/, 'Cancel');
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('5');
  });

  test('keeps the unit of a dose typed before the drug', async () => {
    await tap('mcg/min');
    await type('Dose', '8');
    await chooseDrug('Norepinephrine', '4 mg in 250 mL');
    expect(result()).toBe('30 mL/h');
  });

  test('offers her last drug without a search', async () => {
    await chooseDrug('Esmolol');
    await tap(/Change drug/);
    expect(screen.getByRole('button', {name: 'Esmolol'})).toBeOnTheScreen();
  });
});

describe('a single dose', () => {
  beforeEach(async () => {
    await tap('Single dose');
    await type('Dose', '15');
  });

  test('needs no vial', () => {
    expect(result()).toBe('1,200 mg');
  });

  test('with a vial gives the volume to draw and the strength that it assumes', async () => {
    await type('Amount in vial', '500');
    await type('Vial volume', '10');

    expect(result()).toBe('24 mL');
    expect(screen.getByText('To give 1,200 mg, at 50 mg/mL')).toBeOnTheScreen();
  });
});
