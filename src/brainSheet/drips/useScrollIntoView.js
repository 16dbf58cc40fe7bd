import {useContext, useLayoutEffect, useRef} from 'react';
import {ScrollerContext} from '../../components/useScroller.js';

// She may be tapping + several times, and the button mustn't slide out from under her thumb.
const PAUSE_MS = 600;

/** A ref for a view that comes into sight once `value` has stopped changing. */
export function useScrollIntoView(value) {
  const view = useRef(null);
  const {reveal} = useContext(ScrollerContext);

  useLayoutEffect(() => {
    const timer = setTimeout(() => reveal(view.current), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value, reveal]);

  return view;
}
