import {SECOND_MS} from '../common/time.js';
import {TICK_MS} from '../src/codeCards/Clock.js';

const realSetInterval = setInterval;

/** Stops clocks and countdowns from ticking in the middle of a test. Returns a function that ticks each of them once. */
export function holdClockTicks() {
  const ticks = [];
  jest.spyOn(global, 'setInterval').mockImplementation((callback, ms) => {
    if (ms !== TICK_MS && ms !== SECOND_MS) {
      return realSetInterval(callback, ms);
    }
    ticks.push(callback);
    return undefined;
  });
  return () => ticks.forEach((tick) => tick());
}
