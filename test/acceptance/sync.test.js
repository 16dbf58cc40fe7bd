import {EMAIL, openSignedIn} from '../account.js';
import {tap, type} from '../app.js';
import {testSlot} from '../patients.js';

test('acceptance 11: after a sync, the server has no patient’s name or room', async () => {
  const phone = await openSignedIn({slots: [testSlot({name: 'Test Patient', room: '412W'})]});
  const {server} = phone.network;
  await tap('Brain Sheets', /^Room 412W/, 'Save as template');
  await type('Template name', 'Nights');
  await tap('Save', 'Go back', 'Go back', 'Settings', 'Sync now');

  expect(server.syncedRows(EMAIL).map(({kind}) => kind)).toEqual(['profile', 'templates']);
  expect(JSON.stringify([server.syncedRows(EMAIL), server.requests])).not.toMatch(/Test Patient|412W/);
});
