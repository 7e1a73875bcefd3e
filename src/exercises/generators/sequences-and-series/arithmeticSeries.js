import {
  createEqualStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  createRange,
  formatDifference,
  formatMath,
  formatSum,
  formatValue,
  getSum,
} from '../../toolkit';
import statements from './arithmeticSeriesStatements';
import { findDifference } from './findDifference';
import { formatSeries, getArithmeticTerm, getArithmeticTerms } from './progressions';

/** Applies S = n(a_1 + a_n)/2 after earlierSteps. first and last are integers. */
function applySumFormula({ first, last, count, earlierSteps = [] }, makesMistake) {
  if (first + last === 0) return null;
  const usesLastTerm = last > 1 && last !== count && makesMistake('useLastTermAsCount', { count, last });
  const termCount = usesLastTerm ? last : count;
  const subtractsEnds = makesMistake('subtractEnds');
  const ends = subtractsEnds ? formatDifference(last, first) : formatMath`${formatValue(first)} + ${formatValue(last)}`;
  const endSum = subtractsEnds ? last - first : first + last;
  const divisor = makesMistake('skipHalving') ? 1 : 2;
  const answer = formatValue(createFraction(termCount * endSum, divisor));
  const steps = [
    earlierSteps,
    createPremiseStep('applyFormula', `S = (${termCount}(${ends}))/2`),
    createEquivalentStep('addEnds', `S = (${termCount}(${endSum}))/2`),
    createEquivalentStep('evaluate', `S = ${answer}`),
  ];
  return answer.includes('/') ? null : { steps, answer };
}

function drawShortSigmaProblem(random) {
  const [slope, constant] = [random.drawInteger(2, 7), random.drawSigned(1, 9)];
  const upper = random.drawInteger(3, 4);

  function solve(makesMistake) {
    const lower = makesMistake('startAtZero') ? 0 : 1;
    const indices = createRange(lower, makesMistake('omitLastIndex', { upper }) ? upper - 1 : upper);
    const addsConstantOnce = makesMistake('applyConstantOnce', { constant });
    const terms = indices.map((k) => slope * k + (addsConstantOnce && k !== upper ? 0 : constant));
    const answer = formatValue(makesMistake('keepLastTerm') ? terms[terms.length - 1] : getSum(terms));
    const substitutions = indices.map((k) => `(${formatMath`${slope} * ${formatValue(k)} + ${constant}`})`);
    const steps = [
      createEqualStep('expandSigma', substitutions.join(' + '), { upper }),
      createEqualStep('evaluateTerms', formatSum(terms)),
      createEqualStep('addTerms', answer),
    ];
    return terms.includes(0) ? null : { steps, answer };
  }

  return { prompt: createPrompt('evaluate', formatMath`sum(k, 1, ${upper}, ${slope}k + ${constant})`), solve };
}

function drawEndTermsProblem(random) {
  const [first, count] = [random.drawInteger(1, 12), random.drawMember([6, 8, 10, 10, 12, 20])];
  const last = first + (count - 1) * random.drawInteger(2, 5);

  function solve(makesMistake) {
    const termCount = makesMistake('countSteps', { count }) ? count - 1 : count;
    const earlierSteps = createFactStep('readCount', `n = ${termCount}`);
    return applySumFormula({ first, last, count: termCount, earlierSteps }, makesMistake);
  }

  return {
    prompt: createPrompt('sumSequence', [`a_1 = ${first}`, `a_${count} = ${last}`], { termCount: count }),
    solve,
  };
}

function drawFirstTermsProblem(random) {
  const [first, count] = [random.drawInteger(1, 30), random.drawMember([12, 15, 16, 20, 21, 25, 30, 40])];
  const trueDifference = random.drawMember([-4, -3, 2, 3, 4, 5, 6, 7]);
  const terms = getArithmeticTerms(first, trueDifference);
  if (getArithmeticTerm(first, trueDifference, terms.length + 1).lte(0)) return null;

  function solve(makesMistake) {
    const { step, difference } = findDifference(terms, makesMistake);
    const values = { index: count, stepCount: count - 1 };
    const stepCount = makesMistake('overshootLastTerm', values) ? count : count - 1;
    const last = Number(getArithmeticTerm(first, difference, stepCount + 1));
    const lastTermLine = formatMath`a_${count} = ${first} + ${stepCount}(${difference}) = ${last}`;
    const earlierSteps = [step, createFactStep('findLastTerm', lastTermLine, values)];
    return applySumFormula({ first, last, count, earlierSteps }, makesMistake);
  }

  return { prompt: createPrompt('sumSeries', formatSeries(terms), { termCount: count }), solve };
}

function drawLongSigmaProblem(random) {
  const [slope, constant] = [random.drawSigned(2, 6), random.drawInteger(1, 12)];
  const [lower, upper] = [random.drawInteger(3, 9), random.drawMember([18, 20, 22, 24, 25, 30])];
  const getTerm = (k) => slope * k + constant;
  const formatSummand = (k) => (slope < 0 ? `${constant} - ${-slope}${k}` : `${slope}${k} + ${constant}`);
  const formatTerm = (k) => `${formatSummand(`(${k})`)} = ${getTerm(k)}`;

  function solve(makesMistake) {
    const trueCount = upper - lower + 1;
    const omitsOne = makesMistake('countSteps', { count: trueCount });
    const count = omitsOne ? trueCount - 1 : trueCount;
    const firstIndex = makesMistake('ignoreLowerLimit', { lower }) ? 1 : lower;
    const earlierSteps = [
      createFactStep('countIndices', formatMath`n = ${upper} - ${lower} + ${omitsOne ? 0 : 1} = ${count}`, {
        lower,
        upper,
      }),
      createFactStep(
        'evaluateEnds',
        `a_1 = ${formatTerm(firstIndex)}, a_${count} = ${formatTerm(upper)}`,
        { lower, upper },
        { isAside: true },
      ),
    ];
    return applySumFormula({ first: getTerm(firstIndex), last: getTerm(upper), count, earlierSteps }, makesMistake);
  }

  return { prompt: createPrompt('evaluate', `sum(k, ${lower}, ${upper}, ${formatSummand('k')})`), solve };
}

function drawLastTermProblem(random) {
  const [trueDifference, trueCount] = [random.drawSigned(3, 9), random.drawInteger(11, 26)];
  const smallest = random.drawExcluding(-9, 15, [0]);
  const largest = smallest + (trueCount - 1) * Math.abs(trueDifference);
  const [first, last] = trueDifference > 0 ? [smallest, largest] : [largest, smallest];
  const terms = getArithmeticTerms(first, trueDifference);
  if (terms.some((term) => term.lte(0))) return null;

  function solve(makesMistake) {
    const omitsOne = makesMistake('countSteps', { count: trueCount });
    const count = omitsOne ? trueCount - 1 : trueCount;
    const stepCount = formatMath`${formatDifference(last, first)}/${trueDifference}`;
    const earlierSteps = [
      findDifference(terms).step,
      createFactStep('countTerms', formatMath`n = ${stepCount} + ${omitsOne ? 0 : 1} = ${count}`),
    ];
    return applySumFormula({ first, last, count, earlierSteps }, makesMistake);
  }

  return { prompt: createPrompt('sumAll', formatSeries(terms, last)), solve };
}

export default {
  variables: [],

  problems: [
    drawShortSigmaProblem,
    drawEndTermsProblem,
    drawFirstTermsProblem,
    drawLongSigmaProblem,
    drawLastTermProblem,
  ],

  statements,

  concepts: ['seriesMeaning', 'halving', 'upperLimit', 'meanTerm', 'indexName', 'partialSums'],
};
