import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '../common/time.js';
import {startServer} from '../test/server/server.js';
import {sweepExpired} from './sweepExpired.js';

const TABLES = ['sign_in_codes', 'passkey_challenges', 'sessions', 'rate_limits'];

async function tablesWithRowsAfter(context, waitMs) {
  const server = await startServer({settings: {PASSKEY_ORIGIN: 'https://penlight.example'}});
  context.after(server.stop);
  const {email} = await server.signIn();
  await server.post('/auth/code/request', {email});
  await server.post('/auth/passkey/options');
  server.clock.advance(waitMs);
  await sweepExpired(server.services);
  const results = await Promise.all(TABLES.map((table) => server.pool.query(`SELECT FROM ${table}`)));
  return TABLES.filter((_table, index) => results[index].rowCount > 0);
}

test('the sweep keeps live rows', async (context) => {
  assert.deepEqual(await tablesWithRowsAfter(context, 0), TABLES);
});

test('the sweep removes expired rows', async (context) => {
  assert.deepEqual(await tablesWithRowsAfter(context, 180 * DAY_MS), []);
});
