import { add, areEqual, divide, getMagnitude, isZero, multiply, negate, ONE, subtract, ZERO } from './numbers';

// These functions take and return arrays of rows of scalars, and null where the result is undefined.

export const haveSameShape = (a, b) => a.length === b.length && a[0].length === b[0].length;
export const mapEntries = (rows, transform) => rows.map((row) => row.map((entry) => transform(entry)));
export const joinColumns = (a, b) => a.map((row, rowIndex) => [...row, ...b[rowIndex]]);

const isSquare = (rows) => rows.length === rows[0].length;
const createIdentity = (rows) => rows.map((row, rowIndex) => row.map((_, index) => (index === rowIndex ? ONE : ZERO)));

export function areMatricesEqual(a, b) {
  return (
    haveSameShape(a, b) && a.every((row, rowIndex) => row.every((entry, index) => areEqual(entry, b[rowIndex][index])))
  );
}

export function addMatrices(a, b) {
  return haveSameShape(a, b)
    ? a.map((row, rowIndex) => row.map((entry, index) => add(entry, b[rowIndex][index])))
    : null;
}

export function multiplyMatrices(a, b) {
  if (a[0].length !== b.length) return null;
  return a.map((row) =>
    b[0].map((_, columnIndex) =>
      row.reduce((sum, entry, index) => add(sum, multiply(entry, b[index][columnIndex])), ZERO),
    ),
  );
}

/** Expands along the first row. ring supplies the arithmetic, so the entries may also be polynomials. */
export function getDeterminant(rows, ring = { add, multiply, negate }) {
  if (!isSquare(rows)) return null;
  if (rows.length === 1) return rows[0][0];
  const terms = rows[0].map((entry, columnIndex) => {
    const minor = rows.slice(1).map((row) => row.filter((_, index) => index !== columnIndex));
    const term = ring.multiply(entry, getDeterminant(minor, ring));
    return columnIndex % 2 === 0 ? term : ring.negate(term);
  });
  return terms.reduce((sum, term) => ring.add(sum, term));
}

/** Returns the reduced row-echelon form of rows, and the column index of each pivot. */
export function reduceRows(inputRows) {
  let rows = inputRows;
  const pivotColumns = [];
  for (let columnIndex = 0; columnIndex < rows[0].length && pivotColumns.length < rows.length; columnIndex += 1) {
    const [largestRow, ...otherRows] = rows
      .slice(pivotColumns.length)
      .sort((a, b) => getMagnitude(b[columnIndex]) - getMagnitude(a[columnIndex]));
    if (isZero(largestRow[columnIndex])) continue;
    const pivotRow = largestRow.map((entry) => divide(entry, largestRow[columnIndex]));
    const eliminateColumn = (row) =>
      row.map((entry, index) => subtract(entry, multiply(row[columnIndex], pivotRow[index])));
    rows = [...rows.slice(0, pivotColumns.length).map(eliminateColumn), pivotRow, ...otherRows.map(eliminateColumn)];
    pivotColumns.push(columnIndex);
  }
  return { rows, pivotColumns };
}

export function haveSameRowSpace(a, b) {
  const getRank = (rows) => reduceRows(rows).pivotColumns.length;
  return a[0].length === b[0].length && getRank(a) === getRank(b) && getRank([...a, ...b]) === getRank(a);
}

function invertMatrix(rows) {
  if (isZero(getDeterminant(rows))) return null;
  return reduceRows(joinColumns(rows, createIdentity(rows))).rows.map((row) => row.slice(rows.length));
}

export function raiseMatrix(rows, exponent) {
  if (!rows || !isSquare(rows) || !Number.isInteger(exponent)) return null;
  if (exponent < 0) return raiseMatrix(invertMatrix(rows), -exponent);
  return exponent === 0 ? createIdentity(rows) : multiplyMatrices(rows, raiseMatrix(rows, exponent - 1));
}
