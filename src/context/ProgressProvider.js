import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

import {
  createAnswerUpdates,
  createPlacementUpdates,
  createSessionUpdates,
  createTimedRunUpdates,
  getLocalDate,
  summarizeSession,
  summarizeTimedRun,
} from '../progress';
import { useRecordStore, useServices } from './ServicesProvider';
import useToday from './useToday';

const ProgressContext = createContext(null);

function createProgressActions(store, clock) {
  return {
    recordAnswer(checkedAnswer) {
      store.update(createAnswerUpdates(checkedAnswer, clock.now()));
    },

    /** Awards the stars and the streak, and returns the session's summary. */
    completeSession(session) {
      const now = clock.now();
      const summary = summarizeSession(session, store.getProgress(), getLocalDate(now));
      store.update(createSessionUpdates(session, now));
      return summary;
    },

    /** Saves the best and the streak, and returns the run's summary. */
    completeTimedRun(run) {
      const now = clock.now();
      const summary = summarizeTimedRun(run, store.getProgress(), getLocalDate(now));
      store.update(createTimedRunUpdates(run, now));
      return summary;
    },

    completePlacement(outcomes) {
      store.update(createPlacementUpdates(outcomes, clock.now()));
    },

    resetProgress() {
      store.resetProgress();
    },
  };
}

/** Provides progress, the local date today, and actions whose identity never changes. */
export default function ProgressProvider({ children }) {
  const store = useRecordStore();
  const { clock } = useServices();
  const progress = useSyncExternalStore(store.subscribe, store.getProgress);
  const today = useToday();
  const actions = useMemo(() => createProgressActions(store, clock), [store, clock]);
  const value = useMemo(() => ({ progress, today, ...actions }), [progress, today, actions]);

  return <ProgressContext value={value}>{children}</ProgressContext>;
}

export function useProgress() {
  return useContext(ProgressContext);
}
