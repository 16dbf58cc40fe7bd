import {useEffect, useRef} from 'react';

/** A ref for a Screen, which goes back to its top whenever `page` changes. */
export function useScrollToTop(page) {
  const scroller = useRef(null);

  useEffect(() => {
    scroller.current.scrollTo({y: 0, animated: false});
  }, [page]);

  return scroller;
}
