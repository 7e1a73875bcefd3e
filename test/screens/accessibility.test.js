import { screen } from '@testing-library/react-native';

import { createSampleProgress } from '../../dev/sampleProgress';
import { renderApp } from '../acceptance/support/renderApp';
import { FAKE_START_TIME } from '../fakes';

const createExerciseRoute = (kind) => ({ name: 'Exercise', params: { kind, subtopicId: 'matrix-operations' } });

const ROUTES = [
  ['Map', { name: 'Tabs' }],
  ['Review', { name: 'Tabs', params: { screen: 'Review' } }],
  ['Profile', { name: 'Tabs', params: { screen: 'Profile' } }],
  ['Onboarding', { name: 'Onboarding' }],
  ['Topic', { name: 'Topic', params: { topicId: 'factoring' } }],
  ['Credits', { name: 'Credits' }],
  ['Placement', { name: 'Placement' }],
  ['TimedSetup', { name: 'TimedSetup' }],
  ['Timed', { name: 'Timed', params: { scopeId: 'basic' } }],
  ...['practice', 'order', 'error', 'truefalse', 'concept'].map((kind) => [kind, createExerciseRoute(kind)]),
];

/** A Pressable gives its host view an onClick handler. A hidden one duplicates a labelled control. */
function isExposedPressable({ type, props }) {
  return typeof type === 'string' && Boolean(props.onClick) && !props['aria-hidden'];
}

function hasRoleAndLabel({ props }) {
  return Boolean((props.role ?? props.accessibilityRole) && (props['aria-label'] ?? props.accessibilityLabel));
}

test.each(ROUTES)('every pressable of the %s screen has a role and a label', async (name, route) => {
  await renderApp({ routes: [route], progress: createSampleProgress(FAKE_START_TIME) });
  const pressables = screen.UNSAFE_root.findAll(isExposedPressable);

  expect(pressables.length).toBeGreaterThan(0);
  expect(pressables.filter((pressable) => !hasRoleAndLabel(pressable))).toHaveLength(0);
});
