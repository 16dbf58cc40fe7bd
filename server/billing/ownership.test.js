import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY_MS} from '../../common/time.js';
import {startServerWithStores} from '../../test/stores/serverWithStores.js';

const {server, apple, google, show, entitlementOf, notify, paidCall} = await startServerWithStores();
after(server.stop);

function twoNurses() {
  return Promise.all([server.signIn(), server.signIn()]);
}

async function startSecondTrial() {
  const nurse = await server.signIn();
  const first = google.sell({isTrial: true});
  server.clock.advance(20 * DAY_MS);
  first.expire();
  await show(nurse, first);
  const second = apple.sell({isTrial: true});
  return {nurse, second, entitlement: await show(nurse, second)};
}

test('an account with no purchase has no entitlement', async () => {
  assert.equal(await entitlementOf(await server.signIn()), null);
});

test('a paid call without a purchase gets 403', async () => {
  assert.equal(await paidCall(await server.signIn()), 403);
});

test('a purchase is verified without an account', async () => {
  const {userId, tier, phoneOnly} = await show(server, apple.sell());
  assert.deepEqual({userId, tier, phoneOnly}, {userId: null, tier: 'pro', phoneOnly: null});
});

test('a purchase made without an account is claimed when she signs in', async () => {
  const purchase = apple.sell();
  await show(server, purchase);
  const nurse = await server.signIn();
  await show(nurse, purchase);
  assert.equal(await paidCall(nurse), 200);
});

test("her second phone gets the account's entitlement", async () => {
  const nurse = await server.signIn();
  const entitlement = await show(nurse, google.sell());
  assert.deepEqual(await entitlementOf(await server.signIn(nurse.email)), {...entitlement, isFromAccount: true});
});

test("an ended purchase on this phone does not hide the account's current one", async () => {
  const nurse = await server.signIn();
  await show(nurse, google.sell());
  const ended = apple.sell();
  ended.expire();
  assert.equal((await show(nurse, ended)).status, 'active');
});

test('of two accounts that claim a purchase at once, one gets it', async () => {
  const nurses = await twoNurses();
  const purchase = google.sell();
  await Promise.all(nurses.map((nurse) => show(nurse, purchase)));
  assert.deepEqual((await Promise.all(nurses.map(paidCall))).sort(), [200, 403]);
});

test("another account's purchase unlocks only the phone that holds it", async () => {
  const [owner, other] = await twoNurses();
  const {userId, tier, phoneOnly} = await show(other, apple.sell({accountId: owner.id}));
  assert.deepEqual({userId, tier, phoneOnly}, {userId: other.id, tier: 'pro', phoneOnly: 'anotherOwner'});
  assert.equal(await paidCall(other), 403);
});

test('signing out does not take the purchase from her account', async () => {
  const nurse = await server.signIn();
  const purchase = google.sell();
  await show(nurse, purchase);
  await show(server, purchase);
  assert.equal(await paidCall(nurse), 200);
});

test('a subscription that another account pays for again moves to that account', async () => {
  const [first, second] = await twoNurses();
  const purchase = apple.sell({accountId: first.id});
  await show(first, purchase);
  purchase.change({appAccountToken: second.id});
  await show(second, purchase);
  assert.deepEqual([await paidCall(first), await paidCall(second)], [403, 200]);
});

test("a deleted account's purchase can be restored to a new one", async () => {
  const [deleted, fresh] = await twoNurses();
  const purchase = apple.sell({accountId: deleted.id});
  await show(deleted, purchase);
  await deleted.delete('/account');
  await show(fresh, purchase);
  assert.equal(await paidCall(fresh), 200);
});

test('a second trial unlocks only the phone that holds it', async () => {
  const {nurse, entitlement} = await startSecondTrial();
  assert.deepEqual([entitlement.tier, entitlement.phoneOnly], ['trial', 'secondTrial']);
  assert.equal(await paidCall(nurse), 403);
});

test('a second trial counts for the account from its first payment', async () => {
  const {nurse, second} = await startSecondTrial();
  second.renew();
  await notify(second.notification());
  assert.equal(await paidCall(nurse), 200);
});
