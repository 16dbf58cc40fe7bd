import {useRef} from 'react';

const PAGE_SHARE = 0.75;
const EDGE_DP = 24;

/** Moves the enlarged strip without a swipe. `scrollProps` go on its ScrollView. */
export function useStripScroll() {
  const scroller = useRef(null);
  const left = useRef(0);
  const width = useRef(0);

  function onScroll({nativeEvent}) {
    left.current = nativeEvent.contentOffset.x;
  }

  function onLayout({nativeEvent}) {
    width.current = nativeEvent.layout.width;
  }

  function page(direction) {
    scroller.current.scrollTo({x: left.current + direction * PAGE_SHARE * width.current});
  }

  function reveal(x) {
    if (x < left.current + EDGE_DP || x > left.current + width.current - EDGE_DP) {
      scroller.current.scrollTo({x: x - width.current / 2});
    }
  }

  return {page, reveal, scrollProps: {ref: scroller, onScroll, onLayout, scrollEventThrottle: 16}};
}
