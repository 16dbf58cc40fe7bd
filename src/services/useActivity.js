import {createContext, useContext} from 'react';

export const ActivityContext = createContext(() => {});

/** Gives the function that tells the lock she is still here. Touches do that by themselves, but typing doesn't. */
export function useActivity() {
  return useContext(ActivityContext);
}
