import {useCallback, useEffect} from 'react';
import {hasAccess} from '../../common/entitlement.js';
import {MINUTE_MS} from '../../common/time.js';
import {useNow} from '../services/useNow.js';
import {useOnForeground} from '../services/useOnForeground.js';
import {useServices} from '../services/useServices.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {ENTITLEMENT_ID, refreshEntitlement} from './subscription.js';

/** Undefined for someone who has never subscribed. */
export function useEntitlement() {
  return useRecord('entitlement', ENTITLEMENT_ID);
}

export function useHasAccess() {
  return hasAccess(useEntitlement(), useNow(MINUTE_MS));
}

/** Asks the store now, and each time that she returns to the app. Returns a function that asks again. */
export function useEntitlementRefresh() {
  const {billing} = useServices();
  const {entitlement} = useStores();
  const refresh = useCallback(() => {
    refreshEntitlement(billing, entitlement);
  }, [billing, entitlement]);

  useEffect(refresh, [refresh]);
  useOnForeground(refresh);
  return refresh;
}
