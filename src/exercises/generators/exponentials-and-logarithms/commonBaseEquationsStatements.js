import { createEquivalenceStatement, createFraction, formatMath } from '../../toolkit';
import { drawPower, formatPower, getPower } from './powers';
import { createEqualityStatement, createSolutionStatement } from './statementFactories';

export default {
  countFactors(random, isTrue) {
    const { base, exponent } = drawPower(random, [3, 4, 5, 6], 216);
    const value = base ** exponent;
    return createSolutionStatement(`${base}^x = ${value}`, isTrue ? exponent : value / base, { base, exponent, value });
  },
  valueOne(random, isTrue) {
    const [base, solution] = random.drawDistinct(2, 2, 9);
    return createSolutionStatement(`${base}^(x - ${solution}) = 1`, isTrue ? solution : solution + 1, {
      base,
      solution,
    });
  },
  reciprocalValue(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4, 5], 125);
    const value = getPower(base, -exponent);
    const candidate = isTrue ? -exponent : createFraction(1, exponent);
    return createSolutionStatement(formatMath`${base}^x = ${value}`, candidate, {
      value,
      power: formatPower(base, -exponent),
    });
  },
  rootValue(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4, 5], 125);
    const [value, solution] = [base ** exponent, createFraction(1, exponent)];
    return createSolutionStatement(`${value}^x = ${base}`, isTrue ? solution : -exponent, { base, value, solution });
  },
  wholeExponent(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 5], 32);
    const constant = random.drawInteger(1, 5);
    const expression = `${base ** exponent}^(x + ${constant})`;
    const [expected, mistaken] = [exponent * constant, constant].map((term) => `${base}^(${exponent}x + ${term})`);
    return createEqualityStatement({ expression, expected, mistaken }, isTrue, { exponent });
  },
  productOfPowers(random, isTrue) {
    const [base, constant] = random.drawDistinct(2, 2, 6);
    const expression = `${base}^x * ${base}^${constant}`;
    const [expected, mistaken] = [base, base ** 2].map((resultBase) => `${resultBase}^(x + ${constant})`);
    return createEqualityStatement({ expression, expected, mistaken }, isTrue);
  },
  differentBases(random, isTrue) {
    const [base, constant] = random.drawDistinct(2, 2, 7);
    const equation = `${base ** 2}^x = ${base}^(3x - ${constant})`;
    return createEquivalenceStatement(equation, `${isTrue ? '2x' : 'x'} = 3x - ${constant}`, {
      base,
      square: base ** 2,
    });
  },
  negativeValue(random, isTrue) {
    const { base, exponent } = drawPower(random, [2, 3, 4, 5], 125);
    const value = getPower(base, -exponent);
    const math = formatMath`${base}^x = ${isTrue ? value : value.inverse().neg()}`;
    return { math, values: { base, value, power: formatPower(base, -exponent) }, claim: `x = ${-exponent} => ${math}` };
  },
};
