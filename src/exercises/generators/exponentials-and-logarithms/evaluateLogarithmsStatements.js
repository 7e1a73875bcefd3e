import { createFraction } from '../../toolkit';
import { drawPower, formatLog, formatPower, getPower } from './powers';
import { createEqualityStatement } from './statementFactories';

export default {
  logarithmOfOne(random, isTrue) {
    const base = random.drawInteger(2, 9);
    return createEqualityStatement({ expression: formatLog(base, 1), expected: 0, mistaken: 1 }, isTrue, { base });
  },
  logarithmOfBase(random, isTrue) {
    const base = random.drawInteger(2, 9);
    return createEqualityStatement({ expression: formatLog(base, base), expected: 1, mistaken: 0 }, isTrue, { base });
  },
  exponentNotQuotient(random, isTrue) {
    const { base, exponent } = drawPower(random, [3, 4, 5, 6], 216);
    const value = base ** exponent;
    const sides = { expression: formatLog(base, value), expected: exponent, mistaken: value / base };
    return createEqualityStatement(sides, isTrue, { value, power: formatPower(base, exponent) });
  },
  smallArgument(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4, 5], 125);
    const sides = {
      expression: formatLog(base ** exponent, base),
      expected: createFraction(1, exponent),
      mistaken: exponent,
    };
    return createEqualityStatement(sides, isTrue, { base, power: formatPower(base ** exponent, sides.expected) });
  },
  reciprocalArgument(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4, 5], 125);
    const value = getPower(base, -exponent);
    const sides = { expression: formatLog(base, value), expected: -exponent, mistaken: createFraction(1, exponent) };
    return createEqualityStatement(sides, isTrue, { value, power: formatPower(base, -exponent) });
  },
  inversePair(random, isTrue) {
    const [base, argument] = random.drawDistinct(2, 2, 9);
    const logarithm = formatLog(base, argument);
    const sides = { expression: `${base}^(${logarithm})`, expected: argument, mistaken: base };
    return createEqualityStatement(sides, isTrue, { logarithm, base, argument });
  },
  changeOfBase(random, isTrue) {
    const [base, argument] = random.drawDistinct(2, 2, 9);
    const [expected, mistaken] = [`ln(${argument})/ln(${base})`, `ln(${base})/ln(${argument})`];
    return createEqualityStatement({ expression: formatLog(base, argument), expected, mistaken }, isTrue);
  },
  estimate(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4], 32);
    const [lower, upper] = [base ** exponent, base ** (exponent + 1)];
    const argument = random.drawInteger(lower + 1, upper - 1);
    const bound = isTrue ? exponent : exponent + 1;
    return {
      math: `${bound} < ${formatLog(base, argument)} < ${bound + 1}`,
      values: { argument, base, lower, upper, exponent, nextExponent: exponent + 1 },
    };
  },
};
