import {screen} from '@testing-library/react-native';
import {tap, type} from '../../../test/app.js';
import {chooseDrug, openCalculator, result} from '../../../test/calculators.js';

beforeEach(async () => {
  await openCalculator('Reverse');
  await type('Weight', '80');
  await chooseDrug('DOPamine', '400 mg in 250 mL');
  await type('Pump rate', '30');
});

test('the dose from a pump rate shows its formula', () => {
  expect(screen.getByText('30 mL/h × 1,600 mcg/mL ÷ 80 kg ÷ 60 min/h = 10 mcg/kg/min')).toBeOnTheScreen();
});

test('a running dose over the cap warns and still calculates', async () => {
  await type('Cap', '8');

  expect(screen.getByText(/The cap is 8 mcg\/kg\/min/)).toBeOnTheScreen();
  expect(result()).toBe('10 mcg/kg/min');
});

test('a target dose over the cap warns and still calculates', async () => {
  await tap('Rate for dose');
  await type('Dose', '9');
  await type('Cap', '8');

  expect(screen.getByText('Over the cap')).toBeOnTheScreen();
  expect(result()).toBe('27 mL/h');
});

test('a cap that can’t be read blocks the result', async () => {
  await type('Cap', '8o');
  expect(result()).toBeNull();
});
