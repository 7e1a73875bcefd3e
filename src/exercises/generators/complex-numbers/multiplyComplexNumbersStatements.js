import { formatMath } from '../../toolkit';
import { formatExpansion, formatPair, multiplyComplex } from './complexArithmetic';

export default {
  imaginaryProduct(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 9);
    const product = first * second;
    return { math: `(${first}i)(${second}i) = ${isTrue ? -product : product}`, values: { product } };
  },
  negativeFactor(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 9);
    const product = first * second;
    return { math: `(-${first}i)(${second}i) = ${isTrue ? product : -product}`, values: { product } };
  },
  conjugateProduct(random, isTrue) {
    const [b, a] = [random.drawInteger(2, 4), random.drawInteger(5, 9)];
    return {
      math: `(${a} + ${b}i)(${a} - ${b}i) = ${isTrue ? a * a + b * b : a * a - b * b}`,
      values: { expansion: `${a * a} - ${b * b}i^2 = ${a * a} + ${b * b} = ${a * a + b * b}` },
    };
  },
  binomialSquare(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 6);
    return {
      math: `(${a} + ${b}i)^2 = ${formatPair([a * a - b * b, isTrue ? 2 * a * b : a * b])}`,
      values: { a, b, middleTerm: `${2 * a * b}i` },
    };
  },
  matchingParts(random, isTrue) {
    const [a, b, c, d] = random.drawDistinct(4, 1, 5);
    const product = formatPair(multiplyComplex([a, b], [c, d]));
    return {
      math: formatMath`(${a} + ${b}i)(${c} + ${d}i) = ${isTrue ? product : formatPair([a * c, b * d])}`,
      values: { expansion: formatExpansion([a, b], [c, d]), product },
    };
  },
  timesUnit(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 9);
    return { math: `i(${a} + ${b}i) = ${formatPair([isTrue ? -b : b, a])}`, values: { a, b } };
  },
  realProduct(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 7);
    const second = isTrue ? [a, -b] : [-a, -b];
    const expression = `(${formatPair([a, b])})(${formatPair(second)})`;
    return {
      math: expression,
      values: { product: formatPair(multiplyComplex([a, b], second)) },
      claim: `${expression} = overline(${expression})`,
    };
  },
  sumOfSquares(random, isTrue) {
    const root = random.drawInteger(2, 9);
    return {
      math: `(x + ${root}i)(x - ${root}i) = x^2 ${isTrue ? '+' : '-'} ${root ** 2}`,
      values: { square: root ** 2 },
    };
  },
};
