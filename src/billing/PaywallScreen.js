import {Offer} from './Offer.js';
import {Subscribed} from './Subscribed.js';
import {useEntitlementRefresh, useHasAccess} from './useAccess.js';

export function PaywallScreen() {
  // She may have paid since the phone last had a signal, and must not be asked to pay twice.
  useEntitlementRefresh();
  return useHasAccess() ? <Subscribed /> : <Offer />;
}
