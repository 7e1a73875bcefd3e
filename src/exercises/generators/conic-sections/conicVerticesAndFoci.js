import {
  createConclusionStep,
  createFactStep,
  createPrompt,
  formatMath,
  formatRadical,
  formatSolutionSet,
  getOtherAxis,
  isPerfectSquare,
  makeNoMistake,
} from '../../toolkit';
import {
  clearDenominators,
  createCentralConic,
  createFromSemiAxes,
  drawDescendingPair,
  formatClearedForm,
  formatStandardForm,
  getShapeSign,
} from './centralConics';
import { divideIntoStandardForm } from './centralConicSteps';
import statements from './conicVerticesAndFociStatements';
import {
  drawAxis,
  drawPoint,
  formatPair,
  formatShiftedSquares,
  getSharedMistakeName,
  isOrigin,
  negatePoint,
  orderByAxis,
  ORIGIN,
} from './coordinates';
import { illustrateCentralConic } from './figures';

/** Pairs [a^2, b^2] for which c is an integer. */
const INTEGER_FOCUS_SQUARES = {
  ellipse: [
    [25, 9],
    [25, 16],
    [9, 5],
    [16, 12],
    [12, 8],
    [12, 3],
    [18, 9],
    [20, 4],
    [24, 8],
    [36, 20],
    [36, 27],
  ],
  hyperbola: [
    [9, 16],
    [16, 9],
    [4, 5],
    [5, 4],
    [4, 12],
    [12, 4],
    [3, 6],
    [6, 3],
    [5, 20],
    [9, 27],
    [10, 15],
  ],
};

const drawShape = (random) => random.drawMember(['ellipse', 'hyperbola']);

/** Reads the center, a^2 and b^2 from the standard form of conic, and returns them with their axis and the step. */
function readStandardForm(conic, makesMistake) {
  const { shape, aSquare, bSquare } = conic;
  const isShifted = !isOrigin(conic.center);
  const centerValues = { center: formatPair(conic.center), squares: formatShiftedSquares(conic.center).join(', ') };
  const center =
    isShifted && makesMistake(getSharedMistakeName('copyCenterSigns'), centerValues)
      ? negatePoint(conic.center)
      : conic.center;
  const picksLarger = shape === 'hyperbola' && bSquare > aSquare && makesMistake('pickLargerDenominator', { aSquare });
  const parameters = picksLarger
    ? { axis: getOtherAxis(conic.axis), aSquare: bSquare, bSquare: aSquare }
    : { axis: conic.axis, aSquare, bSquare };
  const squares = `a^2 = ${parameters.aSquare}, b^2 = ${parameters.bSquare}`;
  const math = isShifted ? `(h, k) = ${formatPair(center)}, ${squares}` : squares;
  return {
    ...parameters,
    shape,
    center,
    step: createFactStep(isShifted ? 'readShifted' : 'readCentered', math, { context: shape }),
  };
}

function takeRoot(letter, square, makesMistake) {
  const omitsRoot = makesMistake('omitRoot', { letter, square, root: formatRadical(1, square) });
  const distanceSquare = omitsRoot ? square ** 2 : square;
  const step = createFactStep('takeRoot', `${letter} = ${formatRadical(1, distanceSquare)}`, { context: letter });
  return { distanceSquare, steps: [step] };
}

/** Returns the square of the distance from the center to a vertex, and the steps that find the distance. */
function measureVertices({ aSquare, bSquare }, makesMistake) {
  const usesB = makesMistake('useB', { aSquare });
  return takeRoot('a', usesB ? bSquare : aSquare, makesMistake);
}

/** Like measureVertices, for a focus. */
function measureFoci({ shape, aSquare, bSquare }, makesMistake) {
  const sign = getShapeSign(shape) * (makesMistake('swapFocalFormula', { context: shape }) ? 1 : -1);
  const isReversed = sign < 0 && bSquare > aSquare;
  const [first, second] = isReversed ? [bSquare, aSquare] : [aSquare, bSquare];
  const operator = sign > 0 ? '+' : '-';
  const formula = isReversed ? 'b^2 - a^2' : `a^2 ${operator} b^2`;
  const cSquare = first + sign * second;
  const { distanceSquare, steps } = takeRoot('c', cSquare, makesMistake);
  const step = createFactStep('findCSquare', `c^2 = ${formula} = ${first} ${operator} ${second} = ${cSquare}`, {
    context: shape,
  });
  return { distanceSquare, steps: [step, ...steps] };
}

/** Moves from the center to both sides by the root of distanceSquare. */
function locatePoints(conic, parameters, distanceSquare, makesMistake) {
  const values = { axis: conic.axis, center: formatPair(conic.center) };
  const axis = makesMistake('moveAlongOtherAxis', { ...values, context: conic.shape })
    ? getOtherAxis(parameters.axis)
    : parameters.axis;
  const omitsCenter = !isOrigin(conic.center) && makesMistake('omitCenter', values);
  const [along, across] = orderByAxis(axis, omitsCenter ? ORIGIN : parameters.center);
  const distance = formatRadical(1, distanceSquare);
  const formatAt = (coordinate) => formatPair(orderByAxis(axis, [coordinate, across]));
  const coordinates = isPerfectSquare(distanceSquare)
    ? [along - Number(distance), along + Number(distance)]
    : [formatMath`${along} - ${distance}`, formatMath`${along} + ${distance}`];
  const answer = formatSolutionSet(coordinates.map(formatAt));
  const steps = [
    createConclusionStep('moveFromCenter', formatAt(formatMath`${along} ± ${distance}`), { context: axis }),
    createConclusionStep('listPoints', answer, {}, { figure: illustrateCentralConic(conic) }),
  ];
  return { steps, answer };
}

const MEASURE_FUNCTIONS = { vertices: measureVertices, foci: measureFoci };

/** Finds target, 'vertices' or 'foci', from the standard form of conic. */
function findPoints(conic, target, makesMistake) {
  const parameters = readStandardForm(conic, makesMistake);
  const measurement = MEASURE_FUNCTIONS[target](parameters, makesMistake);
  const { steps, answer } = locatePoints(conic, parameters, measurement.distanceSquare, makesMistake);
  return { steps: [parameters.step, measurement.steps, steps], answer };
}

function createStandardFormProblem(conic, target) {
  return {
    prompt: createPrompt(target, formatStandardForm(conic), { context: conic.shape }),
    solve: (makesMistake) => findPoints(conic, target, makesMistake),
  };
}

function createClearedFormProblem(conic) {
  // The mistakes of this division belong to the subtopics that ask for the standard form.
  const division = divideIntoStandardForm({ ...conic, ...clearDenominators(conic) }, makeNoMistake);

  function solve(makesMistake) {
    const { steps, answer } = findPoints(conic, 'foci', makesMistake);
    return { steps: [division.steps, steps], answer };
  }

  return { prompt: createPrompt('foci', formatClearedForm(conic), { context: conic.shape }), solve };
}

function drawBySemiAxes(random, shape, center, maxSemiAxis) {
  const pair = drawDescendingPair(random, 2, maxSemiAxis);
  const [a, b] = shape === 'ellipse' ? pair : random.shuffle(pair);
  return createFromSemiAxes({ shape, center, axis: drawAxis(random), a, b });
}

/** Draws a conic with an integer c. */
function drawByFocalDistance(random, shape, center) {
  const [aSquare, bSquare] = random.drawMember(INTEGER_FOCUS_SQUARES[shape]);
  return createCentralConic({ shape, center, axis: drawAxis(random), aSquare, bSquare });
}

/** Draws a conic centered at the origin, whose c is an integer or a radical. */
function drawCentered(random, shape) {
  return random.drawBoolean() ? drawByFocalDistance(random, shape, ORIGIN) : drawBySemiAxes(random, shape, ORIGIN, 7);
}

function drawShiftedProblem(random) {
  const [shape, center] = [drawShape(random), drawPoint(random, 5)];
  const target = random.drawMember(['vertices', 'foci']);
  return createStandardFormProblem(drawBySemiAxes(random, shape, center, 6), target);
}

export default {
  variables: ['x', 'y'],
  problems: [
    (random) => createStandardFormProblem(drawBySemiAxes(random, drawShape(random), ORIGIN, 9), 'vertices'),
    (random) => createStandardFormProblem(drawCentered(random, 'ellipse'), 'foci'),
    (random) => createStandardFormProblem(drawCentered(random, 'hyperbola'), 'foci'),
    drawShiftedProblem,
    (random) => createClearedFormProblem(drawByFocalDistance(random, drawShape(random), drawPoint(random, 5))),
  ],
  statements,
  concepts: ['meaningOfC', 'orderOnAxis', 'largestLetter', 'choiceOfA', 'translation', 'sharedLine'],
};
