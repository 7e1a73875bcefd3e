import { formatMath, getGcd } from '../../toolkit';
import { formatShiftedSquares, orderByAxis } from './coordinates';

// A central conic is an ellipse or a hyperbola. Its vertices, at distance a from the center, and its foci, at
// distance c, lie along axis.

/** Returns the sign of the term with b^2 in the standard form. */
export const getShapeSign = (shape) => (shape === 'ellipse' ? 1 : -1);

export function createCentralConic({ shape, center, axis, aSquare, bSquare }) {
  const cSquare = aSquare - getShapeSign(shape) * bSquare;
  const [a, b, c] = [aSquare, bSquare, cSquare].map(Math.sqrt);
  return { shape, center, axis, aSquare, bSquare, cSquare, a, b, c };
}

export function createFromSemiAxes({ a, b, ...placement }) {
  return createCentralConic({ ...placement, aSquare: a ** 2, bSquare: b ** 2 });
}

export function createFromFocalDistance({ a, c, ...placement }) {
  return createCentralConic({ ...placement, aSquare: a ** 2, bSquare: Math.abs(a ** 2 - c ** 2) });
}

/** Draws two distinct integers in [min, max], in descending order. */
export function drawDescendingPair(random, min, max) {
  return random.drawDistinct(2, min, max).sort((first, second) => second - first);
}

/**
 * Formats the left side of a standard form. squares and denominators are in the order [x, y]. An ellipse starts with
 * its x term, and a hyperbola with its positive term, the one along axis.
 */
export function formatConicTerms({ shape, axis }, squares, denominators) {
  const terms = squares.map((square, index) => formatMath`${square}/${denominators[index]}`);
  return shape === 'ellipse' ? terms.join(' + ') : orderByAxis(axis, terms).join(' - ');
}

export function formatStandardForm(conic) {
  const { center, axis, aSquare, bSquare } = conic;
  return `${formatConicTerms(conic, formatShiftedSquares(center), orderByAxis(axis, [aSquare, bSquare]))} = 1`;
}

/** Returns the smallest integers with scales[0](x - h)^2 + scales[1](y - k)^2 = total, and total positive. */
export function clearDenominators({ shape, axis, aSquare, bSquare }) {
  const gcd = getGcd(aSquare, bSquare);
  const scales = orderByAxis(axis, [bSquare / gcd, (getShapeSign(shape) * aSquare) / gcd]);
  return { scales, total: (aSquare * bSquare) / gcd };
}

/** Formats the standard form of conic without denominators, starting with a positive term. */
export function formatClearedForm(conic) {
  const { scales, total } = clearDenominators(conic);
  const terms = formatShiftedSquares(conic.center).map(
    (square, index) => formatMath`${Math.abs(scales[index])}${square}`,
  );
  return `${formatConicTerms(conic, terms, [1, 1])} = ${total}`;
}
