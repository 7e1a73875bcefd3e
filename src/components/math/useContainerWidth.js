import { useLayoutEffect, useRef, useState } from 'react';

/**
 * Returns [width, viewProps]: the width of the View that receives viewProps, or estimatedWidth until it is known.
 * measure is synchronous in a layout effect, so the first painted frame already has the real width.
 */
export default function useContainerWidth(estimatedWidth) {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);

  useLayoutEffect(() => {
    ref.current.measure((x, y, measuredWidth) => setWidth(measuredWidth));
  }, []);

  // A view on a hidden screen has no width.
  return [width || estimatedWidth, { ref, onLayout: (event) => setWidth(event.nativeEvent.layout.width) }];
}
