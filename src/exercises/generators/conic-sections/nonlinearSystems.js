import {
  createFactStep,
  createGridGraph,
  createMessage,
  createPrompt,
  createRange,
  formatAlternatives,
  formatGridPoints,
  markGridPoints,
  sortAscending,
} from '../../toolkit';
import { drawPoint, formatPair } from './coordinates';
import { createParabolaCurve } from './figures';
import { listPoints, pairCoordinates } from './intersectionSteps';
import { createEliminationProblem } from './nonlinearElimination';
import {
  createLineAndCircleProblem,
  createLineAndParabolaProblem,
  createParabolaAndCircleProblem,
} from './nonlinearSubstitution';
import statements from './nonlinearSystemsStatements';

const TANGENT_PROBABILITY = 0.15;
const NO_SOLUTION_PROBABILITY = 0.15;
const MAX_GRAPH_Y = 6;

function drawGraphedSystem(random) {
  const vertex = [random.drawInteger(-3, 3), random.drawInteger(-5, 5)];
  const scale = random.drawSign();
  const getParabolaPoint = (offset) => [vertex[0] + offset, vertex[1] + scale * offset ** 2];
  const offsets = sortAscending(random.drawDistinct(2, -3, 3));
  const solutions = offsets.map(getParabolaPoint);
  if (solutions.some(([, y]) => Math.abs(y) > MAX_GRAPH_Y)) return null;
  const [[x1, y1], [x2, y2]] = solutions;
  // Between adjacent intersections, the line is too close to the parabola to tell them apart.
  if (x2 - x1 === 1) return null;
  const description = createMessage('figures.lineAndParabola', {
    parabolaPoints: formatGridPoints(createRange(-3, 3).map(getParabolaPoint)),
    linePoints: formatGridPoints(createRange(x1 - 1, x2 + 1).map((x) => [x, y1 + ((y2 - y1) * (x - x1)) / (x2 - x1)])),
  });
  const curves = [
    createParabolaCurve({ vertex, axis: 'y', scale }),
    { shape: 'line', points: solutions, style: 'secondary' },
  ];

  function solve(makesMistake) {
    const includesVertex = !offsets.includes(0) && makesMistake('includeVertex', { vertex: formatPair(vertex) });
    const points = includesVertex ? [solutions[0], vertex] : solutions;
    const { step, answer } = listPoints(
      'readYCoordinates',
      pairCoordinates(points, makesMistake),
      undefined,
      makesMistake,
    );
    return { steps: [createFactStep('readXCoordinates', formatAlternatives(points.map(([x]) => x))), step], answer };
  }

  const figure = createGridGraph({ description, curves, points: markGridPoints(solutions) });
  return { prompt: createPrompt('readGraph'), figure, solve };
}

function drawLineAndParabola(random) {
  const [first, second] = random.drawDistinct(2, -3, 3);
  const roots = random.drawBoolean(TANGENT_PROBABILITY) ? [first, first] : [first, second];
  return createLineAndParabolaProblem(roots, random.drawInteger(-6, 4));
}

function drawLineAndCircle(random) {
  const slope = random.drawSign();
  const [x, y] = drawPoint(random, 6);
  const isTangent = random.drawBoolean(TANGENT_PROBABILITY);
  return createLineAndCircleProblem([x, isTangent ? -slope * x : y], slope);
}

function drawParabolaAndCircle(random) {
  const first = random.drawInteger(1, 3) ** 2;
  // Two positive squares give four solutions, a 0 gives three, and a negative one gives two.
  const candidates = random.drawBoolean() ? [0, 1, 4, 9, 16] : createRange(-8, -1);
  const second = random.drawMember(candidates.filter((square) => Math.abs(first + square) % 2 === 1));
  return createParabolaAndCircleProblem([first, second], random.drawSign());
}

function drawElimination(random) {
  const [x, y] = random.drawDistinct(2, 1, 5);
  const xSquare = random.drawBoolean(NO_SOLUTION_PROBABILITY) ? -(x ** 2) : x ** 2;
  const [xScale, yScale] = [random.drawInteger(1, 3), random.drawInteger(2, 4)];
  if (xScale === yScale) return null;
  return createEliminationProblem([xSquare, y ** 2], [xScale, yScale], random.drawInteger(1, 3));
}

export default {
  variables: ['x', 'y'],
  problems: [drawGraphedSystem, drawLineAndParabola, drawLineAndCircle, drawParabolaAndCircle, drawElimination],
  statements,
  concepts: [
    'meaningOfSolution',
    'lineAndCircle',
    'mostSolutions',
    'doubleRoot',
    'backSubstitution',
    'whenToEliminate',
  ],
};
