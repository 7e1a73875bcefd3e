import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, t, tapControl } from '../../acceptance/support/renderApp';
import { getCurrentItem, selectChoice } from '../../acceptance/support/session';
import { readStoredRecord } from '../../fakes';

const GIVE_UP = 'I don’t know';

const startPlacement = (appOptions) => renderApp({ routes: [{ name: 'Placement' }], ...appOptions });
const getSubtopicName = (subtopicId) => t(`curriculum:subtopics.${subtopicId}`);

/** Answers one item for each character of pattern: "+" correct, "-" wrong and "?" for "I don't know". */
async function answerItems(pattern) {
  for (const mark of pattern) {
    if (mark === '?') {
      await tapControl(GIVE_UP);
    } else {
      const { correctOptionIndex, options } = getCurrentItem();
      selectChoice(mark === '+' ? correctOptionIndex : (correctOptionIndex + 1) % options.length);
      await tapControl(/^(Next|See my result)$/);
    }
  }
}

test('"Next" is disabled until an option is selected', async () => {
  await startPlacement();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a wrong answer leads to the next item without feedback', async () => {
  await startPlacement();
  await answerItems('-');

  expect(screen.getByRole('progressbar', { name: 'Exercise 2 of 12' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Correct answer|Incorrect/ })).toBeNull();
});

test('a double tap on "I don’t know" skips one item', async () => {
  await startPlacement();
  await tapControl(GIVE_UP);
  pressControl(GIVE_UP);

  expect(screen.getByRole('progressbar', { name: 'Exercise 2 of 12' })).toBeOnTheScreen();
});

test('the result names the level and subtopic for the first checkpoint with a wrong answer', async () => {
  await startPlacement();
  await answerItems('++++++?++--+');

  expect(screen.getByRole('heading', { name: getSubtopicName('function-notation') })).toBeOnTheScreen();
  expect(screen.getByText('Intermediate level')).toBeOnTheScreen();
  expect(screen.getByText('9 of 12 correct')).toBeOnTheScreen();
});

test('the result is the only progress that is stored', async () => {
  const { storage } = await startPlacement();
  await answerItems('++++-???????');

  expect(Object.keys(storage.getEntries())).toEqual(['equis.settings', 'equis.placementResult']);
  expect(readStoredRecord(storage, 'placementResult')).toMatchObject({
    score: 4,
    recommendedSubtopicId: 'exponent-rules',
  });
});

test('the result leads to the Map with the recommendation highlighted', async () => {
  await startPlacement();
  await answerItems('++??????????');
  await tapControl('Show me on the map');

  const name = new RegExp(`^Lines,.*Start here: ${getSubtopicName('points-and-intercepts')}$`);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('skipping on first launch opens the Map and stores no result', async () => {
  const { storage } = await renderApp({ settings: null });
  await tapControl('Take placement test');
  await answerItems('+');
  await tapControl('Skip');
  await tapControl('Skip test');

  expect(screen.getByRole('heading', { name: 'Topics' })).toBeOnTheScreen();
  expect(readStoredRecord(storage, 'placementResult')).toBeUndefined();
});

test('a retake replaces the previous result', async () => {
  const placementResult = { takenAt: '2026-03-01T12:00:00.000Z', recommendedSubtopicId: 'exponent-rules', score: 5 };
  const { storage } = await startPlacement({ progress: { placementResult } });
  await answerItems('++++++++++++');

  expect(readStoredRecord(storage, 'placementResult')).toMatchObject({
    score: 12,
    recommendedSubtopicId: 'vertical-asymptotes-and-holes',
  });
});
