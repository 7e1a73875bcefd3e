import {
  createConclusionStep,
  createFactStep,
  createPrompt,
  formatMath,
  formatMatrix,
  formatPoint,
} from '../../toolkit';
import { areSmallRationals, createMatrix, drawSignedMatrix, getSharedKey, multiplyMatrices } from './matrices';
import {
  formatAugmented,
  formatRow,
  formatRowAddition,
  formatRowName,
  mixRows,
  reduceRows,
  replaceRow,
} from './rowOperations';

const MAX_DENOMINATOR = 5;
const MAX_ENTRY = 30;

const addMultiple = (target, multiplier, source) => target.map((entry, column) => entry + multiplier * source[column]);

/** The problem adds multiplier times the other row of a 2 by 3 matrix to targetRow. */
function createOperationProblem(rows, targetRow, multiplier) {
  const sourceRow = 1 - targetRow;
  const [target, source] = [rows[targetRow], rows[sourceRow]];
  const operation = formatRowAddition(targetRow, multiplier, sourceRow);
  const factor = Math.abs(multiplier);
  const [operator, context] = multiplier < 0 ? ['-', 'subtract'] : ['+', 'add'];
  const names = { target: formatRowName(targetRow), source: formatRowName(sourceRow) };
  const values = { operation, newRow: formatRow(addMultiple(target, multiplier, source)) };

  function solve(makesMistake) {
    const omitsMultiplier = makesMistake(getSharedKey('omitMultiplier'), values);
    const multiple = source.map((entry, column) => (omitsMultiplier && column > 0 ? entry : factor * entry));
    const sign = Math.sign(multiplier) * (makesMistake(getSharedKey('flipOperationSign'), values) ? -1 : 1);
    const newEntries = addMultiple(target, sign, multiple);
    if (makesMistake(getSharedKey('skipRightOfBar'), values)) newEntries[2] = target[2];
    const result = replaceRow(rows, makesMistake('overwriteSourceRow', names) ? sourceRow : targetRow, newEntries);
    const combination = `${formatRow(target)} ${operator} ${formatRow(multiple)} = ${formatRow(newEntries)}`;
    const steps = [
      createFactStep('multiplyRow', `${factor}${formatRow(source)} = ${formatRow(multiple)}`, { ...names, factor }),
      createFactStep('combineRows', combination, { ...names, context }),
      createConclusionStep('replaceRow', formatAugmented(result), names),
    ];
    return { steps, answer: formatMatrix(result) };
  }

  return { prompt: createPrompt('applyOperation', formatAugmented(rows), { operation }), solve };
}

function createReductionProblem(matrix) {
  if (matrix.flat().some((entry) => Math.abs(entry) > MAX_ENTRY)) return null;
  const barIndex = matrix[0].length - 1;

  function solve(makesMistake) {
    const reduction = reduceRows(matrix, barIndex, makesMistake);
    const { steps, rows } = makesMistake('stopAtEchelonForm') ? reduction.echelon : reduction;
    const hasUnreducedRow = rows.slice(reduction.rank).some((entries) => !entries[barIndex].equals(0));
    if (steps.length < 2 || hasUnreducedRow || !areSmallRationals(rows.flat(), MAX_DENOMINATOR)) return null;
    // A premise makes the cards show their sentences, which hold the row operations.
    return { steps: [{ ...steps[0], relation: 'premise' }, steps.slice(1)], answer: formatMatrix(rows) };
  }

  return { prompt: createPrompt('reduce', formatAugmented(matrix)), solve };
}

function drawOperationProblem(random, { targetRow, multiplier, drawEntry }) {
  const source = [1, drawEntry(), drawEntry()];
  const target = [-multiplier, drawEntry(), drawEntry()];
  return createOperationProblem(targetRow === 1 ? [source, target] : [target, source], targetRow, multiplier);
}

/** Draws an augmented matrix in row-echelon form whose system has one solution, in integers. */
function drawEchelonForm(random, size) {
  const upper = createMatrix(size, size, (row, column) =>
    row < column ? random.drawSigned(1, 3) : Number(row === column),
  );
  const constants = multiplyMatrices(upper, drawSignedMatrix(random, { rowCount: size, columnCount: 1, max: 5 }));
  return upper.map((entries, row) => [...entries, ...constants[row]]);
}

function drawScalingProblem(random) {
  const pivots = [random.drawInteger(2, 4), random.drawSigned(2, 4)];
  return createReductionProblem(mixRows(drawEchelonForm(random, 2), pivots, () => random.drawInteger(2, 5)));
}

function drawSwappingProblem(random) {
  const rows = mixRows(drawEchelonForm(random, 2), [1, random.drawSigned(2, 7)], () => random.drawSigned(2, 5));
  return createReductionProblem(rows.reverse());
}

function drawThreeRowProblem(random) {
  const lastPivot = random.drawBoolean(0.25) ? 0 : random.drawSigned(1, 3);
  const pivots = [1, random.drawMember([1, 1, -1, 2]), lastPivot];
  const drawMultiplier = () => random.drawMember([-2, -1, 2, 3]);
  return createReductionProblem(mixRows(drawEchelonForm(random, 3), pivots, drawMultiplier));
}

const drawRow = (random) => random.drawDistinct(3, 2, 9);

export default {
  variables: [],

  problems: [
    (random) =>
      drawOperationProblem(random, {
        targetRow: 1,
        multiplier: -random.drawInteger(2, 4),
        drawEntry: () => random.drawInteger(1, 9),
      }),
    (random) =>
      drawOperationProblem(random, {
        targetRow: random.drawInteger(0, 1),
        multiplier: random.drawSigned(2, 5),
        drawEntry: () => random.drawSigned(1, 7),
      }),
    drawScalingProblem,
    drawSwappingProblem,
    drawThreeRowProblem,
  ],

  statements: {
    wholeRow(random, isTrue) {
      const [source, target] = [drawRow(random), drawRow(random)];
      const correctEntries = addMultiple(target, -2, source);
      const candidate = formatRow(isTrue ? correctEntries : [...correctEntries.slice(0, 2), target[2]]);
      return {
        math: formatAugmented([source, target]),
        values: { candidate, lastEntry: `${target[2]} - 2(${source[2]}) = ${correctEntries[2]}` },
        claim: `${formatRow(target)} - 2${formatRow(source)} = ${candidate}`,
      };
    },
    clearingMultiplier(random, isTrue) {
      const entry = random.drawSigned(2, 6);
      const multiplier = isTrue ? -entry : entry;
      return {
        math: formatAugmented([
          [1, ...drawRow(random).slice(1)],
          [entry, ...drawRow(random).slice(1)],
        ]),
        values: {
          operation: formatRowAddition(1, multiplier, 0),
          result: formatMath`${entry} + ${multiplier} = ${entry + multiplier}`,
        },
        claim: formatMath`${entry} + ${multiplier} = 0`,
      };
    },
    readSolution(random, isTrue) {
      const [x, y] = random.drawDistinct(2, 1, 9);
      const pair = isTrue ? formatPoint(x, y) : formatPoint(-x, -y);
      return {
        math: formatAugmented([
          [1, 0, x],
          [0, 1, y],
        ]),
        values: { pair, x, y },
        claim: [`x = ${x}`, `y = ${y}`, `(x, y) = ${pair}`],
      };
    },
    reducedForm(random, isTrue) {
      const [entry, first, second] = drawRow(random);
      return {
        math: formatAugmented([
          [1, isTrue ? 0 : entry, first],
          [0, 1, second],
        ]),
        claim: [],
      };
    },
    contradictoryRow(random, isTrue) {
      const [entry, first, second] = drawRow(random);
      const constant = isTrue ? second : 0;
      return {
        math: formatAugmented([
          [1, entry, first],
          [0, 0, constant],
        ]),
        values: { constant },
        claim: `0 ≠ ${constant}`,
      };
    },
  },

  concepts: ['invalidOperation', 'invariant', 'meaningOfRow', 'missingVariable', 'uniqueReducedForm'],
};
