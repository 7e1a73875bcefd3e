import { screen } from '@testing-library/react-native';

import { getSubtopic } from '../../../src/content';
import { renderApp, tapControl } from '../../acceptance/support/renderApp';
import { getCurrentItem } from '../../acceptance/support/session';

function openSetup(params, progress) {
  return renderApp({ routes: [{ name: 'TimedSetup', params }], progress });
}

test('the scope of the route is preselected', async () => {
  await openSetup({ scopeId: 'complex-numbers' });

  expect(screen.getByRole('radio', { name: 'Complex numbers' })).toBeChecked();
});

test('choosing a level selects all of its topics', async () => {
  await openSetup();
  await tapControl('University', 'radio');

  expect(screen.getByRole('radio', { name: 'All University topics' })).toBeChecked();
});

test('a scope shows its best', async () => {
  const best = { scopeId: 'factoring', correct: 7, answered: 9, achievedAt: '2026-03-01T12:00:00.000Z' };
  await openSetup(undefined, { timedBests: { factoring: best } });

  expect(screen.getByRole('radio', { name: 'Factoring, Best: 7 of 9' })).toBeOnTheScreen();
});

test('the run draws from the selected topic', async () => {
  await openSetup();
  await tapControl('Factoring', 'radio');
  await tapControl('Start');

  expect(getSubtopic(getCurrentItem().subtopicId).topicId).toBe('factoring');
});
