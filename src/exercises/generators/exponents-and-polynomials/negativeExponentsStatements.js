import { formatValue } from '../../toolkit';

export default {
  zeroPower(random, isTrue) {
    const coefficient = random.drawInteger(2, 12);
    return { math: `${coefficient}x^0 = ${isTrue ? coefficient : 1}`, values: { coefficient } };
  },
  signOfPower(random, isTrue) {
    const [base, power] = [random.drawInteger(2, 6), random.drawInteger(2, 3)];
    const value = base ** power;
    return { math: `${base}^(-${power}) ${isTrue ? '>' : '<'} 0`, values: { base, power, value } };
  },
  coefficientStays(random, isTrue) {
    const [coefficient, power] = random.drawDistinct(2, 2, 9);
    const result = isTrue ? `${coefficient}/x^${power}` : `1/(${coefficient}x^${power})`;
    return { math: `${coefficient}x^(-${power}) = ${result}`, values: { coefficient } };
  },
  subtractNegative(random, isTrue) {
    const [upper, lower] = [random.drawInteger(7, 12), random.drawInteger(2, 5)];
    return {
      math: `x^${upper}/x^(-${lower}) = x^${isTrue ? upper + lower : upper - lower}`,
      values: { upper, lower, sum: upper + lower },
    };
  },
  scientificNotation(random, isTrue) {
    const [digit, power] = [random.drawInteger(2, 9), random.drawInteger(2, 4)];
    const [value, tooSmall] = [power, power + 1].map((exponent) => formatValue(digit / 10 ** exponent));
    return { math: `${digit} * 10^(-${power}) = ${isTrue ? value : tooSmall}`, values: { digit, power, value } };
  },
};
