import {
  createEquivalentStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatValue,
  isInteger,
} from '../../toolkit';
import statements from './growthAndDecayStatements';
import { formatPower } from './powers';

const HALF = createFraction(1, 2);

const GROWTH_SITUATIONS = [
  { name: 'cells', factor: 2, maxTime: 6 },
  { name: 'algae', factor: 2, maxTime: 5 },
  { name: 'views', factor: 3, maxTime: 4 },
];

/** Each of these lasts two compounding periods. */
const INTEREST_SITUATIONS = [
  { name: 'savings', periodsPerYear: 2, periodRates: [2, 3, 4, 5, 10] },
  { name: 'loan', periodsPerYear: 4, periodRates: [2, 3, 4, 5] },
  { name: 'creditCard', periodsPerYear: 12, periodRates: [1, 2, 3] },
];

const DECLINE_SITUATIONS = [
  { name: 'car', unit: 4000, rates: [10, 20, 25] },
  { name: 'forest', unit: 1000, rates: [5, 10, 20] },
  { name: 'subscribers', unit: 2000, rates: [10, 20, 30, 40] },
];

/** Returns the factor that changes an amount by percent, as a Fraction. */
const getFactor = (percent) => createFraction(100 + percent, 100);

/** Completes steps by evaluating initial * factor^count. isDecimal selects decimal factors and an amount in cents. */
function evaluateModel({ steps, initial, factor, count, isDecimal = false }, makesMistake) {
  const toNotation = (value) => (isDecimal ? Number(value) : value);
  const values = { power: formatPower(toNotation(factor), count) };
  const power = factor.gt(1) && makesMistake('multiplyByExponent', values) ? factor.mul(count) : factor.pow(count);
  const amount = power.mul(initial);
  if (!isInteger(amount.mul(100))) return null;
  const answer = isDecimal && !isInteger(amount) ? Number(amount).toFixed(2) : formatValue(Number(amount));
  const lastSteps = [
    createEquivalentStep('evaluatePower', `A = ${initial}(${formatValue(toNotation(power))})`),
    createEquivalentStep('multiply', `A = ${answer}`),
  ];
  return { steps: [steps, lastSteps], answer };
}

const formatModel = (initial, factor, count) => `A = ${initial}${formatMath`(${factor})^${count}`}`;

/** Returns the answer of a learner who repeats the first period's change count times. It has no steps to show. */
function solveLinearly(initial, change, count) {
  const amount = initial + change * count;
  return amount > 0 ? { steps: [], answer: formatValue(amount) } : null;
}

/** Returns the number of periods that a learner counts when there are count of them. */
function countPeriods(count, makesMistake) {
  if (makesMistake('skipPeriod', { count })) return count - 1;
  return makesMistake('addPeriod', { count }) ? count + 1 : count;
}

function createGrowthProblem({ name, factor }, initial, time) {
  function solve(makesMistake) {
    if (makesMistake('addFixedAmount')) return solveLinearly(initial, initial * (factor - 1), time);
    const count = countPeriods(time, makesMistake);
    const steps = [createPremiseStep('writeGrowthModel', formatModel(initial, factor, count), { factor })];
    return evaluateModel({ steps, initial, factor: createFraction(factor), count }, makesMistake);
  }

  return { prompt: createPrompt(name, [], { initial, time }), solve };
}

function createHalfLifeProblem({ name, remaining, halfLife, count }) {
  const [initial, time] = [remaining * 2 ** count, halfLife * count];

  function solve(makesMistake) {
    const factor = makesMistake('doubleForDecay') ? createFraction(2) : HALF;
    const usesTime = makesMistake('timeAsHalfLives', { time, halfLife, count });
    const foundCount = usesTime ? time : countPeriods(count, makesMistake);
    const steps = [
      createPremiseStep('writeHalfLifeModel', formatModel(initial, factor, usesTime ? time : `${time}/${halfLife}`)),
      createEquivalentStep('countHalfLives', formatModel(initial, factor, foundCount)),
    ];
    return evaluateModel({ steps, initial, factor, count: foundCount }, makesMistake);
  }

  return { prompt: createPrompt(name, [], { initial, halfLife, time }), solve };
}

/** Solves for an amount that changes by percent in each of count periods. factorMath shows how its factor arises. */
function solvePercentModel({ stepName, stepValues, initial, percent, count, factorMath }, makesMistake) {
  const factor = getFactor(percent);
  const steps = [
    createPremiseStep(stepName, formatModel(initial, factorMath, count), stepValues),
    createEquivalentStep('simplifyFactor', formatModel(initial, Number(factor), count)),
  ];
  return evaluateModel({ steps, initial, factor, count, isDecimal: true }, makesMistake);
}

function createInterestProblem({ name, periodsPerYear }, initial, periodRate) {
  const rate = periodRate * periodsPerYear;
  const periodCount = 2;

  function solve(makesMistake) {
    if (makesMistake('addFixedAmount')) return solveLinearly(initial, (initial * periodRate) / 100, periodCount);
    const usesYearlyRate = makesMistake('yearlyRateEachPeriod', { rate, periodsPerYear, periodRate });
    const count = countPeriods(periodCount, makesMistake);
    const factorMath = formatMath`1 + ${rate / 100}/${usesYearlyRate ? 1 : periodsPerYear}`;
    const percent = usesYearlyRate ? rate : periodRate;
    const stepValues = { periodsPerYear, elapsedPeriods: count };
    return solvePercentModel(
      { stepName: 'writeInterestModel', stepValues, initial, percent, count, factorMath },
      makesMistake,
    );
  }

  return { prompt: createPrompt(name, [], { initial, rate }), solve };
}

function createDeclineProblem({ name, initial, rate, time }) {
  function solve(makesMistake) {
    if (makesMistake('addFixedAmount')) return solveLinearly(initial, (-initial * rate) / 100, time);
    let percent = -rate;
    let factorMath = formatMath`1 - ${rate / 100}`;
    const values = { rate, factor: Number(getFactor(-rate)) };
    if (makesMistake('rateAsFactor', values)) [percent, factorMath] = [rate - 100, rate / 100];
    else if (makesMistake('growForDecline', values)) [percent, factorMath] = [rate, formatMath`1 + ${rate / 100}`];
    const count = countPeriods(time, makesMistake);
    const stepValues = { rate };
    // A fractional amount would reveal a distractor, since the answer is an integer.
    if (!isInteger(getFactor(percent).pow(count).mul(initial))) return null;
    return solvePercentModel(
      { stepName: 'writeDeclineModel', stepValues, initial, percent, count, factorMath },
      makesMistake,
    );
  }

  return { prompt: createPrompt(name, [], { initial, rate, time }), solve };
}

/** An amount is measured after laterCount half-lives, and reaches target after totalCount of them. */
function createTimeProblem({ name, target, halfLife, laterCount, totalCount }) {
  const initial = target * 2 ** totalCount;
  const [later, time] = [initial / 2 ** laterCount, halfLife * laterCount];

  function solve(makesMistake) {
    const ratio = 2 ** laterCount;
    const foundCount = makesMistake('ratioAsHalfLives', { ratio, count: laterCount }) ? ratio : laterCount;
    const foundHalfLife = createFraction(time, foundCount);
    const startsLater = makesMistake('startFromLaterAmount', { initial, later, time });
    const start = startsLater ? later : initial;
    const count = countPeriods(startsLater ? totalCount - laterCount : totalCount, makesMistake);
    const total = makesMistake('halfLivesAsTime', { count, halfLife })
      ? createFraction(count)
      : foundHalfLife.mul(count);
    if (!isInteger(foundHalfLife)) return null;
    const exponent = formatMath`t/${formatValue(foundHalfLife)}`;
    const steps = [
      createPremiseStep('writeMeasurement', `${initial}(1/2)^(${time}/h) = ${later}`),
      createEquivalentStep('countHalvings', `${time}/h = ${foundCount}`, { from: initial, to: later }),
      createEquivalentStep('solveForHalfLife', formatMath`h = ${foundHalfLife}`),
      createPremiseStep('writeTarget', `${start}(1/2)^(${exponent}) = ${target}`, { target }),
      createEquivalentStep('countHalvings', `${exponent} = ${count}`, { from: start, to: target }),
      createEquivalentStep('solveForTime', formatMath`t = ${total}`),
    ];
    return { steps, answer: formatValue(total) };
  }

  return { prompt: createPrompt(name, [], { initial, later, time, target }), solve };
}

export default {
  problems: [
    (random) => {
      const situation = random.drawMember(GROWTH_SITUATIONS);
      return createGrowthProblem(situation, 5 * random.drawInteger(1, 12), random.drawInteger(3, situation.maxTime));
    },
    (random) =>
      createHalfLifeProblem({
        name: random.drawMember(['medicine', 'isotope', 'pesticide']),
        remaining: random.drawMember([3, 5, 6, 7, 9, 10, 12, 15, 20, 25]),
        halfLife: random.drawInteger(2, 8),
        count: random.drawInteger(2, 4),
      }),
    (random) => {
      const situation = random.drawMember(INTEREST_SITUATIONS);
      return createInterestProblem(
        situation,
        500 * random.drawInteger(1, 12),
        random.drawMember(situation.periodRates),
      );
    },
    (random) => {
      const { name, unit, rates } = random.drawMember(DECLINE_SITUATIONS);
      const rate = random.drawMember(rates);
      // The cube of a factor with two decimals is not workable on paper.
      const time = rate % 10 === 0 ? random.drawInteger(2, 3) : 2;
      return createDeclineProblem({ name, initial: unit * random.drawInteger(2, 9), rate, time });
    },
    (random) => {
      const laterCount = random.drawInteger(2, 3);
      return createTimeProblem({
        name: random.drawMember(['medicineTime', 'isotopeTime', 'pesticideTime']),
        target: random.drawMember([2, 3, 4, 5, 6, 10]),
        halfLife: random.drawInteger(2, 9),
        laterCount,
        totalCount: laterCount + random.drawInteger(2, 3),
      });
    },
  ],

  statements,

  concepts: [
    'exponentialSituation',
    'halfLife',
    'compoundInterest',
    'frequentCompounding',
    'decayModel',
    'doublingTime',
  ],
};
