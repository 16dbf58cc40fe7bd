import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {chooseFromMenu, findControl, openApp, relaunch, tap, type} from '../../test/app.js';
import {testDose} from '../../test/doses.js';
import {testDrip} from '../../test/drips.js';
import {testSlot} from '../../test/patients.js';
import {BUILT_IN_TEMPLATES} from './templates/templates.js';

async function openSheet(fields) {
  const phone = await openApp({slots: [testSlot(fields)]});
  await tap('Brain Sheets', 'Patient A');
  return phone;
}

test.each(BUILT_IN_TEMPLATES)('the $name sheet draws every row of its template', async (template) => {
  await openSheet({template});
  expect(template.rows.filter(({label}) => screen.queryAllByText(label).length === 0)).toEqual([]);
});

test('a note survives the app being killed in mid-sentence', async () => {
  const phone = await openSheet();
  await tap('Notes');
  await type('Notes', 'Call family about');
  await relaunch(phone);
  await tap('Brain Sheets', 'Patient A');
  expect(screen.getByText('Call family about')).toBeOnTheScreen();
});

test('she can type what the tiles don’t offer', async () => {
  await openSheet();
  await tap('Allergies', 'Latex', 'Other…');
  await type('Allergies: other', 'strawberries');
  await tap('Done');
  expect(screen.getByText('Latex, strawberries')).toBeOnTheScreen();
});

test('Undo changes takes back a slip of the thumb', async () => {
  await openSheet({values: {codeStatus: 'Full code'}});
  await tap('Code status', 'DNR', 'Undo changes', 'Done');
  expect(await findControl('Code status')).toHaveTextContent(/Full code/);
});

test('a cleared row reads Not entered again', async () => {
  await openSheet({values: {codeStatus: 'DNR'}});
  await tap('Code status', 'Clear', 'Done');
  expect(await findControl('Code status')).toHaveTextContent(/Not entered/);
});

test('a saved weight shows in kg', async () => {
  await openSheet();
  await tap('Weight');
  await type('Weight', '80,5');
  await tap('Save');
  expect(screen.getByText('80.5 kg')).toBeOnTheScreen();
});

test('a weight of 800 kg can’t be saved', async () => {
  await openSheet();
  await tap('Weight');
  await type('Weight', '800');
  expect(await findControl('Save')).toBeDisabled();
});

test('leaving a form with unsaved typing asks first', async () => {
  await openSheet();
  await tap('Patient details');
  await type('Room', '412');
  await tap('Go back', 'Keep editing');
  expect(screen.getByLabelText('Room')).toHaveDisplayValue('412');
});

test('a patient can change rooms', async () => {
  await openSheet();
  await tap('Patient details');
  await type('Room', 'Trauma 2');
  await tap('Save');
  expect(screen.getByText('Trauma 2 · Patient A')).toBeOnTheScreen();
});

test('a row that she adds offers her own choices', async () => {
  await openSheet();
  await tap('Add a row', 'Tapping a choice');
  await type('Row name', 'Last turn');
  await type('Choices', 'Left, Right, Supine');
  await tap('Save', 'Last turn', 'Supine', 'Done');
  expect(await findControl('Last turn')).toHaveTextContent(/Supine/);
});

test('a renamed row keeps its value', async () => {
  await openSheet({values: {notes: 'Family called'}});
  await chooseFromMenu('Actions for Notes', 'Rename');
  await type('Row name', 'Scratch pad');
  await tap('Save');
  expect(await findControl('Scratch pad')).toHaveTextContent(/Family called/);
});

test('Move up puts a row above its neighbour', async () => {
  await openSheet();
  await chooseFromMenu('Actions for Allergies', 'Move up');
  expect(screen.getAllByText(/^(Diagnosis|Allergies)$/)[0]).toHaveTextContent('Allergies');
});

test('Undo brings a removed row back with its value', async () => {
  await openSheet({values: {notes: 'Family called'}});
  await chooseFromMenu('Actions for Notes', 'Remove');
  expect(screen.queryByText('Family called')).toBeNull();
  await tap('Undo');
  expect(screen.getByText('Family called')).toBeOnTheScreen();
});

test('a weight that the calculators use can’t be hidden by removing its row', async () => {
  await openSheet({weightKg: 80});
  await chooseFromMenu('Actions for Weight', 'Remove');
  expect(screen.getByText('80 kg')).toBeOnTheScreen();
});

test('a removed standard row can be brought back', async () => {
  await openSheet();
  await chooseFromMenu('Actions for Drips', 'Remove');
  await tap('Add a row', 'Drips');
  expect(screen.getByLabelText('Actions for Drips')).toBeOnTheScreen();
});

test('typing in a row redraws no dose or drip, here or on the screens behind', async () => {
  const drips = [testDrip('norepinephrine', 0.1), testDrip('propofol', 20)];
  await openApp({slots: [testSlot({drips})], doses: [testDose()]});
  await tap('Brain Sheets', 'Patient A', 'Notes');
  const draws = jest.spyOn(Text.prototype, 'render');
  await type('Notes', 'Call family');
  const drawn = draws.mock.contexts.map(({props}) => props.children).join();
  draws.mockRestore();
  expect(drawn).toContain('Call family');
  expect(drawn).not.toMatch(/cefepime|Propofol|Y-site/);
});
