import { formatMath, formatPolynomial } from '../../toolkit';
import { formatPair } from './complexArithmetic';

/** Formats the monic equation whose solutions are real ± imaginary * i. */
const formatEquation = (real, imaginary) => `${formatPolynomial([1, -2 * real, real ** 2 + imaginary ** 2])} = 0`;

export default {
  pureSquare(random, isTrue) {
    const root = random.drawInteger(2, 12);
    const [equation, solution] = [`x^2 + ${root ** 2} = 0`, isTrue ? `-${root}i` : `-${root}`];
    return { values: { equation, solution, root, square: root ** 2 }, claim: `(${solution})^2 + ${root ** 2} = 0` };
  },
  conjugateSolution(random, isTrue) {
    const [real, imaginary] = [random.drawSigned(1, 5), random.drawInteger(2, 5)];
    const other = formatPair([isTrue ? real : -real, -imaginary]);
    const equation = formatEquation(real, imaginary);
    return {
      math: equation,
      values: { known: formatPair([real, imaginary]), other, conjugate: formatPair([real, -imaginary]) },
      claim: `x = ${other} => ${equation}`,
    };
  },
  discriminantSign(random, isTrue) {
    const half = random.drawSigned(2, 5);
    const [b, c] = [2 * half, half ** 2 + (isTrue ? 1 : -1) * random.drawInteger(1, 3)];
    return {
      math: `${formatPolynomial([1, b, c])} = 0`,
      values: { discriminant: `${b * b} - ${4 * c} = ${b * b - 4 * c}` },
      claim: `(${b})^2 - 4(${c}) < 0`,
    };
  },
  divideBothParts(random, isTrue) {
    const [real, imaginary] = [random.drawSigned(1, 6), random.drawInteger(2, 6)];
    const result = formatPair([real, isTrue ? imaginary : 2 * imaginary]);
    return {
      math: `(${2 * real} + sqrt(-${4 * imaginary ** 2}))/2 = ${result}`,
      values: { root: `${2 * imaginary}i`, quotient: formatPair([real, imaginary]) },
    };
  },
  shiftedSquare(random, isTrue) {
    const [center, root] = [random.drawSigned(1, 8), random.drawInteger(2, 7)];
    const equation = formatMath`(x - ${center})^2 = ${-(root ** 2)}`;
    const solutions = `${isTrue ? center : -center} ± ${root}i`;
    return {
      math: equation,
      values: { solutions, work: formatMath`x - ${center} = ±${root}i`, center, root },
      claim: `${equation} <=> x = ${solutions}`,
    };
  },
  negativeConstant(random, isTrue) {
    const constant = (isTrue ? 1 : -1) * random.drawMember([2, 3, 5, 6, 7, 10, 11]);
    const equation = formatMath`x^2 + ${constant} = 0`;
    return { math: equation, values: { square: -constant }, claim: formatMath`x^2 + ${constant} > 0` };
  },
  solutionProduct(random, isTrue) {
    const [real, imaginary] = random.drawDistinct(2, 2, 6);
    const constant = real ** 2 + (isTrue ? 1 : -1) * imaginary ** 2;
    const equation = `${formatPolynomial([1, -2 * real, constant])} = 0`;
    const solutions = `${real} ± ${imaginary}i`;
    return {
      math: equation,
      values: { solutions, product: `${real ** 2} + ${imaginary ** 2} = ${real ** 2 + imaginary ** 2}` },
      claim: `x = ${solutions} => ${equation}`,
    };
  },
  solutionSum(random, isTrue) {
    const [real, imaginary] = [random.drawSigned(1, 5), random.drawInteger(1, 5)];
    const sum = isTrue ? 2 * real : 0;
    return {
      math: formatEquation(real, imaginary),
      values: { sum, solutions: formatMath`${real} ± ${imaginary}i`, total: 2 * real },
      claim: `(${formatPair([real, imaginary])}) + (${formatPair([real, -imaginary])}) = ${sum}`,
    };
  },
};
