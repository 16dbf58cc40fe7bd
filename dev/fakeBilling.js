import dayjs from 'dayjs';
import {TRIAL_DAYS} from '../common/entitlement.js';
import {DAY_MS} from '../common/time.js';

const STORAGE_KEY = 'fakeBilling/subscription';

const PLANS = [
  {id: 'annual', period: 'year', price: '$39.99'},
  {id: 'monthly', period: 'month', price: '$4.99'},
];

function periodEndAfter(time, {period, firstChargeAt}) {
  let periodEnd = firstChargeAt;
  while (periodEnd <= time) {
    periodEnd = dayjs(periodEnd).add(1, period).valueOf();
  }
  return periodEnd;
}

function toEntitlement(subscription, now) {
  const {firstChargeAt, canceledAt} = subscription;
  const periodEnd = periodEndAfter(canceledAt ?? now, subscription);
  const tier = now < firstChargeAt ? 'trial' : 'pro';
  const entitlement = {tier, periodEnd, accessUntil: periodEnd, trialUsed: true};

  if (!canceledAt) {
    return {...entitlement, status: tier === 'trial' ? 'trialing' : 'active'};
  }
  return now < periodEnd ? {...entitlement, status: 'canceled'} : {...entitlement, tier: 'free', status: 'expired'};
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

  async function getPlans() {
    await reachStore();
    const trialDays = (await readSubscription()) ? 0 : TRIAL_DAYS;
    return PLANS.map((plan) => ({...plan, trialDays}));
  }

  async function getEntitlement() {
    await reachStore();
    const subscription = await readSubscription();
    return subscription && toEntitlement(subscription, clock.now());
  }

  async function subscribe(planId) {
    const {period, trialDays} = (await getPlans()).find((plan) => plan.id === planId);
    await writeSubscription({period, firstChargeAt: clock.now() + trialDays * DAY_MS});
  }

  async function purchase(planId) {
    await reachStore();
    const outcome = outcomes.shift() ?? 'success';
    switch (outcome) {
      case 'success':
        await subscribe(planId);
        return {outcome, entitlement: await getEntitlement()};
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
