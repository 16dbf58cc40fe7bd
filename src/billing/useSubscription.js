import {useMemo} from 'react';
import {useBackgroundApi} from '../api/useApi.js';
import {useSession} from '../api/useSession.js';
import {useServices} from '../services/useServices.js';
import {useStores} from '../storage/useStores.js';
import {createSubscription} from './subscription.js';

export function useSubscription() {
  const {billing} = useServices();
  const records = useStores().entitlement;
  const api = useBackgroundApi();
  const {isSignedIn, userId} = useSession();
  return useMemo(
    () => createSubscription({billing, records, api, session: {isSignedIn, userId}}),
    [billing, records, api, isSignedIn, userId],
  );
}
