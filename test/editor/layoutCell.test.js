import { findCaretPosition, findNearestCaret, layoutCell } from '../../src/editor';
import { typeKeys } from './editorHelpers';

function layoutKeys(keys, language = 'en') {
  const { cells, caret } = typeKeys(keys);
  const layout = layoutCell(cells[0], 0, language);
  return { layout, position: findCaretPosition(layout, caret) };
}

test('the caret follows the last symbol', () => {
  const { layout, position } = layoutKeys('2 x + 1');
  expect(position.x).toBeCloseTo(layout.width);
});

test('the caret is raised and smaller in an exponent', () => {
  const { position } = layoutKeys('x ^ n');
  expect(position.y).toBeLessThan(0);
  expect(position.scale).toBeLessThan(1);
});

test('an empty slot shows a placeholder', () => {
  const getRoles = (keys) => layoutKeys(keys).layout.paths.map(({ role }) => role);
  expect(getRoles('1 /')).toContain('placeholder');
  expect(getRoles('1 / 2')).not.toContain('placeholder');
});

test.each([
  ['a closed', '( 1 / 2 )'],
  ['an unclosed', '( 1 / 2'],
])('%s parenthesis grows around a fraction', (_, keys) => {
  const getParenthesisHeight = ({ layout }) => layout.boxes['0:1'].ascent + layout.boxes['0:1'].depth;
  expect(getParenthesisHeight(layoutKeys(keys))).toBeGreaterThan(1.5 * getParenthesisHeight(layoutKeys('( 1 )')));
});

test('an operator stays in position when its right operand is typed', () => {
  expect(layoutKeys('x +').layout.boxes['0:2'].x).toBeCloseTo(layoutKeys('x + 1').layout.boxes['0:2'].x);
});

test('a tap on a denominator puts the caret in it', () => {
  const { layout } = layoutKeys('1 2 / 3 4 right');
  expect(findNearestCaret(layout, { x: layout.width / 2, y: 0.5 })).toEqual({ path: [0, 0, 1], offset: 1 });
});

test('a tap beyond a trailing fraction puts the caret after it', () => {
  const { layout } = layoutKeys('1 / 2');
  expect(findNearestCaret(layout, { x: layout.width + 3, y: 0.5 })).toEqual({ path: [0], offset: 1 });
});
