import {toEntitlement} from '../fakeSubscription.js';

/** The server's side of dev/fakeBilling.js. Unlike a real store, it believes whatever a phone says that it bought. */
export function devStore() {
  const subscriptions = new Map();

  async function idFromProof(proof) {
    const subscription = JSON.parse(proof);
    subscriptions.set(subscription.id, subscription);
    return subscription.id;
  }

  async function readPurchase(id) {
    if (!subscriptions.has(id)) {
      return null;
    }
    const {tier, status, periodEnd, accessUntil} = toEntitlement(subscriptions.get(id), Date.now());
    return {status, isTrial: tier === 'trial', periodEnd, accessUntil};
  }

  return {services: {stores: {dev: () => ({idFromProof, readPurchase})}}};
}
