import {useFromClock} from '../services/useFromClock.js';
import {startOfMinute} from './schedule.js';

/** The minute that it is, with a redraw as it turns. */
export function useMinute() {
  return useFromClock(startOfMinute);
}
