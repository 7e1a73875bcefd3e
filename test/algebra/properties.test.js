import fc from 'fast-check';

import { areEquivalent, checkAnswer } from '../../src/algebra';
import { printPart } from '../../src/algebra/createHint';
import { normalizeTree } from '../../src/algebra/input/normalizeTree';
import { parseMath, printMath } from '../../src/algebra/notation';

const PARAMETERS = { seed: 20260316, numRuns: 100 };
const ITEM = { answerKind: 'expression', requiredForm: 'any', variables: ['x', 'y'] };

const checkInput = (input, itemFields, language = 'en') => checkAnswer(input, { ...ITEM, ...itemFields }, { language });

const digit = fc.integer({ min: 1, max: 9 });
const nonzeroInteger = fc.integer({ min: -9, max: 9 }).filter((integer) => integer !== 0);

/** Expressions that are defined everywhere, mixing exactly compared and sampled operations. */
const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 2, depthSize: 'xlarge' },
    fc.constantFrom('x', 'y', '2', '7', '0.5', 'pi', 'sqrt(3)', '2^(x/9)'),
    fc
      .tuple(tie('expression'), fc.constantFrom(' + ', ' - ', '', ' * '), tie('expression'))
      .map(([left, operator, right]) => `(${left})${operator}(${right})`),
    fc
      .tuple(fc.constantFrom('abs(#)', 'cbrt(#)', '(#)^2', '(#)/3', '-(#)', 'ln((#)^2 + 2)'), tie('expression'))
      .map(([template, operand]) => template.replace('#', operand)),
  ),
}));

test('printing then parsing preserves the tree', () => {
  fc.assert(
    fc.property(expression, (text) => {
      expect(parseMath(printMath(parseMath(text)))).toEqual(parseMath(text));
    }),
    PARAMETERS,
  );
});

test('a part printed for a hint keeps its value', () => {
  fc.assert(
    fc.property(expression, (text) => {
      expect(areEquivalent(printPart(normalizeTree(parseMath(text), [])), text, ITEM)).toBe(true);
    }),
    PARAMETERS,
  );
});

test.each([
  ['distributing', (a, b) => [`(${a})(x + (${b}))`, `(${b})(${a}) + x(${a})`]],
  ['a difference of squares', (a, b) => [`((${a}) + (${b}))((${a}) - (${b}))`, `(${a})^2 - (${b})^2`]],
  ['adding and subtracting a term', (a, b) => [`(${a}) + (${b}) - (${b})`, a]],
  ['the root of a square', (a) => [`sqrt((${a})^2)`, `abs(${a})`]],
])('%s preserves equivalence', (_, rewrite) => {
  fc.assert(
    fc.property(expression, expression, (a, b) => {
      expect(areEquivalent(...rewrite(a, b), ITEM)).toBe(true);
    }),
    PARAMETERS,
  );
});

test('a changed coefficient breaks equivalence', () => {
  fc.assert(
    fc.property(expression, digit, (text, coefficient) => {
      expect(areEquivalent(`${coefficient}x + (${text})`, `${coefficient}.001x + (${text})`, ITEM)).toBe(false);
    }),
    PARAMETERS,
  );
});

describe('irreducibility', () => {
  const multiplyCoefficients = (first, second) =>
    Array.from({ length: first.length + second.length - 1 }, (_, degree) =>
      first.reduce((sum, coefficient, index) => sum + coefficient * (second[degree - index] ?? 0), 0),
    );
  const getHintCode = (coefficients, isHomogeneous) => {
    const degree = coefficients.length - 1;
    const printPower = (name, exponent) => (exponent === 0 ? '' : `${name}^${exponent}`);
    const expected = coefficients
      .map((value, index) => value + printPower('x', index) + printPower('y', isHomogeneous ? degree - index : 0))
      .join(' + ');
    return checkInput(expected, { requiredForm: 'factored', expected }).hint?.code;
  };
  const coefficientList = (maxLength) => fc.array(nonzeroInteger, { minLength: 2, maxLength });

  test('the product of two polynomials is never accepted as factored', () => {
    fc.assert(
      fc.property(coefficientList(4), coefficientList(4), fc.boolean(), (first, second, isHomogeneous) => {
        expect(getHintCode(multiplyCoefficients(first, second), isHomogeneous)).toBe('notFactored');
      }),
      PARAMETERS,
    );
  });

  test("a polynomial that meets Eisenstein's criterion is accepted as factored", () => {
    fc.assert(
      fc.property(coefficientList(6), fc.boolean(), (multipliers, isHomogeneous) => {
        expect(getHintCode([...multipliers.map((multiplier) => 11 * multiplier), 1], isHomogeneous)).toBeUndefined();
      }),
      PARAMETERS,
    );
  });
});

describe('arbitrary well-formed input', () => {
  const TEMPLATES = [
    ...['# + #', '# - #', '(#)(#)', '(#)/(#)', '(#)^(#)', 'nthRoot(#, #)', 'log_(#)(#)', 'sqrt(#)', 'abs(#)', '(#)!'],
    ...['-(#)', '# ± #', '# = #', '# < #', '# ≠ #', '#, #', '#,#', '(#, #]', '(#, #)', '{#}', '# ∪ #', '[[#, #]]'],
    ...['# or #', 'f(#)', 'x_(#)', '(#) + (#) - (#)'],
  ];
  const { input } = fc.letrec((tie) => ({
    input: fc.oneof(
      { maxDepth: 3, depthSize: 'xlarge' },
      fc.constantFrom('x', 'y', '0', '1', '2', '0.5', 'i', 'e', '∞', 'ℝ', '∅', '10^400'),
      fc
        .tuple(fc.constantFrom(...TEMPLATES), tie('input'), tie('input'))
        .map(([template, first, second]) => template.replace('#', first).replace(/#/g, second)),
    ),
  }));
  const FORMS = ['factored', 'expanded', 'simplified', 'rectangular', 'vertex', 'singleLogarithm', 'expandedLogarithm'];

  test.each([
    ['equation', 'standard', 'x^2 + y^2 = 1'],
    ['equation', 'slopeIntercept', 'y = x'],
    ['solutionSet', 'simplified', '{1, 2}'],
    ['interval', 'interval', '(1, 2]'],
    ['matrix', 'simplified', '[[1, 2]]'],
  ])('gets a verdict as %s in %s form', (answerKind, requiredForm, expected) => {
    fc.assert(
      fc.property(input, fc.constantFrom('en', 'es'), (text, language) => {
        expect(checkInput(text, { answerKind, requiredForm, expected }, language)).toHaveProperty('result');
      }),
      PARAMETERS,
    );
  });

  test.each(FORMS)('meets the %s form or gets a hint whose parts parse', (requiredForm) => {
    fc.assert(
      fc.property(input, (text) => {
        fc.pre(text.length <= 200 && areEquivalent(text, text, ITEM));
        const { hint } = checkInput(text, { requiredForm, expected: text });

        expect(() => Object.values(hint?.values ?? {}).forEach((part) => parseMath(part))).not.toThrow();
      }),
      PARAMETERS,
    );
  });
});
