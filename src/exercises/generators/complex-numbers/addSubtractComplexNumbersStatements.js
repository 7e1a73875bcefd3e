import { formatMath } from '../../toolkit';
import { formatPair } from './complexArithmetic';

export default {
  unlikeTerms(random, isTrue) {
    const [a, b, c] = random.drawDistinct(3, 2, 9);
    const sum = formatPair([a, b + c]);
    const result = isTrue ? sum : formatPair([a + c, b]);
    return { math: `(${formatPair([a, b])}) + ${c}i = ${result}`, values: { b, c, sum } };
  },
  subtractBothParts(random, isTrue) {
    const [a, b, c, d] = random.drawDistinct(4, 2, 9);
    const result = formatPair([a - c, isTrue ? b - d : b + d]);
    return {
      math: `(${formatPair([a, b])}) - (${formatPair([c, d])}) = ${result}`,
      values: { difference: formatMath`${b}i - ${d}i = ${b - d}i` },
    };
  },
  addImaginaries(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 9);
    const sum = first + second;
    return { math: `${first}i + ${second}i = ${isTrue ? `${sum}i` : -sum}`, values: { sum } };
  },
  addRoots(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 6);
    const radicand = isTrue ? (first + second) ** 2 : first ** 2 + second ** 2;
    return {
      math: `sqrt(-${first ** 2}) + sqrt(-${second ** 2}) = sqrt(-${radicand})`,
      values: { first, second, sum: first + second, square: (first + second) ** 2 },
    };
  },
  opposite(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 9);
    const [number, candidate] = [formatPair([a, -b]), formatPair([-a, isTrue ? b : -b])];
    return { values: { number, candidate, opposite: formatPair([-a, b]) }, claim: `(${number}) + (${candidate}) = 0` };
  },
  scaleBothParts(random, isTrue) {
    const [scale, a, b] = random.drawDistinct(3, 2, 7);
    return {
      math: `${scale}(${formatPair([a, -b])}) = ${formatPair([scale * a, isTrue ? -scale * b : -b])}`,
      values: { scale, product: formatPair([scale * a, -scale * b]) },
    };
  },
  realResult(random, isTrue) {
    const [a, b, c] = random.drawDistinct(3, 2, 9);
    const expression = `(${formatPair([a, b])}) ${isTrue ? '+' : '-'} (${formatPair([c, -b])})`;
    return {
      math: expression,
      values: { result: formatPair(isTrue ? [a + c, 0] : [a - c, 2 * b]) },
      claim: `${expression} = overline(${expression})`,
    };
  },
  imaginaryPart(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 9);
    const [number, part] = [formatPair([a, -b]), isTrue ? -b : b];
    return { values: { number, part, a, b }, claim: `${number} = ${a} + (${part})i` };
  },
};
