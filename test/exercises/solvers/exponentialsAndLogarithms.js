import { evaluateMath, getCurveFunction, getDomainStatement, solveEquation } from '../../oracle';
import { readPrompt } from './readPrompt';

/** Returns the reference for ab^x + k through two points [x, y], found by a numeric search for b. */
function fitExponential([[firstX, firstY], [secondX, secondY]], k = 0) {
  const [b] = solveEquation(`(${firstY - k}) * b^${secondX - firstX} = ${secondY - k} and b > 0`, { variable: 'b' });
  const a = (firstY - k) / b ** firstX;
  return { answer: (x) => a * b ** x + k, solutions: [{ a, b, k }], domain: 'b > 0' };
}

function solveExponentialFunction({ promptName, math, values, figure }) {
  if (promptName === 'throughPoint') return fitExponential([[0, 1], evaluateMath(values.point)]);
  if (promptName === 'fromValues') {
    return fitExponential([...math[1].matchAll(/f\((\d+)\) = (-?\d+)/g)].map(([, x, y]) => [Number(x), Number(y)]));
  }
  const asymptote = figure.curves.find((curve) => curve.style === 'asymptote');
  const reference = fitExponential(
    figure.points.map(({ x, y }) => [x, y]),
    asymptote?.points[0][1],
  );
  return { ...reference, answer: getCurveFunction(figure.curves[0]) };
}

function solveDomain({ math, figure }) {
  const definitions = figure ? [`f(x) = ${figure.curves[0].expression}`] : math;
  return { answer: getDomainStatement('f(x)'), definitions };
}

export default {
  'exponential-functions': solveExponentialFunction,
  'common-base-equations': readPrompt,
  'evaluate-logarithms': readPrompt,
  'logarithmic-functions': solveDomain,
  'logarithmic-equations': readPrompt,
};
