import {AppState} from 'react-native';
import {useFromClock} from '../services/useFromClock.js';
import {RING_MS} from './keepAlarms.js';
import {useRing} from './sounds.js';

/** The app's own ring, for each alarm that `alarmsAfter(time)` lists. Returns the {kind, wording} that is ringing. */
export function useRingWhenDue(alarmsAfter) {
  const ringing = useFromClock((now) => {
    const due = alarmsAfter(now - RING_MS).find(({at}) => at <= now);
    // Timers stop in the background, where nothing would end the ring.
    return due && AppState.currentState !== 'background' ? {kind: due.kind, wording: due.wording} : null;
  });
  useRing(ringing !== null);
  return ringing;
}
