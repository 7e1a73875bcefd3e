import { createGroup, createLinearTerms, createTerm } from '../../steps/terms';
import { createFactStep } from '../../toolkit';
import {
  createModelStatement,
  createResultStatement,
  createVariableTerm,
  createWordProblem,
} from './createWordProblem';

const PERCENT_OF_RATE = [100, 0];
const COUNT_SITUATIONS = ['students', 'visitors', 'club'];
const MAX_TIP_PERCENT = 25;

/** Returns percent as a decimal rate, and the step that converts it. */
function convertPercent(percent, makesMistake) {
  const values = { percent, rate: percent / 100 };
  const flawedRate = percent % 10 === 0 ? percent / 1000 : percent / 10;
  const rate = makesMistake('misplaceDecimalPoint', values) ? flawedRate : values.rate;
  return { rate, conversionStep: createFactStep('convertPercent', `${percent}% = ${rate}`) };
}

function drawWhole(random) {
  const percent = random.drawMember([5, 10, 15, 20, 25, 30, 40, 60, 75, 80]);
  const part = (percent * 20 * random.drawInteger(2, 10)) / 100;

  function createModel(makesMistake) {
    const { rate, conversionStep } = convertPercent(percent, makesMistake);
    const right = [createTerm(part)];
    return {
      conversionStep,
      equation: [[createVariableTerm(rate)], right],
      flawedEquations: {
        takePercentOfPart: [[createVariableTerm()], [createGroup(rate, right)]],
        addPercentOfPart: [[createVariableTerm()], [...right, createGroup(rate, right)]],
        useRemainingPercent: [[createVariableTerm(), createVariableTerm(-rate)], right],
      },
    };
  }

  const situation = random.drawMember(['number', 'students', 'savings']);
  const isCount = COUNT_SITUATIONS.includes(situation);
  return createWordProblem({ structure: 'findWhole', situation, values: { part, percent }, isCount, createModel });
}

function drawPercent(random) {
  const whole = random.drawMember([20, 25, 40, 50, 60, 80, 120, 200]);
  const part = (whole * 5 * random.drawExcluding(2, 18, [10])) / 100;
  if (!Number.isInteger(part)) return null;
  return createWordProblem({
    structure: 'findPercent',
    situation: random.drawMember(['quiz', 'seats', 'seeds']),
    values: { part, whole },
    createModel: () => ({
      equation: [[createVariableTerm(whole)], [createTerm(part)]],
      flawedEquations: {
        swapPartAndWhole: [[createVariableTerm(part)], [createTerm(whole)]],
        useRemainingPart: [[createVariableTerm(whole)], [createTerm(whole), createTerm(-part)]],
        assumeWholeOfHundred: [[createVariableTerm(100)], [createTerm(part)]],
      },
      askedQuantity: PERCENT_OF_RATE,
    }),
  });
}

/** The original amount, before a change of sign * percent. */
function drawOriginalAmount(random, structure, situations, sign) {
  const percent = random.drawMember([5, 10, 15, 20, 25, 30, 40]);
  const newAmount = (20 * random.drawInteger(2, 12) * (100 + sign * percent)) / 100;

  function createModel(makesMistake) {
    const { rate, conversionStep } = convertPercent(percent, makesMistake);
    const right = [createTerm(newAmount)];
    return {
      conversionStep,
      equation: [[createVariableTerm(), createVariableTerm(sign * rate)], right],
      flawedEquations: {
        takePercentOfNewAmount: [[createVariableTerm()], [...right, createGroup(-sign * rate, right)]],
        reverseChange: [[createVariableTerm(), createVariableTerm(-sign * rate)], right],
        usePercentAsAmount: [createLinearTerms(1, sign * percent), right],
        useChangeOnly: [[createVariableTerm(rate)], right],
      },
      textValues: { context: sign > 0 ? 'increase' : 'decrease' },
    };
  }

  const situation = random.drawMember(situations);
  if (situation === 'bill' && percent > MAX_TIP_PERCENT) return null;
  const isCount = COUNT_SITUATIONS.includes(situation);
  return createWordProblem({ structure, situation, values: { newAmount, percent }, isCount, createModel });
}

function drawInterestRate(random) {
  const principal = random.drawMember([200, 300, 400, 500, 600, 800, 1000, 1500, 2000]);
  const [years, percent] = [random.drawInteger(2, 5), random.drawInteger(2, 9)];
  const balance = principal + (principal * percent * years) / 100;
  const interest = createGroup(principal, [createVariableTerm(years)]);
  const right = [createTerm(balance)];
  return createWordProblem({
    structure: 'interestRate',
    situation: random.drawMember(['deposit', 'loan', 'bond']),
    values: { principal, balance, years },
    createModel: () => ({
      equation: [[createTerm(principal), interest], right],
      flawedEquations: {
        useBalanceAsInterest: [[interest], right],
        ignoreYears: [[createTerm(principal), createVariableTerm(principal)], right],
        ignorePrincipal: [[createTerm(principal), createGroup(100, [createVariableTerm(years)])], right],
      },
      askedQuantity: PERCENT_OF_RATE,
    }),
  });
}

export default {
  variables: [],

  problems: [
    drawWhole,
    drawPercent,
    (random) => drawOriginalAmount(random, 'beforeDecrease', ['jacket', 'tank', 'visitors'], -1),
    (random) => drawOriginalAmount(random, 'beforeIncrease', ['bill', 'club', 'plant'], 1),
    drawInterestRate,
  ],

  statements: {
    decimalForm(random, isTrue) {
      const percent = random.drawInteger(2, 9);
      const result = { value: percent / 100, flawedValue: percent / 10, definition: `100x = ${percent}` };
      return createResultStatement(isTrue, result, { percent });
    },
    discountBase(random, isTrue) {
      const [percent, price] = [10 * random.drawInteger(1, 4), random.drawInteger(20, 90)];
      const rate = percent / 100;
      const [model, flawedModel] = [`x - ${rate}x = ${price}`, `x - ${rate}(${price}) = ${price}`];
      return createModelStatement(isTrue, model, flawedModel, { percent, price });
    },
    successiveChanges(random, isTrue) {
      const percent = 10 * random.drawInteger(1, 5);
      const definition = `x = 100(1 + ${percent}%)(1 - ${percent}%)`;
      const result = { value: 100 - percent ** 2 / 100, flawedValue: 100, definition };
      return createResultStatement(isTrue, result, { percent, raisedPrice: 100 + percent });
    },
    interestOrBalance(random, isTrue) {
      const [hundreds, percent, years] = random.drawDistinct(3, 2, 6);
      const [principal, value] = [100 * hundreds, hundreds * percent * years];
      const result = { value, flawedValue: principal + value, definition: `x = ${principal}(${percent}%)(${years})` };
      return createResultStatement(isTrue, result, { principal, percent, years, rate: percent / 100 });
    },
    percentIncrease(random, isTrue) {
      const [price, percent] = [20 * random.drawInteger(1, 4), random.drawMember([10, 20, 25, 50])];
      const increase = (price * percent) / 100;
      const result = { value: percent, flawedValue: increase, definition: `${price}x = 100(${increase})` };
      return createResultStatement(isTrue, result, { price, increase, newPrice: price + increase });
    },
  },

  concepts: ['meaningOfPercent', 'baseOfChange', 'discountFactor', 'simpleInterest', 'overOneHundred'],
};
