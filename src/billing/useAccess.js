import {useEffect} from 'react';
import {hasAccess} from '../../common/entitlement.js';
import {MINUTE_MS} from '../../common/time.js';
import {useSession} from '../api/useSession.js';
import {useNow} from '../services/useNow.js';
import {useOnForeground} from '../services/useOnForeground.js';
import {useServices} from '../services/useServices.js';
import {useRecord} from '../storage/useStores.js';
import {ENTITLEMENT_ID} from './subscription.js';
import {useSubscription} from './useSubscription.js';

/** Undefined for someone who has never subscribed. */
export function useEntitlement() {
  return useRecord('entitlement', ENTITLEMENT_ID);
}

export function useHasAccess() {
  return hasAccess(useEntitlement(), useNow(MINUTE_MS));
}

/** Asks for her entitlement now, when she signs in or out, when she returns to the app, and when the store has news. */
export function useEntitlementRefresh() {
  const {billing, clock, network} = useServices();
  const {refresh} = useSubscription();
  const {isSignedIn, userId} = useSession();
  const entitlement = useEntitlement();
  const mayHaveUnsentPurchase = !hasAccess(entitlement, clock.now()) || (isSignedIn && entitlement.userId !== userId);

  useEffect(() => {
    refresh();
    return billing.onChange(refresh);
  }, [billing, refresh]);
  useEffect(
    () => (mayHaveUnsentPurchase ? network.onConnected(refresh) : undefined),
    [mayHaveUnsentPurchase, network, refresh],
  );
  useOnForeground(refresh);
}
