import { createEqualStep, createFactStep, createPrompt, createRange, formatMath, formatOperand } from '../../toolkit';

/** Returns the pair with the product and signs of first and second whose sum is nearest to theirs, or undefined. */
function findPairWithSameProduct(first, second) {
  const product = first * second;
  const getSumDistance = ([left, right]) => Math.abs(left + right - first - second);
  return createRange(1, Math.abs(product))
    .map((magnitude) => [Math.sign(first) * magnitude, product / (Math.sign(first) * magnitude)])
    .filter(([left, right]) => Number.isInteger(right) && Math.abs(left + right) !== Math.abs(first + second))
    .sort((pair, otherPair) => getSumDistance(pair) - getSumDistance(otherPair))[0];
}

/** Returns the two numbers that split the middle term. */
function choosePair(first, second, makesMistake) {
  const values = { sum: first + second, product: first * second };
  const productPair = findPairWithSameProduct(first, second);
  if (productPair && makesMistake('matchProductOnly', values)) return productPair;
  return makesMistake('swapSigns', values) ? [-first, -second] : [first, second];
}

/** The trinomial is (x + first y)(x + second y) when hasSecondVariable, else (x + first)(x + second). */
function createProblem([first, second], { hasSecondVariable = false, isUnordered = false } = {}) {
  const sum = first + second;
  const product = first * second;
  // A difference of squares and a perfect square belong to a later subtopic.
  if (Math.abs(first) === Math.abs(second)) return null;
  const degree = hasSecondVariable ? 1 : 0;
  const lastTerm = formatMath`${product}y^${2 * degree}`;
  const trinomial = formatMath`x^2 + ${sum}xy^${degree} + ${lastTerm}`;

  function solve(makesMistake) {
    const [left, right] = choosePair(first, second, makesMistake);
    const commonFactor = formatMath`${right}y^${degree}`;
    const lastProduct = formatMath`(${left}y^${degree})(${commonFactor}) = ${lastTerm}`;
    const flipsSign = makesMistake('flipCommonFactorSign', { lastProduct });
    const multiplier = flipsSign ? -right : right;
    const binomial = formatMath`x + ${left}y^${degree}`;
    const answerDegree = hasSecondVariable && makesMistake('omitSecondVariable', { lastTerm }) ? 0 : degree;
    const answer = formatMath`(x + ${left}y^${answerDegree})(x + ${multiplier}y^${answerDegree})`;
    const [pairProduct, pairSum] = ['*', '+'].map((operator) => `${first} ${operator} ${formatOperand(second)}`);
    // A string keeps a multiplier of 1 visible, as in 1(x + 4).
    const shownMultiplier = hasSecondVariable ? multiplier : String(multiplier);
    const groups = formatMath`x(${binomial}) + ${shownMultiplier}y^${degree}(${binomial})`;
    const steps = [
      isUnordered && createEqualStep('reorder', trinomial),
      createFactStep(
        'findPair',
        `${pairProduct} = ${product}, ${pairSum} = ${sum}`,
        { sum, product, context: hasSecondVariable ? 'twoVariables' : undefined },
        { isAside: true },
      ),
      createEqualStep('splitMiddleTerm', formatMath`x^2 + ${left}xy^${degree} + ${right}xy^${degree} + ${lastTerm}`, {
        middleTerm: formatMath`${sum}xy^${degree}`,
      }),
      createEqualStep('factorGroups', groups, { commonFactor }),
      createEqualStep('factorBinomial', answer, { binomial }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('factor', isUnordered ? formatMath`${product} + x^2 + ${sum}x` : trinomial), solve };
}

function drawOppositeSigns(random, max) {
  const [first, second] = random.drawDistinct(2, 1, max);
  return [first, -second];
}

const formatTrinomial = (sum, product) => formatMath`x^2 + ${sum}x + ${product}`;

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createProblem(random.drawDistinct(2, 1, 12)),
    (random) => createProblem(random.drawDistinct(2, -12, -1)),
    (random) => createProblem(drawOppositeSigns(random, 12)),
    (random) => createProblem([random.drawSigned(2, 9), random.drawSigned(6, 15)], { isUnordered: true }),
    (random) => createProblem([random.drawSigned(2, 9), random.drawSigned(2, 12)], { hasSecondVariable: true }),
  ],

  statements: {
    sumAndProduct(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const [sum, product] = [first + second, first * second];
      const trinomial = isTrue ? formatTrinomial(sum, product) : formatTrinomial(product, sum);
      return {
        math: formatMath`${trinomial} = (x + ${first})(x + ${second})`,
        values: { first, second, sum, product },
      };
    },
    largerSign(random, isTrue) {
      const [smaller, larger] = [random.drawInteger(1, 5), random.drawInteger(6, 11)];
      const sign = isTrue ? 1 : -1;
      const trinomial = formatTrinomial(smaller - larger, -smaller * larger);
      return {
        math: formatMath`${trinomial} = (x + ${sign * smaller})(x - ${sign * larger})`,
        values: { smaller, larger, sum: smaller - larger },
      };
    },
    twoNegatives(random, isTrue) {
      const [first, second] = random.drawDistinct(2, -9, -2);
      const product = first * second;
      const trinomial = formatTrinomial(first + second, isTrue ? product : -product);
      return { math: formatMath`(x + ${first})(x + ${second}) = ${trinomial}`, values: { first, second, product } };
    },
    secondVariable(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 8);
      const degree = isTrue ? 1 : 0;
      const lastTerm = formatMath`${first * second}y^2`;
      return {
        math: formatMath`x^2 + ${first + second}xy + ${lastTerm} = (x + ${first}y^${degree})(x + ${second}y^${degree})`,
        values: { first, second, lastTerm },
      };
    },
    isFactor(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const trinomial = formatTrinomial(first - second, -first * second);
      const constant = isTrue ? first : -first;
      return {
        values: { factor: formatMath`x + ${constant}`, trinomial, factored: formatMath`(x + ${first})(x - ${second})` },
        claim: formatMath`x + ${constant} = 0 => ${trinomial} = 0`,
      };
    },
  },

  concepts: ['negativeConstant', 'negativeMiddleTerm', 'verification', 'noPair', 'meaningOfFactored'],
};
