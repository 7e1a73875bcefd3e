import { drawPower, formatLog } from './powers';
import { createEqualityStatement } from './statementFactories';

/** Returns a statement template for the sides that createSides builds from an integer between 2 and 9. */
const createTemplate = (createSides) => (random, isTrue) =>
  createEqualityStatement(createSides(random.drawInteger(2, 9)), isTrue);

export default {
  product: createTemplate((n) => ({
    expression: `ln(${n}x)`,
    expected: `ln(${n}) + ln(x)`,
    mistaken: `ln(${n}) * ln(x)`,
  })),
  quotient: createTemplate((n) => ({
    expression: `ln(x/${n})`,
    expected: `ln(x) - ln(${n})`,
    mistaken: `ln(x)/ln(${n})`,
  })),
  sum(random, isTrue) {
    const n = random.drawInteger(2, 9);
    return { math: `ln(x ${isTrue ? '*' : '+'} ${n}) = ln(x) + ln(${n})`, values: { n } };
  },
  power(random, isTrue) {
    const n = random.drawInteger(2, 9);
    return { math: `${isTrue ? `ln(x^${n})` : `(ln(x))^${n}`} = ${n}ln(x)`, values: { n } };
  },
  root: createTemplate((n) => ({
    expression: `ln(nthRoot(x, ${n + 1}))`,
    expected: `(1/${n + 1})ln(x)`,
    mistaken: `${n + 1}ln(x)`,
  })),
  exponentScope: createTemplate((n) => ({
    expression: `ln(xy^${n})`,
    expected: `ln(x) + ${n}ln(y)`,
    mistaken: `${n}ln(x) + ${n}ln(y)`,
  })),
  denominatorFactors: createTemplate((n) => ({
    expression: `ln(${n}/(xy))`,
    expected: `ln(${n}) - ln(x) - ln(y)`,
    mistaken: `ln(${n}) - ln(x) + ln(y)`,
  })),
  exactFactor(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 5, 10], 125);
    const value = base ** exponent;
    const [expected, mistaken] = [exponent, value].map((constant) => `${constant} + ${formatLog(base, 'x')}`);
    const values = { logarithm: formatLog(base, value), exponent };
    return createEqualityStatement({ expression: formatLog(base, `${value}x`), expected, mistaken }, isTrue, values);
  },
};
