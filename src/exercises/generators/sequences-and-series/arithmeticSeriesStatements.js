import { formatMath } from '../../toolkit';
import { formatSeries, getArithmeticTerms } from './progressions';

export default {
  sigmaTermCount(random, isTrue) {
    const [lower, upper] = [random.drawInteger(2, 9), random.drawInteger(12, 30)];
    const termCount = upper - lower + (isTrue ? 1 : 0);
    return {
      math: `sum(k, ${lower}, ${upper}, ${random.drawInteger(2, 9)}k)`,
      values: { termCount, work: `${upper} - ${lower} + 1 = ${upper - lower + 1}` },
      claim: `sum(k, ${lower}, ${upper}, 1) = ${termCount}`,
    };
  },
  constantSummand(random, isTrue) {
    const [upper, constant] = random.drawDistinct(2, 3, 9);
    const total = upper * constant;
    const candidate = isTrue ? total : (total * (upper + 1)) / 2;
    return { math: `sum(k, 1, ${upper}, ${constant}) = ${candidate}`, values: { upper, constant, total } };
  },
  firstIntegers(random, isTrue) {
    const last = 10 * random.drawInteger(2, 10);
    const total = (last * (last + 1)) / 2;
    return {
      math: `1 + 2 + 3 + ... + ${last} = ${isTrue ? total : 2 * total}`,
      values: { pairCount: last / 2, pairSum: last + 1, total },
    };
  },
  lowerLimit(random, isTrue) {
    const [slope, lower] = [random.drawInteger(2, 6), random.drawInteger(2, 5)];
    const terms = getArithmeticTerms(slope * (isTrue ? lower : 1), slope).map(Number);
    return {
      math: `sum(k, ${lower}, ${lower + 2}, ${slope}k) = ${terms.join(' + ')}`,
      values: { lower, first: slope * lower },
    };
  },
  seriesTermCount(random, isTrue) {
    const [first, difference, stepCount] = [
      random.drawInteger(1, 9),
      random.drawInteger(2, 6),
      random.drawInteger(9, 20),
    ];
    const [last, termCount] = [first + stepCount * difference, isTrue ? stepCount + 1 : stepCount];
    return {
      math: formatSeries(getArithmeticTerms(first, difference), last),
      values: { termCount, work: `(${last} - ${first})/${difference} = ${stepCount}`, total: stepCount + 1 },
      claim: `${first} + (${termCount} - 1)(${difference}) = ${last}`,
    };
  },
  splitConstant(random, isTrue) {
    const [upper, constant] = [random.drawInteger(5, 12), random.drawInteger(2, 6)];
    const [left, right] = [`sum(k, 1, ${upper}, k + ${constant})`, `sum(k, 1, ${upper}, k)`];
    const difference = isTrue ? upper * constant : constant;
    return {
      math: [left, right],
      values: { difference, upper, constant, total: upper * constant },
      claim: `${left} - (${right}) = ${difference}`,
    };
  },
  oddNumbers(random, isTrue) {
    const termCount = random.drawInteger(6, 15);
    const last = 2 * termCount - 1;
    return {
      math: `1 + 3 + 5 + ... + ${last} = ${isTrue ? termCount ** 2 : last * termCount}`,
      values: { termCount, last, work: `(${termCount}(1 + ${last}))/2 = ${termCount ** 2}` },
    };
  },
  formulaScope(random, isTrue) {
    const [upper, degree] = [random.drawInteger(4, 9), isTrue ? 1 : 2];
    const slope = random.drawInteger(2, 5);
    const series = formatMath`sum(k, 1, ${upper}, ${slope}k^${degree})`;
    return {
      math: series,
      values: { terms: `${[1, 2, 3].map((k) => slope * k ** degree).join(', ')}, ...` },
      claim: `${series} = (${upper}(${slope} + ${slope * upper ** degree}))/2`,
    };
  },
};
