import { useEffect, useRef } from 'react';

/** The content that stays visible on each side of the caret, in points. */
const CARET_MARGIN = 24;

/** Returns the props of a horizontal ScrollView that keep caretX in view. caretX is undefined without a caret. */
export default function useScrollToCaret(caretX) {
  const ref = useRef(null);
  const viewport = useRef({ offset: 0, width: 0 });

  function scrollToCaret() {
    const { offset, width } = viewport.current;
    if (caretX === undefined || width === 0) return;
    const x = Math.max(0, Math.min(Math.max(offset, caretX + CARET_MARGIN - width), caretX - CARET_MARGIN));
    if (x !== offset) ref.current.scrollTo({ x, animated: false });
  }

  useEffect(scrollToCaret, [caretX]);

  return {
    ref,
    scrollEventThrottle: 16,
    // A native scroll view clamps to its old content size until the new one has been laid out.
    onContentSizeChange: scrollToCaret,
    onLayout: (event) => {
      viewport.current.width = event.nativeEvent.layout.width;
    },
    onScroll: (event) => {
      viewport.current.offset = event.nativeEvent.contentOffset.x;
    },
  };
}
