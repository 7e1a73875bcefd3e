import { formatDifference, formatOperand, formatRadical } from '../../toolkit';
import { drawPoint, formatPair, negatePoint, translatePoint } from './coordinates';

const formatDistance = (start, end) =>
  `sqrt((${formatDifference(end[0], start[0])})^2 + (${formatDifference(end[1], start[1])})^2)`;
const formatMidpoint = (start, end) =>
  `(${start.map((coordinate, index) => `(${coordinate} + ${formatOperand(end[index])})/2`).join(', ')})`;

/** Returns a statement that the distance from start to end is distance. */
function claimDistance(start, end, distance, values) {
  return {
    values: { start: formatPair(start), end: formatPair(end), distance, ...values },
    claim: `${formatDistance(start, end)} = ${distance}`,
  };
}

/** Returns a statement that the midpoint of start and end is midpoint. */
function claimMidpoint(start, end, midpoint, values) {
  const [startMath, endMath, midpointMath] = [start, end, midpoint].map(formatPair);
  const averages = formatMidpoint(start, end);
  return {
    values: { start: startMath, end: endMath, midpoint: midpointMath, averages, ...values },
    claim: `${averages} = ${midpointMath}`,
  };
}

export default {
  rootOfSum(random, isTrue) {
    const scale = random.drawInteger(1, 5);
    const [x, y] = random.shuffle([3 * scale, 4 * scale]);
    return claimDistance([0, 0], [x, y], isTrue ? 5 * scale : x + y, { x, y, hypotenuse: 5 * scale });
  },
  horizontalDistance(random, isTrue) {
    const [left, right, y] = random.drawDistinct(3, 1, 9);
    const subtraction = `${formatDifference(right, -left)} = ${right + left}`;
    return claimDistance([-left, y], [right, y], isTrue ? right + left : Math.abs(right - left), { subtraction });
  },
  squareOfNegative(random, isTrue) {
    const [x, y] = [random.drawInteger(4, 7), -random.drawInteger(1, 3)];
    const distance = formatRadical(1, isTrue ? x ** 2 + y ** 2 : x ** 2 - y ** 2);
    return claimDistance([0, 0], [x, y], distance, { x, y, sum: x ** 2 + y ** 2 });
  },
  unitDiagonal(random, isTrue) {
    const [start, side] = [random.drawDistinct(2, 1, 5), random.drawInteger(2, 7)];
    const diagonal = formatRadical(side, 2);
    return claimDistance(start, translatePoint(start, [side, side]), isTrue ? diagonal : side, { side, diagonal });
  },
  averageCoordinates(random, isTrue) {
    const [start, half] = [random.drawDistinct(2, 1, 6), random.drawDistinct(2, 1, 4)];
    const midpoint = translatePoint(start, half);
    return claimMidpoint(start, translatePoint(midpoint, half), isTrue ? midpoint : half, {
      actual: formatPair(midpoint),
    });
  },
  oppositePoints(random, isTrue) {
    const [x, y] = drawPoint(random, 9);
    return claimMidpoint([x, y], isTrue ? negatePoint([x, y]) : [-x, y], [0, 0], {
      actual: formatPair([0, isTrue ? 0 : y]),
    });
  },
  otherEndpoint(random, isTrue) {
    const [start, quarter] = [random.drawDistinct(2, 1, 6), random.drawDistinct(2, 1, 3)];
    const getPoint = (multiple) =>
      translatePoint(
        start,
        quarter.map((coordinate) => multiple * coordinate),
      );
    return claimMidpoint(start, getPoint(isTrue ? 4 : 1), getPoint(2), { actual: formatPair(getPoint(4)) });
  },
  halfLength(random, isTrue) {
    const half = 2 * random.drawInteger(2, 9);
    const length = isTrue ? 2 * half : half / 2;
    return { values: { half, length, actual: 2 * half }, claim: `${length}/2 = ${half}` };
  },
};
