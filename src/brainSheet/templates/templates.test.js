import {screen} from '@testing-library/react-native';
import pickLists from '../../../json/pickLists.json' with {type: 'json'};
import {openApp, tap, type} from '../../../test/app.js';
import {testSlot} from '../../../test/patients.js';
import {BUILT_IN_TEMPLATES, templateFromSheet} from './templates.js';

const TURNS = {key: 'turns', label: 'Turns', kind: 'text', section: 'assessment'};
const NIGHTS = {id: 'nights', name: 'Nights', shiftType: 'icu', builtIn: false, rows: [TURNS]};
const WHO = {name: 'Test Patient', room: '412'};

async function saveAsNights(fields) {
  const phone = await openApp({slots: [testSlot({...WHO, ...fields})]});
  await tap('Brain Sheets', 'Room 412 · Test Patient', 'Save as template');
  await type('Template name', 'Nights');
  await tap('Save');
  return phone;
}

describe.each(BUILT_IN_TEMPLATES)('the $name template', ({rows}) => {
  test('has the rows that every sheet shares', () => {
    const shared = ['allergies', 'codeStatus', 'isolation', 'weight', 'drips', 'labs', 'notes'];
    expect(rows.map((row) => row.key)).toEqual(expect.arrayContaining(shared));
  });

  test('names only pick-lists that exist', () => {
    expect(rows.filter((row) => row.kind === 'pick' && !pickLists[row.pickList])).toEqual([]);
  });
});

test('a new patient can start from her saved template', async () => {
  await saveAsNights({rows: [TURNS]});
  await tap('Go back', 'New', 'ICU', 'Nights', 'Add patient');
  expect(screen.getByText('Turns')).toBeOnTheScreen();
});

test('a saved template holds nothing that she entered', async () => {
  const phone = await saveAsNights({values: {notes: 'Family called'}});
  const [, stored] = [...phone.storage.texts].find(([key]) => key.startsWith('plain/templates/'));
  expect(stored).not.toMatch(/Family called|Test Patient/);
});

test('a label that holds a patient’s room is refused by name', async () => {
  await saveAsNights({rows: [{...TURNS, label: 'Turn 412'}]});
  expect(screen.getByText(/“Turn 412” holds a patient's name or room/)).toBeOnTheScreen();
});

test('a choice that holds another patient’s name is refused', () => {
  const slot = testSlot({rows: [{...TURNS, kind: 'pick', options: ['Alone', 'With Marker']}]});
  const slots = [slot, testSlot({letter: 'B', name: 'Marker'})];
  expect(templateFromSheet({id: 'x', name: 'Nights', slot}, {slots, templates: []}).text).toBe('With Marker');
});

test('deleting a template leaves its slots whole', async () => {
  await openApp({templates: [NIGHTS], slots: [testSlot({template: NIGHTS, values: {turns: 'Every 2 hours'}})]});
  await tap('Brain Sheets', 'Templates', 'Delete Nights', 'Go back', 'Patient A');
  expect(screen.getByText('Every 2 hours')).toBeOnTheScreen();
});
