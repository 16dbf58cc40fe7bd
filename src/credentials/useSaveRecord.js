import {useSaveAttempt} from '../components/useSaveAttempt.js';
import {useStores} from '../storage/useStores.js';

/** Saves the `record` that a form was read into, and leaves. If it has `errors`, they show instead. */
export function useSaveRecord(kind, {record, errors}, leave) {
  const store = useStores()[kind];
  return useSaveAttempt(errors, async () => {
    if (await store.put(record)) {
      leave();
    }
  });
}
