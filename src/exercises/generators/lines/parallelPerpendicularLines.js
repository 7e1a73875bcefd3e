import { solveForY } from '../../steps/slopeIntercept';
import {
  createConclusionStep,
  createFactStep,
  createFraction,
  createPrompt,
  drawFractionalSlope,
  formatMath,
  formatOperand,
  formatPoint,
  formatSlopeIntercept,
  formatStandardForm,
  getDenominator,
  getStandardForm,
} from '../../toolkit';
import { findLineThroughPoint } from './pointSlope';

// A given line is { math, slope, intercept, readSlope }. readSlope(makesMistake) returns the steps and the slope read.

const getPerpendicularSlope = (slope) => slope.inverse().neg();

function createReading(slope, earlierSteps = []) {
  return { steps: [earlierSteps, createFactStep('readSlope', formatMath`m_1 = ${slope}`)], slope };
}

function createSlopeInterceptLine(slope, intercept) {
  return { math: formatSlopeIntercept(slope, intercept), slope, intercept, readSlope: () => createReading(slope) };
}

function createStandardLine(slope, intercept) {
  const line = getStandardForm([0, intercept], slope);
  const math = formatStandardForm(line);

  function readSlope(makesMistake) {
    if (makesMistake('readStandardCoefficient', { line: math })) return createReading(createFraction(line[0]));
    const solved = solveForY(line, makesMistake);
    return createReading(solved.slope, solved.steps);
  }
  return { math, slope, intercept, readSlope };
}

function chooseParallelSlope(given, makesMistake) {
  if (makesMistake('usePerpendicularSlope', { given })) return getPerpendicularSlope(given);
  return makesMistake('negateParallelSlope', { given }) ? given.neg() : given;
}

function choosePerpendicularSlope(given, makesMistake) {
  const values = { given, slope: getPerpendicularSlope(given) };
  if (makesMistake('negateOnly', values)) return given.neg();
  if (makesMistake('invertOnly', values)) return given.inverse();
  return makesMistake('useParallelSlope', values) ? given : values.slope;
}

const PARALLEL = { name: 'parallel', stepName: 'keepSlope', chooseSlope: chooseParallelSlope };
const PERPENDICULAR = {
  name: 'perpendicular',
  stepName: 'takeNegativeReciprocal',
  chooseSlope: choosePerpendicularSlope,
};

function writeLineThroughIntercept({ point, slope, givenLine }, makesMistake) {
  const values = { point: formatPoint(...point) };
  const intercept = makesMistake('keepIntercept', values) ? givenLine.intercept : point[1];
  const answer = makesMistake('lines:shared.mistakes.swapSlopeAndIntercept')
    ? formatSlopeIntercept(intercept, slope)
    : formatSlopeIntercept(slope, intercept);
  return { steps: [createConclusionStep('useIntercept', answer, values)], answer };
}

function createProblem(relation, givenLine, point) {
  const [x, y] = point;
  if (givenLine.slope.mul(x).add(givenLine.intercept).equals(y)) return null;

  function solve(makesMistake) {
    const reading = givenLine.readSlope(makesMistake);
    const slope = relation.chooseSlope(reading.slope, makesMistake);
    const { steps, answer } =
      x === 0
        ? writeLineThroughIntercept({ point, slope, givenLine }, makesMistake)
        : findLineThroughPoint(point, slope, makesMistake);
    return { steps: [reading.steps, createFactStep(relation.stepName, formatMath`m = ${slope}`), steps], answer };
  }
  return { prompt: createPrompt(relation.name, givenLine.math, { point: formatPoint(...point) }), solve };
}

/** Draws a point off both axes through which the line with slope has an integer y-intercept. */
function drawPoint(random, slope) {
  const denominator = getDenominator(slope);
  return [denominator * random.drawSigned(1, denominator === 1 ? 5 : 2), random.drawSigned(1, 8)];
}

function drawPerpendicularProblem(random, givenLine) {
  return createProblem(PERPENDICULAR, givenLine, drawPoint(random, getPerpendicularSlope(givenLine.slope)));
}

const drawIntegerSlope = (random) => createFraction(random.drawSigned(2, 5));

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const givenLine = createSlopeInterceptLine(createFraction(random.drawInteger(2, 9)), random.drawSigned(1, 9));
      return createProblem(PARALLEL, givenLine, [0, random.drawSigned(1, 9)]);
    },
    (random) => {
      const slope = drawIntegerSlope(random);
      return createProblem(
        PARALLEL,
        createSlopeInterceptLine(slope, random.drawSigned(1, 9)),
        drawPoint(random, slope),
      );
    },
    (random) =>
      drawPerpendicularProblem(random, createSlopeInterceptLine(drawIntegerSlope(random), random.drawSigned(1, 9))),
    (random) => {
      const slope = drawFractionalSlope(random);
      const intercept = random.drawSigned(1, 5);
      return random.drawBoolean()
        ? drawPerpendicularProblem(random, createSlopeInterceptLine(slope, intercept))
        : createProblem(PARALLEL, createStandardLine(slope, intercept), drawPoint(random, slope));
    },
    (random) =>
      drawPerpendicularProblem(random, createStandardLine(drawFractionalSlope(random), random.drawSigned(1, 5))),
  ],

  statements: {
    equalSlopes(random, isTrue) {
      const [slope, intercept, other] = random.drawDistinct(3, -7, 7, [0]);
      const first = formatSlopeIntercept(slope, intercept);
      const [secondSlope, secondIntercept] = isTrue ? [slope, other] : [other, intercept];
      const second = formatSlopeIntercept(secondSlope, secondIntercept);
      return { values: { first, second }, claim: `${first} and ${second} <=> 0 = 1` };
    },
    oppositeSlopes(random, isTrue) {
      const first = drawFractionalSlope(random);
      const second = isTrue ? getPerpendicularSlope(first) : first.neg();
      const factors = formatMath`${formatOperand(first)} * ${formatOperand(second)}`;
      return {
        values: { first, second, product: formatMath`${factors} = ${first.mul(second)}` },
        claim: `${factors} = -1`,
      };
    },
    reciprocalSlopes(random, isTrue) {
      const given = drawFractionalSlope(random);
      const slope = getPerpendicularSlope(given);
      const candidate = isTrue ? slope : given.inverse();
      return {
        values: { line: formatSlopeIntercept(given, random.drawSigned(1, 9)), given, slope, candidate },
        claim: formatMath`(${given})(${candidate}) = -1`,
      };
    },
    standardForm(random, isTrue) {
      const [slope, intercept] = [drawFractionalSlope(random), random.drawSigned(1, 4)];
      const { math } = createStandardLine(slope, intercept);
      const candidate = isTrue ? slope : slope.neg();
      return {
        values: { line: math, candidate, result: formatSlopeIntercept(slope, intercept) },
        claim: `${math} <=> ${formatSlopeIntercept(candidate, intercept)}`,
      };
    },
    horizontalAndVertical(random, isTrue) {
      const height = drawIntegerSlope(random);
      const second = formatMath`${isTrue ? 'x' : 'y'} = ${getPerpendicularSlope(height)}`;
      return { values: { first: formatMath`y = ${height}`, second }, claim: [] };
    },
  },

  concepts: ['whyParallel', 'perpendicularDirection', 'productException', 'roleOfPoint', 'commonPerpendicular'],
};
