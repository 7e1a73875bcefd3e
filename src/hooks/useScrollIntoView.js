import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ref for a ScrollView, and functions that scroll it with an animation unless reduce-motion is on. */
export default function useScrollIntoView() {
  const scrollViewRef = useRef(null);
  const isAnimated = !useReducedMotion();

  const scrollToOffset = useCallback(
    (offset) => scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: isAnimated }),
    [isAnimated],
  );

  /** Scrolls until view, a descendant of the ScrollView, is topMargin below its top edge. */
  const scrollIntoView = useCallback(
    (view, topMargin) =>
      view.measureLayout(scrollViewRef.current.getInnerViewRef(), (left, top) => scrollToOffset(top - topMargin)),
    [scrollToOffset],
  );

  return { scrollViewRef, scrollToOffset, scrollIntoView };
}
