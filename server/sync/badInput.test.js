import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {subscriber} from '../../test/server/grantAccess.js';
import {startServer} from '../../test/server/server.js';
import {ceChange, changeOf} from '../../test/server/syncChanges.js';

const server = await startServer();
after(server.stop);

function templateChange(id, rows = []) {
  return changeOf('templates', {id, name: 'Nights', shiftType: 'icu', builtIn: false, rows});
}

const ROW_WITH_VALUE = {key: 'notes', label: 'Notes', kind: 'text', section: 'situation', value: 'Test Patient'};

const BAD_CHANGES = {
  'a patient slot': [changeOf('slots', {id: 'a', name: 'Test Patient'}), /changes\.1\.kind/],
  'a field that isn’t listed': [ceChange('two', {room: '412'}), /changes\.1\.record: .*room/],
  'a template row with a value': [templateChange('two', [ROW_WITH_VALUE]), /rows\.0: .*value/],
  'a wrong type': [ceChange('two', {hours: '2'}), /changes\.1\.record\.hours/],
  'text that PostgreSQL can’t store': [ceChange('two', {title: 'a\0b'}), /title: .*NUL/],
  'a record under another id': [{...ceChange('two'), id: 'three'}, /changes\.1\.record\.id/],
  'a changed field that isn’t listed': [{...ceChange('two'), changedFields: {room: 1}}, /changedFields/],
  'a record listed twice': [ceChange('one'), /listed twice/],
};

for (const [name, [change, cause]] of Object.entries(BAD_CHANGES)) {
  test(`${name} gets a 400 that names the cause, and nothing of the call is stored`, async () => {
    const nurse = await subscriber(server);
    const {status, body} = await nurse.put('/sync', {changes: [ceChange('one'), change]});
    assert.equal(status, 400);
    assert.match(body.message, cause);
    assert.deepEqual((await nurse.get('/sync')).body.records, []);
  });
}

for (const cursor of ['abc', '-1', '1.5', '99999999999999999999']) {
  test(`the cursor ${cursor} gets a 400`, async () => {
    const nurse = await subscriber(server);
    assert.equal((await nurse.get(`/sync?cursor=${cursor}`)).status, 400);
  });
}

test('broken JSON gets a 400', async () => {
  const nurse = await subscriber(server);
  assert.equal((await nurse.put('/sync', '{"changes": [')).status, 400);
});

test('more than 50 changes get a 400', async () => {
  const nurse = await subscriber(server);
  const changes = Array.from({length: 51}, (_, index) => ceChange(`course-${index}`));
  assert.equal((await nurse.put('/sync', {changes})).status, 400);
});

test('a body over 1 MiB gets a 413', async () => {
  const nurse = await subscriber(server);
  const changes = [ceChange('one', {title: 'x'.repeat(1024 * 1024)})];
  assert.equal((await nurse.put('/sync', {changes})).status, 413);
});

test('the 121st PUT in a minute gets a 429', async () => {
  const nurse = await subscriber(server);
  await Promise.all(Array.from({length: 120}, () => nurse.put('/sync', {})));
  assert.equal((await nurse.put('/sync', {changes: [ceChange('one')]})).status, 429);
});

async function accountWith200Templates() {
  const nurse = await subscriber(server);
  for (let call = 0; call < 4; call++) {
    await nurse.put('/sync', {changes: Array.from({length: 50}, (_, index) => templateChange(`${call}-${index}`))});
  }
  return nurse;
}

test('a call that would overfill a kind gets a 409, and nothing of it is stored', async () => {
  const nurse = await accountWith200Templates();
  const {cursor} = (await nurse.get('/sync')).body;
  assert.equal((await nurse.put('/sync', {changes: [ceChange('one'), templateChange('extra')]})).status, 409);
  assert.deepEqual((await nurse.get(`/sync?cursor=${cursor}`)).body.records, []);
});

test('deleting a record makes room for another', async () => {
  const nurse = await accountWith200Templates();
  const deletion = {...templateChange('0-0'), record: null, revision: 1};
  assert.equal((await nurse.put('/sync', {changes: [deletion, templateChange('extra')]})).status, 200);
});
