import { formatMath } from './formatMath';
import { createFraction, getDenominator, getGcd, getNumerator } from './numbers';

// A line in standard form is [a, b, c], for ax + by = c. A point is [x, y].

export function formatSlopeIntercept(slope, intercept, symbol = '=') {
  return formatMath`y ${symbol} ${slope}x + ${intercept}`;
}

export function formatStandardForm([a, b, c], { variables: [x, y] = ['x', 'y'], symbol = '=' } = {}) {
  return formatMath`${a}${x} + ${b}${y} ${symbol} ${c}`;
}

/** Draws a Fraction of either sign that is not an integer. */
export function drawFractionalSlope(random, { maxNumerator = 5, maxDenominator = 5 } = {}) {
  const denominator = random.drawInteger(2, maxDenominator);
  const numerator = random.drawSigned(1, maxNumerator);
  if (getGcd(numerator, denominator) === 1) return createFraction(numerator, denominator);
  return drawFractionalSlope(random, { maxNumerator, maxDenominator });
}

/** Returns the grid point that lies stepCount grid points to the right of a grid point, on the line with slope. */
export function moveAlongLine([x, y], slope, stepCount = 1) {
  const fraction = createFraction(slope);
  return [x + stepCount * getDenominator(fraction), y + stepCount * getNumerator(fraction)];
}

/** Returns the standard form, with a > 0 and coprime a and b, of the line with a nonzero slope through a grid point. */
export function getStandardForm([x, y], slope) {
  const [run, rise] = moveAlongLine([0, 0], slope);
  const [a, b] = [Math.abs(rise), -Math.sign(rise) * run];
  return [a, b, a * x + b * y];
}

export function createLineCurve(points, options = {}) {
  return { shape: 'line', points, ...options };
}

export const formatLine = ({ slope, intercept }) => formatSlopeIntercept(slope, intercept);

/** Returns the y-intercept of a line and its next point on the grid. */
export const getLinePoints = ({ slope, intercept }) => [[0, intercept], moveAlongLine([0, intercept], slope)];

export const getOtherAxis = (axis) => (axis === 'x' ? 'y' : 'x');
