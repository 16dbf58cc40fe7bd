import {screen} from '@testing-library/react-native';
import {openApp, tap} from '../../test/app.js';
import {testSlot} from '../../test/patients.js';

test('a crash in one tool leaves the others working', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await openApp({slots: [testSlot({rows: null})]});
  await tap('Brain Sheets', 'Patient A');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await tap('Go back', 'Go back', 'Calculators');
  expect(screen.getByRole('tab', {name: 'Reverse'})).toBeOnTheScreen();
});
