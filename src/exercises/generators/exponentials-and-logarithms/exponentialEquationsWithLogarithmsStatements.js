import { createEquivalenceStatement, createFraction, formatMath } from '../../toolkit';
import { formatLog } from './powers';
import { createSolutionStatement } from './statementFactories';

const drawBaseAndValue = (random) => [random.drawMember([2, 3, 5, 7]), random.drawMember([11, 13, 17, 19, 23])];

export default {
  logarithmicForm(random, isTrue) {
    const [base, value] = drawBaseAndValue(random);
    const solution = formatLog(base, value);
    return createSolutionStatement(`${base}^x = ${value}`, isTrue ? solution : formatLog(value, base), {
      solution,
      base,
      value,
    });
  },
  ratioOfLogarithms(random, isTrue) {
    const [base, value] = drawBaseAndValue(random);
    const candidate = isTrue ? `ln(${value})/ln(${base})` : `ln(${value}/${base})`;
    return createSolutionStatement(`${base}^x = ${value}`, candidate, { base, value });
  },
  coefficient(random, isTrue) {
    const [coefficient, base, value] = random.drawDistinct(3, 2, 7);
    const total = coefficient * value;
    const result = isTrue ? `${base}^x = ${value}` : `${coefficient * base}^x = ${total}`;
    return createEquivalenceStatement(`${coefficient} * ${base}^x = ${total}`, result, { coefficient, base, value });
  },
  rate(random, isTrue) {
    const [rate, value] = drawBaseAndValue(random);
    const candidate = isTrue ? `ln(${value})/${rate}` : `ln(${value}/${rate})`;
    return createSolutionStatement(`e^(${rate}x) = ${value}`, candidate, { rate, value });
  },
  wholeExponent(random, isTrue) {
    const [base, value] = drawBaseAndValue(random);
    const exponent = `x + ${random.drawInteger(2, 6)}`;
    const result = `${isTrue ? `(${exponent})` : exponent}ln(${base}) = ln(${value})`;
    return createEquivalenceStatement(`${base}^(${exponent}) = ${value}`, result, { exponent, base });
  },
  termByTerm(random, isTrue) {
    const [constant, value] = drawBaseAndValue(random);
    const difference = value - constant;
    const candidate = isTrue ? `ln(${difference})` : `ln(${value}) - ln(${constant})`;
    return createSolutionStatement(`e^x + ${constant} = ${value}`, candidate, { difference });
  },
  solvability(random, isTrue) {
    const [constant, gap] = [random.drawInteger(6, 12), random.drawInteger(2, 5)];
    const difference = isTrue ? gap : -gap;
    const math = `e^x + ${constant} = ${constant + difference}`;
    return { math, values: { difference }, claim: `x = ln(${gap}) => ${math}` };
  },
  signOfSolution(random, isTrue) {
    const [base, denominator] = [random.drawMember([2, 3, 5]), random.drawMember([7, 11])];
    const value = createFraction(denominator + (isTrue ? -1 : 1) * random.drawInteger(1, 4), denominator);
    const math = formatMath`${base}^x = ${value}`;
    return { math, values: { base, value }, claim: `${math} => x < 0` };
  },
};
