import { formatMath } from '../../toolkit';
import { formatPair, multiplyComplex } from './complexArithmetic';

export default {
  conjugate(random, isTrue) {
    const [a, b] = [random.drawSigned(2, 9), random.drawSigned(2, 9)];
    const [number, candidate] = [formatPair([a, b]), formatPair([isTrue ? a : -a, -b])];
    return {
      values: { number, candidate, conjugate: formatPair([a, -b]) },
      claim: `overline(${number}) = ${candidate}`,
    };
  },
  reorderedConjugate(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 9);
    const [number, candidate] = [`${b}i + ${a}`, isTrue ? `-${b}i + ${a}` : `${b}i - ${a}`];
    return {
      values: { number, candidate, conjugate: formatPair([a, -b]) },
      claim: `overline(${number}) = ${candidate}`,
    };
  },
  divideByUnit(random, isTrue) {
    const numerator = random.drawSigned(2, 12);
    return {
      math: formatMath`${numerator}/i = ${isTrue ? -numerator : numerator}i`,
      values: { quotient: formatMath`${-numerator}i` },
    };
  },
  realDivisor(random, isTrue) {
    const [divisor, a, b] = random.drawDistinct(3, 2, 7);
    return {
      math: `(${formatPair([divisor * a, divisor * b])})/${divisor} = ${formatPair([a, isTrue ? b : divisor * b])}`,
      values: { divisor, quotient: formatPair([a, b]) },
    };
  },
  newDenominator(random, isTrue) {
    const [d, c] = [random.drawInteger(2, 4), random.drawInteger(5, 8)];
    const [denominator, conjugate] = [formatPair([c, d]), formatPair([c, -d])];
    return {
      math: `1/(${denominator}) = (${conjugate})/${isTrue ? c * c + d * d : c * c - d * d}`,
      values: { denominator, conjugate, work: `${c * c} + ${d * d} = ${c * c + d * d}` },
    };
  },
  matchingParts(random, isTrue) {
    const [c, d] = random.shuffle([1, 2]);
    const [first, second] = random.drawDistinct(2, 1, 4).map((factor) => 5 * factor);
    const numerator = [first * c, second * d];
    const quotient = formatPair(multiplyComplex(numerator, [c, -d]).map((part) => part / 5));
    return {
      math: `(${formatPair(numerator)})/(${formatPair([c, d])}) = ${isTrue ? quotient : formatPair([first, second])}`,
      values: { quotient, conjugate: formatPair([c, -d]) },
    };
  },
  usefulMultiplier(random, isTrue) {
    const [a, b, c, d] = random.drawDistinct(4, 2, 7);
    const multiplier = isTrue ? [c, d] : [a, -b];
    const product = `(${formatPair([c, -d])})(${formatPair(multiplier)})`;
    return {
      math: `(${formatPair([a, b])})/(${formatPair([c, -d])})`,
      values: { multiplier: formatPair(multiplier), conjugate: formatPair([c, d]) },
      claim: `${product} = overline(${product})`,
    };
  },
  imaginaryQuotient(random, isTrue) {
    const [quotient, divisor] = random.drawDistinct(2, 2, 9);
    return {
      math: formatMath`(${quotient * divisor}i)/(${divisor}i) = ${isTrue ? quotient : formatPair([0, quotient])}`,
      values: { quotient },
    };
  },
};
