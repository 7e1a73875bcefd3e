import { createEqualStep, createFactStep, createPremiseStep, getGcd, getLcm } from '../../toolkit';
import { createSelectionCount, createValueStatement } from './counting';
import { concludeProbability, createProbabilityPrompt, formatProbability } from './probability';

const DIVISOR_PAIRS = [
  [2, 3],
  [2, 5],
  [3, 4],
  [3, 5],
  [4, 5],
  [4, 6],
  [4, 10],
  [6, 9],
];

/** Continues steps, whose last line is 1 - count/total, to the value of that difference. */
function evaluateComplement(steps, [count, total], makesMistake) {
  const subtractsOne = count > 1 && makesMistake('subtractOneFromNumerator', { total });
  const [minuend, subtrahend] = subtractsOne ? [count, 1] : [total, count];
  const fraction = [minuend - subtrahend, makesMistake('addDenominators', { total }) ? 2 * total : total];
  const subtractionSteps = [
    createEqualStep('rewriteOne', `${minuend}/${total} - ${subtrahend}/${total}`, { total }),
    createEqualStep('subtractNumerators', fraction.join('/')),
  ];
  return concludeProbability([steps, subtractionSteps], fraction, makesMistake);
}

/** Continues steps with the probability of the complement of an event whose probability is fraction. */
function solveComplement(steps, fraction, makesMistake) {
  const probability = fraction.join('/');
  if (makesMistake('omitComplement')) {
    return concludeProbability([steps, createPremiseStep('useComplement', probability)], fraction, makesMistake);
  }
  return evaluateComplement([steps, createPremiseStep('useComplement', `1 - ${probability}`)], fraction, makesMistake);
}

/** Returns the addition rule for events with these counts of outcomes, and the numerator of its value. */
function applyAdditionRule({ first, second, both, total }, makesMistake) {
  const sum = `${first}/${total} + ${second}/${total}`;
  if (makesMistake('countOverlapTwice')) return { math: sum, count: first + second };
  if (makesMistake('removeOverlapTwice')) {
    return { math: `${sum} - 2 * ${both}/${total}`, count: first + second - 2 * both };
  }
  return { math: `${sum} - ${both}/${total}`, count: first + second - both };
}

function formatEventProbabilities({ first, second, both, total }) {
  const probabilities = `P(A) = ${first}/${total}, P(B) = ${second}/${total}`;
  return both === undefined ? probabilities : `${probabilities}, P(A ∩ B) = ${both}/${total}`;
}

function drawComplement(random) {
  const context = random.drawMember(['rain', 'bus', 'seed']);
  const total = random.drawMember([5, 7, 8, 9, 10, 12, 15, 20]);
  const count = random.drawInteger(2, total - 1);
  if (getGcd(count, total) > 1) return null;
  return {
    prompt: createProbabilityPrompt('complement', { context, probability: `${count}/${total}` }),
    solve: (makesMistake) => solveComplement([], [count, total], makesMistake),
  };
}

function drawExclusiveUnion(random) {
  const context = random.drawMember(['marbles', 'drinks', 'books']);
  const kindCounts = random.drawDistinct(3, 2, 8);

  function solve(makesMistake) {
    const [first, second, third] = makesMistake('assumeEqualKinds') ? [1, 1, 1] : kindCounts;
    const total = first + second + third;
    const multiplies = makesMistake('multiplyForUnion');
    const sumFraction = [first + second, makesMistake('addDenominators', { total }) ? 2 * total : total];
    const fraction = multiplies ? [first * second, total ** 2] : sumFraction;
    const steps = [
      createFactStep('findExclusiveEvents', formatEventProbabilities({ first, second, total }), { context }),
      createPremiseStep('addExclusive', `${first}/${total} ${multiplies ? '*' : '+'} ${second}/${total}`),
      createEqualStep('combineFractions', fraction.join('/')),
    ];
    return concludeProbability(steps, fraction, makesMistake);
  }

  const [first, second, third] = kindCounts;
  return { prompt: createProbabilityPrompt('exclusive', { context, first, second, third }), solve };
}

function drawOverlappingUnion(random) {
  const context = random.drawMember(['raffle', 'wheel', 'bingo']);
  const [firstDivisor, secondDivisor] = random.drawMember(DIVISOR_PAIRS);
  const commonMultiple = getLcm(firstDivisor, secondDivisor);
  const total = random.drawInteger(Math.max(12, commonMultiple), 40);
  const countMultiples = (divisor) => Math.floor(total / divisor);

  function solve(makesMistake) {
    const product = firstDivisor * secondDivisor;
    const usesProduct = product > commonMultiple && makesMistake('useProductOfDivisors', { commonMultiple });
    const counts = {
      first: countMultiples(firstDivisor),
      second: countMultiples(secondDivisor),
      both: countMultiples(usesProduct ? product : commonMultiple),
      total,
    };
    const union = applyAdditionRule(counts, makesMistake);
    const fraction = [union.count, makesMistake('addDenominators', { total }) ? 2 * total : total];
    const steps = [
      createFactStep('findMultiples', formatEventProbabilities(counts), { firstDivisor, secondDivisor }),
      createPremiseStep('addOverlapping', union.math),
      createEqualStep('combineFractions', fraction.join('/')),
    ];
    return concludeProbability(steps, fraction, makesMistake);
  }

  return { prompt: createProbabilityPrompt('multiples', { context, last: total, firstDivisor, secondDivisor }), solve };
}

function drawNeither(random) {
  const context = random.drawMember(['languages', 'pets', 'cafe']);
  const total = random.drawMember([24, 25, 30, 32, 36, 40]);
  const both = random.drawInteger(2, 6);
  const [first, second] = random.drawDistinct(2, both + 2, 16);
  if (first + second >= total) return null;
  const counts = { first, second, both, total };

  function solve(makesMistake) {
    const union = applyAdditionRule(counts, makesMistake);
    const step = createFactStep('findUnion', `P(A U B) = ${union.math} = ${union.count}/${total}`, { context });
    return solveComplement(step, [union.count, total], makesMistake);
  }

  return { prompt: createProbabilityPrompt('neither', { context, ...counts }), solve };
}

/** The event is that the draw has at least one item of the first kind. */
function drawAtLeastOne(random) {
  const context = random.drawMember(['bulbs', 'tickets', 'crew']);
  const size = random.drawInteger(2, 3);
  const [first, second] = [random.drawInteger(2, 4), random.drawInteger(5, 8)];
  const all = createSelectionCount(first + second, size);

  function solve(makesMistake) {
    const usesWrongKind = first >= size && makesMistake('useWrongKind', { second });
    const none = createSelectionCount(usesWrongKind ? first : second, size);
    const step = createFactStep('findNone', `P(A) = ${none.math}/${all.math} = ${none.value}/${all.value}`, {
      context,
    });
    if (!makesMistake('countExactlyOne')) return solveComplement(step, [none.value, all.value], makesMistake);

    const fraction = [first * createSelectionCount(second, size - 1).value, all.value];
    const exactlyOneSteps = [
      createPremiseStep('useComplement', `(${first} * C(${second}, ${size - 1}))/${all.value}`),
      createEqualStep('combineFractions', fraction.join('/')),
    ];
    return concludeProbability([step, exactlyOneSteps], fraction, makesMistake);
  }

  return { prompt: createProbabilityPrompt('atLeastOne', { context, first, second, size }), solve };
}

export default {
  problems: [drawComplement, drawExclusiveUnion, drawOverlappingUnion, drawNeither, drawAtLeastOne],

  statements: {
    complement(random, isTrue) {
      const total = random.drawMember([7, 11, 13]);
      const count = random.drawInteger(Math.ceil(total / 2), total - 2);
      const probability = `${count}/${total}`;
      const result = `${total - count}/${isTrue ? total : count}`;
      return createValueStatement(`1 - ${probability}`, result, {
        probability,
        complement: `${total - count}/${total}`,
      });
    },
    overlap(random, isTrue) {
      const total = random.drawMember([13, 17, 19]);
      const both = random.drawInteger(1, 2);
      const [first, second] = random.drawDistinct(2, 3, 6);
      const union = `${first}/${total} + ${second}/${total} - ${both}/${total}`;
      const result = `${first + second - (isTrue ? both : 0)}/${total}`;
      return createValueStatement(union, result, { first, second, both, total, union });
    },
    exclusiveSum(random, isTrue) {
      const total = random.drawMember([11, 13]);
      const [first, second] = random.drawDistinct(2, isTrue ? 2 : 7, isTrue ? 5 : 10);
      return {
        values: { first, second, total, sum: `${first + second}/${total}` },
        claim: `${first}/${total} + ${second}/${total} <= 1`,
      };
    },
    atLeastOneHead(random, isTrue) {
      const tossCount = random.drawInteger(2, 6);
      const total = 2 ** tossCount;
      const result = formatProbability(isTrue ? total - 1 : tossCount, total);
      return createValueStatement(`1 - (1/2)^${tossCount}`, result, { tossCount, total });
    },
    exclusiveEvents(random, isTrue) {
      const bound = random.drawInteger(3, 4);
      const otherBound = isTrue ? random.drawInteger(bound - 1, 5) : random.drawInteger(1, bound - 2);
      return { values: { bound, otherBound, sharedValue: bound - 1 }, claim: `${otherBound} + 1 >= ${bound}` };
    },
  },

  concepts: ['reasonToSubtract', 'mutuallyExclusive', 'oppositeOfAtLeastOne', 'meaningOfOr', 'complementSum'],
};
