import { screen } from '@testing-library/react-native';

import { readStoredRecord } from '../fakes';
import { renderApp, tapControl } from './support/renderApp';
import { advanceClock } from './support/timedRun';

test('check 9: a timed run without answers ends after 90 seconds and records no best', async () => {
  const services = await renderApp();
  await tapControl('Timed: Basic');
  await tapControl('Start');
  await advanceClock(services, 89_999);
  expect(screen.getByRole('timer', { name: '1 second left' })).toBeOnTheScreen();

  await advanceClock(services, 1);
  expect(screen.getByRole('heading', { name: 'Time’s up!' })).toBeOnTheScreen();
  expect(readStoredRecord(services.storage, 'timedBests')).toBeUndefined();
});
