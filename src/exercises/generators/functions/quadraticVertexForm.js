import { completeSquareInExpression } from '../../steps/completingSquare';
import {
  createConclusionStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createMessage,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatPoint,
  formatPolynomial,
  markGridPoints,
} from '../../toolkit';
import {
  drawKeyPoint,
  findStretch,
  formatTransformed,
  getPointAtRun,
  PARENTS,
  readShifts,
  writeHorizontalShift,
} from './transformedGraphs';

const parent = PARENTS.square;

const formatVertexForm = (a, h, k) => formatTransformed({ parent, a, h, k });
const expandVertexForm = (a, h, k) => [a, -2 * a * h, a * h ** 2 + k];

function createRewriteProblem(coefficients) {
  if (coefficients[2] === 0) return null;

  function solve(makesMistake) {
    const { steps, math } = completeSquareInExpression(coefficients, makesMistake);
    return { steps, answer: math };
  }

  return { prompt: createPrompt('rewrite', `f(x) = ${formatPolynomial(coefficients)}`), answerPrefix: 'f(x)', solve };
}

/** Gives the vertex, and a parabola ax^2 with the same shape. */
function createVertexProblem(a, [h, k]) {
  function solve(makesMistake) {
    const vertex = readShifts({ h, k }, makesMistake);
    const factor = makesMistake('omitCoefficient', { a }) ? 1 : a;
    const shift = writeHorizontalShift(vertex.h, makesMistake);
    const answer = formatVertexForm(factor, shift, vertex.k);
    const steps = [
      createFactStep('readVertex', `(h, k) = ${formatPoint(vertex.h, vertex.k)}`),
      createPremiseStep('insertVertex', `f(x) = ${formatVertexForm('a', shift, vertex.k)}`),
      createConclusionStep('copyCoefficient', `f(x) = ${answer}`),
    ];
    return { steps, answer };
  }

  const values = { vertex: formatPoint(h, k), shape: formatMath`y = ${a}x^2` };
  return { prompt: createPrompt('shiftToVertex', [], values), answerPrefix: 'f(x)', solve };
}

/** Shows the parabola with its vertex marked, and the point that is run units to the side of it. */
function createGraphProblem(a, [h, k], run) {
  const point = getPointAtRun({ parent, a, h, k }, run);
  if (point.some((coordinate) => Math.abs(coordinate) > 6)) return null;

  function solve(makesMistake) {
    const vertex = readShifts({ h, k }, makesMistake);
    const stretch = findStretch({ parent, ...vertex }, point, makesMistake);
    if (!stretch) return null;
    const omitsStretch = makesMistake('functions:shared.mistakes.assumeUnitStretch', { a });
    const answer = formatVertexForm(
      omitsStretch ? 1 : stretch.a,
      writeHorizontalShift(vertex.h, makesMistake),
      vertex.k,
    );
    const steps = [
      createFactStep('readVertex', `(h, k) = ${formatPoint(vertex.h, vertex.k)}`),
      createPremiseStep('insertVertex', `f(x) = ${formatVertexForm('a', vertex.h, vertex.k)}`),
      stretch.steps,
      createConclusionStep('insertCoefficient', `f(x) = ${answer}`),
    ];
    return { steps, answer };
  }

  const figure = createGridGraph({
    description: createMessage('figures.parabola', { vertex: formatPoint(h, k), point: formatPoint(...point) }),
    curves: [{ shape: 'function', expression: formatVertexForm(a, h, k) }],
    points: markGridPoints([[h, k], point]),
  });
  return { prompt: createPrompt('readGraph'), figure, answerPrefix: 'f(x)', solve };
}

export default {
  variables: ['x'],

  problems: [
    (random) => createRewriteProblem(expandVertexForm(1, random.drawSigned(1, 6), random.drawSigned(1, 9))),
    (random) => createVertexProblem(random.drawSigned(2, 5), drawKeyPoint(random, 8)),
    (random) => {
      const [a, run] = random.drawMember([
        [2, 1],
        [3, 1],
        [2, 2],
        [createFraction(1, 2), 2],
      ]);
      return createGraphProblem(
        createFraction(a).mul(random.drawSign()),
        drawKeyPoint(random, 5),
        random.drawSign() * run,
      );
    },
    (random) => createRewriteProblem([1, random.drawSign() * random.drawMember([3, 5, 7, 9]), random.drawSigned(1, 9)]),
    (random) =>
      createRewriteProblem(
        expandVertexForm(random.drawMember([-4, -3, -2, 2, 3]), random.drawSigned(2, 4), random.drawSigned(1, 9)),
      ),
  ],

  statements: {
    vertexSign(random, isTrue) {
      const [h, k] = drawKeyPoint(random, 8);
      const math = `f(x) = ${formatVertexForm(random.drawInteger(1, 4), h, k)}`;
      const x = isTrue ? h : -h;
      return { math, values: { claimed: formatPoint(x, k), h, k }, claim: [math, `f(${x}) = ${k}`] };
    },
    opening(random, isTrue) {
      const a = random.drawInteger(2, 5) * (isTrue ? 1 : -1);
      const [h, k] = drawKeyPoint(random, 8);
      const math = `f(x) = ${formatVertexForm(a, h, k)}`;
      return { math, values: { a }, claim: [math, `f(x) >= f(${h})`] };
    },
    minimumValue(random, isTrue) {
      const [h, k] = drawKeyPoint(random, 8);
      const math = `f(x) = ${formatVertexForm(random.drawInteger(1, 4), h, k)}`;
      const claimed = isTrue ? k : h;
      return { math, values: { claimed, h, k }, claim: [math, `f(${h}) = ${claimed}`] };
    },
    intercept(random, isTrue) {
      const [h, k] = drawKeyPoint(random, 5);
      const math = `f(x) = ${formatVertexForm(1, h, k)}`;
      const height = h ** 2 + k;
      const claimed = isTrue ? height : k;
      return { math, values: { claimed, height }, claim: [math, `f(0) = ${claimed}`] };
    },
    subtractSquare(random, isTrue) {
      const half = random.drawSigned(2, 7);
      const square = half ** 2;
      const math = `${formatPolynomial([1, 2 * half, 0])} = ${formatVertexForm(1, -half, isTrue ? -square : square)}`;
      return { math, values: { square, binomial: formatVertexForm(1, -half, 0) } };
    },
    scaleSquare(random, isTrue) {
      const [a, half] = random.drawDistinct(2, 2, 5);
      const [square, amount] = [half ** 2, a * half ** 2];
      const math = `${formatPolynomial([a, 2 * a * half, 0])} = ${formatVertexForm(a, -half, isTrue ? -amount : -square)}`;
      return { math, values: { a, square, amount } };
    },
    axisOfSymmetry(random, isTrue) {
      const h = random.drawSigned(2, 6);
      const math = `f(x) = ${formatPolynomial([1, -2 * h, random.drawSigned(1, 9)])}`;
      const claimed = isTrue ? h : 2 * h;
      return {
        math,
        values: { claimed, h, binomial: formatVertexForm(1, h, 0) },
        claim: [math, `f(${claimed} + x) = f(${claimed} - x)`],
      };
    },
    noZeros(random, isTrue) {
      const a = random.drawSigned(1, 3);
      const k = Math.sign(a) * random.drawInteger(1, 8) * (isTrue ? 1 : -1);
      const math = `f(x) = ${formatVertexForm(a, random.drawSigned(1, 6), k)}`;
      return { math, values: { a, k }, claim: [math, `${a} * f(x) > 0`] };
    },
  },

  concepts: ['advantage', 'whyMinimum', 'narrower', 'symmetry', 'addAndSubtract', 'determination'],
};
