import { createEqualStep, createFraction, createPrompt, formatMath, formatSum, formatValue } from '../../toolkit';
import { drawComplex, formatExpansion, formatPair, getConjugate, multiplyComplex } from './complexArithmetic';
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
  const topMultiplier = getNumeratorMultiplier(numerator, denominator, multiplier, makesMistake);
  const topFactor = topMultiplier ?? [1, 0];
  const [real, imaginary] = multiplyComplex(numerator, topFactor);
  const square = numerator[1] * topFactor[1];
  const keepsSign =
    square !== 0 && makesMistake('flipNumeratorSquare', { work: formatMath`${square}i^2 = ${-square}` });
  const top = [keepsSign ? real + 2 * square : real, imaginary];
  const bottom = simplifyDenominator(denominator, multiplier, makesMistake);
  const dividesRealOnly = Math.abs(bottom) > 1 && makesMistake('divideRealOnly', { denominator: bottom });
  const { lines, value } = divideParts(top, [bottom, dividesRealOnly ? 1 : bottom]);

  const topProduct = topMultiplier ? formatFactors(numerator, topMultiplier) : formatPair(numerator);
  const bottomExpansion = formatMath`${c * c} + ${d * multiplier[1]}i^2`;
  const values = { multiplier: formatPair(multiplier), context: c === 0 ? 'imaginary' : undefined };
  const productLines = [
    ['multiply', `(${topProduct})/(${formatFactors(denominator, multiplier)})`, values],
    ['expand', formatMath`${formatExpansion(numerator, topFactor)}/${bottomExpansion}`, values],
    ['replaceSquare', formatMath`${formatPair(top)}/${formatValue(bottom)}`],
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

function drawCombinedProblem(random) {
  const base = [random.drawInteger(1, 4), random.drawSigned(1, 4)];
  const denominator = [random.drawInteger(1, 2), random.drawSigned(1, 2)];
  const addend = random.drawInteger(2, 6);
  const square = multiplyComplex(base, base);
  const norm = denominator[0] ** 2 + denominator[1] ** 2;
  const hasIntegerQuotient = multiplyComplex(square, getConjugate(denominator)).every((part) => part % norm === 0);
  if (square[0] === 0 || !hasIntegerQuotient) return null;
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

const drawDenominator = (random, max) => [random.drawInteger(1, max), random.drawSigned(1, max)];

export default {
  variables: [],

  problems: [
    (random) => {
      const divisor = random.drawInteger(2, 5);
      const numerator = [divisor * random.drawInteger(1, 7), divisor * random.drawSigned(1, 7)];
      return createQuotientProblem(numerator, [0, divisor]);
    },
    (random) => {
      const [c, d] = drawDenominator(random, 4);
      return createQuotientProblem([(c * c + d * d) * random.drawInteger(1, 4), 0], [c, d]);
    },
    (random) => {
      const denominator = drawDenominator(random, 3);
      const numerator = multiplyComplex(drawComplex(random, 4), denominator);
      return numerator.includes(0) ? null : createQuotientProblem(numerator, denominator);
    },
    (random) => {
      const [numerator, denominator] = [drawComplex(random, 6), drawDenominator(random, 4)];
      const norm = denominator[0] ** 2 + denominator[1] ** 2;
      const hasIntegerPart = multiplyComplex(numerator, getConjugate(denominator)).some((part) => part % norm === 0);
      return hasIntegerPart ? null : createQuotientProblem(numerator, denominator);
    },
    drawCombinedProblem,
  ],

  statements,

  concepts: ['whyConjugate', 'sameValue', 'ownConjugate', 'verification', 'undefinedQuotient', 'analogy'],
};
