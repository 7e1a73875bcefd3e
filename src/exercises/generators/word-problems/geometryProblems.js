import { createGroup, createLinearTerms, createTerm, formatTerms } from '../../steps/terms';
import { createFraction } from '../../toolkit';
import {
  createModelStatement,
  createResultStatement,
  createVariableTerm,
  createWordProblem,
} from './createWordProblem';

const TRIANGLE_ANGLE_SUM = 180;
const FULL_TURN = 360;

// The least and the greatest plausible size of the shorter dimension, in the unit of each situation's text.
const SIZE_RANGES = {
  sail: [3, 6],
  garden: [4, 12],
  tile: [6, 14],
  yard: [5, 15],
  photo: [10, 25],
  court: [8, 16],
  room: [3, 7],
  poster: [20, 45],
  pool: [4, 12],
  field: [12, 30],
  banner: [20, 40],
  greenhouse: [4, 9],
};

function drawSituation(random, situations) {
  const situation = random.drawMember(situations);
  return { situation, size: random.drawInteger(...SIZE_RANGES[situation]) };
}

function drawTriangleHeight(random) {
  const { situation, size: base } = drawSituation(random, ['sail', 'garden', 'tile']);
  const area = base * random.drawInteger(2, 7);
  if (2 * area === base * base) return null;
  const [product, right] = [[createVariableTerm(base)], [createTerm(area)]];
  return createWordProblem({
    structure: 'triangleHeight',
    situation,
    values: { area, base },
    createModel: () => ({
      equation: [[createGroup(createFraction(1, 2), product)], right],
      flawedEquations: {
        omitHalf: [product, right],
        doubleProduct: [[createGroup(2, product)], right],
        addDimensions: [[createTerm(base), createVariableTerm()], right],
      },
    }),
  });
}

function drawKnownLength(random) {
  const { situation, size: width } = drawSituation(random, ['yard', 'photo', 'court']);
  const length = width + random.drawInteger(3, 14);
  const perimeter = 2 * (length + width);
  const [bothLengths, right] = [createGroup(2, [createTerm(length)]), [createTerm(perimeter)]];
  return createWordProblem({
    structure: 'knownLength',
    situation,
    values: { perimeter, length },
    createModel: () => ({
      equation: [[createVariableTerm(2), bothLengths], right],
      flawedEquations: {
        countTwoSides: [createLinearTerms(1, length), right],
        countOneLength: [createLinearTerms(2, length), right],
        countOneWidth: [[createVariableTerm(), bothLengths], right],
      },
    }),
  });
}

/** Returns the equations for a rectangle of width x and length factor * x + offset. */
function createRectangleEquations(factor, offset, perimeter) {
  const length = createLinearTerms(factor, offset);
  const right = [createTerm(perimeter)];
  return {
    equation: [[createVariableTerm(2), createGroup(2, length)], right],
    flawedEquations: {
      countTwoSides: [[createVariableTerm(), createGroup(1, length)], right],
      countOneLength: [[createVariableTerm(2), createGroup(1, length)], right],
      reverseComparison: [[createVariableTerm(2), createGroup(2, createLinearTerms(factor, -offset))], right],
    },
    textValues: { lengthExpression: formatTerms(length) },
  };
}

function drawLongerRectangle(random) {
  const { situation, size: width } = drawSituation(random, ['room', 'poster', 'pool']);
  const difference = random.drawExcluding(2, Math.min(width + 2, 20), [width]);
  const perimeter = 4 * width + 2 * difference;
  return createWordProblem({
    structure: 'longerRectangle',
    situation,
    values: { perimeter, difference },
    createModel: () => ({ ...createRectangleEquations(1, difference, perimeter), otherQuantity: [1, difference] }),
  });
}

function drawScaledRectangle(random) {
  const { situation, size: width } = drawSituation(random, ['field', 'banner', 'greenhouse']);
  const [factor, difference] = [random.drawInteger(3, 4), random.drawInteger(2, 7)];
  const perimeter = 2 * (width + factor * width - difference);
  return createWordProblem({
    structure: 'scaledRectangle',
    situation,
    values: { perimeter, factor, difference },
    createModel: () => ({
      ...createRectangleEquations(factor, -difference, perimeter),
      askedQuantity: [factor, -difference],
      otherQuantity: [factor, 0],
    }),
  });
}

/** The angles are x, factor * x and factor * x - difference. */
function drawTriangleAngles(random) {
  const factor = random.drawInteger(2, 4);
  const first = Math.floor(TRIANGLE_ANGLE_SUM / (2 * factor + 1)) + random.drawInteger(1, 10);
  const difference = (2 * factor + 1) * first - TRIANGLE_ANGLE_SUM;
  if (factor * first - difference < 20) return null;
  const createAngles = (thirdFactor, offset) => [
    createVariableTerm(),
    createVariableTerm(factor),
    createGroup(1, createLinearTerms(thirdFactor, offset)),
  ];
  const right = [createTerm(TRIANGLE_ANGLE_SUM)];
  return createWordProblem({
    structure: 'triangleAngles',
    situation: random.drawMember(['triangle', 'truss', 'park']),
    values: { factor, difference },
    createModel: () => ({
      equation: [createAngles(factor, -difference), right],
      flawedEquations: {
        useFullTurn: [createAngles(factor, -difference), [createTerm(FULL_TURN)]],
        compareWithFirst: [createAngles(1, -difference), right],
        addDifference: [createAngles(factor, difference), right],
      },
      askedQuantity: [factor, 0],
      otherQuantity: [factor, -difference],
    }),
  });
}

export default {
  variables: [],

  problems: [drawTriangleHeight, drawKnownLength, drawLongerRectangle, drawScaledRectangle, drawTriangleAngles],

  statements: {
    fourSides(random, isTrue) {
      const [width, length] = [random.drawInteger(3, 8), random.drawInteger(9, 15)];
      const definition = `x = ${length} + ${width} + ${length} + ${width}`;
      const result = { value: 2 * (length + width), flawedValue: length + width, definition };
      return createResultStatement(isTrue, result, { length, width });
    },
    triangleArea(random, isTrue) {
      const [base, height] = [2 * random.drawInteger(2, 7), random.drawInteger(3, 9)];
      const result = { value: (base * height) / 2, flawedValue: base * height, definition: `2x = ${base}(${height})` };
      return createResultStatement(isTrue, result, { base, height });
    },
    angleSum(random, isTrue) {
      const angle = 10 * random.drawInteger(2, 12);
      const formatModel = (sum) => `x + 2x + ${angle} = ${sum}`;
      return createModelStatement(isTrue, formatModel(TRIANGLE_ANGLE_SUM), formatModel(FULL_TURN), { angle });
    },
    bothLengths(random, isTrue) {
      const [difference, perimeter] = [random.drawInteger(2, 9), 2 * random.drawInteger(12, 30)];
      const [model, flawedModel] = [`4x + ${2 * difference} = ${perimeter}`, `4x + ${difference} = ${perimeter}`];
      return createModelStatement(isTrue, model, flawedModel, { difference, perimeter });
    },
    squareSide(random, isTrue) {
      const side = 2 * random.drawInteger(3, 6);
      const area = side ** 2;
      const result = { value: side, flawedValue: area / 4, definition: `x^2 = ${area}` };
      return createResultStatement(isTrue, result, { area });
    },
  },

  concepts: ['perimeterOrArea', 'reasonForHalf', 'negativeLength', 'areaUnit', 'rightTriangle'],
};
