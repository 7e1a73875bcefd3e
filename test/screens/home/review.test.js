import { screen } from '@testing-library/react-native';

import { createSampleProgress } from '../../../dev/sampleProgress';
import { renderApp, tapControl } from '../../acceptance/support/renderApp';
import { FAKE_START_TIME } from '../../fakes';

async function openReview(progress) {
  await renderApp({ progress });
  await tapControl('Review');
}

test('with no attempts Review shows its empty state and no Start button', async () => {
  await openReview();

  expect(screen.getByText('Practise a few subtopics first.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('Review lists ten subtopics, the weakest first', async () => {
  await openReview(createSampleProgress(FAKE_START_TIME));

  const rows = screen.getAllByRole('button', { name: /% correct$/ });
  expect(rows).toHaveLength(10);
  expect(rows[0]).toHaveAccessibleName('Composition of functions, 35% correct');
});

test('a row opens its topic with that subtopic expanded', async () => {
  await openReview(createSampleProgress(FAKE_START_TIME));

  await tapControl('Composition of functions, 35% correct');

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Composition of functions/);
});
