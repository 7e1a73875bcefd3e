import { createFraction, formatMath, formatPoint, getGcd } from '../../toolkit';
import { createFunctionStatement } from './statementFactories';

export default {
  intercept(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 9);
    const y = isTrue ? a : a * b;
    return createFunctionStatement(`${a} * ${b}^x`, `f(0) = ${y}`, { point: formatPoint(0, y), a, b });
  },
  orderOfOperations(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 5);
    const expected = a * b ** 2;
    const claim = `f(2) = ${isTrue ? expected : (a * b) ** 2}`;
    return createFunctionStatement(`${a} * ${b}^x`, claim, { claim, a, square: b ** 2, expected });
  },
  negativeInput(random, isTrue) {
    const b = random.drawInteger(2, 9);
    const expected = createFraction(1, b ** 2);
    const claim = formatMath`f(-2) = ${isTrue ? expected : -(b ** 2)}`;
    return createFunctionStatement(`${b}^x`, claim, { claim, b, expected });
  },
  decreasing(random, isTrue) {
    const [smaller, larger] = [random.drawInteger(2, 4), random.drawInteger(5, 9)];
    if (getGcd(smaller, larger) !== 1) return null;
    const b = isTrue ? createFraction(smaller, larger) : createFraction(larger, smaller);
    return createFunctionStatement(formatMath`${b}^x`, 'f(x + 1) < f(x)', { b });
  },
  asymptote(random, isTrue) {
    const [b, shift, k] = random.drawDistinct(3, 2, 7);
    const height = isTrue ? k : shift;
    const power = `${b}^(x - ${shift})`;
    return createFunctionStatement(`${power} + ${k}`, `f(x) - ${height} = ${power}`, { height, power, k });
  },
  constantRatio(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 9);
    const claim = isTrue ? `f(x + 1) = ${b} * f(x)` : `f(x + 1) = ${b} + f(x)`;
    return createFunctionStatement(`${a} * ${b}^x`, claim, { claim, b });
  },
  horizontalShift(random, isTrue) {
    const [b, shift] = random.drawDistinct(2, 2, 7);
    const formula = `${b}^(x ${isTrue ? '-' : '+'} ${shift})`;
    return createFunctionStatement(formula, `f(x + ${shift}) = ${b}^x`, { b, shift });
  },
  reflection(random, isTrue) {
    const b = random.drawInteger(2, 9);
    return createFunctionStatement(isTrue ? `${b}^(-x)` : `-${b}^x`, `f(-x) = ${b}^x`, { b });
  },
};
