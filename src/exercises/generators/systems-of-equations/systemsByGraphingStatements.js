import { formatMath, formatPoint, formatSlopeIntercept } from '../../toolkit';

const formatPair = (first, second) => `system(${first}, ${second})`;

/** Returns the statement that the point candidate solves system. */
function createSolutionStatement(system, candidate, values) {
  const pair = formatPoint(...candidate);
  return { math: system, values: { candidate: pair, ...values }, claim: `(x, y) = ${pair} => ${system}` };
}

export default {
  countSolutions(random, isTrue) {
    const slope = random.drawSigned(2, 6);
    const [intercept, otherIntercept] = random.drawDistinct(2, -9, 9);
    const otherSlope = isTrue ? slope : slope + random.drawSign();
    const system = formatPair(formatSlopeIntercept(slope, intercept), formatSlopeIntercept(otherSlope, otherIntercept));
    return { math: system, claim: `${system} <=> 0 = 1` };
  },
  sameLine(random, isTrue) {
    const [slope, factor] = [random.drawSigned(1, 4), random.drawInteger(2, 4)];
    const dividedIntercept = random.drawSigned(1, 4);
    const first = formatSlopeIntercept(slope, isTrue ? dividedIntercept : factor * dividedIntercept);
    const second = formatMath`${factor}y = ${factor * slope}x + ${factor * dividedIntercept}`;
    const divided = formatSlopeIntercept(slope, dividedIntercept);
    return { math: formatPair(first, second), values: { factor, divided }, claim: `${first} <=> ${second}` };
  },
  sharedIntercept(random, isTrue) {
    const intercept = random.drawSigned(1, 9);
    const lines = random.drawDistinct(2, -5, 5, [0]).map((slope) => formatSlopeIntercept(slope, intercept));
    const candidate = isTrue ? [0, intercept] : [intercept, 0];
    return createSolutionStatement(formatPair(...lines), candidate, { intercept, point: formatPoint(0, intercept) });
  },
  horizontalAndVertical(random, isTrue) {
    const [x, y] = random.drawDistinct(2, -7, 7, [0]);
    const system = formatPair(...random.shuffle([`y = ${y}`, `x = ${x}`]));
    return createSolutionStatement(system, isTrue ? [x, y] : [y, x], { point: formatPoint(x, y) });
  },
  pointOnBoth(random, isTrue) {
    const [x, y] = [random.drawInteger(1, 3), random.drawInteger(1, 6)];
    const slopes = random.drawDistinct(2, -3, 3, [0]);
    const system = formatPair(...slopes.map((slope) => formatSlopeIntercept(slope, y - slope * x)));
    return createSolutionStatement(system, isTrue ? [x, y] : [x + 1, y + slopes[0]], { x, y });
  },
};
