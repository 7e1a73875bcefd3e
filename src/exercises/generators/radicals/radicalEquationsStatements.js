import { createEquivalenceStatement, formatMath } from '../../toolkit';

export default {
  squareTheNumber(random, isTrue) {
    const root = random.drawInteger(3, 12);
    const square = root ** 2;
    return createEquivalenceStatement(`sqrt(x) = ${root}`, `x = ${isTrue ? square : 2 * root}`, { root, square });
  },
  negativeSide(random, isTrue) {
    const root = random.drawInteger(2, 12);
    const square = root ** 2;
    return createEquivalenceStatement(`sqrt(x) = ${isTrue ? root : -root}`, `x = ${square}`, { root, square });
  },
  middleTerm(random, isTrue) {
    const constant = random.drawSigned(2, 9);
    const given = formatMath`sqrt(x) = x + ${constant}`;
    const square = formatMath`x^2 + ${isTrue ? 2 * constant : 0}x + ${constant ** 2}`;
    return {
      values: { given, result: `x = ${square}`, middleTerm: formatMath`${2 * constant}x` },
      claim: formatMath`(x + ${constant})^2 = ${square}`,
    };
  },
  isolateFirst(random, isTrue) {
    const [constant, root] = random.drawDistinct(2, 2, 7);
    const right = root + constant;
    const result = isTrue ? `x = (${right} - ${constant})^2` : `x + ${constant}^2 = ${right}^2`;
    return createEquivalenceStatement(`sqrt(x) + ${constant} = ${right}`, result, { root, square: root ** 2 });
  },
  extraneousCandidate(random, isTrue) {
    const solution = random.drawInteger(2, 8);
    const extraneous = 1 - solution;
    const math = `sqrt(x + ${-solution * extraneous}) = x`;
    const value = isTrue ? solution : extraneous;
    return { math, values: { value, solution, extraneous }, claim: `x = ${value} => ${math}` };
  },
};
