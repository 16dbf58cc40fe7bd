import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE_MS} from '../../common/time.js';
import {startServer} from '../../test/server/server.js';
import {createLimit} from './rateLimit.js';

const server = await startServer();
after(server.stop);

function oncePerMinute(name) {
  return createLimit(server.services, {name, max: 1, windowMs: MINUTE_MS});
}

/** How many callers the server takes two forwarded addresses for. */
async function countCallers(context, settings) {
  const fresh = await startServer({settings});
  context.after(fresh.stop);
  await fresh.post('/telemetry', {}, {'x-forwarded-for': '192.0.2.1'});
  await fresh.post('/telemetry', {}, {'x-forwarded-for': '192.0.2.2'});
  return (await fresh.pool.query('SELECT FROM rate_limits')).rowCount;
}

test('a call past the limit is told how long to wait', async () => {
  const count = oncePerMinute('wait');
  await count('nurse');
  await assert.rejects(count('nurse'), {status: 429, message: /Try again in 1 min/});
});

test("one caller's calls don't count against another", async () => {
  const count = oncePerMinute('apart');
  await count('nurse');
  await assert.doesNotReject(count('colleague'));
});

test('a forwarded address is ignored by default', async (context) => {
  assert.equal(await countCallers(context, {}), 1);
});

test('a forwarded address is the caller behind a trusted proxy', async (context) => {
  assert.equal(await countCallers(context, {TRUSTED_PROXIES: '1'}), 2);
});
