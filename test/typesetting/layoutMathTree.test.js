import {
  createFenced,
  createFraction,
  createIdentifier,
  createNumber,
  createOperator,
  createRow,
  createScripts,
  createTable,
  createText,
  layoutMathTree,
} from '../../src/typesetting';
import { buildMathTree } from '../../src/typesetting/formula/buildMathTree';
import { parseFormula } from '../../src/typesetting/formula/parseFormula';
import { layoutWholeTree } from '../../src/typesetting/layout/layoutMathTree';
import { SAMPLE_FORMULAS } from './sampleFormulas';

const x = createIdentifier('x');
const two = createNumber('2');

function addIds(node, id = 'root') {
  return { ...node, id, children: node.children?.map((child, index) => addIds(child, `${id}.${index}`)) };
}

test('draws one path per role', () => {
  const { paths } = layoutMathTree(createRow([two, { ...x, role: 'highlight' }, createOperator('+'), two]));
  expect(paths.map(({ role }) => role)).toEqual(['base', 'highlight']);
});

test('passes the role of a fraction on to its numerator and denominator', () => {
  const { paths } = layoutMathTree({ ...createFraction(x, two), role: 'highlight' });
  expect(paths.map(({ role }) => role)).toEqual(['highlight']);
});

test('starts the box of a token where its left neighbor ends', () => {
  const { boxes } = layoutMathTree(
    createRow([
      { ...two, id: 'left' },
      { ...x, id: 'right' },
    ]),
  );
  expect(boxes.right.x).toBeCloseTo(boxes.left.x + boxes.left.width);
});

test('gives an exponent a raised and smaller box', () => {
  const { boxes } = layoutMathTree(createScripts(x, { superscript: { ...two, id: 'exponent' } }));
  expect(boxes.exponent.y).toBeLessThan(0);
  expect(boxes.exponent.scale).toBeLessThan(1);
});

test('keeps an exponent of an exponent at 0.6 of the font size', () => {
  const superscript = createScripts(x, { superscript: { ...two, id: 'inner' } });
  expect(layoutMathTree(createScripts(two, { superscript })).boxes.inner.scale).toBeCloseTo(0.6);
});

test('stretches brackets to the height of a long table', () => {
  const table = { ...createTable(Array(6).fill([two])), id: 'table' };
  const { boxes } = layoutMathTree(addIds(createFenced('[', table, ']')));
  expect(boxes['root.0'].ascent).toBeGreaterThan(0.9 * boxes['root.1'].ascent);
});

test('throws on a character that the font lacks', () => {
  expect(() => layoutMathTree(createText('ñ'))).toThrow('no glyph for "ñ"');
});

test('throws on an element that cannot be flattened', () => {
  const circled = { kind: 'menclose', attributes: { notation: 'circle' }, children: [x] };
  expect(() => layoutMathTree(circled)).toThrow('Unsupported SVG element <ellipse>');
});

test.each(SAMPLE_FORMULAS)('places each node of %s where a single MathJax pass does', (formula) => {
  const tree = addIds(buildMathTree(parseFormula(formula), { language: 'en', isDisplay: true }));
  const toPosition = ([id, box]) => [id, { x: expect.closeTo(box.x, 2), y: expect.closeTo(box.y, 2) }];
  const expectedPositions = Object.fromEntries(Object.entries(layoutWholeTree(tree).boxes).map(toPosition));
  expect(layoutMathTree(tree).boxes).toMatchObject(expectedPositions);
});
