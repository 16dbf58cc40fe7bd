import {TurboModuleRegistry} from 'react-native';

function nativeBilling() {
  return TurboModuleRegistry.getEnforcing('PenlightBilling');
}

/** The Billing interface, on the App Store or Google Play. Each call rejects if the store fails. */
export const storeBilling = {
  /** A list of {id, period: 'month' | 'year', price, trialDays}. `trialDays` is 0 once she has had her trial. */
  getPlans: async () => nativeBilling().getPlans(),
  /** {outcome: 'success', entitlement}, {outcome: 'cancelled'} or {outcome: 'pending'}. */
  purchase: async (planId) => nativeBilling().purchase(planId),
  /** As getEntitlement, but the store may ask her to sign in, so call it only on a tap. */
  restore: async () => nativeBilling().restore(),
  /** {tier, status, periodEnd, accessUntil, trialUsed}, or null if the store knows of no purchase. */
  getEntitlement: async () => nativeBilling().getEntitlement(),
};
