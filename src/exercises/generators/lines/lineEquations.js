import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  drawFractionalSlope,
  formatMath,
  formatPoint,
  formatSlopeIntercept,
  formatStandardForm,
  getDenominator,
  getGcd,
  moveAlongLine,
} from '../../toolkit';
import { findLineThroughPoint, formatPointSlope } from './pointSlope';
import { computeSlope } from './slopeFormula';

const MAX_COORDINATE = 12;

function createCheckStep([x, y], slope) {
  const intercept = createFraction(slope).mul(-x).add(y);
  const math = formatMath`${slope}(${x}) + ${intercept} = ${y}`;
  return createFactStep('check', math, { x, y, point: formatPoint(x, y) }, { isAside: true });
}

function createSlopeProblem(point, slope) {
  function solve(makesMistake) {
    const { steps, answer } = findLineThroughPoint(point, slope, makesMistake);
    return { steps: [steps, createCheckStep(point, slope)], answer };
  }
  return { prompt: createPrompt('slopeAndPoint', [], { slope, point: formatPoint(...point) }), solve };
}

function findLineThroughPoints(point, otherPoint, makesMistake) {
  if (point.some((coordinate, index) => coordinate === otherPoint[index])) return null;
  const { step, slope } = computeSlope(point, otherPoint, makesMistake);
  const { steps, answer } = findLineThroughPoint(point, slope, makesMistake);
  return { steps: [step, steps, createCheckStep(otherPoint, slope)], answer };
}

function createTwoPointProblem(point, otherPoint) {
  if (otherPoint[0] === 0 || otherPoint.some((coordinate) => Math.abs(coordinate) > MAX_COORDINATE)) return null;
  return {
    prompt: createPrompt('twoPoints', [], { point: formatPoint(...point), otherPoint: formatPoint(...otherPoint) }),
    solve: (makesMistake) => findLineThroughPoints(point, otherPoint, makesMistake),
  };
}

/** The line passes through point and the x-intercept of the line [a, b, c]. a and b divide c. */
function createInterceptProblem(point, [a, b, c]) {
  if (getGcd(a, b) > 1 || point.includes(0) || a * point[0] + b * point[1] === c) return null;

  function solve(makesMistake) {
    const findsYIntercept = makesMistake('lines:shared.mistakes.zeroWrongVariable', { context: 'x' });
    const { substitution, variable, value, intercept } = findsYIntercept
      ? { substitution: formatMath`${a}(0) + ${b}y = ${c}`, variable: 'y', value: c / b, intercept: [0, c / b] }
      : { substitution: formatMath`${a}x + ${b}(0) = ${c}`, variable: 'x', value: c / a, intercept: [c / a, 0] };
    const line = findLineThroughPoints(point, intercept, makesMistake);
    if (!line) return null;
    const values = { variable, point: formatPoint(...intercept) };
    const steps = [
      createPremiseStep('setYToZero', substitution),
      createEquivalentStep('findIntercept', formatMath`${variable} = ${value}`, values),
      line.steps,
    ];
    return { steps, answer: line.answer };
  }

  const prompt = createPrompt('pointAndIntercept', formatStandardForm([a, b, c]), { point: formatPoint(...point) });
  return { prompt, solve };
}

const drawSignedPoint = (random) => [random.drawSigned(1, 6), random.drawSigned(1, 9)];

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createSlopeProblem([random.drawInteger(1, 5), random.drawInteger(1, 15)], random.drawInteger(2, 6)),
    (random) => createSlopeProblem([-random.drawInteger(1, 6), random.drawSigned(1, 9)], random.drawSigned(2, 6)),
    (random) => {
      const slope = createFraction(random.drawMember([-5, -4, -3, 3, 4, 5, 6, -6]), 2);
      const point = [getDenominator(slope) * random.drawSigned(1, 3), random.drawSigned(1, 9)];
      return createTwoPointProblem(point, moveAlongLine(point, slope, random.drawInteger(2, 3)));
    },
    (random) => {
      const point = [-random.drawInteger(1, 7), random.drawSigned(1, 7)];
      return createTwoPointProblem(point, moveAlongLine(point, drawFractionalSlope(random), random.drawInteger(1, 2)));
    },
    (random) => {
      const [a, b] = [random.drawInteger(2, 5), random.drawSigned(2, 5)];
      const xIntercept = b * random.drawSigned(1, 2);
      const slope = createFraction(random.drawMember([-6, -4, -3, -1, 1, 3, 4, 6]), 2);
      const point = moveAlongLine([xIntercept, 0], slope, -Math.sign(xIntercept) * random.drawInteger(1, 3));
      return createInterceptProblem(point, [a, b, a * xIntercept]);
    },
  ],

  statements: {
    pointSlopeSigns(random, isTrue) {
      const [x, y] = drawSignedPoint(random);
      const slope = random.drawSigned(2, 6);
      if (slope * x === y) return null;
      const line = formatPointSlope([x, y], slope);
      const candidate = isTrue ? [x, y] : [-x, -y];
      return {
        values: { line, candidate: formatPoint(...candidate), point: formatPoint(x, y) },
        claim: [`x = ${candidate[0]}`, `y = ${candidate[1]}`, line],
      };
    },
    interceptFromPoint(random, isTrue) {
      const [x, y] = [random.drawInteger(1, 4), random.drawInteger(1, 12)];
      const slope = random.drawInteger(2, 5);
      const intercept = y - slope * x;
      const candidate = formatSlopeIntercept(slope, isTrue ? intercept : y);
      const substitution = formatMath`${y} = ${slope}(${x}) + b`;
      return {
        values: { slope, point: formatPoint(x, y), candidate, substitution, intercept },
        claim: [`x = ${x}`, `y = ${y}`, candidate],
      };
    },
    distributeSlope(random, isTrue) {
      const [x, y] = drawSignedPoint(random);
      const slope = random.drawInteger(2, 5);
      const line = formatPointSlope([x, y], slope);
      const result = formatSlopeIntercept(slope, y - slope * x);
      const candidate = isTrue ? result : formatSlopeIntercept(slope, y - x);
      return { values: { line, candidate, result }, claim: `${line} <=> ${candidate}` };
    },
    horizontalLine(random, isTrue) {
      const [constant, ...others] = random.drawDistinct(3, -7, 7);
      const [variable, otherVariable] = random.shuffle(['x', 'y']);
      const [first, second] = others.map((other) =>
        variable === 'x' ? formatPoint(constant, other) : formatPoint(other, constant),
      );
      const candidate = `${isTrue ? variable : otherVariable} = ${constant}`;
      return {
        values: { first, second, candidate, variable, result: `${variable} = ${constant}` },
        claim: `(x, y) = ${first} or (x, y) = ${second} => ${candidate}`,
      };
    },
    bothPoints(random, isTrue) {
      const [slope, intercept] = [random.drawSigned(2, 4), random.drawSigned(1, 6)];
      const [x1, x2] = random.drawDistinct(2, 1, 4);
      const first = formatPoint(x1, slope * x1 + intercept);
      const second = formatPoint(x2, slope * x2 + (isTrue ? intercept : -intercept));
      const line = formatSlopeIntercept(slope, intercept);
      return { values: { line, first, second }, claim: `(x, y) = ${first} or (x, y) = ${second} => ${line}` };
    },
  },

  concepts: ['enoughInformation', 'choiceOfPoint', 'meaningOfSubscripts', 'verticalLine', 'howToCheck'],
};
