import { screen } from '@testing-library/react-native';

import { renderApp, tapControl } from '../../acceptance/support/renderApp';
import { getCurrentItem } from '../../acceptance/support/session';

const renderTopic = (params) => renderApp({ routes: [{ name: 'Topic', params: { topicId: 'factoring', ...params } }] });

test('expanding a subtopic collapses the previous one', async () => {
  await renderTopic();

  await tapControl(/^Squares and cubes/);

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Squares and cubes/);
});

test.each([
  ['Practice', 'practice'],
  ['Order steps', 'order'],
  ['Find error', 'error'],
  ['True/False', 'truefalse'],
  ['Concept', 'concept'],
])('"%s" starts a %s session of the expanded subtopic', async (buttonName, mode) => {
  await renderTopic({ subtopicId: 'factor-monic-trinomials' });

  await tapControl(buttonName);

  expect(getCurrentItem()).toMatchObject({ subtopicId: 'factor-monic-trinomials', mode });
});
