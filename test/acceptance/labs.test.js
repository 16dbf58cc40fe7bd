import {screen} from '@testing-library/react-native';
import {lightTheme} from '../../src/app/theme.js';
import {longPress, openApp, tap, type} from '../app.js';
import {testSlot} from '../patients.js';

const RED = {color: lightTheme.tones.critical.ink};

test("acceptance 4: an adult's potassium of 6.8 is flagged critical high in red", async () => {
  await openApp({slots: [testSlot({age: {value: 58, unit: 'years'}, sex: 'm'})]});
  await tap('Brain Sheets', 'Patient A');

  await longPress('Labs');
  await tap('Potassium');
  await type('Result', '6.8');
  await tap('Save', 'Done');

  expect(screen.getByText('K 6.8 mEq/L')).toHaveStyle(RED);
  expect(screen.getByText('Critical high')).toHaveStyle(RED);
  await tap('Go back');
  expect(screen.getByText('K 6.8 · Critical high')).toHaveStyle(RED);
});
