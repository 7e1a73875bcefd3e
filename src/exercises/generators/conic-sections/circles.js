import { completeSquaresInEquation } from '../../steps/completingSquare';
import {
  createEquivalentStep,
  createFactStep,
  createGridGraph,
  createMessage,
  createPremiseStep,
  createPrompt,
  formatDifference,
  markGridPoints,
} from '../../toolkit';
import statements from './circlesStatements';
import {
  drawPoint,
  expandSquares,
  findMidpoint,
  formatGeneralEquation,
  formatPair,
  formatShiftedSquares,
  formatSubstitutedSquares,
  getSharedMistakeName,
  getSymmetricPoints,
  isOrigin,
  negatePoint,
  ORIGIN,
  swapCoordinates,
  translatePoint,
} from './coordinates';
import {
  createCircleCurve,
  createIllustration,
  createSegment,
  getBoundingCorners,
  illustrateLastStep,
  markPoint,
} from './figures';

/** Illustrates a circle with its center and one radius. */
function illustrateCircle(center, radiusSquare) {
  const radius = Math.sqrt(radiusSquare);
  const radiusSegment = createSegment([center, translatePoint(center, [radius, 0])], { style: 'secondary' });
  return createIllustration({
    curves: [createCircleCurve(center, radius), radiusSegment],
    points: [markPoint(center, 'C')],
    extentPoints: getBoundingCorners(center, [radius, radius]),
  });
}

/** Returns the right side of the equation, which is radius squared. */
function squareRadius(radius, makesMistake) {
  const values = { radius, square: radius ** 2 };
  if (makesMistake('keepRadius', values)) return radius;
  return makesMistake('doubleRadius', values) ? 2 * radius : radius ** 2;
}

/** Writes the standard form. The caller gives radius, or radiusSquare where it has computed r^2 already. */
function writeEquation({ center, radius, radiusSquare }, makesMistake) {
  const values = { center: formatPair(center), squares: formatShiftedSquares(center).join(', ') };
  const isShifted = !isOrigin(center);
  const ordered =
    isShifted && makesMistake('swapCenter', { h: center[0], k: center[1] }) ? swapCoordinates(center) : center;
  const operator = !isShifted && makesMistake('subtractSquares') ? ' - ' : ' + ';
  const signed =
    isShifted && makesMistake(getSharedMistakeName('copyCenterSigns'), values) ? negatePoint(ordered) : ordered;
  const unevaluated = radiusSquare ?? `${radius}^2`;
  const left = formatShiftedSquares(signed).join(operator);
  const answer = `${left} = ${radiusSquare ?? squareRadius(radius, makesMistake)}`;
  const steps = [
    createPremiseStep('substitute', `${formatSubstitutedSquares(signed).join(operator)} = ${unevaluated}`),
    createEquivalentStep(isShifted ? 'simplifySigns' : 'dropZeros', `${left} = ${unevaluated}`),
    createEquivalentStep('squareRadius', answer),
  ];
  return { steps, answer };
}

function createRadiusProblem(center, radius) {
  return {
    prompt: createPrompt('fromRadius', [], { center: formatPair(center), radius }),
    solve: (makesMistake) => writeEquation({ center, radius }, makesMistake),
  };
}

function createDiameterProblem(center, diameter) {
  function solve(makesMistake) {
    const usesDiameter = makesMistake('useDiameter');
    const { steps, answer } = writeEquation({ center, radius: usesDiameter ? diameter : diameter / 2 }, makesMistake);
    const math = usesDiameter ? `r = ${diameter}` : `r = ${diameter}/2 = ${diameter / 2}`;
    return { steps: [createFactStep('halveDiameter', math), steps], answer };
  }

  return { prompt: createPrompt('fromDiameter', [], { center: formatPair(center), diameter }), solve };
}

function drawGivenSize(random, center, maxRadius) {
  const radius = random.drawInteger(3, maxRadius);
  return random.drawBoolean(0.6) ? createRadiusProblem(center, radius) : createDiameterProblem(center, 2 * radius);
}

function drawGraphedCircle(random) {
  const center = drawPoint(random, 4);
  const radius = random.drawInteger(2, 5);
  const [left, right] = getSymmetricPoints(center, 'x', radius);
  const extremePoints = [left, right, ...getSymmetricPoints(center, 'y', radius)];
  const figure = createGridGraph({
    description: createMessage('figures.circle', { center: formatPair(center), point: formatPair(right) }),
    curves: [createCircleCurve(center, radius)],
    points: [markPoint(center, 'C', 'secondary'), ...markGridPoints(extremePoints)],
  });

  function solve(makesMistake) {
    const usedRadius = makesMistake('useDiameter') ? 2 * radius : radius;
    const { steps, answer } = writeEquation({ center, radius: usedRadius }, makesMistake);
    return { steps: [createFactStep('readGraph', `(h, k) = ${formatPair(center)}, r = ${usedRadius}`), steps], answer };
  }

  return { prompt: createPrompt('fromGraph'), figure, solve };
}

/** Returns radiusSquare, the squared distance from center to point, and the step that computes it. */
function measureRadius(center, point, makesMistake) {
  const [dx, dy] = point.map((coordinate, index) => coordinate - center[index]);
  const terms = point.map((coordinate, index) => `(${formatDifference(coordinate, center[index])})^2`);
  const sum = dx ** 2 + dy ** 2;
  const radiusSquare = makesMistake('addBeforeSquaring', { first: dx ** 2, second: dy ** 2, sum })
    ? (Math.abs(dx) + Math.abs(dy)) ** 2
    : sum;
  const step = createFactStep('measureRadius', `r^2 = ${terms.join(' + ')} = ${radiusSquare}`, {
    point: formatPair(point),
  });
  return { radiusSquare, step };
}

function drawDiameterEndpoints(random) {
  const [center, offset] = [drawPoint(random, 5), drawPoint(random, 5)];
  const endpoints = [translatePoint(center, negatePoint(offset)), translatePoint(center, offset)];
  const figure = illustrateCircle(center, offset[0] ** 2 + offset[1] ** 2);

  function solve(makesMistake) {
    const { midpoint, step } = findMidpoint(endpoints, { stepName: 'findCenter', label: '(h, k)' }, makesMistake);
    const measurement = measureRadius(midpoint, endpoints[1], makesMistake);
    const { steps, answer } = writeEquation({ center: midpoint, radiusSquare: measurement.radiusSquare }, makesMistake);
    return { steps: [step, { ...measurement.step, figure }, steps], answer };
  }

  const [first, second] = endpoints.map(formatPair);
  return { prompt: createPrompt('fromEndpoints', [], { first, second }), solve };
}

function drawGeneralForm(random) {
  const center = drawPoint(random, 7);
  const radiusSquare = random.drawBoolean(0.75) ? random.drawInteger(2, 8) ** 2 : random.drawInteger(5, 40);
  const equation = expandSquares(center, [1, 1], radiusSquare);
  const figure = illustrateCircle(center, radiusSquare);

  function solve(makesMistake) {
    const { steps, math, rightConstant } = completeSquaresInEquation(equation, makesMistake);
    // A right side of 0 describes a point, which has no standard form.
    return rightConstant.equals(0) ? null : { steps: illustrateLastStep(steps, figure), answer: math };
  }

  return { prompt: createPrompt('rewrite', formatGeneralEquation(equation)), solve };
}

export default {
  variables: ['x', 'y'],
  problems: [
    (random) => drawGivenSize(random, ORIGIN, 15),
    (random) => drawGivenSize(random, drawPoint(random, 9), 10),
    drawGraphedCircle,
    drawDiameterEndpoints,
    drawGeneralForm,
  ],
  statements,
  concepts: ['definition', 'meaningOfLeftSide', 'negativeRightSide', 'notAFunction', 'recognition', 'changeCenter'],
};
