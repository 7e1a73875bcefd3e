import { createFactStep, createPremiseStep } from '../../toolkit';
import { createSelectionCount, createValueStatement, formatCount } from './counting';
import { concludeProbability, createProbabilityPrompt, formatProbability } from './probability';

const createPlainCount = (value) => ({ math: String(value), value });

/** Returns the numerator and denominator of the probability of favorableCount outcomes in totalCount. */
function chooseRatio(favorableCount, totalCount, makesMistake) {
  const unfavorableCount = totalCount - favorableCount;
  if (makesMistake('divideByUnfavorable')) return [favorableCount, unfavorableCount];
  return [makesMistake('useUnfavorable') ? unfavorableCount : favorableCount, totalCount];
}

/** Solves from the counts { math, value } of favorable and total outcomes, which the sentence stepName explains. */
function solveFromCounts({ stepName, values, favorable, total, ratio }, makesMistake) {
  if (favorable.value >= total.value) return null;
  const fraction = ratio ?? chooseRatio(favorable.value, total.value, makesMistake);
  const steps = [
    createFactStep(stepName, `${formatCount('m', favorable)}, ${formatCount('n', total)}`, values),
    createPremiseStep('divideCounts', fraction.join('/')),
  ];
  return concludeProbability(steps, fraction, makesMistake);
}

function drawSingleItem(random) {
  const context = random.drawMember(['beads', 'songs', 'chocolates']);
  const [first, second] = random.drawDistinct(2, 2, 12);

  function solve(makesMistake) {
    const favorable = createPlainCount(makesMistake('countOneOutcome', { first }) ? 1 : first);
    const total = { math: `${first} + ${second}`, value: first + second };
    return solveFromCounts({ stepName: 'countItems', values: { context }, favorable, total }, makesMistake);
  }

  return { prompt: createProbabilityPrompt('singleItem', { context, first, second }), solve };
}

function drawMultiple(random) {
  const context = random.drawMember(['raffle', 'wheel', 'cards']);
  const divisor = random.drawInteger(3, 7);
  const last = random.drawInteger(3 * divisor + 1, 36);
  const multipleCount = Math.floor(last / divisor);

  function countMultiples(makesMistake) {
    if (makesMistake('omitFirstMultiple', { divisor })) return multipleCount - 1;
    return makesMistake('includeZero') ? multipleCount + 1 : multipleCount;
  }

  function solve(makesMistake) {
    const [favorable, total] = [countMultiples(makesMistake), last].map(createPlainCount);
    const values = { divisor, lastMultiple: multipleCount * divisor };
    return solveFromCounts({ stepName: 'countMultiples', values, favorable, total }, makesMistake);
  }

  return { prompt: createProbabilityPrompt('multiple', { context, last, divisor }), solve };
}

function drawTotalOfTwo(random) {
  const context = random.drawMember(['dice', 'spinners', 'boxes']);
  const last = context === 'dice' ? random.drawMember([4, 6, 6, 6, 8]) : random.drawInteger(4, 8);
  const sum = random.drawInteger(3, 2 * last - 1);
  const [lowest, highest] = [Math.max(1, sum - last), Math.min(last, sum - 1)];
  const pairCount = highest - lowest + 1;

  function solve(makesMistake) {
    const ignoresOrder = makesMistake('ignorePairOrder', { lowest, highest });
    const favorable = createPlainCount(ignoresOrder ? Math.ceil(pairCount / 2) : pairCount);
    const total = makesMistake('addOutcomes', { last })
      ? { math: `${last} + ${last}`, value: 2 * last }
      : { math: `${last} * ${last}`, value: last ** 2 };
    const ratio = makesMistake('assumeEqualTotals') ? [1, 2 * last - 1] : undefined;
    const values = { sum, lowest, highest };
    return solveFromCounts({ stepName: 'countPairs', values, favorable, total, ratio }, makesMistake);
  }

  return { prompt: createProbabilityPrompt('totalOfTwo', { context, last, sum }), solve };
}

function drawAllOfOneKind(random) {
  const context = random.drawMember(['socks', 'students', 'batteries']);
  const size = random.drawInteger(2, 3);
  const [first, second] = [random.drawInteger(size + 1, 7), random.drawInteger(2, 5)];

  function solve(makesMistake) {
    const favorable = createSelectionCount(first, size, makesMistake('orderFavorableOnly'));
    const total = createSelectionCount(first + second, size, makesMistake('orderTotalOnly'));
    const ratio = makesMistake('assumeSingleDraw', { size }) ? [first, first + second] : undefined;
    return solveFromCounts({ stepName: 'countGroups', values: { size, first }, favorable, total, ratio }, makesMistake);
  }

  return { prompt: createProbabilityPrompt('allOfOneKind', { context, first, second, size }), solve };
}

function drawExactCount(random) {
  const context = random.drawMember(['marbles', 'panel', 'bulbs']);
  const size = random.drawInteger(3, 4);
  const [first, second] = [random.drawInteger(4, 6), random.drawInteger(3, 6)];
  const firstSize = random.drawInteger(2, size - 1);
  const secondSize = size - firstSize;

  function countFavorable(makesMistake) {
    const firstCount = createSelectionCount(first, firstSize);
    const secondCount = createSelectionCount(second, secondSize);
    if (makesMistake('omitOtherKind', { second, secondSize })) return firstCount;
    return makesMistake('addSelections')
      ? { math: `${firstCount.math} + ${secondCount.math}`, value: firstCount.value + secondCount.value }
      : { math: `${firstCount.math} * ${secondCount.math}`, value: firstCount.value * secondCount.value };
  }

  function solve(makesMistake) {
    const favorable = countFavorable(makesMistake);
    const total = createSelectionCount(first + second, size, makesMistake('orderTotalOnly'));
    const values = { size, firstSize, secondSize };
    return solveFromCounts({ stepName: 'countMixedGroups', values, favorable, total }, makesMistake);
  }

  return { prompt: createProbabilityPrompt('exactCount', { context, first, second, size, firstSize }), solve };
}

export default {
  problems: [drawSingleItem, drawMultiple, drawTotalOfTwo, drawAllOfOneKind, drawExactCount],

  statements: {
    favorableOverTotal(random, isTrue) {
      const [first, second] = [random.drawInteger(2, 5), random.drawInteger(6, 11)];
      const total = first + second;
      const result = formatProbability(first, isTrue ? total : second);
      return createValueStatement(`${first}/(${first} + ${second})`, result, { first, second, total });
    },
    possibleValue(random, isTrue) {
      const [smaller, larger] = [random.drawInteger(2, 6), random.drawMember([7, 11, 13])];
      const result = isTrue ? `${smaller}/${larger}` : `${larger}/${smaller}`;
      return { values: { result }, claim: `0 <= ${result} <= 1` };
    },
    diceTotals(random, isTrue) {
      const sum = random.drawInteger(3, 6);
      const otherSum = isTrue ? 14 - sum : 13 - sum;
      const [pairCount, otherPairCount] = [sum - 1, 13 - otherSum];
      return { values: { sum, otherSum, pairCount, otherPairCount }, claim: `${pairCount}/36 = ${otherPairCount}/36` };
    },
    allHeads(random, isTrue) {
      const tossCount = random.drawInteger(2, 6);
      const result = `1/${isTrue ? 2 ** tossCount : tossCount + 1}`;
      return createValueStatement(`(1/2)^${tossCount}`, result, { tossCount, total: 2 ** tossCount });
    },
    secondDraw(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 3, 8);
      const [remainingFirst, remainingTotal] = [first - 1, first + second - 1];
      const result = formatProbability(remainingFirst, isTrue ? remainingTotal : first + second);
      const values = { first, second, remainingFirst, remainingTotal };
      return createValueStatement(`${remainingFirst}/${remainingTotal}`, result, values);
    },
  },

  concepts: ['equallyLikely', 'sampleSpace', 'longRun', 'likeliestTotal', 'consistentCounts'],
};
