import {
  add,
  areEqual,
  createScalar,
  divide,
  getMagnitude,
  isUndefined,
  isZero,
  multiply,
  negate,
  ONE,
  snapToFraction,
  subtract,
  ZERO,
} from './numbers';

// A polynomial is an array of scalar coefficients, the constant term first.

const MAX_ITERATION_COUNT = 300;

export const negatePolynomial = (polynomial) => polynomial.map(negate);

export function addPolynomials(a, b) {
  if (a.length < b.length) return addPolynomials(b, a);
  return a.map((coefficient, degree) => (degree < b.length ? add(coefficient, b[degree]) : coefficient));
}

export function multiplyPolynomials(a, b) {
  const product = [];
  for (let aDegree = 0; aDegree < a.length; aDegree += 1) {
    for (let bDegree = 0; bDegree < b.length; bDegree += 1) {
      const term = a[aDegree] === ZERO || b[bDegree] === ZERO ? ZERO : multiply(a[aDegree], b[bDegree]);
      const sum = product[aDegree + bDegree] ?? ZERO;
      product[aDegree + bDegree] = sum === ZERO ? term : add(sum, term);
    }
  }
  return product;
}

export function trimPolynomial(polynomial) {
  return polynomial.slice(0, polynomial.findLastIndex((coefficient) => !isZero(coefficient)) + 1);
}

const evaluatePolynomial = (polynomial, x) => polynomial.reduceRight((sum, term) => add(multiply(sum, x), term));
const differentiate = (polynomial) => polynomial.slice(1).map((term, index) => multiply(term, createScalar(index + 1)));

function removeRoot(polynomial, root) {
  const quotient = polynomial.slice(1);
  for (let degree = quotient.length - 2; degree >= 0; degree -= 1) {
    quotient[degree] = add(quotient[degree], multiply(quotient[degree + 1], root));
  }
  return quotient;
}

function createInitialEstimates(polynomial) {
  const degree = polynomial.length - 1;
  const getRootBound = (term, index) => getMagnitude(divide(term, polynomial[degree])) ** (1 / (degree - index));
  const radius = Math.max(...polynomial.slice(0, -1).map(getRootBound));
  return polynomial.slice(1).map((_, index) => {
    const angle = 0.4 + (2 * Math.PI * index) / degree;
    return createScalar(radius * Math.cos(angle), radius * Math.sin(angle));
  });
}

/** The Durand-Kerner iteration, for a polynomial without repeated roots. */
function findSimpleRoots(polynomial) {
  if (polynomial.length < 2) return [];
  if (polynomial.length === 2) return [snapToFraction(negate(divide(polynomial[0], polynomial[1])))];
  // Near a root at 0 the rounding error shrinks with the correction, so the iteration would never stop.
  if (isZero(polynomial[0])) return [createScalar(0, 0), ...findSimpleRoots(polynomial.slice(1))];
  const roots = createInitialEstimates(polynomial);
  const errors = [];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    let hasConverged = true;
    roots.forEach((root, index) => {
      const residual = evaluatePolynomial(polynomial, root);
      const slope = roots.reduce(
        (product, otherRoot, otherIndex) =>
          otherIndex === index ? product : multiply(product, subtract(root, otherRoot)),
        polynomial.at(-1),
      );
      const correction = divide(residual, slope);
      errors[index] = 3 * correction.error;
      // Rounding tiny imaginary parts to 0 can keep a correction cycling just above its own error bound.
      hasConverged &&= getMagnitude(correction) <= errors[index];
      roots[index] = createScalar(root.re - correction.re, root.im - correction.im);
    });
    if (hasConverged) return roots.map(({ re, im }, index) => snapToFraction(createScalar(re, im, errors[index])));
  }
  throw new Error(`Root iteration did not converge for coefficients ${polynomial.map(({ re }) => re)}`);
}

/** Returns the complex roots with repetition. A repeated root is located accurately as a root of the derivative. */
export function findPolynomialRoots(coefficients) {
  const polynomial = trimPolynomial(coefficients);
  if (polynomial.some(isUndefined)) return [];
  if (polynomial.length <= 2) return findSimpleRoots(polynomial);
  const sharedRoots = findPolynomialRoots(differentiate(polynomial)).filter((root) =>
    isZero(evaluatePolynomial(polynomial, root)),
  );
  const repeatedRoots = [...sharedRoots, ...removeDuplicates(sharedRoots)];
  return [...repeatedRoots, ...findSimpleRoots(repeatedRoots.reduce(removeRoot, polynomial))];
}

/** Returns the distinct scalars, keeping the most accurate of each group of equal ones. */
export function removeDuplicates(scalars) {
  const sorted = [...scalars].sort((a, b) => a.error - b.error);
  return sorted.filter((scalar, index) => sorted.findIndex((other) => areEqual(scalar, other)) === index);
}

export function raisePolynomial(polynomial, exponent) {
  return exponent === 0 ? [ONE] : multiplyPolynomials(polynomial, raisePolynomial(polynomial, exponent - 1));
}
