import {useSelection} from '../storage/useStores.js';
import {isRunning} from './code.js';

export function useRunningCodes() {
  return useSelection('codes', (codes) => Object.values(codes).filter(isRunning));
}

/** Newest first. */
export function useFinishedCodes() {
  return useSelection('codes', (codes) =>
    Object.values(codes)
      .filter((code) => !isRunning(code))
      .sort((a, b) => b.startedAt - a.startedAt),
  );
}
