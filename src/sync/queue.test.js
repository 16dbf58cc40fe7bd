import {SYNCED_KINDS} from '../../common/sync/kinds.js';
import {EMAIL} from '../../test/account.js';
import {createTestServer, refuse} from '../../test/server/testServer.js';
import {signedInPhone, startPhone, syncEach, testCeEntry} from '../../test/syncedPhone.js';
import {STORED_KINDS} from '../app/storedKinds.js';

const SEPSIS = testCeEntry('sepsis');
const SEPSIS_KEY = 'plain/ceEntries/sepsis';

async function syncedPhone() {
  const server = createTestServer();
  const a = await signedInPhone(server);
  await a.ceEntries.put(SEPSIS);
  await a.sync();
  return {server, a, storage: a.phone.storage};
}

const recordsOn = (server) => server.syncedRows(EMAIL).map(({record}) => record);

async function restartAndSync(phone) {
  const restarted = await startPhone(phone);
  await restarted.sync();
  return restarted;
}

test('the kinds that the phone queues are those that have a schema, and none holds patient data', () => {
  const queued = Object.entries(STORED_KINDS).filter(([, {synced}]) => synced);
  expect(queued.map(([kind]) => kind).sort()).toEqual(Object.keys(SYNCED_KINDS).sort());
  expect(queued.filter(([, {encrypted}]) => encrypted)).toEqual([]);
});

test.each([
  ['an edit', (store) => store.merge('sepsis', {hours: 3}), {...SEPSIS, hours: 3}],
  ['a deletion', (store) => store.remove('sepsis'), null],
])('%s is queued even if the app is killed after one write', async (_, edit, expected) => {
  const {server, a, storage} = await syncedPhone();
  const {setMany} = storage;
  const killed = jest.spyOn(storage, 'setMany').mockImplementationOnce(setMany).mockRejectedValue(new Error('Killed'));
  await edit(a.ceEntries);
  killed.mockRestore();
  await restartAndSync(a);
  expect(recordsOn(server)).toEqual([expected]);
});

test('saving a record unchanged queues nothing', async () => {
  const {a} = await syncedPhone();
  await a.ceEntries.put({...SEPSIS});
  expect(a.countUnsent()).toBe(0);
});

test('a damaged record is not taken for a deletion, and comes back from the server', async () => {
  const {a, storage} = await syncedPhone();
  storage.texts.set(SEPSIS_KEY, 'damaged');
  expect((await restartAndSync(a)).ceEntries.all()).toEqual([SEPSIS]);
});

test('a record that has come back from the server no longer counts as damaged', async () => {
  const {a, storage} = await syncedPhone();
  storage.texts.set(SEPSIS_KEY, 'damaged');
  expect((await restartAndSync(a)).ceEntries.getState().damagedCount).toBe(0);
});

test('records that could not be read are not taken for deletions', async () => {
  const {server, a, storage} = await syncedPhone();
  const {getMany} = storage;
  storage.getMany = (keys) => (keys.includes(SEPSIS_KEY) ? Promise.reject(new Error('Busy')) : getMany(keys));
  await restartAndSync(a);
  expect(recordsOn(server)).toEqual([SEPSIS]);
});

test('a record saved before its kind synced is sent', async () => {
  const {server, a, storage} = await syncedPhone();
  storage.texts.set('plain/ceEntries/old', JSON.stringify({version: 1, id: 'old', record: testCeEntry('old')}));
  await restartAndSync(a);
  expect(recordsOn(server)).toEqual([SEPSIS, testCeEntry('old')]);
});

test('a record that a full disk could not take comes with the next sync', async () => {
  const {server} = await syncedPhone();
  const b = await signedInPhone(server);
  const {setMany} = b.phone.storage;
  b.phone.storage.setMany = (texts) => (SEPSIS_KEY in texts ? Promise.reject(new Error('Disk full')) : setMany(texts));
  expect((await b.sync()).error).toBe('sync.storageTrouble');
  b.phone.storage.setMany = setMany;
  await b.sync();
  expect(b.ceEntries.all()).toEqual([SEPSIS]);
});

test('a write that fails in the background does not interrupt her', async () => {
  const {a, storage} = await syncedPhone();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await a.sync();
  expect(a.failedSave.getState().error).toBeNull();
});

test('a record with a field that isn’t listed is never sent', async () => {
  const {server, a} = await syncedPhone();
  await a.ceEntries.merge('sepsis', {patient: 'Test Patient'});
  expect((await a.sync()).refusedCount).toBe(1);
  expect(JSON.stringify(server.requests)).not.toContain('Test Patient');
});

test.each([400, 409, 413])('one record that the server refuses with %i doesn’t block the rest', async (status) => {
  const {server, a} = await syncedPhone();
  const {handle} = server;
  server.handle = async (request) =>
    request.body?.changes.some(({id}) => id === 'two') ? refuse(status) : handle(request);
  await a.ceEntries.putMany(['one', 'two', 'three'].map((id) => testCeEntry(id)));
  await a.sync();
  expect(recordsOn(server).map(({id}) => id)).toEqual(['sepsis', 'one', 'three']);
  expect(a.countUnsent()).toBe(1);
});

test('many refused records are retried only a few at a time', async () => {
  const {server, a} = await syncedPhone();
  server.route('PUT /sync', () => refuse(409));
  await a.ceEntries.putMany(Array.from({length: 100}, (_, index) => testCeEntry(`course-${index}`)));
  await a.sync();
  server.requests.length = 0;
  expect((await a.sync()).refusedCount).toBe(100);
  expect(server.requestsTo('PUT /sync')).toHaveLength(3);
});

test('a refused record goes once the server has room for it', async () => {
  const {server, a} = await syncedPhone();
  const makeRoom = server.route('PUT /sync', () => refuse(409));
  await a.ceEntries.put(testCeEntry('wounds'));
  await a.sync();
  makeRoom();
  await a.sync();
  expect(recordsOn(server)).toEqual([SEPSIS, testCeEntry('wounds')]);
});

test('more records than one call holds all arrive', async () => {
  const {server, a} = await syncedPhone();
  const b = await signedInPhone(server);
  await a.ceEntries.putMany(Array.from({length: 450}, (_, index) => testCeEntry(`course-${index}`)));
  await syncEach(a, b);
  expect(b.ceEntries.all()).toHaveLength(451);
});

test('a record that only a newer version can read is fetched once this one can', async () => {
  const {server} = await syncedPhone();
  const [row] = server.syncedRows(EMAIL);
  const b = await signedInPhone(server);
  row.record = {...SEPSIS, topic: 'pharmacology'};
  await b.sync();
  expect(b.ceEntries.all()).toEqual([]);
  row.record = SEPSIS;
  expect((await restartAndSync(b)).ceEntries.all()).toEqual([SEPSIS]);
});
