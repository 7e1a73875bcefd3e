import { formatLinear, solveLinear } from '../../steps/linear';
import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  drawFractionalSlope,
  formatDifference,
  formatGridPoints,
  formatMath,
  formatOperand,
  formatPoint,
  formatValue,
  makeNoMistake,
  moveAlongLine,
} from '../../toolkit';
import { createLineGraph, createSlopeGraph, isOnGrid } from './lineGraph';
import { arrangeSlopeFormula, computeSlope, formatSlopeFormula } from './slopeFormula';

const HORIZONTAL_LINE_PROBABILITY = 0.15;
const MAX_ANSWER_MAGNITUDE = 40;

/** run is positive. */
function createGraphProblem(first, run, rise) {
  const points = [first, [first[0] + run, first[1] + rise]];
  if (!isOnGrid(points[1]) || Math.abs(rise) === run) return null;
  const context = rise > 0 ? 'up' : 'down';

  function solve(makesMistake) {
    const extraCount = makesMistake('countGridLines') ? 1 : 0;
    const ignoresRun = makesMistake('ignoreRun', { run });
    const quotient = createFraction(rise + Math.sign(rise) * extraCount, ignoresRun ? 1 : run + extraCount);
    const signed = makesMistake('flipDirection', { context }) ? quotient.neg() : quotient;
    const answer = formatValue(makesMistake('lines:shared.mistakes.invertSlope') ? signed.inverse() : signed);
    const riseOptions = { isAside: true, figure: createSlopeGraph(points) };
    const steps = [
      createFactStep('countRise', `y_2 - y_1 = ${rise}`, { distance: Math.abs(rise), context }, riseOptions),
      createFactStep('countRun', `x_2 - x_1 = ${run}`, { distance: run }, { isAside: true }),
      createConclusionStep('divideRiseByRun', [...new Set(['m', `${formatOperand(rise)}/${run}`, answer])].join(' = ')),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('fromGraph'), figure: createLineGraph(points), answerPrefix: 'm', solve };
}

/** Returns the value of minuend - subtrahend, a Fraction. */
function subtractCoordinates([minuend, subtrahend], makesMistake) {
  const difference = createFraction(minuend).sub(subtrahend);
  const identity = formatMath`${formatDifference(minuend, subtrahend)} = ${difference}`;
  const dropsSign = Number(subtrahend) < 0 && makesMistake('lines:shared.mistakes.dropDoubleNegative', { identity });
  return dropsSign ? createFraction(minuend).add(subtrahend) : difference;
}

/** Returns the slope formula for two points as math, and the values of its numerator and denominator. */
function applySlopeFormula([x1, y1], [x2, y2], makesMistake) {
  if (makesMistake('addCoordinates')) {
    const formatAddition = (first, second) => formatMath`${formatValue(first)} + ${formatOperand(second)}`;
    const math = formatMath`${formatAddition(y2, y1)}/${formatAddition(x2, x1)}`;
    return { math, rise: createFraction(y2).add(y1), run: createFraction(x2).add(x1) };
  }
  const formula = makesMistake('subtractWithinPoints')
    ? [
        [y2, x2],
        [y1, x1],
      ]
    : arrangeSlopeFormula([x1, y1], [x2, y2], makesMistake);
  const [riseValues, runValues] = formula;
  return {
    math: formatSlopeFormula(formula),
    rise: subtractCoordinates(riseValues, makesMistake),
    run: subtractCoordinates(runValues, Number(riseValues[1]) < 0 ? makeNoMistake : makesMistake),
  };
}

function createPointsProblem(first, second) {
  function solve(makesMistake) {
    const { math, rise, run } = applySlopeFormula(first, second, makesMistake);
    if (run.equals(0)) return null;
    const quotient = formatMath`${formatValue(rise)}/${formatValue(run)}`;
    const value = rise.div(run);
    const flipsSign =
      (rise.lt(0) || run.lt(0)) && makesMistake('flipQuotientSign', { identity: formatMath`${quotient} = ${value}` });
    const answer = formatValue(flipsSign ? value.neg() : value);
    const steps = [
      createPremiseStep('substitute', `m = ${math}`),
      createEquivalentStep('subtract', `m = ${quotient}`),
      createEquivalentStep('simplify', `m = ${answer}`, { context: value.equals(0) ? 'zero' : undefined }),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('fromPoints', formatGridPoints([first, second])), answerPrefix: 'm', solve };
}

/** The points are (x1, k) and (x2, factor * k). */
function createCoordinateProblem({ x1, x2, factor, k }) {
  const slope = createFraction((factor - 1) * k, x2 - x1);
  const secondY = formatMath`${factor}k`;

  function solve(makesMistake) {
    const runValues = makesMistake('lines:shared.mistakes.mixOrder') ? [x1, x2] : [x2, x1];
    const addsHeights = makesMistake('addCoordinates');
    const riseMath = formatMath`${secondY} ${addsHeights ? '+' : '-'} k`;
    const coefficient = factor + (addsHeights ? 1 : -1);
    const run = subtractCoordinates(runValues, makesMistake);
    if (run.abs().lte(1)) return null;
    const product = slope.mul(run);
    const total = makesMistake('skipMultiplication', { run, product }) ? slope : product;
    const equation = { left: [coefficient, 0], right: [0, total], variable: 'k' };
    const { steps, value } = solveLinear(equation, makesMistake);
    if (value.abs().gt(MAX_ANSWER_MAGNITUDE)) return null;
    return {
      steps: [
        createPremiseStep('writeEquation', formatMath`${riseMath}/${formatDifference(...runValues)} = ${slope}`, {
          slope,
        }),
        createEquivalentStep('subtract', formatMath`${formatMath`${coefficient}k`}/${run} = ${slope}`),
        createEquivalentStep('clearDenominator', formatLinear(equation), { run }),
        steps,
      ],
      answer: formatValue(value),
    };
  }

  const points = formatGridPoints([
    [x1, 'k'],
    [x2, secondY],
  ]);
  return { prompt: createPrompt('findCoordinate', points, { slope }), answerPrefix: 'k', solve };
}

export default {
  variables: [],

  problems: [
    (random) => {
      const first = [random.drawInteger(-4, 1), random.drawInteger(-4, 1)];
      return createGraphProblem(first, random.drawInteger(1, 4), random.drawInteger(1, 6));
    },
    (random) => {
      const direction = random.drawBoolean(0.75) ? -1 : 1;
      const first = [random.drawInteger(-5, 0), -direction * random.drawInteger(0, 5)];
      return createGraphProblem(first, random.drawInteger(2, 6), direction * random.drawInteger(1, 8));
    },
    (random) => {
      const [x1, x2] = random.drawDistinct(2, -8, 9);
      const [y1, y2] = random.drawDistinct(2, -8, 9);
      return Math.abs(x2 - x1) > 1 ? createPointsProblem([x1, y1], [x2, y2]) : null;
    },
    (random) => {
      const [x1, x2] = random.drawDistinct(2, -9, 4);
      const denominator = random.drawInteger(2, 3);
      const [y1, y2] = random.drawDistinct(2, -7, 7, [0]).map((numerator) => createFraction(numerator, denominator));
      if (Math.abs(x2 - x1) === 1) return null;
      return createPointsProblem([x1, y1], [x2, random.drawBoolean(HORIZONTAL_LINE_PROBABILITY) ? y1 : y2]);
    },
    (random) => {
      const [x1, run] = [random.drawSigned(1, 6), random.drawMember([2, 3, 4, 6])];
      const factor = random.drawMember([-3, -2, 3, 4, 5]);
      return createCoordinateProblem({ x1, x2: x1 + run, factor, k: random.drawSigned(2, 6) });
    },
  ],

  statements: {
    riseOverRun(random, isTrue) {
      const [rise, run] = random.drawDistinct(2, 2, 9);
      const slope = createFraction(rise, run);
      const candidate = isTrue ? slope : slope.inverse();
      return { values: { rise, run, candidate, slope }, claim: formatMath`${run} * ${candidate} = ${rise}` };
    },
    signFromPoints(random, isTrue) {
      const first = [random.drawInteger(-4, -1), random.drawInteger(-5, -1)];
      const second = [first[0] - random.drawInteger(1, 4), first[1] + (isTrue ? 1 : -1) * random.drawInteger(1, 4)];
      const computation = computeSlope(first, second, makeNoMistake).step.math;
      return {
        values: { first: formatPoint(...first), second: formatPoint(...second), computation },
        claim: `${formatSlopeFormula(arrangeSlopeFormula(first, second, makeNoMistake))} < 0`,
      };
    },
    zeroSlope(random, isTrue) {
      const [constant, ...others] = random.drawDistinct(3, -7, 7);
      const [first, second] = others.map((other) => (isTrue ? [other, constant] : [constant, other]));
      return {
        values: { first: formatPoint(...first), second: formatPoint(...second) },
        claim: `${first[1]} = ${second[1]}`,
      };
    },
    steepness(random, isTrue) {
      const [gentle, steep] = [random.drawInteger(1, 4), -random.drawInteger(5, 9)];
      const sign = random.drawSign();
      const [first, second] = (isTrue ? [steep, gentle] : [gentle, steep]).map((slope) => sign * slope);
      const comparison = `abs(${sign * steep}) > abs(${sign * gentle})`;
      return { values: { first, second, comparison }, claim: `abs(${first}) > abs(${second})` };
    },
    nextPoint(random, isTrue) {
      const slope = drawFractionalSlope(random);
      const [run, rise] = moveAlongLine([0, 0], slope);
      const [x, y] = [random.drawInteger(1, 5), random.drawInteger(1, 5)];
      const next = [x + run, y + rise];
      const candidate = isTrue ? next : [x + rise, y + run];
      return {
        values: {
          slope,
          run,
          rise,
          point: formatPoint(x, y),
          candidate: formatPoint(...candidate),
          next: formatPoint(...next),
        },
        claim: formatMath`${formatSlopeFormula(arrangeSlopeFormula([x, y], candidate, makeNoMistake))} = ${slope}`,
      };
    },
  },

  concepts: ['meaningOfSlope', 'negativeSlope', 'undefinedSlope', 'choiceOfPoints', 'unitsOfSlope'],
};
