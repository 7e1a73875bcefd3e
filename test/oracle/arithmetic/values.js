import { addMatrices, areMatricesEqual, getDeterminant, mapEntries, multiplyMatrices, raiseMatrix } from './matrices';
import { add, areEqual, divide, getAbsoluteValue, multiply, negate, raise, toInteger, UNDEFINED } from './numbers';

// A value is a scalar or a matrix.

export const isMatrix = Array.isArray;

export function addValues(a, b) {
  if (!isMatrix(a) && !isMatrix(b)) return add(a, b);
  return (isMatrix(a) && isMatrix(b) && addMatrices(a, b)) || UNDEFINED;
}

export function multiplyValues(a, b) {
  if (!isMatrix(a)) return isMatrix(b) ? mapEntries(b, (entry) => multiply(a, entry)) : multiply(a, b);
  return isMatrix(b) ? (multiplyMatrices(a, b) ?? UNDEFINED) : multiplyValues(b, a);
}

export function divideValues(a, b) {
  if (isMatrix(b)) return UNDEFINED;
  return isMatrix(a) ? mapEntries(a, (entry) => divide(entry, b)) : divide(a, b);
}

export function raiseValue(base, exponent, isComplex) {
  return isMatrix(base) ? (raiseMatrix(base, toInteger(exponent)) ?? UNDEFINED) : raise(base, exponent, isComplex);
}

export function areValuesEqual(a, b) {
  if (!isMatrix(a) && !isMatrix(b)) return areEqual(a, b);
  return isMatrix(a) && isMatrix(b) && areMatricesEqual(a, b);
}

export const negateValue = (value) => (isMatrix(value) ? mapEntries(value, negate) : negate(value));

/** The value of |value|: the determinant of a matrix, or the modulus of a scalar. */
export const applyBars = (value) => (isMatrix(value) ? (getDeterminant(value) ?? UNDEFINED) : getAbsoluteValue(value));
