import {
  createEqualStep,
  createFraction,
  createPrompt,
  formatMath,
  formatProduct,
  formatSum,
  formatValue,
} from '../../toolkit';
import statements from './expandLogarithmsStatements';
import { drawPower, formatLog, formatPower } from './powers';

// A factor of the argument is a number or a letter (its operand), plus addend, raised to exponent or under a root with
// index. Its sign is -1 in the denominator. logarithm is set where the operand is that power of the base.

const BASES = [2, 3, 5, 10, 'e'];
const PRIMES = [2, 3, 5, 7, 11, 13, 17, 19, 23];

const createFactor = (operand, options) => ({ operand, addend: 0, exponent: 1, index: 1, sign: 1, ...options });
const createPowerFactor = ({ base, exponent }, sign = 1) =>
  createFactor(base ** exponent, { logarithm: exponent, sign });
const getExponent = ({ exponent, index }) => createFraction(exponent, index);
const formatOperandSum = ({ operand, addend }) => formatMath`${operand} + ${addend}`;
const formatAsPower = (factor) => formatMath`${formatOperandSum(factor)}^${getExponent(factor)}`;
const formatFactor = (factor) =>
  factor.index === 1 ? formatAsPower(factor) : formatMath`nthRoot(${formatOperandSum(factor)}, ${factor.index})`;

/** Returns the products of the numerator's and the denominator's factors. */
function formatParts(factors) {
  return [1, -1]
    .map((sign) => factors.filter((factor) => factor.sign === sign).map(formatFactor))
    .filter((part) => part.length > 0)
    .map(formatProduct);
}

const addTerms = (terms, signs) => formatSum(terms.map((term, index) => (signs[index] < 0 ? `-${term}` : term)));

/** Returns the function with which a learner joins the expanded terms of factors. */
function chooseJoin(factors, makesMistake) {
  const signs = factors.map((factor) => factor.sign);
  const joinWithSigns = (foundSigns) => (terms) => addTerms(terms, foundSigns);
  const denominatorCount = signs.filter((sign) => sign < 0).length;
  if (denominatorCount === 0) {
    if (makesMistake('multiplyLogarithms')) return (terms) => terms.join(' * ');
    return joinWithSigns(makesMistake('subtractForProduct') ? [1, -1] : signs);
  }
  if (factors.length === 2 && makesMistake('divideLogarithms'))
    return ([first, second]) => formatMath`${first}/${second}`;
  if (factors.length === 2 && makesMistake('reverseQuotient')) return ([first, second]) => `${second} - ${first}`;
  if (factors.length === 2 && makesMistake('addForQuotient')) return joinWithSigns([1, 1]);
  const addsLast = denominatorCount > 1 && makesMistake('subtractFirstFactorOnly');
  return joinWithSigns(addsLast ? [...signs.slice(0, -1), 1] : signs);
}

/** Returns the exponent that a learner gives to factor. */
function findFactorExponent(factor, makesMistake) {
  const { index } = factor;
  const values = { root: formatFactor(factor), power: formatAsPower(factor) };
  return index > 1 && makesMistake('indexAsExponent', values) ? createFraction(index) : getExponent(factor);
}

/** Applies the power rule to the logarithm of factor, as a learner would. */
function bringDownExponent(base, factor, exponent, makesMistake) {
  const logarithm = formatLog(base, formatOperandSum(factor));
  const term = formatMath`${exponent}${logarithm}`;
  if (exponent.equals(1)) return term;
  const identity = `${formatLog(base, formatAsPower(factor))} = ${term}`;
  if (factor.index === 1 && makesMistake('raiseLogarithm', { identity })) return `(${logarithm})^${exponent}`;
  return factor.index === 1 && makesMistake('dropExponent', { identity }) ? logarithm : term;
}

/** Returns the value that a learner finds for the logarithm of a factor that is a power of base. */
function evaluateLogarithm(base, { operand, logarithm }, makesMistake) {
  const values = {
    identity: `${formatLog(base, operand)} = ${logarithm}`,
    power: formatPower(base, logarithm),
    operand,
  };
  return formatValue(makesMistake('keepArgument', values) ? operand : logarithm);
}

function createProblem(base, factors) {
  const parts = formatParts(factors);
  const argument = parts.length === 2 ? formatMath`${parts[0]}/${parts[1]}` : parts[0];
  const sumFactor = factors.find((factor) => factor.addend !== 0);
  const powerFactor = factors.find((factor) => factor.logarithm);

  function solve(makesMistake) {
    const join = chooseJoin(factors, makesMistake);
    const formatLogs = (argumentLines) => join(argumentLines.map((line) => formatLog(base, line)));
    const exponents = factors.map((factor) => findFactorExponent(factor, makesMistake));
    const powers = factors.map((factor, index) => formatMath`${formatOperandSum(factor)}^${exponents[index]}`);
    const terms = factors.map((factor, index) => bringDownExponent(base, factor, exponents[index], makesMistake));
    const evaluatedTerms = factors.map((factor, index) =>
      factor.logarithm ? evaluateLogarithm(base, factor, makesMistake) : terms[index],
    );
    const splitsSum = sumFactor && makesMistake('splitSum', { sum: formatOperandSum(sumFactor) });
    const finalTerms = factors.map((factor, index) =>
      splitsSum && factor === sumFactor ? splitSum(base, factor, exponents[index]) : evaluatedTerms[index],
    );
    const answer = join(finalTerms);
    const createEvaluationSteps = () => {
      const power = formatPower(base, powerFactor.logarithm);
      const rewrittenTerms = terms.map((term, index) =>
        factors[index] === powerFactor ? formatLog(base, power) : term,
      );
      return [
        createEqualStep('rewriteAsPower', join(rewrittenTerms), { operand: powerFactor.operand, base }),
        createEqualStep('evaluate', answer),
      ];
    };
    const hasLongParts = parts.length === 2 && factors.length > 2;
    const splitRule = parts.length === 2 && !hasLongParts ? 'quotientRule' : 'productRule';
    const steps = [
      hasLongParts && createEqualStep('quotientRule', parts.map((part) => formatLog(base, part)).join(' - ')),
      createEqualStep(splitRule, formatLogs(factors.map(formatFactor)), {
        context: hasLongParts ? 'denominator' : undefined,
      }),
      createEqualStep('convertRoot', formatLogs(powers)),
      createEqualStep('powerRule', powerFactor ? join(terms) : answer),
      powerFactor && createEvaluationSteps(),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('expand', formatLog(base, argument)), solve };
}

/** Returns the terms that result from treating the logarithm of a sum as a sum of logarithms. */
function splitSum(base, { operand, addend, sign }, exponent) {
  const [first, second] = [operand, addend].map((part) => formatMath`${exponent}${formatLog(base, part)}`);
  return `${first} ${sign > 0 ? '+' : '-'} ${second}`;
}

/** log_base(prime * variable) */
function createProductProblem(base, prime, variable) {
  const [constantLog, variableLog] = [prime, variable].map((argument) => formatLog(base, argument));

  function solve(makesMistake) {
    let answer = chooseJoin([createFactor(prime), createFactor(variable)], makesMistake)([constantLog, variableLog]);
    if (makesMistake('pullOutFactor', { prime, constantLog })) answer = `${prime}${variableLog}`;
    else if (makesMistake('omitLogarithm', { prime, constantLog })) answer = `${prime} + ${variableLog}`;
    const steps = [
      createEqualStep('showProduct', formatLog(base, `${prime} * ${variable}`), { prime, variable }),
      createEqualStep('productRule', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('expand', formatLog(base, `${prime}${variable}`)), solve };
}

const drawVariable = (random) => random.drawMember(['x', 'y']);
const drawPrime = (random, base, count = PRIMES.length) =>
  random.drawMember(PRIMES.slice(0, count).filter((prime) => prime !== base));

export default {
  variables: ['x', 'y'],
  domainHints: 'positive',

  problems: [
    (random) => {
      const base = random.drawMember(BASES);
      return createProductProblem(base, drawPrime(random, base), drawVariable(random));
    },
    (random) => {
      const power = drawPower(random, [2, 3, 4, 5, 6, 7, 10], 1000);
      const variable = drawVariable(random);
      const factors = random.drawBoolean()
        ? [createPowerFactor(power), createFactor(variable, { sign: -1 })]
        : [createFactor(variable), createPowerFactor(power, -1)];
      return createProblem(power.base, factors);
    },
    (random) => {
      const numerator = createFactor('x', { exponent: random.drawInteger(2, 9) });
      const denominator = createFactor('y', { exponent: random.drawInteger(1, 6), sign: -1 });
      return createProblem(random.drawMember(BASES), [numerator, denominator]);
    },
    (random) => {
      const base = random.drawMember(BASES);
      const root = createFactor('y', { addend: drawPrime(random, base, 4), index: random.drawInteger(2, 3) });
      return createProblem(base, [createFactor('x', { exponent: random.drawInteger(2, 7) }), root]);
    },
    (random) => {
      const power = drawPower(random, [2, 3, 5, 10], 125);
      return createProblem(power.base, [
        createPowerFactor(power),
        createFactor('x', { index: random.drawInteger(2, 3) }),
        createFactor('y', { exponent: random.drawInteger(2, 5), sign: -1 }),
        createFactor('x', { addend: drawPrime(random, power.base, 4), sign: -1 }),
      ]);
    },
  ],

  statements,

  concepts: [
    'productRuleOrigin',
    'notExpandable',
    'powerRuleMeaning',
    'doubledArgument',
    'positiveVariables',
    'reciprocal',
  ],
};
