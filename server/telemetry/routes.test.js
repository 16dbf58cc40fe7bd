import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ERROR_CODES, EVENTS, MAX_EVENTS} from '../../common/telemetry.js';
import {assertRefused} from '../../test/server/assertRefused.js';
import {startServer} from '../../test/server/server.js';

const EVENT = {event: EVENTS[0], tier: 'free', screen: 'Home'};

const server = await startServer();
after(server.stop);
beforeEach(() => server.pool.query('DELETE FROM telemetry_counts'));

function send(...events) {
  return server.post('/telemetry', {events});
}

async function storedCounts() {
  const sql = 'SELECT screen, error_code, count::integer FROM telemetry_counts ORDER BY count';
  return (await server.pool.query(sql)).rows;
}

test('like events add up to one count', async () => {
  await Promise.all([send(EVENT, EVENT), send(EVENT, {...EVENT, screen: undefined, errorCode: ERROR_CODES[0]})]);
  assert.deepEqual(await storedCounts(), [
    {screen: '', error_code: ERROR_CODES[0], count: 1},
    {screen: 'Home', error_code: '', count: 3},
  ]);
});

test('free text is refused under every key', async () => {
  for (const key of ['event', 'tier', 'screen', 'errorCode', 'message']) {
    assertRefused(await send({...EVENT, [key]: 'Test Patient'}), 400, 'badRequest', new RegExp(key));
  }
});

test('one bad event keeps its whole batch out', async () => {
  await send(EVENT, {...EVENT, room: '12'});
  assert.deepEqual(await storedCounts(), []);
});

test('a batch past the limit is refused', async () => {
  assertRefused(await send(...Array(MAX_EVENTS + 1).fill(EVENT)), 400, 'badRequest', /^events: Too big/);
});
