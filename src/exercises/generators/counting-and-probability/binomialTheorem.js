import {
  createEqualStep,
  createFactStep,
  createPremiseStep,
  createPrompt,
  createRange,
  formatMath,
  formatMonomial,
  formatMonomials,
  getGcd,
  multiplyMonomials,
} from '../../toolkit';
import { countCombinations, createValueStatement } from './counting';

const MAX_TERM_COEFFICIENT = 6000;

/** Formats base^exponent as a factor, in brackets unless it is a lone variable. */
function formatPower(base, exponent) {
  if (exponent === 0) return '';
  const math = formatMonomial(base);
  const operand = /^[xy]$/.test(math) ? math : `(${math})`;
  return exponent === 1 ? operand : `${operand}^${exponent}`;
}

/** Formats a power that is already evaluated as a factor, in brackets unless its coefficient is 1. */
function formatFactor(monomial) {
  const math = formatMonomial(monomial);
  return /^[xy]/.test(math) ? math : `(${math})`;
}

/** Formats coefficient times factors, which are MathStrings or empty. A coefficient of 1 is left out. */
function formatTerm(coefficient, factors) {
  return [coefficient === 1 ? '' : coefficient, ...factors].join('');
}

function formatBinomialPower(terms, exponent) {
  return `(${formatMonomials(terms)})^${exponent}`;
}

function raiseCoefficient([coefficient, xExponent = 0, yExponent = 0], exponent, makesMistake) {
  if (exponent < 2 || coefficient === 1) return coefficient ** exponent;
  const isNegativePower = coefficient < 0 && (exponent % 2 === 1 || makesMistake('keepNegative'));
  const sign = isNegativePower ? -1 : 1;
  const magnitude = Math.abs(coefficient);
  if (magnitude === 1) return sign;
  if (xExponent + yExponent > 0 && makesMistake('leaveCoefficient')) return sign * magnitude;
  return sign * (makesMistake('multiplyByExponent') ? magnitude * exponent : magnitude ** exponent);
}

function raiseMonomial(monomial, exponent, makesMistake) {
  const [, xExponent = 0, yExponent = 0] = monomial;
  return [raiseCoefficient(monomial, exponent, makesMistake), xExponent * exponent, yExponent * exponent];
}

/** Returns the term of the expansion in which second has the exponent index, at each stage of its evaluation. */
function createTerm({ first, second, exponent, index, coefficient }, makesMistake) {
  const powers = [
    [first, exponent - index],
    [second, index],
  ].filter(([, power]) => power > 0);
  const raisedTerms = powers.map(([base, power]) => raiseMonomial(base, power, makesMistake));
  const powerFactors = powers.map(([base, power]) => formatPower(base, power));
  const monomial = multiplyMonomials([coefficient], ...raisedTerms);
  const needsBrackets = powers.length > 1 || monomial[0] < 0;
  return {
    withNotation: formatTerm(`binom(${exponent}, ${index})`, powerFactors),
    withCoefficient: formatTerm(coefficient, powerFactors),
    withPowers: needsBrackets ? formatTerm(coefficient, raisedTerms.map(formatFactor)) : formatMonomial(monomial),
    monomial,
  };
}

function readSecondTerm(second, makesMistake) {
  const dropsSign = second[0] < 0 && makesMistake('dropSign', { second: formatMonomial(second) });
  return dropsSign ? multiplyMonomials([-1], second) : second;
}

function getRowCoefficients(exponent, makesMistake) {
  const row = createRange(0, exponent).map((index) => countCombinations(exponent, index));
  const values = { exponent, row: row.join(', ') };
  if (makesMistake('omitCoefficients', values)) return row.map(() => 1);
  const wrongCoefficient = exponent === 3 ? 2 : exponent;
  return makesMistake('misreadRow', values) ? row.map((entry) => (entry === 1 ? 1 : wrongCoefficient)) : row;
}

function createExpansion(first, givenSecond, exponent) {
  function solve(makesMistake) {
    const second = readSecondTerm(givenSecond, makesMistake);
    const allTerms = getRowCoefficients(exponent, makesMistake).map((coefficient, index) =>
      createTerm({ first, second, exponent, index, coefficient }, makesMistake),
    );
    const terms = makesMistake('raiseSeparately', { termCount: exponent + 1 })
      ? [allTerms[0], allTerms[exponent]]
      : allTerms;
    const joinTerms = (stage) => terms.map((term) => term[stage]).join(' + ');
    const answer = formatMonomials(terms.map((term) => term.monomial));
    const steps = [
      createEqualStep('applyTheorem', joinTerms('withNotation'), {
        first: formatMonomial(first),
        second: formatMonomial(second),
      }),
      createEqualStep('evaluateRow', joinTerms('withCoefficient'), { exponent }),
      createEqualStep('evaluatePowers', joinTerms('withPowers')),
      createEqualStep('multiplyEachTerm', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('expand', formatBinomialPower([first, givenSecond], exponent)), solve };
}

/** Asks for the term in which the second term of the binomial has the exponent index. */
function createSingleTerm(first, givenSecond, exponent, index) {
  const degree = first[1] * (exponent - index);
  const power = formatMath`x^${degree}`;

  function solve(makesMistake) {
    const second = readSecondTerm(givenSecond, makesMistake);
    const notation = `binom(${exponent}, ${index})`;
    const values = { notation, value: countCombinations(exponent, index) };
    const rowIndex = makesMistake('shiftCoefficient', values) ? index - 1 : index;
    const coefficient = makesMistake('omitCoefficient', values) ? 1 : countCombinations(exponent, rowIndex);
    const term = createTerm({ first, second, exponent, index, coefficient }, makesMistake);
    if (Math.abs(term.monomial[0]) > MAX_TERM_COEFFICIENT) return null;
    const answer = formatMonomial(term.monomial);
    const degreeMath = first[1] === 1 ? `${exponent} - k` : `${first[1]}(${exponent} - k)`;
    const steps = [
      createFactStep('findIndex', `${degreeMath} = ${degree} => k = ${index}`, { exponent, degree }),
      createPremiseStep('writeTerm', term.withNotation, {
        first: formatMonomial(first),
        second: formatMonomial(givenSecond),
      }),
      createEqualStep('evaluateCoefficient', term.withCoefficient),
      createEqualStep('evaluatePowers', term.withPowers),
      createEqualStep('multiplyFactors', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('findTerm', formatBinomialPower([first, givenSecond], exponent), { power }), solve };
}

function drawCubeOfSum(random) {
  const coefficient = random.drawInteger(2, 10);
  const [first, second] = random.drawMember([
    [[1, 1], [coefficient]],
    [[coefficient], [1, 1]],
    [
      [1, 1],
      [coefficient, 0, 1],
    ],
  ]);
  return createExpansion(first, second, 3);
}

/** Draws the terms ax^degree and b or by, with coprime coefficients, or returns null. */
function drawTerms(random, { a, b, degree = 1 }) {
  const yExponent = random.drawInteger(0, 1);
  const isTrivial = a * Math.abs(b) === 1 || (b === 1 && yExponent === 0);
  if (isTrivial || getGcd(a, b) > 1) return null;
  return [
    [a, degree],
    [b, 0, yExponent],
  ];
}

function drawCubeOfDifference(random) {
  const terms = drawTerms(random, { a: random.drawInteger(1, 5), b: -random.drawInteger(1, 5) });
  return terms && createExpansion(...terms, 3);
}

function drawFourthPower(random) {
  const terms = drawTerms(random, { a: random.drawInteger(1, 3), b: random.drawSigned(1, 4) });
  return terms && createExpansion(...terms, 4);
}

function drawSingleTerm(random, degree) {
  const terms = drawTerms(random, { a: random.drawInteger(1, 3), b: random.drawSigned(1, 3), degree });
  const exponent = random.drawInteger(5, 7);
  return terms && createSingleTerm(...terms, exponent, random.drawInteger(2, exponent - 2));
}

export default {
  variables: ['x', 'y'],

  problems: [
    drawCubeOfSum,
    drawCubeOfDifference,
    drawFourthPower,
    (random) => drawSingleTerm(random, 1),
    (random) => drawSingleTerm(random, random.drawInteger(2, 3)),
  ],

  statements: {
    termCount(random, isTrue) {
      const exponent = random.drawInteger(4, 12);
      const values = { exponent, termCount: exponent + 1 };
      return createValueStatement(`sum(k, 0, ${exponent}, 1)`, isTrue ? exponent + 1 : exponent, values);
    },
    cubeCoefficients(random, isTrue) {
      const b = random.drawInteger(2, 5);
      const expand = (middle) => formatMath`x^3 + ${middle * b}x^2 + ${middle * b ** 2}x + ${b ** 3}`;
      return { math: `(x + ${b})^3 = ${expand(isTrue ? 3 : 1)}`, values: { expansion: expand(3) } };
    },
    leadingTerm(random, isTrue) {
      const [a, exponent] = [random.drawInteger(2, 3), random.drawInteger(3, 5)];
      const result = formatMonomial([isTrue ? a ** exponent : a * exponent, exponent]);
      return { values: { a, exponent, result, coefficient: a ** exponent }, claim: `(${a}x)^${exponent} = ${result}` };
    },
    constantSign(random, isTrue) {
      const [b, exponent] = [random.drawInteger(2, 3), random.drawInteger(3, 6)];
      const constant = (-b) ** exponent;
      const result = isTrue ? constant : -constant;
      return { values: { b, exponent, result, constant }, claim: `(0 - ${b})^${exponent} = ${result}` };
    },
    pascalRule(random, isTrue) {
      const [row, index] = [random.drawInteger(7, 10), random.drawInteger(1, 3)];
      const sum = `binom(${row}, ${index}) + binom(${row}, ${index + 1})`;
      const formatEntry = (position) => `binom(${row + 1}, ${position})`;
      return {
        math: `${sum} = ${formatEntry(isTrue ? index + 1 : index)}`,
        values: { sum, entry: formatEntry(index + 1) },
      };
    },
  },

  concepts: ['exponentSum', 'meaningOfCoefficient', 'alternatingSigns', 'pascalTriangle', 'middleTerms'],
};
