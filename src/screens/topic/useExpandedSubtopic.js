import { useRef, useState } from 'react';

import useScrollIntoView from '../../hooks/useScrollIntoView';

const SCROLL_MARGIN = 12;

/**
 * Keeps one subtopic card expanded and scrolls it into view. Every navigation with params.subtopicId expands that
 * subtopic; without it, defaultSubtopicId is expanded and the screen stays at the top.
 */
export default function useExpandedSubtopic(params, defaultSubtopicId) {
  const { scrollViewRef, scrollToOffset } = useScrollIntoView();
  const createExpansion = () => ({
    params,
    subtopicId: params.subtopicId ?? defaultSubtopicId,
    needsScroll: params.subtopicId !== undefined,
  });
  const [expansion, setExpansion] = useState(createExpansion);
  const viewportRef = useRef({ offset: 0, height: 0 });

  if (expansion.params !== params) {
    setExpansion(createExpansion());
  }

  function toggleSubtopic(subtopicId) {
    setExpansion({ params, subtopicId: subtopicId === expansion.subtopicId ? null : subtopicId, needsScroll: true });
  }

  // The bounds of an expanded card are known only at its next layout.
  function handleCardLayout(subtopicId, { y, height }) {
    if (subtopicId === expansion.subtopicId && expansion.needsScroll && height > 0) {
      const viewport = viewportRef.current;
      const bottomAlignedOffset = y + height + SCROLL_MARGIN - viewport.height;
      scrollToOffset(Math.min(y - SCROLL_MARGIN, Math.max(viewport.offset, bottomAlignedOffset)));
      setExpansion({ ...expansion, needsScroll: false });
    }
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll(event) {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      viewportRef.current.height = event.nativeEvent.layout.height;
    },
  };

  return { expandedId: expansion.subtopicId, toggleSubtopic, handleCardLayout, scrollViewProps };
}
