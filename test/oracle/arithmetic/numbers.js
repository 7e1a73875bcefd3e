// A scalar is { re, im, error }: a complex number with a running bound on its rounding error. A part that lies within
// the bound of zero is stored as 0, so equality, poles and domain edges need no other tolerance.
const { abs, atan2, cos, exp, floor, log, max, round, sin, sqrt } = Math;
const { isFinite, isInteger } = Number;

export const EPSILON = 1e-15;
const EXTERNAL_RELATIVE_ERROR = 1e-12;
const MAX_ROOT_INDEX = 99;
const MAX_FACTORIAL_OPERAND = 170;

export const UNDEFINED = { re: NaN, im: 0, error: 0 };
export const INFINITY = { re: Infinity, im: 0, error: 0 };
export const ZERO = { re: 0, im: 0, error: 0 };
export const ONE = { re: 1, im: 0, error: 0 };
export const IMAGINARY_UNIT = { re: 0, im: 1, error: 0 };

export const isZero = ({ re, im }) => re === 0 && im === 0;
export const isUndefined = (value) => value === UNDEFINED;
export const getMagnitude = ({ re, im }) => (im === 0 ? abs(re) : sqrt(re * re + im * im));
export const toReal = ({ re, im }) => (im === 0 ? re : NaN);

export function createScalar(re, im = 0, inputError = 0) {
  const error = inputError + EPSILON * (abs(re) + abs(im));
  if (!isFinite(error)) return UNDEFINED;
  return { re: abs(re) <= error ? 0 : re, im: abs(im) <= error ? 0 : im, error };
}

/** Converts a number or { re, im } computed in JavaScript, whose rounding error is unknown. */
export function importScalar(value) {
  const { re, im } = typeof value === 'number' ? { re: value, im: 0 } : value;
  if (abs(re) === Infinity) return { ...INFINITY, re };
  const isExact = isInteger(re) && isInteger(im);
  return createScalar(re, im, isExact ? 0 : EXTERNAL_RELATIVE_ERROR * (1 + abs(re) + abs(im)));
}

/** Returns the integer that value equals, or NaN. */
export function toInteger({ re, im, error }) {
  const nearest = round(re);
  return im === 0 && abs(re - nearest) <= error ? nearest : NaN;
}

/** Returns the first continued-fraction convergent within tolerance of value, or null. */
function findFraction(value, tolerance, maxDenominator) {
  let previous = { numerator: 1, denominator: 0 };
  let current = { numerator: floor(value), denominator: 1 };
  let remainder = value - floor(value);
  while (current.denominator <= maxDenominator) {
    if (abs(current.numerator / current.denominator - value) <= tolerance) return current;
    const quotient = floor(1 / remainder);
    remainder = 1 / remainder - quotient;
    const numerator = quotient * current.numerator + previous.numerator;
    const denominator = quotient * current.denominator + previous.denominator;
    previous = current;
    current = { numerator, denominator };
  }
  return null;
}

/** Moves each part of value to a simple fraction within its error bound, if there is one. */
export function snapToFraction(value) {
  const snapPart = (part) => {
    const fraction = findFraction(part, value.error, 200);
    return fraction ? fraction.numerator / fraction.denominator : part;
  };
  return createScalar(snapPart(value.re), snapPart(value.im), 2 * value.error);
}

export const negate = (value) =>
  isUndefined(value) ? value : { re: 0 - value.re, im: 0 - value.im, error: value.error };
export const conjugate = ({ re, im, error }) => createScalar(re, -im, error);
export const getAbsoluteValue = (value) => createScalar(getMagnitude(value), 0, value.error);
export const add = (a, b) => createScalar(a.re + b.re, a.im + b.im, a.error + b.error);
export const subtract = (a, b) => createScalar(a.re - b.re, a.im - b.im, a.error + b.error);
export const areEqual = (a, b) => (a.re === b.re && a.im === b.im) || isZero(subtract(a, b));

export function multiply(a, b) {
  const error = getMagnitude(a) * b.error + getMagnitude(b) * a.error + a.error * b.error;
  return createScalar(a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re, error);
}

export function divide(a, b) {
  const magnitude = getMagnitude(b);
  const error = (a.error + (getMagnitude(a) / magnitude) * b.error) / magnitude;
  if (b.im === 0) return createScalar(a.re / b.re, a.im / b.re, error);
  const norm = b.re * b.re + b.im * b.im;
  return createScalar((a.re * b.re + a.im * b.im) / norm, (a.im * b.re - a.re * b.im) / norm, error);
}

function raiseToInteger(base, exponent) {
  if (exponent < 0) return divide(ONE, raiseToInteger(base, -exponent));
  if (exponent === 0) return ONE;
  const half = raiseToInteger(multiply(base, base), floor(exponent / 2));
  return exponent % 2 === 1 ? multiply(half, base) : half;
}

/** A negative base takes the real root for an odd denominator, and otherwise the principal root if isComplex. */
export function raise(base, exponent, isComplex) {
  if (isUndefined(base) || exponent.im !== 0 || !isFinite(exponent.re)) return UNDEFINED;
  if (isZero(base)) return exponent.re > 0 ? createScalar(0, 0, base.error ** max(exponent.re, 0.5)) : UNDEFINED;
  const integer = toInteger(exponent);
  if (base.im !== 0 && isInteger(integer)) return raiseToInteger(base, integer);

  const baseMagnitude = getMagnitude(base);
  const magnitude = baseMagnitude ** (isInteger(integer) ? integer : exponent.re);
  if (magnitude === 0) return UNDEFINED;
  const error =
    magnitude * ((abs(exponent.re) * base.error) / baseMagnitude + abs(log(baseMagnitude)) * exponent.error);
  if (base.im === 0) {
    if (base.re > 0) return createScalar(magnitude, 0, error);
    const fraction = isInteger(integer)
      ? { numerator: integer, denominator: 1 }
      : findFraction(exponent.re, exponent.error, MAX_ROOT_INDEX);
    if (fraction?.denominator % 2 === 1) return createScalar(fraction.numerator % 2 ? -magnitude : magnitude, 0, error);
    if (!isComplex) return UNDEFINED;
  }
  const angle = atan2(base.im, base.re) * exponent.re;
  return createScalar(magnitude * cos(angle), magnitude * sin(angle), error + magnitude * abs(angle) * EPSILON);
}

export const EULER_NUMBER = createScalar(exp(1));

export function getNaturalLogarithm(value) {
  return toReal(value) > 0 ? createScalar(log(value.re), 0, value.error / value.re) : UNDEFINED;
}

function multiplyDescending(first, factorCount) {
  if (!(factorCount >= 0 && factorCount <= MAX_FACTORIAL_OPERAND && first >= 0)) return UNDEFINED;
  let product = ONE;
  for (let index = 0; index < factorCount; index += 1) product = multiply(product, createScalar(first - index));
  return product;
}

export const getFactorial = (n) => multiplyDescending(toInteger(n), toInteger(n));
export const countPermutations = (n, k) => multiplyDescending(toInteger(n), toInteger(k));
export const countCombinations = (n, k) => divide(countPermutations(n, k), getFactorial(k));
