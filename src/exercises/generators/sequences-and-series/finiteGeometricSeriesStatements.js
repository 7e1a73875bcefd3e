import { formatMath } from '../../toolkit';
import { formatSeries, getGeometricTerms } from './progressions';

export default {
  formulaExponent(random, isTrue) {
    const [first, ratio, termCount] = [random.drawInteger(2, 9), random.drawInteger(2, 4), random.drawInteger(5, 9)];
    const formula = `(${first}(1 - ${ratio}^${isTrue ? termCount : termCount - 1}))/(1 - ${ratio})`;
    return {
      math: formula,
      values: { termCount, series: formatSeries(getGeometricTerms(first, ratio)) },
      claim: `sum(k, 1, ${termCount}, ${first} * ${ratio}^(k - 1)) = ${formula}`,
    };
  },
  negativeRatio(random, isTrue) {
    const [first, magnitude] = [random.drawInteger(2, 9), random.drawInteger(2, 5)];
    const denominator = isTrue ? 1 + magnitude : 1 - magnitude;
    return {
      math: formatSeries(getGeometricTerms(first, -magnitude)),
      values: { denominator, magnitude, expectedDenominator: 1 + magnitude },
      claim: `1 - (${-first * magnitude})/${first} = ${denominator}`,
    };
  },
  sigmaFirstTerm(random, isTrue) {
    const [coefficient, ratio, lower] = [random.drawInteger(4, 9), random.drawInteger(2, 3), random.drawInteger(2, 3)];
    const term = coefficient * ratio ** lower;
    const candidate = isTrue ? term : coefficient;
    return {
      math: `sum(k, ${lower}, ${lower + 5}, ${coefficient} * ${ratio}^k)`,
      values: { candidate, lower, work: `${coefficient} * ${ratio}^${lower} = ${term}` },
      claim: `${coefficient} * ${ratio}^${lower} = ${candidate}`,
    };
  },
  termCount(random, isTrue) {
    const [ratio, exponent] = [random.drawInteger(2, 7), random.drawInteger(6, 15)];
    const termCount = isTrue ? exponent + 1 : exponent;
    return {
      math: `1 + ${ratio} + ${ratio}^2 + ... + ${ratio}^${exponent}`,
      values: { termCount, exponent, total: exponent + 1 },
      claim: `sum(k, 0, ${exponent}, 1) = ${termCount}`,
    };
  },
  powersOfTwo(random, isTrue) {
    const last = 2 ** random.drawInteger(5, 11);
    return {
      math: `1 + 2 + 4 + ... + ${last} = ${isTrue ? 2 * last - 1 : 2 * last}`,
      values: { last, total: 2 * last - 1 },
    };
  },
  alternatingTerms(random, isTrue) {
    const [first, termCount] = [random.drawInteger(2, 9), 2 * random.drawInteger(5, 20) + (isTrue ? 0 : 1)];
    return {
      math: formatSeries(getGeometricTerms(first, -1, 4)),
      values: { termCount, first },
      claim: `sum(k, 1, ${termCount}, ${first}(-1)^(k - 1)) = 0`,
    };
  },
  reversedFormula(random, isTrue) {
    const [ratio, exponent] = [random.drawInteger(3, 7), random.drawInteger(4, 9)];
    const denominator = isTrue ? `${ratio} - 1` : `1 - ${ratio}`;
    return { math: `(1 - ${ratio}^${exponent})/(1 - ${ratio}) = (${ratio}^${exponent} - 1)/(${denominator})` };
  },
  arithmeticFormula(random, isTrue) {
    const [first, ratio] = [2 * random.drawInteger(1, 4), random.drawInteger(2, 3)];
    const terms = getGeometricTerms(first, ratio, 4).map(Number);
    const [series, total] = [terms.join(' + '), (first * (ratio ** 4 - 1)) / (ratio - 1)];
    const formula = isTrue ? `(${first}(${ratio}^4 - 1))/(${ratio} - 1)` : `(4(${first} + ${terms[3]}))/2`;
    return { math: formatMath`${series} = ${formula}`, values: { ratio, total } };
  },
};
