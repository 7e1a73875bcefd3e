import { flushAnimations, renderApp } from '../acceptance/support/renderApp';

const mockEvents = [];

function mockRecordLoad(name, modulePath) {
  mockEvents.push(name);
  return jest.requireActual(modulePath);
}

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync() {}, hide: () => mockEvents.push('Map') }));
jest.mock('../../src/typesetting/layout/renderSvg', () =>
  mockRecordLoad('MathJax', '../../src/typesetting/layout/renderSvg'),
);
jest.mock('mathjs/lib/browser/math.js', () => mockRecordLoad('mathjs', 'mathjs/lib/browser/math.js'));
jest.mock('../../src/exercises/generators', () => mockRecordLoad('generators', '../../src/exercises/generators'));

test('the Map is mounted first, and then the math modules load without a tap', async () => {
  await renderApp();
  await flushAnimations();

  const [firstEvent, ...laterEvents] = mockEvents;
  expect(firstEvent).toBe('Map');
  expect(laterEvents.sort()).toEqual(['MathJax', 'generators', 'mathjs']);
});
