import { createGroup, createLinearTerms, createTerm } from '../../steps/terms';
import {
  createModelStatement,
  createResultStatement,
  createVariableTerm,
  createWordProblem,
} from './createWordProblem';

// For each situation, the plausible values of one item of the lower kind and of one item of the higher kind.
const UNIT_VALUES = {
  tokens: { lows: [2, 3, 4], highs: [5, 6, 10] },
  tables: { lows: [2, 4], highs: [6, 8, 10] },
  jugs: { lows: [2, 3], highs: [4, 5] },
  bills: { lows: [5], highs: [10, 20] },
  baskets: { lows: [2], highs: [3] },
  stationery: { lows: [2, 3], highs: [4, 5, 6] },
  tickets: { lows: [4, 5, 6], highs: [8, 9, 10, 12] },
  boxes: { lows: [2, 3, 5], highs: [6, 8, 10] },
  cabins: { lows: [2, 3], highs: [4, 5, 6] },
};

function drawUnitValues(random, situations) {
  const situation = random.drawMember(situations);
  const { lows, highs } = UNIT_VALUES[situation];
  return { situation, low: random.drawMember(lows), high: random.drawMember(highs) };
}

function drawEqualCounts(random) {
  const { situation, low, high } = drawUnitValues(random, ['tokens', 'tables', 'jugs']);
  const total = (low + high) * random.drawExcluding(3, 14, [low, high]);
  const right = [createTerm(total)];
  return createWordProblem({
    structure: 'equalCounts',
    situation,
    values: { low, high, total },
    isCount: true,
    createModel: () => ({
      equation: [[createVariableTerm(low), createVariableTerm(high)], right],
      flawedEquations: {
        useCountAsValue: [[createVariableTerm(), createVariableTerm()], right],
        countHighOnly: [[createVariableTerm(high)], right],
        countLowOnly: [[createVariableTerm(low)], right],
      },
      otherQuantity: [2, 0],
    }),
  });
}

function drawExtraItems(random) {
  const { situation, low, high } = drawUnitValues(random, ['bills', 'baskets', 'stationery']);
  const [highCount, extra] = random.drawDistinct(2, 3, 12);
  const total = high * highCount + low * (highCount + extra);
  const [largerCount, right] = [createLinearTerms(1, extra), [createTerm(total)]];
  return createWordProblem({
    structure: 'extraItems',
    situation,
    values: { low, high, extra, total },
    isCount: true,
    createModel: () => ({
      equation: [[createVariableTerm(high), createGroup(low, largerCount)], right],
      flawedEquations: {
        useCountAsValue: [[createVariableTerm(), createGroup(1, largerCount)], right],
        addExtraToWrongKind: [[createGroup(high, largerCount), createVariableTerm(low)], right],
        countExtraOnly: [[createVariableTerm(high), createGroup(low, [createTerm(extra)])], right],
      },
      otherQuantity: [1, extra],
    }),
  });
}

function drawKnownCount(random) {
  const { situation, low, high } = drawUnitValues(random, ['tickets', 'boxes', 'cabins']);
  const [highCount, lowCount] = random.drawDistinct(2, 4, 18);
  const [itemCount, total] = [highCount + lowCount, high * highCount + low * lowCount];
  const [highValue, right] = [createVariableTerm(high), [createTerm(total)]];
  return createWordProblem({
    structure: 'knownCount',
    situation,
    values: { itemCount, low, high, total },
    isCount: true,
    createModel: () => ({
      equation: [[highValue, createGroup(low, [createTerm(itemCount), createVariableTerm(-1)])], right],
      flawedEquations: {
        reverseRemainder: [[highValue, createGroup(low, createLinearTerms(1, -itemCount))], right],
        useCountAsRemainder: [[highValue, createGroup(low, [createTerm(itemCount)])], right],
        countHighOnly: [[highValue], right],
      },
      otherQuantity: [-1, itemCount],
    }),
  });
}

/** x units at high are added to amount units at low to reach target. scale is 100 when these are percents, else 1. */
function createBlendProblem(random, { structure, situations, low, step, scale }) {
  const [lowGap, highGap] = random.drawDistinct(2, 1, 4);
  const amount = highGap * random.drawInteger(2, 6);
  const target = low + step * lowGap;
  const high = target + step * highGap;
  const [lowRate, targetRate, highRate] = [low, target, high].map((value) => value / scale);
  const knownAmount = [createTerm(amount)];
  const ingredients = [createVariableTerm(highRate), createGroup(lowRate, knownAmount)];
  const blend = [createGroup(targetRate, createLinearTerms(1, amount))];
  return createWordProblem({
    structure,
    situation: random.drawMember(situations),
    values: { amount, low, high, target },
    createModel: () => ({
      equation: [ingredients, blend],
      flawedEquations: {
        keepAmount: [ingredients, [createGroup(targetRate, knownAmount)]],
        swapIngredients: [[createVariableTerm(lowRate), createGroup(highRate, knownAmount)], blend],
        assumeEqualAmounts: [[createVariableTerm()], knownAmount],
      },
      otherQuantity: [1, amount],
    }),
  });
}

export default {
  variables: [],

  problems: [
    drawEqualCounts,
    drawExtraItems,
    drawKnownCount,
    (random) =>
      createBlendProblem(random, {
        structure: 'priceBlend',
        situations: ['coffee', 'nuts', 'tea'],
        low: random.drawInteger(6, 14),
        step: 1,
        scale: 1,
      }),
    (random) =>
      createBlendProblem(random, {
        structure: 'percentBlend',
        situations: ['juice', 'alloy', 'antifreeze'],
        low: 10 * random.drawInteger(1, 2),
        step: random.drawMember([5, 10]),
        scale: 100,
      }),
  ],

  statements: {
    countOrValue(random, isTrue) {
      const price = random.drawInteger(3, 9);
      const total = price * random.drawInteger(4, 12);
      return createModelStatement(isTrue, `${price}x = ${total}`, `x + ${price} = ${total}`, { price, total });
    },
    remainingCount(random, isTrue) {
      const itemCount = random.drawInteger(12, 60);
      const expression = isTrue ? `${itemCount} - x` : `x - ${itemCount}`;
      return { values: { itemCount, expression }, claim: `x + (${expression}) = ${itemCount}` };
    },
    weightedAverage(random, isTrue) {
      const [low, gap] = [10 * random.drawInteger(1, 4), 5 * random.drawInteger(1, 2)];
      const high = low + 4 * gap;
      const result = { value: low + gap, flawedValue: low + 2 * gap, definition: `8x = 6(${low}) + 2(${high})` };
      return createResultStatement(isTrue, result, { low, high });
    },
    percentsDoNotAdd(random, isTrue) {
      const [low, high] = [10 * random.drawInteger(1, 2), 10 * random.drawInteger(3, 6)];
      const result = { value: (low + high) / 2, flawedValue: low + high, definition: `2x = ${low} + ${high}` };
      return createResultStatement(isTrue, result, { low, high });
    },
    dilution(random, isTrue) {
      const [amount, percent] = [random.drawInteger(2, 9), 20 * random.drawInteger(1, 4)];
      const result = { value: percent / 2, flawedValue: percent, definition: `${2 * amount}x = ${amount * percent}` };
      return createResultStatement(isTrue, result, { amount, percent });
    },
  },

  concepts: ['meaningOfProduct', 'rangeOfMixture', 'conservedQuantity', 'closerIngredient', 'fractionalCount'],
};
