import { factorQuadratic } from '../../steps/quadratic';
import {
  createEquivalenceStatement,
  createEquivalentStep,
  createFraction,
  createIrrational,
  createPremiseStep,
  createPrompt,
  expandRoots,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatRadical,
  formatSolutionSet,
  isPerfectSquare,
} from '../../toolkit';
import { expandZeros, formatZeroFactor, formatZeroProduct, getSquareRoots } from './zeros';

// A substitution has base and square, the MathStrings of u and u^2, and solveBase(values, makesMistake), which
// solves base = value for each Fraction in values. It returns steps and solutions, or null.

/** A quadratic in u with a larger constant is too slow to factor on paper. */
const MAX_BIQUADRATIC_CONSTANT = 400;
const MAX_BINOMIAL_CONSTANT = 150;

function concludeWithSolutions(stepName, solutions, context) {
  if (solutions.length === 0) return null;
  return { steps: [createEquivalentStep(stepName, formatAlternatives(solutions), { context })], solutions };
}

/** Returns the values that a learner keeps for a base that is never negative, and the context of that step. */
function discardNegativeValues(base, values, makesMistake) {
  const negativeValue = values.find((value) => value.lt(0));
  if (!negativeValue) return { keptValues: values };
  const keepsValue = makesMistake('keepNegativeValue', { equation: formatMath`${base} = ${negativeValue}` });
  return { keptValues: values.filter((value) => keepsValue || value.gt(0)), context: 'negative' };
}

/** Undoes base, the root of x with the given index, for each of values. */
function undoRoot({ base, index }, values, makesMistake) {
  if (makesMistake('rootInsteadOfPower', { base, index })) {
    return values.map((value) => {
      const [sign, magnitude] = [Math.sign(value), Math.abs(value)];
      const math = Number.isInteger(magnitude)
        ? formatRadical(sign, magnitude, index)
        : formatMath`nthRoot(${value}, ${index})`;
      return createIrrational(math, sign * magnitude ** (1 / index));
    });
  }
  const example = values.reduce((largest, value) => (value.abs().gt(largest.abs()) ? value : largest));
  const power = formatMath`${example}^${index} = ${example.pow(index)}`;
  const multipliesByIndex = makesMistake('multiplyByIndex', { index, power });
  return values.map((value) => (multipliesByIndex ? value.mul(index) : value.pow(index)));
}

const SQUARE = {
  base: 'x^2',
  square: 'x^4',
  solveBase(values, makesMistake) {
    const { keptValues, context } = discardNegativeValues('x^2', values, makesMistake);
    const squaresValues = makesMistake('squareInsteadOfRoot');
    const roots = keptValues.flatMap((value) => (squaresValues ? [value ** 2] : getSquareRoots(Math.abs(value))));
    const solutions = makesMistake('omitNegativeRoots') ? roots.filter((root) => root > 0) : roots;
    return concludeWithSolutions('takeRoots', solutions, context);
  },
};

const SQUARE_ROOT = {
  base: 'sqrt(x)',
  square: 'x',
  solveBase(values, makesMistake) {
    const { keptValues, context } = discardNegativeValues('sqrt(x)', values, makesMistake);
    if (keptValues.length === 0) return null;
    const solutions = undoRoot({ base: 'sqrt(x)', index: 2 }, keptValues, makesMistake);
    return concludeWithSolutions('squareSides', solutions, context);
  },
};

const CUBE_ROOT = {
  base: 'x^(1/3)',
  square: 'x^(2/3)',
  solveBase: (values, makesMistake) =>
    concludeWithSolutions('cubeSides', undoRoot({ base: 'x^(1/3)', index: 3 }, values, makesMistake)),
};

/** Returns the substitution u = x^2 + bx. */
function createBinomialSubstitution(b) {
  const base = formatPolynomial([1, b, 0]);

  function solveBase(values, makesMistake) {
    const discriminants = values.map((value) => b ** 2 + 4 * value);
    if (!discriminants.every(isPerfectSquare)) return null;
    const rootPairs = discriminants.map((discriminant) =>
      [-1, 1].map((sign) => (-b + sign * Math.sqrt(discriminant)) / 2),
    );
    const keptPairs = makesMistake('omitOneValue') ? rootPairs.slice(1) : rootPairs;
    const line = keptPairs.map((pair) => formatZeroProduct(pair.map(formatZeroFactor))).join(' or ');
    const sign = makesMistake('copyFactorSigns') ? -1 : 1;
    const { steps, solutions } = concludeWithSolutions(
      'solveAll',
      keptPairs.flat().map((root) => sign * root),
    );
    return { steps: [createEquivalentStep('factorBoth', line), ...steps], solutions };
  }

  return { base, square: `(${base})^2`, solveBase };
}

const formatEquation = ({ base, square }, [a, b, c]) => formatMath`${a}${square} + ${b}${base} + ${c} = 0`;

/** The equation is the quadratic in u whose roots are baseValues, with its middle term on the right if isRearranged. */
function createProblem(substitution, baseValues, { isRearranged = false } = {}) {
  const { base, square, solveBase } = substitution;
  const quadratic = expandZeros(baseValues);
  const [a, b, c] = quadratic;
  if (b === 0 || baseValues[0] === baseValues[1]) return null;
  const equation = formatEquation(substitution, quadratic);

  function solve(makesMistake) {
    const { steps: factoringSteps, roots } = factorQuadratic(quadratic, makesMistake, { variable: 'u' });
    const stepsInU = [
      isRearranged && createEquivalentStep('collectTerms', equation),
      createPremiseStep('substitute', `${formatPolynomial(quadratic, 'u')} = 0`, { base, square }),
      factoringSteps,
      createEquivalentStep('solveFactors', formatAlternatives(roots, 'u')),
    ];
    const stopsEarly = makesMistake('stopAtSubstitution', { base });
    const result = stopsEarly ? { steps: [], solutions: roots } : solveBase(roots, makesMistake);
    if (!result) return null;
    const backStep = createEquivalentStep('substituteBack', formatAlternatives(roots, stopsEarly ? 'x' : base), {
      base,
    });
    return { steps: [stepsInU, backStep, result.steps], answer: formatSolutionSet(result.solutions) };
  }

  return {
    prompt: createPrompt('solve', isRearranged ? formatMath`${a}${square} + ${c} = ${-b}${base}` : equation),
    solve,
  };
}

function drawTwoSquares(random) {
  const [first, second] = [random.drawInteger(1, 4) ** 2, random.drawInteger(2, 11) ** 2];
  return first * second <= MAX_BIQUADRATIC_CONSTANT ? createProblem(SQUARE, [first, second]) : null;
}

/** Each value of u = x^2 + bx is root(root + |b|), so that it has two distinct integer solutions. */
function drawBinomialBase(random) {
  const b = random.drawSigned(1, 6);
  const minRoot = 1 - Math.ceil(Math.abs(b) / 2);
  const [first, second] = random.drawDistinct(2, minRoot, 4, [0]).map((root) => root * (root + Math.abs(b)));
  if (Math.abs(first * second) > MAX_BINOMIAL_CONSTANT) return null;
  return createProblem(createBinomialSubstitution(b), [first, second]);
}

export default {
  variables: ['x'],

  problems: [
    drawTwoSquares,
    (random) => createProblem(SQUARE, [random.drawMember([2, 3, 4, 5, 7, 9, 16, 25]), -random.drawInteger(1, 9)]),
    drawBinomialBase,
    (random) => {
      const value = random.drawInteger(3, 9);
      return createProblem(SQUARE_ROOT, [value, random.drawExcluding(-7, 7, [0, value])]);
    },
    (random) => {
      const fraction = createFraction(random.drawSign(), random.drawInteger(2, 3));
      return createProblem(CUBE_ROOT, [fraction, random.drawSigned(2, 5)], { isRearranged: true });
    },
  ],

  statements: {
    recognizeForm(random, isTrue) {
      const exponent = random.drawInteger(3, 5);
      const [base, square] = [`x^${exponent}`, `x^${2 * exponent}`];
      const highestPower = isTrue ? square : `x^${random.drawMember([exponent + 2, exponent ** 2])}`;
      return {
        math: formatEquation({ base, square: highestPower }, [1, random.drawSigned(2, 9), random.drawSigned(2, 9)]),
        values: { base, square },
        claim: `(${base})^2 = ${highestPower}`,
      };
    },
    substitutedValue(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 6, [4]);
      const [firstSquare, secondSquare] = [first ** 2, second ** 2];
      const equation = formatEquation(SQUARE, expandRoots([firstSquare, secondSquare]));
      const candidate = isTrue ? random.drawSign() * first : firstSquare;
      return {
        values: { equation, candidate, first, second, firstSquare, secondSquare },
        claim: [`x = ${candidate}`, equation],
      };
    },
    solutionCount(random, isTrue) {
      const [first, magnitude] = random.drawDistinct(2, 1, 9);
      const second = isTrue ? magnitude : -magnitude;
      return { values: { equation: formatEquation(SQUARE, expandRoots([first, second])), first, second }, claim: [] };
    },
    undoCubeRoot(random, isTrue) {
      const root = random.drawSigned(2, 4);
      const [value, solution] = isTrue ? [root, root ** 3] : [root ** 3, root];
      return createEquivalenceStatement(`x^(1/3) = ${value}`, `x = ${solution}`, { cube: formatMath`${value}^3` });
    },
    extraneousValue(random, isTrue) {
      const [positive, magnitude] = random.drawDistinct(2, 2, 7);
      const equation = formatEquation(SQUARE_ROOT, expandRoots([positive, -magnitude]));
      const candidate = (isTrue ? positive : magnitude) ** 2;
      return {
        values: { equation, candidate, positive, negative: -magnitude, solution: positive ** 2 },
        claim: [`x = ${candidate}`, equation],
      };
    },
  },

  concepts: ['exponentPattern', 'meaningOfU', 'negativeValue', 'oppositeSolutions', 'purpose'],
};
