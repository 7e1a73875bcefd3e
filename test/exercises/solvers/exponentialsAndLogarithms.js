import { evaluateMath, getCurveFunction, getDomainStatement, solveEquation } from '../../oracle';
import { readPrompt } from './readPrompt';

/** Returns the reference for ab^x + k through two points [x, y], found by a numeric search for b. */
function fitExponential([[firstX, firstY], [secondX, secondY]], k = 0) {
  const [b] = solveEquation(`(${firstY - k}) * b^${secondX - firstX} = ${secondY - k} and b > 0`, { variable: 'b' });
  const a = (firstY - k) / b ** firstX;
  return { answer: (x) => a * b ** x + k, solutions: [{ a, b, k }], domain: 'b > 0' };
}

function solveExponentialFunction({ promptName, math, values, figure }) {
  if (promptName === 'throughPoint') return fitExponential([[0, 1], evaluateMath(values.point)]);
  if (promptName === 'fromValues') {
    return fitExponential([...math[1].matchAll(/f\((\d+)\) = (-?\d+)/g)].map(([, x, y]) => [Number(x), Number(y)]));
  }
  const asymptote = figure.curves.find((curve) => curve.style === 'asymptote');
  const reference = fitExponential(
    figure.points.map(({ x, y }) => [x, y]),
    asymptote?.points[0][1],
  );
  return { ...reference, answer: getCurveFunction(figure.curves[0]) };
}

function solveDomain({ math, figure }) {
  const definitions = figure ? [`f(x) = ${figure.curves[0].expression}`] : math;
  return { answer: getDomainStatement('f(x)'), definitions };
}

const solveWithSubstitution = (prompt) => ({ ...readPrompt(prompt), definitions: ['u = e^x'] });

/** Returns initial after applyPeriod has changed it periodCount times. */
function simulatePeriods(initial, periodCount, applyPeriod) {
  return Array.from({ length: periodCount }).reduce(applyPeriod, initial);
}

const simulateGrowth =
  (factor) =>
  ({ initial, time }) => ({ A: simulatePeriods(initial, time, (amount) => amount * factor) });
const simulateHalfLives = ({ initial, time, halfLife }) => ({
  A: simulatePeriods(initial, time / halfLife, (amount) => amount / 2),
});
const simulateDecline = ({ initial, time, rate }) => ({
  A: simulatePeriods(initial, time, (amount) => amount - (amount * rate) / 100),
});

function simulateInterest({ periodMonths, totalMonths }) {
  return ({ initial, rate }) => ({
    A: simulatePeriods(initial, totalMonths / periodMonths, (amount) => amount + (amount * rate * periodMonths) / 1200),
  });
}

function solveDecayTime({ initial, later, time, target }) {
  const getTimeToReach = (amount) => (time * Math.log(amount / initial)) / Math.log(later / initial);
  return { t: getTimeToReach(target), h: getTimeToReach(initial / 2) };
}

const GROWTH_SOLVERS = {
  cells: simulateGrowth(2),
  algae: simulateGrowth(2),
  views: simulateGrowth(3),
  medicine: simulateHalfLives,
  isotope: simulateHalfLives,
  pesticide: simulateHalfLives,
  savings: simulateInterest({ periodMonths: 6, totalMonths: 12 }),
  loan: simulateInterest({ periodMonths: 3, totalMonths: 6 }),
  creditCard: simulateInterest({ periodMonths: 1, totalMonths: 2 }),
  car: simulateDecline,
  forest: simulateDecline,
  subscribers: simulateDecline,
  medicineTime: solveDecayTime,
  isotopeTime: solveDecayTime,
  pesticideTime: solveDecayTime,
};

function solveGrowthAndDecay({ promptName, values }) {
  const numbers = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, Number(value)]));
  return { solutions: [GROWTH_SOLVERS[promptName](numbers)] };
}

export default {
  'exponential-functions': solveExponentialFunction,
  'common-base-equations': readPrompt,
  'evaluate-logarithms': readPrompt,
  'logarithmic-functions': solveDomain,
  'expand-logarithms': readPrompt,
  'condense-logarithms': readPrompt,
  'logarithmic-equations': readPrompt,
  'exponential-equations-with-logarithms': solveWithSubstitution,
  'growth-and-decay': solveGrowthAndDecay,
};
