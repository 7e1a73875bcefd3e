import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressKeys, typeOnKeypad } from '../../support/pressKeys';
import { EXPRESSION_ITEM, MATRIX_ITEM } from '../../editor/editorHelpers';
import { renderKeypad } from './renderKeypad';

function tapLeftEdge(label) {
  const math = within(screen.getByLabelText(label)).getByTestId('editable-math');
  act(() => math.props.onResponderRelease({ nativeEvent: { locationX: 0, locationY: 20 } }));
}

test('the hint shows only while the field is empty', async () => {
  const { t } = await renderKeypad();
  expect(screen.getByText('Type your answer')).toBeOnTheScreen();
  pressKeys(['x'], t);
  expect(screen.queryByText('Type your answer')).toBeNull();
});

test('a tap moves the caret', async () => {
  const { t } = await renderKeypad();
  pressKeys(['x'], t);
  tapLeftEdge('Your answer: x');
  pressKeys(['3'], t);
  expect(screen.getByLabelText('Your answer: 3 x')).toBeOnTheScreen();
});

test.each([
  ['editing', 1],
  ['parseError', 1],
  ['wrongForm', 0],
  ['correct', 0],
])('with status %s the field has %i carets', async (status, caretCount) => {
  await renderKeypad({ status });
  expect(screen.queryAllByTestId('caret')).toHaveLength(caretCount);
});

test('the field scrolls when the caret passes its right edge', async () => {
  const { t } = await renderKeypad();
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 100 } } });
  pressKeys([...'123'], t);
  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
  pressKeys([...'456789'], t);
  expect(scrollView.instance.scrollTo.mock.lastCall[0].x).toBeGreaterThan(0);
});

test('the prefix is spoken but not submitted', async () => {
  const { onCheck, t } = await renderKeypad({ item: { ...EXPRESSION_ITEM, answerPrefix: 'y' } });
  pressKeys(['x', 'check'], t);
  expect(screen.getByLabelText('Your answer: y equals x')).toBeOnTheScreen();
  expect(onCheck).toHaveBeenCalledWith('x');
});

test('a matrix is typed cell by cell', async () => {
  const { onCheck, t } = await renderKeypad({ item: MATRIX_ITEM });
  typeOnKeypad('[[1/2, 0], [-3, 4]]', MATRIX_ITEM, t);
  pressKeys(['check'], t);
  expect(onCheck).toHaveBeenCalledWith('[[1/2, 0], [-3, 4]]');
});

test('a tap selects a matrix cell', async () => {
  const { t } = await renderKeypad({ item: MATRIX_ITEM });
  tapLeftEdge('Row 2, column 1: empty');
  pressKeys(['5'], t);
  expect(screen.getByRole('button', { name: 'Row 2, column 1: 5' })).toBeSelected();
});
