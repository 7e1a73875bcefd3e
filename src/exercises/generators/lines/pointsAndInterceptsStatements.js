import { formatMath, formatPoint, formatSlopeIntercept, formatStandardForm } from '../../toolkit';

export default {
  axisOfPoint(random, isTrue) {
    const [axis, other] = random.shuffle(['x', 'y']);
    const value = random.drawSigned(1, 9);
    const point = axis === 'x' ? formatPoint(value, 0) : formatPoint(0, value);
    return {
      values: { point, axis, other, candidate: isTrue ? axis : other },
      claim: `(x, y) = ${point} => ${isTrue ? other : axis} = 0`,
    };
  },
  pointOnLine(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 6);
    const solution = random.drawDistinct(2, -4, 6, [0]);
    const line = formatStandardForm([a, b, a * solution[0] + b * solution[1]]);
    const [x, y] = isTrue ? solution : [...solution].reverse();
    const substitution = formatMath`${a}(${x}) + ${b}(${y}) = ${a * x + b * y}`;
    return { values: { line, point: formatPoint(x, y), substitution }, claim: [`x = ${x}`, `y = ${y}`, line] };
  },
  xIntercept(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 7);
    const line = formatStandardForm([a, b, a * b]);
    const candidate = isTrue ? b : a;
    return {
      values: { line, point: formatPoint(candidate, 0), reduced: formatMath`${a}x = ${a * b}`, x: b },
      claim: [`x = ${candidate}`, 'y = 0', line],
    };
  },
  interceptSign(random, isTrue) {
    const [slope, x] = [random.drawInteger(1, 4), random.drawSigned(2, 6)];
    const line = formatSlopeIntercept(slope, -slope * x);
    const candidate = isTrue ? x : -x;
    return {
      values: { line, point: formatPoint(candidate, 0), reduced: formatMath`${slope}x - ${slope * x} = 0`, x },
      claim: [`x = ${candidate}`, 'y = 0', line],
    };
  },
  quadrant(random, isTrue) {
    const quadrants = [
      { name: 'II', sign: -1, xSign: 'x < 0', ySign: 'y > 0' },
      { name: 'IV', sign: 1, xSign: 'x > 0', ySign: 'y < 0' },
    ];
    const [actual, opposite] = random.shuffle(quadrants);
    const { name, sign, xSign, ySign } = actual;
    const point = formatPoint(sign * random.drawInteger(1, 9), -sign * random.drawInteger(1, 9));
    const candidate = isTrue ? actual : opposite;
    return {
      values: { point, candidate: candidate.name, quadrant: name, xSign, ySign },
      claim: `(x, y) = ${point} => ${candidate.xSign} and ${candidate.ySign}`,
    };
  },
};
