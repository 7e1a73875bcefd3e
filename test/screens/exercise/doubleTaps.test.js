import { screen } from '@testing-library/react-native';

import { flushAnimations, pressControl, tapControl } from '../../acceptance/support/renderApp';
import {
  answerItems,
  getCurrentItem,
  getStoredResults,
  OPTIONS_SETTINGS,
  startSession,
  submitOption,
  submitTypedAnswer,
  tapCheck,
  tapNext,
} from '../../acceptance/support/session';

// Each test sends the second tap to the button that has replaced the first one under the finger.

test('a double tap on Check does not skip the feedback', async () => {
  await startSession({ settings: OPTIONS_SETTINGS });
  await submitOption(true);
  pressControl('Next');
  expect(screen.getByRole('progressbar', { name: 'Exercise 1 of 10' })).toBeOnTheScreen();
});

test('a double tap on Check does not give up an answer in the wrong form', async () => {
  await startSession();
  await submitTypedAnswer(getCurrentItem().prompt.math[0]);
  pressControl('Show steps');
  expect(screen.getByRole('button', { name: 'Edit answer' })).toBeOnTheScreen();
});

test('a double tap on Edit answer does not record the answer again', async () => {
  const services = await startSession();
  await submitTypedAnswer(getCurrentItem().prompt.math[0]);
  await tapControl('Edit answer');
  pressControl('Check');
  await flushAnimations();
  expect(getStoredResults(services)).toEqual(['wrongForm']);
});

test('a double tap on Next does not check the next item', async () => {
  const services = await startSession({ kind: 'order' });
  await tapCheck();
  await tapNext();
  pressControl('Check');
  await flushAnimations();
  expect(getStoredResults(services)).toHaveLength(1);
});

test('a double tap on the last Next does not dismiss the summary', async () => {
  await startSession({ kind: 'concept' });
  await answerItems('+++++');
  pressControl('Done');
  await flushAnimations();
  expect(screen.getByRole('heading', { name: '5 out of 5' })).toBeOnTheScreen();
});
