import { formatMath, formatPolynomial, formatSolutionSet } from '../../toolkit';
import { drawPoint, formatPair } from './coordinates';

const formatSystem = (first, second) => `system(${first}, ${second})`;
const formatCircle = (radiusSquare) => `x^2 + y^2 = ${radiusSquare}`;

/** Returns a statement that point solves the system of two equations. */
function claimSolution(equations, [x, y], values) {
  return {
    math: formatSystem(...equations),
    values: { point: formatPair([x, y]), ...values },
    claim: [`x = ${x}`, `y = ${y}`, equations.join(' and ')],
  };
}

export default {
  bothEquations(random, isTrue) {
    const [x, y] = drawPoint(random, 5);
    const line = formatMath`y = x + ${y - x}`;
    return claimSolution([formatCircle(x ** 2 + y ** 2), line], isTrue ? [x, y] : [y, x], { line });
  },
  bothRoots(random, isTrue) {
    const [x, y] = random.drawDistinct(2, 2, 6);
    const math = formatSystem(formatCircle(x ** 2 + y ** 2), `y = ${y}`);
    const solutions = formatSolutionSet(
      [
        [-x, y],
        [x, y],
      ].map(formatPair),
    );
    const claimed = isTrue
      ? solutions
      : formatSolutionSet(
          [
            [x, -y],
            [x, y],
          ].map(formatPair),
        );
    return { math, values: { claimed, solutions, x, y }, claim: `${math} <=> (x, y) ∈ ${claimed}` };
  },
  squareBinomial(random, isTrue) {
    const intercept = random.drawSigned(2, 7);
    const line = formatMath`x + ${intercept}`;
    const claimed = formatPolynomial([2, isTrue ? 2 * intercept : 0, intercept ** 2]);
    return {
      values: { line, claimed, expansion: formatPolynomial([1, 2 * intercept, intercept ** 2]) },
      claim: `x^2 + (${line})^2 = ${claimed}`,
    };
  },
  lineMissesCircle(random, isTrue) {
    const radius = random.drawInteger(3, 7);
    const height = radius + (isTrue ? 1 : -1) * random.drawInteger(1, 2);
    const square = radius ** 2 - height ** 2;
    return {
      math: formatSystem(formatCircle(radius ** 2), `y = ${height}`),
      values: { square },
      claim: `${radius ** 2} - ${height}^2 < 0`,
    };
  },
  tangentLine(random, isTrue) {
    const shift = random.drawSigned(1, 8);
    const height = isTrue ? shift : shift + random.drawInteger(1, 3) ** 2;
    const math = formatSystem(formatMath`y = x^2 + ${shift}`, `y = ${height}`);
    return { math, values: { square: height - shift }, claim: `${math} => x = 0` };
  },
  addEquations(random, isTrue) {
    const [x, y] = [random.drawInteger(4, 7), random.drawInteger(1, 3)];
    const [sum, difference] = [x ** 2 + y ** 2, x ** 2 - y ** 2];
    const math = formatSystem(formatCircle(sum), `x^2 - y^2 = ${difference}`);
    const claimed = `${isTrue ? 2 : ''}x^2 = ${sum + difference}`;
    return { math, values: { claimed, total: sum + difference }, claim: `${math} => ${claimed}` };
  },
  mirroredSolution(random, isTrue) {
    const [x, y] = random.drawDistinct(2, 2, 5);
    const equations = [formatCircle(x ** 2 + y ** 2), formatMath`y = x^2 + ${y - x ** 2}`];
    return claimSolution(equations, isTrue ? [-x, y] : [x, -y], { known: formatPair([x, y]) });
  },
  divideByVariable(random, isTrue) {
    const slope = random.drawSigned(2, 7);
    const math = formatSystem('y = x^2', `y = ${slope}x`);
    const values = { point: formatPair([slope, slope ** 2]), factored: formatMath`x(x - ${slope}) = 0` };
    const onlySolution = `${math} => x = ${slope}`;
    return { math, values, claim: isTrue ? `x = 0 and y = 0 => ${math}` : onlySolution };
  },
};
