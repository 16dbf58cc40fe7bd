import {screen} from '@testing-library/react-native';
import {chooseFromMenu, findControl, openApp, relaunch, tap, type} from '../../test/app.js';

async function startFallNote() {
  const phone = await openApp();
  await tap('Library', 'Note Writer', 'New note', 'Fall');
  return phone;
}

test('the fields that she fills in are copied as prose', async () => {
  const phone = await startFallNote();
  await tap(/^Time of the fall/);
  await type('HH:mm', '0310');
  await tap('Set', 'Unwitnessed', 'Copy note');
  expect(phone.clipboard.text).toBe('Fall noted at 03:10. The fall was unwitnessed.');
});

test('an empty note can’t be copied', async () => {
  await startFallNote();
  expect(await findControl('Copy note')).toBeDisabled();
});

test('a template that she only looked at leaves no draft', async () => {
  await startFallNote();
  await tap('Go back');
  expect(screen.getByText(/No drafts yet/)).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const phone = await startFallNote();
  await type('Injuries', 'skin tear');
  await relaunch(phone);
  await tap('Library', 'Note Writer', 'Fall');
  expect(screen.getByLabelText('Injuries')).toHaveDisplayValue('skin tear');
});

test('Undo brings a deleted draft back', async () => {
  await startFallNote();
  await tap('Unwitnessed', 'Go back');
  await chooseFromMenu('Actions for Fall', 'Delete');
  await tap('Undo');
  expect(screen.getByText('The fall was unwitnessed.')).toBeOnTheScreen();
});
