import { createGroup, createLinearTerms, createTerm } from '../../steps/terms';
import {
  createModelStatement,
  createResultStatement,
  createVariableTerm,
  createWordProblem,
} from './createWordProblem';

/** factor * x + sign * amount = total */
function drawMultiple(random, structure, situations, sign) {
  const situation = random.drawMember(situations);
  const [factor, solution] = [random.drawInteger(2, 6), random.drawInteger(7, 15)];
  const amount = random.drawExcluding(2, 10, [factor]);
  const total = factor * solution + sign * amount;
  const right = [createTerm(total)];
  const flawedEquations = {
    swapOperation: [createLinearTerms(factor, -sign * amount), right],
    multiplyAmount: [[createGroup(factor, createLinearTerms(1, sign * amount))], right],
    omitFactor: [createLinearTerms(1, sign * amount), right],
    ...(sign < 0 && { reverseLessThan: [[createTerm(amount), createVariableTerm(-factor)], right] }),
  };
  return createWordProblem({
    structure,
    situation,
    values: { factor, amount, total },
    isDetailed: true,
    isCount: ['stickers', 'points'].includes(situation),
    allowsNegatives: situation === 'number',
    createModel: () => ({
      equation: [createLinearTerms(factor, sign * amount), right],
      flawedEquations,
      textValues: { context: sign > 0 ? 'plus' : 'minus' },
    }),
  });
}

function drawConsecutive(random) {
  const situation = random.drawMember(['odd', 'houses', 'lockers']);
  const gap = situation === 'lockers' ? 1 : 2;
  const first = gap * random.drawInteger(5, 40) + (situation === 'odd' ? 1 : 0);
  const total = 3 * (first + gap);
  const right = [createTerm(total)];

  function createModel(makesMistake) {
    const step = gap === 2 && makesMistake('stepByOne') ? 1 : gap;
    const laterNumbers = [step, 2 * step].map((offset) => createGroup(1, createLinearTerms(1, offset)));
    return {
      equation: [[createVariableTerm(), ...laterNumbers], right],
      flawedEquations: { addOffsetsOnly: [[createVariableTerm(), createTerm(gap), createTerm(2 * gap)], right] },
      askedQuantity: [1, 2 * step],
      otherQuantity: [1, step],
      textValues: { gap: step, offset: 2 * step },
    };
  }

  return createWordProblem({ structure: 'consecutive', situation, values: { total }, isCount: true, createModel });
}

function drawSumAndDifference(random) {
  const [smaller, difference] = [random.drawInteger(8, 45), 2 * random.drawInteger(2, 10)];
  const total = 2 * smaller + difference;
  const right = [createTerm(total)];
  const createSum = (offset) => [createVariableTerm(), createGroup(1, createLinearTerms(1, offset))];
  return createWordProblem({
    structure: 'sumAndDifference',
    situation: random.drawMember(['numbers', 'ribbon', 'votes']),
    values: { total, difference },
    isCount: true,
    createModel: () => ({
      equation: [createSum(difference), right],
      flawedEquations: {
        halveTotal: [[createVariableTerm(), createVariableTerm()], right],
        omitSmaller: [createLinearTerms(1, difference), right],
        subtractDifference: [createSum(-difference), right],
      },
      askedQuantity: [1, difference],
    }),
  });
}

function drawSplitTotal(random) {
  const [factor, smaller] = [random.drawInteger(2, 4), random.drawInteger(7, 18)];
  // A multiple of factor + 1 gives the flawed equations integer solutions too.
  const excess = (factor + 1) * random.drawInteger(1, 3);
  const larger = factor * smaller - excess;
  if (larger <= smaller) return null;
  const total = smaller + larger;
  const largerGroup = createGroup(1, [createTerm(total), createVariableTerm(-1)]);
  const multiple = createVariableTerm(factor);
  return createWordProblem({
    structure: 'splitTotal',
    situation: random.drawMember(['numbers', 'shelves', 'trees']),
    values: { total, factor, excess },
    isCount: true,
    createModel: () => ({
      equation: [[multiple], [largerGroup, createTerm(excess)]],
      flawedEquations: {
        excessOnWrongSide: [[multiple, createTerm(excess)], [largerGroup]],
        useTotalAsLarger: [[multiple], [createTerm(total), createTerm(excess)]],
        omitExcess: [[multiple], [createTerm(total), createVariableTerm(-1)]],
      },
      askedQuantity: [-1, total],
    }),
  });
}

export default {
  variables: [],

  problems: [
    (random) => drawMultiple(random, 'multiplePlus', ['number', 'stickers', 'rental'], 1),
    (random) => drawMultiple(random, 'multipleMinus', ['number', 'ages', 'points'], -1),
    drawConsecutive,
    drawSumAndDifference,
    drawSplitTotal,
  ],

  statements: {
    lessThan(random, isTrue) {
      const [amount, total] = random.drawDistinct(2, 3, 20);
      return createModelStatement(isTrue, `2x - ${amount} = ${total}`, `${amount} - 2x = ${total}`, { amount, total });
    },
    consecutiveOdd(random, isTrue) {
      const total = 4 * random.drawInteger(4, 25);
      return createModelStatement(isTrue, `x + (x + 2) = ${total}`, `x + (x + 1) = ${total}`, { total });
    },
    multipleOfSum(random, isTrue) {
      const [factor, amount] = random.drawDistinct(2, 3, 7);
      const total = factor * random.drawInteger(8, 12);
      const [model, flawedModel] = [`${factor}(x + ${amount}) = ${total}`, `${factor}x + ${amount} = ${total}`];
      return createModelStatement(isTrue, model, flawedModel, { factor, amount, total });
    },
    remainingPart(random, isTrue) {
      const total = random.drawInteger(12, 60);
      const expression = isTrue ? `${total} - x` : `x - ${total}`;
      return { values: { total, expression }, claim: `x + (${expression}) = ${total}` };
    },
    askedQuantity(random, isTrue) {
      const smaller = random.drawInteger(8, 40);
      const total = 2 * smaller + 1;
      const result = { value: smaller + 1, flawedValue: smaller, definition: `(x - 1) + x = ${total}` };
      return createResultStatement(isTrue, result, { total, smaller });
    },
  },

  concepts: ['defineVariable', 'equalsWord', 'evenAndOdd', 'nonIntegerResult', 'checkInStory'],
};
