import {createContext, useContext} from 'react';

export const LockContext = createContext(null);

/** {isLocked, unlock, afterMinutes, setAfterMinutes}. `afterMinutes` is null while the lock is off. */
export function useLock() {
  return useContext(LockContext);
}
