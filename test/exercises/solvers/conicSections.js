import { evaluateMath, getCurveEquation, solveEquation, solveSystem } from '../../oracle';
import {
  combineFocalDistances,
  createResidual,
  findZero,
  getDistance,
  interpolate,
  measureCentralConic,
  measureParabola,
  roundValue,
  shiftPoint,
} from './conicGeometry';

const formatPoint = (point) => `(${point.join(', ')})`;
const formatRoot = (length) => `sqrt(${roundValue(length ** 2)})`;
const readPoint = (line) => evaluateMath(line.split('=').pop());

function solveMissingCoordinate({ math, values }) {
  const [start, end] = math.map((line) => line.match(/\((.*), (.*)\)/).slice(1));
  const answer = `(${end[0]} - (${start[0]}))^2 + (${end[1]} - (${start[1]}))^2 = ${values.distance}^2`;
  return { answer, solutions: solveEquation(`${answer} and k > 0`, { variable: 'k' }).map((k) => ({ k })) };
}

function solveDistanceAndMidpoint(prompt) {
  const { promptName, math, values, figure } = prompt;
  if (promptName === 'missingCoordinate') return solveMissingCoordinate(prompt);
  const [first, second, third] = figure ? figure.points.map(({ x, y }) => [x, y]) : math.map(readPoint);
  if (promptName === 'plottedDistance') return { answer: formatRoot(getDistance(first, second)) };
  if (promptName === 'distanceToEndpoint') {
    const endpoint = interpolate(first, second, 2);
    return { answer: formatRoot(Math.hypot(...endpoint)), bindings: { B: formatPoint(endpoint) } };
  }
  const midpoint = interpolate(first, second, 0.5);
  if (promptName === 'midpointCoordinate') return { answer: midpoint['xy'.indexOf(values.axis)] };
  return { answer: formatRoot(getDistance(third, midpoint)), bindings: { M: formatPoint(midpoint) } };
}

/** Returns the letters that the steps use for the measurements of a circle, an ellipse or a hyperbola. */
function bindMeasurements({ center: [h, k], a, b, c }) {
  return { h, k, r: formatRoot(a), a: formatRoot(a), b: formatRoot(b), c: formatRoot(c) };
}

/** Returns a solver for prompts that ask for an equation. equationReaders maps a prompt's name to its equation. */
function createEquationSolver(equationReaders) {
  const readers = {
    rewrite: ({ math }) => math[0],
    fromGraph: ({ figure }) => getCurveEquation(figure.curves[0]),
    ...equationReaders,
  };
  return (prompt) => {
    const answer = readers[prompt.promptName](prompt);
    return { answer, bindings: bindMeasurements(measureCentralConic(answer)) };
  };
}

function formatCircle(center, radius) {
  return getCurveEquation({ shape: 'ellipse', center: evaluateMath(center), radiusX: radius, radiusY: radius });
}

/** A diameter subtends a right angle at every point of its circle. */
function formatThalesCircle({ values }) {
  const [[x1, y1], [x2, y2]] = [values.first, values.second].map(readPoint);
  return `(x - (${x1}))(x - (${x2})) + (y - (${y1}))(y - (${y2})) = 0`;
}

/** Returns the equation of the conic whose focal distances combine to 2a, finding b by search. */
function formatFocalConic({ shape, center, focus, a }) {
  const isEllipse = shape === 'ellipse';
  const along = isEllipse ? 0 : Math.SQRT2 * a;
  const b = findZero((across) => combineFocalDistances([along, across], getDistance(center, focus), isEllipse) - 2 * a);
  const axis = center[1] === focus[1] ? 'x' : 'y';
  const [radiusX, radiusY] = (axis === 'x' ? [a, b] : [b, a]).map(formatRoot);
  return getCurveEquation({ shape, center, radiusX, radiusY, axis });
}

function formatEllipseFromAxes({ values }) {
  const lengths = values.context === 'x' ? [values.major, values.minor] : [values.minor, values.major];
  const [radiusX, radiusY] = lengths.map((length) => length / 2);
  return getCurveEquation({ shape: 'ellipse', center: readPoint(values.center), radiusX, radiusY });
}

function formatConicFromVertex(shape, { values }) {
  const [center, vertex, focus] = [values.center, values.vertex, values.focus].map(readPoint);
  return formatFocalConic({ shape, center, focus, a: getDistance(center, vertex) });
}

function formatEllipseFromFoci({ values }) {
  const [first, focus] = [values.first, values.second].map(readPoint);
  return formatFocalConic({ shape: 'ellipse', center: interpolate(first, focus, 0.5), focus, a: values.sum / 2 });
}

function formatHyperbolaFromVertices({ values }) {
  const [first, second, focus] = [values.first, values.second, values.focus].map(readPoint);
  const a = getDistance(first, second) / 2;
  return formatFocalConic({ shape: 'hyperbola', center: interpolate(first, second, 0.5), focus, a });
}

/** A hyperbola is a level curve of the product of its asymptotes, here the one through a marked vertex. */
function formatHyperbolaFromAsymptote({ values, figure }) {
  const line = values.asymptote.split('=')[1];
  const product = `(y - (${line}))(y + (${line}))`;
  const { x, y } = figure.points[0];
  return `${product} = ${product.replaceAll('x', `(${x})`).replaceAll('y', `(${y})`)}`;
}

/** Throws unless the focus and the drawn directrix are equally far from the drawn vertex. */
function assertDirectrix({ vertex, focus, axisIndex }, directrix) {
  const distances = directrix.points.map((point) => vertex[axisIndex] - point[axisIndex]);
  if (distances.some((distance) => distance !== focus[axisIndex] - vertex[axisIndex])) {
    throw new Error(`The line through ${directrix.points} is not the directrix for the focus ${focus}`);
  }
}

function solveParabola({ promptName, math, figure }) {
  const answer = figure ? getCurveEquation(figure.curves[0]) : math[0];
  const parabola = measureParabola(answer);
  if (figure) assertDirectrix(parabola, figure.curves[1]);
  const { vertex, focus, axisIndex } = parabola;
  const [x, y] = promptName === 'vertex' ? vertex : focus;
  const bindings = { h: vertex[0], k: vertex[1], p: roundValue(focus[axisIndex] - vertex[axisIndex]) };
  return { answer, givens: [answer], solutions: [{ x, y }], bindings };
}

function solveVerticesAndFoci({ promptName, math: [answer] }) {
  const conic = measureCentralConic(answer);
  const distance = formatRoot(promptName === 'vertices' ? conic.a : conic.c);
  const solutions = ['-', '+'].map((operator) => {
    const [x, y] = shiftPoint(conic.center.map(String), conic.axisIndex, ` ${operator} ${distance}`);
    return { x, y };
  });
  return { answer, givens: [answer], solutions, bindings: bindMeasurements(conic) };
}

/** Returns what two equations that are linear in x^2 and y^2 say about x^2, even when they have no real solution. */
function getSquareOfX(equations) {
  const residuals = equations.map(createResidual);
  const linearEquations = residuals.map((residual) => {
    const constant = residual([0, 0]);
    return `(${residual([1, 0]) - constant})u + (${residual([0, 1]) - constant})v + (${constant}) = 0`;
  });
  return `x^2 = ${solveSystem(linearEquations, ['u', 'v'])[0].u}`;
}

function solveNonlinearSystem({ math, figure }) {
  const equations = figure ? figure.curves.map(getCurveEquation) : math[0].match(/^system\((.*), (.*)\)$/).slice(1);
  const solutions = solveSystem(equations, ['x', 'y']);
  const givens = solutions.length === 0 ? [...equations, getSquareOfX(equations)] : equations;
  return { answer: `system(${equations.join(', ')})`, unknowns: ['x', 'y'], solutions, givens };
}

export default {
  'distance-and-midpoint': solveDistanceAndMidpoint,
  circles: createEquationSolver({
    fromRadius: ({ values }) => formatCircle(values.center, values.radius),
    fromDiameter: ({ values }) => formatCircle(values.center, values.diameter / 2),
    fromEndpoints: formatThalesCircle,
  }),
  parabolas: solveParabola,
  ellipses: createEquationSolver({
    fromAxes: formatEllipseFromAxes,
    fromVertex: (prompt) => formatConicFromVertex('ellipse', prompt),
    fromFoci: formatEllipseFromFoci,
  }),
  hyperbolas: createEquationSolver({
    fromVertex: (prompt) => formatConicFromVertex('hyperbola', prompt),
    fromAsymptote: formatHyperbolaFromAsymptote,
    fromVertices: formatHyperbolaFromVertices,
  }),
  'conic-vertices-and-foci': solveVerticesAndFoci,
  'nonlinear-systems': solveNonlinearSystem,
};
