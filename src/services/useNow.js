import {useEffect, useReducer} from 'react';
import {useOnForeground} from './useOnForeground.js';
import {useServices} from './useServices.js';

/** The time, with a redraw every `everyMs`. Call it in the smallest component that shows the time. */
export function useNow(everyMs) {
  const {clock} = useServices();
  const [, redraw] = useReducer((ticks) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  useOnForeground(redraw);

  return clock.now();
}
