import {screen} from '@testing-library/react-native';
import {type} from '../../../test/app.js';
import {openCalculator} from '../../../test/calculators.js';

beforeEach(() => openCalculator('Maintenance fluids'));

test('the three parts of the 4-2-1 rule are shown', async () => {
  await type('Weight', '25');

  expect(screen.getByText('10 kg × 4 mL/kg/h = 40 mL/h')).toBeOnTheScreen();
  expect(screen.getByText('10 kg × 2 mL/kg/h = 20 mL/h')).toBeOnTheScreen();
  expect(screen.getByText('5 kg × 1 mL/kg/h = 5 mL/h')).toBeOnTheScreen();
});

test('a newborn’s weight warns that the rule is not for newborns', async () => {
  await type('Weight', '4');
  expect(screen.getByText('Not for newborns')).toBeOnTheScreen();
});
