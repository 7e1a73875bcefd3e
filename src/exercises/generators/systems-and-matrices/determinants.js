import { formatSystem } from '../../steps/systems';
import {
  createConclusionStep,
  createEqualStep,
  createFactStep,
  createFraction,
  createPrompt,
  formatOperand,
  formatValue,
  getSum,
  isInteger,
} from '../../toolkit';
import {
  drawPositiveMatrix,
  drawSignedMatrix,
  formatDeterminant,
  formatDiagonalProducts,
  formatDotProduct,
  formatSignedTerms,
  getDeterminant,
  getMinor,
  getSharedKey,
  mapMatrix,
  scaleMatrix,
} from './matrices';

const VARIABLES = ['x', 'y'];
const MAX_CRAMER_DETERMINANT = 30;

const getDiagonalSum = ([[a, b], [c, d]]) => a * d + b * c;

function createSecondOrderProblem(matrix) {
  const [[a, b], [c, d]] = matrix;

  function arrangeEntries(makesMistake) {
    if (makesMistake(getSharedKey('reverseDiagonals')))
      return [
        [b, a],
        [d, c],
      ];
    return makesMistake('multiplyRows')
      ? [
          [a, c],
          [d, b],
        ]
      : matrix;
  }

  function solve(makesMistake) {
    const arranged = arrangeEntries(makesMistake);
    const [sign, operator] = makesMistake(getSharedKey('addDiagonals')) ? [1, '+'] : [-1, '-'];
    const [first, second] = [arranged[0][0] * arranged[1][1], arranged[0][1] * arranged[1][0]];
    const product = `${a}(${d}) = ${a * d}`;
    const firstProduct = (a < 0 || d < 0) && makesMistake('flipProductSign', { product }) ? -first : first;
    const evaluation = `${a * d} - ${formatOperand(b * c)} = ${getDeterminant(matrix)}`;
    const flipsSign = makesMistake('flipDifferenceSign', { evaluation });
    const answer = formatValue((flipsSign ? -1 : 1) * (firstProduct + sign * second));
    const steps = [
      createEqualStep('subtractDiagonals', formatDiagonalProducts(arranged, operator)),
      createEqualStep('multiply', `${firstProduct} ${operator} ${formatOperand(second)}`),
      createEqualStep('subtract', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('evaluate', formatDeterminant(matrix)), solve };
}

function createThirdOrderProblem(matrix) {
  const columns = [0, 1, 2].filter((column) => matrix[0][column] !== 0);
  const minors = columns.map((column) => getMinor(matrix, column));
  if (minors.some((minor) => getDeterminant(minor) === 0)) return null;

  function solve(makesMistake) {
    const keepsSigns = makesMistake('keepCofactorSigns');
    const coefficients = columns.map((column) => (column === 1 && !keepsSigns ? -1 : 1) * matrix[0][column]);
    const addsDiagonals = makesMistake(getSharedKey('addDiagonals'));
    const minorSign = makesMistake(getSharedKey('reverseDiagonals')) ? -1 : 1;
    const minorValues = minors.map(
      (minor) => minorSign * (addsDiagonals ? getDiagonalSum(minor) : getDeterminant(minor)),
    );
    const products = coefficients.map((coefficient, index) => coefficient * minorValues[index]);
    const index = products.findIndex((value, termIndex) => value !== 0 && coefficients[termIndex] < 0);
    if (index !== -1) {
      const product = `${coefficients[index]}(${minorValues[index]}) = ${products[index]}`;
      if (makesMistake('flipProductSign', { product })) products[index] *= -1;
    }
    const answer = formatValue(getSum(products));
    const expansion = formatSignedTerms(
      minors.map((minor, termIndex) => `${coefficients[termIndex]}${formatDeterminant(minor)}`),
    );
    const minorWork = minors.map((minor) => `${formatDiagonalProducts(minor)} = ${getDeterminant(minor)}`);
    const steps = [
      createEqualStep('expand', expansion, { context: columns.length < 3 ? 'zero' : undefined }),
      createFactStep('evaluateMinors', minorWork.join(', '), {}, { isAside: true }),
      createEqualStep('substituteMinors', formatDotProduct(coefficients, minorValues)),
      createEqualStep('multiply', formatSignedTerms(products)),
      createEqualStep('add', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('evaluate', formatDeterminant(matrix)), solve };
}

function drawCramerProblem(random) {
  const coefficients = drawSignedMatrix(random, { max: 6 });
  coefficients[0][0] = Math.abs(coefficients[0][0]);
  const constants = [random.drawSigned(1, 9), random.drawSigned(1, 9)];
  const index = random.drawInteger(0, 1);
  const variable = VARIABLES[index];
  const numeratorName = `D_${variable}`;
  const replaceColumn = (replacedColumn) =>
    mapMatrix(coefficients, (entry, row, column) => (column === replacedColumn ? constants[row] : entry));
  const magnitude = Math.abs(getDeterminant(coefficients));
  if (magnitude < 2 || magnitude > MAX_CRAMER_DETERMINANT || getDeterminant(replaceColumn(index)) === 0) return null;
  const formatBoth = ([first, second]) => `D = ${first}, ${numeratorName} = ${second}`;
  const values = { variable, numeratorName };

  function solve(makesMistake) {
    const matrices = [coefficients, replaceColumn(makesMistake('replaceOtherColumn', values) ? 1 - index : index)];
    const addsDiagonals = makesMistake(getSharedKey('addDiagonals'));
    const [denominator, numerator] = matrices.map(addsDiagonals ? getDiagonalSum : getDeterminant);
    if (denominator === 0) return null;
    const [dividend, divisor] = makesMistake('invertQuotient', values)
      ? [denominator, numerator]
      : [numerator, denominator];
    if (divisor === 0) return null;
    const quotient = createFraction(dividend, divisor);
    const division = `${dividend}/${formatOperand(divisor)}`;
    const flipsSign = (dividend < 0 || divisor < 0) && makesMistake('flipQuotientSign', { quotient });
    const answer = formatValue(flipsSign ? quotient.neg() : quotient);
    const steps = [
      createFactStep('writeDeterminants', formatBoth(matrices.map(formatDeterminant)), values),
      createFactStep(
        'subtractBothDiagonals',
        formatBoth(matrices.map((matrix) => formatDiagonalProducts(matrix, addsDiagonals ? '+' : '-'))),
      ),
      createFactStep('evaluateBoth', formatBoth([denominator, numerator])),
      createFactStep('divide', `${variable} = ${division}`, values),
      createConclusionStep('simplifyQuotient', `${variable} = ${answer}`, {
        context: isInteger(quotient) ? 'integer' : undefined,
      }),
    ];
    return { steps, answer };
  }

  const system = formatSystem(coefficients.map((entries, row) => [...entries, constants[row]]));
  return { prompt: createPrompt('cramer', system, { variable }), answerPrefix: variable, solve };
}

/** Draws a 3 by 3 matrix with a 0 in zeroRow and small entries elsewhere. */
function drawThirdOrderMatrix(random, zeroRow, max) {
  const matrix = drawSignedMatrix(random, { rowCount: 3, columnCount: 3, max });
  matrix[zeroRow][random.drawMember([0, 2])] = 0;
  return matrix;
}

export default {
  variables: [],

  problems: [
    (random) => createSecondOrderProblem(drawPositiveMatrix(random)),
    (random) => createSecondOrderProblem(drawSignedMatrix(random, { min: 2 })),
    drawCramerProblem,
    (random) => createThirdOrderProblem(drawThirdOrderMatrix(random, 0, 4)),
    (random) => createThirdOrderProblem(drawThirdOrderMatrix(random, random.drawInteger(1, 2), 5)),
  ],

  statements: {
    diagonalProducts(random, isTrue) {
      const matrix = drawPositiveMatrix(random);
      const determinant = getDeterminant(matrix);
      return {
        math: `${formatDeterminant(matrix)} = ${isTrue ? determinant : getDiagonalSum(matrix)}`,
        values: { evaluation: `${formatDiagonalProducts(matrix)} = ${determinant}` },
      };
    },
    swappedRows(random, isTrue) {
      const matrix = drawPositiveMatrix(random);
      const determinant = getDeterminant(matrix);
      if (determinant === 0) return null;
      const candidate = isTrue ? -determinant : determinant;
      return {
        values: { determinant, candidate, result: -determinant },
        claim: `${formatDeterminant([matrix[1], matrix[0]])} = ${candidate}`,
      };
    },
    scaledMatrix(random, isTrue) {
      const [scalar, determinant] = random.drawDistinct(2, 2, 6);
      const result = scalar ** 2 * determinant;
      const candidate = isTrue ? result : scalar * determinant;
      return {
        values: { scalar, determinant, candidate, result },
        claim: `${formatDeterminant(
          scaleMatrix(scalar, [
            [determinant, 1],
            [0, 1],
          ]),
        )} = ${candidate}`,
      };
    },
    triangularMatrix(random, isTrue) {
      const diagonal = random.drawDistinct(3, 2, 6);
      const upperEntries = random.drawDistinct(3, 1, 9);
      const matrix = [
        [diagonal[0], upperEntries[0], upperEntries[1]],
        [0, diagonal[1], upperEntries[2]],
        [0, 0, diagonal[2]],
      ];
      const determinant = getDeterminant(matrix);
      return {
        math: `${formatDeterminant(matrix)} = ${isTrue ? determinant : getSum(diagonal)}`,
        values: { evaluation: `${diagonal.join(' * ')} = ${determinant}` },
      };
    },
    cramerQuotient(random, isTrue) {
      const [denominator, numerator] = random.drawDistinct(2, 2, 12);
      const quotient = createFraction(numerator, denominator);
      const candidate = formatValue(isTrue ? quotient : quotient.inverse());
      return {
        values: { denominator, numerator, candidate, quotient },
        claim: `${denominator}(${candidate}) = ${numerator}`,
      };
    },
  },

  concepts: ['whichMatrices', 'zeroDeterminant', 'meaningOfMinor', 'choiceOfRow', 'equalRows'],
};
