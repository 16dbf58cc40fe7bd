import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {grantAccess, subscriber} from '../../test/server/grantAccess.js';
import {startServer} from '../../test/server/server.js';
import {ceChange, changeOf} from '../../test/server/syncChanges.js';

const server = await startServer();
after(server.stop);

const put = (nurse, ...changes) => nurse.put('/sync', {changes});
const page = async (nurse, cursor = 0) => (await nurse.get(`/sync?cursor=${cursor}`)).body;
const idsIn = ({records}) => records.map(({id}) => id);

test('a record that is put can be got', async () => {
  const nurse = await subscriber(server);
  const change = ceChange('one', {title: "Robert'); DROP TABLE users; -- 👍"});
  await put(nurse, change);
  assert.deepEqual(await page(nurse), {
    records: [{kind: 'ceEntries', id: 'one', revision: server.clock.now(), record: change.record}],
    cursor: server.clock.now(),
    hasMore: false,
  });
});

test('a cursor leaves out what the phone already has', async () => {
  const nurse = await subscriber(server);
  await put(nurse, ceChange('one'));
  const {cursor} = await page(nurse);
  await put(nurse, ceChange('two'));
  assert.deepEqual(idsIn(await page(nurse, cursor)), ['two']);
});

test('a deletion leaves a tombstone', async () => {
  const nurse = await subscriber(server);
  const change = ceChange('one');
  const [{revision}] = (await put(nurse, change)).body.records;
  await put(nurse, {...change, record: null, revision, editCount: 2});
  assert.deepEqual((await page(nurse)).records, [{kind: 'ceEntries', id: 'one', revision: revision + 1, record: null}]);
});

test('a repeated call gets the same answer', async () => {
  const nurse = await subscriber(server);
  const change = ceChange('one');
  const first = await put(nurse, change);
  assert.deepEqual((await put(nurse, change)).body, first.body);
});

test('one account neither sees nor changes another’s records', async () => {
  const [nurse, colleague] = [await subscriber(server), await subscriber(server)];
  await put(nurse, ceChange('one', {hours: 1}));
  await put(colleague, {...ceChange('one', {hours: 9}), revision: 1}, ceChange('two'));
  assert.deepEqual(
    (await page(nurse)).records.map(({record}) => record.hours),
    [1],
  );
});

test('a long history comes in pages', async () => {
  const nurse = await subscriber(server);
  for (let call = 0; call < 5; call++) {
    await put(nurse, ...Array.from({length: 50}, (_, index) => ceChange(`${call}-${index}`)));
  }
  const first = await page(nurse);
  const second = await page(nurse, first.cursor);
  assert.deepEqual(
    [first.records.length, first.hasMore, second.records.length, second.hasMore],
    [200, true, 50, false],
  );
});

test('a phone that reads while others write misses nothing', async () => {
  const nurse = await subscriber(server);
  const ids = Array.from({length: 30}, (_, index) => `course-${index}`);
  const writes = ids.map((id) => put(nurse, ceChange(id)));
  const pages = [];
  for (const write of writes) {
    await write;
    pages.push(await page(nurse, pages.at(-1)?.cursor));
  }
  assert.deepEqual(pages.flatMap(idsIn).sort(), ids.sort());
});

test('her profile’s role becomes her account’s', async () => {
  const nurse = await subscriber(server);
  await put(nurse, changeOf('profile', {id: 'profile', role: 'crna'}));
  assert.equal((await nurse.get('/account')).body.role, 'crna');
});

test('deleting her account removes her records', async () => {
  const nurse = await subscriber(server);
  await put(nurse, ceChange('one'));
  await nurse.delete('/account');
  assert.equal((await server.pool.query('SELECT FROM synced_records WHERE user_id = $1', [nurse.id])).rowCount, 0);
});

test('sync needs a token', async () => {
  assert.equal((await server.get('/sync')).status, 401);
  assert.equal((await put(server, ceChange('one'))).status, 401);
});

test('sync needs a subscription', async () => {
  const nurse = await server.signIn();
  await grantAccess(server, nurse.id, {tier: 'free', status: 'expired'});
  assert.equal((await nurse.get('/sync')).status, 403);
  assert.equal((await put(nurse, ceChange('one'))).status, 403);
});
