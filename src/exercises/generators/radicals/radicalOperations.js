import { createEqualStep, createPrompt, formatMath, formatSum } from '../../toolkit';
import {
  collectTerms,
  combineLikeRadicals,
  formatTerm,
  formatTerms,
  multiplyTerms,
  pairTerms,
  simplifyRadicands,
  simplifyTerm,
} from './radicalTerms';

const RADICANDS = [2, 3, 5, 6, 7, 10, 11, 13];
/** Twice each of these is square-free, so that the answer from adding two radicands looks simplified. */
const ODD_RADICANDS = [3, 5, 7, 11, 13, 15];
const PRIMES = [2, 3, 5, 7];

const hasCancellation = (terms) => collectTerms(terms.map(simplifyTerm)).some(([coefficient]) => coefficient === 0);

function simplifySum(terms, makesMistake) {
  const simplified = simplifyRadicands(terms, makesMistake);
  const combined = combineLikeRadicals(simplified.terms, makesMistake);
  return { steps: [simplified.steps, combined.steps], answer: formatTerms(combined.terms) };
}

function createSumProblem(terms) {
  if (hasCancellation(terms)) return null;
  return {
    prompt: createPrompt('radicals:shared.prompts.simplify', formatTerms(terms)),
    solve: (makesMistake) => simplifySum(terms, makesMistake),
  };
}

/** Formats the product of two terms with its sign in front. */
function formatPair(pair) {
  const [first, second] = pair.map(([coefficient, radicand]) => formatTerm([Math.abs(coefficient), radicand]));
  const product = `${first} * ${second}`;
  return multiplyTerms(pair)[0] < 0 ? `-${product}` : product;
}

function multiplyPairs(pairs, makesMistake) {
  const last = pairs[pairs.length - 1];
  const values = { product: `${formatPair(last)} = ${formatTerm(multiplyTerms(last))}` };
  const flipsSign = last.some(([coefficient]) => coefficient < 0) && makesMistake('flipProductSign', values);
  return pairs.map((pair) => {
    const [coefficient, radicand] = multiplyTerms(pair);
    return [flipsSign && pair === last ? -coefficient : coefficient, radicand];
  });
}

/** The problem is the product of two sums of two terms each, or the square of first when second is omitted. */
function createProductProblem(first, second = first) {
  const isSquare = first === second;
  const allPairs = pairTerms(first, second);
  if (hasCancellation(allPairs.map(multiplyTerms))) return null;
  const [firstMath, secondMath] = [first, second].map(formatTerms);

  function solve(makesMistake) {
    const context = isSquare ? 'square' : undefined;
    const skipsCrossProducts = makesMistake('skipCrossProducts', { context });
    const pairs = skipsCrossProducts ? [allPairs[0], allPairs[3]] : allPairs;
    const products = multiplyPairs(pairs, makesMistake);
    const { steps, answer } = simplifySum(products, makesMistake);
    return {
      steps: [
        createEqualStep('distribute', formatSum(pairs.map(formatPair)), { context }),
        createEqualStep('multiply', formatTerms(products)),
        steps,
      ],
      answer,
    };
  }
  const math = isSquare ? formatMath`${firstMath}^2` : formatMath`${firstMath}${secondMath}`;
  return { prompt: createPrompt('multiply', math), solve };
}

function drawLikeRadicals(random) {
  const radicand = random.drawMember(ODD_RADICANDS);
  return createSumProblem([
    [random.drawInteger(2, 9), radicand],
    [random.drawSigned(2, 9), radicand],
  ]);
}

function drawMixedRadicals(random) {
  const [radicand, other] = random.shuffle(RADICANDS);
  return createSumProblem([
    [random.drawSigned(2, 9), radicand],
    [random.drawSigned(1, 6), other],
    [random.drawInteger(-9, -1), radicand],
  ]);
}

function drawReducibleRadicals(random) {
  const radicand = random.drawMember([2, 3, 5, 7, 11]);
  const [firstRoot, secondRoot] = random.drawDistinct(2, 2, radicand > 5 ? 3 : 5);
  return createSumProblem([
    [1, firstRoot ** 2 * radicand],
    [random.drawSigned(2, 4), secondRoot ** 2 * radicand],
    [random.drawSigned(1, 3), radicand],
  ]);
}

function drawSquare(random) {
  const radicalTerm = [random.drawInteger(1, 3), random.drawMember(RADICANDS.slice(0, 6))];
  return createProductProblem([radicalTerm, [random.drawSigned(2, 6), 1]]);
}

function drawTwoBinomials(random) {
  const [first, second] = random.shuffle(PRIMES);
  return createProductProblem(
    [
      [random.drawInteger(2, 3), first],
      [random.drawSigned(1, 2), second],
    ],
    [
      [1, first],
      [random.drawSigned(2, 4), second],
    ],
  );
}

export default {
  variables: [],

  problems: [drawLikeRadicals, drawMixedRadicals, drawReducibleRadicals, drawSquare, drawTwoBinomials],

  statements: {
    addLikeRadicals(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const radicand = random.drawMember([3, 5, 7, 11]);
      return {
        math: formatMath`${a}sqrt(${radicand}) + ${b}sqrt(${radicand}) = ${a + b}sqrt(${isTrue ? radicand : 2 * radicand})`,
        values: { radicand },
      };
    },
    unlikeRadicals(random, isTrue) {
      const [a, b] = random.shuffle([...PRIMES, 11]);
      const math = isTrue ? `sqrt(${a}) * sqrt(${b}) = sqrt(${a * b})` : `sqrt(${a}) + sqrt(${b}) = sqrt(${a + b})`;
      return { math };
    },
    squareOfTerm(random, isTrue) {
      const [a, radicand] = [random.drawInteger(2, 5), random.drawMember(RADICANDS)];
      return { math: `(${a}sqrt(${radicand}))^2 = ${a ** (isTrue ? 2 : 1) * radicand}`, values: { a, radicand } };
    },
    squareOfSum(random, isTrue) {
      const [a, radicand] = [random.drawInteger(1, 5), random.drawMember(RADICANDS)];
      const result = formatTerms([
        [radicand + a ** 2, 1],
        [isTrue ? 2 * a : 0, radicand],
      ]);
      return {
        math: `(sqrt(${radicand}) + ${a})^2 = ${result}`,
        values: { middleTerm: formatTerm([2 * a, radicand]) },
      };
    },
    subtractOne(random, isTrue) {
      const [a, radicand] = [random.drawInteger(3, 9), random.drawMember(RADICANDS)];
      const result = formatTerm(isTrue ? [a - 1, radicand] : [a, 1]);
      return { math: `${a}sqrt(${radicand}) - sqrt(${radicand}) = ${result}`, values: { a, radicand } };
    },
  },

  concepts: ['likeRadicals', 'whySimplifyFirst', 'whichProperty', 'rootTimesItself', 'conjugateProduct'],
};
