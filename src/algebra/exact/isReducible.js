import { createComplex } from '../numeric/mathjs';
import { getAtoms, getCoefficient, getDegree } from './polynomial';
import {
  getLeadingCoefficient,
  getPrimitivePart,
  getRemainder,
  hasRepeatedFactor,
  haveCommonFactor,
  holdsInVariable,
} from './univariate';

const MAX_DEGREE = 12;
const MAX_ITERATION_COUNT = 200;
const ROOT_TOLERANCE = 1e-13;

/** Returns all complex roots of a polynomial without repeated roots, by the Durand-Kerner method. */
function findComplexRoots(coefficients) {
  const degree = coefficients.length - 1;
  const monic = coefficients.map((coefficient) => createComplex(Number(coefficient) / Number(coefficients[degree])));
  const radius = Math.max(
    ...monic.slice(0, -1).map((coefficient, index) => coefficient.abs() ** (1 / (degree - index))),
  );
  const roots = monic.slice(1).map((_, index) => {
    const angle = 0.4 + (2 * Math.PI * index) / degree;
    return createComplex(radius * Math.cos(angle), radius * Math.sin(angle));
  });
  const improveRoot = (root, index) => {
    const value = monic.reduceRight((sum, coefficient) => sum.mul(root).add(coefficient));
    const step = roots.reduce((quotient, other) => (other === root ? quotient : quotient.div(root.sub(other))), value);
    roots[index] = root.sub(step);
    return step.abs() / radius;
  };
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    if (Math.max(...roots.map(improveRoot)) < ROOT_TOLERANCE) break;
  }
  return roots;
}

function multiplyByRootFactor(product, root) {
  const zero = createComplex(0);
  return [zero, ...product].map((coefficient, index) => coefficient.sub((product[index] ?? zero).mul(root)));
}

/**
 * An integer factor is, up to a constant, the leading coefficient times the product of x - root over some of the roots.
 * Floating point only proposes each candidate; exact division decides.
 */
function hasIntegerFactor(coefficients) {
  const isFactor = (product) =>
    product.every(({ re, im }) => Math.abs(re - Math.round(re)) + Math.abs(im) < 0.1) &&
    getRemainder(
      coefficients,
      product.map(({ re }) => BigInt(Math.round(re))),
    ).length === 0;
  const searchFactor = (product, roots) =>
    2 * product.length < coefficients.length &&
    roots.some((root, index) => {
      const candidate = multiplyByRootFactor(product, root);
      return isFactor(candidate) || searchFactor(candidate, roots.slice(index + 1));
    });
  return searchFactor([createComplex(Number(getLeadingCoefficient(coefficients)))], findComplexRoots(coefficients));
}

function isUnivariateReducible(coefficients) {
  if (coefficients.length <= 2) return false;
  if (coefficients.length === 3) {
    const [c, b, a] = coefficients;
    const discriminant = b * b - 4n * a * c;
    const root = Math.round(Math.sqrt(Number(discriminant)));
    return Number.isFinite(root) && BigInt(root) * BigInt(root) === discriminant;
  }
  return coefficients[0] === 0n || hasRepeatedFactor(coefficients) || hasIntegerFactor(coefficients);
}

/**
 * Whether polynomial is a product of two non-constant polynomials over the integers. A polynomial whose degree in
 * every variable exceeds MAX_DEGREE is searched only for a common monomial.
 */
export function isReducible(polynomial) {
  if (getDegree(polynomial) < 2) return false;
  const atoms = getAtoms(polynomial).sort(
    (first, second) => getDegree(polynomial, first) - getDegree(polynomial, second),
  );
  if (atoms.some((atom) => polynomial.every((term) => term.powers[atom]))) return true;
  const [variable] = atoms;
  const degree = getDegree(polynomial, variable);
  if (degree > MAX_DEGREE) return false;
  const coefficients = Array.from({ length: degree + 1 }, (_, exponent) =>
    getCoefficient(polynomial, { [variable]: exponent }),
  );
  if (haveCommonFactor(coefficients.filter((coefficient) => coefficient.length > 0))) return true;
  return holdsInVariable(
    [polynomial],
    variable,
    ([image]) => image.length <= degree || isUnivariateReducible(getPrimitivePart(image)),
  );
}
