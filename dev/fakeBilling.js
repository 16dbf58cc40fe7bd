import {v4 as uuid} from 'uuid';
import {TRIAL_DAYS} from '../common/entitlement.js';
import {DAY_MS} from '../common/time.js';
import {fetchAccountEntitlement, sendPurchase} from '../src/billing/billingApi.js';
import {toEntitlement} from './fakeSubscription.js';

const STORAGE_KEY = 'fakeBilling/subscription';

const PLANS = [
  {id: 'annual', period: 'year', price: '$39.99'},
  {id: 'monthly', period: 'month', price: '$4.99'},
];

/** Null when there is no dev server to ask, so that the offline preview can still subscribe. */
function askDevServer(buyer, subscription) {
  const asking = subscription
    ? sendPurchase(buyer, 'dev', JSON.stringify(subscription))
    : fetchAccountEntitlement(buyer);
  return asking.catch(() => null);
}

/** The Billing interface on a store that charges nobody. Unless scripted, a purchase succeeds and then renews. */
export function createFakeBilling({clock, storage}) {
  const outcomes = [];
  let connection = 'online';
  let pendingPlanId = null;

  async function reachStore() {
    if (connection === 'offline') {
      throw new Error('The store is unreachable');
    }
    if (connection === 'stalled') {
      await new Promise(() => {});
    }
  }

  async function readSubscription() {
    const texts = await storage.getMany([STORAGE_KEY]);
    return JSON.parse(texts[STORAGE_KEY]);
  }

  function writeSubscription(subscription) {
    return storage.setMany({[STORAGE_KEY]: JSON.stringify(subscription)});
  }

  async function getPlans(buyer) {
    await reachStore();
    const trialDays = buyer?.known?.trialUsed || (await readSubscription()) ? 0 : TRIAL_DAYS;
    return PLANS.map((plan) => ({...plan, trialDays}));
  }

  async function getEntitlement(buyer) {
    await reachStore();
    const subscription = await readSubscription();
    const fromServer = buyer?.userId && (await askDevServer(buyer, subscription));
    return fromServer ?? (subscription && toEntitlement(subscription, clock.now()));
  }

  async function subscribe(planId, buyer) {
    const {period, trialDays} = (await getPlans(buyer)).find((plan) => plan.id === planId);
    await writeSubscription({id: uuid(), period, firstChargeAt: clock.now() + trialDays * DAY_MS});
  }

  async function purchase(planId, buyer) {
    await reachStore();
    const outcome = outcomes.shift() ?? 'success';
    switch (outcome) {
      case 'success':
        await subscribe(planId, buyer);
        return {outcome, entitlement: await getEntitlement(buyer)};
      case 'pending':
        pendingPlanId = planId;
        return {outcome};
      case 'cancelled':
        return {outcome};
      default:
        throw new Error('The store refused the purchase');
    }
  }

  return {
    getPlans,
    purchase,
    restore: getEntitlement,
    getEntitlement,
    onChange: () => () => {},

    /** Sets how the next purchases end: 'success', 'cancelled', 'pending' or 'failure'. */
    script(...nextOutcomes) {
      outcomes.push(...nextOutcomes);
    },
    /** 'online', 'offline', or 'stalled' for a store that never answers. */
    setConnection(state) {
      connection = state;
    },
    approvePending: () => subscribe(pendingPlanId),
    cancelSubscription: async () => writeSubscription({...(await readSubscription()), canceledAt: clock.now()}),
  };
}
