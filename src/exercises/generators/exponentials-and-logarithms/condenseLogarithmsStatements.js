import { drawPower, formatLog } from './powers';
import { createEqualityStatement } from './statementFactories';

/** Returns the statement that expression equals the logarithm of expectedArgument, or of mistakenArgument. */
function createLogarithmStatement(expression, [expectedArgument, mistakenArgument], isTrue, base = 'e') {
  const [expected, mistaken] = [expectedArgument, mistakenArgument].map((argument) => formatLog(base, argument));
  return createEqualityStatement({ expression, expected, mistaken }, isTrue);
}

export default {
  sum(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 9);
    return createLogarithmStatement(`ln(${first}) + ln(${second})`, [first * second, first + second], isTrue);
  },
  difference(random, isTrue) {
    const [divisor, quotient] = random.drawDistinct(2, 3, 9);
    const dividend = divisor * quotient;
    return createLogarithmStatement(`ln(${dividend}) - ln(${divisor})`, [quotient, dividend - divisor], isTrue);
  },
  coefficient(random, isTrue) {
    const argument = random.drawInteger(3, 9);
    return createLogarithmStatement(`2ln(${argument})`, [argument ** 2, 2 * argument], isTrue);
  },
  half(random, isTrue) {
    const root = 2 * random.drawInteger(2, 6);
    return createLogarithmStatement(`(1/2)ln(${root ** 2})`, [root, root ** 2 / 2], isTrue);
  },
  negativeCoefficient(random, isTrue) {
    const n = random.drawInteger(2, 7);
    return createLogarithmStatement(`-${n}ln(x)`, [`1/x^${n}`, `nthRoot(x, ${n})`], isTrue);
  },
  constant(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 5], 125);
    const expression = `${exponent} + ${formatLog(base, 'x')}`;
    return createLogarithmStatement(expression, [`${base ** exponent}x`, `${exponent}x`], isTrue, base);
  },
  quotientOfLogarithms(random, isTrue) {
    const n = random.drawInteger(2, 9);
    return { math: `ln(x)${isTrue ? ' - ' : '/'}ln(${n}) = ln(x/${n})`, values: { n } };
  },
  coefficientScope(random, isTrue) {
    const n = random.drawInteger(2, 7);
    return createLogarithmStatement(`${n}ln(x) + ln(y)`, [`x^${n} y`, `(xy)^${n}`], isTrue);
  },
};
