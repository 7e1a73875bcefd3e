import {
  createEqualStep,
  createPrompt,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatPolynomial,
  formatSum,
  multiplyMonomials,
  negateMonomial,
} from '../../toolkit';
import { combineLikeTerms } from './likeTerms';

// A pair is two monomials that are about to be multiplied.

const formatPair = (pair) => pair.map((monomial) => `(${formatMonomial(monomial)})`).join('');
const formatPairs = (pairs) => pairs.map(formatPair).join(' + ');
const describePair = (pair) => ({ product: `${formatPair(pair)} = ${formatMonomial(multiplyMonomials(...pair))}` });
const countNegatives = (pair) => pair.filter(([coefficient]) => coefficient < 0).length;
const hasTwoPowers = (pair) => pair.every(([, xExponent]) => xExponent > 0);
const isVariableSquared = (pair) => pair.every((monomial) => formatMonomial(monomial) === 'x');

// Each mistake affects the first pair that it applies to.
const PRODUCT_MISTAKES = {
  doubleVariable: { appliesTo: isVariableSquared, getProduct: () => [2, 1] },
  keepExponent: {
    appliesTo: (pair) => hasTwoPowers(pair) && !isVariableSquared(pair),
    getProduct: ([first, second]) => [first[0] * second[0], Math.max(first[1], second[1])],
  },
  dropVariable: {
    appliesTo: ([first, second]) => first[0] !== 1 && first[1] > 0 && !second[1] && !second[2],
    getProduct: ([first, second]) => [first[0] * second[0]],
  },
  addFactors: {
    appliesTo: (pair) => pair.every(([coefficient]) => Math.abs(coefficient) > 1) && pair[0][0] !== -pair[1][0],
    getProduct: ([first, second]) => [first[0] + second[0], ...multiplyMonomials(first, second).slice(1)],
  },
  keepTwoNegatives: {
    appliesTo: (pair) => countNegatives(pair) === 2,
    getProduct: (pair) => negateMonomial(multiplyMonomials(...pair)),
  },
  dropNegative: {
    appliesTo: (pair) => countNegatives(pair) === 1,
    getProduct: (pair) => negateMonomial(multiplyMonomials(...pair)),
  },
};

function multiplyPairs(pairs, makesMistake) {
  const products = pairs.map((pair) => multiplyMonomials(...pair));
  for (const [name, { appliesTo, getProduct }] of Object.entries(PRODUCT_MISTAKES)) {
    const index = pairs.findIndex(appliesTo);
    if (index >= 0 && makesMistake(name, describePair(pairs[index]))) products[index] = getProduct(pairs[index]);
  }
  return products;
}

function createMonomialProblem(factor, terms) {
  const factorMath = formatMonomial(factor);

  function solve(makesMistake) {
    const pairs = terms.map((term) => [factor, term]);
    const multipliedCount = makesMistake('distributeFirstOnly', { factor: factorMath }) ? 1 : terms.length;
    const [multipliedPairs, skippedTerms] = [pairs.slice(0, multipliedCount), terms.slice(multipliedCount)];
    const answer = formatMonomials([...multiplyPairs(multipliedPairs, makesMistake), ...skippedTerms]);
    const distributed = formatSum([formatPairs(multipliedPairs), ...skippedTerms.map(formatMonomial)]);
    const steps = [
      createEqualStep('distribute', distributed, { factor: factorMath }),
      createEqualStep('multiplyTerms', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('multiply', `${factorMath}(${formatMonomials(terms)})`), solve };
}

function createBinomialProblem(binomial, terms) {
  const polynomial = formatMonomials(terms);
  const [first, second] = binomial.map(formatMonomial);
  // Squares, conjugates and their multiples belong to the special products.
  const crossProducts = [binomial[0][0] * terms[1][0], binomial[1][0] * terms[0][0]].map(Math.abs);
  if (terms.length === 2 && crossProducts[0] === crossProducts[1]) return null;

  function solve(makesMistake) {
    const allPairs = binomial.flatMap((factor) => terms.map((term) => [factor, term]));
    const skipsCrossProducts = makesMistake('firstAndLastOnly', { productCount: allPairs.length });
    const pairs = skipsCrossProducts ? [allPairs[0], allPairs[allPairs.length - 1]] : allPairs;
    const products = multiplyPairs(pairs, makesMistake);
    const { step, answer } = combineLikeTerms(products, makesMistake);
    const steps = [
      createEqualStep('splitBinomial', formatMath`${first}(${polynomial}) + ${second}(${polynomial})`, {
        first,
        second,
      }),
      createEqualStep('distributeBoth', formatPairs(pairs)),
      createEqualStep('multiplyTerms', formatMonomials(products)),
      step,
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('multiply', `(${formatMonomials(binomial)})(${polynomial})`), solve };
}

/** Draws ax + b, or ax + by when yExponent is 1. */
function drawBinomial(random, [minLeading, maxLeading], yExponent = 0) {
  return [
    [random.drawInteger(minLeading, maxLeading), 1],
    [random.drawSigned(2, maxLeading > 1 ? 7 : 9), 0, yExponent],
  ];
}

const drawTrinomial = (random) => [
  [random.drawInteger(1, 3), 2],
  [random.drawSigned(2, 6), 1],
  [random.drawSigned(2, 6)],
];

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createMonomialProblem([random.drawInteger(2, 9), 1], drawBinomial(random, [2, 7])),
    (random) =>
      random.drawBoolean(0.4)
        ? createMonomialProblem([-random.drawInteger(2, 6), random.drawInteger(1, 3)], drawBinomial(random, [2, 7]))
        : createBinomialProblem(drawBinomial(random, [1, 1]), drawBinomial(random, [1, 1])),
    (random) => createBinomialProblem(drawBinomial(random, [2, 5]), drawBinomial(random, [1, 3])),
    (random) => createBinomialProblem(drawBinomial(random, [2, 5], 1), drawBinomial(random, [1, 4], 1)),
    (random) => createBinomialProblem(drawBinomial(random, [2, 4]), drawTrinomial(random)),
  ],

  statements: {
    crossProducts(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const result = formatPolynomial([1, isTrue ? first + second : 0, first * second]);
      return { math: `(x + ${first})(x + ${second}) = ${result}`, values: { first, second, sum: first + second } };
    },
    variableTimesItself(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const product = first * second;
      return { math: formatMath`(${first}x)(${second}x) = ${product}x^${isTrue ? 2 : 1}`, values: { product } };
    },
    negativeFactor(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      const product = factor * constant;
      const result = formatPolynomial([-factor, isTrue ? product : -product, 0]);
      return { math: `-${factor}x(x - ${constant}) = ${result}`, values: { factor, constant, product } };
    },
    degreeOfProduct(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 6);
      const degree = isTrue ? first + second : first * second;
      return {
        values: { first, second, degree, sum: first + second },
        claim: `x^${first} * x^${second} = x^${degree}`,
      };
    },
    constantTerm(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 3, 9);
      const expression = `(${random.drawInteger(2, 5)}x + ${first})(x - ${second})`;
      const constant = isTrue ? -first * second : first - second;
      return {
        values: { expression, constant, first, second, product: -first * second },
        claim: ['x = 0', `${expression} = ${constant}`],
      };
    },
  },

  concepts: ['underlyingProperty', 'productCount', 'sourceOfMiddleTerm', 'areaModel', 'swappedFactors'],
};
