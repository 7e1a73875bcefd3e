import { formatMath, formatOperand } from '../../toolkit';
import {
  drawPoint,
  formatPair,
  formatShiftedSquares,
  formatSubstitutedSquares,
  negatePoint,
  translatePoint,
} from './coordinates';

const formatCircle = (center, radiusSquare) => `${formatShiftedSquares(center).join(' + ')} = ${radiusSquare}`;

/** Returns a claim that equation is the circle with the given center and radius. */
const claimCircle = (equation, center, radius) =>
  `${equation} <=> ${formatSubstitutedSquares(center).join(' + ')} = ${radius}^2`;

export default {
  centerSigns(random, isTrue) {
    const [center, radius] = [drawPoint(random, 8), random.drawInteger(2, 7)];
    const math = formatCircle(center, radius ** 2);
    const claimed = isTrue ? center : negatePoint(center);
    return {
      math,
      values: { claimed: formatPair(claimed), center: formatPair(center) },
      claim: claimCircle(math, claimed, radius),
    };
  },
  radiusFromSquare(random, isTrue) {
    const [center, radius] = [drawPoint(random, 6), random.drawInteger(2, 9)];
    const math = formatCircle(center, radius ** 2);
    const claimed = isTrue ? radius : radius ** 2;
    return { math, values: { claimed, radius, square: radius ** 2 }, claim: claimCircle(math, center, claimed) };
  },
  diameter(random, isTrue) {
    const radius = random.drawInteger(3, 12);
    const math = formatCircle([0, 0], radius ** 2);
    const claimed = isTrue ? 2 * radius : radius;
    return {
      math,
      values: { claimed, radius, diameter: 2 * radius },
      claim: claimCircle(math, [0, 0], `(${claimed}/2)`),
    };
  },
  pointOnCircle(random, isTrue) {
    const [x, y] = drawPoint(random, 6);
    const sum = x ** 2 + y ** 2;
    const math = formatCircle([0, 0], isTrue ? sum : (Math.abs(x) + Math.abs(y)) ** 2);
    const substitution = `${formatOperand(x)}^2 + ${formatOperand(y)}^2 = ${sum}`;
    return { math, values: { point: formatPair([x, y]), substitution }, claim: [`x = ${x}`, `y = ${y}`, math] };
  },
  pointInside(random, isTrue) {
    const [center, offset] = [drawPoint(random, 4), drawPoint(random, 4)];
    const sum = offset[0] ** 2 + offset[1] ** 2;
    const radiusSquare = sum + (isTrue ? 1 : -1) * random.drawInteger(1, 4);
    const [x, y] = translatePoint(center, offset);
    const math = formatCircle(center, radiusSquare);
    return {
      math,
      values: { point: formatPair([x, y]), sum, radiusSquare },
      claim: [`x = ${x}`, `y = ${y}`, math.replace('=', '<')],
    };
  },
  commonCoefficient(random, isTrue) {
    const [scale, radius] = [random.drawInteger(2, 3), random.drawInteger(2, 5)];
    const math = formatMath`${scale ** 2}x^2 + ${scale ** 2}y^2 = ${(scale * radius) ** 2}`;
    const claimed = isTrue ? radius : scale * radius;
    const values = { claimed, radius, coefficient: scale ** 2, square: radius ** 2 };
    return { math, values, claim: claimCircle(math, [0, 0], claimed) };
  },
  balanceSquare(random, isTrue) {
    const [h, total] = [random.drawSigned(2, 6), random.drawInteger(2, 20)];
    const general = formatMath`x^2 + ${-2 * h}x + y^2 = ${total}`;
    const standard = formatCircle([h, 0], isTrue ? total + h ** 2 : total);
    return {
      math: [general, standard],
      values: { square: h ** 2, actual: total + h ** 2 },
      claim: `${general} <=> ${standard}`,
    };
  },
  tangentToAxis(random, isTrue) {
    const [h, k] = drawPoint(random, 7);
    const radius = Math.abs(isTrue ? k : h);
    const math = formatCircle([h, k], radius ** 2);
    return { math, values: { radius, height: Math.abs(k) }, claim: [`x = ${h}`, 'y = 0', math] };
  },
};
