export { getWeekActivity } from './dailyActivity';
export { getLocalDate } from './localDate';
export { PLACEMENT_REQUESTS, scorePlacement } from './placement';
export {
  advanceSession,
  createSession,
  endItem,
  getItemRequest,
  getStuckSuggestion,
  hasItemEnded,
  isLastItem,
} from './session';
export { LONG_SESSION_LENGTH } from './sessionPlan';
export { summarizeSession } from './sessionSummary';
export { getSubtopicStars, getTopicStars, getTotalStars, MAX_STARS } from './stars';
export { getCurrentStreak } from './streak';
export { getSubtopicProgress, MAX_DIFFICULTY, MIN_DIFFICULTY } from './subtopicProgress';
export { getPendingRecommendation, getSuggestedSubtopics } from './suggestions';
export { getOverallTimedBest, summarizeTimedRun } from './timedBests';
export {
  countRunAnswer,
  createTimedRun,
  drawTimedItemRequest,
  getRemainingMs,
  isRunPaused,
  pauseRun,
  resumeRun,
  TIMED_DURATION_MS,
} from './timedRun';
export {
  applyUpdates,
  createAnswerUpdates,
  createPlacementUpdates,
  createSessionUpdates,
  createTimedRunUpdates,
  INITIAL_PROGRESS,
} from './updates';
export { getWeakestSubtopics, getWeakness } from './weakness';
