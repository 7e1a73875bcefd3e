import {
  createConclusionStep,
  createFactStep,
  createGridGraph,
  createMessage,
  createPremiseStep,
  createPrompt,
  drawWavePoints,
  formatGridPoints,
  formatPoint,
  formatSolutionSet,
  formatValue,
  markGridPoints,
} from '../../toolkit';
import statements from './readFunctionGraphsStatements';
import { createCurveGraph, drawCurvePoints } from './curveGraphs';

const TWO_CROSSINGS = [1, 0, -1, 0, 1];
const THREE_CROSSINGS = [1, 0, -1, 0, 1, 0, -1];
const CROSSING_AND_TOUCH = [1, 0, -1, 0, -1];

const getInputs = (points) => points.map(([x]) => x);
const getHeights = (points) => points.map(([, y]) => y);
const createHorizontalLine = (y) => ({
  shape: 'line',
  points: [
    [0, y],
    [1, y],
  ],
  style: 'asymptote',
});
const createVerticalLine = (x) => ({
  shape: 'line',
  points: [
    [x, 0],
    [x, 1],
  ],
  style: 'asymptote',
});

/** Returns the options of a step that redraws figure with guide lines and only the given points marked. */
function highlightPoints({ curves }, points, guides = []) {
  return {
    figure: createGridGraph({ curves: [...curves, ...guides], points: markGridPoints(points, { style: 'secondary' }) }),
  };
}

function drawSides(random, patterns) {
  const [sides, sign] = [random.drawMember(patterns), random.drawSign()];
  const signedSides = sides.map((side) => side * sign);
  return random.drawBoolean() ? signedSides : signedSides.reverse();
}

function drawLevelPoints(random, patterns, level) {
  const sides = drawSides(random, patterns);
  return drawWavePoints(random, sides, {
    getLevel: () => level,
    maxDistance: 3,
    minGap: sides.length > 5 ? 1 : 2,
    maxGap: 3,
  });
}

/** Asks for the height of the curve through points at [input, output], which is one of them. */
function createOutputProblem(points, [input, output]) {
  const figure = createCurveGraph(points);
  const swappedPoint = points.find(([, y]) => y === input);
  const oppositePoint = points.find(([x]) => x === -input);

  function readPoint(makesMistake) {
    if (makesMistake('flipHeight', { output })) return [input, -output];
    return makesMistake('miscountHeight', { input, output }) ? [input, output + Math.sign(output)] : [input, output];
  }

  function createSolution(start, point, result) {
    const answer = formatValue(result);
    const steps = [
      createPremiseStep('locateInput', start),
      createPremiseStep(
        'reachCurve',
        `(x, y) = ${formatPoint(...point)}`,
        {},
        highlightPoints(figure, [point], [createVerticalLine(input)]),
      ),
      createConclusionStep('readOutput', `f(${input}) = ${answer}`),
    ];
    return { steps, answer };
  }

  function solve(makesMistake) {
    if (swappedPoint && makesMistake('readInputAsHeight', { input }))
      return createSolution(`y = ${input}`, swappedPoint, swappedPoint[0]);
    if (oppositePoint && makesMistake('flipInput', { input }))
      return createSolution(`x = ${-input}`, oppositePoint, oppositePoint[1]);
    const point = readPoint(makesMistake);
    return createSolution(`x = ${input}`, point, makesMistake('reportInput', { input }) ? point[0] : point[1]);
  }

  const expression = `f(${input})`;
  return { prompt: createPrompt('findOutput', [], { input }), figure, answerPrefix: expression, solve };
}

/** Returns the steps that list crossings and read their x-coordinates, and the answer. */
function readCrossings(crossings, { stepName, stepOptions }, makesMistake) {
  const count = crossings.length;
  const foundPoints = makesMistake('missCrossing', { count }) ? crossings.slice(0, -1) : crossings;
  const points = makesMistake('flipCrossings') ? foundPoints.map(([x, y]) => [-x, y]).reverse() : foundPoints;
  const answer = formatSolutionSet(makesMistake('reportHeights') ? getHeights(points) : getInputs(points));
  const steps = [
    createPremiseStep(stepName, `(x, y) ∈ {${formatGridPoints(points)}}`, {}, stepOptions),
    createConclusionStep('readInputs', answer),
  ];
  return { steps, answer };
}

/** Asks for the inputs at which the curve through points has the height level, given as f(knownInput) if that is set. */
function createLevelProblem(points, level, knownInput) {
  const figure = createCurveGraph(points);
  const crossings = points.filter(([, y]) => y === level);
  const swappedPoint = points.find(([x]) => x === level);
  const isIndirect = knownInput !== undefined;

  function solve(makesMistake) {
    if (!isIndirect && swappedPoint && makesMistake('readHeightAsInput', { level })) {
      const answer = formatSolutionSet([swappedPoint[1]]);
      const steps = [
        createPremiseStep('locateHeight', `x = ${level}`),
        createPremiseStep('findCrossings', `(x, y) ∈ {${formatPoint(...swappedPoint)}}`),
        createConclusionStep('readInputs', answer),
      ];
      return { steps, answer };
    }
    const omitsKnownInput = isIndirect && makesMistake('omitKnownInput', { knownInput });
    const listedPoints = omitsKnownInput ? crossings.filter(([x]) => x !== knownInput) : crossings;
    const stepOptions = highlightPoints(figure, crossings, [createHorizontalLine(level)]);
    const { steps, answer } = readCrossings(listedPoints, { stepName: 'findCrossings', stepOptions }, makesMistake);
    const firstStep = isIndirect
      ? createPremiseStep('readKnownHeight', `y = f(${knownInput}) = ${level}`, { knownInput })
      : createPremiseStep('locateHeight', `y = ${level}`, { context: level === 0 ? 'axis' : undefined });
    return answer === '{}' ? null : { steps: [firstStep, steps], answer };
  }

  return { prompt: createPrompt('solve', `f(x) = ${isIndirect ? `f(${knownInput})` : level}`), figure, solve };
}

/** Asks for the inputs at a height that the curve through points never reaches. */
function createUnreachedLevelProblem(points) {
  const figure = createCurveGraph(points);
  const maximum = Math.max(...getHeights(points));
  const level = maximum + 1;
  const peaks = points.filter(([, y]) => y === maximum);

  function chooseInputs(makesMistake) {
    if (makesMistake('takeNearestPoint', { level, maximum })) return getInputs(peaks);
    if (makesMistake('reportHeights')) return [level];
    return makesMistake('writeZero') ? [0] : [];
  }

  function solve(makesMistake) {
    const answer = formatSolutionSet(chooseInputs(makesMistake));
    const steps = [
      createFactStep(
        'findMaximum',
        `f(${peaks[0][0]}) = ${maximum} < ${level}`,
        { level },
        highlightPoints(figure, peaks, [createHorizontalLine(level)]),
      ),
      createConclusionStep('concludeEmpty', answer, { level }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('solve', `f(x) = ${level}`), figure, solve };
}

/** Asks where the segments through points meet the line g, whose heights getLevel gives. */
function createIntersectionProblem(points, getLevel) {
  if (points.some(([, y]) => Math.abs(y) > 7)) return null;
  const crossings = points.filter(([x, y]) => y === getLevel(x));
  const linePoints = [0, 1].map((x) => [x, getLevel(x)]);
  const figure = createGridGraph({
    description: createMessage('figures.twoGraphs', {
      points: formatGridPoints(points),
      linePoints: formatGridPoints(linePoints),
    }),
    curves: [
      { shape: 'polyline', points, label: 'f' },
      { shape: 'line', points: linePoints, style: 'secondary', label: 'g' },
    ],
    points: markGridPoints(points),
  });

  function solve(makesMistake) {
    const stepOptions = highlightPoints(figure, crossings);
    const { steps, answer } = readCrossings(crossings, { stepName: 'findIntersections', stepOptions }, makesMistake);
    return { steps: [createPremiseStep('equateHeights', 'y = f(x) = g(x)'), steps], answer };
  }

  return { prompt: createPrompt('solveBoth', 'f(x) = g(x)'), figure, solve };
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const points = drawCurvePoints(random);
      const candidates = points.filter(([x, y]) => x !== 0 && y !== 0 && Math.abs(x) !== Math.abs(y));
      return candidates.length > 0 ? createOutputProblem(points, random.drawMember(candidates)) : null;
    },
    (random) => createLevelProblem(drawLevelPoints(random, [TWO_CROSSINGS], 0), 0),
    (random) => {
      const level = random.drawSigned(1, 3);
      if (random.drawBoolean(0.1))
        return createUnreachedLevelProblem(drawLevelPoints(random, [TWO_CROSSINGS], random.drawInteger(0, 1)));
      return createLevelProblem(
        drawLevelPoints(random, [TWO_CROSSINGS, THREE_CROSSINGS, CROSSING_AND_TOUCH], level),
        level,
      );
    },
    (random) => {
      const level = random.drawSigned(1, 3);
      const points = drawLevelPoints(random, [THREE_CROSSINGS, CROSSING_AND_TOUCH], level);
      const [knownInput] = random.drawMember(points.filter(([, y]) => y === level));
      return createLevelProblem(points, level, knownInput);
    },
    (random) => {
      // On a line through the origin, the heights of the crossings could not be told from their inputs.
      const [slope, intercept] = [random.drawSign(), random.drawSigned(1, 2)];
      const getLevel = (x) => slope * x + intercept;
      const sides = drawSides(random, [TWO_CROSSINGS, THREE_CROSSINGS]);
      return createIntersectionProblem(drawWavePoints(random, sides, { getLevel, maxDistance: 4 }), getLevel);
    },
  ],

  statements,

  concepts: ['pointOnGraph', 'verticalLine', 'zeros', 'intersection', 'positiveOutput', 'intercept'],
};
