import { createIntervalConclusion, formatInequalities } from '../../steps/signChart';
import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createInterval,
  createMessage,
  createPrompt,
  createSmoothCurve,
  drawWavePoints,
  evaluatePolynomial,
  formatGridPoints,
  formatIntervals,
  formatMath,
  formatOperand,
  formatPoint,
  formatPolynomialTerms,
  formatSum,
  markGridPoints,
  sortAscending,
} from '../../toolkit';

// A direction is 1 for increasing and -1 for decreasing.

const getDirectionName = (direction) => (direction > 0 ? 'increasing' : 'decreasing');
const getInputs = (points) => points.map(([x]) => x);

/** Splits the real line at the ascending boundaries and returns every second part. */
function selectAlternateIntervals(boundaries, includesFirst) {
  const edges = [-Infinity, ...boundaries, Infinity];
  return edges
    .slice(1)
    .map((to, index) => createInterval(edges[index], to))
    .filter((_, index) => (index % 2 === 0) === includesFirst);
}

function concludeIntervals(steps, intervals, makesMistake) {
  const isClosed = makesMistake('includeTurningPoints');
  const answerIntervals = intervals.map(({ from, to }) => createInterval(from, to, isClosed, isClosed));
  const conclusion = { ...createIntervalConclusion(answerIntervals), text: createMessage('steps.writeIntervals') };
  return { steps: [steps, conclusion], answer: formatIntervals(answerIntervals) };
}

/** The graph starts in firstDirection, and crosses the x-axis once before, between and after its turningPoints. */
function createGraphProblem({ figure, turningPoints, zeros, firstDirection }, direction) {
  const context = getDirectionName(direction);
  const heights = sortAscending(turningPoints.map(([, y]) => y));
  if (new Set(heights).size < heights.length) return null;

  function readBoundaries(makesMistake) {
    if (makesMistake('useHeights')) return heights;
    return makesMistake('splitAtZeros') ? zeros.slice(1) : getInputs(turningPoints);
  }

  function selectIntervals(boundaries, makesMistake) {
    if (makesMistake('readSign', { context })) return selectAlternateIntervals(zeros, direction !== firstDirection);
    const readDirection = makesMistake('reverseDirection', { context }) ? -direction : direction;
    return selectAlternateIntervals(boundaries, readDirection === firstDirection);
  }

  function solve(makesMistake) {
    const boundaries = readBoundaries(makesMistake);
    const intervals = selectIntervals(boundaries, makesMistake);
    const steps = [
      boundaries.length === 1
        ? createFactStep('readVertex', `h = ${boundaries[0]}`)
        : createFactStep('readTurningPoints', boundaries.map((x, index) => `x_${index + 1} = ${x}`).join(', ')),
      createEquivalentStep('traceGraph', formatInequalities(intervals), { context }),
    ];
    return concludeIntervals(steps, intervals, makesMistake);
  }

  return { prompt: createPrompt('readGraph', [], { context }), figure, solve };
}

function drawParabolaProblem(random, opening) {
  const [h, distance] = [random.drawSigned(1, 3), random.drawInteger(1, 3)];
  const k = -opening * random.drawInteger(2, 5);
  const zeros = [h - distance, h + distance];
  const zeroPoints = zeros.map((x) => [x, 0]);
  const figure = createGridGraph({
    description: createMessage('figures.parabola', { vertex: formatPoint(h, k), points: formatGridPoints(zeroPoints) }),
    curves: [{ shape: 'function', expression: formatMath`${createFraction(-k, distance ** 2)}(x - ${h})^2 + ${k}` }],
    points: markGridPoints([[h, k], ...zeroPoints]),
  });
  return createGraphProblem({ figure, turningPoints: [[h, k]], zeros, firstDirection: -opening }, random.drawSign());
}

/** sides, as drawWavePoints takes them, describe a curve that starts by rising. It is reflected half of the time. */
function drawWaveProblem(random, sides) {
  const firstDirection = random.drawSign();
  const points = drawWavePoints(
    random,
    sides.map((side) => side * firstDirection || 0),
  );
  const innerPoints = points.slice(1, -1);
  const figure = createGridGraph({
    description: createMessage('figures.wave', { points: formatGridPoints(innerPoints) }),
    curves: [createSmoothCurve(points, { extendsLeft: true, extendsRight: true })],
    points: markGridPoints(innerPoints),
  });
  const turningPoints = innerPoints.filter(([, y]) => y !== 0);
  const zeros = getInputs(innerPoints.filter(([, y]) => y === 0));
  return createGraphProblem({ figure, turningPoints, zeros, firstDirection }, random.drawSign());
}

function drawFormulaProblem(random) {
  const [a, h, direction] = [random.drawMember([-4, -3, -2, 2, 3]), random.drawSigned(1, 5), random.drawSign()];
  const [b, c] = [-2 * a * h, random.drawInteger(1, 9)];
  const context = getDirectionName(direction);
  const terms = formatPolynomialTerms([a, b, c]);

  function findVertex(makesMistake) {
    const [numerator, denominator] = [formatOperand(b), `(2(${a}))`];
    if (makesMistake('dropMinus')) return { work: `${b}/${denominator}`, value: -h };
    if (makesMistake('omitTwo')) return { work: `-${numerator}/${formatOperand(a)}`, value: 2 * h };
    return { work: `-${numerator}/${denominator}`, value: h };
  }

  function solve(makesMistake) {
    const { work, value } = findVertex(makesMistake);
    const boundary = makesMistake('useHeights') ? evaluatePolynomial([a, b, c], value) : value;
    const opening = { a, context: a > 0 ? 'up' : 'down' };
    const firstDirection = makesMistake('misreadOpening', opening) ? Math.sign(a) : -Math.sign(a);
    const intervals = selectAlternateIntervals([boundary], direction === firstDirection);
    const steps = [
      createFactStep('readCoefficients', `a = ${a}, b = ${b}`),
      createFactStep('findVertex', `h = ${work} = ${value}`),
      createEquivalentStep('chooseSide', formatInequalities(intervals), { context: opening.context }),
    ];
    return concludeIntervals(steps, intervals, makesMistake);
  }

  return {
    prompt: createPrompt('readFormula', `f(x) = ${formatSum(a < 0 ? terms.reverse() : terms)}`, { context }),
    solve,
  };
}

/** Claims that the function with formula is increasing on (from, inf). The claim compares it at two near inputs. */
function createIncreasingStatement(formula, from, values) {
  const math = `f(x) = ${formula}`;
  const interval = `(${from}, inf)`;
  return { math, values: { interval, ...values }, claim: [math, `x ∈ ${interval} => f(x + 1/2) > f(x)`] };
}

export default {
  variables: ['x'],

  problems: [
    (random) => drawParabolaProblem(random, 1),
    (random) => drawParabolaProblem(random, -1),
    (random) => drawWaveProblem(random, [-1, 0, 1, 0, -1, 0, 1]),
    (random) => drawWaveProblem(random, [-1, 0, 1, 0, -1, 0, 1, 0, -1]),
    drawFormulaProblem,
  ],

  statements: {
    vertexInput(random, isTrue) {
      const [h, k] = [random.drawInteger(1, 8), -random.drawInteger(1, 8)];
      return createIncreasingStatement(formatMath`(x - ${h})^2 + ${k}`, isTrue ? h : k, { h });
    },
    shiftSign(random, isTrue) {
      const h = random.drawInteger(2, 9);
      const vertexInput = isTrue ? -h : h;
      return createIncreasingStatement(formatMath`(x - ${vertexInput})^2`, -h, { h: vertexInput });
    },
    opening(random, isTrue) {
      const [a, h] = [random.drawInteger(2, 5) * (isTrue ? 1 : -1), random.drawSigned(1, 6)];
      return createIncreasingStatement(formatMath`${a}(x - ${h})^2`, h, { a });
    },
    slopeSign(random, isTrue) {
      const slope = random.drawInteger(2, 6) * (isTrue ? 1 : -1);
      const constant = -Math.sign(slope) * random.drawInteger(10, 30);
      return createIncreasingStatement(formatMath`${constant} + ${slope}x`, '-inf', { slope });
    },
    compareOutputs(random, isTrue) {
      const [first, second] = sortAscending(random.drawDistinct(2, 1, 9));
      const comparison = `f(${first}) ${isTrue ? '>' : '<'} f(${second})`;
      // All decreasing functions order their outputs alike, so the claim tests one of them.
      return { values: { first, second, comparison }, claim: ['f(x) = 10 - x', comparison] };
    },
  },

  concepts: ['meaning', 'negativeAndIncreasing', 'localMaximum', 'intervalMembers', 'context'],
};
