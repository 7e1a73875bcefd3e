import {
  createFactStep,
  createFraction,
  createMessage,
  createPrompt,
  formatMath,
  formatValue,
  getOtherAxis,
} from '../../toolkit';
import {
  clearDenominators,
  createFromFocalDistance,
  createFromSemiAxes,
  drawDescendingPair,
  formatClearedForm,
} from './centralConics';
import {
  createGeneralFormProblem,
  createVertexAndFocusProblem,
  divideIntoStandardForm,
  writeFromFocalDistance,
  writeStandardForm,
} from './centralConicSteps';
import {
  drawAxis,
  drawPoint,
  findMidpoint,
  formatPair,
  getSymmetricPoints,
  movePoint,
  orderByAxis,
  ORIGIN,
} from './coordinates';
import { createCentralConicGraph, illustrateCentralConic, illustrateLastStep } from './figures';
import statements from './hyperbolasStatements';

const shape = 'hyperbola';
const MAX_MISTAKEN_B = 18;
const MAX_CLEARED_TOTAL = 450;

function drawBySemiAxes(random, center, maxSemiAxis) {
  const [a, b] = random.drawDistinct(2, 2, maxSemiAxis);
  return createFromSemiAxes({ shape, center, axis: drawAxis(random), a, b });
}

function drawByFocalDistance(random, center, maxFocalDistance) {
  const [c, a] = drawDescendingPair(random, 2, maxFocalDistance);
  return createFromFocalDistance({ shape, center, axis: drawAxis(random), a, c });
}

function createClearedFormProblem(hyperbola) {
  const cleared = clearDenominators(hyperbola);
  if (cleared.total > MAX_CLEARED_TOTAL) return null;

  function solve(makesMistake) {
    const { steps, answer } = divideIntoStandardForm({ ...hyperbola, ...cleared }, makesMistake);
    return { steps: illustrateLastStep(steps, illustrateCentralConic(hyperbola)), answer };
  }

  return { prompt: createPrompt('rewrite', formatClearedForm(hyperbola)), solve };
}

function createAsymptoteProblem(hyperbola) {
  const { center, axis, a, b } = hyperbola;
  const [run, rise] = orderByAxis(axis, [a, b]);
  const slope = createFraction(rise, run);
  const [first, second] = getSymmetricPoints(center, axis, a).map(formatPair);

  function solve(makesMistake) {
    const invertsSlope = makesMistake('invertSlope', { context: axis });
    const usedB = invertsSlope ? a ** 2 / b : b;
    if (!Number.isInteger(usedB) || usedB > MAX_MISTAKEN_B) return null;
    const [runMath, riseMath] = orderByAxis(invertsSlope ? getOtherAxis(axis) : axis, [a, 'b']);
    const { steps, answer } = writeStandardForm(hyperbola, { center, a, b: usedB }, makesMistake);
    return {
      steps: [
        createFactStep('readVertices', `a = ${a}`),
        createFactStep('equateSlope', `${riseMath}/${runMath} = ${formatValue(slope)}`, { context: axis }),
        createFactStep('solveForB', `b = ${usedB}`),
        steps,
      ],
      answer,
    };
  }

  return {
    prompt: createPrompt('fromAsymptote', [], { asymptote: formatMath`y = ${slope}x` }),
    figure: createCentralConicGraph(hyperbola, createMessage('figures.hyperbola', { first, second })),
    solve,
  };
}

function createVerticesProblem(hyperbola, focusSide) {
  const { center, axis, a, c } = hyperbola;
  const vertices = getSymmetricPoints(center, axis, a);

  function solve(makesMistake) {
    const { midpoint, step } = findMidpoint(vertices, { stepName: 'findCenter', label: '(h, k)' }, makesMistake);
    const usedA = makesMistake('useWholeAxis', { length: 2 * a, a }) ? 2 * a : a;
    const solution = writeFromFocalDistance(hyperbola, { center: midpoint, a: usedA, c }, makesMistake);
    return (
      solution && {
        ...solution,
        steps: [step, createFactStep('measureFromCenter', `a = ${usedA}, c = ${c}`), solution.steps],
      }
    );
  }

  const [first, second] = vertices.map(formatPair);
  const focus = formatPair(movePoint(center, axis, focusSide * c));
  return { prompt: createPrompt('fromVertices', [], { first, second, focus }), solve };
}

export default {
  variables: ['x', 'y'],
  problems: [
    (random) => createClearedFormProblem(drawBySemiAxes(random, ORIGIN, 7)),
    (random) =>
      createVertexAndFocusProblem(drawByFocalDistance(random, ORIGIN, 8), [random.drawSign(), random.drawSign()]),
    (random) => createAsymptoteProblem(drawBySemiAxes(random, ORIGIN, 6)),
    (random) => createVerticesProblem(drawByFocalDistance(random, drawPoint(random, 5), 7), random.drawSign()),
    (random) => createGeneralFormProblem(drawBySemiAxes(random, drawPoint(random, 3), 5)),
  ],
  statements,
  concepts: ['definition', 'openingDirection', 'meaningOfAsymptotes', 'swapTerms', 'centralRectangle', 'zeroRightSide'],
};
