import { fireEvent, screen } from '@testing-library/react-native';

import { createCompleteProgress, createPlacedProgress } from '../../../dev/sampleProgress';
import { renderApp, t, tapControl } from '../../acceptance/support/renderApp';
import { FAKE_START_TIME } from '../../fakes';

test('the header shows a streak of 0 after a missed day', async () => {
  await renderApp({ progress: { streak: { current: 5, best: 5, lastActiveDate: '2026-03-14' } } });

  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});

test('with no progress the suggestions start at the first subtopic', async () => {
  await renderApp();

  expect(screen.getAllByRole('button', { name: /^Practice:/ })[0]).toHaveAccessibleName(
    'Practice: Evaluating expressions',
  );
});

test('the highlighted card opens its topic with the placement recommendation expanded', async () => {
  const progress = createPlacedProgress(FAKE_START_TIME);
  const name = t(`curriculum:subtopics.${progress.placementResult.recommendedSubtopicId}`);
  await renderApp({ progress });

  await tapControl(new RegExp(`Start here: ${name}`));

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(`${name}, 0 stars`);
});

test('with every star earned a congratulation replaces the suggestions', async () => {
  await renderApp({ progress: createCompleteProgress(FAKE_START_TIME) });

  expect(screen.getByRole('heading', { name: 'Every star is yours' })).toBeOnTheScreen();
  expect(screen.queryByText('Suggested next')).toBeNull();
});

test('the selected level tab follows the scroll position', async () => {
  await renderApp();
  for (const name of ['Topics', 'Basic', 'Intermediate', 'University']) {
    fireEvent(screen.getByRole('heading', { name }), 'layout', { nativeEvent: { layout: { height: 500 } } });
  }

  fireEvent.scroll(screen.getByRole('heading', { name: 'Topics' }), { nativeEvent: { contentOffset: { y: 1100 } } });

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Intermediate');
});
