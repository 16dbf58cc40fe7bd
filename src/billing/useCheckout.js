import {useState} from 'react';
import {MINUTE_MS} from '../../common/time.js';
import {useSubscription} from './useSubscription.js';
import {withTimeout} from './withTimeout.js';

// She may be typing a password into the store's own sheet. An answer that comes later than this is still kept.
export const CHECKOUT_TIMEOUT_MS = MINUTE_MS;

const NO_ATTEMPT = {action: null, outcome: null};

/** `action` is what she last tried, 'buy' or 'restore', and `outcome` is how it ended, or 'waiting'. */
export function useCheckout() {
  const subscription = useSubscription();
  const [attempt, setAttempt] = useState(NO_ATTEMPT);

  async function follow(action, work) {
    setAttempt({action, outcome: 'waiting'});
    const outcome = await withTimeout(work, CHECKOUT_TIMEOUT_MS, 'timedOut').catch(() => 'failed');
    setAttempt({action, outcome});
  }

  return {
    ...attempt,
    buy: (plan) => follow('buy', subscription.buy(plan.id)),
    restore: () => follow('restore', subscription.restore()),
    dismiss: () => setAttempt(NO_ATTEMPT),
  };
}
