import { formatMath } from '../../toolkit';
import { drawPower, formatLog, formatPower, getPower } from './powers';
import { createSolutionStatement } from './statementFactories';

export default {
  exponentialForm(random, isTrue) {
    const [base, exponent] = random.drawDistinct(2, 3, 6);
    const equation = `${formatLog(base, 'x')} = ${exponent}`;
    const expected = formatPower(base, exponent);
    const power = isTrue ? expected : formatPower(exponent, base);
    return { values: { equation, power, expected }, claim: `${equation} <=> x = ${power}` };
  },
  negativeCandidate(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4], 16);
    const value = base ** exponent;
    const candidate = -value - random.drawInteger(1, 9);
    const argument = isTrue ? value : -value;
    const math = `${formatLog(base, formatMath`x + ${argument - candidate}`)} = ${exponent}`;
    return { math, values: { candidate, argument, value }, claim: `x = ${candidate} => ${math}` };
  },
  zeroLogarithm(random, isTrue) {
    const shift = random.drawInteger(2, 12);
    const solution = shift + 1;
    return createSolutionStatement(`ln(x - ${shift}) = 0`, isTrue ? solution : shift, { solution });
  },
  negativeLogarithm(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4, 5], 125);
    const solution = getPower(base, -exponent);
    const candidate = isTrue ? solution : getPower(base, exponent).neg();
    const power = formatPower(base, -exponent);
    return createSolutionStatement(`${formatLog(base, 'x')} = ${-exponent}`, candidate, { solution, power });
  },
  sumOfLogarithms(random, isTrue) {
    const [factor, solution] = random.drawDistinct(2, 3, 9);
    const total = factor * solution;
    const equation = `ln(x) + ln(${factor}) = ln(${total})`;
    const expected = `${factor}x = ${total}`;
    const result = isTrue ? expected : `x + ${factor} = ${total}`;
    return { values: { equation, result, expected }, claim: `${equation} => ${result}` };
  },
  equalLogarithms(random, isTrue) {
    const candidate = random.drawSigned(4, 7);
    const argument = (isTrue ? 1 : -1) * random.drawInteger(1, 3);
    const math = formatMath`ln(2x + ${argument - 2 * candidate}) = ln(x + ${argument - candidate})`;
    return { math, values: { candidate, argument }, claim: `x = ${candidate} => ${math}` };
  },
  squaredArgument(random, isTrue) {
    const candidate = -random.drawInteger(2, 9);
    const math = `${isTrue ? 'ln(x^2)' : '2ln(x)'} = ln(${candidate ** 2})`;
    return { math, values: { candidate }, claim: `x = ${candidate} => ${math}` };
  },
  unknownBase(random, isTrue) {
    const solution = 2 * random.drawInteger(2, 6);
    const value = solution ** 2;
    return createSolutionStatement(`log_x(${value}) = 2`, isTrue ? solution : value / 2, { solution, value });
  },
};
