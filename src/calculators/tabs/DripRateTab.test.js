import {screen} from '@testing-library/react-native';
import {tap, type} from '../../../test/app.js';
import {answerBar, openCalculator, result} from '../../../test/calculators.js';

beforeEach(async () => {
  await openCalculator('Drip rate');
  await type('Volume', '1000');
  await type('Time', '8');
});

test('no drop factor is assumed', () => {
  expect(answerBar()).toHaveTextContent('Choose the drop factor to get a result.');
});

test('the formula shows her hours as minutes', async () => {
  await tap('15');
  expect(screen.getByText('1,000 mL × 15 gtt/mL ÷ 480 min = 31 gtt/min')).toBeOnTheScreen();
});

test('a rate too fast to count warns', async () => {
  await tap('15', 'min');

  expect(result()).toBe('1,875 gtt/min');
  expect(screen.getByText('Hard to count')).toBeOnTheScreen();
});
