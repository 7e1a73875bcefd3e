import { createFraction, createRange, formatMatrix, formatOperand, getDenominator, getSum } from '../../toolkit';

// A matrix is an array of rows.

const MAX_MAGNITUDE = 80;

export const getSharedKey = (name) => `systems-and-matrices:shared.${name}`;

export function createMatrix(rowCount, columnCount, getEntry) {
  return createRange(0, rowCount - 1).map((row) =>
    createRange(0, columnCount - 1).map((column) => getEntry(row, column)),
  );
}

export function mapMatrix(matrix, transform) {
  return matrix.map((entries, row) => entries.map((entry, column) => transform(entry, row, column)));
}

export const createIdentity = (size) => createMatrix(size, size, (row, column) => (row === column ? 1 : 0));

export const getColumn = (matrix, column) => matrix.map((entries) => entries[column]);

export const transposeMatrix = (matrix) => matrix[0].map((_, column) => getColumn(matrix, column));

export const scaleMatrix = (scalar, matrix) => mapMatrix(matrix, (entry) => createFraction(entry).mul(scalar));

export const getDotProduct = (first, second) => getSum(first.map((entry, index) => entry * second[index]));

export function multiplyMatrices(left, right) {
  return createMatrix(left.length, right[0].length, (row, column) =>
    getDotProduct(left[row], getColumn(right, column)),
  );
}

/** Returns matrix without its first row and without column. */
export function getMinor(matrix, column) {
  return matrix.slice(1).map((entries) => entries.filter((_, index) => index !== column));
}

export function getDeterminant(matrix) {
  if (matrix.length === 1) return matrix[0][0];
  return getSum(matrix[0].map((entry, column) => (-1) ** column * entry * getDeterminant(getMinor(matrix, column))));
}

/** Draws a matrix of integers of either sign whose magnitudes are in [min, max]. */
export function drawSignedMatrix(random, { rowCount = 2, columnCount = 2, min = 1, max = 9 } = {}) {
  return createMatrix(rowCount, columnCount, () => random.drawSigned(min, max));
}

export const drawPositiveMatrix = (random) => createMatrix(2, 2, () => random.drawInteger(1, 9));

/** Whether every value is within MAX_MAGNITUDE and maxDenominator, so that it can appear in an answer option. */
export function areSmallRationals(values, maxDenominator) {
  return values.every(
    (value) => Math.abs(Number(value)) <= MAX_MAGNITUDE && getDenominator(createFraction(value)) <= maxDenominator,
  );
}

/** Formats a matrix whose entries are MathStrings, without tidying them. */
export const formatEntries = (rows) => `[${rows.map((entries) => `[${entries.join(', ')}]`).join(', ')}]`;

export const formatDeterminant = (matrix) => `det(${formatMatrix(matrix)})`;

/** Formats the unevaluated sum of the products first[index] * second[index], such as -3(2) + 1(-5). */
export function formatDotProduct(first, second) {
  return formatSignedTerms(first.map((entry, index) => `${entry}(${second[index]})`));
}

/** Adds terms, each a number or a MathString that starts with its sign, and keeps zeros. */
export function formatSignedTerms(terms) {
  return terms.join(' + ').replace(/\+ -/g, '- ');
}

/** Formats ad - bc for a 2 by 2 matrix, unevaluated. */
export function formatDiagonalProducts([[a, b], [c, d]], operator = '-') {
  return `${a}(${d}) ${operator} ${formatOperand(b)}(${c})`;
}
