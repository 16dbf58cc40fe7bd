import {createContext, useImperativeHandle, useMemo, useRef} from 'react';

const MARGIN = 8;

/** The scroller of the screen that a view is on. There is none in a pinned header or a dialog. */
export const ScrollerContext = createContext(null);

function edgesOf(view) {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({top, bottom: top + height})),
  );
}

/** Scrolls a screen down to show a view. `ref` receives the screen's list or scroll view. */
export function useScroller(ref) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current, []);

  return useMemo(() => {
    let offset = 0;
    let focusedField = null;

    async function reveal(view) {
      const scrollView = list.current.getNativeScrollRef();
      const [box, frame] = await Promise.all([view, scrollView].map(edgesOf));
      // A view that is taller than the frame keeps its top in sight.
      const distance = Math.min(box.bottom + MARGIN - frame.bottom, box.top - frame.top);
      if (distance > 0) {
        scrollView.scrollTo({y: offset + distance});
      }
    }

    function setFocusedField(fieldRef) {
      focusedField = fieldRef;
    }

    // The keyboard, or a result that appears in the footer, can take the room where she is typing.
    function onLayout() {
      if (focusedField?.current) {
        reveal(focusedField.current);
      }
    }

    function onScroll({nativeEvent}) {
      offset = nativeEvent.contentOffset.y;
    }

    return {props: {ref: list, onLayout, onScroll, scrollEventThrottle: 16}, reveal, setFocusedField};
  }, []);
}
