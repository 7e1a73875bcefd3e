import { formatMath } from '../../toolkit';

export default {
  timesAsMany(random, isTrue) {
    const factor = random.drawInteger(2, 9);
    const candidate = isTrue ? `x = ${factor}y` : `y = ${factor}x`;
    return { values: { factor, candidate }, claim: ['y = 1', `x = ${factor}`, candidate] };
  },
  totalCost(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 6);
    const [x, y] = random.drawDistinct(2, 2, 8);
    const [itemCount, total] = [x + y, a * x + b * y];
    const cost = formatMath`${a}x + ${b}y`;
    const candidate = `${cost} = ${isTrue ? total : itemCount}`;
    return { values: { a, b, itemCount, total, cost, candidate }, claim: [`x = ${x}`, `y = ${y}`, candidate] };
  },
  upstreamSpeed(random, isTrue) {
    const [speed, current] = [random.drawInteger(8, 20), random.drawInteger(2, 5)];
    const candidate = isTrue ? speed - current : speed + current;
    return {
      values: { speed, current, candidate, difference: `${speed} - ${current} = ${speed - current}` },
      claim: `${candidate} + ${current} = ${speed}`,
    };
  },
  bothFacts(random, isTrue) {
    const [half, halfGap] = [random.drawInteger(12, 25), random.drawInteger(2, 5)];
    const offset = isTrue ? halfGap : 2 * halfGap;
    const [larger, smaller, difference] = [half + offset, half - offset, 2 * halfGap];
    return {
      values: { total: 2 * half, difference, larger, smaller, subtraction: `${larger} - ${smaller} = ${2 * offset}` },
      claim: `${larger} - ${smaller} = ${difference}`,
    };
  },
  lessThan(random, isTrue) {
    const gap = 5 * random.drawInteger(4, 14);
    const candidate = isTrue ? `y = x - ${gap}` : `y = ${gap} - x`;
    return { values: { gap, candidate }, claim: `x - y = ${gap} <=> ${candidate}` };
  },
};
