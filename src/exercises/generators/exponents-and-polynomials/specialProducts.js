import {
  createEqualStep,
  createPrompt,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatPolynomial,
  formatSum,
  getGcd,
  multiplyMonomials,
  negateMonomial,
} from '../../toolkit';
import { combineLikeTerms, negateTerms } from './likeTerms';

// A binomial is { first, second, sign }: first + sign * second, for two monomials with positive coefficients.

const squareMonomial = (monomial) => multiplyMonomials(monomial, monomial);
const formatSquared = (monomial) => formatMath`${formatMonomial(monomial)}^2`;
const formatBinomial = ({ first, second, sign }) => `(${formatMonomials([first, multiplyMonomials([sign], second)])})`;
const formatSquare = (binomial) => `${formatBinomial(binomial)}^2`;
const formatConjugates = (binomial) => formatBinomial(binomial) + formatBinomial({ ...binomial, sign: -binomial.sign });
const getPatternValues = ({ first, second }) => ({ a: formatMonomial(first), b: formatMonomial(second) });

/** Returns the squares of the two terms. A mistake affects the first term that it applies to. */
function squareTerms({ first, second }, makesMistake) {
  const terms = [first, second];
  const squares = terms.map(squareMonomial);
  const describeSquare = (index) => ({ square: `${formatSquared(terms[index])} = ${formatMonomial(squares[index])}` });
  const variableIndex = terms.findIndex((term) => term[0] > 1 && (term[1] || term[2]));
  const doubledIndex = terms.findIndex(([coefficient]) => coefficient > 2);
  const getCoefficient = ([coefficient], index) => {
    if (index === variableIndex && makesMistake('skipCoefficient', describeSquare(index))) return coefficient;
    if (index === doubledIndex && makesMistake('doubleInsteadOfSquare', describeSquare(index))) return 2 * coefficient;
    return coefficient ** 2;
  };
  return terms.map((term, index) => [getCoefficient(term, index), ...squares[index].slice(1)]);
}

/** Returns the pattern for the square of binomial, the same with both squares evaluated, and the resulting terms. */
function expandSquare(binomial, makesMistake) {
  const { first, second, sign } = binomial;
  const { a, b } = getPatternValues(binomial);
  const values = { middleTerm: formatMonomial(multiplyMonomials([2 * sign], first, second)) };
  let multiplier = 2 * sign;
  if (makesMistake('squareTermByTerm', values)) multiplier = 0;
  else if (makesMistake('skipDoubling', values)) multiplier = sign;
  else if (sign < 0 && makesMistake('flipMiddleSign', values)) multiplier = 2;
  const lastSign = sign < 0 && makesMistake('negateLastSquare', { b }) ? -1 : 1;

  const [firstSquare, secondSquare] = squareTerms(binomial, makesMistake);
  const formatPattern = (left, right) => {
    const middle = formatMath`${multiplier}(${a})(${b})`;
    return formatMath`${formatSum([left, middle])} ${lastSign < 0 ? '-' : '+'} ${right}`;
  };
  return {
    pattern: formatPattern(formatSquared(first), formatSquared(second)),
    withSquares: formatPattern(formatMonomial(firstSquare), formatMonomial(secondSquare)),
    terms: [firstSquare, multiplyMonomials([multiplier], first, second), multiplyMonomials([lastSign], secondSquare)],
  };
}

/** Returns the pattern for binomial times its conjugate, and the resulting terms. */
function expandConjugates(binomial, makesMistake) {
  const { first, second } = binomial;
  const { b } = getPatternValues(binomial);
  const operator = makesMistake('addSquares', { b, square: formatMonomial(squareMonomial(second)) }) ? '+' : '-';
  const skipsSquare = makesMistake('skipSecondSquare', { b, square: formatMonomial(squareMonomial(second)) });
  const [firstSquare, secondSquare] = squareTerms(binomial, makesMistake);
  const lastTerm = skipsSquare ? second : secondSquare;
  return {
    pattern: `${formatSquared(first)} ${operator} ${skipsSquare ? b : formatSquared(second)}`,
    terms: [firstSquare, operator === '+' ? lastTerm : negateMonomial(lastTerm)],
  };
}

function createSquareProblem(binomial) {
  function solve(makesMistake) {
    const { pattern, withSquares, terms } = expandSquare(binomial, makesMistake);
    const answer = formatMonomials(terms);
    const steps = [
      createEqualStep(binomial.sign < 0 ? 'squareOfDifference' : 'squareOfSum', pattern, getPatternValues(binomial)),
      createEqualStep('evaluateSquares', withSquares),
      createEqualStep('evaluateMiddleTerm', answer),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('expand', formatSquare(binomial)), solve };
}

function createConjugateProblem(binomial) {
  function solve(makesMistake) {
    const { pattern, terms } = expandConjugates(binomial, makesMistake);
    const answer = formatMonomials(terms);
    const steps = [
      createEqualStep('conjugates', pattern, getPatternValues(binomial)),
      createEqualStep('evaluateSquares', answer),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('expand', formatConjugates(binomial)), solve };
}

/** The square of binomial minus its product with its conjugate. */
function createDifferenceProblem(binomial) {
  const conjugates = formatConjugates({ ...binomial, sign: -binomial.sign });

  function solve(makesMistake) {
    const expandedSquare = expandSquare(binomial, makesMistake).terms;
    // The mistakes in squaring a term were already offered in the square, and each may occur only once.
    const productTerms = expandConjugates(
      binomial,
      (name, values) => name === 'addSquares' && makesMistake(name, values),
    ).terms;
    const allTerms = [...expandedSquare, ...negateTerms(productTerms, makesMistake)].filter(
      ([coefficient]) => coefficient !== 0,
    );
    const { step, answer } = combineLikeTerms(allTerms, makesMistake);
    const square = formatMonomials(expandedSquare);
    const steps = [
      createEqualStep(
        binomial.sign < 0 ? 'squareOfDifference' : 'squareOfSum',
        `${square} - ${conjugates}`,
        getPatternValues(binomial),
      ),
      createEqualStep('subtractConjugates', `${square} - (${formatMonomials(productTerms)})`),
      createEqualStep('changeSigns', formatMonomials(allTerms)),
      step,
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('expand', `${formatSquare(binomial)} - ${conjugates}`), solve };
}

/** Draws coprime coefficients from two ranges. The first term is a power of x and the second a power of y. */
function drawBinomial(random, firstRange, secondRange, [xExponent, yExponent] = [1, 0]) {
  const [first, second] = [random.drawInteger(...firstRange), random.drawInteger(...secondRange)];
  if (getGcd(first, second) > 1) return drawBinomial(random, firstRange, secondRange, [xExponent, yExponent]);
  return { first: [first, xExponent], second: [second, 0, yExponent], sign: random.drawSign() };
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createConjugateProblem({ first: [1, 1], second: [random.drawInteger(3, 16)], sign: random.drawSign() }),
    (random) =>
      random.drawBoolean(0.4)
        ? createSquareProblem({ first: [1, 1], second: [random.drawInteger(3, 12)], sign: random.drawSign() })
        : createConjugateProblem(drawBinomial(random, [2, 9], [2, 11])),
    (random) => createSquareProblem(drawBinomial(random, [2, 9], [1, 9])),
    (random) => createSquareProblem(drawBinomial(random, [2, 7], [2, 7], [random.drawInteger(1, 3), 1])),
    (random) => createDifferenceProblem(drawBinomial(random, [2, 7], [1, 6], [1, 1])),
  ],

  statements: {
    middleTerm(random, isTrue) {
      const constant = random.drawInteger(2, 12);
      const result = formatPolynomial([1, isTrue ? 2 * constant : 0, constant ** 2]);
      return { math: `(x + ${constant})^2 = ${result}`, values: { constant, double: 2 * constant } };
    },
    lastSign(random, isTrue) {
      const constant = random.drawInteger(2, 12);
      const square = constant ** 2;
      const result = formatPolynomial([1, -2 * constant, isTrue ? square : -square]);
      return { math: `(x - ${constant})^2 = ${result}`, values: { constant, square } };
    },
    conjugateCoefficient(random, isTrue) {
      const [coefficient, constant] = random.drawDistinct(2, 2, 9);
      const square = coefficient ** 2;
      const result = formatPolynomial([isTrue ? square : coefficient, 0, -(constant ** 2)]);
      const product = formatConjugates({ first: [coefficient, 1], second: [constant], sign: 1 });
      return { math: `${product} = ${result}`, values: { coefficient, square } };
    },
    oppositeBinomial(random, isTrue) {
      const constant = random.drawInteger(2, 12);
      const other = isTrue ? `${constant} - x` : `x + ${constant}`;
      return { math: `(x - ${constant})^2 = (${other})^2`, values: { constant } };
    },
    mentalProduct(random, isTrue) {
      const [center, offset] = [10 * random.drawInteger(2, 9), random.drawInteger(2, 4)];
      return {
        math: `${center + offset} * ${center - offset} = ${center}^2 - ${isTrue ? offset ** 2 : offset}`,
        values: { center, offset },
      };
    },
  },

  concepts: ['whyNoMiddleTerm', 'whyDoubled', 'whenEqual', 'recognizeConjugates', 'comparedSquares'],
};
