import Fraction from 'fraction.js';

/** Returns the exact value of numerator / denominator. Each is a number or a Fraction; denominator is not 0. */
export function createFraction(numerator, denominator = 1) {
  return new Fraction(numerator).div(denominator);
}

export function isFraction(value) {
  return value instanceof Fraction;
}

export function getNumerator(fraction) {
  return Number(fraction.s * fraction.n);
}

export function getDenominator(fraction) {
  return Number(fraction.d);
}

/** Pairs the MathString of an irrational or complex number with the value that orders it and plots it. */
export function createIrrational(math, value) {
  return { math, valueOf: () => value };
}

export function isInteger(value) {
  return Number.isInteger(Number(value));
}

export function isPerfectSquare(integer) {
  return Number.isInteger(Math.sqrt(integer));
}

/** Returns the non-negative greatest common divisor. */
export function getGcd(...integers) {
  return Number(integers.reduce((gcd, integer) => gcd.gcd(integer), new Fraction(0)));
}

export function getLcm(...integers) {
  return Number(integers.reduce((lcm, integer) => lcm.lcm(integer), new Fraction(1)));
}

/** Returns the integers from first to last, inclusive. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function getSum(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function getProduct(numbers) {
  return numbers.reduce((product, number) => product * number, 1);
}

export function getFactorial(integer) {
  return getProduct(createRange(1, integer));
}

export function sortAscending(values) {
  return [...values].sort((first, second) => Number(first) - Number(second));
}

/** Splits a positive integer as outside^index * inside, with outside as large as possible. */
export function splitRadicand(radicand, index = 2) {
  let outside = Math.round(radicand ** (1 / index));
  while (outside > 1 && radicand % outside ** index !== 0) outside -= 1;
  return { outside, inside: radicand / outside ** index };
}
