import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../test/server/assertRefused.js';
import {joinAsSeller} from '../test/server/community.js';
import {dumpTables} from '../test/server/database.js';
import {SAMPLE_CALLS, send, startWholeServer} from '../test/server/everyRoute.js';
import {PRIVATE_TEXT} from '../test/server/sampleCalls/parts.js';

const OPEN_ROUTES = [
  'HEAD /ping',
  'GET /health',
  'GET /health-topics',
  'POST /telemetry',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /delete-account',
  'POST /delete-account',
  'POST /billing/purchases',
  'POST /billing/notifications/apple',
  'POST /billing/notifications/google',
];
const WRONG_VALUES = [null, true, -1, 0.5, 2 ** 31, 1e300, '', 'a\0b', '__proto__', 'x'.repeat(5000), [1, 2], {a: 1}];
const OVERSIZED = Buffer.alloc(6_000_000, ' ');

const server = await startWholeServer();
after(server.stop);

/** Copies of `value`, each with one wrong value in its own place or in that of something inside it. */
function spoil(value) {
  const isList = Array.isArray(value);
  const inside = typeof value === 'object' ? Object.entries(isList ? value.slice(0, 1) : value) : [];
  const withChild = (key, child) => (isList ? [child] : {...value, [key]: child});
  return [...WRONG_VALUES, ...inside.flatMap(([key, child]) => spoil(child).map((wrong) => withChild(key, wrong)))];
}

function spoilCall(call) {
  const parts = ['id', 'query', 'body', 'form'].filter((part) => call[part]);
  const takesBody = !/^(GET|HEAD)/.test(call.route);
  return [
    {...call, query: {cursor: [1, 2]}, file: takesBody ? '{"cut short' : undefined},
    {...call, headers: {'content-type': 'text/plain'}},
    ...parts.flatMap((part) => spoil(call[part]).map((wrong) => ({...call, [part]: wrong}))),
  ];
}

async function rowsOf({id}) {
  const rows = Object.values(JSON.parse(await dumpTables(server.pool))).flat();
  return rows.map((row) => JSON.stringify(row)).filter((row) => row.includes(id));
}

async function assertNeitherShowsNorChanges(client, {nurse, call}) {
  const before = await rowsOf(nurse);
  const reply = await send(client, call);
  const now = await rowsOf(nurse);
  const secrets = [PRIVATE_TEXT, nurse.email, ...(call.privateIds ?? [])];
  const shown = secrets.filter((secret) => JSON.stringify(reply.body).includes(secret));
  assert.ok(reply.status < 500);
  assert.deepEqual({shown, changed: before.filter((row) => !now.includes(row))}, {shown: [], changed: []});
}

test('every route has a sample call', () => {
  assert.deepEqual(server.routes.toSorted(), Object.keys(SAMPLE_CALLS).sort());
});

for (const route of server.routes) {
  test(`${route} takes its sample call`, async () => {
    const {nurse, call} = await server.prepare(route);
    const {status, body} = await send(nurse, call);
    assert.ok(status < 300, body.message);
  });

  if (OPEN_ROUTES.includes(route)) {
    test(`${route} with no token neither shows nor changes what is hers`, async () => {
      await assertNeitherShowsNorChanges(server, await server.prepare(route));
    });
  } else {
    test(`${route} needs a token`, async () => {
      const {call} = await server.prepare(route);
      assertRefused(await send(server, call), 401, 'notSignedIn');
    });
  }

  test(`${route} with another's token neither shows nor changes what is hers`, async () => {
    await assertNeitherShowsNorChanges(await joinAsSeller(server), await server.prepare(route));
  });

  test(`${route} doesn't fail on a wrong type anywhere in the call`, async () => {
    const {nurse, call} = await server.prepare(route);
    for (const spoiled of spoilCall(call)) {
      // A 429 would keep the call from the code under test.
      await server.pool.query('DELETE FROM rate_limits');
      assert.ok((await send(nurse, spoiled)).status < 500, JSON.stringify({...spoiled, file: undefined}));
    }
  });

  test(`${route} refuses an oversized body, if it reads one`, async () => {
    const {nurse, call} = await server.prepare(route);
    const {status} = await send(nurse, {...call, file: OVERSIZED});
    assert.ok(call.body || call.form || call.file ? status === 413 : status < 300, `It answered ${status}`);
  });
}
