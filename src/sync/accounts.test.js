import {EMAIL} from '../../test/account.js';
import {createTestServer} from '../../test/server/testServer.js';
import {signedInPhone, startPhone, testCeEntry} from '../../test/syncedPhone.js';

const COLLEAGUE = 'colleague@example.com';

/** A signed-out phone that holds one synced record and one unsent. */
async function afterSignOut() {
  const server = createTestServer();
  const phone = await signedInPhone(server);
  await phone.ceEntries.put(testCeEntry('synced'));
  await phone.sync();
  await phone.ceEntries.put(testCeEntry('unsent'));
  await phone.account.signOut();
  return {server, phone};
}

const idsOn = (server, email) => server.syncedRows(email).map(({id}) => id);

test('nothing of the first account is uploaded to the second', async () => {
  const {server, phone} = await afterSignOut();
  await phone.signIn(COLLEAGUE);
  await phone.ceEntries.put(testCeEntry('own'));
  await phone.sync();
  expect(idsOn(server, COLLEAGUE)).toEqual(['own']);
});

test('the second account sees nothing of the first, even after a restart', async () => {
  const {phone} = await afterSignOut();
  await phone.signIn(COLLEAGUE);
  expect(phone.ceEntries.all()).toEqual([]);
  expect((await startPhone(phone)).ceEntries.all()).toEqual([]);
});

test('the first account’s unsent edits go when it signs in again', async () => {
  const {server, phone} = await afterSignOut();
  await phone.signIn(COLLEAGUE);
  await phone.account.signOut();
  await phone.signIn(EMAIL);
  await phone.sync();
  expect(idsOn(server, EMAIL)).toEqual(['synced', 'unsent']);
});

test('a sync in flight at sign-in leaves nothing with the next account', async () => {
  const {server} = await afterSignOut();
  const phone = await signedInPhone(server);
  await Promise.all([phone.sync(), phone.signIn(COLLEAGUE)]);
  expect(phone.ceEntries.all()).toEqual([]);
});

test('a damaged note of whose records these are does not hand them to the next account', async () => {
  const {phone} = await afterSignOut();
  phone.phone.storage.texts.set('plain/shelfOwners/0', 'damaged');
  await phone.signIn(COLLEAGUE);
  expect(phone.ceEntries.all()).toEqual([]);
});

test('a damaged note of the second account’s shelf sends it nothing of the first’s', async () => {
  const {server, phone} = await afterSignOut();
  await phone.signIn(COLLEAGUE);
  phone.phone.storage.texts.set('plain/shelfOwners/1', 'damaged');
  await (await startPhone(phone)).sync();
  expect(idsOn(server, COLLEAGUE)).toEqual([]);
});

test('nothing is sent once she has signed out', async () => {
  const {server, phone} = await afterSignOut();
  await phone.sync();
  expect(server.requestsTo('PUT /sync')).toHaveLength(1);
});

test('after deleting her account, a new one at the same address gets what the phone holds', async () => {
  const {server, phone} = await afterSignOut();
  await phone.signIn();
  await phone.account.api.delete('/account');
  await phone.signIn();
  await phone.sync();
  expect(idsOn(server, EMAIL)).toEqual(['synced', 'unsent']);
});
