import { concludeSystem, formatSystem, hasOneSolution, prependSteps, solveByElimination } from '../../steps/systems';
import { formatIsolated, substituteIsolated } from '../../steps/systemsBySubstitution';
import {
  createConclusionStep,
  createEquivalentStep,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatPoint,
  formatSolutionSet,
  formatStandardForm,
  getLcm,
  isInteger,
} from '../../toolkit';
import { createEquation } from './solvedSystem';
import statements from './systemWordProblemsStatements';

const ASIDE = { isAside: true };
const MAX_VALUE = 200;

/** Ranges of a traveler's own speed and of the current or wind, in km/h. */
const TRAVELERS = [
  { context: 'canoe', speeds: [5, 11], currents: [1, 4] },
  { context: 'ferry', speeds: [14, 30], currents: [2, 7] },
  { context: 'pigeon', speeds: [40, 70], currents: [6, 20] },
];
const MAX_TRIP_TIME = 6;
const MAX_TRIP_DISTANCE = 360;

/** Returns null for a mistake that leads to quantities which the situation rules out. */
function concludeWordProblem(setupSteps, result, makesMistake) {
  const isPossible = (value) => isInteger(value) && value.gt(0) && value.lte(MAX_VALUE);
  if (!result || !(result.values ?? []).every(isPossible)) return null;
  const solution = concludeSystem(prependSteps(result, setupSteps), makesMistake);
  // The prompt asks for a pair, which rules out the empty set.
  return result.values ? solution : { ...solution, isDistractor: false };
}

const createTotalStep = (total) => createPremiseStep('writeTotal', `x + y = ${total}`, { total }, ASIDE);

function createDifferenceProblem(context, [x, y]) {
  const [total, difference] = [x + y, x - y];

  function solve(makesMistake) {
    const second = makesMistake('readDifferenceAsAmount', { difference }) ? [0, 1, difference] : [1, -1, difference];
    const equations = [[1, 1, total], second];
    const steps = [
      createTotalStep(total),
      createPremiseStep('writeDifference', formatStandardForm(second), { difference }, ASIDE),
      createPremiseStep('writeSystem', formatSystem(equations)),
    ];
    return concludeWordProblem(steps, solveByElimination({ equations }, makesMistake), makesMistake);
  }
  return { prompt: createPrompt('difference', [], { total, difference, context }), solve };
}

function createMultipleProblem(context, factor, y) {
  const total = (factor + 1) * y;
  const equation = [1, 1, total];

  function solveWithSecondLine(line, result, makesMistake) {
    const system = `system(${formatStandardForm(equation)}, ${line})`;
    const steps = [
      createTotalStep(total),
      createPremiseStep('writeMultiple', line, { factor }, ASIDE),
      createPremiseStep('writeSystem', system),
    ];
    return concludeWordProblem(steps, result, makesMistake);
  }

  function solve(makesMistake) {
    if (makesMistake('readFactorAsAmount', { factor })) {
      const result = solveByElimination({ equations: [equation, [0, 1, factor]] }, makesMistake);
      return solveWithSecondLine(`y = ${factor}`, result, makesMistake);
    }
    const isolated = makesMistake('readTimesAsMore', { factor })
      ? { index: 0, slope: 1, intercept: factor }
      : { index: 0, slope: factor, intercept: 0 };
    return solveWithSecondLine(
      formatIsolated(isolated),
      substituteIsolated({ isolated, equation }, makesMistake),
      makesMistake,
    );
  }
  return { prompt: createPrompt('multiple', [], { total, factor, context }), solve };
}

/** Two purchases have a and b, and c and d, items at the two prices. */
function createPriceProblem(context, { a, b, c, d }, prices) {
  const [first, second] = [createEquation(a, b, prices), createEquation(c, d, prices)];
  if (!hasOneSolution([first, second])) return null;

  function solve(makesMistake) {
    const equations = [first, makesMistake('swapCounts', { c, d }) ? [d, c, second[2]] : second];
    if (!hasOneSolution(equations)) return null;
    const steps = [
      createPremiseStep('writeFirstPurchase', formatStandardForm(first), {}, ASIDE),
      createPremiseStep('writePurchases', formatSystem(equations)),
    ];
    return concludeWordProblem(steps, solveByElimination({ equations }, makesMistake), makesMistake);
  }
  const values = { a, b, c, d, firstCost: first[2], secondCost: second[2], context };
  return { prompt: createPrompt('prices', [], values), solve };
}

/** There are x items worth a each and y items worth b each. */
function createCountProblem(context, [a, b], [x, y]) {
  const [itemCount, total] = [x + y, a * x + b * y];

  function solve(makesMistake) {
    const equations = [
      [a, makesMistake('mixCountAndValue', { b, total, context }) ? 1 : b, total],
      [1, 1, itemCount],
    ];
    const steps = [
      createTotalStep(itemCount),
      createPremiseStep('writeValue', formatStandardForm(equations[0]), { a, b, total, context }, ASIDE),
      createPremiseStep('writeSystem', formatSystem(equations)),
    ];
    return concludeWordProblem(steps, solveByElimination({ equations }, makesMistake), makesMistake);
  }
  return { prompt: createPrompt('counts', [], { a, b, itemCount, total, context }), solve };
}

function createCurrentProblem(context, { speed, current, distance }) {
  const [fastSpeed, slowSpeed] = [speed + current, speed - current];
  const [fastTime, slowTime] = [distance / fastSpeed, distance / slowSpeed];
  const fastTrip = formatMath`${fastTime}(x + y) = ${distance}`;

  function solve(makesMistake) {
    const sign = makesMistake('addBothWays') ? 1 : -1;
    const slowTrip = formatMath`${slowTime}(x + ${sign}y) = ${distance}`;
    const equations = [
      [1, 1, fastSpeed],
      [1, sign, slowSpeed],
    ];
    const steps = [
      createPremiseStep('writeFastTrip', fastTrip, {}, ASIDE),
      createPremiseStep('writeSlowTrip', slowTrip, {}, ASIDE),
      createPremiseStep('writeTrips', `system(${fastTrip}, ${slowTrip})`),
      createEquivalentStep('divideByTime', formatSystem(equations)),
    ];
    if (makesMistake('reportTripSpeeds')) {
      const answer = formatSolutionSet([formatPoint(fastSpeed, slowSpeed)]);
      return { steps: [steps, createConclusionStep('systems:steps.writeSolution', answer)], answer };
    }
    return concludeWordProblem(steps, solveByElimination({ equations }, makesMistake), makesMistake);
  }
  return { prompt: createPrompt('current', [], { distance, fastTime, slowTime, context }), solve };
}

/** Draws speeds and a distance for which both trips take a whole number of hours, from 2 to MAX_TRIP_TIME. */
function drawTrip(random, traveler) {
  const [speed, current] = [random.drawInteger(...traveler.speeds), random.drawInteger(...traveler.currents)];
  const distance = getLcm(speed + current, speed - current) * random.drawInteger(1, 2);
  const hasFittingTimes = distance >= 2 * (speed + current) && distance <= MAX_TRIP_TIME * (speed - current);
  return hasFittingTimes && distance <= MAX_TRIP_DISTANCE ? { speed, current, distance } : drawTrip(random, traveler);
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const [y, difference] = random.drawDistinct(2, 3, 16);
      return createDifferenceProblem(random.drawMember(['numbers', 'rope', 'game']), [y + difference, y]);
    },
    (random) => {
      const [factor, y] = [random.drawInteger(2, 5), random.drawInteger(6, 15)];
      return createMultipleProblem(random.drawMember(['garden', 'shelf', 'trip']), factor, y);
    },
    (random) => {
      const [a, b, d] = [random.drawInteger(2, 3), random.drawInteger(2, 5), random.drawInteger(2, 5)];
      const prices = random.drawDistinct(2, 1, 6).sort((first, second) => second - first);
      const context = random.drawMember(['cafe', 'stationery', 'market']);
      return createPriceProblem(context, { a, b, c: a * random.drawInteger(1, 2), d }, prices);
    },
    (random) => {
      const b = random.drawInteger(2, 5);
      const context = random.drawMember(['tickets', 'tables', 'test']);
      return createCountProblem(context, [b + random.drawInteger(2, 4), b], random.drawDistinct(2, 3, 16));
    },
    (random) => {
      const traveler = random.drawMember(TRAVELERS);
      return createCurrentProblem(traveler.context, drawTrip(random, traveler));
    },
  ],

  statements,

  concepts: ['twoFacts', 'meaningOfTerm', 'impossibleAnswer', 'repeatedFact', 'meaningOfAverage'],
};
