import {
  createConclusionStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatMatrix,
  formatOperand,
  formatValue,
} from '../../toolkit';
import {
  areSmallRationals,
  createIdentity,
  createMatrix,
  drawPositiveMatrix,
  drawSignedMatrix,
  formatDiagonalProducts,
  formatDotProduct,
  formatEntries,
  getColumn,
  getDeterminant,
  getSharedKey,
  mapMatrix,
  multiplyMatrices,
  scaleMatrix,
  transposeMatrix,
} from './matrices';
import { formatAugmented, mixRows, reduceRows } from './rowOperations';

const INVERSE = 'A^(-1)';
const MAX_CONSTANT = 20;
const MAX_THIRD_ORDER_ENTRY = 12;

const getAdjugate = ([[a, b], [c, d]]) => [
  [d, -b],
  [-c, a],
];

const isOwnInverse = (matrix) =>
  formatMatrix(multiplyMatrices(matrix, matrix)) === formatMatrix(createIdentity(matrix.length));

const formatReciprocal = (determinant) => `(1/${formatOperand(determinant)})`;

function arrangeEntries(matrix, makesMistake) {
  const [[a, b], [c, d]] = matrix;
  if (makesMistake('swapOtherDiagonal'))
    return [
      [-a, c],
      [b, -d],
    ];
  if (makesMistake('omitSwap'))
    return [
      [a, -b],
      [-c, d],
    ];
  return makesMistake('omitSignChange')
    ? [
        [d, b],
        [c, a],
      ]
    : getAdjugate(matrix);
}

/** Returns the steps that write the inverse of a 2 by 2 matrix as adjugate divided by determinant. */
function applyInverseFormula(matrix, makesMistake) {
  const reverses = makesMistake(getSharedKey('reverseDiagonals'));
  const arranged = reverses ? matrix.map((entries) => [...entries].reverse()) : matrix;
  const determinant = getDeterminant(arranged);
  const adjugate = arrangeEntries(matrix, makesMistake);
  const steps = [
    createFactStep('findDeterminant', `det(A) = ${formatDiagonalProducts(arranged)} = ${determinant}`),
    createFactStep('applyFormula', `${INVERSE} = ${formatReciprocal(determinant)}${formatMatrix(adjugate)}`),
  ];
  return { steps, determinant, adjugate };
}

/** Returns the last step and the answer, which is matrix divided by determinant and is called name. */
function divideByDeterminant({ name, matrix, determinant }, makesMistake) {
  const omitsDivision = determinant !== 1 && makesMistake('omitDivision', { determinant });
  const answer = formatMatrix(omitsDivision ? matrix : scaleMatrix(createFraction(1, determinant), matrix));
  return {
    step: createConclusionStep('divideEntries', `${name} = ${answer}`, {
      context: determinant === 1 ? 'unit' : undefined,
    }),
    answer,
  };
}

const createInversionPrompt = (matrix) => createPrompt('invert', `A = ${formatMatrix(matrix)}`);

function createSecondOrderProblem(matrix) {
  if (isOwnInverse(matrix)) return null;

  function solve(makesMistake) {
    const { steps, determinant, adjugate } = applyInverseFormula(matrix, makesMistake);
    if (makesMistake('invertEntries')) {
      const answer = formatMatrix(mapMatrix(matrix, (entry) => createFraction(1, entry)));
      return { steps: [steps[0], createConclusionStep('applyFormula', `${INVERSE} = ${answer}`)], answer };
    }
    const { step, answer } = divideByDeterminant({ name: INVERSE, matrix: adjugate, determinant }, makesMistake);
    return { steps: [steps, step], answer };
  }

  return { prompt: createInversionPrompt(matrix), answerPrefix: INVERSE, solve };
}

/** The problem is AX = B, where A is matrix and X is solution. */
function createEquationProblem(matrix, solution) {
  const constants = multiplyMatrices(matrix, solution);
  if (constants.flat().some((entry) => entry === 0 || Math.abs(entry) > MAX_CONSTANT)) return null;

  function solve(makesMistake) {
    const { steps, determinant, adjugate } = applyInverseFormula(matrix, makesMistake);
    const factor = makesMistake('multiplyColumns') ? transposeMatrix(adjugate) : adjugate;
    const work = factor.map((entries) => [formatDotProduct(entries, getColumn(constants, 0))]);
    const product = multiplyMatrices(factor, constants);
    if (!areSmallRationals(product.flat(), 1)) return null;
    const { step, answer } = divideByDeterminant({ name: 'X', matrix: product, determinant }, makesMistake);
    const prefix = `X = ${formatReciprocal(determinant)}`;
    const productSteps = [
      createFactStep('multiplyByInverse', `${prefix}${formatEntries(work)}`),
      createFactStep('evaluateProduct', `${prefix}${formatMatrix(product)}`),
    ];
    return { steps: [steps, productSteps, step], answer };
  }

  const definitions = `A = ${formatMatrix(matrix)}, B = ${formatMatrix(constants)}`;
  return { prompt: createPrompt('solveEquation', definitions), answerPrefix: 'X', solve };
}

function drawThirdOrderProblem(random) {
  const drawMultiplier = () => random.drawMember([-2, -1, 0, 0, 1, 2, 3]);
  const upper = createMatrix(3, 3, (row, column) => (row < column ? drawMultiplier() : Number(row === column)));
  const matrix = mixRows(upper, [1, 1, random.drawSign()], drawMultiplier);
  if (isOwnInverse(matrix)) return null;
  const identity = createIdentity(3);
  const augmented = matrix.map((entries, row) => [...entries, ...identity[row]]);

  function solve(makesMistake) {
    const { steps, rows, rank, echelon } = reduceRows(augmented, 3, makesMistake);
    const getRightBlock = (augmentedRows) => augmentedRows.map((entries) => entries.slice(3));
    const hasLargeEntry = rows.flat().some((entry) => entry.abs().gt(MAX_THIRD_ORDER_ENTRY));
    if (rank < 3 || steps.length < 3 || hasLargeEntry || !areSmallRationals(rows.flat(), 1)) return null;
    const result = makesMistake('stopBeforeIdentity') ? echelon : { steps, rows };
    const answer = formatMatrix(getRightBlock(result.rows));
    const firstStep = createPremiseStep('appendIdentity', formatAugmented(augmented, 3));
    return { steps: [firstStep, result.steps, createConclusionStep('readInverse', `${INVERSE} = ${answer}`)], answer };
  }

  return { prompt: createInversionPrompt(matrix), answerPrefix: INVERSE, solve };
}

/** Calls drawMatrix until it returns a matrix whose determinant is one of determinants. */
function drawWithDeterminant(determinants, drawMatrix) {
  let matrix = drawMatrix();
  while (!determinants.includes(getDeterminant(matrix))) matrix = drawMatrix();
  return matrix;
}

const drawUnimodular = (random) => drawWithDeterminant([1], () => drawPositiveMatrix(random));
const drawSignedInvertible = (random, determinants) =>
  drawWithDeterminant(determinants, () => drawSignedMatrix(random, { max: 6 }));
const drawSolution = (random) => drawSignedMatrix(random, { columnCount: 1, max: 5 });

export default {
  variables: [],

  problems: [
    (random) => createSecondOrderProblem(drawUnimodular(random)),
    (random) => createSecondOrderProblem(drawSignedInvertible(random, [-4, -3, -2, -1, 2, 3, 4, 5])),
    (random) =>
      createEquationProblem(
        drawWithDeterminant([1, 2, 3], () => drawPositiveMatrix(random)),
        drawSolution(random),
      ),
    (random) =>
      createEquationProblem(drawSignedInvertible(random, [-7, -5, -4, -3, -2, 4, 5, 6]), drawSolution(random)),
    drawThirdOrderProblem,
  ],

  statements: {
    inverseFormula(random, isTrue) {
      const matrix = drawUnimodular(random);
      const [[a, b], [c, d]] = matrix;
      if (a === d) return null;
      const lines = [
        `A = ${formatMatrix(matrix)}`,
        `${INVERSE} = ${formatMatrix(
          isTrue
            ? getAdjugate(matrix)
            : [
                [a, -b],
                [-c, d],
              ],
        )}`,
      ];
      return { math: lines.join(', '), values: { inverse: formatMatrix(getAdjugate(matrix)) }, claim: lines };
    },
    hasInverse(random, isTrue) {
      const [a, b, scalar] = random.drawDistinct(3, 2, 6);
      const matrix = [
        [a, b],
        [scalar * a, scalar * b + (isTrue ? random.drawSigned(1, 2) : 0)],
      ];
      return {
        math: formatMatrix(matrix),
        values: { evaluation: `${formatDiagonalProducts(matrix)} = ${getDeterminant(matrix)}` },
        claim: `det(${formatMatrix(matrix)}) ≠ 0`,
      };
    },
    diagonalInverse(random, isTrue) {
      const [a, d] = random.drawDistinct(2, 2, 9);
      const diagonal = isTrue ? [createFraction(1, a), createFraction(1, d)] : [-a, -d];
      const lines = [
        `A = ${formatMatrix([
          [a, 0],
          [0, d],
        ])}`,
        `${INVERSE} = ${formatMatrix([
          [diagonal[0], 0],
          [0, diagonal[1]],
        ])}`,
      ];
      return { math: lines.join(', '), values: { a, d }, claim: lines };
    },
    inverseDeterminant(random, isTrue) {
      const determinant = random.drawSigned(2, 9);
      const reciprocal = createFraction(1, determinant);
      const candidate = formatValue(isTrue ? reciprocal : -determinant);
      return {
        values: { determinant, reciprocal, candidate },
        claim: [
          `A = ${formatMatrix([
            [determinant, 1],
            [0, 1],
          ])}`,
          `det(${INVERSE}) = ${candidate}`,
        ],
      };
    },
    factorOrder(random, isTrue) {
      const candidate = isTrue ? `${INVERSE}B` : `B${INVERSE}`;
      return { values: { size: random.drawInteger(2, 5), candidate }, claim: [] };
    },
  },

  concepts: ['definition', 'singularMatrix', 'failedReduction', 'inverseOfInverse', 'solutionCount'],
};
