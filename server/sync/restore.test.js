import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE_MS} from '../../common/time.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {startServer} from '../../test/server/server.js';
import {ceChange} from '../../test/server/syncChanges.js';

const TABLES = ['synced_records', 'given_revisions'];

const server = await startServer();
after(server.stop);

const put = (nurse, ...changes) => nurse.put('/sync', {changes});
const page = async (nurse, cursor = 0) => (await nurse.get(`/sync?cursor=${cursor}`)).body;
const forEachTable = (sql) => server.pool.query(TABLES.map(sql).join(';'));

/** Her phone has seen two records that the restored backup lacks. */
async function restoredAccount() {
  const nurse = await subscriber(server);
  await put(nurse, ceChange('kept'));
  const {cursor: backupCursor} = await page(nurse);
  await forEachTable((table) => `CREATE TABLE old_${table} AS TABLE ${table}`);
  await put(nurse, ceChange('lost'), ceChange('lost-too'));
  const {cursor} = await page(nurse);
  await forEachTable((table) => `TRUNCATE ${table}; INSERT INTO ${table} TABLE old_${table}; DROP TABLE old_${table}`);
  server.clock.advance(MINUTE_MS);
  return {nurse, backupCursor, cursor};
}

test('a phone that is ahead of a restored backup still gets new edits', async () => {
  const {nurse, cursor} = await restoredAccount();
  const {body} = await put(nurse, ceChange('new'));
  assert.deepEqual((await page(nurse, cursor)).records, body.records);
});

test('a phone is told where the loss begins, even after another phone has written', async () => {
  const {nurse, backupCursor, cursor} = await restoredAccount();
  await put(nurse, ceChange('one'), ceChange('two'), ceChange('three'));
  assert.equal((await page(nurse, cursor)).lostAfter, backupCursor);
});

test('a phone is told of a loss only once', async () => {
  const {nurse, cursor} = await restoredAccount();
  const told = await page(nurse, cursor);
  assert.equal((await page(nurse, told.cursor)).lostAfter, undefined);
});

test('a cursor whose record has since been edited is no loss', async () => {
  const nurse = await subscriber(server);
  const change = ceChange('one');
  await put(nurse, change);
  const {cursor} = await page(nurse);
  const {body} = await put(nurse, {...change, revision: cursor, editCount: 2});
  assert.deepEqual(await page(nurse, cursor), {records: body.records, cursor: cursor + 1, hasMore: false});
});
