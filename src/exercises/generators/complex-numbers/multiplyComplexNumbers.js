import { createEqualStep, createPrompt, formatMath, formatSum, getSum } from '../../toolkit';
import { drawBinomial, drawComplex, formatPair, getConjugate, multiplyComplex } from './complexArithmetic';
import statements from './multiplyComplexNumbersStatements';

// An expansion is constant + crossTerms[0] i + crossTerms[1] i + ... + square i^2.

function formatTerms({ constant, crossTerms, square }) {
  return formatSum([constant, ...crossTerms.map((term) => formatMath`${term}i`), formatMath`${square}i^2`]);
}

function expandProduct([a, b], [c, d], makesMistake) {
  if (a === 0 && makesMistake('distributeOnce', { factor: formatPair([a, b]) })) {
    return { constant: 0, crossTerms: [b * c, d], square: 0 };
  }
  if (a !== 0 && makesMistake('multiplyMatchingParts')) return { constant: a * c, crossTerms: [], square: b * d };
  const values = { product: formatMath`(${b}i)(${d}i) = ${b * d}i^2` };
  if (makesMistake('keepSingleUnit', values)) return { constant: a * c, crossTerms: [a * d, b * c, b * d], square: 0 };
  return { constant: a * c, crossTerms: [a * d, b * c], square: b * d };
}

function expandSquare([a, b], makesMistake) {
  const middleTerm = formatMath`${2 * a * b}i`;
  if (makesMistake('squareEachTerm', { middleTerm })) return { constant: a * a, crossTerms: [], square: b * b };
  const crossTerm = makesMistake('omitDoubling', { middleTerm }) ? a * b : 2 * a * b;
  return { constant: a * a, crossTerms: [crossTerm], square: b * b };
}

function addCrossTerms(crossTerms, makesMistake) {
  const sum = getSum(crossTerms);
  const [first, second] = crossTerms;
  const values = { sum: formatMath`${formatTerms({ constant: 0, crossTerms, square: 0 })} = ${sum}i` };
  return first * second < 0 && makesMistake('ignoreCrossSign', values) ? sum - 2 * second : sum;
}

/** Returns the steps that take an expansion to a + bi, and that value. */
function simplifyExpansion({ constant, crossTerms, square }, makesMistake) {
  const imaginary = addCrossTerms(crossTerms, makesMistake);
  const unitSquare = makesMistake('complex-numbers:shared.mistakes.makeSquarePositive') ? 1 : -1;
  const subtractsOne = square > 1 && unitSquare === -1 && makesMistake('subtractOne', { square });
  const value = [constant + (subtractsOne ? square - 1 : square * unitSquare), imaginary];
  const steps = [
    createEqualStep('addCrossTerms', formatTerms({ constant, crossTerms: [imaginary], square }), {
      context: imaginary === 0 ? 'cancel' : undefined,
    }),
    square !== 0 &&
      createEqualStep('replaceSquare', formatMath`${constant} + ${imaginary}i + ${square}(${unitSquare})`),
    createEqualStep('collectParts', formatPair(value)),
  ];
  return { steps, value };
}

function multiplyFactors(first, second, makesMistake) {
  const expansion = expandProduct(first, second, makesMistake);
  const { steps, value } = simplifyExpansion(expansion, makesMistake);
  const name = first[0] === 0 ? 'distribute' : 'expandProduct';
  const expansionStep = createEqualStep(name, formatTerms(expansion), { factor: formatPair(first) });
  return { steps: [expansionStep, steps], answer: formatPair(value) };
}

function createProductProblem(first, second) {
  return {
    prompt: createPrompt('multiply', formatMath`${formatPair(first)}(${formatPair(second)})`),
    solve: (makesMistake) => multiplyFactors(first, second, makesMistake),
  };
}

function createSquareProblem(base) {
  function solve(makesMistake) {
    const expansion = expandSquare(base, makesMistake);
    const { steps, value } = simplifyExpansion(expansion, makesMistake);
    return { steps: [createEqualStep('expandSquare', formatTerms(expansion)), steps], answer: formatPair(value) };
  }

  return { prompt: createPrompt('multiply', `(${formatPair(base)})^2`), solve };
}

function createSquareProductProblem(base, factor) {
  if (multiplyComplex(base, base)[0] === 0 || formatPair(base) === formatPair(factor)) return null;
  const formatLine = (square) => `(${square})(${formatPair(factor)})`;

  function solve(makesMistake) {
    const expansion = expandSquare(base, makesMistake);
    const square = [expansion.constant - expansion.square, expansion.crossTerms[0] ?? 0];
    const { steps, answer } = multiplyFactors(square, factor, makesMistake);
    const squareSteps = [
      createEqualStep('expandSquare', formatLine(formatTerms(expansion))),
      createEqualStep('simplifySquare', formatLine(formatPair(square))),
    ];
    return { steps: [squareSteps, steps], answer };
  }

  return { prompt: createPrompt('multiply', `(${formatPair(base)})^2(${formatPair(factor)})`), solve };
}

export default {
  variables: [],

  problems: [
    (random) =>
      createProductProblem([0, random.drawInteger(2, 6)], [random.drawInteger(1, 9), random.drawSigned(2, 7)]),
    (random) => {
      const number = drawBinomial(random, 8);
      return createProductProblem(number, getConjugate(number));
    },
    (random) => createProductProblem(drawComplex(random, 6), drawBinomial(random, 6)),
    (random) => createSquareProblem([random.drawSigned(1, 8), random.drawSigned(2, 7)]),
    (random) => createSquareProductProblem(drawBinomial(random, 3), drawBinomial(random, 4)),
  ],

  statements,

  concepts: ['realPartSource', 'conjugateProduct', 'imaginaryProduct', 'distribution', 'timesUnit', 'finalForm'],
};
