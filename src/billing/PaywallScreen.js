import {Offer} from './Offer.js';
import {Subscribed} from './Subscribed.js';
import {useHasAccess} from './useAccess.js';

export function PaywallScreen() {
  return useHasAccess() ? <Subscribed /> : <Offer />;
}
