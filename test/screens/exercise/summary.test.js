import { screen } from '@testing-library/react-native';

import { speakMath } from '../../../src/typesetting';
import { renderApp, t, tapControl } from '../../acceptance/support/renderApp';
import { answerItems, FACTORING_ID, getGeneratedItems, startSession } from '../../acceptance/support/session';

function renderSummary(fields) {
  const summary = {
    score: 8,
    itemCount: 10,
    stars: { earned: 2, previous: 0, pointsToNext: 1 },
    difficulty: { before: 2, after: 4 },
    streak: { before: 3, after: 4 },
    suggestion: null,
    missedItems: [],
    ...fields,
  };
  const sessionParams = { kind: 'practice', subtopicId: FACTORING_ID };
  return renderApp({ routes: [{ name: 'Summary', params: { sessionParams, summary } }] });
}

test.each([
  [{ earned: 0, previous: 0, pointsToNext: 3 }, '3 more correct answers earn the first star.'],
  [{ earned: 2, previous: 0, pointsToNext: 1 }, 'One more correct answer earns the third star.'],
  [{ earned: 3, previous: 0, pointsToNext: null }, 'All three stars. Well done!'],
  [{ earned: 1, previous: 3, pointsToNext: 2 }, 'You keep the 3 stars you already earned.'],
])('stars %j read "%s"', async (stars, sentence) => {
  await renderSummary({ stars });
  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test('the change of difficulty is shown', async () => {
  await renderSummary();
  expect(screen.getByLabelText('2 → 4 Difficulty')).toBeOnTheScreen();
});

test("a suggestion of the rule shows the rule's formula", async () => {
  await renderSummary({ suggestion: { type: 'rule', subtopicId: FACTORING_ID } });
  expect(screen.getByLabelText(speakMath(t(`factoring:${FACTORING_ID}.formula`), t))).toBeOnTheScreen();
});

test('only the missed items are listed', async () => {
  await startSession({ kind: 'concept' });
  await answerItems('+-++-');
  expect(screen.getAllByRole('button', { name: /^Why: / })).toHaveLength(2);
});

test('a missed item opens its steps', async () => {
  await startSession({ kind: 'error' });
  for (let itemIndex = 0; itemIndex < 5; itemIndex += 1) {
    await tapControl('I don’t know');
    await tapControl('Close');
    await tapControl('Next');
  }
  const { prompt, steps } = getGeneratedItems()[1];

  await tapControl(`Steps: Factor completely. ${speakMath(prompt.math[0], t)}`);

  expect(screen.getByLabelText(speakMath(steps.at(-1).math, t), { exact: false })).toBeOnTheScreen();
});
