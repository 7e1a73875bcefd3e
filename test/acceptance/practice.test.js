import { screen } from '@testing-library/react-native';

import { createSubtopicProgress } from '../fakes';
import { pressKeys } from '../support/pressKeys';
import { renderApp, t, tapControl } from './support/renderApp';
import {
  answerItems,
  EQUATIONS_ID,
  FACTORING_ID,
  findItem,
  generatorSpy,
  getCurrentItem,
  getStoredResults,
  OPTIONS_SETTINGS,
  startSession,
  submitTypedAnswer,
  tapCheck,
  tapNext,
  selectChoice,
} from './support/session';

function startWithTrinomial() {
  const request = { subtopicId: FACTORING_ID, mode: 'practice', difficulty: 1 };
  generatorSpy.mockReturnValueOnce(findItem(request, (item) => item.prompt.math[0] === 'x^2 + 5x + 6'));
  return startSession();
}

test('check 2: a fresh install completes a practice session without the network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderApp({ settings: null });
  await tapControl('Explore map');
  await tapControl(/^Linear equations,/);
  await tapControl('Practice');

  for (let itemIndex = 0; itemIndex < 10; itemIndex += 1) {
    await submitTypedAnswer(getCurrentItem().expected);
    await tapNext();
  }

  expect(screen.getByRole('heading', { name: '10 out of 10' })).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('check 3: an equal but unfactored answer gets a form hint and no wrong mark', async () => {
  const services = await startWithTrinomial();
  await submitTypedAnswer('x^2+5x+6');

  expect(screen.getByRole('heading', { name: /not factored/ })).toBeOnTheScreen();
  expect(getStoredResults(services)).toEqual(['wrongForm']);
});

test('check 4: the factors in the other order are correct', async () => {
  const services = await startWithTrinomial();
  await submitTypedAnswer('(x+3)(x+2)');

  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  expect(getStoredResults(services)).toEqual(['correct']);
});

test('check 5: two correct answers at difficulty 2 lead to an item of difficulty 3', async () => {
  const subtopicProgress = createSubtopicProgress({ [EQUATIONS_ID]: { currentDifficulty: 2 } });
  await startSession({ subtopicId: EQUATIONS_ID, progress: { subtopicProgress } });

  for (let itemIndex = 0; itemIndex < 2; itemIndex += 1) {
    await submitTypedAnswer(getCurrentItem().expected);
    await tapNext();
  }

  expect(getCurrentItem().difficulty).toBe(3);
  expect(screen.getByRole('img', { name: 'Difficulty 3 of 5' })).toBeOnTheScreen();
});

test('check 6: 9 of 10 shows 3 stars and updates the topic card', async () => {
  await startSession({ settings: OPTIONS_SETTINGS });
  await answerItems('++++-+++++');
  expect(screen.getByRole('img', { name: '3 of 3 stars' })).toBeOnTheScreen();

  await tapControl('Done');
  expect(screen.getByRole('button', { name: /^Factoring, 3 of \d+ stars/ })).toBeOnTheScreen();
});

test('check 7: 4 of 10 names the first prerequisite under 2 stars, and its button opens it', async () => {
  const name = t('curriculum:subtopics.common-factor-and-grouping');
  const subtopicProgress = createSubtopicProgress({ 'multiply-polynomials': { stars: 2 } });
  await startSession({ settings: OPTIONS_SETTINGS, progress: { subtopicProgress } });
  await answerItems('+--+--+--+');
  expect(screen.getByText(name)).toBeOnTheScreen();

  await tapControl(`Open subtopic: ${name}`);
  expect(screen.getByRole('button', { name: `${name}, 0 stars` })).toBeExpanded();
});

test('check 8: the first session of a day extends the streak and a second one does not', async () => {
  const streak = { current: 3, best: 3, lastActiveDate: '2026-03-15' };
  await startSession({ kind: 'concept', progress: { streak } });
  await answerItems('+++++');
  expect(screen.getByLabelText('3 → 4 Day streak')).toBeOnTheScreen();

  await tapControl('Practice again');
  await answerItems('+++++');
  expect(screen.getByLabelText('4 Day streak')).toBeOnTheScreen();
});

test('check 10: the erroneous step is marked correct and the solution is viewable', async () => {
  await startSession({ kind: 'error' });
  selectChoice(getCurrentItem().errorStepIndex);
  await tapCheck();
  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();

  await tapControl('Show steps');
  expect(screen.getByRole('heading', { name: 'Step by step' })).toBeOnTheScreen();
});

test('check 12: an unclosed parenthesis shows a parse message and records no attempt', async () => {
  const services = await startSession();
  pressKeys(['leftParenthesis', 'x', 'plus', '2'], t);
  await tapCheck();

  expect(screen.getByText("Can't read this, check parentheses")).toBeOnTheScreen();
  expect(getStoredResults(services)).toEqual([]);
});
