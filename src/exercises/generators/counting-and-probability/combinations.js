import {
  createEqualStep,
  createFactStep,
  createPremiseStep,
  createPrompt,
  getFactorial,
  getProduct,
  getSum,
} from '../../toolkit';
import {
  concludeCount,
  countCombinations,
  createSelectionCount,
  createValueStatement,
  formatCount,
  getDescendingFactors,
} from './counting';

/** Continues steps by writing C(poolSize, size) and evaluating it as a quotient of products. */
function solveCombination(steps, { poolSize, size }, makesMistake) {
  const factorCount = Math.min(size, poolSize - size);
  if (makesMistake('countOrder')) {
    return concludeCount(steps, 'chooseGroup', createSelectionCount(poolSize, factorCount, true));
  }

  const values = { poolSize, factorCount };
  const topFactors = getDescendingFactors(makesMistake('startTooLow', values) ? poolSize - 1 : poolSize, factorCount);
  const omitsFactorial = factorCount > 2 && makesMistake('omitFactorial', values);
  const bottomFactors = getDescendingFactors(factorCount, omitsFactorial ? 1 : factorCount);
  const extraFactor = topFactors[factorCount - 1] - 1;
  // An extra factor that cancels the denominator gives the same answer as countOrder, the likelier cause.
  if (extraFactor !== getFactorial(factorCount) && makesMistake('addExtraFactor', values)) topFactors.push(extraFactor);
  const numerator = getProduct(topFactors);
  const denominator = makesMistake('addDivisors', values) ? getSum(bottomFactors) : getProduct(bottomFactors);
  if (numerator <= 0 || numerator % denominator !== 0) return null;

  const answer = String(numerator / denominator);
  const denominatorMath = omitsFactorial ? factorCount : `(${bottomFactors.join(' * ')})`;
  const combinationSteps = [
    createPremiseStep('chooseGroup', `C(${poolSize}, ${size})`),
    factorCount < size && createEqualStep('useSymmetry', `C(${poolSize}, ${factorCount})`, { size, factorCount }),
    createEqualStep('writeQuotient', `(${topFactors.join(' * ')})/${denominatorMath}`, { factorCount }),
    createEqualStep('multiplyFactors', `${numerator}/${denominator}`),
    createEqualStep('divide', answer),
  ];
  return { steps: [steps, combinationSteps], answer };
}

function createGroupProblem(random, poolSize, size) {
  const context = random.drawMember(['books', 'toppings', 'volunteers']);
  return {
    prompt: createPrompt('group', [], { context, poolSize, size }),
    solve: (makesMistake) => solveCombination([], { poolSize, size }, makesMistake),
  };
}

function drawLargerGroup(random) {
  const poolSize = random.drawInteger(6, 12);
  return createGroupProblem(random, poolSize, random.drawMember([3, 4, poolSize - 3, poolSize - 2]));
}

function drawJointGroups(random) {
  const context = random.drawMember(['show', 'exam', 'garden']);
  const [first, second] = random.drawDistinct(2, 4, 8);
  const [firstSize, secondSize] = [random.drawInteger(2, 3), random.drawInteger(2, 3)];

  function combineCounts(a, b, makesMistake) {
    if (makesMistake('poolGroups')) return createSelectionCount(first + second, firstSize + secondSize);
    if (makesMistake('addCounts')) return { math: `${a} + ${b}`, value: a + b };
    return { math: `${a} * ${b}`, value: a * b };
  }

  function solve(makesMistake) {
    const isOrdered = makesMistake('countOrder');
    const firstCount = createSelectionCount(first, firstSize, isOrdered);
    const secondCount = createSelectionCount(second, secondSize, isOrdered);
    return concludeCount(
      createFactStep('countEachGroup', `${formatCount('a', firstCount)}, ${formatCount('b', secondCount)}`),
      'multiplyCounts',
      combineCounts(firstCount.value, secondCount.value, makesMistake),
    );
  }

  return { prompt: createPrompt('joint', [], { context, first, second, firstSize, secondSize }), solve };
}

function drawRequiredMembers(random) {
  const context = random.drawMember(['team', 'exam', 'trip']);
  const [poolSize, requiredCount] = [random.drawInteger(9, 13), random.drawInteger(2, 3)];
  const size = requiredCount + random.drawInteger(2, 3);

  const subtractRequired = (count, isSkipped) =>
    isSkipped
      ? { math: String(count), value: count }
      : { math: `${count} - ${requiredCount}`, value: count - requiredCount };

  function solve(makesMistake) {
    const candidates = subtractRequired(poolSize, makesMistake('keepPool', { requiredCount }));
    const openings = subtractRequired(size, makesMistake('keepSize', { requiredCount }));
    const step = createFactStep('removeRequired', `${formatCount('n', candidates)}, ${formatCount('r', openings)}`, {
      requiredCount,
    });
    return solveCombination(step, { poolSize: candidates.value, size: openings.value }, makesMistake);
  }

  return { prompt: createPrompt('required', [], { context, poolSize, size, requiredCount }), solve };
}

/** The group needs at least one member of the first kind. */
function drawAtLeastOne(random) {
  const context = random.drawMember(['hike', 'movies', 'committee']);
  const size = random.drawInteger(3, 4);
  const [first, second] = [random.drawInteger(3, 6), random.drawInteger(size + 1, 7)];

  function countValidGroups(allCount, excludedCount, makesMistake) {
    const pickOneFirst = (poolSize) => {
      const rest = createSelectionCount(poolSize, size - 1);
      return { math: `${first} * ${rest.math}`, value: first * rest.value };
    };
    if (makesMistake('countGroupsTwice')) return pickOneFirst(first + second - 1);
    if (makesMistake('countExactlyOne')) return pickOneFirst(second);
    return { math: `${allCount} - ${excludedCount}`, value: allCount - excludedCount };
  }

  function solve(makesMistake) {
    const isOrdered = makesMistake('countOrder');
    const excludesWrongKind = first >= size && makesMistake('excludeWrongKind', { second });
    const all = createSelectionCount(first + second, size, isOrdered);
    const excluded = createSelectionCount(excludesWrongKind ? first : second, size, isOrdered);
    return concludeCount(
      createFactStep('countAllAndExcluded', `${formatCount('a', all)}, ${formatCount('b', excluded)}`, { context }),
      'subtractExcluded',
      countValidGroups(all.value, excluded.value, makesMistake),
    );
  }

  return { prompt: createPrompt('atLeastOne', [], { context, first, second, size }), solve };
}

export default {
  problems: [
    (random) => createGroupProblem(random, random.drawInteger(5, 16), 2),
    drawLargerGroup,
    drawJointGroups,
    drawRequiredMembers,
    drawAtLeastOne,
  ],

  statements: {
    symmetry(random, isTrue) {
      const [poolSize, size] = [random.drawInteger(10, 15), random.drawInteger(2, 4)];
      const rest = poolSize - size;
      return {
        math: `C(${poolSize}, ${size}) = C(${poolSize}, ${isTrue ? rest : rest - 1})`,
        values: { poolSize, size, rest },
      };
    },
    handshakes(random, isTrue) {
      const poolSize = random.drawInteger(5, 12);
      const pairCount = countCombinations(poolSize, 2);
      return createValueStatement(`C(${poolSize}, 2)`, isTrue ? pairCount : 2 * pairCount, { poolSize, pairCount });
    },
    divideByOrders(random, isTrue) {
      const [poolSize, size] = [random.drawInteger(6, 12), random.drawInteger(3, 4)];
      const divisor = isTrue ? `${size}!` : size;
      return { math: `C(${poolSize}, ${size}) = P(${poolSize}, ${size})/${divisor}`, values: { size } };
    },
    emptyGroup(random, isTrue) {
      return { math: `C(${random.drawInteger(4, 15)}, 0) = ${isTrue ? 1 : 0}` };
    },
    jointGroups(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 4, 9);
      const result = `C(${first}, 2) ${isTrue ? '*' : '+'} C(${second}, 2)`;
      return createValueStatement(countCombinations(first, 2) * countCombinations(second, 2), result, {
        first,
        second,
      });
    },
  },

  concepts: ['recognizeCombination', 'reasonToDivide', 'compareWithPermutations', 'oppositeOfAtLeastOne', 'symmetry'],
};
