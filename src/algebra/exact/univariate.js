import { getGcd, raiseInteger } from './integers';
import { getAtoms, getDegree } from './polynomial';

// A univariate polynomial is an array of BigInt coefficients, lowest degree first, whose last entry is not 0.

/** Values for the other variables. They are primes, so that x^2 - y stays irreducible. */
const SUBSTITUTIONS = [
  [7n, 17n, 3n],
  [-13n, 5n, 23n],
  [19n, -11n, 5n],
  [29n, 13n, -7n],
];

function trimCoefficients(coefficients) {
  let length = coefficients.length;
  while (length > 0 && coefficients[length - 1] === 0n) length -= 1;
  return coefficients.slice(0, length);
}

export const getLeadingCoefficient = (coefficients) => coefficients[coefficients.length - 1];

export function getPrimitivePart(coefficients) {
  const content = coefficients.reduce(getGcd, 0n);
  return coefficients.map((coefficient) => coefficient / content);
}

/** Returns a constant multiple of the remainder of dividend by divisor. */
export function getRemainder(dividend, divisor) {
  const shift = dividend.length - divisor.length;
  if (shift < 0) return dividend;
  const difference = dividend.map(
    (coefficient, index) =>
      coefficient * getLeadingCoefficient(divisor) - (divisor[index - shift] ?? 0n) * getLeadingCoefficient(dividend),
  );
  return getRemainder(getPrimitivePart(trimCoefficients(difference)), divisor);
}

function getPolynomialGcd(first, second) {
  return second.length === 0 ? first : getPolynomialGcd(second, getRemainder(first, second));
}

/** Whether some non-constant polynomial divides coefficients multiplicity times. */
export function hasRepeatedFactor(coefficients, multiplicity = 2) {
  if (multiplicity === 1) return coefficients.length > 1;
  const derivative = coefficients.slice(1).map((coefficient, index) => coefficient * BigInt(index + 1));
  return hasRepeatedFactor(getPolynomialGcd(coefficients, derivative), multiplicity - 1);
}

/**
 * Whether predicate holds for polynomials, as univariate polynomials in variable, under every substitution of their
 * other variables. A property that survives all of them belongs to polynomials, not to an unlucky substitution.
 */
export function holdsInVariable(polynomials, variable, predicate) {
  const otherAtoms = getAtoms(polynomials.flat()).filter((atom) => atom !== variable);
  const substitute = (polynomial, values) => {
    const coefficients = new Array(getDegree(polynomial, variable) + 1).fill(0n);
    polynomial.forEach(({ coefficient, powers }) => {
      coefficients[powers[variable] ?? 0] += otherAtoms.reduce(
        (product, atom, index) => product * raiseInteger(values[index] ?? BigInt(31 + 6 * index), powers[atom] ?? 0),
        coefficient,
      );
    });
    return trimCoefficients(coefficients);
  };
  return SUBSTITUTIONS.slice(0, otherAtoms.length === 0 ? 1 : undefined).every((values) =>
    predicate(polynomials.map((polynomial) => substitute(polynomial, values))),
  );
}

/** Whether the multivariate polynomials share a factor that is not constant. */
export function haveCommonFactor(polynomials) {
  const isShared = (atom) => polynomials.every((polynomial) => getDegree(polynomial, atom) > 0);
  return getAtoms(polynomials[0])
    .filter(isShared)
    .some((atom) => holdsInVariable(polynomials, atom, (images) => images.reduce(getPolynomialGcd).length !== 1));
}
