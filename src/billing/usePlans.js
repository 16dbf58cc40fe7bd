import {useCallback, useEffect, useState} from 'react';
import {SECOND_MS} from '../../common/time.js';
import {useServices} from '../services/useServices.js';
import {withTimeout} from './withTimeout.js';

export const PLANS_TIMEOUT_MS = 10 * SECOND_MS;

/** `plans` is null while they load, and empty if the store gave none. */
export function usePlans() {
  const {billing} = useServices();
  const [plans, setPlans] = useState(null);

  const loadPlans = useCallback(() => {
    setPlans(null);
    withTimeout(billing.getPlans(), PLANS_TIMEOUT_MS, [])
      .catch(() => [])
      .then(setPlans);
  }, [billing]);

  useEffect(loadPlans, [loadPlans]);

  return {plans, loadPlans};
}
