import { formatRootFactor } from '../../steps/quadratic';
import {
  createFraction,
  formatPolynomial,
  formatProduct,
  getDenominator,
  getNumerator,
  multiplyPolynomials,
} from '../../toolkit';

// Each root, an integer or a Fraction, stands for the integer factor that is zero there: 3/2 stands for 2x - 3.

/** Returns the coefficients of the product of the factors of roots. */
export function multiplyRootFactors(roots) {
  const factors = roots.map((root) => createFraction(root)).map((root) => [getDenominator(root), -getNumerator(root)]);
  return multiplyPolynomials(...factors);
}

export const formatExpanded = (roots) => formatPolynomial(multiplyRootFactors(roots));

/** Formats the product of the factors of roots, with a bare x first. No roots give 1. */
export function formatFactored(roots) {
  const orderedRoots = [...roots.filter((root) => root === 0), ...roots.filter((root) => root !== 0)];
  return roots.length === 0 ? '1' : formatProduct(orderedRoots.map((root) => formatRootFactor(root)));
}

/** Draws a root of either sign that is not an integer. */
export function drawFractionalRoot(random) {
  const denominator = random.drawInteger(2, 3);
  return createFraction(random.drawSign() * random.drawMember([1, 5, 5 - denominator]), denominator);
}
