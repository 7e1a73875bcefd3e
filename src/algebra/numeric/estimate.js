import { createComplex } from './mathjs';

// An estimate is { value: Complex, error }, where error bounds the rounding error accumulated in value, or one of the
// failures below. Two estimates agree when their error ranges overlap, so no fixed tolerance hides a small difference.

export const UNDEFINED = { failure: 'undefined' };
const UNDEFINED_LOGARITHM = { failure: 'undefinedLogarithm' };
const OUT_OF_RANGE = { failure: 'outOfRange' };

const RELATIVE_ERROR = 8 * Number.EPSILON;
const MIN_MAGNITUDE = 1e-290;
const MAX_FACTORIAL_OPERAND = 170;

const getSize = ({ value }) => Math.abs(value.re) + Math.abs(value.im);

function createEstimate(value, inheritedError) {
  const error = inheritedError + (Math.abs(value.re) + Math.abs(value.im)) * RELATIVE_ERROR;
  return Number.isFinite(error) ? { value, error } : OUT_OF_RANGE;
}

/** For a value known to be nonzero, which an underflow must not turn into 0. */
function createNonzeroEstimate(value, relativeError) {
  const size = getSize({ value });
  return size < MIN_MAGNITUDE ? OUT_OF_RANGE : createEstimate(value, size * relativeError);
}

export const fromNumber = (number, error = 0) => createEstimate(createComplex(number), error);
export const createImaginaryUnit = () => createEstimate(createComplex(0, 1), 0);

export const mayBeZero = (estimate) => getSize(estimate) <= estimate.error;
export const isReal = (estimate) => !estimate.failure && Math.abs(estimate.value.im) <= estimate.error;
const getRelativeError = (estimate) => estimate.error / getSize(estimate);

function toInteger(estimate) {
  const integer = Math.round(estimate.value.re);
  return isReal(estimate) && Math.abs(estimate.value.re - integer) <= estimate.error ? integer : null;
}

/** Wraps a unary or binary operation so that it returns the failure of an operand. */
function propagateFailure(operation) {
  return (first, second) => {
    if (first.failure) return first;
    return second?.failure ? second : operation(first, second);
  };
}

export const add = propagateFailure((first, second) =>
  createEstimate(first.value.add(second.value), first.error + second.error),
);

export const negate = propagateFailure(({ value, error }) => ({ value: value.neg(), error }));
export const subtract = (first, second) => add(first, negate(second));
export const abs = propagateFailure(({ value, error }) => fromNumber(value.abs(), error));

export const multiply = propagateFailure((first, second) => {
  const value = first.value.mul(second.value);
  if (!mayBeZero(first) && !mayBeZero(second)) {
    return createNonzeroEstimate(value, getRelativeError(first) + getRelativeError(second));
  }
  return createEstimate(value, (getSize(first) + first.error) * second.error + getSize(second) * first.error);
});

const invert = propagateFailure((estimate) => {
  if (mayBeZero(estimate)) return getSize(estimate) === 0 ? UNDEFINED : OUT_OF_RANGE;
  const value = createComplex(1).div(estimate.value);
  return createNonzeroEstimate(value, estimate.error / (getSize(estimate) - estimate.error));
});

export const divide = (first, second) => multiply(first, invert(second));

/** Returns the principal value of base^exponent. */
export const raiseComplex = propagateFailure((base, exponent) => {
  if (mayBeZero(base)) {
    return exponent.value.re > exponent.error ? fromNumber(0, (2 * base.error) ** exponent.value.re) : UNDEFINED;
  }
  const hasRealValue = base.value.im === 0 && exponent.value.im === 0 && base.value.re > 0;
  const value = hasRealValue ? createComplex(base.value.re ** exponent.value.re) : base.value.pow(exponent.value);
  const logarithmSize = Math.abs(Math.log(getSize(base))) + (hasRealValue ? 0 : Math.PI);
  return createNonzeroEstimate(value, getSize(exponent) * getRelativeError(base) + logarithmSize * exponent.error);
});

const isNegative = (estimate) => isReal(estimate) && estimate.value.re < -estimate.error;

/** Returns base^exponent for an exponent whose denominator is odd and whose numerator is even. */
export const raiseEven = (base, exponent) => raiseComplex(isNegative(base) ? negate(base) : base, exponent);

/** Returns base^exponent for an exponent whose denominator and numerator are both odd. */
export function raiseOdd(base, exponent) {
  return isNegative(base) ? negate(raiseComplex(negate(base), exponent)) : raiseComplex(base, exponent);
}

/** Returns base^exponent, which for a negative base is defined only at an integer exponent. */
export const raiseReal = propagateFailure((base, exponent) => {
  if (!isNegative(base)) return raiseComplex(base, exponent);
  const integer = toInteger(exponent);
  if (integer === null) return UNDEFINED;
  return integer % 2 === 0 ? raiseEven(base, exponent) : raiseOdd(base, exponent);
});

export function getLogarithm(argument) {
  if (argument === OUT_OF_RANGE) return argument;
  if (!isReal(argument) || argument.value.re <= argument.error) return UNDEFINED_LOGARITHM;
  return fromNumber(Math.log(argument.value.re), argument.error / (argument.value.re - argument.error));
}

export const getFactorial = propagateFailure((operand) => {
  const count = toInteger(operand);
  if (count === null || count < 0) return UNDEFINED;
  if (count > MAX_FACTORIAL_OPERAND) return OUT_OF_RANGE;
  let factorial = 1;
  for (let factor = 2; factor <= count; factor += 1) factorial *= factor;
  return fromNumber(factorial, factorial * count * Number.EPSILON);
});
