import {
  createConclusionStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createMessage,
  createPrompt,
  createRange,
  formatMath,
  formatPoint,
  formatProduct,
  formatValue,
  getDenominator,
  getSum,
  isInteger,
  markGridPoints,
  sortAscending,
} from '../../toolkit';
import statements from './polynomialGraphsStatements';
import { formatZeroFactor } from './zeros';

// A factor { zero, multiplicity } stands for (x - zero)^multiplicity. Factors are in ascending order of zero.

const MAX_ZERO = 5;
const MAX_HEIGHT = 9;
const MIN_TURN_HEIGHT = 0.9;
const SAMPLES_PER_UNIT = 8;
const MAX_MISTAKEN_DENOMINATOR = 12;
const LEADING_MAGNITUDES = [
  [1, 4],
  [1, 3],
  [1, 2],
  [1, 1],
  [2, 1],
  [3, 1],
];
const BEHAVIORS = { 1: 'crosses', 2: 'touches', 3: 'flattens' };
const STEP_CONTEXTS = { 2: 'touching', 3: 'flattening' };

const formatFactor = ({ zero, multiplicity }) => formatMath`${formatZeroFactor(zero)}^${multiplicity}`;
const formatFactored = (leading, factors) => formatProduct([leading, ...factors.map(formatFactor)]);
const evaluateFactors = (factors, x) =>
  factors.reduce((product, { zero, multiplicity }) => product * (x - zero) ** multiplicity, 1);
const getMaxMultiplicity = (factors) => Math.max(...factors.map(({ multiplicity }) => multiplicity));

/** Returns the height of the graph's turning point between each two neighboring zeros. */
function getTurnHeights(leading, factors) {
  return factors.slice(1).map(({ zero }, index) => {
    const inputs = createRange(factors[index].zero * SAMPLES_PER_UNIT, zero * SAMPLES_PER_UNIT);
    return Math.max(...inputs.map((input) => Math.abs(leading * evaluateFactors(factors, input / SAMPLES_PER_UNIT))));
  });
}

/** Whether every turn of the graph is inside the frame and distinct from the axis. */
function isReadable(leading, factors) {
  const minHeight = getMaxMultiplicity(factors) > 1 ? MIN_TURN_HEIGHT : MIN_TURN_HEIGHT / 2;
  return getTurnHeights(leading, factors).every((height) => height >= minHeight && height <= MAX_HEIGHT);
}

function createFigure(leading, factors, extraPoints) {
  const intercepts = factors
    .map(({ zero, multiplicity }) => createMessage(`figure.${BEHAVIORS[multiplicity]}`, { zero }))
    .reduce((first, second) => createMessage('figure.sequence', { first, second }));
  const end = createMessage(leading > 0 ? 'figure.rises' : 'figure.falls');
  const graph = createGridGraph({
    description: createMessage('figure.description', { intercepts, end }),
    curves: [{ shape: 'function', expression: formatFactored(leading, factors) }],
    points: markGridPoints([...factors.map(({ zero }) => [zero, 0]), ...extraPoints]),
  });
  const heights = [...getTurnHeights(leading, factors), ...graph.yRange.map((y) => Math.abs(y) - 1)];
  const halfHeight = Math.ceil(Math.max(...heights)) + 1;
  return { ...graph, yRange: [-halfHeight, halfHeight] };
}

function readMultiplicities(factors, makesMistake) {
  const repeated = factors.find(({ multiplicity }) => multiplicity > 1);
  if (!repeated) {
    const squaresFactor = makesMistake('squareCrossing', { zero: factors[1].zero });
    return factors.map((_, index) => (squaresFactor && index === 1 ? 2 : 1));
  }
  const multiplicities = factors.map(({ multiplicity }) => multiplicity);
  const values = { zero: repeated.zero, power: formatFactor(repeated) };
  if (makesMistake('ignoreMultiplicity', values)) return factors.map(() => 1);
  const misplacesExponent = multiplicities.includes(1) && makesMistake('misplaceExponent', values);
  return misplacesExponent ? [...multiplicities.slice(1), multiplicities[0]] : multiplicities;
}

function readFactorZeros(zeros, makesMistake) {
  // Opposite zeros exchange their factors when the signs change, so neither can illustrate a sign mistake.
  const unpairedZeros = zeros.filter((zero) => !zeros.includes(-zero));
  if (unpairedZeros.length === 0) return zeros;
  const exampleZero = Math.max(...unpairedZeros);
  const values = { zero: exampleZero, factor: formatZeroFactor(exampleZero) };
  if (makesMistake('copyZeroSigns', values)) return zeros.map((zero) => -zero);
  const addsEveryZero =
    exampleZero > 0 && unpairedZeros.length === zeros.length && makesMistake('addEveryZero', values);
  return addsEveryZero ? zeros.map((zero) => -Math.abs(zero)) : zeros;
}

/** Returns the factors that a learner reads from the graph, and the steps that lead to them. */
function readFactors(trueFactors, makesMistake) {
  const [firstZero, ...laterZeros] = trueFactors.map(({ zero }) => zero);
  const misreadsZero =
    firstZero < 0 && !laterZeros.includes(-firstZero) && makesMistake('misreadZero', { zero: firstZero });
  const zeros = [misreadsZero ? -firstZero : firstZero, ...laterZeros];
  const multiplicities = readMultiplicities(trueFactors, makesMistake);
  const factors = readFactorZeros(zeros, makesMistake).map((zero, index) => ({
    zero,
    multiplicity: multiplicities[index],
  }));
  const steps = [
    createFactStep('readZeros', `${zeros.map((zero) => `f(${zero})`).join(' = ')} = 0`),
    createFactStep('writeFactors', `f(x) = ${formatFactored('a', factors)}`, {
      context: STEP_CONTEXTS[getMaxMultiplicity(trueFactors)],
    }),
  ];
  return { factors, steps };
}

function concludeWithPolynomial(steps, leading, factors) {
  const answer = formatFactored(leading, factors);
  return { steps: [steps, createConclusionStep('writePolynomial', `f(x) = ${answer}`)], answer };
}

/** The leading coefficient is 1 or -1. The prompt states it when isMonic; otherwise the right end shows it. */
function createUnitProblem(trueLeading, trueFactors, { isMonic = false } = {}) {
  if (!isReadable(trueLeading, trueFactors)) return null;

  function solve(makesMistake) {
    const { factors, steps } = readFactors(trueFactors, makesMistake);
    const leading = !isMonic && makesMistake('flipLeadingSign') ? -trueLeading : trueLeading;
    const endStep = !isMonic && createFactStep('readEnd', `a = ${leading}`, {}, { isAside: true });
    return concludeWithPolynomial([steps, endStep], leading, factors);
  }

  const figure = createFigure(trueLeading, trueFactors, []);
  return { prompt: createPrompt(isMonic ? 'monic' : 'unit'), figure, answerPrefix: 'f(x)', solve };
}

/** The leading coefficient follows from the point [x, y] of the graph. */
function createPointProblem({ leading: trueLeading, point: [x, y] }, trueFactors) {
  const point = formatPoint(x, y);

  function solve(makesMistake) {
    const { factors, steps } = readFactors(trueFactors, makesMistake);
    const product = evaluateFactors(factors, x);
    if (product === 0) return null;
    const leading = createFraction(makesMistake('flipLeadingSign') ? -y : y, product);
    if (getDenominator(leading) > MAX_MISTAKEN_DENOMINATOR) return null;
    const powers = factors.map(
      ({ zero, multiplicity }) => formatMath`${formatMath`${formatValue(x)} - ${zero}`}^${multiplicity}`,
    );
    const leadingSteps = [
      createFactStep('substitutePoint', `${y} = ${formatProduct(['a', ...powers])}`, { point }),
      createFactStep('solveLeading', `a = ${formatValue(leading)}`),
    ];
    const omitsLeading = makesMistake('omitLeading', { point, leading });
    return concludeWithPolynomial([steps, leadingSteps], omitsLeading ? 1 : leading, factors);
  }

  const degree = getSum(trueFactors.map(({ multiplicity }) => multiplicity));
  const figure = createFigure(trueLeading, trueFactors, [[x, y]]);
  return { prompt: createPrompt('throughPoint', [], { degree, point }), figure, answerPrefix: 'f(x)', solve };
}

/** Draws factors with the given multiplicities in random order, whose nonzero zeros are close together. */
function drawFactors(random, multiplicities) {
  const start = random.drawInteger(-MAX_ZERO, 0);
  const zeros = sortAscending(random.drawDistinct(multiplicities.length, start, start + MAX_ZERO, [0]));
  return random.shuffle(multiplicities).map((multiplicity, index) => ({ zero: zeros[index], multiplicity }));
}

/** Draws a leading coefficient and a grid point of the graph, the y-intercept where it is one. */
function drawPointProblem(random, multiplicities) {
  const factors = drawFactors(random, multiplicities);
  const sign = random.drawSign();
  const candidates = LEADING_MAGNITUDES.map(([numerator, denominator]) => createFraction(sign * numerator, denominator))
    .filter((leading) => isReadable(leading, factors))
    .flatMap((leading) =>
      createRange(-MAX_ZERO, MAX_ZERO).map((x) => ({
        leading,
        point: [x, Number(leading.mul(evaluateFactors(factors, x)))],
      })),
    )
    .filter(({ point: [, y] }) => y !== 0 && isInteger(y) && Math.abs(y) <= MAX_HEIGHT);
  const intercepts = candidates.filter(({ point: [x] }) => x === 0);
  if (candidates.length === 0) return null;
  return createPointProblem(random.drawMember(intercepts.length > 0 ? intercepts : candidates), factors);
}

export default {
  variables: ['x'],

  problems: [
    (random) => createUnitProblem(1, drawFactors(random, [1, 1, 1]), { isMonic: true }),
    (random) =>
      createUnitProblem(
        random.drawSign(),
        drawFactors(
          random,
          random.drawMember([
            [1, 1, 1],
            [1, 2],
          ]),
        ),
      ),
    (random) => drawPointProblem(random, [1, 2]),
    (random) => drawPointProblem(random, random.drawBoolean(0.7) ? [1, 1, 2] : [2, 2]),
    (random) => drawPointProblem(random, [1, 3]),
  ],

  statements,

  concepts: ['evenMultiplicity', 'endBehavior', 'bothEndsFall', 'extraPoint', 'turningPoints'],
};
