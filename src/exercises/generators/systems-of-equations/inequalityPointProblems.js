import {
  createConclusionStep,
  createFactStep,
  createPrompt,
  formatPoint,
  isStrict,
  markGridPoints,
} from '../../toolkit';
import {
  containsPoint,
  createRegionGraph,
  formatEvaluatedTest,
  formatHalfPlane,
  formatPointTest,
  formatStatements,
  GRID_POINTS,
  isOnEdge,
} from './halfPlanes';

const EDGE_SOLUTION_PROBABILITY = 0.35;

// A distractor rule has a mistake's name, failedHalfPlane, which its point is outside of, and matchesPoint(point), which
// tells whether the mistake would accept that point.

function getSingleDistractorRules([halfPlane]) {
  const predicates = {
    chooseBoundaryPoint: (point) => isOnEdge(halfPlane, point),
    swapCoordinates: ([x, y]) => containsPoint(halfPlane, [y, x]),
    dropSigns: (point) => containsPoint(halfPlane, point.map(Math.abs)),
    chooseOppositeSide: (point) => !isOnEdge(halfPlane, point),
  };
  return Object.entries(predicates).map(([name, matchesPoint]) => ({ name, failedHalfPlane: halfPlane, matchesPoint }));
}

function getSystemDistractorRules([first, second]) {
  const [dashed, solid] = isStrict(first.symbol) ? [first, second] : [second, first];
  return [
    { name: 'testFirstOnly', failedHalfPlane: second, matchesPoint: (point) => containsPoint(first, point) },
    { name: 'testSecondOnly', failedHalfPlane: first, matchesPoint: (point) => containsPoint(second, point) },
    {
      name: 'chooseBoundaryPoint',
      failedHalfPlane: dashed,
      matchesPoint: (point) => isOnEdge(dashed, point) && containsPoint(solid, point),
    },
  ];
}

/** Draws the problem of choosing a point in one half-plane, or in two of which one has a dashed edge. */
export function drawPointProblem(random, halfPlanes) {
  const points = random.shuffle(GRID_POINTS);
  const solutions = points.filter((point) => halfPlanes.every((halfPlane) => containsPoint(halfPlane, point)));
  const edgeSolution = solutions.find((point) => halfPlanes.some((halfPlane) => isOnEdge(halfPlane, point)));
  const solution = edgeSolution && random.drawBoolean(EDGE_SOLUTION_PROBABILITY) ? edgeSolution : solutions[0];
  if (!solution) return null;

  const isSystem = halfPlanes.length > 1;
  const wrongChoices = (isSystem ? getSystemDistractorRules(halfPlanes) : getSingleDistractorRules(halfPlanes))
    .map(({ name, failedHalfPlane, matchesPoint }) => {
      const point = random
        .shuffle(points)
        .find((candidate) => !containsPoint(failedHalfPlane, candidate) && matchesPoint(candidate));
      return point && { name, point, test: formatEvaluatedTest(failedHalfPlane, point) };
    })
    .filter(Boolean);

  function solve(makesMistake) {
    const point = wrongChoices.find(({ name, test }) => makesMistake(name, { test }))?.point ?? solution;
    const answer = formatPoint(...point);
    const formatTests = (formatTest) => formatStatements(halfPlanes.map((halfPlane) => formatTest(halfPlane, point)));
    const steps = [
      createFactStep('substitutePoint', formatTests(formatPointTest), { point: answer }, { isAside: true }),
      createFactStep('evaluate', formatTests(formatEvaluatedTest), {}, { isAside: true }),
      createConclusionStep(
        'choosePoint',
        answer,
        {},
        { figure: createRegionGraph(halfPlanes, markGridPoints([point])) },
      ),
    ];
    return { steps, answer };
  }

  const math = formatStatements(halfPlanes.map(formatHalfPlane));
  return { prompt: createPrompt('choosePoint', math, { context: isSystem ? 'system' : 'inequality' }), solve };
}
