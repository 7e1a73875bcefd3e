import {
  createEqualStep,
  createFraction,
  createPrompt,
  formatMath,
  formatProduct,
  formatSum,
  formatValue,
  getDenominator,
  isInteger,
} from '../../toolkit';
import statements from './condenseLogarithmsStatements';
import { drawPower, formatLog, formatPower } from './powers';

// A term is sign * coefficient * log(argument), with a positive Fraction as its coefficient.

const BASES = [2, 3, 5, 10, 'e'];

const createTerm = (sign, coefficient, argument) => ({ sign, coefficient: createFraction(coefficient), argument });

/** Formats the sum of the logarithms of parts, each { sign, argument }. */
function formatLogs(base, parts) {
  return formatSum(parts.map(({ sign, argument }) => formatMath`${sign}${formatLog(base, argument)}`));
}

/** log(variable) + log(constant), or log(constant * factor * variable) - log(constant) when factor is given. */
function createPairProblem({ base, variable, constant, factor }) {
  const first = factor ? `${constant * factor}${variable}` : variable;

  function chooseSumArguments(makesMistake) {
    if (makesMistake('addArguments')) return [`${variable} + ${constant}`];
    if (makesMistake('divideForSum')) return [`${variable}/${constant}`];
    if (makesMistake('argumentAsExponent', { constant })) return [`${variable}^${constant}`];
    return [`${variable} * ${constant}`, `${constant}${variable}`];
  }

  function chooseDifferenceArguments(makesMistake) {
    if (makesMistake('subtractArguments')) return [`${first} - ${constant}`];
    if (makesMistake('reverseQuotient')) return [`${constant}/(${first})`, `1/(${factor}${variable})`];
    if (makesMistake('multiplyForDifference'))
      return [`${first} * ${constant}`, `${constant ** 2 * factor}${variable}`];
    return [`${first}/${constant}`, `${factor}${variable}`];
  }

  function solve(makesMistake) {
    const [combined, simplified = combined] = (factor ? chooseDifferenceArguments : chooseSumArguments)(makesMistake);
    const answer = formatLog(base, simplified);
    const steps = [
      createEqualStep(factor ? 'quotientRule' : 'productRule', formatLog(base, combined)),
      createEqualStep('simplify', answer),
    ];
    return { steps, answer };
  }

  const expression = `${formatLog(base, first)} ${factor ? '-' : '+'} ${formatLog(base, constant)}`;
  return { prompt: createPrompt('condense', expression), solve };
}

/** Returns the argument that a learner gets by moving the coefficient of term inside its logarithm. */
function absorbCoefficient(base, { coefficient, argument }, makesMistake) {
  if (coefficient.equals(1)) return argument;
  const isRoot = !isInteger(coefficient);
  const index = getDenominator(coefficient);
  const power = isRoot ? formatMath`nthRoot(${argument}, ${index})` : formatMath`${argument}^${coefficient}`;
  const identity = formatMath`${coefficient}${formatLog(base, argument)} = ${formatLog(base, power)}`;
  if (isRoot) return makesMistake('rootAsPower', { identity }) ? formatMath`${argument}^${index}` : power;
  return makesMistake('coefficientAsFactor', { identity }) ? formatMath`${coefficient}${argument}` : power;
}

/** Returns the argument of the logarithm that a learner writes for constant. */
function convertConstant(base, constant, makesMistake) {
  const values = { constant, power: formatPower(base, constant), value: base ** constant };
  return formatValue(makesMistake('constantUnchanged', values) ? constant : values.value);
}

/** Returns the arguments of the added and of the subtracted logarithms, as a learner sorts them. */
function groupArguments(parts, makesMistake) {
  const [added, subtracted] = [1, -1].map((sign) =>
    parts.filter((part) => part.sign === sign).map((part) => part.argument),
  );
  const raisesLast = subtracted.length > 1 && makesMistake('lastTermInNumerator');
  return raisesLast ? [[...added, ...subtracted.slice(1)], subtracted.slice(0, 1)] : [added, subtracted];
}

function formatQuotient([numerator, denominator], makesMistake) {
  if (makesMistake('subtractArguments')) return formatMath`${numerator} - ${denominator}`;
  return makesMistake('reverseQuotient')
    ? formatMath`${denominator}/${numerator}`
    : formatMath`${numerator}/${denominator}`;
}

/** constant plus terms, of which the first is added and the last is subtracted. */
function createProblem(base, terms, constant = 0) {
  const formatTerm = ({ sign, coefficient, argument }) =>
    formatMath`${coefficient.mul(sign)}${formatLog(base, argument)}`;
  const termLines = terms.map(formatTerm);
  const hasRoot = terms.some((term) => !isInteger(term.coefficient));

  function solve(makesMistake) {
    const constantParts = constant === 0 ? [] : [{ sign: 1, argument: convertConstant(base, constant, makesMistake) }];
    const termParts = terms.map((term) => ({ sign: term.sign, argument: absorbCoefficient(base, term, makesMistake) }));
    const parts = [...constantParts, ...termParts];
    const groups = groupArguments(parts, makesMistake);
    const addsArguments = groups[0].length > 1 && makesMistake('addArguments');
    const products = [addsArguments ? formatSum(groups[0]) : formatProduct(groups[0]), formatProduct(groups[1])];
    const answer = formatLog(base, formatQuotient(products, makesMistake));
    const steps = [
      constant !== 0 &&
        createEqualStep('convertConstant', formatSum([formatLogs(base, constantParts), ...termLines]), {
          constant,
          power: formatPower(base, constant),
          value: base ** constant,
        }),
      createEqualStep('powerRule', formatLogs(base, parts), { context: hasRoot ? 'root' : undefined }),
      createEqualStep('productRule', products.map((product) => formatLog(base, product)).join(' - '), {
        context: groups[1].length > 1 ? 'subtracted' : undefined,
      }),
      createEqualStep('quotientRule', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('condense', formatSum([constant, ...termLines])), solve };
}

function drawPair(random) {
  return { base: random.drawMember(BASES), variable: random.drawMember(['x', 'y']) };
}

export default {
  variables: ['x', 'y'],
  keys: ['log', 'logBase', 'ln', 'sqrt', 'cbrt'],
  domainHints: 'positive',

  problems: [
    (random) => createPairProblem({ ...drawPair(random), constant: random.drawExcluding(4, 15, [5, 10]) }),
    (random) =>
      createPairProblem({ ...drawPair(random), constant: random.drawInteger(2, 7), factor: random.drawInteger(2, 9) }),
    (random) => {
      const [first, second] = random.drawDistinct(2, 2, 8);
      return createProblem(random.drawMember(BASES), [createTerm(1, first, 'x'), createTerm(-1, second, 'y')]);
    },
    (random) => {
      const [first, second] = random.drawDistinct(2, 2, 6);
      const terms = [
        createTerm(1, first, 'x'),
        createTerm(-1, second, 'y'),
        createTerm(-1, 1, `x + ${random.drawInteger(1, 9)}`),
      ];
      return createProblem(random.drawMember(BASES), terms);
    },
    (random) => {
      const { base, exponent } = drawPower(random, [2, 3, 5, 10], 125);
      const terms = [
        createTerm(1, createFraction(1, random.drawInteger(2, 3)), 'x'),
        createTerm(-1, random.drawInteger(2, 4), `x + ${random.drawInteger(1, 9)}`),
      ];
      return createProblem(base, terms, exponent);
    },
  ],

  statements,

  concepts: ['sameBase', 'coefficientsFirst', 'subtractedTerms', 'fractionalCoefficient', 'purpose', 'constantTerm'],
};
