import {screen} from '@testing-library/react-native';
import {openApp, tap, type} from '../app.js';

test('acceptance 1: 25 kg needs 65 mL/h of maintenance fluid', async () => {
  await openApp();
  await tap('Calculators', 'Maintenance fluids');
  await type('Weight', '25');

  expect(screen.getByText('65 mL/h')).toBeOnTheScreen();
});

test('acceptance 3: 3 mL/h of 1600 mcg/mL at 80 kg is 1 mcg/kg/min', async () => {
  await openApp();
  await tap('Calculators', 'Reverse');
  await type('Cap', '8');
  await type('Weight', '80');
  await type('Amount in bag', '1600');
  await tap('mcg');
  await type('Bag volume', '1');
  await type('Pump rate', '3');

  expect(screen.getByText('1 mcg/kg/min')).toBeOnTheScreen();
});
