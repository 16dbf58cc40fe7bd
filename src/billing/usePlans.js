import {useCallback, useEffect, useState} from 'react';
import {SECOND_MS} from '../../common/time.js';
import {useEntitlement} from './useAccess.js';
import {useSubscription} from './useSubscription.js';
import {withTimeout} from './withTimeout.js';

export const PLANS_TIMEOUT_MS = 10 * SECOND_MS;

/** `plans` is null while they load, and empty if the store gave none. */
export function usePlans() {
  const {getPlans} = useSubscription();
  const trialUsed = useEntitlement()?.trialUsed;
  const [plans, setPlans] = useState(null);

  const loadPlans = useCallback(() => {
    setPlans(null);
    withTimeout(getPlans(), PLANS_TIMEOUT_MS, [])
      .catch(() => [])
      .then(setPlans);
  }, [getPlans]);

  useEffect(loadPlans, [loadPlans, trialUsed]);

  return {plans, loadPlans};
}
