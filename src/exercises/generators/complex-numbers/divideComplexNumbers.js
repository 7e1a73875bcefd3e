import {
  createEqualStep,
  createFraction,
  createPrompt,
  createRange,
  formatMath,
  formatSum,
  formatValue,
} from '../../toolkit';
import {
  drawBinomial,
  drawComplex,
  formatExpansion,
  formatPair,
  getConjugate,
  multiplyComplex,
} from './complexArithmetic';
import statements from './divideComplexNumbersStatements';

const MAX_NUMERATOR_PART = 30;

const formatQuotient = (numerator, denominator) => formatMath`${formatPair(numerator)}/${formatPair(denominator)}`;

/** Formats a product of two complex numbers, with brackets around each factor that has two terms. */
function formatFactors(first, second) {
  if (second[0] === 0) return formatMath`${formatPair(first)} * ${formatPair(second)}`;
  return formatMath`${formatPair(first)}(${formatPair(second)})`;
}

/** Formats real / realDivisor + (imaginary / imaginaryDivisor) i without reducing. A divisor of 1 is left out. */
function formatSplit([real, imaginary], [realDivisor, imaginaryDivisor]) {
  const formatPart = (part, divisor) => formatMath`${formatValue(Math.abs(part))}/${Math.abs(divisor)}`;
  const realTerm = formatMath`${Math.sign(real * realDivisor)}${formatPart(real, realDivisor)}`;
  if (Math.abs(imaginaryDivisor) === 1) return formatMath`${realTerm} + ${imaginary * imaginaryDivisor}i`;
  return formatSum([
    realTerm,
    formatMath`${Math.sign(imaginary * imaginaryDivisor)}${formatPart(imaginary, imaginaryDivisor)}i`,
  ]);
}

function divideParts(parts, divisors) {
  const value = parts.map((part, index) => createFraction(part, divisors[index]));
  const lines = [
    ['splitFraction', formatSplit(parts, divisors), { denominator: divisors[0] }],
    ['reduceParts', formatPair(value)],
  ];
  return { lines, value };
}

function getNumeratorMultiplier(numerator, denominator, multiplier, makesMistake) {
  const values = { multiplier: formatPair(multiplier) };
  if (makesMistake('skipNumerator', values)) return null;
  if (denominator[0] === 0) return multiplier;
  if (numerator[1] !== 0 && makesMistake('conjugateNumerator', values)) return getConjugate(numerator);
  return makesMistake('keepDenominatorSign', values) ? denominator : multiplier;
}

/** Returns the real number that denominator times multiplier simplifies to. */
function simplifyDenominator([c, d], multiplier, makesMistake) {
  const [product] = multiplyComplex([c, d], multiplier);
  const values = { work: formatMath`${c * c} + ${d * multiplier[1]}i^2 = ${product}` };
  if (Math.abs(c) === Math.abs(d) || !makesMistake('flipDenominatorSquare', values)) return product;
  return c * c + d * multiplier[1];
}

/** Returns the lines of the division, each as [name, math, values], and the quotient's value. */
function divideComplex(numerator, denominator, makesMistake) {
  const [c, d] = denominator;
  if (c !== 0 && numerator[1] !== 0 && makesMistake('divideMatchingParts')) return divideParts(numerator, denominator);

  const multiplier = c === 0 ? [0, 1] : getConjugate(denominator);
  const numeratorMultiplier = getNumeratorMultiplier(numerator, denominator, multiplier, makesMistake);
  const numeratorFactor = numeratorMultiplier ?? [1, 0];
  const [real, imaginary] = multiplyComplex(numerator, numeratorFactor);
  const square = numerator[1] * numeratorFactor[1];
  const keepsSign =
    square !== 0 && makesMistake('flipNumeratorSquare', { work: formatMath`${square}i^2 = ${-square}` });
  const newNumerator = [keepsSign ? real + 2 * square : real, imaginary];
  const newDenominator = simplifyDenominator(denominator, multiplier, makesMistake);
  const dividesRealOnly =
    Math.abs(newDenominator) > 1 && makesMistake('divideRealOnly', { denominator: newDenominator });
  const { lines, value } = divideParts(newNumerator, [newDenominator, dividesRealOnly ? 1 : newDenominator]);

  const numeratorProduct = numeratorMultiplier ? formatFactors(numerator, numeratorMultiplier) : formatPair(numerator);
  const denominatorExpansion = formatMath`${c * c} + ${d * multiplier[1]}i^2`;
  const values = { multiplier: formatPair(multiplier), context: c === 0 ? 'imaginary' : undefined };
  const productLines = [
    ['multiply', `(${numeratorProduct})/(${formatFactors(denominator, multiplier)})`, values],
    ['expand', formatMath`${formatExpansion(numerator, numeratorFactor)}/${denominatorExpansion}`, values],
    ['replaceSquare', formatMath`${formatPair(newNumerator)}/${formatValue(newDenominator)}`],
  ];
  return { lines: [...productLines, ...lines], value };
}

function createQuotientProblem(numerator, denominator) {
  if (numerator.some((part) => Math.abs(part) > MAX_NUMERATOR_PART)) return null;

  function solve(makesMistake) {
    const { lines, value } = divideComplex(numerator, denominator, makesMistake);
    return { steps: lines.map((line) => createEqualStep(...line)), answer: formatPair(value) };
  }

  return { prompt: createPrompt('divide', formatQuotient(numerator, denominator)), solve };
}

const getSquaredModulus = ([real, imaginary]) => real ** 2 + imaginary ** 2;

/** Returns, for the real and the imaginary part of numerator / denominator, whether it is an integer. */
function getIntegerPartFlags(numerator, denominator) {
  const product = multiplyComplex(numerator, getConjugate(denominator));
  return product.map((part) => part % getSquaredModulus(denominator) === 0);
}

/** Lists every number that drawBinomial can return for max. */
function listBinomials(max) {
  const magnitudes = createRange(1, max);
  return magnitudes.flatMap((real) =>
    magnitudes.flatMap((imaginary) => [imaginary, -imaginary].map((part) => [real, part])),
  );
}

/** Whether base^2 has a real part, base is no real multiple of denominator, and base^2 / denominator has integer parts. */
function isSuitableBase(base, denominator) {
  const square = multiplyComplex(base, base);
  const isRealMultiple = base[0] * denominator[1] === base[1] * denominator[0];
  return square[0] !== 0 && !isRealMultiple && getIntegerPartFlags(square, denominator).every(Boolean);
}

const BASE_DENOMINATOR_PAIRS = listBinomials(4).flatMap((base) =>
  listBinomials(3)
    .filter((denominator) => isSuitableBase(base, denominator))
    .map((denominator) => [base, denominator]),
);

function drawCombinedProblem(random) {
  const [base, denominator] = random.drawMember(BASE_DENOMINATOR_PAIRS);
  const addend = random.drawInteger(2, 6);
  const square = multiplyComplex(base, base);
  const formatLine = (quotient) => `${quotient} + ${addend}/i`;

  function solve(makesMistake) {
    const { lines, value } = divideComplex(square, denominator, makesMistake);
    const imaginary = makesMistake('invertUnit') ? addend : -addend;
    const answer = formatPair([value[0], value[1].add(imaginary)]);
    const steps = [
      createEqualStep('expandSquare', formatLine(formatQuotient(square, denominator)), {
        expansion: formatMath`${base[0] ** 2} + ${2 * base[0] * base[1]}i + ${base[1] ** 2}i^2`,
      }),
      lines.map(([name, math, values]) => createEqualStep(name, formatLine(math), values)),
      createEqualStep('rewriteAddend', formatMath`${formatPair(value)} + ${imaginary}i`, { addend }),
      createEqualStep('collectParts', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('divide', formatLine(`(${formatPair(base)})^2/(${formatPair(denominator)})`)), solve };
}

export default {
  variables: [],

  problems: [
    (random) => {
      const divisor = random.drawInteger(2, 5);
      const numerator = [divisor * random.drawInteger(1, 7), divisor * random.drawSigned(1, 7)];
      return createQuotientProblem(numerator, [0, divisor]);
    },
    (random) => {
      const denominator = drawBinomial(random, 4);
      return createQuotientProblem([getSquaredModulus(denominator) * random.drawInteger(1, 4), 0], denominator);
    },
    (random) => {
      const denominator = drawBinomial(random, 3);
      const numerator = multiplyComplex(drawComplex(random, 4), denominator);
      return numerator.includes(0) ? null : createQuotientProblem(numerator, denominator);
    },
    (random) => {
      const [numerator, denominator] = [drawComplex(random, 6), drawBinomial(random, 4)];
      const hasIntegerPart = getIntegerPartFlags(numerator, denominator).some(Boolean);
      return hasIntegerPart ? null : createQuotientProblem(numerator, denominator);
    },
    drawCombinedProblem,
  ],

  statements,

  concepts: ['whyConjugate', 'sameValue', 'ownConjugate', 'verification', 'undefinedQuotient', 'analogy'],
};
