import {useCallback, useEffect, useState} from 'react';
import {StorageGate} from '../components/StorageGate.js';
import {useStores} from '../storage/useStores.js';
import {CodeCardsOnly} from './CodeCardsOnly.js';
import {NEEDED_AT_LAUNCH} from './storedKinds.js';

function couldNotOpen(store) {
  return !['loading', 'ready'].includes(store.getState().status);
}

/** Shows the app once her settings are open. If they won't open, she still has Code Cards. */
export function LaunchGate({children}) {
  const stores = useStores();
  const [hasFailed, setHasFailed] = useState(false);
  const carryOn = useCallback(() => setHasFailed(false), []);

  useEffect(() => {
    const needed = NEEDED_AT_LAUNCH.map((kind) => stores[kind]);
    const check = () => needed.some(couldNotOpen) && setHasFailed(true);
    const stops = needed.map((store) => store.subscribe(check));
    check();
    return () => stops.forEach((stop) => stop());
  }, [stores]);

  return hasFailed ? (
    <CodeCardsOnly onOpened={carryOn} />
  ) : (
    <StorageGate kinds={NEEDED_AT_LAUNCH}>{children}</StorageGate>
  );
}
