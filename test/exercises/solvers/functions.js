import { createFunction, createInverse, evaluateMath, getCurveFunction, getDomainStatement } from '../../oracle';

const SAMPLES_PER_UNIT = 8;
const RAY_LENGTH = 100;
const TOLERANCE = 1e-9;

const getFormula = (definition) => definition.split(' = ')[1];

/** Returns evenly spaced numbers from first to last, which include every integer between them. */
const createSamples = (first, last) =>
  Array.from({ length: (last - first) * SAMPLES_PER_UNIT + 1 }, (_, index) => first + index / SAMPLES_PER_UNIT);

/** The sentence names the expression to find, and the math lines define its functions. */
const readExpression = ({ math, values }) => ({ answer: values.expression, definitions: math });

/** Scans xRange for the zeros of getDifference. Throws if one lies between the samples, where it cannot be read. */
function findZeros(getDifference, xRange) {
  const inputs = createSamples(...xRange);
  const differences = inputs.map(getDifference);
  if (differences.some((difference, index) => difference * differences[index + 1] < -(TOLERANCE ** 2))) {
    throw new Error('The graph has a solution off the grid');
  }
  return inputs.filter((_, index) => Math.abs(differences[index]) < TOLERANCE);
}

function solveGraphReading({ promptName, math, values, figure }) {
  const [f, g] = figure.curves.map(getCurveFunction);
  const bindings = g ? { f, g } : { f };
  if (promptName === 'findOutput') {
    const y = f(values.input);
    return { answer: [y], bindings, solutions: [{ y, x: values.input }] };
  }
  const getRightSide = createFunction(getFormula(math[0]), 'x', bindings);
  const inputs = findZeros((x) => f(x) - getRightSide(x), figure.xRange);
  return { answer: inputs, bindings, unknowns: ['x', 'y'], solutions: inputs.map((x) => ({ x, y: Math.round(f(x)) })) };
}

/** Samples curve, and returns the least and greatest value of its coordinate variable and whether each is attained. */
function measureCurve(curve, variable, openPoints) {
  const getHeight = getCurveFunction(curve);
  const points = createSamples(-RAY_LENGTH, RAY_LENGTH)
    .map((x) => ({ x, y: getHeight(x) }))
    .filter(({ y }) => !Number.isNaN(y));
  const isOpen = ({ x, y }) => openPoints.some((point) => point.x === x && point.y === y);
  return [Math.min, Math.max].map((getExtreme) => {
    const value = getExtreme(...points.map((point) => point[variable]));
    const extremePoints = points.filter((point) => point[variable] === value);
    return {
      value,
      isUnbounded: extremePoints.some(({ x }) => Math.abs(x) === RAY_LENGTH),
      symbol: extremePoints.every(isOpen) ? '<' : '<=',
    };
  });
}

function solveDomainOrRange({ promptName, figure }) {
  const variable = promptName === 'domain' ? 'x' : 'y';
  const openPoints = figure.points.filter(({ isOpen }) => isOpen);
  const extents = figure.curves.map((curve) => measureCurve(curve, variable, openPoints));
  const conditions = extents.map(([least, greatest]) => {
    const lowerBound = least.isUnbounded ? '' : `${least.value} ${least.symbol} `;
    const upperBound = greatest.isUnbounded ? '' : ` ${greatest.symbol} ${greatest.value}`;
    return lowerBound + variable + upperBound;
  });
  const boundaries = extents
    .flat()
    .filter(({ isUnbounded }) => !isUnbounded)
    .map(({ value }) => value);
  const bindings = boundaries
    .sort((first, second) => first - second)
    .map((value, index) => [`${variable}_${index + 1}`, value]);
  return { answer: conditions.join(' or '), bindings: Object.fromEntries(bindings) };
}

/** Adds up the displacement [x, y] that a message describes. */
function readDisplacement({ key, values }) {
  const direction = { right: [1, 0], left: [-1, 0], up: [0, 1], down: [0, -1] }[key.split('.').pop()];
  if (direction) return direction.map((component) => component * values.count);
  return [readDisplacement(values.horizontal)[0], readDisplacement(values.vertical)[1]];
}

/** The answer is the drawn curve, and the parameters in the steps must agree with its marked points. */
function readMarkedPoints({ points: [keyPoint, point] }, parentFormula) {
  const a = (point.y - keyPoint.y) / createFunction(parentFormula)(point.x - keyPoint.x);
  return { a, h: keyPoint.x, k: keyPoint.y };
}

function solveTransformation({ math, values, figure }) {
  if (figure) {
    const definitions = [...math, `g(x) = ${figure.curves[1].expression}`];
    return { answer: 'g(x)', definitions, bindings: readMarkedPoints(figure, getFormula(math[0])) };
  }
  const [h, k] = readDisplacement(values.moves);
  const a = values.factor ? -values.factor : 1;
  return { answer: 'g(x)', definitions: [...math, `g(x) = (${k}) + (${a}) * f(x - (${h}))`], bindings: { a, h, k } };
}

function solveVertexForm({ promptName, math, values, figure }) {
  if (promptName === 'rewrite') return { answer: 'f(x)', definitions: math };
  if (figure) {
    return {
      answer: 'f(x)',
      definitions: [`f(x) = ${figure.curves[0].expression}`],
      bindings: readMarkedPoints(figure, 'x^2'),
    };
  }
  const [h, k] = evaluateMath(values.vertex);
  const shape = getFormula(values.shape);
  const definitions = [`g(x) = ${shape}`, `f(x) = g(x - (${h})) + (${k})`];
  return { answer: 'f(x)', definitions, bindings: { a: createFunction(shape)(1), h, k } };
}

export default {
  'function-notation': readExpression,
  'read-function-graphs': solveGraphReading,
  'domain-range-from-graphs': solveDomainOrRange,
  'domain-from-formula': ({ math }) => ({ answer: getDomainStatement('f(x)'), definitions: math }),
  'function-transformations': solveTransformation,
  'quadratic-vertex-form': solveVertexForm,
  'function-composition': readExpression,
  'inverse-functions': ({ math }) => ({
    answer: createInverse(getFormula(math[0])),
    definitions: math,
    givens: ['y = f(x)', 'x = f(y)'],
  }),
};
