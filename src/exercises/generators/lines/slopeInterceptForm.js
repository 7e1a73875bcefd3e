import { solveForY } from '../../steps/slopeIntercept';
import {
  createConclusionStep,
  createEquivalenceStatement,
  createFactStep,
  createFraction,
  createPrompt,
  drawFractionalSlope,
  formatMath,
  formatPoint,
  formatSlopeIntercept,
  formatStandardForm,
  getGcd,
  isInteger,
  moveAlongLine,
} from '../../toolkit';
import { createLineGraph, createSlopeGraph, isOnGrid } from './lineGraph';
import { computeSlope } from './slopeFormula';

function writeLine(slope, intercept, makesMistake) {
  const constant = makesMistake('flipInterceptSign', { intercept }) ? -intercept : intercept;
  const answer = makesMistake('lines:shared.mistakes.swapSlopeAndIntercept')
    ? formatSlopeIntercept(constant, slope)
    : formatSlopeIntercept(slope, constant);
  return { step: createConclusionStep('lines:shared.steps.writeLine', answer), answer };
}

/** isInterceptPoint gives the intercept as the point (0, b). */
function createNumbersProblem({ slope, intercept, isInterceptPoint }) {
  function solve(makesMistake) {
    const writtenSlope = makesMistake('flipSlopeSign', { slope }) ? createFraction(slope).neg() : slope;
    const { step, answer } = writeLine(writtenSlope, intercept, makesMistake);
    return { steps: [createFactStep('nameNumbers', formatMath`m = ${slope}, b = ${intercept}`), step], answer };
  }
  const values = { slope, intercept: isInterceptPoint ? formatPoint(0, intercept) : intercept };
  return { prompt: createPrompt('fromNumbers', [], values), solve };
}

function createGraphProblem(slope, intercept) {
  const points = [[0, intercept], moveAlongLine([0, intercept], slope)];
  if (!isOnGrid(points[1])) return null;
  const xIntercept = createFraction(-intercept, slope);

  function solve(makesMistake) {
    const computation = computeSlope(...points, makesMistake);
    const usesXIntercept = isInteger(xIntercept) && makesMistake('useXIntercept', { xIntercept });
    const { step, answer } = writeLine(
      computation.slope,
      usesXIntercept ? Number(xIntercept) : intercept,
      makesMistake,
    );
    const reading = `(x_1, y_1) = ${formatPoint(...points[0])}, (x_2, y_2) = ${formatPoint(...points[1])}`;
    const steps = [
      createFactStep('readPoints', reading),
      { ...computation.step, figure: createSlopeGraph(points) },
      step,
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('fromGraph'), figure: createLineGraph(points), solve };
}

function createRewriteProblem(line) {
  if (getGcd(...line) > 1) return null;

  function solve(makesMistake) {
    const { steps, slope, intercept } = solveForY(line, makesMistake, { isDetailed: true });
    return { steps, answer: formatSlopeIntercept(slope, intercept) };
  }
  return { prompt: createPrompt('rewrite', formatStandardForm(line)), solve };
}

/** Returns the claim that the line y = expression has the slope candidate. */
function createSlopeClaim(expression, candidate) {
  return [`f(x) = ${expression}`, formatMath`f(1) - f(0) = ${candidate}`];
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const [slope, magnitude] = random.drawDistinct(2, 2, 9);
      return createNumbersProblem({ slope, intercept: random.drawSign() * magnitude });
    },
    (random) =>
      createNumbersProblem({
        slope: drawFractionalSlope(random),
        intercept: random.drawSigned(2, 9),
        isInterceptPoint: true,
      }),
    (random) => createGraphProblem(random.drawSigned(1, 4), random.drawSigned(1, 4)),
    (random) => createGraphProblem(drawFractionalSlope(random), random.drawSigned(1, 4)),
    (random) => {
      const b = random.drawSigned(2, 6);
      return createRewriteProblem([random.drawSigned(1, 9), b, b * random.drawSigned(1, 6)]);
    },
  ],

  statements: {
    constantFirst(random, isTrue) {
      const [slope, intercept] = random.drawDistinct(2, -9, 9, [-1, 0, 1]);
      const expression = formatMath`${intercept} + ${slope}x`;
      const candidate = isTrue ? slope : intercept;
      return {
        values: { line: `y = ${expression}`, candidate, slope },
        claim: createSlopeClaim(expression, candidate),
      };
    },
    interceptSign(random, isTrue) {
      const intercept = random.drawSigned(1, 9);
      const line = formatSlopeIntercept(random.drawSigned(2, 6), intercept);
      const y = isTrue ? intercept : -intercept;
      return { values: { line, candidate: formatPoint(0, y), intercept }, claim: ['x = 0', `y = ${y}`, line] };
    },
    isolateFirst(random, isTrue) {
      const [a, c] = [random.drawSigned(2, 7), random.drawInteger(1, 9)];
      const candidate = isTrue ? -a : a;
      const line = formatStandardForm([a, 1, c]);
      return {
        values: { line, candidate, result: formatSlopeIntercept(-a, c) },
        claim: `${line} <=> ${formatSlopeIntercept(candidate, c)}`,
      };
    },
    divideEveryTerm(random, isTrue) {
      const [coefficient, slope] = random.drawDistinct(2, 2, 5);
      const intercept = random.drawSigned(1, 5);
      const given = formatMath`${coefficient}y = ${coefficient * slope}x + ${coefficient * intercept}`;
      const line = formatSlopeIntercept(slope, intercept);
      const result = isTrue ? line : formatSlopeIntercept(slope, coefficient * intercept);
      return createEquivalenceStatement(given, result, { coefficient, line });
    },
    horizontalSlope(random, isTrue) {
      const intercept = random.drawSigned(2, 9);
      const candidate = isTrue ? 0 : intercept;
      return {
        values: { line: `y = ${intercept}`, candidate, intercept },
        claim: createSlopeClaim(intercept, candidate),
      };
    },
  },

  concepts: ['changeIntercept', 'changeSlope', 'startingValue', 'recognizeForm', 'zeroIntercept'],
};
