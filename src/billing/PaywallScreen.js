import {useEffect} from 'react';
import {Offer} from './Offer.js';
import {Subscribed} from './Subscribed.js';
import {useHasAccess} from './useAccess.js';
import {useSubscription} from './useSubscription.js';

export function PaywallScreen() {
  const {refresh} = useSubscription();

  // She may have paid since the phone last had a signal, and must not be asked to pay twice.
  useEffect(() => {
    refresh();
  }, [refresh]);

  return useHasAccess() ? <Subscribed /> : <Offer />;
}
