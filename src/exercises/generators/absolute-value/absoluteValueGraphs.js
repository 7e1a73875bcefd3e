import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatOperand,
  formatPoint,
  formatValue,
} from '../../toolkit';
import { createGraph, formatFunction, FRAME_RADIUS, getMarkedPoints } from './graphFigure';

/** Finds a from the corner (h, k) and a point (x, y) on the right arm. */
function findSlope({ h, k }, [x, y], makesMistake) {
  const slope = createFraction(y - k, x - h);
  const rise = `(${y} - ${formatOperand(k)})`;
  const formatRun = (pointX) => `(${pointX} - ${formatOperand(h)})`;
  const createSteps = (quotient, a, pointX = x) => ({
    a,
    steps: [
      createPremiseStep('slope', `a = ${quotient}`, { point: formatPoint(pointX, y) }),
      createEquivalentStep('evaluateSlope', formatMath`a = ${a}`),
    ],
  });
  if (!slope.abs().equals(1) && makesMistake('invertSlope', { slope })) {
    return createSteps(`${formatRun(x)}/${rise}`, slope.inverse());
  }
  if (makesMistake('useLeftArm', { context: slope.gt(0) ? 'up' : 'down' })) {
    const mirroredX = 2 * h - x;
    return createSteps(`${rise}/${formatRun(mirroredX)}`, slope.neg(), mirroredX);
  }
  return createSteps(`${rise}/${formatRun(x)}`, slope);
}

/** Returns the substitution of a, h and k in a|x - h| + k, and its simplified form. */
function substituteParameters({ a, h, k }, makesMistake) {
  const formatBoth = (parameters) => {
    const term = formatMath`${parameters.a}|x - ${formatOperand(parameters.h)}|`;
    return [`${term} + ${formatOperand(parameters.k)}`, formatFunction(parameters)];
  };
  if (h !== 0 && makesMistake('flipHorizontalSign', { h, inner: formatMath`x - ${h}` })) {
    return formatBoth({ a, h: -h, k });
  }
  if (k !== 0 && makesMistake('flipVerticalSign', { k })) return formatBoth({ a, h, k: -k });
  if (h !== k && makesMistake('swapCoordinates', { h, k })) return formatBoth({ a, h: k, k: h });
  if (!a.abs().equals(1) && makesMistake('ignoreSlope', { a })) return formatBoth({ a: Math.sign(Number(a)), h, k });
  if (a.lt(0) && makesMistake('putMinusInside')) {
    const expression = formatMath`${a.abs()}|-x + ${h}| + ${k}`;
    return [expression, expression];
  }
  return formatBoth({ a, h, k });
}

/** Builds the formula after cornerSteps have found corner. figure illustrates the result. */
function solveFromCorner({ cornerSteps, corner, point, figure }, makesMistake) {
  const { a, steps } = findSlope(corner, point, makesMistake);
  const [substitution, answer] = substituteParameters({ ...corner, a }, makesMistake);
  const isSimplified = substitution === answer;
  return {
    steps: [
      cornerSteps,
      steps,
      createPremiseStep('substitute', `f(x) = ${substitution}`, {}, { figure: isSimplified ? figure : undefined }),
      !isSimplified && createConclusionStep('simplify', `f(x) = ${answer}`, {}, { figure }),
    ],
    answer,
  };
}

const formatCorner = ({ h, k }) => `(h, k) = ${formatPoint(h, k)}`;
const isInsideFrame = (parameters) =>
  getMarkedPoints(parameters)
    .flat()
    .every((coordinate) => Math.abs(coordinate) < FRAME_RADIUS);

function createGraphProblem(parameters) {
  if (!isInsideFrame(parameters)) return null;
  const { h, k } = parameters;
  const cornerSteps = [createFactStep('readCorner', formatCorner({ h, k }))];
  const point = getMarkedPoints(parameters)[2];
  return {
    prompt: createPrompt('fromGraph'),
    figure: createGraph(parameters),
    answerPrefix: 'f(x)',
    solve: (makesMistake) => solveFromCorner({ cornerSteps, corner: { h, k }, point }, makesMistake),
  };
}

/** The zeros are h - run and h + run, and k is the minimum or maximum. */
function createZerosProblem({ h, k, run }) {
  const parameters = { a: createFraction(-k, run), h, k, run };
  if (!isInsideFrame(parameters) || Math.abs(k) === run || Math.abs(h) === run) return null;
  const [first, second] = [h - run, h + run];
  const context = k < 0 ? 'minimum' : 'maximum';

  function solve(makesMistake) {
    const subtracts = makesMistake('subtractZeros');
    const corner = { h: subtracts ? run : h, k };
    const numerator = subtracts ? `${second} - ${formatOperand(first)}` : `${first} + ${formatOperand(second)}`;
    if (corner.h >= second) return null;
    const cornerSteps = [
      createFactStep('findMidpoint', `h = (${numerator})/2 = ${formatValue(corner.h)}`),
      createFactStep('placeCorner', formatCorner(corner), { context }),
    ];
    return solveFromCorner({ cornerSteps, corner, point: [second, 0], figure: createGraph(parameters) }, makesMistake);
  }

  return { prompt: createPrompt('fromZeros', [], { first, second, k, context }), answerPrefix: 'f(x)', solve };
}

const drawCorner = (random) => ({ h: random.drawSigned(1, 5), k: random.drawSigned(1, 5) });

function drawSingleShiftProblem(random) {
  const [h, k] = random.shuffle([0, random.drawSigned(1, 6)]);
  return createGraphProblem({ a: 1, h, k });
}

function drawFractionalSlopeProblem(random) {
  if (random.drawBoolean()) {
    return createZerosProblem({
      h: random.drawSigned(1, 4),
      k: random.drawSigned(1, 6),
      run: random.drawInteger(2, 5),
    });
  }
  const magnitude = createFraction(random.drawMember(['1/2', '1/3', '2/3', '3/2', '1/4', '3/4']));
  return createGraphProblem({ a: magnitude.mul(random.drawSign()), ...drawCorner(random) });
}

function drawFunction(random) {
  const [h, k] = random.drawDistinct(2, 2, 7).map((magnitude) => magnitude * random.drawSign());
  const parameters = { a: random.drawSigned(2, 5), h, k };
  return { ...parameters, definition: `f(x) = ${formatFunction(parameters)}` };
}

export default {
  variables: ['x'],

  problems: [
    drawSingleShiftProblem,
    (random) => createGraphProblem({ a: 1, run: 2, ...drawCorner(random) }),
    (random) => createGraphProblem({ a: -1, run: 2, ...drawCorner(random) }),
    (random) => createGraphProblem({ a: random.drawSigned(2, 4), ...drawCorner(random) }),
    drawFractionalSlopeProblem,
  ],

  statements: {
    corner(random, isTrue) {
      const { h, k, definition } = drawFunction(random);
      const x = isTrue ? h : -h;
      return { values: { definition, point: formatPoint(x, k), h, k }, claim: [definition, `f(${x}) = ${k}`] };
    },
    opening(random, isTrue) {
      const [coefficient, k] = random.drawDistinct(2, 2, 9);
      const definition = `f(x) = ${isTrue ? `-|${coefficient}x|` : `|-${coefficient}x|`} + ${k}`;
      return { values: { definition, coefficient }, claim: [definition, 'f(x) <= f(0)'] };
    },
    range(random, isTrue) {
      const { a, k, definition } = drawFunction(random);
      const pointsUp = a > 0 === isTrue;
      const range = pointsUp ? `[${k}, inf)` : `(-inf, ${k}]`;
      return { values: { definition, range, a, k }, claim: [definition, `f(x) ${pointsUp ? '>=' : '<='} ${k}`] };
    },
    intercept(random, isTrue) {
      const { a, h, k, definition } = drawFunction(random);
      const intercept = a * Math.abs(h) + k;
      const y = isTrue ? intercept : k;
      return { values: { definition, point: formatPoint(0, y), intercept }, claim: [definition, `f(0) = ${y}`] };
    },
    leftSlope(random, isTrue) {
      const { a, h, definition } = drawFunction(random);
      const slope = isTrue ? -a : a;
      return {
        values: { definition, slope, a, opposite: -a },
        claim: [definition, `f(${h}) - f(${h - 1}) = ${slope}`],
      };
    },
    zeroCount(random, isTrue) {
      const [h, magnitude] = random.drawDistinct(2, 2, 9);
      const k = isTrue ? -magnitude : magnitude;
      const definition = `f(x) = ${formatFunction({ a: 1, h, k })}`;
      return {
        values: { definition, corner: formatPoint(h, k) },
        claim: [definition, `f(x) = 0 <=> x = ${h - magnitude} or x = ${h + magnitude}`],
      };
    },
    innerCoefficient(random, isTrue) {
      const [coefficient, h] = random.drawDistinct(2, 2, 6);
      const inner = `${coefficient}x - ${coefficient * h}`;
      const x = isTrue ? h : coefficient * h;
      const definition = `f(x) = |${inner}|`;
      return { values: { definition, x, inner, h }, claim: [definition, `f(${x}) = 0`] };
    },
    symmetry(random, isTrue) {
      const { h, definition } = drawFunction(random);
      const distance = random.drawExcluding(1, 5, [Math.abs(h)]);
      const equation = `f(${h + distance}) = f(${isTrue ? h - distance : -h - distance})`;
      return { values: { definition, equation, h }, claim: [definition, equation] };
    },
  },

  concepts: ['corner', 'signOfA', 'sizeOfA', 'whyCorner', 'zerosAndCorner', 'domain'],
};
