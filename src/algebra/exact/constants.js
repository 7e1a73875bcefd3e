import Fraction from 'fraction.js';

import { factorInteger, getMagnitude } from './integers';
import { IMAGINARY_UNIT, isPrimeAtom, ROOT_ORDER } from './polynomial';
import { addQuotients, fromAtom, fromFraction, fromInteger, multiplyQuotients, raiseQuotient } from './quotient';

export const EULER_NUMBER = '#e';

/** Returns a polynomial of one term as [{ base, exponent: Fraction }] over the primes and e, ignoring its sign. */
function factorMonomial(polynomial) {
  if (polynomial.length !== 1) return null;
  const [{ coefficient, powers }] = polynomial;
  if (!Object.keys(powers).every((atom) => isPrimeAtom(atom) || atom === EULER_NUMBER)) return null;
  const multiplicities = factorInteger(getMagnitude(coefficient));
  if (!multiplicities) return null;
  return [
    ...Object.keys(multiplicities).map((base) => ({ base, exponent: new Fraction(multiplicities[base]) })),
    ...Object.keys(powers).map((base) => ({
      base,
      exponent: new Fraction(powers[base], isPrimeAtom(base) ? ROOT_ORDER : 1),
    })),
  ];
}

/** Returns { isNegative, factors } for a real product of powers of primes and e, and null for any other quotient. */
function factorConstant(quotient) {
  const numeratorFactors = quotient && factorMonomial(quotient.numerator);
  const denominatorFactors = numeratorFactors && factorMonomial(quotient.denominator);
  if (!denominatorFactors) return null;
  return {
    isNegative: quotient.numerator[0].coefficient * quotient.denominator[0].coefficient < 0n,
    factors: [
      ...numeratorFactors,
      ...denominatorFactors.map(({ base, exponent }) => ({ base, exponent: exponent.neg() })),
    ],
  };
}

function raiseAtom(base, exponent) {
  const wholePart = exponent.floor();
  const rootPart = exponent.sub(wholePart).mul(ROOT_ORDER);
  if (base === EULER_NUMBER) return exponent.d === 1n ? raiseQuotient(fromAtom(base), exponent.valueOf()) : null;
  if (rootPart.d !== 1n) return null;
  const wholePower = raiseQuotient(fromInteger(BigInt(base)), wholePart.valueOf());
  return multiplyQuotients(wholePower, fromAtom(base, rootPart.valueOf()));
}

/** Returns (-1)^exponent: real for an odd denominator, imaginary for the denominator 2, otherwise null. */
function raiseMinusOne({ s, n, d }) {
  if (d % 2n === 1n) return fromInteger(n % 2n === 0n ? 1n : -1n);
  return d === 2n ? raiseQuotient(fromAtom(IMAGINARY_UNIT), Number(s * n)) : null;
}

/** Returns base^exponent for a Fraction exponent, or null if it has no exact representation. */
export function raiseToFraction(base, exponent) {
  if (exponent.d === 1n) return raiseQuotient(base, exponent.valueOf());
  if (base?.numerator.length === 0) return exponent.s > 0n ? base : null;
  const constant = factorConstant(base);
  if (!constant) return null;
  return constant.factors.reduce(
    (product, factor) => multiplyQuotients(product, raiseAtom(factor.base, factor.exponent.mul(exponent))),
    constant.isNegative ? raiseMinusOne(exponent) : fromInteger(1n),
  );
}

/** Returns ln(argument) as a sum of logarithms of primes, or null if it is not one. */
export function getNaturalLogarithm(argument) {
  const constant = factorConstant(argument);
  if (!constant || constant.isNegative) return null;
  return constant.factors.reduce((sum, { base, exponent }) => {
    const logarithm = base === EULER_NUMBER ? fromInteger(1n) : fromAtom(`#ln${base}`);
    return addQuotients(sum, multiplyQuotients(fromFraction(exponent), logarithm));
  }, fromInteger(0n));
}
