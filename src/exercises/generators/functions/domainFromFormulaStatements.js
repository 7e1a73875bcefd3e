import { formatMath } from '../../toolkit';

const formatDefinedness = (formula) => `0 * (${formula}) = 0`;

/** Returns the statement that input is in the domain of formula. */
function createMemberStatement(formula, input, values = {}) {
  return {
    math: `f(x) = ${formula}`,
    values: { ...values, input },
    claim: `x = ${input} => ${formatDefinedness(formula)}`,
  };
}

/** Returns the statement that the domain of formula is claimed, a union of intervals. */
function createDomainStatement(formula, claimed, values = {}) {
  return {
    math: `f(x) = ${formula}`,
    values: { ...values, claimed },
    claim: `${formatDefinedness(formula)} <=> x ∈ ${claimed}`,
  };
}

export default {
  numeratorZero(random, isTrue) {
    const [zero, pole] = random.drawDistinct(2, -9, 9, [0]);
    return createMemberStatement(formatMath`(x - ${zero})/(x - ${pole})`, isTrue ? zero : pole, { zero, pole });
  },
  poleSign(random, isTrue) {
    const pole = random.drawSigned(2, 9);
    const excluded = isTrue ? pole : -pole;
    const claimed = `(-inf, ${excluded}) U (${excluded}, inf)`;
    return createDomainStatement(formatMath`${random.drawInteger(1, 9)}/(x - ${pole})`, claimed, { pole });
  },
  zeroRadicand(random, isTrue) {
    const zero = random.drawSigned(2, 9);
    return createDomainStatement(formatMath`sqrt(x - ${zero})`, `${isTrue ? '[' : '('}${zero}, inf)`, { zero });
  },
  rootInDenominator(random, isTrue) {
    const zero = random.drawSigned(2, 9);
    return createDomainStatement(formatMath`1/sqrt(x - ${zero})`, `${isTrue ? '(' : '['}${zero}, inf)`, { zero });
  },
  reversedRadicand(random, isTrue) {
    const zero = random.drawInteger(2, 12);
    return createDomainStatement(`sqrt(${zero} - x)`, isTrue ? `(-inf, ${zero}]` : `[${zero}, inf)`, { zero });
  },
  negativeInput(random, isTrue) {
    const shift = random.drawInteger(4, 9);
    const radicand = (isTrue ? 1 : -1) * random.drawInteger(1, 3);
    return createMemberStatement(`sqrt(x + ${shift})`, radicand - shift, { radicand });
  },
  sumOfSquares(random, isTrue) {
    const root = random.drawInteger(2, 9);
    const formula = `1/(x^2 ${isTrue ? '+' : '-'} ${root ** 2})`;
    return createDomainStatement(formula, '(-inf, inf)', { root, square: root ** 2 });
  },
  oddRoot(random, isTrue) {
    const zero = random.drawSigned(2, 9);
    return createDomainStatement(formatMath`cbrt(x - ${zero})`, isTrue ? '(-inf, inf)' : `[${zero}, inf)`);
  },
  cancelledFactor(random, isTrue) {
    const root = random.drawInteger(2, 9);
    return createMemberStatement(`(x^2 - ${root ** 2})/(x - ${root})`, isTrue ? -root : root, { root });
  },
};
