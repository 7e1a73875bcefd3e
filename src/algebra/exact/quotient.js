import Fraction from 'fraction.js';

import { raiseInteger } from './integers';
import {
  addPolynomials,
  arePolynomialsEqual,
  createConstant,
  createPower,
  getDegree,
  multiplyPolynomials,
  negatePolynomial,
  ONE,
} from './polynomial';

// A quotient is { numerator, denominator }: two polynomials, not reduced. Every operation accepts null, and returns
// null for a division by zero or a result beyond the limits below.

const MAX_TERM_COUNT = 80;
const MAX_EXPONENT = 5000;
const MAX_DEGREE = 500;
const MAX_COEFFICIENT = raiseInteger(10000000000n, 100);
const MIN_COEFFICIENT = -MAX_COEFFICIENT;

const hasSmallCoefficient = ({ coefficient }) => coefficient < MAX_COEFFICIENT && coefficient > MIN_COEFFICIENT;

function isWithinLimits(polynomial) {
  return polynomial.length <= MAX_TERM_COUNT && polynomial.every(hasSmallCoefficient);
}

function createQuotient(numerator, denominator) {
  const isValid =
    denominator.length > 0 && isWithinLimits(numerator) && (denominator === ONE || isWithinLimits(denominator));
  return isValid ? { numerator, denominator } : null;
}

export const fromInteger = (integer) => createQuotient(createConstant(integer), ONE);
export const fromAtom = (atom, exponent = 1) => ({ numerator: [createPower(atom, exponent)], denominator: ONE });

export function fromFraction({ s, n, d }) {
  return createQuotient(createConstant(s * n), d === 1n ? ONE : createConstant(d));
}

/** Returns quotient as a Fraction, or null unless it is a rational constant. */
export function toFraction(quotient) {
  if (!quotient) return null;
  const { numerator, denominator } = quotient;
  if (numerator.length === 0) return new Fraction(0);
  const pivot = denominator.find((term) => term.key === numerator[0].key);
  if (!pivot) return null;
  const ratio = new Fraction(numerator[0].coefficient, pivot.coefficient);
  const hasOneTerm = numerator.length === 1 && denominator.length === 1;
  return hasOneTerm || areQuotientsEqual(quotient, fromFraction(ratio)) ? ratio : null;
}

export function negateQuotient(quotient) {
  return quotient && { numerator: negatePolynomial(quotient.numerator), denominator: quotient.denominator };
}

export const invertQuotient = (quotient) => quotient && createQuotient(quotient.denominator, quotient.numerator);

/** Returns the numerators of first and second over their common denominator. */
export function crossMultiply(first, second) {
  return {
    left: multiplyPolynomials(first.numerator, second.denominator),
    right: multiplyPolynomials(second.numerator, first.denominator),
  };
}

export function addQuotients(first, second) {
  if (!first || !second) return null;
  const { left, right } = crossMultiply(first, second);
  return createQuotient(addPolynomials(left, right), multiplyPolynomials(first.denominator, second.denominator));
}

export function multiplyQuotients(first, second) {
  if (!first || !second) return null;
  return createQuotient(
    multiplyPolynomials(first.numerator, second.numerator),
    multiplyPolynomials(first.denominator, second.denominator),
  );
}

export const divideQuotients = (first, second) => multiplyQuotients(first, invertQuotient(second));

function raiseBySquaring(base, exponent) {
  if (exponent === 1) return base;
  const halfPower = raiseBySquaring(base, Math.floor(exponent / 2));
  const evenPower = multiplyQuotients(halfPower, halfPower);
  return exponent % 2 === 0 ? evenPower : multiplyQuotients(evenPower, base);
}

/** Returns base^exponent for an integer exponent. */
export function raiseQuotient(base, exponent) {
  if (!base || Math.abs(exponent) > MAX_EXPONENT) return null;
  if (exponent < 0) return raiseQuotient(invertQuotient(base), -exponent);
  if (exponent === 0) return base.numerator.length === 0 ? null : fromInteger(1n);
  const degree = Math.max(getDegree(base.numerator), getDegree(base.denominator));
  return degree * exponent > MAX_DEGREE ? null : raiseBySquaring(base, exponent);
}

export function areQuotientsEqual(first, second) {
  const { left, right } = crossMultiply(first, second);
  return arePolynomialsEqual(left, right);
}
