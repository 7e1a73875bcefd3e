import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { speakStepCard } from '../../../src/components/exercise/StepCardContent';
import { getTopicSubtopics } from '../../../src/content';
import { translateMessage } from '../../../src/locales';
import { speakMath, speakText } from '../../../src/typesetting';
import { renderApp, t, tapControl } from '../../acceptance/support/renderApp';
import {
  answerItems,
  EQUATIONS_ID,
  FACTORING_ID,
  generatorSpy,
  getCurrentItem,
  getGeneratedItems,
  getStoredResults,
  OPTIONS_SETTINGS,
  selectChoice,
  startSession,
  submitOption,
  tapCheck,
} from '../../acceptance/support/session';

const getCards = () => screen.getAllByRole('button', { name: /^Step \d/ });
const getSubtopicIds = () => new Set(getGeneratedItems().map((item) => item.subtopicId));

function expectReasonAnnounced() {
  const reason = speakText(translateMessage(t, getCurrentItem().explanation), t);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining(reason));
}

/** Returns the position of the card with cardIndex in the rendered list. */
function findCardPosition(cardIndex) {
  const card = getCurrentItem().cards[cardIndex];
  return getCards().findIndex((_, position) =>
    screen.queryByRole('button', { name: speakStepCard(card, position + 1, t) }),
  );
}

describe('Order steps', () => {
  test('is solved by accessibility actions', async () => {
    const services = await startSession({ kind: 'order' });
    getCurrentItem().expected.forEach((cardIndex, targetPosition) => {
      for (let position = findCardPosition(cardIndex); position > targetPosition; position -= 1) {
        fireEvent(getCards()[position], 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
      }
    });
    await tapCheck();
    expect(getStoredResults(services)).toEqual(['correct']);
  });

  test('swaps two cards that are tapped in turn', async () => {
    await startSession({ kind: 'order' });
    fireEvent.press(getCards()[0]);
    fireEvent.press(getCards()[2]);
    expect([0, 1, 2].map(findCardPosition)).toEqual([2, 1, 0]);
  });

  test('offers no move past the start of the list', async () => {
    await startSession({ kind: 'order' });
    expect(getCards()[0]).toHaveProp('accessibilityActions', [{ name: 'moveDown', label: 'Move down' }]);
  });

  test('shows the correct order after a wrong one', async () => {
    await startSession({ kind: 'order' });
    await tapCheck();
    expect(screen.getByText('Correct order')).toBeOnTheScreen();
  });
});

describe('Find error', () => {
  test('marks another step as wrong', async () => {
    const services = await startSession({ kind: 'error' });
    const { errorStepIndex, cards } = getCurrentItem();
    selectChoice((errorStepIndex + 1) % cards.length);
    await tapCheck();
    expect(getStoredResults(services)).toEqual(['wrong']);
  });

  test('shows the corrected step and the reason', async () => {
    await startSession({ kind: 'error' });
    const { errorStepIndex, correction } = getCurrentItem();
    selectChoice(errorStepIndex);
    await tapCheck();

    expect(screen.getByLabelText(speakMath(correction.math, t), { exact: false })).toBeOnTheScreen();
    expectReasonAnnounced();
  });
});

describe('True/False', () => {
  test.each([
    [true, 'correct'],
    [false, 'wrong'],
  ])('with a matching choice: %s, is %s and gives the reason', async (isMatching, result) => {
    const services = await startSession({ kind: 'truefalse' });
    await tapControl(getCurrentItem().expected === isMatching ? 'True' : 'False', 'radio');
    await tapCheck();

    expect(getStoredResults(services)).toEqual([result]);
    expectReasonAnnounced();
  });
});

describe('Concept', () => {
  test('uses options under the keyboard preference, and gives the reason', async () => {
    await startSession({ kind: 'concept' });
    await submitOption(true);
    expectReasonAnnounced();
  });

  test('ends after 5 items, with no stars', async () => {
    await startSession({ kind: 'concept' });
    await answerItems('+++-+');

    expect(screen.getByRole('heading', { name: '4 out of 5' })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /stars/ })).toBeNull();
  });
});

test('the options preference shows four options, and Check waits for a choice', async () => {
  await startSession({ settings: OPTIONS_SETTINGS });
  expect(screen.getAllByRole('radio')).toHaveLength(4);
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

test('a topic review has 10 items that cover every subtopic of the topic', async () => {
  const params = { kind: 'topicReview', topicId: 'factoring' };
  await renderApp({ settings: OPTIONS_SETTINGS, routes: [{ name: 'Exercise', params }] });
  await answerItems('++++++++++');

  expect(screen.getByRole('heading', { name: '10 out of 10' })).toBeOnTheScreen();
  expect(getSubtopicIds()).toEqual(new Set(getTopicSubtopics('factoring').map(({ id }) => id)));
});

test('a mixed review cycles through the weak subtopics', async () => {
  const { storage } = await startSession({ settings: OPTIONS_SETTINGS });
  await answerItems('-+-');
  screen.unmount();
  await startSession({ subtopicId: EQUATIONS_ID, storage });
  await answerItems('-+-');
  screen.unmount();
  generatorSpy.mockClear();

  await renderApp({ storage, routes: [{ name: 'Exercise', params: { kind: 'mixedReview' } }] });
  await answerItems('++++++++++');

  expect(screen.getByRole('heading', { name: '10 out of 10' })).toBeOnTheScreen();
  expect(getSubtopicIds()).toEqual(new Set([FACTORING_ID, EQUATIONS_ID]));
});
