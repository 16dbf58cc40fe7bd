import {DAY_MS} from '../../common/time.js';
import {EMAIL} from '../../test/account.js';
import {testCertification, testLicense} from '../../test/credentials.js';
import {createTestServer} from '../../test/server/testServer.js';
import {signedInPhone, startPhone, syncEach, testCeEntry} from '../../test/syncedPhone.js';

const SEPSIS = testCeEntry('sepsis');

/** Two of one nurse's phones, which both hold SEPSIS. */
async function twoPhones() {
  const server = createTestServer();
  const [a, b] = [await signedInPhone(server), await signedInPhone(server)];
  await a.ceEntries.put(SEPSIS);
  await syncEach(a, b);
  return {server, a, b};
}

async function syncAndLoseReply(phone) {
  phone.setConnection('losingReplies');
  await phone.sync();
  phone.setConnection('online');
}

/** Syncs, and runs `edit` after the server has taken the first call but before its reply arrives. */
async function syncWhile(phone, server, edit) {
  const {handle} = server;
  jest.spyOn(server, 'handle').mockImplementationOnce((request) => handle(request).finally(edit));
  await phone.sync();
}

test('a record saved on one phone reaches the other', async () => {
  const {b} = await twoPhones();
  expect(b.ceEntries.all()).toEqual([SEPSIS]);
});

test('two phones that edit different records both win', async () => {
  const {a, b} = await twoPhones();
  await a.ceEntries.merge('sepsis', {hours: 3});
  await b.ceEntries.put(testCeEntry('wounds'));
  await syncEach(a, b, a);
  expect(a.ceEntries.all()).toEqual([{...SEPSIS, hours: 3}, testCeEntry('wounds')]);
  expect(b.ceEntries.all()).toEqual(a.ceEntries.all());
});

test('two phones that edit different fields of one record both win', async () => {
  const {a, b} = await twoPhones();
  await a.ceEntries.merge('sepsis', {hours: 3});
  await b.ceEntries.merge('sepsis', {title: 'Sepsis 2027'});
  await syncEach(a, b, a);
  expect(a.ceEntries.get('sepsis')).toMatchObject({hours: 3, title: 'Sepsis 2027'});
});

test('the retry after a lost reply makes no duplicate', async () => {
  const {server, a} = await twoPhones();
  await a.ceEntries.put(testCeEntry('wounds'));
  await syncAndLoseReply(a);
  const stored = server.syncedRows(EMAIL);
  await a.sync();
  expect(stored.map(({id}) => id)).toEqual(['sepsis', 'wounds']);
  expect(server.syncedRows(EMAIL)).toEqual(stored);
});

test('the retry after a lost reply does not undo a later edit from the other phone', async () => {
  const {a, b} = await twoPhones();
  await a.ceEntries.merge('sepsis', {hours: 3});
  await syncAndLoseReply(a);
  await b.sync();
  await b.ceEntries.merge('sepsis', {hours: 4});
  await syncEach(b, a);
  expect(a.ceEntries.get('sepsis').hours).toBe(4);
});

test('a record deleted while the other phone was offline for a week stays deleted', async () => {
  const {a, b} = await twoPhones();
  await a.ceEntries.remove('sepsis');
  await a.sync();
  b.phone.clock.advance(7 * DAY_MS);
  await syncEach(b, a);
  expect([...a.ceEntries.all(), ...b.ceEntries.all()]).toEqual([]);
});

test('an edit from a phone that missed the deletion does not bring the record back', async () => {
  const {a, b} = await twoPhones();
  await a.ceEntries.remove('sepsis');
  await b.ceEntries.merge('sepsis', {hours: 3});
  await syncEach(a, b, a);
  expect([...a.ceEntries.all(), ...b.ceEntries.all()]).toEqual([]);
});

test.each([
  ['has synced', (phone) => phone.sync()],
  ['synced with its reply lost', syncAndLoseReply],
])('Undo brings back a record whose deletion %s', async (_, sync) => {
  const {a, b} = await twoPhones();
  await a.ceEntries.remove('sepsis');
  await sync(a);
  await b.sync();
  await a.ceEntries.put(SEPSIS);
  await syncEach(a, b);
  expect(b.ceEntries.all()).toEqual([SEPSIS]);
});

test('an edit made while its record is in flight survives', async () => {
  const {server, a, b} = await twoPhones();
  await a.ceEntries.merge('sepsis', {hours: 3});
  await syncWhile(a, server, () => a.ceEntries.merge('sepsis', {hours: 4}));
  await syncEach(a, b);
  expect(b.ceEntries.get('sepsis').hours).toBe(4);
});

test('an edit made while the other phone’s is coming down survives', async () => {
  const {server, a, b} = await twoPhones();
  await b.ceEntries.merge('sepsis', {title: 'Sepsis 2027'});
  await b.sync();
  await syncWhile(a, server, () => a.ceEntries.merge('sepsis', {hours: 4}));
  await a.sync();
  expect(a.ceEntries.get('sepsis')).toMatchObject({hours: 4, title: 'Sepsis 2027'});
});

test('a phone whose clock is a day ahead doesn’t outrank a later edit', async () => {
  const {a, b} = await twoPhones();
  b.phone.clock.advance(DAY_MS);
  await b.ceEntries.merge('sepsis', {hours: 3});
  await b.sync();
  await a.ceEntries.merge('sepsis', {hours: 4});
  await syncEach(a, b);
  expect(b.ceEntries.get('sepsis').hours).toBe(4);
});

test('an edit from a phone whose clock is a day behind is not lost', async () => {
  const {a, b} = await twoPhones();
  b.phone.clock.advance(-DAY_MS);
  await b.ceEntries.merge('sepsis', {hours: 3});
  await syncEach(b, a);
  expect(a.ceEntries.get('sepsis').hours).toBe(3);
});

test.each(['portal', 'portal401'])(
  'behind a Wi-Fi login page (%s), the queue and the session are kept',
  async (portal) => {
    const {a, b} = await twoPhones();
    await a.ceEntries.merge('sepsis', {hours: 3});
    a.setConnection(portal);
    expect((await a.sync()).error).toBe('api.offline');
    a.setConnection('online');
    await syncEach(a, b);
    expect(b.ceEntries.get('sepsis').hours).toBe(3);
  },
);

test('what she saved in a month offline is kept and merged when she signs in', async () => {
  const {server, a} = await twoPhones();
  const offline = await startPhone({server});
  await offline.ceEntries.put(testCeEntry('wounds'));
  offline.phone.clock.advance(30 * DAY_MS);
  await offline.signIn();
  await syncEach(offline, a);
  expect(offline.ceEntries.all()).toEqual([testCeEntry('wounds'), SEPSIS]);
  expect(a.ceEntries.all()).toEqual([SEPSIS, testCeEntry('wounds')]);
});

test.each([
  ['templates', {id: 'nights', name: 'Nights', shiftType: 'icu', builtIn: false, rows: []}],
  ['licenses', testLicense()],
  ['certifications', testCertification()],
])('%s saved before she signed in reach her other phone', async (kind, record) => {
  const {server, a} = await twoPhones();
  const offline = await startPhone({server});
  await offline[kind].put(record);
  await offline.signIn();
  await syncEach(offline, a);
  expect(a[kind].all()).toEqual([record]);
});

test('a new phone’s onboarding does not write over the account’s profile', async () => {
  const {server, a} = await twoPhones();
  const saved = {id: 'profile', role: 'crna', weightUnit: 'lb'};
  await a.profile.put(saved);
  const fresh = await startPhone({server});
  await fresh.profile.put({id: 'profile', role: 'rn'});
  await fresh.signIn();
  await syncEach(a, fresh, a);
  expect([...a.profile.all(), ...fresh.profile.all()]).toEqual([saved, saved]);
});
