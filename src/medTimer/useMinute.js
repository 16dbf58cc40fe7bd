import {startOfMinute} from '../../common/time.js';
import {useFromClock} from '../services/useFromClock.js';

/** The minute that it is, with a redraw as it turns. */
export function useMinute() {
  return useFromClock(startOfMinute);
}
