import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startServerWithStores} from '../../test/stores/serverWithStores.js';
import {createKey} from '../../test/stores/signing.js';
import {RETRY_MS} from './checkPurchase.js';

const {server, google, show, notify, paidCall, recheck} = await startServerWithStores();
after(server.stop);

async function assertRefused(receipt) {
  const {status, body} = await server.post('/billing/purchases', receipt);
  assert.deepEqual([status, body.error], [400, 'purchaseRefused']);
}

test('a trial is acknowledged, once', async () => {
  const purchase = google.sell({isTrial: true});
  await show(server, purchase);
  await show(server, purchase);
  assert.equal(purchase.countAcknowledgements(), 1);
});

test('a failed acknowledgement does not hold up her access', async () => {
  assert.equal((await show(server, google.sell({acknowledgementsToFail: 1}))).tier, 'pro');
});

test('a failed acknowledgement is tried until it succeeds', async () => {
  const purchase = google.sell({acknowledgementsToFail: 2});
  await show(server, purchase);
  for (const expected of [false, true]) {
    server.clock.advance(RETRY_MS);
    await recheck();
    assert.equal(purchase.isAcknowledged(), expected);
  }
});

test('two copies of the server do not retry the same purchase', async () => {
  const purchase = google.sell({acknowledgementsToFail: 9});
  await show(server, purchase);
  server.clock.advance(RETRY_MS);
  await Promise.all([recheck(), recheck()]);
  assert.equal(purchase.countAcknowledgements(), 2);
});

test('a pending purchase is neither granted nor acknowledged', async () => {
  const purchase = google.sell({state: 'PENDING'});
  await assertRefused(purchase.receipt);
  assert.equal(purchase.countAcknowledgements(), 0);
});

test('a token that Google does not know is refused', () => assertRefused({store: 'google', proof: 'paid'}));

test('another product is refused', () => assertRefused(google.sell({productId: 'other'}).receipt));

test('a change of plan stays with her account', async () => {
  const nurse = await server.signIn();
  const monthly = google.sell();
  await show(nurse, monthly);
  await notify(google.sell({linkedPurchaseToken: monthly.receipt.proof}).notification());
  assert.equal(await paidCall(nurse), 200);
});

test('a change of plan retires the old token', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const monthly = google.sell();
  await show(first, monthly);
  await show(second, google.sell({accountId: second.id, linkedPurchaseToken: monthly.receipt.proof}));
  assert.equal(await paidCall(first), 403);
});

test('an old token that arrives after its replacement gives no access', async () => {
  const monthly = google.sell();
  await show(server, google.sell({linkedPurchaseToken: monthly.receipt.proof}));
  assert.equal((await show(server, monthly)).status, 'expired');
});

test('subscribing again inside Google Play reaches her account', async () => {
  const nurse = await server.signIn();
  const outOfAppPurchaseContext = {expiredExternalAccountIdentifiers: {obfuscatedExternalAccountId: nurse.id}};
  await notify(google.sell({outOfAppPurchaseContext}).notification());
  assert.equal(await paidCall(nurse), 200);
});

for (const [name, sender] of Object.entries({
  'that Google did not sign': {key: createKey('rsa')},
  'from another service account': {email: 'other@example.com'},
  'from an unverified address': {email_verified: false},
  'meant for another server': {aud: 'https://other.example'},
})) {
  test(`a push ${name} is refused`, async () => {
    assert.equal(await notify(google.sell().notification(sender)), 400);
  });
}

test('a push with no token is refused', async () => {
  assert.equal(await notify({...google.sell().notification(), headers: {}}), 400);
});

test('a key that Google refuses is not blamed on her purchase', async (context) => {
  const misconfigured = await startServerWithStores({GOOGLE_PRIVATE_KEY: createKey('rsa')});
  context.after(misconfigured.server.stop);
  const {body} = await misconfigured.server.post('/billing/purchases', misconfigured.google.sell().receipt);
  assert.equal(body.error, 'storeUnavailable');
});
