import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { translateMessage } from '../../../src/locales';
import { speakMath, speakText } from '../../../src/typesetting';
import { t, tapControl } from '../../acceptance/support/renderApp';
import {
  answerItems,
  EQUATIONS_ID,
  getCurrentItem,
  getStoredResults,
  OPTIONS_SETTINGS,
  selectChoice,
  startSession,
  submitOption,
  submitTypedAnswer,
  tapCheck,
} from '../../acceptance/support/session';
import { createSubtopicProgress } from '../../fakes';
import { pressKeys } from '../../support/pressKeys';

const getMessageSpeech = (message) => speakText(translateMessage(t, message), t);
const getLastAnnouncement = () => AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
const submitUnfactoredAnswer = () => submitTypedAnswer(getCurrentItem().prompt.math[0]);

function clearAnswer() {
  pressKeys(Array(15).fill('backspace'), t);
}

describe('a wrong answer', () => {
  test('that matches a common error gets its explanation when typed', async () => {
    await startSession();
    const [mistake] = getCurrentItem().mistakes;
    await submitTypedAnswer(mistake.answer);
    expect(getLastAnnouncement()).toContain(getMessageSpeech(mistake.explanation));
  });

  test('that matches a common error gets its explanation when chosen', async () => {
    await startSession({ settings: OPTIONS_SETTINGS });
    const { mistakes, options } = getCurrentItem();
    const mistake = mistakes.find(({ answer }) => options.includes(answer));
    selectChoice(options.indexOf(mistake.answer));
    await tapCheck();
    expect(getLastAnnouncement()).toContain(getMessageSpeech(mistake.explanation));
  });

  test('shows the expected answer', async () => {
    await startSession();
    await submitTypedAnswer('7');
    expect(screen.getByLabelText(speakMath(getCurrentItem().expected, t))).toBeOnTheScreen();
  });

  test("leaves the learner's answer on the screen", async () => {
    await startSession();
    await submitTypedAnswer('7');
    expect(screen.getByLabelText(t('keypad:answerLabel', { value: '7' }))).toBeOnTheScreen();
  });

  test('plays the wrong haptic', async () => {
    const { haptics } = await startSession();
    await submitTypedAnswer('7');
    expect(haptics.playedEffects.at(-1)).toBe('wrong');
  });
});

describe('an answer in the wrong form', () => {
  test('scores once it is corrected', async () => {
    const services = await startSession();
    await submitUnfactoredAnswer();
    await tapControl('Edit answer');
    clearAnswer();
    await submitTypedAnswer(getCurrentItem().expected);
    expect(getStoredResults(services)).toEqual(['wrongForm', 'correct']);
  });

  test('ends with no wrong mark when the steps are opened', async () => {
    const services = await startSession();
    await submitUnfactoredAnswer();
    await tapControl('Show steps');
    await tapControl('Close');

    expect(screen.queryByRole('button', { name: 'Edit answer' })).toBeNull();
    expect(getStoredResults(services)).toEqual(['wrongForm']);
  });
});

test('a parse error disappears with the next key', async () => {
  await startSession();
  pressKeys(['leftParenthesis', 'x'], t);
  await tapCheck();
  expect(screen.getByText(/read this/)).toBeOnTheScreen();

  pressKeys(['rightParenthesis'], t);
  expect(screen.queryByText(/read this/)).toBeNull();
});

test('a keystroke renders neither the prompt nor the keypad again', async () => {
  await startSession();
  // A rendered element gets a new props object.
  const getProps = () => [
    screen.getByLabelText(speakMath(getCurrentItem().prompt.math[0], t)).props,
    screen.getByRole('button', { name: '7' }).props,
  ];
  const [promptProps, keyProps] = getProps();

  pressKeys(['x', 'plus', '2'], t);

  expect(getProps()[0]).toBe(promptProps);
  expect(getProps()[1]).toBe(keyProps);
});

test('the steps are not offered before the item ends', async () => {
  await startSession();
  expect(screen.queryByRole('button', { name: 'Show steps' })).toBeNull();
});

test('"I don’t know" counts as wrong and opens the steps', async () => {
  const services = await startSession();
  await tapControl('I don’t know');

  expect(screen.getByRole('heading', { name: 'Step by step' })).toBeOnTheScreen();
  expect(getStoredResults(services)).toEqual(['wrong']);
});

test("the Rule button shows the subtopic's formula", async () => {
  await startSession();
  await tapControl('Rule');
  expect(screen.getByLabelText(speakMath(t('factoring:factor-monic-trinomials.formula'), t))).toBeOnTheScreen();
});

test.each([
  ['factor-monic-trinomials', 'Factored form'],
  ['two-step-equations', 'All solutions'],
])('%s labels its answer "%s"', async (subtopicId, label) => {
  await startSession({ subtopicId });
  expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
});

test('"Harder next" appears with the second correct answer in a row', async () => {
  await startSession({ settings: OPTIONS_SETTINGS });
  await submitOption(true);
  expect(screen.queryByText('Harder next')).toBeNull();

  await tapControl('Next');
  await submitOption(true);
  expect(screen.getByText('Harder next')).toBeOnTheScreen();
});

describe('the third wrong answer in a row', () => {
  test('names a prerequisite', async () => {
    await startSession({ subtopicId: EQUATIONS_ID, settings: OPTIONS_SETTINGS });
    await answerItems('--');
    await submitOption(false);
    expect(
      screen.getByText(new RegExp(`Reviewing “${t('curriculum:subtopics.evaluate-expressions')}”`)),
    ).toBeOnTheScreen();
  });

  test('offers the rule when every prerequisite has 2 stars', async () => {
    const subtopicProgress = createSubtopicProgress({ 'evaluate-expressions': { stars: 2 } });
    await startSession({ subtopicId: EQUATIONS_ID, settings: OPTIONS_SETTINGS, progress: { subtopicProgress } });
    await answerItems('--');
    await submitOption(false);
    await tapControl('Read the rule');
    expect(screen.getByRole('heading', { name: 'Rule' })).toBeOnTheScreen();
  });
});
