import { formatMath } from '../../toolkit';

export default {
  negativeRadicand(random, isTrue) {
    const root = random.drawInteger(2, 12);
    return { math: `sqrt(-${root ** 2}) = ${isTrue ? `${root}i` : -root}`, values: { root, square: root ** 2 } };
  },
  outerSign(random, isTrue) {
    const root = random.drawInteger(2, 12);
    return { math: `-sqrt(-${root ** 2}) = ${isTrue ? `-${root}i` : root}`, values: { root, square: root ** 2 } };
  },
  squareOfImaginary(random, isTrue) {
    const coefficient = random.drawSigned(2, 9);
    const square = coefficient ** 2;
    return { math: `(${coefficient}i)^2 = ${isTrue ? -square : square}`, values: { square } };
  },
  rootProduct(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 7);
    const product = first * second;
    return {
      math: `sqrt(-${first ** 2})sqrt(-${second ** 2}) = ${isTrue ? -product : product}`,
      values: { first, second, product },
    };
  },
  evenPower(random, isTrue) {
    const exponent = 2 * random.drawInteger(5, 40);
    const value = exponent % 4 === 0 ? 1 : -1;
    return { math: `i^${exponent} = ${isTrue ? value : -value}`, values: { exponent, remainder: exponent % 4, value } };
  },
  samePower(random, isTrue) {
    const exponent = random.drawInteger(5, 30);
    const difference = 4 * random.drawInteger(1, 6) + (isTrue ? 0 : 2);
    return { math: `i^${exponent} = i^${exponent + difference}`, values: { difference } };
  },
  extractSquare(random, isTrue) {
    const root = random.drawInteger(2, 5);
    const inside = random.drawMember([2, 3, 5, 7]);
    const square = root ** 2;
    return {
      math: formatMath`sqrt(${-square * inside}) = ${isTrue ? root : square}sqrt(${inside})i`,
      values: { square, root, inside },
    };
  },
  realPower(random, isTrue) {
    const exponent = 2 * random.drawInteger(5, 40) + (isTrue ? 0 : 1);
    return { values: { exponent }, claim: `i^${exponent} = overline(i^${exponent})` };
  },
};
