import { endOfDay } from 'date-fns/endOfDay';
import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDate } from '../progress';
import { useServices } from './ServicesProvider';

/** Returns the local date, and re-renders when midnight or a time-zone change alters it. */
export default function useToday() {
  const { clock, appState } = useServices();

  const subscribe = useCallback(
    (notify) => {
      let cancelTimer;
      function scheduleCheck() {
        const now = clock.now();
        cancelTimer = clock.startTimer(
          () => {
            notify();
            scheduleCheck();
          },
          endOfDay(now) - now + 1,
        );
      }
      scheduleCheck();
      // Timers do not run in the background, so each return to the foreground reschedules the check.
      const unsubscribe = appState.subscribe(() => {
        cancelTimer();
        notify();
        scheduleCheck();
      });
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, appState],
  );

  return useSyncExternalStore(subscribe, () => getLocalDate(clock.now()));
}
