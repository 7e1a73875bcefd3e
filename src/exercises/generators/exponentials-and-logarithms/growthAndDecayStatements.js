import { createFraction, createMessage, formatMath } from '../../toolkit';

export default {
  growthFactor(random, isTrue) {
    const rate = random.drawInteger(2, 9);
    const expected = (100 + rate) / 100;
    const factor = isTrue ? expected : (10 + rate) / 10;
    return { values: { rate, factor, expected }, claim: formatMath`1 + ${rate}/100 = ${factor}` };
  },
  decayFactor(random, isTrue) {
    const percent = 5 * random.drawInteger(12, 19);
    const rate = isTrue ? 100 - percent : percent;
    const values = { rate, factor: percent / 100, percent, loss: 100 - percent };
    return { values, claim: formatMath`1 - ${rate}/100 = ${values.factor}` };
  },
  twoHalfLives(random, isTrue) {
    const [halfLife, quarter] = [random.drawInteger(3, 9), 5 * random.drawInteger(2, 9)];
    const values = {
      halfLife,
      time: 2 * halfLife,
      initial: 4 * quarter,
      half: 2 * quarter,
      quarter,
      amount: isTrue ? quarter : 0,
    };
    return { values, claim: `${values.initial}(1/2)^(${values.time}/${halfLife}) = ${values.amount}` };
  },
  repeatedDoubling(random, isTrue) {
    const [period, count] = [random.drawInteger(2, 6), random.drawInteger(3, 5)];
    const values = {
      period,
      count,
      time: period * count,
      expected: 2 ** count,
      factor: isTrue ? 2 ** count : 2 * count,
    };
    return { values, claim: `2^(${values.time}/${period}) = ${values.factor}` };
  },
  successiveGrowth(random, isTrue) {
    const rate = 10 * random.drawInteger(1, 5);
    const expected = 2 * rate + rate ** 2 / 100;
    const total = isTrue ? expected : 2 * rate;
    const values = { rate, total, expected, factor: (100 + rate) / 100, square: (100 + expected) / 100 };
    return { values, claim: `(1 + ${rate}/100)^2 = 1 + ${total}/100` };
  },
  periodRate(random, isTrue) {
    const expected = random.drawInteger(2, 5);
    const rate = 4 * expected;
    const periodRate = isTrue ? expected : rate;
    return { values: { rate, periodRate, expected }, claim: `${rate}/4 = ${periodRate}` };
  },
  doublingModel(random, isTrue) {
    const [initial, period] = [10 * random.drawInteger(2, 9), random.drawInteger(3, 8)];
    const math = `f(t) = ${initial} * 2^(${isTrue ? `t/${period}` : `${period}t`})`;
    return { math, values: { period }, claim: [math, `f(${period}) = 2 * f(0)`] };
  },
  riseAndFall(random, isTrue) {
    const rate = 10 * random.drawInteger(1, 5);
    const [rise, fall] = [100 + rate, 100 - rate].map((percent) => createFraction(percent, 100));
    const outcome = createMessage(isTrue ? 'outcomes.lower' : 'outcomes.unchanged');
    const values = { rate, outcome, rise: Number(rise), fall: Number(fall), product: Number(rise.mul(fall)) };
    return { values, claim: `(1 + ${rate}/100)(1 - ${rate}/100) ${isTrue ? '<' : '='} 1` };
  },
};
