import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatDifference,
  formatMath,
  formatValue,
  getDenominator,
  getNumerator,
  isInteger,
} from '../../toolkit';
import { findFirstSigmaTerm } from './findFirstSigmaTerm';
import { findRatio } from './findRatio';
import statements from './finiteGeometricSeriesStatements';
import { formatQuotient, formatScaledPower, formatSeries, getGeometricTerm, getGeometricTerms } from './progressions';
import { formatGeneralTerm, readGeneralTerm } from './readGeneralTerm';

const MAX_SUM_NUMERATOR = 5000;

function evaluatePower(ratio, exponent, makesMistake) {
  const power = ratio.pow(exponent);
  const values = { power: formatMath`${ratio}^${exponent} = ${power}` };
  if (ratio.lt(0)) return makesMistake('flipPowerSign', values) ? power.neg() : power;
  return isInteger(ratio) && makesMistake('multiplyByExponent', values) ? ratio.mul(exponent) : power;
}

function evaluateDenominator(ratio, makesMistake) {
  const denominator = ratio.neg().add(1);
  const values = { difference: `${formatDifference(1, ratio)} = ${formatValue(denominator)}` };
  if (!makesMistake('flipDenominatorSign', values)) return denominator;
  return ratio.lt(0) ? ratio.add(1) : denominator.neg();
}

/** Applies S = a_1(1 - r^n)/(1 - r) after earlierSteps. ratio is a Fraction. */
function applySumFormula({ first, ratio, count, earlierSteps = [] }, makesMistake) {
  const exponent = makesMistake('lowerExponent', { count }) ? count - 1 : count;
  const power = evaluatePower(ratio, exponent, makesMistake);
  const factor = power.neg().add(1);
  const denominator = evaluateDenominator(ratio, makesMistake);
  const omitsFirst = makesMistake('omitFirstTerm', { first });
  const sum = factor.div(denominator).mul(omitsFirst ? 1 : first);
  if (Math.abs(getNumerator(sum)) > MAX_SUM_NUMERATOR) return null;
  const answer = formatValue(sum);
  const formatLine = (bracket, divisor) => `S = ${formatQuotient(formatMath`${first}(${bracket})`, divisor)}`;
  const steps = [
    earlierSteps,
    createPremiseStep(
      'applyFormula',
      formatLine(`1 - ${formatMath`${ratio}^${exponent}`}`, formatDifference(1, ratio)),
      { first, ratio, count },
    ),
    createEquivalentStep('evaluatePower', formatLine(formatDifference(1, power), formatDifference(1, ratio))),
    createEquivalentStep('subtract', formatLine(factor, denominator)),
    createEquivalentStep('evaluate', `S = ${answer}`),
  ];
  return { steps, answer };
}

/** Draws an integer ratio of the given sign with a term count that keeps its power workable by hand. */
function drawRatioAndCount(random, sign) {
  const [magnitude, count] = random.drawMember([
    [2, 5],
    [2, 6],
    [2, 7],
    [2, 8],
    [3, 5],
    [3, 6],
    [4, 5],
  ]);
  return { ratio: createFraction(sign * magnitude), count };
}

function drawGivenValuesProblem(random) {
  const [ratio, count] = random.drawMember([
    [2, 3],
    [2, 4],
    [2, 5],
    [2, 6],
    [3, 3],
    [3, 4],
    [4, 3],
    [5, 3],
  ]);
  const first = random.drawInteger(2, 15);
  return {
    prompt: createPrompt('sumSequence', [`a_1 = ${first}`, `r = ${ratio}`], { termCount: count }),
    solve: (makesMistake) => applySumFormula({ first, ratio: createFraction(ratio), count }, makesMistake),
  };
}

function drawGeneralTermProblem(random) {
  const { ratio, count } = drawRatioAndCount(random, 1);
  const coefficient = random.drawSigned(2, 10);

  function solve(makesMistake) {
    const { step, first } = readGeneralTerm({ coefficient, ratio }, makesMistake);
    return applySumFormula({ first, ratio, count, earlierSteps: step }, makesMistake);
  }

  return { prompt: createPrompt('sumSequence', formatGeneralTerm(coefficient, ratio), { termCount: count }), solve };
}

function drawLastTermProblem(random) {
  const { ratio, count: trueCount } = drawRatioAndCount(random, random.drawMember([-1, -1, 1]));
  const first = random.drawInteger(2, 12);
  const terms = getGeometricTerms(first, ratio);
  const last = getGeometricTerm(first, ratio, trueCount);

  function solve(makesMistake) {
    const exponent = trueCount - 1;
    const count = makesMistake('useExponentAsCount', { exponent, count: trueCount }) ? exponent : trueCount;
    const earlierSteps = [
      findRatio(terms).step,
      createFactStep('rewriteLastTerm', formatMath`${last} = ${formatScaledPower(first, ratio, exponent)}`),
      createFactStep('countTerms', `n = ${count}`),
    ];
    return applySumFormula({ first, ratio, count, earlierSteps }, makesMistake);
  }

  return { prompt: createPrompt('sumAll', formatSeries(terms, last)), solve };
}

function drawFractionRatioProblem(random) {
  const [numerator, denominator, count] = random.drawMember([
    [1, 2, 6],
    [1, 2, 7],
    [1, 3, 5],
    [2, 3, 5],
    [3, 2, 5],
  ]);
  const first = denominator ** (count - random.drawInteger(1, 2)) * random.drawMember([1, 2, 3, 4, 5, 7]);
  const terms = getGeometricTerms(first, createFraction(random.drawSign() * numerator, denominator));

  function solve(makesMistake) {
    const { step, ratio } = findRatio(terms, makesMistake);
    return applySumFormula({ first, ratio, count, earlierSteps: step }, makesMistake);
  }

  return { prompt: createPrompt('sumSeries', formatSeries(terms), { termCount: count }), solve };
}

function drawSigmaProblem(random) {
  const ratio = createFraction(random.drawSign(), random.drawMember([2, 2, 3]));
  const base = getDenominator(ratio);
  const [lower, trueCount] = [random.drawInteger(2, 3), random.drawInteger(4, base === 2 ? 6 : 5)];
  const upper = lower + trueCount - 1;
  const coefficient = base ** (lower + 1) * random.drawInteger(1, 7);

  function solve(makesMistake) {
    const { first, math } = findFirstSigmaTerm({ coefficient, ratio, lower }, makesMistake);
    const omitsOne = makesMistake('subtractLimits', { lower, upper, count: trueCount });
    const count = omitsOne ? trueCount - 1 : trueCount;

    const countLine = formatMath`n = ${upper} - ${lower} + ${omitsOne ? 0 : 1} = ${count}`;
    const earlierSteps = createFactStep('readSigma', `${math}, ${countLine}`, { lower, upper });
    return applySumFormula({ first, ratio, count, earlierSteps }, makesMistake);
  }

  const series = `sum(k, ${lower}, ${upper}, ${formatScaledPower(coefficient, ratio, 'k')})`;
  return { prompt: createPrompt('evaluate', series), solve };
}

export default {
  variables: [],

  problems: [
    drawGivenValuesProblem,
    drawGeneralTermProblem,
    drawLastTermProblem,
    drawFractionRatioProblem,
    drawSigmaProblem,
  ],

  statements,

  concepts: ['meaningOfCount', 'unitRatio', 'derivation', 'scaleFirstTerm', 'allowedRatios', 'situation'],
};
