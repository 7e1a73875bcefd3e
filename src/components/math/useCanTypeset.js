import { useDeferredValue } from 'react';

/** With isDeferred, returns false in the first render, so that the screen is drawn before MathJax loads. */
export default function useCanTypeset(isDeferred = false) {
  return useDeferredValue(true, !isDeferred);
}
