import {
  createFraction,
  formatMath,
  formatPolynomial,
  formatProduct,
  getDenominator,
  getGcd,
  getNumerator,
  isPerfectSquare,
  multiplyPolynomials,
} from '../../toolkit';
import { getDiscriminant } from '../../steps/quadratic';

// A product is a factored polynomial: coefficient * x^degree * factors, each factor an irreducible polynomial.

export const createProduct = (coefficient, factors = [], degree = 0) => ({ coefficient, factors, degree });

export const createMonomial = (coefficient, degree) => [coefficient, ...Array(degree).fill(0)];

/** Returns the polynomial that is the product of x + constant for each of constants. */
export const expandBinomials = (...constants) => multiplyPolynomials(...constants.map((constant) => [1, constant]));

export const isSameFactor = (first, second) => String(first) === String(second);

/** Whether polynomial is a binomial such as 3 - x, which is written with its constant first. */
export const isReversed = (polynomial) => polynomial.length === 2 && polynomial[0] < 0 && polynomial[1] > 0;

export function formatExpanded(polynomial) {
  return isReversed(polynomial) ? formatMath`${polynomial[1]} + ${polynomial[0]}x` : formatPolynomial(polynomial);
}

function splitQuadratic(polynomial) {
  if (polynomial.length !== 3 || !isPerfectSquare(getDiscriminant(polynomial))) return [polynomial];
  const [a, b] = polynomial;
  return [-1, 1].map((sign) => {
    const root = createFraction(-b + sign * Math.sqrt(getDiscriminant(polynomial)), 2 * a);
    return [getDenominator(root), -getNumerator(root)];
  });
}

/** Returns the product for a nonzero polynomial whose degree is at most 2 once its power of x is taken out. */
export function factorPolynomial(polynomial) {
  const degree = [...polynomial].reverse().findIndex((coefficient) => coefficient !== 0);
  const remainder = polynomial.slice(0, polynomial.length - degree);
  const divisor = getGcd(...remainder) * (isReversed(remainder) ? 1 : Math.sign(remainder[0]));
  const primitive = remainder.map((coefficient) => coefficient / divisor);
  return createProduct(divisor, primitive.length === 1 ? [] : splitQuadratic(primitive), degree);
}

export function multiplyProducts(first, second) {
  return createProduct(
    first.coefficient * second.coefficient,
    [...first.factors, ...second.factors],
    first.degree + second.degree,
  );
}

/** Returns factors without one occurrence of each of removedFactors. */
export function removeFactors(factors, removedFactors) {
  return removedFactors.reduce((remaining, removed) => {
    const removedIndex = remaining.findIndex((factor) => isSameFactor(factor, removed));
    return remaining.filter((_, index) => index !== removedIndex);
  }, factors);
}

export function getCommonFactors(first, second) {
  return removeFactors(first.factors, removeFactors(first.factors, second.factors));
}

export function formatFactored({ coefficient, factors, degree }) {
  const texts = factors.map(formatExpanded);
  const powers = [...new Set(texts)].map(
    (text) => formatMath`${text}^${texts.filter((other) => other === text).length}`,
  );
  const parts = degree === 0 ? powers : [formatMath`x^${degree}`, ...powers];
  return formatProduct([coefficient, ...parts]);
}

/** Formats a quotient of two products, with its sign in front. */
export function formatQuotient({ numerator, denominator }) {
  const [top, bottom] = [numerator, denominator].map((product) =>
    formatFactored({ ...product, coefficient: Math.abs(product.coefficient) }),
  );
  const magnitude = bottom === '1' ? top : formatMath`${top}/${bottom}`;
  return numerator.coefficient * denominator.coefficient < 0 ? formatMath`-${magnitude}` : magnitude;
}

/** Formats a fraction, which is [numerator polynomial, denominator polynomial], with a monomial's sign in front. */
export function formatFraction([numerator, denominator]) {
  const isNegativeMonomial = numerator[0] < 0 && numerator.slice(1).every((coefficient) => coefficient === 0);
  if (!isNegativeMonomial) return formatMath`${formatExpanded(numerator)}/${formatExpanded(denominator)}`;
  return formatMath`-${formatFraction([numerator.map(Math.abs), denominator])}`;
}
