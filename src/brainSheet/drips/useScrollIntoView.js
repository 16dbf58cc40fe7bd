import {createContext, useContext, useLayoutEffect, useMemo, useRef} from 'react';

// She may be tapping + several times, and the button mustn't slide out from under her thumb.
const PAUSE_MS = 600;
const MARGIN = 8;

/** Holds the `reveal` of `useScroller`. */
export const RevealContext = createContext(null);

/** Gives the `scrollProps` for a Screen or ListScreen, and a `reveal(view)` that scrolls it down to show that view. */
export function useScroller() {
  const scroller = useRef(null);
  const offset = useRef(0);

  return useMemo(() => {
    function onScroll({nativeEvent}) {
      offset.current = nativeEvent.contentOffset.y;
    }

    async function reveal(view) {
      const box = await edgesOf(view);
      const scrollView = scroller.current.getNativeScrollRef();
      const frame = await edgesOf(scrollView);
      // A view that is taller than the frame keeps its top in sight.
      const distance = Math.min(box.bottom + MARGIN - frame.bottom, box.top - frame.top);
      if (distance > 0) {
        scrollView.scrollTo({y: offset.current + distance});
      }
    }

    return {scrollProps: {ref: scroller, onScroll, scrollEventThrottle: 16}, reveal};
  }, []);
}

/** A ref for a view that comes into sight once `value` has stopped changing. */
export function useScrollIntoView(value) {
  const view = useRef(null);
  const reveal = useContext(RevealContext);

  useLayoutEffect(() => {
    const timer = setTimeout(() => reveal(view.current), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value, reveal]);

  return view;
}

function edgesOf(view) {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({top, bottom: top + height})),
  );
}
