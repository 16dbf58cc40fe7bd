import {screen} from '@testing-library/react-native';
import {findControl, openApp, tap} from '../app.js';

test('acceptance 9: a free user who taps Calculators gets the Paywall', async () => {
  await openApp({paid: false});
  await tap('Calculators');
  expect(screen.getByText('Penlight Pro')).toBeOnTheScreen();
  expect(await findControl('Start free trial')).toBeOnTheScreen();
});
