import { createFactStep, createMessage, createPrompt, formatGridPoints, getOtherAxis } from '../../toolkit';
import { createFromFocalDistance, createFromSemiAxes, drawDescendingPair } from './centralConics';
import {
  createGeneralFormProblem,
  createVertexAndFocusProblem,
  writeFromFocalDistance,
  writeStandardForm,
} from './centralConicSteps';
import { drawAxis, drawPoint, findMidpoint, formatPair, getSymmetricPoints, ORIGIN } from './coordinates';
import statements from './ellipsesStatements';
import { createCentralConicGraph } from './figures';

const shape = 'ellipse';

function drawBySemiAxes(random, center, maxSemiAxis) {
  const [a, b] = drawDescendingPair(random, 2, maxSemiAxis);
  return createFromSemiAxes({ shape, center, axis: drawAxis(random), a, b });
}

function drawByFocalDistance(random) {
  const [a, c] = drawDescendingPair(random, 2, 7);
  return createFromFocalDistance({ shape, center: drawPoint(random, 5), axis: drawAxis(random), a, c });
}

/** Returns a solve function whose first step, named stepName, states a and b, each computed as formatLength shows. */
function createSemiAxesSolver(ellipse, stepName, formatLength = String) {
  return (makesMistake) => {
    const usesWholeAxes = makesMistake('useWholeAxes', { a: ellipse.a, b: ellipse.b });
    const [a, b] = [ellipse.a, ellipse.b].map((length) => (usesWholeAxes ? 2 * length : length));
    const { steps, answer } = writeStandardForm(ellipse, { center: ellipse.center, a, b }, makesMistake);
    const [aMath, bMath] = [a, b].map(usesWholeAxes ? String : formatLength);
    return { steps: [createFactStep(stepName, `a = ${aMath}, b = ${bMath}`), steps], answer };
  };
}

function createGraphProblem(ellipse) {
  const { center, axis, a, b } = ellipse;
  const points = [...getSymmetricPoints(center, axis, a), ...getSymmetricPoints(center, getOtherAxis(axis), b)];
  return {
    prompt: createPrompt('fromGraph'),
    figure: createCentralConicGraph(ellipse, createMessage('figures.ellipse', { points: formatGridPoints(points) })),
    solve: createSemiAxesSolver(ellipse, 'readGraph'),
  };
}

function createAxesProblem(ellipse) {
  const { center, axis, a, b } = ellipse;
  return {
    prompt: createPrompt('fromAxes', [], { center: formatPair(center), major: 2 * a, minor: 2 * b, context: axis }),
    solve: createSemiAxesSolver(ellipse, 'halveAxes', (length) => `${2 * length}/2 = ${length}`),
  };
}

function createFociProblem(ellipse) {
  const { center, axis, a, c } = ellipse;
  const foci = getSymmetricPoints(center, axis, c);

  function solve(makesMistake) {
    const { midpoint, step } = findMidpoint(foci, { stepName: 'findCenter', label: '(h, k)' }, makesMistake);
    const usedA = makesMistake('useSumAsA', { sum: 2 * a, a }) ? 2 * a : a;
    const solution = writeFromFocalDistance(ellipse, { center: midpoint, a: usedA, c }, makesMistake);
    const measureStep = createFactStep('measureFromFoci', `c = ${c}, a = ${usedA}`, { sum: 2 * a });
    return solution && { ...solution, steps: [step, measureStep, solution.steps] };
  }

  const [first, second] = foci.map(formatPair);
  return { prompt: createPrompt('fromFoci', [], { first, second, sum: 2 * a }), solve };
}

export default {
  variables: ['x', 'y'],
  problems: [
    (random) => createGraphProblem(drawBySemiAxes(random, ORIGIN, 7)),
    (random) => createAxesProblem(drawBySemiAxes(random, drawPoint(random, 5), 7)),
    (random) => createVertexAndFocusProblem(drawByFocalDistance(random), [random.drawSign(), random.drawSign()]),
    (random) => createFociProblem(drawByFocalDistance(random)),
    (random) => createGeneralFormProblem(drawBySemiAxes(random, drawPoint(random, 3), 5)),
  ],
  statements,
  concepts: ['definition', 'meaningOfA', 'equalDenominators', 'fociApproach', 'rightSideOne', 'recognition'],
};
