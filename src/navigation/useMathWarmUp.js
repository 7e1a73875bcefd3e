import { useDeferredValue, useEffect } from 'react';

/** Lets the frame with the topic glyphs reach the screen before the JavaScript thread is busy again. */
const WARM_UP_DELAY_MS = 300;

/** Loads the checker and the generators after the first screen has drawn, so that the first session opens at once. */
export default function useMathWarmUp() {
  // Becomes true in the same background render that typesets the deferred math.
  const hasDrawnMath = useDeferredValue(true, false);

  useEffect(() => {
    if (!hasDrawnMath) return undefined;
    const timerId = setTimeout(() => require('../exercises'), WARM_UP_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [hasDrawnMath]);
}
