import { useState } from 'react';

import { useProgress, useServices, useSettings } from '../context';
import { generateNextItem, gradeAnswer } from '../exercises';
import {
  advanceSession,
  createSession,
  endItem,
  getItemRequest,
  getStuckSuggestion,
  hasItemEnded,
  isLastItem,
} from '../progress';
import useHaptics from './useHaptics';

/** Returns the text that an Attempt stores for response. */
function formatResponse(response) {
  return response.text ?? JSON.stringify(response);
}

function getMissedItems({ outcomes }, items) {
  return items
    .map((item, index) => ({ item, outcome: outcomes[index] }))
    .filter(({ outcome }) => outcome !== 'correct');
}

/**
 * Runs the session of the Exercise route's params. feedback is null while the learner answers, and
 * otherwise { result, hint, explanation, isSkipped }, where result is correct, wrong, wrongForm or
 * revealed. parseError is { text, hint } after an unreadable answer. summary is set once the last item ends.
 */
export default function useExerciseSession(params) {
  const { clock, random } = useServices();
  const { language } = useSettings().settings;
  const { progress, recordAnswer, completeSession } = useProgress();
  const playHaptic = useHaptics();

  function createItemState(session, previousItems) {
    const item = generateNextItem({ ...getItemRequest(session), previousItems, random });
    return { session, items: [...previousItems, item], startTime: clock.now(), feedback: null, parseError: null };
  }

  const [state, setState] = useState(() => createItemState(createSession(params, progress, random), []));
  const { session, items, startTime, feedback, parseError, summary } = state;
  const item = items[session.itemIndex];

  // The session is completed with its last item, so that leaving on that item's feedback loses no stars.
  function showFeedback(nextSession, nextFeedback) {
    const isComplete = isLastItem(nextSession) && hasItemEnded(nextSession);
    const nextSummary = isComplete
      ? { ...completeSession(nextSession), missedItems: getMissedItems(nextSession, items) }
      : null;
    setState({ ...state, session: nextSession, feedback: nextFeedback, parseError: null, summary: nextSummary });
  }

  function recordResult(answer, nextFeedback) {
    const { result } = nextFeedback;
    const nextSession = result === 'wrongForm' ? session : endItem(session, result);
    recordAnswer({ item, answer, result, durationMs: clock.now() - startTime, session: nextSession });
    showFeedback(nextSession, nextFeedback);
  }

  function checkResponse(response) {
    if (feedback) return;
    const grade = gradeAnswer(item, response, { language, random });
    playHaptic(grade.result);
    if (grade.result === 'parseError') {
      setState({ ...state, parseError: { text: response.text, hint: grade.hint } });
    } else {
      recordResult(formatResponse(response), grade);
    }
  }

  function skipItem() {
    if (feedback) return;
    recordResult('', { result: 'wrong', explanation: item.explanation, isSkipped: true });
  }

  function editAnswer() {
    if (hasItemEnded(session)) return;
    setState({ ...state, feedback: null });
  }

  /** Ends an item that is still open after a wrongForm result, with no point and no wrong mark. */
  function revealSolution() {
    if (hasItemEnded(session)) return;
    showFeedback(endItem(session, 'revealed'), { result: 'revealed' });
  }

  function advanceItem() {
    if (!hasItemEnded(session)) return;
    setState(createItemState(advanceSession(session), items));
  }

  return {
    session,
    item,
    feedback,
    parseError,
    isHarderNext: !isLastItem(session) && getItemRequest(session).difficulty > item.difficulty,
    suggestion: getStuckSuggestion(session, progress),
    summary,
    checkResponse,
    skipItem,
    editAnswer,
    revealSolution,
    advanceItem,
  };
}
