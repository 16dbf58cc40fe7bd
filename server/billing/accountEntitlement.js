import {longestLasting} from '../../common/entitlement.js';

/** Each store account comes with a trial of its own, but only the first counts for a Penlight account. */
export function withoutLaterTrials(purchases) {
  const firstTrialEnd = Math.min(...purchases.map(({trialEnd}) => trialEnd ?? Infinity));
  return purchases.filter(({tier, trialEnd}) => tier !== 'trial' || trialEnd === firstTrialEnd);
}

/**
 * What a phone is told, given the account's purchases and the one that the phone has `shown` proof of, if any.
 * A purchase always unlocks the phone that holds it. `phoneOnly` says why it does nothing for the account.
 */
export function describeEntitlement({userId = null, owned, shown}) {
  const counted = withoutLaterTrials(owned);
  const best = longestLasting([...counted, shown].filter(Boolean));
  if (!best) {
    return null;
  }
  const {store, tier, status, periodEnd, accessUntil} = best;
  const whyNotCounted = best.userId === userId ? 'secondTrial' : 'anotherOwner';
  return {
    userId,
    store,
    tier,
    status,
    periodEnd,
    accessUntil,
    trialUsed: [...owned, best].some(({trialEnd}) => trialEnd !== undefined),
    isFromAccount: best.id !== shown?.id,
    phoneOnly: userId && !counted.includes(best) ? whyNotCounted : null,
  };
}
