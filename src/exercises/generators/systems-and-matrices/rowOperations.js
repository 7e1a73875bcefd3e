import { createEquivalentStep, createFraction, createRange, formatMath, formatMatrix } from '../../toolkit';
import { createMatrix, getSharedKey, mapMatrix, multiplyMatrices } from './matrices';

// A move takes { rows, barIndex, pivotRow, pivotColumn } and returns null if it does not apply, or the next rows with
// the name and values of its sentence. rows holds Fractions; barIndex is the first column to the right of the bar.

export const formatRowName = (row) => `R_${row + 1}`;

export const formatRow = (entries) => formatMatrix([entries]);

export const replaceRow = (rows, index, entries) => rows.map((current, row) => (row === index ? entries : current));

/** Formats the operation that adds multiplier times sourceRow to targetRow. */
export function formatRowAddition(targetRow, multiplier, sourceRow) {
  const target = formatRowName(targetRow);
  return `${formatMath`${target} + ${multiplier}${formatRowName(sourceRow)}`} -> ${target}`;
}

export function formatAugmented(rows, barIndex = rows[0].length - 1) {
  if (barIndex === rows[0].length - 1) return `augmented(${formatMatrix(rows)})`;
  const blocks = [rows.map((entries) => entries.slice(0, barIndex)), rows.map((entries) => entries.slice(barIndex))];
  return `augmented(${blocks.map(formatMatrix).join(', ')})`;
}

/** Returns a lower triangular matrix with pivots on its diagonal times upper, so that elimination stays in integers. */
export function mixRows(upper, pivots, drawMultiplier) {
  const lower = createMatrix(pivots.length, pivots.length, (row, column) => {
    if (row === column) return pivots[row];
    return row > column ? drawMultiplier() : 0;
  });
  return multiplyMatrices(lower, upper);
}

/** Returns a makesMistake that is false from the second call with a name, so that one name causes one error. */
function limitToFirstCall(makesMistake) {
  const askedNames = new Set();
  return (name, values) => {
    if (askedNames.has(name)) return false;
    askedNames.add(name);
    return makesMistake(getSharedKey(name), values);
  };
}

function swapRows({ rows, pivotRow, pivotColumn }) {
  const findRow = (isPivot) => rows.findIndex((entries, row) => row >= pivotRow && isPivot(entries[pivotColumn]));
  const unitRow = findRow((entry) => entry.equals(1));
  const otherRow = unitRow === -1 ? findRow((entry) => !entry.equals(0)) : unitRow;
  if (otherRow === pivotRow) return null;
  return {
    rows: replaceRow(replaceRow(rows, pivotRow, rows[otherRow]), otherRow, rows[pivotRow]),
    name: 'swapRows',
    values: {
      operation: `${formatRowName(pivotRow)} <-> ${formatRowName(otherRow)}`,
      pivot: rows[otherRow][pivotColumn],
    },
  };
}

function scalePivotRow({ rows, barIndex, pivotRow, pivotColumn }, makesMistake) {
  const entries = rows[pivotRow];
  const pivot = entries[pivotColumn];
  if (pivot.equals(1)) return null;
  const rowName = formatRowName(pivotRow);
  const operation = `${formatMath`${pivot.inverse()}${rowName}`} -> ${rowName}`;
  const scaled = entries.map((entry) => entry.div(pivot));
  const values = { operation, newRow: formatRow(scaled) };
  const skipsRightBlock = makesMistake('scaleLeftOfBar', values);
  const dropsSign = pivot.lt(-1) && makesMistake('dropPivotSign', values);
  const newEntries = scaled.map((entry, column) => {
    if (skipsRightBlock && column >= barIndex) return entries[column];
    return dropsSign && column > pivotColumn ? entry.neg() : entry;
  });
  return { rows: replaceRow(rows, pivotRow, newEntries), name: 'scaleRow', values: { operation, pivot } };
}

/** Returns the entries of targetRow after the row addition that makes its entry in pivotColumn 0. */
function clearEntry({ rows, barIndex, pivotRow, pivotColumn }, targetRow, makesMistake) {
  const multiplier = rows[targetRow][pivotColumn].neg();
  const addMultiple = (factor) => rows[targetRow].map((entry, column) => entry.add(rows[pivotRow][column].mul(factor)));
  const correctEntries = addMultiple(multiplier);
  const values = { operation: formatRowAddition(targetRow, multiplier, pivotRow), newRow: formatRow(correctEntries) };
  const applyFactorFrom = (firstColumn, factor) => [
    ...correctEntries.slice(0, firstColumn),
    ...addMultiple(factor).slice(firstColumn),
  ];
  if (targetRow < pivotRow) {
    return makesMistake('flipOperationSign', values)
      ? applyFactorFrom(pivotColumn + 1, multiplier.neg())
      : correctEntries;
  }
  if (makesMistake('skipRightOfBar', values)) return applyFactorFrom(barIndex, 0);
  const omitsMultiplier = !multiplier.abs().equals(1) && makesMistake('omitMultiplier', values);
  return omitsMultiplier ? applyFactorFrom(pivotColumn + 1, Math.sign(Number(multiplier))) : correctEntries;
}

function clearColumn(state, side, makesMistake) {
  const { rows, pivotRow, pivotColumn } = state;
  const candidateRows = side === 'below' ? createRange(pivotRow + 1, rows.length - 1) : createRange(0, pivotRow - 1);
  const targetRows = candidateRows.filter((row) => !rows[row][pivotColumn].equals(0));
  if (targetRows.length === 0) return null;
  const [operation, secondOperation] = targetRows.map((row) =>
    formatRowAddition(row, rows[row][pivotColumn].neg(), pivotRow),
  );
  return {
    rows: rows.map((entries, row) => (targetRows.includes(row) ? clearEntry(state, row, makesMistake) : entries)),
    name: secondOperation ? 'clearTwoEntries' : 'clearEntry',
    values: { operation, secondOperation, column: pivotColumn + 1, context: side },
  };
}

/**
 * Applies Gauss-Jordan elimination to a matrix of at most 3 rows, with pivots only in the columns before barIndex.
 * Returns the steps and rows of the reduced form, those of the row-echelon form as echelon, and the pivot count as rank.
 */
export function reduceRows(matrix, barIndex, makesMistake) {
  const makesMistakeOnce = limitToFirstCall(makesMistake);
  let rows = mapMatrix(matrix, (entry) => createFraction(entry));
  const steps = [];
  const pivots = [];

  function applyMove(move) {
    if (!move) return;
    rows = move.rows;
    steps.push(createEquivalentStep(getSharedKey(move.name), formatAugmented(rows, barIndex), move.values));
  }

  for (const pivotColumn of createRange(0, barIndex - 1)) {
    const pivot = { barIndex, pivotRow: pivots.length, pivotColumn };
    if (rows.slice(pivot.pivotRow).every((entries) => entries[pivotColumn].equals(0))) continue;
    applyMove(swapRows({ ...pivot, rows }));
    applyMove(scalePivotRow({ ...pivot, rows }, makesMistakeOnce));
    applyMove(clearColumn({ ...pivot, rows }, 'below', makesMistakeOnce));
    pivots.push(pivot);
  }
  const echelon = { steps: [...steps], rows };
  pivots.reverse().forEach((pivot) => applyMove(clearColumn({ ...pivot, rows }, 'above', makesMistakeOnce)));
  return { steps, rows, echelon, rank: pivots.length };
}
