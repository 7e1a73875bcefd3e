import { createFraction, formatPoint } from '../../toolkit';
import { formatLog } from './powers';
import { createFunctionStatement } from './statementFactories';

function createDomainStatement(formula, condition, values) {
  return {
    math: `f(x) = ${formula}`,
    values: { condition, ...values },
    claim: `0 * (${formula}) = 0 <=> ${condition}`,
  };
}

export default {
  openBoundary(random, isTrue) {
    const h = random.drawInteger(1, 9);
    return createDomainStatement(`ln(x - ${h})`, `x ${isTrue ? '>' : '>='} ${h}`, { h });
  },
  verticalShift(random, isTrue) {
    const k = random.drawInteger(2, 9);
    return createDomainStatement(`log(x) - ${k}`, `x > ${isTrue ? 0 : k}`, { k });
  },
  reflectedArgument(random, isTrue) {
    const h = random.drawInteger(1, 9);
    return createDomainStatement(`ln(${h} - x)`, `x ${isTrue ? '<' : '>'} ${h}`, { h });
  },
  squaredArgument(random, isTrue) {
    return createDomainStatement(formatLog(random.drawInteger(2, 9), 'x^2'), isTrue ? 'x ≠ 0' : 'x > 0');
  },
  asymptote(random, isTrue) {
    const [base, shift] = random.drawDistinct(2, 2, 9);
    const h = isTrue ? -shift : shift;
    const argument = `x + ${shift}`;
    const values = { h, argument, expected: -shift };
    return { math: `f(x) = ${formatLog(base, argument)}`, values, claim: `x = ${h} => ${argument} = 0` };
  },
  intercept(random, isTrue) {
    const [base, h] = random.drawDistinct(2, 2, 9);
    const x = isTrue ? h + 1 : h;
    return createFunctionStatement(formatLog(base, `x - ${h}`), `f(${x}) = 0`, {
      point: formatPoint(x, 0),
      expected: h + 1,
    });
  },
  pointOnGraph(random, isTrue) {
    const base = random.drawInteger(3, 9);
    const square = base ** 2;
    const [x, y] = isTrue ? [square, 2] : [2, square];
    return createFunctionStatement(formatLog(base, 'x'), `f(${x}) = ${y}`, { point: formatPoint(x, y), base, square });
  },
  decreasing(random, isTrue) {
    const denominator = random.drawInteger(2, 4);
    const base = createFraction(isTrue ? denominator - 1 : denominator + 1, denominator);
    return createFunctionStatement(formatLog(base, 'x'), 'f(2) < f(1)', { base });
  },
};
