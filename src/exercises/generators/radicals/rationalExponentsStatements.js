export default {
  halfPower(random, isTrue) {
    const root = 2 * random.drawInteger(2, 7);
    const square = root ** 2;
    return { math: `${square}^(1/2) = ${isTrue ? root : square / 2}`, values: { square, root } };
  },
  indexAndPower(random, isTrue) {
    const [index, power] = random.shuffle([3, 5, 7]);
    const radical = isTrue ? `nthRoot(x^${power}, ${index})` : `nthRoot(x^${index}, ${power})`;
    return { math: `x^(${power}/${index}) = ${radical}`, values: { index, power } };
  },
  negativeExponent(random, isTrue) {
    const root = random.drawInteger(2, 12);
    return { math: `${root ** 2}^(-1/2) = ${isTrue ? `1/${root}` : -root}`, values: { root, square: root ** 2 } };
  },
  productOfPowers(random, isTrue) {
    const [first, second] = random.shuffle([2, 3, 5, 7]);
    const [sum, product] = [first + second, first * second];
    return {
      math: `x^(1/${first}) * x^(1/${second}) = x^(${isTrue ? sum : 1}/${product})`,
      values: { first, second, sum, product },
    };
  },
  coefficient(random, isTrue) {
    const root = random.drawInteger(2, 9);
    const square = root ** 2;
    return { math: `(${square}x)^(1/2) = ${isTrue ? root : square}x^(1/2)`, values: { root, square } };
  },
};
