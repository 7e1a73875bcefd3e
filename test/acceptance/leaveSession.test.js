import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { readStoredRecord } from '../fakes';
import { flushAnimations, tapControl } from './support/renderApp';
import {
  answerItems,
  FACTORING_ID,
  getStoredResults,
  OPTIONS_SETTINGS,
  startSession,
  submitOption,
} from './support/session';

const queryDialog = () => screen.queryByRole('heading', { name: 'Leave this session?' });

test('the close button asks first, and "Keep going" stays on the item', async () => {
  await startSession();
  await tapControl('Leave session');
  expect(queryDialog()).toBeOnTheScreen();

  await tapControl('Keep going');
  expect(screen.getByRole('progressbar', { name: 'Exercise 1 of 10' })).toBeOnTheScreen();
});

test('the hardware back button asks first', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startSession();
  const listeners = addListener.mock.calls.map(([, listener]) => listener);

  // Android calls the latest listener first, and stops at one that handles the event.
  act(() => {
    listeners.reverse().some((listener) => listener());
  });
  await flushAnimations();

  expect(queryDialog()).toBeOnTheScreen();
});

test('leaving keeps the attempts and awards no stars', async () => {
  const services = await startSession({ settings: OPTIONS_SETTINGS });
  await answerItems('+++++');
  await tapControl('Leave session');
  await tapControl('Leave');

  expect(screen.getByRole('heading', { name: 'Topics' })).toBeOnTheScreen();
  expect(getStoredResults(services)).toHaveLength(5);
  expect(readStoredRecord(services.storage, 'subtopicProgress')[FACTORING_ID].stars).toBe(0);
});

test("closing on the last item's feedback keeps the stars", async () => {
  const services = await startSession({ settings: OPTIONS_SETTINGS });
  await answerItems('+++++++++');
  await submitOption(true);
  await tapControl('Leave session');

  expect(readStoredRecord(services.storage, 'subtopicProgress')[FACTORING_ID].stars).toBe(3);
});
