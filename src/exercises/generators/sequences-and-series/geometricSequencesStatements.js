import { createFraction, formatMath, formatValue } from '../../toolkit';
import { formatQuotient, formatSequence, getArithmeticTerms, getGeometricTerms } from './progressions';

export default {
  recognize(random, isTrue) {
    const [first, ratio] = [random.drawInteger(2, 9), random.drawInteger(2, 4)];
    const terms = isTrue ? getGeometricTerms(first, ratio) : getArithmeticTerms(first, first * (ratio - 1));
    const quotients = [formatQuotient(terms[1], terms[0]), formatQuotient(terms[2], terms[1])];
    return {
      math: formatSequence(terms),
      values: { firstRatio: ratio, secondRatio: terms[2].div(terms[1]) },
      claim: quotients.join(' = '),
    };
  },
  ratioDirection(random, isTrue) {
    const divisor = random.drawInteger(2, 5);
    const terms = getGeometricTerms(random.drawInteger(2, 6) * divisor ** 2, createFraction(1, divisor));
    const [quotient, ratio] = [formatQuotient(terms[1], terms[0]), isTrue ? `1/${divisor}` : divisor];
    return {
      math: formatSequence(terms),
      values: { ratio, work: `${quotient} = 1/${divisor}` },
      claim: `${quotient} = ${ratio}`,
    };
  },
  generalTerm(random, isTrue) {
    const [first, ratio] = random.drawDistinct(2, 2, 6);
    const sequence = formatSequence(getGeometricTerms(first, ratio));
    const formula = `a_n = ${first} * ${ratio}^${isTrue ? '(n - 1)' : 'n'}`;
    return { math: sequence, values: { formula, first }, claim: [`a_n = ${sequence}`, formula] };
  },
  coefficientOutsidePower(random, isTrue) {
    const [first, ratio] = random.drawDistinct(2, 2, 5);
    const definition = `a_n = ${first} * ${ratio}^(n - 1)`;
    const equality = `a_3 = ${(isTrue ? first : first ** 2) * ratio ** 2}`;
    return {
      math: definition,
      values: { equality, ratio, work: `${first} * ${ratio ** 2} = ${first * ratio ** 2}` },
      claim: [definition, equality],
    };
  },
  termSign(random, isTrue) {
    const [first, ratio] = [random.drawInteger(2, 9), random.drawInteger(-4, -2)];
    const index = 2 * random.drawInteger(4, 9) + (isTrue ? 0 : 1);
    const sequence = formatSequence(getGeometricTerms(first, ratio));
    return { math: sequence, values: { index }, claim: [`a_n = ${sequence}`, `a_${index} < 0`] };
  },
  factorsBetween(random, isTrue) {
    const [index, gap] = [random.drawInteger(2, 6), random.drawInteger(3, 5)];
    const equality = `a_${index + gap} = a_${index} * ${isTrue ? `r^${gap}` : `${gap}r`}`;
    return { math: equality, values: { gap }, claim: ['a_n = c * r^(n - 1)', equality] };
  },
  middleTerm(random, isTrue) {
    const [first, ratio] = [2 * random.drawInteger(1, 4), random.drawInteger(2, 5)];
    const last = first * ratio ** 2;
    const middle = isTrue ? first * ratio : (first + last) / 2;
    return {
      values: { first, middle, last, ratio, expectedMiddle: first * ratio },
      claim: `${middle}/${first} = ${last}/${middle}`,
    };
  },
  percentGrowth(random, isTrue) {
    const percent = random.drawMember([5, 10, 15, 20, 25, 30, 40, 50]);
    const ratio = formatValue((isTrue ? 100 + percent : percent) / 100);
    return {
      values: { percent, ratio, work: formatMath`1 + ${percent / 100} = ${(100 + percent) / 100}` },
      claim: `x + (${percent}/100)x = ${ratio}x`,
    };
  },
};
