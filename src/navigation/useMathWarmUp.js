import { useEffect } from 'react';

/** Long enough for the first screen and its topic glyphs to draw. */
const WARM_UP_DELAY_MS = 600;

/** Loads the checker and the generators after the first screen has drawn, so that the first session opens at once. */
export default function useMathWarmUp() {
  useEffect(() => {
    const timerId = setTimeout(() => require('../exercises'), WARM_UP_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);
}
