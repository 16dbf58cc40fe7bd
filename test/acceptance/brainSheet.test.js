import {screen} from '@testing-library/react-native';
import {findControl, longPress, openApp, tap} from '../app.js';
import {testSlot} from '../patients.js';

test('acceptance 2: Open calculator fills in the slot’s 80 kg', async () => {
  await openApp({slots: [testSlot({weightKg: 80})]});
  await tap('Brain Sheets', 'Patient A', 'Open calculator');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
});

test('acceptance 5: a long press on an ICU slot’s Allergies opens the editor, and the value shows on the row', async () => {
  await openApp();
  await tap('Brain Sheets', 'New', 'ICU', 'Add patient');
  await longPress('Allergies');
  await tap('Penicillins', 'Done');
  expect(await findControl('Allergies')).toHaveTextContent(/Penicillins/);
});
