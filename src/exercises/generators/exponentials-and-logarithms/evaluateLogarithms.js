import {
  createEqualStep,
  createFraction,
  createPrompt,
  createRange,
  formatMath,
  formatOperand,
  formatValue,
  getGcd,
} from '../../toolkit';
import statements from './evaluateLogarithmsStatements';
import { drawPower, findExponent, formatLog, formatPower, getPower } from './powers';

const SMALL_BASES = [2, 3, 4, 5, 6, 7, 10];
const ALL_BASES = [...createRange(2, 13), 15, 20];

/** Returns the value that a learner reads from log_base(base^exponent). */
function readExponent(base, exponent, makesMistake) {
  if (makesMistake('swapBaseAndArgument', { base })) return createFraction(1, exponent);
  const isNegative = Number(exponent) < 0;
  return isNegative && makesMistake('rejectNegativeResult', { exponent }) ? createFraction(exponent).neg() : exponent;
}

/** log_base(base^exponent), with the argument evaluated. base is an integer or its reciprocal. */
function createPowerProblem(base, exponent) {
  const value = getPower(base, exponent);

  function solve(makesMistake) {
    const foundExponent = findExponent(base, exponent, makesMistake);
    const result = readExponent(base, foundExponent, makesMistake);
    const negates = exponent > 0 && makesMistake('negateExponent', { value, base });
    const answer = formatValue(negates ? createFraction(result).neg() : result);
    const context = exponent < 0 ? 'reciprocal' : undefined;
    const steps = [
      createEqualStep('rewriteArgument', formatLog(base, formatPower(base, foundExponent)), { value, base, context }),
      createEqualStep('readExponent', answer, { base }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('evaluate', formatLog(base, value)), solve };
}

/** log_base(base^exponent) + sign * ln(e^naturalExponent), with the first argument evaluated. */
function createSumProblem({ base, exponent, sign, naturalExponent }) {
  const value = getPower(base, exponent);
  const operator = sign > 0 ? '+' : '-';
  const naturalLog = formatLog('e', formatPower('e', naturalExponent));

  function solve(makesMistake) {
    const foundExponent = findExponent(base, exponent, makesMistake);
    const first = readExponent(base, foundExponent, makesMistake);
    const second = makesMistake('naturalLogAsOne', { naturalLog, naturalExponent }) ? 1 : naturalExponent;
    const answer = formatValue(createFraction(first).add(sign * second));
    const rewritten = `${formatLog(base, formatPower(base, foundExponent))} ${operator} ${naturalLog}`;
    const steps = [
      createEqualStep('rewriteArgument', rewritten, { value, base, context: 'reciprocal' }),
      createEqualStep('readExponents', `${formatValue(first)} ${operator} ${formatOperand(second)}`),
      createEqualStep('combine', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('evaluate', `${formatLog(base, value)} ${operator} ${naturalLog}`), solve };
}

/** Returns the exponent that a learner finds for the root of base^exponent with the given index. */
function convertRoot(exponent, index, makesMistake) {
  if (makesMistake('invertRootExponent', { index })) return createFraction(index, exponent);
  return makesMistake('multiplyByIndex', { index })
    ? createFraction(exponent).mul(index)
    : createFraction(exponent, index);
}

/** The logarithm of a root of base^exponent, or of the reciprocal of that root. */
function createRootProblem({ base, exponent }, index, isReciprocal) {
  if (getGcd(exponent, index) !== 1) return null;
  const value = base ** exponent;
  const formatArgument = (math) => formatLog(base, isReciprocal ? `1/${math}` : math);
  const formatRoot = (radicand) => formatMath`nthRoot(${radicand}, ${index})`;

  function solve(makesMistake) {
    const foundExponent = findExponent(base, exponent, makesMistake);
    const rootExponent = convertRoot(foundExponent, index, makesMistake);
    const negates = isReciprocal && !makesMistake('ignoreReciprocal');
    const result = negates ? rootExponent.neg() : rootExponent;
    const answer = formatValue(result);
    const steps = [
      createEqualStep('rewriteArgument', formatArgument(formatRoot(formatPower(base, foundExponent))), { value, base }),
      createEqualStep('convertRoot', formatArgument(formatPower(base, rootExponent)), { index }),
      isReciprocal && createEqualStep('convertReciprocal', formatLog(base, formatPower(base, result))),
      createEqualStep('readExponent', answer, { base }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('evaluate', formatArgument(formatRoot(value))), solve };
}

/** The logarithm of commonBase^argumentExponent in the base commonBase^baseExponent, both evaluated. */
function createChangeOfBaseProblem(commonBase, baseExponent, argumentExponent) {
  if (argumentExponent % baseExponent === 0) return null;
  const [base, value] = [baseExponent, argumentExponent].map((exponent) => getPower(commonBase, exponent));
  const formatQuotient = (numbers) => numbers.map((number) => formatLog(commonBase, number)).join('/');

  function solve(makesMistake) {
    if (value.gt(1) && base.gt(1) && makesMistake('divideArgumentByBase', { value, base })) {
      return {
        steps: [createEqualStep('combine', formatValue(value.div(base)))],
        answer: formatValue(value.div(base)),
      };
    }
    const inverts = makesMistake('invertChangeOfBase', { value, base });
    const exponents = inverts ? [baseExponent, argumentExponent] : [argumentExponent, baseExponent];
    const foundExponents = exponents.map((exponent) =>
      exponent < 0 ? findExponent(commonBase, exponent, makesMistake) : exponent,
    );
    const [numerator, denominator] = foundExponents.map((exponent) => createFraction(exponent));
    const subtracts = makesMistake('subtractLogarithms');
    const answer = formatValue(subtracts ? numerator.sub(denominator) : numerator.div(denominator));
    const powers = foundExponents.map((exponent) => formatMath`${commonBase}^${exponent}`);
    const steps = [
      createEqualStep('changeBase', formatQuotient(exponents.map((exponent) => getPower(commonBase, exponent))), {
        value,
        base,
        commonBase,
      }),
      createEqualStep('rewriteArguments', formatQuotient(powers), { commonBase }),
      createEqualStep('divideExponents', answer, { numerator, denominator }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('evaluate', formatLog(base, value)), solve };
}

export default {
  problems: [
    (random) => {
      const { base, exponent } = drawPower(random, ALL_BASES, 1000);
      return createPowerProblem(base, exponent);
    },
    (random) => {
      const { base, exponent } = drawPower(random, ALL_BASES, 400);
      return createPowerProblem(random.drawBoolean(0.6) ? base : createFraction(1, base), -exponent);
    },
    (random) => {
      const { base, exponent } = drawPower(random, SMALL_BASES, 256);
      const naturalExponent = random.drawExcluding(-5, 9, [0, 1]);
      return createSumProblem({ base, exponent: -exponent, sign: random.drawSign(), naturalExponent });
    },
    (random) => createRootProblem(drawPower(random, SMALL_BASES, 1000), random.drawInteger(2, 5), random.drawBoolean()),
    (random) => {
      const { base, exponent } = drawPower(random, [2, 3, 5], 125);
      const argumentExponent = drawPower(random, [base], 256).exponent;
      const [baseSign, argumentSign] = random.drawMember([
        [1, 1],
        [1, 1],
        [1, -1],
        [-1, 1],
      ]);
      return createChangeOfBaseProblem(base, baseSign * exponent, argumentSign * argumentExponent);
    },
  ],

  statements,

  concepts: ['meaning', 'negativeResult', 'undefinedLogarithm', 'hiddenBases', 'baseOne', 'tenfoldArgument'],
};
