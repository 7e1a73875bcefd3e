import { screen } from '@testing-library/react-native';

import { tapControl } from '../../acceptance/support/renderApp';
import { advanceClock, answerTimedItems, SCOPE_ID, startTimedRun } from '../../acceptance/support/timedRun';
import { readStoredRecord } from '../../fakes';

const previousBest = { scopeId: SCOPE_ID, correct: 2, answered: 3, achievedAt: '2026-03-01T12:00:00.000Z' };

async function finishRun(pattern) {
  const services = await startTimedRun({ progress: { timedBests: { [SCOPE_ID]: previousBest } } });
  await answerTimedItems(services, pattern);
  await advanceClock(services, 90_000);
  return services;
}

test('a better run is announced and stored as the best', async () => {
  const { storage } = await finishRun('++-+');

  expect(screen.getByRole('heading', { name: 'New best!' })).toBeOnTheScreen();
  expect(readStoredRecord(storage, 'timedBests')[SCOPE_ID]).toMatchObject({ correct: 3, answered: 4 });
});

test('a worse run shows its counts beside the previous best', async () => {
  await finishRun('+-');

  expect(screen.getByText('1 correct of 2 answered')).toBeOnTheScreen();
  expect(screen.getByText('Best: 2 of 3')).toBeOnTheScreen();
});

test('a run with an answer starts the streak', async () => {
  await finishRun('-');

  expect(screen.getByLabelText('0 → 1 Day streak')).toBeOnTheScreen();
});

test('a missed item opens its steps', async () => {
  await finishRun('+-');
  await tapControl(/^Steps:/);

  expect(screen.getByRole('heading', { name: 'Step by step' })).toBeOnTheScreen();
});

test('"Race again" starts a full run', async () => {
  await finishRun('+');
  await tapControl('Race again');

  expect(screen.getByRole('timer', { name: '90 seconds left' })).toBeOnTheScreen();
});

test('"Done" leaves without a confirmation', async () => {
  await finishRun('+');
  await tapControl('Done');

  expect(screen.getByRole('heading', { name: 'Topics' })).toBeOnTheScreen();
});
