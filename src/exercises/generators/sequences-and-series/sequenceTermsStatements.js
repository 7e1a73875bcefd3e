import { createFraction, formatMath } from '../../toolkit';

/** Returns the statement that equality holds for the sequence with the given definitions. */
function createStatement(definitions, equality, values) {
  return { math: definitions, values: { equality, ...values }, claim: [...definitions, equality] };
}

export default {
  firstTerm(random, isTrue) {
    const [slope, constant] = random.drawDistinct(2, 2, 9);
    return createStatement([`a_n = ${slope}n + ${constant}`], `a_1 = ${isTrue ? slope + constant : constant}`, {
      work: `${slope}(1) + ${constant} = ${slope + constant}`,
    });
  },
  alternatingSign(random, isTrue) {
    const [index, shift] = [random.drawInteger(10, 60), random.drawInteger(0, 1)];
    const sign = (-1) ** (index + shift);
    const definition = formatMath`a_n = (-1)^${formatMath`n + ${shift}`} * n`;
    return createStatement([definition], `a_${index} = ${(isTrue ? sign : -sign) * index}`, {
      exponent: index + shift,
      sign,
    });
  },
  previousTerm(random, isTrue) {
    const [first, factor] = [random.drawInteger(3, 9), random.drawInteger(2, 5)];
    const definitions = [`a_1 = ${first}`, `a_n = ${factor}a_(n - 1) + 1`];
    return createStatement(definitions, `a_2 = ${factor * (isTrue ? first : 1) + 1}`, {
      first,
      work: `${factor}(${first}) + 1 = ${factor * first + 1}`,
    });
  },
  nextTerm(random, isTrue) {
    const [slope, constant] = random.drawDistinct(2, 2, 9);
    const equality = `a_(n + 1) = ${slope}n + ${constant + (isTrue ? slope : 1)}`;
    return createStatement([`a_n = ${slope}n + ${constant}`], equality, {
      work: `${slope}(n + 1) + ${constant} = ${slope}n + ${constant + slope}`,
    });
  },
  powerBeforeProduct(random, isTrue) {
    const [coefficient, index] = [random.drawInteger(3, 6), random.drawInteger(2, 3)];
    const value = coefficient * 2 ** index;
    const equality = `a_${index} = ${isTrue ? value : (2 * coefficient) ** index}`;
    return createStatement([`a_n = ${coefficient} * 2^n`], equality, {
      work: `${coefficient} * ${2 ** index} = ${value}`,
    });
  },
  factorialQuotient(random, isTrue) {
    const index = random.drawInteger(4, 20);
    const equality = `a_${index} = ${isTrue ? index + 1 : `${index + 1}/${index}`}`;
    return createStatement(['a_n = (n + 1)!/n!'], equality, { index, next: index + 1 });
  },
  membership(random, isTrue) {
    const [slope, constant, index] = [random.drawInteger(3, 7), random.drawInteger(1, 9), random.drawInteger(6, 15)];
    const value = slope * index + constant + (isTrue ? 0 : 1);
    return {
      math: `a_n = ${slope}n + ${constant}`,
      values: { value, solution: createFraction(value - constant, slope) },
      claim: `${slope} * ${index} + ${constant} = ${value}`,
    };
  },
  indexSum(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 5);
    const squareSum = first ** 2 + second ** 2;
    const equality = `a_${first} + a_${second} ${isTrue ? '<' : '='} a_${first + second}`;
    return createStatement(['a_n = n^2'], equality, {
      work: `${first ** 2} + ${second ** 2} = ${squareSum}`,
      term: `a_${first + second} = ${(first + second) ** 2}`,
    });
  },
};
