import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {DAY_MS, SECOND_MS} from '../../common/time.js';
import {startServerWithStores} from '../../test/stores/serverWithStores.js';

const {server, apple, google, internet, show, entitlementOf, notify, paidCall, recheck} = await startServerWithStores();
after(server.stop);

function failLookups(context) {
  const {answer} = internet;
  context.mock.method(internet, 'answer', async (request) =>
    request.url.includes('/subscriptions') ? new Response(null, {status: 500}) : answer(request),
  );
}

/** Resolves, once the store has answered the next lookup, to a function that lets the answer through. */
function holdNextAnswer(context) {
  const {answer} = internet;
  return new Promise((onHeld) => {
    async function answerSlowly(request) {
      const response = await answer(request);
      await new Promise(onHeld);
      return response;
    }
    context.mock.method(internet, 'answer', answerSlowly, {times: 1});
  });
}

for (const [name, store] of Object.entries({'the App Store': apple, 'Google Play': google})) {
  describe(name, () => {
    async function subscribe(options) {
      const nurse = await server.signIn();
      const purchase = store.sell(options);
      return {nurse, purchase, entitlement: await show(nurse, purchase)};
    }

    async function assertAccessEndsAt(nurse, time) {
      server.clock.set(time - 1);
      assert.equal(await paidCall(nurse), 200);
      server.clock.set(time);
      assert.equal(await paidCall(nurse), 403);
    }

    test('a trial lasts 14 days', async () => {
      const {nurse, purchase, entitlement} = await subscribe({isTrial: true});
      const periodEnd = server.clock.now() + 14 * DAY_MS;
      assert.deepEqual(entitlement, {
        userId: nurse.id,
        store: purchase.receipt.store,
        tier: 'trial',
        status: 'trialing',
        periodEnd,
        accessUntil: periodEnd,
        trialUsed: true,
        isFromAccount: false,
        phoneOnly: null,
      });
    });

    test('a trial that renews becomes a paid plan, and stays used', async () => {
      const {nurse, purchase} = await subscribe({isTrial: true});
      purchase.renew();
      await notify(purchase.notification());
      const {tier, status, trialUsed} = await entitlementOf(nurse);
      assert.deepEqual({tier, status, trialUsed}, {tier: 'pro', status: 'active', trialUsed: true});
    });

    test('a canceled plan keeps access until its period ends', async () => {
      const {nurse, purchase, entitlement} = await subscribe();
      purchase.cancel();
      await notify(purchase.notification());
      await assertAccessEndsAt(nurse, entitlement.periodEnd);
    });

    test('a failed payment keeps access for 3 days', async () => {
      const {nurse, purchase, entitlement} = await subscribe();
      purchase.failPayment();
      await notify(purchase.notification());
      await assertAccessEndsAt(nurse, entitlement.periodEnd + 3 * DAY_MS);
    });

    test('a payment that the store retries outside the grace period gives no extra days', async () => {
      const {nurse, purchase, entitlement} = await subscribe();
      purchase.hold();
      await notify(purchase.notification());
      await assertAccessEndsAt(nurse, entitlement.periodEnd);
    });

    test('a refund ends access at once', async () => {
      const {nurse, purchase} = await subscribe();
      purchase.refund();
      await notify(purchase.notification());
      assert.equal(await paidCall(nurse), 403);
    });

    test('a proof from before a refund gives no access', async () => {
      const purchase = store.sell();
      purchase.refund();
      assert.equal((await show(server, purchase)).tier, 'free');
    });

    test('a repeated notification adds no time', async () => {
      const {nurse, purchase, entitlement} = await subscribe();
      purchase.renew();
      const renewal = purchase.notification();
      assert.deepEqual(await Promise.all([renewal, renewal, renewal].map(notify)), [204, 204, 204]);
      assert.equal((await entitlementOf(nurse)).periodEnd, entitlement.periodEnd + 30 * DAY_MS);
    });

    test('a late notification does not undo a refund', async () => {
      const {nurse, purchase} = await subscribe();
      const late = purchase.notification();
      purchase.refund();
      await notify(purchase.notification());
      await notify(late);
      assert.equal(await paidCall(nurse), 403);
    });

    test("the store's slow answer does not replace its newer one", async (context) => {
      const {nurse, purchase} = await subscribe();
      const held = holdNextAnswer(context);
      const showing = show(nurse, purchase);
      const letThrough = await held;
      server.clock.advance(SECOND_MS);
      purchase.refund();
      await notify(purchase.notification());
      letThrough();
      assert.equal((await showing).status, 'expired');
    });

    test('a renewal is found even if its notification is lost', async () => {
      const {nurse, purchase} = await subscribe();
      purchase.renew();
      server.clock.advance(30 * DAY_MS);
      await recheck();
      server.clock.advance(10 * DAY_MS);
      assert.equal(await paidCall(nurse), 200);
    });

    test('a purchase reaches her account even if her phone never sends it', async () => {
      const nurse = await server.signIn();
      await notify(store.sell({accountId: nurse.id}).notification());
      assert.equal(await paidCall(nurse), 200);
    });

    test('a test notification is accepted', async () => {
      assert.equal(await notify(store.testNotification()), 204);
    });

    test('a store that is down is not taken for a refusal', async (context) => {
      failLookups(context);
      const {status, body} = await server.post('/billing/purchases', store.sell().receipt);
      assert.deepEqual([status, body.error], [503, 'storeUnavailable']);
    });

    test("a notification that can't be checked is left for the store to send again", async (context) => {
      failLookups(context);
      assert.equal(await notify(store.sell().notification()), 503);
    });

    test('a failed lookup is logged without the proof', async (context) => {
      failLookups(context);
      const {receipt} = store.sell();
      await server.post('/billing/purchases', receipt);
      assert.match(server.logs.join(), /store lookup failed/);
      assert.ok(!server.logs.join().includes(receipt.proof));
    });
  });
}
