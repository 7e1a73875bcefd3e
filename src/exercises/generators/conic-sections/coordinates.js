import { createFactStep, formatDifference, formatMath, formatOperand, formatPoint } from '../../toolkit';

// A point is [x, y], and an axis is 'x' or 'y'.

export const ORIGIN = [0, 0];

export const getSharedStepName = (name) => `conic-sections:shared.steps.${name}`;
export const getSharedMistakeName = (name) => `conic-sections:shared.mistakes.${name}`;

export const drawAxis = (random) => random.drawMember(['x', 'y']);
export const isOrigin = ([x, y]) => x === 0 && y === 0;
export const negatePoint = ([x, y]) => [-x, -y];
export const swapCoordinates = ([x, y]) => [y, x];

/** Converts [along axis, across axis] to [x, y]. It is its own inverse. */
export const orderByAxis = (axis, pair) => (axis === 'x' ? pair : swapCoordinates(pair));

/** Draws a point whose coordinates have distinct magnitudes in [1, max], so that a sign error or a swap changes it. */
export function drawPoint(random, max) {
  return random.drawDistinct(2, 1, max).map((magnitude) => random.drawSign() * magnitude);
}

export const translatePoint = ([x, y], [dx, dy]) => [x + dx, y + dy];

export function movePoint(point, axis, distance) {
  return translatePoint(point, orderByAxis(axis, [distance, 0]));
}

/** Returns the two points at distance from center along axis, in ascending order. */
export function getSymmetricPoints(center, axis, distance) {
  return [movePoint(center, axis, -distance), movePoint(center, axis, distance)];
}

export const formatPair = (point) => formatPoint(...point);

/** Formats (x - h)^2 and (y - k)^2 with the signs simplified. */
export function formatShiftedSquares([h, k]) {
  return [formatMath`(x - ${h})^2`, formatMath`(y - ${k})^2`];
}

/** Formats (x - h)^2 and (y - k)^2 with h and k substituted and nothing simplified. */
export function formatSubstitutedSquares([h, k]) {
  return [`(${formatDifference('x', h)})^2`, `(${formatDifference('y', k)})^2`];
}

/** Formats the expanded equation of groups and constant, as completeSquaresInEquation takes them. */
export function formatGeneralEquation({ groups: [xGroup, yGroup], constant }) {
  return formatMath`${xGroup.a}x^2 + ${yGroup.a}y^2 + ${xGroup.b}x + ${yGroup.b}y + ${constant} = 0`;
}

/** Expands xScale(x - h)^2 + yScale(y - k)^2 = total into the groups and constant of an equation equal to 0. */
export function expandSquares([h, k], [xScale, yScale], total) {
  return {
    groups: [
      { variable: 'x', a: xScale, b: -2 * xScale * h },
      { variable: 'y', a: yScale, b: -2 * yScale * k },
    ],
    constant: xScale * h ** 2 + yScale * k ** 2 - total,
  };
}

/**
 * Returns the midpoint of two points, and the step named stepName that equates label with it. The coordinates of
 * the points have even sums.
 */
export function findMidpoint([first, second], { stepName, label }, makesMistake) {
  const sign = makesMistake(getSharedMistakeName('subtractCoordinates')) ? -1 : 1;
  const operator = sign > 0 ? '+' : '-';
  const averages = first.map((coordinate, index) => `(${coordinate} ${operator} ${formatOperand(second[index])})/2`);
  const midpoint = first.map((coordinate, index) => (coordinate + sign * second[index]) / 2);
  return { midpoint, step: createFactStep(stepName, `${label} = (${averages.join(', ')}) = ${formatPair(midpoint)}`) };
}
