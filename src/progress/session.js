import { getScoredAttempts, isScoredResult } from './attempts';
import { adaptDifficulty } from './difficulty';
import { planSession } from './sessionPlan';
import { getSubtopicProgress } from './subtopicProgress';
import { getReviewSuggestion } from './suggestions';

const STUCK_WRONG_COUNT = 3;

function countTrailingWrongAttempts(progress, subtopicId) {
  const results = getScoredAttempts(progress, subtopicId).map(({ result }) => result);
  return results.length - 1 - results.lastIndexOf('correct');
}

/** Starts a session for the Exercise route's params. A session is plain data; the functions below return copies. */
export function createSession(params, progress, random) {
  const { mode, subtopicIds } = planSession(params, progress, random);
  const mapSubtopics = (getValue) => Object.fromEntries(subtopicIds.map((id) => [id, getValue(id)]));
  const initialDifficulties = mapSubtopics((id) => getSubtopicProgress(progress, id).currentDifficulty);
  return {
    kind: params.kind,
    mode,
    subtopicIds,
    itemIndex: 0,
    outcomes: [],
    initialDifficulties,
    adaptiveState:
      params.kind === 'practice'
        ? { difficulty: initialDifficulties[params.subtopicId], consecutiveCorrectCount: 0 }
        : null,
    consecutiveWrongCounts: mapSubtopics((id) => countTrailingWrongAttempts(progress, id)),
    stuckItemIndices: [],
  };
}

/** Returns the generator arguments of the current item: { subtopicId, mode, difficulty }. */
export function getItemRequest(session) {
  const subtopicId = session.subtopicIds[session.itemIndex];
  const difficulty = session.adaptiveState?.difficulty ?? session.initialDifficulties[subtopicId];
  return { subtopicId, mode: session.mode, difficulty };
}

export function hasItemEnded(session) {
  return session.outcomes.length > session.itemIndex;
}

export function isLastItem(session) {
  return session.itemIndex === session.subtopicIds.length - 1;
}

/**
 * Ends the current item with outcome: 'correct', 'wrong', or 'revealed' (steps opened after a wrongForm result).
 * Returns session itself if the item has already ended.
 */
export function endItem(session, outcome) {
  if (hasItemEnded(session)) {
    return session;
  }
  const outcomes = [...session.outcomes, outcome];
  if (!isScoredResult(outcome)) {
    return { ...session, outcomes };
  }
  const { itemIndex, adaptiveState, consecutiveWrongCounts, stuckItemIndices } = session;
  const subtopicId = session.subtopicIds[itemIndex];
  const wrongCount = outcome === 'wrong' ? consecutiveWrongCounts[subtopicId] + 1 : 0;
  return {
    ...session,
    outcomes,
    adaptiveState: adaptiveState && adaptDifficulty(adaptiveState, outcome === 'correct'),
    consecutiveWrongCounts: { ...consecutiveWrongCounts, [subtopicId]: wrongCount },
    stuckItemIndices: wrongCount >= STUCK_WRONG_COUNT ? [...stuckItemIndices, itemIndex] : stuckItemIndices,
  };
}

/** Moves to the next item. Returns session itself if the current item is still open or is the last one. */
export function advanceSession(session) {
  return hasItemEnded(session) && !isLastItem(session) ? { ...session, itemIndex: session.itemIndex + 1 } : session;
}

/** Returns the review suggestion for the current item's feedback, or null if the learner is not stuck. */
export function getStuckSuggestion(session, progress) {
  const isStuck = session.stuckItemIndices.includes(session.itemIndex);
  return isStuck ? getReviewSuggestion(progress, session.subtopicIds[session.itemIndex]) : null;
}

export function getSessionScore(session) {
  return session.outcomes.filter((outcome) => outcome === 'correct').length;
}
