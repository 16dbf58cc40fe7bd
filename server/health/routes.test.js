import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {dropDatabase} from '../../dev/server/databases.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

test('the health check passes while the database answers', async () => {
  const {status, body} = await server.get('/health');
  assert.deepEqual([status, body], [200, {status: 'ok'}]);
});

test('the health check fails once the database is gone', async (context) => {
  const stranded = await startServer();
  context.after(stranded.stop);
  await stranded.get('/health');
  await dropDatabase(stranded.databaseUrl);
  const {status, body} = await stranded.get('/health');
  assert.deepEqual([status, body.error], [503, 'databaseDown']);
});

test('a ping gets the 204 that NetInfo looks for', async () => {
  assert.equal((await server.head('/ping')).status, 204);
});
