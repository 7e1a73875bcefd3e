import { screen } from '@testing-library/react-native';

import { renderApp, tapControl } from '../acceptance/support/renderApp';
import { createSubtopicProgress } from '../fakes';

function renderFailingScreen() {
  return renderApp({
    routes: [{ name: 'Topic', params: { topicId: 'unknown-topic' } }],
    progress: { subtopicProgress: createSubtopicProgress({ 'function-notation': { stars: 2 } }) },
  });
}

beforeEach(() => {
  // React reports every caught error to the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a screen that throws is replaced by the error screen', async () => {
  await renderFailingScreen();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('"Back to map" opens the Map with the progress intact', async () => {
  await renderFailingScreen();

  await tapControl('Back to map');

  expect(screen.getByRole('button', { name: 'Functions, 2 of 24 stars' })).toBeOnTheScreen();
});
