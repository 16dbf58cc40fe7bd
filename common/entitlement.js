import {DAY_MS} from './time.js';

export const TRIAL_DAYS = 14;
export const GRACE_MS = 3 * DAY_MS;

const PAID_TIERS = ['trial', 'pro'];

/** When an entitlement stops opening the paid tools, unless the store says otherwise before then. */
export function accessEndsAt({status, periodEnd, accessUntil}) {
  switch (status) {
    // These renew by themselves, and a phone with no signal can't hear that they did.
    // Even a failed payment would leave her the grace period, so silence costs her no more than that.
    case 'trialing':
    case 'active':
      return periodEnd + GRACE_MS;
    // The store's own date already counts the grace period.
    case 'past_due':
      return accessUntil ?? periodEnd + GRACE_MS;
    case 'canceled':
      return periodEnd;
    default:
      return 0;
  }
}

/** Whether the paid tools are open. `entitlement` is missing for someone who has never subscribed. */
export function hasAccess(entitlement, now) {
  return PAID_TIERS.includes(entitlement?.tier) && now < accessEndsAt(entitlement);
}

/** The one that gives access for longest or, among ended ones, ended last. Undefined for an empty list. */
export function longestLasting(entitlements) {
  return [...entitlements].sort((a, b) => accessEndsAt(b) - accessEndsAt(a) || b.periodEnd - a.periodEnd)[0];
}
