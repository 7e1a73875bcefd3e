import { evaluateMath, solveSystem } from '../../oracle';

const readPoint = (math) => evaluateMath(math);

/** The statement that (x, y) lies in the direction [run, rise] from a point. */
const formatCollinearity = ([x, y], [run, rise]) => `(${run})(y - (${y})) = (${rise})(x - (${x}))`;

function describeLineThrough(first, second) {
  const [run, rise] = [second[0] - first[0], second[1] - first[1]];
  return { answer: formatCollinearity(first, [run, rise]), bindings: { m: rise / run } };
}

function findIntercept(line, axis) {
  const [intercept] = solveSystem([line, axis === 'x' ? 'y = 0' : 'x = 0'], ['x', 'y']);
  return intercept;
}

function solveLineEquation({ promptName, math: [line], values }) {
  const point = readPoint(values.point);
  if (promptName === 'slopeAndPoint') return { answer: formatCollinearity(point, [1, values.slope]) };
  if (promptName === 'twoPoints') return describeLineThrough(point, readPoint(values.otherPoint));
  const { x, y } = findIntercept(line, 'x');
  return { ...describeLineThrough(point, [x, y]), givens: [`system(${line}, y = 0)`] };
}

export default {
  'line-equations': solveLineEquation,
};
