import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {startServer} from '../../test/server/server.js';
import {PURCHASE_LIMIT} from './routes.js';

// As `npm start` builds it, with no store settings.
const server = await startServer();
after(server.stop);

for (const [store, setting] of Object.entries({apple: /APPLE_PRIVATE_KEY/, google: /GOOGLE_PRIVATE_KEY/})) {
  test(`without its settings, ${store} answers 503 and names them`, async () => {
    const {status, body} = await server.post('/billing/purchases', {store, proof: 'proof'});
    assert.equal(status, 503);
    assert.match(body.message, setting);
  });
}

for (const [name, sent, cause] of [
  ['the dev store', {store: 'dev', proof: '{}'}, /^store/],
  ['a missing proof', {store: 'apple'}, /^proof/],
  ["the phone's own word", {store: 'apple', proof: 'proof', tier: 'pro'}, /tier/],
]) {
  test(`${name} gets a 400 that names the cause`, async () => {
    const {status, body} = await server.post('/billing/purchases', sent);
    assert.equal(status, 400);
    assert.match(body.message, cause);
  });
}

test('an oversized proof gets 413', async () => {
  assert.equal((await server.post('/billing/purchases', {store: 'apple', proof: 'x'.repeat(40_000)})).status, 413);
});

test("an account's entitlement needs a session", async () => {
  assert.equal((await server.get('/billing/entitlement')).status, 401);
});

test('too many purchases from one address get 429', async () => {
  await server.post('/billing/purchases', {});
  await server.pool.query('UPDATE rate_limits SET points = $1', [PURCHASE_LIMIT.max]);
  assert.equal((await server.post('/billing/purchases', {})).status, 429);
});

test("a store whose certificate can't be read answers 503 and names its settings", async (context) => {
  const names = ['APP_ID', 'ISSUER_ID', 'KEY_ID', 'PRIVATE_KEY', 'ROOT_CERTIFICATE'];
  const settings = Object.fromEntries(names.map((name) => [`APPLE_${name}`, '1']));
  const misconfigured = await startServer({settings});
  context.after(misconfigured.stop);
  const reply = await misconfigured.post('/billing/purchases', {store: 'apple', proof: 'proof'});
  assertRefused(reply, 503, 'notConfigured', /APPLE_ROOT_CERTIFICATE/);
});
