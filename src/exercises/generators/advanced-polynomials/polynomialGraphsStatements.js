import { formatMath, formatPolynomial } from '../../toolkit';

const formatTwoFactors = ([firstZero, firstPower], [secondZero, secondPower]) =>
  formatMath`f(x) = (x - ${firstZero})^${firstPower}(x - ${secondZero})^${secondPower}`;

export default {
  crossing(random, isTrue) {
    const [zero, otherZero] = random.drawDistinct(2, -6, 6, [0]);
    const [odd, even] = [random.drawMember([3, 5]), random.drawMember([2, 4])];
    const [multiplicity, otherMultiplicity] = isTrue ? [odd, even] : [even, odd];
    const math = formatTwoFactors([zero, multiplicity], [otherZero, otherMultiplicity]);
    return { math, values: { zero, multiplicity }, claim: [math, `f(${zero} - 1/2) * f(${zero} + 1/2) < 0`] };
  },
  zeroSign(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 1, 9).map((magnitude) => random.drawSign() * magnitude);
    const math = formatTwoFactors([first, 1], [second, 2]);
    const candidate = isTrue ? first : -first;
    return { math, values: { candidate, first, second }, claim: [math, `f(${candidate}) = 0`] };
  },
  leftEnd(random, isTrue) {
    const degree = random.drawInteger(3, 6);
    const value = (isTrue ? 1 : -1) * random.drawInteger(2, 5);
    const leadingTerm = formatMath`${value * (-1) ** degree}x^${degree}`;
    const math = formatMath`f(x) = ${leadingTerm} + ${formatPolynomial([random.drawSigned(6, 9), 0, random.drawSigned(1, 9)])}`;
    return { math, values: { leadingTerm, value }, claim: [math, 'f(-100) > 0'] };
  },
  degree(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 5);
    const zeros = random.drawDistinct(2, -6, 6, [0]);
    const claimedDegree = isTrue ? first + second : random.drawMember([first * second, Math.max(first, second)]);
    return {
      math: formatTwoFactors([zeros[0], first], [zeros[1], second]),
      values: { claimedDegree, sum: `${first} + ${second} = ${first + second}` },
      claim: `x^${first} * x^${second} = x^${claimedDegree}`,
    };
  },
  verticalIntercept(random, isTrue) {
    const [first, second] = random.drawDistinct(2, -5, 5, [-1, 0, 1]);
    const math = formatTwoFactors([first, 1], [second, 2]);
    const intercept = -first * second ** 2;
    const height = isTrue ? intercept : first * second;
    return {
      math,
      values: { height, product: `(${-first})(${-second})^2 = ${intercept}` },
      claim: [math, `f(0) = ${height}`],
    };
  },
};
