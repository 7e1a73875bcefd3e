import {
  createEqualStep,
  createFactStep,
  createPremiseStep,
  createPrompt,
  getFactorial,
  getProduct,
  getSum,
  sortAscending,
} from '../../toolkit';
import { concludeCount, createValueStatement, getDescendingFactors } from './counting';

const MAX_CODE_COUNT = 10000;
const MAX_ROW_LENGTH = 8;

/** Returns the expression that combines the number of options at each stage, and its value. */
function combineOptions(optionCounts, makesMistake) {
  if (makesMistake('addChoices')) return { math: optionCounts.join(' + '), value: getSum(optionCounts) };
  const [math, value, stageCount] = [optionCounts.join(' * '), getProduct(optionCounts), optionCounts.length];
  if (stageCount <= 3 && makesMistake('multiplyByOrders')) {
    return { math: `${math} * ${stageCount}!`, value: value * getFactorial(stageCount) };
  }
  return { math, value };
}

function createOptionsStep(name, optionCounts) {
  return createFactStep(name, optionCounts.map((count, index) => `n_${index + 1} = ${count}`).join(', '));
}

function drawTwoChoices(random) {
  const [first, second] = random.drawDistinct(2, 3, 9);
  const context = random.drawMember(['outfits', 'lunches', 'routes']);

  function solve(makesMistake) {
    const optionCounts = [first, makesMistake('reduceSecondChoice', { second }) ? second - 1 : second];
    return concludeCount([], 'multiplyChoices', combineOptions(optionCounts, makesMistake));
  }

  return { prompt: createPrompt('twoChoices', [], { context, first, second }), solve };
}

function drawCode(random) {
  const size = random.drawInteger(2, 4);
  const poolSize = random.drawInteger(size + 1, size === 4 ? 6 : 10);
  const context = random.drawMember(['lock', 'letters', 'lights']);

  function countCodes(optionCounts, makesMistake) {
    const values = { poolSize, size };
    if (makesMistake('multiplyByLength', values)) return { math: `${poolSize} * ${size}`, value: poolSize * size };
    if (size ** poolSize <= MAX_CODE_COUNT && makesMistake('swapBaseAndExponent', values)) {
      return { math: `${size}^${poolSize}`, value: size ** poolSize };
    }
    return combineOptions(optionCounts, makesMistake);
  }

  function solve(makesMistake) {
    const optionCounts = makesMistake('forbidRepeats', { poolSize })
      ? getDescendingFactors(poolSize, size)
      : Array(size).fill(poolSize);
    return concludeCount(
      createOptionsStep('countWithRepeats', optionCounts),
      'multiplyChoices',
      countCodes(optionCounts, makesMistake),
    );
  }

  return { prompt: createPrompt('code', [], { context, poolSize, size }), solve };
}

function drawPermutation(random) {
  const context = random.drawMember(['race', 'playlist', 'shelf']);
  const poolSize = random.drawInteger(5, 12);
  const size = random.drawInteger(3, poolSize > 10 ? 3 : 4);

  function solve(makesMistake) {
    const optionCounts = makesMistake('allowRepeats')
      ? Array(size).fill(poolSize)
      : getDescendingFactors(makesMistake('startTooLow', { poolSize }) ? poolSize - 1 : poolSize, size);
    const count = makesMistake('ignoreOrder')
      ? { math: `(${optionCounts.join(' * ')})/${size}!`, value: getProduct(optionCounts) / getFactorial(size) }
      : combineOptions(optionCounts, makesMistake);
    return concludeCount(createOptionsStep('countWithoutRepeats', optionCounts), 'multiplyChoices', count);
  }

  return { prompt: createPrompt('permutation', [], { context, poolSize, size }), solve };
}

/** Only eligibleCount members of the pool may take the first position. */
function drawRestrictedPermutation(random) {
  const context = random.drawMember(['relay', 'concert', 'tour']);
  const [poolSize, size] = [random.drawInteger(7, 10), random.drawInteger(3, 4)];
  const eligibleCount = random.drawInteger(2, 4);

  function countLaterOptions(makesMistake) {
    if (makesMistake('excludeEligible', { eligibleCount })) {
      return getDescendingFactors(poolSize - eligibleCount, size - 1);
    }
    return getDescendingFactors(makesMistake('reuseFirst', { poolSize }) ? poolSize : poolSize - 1, size - 1);
  }

  function solve(makesMistake) {
    const firstCount = makesMistake('ignoreRestriction', { eligibleCount }) ? poolSize : eligibleCount;
    const optionCounts = [firstCount, ...countLaterOptions(makesMistake)];
    return concludeCount(
      createOptionsStep('countWithRestriction', optionCounts),
      'multiplyChoices',
      combineOptions(optionCounts, makesMistake),
    );
  }

  return { prompt: createPrompt('restricted', [], { context, poolSize, size, eligibleCount }), solve };
}

function drawIdenticalItems(random) {
  const kindCounts = random.shuffle([random.drawInteger(2, 4), random.drawInteger(2, 3), random.drawInteger(1, 2)]);
  const itemCount = getSum(kindCounts);
  if (itemCount > MAX_ROW_LENGTH) return null;
  const [first, second, third] = kindCounts;
  const context = random.drawMember(['flags', 'books', 'digits']);
  const digits = sortAscending(random.drawDistinct(3, 1, 9)).flatMap((digit, index) =>
    Array(kindCounts[index]).fill(digit),
  );
  const repeatCounts = kindCounts.filter((count) => count > 1);

  function solve(makesMistake) {
    const countStep = createFactStep('countItems', `n = ${kindCounts.join(' + ')} = ${itemCount}`);
    const orderCount = getFactorial(itemCount);
    if (makesMistake('ignoreIdentical')) {
      return concludeCount(countStep, 'divideRepeats', { math: `${itemCount}!`, value: orderCount });
    }
    const dividedCounts = makesMistake('omitRepeatedKind') ? repeatCounts.slice(1) : repeatCounts;
    const divisors = makesMistake('omitFactorial') ? dividedCounts : dividedCounts.map(getFactorial);
    const addsDivisors = makesMistake('addFactorials');
    const count = orderCount / (addsDivisors ? getSum(divisors) : getProduct(divisors));
    if (!Number.isInteger(count)) return null;
    const steps = [
      countStep,
      createPremiseStep('divideRepeats', `${itemCount}!/(${dividedCounts.join('! * ')}!)`),
      createEqualStep('evaluateFactorials', `${orderCount}/(${divisors.join(addsDivisors ? ' + ' : ' * ')})`),
      createEqualStep('evaluate', String(count)),
    ];
    return { steps, answer: String(count) };
  }

  const prompt =
    context === 'digits'
      ? createPrompt('repeatedDigits', digits.join(', '))
      : createPrompt('identical', [], { context, first, second, third });
  return { prompt, solve };
}

export default {
  problems: [drawTwoChoices, drawCode, drawPermutation, drawRestrictedPermutation, drawIdenticalItems],

  statements: {
    multiplyChoices(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 3, 9);
      return createValueStatement(`${first} * ${second}`, isTrue ? first * second : first + second, { first, second });
    },
    codeWithRepeats(random, isTrue) {
      const [poolSize, size] = [random.drawInteger(5, 9), random.drawInteger(3, 4)];
      const result = isTrue ? `${poolSize}^${size}` : `${size}^${poolSize}`;
      return createValueStatement(Array(size).fill(poolSize).join(' * '), result, { poolSize, size });
    },
    lastFactor(random, isTrue) {
      const [poolSize, size] = [random.drawInteger(6, 12), random.drawInteger(2, 4)];
      const factors = getDescendingFactors(poolSize, isTrue ? size : size + 1);
      return { math: `P(${poolSize}, ${size}) = ${factors.join(' * ')}`, values: { poolSize, size } };
    },
    factorialQuotient(random, isTrue) {
      const top = random.drawInteger(6, 12);
      const result = isTrue ? top * (top - 1) : top * (top - 2);
      return { math: `${top}!/${top - 2}! = ${result}`, values: { top, next: top - 1, bottom: top - 2 } };
    },
    identicalItems(random, isTrue) {
      const [itemCount, repeatCount] = [random.drawInteger(6, 9), random.drawInteger(3, 4)];
      const result = isTrue ? `${itemCount}!/${repeatCount}!` : `${itemCount}!/${repeatCount}`;
      return createValueStatement(`P(${itemCount}, ${itemCount - repeatCount})`, result, { itemCount, repeatCount });
    },
  },

  concepts: ['whenToMultiply', 'orderMatters', 'decreasingFactors', 'meaningOfFactorial', 'identicalItems'],
};
