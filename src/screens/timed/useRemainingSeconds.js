import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../context';
import { getRemainingMs, isRunPaused } from '../../progress';

/** Returns the remaining time of run in whole seconds, rounded up, and re-renders its caller when that changes. */
export default function useRemainingSeconds(run) {
  const { clock } = useServices();

  const subscribe = useCallback(
    (notify) => {
      let cancelTimer;
      function scheduleTick() {
        const remainingMs = getRemainingMs(run, clock.now());
        if (isRunPaused(run) || remainingMs === 0) return;
        cancelTimer = clock.startTimer(
          () => {
            scheduleTick();
            notify();
          },
          remainingMs % 1000 || 1000,
        );
      }
      scheduleTick();
      return () => cancelTimer?.();
    },
    [run, clock],
  );

  return useSyncExternalStore(subscribe, () => Math.ceil(getRemainingMs(run, clock.now()) / 1000));
}
