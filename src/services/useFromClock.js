import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {SECOND_MS} from '../../common/time.js';
import {useServices} from './useServices.js';

function subscribe(onTick) {
  const timer = setInterval(onTick, SECOND_MS);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** `select(now)`, right to the second, with a redraw only when it changes. It is compared one level deep. */
export function useFromClock(select) {
  const {clock} = useServices();
  const selectStably = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectStably(clock.now()));
}
