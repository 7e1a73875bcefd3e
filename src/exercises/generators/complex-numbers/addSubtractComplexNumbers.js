import { createEqualStep, createPrompt, formatMath, formatSum, formatValue, getSum } from '../../toolkit';
import statements from './addSubtractComplexNumbersStatements';
import { drawComplex, formatImaginary, formatPair } from './complexArithmetic';

// An operand is scale * (real + imaginary * sqrt(radicand) * i). Both operands of a problem have the same radicand.

const createOperand = (scale, [real, imaginary]) => ({ scale, real, imaginary });

function formatOperands(operands, formatImaginaryPart) {
  const terms = operands.map(({ scale, real, imaginary }) => {
    const body = formatSum([real, formatImaginaryPart(imaginary)]);
    if (real === 0 || imaginary === 0) return body;
    return scale === 1 ? `(${body})` : formatMath`${scale}(${body})`;
  });
  return formatSum(terms);
}

function getImaginaryScale(scale, makesMistake) {
  if (scale < 0 && makesMistake('subtractRealOnly')) return -scale;
  return Math.abs(scale) > 1 && makesMistake('scaleRealOnly') ? Math.sign(scale) : scale;
}

/** Returns the real terms and the imaginary coefficients of numbers, as they are grouped for adding. */
function groupParts(numbers, radicand, makesMistake) {
  const [[a, b], [c, d]] = numbers;
  const hasFourTerms = ![a, b, c, d].includes(0);
  if (radicand === 1 && hasFourTerms && makesMistake('groupByBracket'))
    return [
      [a, b],
      [c, d],
    ];
  const dropsSign = c < 0 && makesMistake('dropTermSign', { term: c });
  return [
    [a, dropsSign ? -c : c],
    [b, d],
  ];
}

function formatGroup(terms) {
  const nonzeroTerms = terms.filter((term) => term !== 0);
  return nonzeroTerms.length > 1 ? `(${formatSum(nonzeroTerms)})` : nonzeroTerms[0];
}

function formatResult(real, imaginary, radicand, makesMistake) {
  if (radicand === 1 && real !== 0 && imaginary !== 0 && makesMistake('mergeParts')) {
    return formatPair([0, real + imaginary]);
  }
  return formatSum([real, formatImaginary(imaginary, radicand)]);
}

function createProblem(operands, radicand = 1) {
  const formatTerm = (imaginary) => formatImaginary(imaginary, radicand);
  const formatRoot = (imaginary) => formatMath`${Math.sign(imaginary)}sqrt(${-(imaginary ** 2) * radicand})`;
  const hasRoots = radicand > 1;
  const isScaled = operands.some(({ scale }) => Math.abs(scale) > 1);
  const subtractionContext = operands[1].scale < 0 ? 'subtract' : undefined;

  function solve(makesMistake) {
    const root = Math.max(...operands.map(({ imaginary }) => Math.abs(imaginary)));
    const keepsSquare =
      hasRoots && makesMistake('complex-numbers:shared.mistakes.keepSquare', { square: root ** 2, root });
    const rewritten = operands.map((operand) =>
      keepsSquare && Math.abs(operand.imaginary) === root
        ? { ...operand, imaginary: operand.imaginary * root }
        : operand,
    );
    const numbers = rewritten.map(({ scale, real, imaginary }) => [
      scale * real,
      getImaginaryScale(scale, makesMistake) * imaginary,
    ]);
    const [realTerms, imaginaryTerms] = groupParts(numbers, radicand, makesMistake);
    const sumRadicand = radicand > 2 && makesMistake('addRadicands', { radicand }) ? 2 * radicand : radicand;
    const [real, imaginary] = [getSum(realTerms), getSum(imaginaryTerms)];
    const squaresUnit = !hasRoots && !imaginaryTerms.includes(0) && makesMistake('squareUnit');
    const answer = squaresUnit
      ? formatValue(real - imaginary)
      : formatResult(real, imaginary, sumRadicand, makesMistake);
    const unit = squaresUnit ? 'i^2' : formatImaginary(1, sumRadicand);
    const steps = [
      hasRoots && createEqualStep('rewriteRoots', formatOperands(rewritten, formatTerm), { radicand }),
      createEqualStep('removeBrackets', formatSum(numbers.flatMap(([a, b]) => [a, formatTerm(b)])), {
        context: isScaled ? 'scaled' : subtractionContext,
      }),
      createEqualStep('groupParts', formatMath`${formatGroup(realTerms)} + ${formatGroup(imaginaryTerms)}${unit}`),
      createEqualStep('addParts', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('simplify', formatOperands(operands, hasRoots ? formatRoot : formatTerm)), solve };
}

function drawRootProblem(random) {
  const [first, second] = random.drawDistinct(2, 2, 5);
  const operands = [
    createOperand(random.drawInteger(1, 3), [random.drawInteger(1, 9), random.drawSign() * first]),
    createOperand(-1, [random.drawSigned(1, 9), random.drawSign() * second]),
  ];
  return createProblem(operands, random.drawMember([2, 3, 5]));
}

const drawPositive = (random) => random.drawDistinct(2, 1, 9);

export default {
  variables: [],

  problems: [
    (random) => createProblem([createOperand(1, drawPositive(random)), createOperand(1, drawPositive(random))]),
    (random) => {
      const monomial = random.shuffle([0, random.drawInteger(2, 12)]);
      return createProblem([
        createOperand(1, monomial),
        createOperand(-1, [random.drawInteger(1, 9), random.drawSigned(2, 9)]),
      ]);
    },
    (random) => createProblem([createOperand(1, drawComplex(random, 12)), createOperand(-1, drawComplex(random, 9))]),
    (random) =>
      createProblem([
        createOperand(random.drawInteger(2, 5), drawComplex(random, 6)),
        createOperand(random.drawInteger(-4, -2), drawComplex(random, 6)),
      ]),
    drawRootProblem,
  ],

  statements,

  concepts: ['likeTerms', 'conjugateSum', 'conjugateDifference', 'equality', 'realSum', 'subtractionOrder'],
};
