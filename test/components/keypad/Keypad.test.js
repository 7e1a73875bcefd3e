import { fireEvent, screen } from '@testing-library/react-native';

import { pressKeys, typeOnKeypad } from '../../support/pressKeys';
import { EXPRESSION_ITEM } from '../../editor/editorHelpers';
import { renderKeypad } from './renderKeypad';

test.each([false, true])('Check submits the typed answer with isCompact %s', async (isCompact) => {
  const { onCheck, t } = await renderKeypad({ isCompact });
  typeOnKeypad('3 * ln(x^2)/5', EXPRESSION_ITEM, t);
  pressKeys(['check'], t);
  expect(onCheck).toHaveBeenCalledWith('3 * ln(x^2)/5');
});

test('Check is disabled until a key is typed', async () => {
  const { t } = await renderKeypad();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  pressKeys(['x'], t);
  expect(screen.getByRole('button', { name: 'Check' })).toBeEnabled();
});

test('a key of the second page returns to the digits', async () => {
  const { t } = await renderKeypad();
  pressKeys(['more'], t);
  expect(screen.queryByRole('button', { name: '7' })).toBeNull();
  pressKeys(['less'], t);
  expect(screen.getByRole('button', { name: '7' })).toBeOnTheScreen();
});

test('a long press on backspace clears the answer', async () => {
  const { t } = await renderKeypad();
  pressKeys(['1', 'plus', 'x'], t);
  fireEvent(screen.getByRole('button', { name: 'Delete' }), 'longPress');
  expect(screen.getByLabelText('Your answer: empty')).toBeOnTheScreen();
});

test('in Spanish the decimal key is a comma and the separator a semicolon', async () => {
  await renderKeypad({ language: 'es', item: { answerKind: 'solutionSet', variables: ['x'] } });
  expect(screen.getByRole('button', { name: 'coma decimal' })).toHaveTextContent(',');
  expect(screen.getByRole('button', { name: 'punto y coma' })).toHaveTextContent(';');
});

test.each([
  [true, ['key']],
  [false, []],
])('with haptics %s a key plays %j', async (haptics, expectedEffects) => {
  const { services, t } = await renderKeypad({ haptics });
  pressKeys(['1'], t);
  expect(services.haptics.playedEffects).toEqual(expectedEffects);
});

test('a keystroke re-renders neither the keys nor the parent of the field', async () => {
  const { onRender, t } = await renderKeypad();
  pressKeys(['1'], t);
  const getKeyProps = () => screen.getAllByRole('button').map((key) => key.props);
  const propsBefore = getKeyProps();
  onRender.mockClear();

  pressKeys(['2', 'fraction', 'x'], t);

  expect(screen.getByLabelText('Your answer: fraction 12 over x, end fraction')).toBeOnTheScreen();
  expect(getKeyProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0);
  expect(onRender).not.toHaveBeenCalled();
});
