import { NotationError } from '../../src/algebra/notation';
import {
  fitMath,
  getMinimumWidthEm,
  layoutMathTree,
  MIN_MATH_SCALE,
  typesetMath,
  typesetSentence,
} from '../../src/typesetting';
import { chooseBreaks, findBreaks, splitAtBreaks } from '../../src/typesetting/formula/breakLines';
import { buildMathTree } from '../../src/typesetting/formula/buildMathTree';
import { parseFormula, STANDALONE_SYMBOLS } from '../../src/typesetting/formula/parseFormula';
import { memoize } from '../../src/typesetting/memoize';
import { describeTree } from './describeTree';
import { SAMPLE_FORMULAS } from './sampleFormulas';

const POLYNOMIAL = '3x^4 + 2x^3 - 7x^2 - 4x + 2';

const getWidth = (mathString) => typesetMath(mathString).width;
const getHeight = ({ ascent, depth }) => ascent + depth;

function describeLines(mathString, maxWidthEm) {
  const { tree, breaks } = findBreaks(buildMathTree(parseFormula(mathString), { language: 'en', isDisplay: true }));
  const chosenBreaks = chooseBreaks({ breaks, layout: layoutMathTree(tree) }, maxWidthEm);
  return splitAtBreaks(tree, chosenBreaks).map((line) => describeTree(line).trim());
}

describe('typesetMath', () => {
  test.each([...SAMPLE_FORMULAS, ...STANDALONE_SYMBOLS])('draws %s with the bundled font', (formula) => {
    for (const options of [{ language: 'en' }, { language: 'es', isDisplay: false }]) {
      expect(typesetMath(formula, options).paths).toEqual([
        { role: 'base', d: expect.stringMatching(/^M[-\d. Ma-z]+$/) },
      ]);
    }
  });

  test('throws NotationError on text that is not a MathString', () => {
    expect(() => typesetMath('x +')).toThrow(NotationError);
  });

  test.each(['(-inf, 2)', '(1, -2)', '|-5|', 'x = -2'])('sets the minus of %s without space around it', (formula) => {
    expect(getWidth(formula) - getWidth(formula.replace('-', ''))).toBeCloseTo(getWidth('-'));
  });

  test('puts no space after a decimal comma', () => {
    expect(typesetMath('2.5', { language: 'es' }).width).toBeCloseTo(getWidth('2.5'));
  });

  test('does not enlarge brackets around a power', () => {
    expect(typesetMath('(x^2 + 1)').depth).toBeCloseTo(typesetMath('(x + 1)').depth);
  });

  test('draws what changed since previousMath as a second path', () => {
    const { paths } = typesetMath('11 - 10i', { previousMath: '11 - 12i + 2i' });
    expect(paths.map(({ role }) => role)).toEqual(['base', 'highlight']);
  });

  test('makes room for a leading equals sign', () => {
    expect(typesetMath('x', { hasLeadingEquals: true }).width).toBeGreaterThan(getWidth('x') + getWidth('='));
  });

  test('returns the cached layout for the same arguments', () => {
    expect(typesetMath(POLYNOMIAL, { maxWidthEm: 8 })).toBe(typesetMath(POLYNOMIAL, { maxWidthEm: 8 }));
  });
});

describe('line breaking', () => {
  test.each([
    ['a relation rather than a plus', 'x + 2y + 3 = 4z + 5', 7, ['x+2y+3', '=4z+5']],
    ['"or" rather than a relation', 'x + 1 = 0 or x - 3 = 0', 9, ['x+1=0', 'or x−3=0']],
    ['a separator rather than a plus', '{1 + 2i, 1 - 2i}', 6, ['{1+2i,', '1−2i}']],
    ['a plus outside brackets', '2(x + 1) + 3(x + 2)', 7, ['2(x+1)', '+3(x+2)']],
    ['the gap between factors rather than inside one', '(x + 1)(x + 2)', 5, ['(x+1)', '(x+2)']],
  ])('breaks at %s', (_, formula, maxWidthEm, expectedLines) => {
    expect(describeLines(formula, maxWidthEm)).toEqual(expectedLines);
  });

  test('stays within maxWidthEm', () => {
    expect(typesetMath(POLYNOMIAL, { maxWidthEm: 7 }).width).toBeLessThanOrEqual(7);
  });

  test.each(SAMPLE_FORMULAS)('wraps %s to its minimum width', (formula) => {
    expect(typesetMath(formula, { maxWidthEm: 0 }).width).toBeLessThanOrEqual(getMinimumWidthEm(formula) + 0.001);
  });
});

describe('fitMath', () => {
  test('shrinks a slightly wide formula on one line', () => {
    const { layout, scale } = fitMath(POLYNOMIAL, 0.9 * getWidth(POLYNOMIAL));
    expect(layout).toBe(typesetMath(POLYNOMIAL));
    expect(scale).toBeCloseTo(0.9);
  });

  test('wraps a much wider formula', () => {
    const { layout } = fitMath(POLYNOMIAL, 0.6 * getWidth(POLYNOMIAL));
    expect(getHeight(layout)).toBeGreaterThan(2 * getHeight(typesetMath(POLYNOMIAL)));
  });

  test('shrinks instead of wrapping when a wrap would leave one letter on its line', () => {
    const formula = 'x = (-(-4) ± sqrt((-4)^2 - 4(3)(-2)))/(2(3))';
    expect(fitMath(formula, 0.75 * getWidth(formula)).layout).toBe(typesetMath(formula));
  });

  test('overflows at the minimum scale when a formula cannot wrap', () => {
    expect(fitMath(`1/(${POLYNOMIAL})`, 4)).toMatchObject({ scale: MIN_MATH_SCALE, isOverflowing: true });
  });
});

describe('typesetSentence', () => {
  const describeWords = (text) =>
    typesetSentence(text, 'en').map(({ pieces }) => pieces.map((piece) => piece.text ?? '#').join(''));

  test('keeps punctuation with the formula that it touches', () => {
    expect(describeWords('¿`x` vale (`2`)?')).toEqual(['¿#', 'vale', '(#)?']);
  });

  test('lets a long formula wrap, with its punctuation on the last fragment', () => {
    expect(describeWords(`So \`${POLYNOMIAL} = 0\`.`)).toEqual(['So', '#', '#.']);
  });

  test('splits a formula into fragments as wide as the whole', () => {
    const widths = typesetSentence(`\`${POLYNOMIAL} = 0\``, 'en').map(({ pieces }) => pieces[0].layout.width);
    expect(widths[0] + widths[1]).toBeCloseTo(typesetMath(`${POLYNOMIAL} = 0`, { isDisplay: false }).width);
  });
});

test('memoize evicts the least recently used result', () => {
  const compute = jest.fn((name) => ({ name }));
  const getResult = memoize(compute, 2);
  ['a', 'b', 'a', 'c', 'a', 'b'].forEach((name) => getResult(name));
  expect(compute.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
});
