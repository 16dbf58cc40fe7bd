import {useCallback, useEffect, useState} from 'react';
import {StorageGate} from '../components/StorageGate.js';
import {useStores} from '../storage/useStores.js';
import {CodeCardsOnly} from './CodeCardsOnly.js';
import {NEEDED_AT_LAUNCH} from './storedKinds.js';

/** Shows the app once her settings are open. If they won't open, she still has Code Cards. */
export function LaunchGate({children}) {
  const stores = useStores();
  const [hasFailed, setHasFailed] = useState(false);
  const carryOn = useCallback(() => setHasFailed(false), []);

  useEffect(() => {
    function watch({status}) {
      if (status !== 'ready') {
        setHasFailed(true);
      }
    }
    const stops = NEEDED_AT_LAUNCH.map((kind) => stores[kind].subscribe(watch));
    return () => stops.forEach((stop) => stop());
  }, [stores]);

  return hasFailed ? (
    <CodeCardsOnly onOpened={carryOn} />
  ) : (
    <StorageGate kinds={NEEDED_AT_LAUNCH}>{children}</StorageGate>
  );
}
