import { useRef } from 'react';

import { useServices } from '../context';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns guardTap(handler), which wraps a press handler. A wrapped handler is ignored within
 * DOUBLE_TAP_INTERVAL_MS of any other: buttons that replace each other under the finger, such as
 * Check and Next, would otherwise each take one tap of a double tap. With startsBlocked, the
 * first render counts as a tap.
 */
export default function useDoubleTapGuard({ startsBlocked = false } = {}) {
  const { clock } = useServices();
  const lastTapTime = useRef(startsBlocked ? clock.now() : -Infinity);

  return (handler) =>
    (...handlerArguments) => {
      // The absolute value keeps the buttons working after the device clock is set back.
      if (Math.abs(clock.now() - lastTapTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
      handler(...handlerArguments);
      lastTapTime.current = clock.now();
    };
}
