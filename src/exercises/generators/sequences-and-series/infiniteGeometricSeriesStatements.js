import { createFraction, formatMath } from '../../toolkit';
import { formatSeries, getGeometricTerms } from './progressions';

export default {
  convergence(random, isTrue) {
    const smaller = random.drawInteger(2, 4);
    const [numerator, denominator] = isTrue ? [smaller, smaller + 1] : [smaller + 1, smaller];
    const ratio = createFraction(numerator, denominator);
    return {
      math: formatSeries(getGeometricTerms(denominator ** 2 * random.drawInteger(1, 3), ratio)),
      values: { ratio },
      claim: formatMath`abs(${ratio}) < 1`,
    };
  },
  negativeRatio(random, isTrue) {
    const magnitude = random.drawInteger(2, 7);
    const ratio = isTrue ? createFraction(-1, magnitude) : createFraction(-magnitude);
    return { values: { ratio, magnitude: ratio.abs() }, claim: formatMath`abs(${ratio}) < 1` };
  },
  denominator(random, isTrue) {
    const [base, multiple] = [random.drawInteger(3, 5), random.drawInteger(1, 4)];
    const first = multiple * (base - 1) * base;
    const total = multiple * base ** 2;
    const series = formatSeries(getGeometricTerms(first, createFraction(1, base)));
    return {
      math: `${series} = ${isTrue ? total : first * base}`,
      values: { work: `${first}/(1 - 1/${base}) = ${total}` },
    };
  },
  alternatingSum(random, isTrue) {
    const first = 12 * random.drawInteger(1, 8);
    const total = (2 * first) / 3;
    const series = formatSeries(getGeometricTerms(first, createFraction(-1, 2)));
    return { math: `${series} = ${isTrue ? total : 2 * first}`, values: { work: `${first}/(1 + 1/2) = ${total}` } };
  },
  repeatingBlock(random, isTrue) {
    const block = random.drawDistinct(2, 1, 9).join('');
    return { math: `0.${block.repeat(3)}... = ${block}/${isTrue ? 99 : 100}`, values: { block } };
  },
  repeatingNines(random, isTrue) {
    const integer = random.drawInteger(0, 8);
    return { math: `${integer}.999... ${isTrue ? '=' : '<'} ${integer + 1}` };
  },
  lowerLimit(random, isTrue) {
    const [base, multiple] = [random.drawInteger(2, 5), random.drawInteger(2, 6)];
    const coefficient = multiple * (base - 1);
    return {
      math: `sum(k, 1, inf, ${coefficient}(1/${base})^k) = ${isTrue ? multiple : multiple * base}`,
      values: { first: createFraction(coefficient, base), coefficient, total: multiple },
    };
  },
  partialSumBound(random, isTrue) {
    const first = 4 * random.drawInteger(2, 12);
    const bound = isTrue ? 2 * first - 1 : 2 * first + 1;
    const series = formatSeries(getGeometricTerms(first, createFraction(1, 2)));
    return { math: series, values: { bound, total: 2 * first }, claim: `${series} > ${bound}` };
  },
};
