import { formatLinear, solveLinear } from '../../steps/linear';
import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createMessage,
  createPremiseStep,
  createPrompt,
  drawFractionalSlope,
  formatMath,
  formatPoint,
  formatSlopeIntercept,
  formatSolutionSet,
  formatStandardForm,
  getLcm,
  getOtherAxis,
  markGridPoints,
  moveAlongLine,
} from '../../toolkit';
import { createLineGraph } from './lineGraph';
import { expandPointSlope, formatPointSlope } from './pointSlope';
import statements from './pointsAndInterceptsStatements';

const ASIDE = { isAside: true };
const DIRECTIONS = { x: ['left', 'right'], y: ['down', 'up'] };
const MAX_ANSWER_MAGNITUDE = 60;

const getAxisPoint = (axis, value) => (axis === 'x' ? [value, 0] : [0, value]);
const isPlausible = (value) => Math.abs(Number(value)) <= MAX_ANSWER_MAGNITUDE;

function describeOffset(axis, value) {
  return createMessage(`offsets.${DIRECTIONS[axis][Number(value > 0)]}`, { count: Math.abs(value) });
}

function describeFigure(name, { x, y }) {
  return createMessage(`figures.${name}`, { horizontal: describeOffset('x', x), vertical: describeOffset('y', y) });
}

function readCoordinate(axis, value, makesMistake) {
  return makesMistake(axis === 'x' ? 'flipXSign' : 'flipYSign') ? -value : value;
}

function concludeWithPoint(steps, coordinates, makesMistake) {
  if (!coordinates.every(isPlausible)) return null;
  const point = formatPoint(...(makesMistake('swapCoordinates') ? [...coordinates].reverse() : coordinates));
  return {
    steps: [steps, createConclusionStep('writePoint', `(x, y) = ${point}`)],
    answer: formatSolutionSet([point]),
  };
}

function createPointProblem([x, y]) {
  function solve(makesMistake) {
    const steps = [
      createFactStep('readX', `x = ${x}`, { offset: describeOffset('x', x) }, ASIDE),
      createFactStep('readY', `y = ${y}`, { offset: describeOffset('y', y) }, ASIDE),
    ];
    const point = [readCoordinate('x', x, makesMistake), readCoordinate('y', y, makesMistake)];
    return concludeWithPoint(steps, point, makesMistake);
  }
  const description = describeFigure('point', { x, y });
  const figure = createGridGraph({ description, curves: [], points: markGridPoints([[x, y]]) });
  return { prompt: createPrompt('readPoint'), figure, solve };
}

/** intercepts is { x, y }, the values at which the line crosses each axis. */
function createDrawnInterceptProblem(intercepts, axis) {
  const other = getOtherAxis(axis);

  function readIntercept(makesMistake) {
    if (makesMistake('readOtherAxis', { axis, other })) return getAxisPoint(other, intercepts[other]);
    if (makesMistake('mergeIntercepts')) return [intercepts.x, intercepts.y];
    return getAxisPoint(axis, readCoordinate(axis, intercepts[axis], makesMistake));
  }

  function solve(makesMistake) {
    const offset = describeOffset(axis, intercepts[axis]);
    const steps = [
      createFactStep('useAxis', `${other} = 0`, { axis, other }, ASIDE),
      createFactStep('readCrossing', `${axis} = ${intercepts[axis]}`, { axis, offset }, ASIDE),
    ];
    return concludeWithPoint(steps, readIntercept(makesMistake), makesMistake);
  }

  const points = [getAxisPoint('x', intercepts.x), getAxisPoint('y', intercepts.y)];
  const figure = createLineGraph(points, describeFigure('line', intercepts));
  return { prompt: createPrompt('readIntercept', [], { axis }), figure, solve };
}

/** The line is ax + by = c. */
function createStandardFormProblem([a, b, c], askedAxis) {
  function solve(makesMistake) {
    const zeroesWrongVariable = makesMistake('lines:shared.mistakes.zeroWrongVariable', { context: askedAxis });
    const axis = zeroesWrongVariable ? getOtherAxis(askedAxis) : askedAxis;
    const coefficient = axis === 'x' ? a : b;
    const substitution = axis === 'x' ? formatMath`${a}x + ${b}(0) = ${c}` : formatMath`${a}(0) + ${b}y = ${c}`;
    const reduced = { left: [coefficient, 0], right: [0, c], variable: axis };
    const term = formatMath`${coefficient}${axis}`;
    const skipsDivision = makesMistake('skipDivision', { term, axis, coefficient });
    const linear = skipsDivision ? { steps: [], value: c } : solveLinear(reduced, makesMistake);
    const steps = [
      createPremiseStep('setToZero', substitution, { axis, other: getOtherAxis(axis) }),
      createEquivalentStep('dropZeroTerm', formatLinear(reduced)),
      linear.steps,
    ];
    const point = makesMistake('mergeIntercepts') ? [c / a, c / b] : getAxisPoint(axis, linear.value);
    return concludeWithPoint(steps, point, makesMistake);
  }
  return { prompt: createPrompt('findIntercept', formatStandardForm([a, b, c]), { axis: askedAxis }), solve };
}

function findXIntercept(slope, intercept, makesMistake) {
  const equation = { left: [0, 0], right: [slope, intercept] };
  const { steps, value } = solveLinear(equation, makesMistake);
  return { steps: [createPremiseStep('setToZero', formatLinear(equation), { axis: 'x', other: 'y' }), steps], value };
}

function createSlopeInterceptProblem(slope, intercept) {
  function solve(makesMistake) {
    if (makesMistake('lines:shared.mistakes.zeroWrongVariable', { context: 'x' })) {
      return concludeWithPoint([], [0, intercept], makesMistake);
    }
    const { steps, value } = findXIntercept(slope, intercept, makesMistake);
    return concludeWithPoint(steps, [value, makesMistake('mergeIntercepts') ? intercept : 0], makesMistake);
  }
  return { prompt: createPrompt('findIntercept', formatSlopeIntercept(slope, intercept), { axis: 'x' }), solve };
}

function createBothInterceptsProblem(point, slope) {
  if (point.includes(0) || slope.mul(point[0]).equals(point[1])) return null;

  function solve(makesMistake) {
    const { steps: expansionSteps, intercept } = expandPointSlope(point, slope, makesMistake);
    // The sign of a moved constant is already a possible mistake in the expansion.
    const xIntercept = findXIntercept(
      slope,
      intercept,
      (name, values) => name !== 'linear:mistakes.keepConstantSign' && makesMistake(name, values),
    );
    if (intercept.equals(0) || !isPlausible(xIntercept.value)) return null;
    const points = [getAxisPoint('x', xIntercept.value), getAxisPoint('y', intercept)];
    if (makesMistake('swapCoordinates')) points.forEach((coordinates) => coordinates.reverse());
    const answerPoints = makesMistake('mergeIntercepts') ? [[xIntercept.value, intercept]] : points;
    const answer = formatSolutionSet(answerPoints.map((coordinates) => formatPoint(...coordinates)));
    const steps = [
      expansionSteps,
      createFactStep('findYIntercept', formatMath`y = ${slope}(0) + ${intercept} = ${intercept}`, {}, ASIDE),
      xIntercept.steps,
      createConclusionStep('writeBoth', answer),
    ];
    return { steps, answer, isDistractor: answerPoints.length === points.length };
  }
  return { prompt: createPrompt('findBoth', formatPointSlope(point, slope)), solve };
}

/** Draws two nonzero integers with different magnitudes. */
const drawUnequalPair = (random, min, max) => random.drawDistinct(2, min, max).map((size) => random.drawSign() * size);

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createPointProblem(drawUnequalPair(random, 1, 5)),
    (random) => {
      const [x, y] = drawUnequalPair(random, 1, 5);
      return createDrawnInterceptProblem({ x, y }, random.drawMember(['x', 'y']));
    },
    (random) => {
      const [a, b] = drawUnequalPair(random, 2, 7);
      const c = getLcm(a, b) * random.drawSigned(1, 2);
      return createStandardFormProblem([Math.abs(a), b, c], random.drawMember(['x', 'y']));
    },
    (random) => {
      const slope = random.drawBoolean() ? drawFractionalSlope(random) : createFraction(random.drawSigned(2, 6));
      return createSlopeInterceptProblem(slope, random.drawSigned(2, 12));
    },
    (random) => {
      const slope = drawFractionalSlope(random, { maxNumerator: 4, maxDenominator: 4 });
      const [xIntercept] = moveAlongLine([0, 0], slope, random.drawSigned(1, 3));
      const point = moveAlongLine([xIntercept, 0], slope, random.drawSigned(1, 2));
      return createBothInterceptsProblem(point, slope);
    },
  ],

  statements,

  concepts: ['meaningOfGraph', 'whyZero', 'noXIntercept', 'sameIntercepts', 'sameFirstCoordinate'],
};
