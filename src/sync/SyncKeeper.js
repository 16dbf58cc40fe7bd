import {useCallback, useEffect, useRef} from 'react';
import {useAccount} from '../account/useAccount.js';
import {useSession} from '../api/useSession.js';
import {useEntitlement, useHasAccess} from '../billing/useAccess.js';
import {useOnForeground} from '../services/useOnForeground.js';
import {useServices} from '../services/useServices.js';
import {startSchedule} from './schedule.js';
import {useSyncSwitch} from './useSync.js';

function Schedule() {
  const {network} = useServices();
  const {sync, api} = useAccount();
  const entitlement = useEntitlement();
  const schedule = useRef(null);
  const runSoon = useCallback(() => schedule.current.runSoon(), []);

  useEffect(() => {
    schedule.current = startSchedule({sync, api, network});
    return schedule.current.stop;
  }, [sync, api, network]);
  // A sync that the server refused as unpaid may go through now.
  useEffect(runSoon, [runSoon, entitlement]);
  useOnForeground(runSoon);
  return null;
}

/** Syncs in the background for as long as she is signed in, subscribed, and has sync on. */
export function SyncKeeper() {
  const {isSignedIn, userId} = useSession();
  const hasAccess = useHasAccess();
  const [isOn] = useSyncSwitch();
  return isSignedIn && hasAccess && isOn && <Schedule key={userId} />;
}
