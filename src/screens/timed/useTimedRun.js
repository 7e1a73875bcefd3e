import { useCallback, useEffect, useState } from 'react';

import { useProgress, useServices, useSettings } from '../../context';
import { generateNextItem, gradeAnswer } from '../../exercises';
import useHaptics from '../../hooks/useHaptics';
import {
  countRunAnswer,
  createTimedRun,
  drawTimedItemRequest,
  getRemainingMs,
  isRunPaused,
  pauseRun,
  resumeRun,
  TIMED_DURATION_MS,
} from '../../progress';

/** How long a result shows before the next item. The options are disabled meanwhile, which absorbs a double tap. */
export const RESULT_DURATIONS_MS = { correct: 400, wrong: 900 };

function appendItem(items, scopeId, random) {
  const request = drawTimedItemRequest(scopeId, items[items.length - 1]?.subtopicId, random);
  return [...items, generateNextItem({ ...request, previousItems: items, random })];
}

/**
 * Runs the 90 seconds of scopeId. answer is { optionIndex, result } while the current item's result shows.
 * summary is set once the time is up. The hook does not re-render as time passes: see useRemainingSeconds.
 */
export default function useTimedRun(scopeId) {
  const { clock, random, appState, keepAwake } = useServices();
  const { language } = useSettings().settings;
  const { recordAnswer, completeTimedRun } = useProgress();
  const playHaptic = useHaptics();

  const [items, setItems] = useState(() => appendItem([], scopeId, random));
  const [run, setRun] = useState(() => createTimedRun(scopeId, clock.now()));
  const [answers, setAnswers] = useState([]);
  const [summary, setSummary] = useState(null);

  const itemIndex = items.length - 1;
  const answer = answers[itemIndex];
  const isPaused = isRunPaused(run);
  const isRunning = !isPaused && !summary;

  const pause = useCallback(() => {
    const now = clock.now();
    setRun((current) => pauseRun(current, now));
  }, [clock]);

  useEffect(() => appState.subscribe((isActive) => !isActive && pause()), [appState, pause]);

  useEffect(() => (isRunning ? keepAwake.acquire() : undefined), [isRunning, keepAwake]);

  useEffect(() => {
    const remainingMs = getRemainingMs(run, clock.now());
    // A run that was paused after its time expired has nothing left to resume.
    if (summary || (isRunPaused(run) && remainingMs > 0)) return undefined;
    return clock.startTimer(() => setSummary(completeTimedRun(run)), remainingMs);
  }, [run, summary, clock, completeTimedRun]);

  useEffect(() => {
    if (!answer || !isRunning) return undefined;
    return clock.startTimer(() => setItems(appendItem(items, scopeId, random)), RESULT_DURATIONS_MS[answer.result]);
  }, [answer, isRunning, items, scopeId, clock, random]);

  function selectOption(optionIndex) {
    const now = clock.now();
    const item = items[itemIndex];
    const { result } = gradeAnswer(item, { optionIndex }, { language, random });
    const nextRun = countRunAnswer(run, result === 'correct', now);
    if (answer || nextRun === run) return;

    const remainingMs = getRemainingMs(run, now);
    const durationMs = (answers[itemIndex - 1]?.remainingMs ?? TIMED_DURATION_MS) - remainingMs;
    recordAnswer({ item, answer: item.options[optionIndex], result, durationMs });
    playHaptic(result);
    setRun(nextRun);
    setAnswers([...answers, { item, optionIndex, result, remainingMs }]);
  }

  return {
    run,
    isPaused,
    item: items[itemIndex],
    itemIndex,
    answer,
    missedItems: answers.filter(({ result }) => result === 'wrong').map(({ item }) => ({ item, outcome: 'wrong' })),
    summary,
    selectOption,
    pause,
    resume: () => setRun(resumeRun(run, clock.now())),
  };
}
