import { createEqualStep, createFactStep, createPrompt, formatMatrix, formatOperand, getSum } from '../../toolkit';
import {
  createMatrix,
  drawPositiveMatrix,
  drawSignedMatrix,
  formatDotProduct,
  formatEntries,
  formatSignedTerms,
  getColumn,
  mapMatrix,
  multiplyMatrices,
  scaleMatrix,
  transposeMatrix,
} from './matrices';

const addMatrices = (left, right, sign) => mapMatrix(left, (entry, row, column) => entry + sign * right[row][column]);

/** Returns the steps and answer of left + sign * right. */
function combineEntries(left, right, sign, makesMistake) {
  const [operator, context] = sign > 0 ? ['+', 'add'] : ['-', 'subtract'];
  const formatPair = (first, second) => `${first} ${operator} ${formatOperand(second)}`;
  const formatEvaluation = (first, second) => `${formatPair(first, second)} = ${first + sign * second}`;
  const isSquare = left.length === left[0].length;
  const partners = isSquare && makesMistake('pairRowWithColumn') ? transposeMatrix(right) : right;
  const work = mapMatrix(left, (entry, row, column) => formatPair(entry, partners[row][column]));

  const negativeIndex = right.flat().findIndex((entry) => entry < 0);
  const dropsSigns =
    negativeIndex !== -1 &&
    makesMistake('dropEntrySign', {
      evaluation: formatEvaluation(left.flat()[negativeIndex], right.flat()[negativeIndex]),
    });
  const operands = dropsSigns ? mapMatrix(partners, (entry) => Math.abs(entry)) : partners;
  let result = addMatrices(left, operands, sign);
  if (sign < 0 && makesMistake('reverseSubtraction')) result = addMatrices(operands, left, sign);
  if (makesMistake('combineFirstRowOnly', { context })) result = [result[0], ...left.slice(1)];
  if (makesMistake('useOppositeOperation', { context })) result = addMatrices(left, operands, -sign);
  const answer = formatMatrix(result);
  const steps = [
    createEqualStep('pairEntries', formatEntries(work), { context }),
    createEqualStep('evaluateEntries', answer),
  ];
  return { steps, answer };
}

function createSumProblem(left, right, sign) {
  return {
    prompt: createPrompt('compute', `${formatMatrix(left)} ${sign > 0 ? '+' : '-'} ${formatMatrix(right)}`),
    solve: (makesMistake) => combineEntries(left, right, sign, makesMistake),
  };
}

function drawCombinationProblem(random) {
  const matrices = [0, 1].map(() => drawSignedMatrix(random, { max: 6 }));
  const scalars = random.drawDistinct(2, 2, 5);
  const sign = random.drawMember([-1, -1, 1]);
  const joinTerms = (terms) => terms.join(sign > 0 ? ' + ' : ' - ');

  function solve(makesMistake) {
    const scalesFirstRowOnly = makesMistake('scaleFirstRowOnly');
    const addsScalar = makesMistake('addScalar');
    const [left, right] = matrices.map((matrix, index) =>
      mapMatrix(matrix, (entry, row) => {
        if (scalesFirstRowOnly && row > 0) return entry;
        return addsScalar ? scalars[index] + entry : scalars[index] * entry;
      }),
    );
    const { steps, answer } = combineEntries(left, right, sign, makesMistake);
    const values = { first: scalars[0], second: scalars[1] };
    return { steps: [createEqualStep('scale', joinTerms([left, right].map(formatMatrix)), values), steps], answer };
  }

  const terms = matrices.map((matrix, index) => `${scalars[index]}${formatMatrix(matrix)}`);
  return { prompt: createPrompt('compute', joinTerms(terms)), solve };
}

/** Returns, for each entry of the product, the two lists whose members are multiplied in pairs. */
function pairFactors(left, right, makesMistake) {
  const createPairs = (getPair) => createMatrix(left.length, right[0].length, getPair);
  if (left.length === left[0].length) {
    if (makesMistake('multiplyEntrywise'))
      return createPairs((row, column) => [[left[row][column]], [right[row][column]]]);
    if (makesMistake('swapFactors')) return createPairs((row, column) => [right[row], getColumn(left, column)]);
    if (makesMistake('multiplyRowByRow')) return createPairs((row, column) => [left[row], right[column]]);
  } else if (makesMistake('omitLastProduct')) {
    return createPairs((row, column) => [left[row].slice(0, -1), getColumn(right, column)]);
  }
  return createPairs((row, column) => [left[row], getColumn(right, column)]);
}

/** Three products per entry are too wide for a matrix on a phone, so each entry gets a line of its own. */
function createPairingSteps(pairs, products, innerSize) {
  const work = mapMatrix(pairs, (pair) => formatDotProduct(...pair));
  if (innerSize === 2) return createEqualStep('pairRowsWithColumns', formatEntries(work));
  return mapMatrix(work, (entry, row, column) =>
    createFactStep(
      'multiplyRowByColumn',
      `${entry} = ${formatSignedTerms(products[row][column])}`,
      { row: row + 1, column: column + 1 },
      { isAside: true },
    ),
  );
}

function createProductProblem(left, right) {
  function solve(makesMistake) {
    const pairs = pairFactors(left, right, makesMistake);
    const dropsSigns = makesMistake('dropProductSign');
    const products = mapMatrix(pairs, ([first, second]) =>
      first.map((entry, index) => (dropsSigns ? Math.abs(entry * second[index]) : entry * second[index])),
    );
    const sums = mapMatrix(products, (terms) => getSum(terms));
    const answer = formatMatrix(makesMistake('transposeProduct') ? transposeMatrix(sums) : sums);
    const steps = [
      createPairingSteps(pairs, products, right.length),
      createEqualStep(
        right.length === 2 ? 'multiplyPairs' : 'collectSums',
        formatEntries(mapMatrix(products, formatSignedTerms)),
      ),
      createEqualStep('addProducts', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('multiply', `${formatMatrix(left)}${formatMatrix(right)}`), solve };
}

function drawFactor(random, rowCount, columnCount) {
  return createMatrix(rowCount, columnCount, () => random.drawMember([-3, -2, -1, 0, 1, 1, 2, 2, 3, 4, 5]));
}

export default {
  variables: [],

  problems: [
    (random) => createSumProblem(drawPositiveMatrix(random), drawSignedMatrix(random), 1),
    (random) => createSumProblem(drawSignedMatrix(random), drawSignedMatrix(random), -1),
    drawCombinationProblem,
    (random) =>
      createProductProblem(
        createMatrix(2, 2, () => random.drawInteger(1, 5)),
        drawSignedMatrix(random, { max: 5 }),
      ),
    (random) => createProductProblem(drawFactor(random, 2, 3), drawFactor(random, 3, 2)),
  ],

  statements: {
    scalarMultiple(random, isTrue) {
      const [scalar, matrix] = [random.drawInteger(2, 5), drawPositiveMatrix(random)];
      const scaled = scaleMatrix(scalar, matrix);
      const candidate = isTrue ? scaled : [scaled[0], matrix[1]];
      return {
        math: `${scalar}${formatMatrix(matrix)} = ${formatMatrix(candidate)}`,
        values: { scalar, result: formatMatrix(scaled) },
      };
    },
    productEntry(random, isTrue) {
      const [left, right] = [drawPositiveMatrix(random), drawPositiveMatrix(random)];
      const entry = multiplyMatrices(left, right)[0][0];
      const candidate = isTrue ? entry : left[0][0] * right[0][0];
      const work = formatDotProduct(left[0], getColumn(right, 0));
      return {
        math: `${formatMatrix(left)}${formatMatrix(right)}`,
        values: { candidate, evaluation: `${work} = ${entry}` },
        claim: `${work} = ${candidate}`,
      };
    },
    productSize(random, isTrue) {
      const [rowCount, innerSize, columnCount] = random.drawDistinct(3, 2, 6);
      const [candidateRows, candidateColumns] = isTrue ? [rowCount, columnCount] : [columnCount, rowCount];
      return { values: { rowCount, innerSize, columnCount, candidateRows, candidateColumns }, claim: [] };
    },
    sumIsDefined(random, isTrue) {
      const [rowCount, columnCount] = random.drawDistinct(2, 2, 6);
      const [otherRows, otherColumns] = isTrue ? [rowCount, columnCount] : [columnCount, rowCount];
      return { values: { rowCount, columnCount, otherRows, otherColumns }, claim: [] };
    },
    identityMatrix(random, isTrue) {
      const matrix = formatMatrix(drawPositiveMatrix(random));
      const factor = isTrue ? '[[1, 0], [0, 1]]' : '[[1, 1], [1, 1]]';
      return { math: `${matrix}${factor} = ${matrix}` };
    },
  },

  concepts: ['productIsDefined', 'failingLaw', 'meaningOfEntry', 'equalMatrices', 'squareOfMatrix'],
};
