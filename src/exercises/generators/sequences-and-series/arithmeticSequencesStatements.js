import { formatMath } from '../../toolkit';
import { formatSequence, getArithmeticTerms } from './progressions';

export default {
  recognize(random, isTrue) {
    const [first, difference] = [random.drawInteger(1, 12), random.drawInteger(2, 7)];
    const growth = isTrue ? 0 : 1;
    const terms = [0, 1, 2, 3].map((count) => first + count * difference + (growth * count * (count - 1)) / 2);
    return {
      math: formatSequence(terms),
      values: { differences: [0, 1, 2].map((count) => difference + growth * count).join(', ') },
      claim: `${terms[1]} - ${terms[0]} = ${terms[2]} - ${terms[1]} = ${terms[3]} - ${terms[2]}`,
    };
  },
  differenceSign(random, isTrue) {
    const [first, decrease] = [random.drawInteger(20, 50), random.drawInteger(2, 9)];
    const difference = isTrue ? -decrease : decrease;
    const subtraction = `${first - decrease} - ${first}`;
    return {
      math: formatSequence(getArithmeticTerms(first, -decrease)),
      values: { difference, work: `${subtraction} = -${decrease}` },
      claim: `${subtraction} = ${difference}`,
    };
  },
  laterTerm(random, isTrue) {
    const [first, difference, index] = [...random.drawDistinct(2, 2, 9), random.drawMember([10, 11, 20, 21])];
    const sequence = formatSequence(getArithmeticTerms(first, difference));
    const equality = `a_${index} = ${first + (isTrue ? index - 1 : index) * difference}`;
    return {
      math: sequence,
      values: {
        equality,
        stepCount: index - 1,
        work: `${first} + ${index - 1}(${difference}) = ${first + (index - 1) * difference}`,
      },
      claim: [`a_n = ${sequence}`, equality],
    };
  },
  differenceFromFormula(random, isTrue) {
    const [constant, slope] = random.drawDistinct(2, 2, 12);
    const [definition, difference] = [`a_n = ${constant} + ${slope}n`, isTrue ? slope : constant];
    return { math: definition, values: { difference, slope }, claim: [definition, `a_2 - a_1 = ${difference}`] };
  },
  stepsBetween(random, isTrue) {
    const [index, gap] = [random.drawInteger(2, 9), random.drawInteger(3, 9)];
    const equality = `a_${index + gap} = a_${index} + ${isTrue ? gap : gap + 1}d`;
    return { math: equality, values: { index, laterIndex: index + gap, gap }, claim: ['a_n = c + (n - 1)d', equality] };
  },
  middleTerm(random, isTrue) {
    const [first, difference] = [random.drawInteger(2, 15), random.drawInteger(16, 25)];
    const [middle, last] = [isTrue ? first + difference : difference, first + 2 * difference];
    return {
      values: { first, middle, last, mean: first + difference },
      claim: `${middle} - ${first} = ${last} - ${middle}`,
    };
  },
  linearFormula(random, isTrue) {
    const [slope, constant] = random.drawDistinct(2, 2, 9);
    const degree = isTrue ? 1 : 2;
    const definition = formatMath`a_n = ${slope}n^${degree} - ${constant}`;
    return {
      math: definition,
      values: { terms: formatSequence([1, 2, 3].map((n) => slope * n ** degree - constant)) },
      claim: [definition, 'a_2 - a_1 = a_3 - a_2'],
    };
  },
  generalTerm(random, isTrue) {
    const [first, difference] = random.drawDistinct(2, 2, 9);
    const sequence = formatSequence(getArithmeticTerms(first, difference));
    const formula = formatMath`a_n = ${difference}n + ${isTrue ? first - difference : first}`;
    return {
      math: sequence,
      values: { formula, first, expectedFormula: formatMath`a_n = ${difference}n + ${first - difference}` },
      claim: [`a_n = ${sequence}`, formula],
    };
  },
};
