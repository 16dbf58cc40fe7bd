import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration.js';
import {longestLasting} from '../../common/entitlement.js';
import {fetchAccountEntitlement, sendPurchase} from './billingApi.js';

dayjs.extend(duration);

const PERIODS = {annual: 'year', monthly: 'month'};

function toPlan({id, price, trialPeriod}) {
  return {id, period: PERIODS[id], price, trialDays: Math.floor(dayjs.duration(trialPeriod ?? 0).asDays())};
}

/**
 * The Billing interface, on a store's native module and our server. A call rejects if either of them fails.
 * `buyer` is {api, userId, known}: the API, her account if she is signed in, and her last known entitlement.
 */
export function createBilling(storeName, store) {
  async function confirm(buyer, {id, proof}) {
    const entitlement = await sendPurchase(buyer, storeName, proof);
    if (!entitlement) {
      return null;
    }
    // The store keeps offering a purchase until it is finished, so that waits for the server to have it.
    await store.finish(id);
    return {...entitlement, purchaseId: id, proof};
  }

  async function confirmAll(buyer, listed) {
    // Google Play stops listing a refunded purchase, so the last one is asked about until another is listed.
    const remembered = buyer.known?.proof ? [{id: buyer.known.purchaseId, proof: buyer.known.proof}] : [];
    const purchases = listed.length > 0 ? listed : remembered;
    const entitlements = await Promise.all(purchases.map((purchase) => confirm(buyer, purchase)));
    return longestLasting(entitlements.filter(Boolean)) ?? fetchAccountEntitlement(buyer);
  }

  return {
    /** A list of {id, period: 'month' | 'year', price, trialDays}. `trialDays` is 0 once she has had her trial. */
    async getPlans({known}) {
      const offered = await store.getPlans();
      // The App Store gives its trial whatever we ask for, and the offer has to say what will happen.
      const withheld = storeName === 'google' && known?.trialUsed && {trialPeriod: null};
      return Object.keys(PERIODS)
        .flatMap((id) => offered.filter((plan) => plan.id === id))
        .map((plan) => toPlan({...plan, ...withheld}));
    },

    /** {outcome: 'success', entitlement}, or the outcome 'cancelled', 'pending' or, if paid for, 'unconfirmed'. */
    async purchase(planId, buyer) {
      const {outcome, purchase} = await store.purchase(planId, buyer.userId, !buyer.known?.trialUsed);
      if (outcome !== 'success') {
        return {outcome};
      }
      const entitlement = await confirm(buyer, purchase).catch(() => null);
      return entitlement ? {outcome, entitlement} : {outcome: 'unconfirmed'};
    },

    /** As getEntitlement, but the store may ask her to sign in, so call it only on a tap. */
    restore: async (buyer) => confirmAll(buyer, await store.restore()),

    /** {tier, status, periodEnd, accessUntil, trialUsed, …}, or null if neither the store nor her account has one. */
    getEntitlement: async (buyer) => confirmAll(buyer, await store.getPurchases().catch(() => [])),
  };
}
