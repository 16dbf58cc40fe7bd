import {createMemorySecrets, createMemoryStorage} from '../../test/standIns/memoryStorage.js';
import {createKey} from './cipher.js';
import {createDatabase} from './database.js';

const PATIENT = {id: 'a', name: 'Test Patient', notes: 'Café au lait 👍'};

function newPhone() {
  return {storage: createMemoryStorage(), secrets: createMemorySecrets()};
}

async function open(phone, migrations) {
  const database = createDatabase(phone, {slots: {migrations}, doses: {}, templates: {encrypted: false}});
  await database.open();
  return {database, ...database.stores};
}

async function phoneWithPatient() {
  const phone = newPhone();
  await (await open(phone)).slots.put(PATIENT);
  return phone;
}

test('a saved record is there after a restart', async () => {
  const {slots} = await open(await phoneWithPatient());
  expect(slots.all()).toEqual([PATIENT]);
});

test('a kind is encrypted unless it says otherwise', async () => {
  const {storage} = await phoneWithPatient();
  const [sealed] = storage.texts.values();
  expect(sealed + Buffer.from(sealed, 'base64')).not.toContain('Test Patient');
});

test('kinds that open together on a new phone share one key', async () => {
  const phone = newPhone();
  jest.spyOn(phone.secrets, 'set');
  await open(phone);
  expect(phone.secrets.set).toHaveBeenCalledTimes(1);
});

test('an edit rewrites only its own record', async () => {
  const phone = await phoneWithPatient();
  const {slots} = await open(phone);
  jest.spyOn(phone.storage, 'setMany');
  await slots.put({id: 'b'});
  expect(phone.storage.setMany.mock.calls.flatMap(([texts]) => Object.keys(texts))).toEqual(['vault/slots/b']);
});

test('two edits made at once both hold', async () => {
  const {slots} = await open(await phoneWithPatient());
  await Promise.all([slots.merge('a', {room: '412'}), slots.update('a', (slot) => ({...slot, weightKg: 80}))]);
  expect(slots.get('a')).toMatchObject({room: '412', weightKg: 80});
});

test('an edit that arrives after a delete doesn’t bring the record back', async () => {
  const {slots} = await open(await phoneWithPatient());
  await Promise.all([slots.remove('a'), slots.update('a', (slot) => ({...slot, room: '412'}))]);
  expect(slots.all()).toEqual([]);
});

test('an edit that can’t be written isn’t shown', async () => {
  const phone = await phoneWithPatient();
  const {slots} = await open(phone);
  jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  expect(await slots.merge('a', {room: '412'})).toBe(false);
  expect(slots.get('a')).toEqual(PATIENT);
});

test('data that couldn’t be read is not written over', async () => {
  const phone = await phoneWithPatient();
  jest.spyOn(phone.secrets, 'get').mockRejectedValueOnce(new Error('Locked'));
  const {database, slots} = await open(phone);
  await slots.put({id: 'a'});
  await slots.clear();
  await database.open();
  expect(slots.all()).toEqual([PATIENT]);
});

test('a keychain that throws never leads to a new key', async () => {
  const phone = newPhone();
  jest.spyOn(phone.secrets, 'get').mockRejectedValue(new Error('Locked'));
  await open(phone);
  expect(phone.secrets.values.size).toBe(0);
});

test('a key from another install counts as a lost key', async () => {
  const phone = await phoneWithPatient();
  await phone.secrets.set('vaultKey', createKey());
  expect((await open(phone)).slots.getState().status).toBe('keyLost');
});

test('one damaged record doesn’t hide the others', async () => {
  const phone = await phoneWithPatient();
  phone.storage.texts.set('vault/slots/b', 'damaged');
  const {slots} = await open(phone);
  expect(slots.getState()).toEqual({status: 'ready', records: {a: PATIENT}, damagedCount: 1});
});

test('a record from an older version passes through each migration', async () => {
  const migrations = [(slot) => ({...slot, labs: []}), (slot) => ({...slot, labCount: slot.labs.length})];
  const {slots} = await open(await phoneWithPatient(), migrations);
  expect(slots.get('a')).toEqual({...PATIENT, labs: [], labCount: 0});
});

test('a record from a newer version is left untouched', async () => {
  const phone = newPhone();
  await (await open(phone, [(slot) => slot])).slots.put(PATIENT);
  const before = new Map(phone.storage.texts);
  const {slots} = await open(phone);
  await slots.put({id: 'a'});
  expect(slots.getState().status).toBe('tooNew');
  expect(phone.storage.texts).toEqual(before);
});

test.each(['null', '7', '{}', '{"version":1,"id":"b"}'])('a value of %s counts as one damaged record', async (text) => {
  const phone = newPhone();
  phone.storage.texts.set('plain/templates/b', text);
  expect((await open(phone)).templates.getState()).toEqual({status: 'ready', records: {}, damagedCount: 1});
});

test('removing the damaged records keeps the sound ones', async () => {
  const phone = await phoneWithPatient();
  phone.storage.texts.set('vault/slots/b', 'damaged');
  await (await open(phone)).slots.removeDamaged();
  expect((await open(phone)).slots.getState()).toEqual({status: 'ready', records: {a: PATIENT}, damagedCount: 0});
});
