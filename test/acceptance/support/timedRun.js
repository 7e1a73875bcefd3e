import { act } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useDoubleTapGuard';
import { RESULT_DURATIONS_MS } from '../../../src/screens/timed/useTimedRun';
import { renderApp } from './renderApp';
import { getCurrentItem, selectChoice } from './session';

export const SCOPE_ID = 'linear-equations';

/** Renders the app in a timed run of SCOPE_ID. appOptions are those of renderApp. */
export function startTimedRun(appOptions) {
  return renderApp({ routes: [{ name: 'Timed', params: { scopeId: SCOPE_ID } }], ...appOptions });
}

export function advanceClock({ clock }, durationMs) {
  return act(async () => clock.advanceTime(durationMs));
}

/** Answers one item for each character of pattern, "+" correct and "-" wrong, and waits for the next item. */
export async function answerTimedItems(services, pattern) {
  for (const mark of pattern) {
    await advanceClock(services, DOUBLE_TAP_INTERVAL_MS);
    const { correctOptionIndex, options } = getCurrentItem();
    selectChoice(mark === '+' ? correctOptionIndex : (correctOptionIndex + 1) % options.length);
    await advanceClock(services, RESULT_DURATIONS_MS[mark === '+' ? 'correct' : 'wrong']);
  }
}
