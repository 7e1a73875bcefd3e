import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { translateMessage } from '../../../src/locales';
import { t, tapControl } from '../../acceptance/support/renderApp';
import { getCurrentItem, getStoredResults, startSession } from '../../acceptance/support/session';
import { pressKeys } from '../../support/pressKeys';

const CONTENT_HEIGHT = 400;

const getPromptText = (container = screen) => container.getByText(translateMessage(t, getCurrentItem().prompt.text));
const getPromptFontSize = () => StyleSheet.flatten(getPromptText().props.style).fontSize;

/** Reports two viewport heights below CONTENT_HEIGHT, as the compact layout does when it is not enough. */
function overflowPrompt() {
  fireEvent(getPromptText(), 'contentSizeChange', 320, CONTENT_HEIGHT);
  for (const height of [100, 200]) {
    fireEvent(getPromptText(), 'layout', { nativeEvent: { layout: { height } } });
  }
}

test('a prompt that does not fit is set in smaller type', async () => {
  await startSession();
  const regularFontSize = getPromptFontSize();
  overflowPrompt();

  expect(getPromptFontSize()).toBeLessThan(regularFontSize);
});

test('the layout does not change once typing has begun', async () => {
  await startSession();
  const regularFontSize = getPromptFontSize();
  pressKeys(['x'], t);
  overflowPrompt();

  expect(getPromptFontSize()).toBe(regularFontSize);
});

test('the dense layout still offers "I don’t know"', async () => {
  const services = await startSession();
  overflowPrompt();
  await tapControl(t('exercise:actions.giveUp'));

  expect(getStoredResults(services)).toEqual(['wrong']);
});

test('one tap opens a prompt that does not fit in a sheet', async () => {
  await startSession();
  overflowPrompt();
  await tapControl(t('exercise:prompt.expand'));

  expect(getPromptText(within(screen.UNSAFE_getAllByProps({ 'aria-modal': true })[0]))).toBeOnTheScreen();
});
