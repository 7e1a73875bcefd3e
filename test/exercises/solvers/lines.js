import { evaluateMath, getCurveEquation, solveEquation, solveSystem } from '../../oracle';

const AXIS_EQUATIONS = { x: 'y = 0', y: 'x = 0' };

/** The statement that (x, y) lies in the direction [run, rise] from a point. */
const formatCollinearity = ([x, y], [run, rise]) => `(${run})(y - (${y})) = (${rise})(x - (${x}))`;

const getDirection = (first, second) => [second[0] - first[0], second[1] - first[1]];

function describeLine(point, [run, rise], bindings = {}) {
  return { answer: formatCollinearity(point, [run, rise]), bindings: { m: rise / run, ...bindings } };
}

/** Returns the point [x, y] where line meets another line. */
function intersectLines(line, otherLine) {
  const [{ x, y }] = solveSystem([line, otherLine], ['x', 'y']);
  return [x, y];
}

function bindMarkedPoints({ points: [first, second] }) {
  return { x_1: first.x, y_1: first.y, x_2: second.x, y_2: second.y };
}

function solvePointsAndIntercepts({ promptName, math, values, figure }) {
  if (promptName === 'readPoint') return { solutions: figure.points.map(({ x, y }) => ({ x, y })) };
  const line = figure ? getCurveEquation(figure.curves[0]) : math[0];
  if (promptName !== 'findBoth') return { answer: `system(${line}, ${AXIS_EQUATIONS[values.axis]})` };
  const axes = Object.values(AXIS_EQUATIONS);
  return {
    answer: line,
    solutions: axes.flatMap((axis) => solveSystem([line, axis], ['x', 'y'])),
    givens: axes.map((axis) => `system(${line}, ${axis})`),
  };
}

/** The slope is the m for which the line through the first point passes through the second. */
function solveSlope({ promptName, math: [points], values, figure }) {
  if (promptName === 'findCoordinate') {
    const [x1, y1, x2, y2] = points.replace(/[()]/g, '').split(', ');
    return {
      solutions: [{ k: solveEquation(`${y2} = ${y1} + (${values.slope})((${x2}) - (${x1}))`, { variable: 'k' })[0] }],
    };
  }
  const [[x1, y1], [x2, y2]] = figure
    ? figure.curves[0].points
    : points.match(/\([^()]*\)/g).map((point) => evaluateMath(point));
  const [m] = solveEquation(`${y2} = (${y1}) + m((${x2}) - (${x1}))`, { variable: 'm' });
  return { solutions: [{ m }], bindings: figure && bindMarkedPoints(figure) };
}

function solveSlopeInterceptForm({ promptName, math: [line], values, figure }) {
  if (promptName === 'rewrite') return { answer: line };
  if (promptName === 'fromGraph') {
    const { points } = figure.curves[0];
    return describeLine(points[0], getDirection(...points), bindMarkedPoints(figure));
  }
  const point = typeof values.intercept === 'number' ? [0, values.intercept] : evaluateMath(values.intercept);
  return { answer: formatCollinearity(point, [1, values.slope]), bindings: { m: values.slope, b: point[1] } };
}

function solveLineEquation({ promptName, math: [line], values }) {
  const point = evaluateMath(values.point);
  if (promptName === 'slopeAndPoint') return { answer: formatCollinearity(point, [1, values.slope]) };
  if (promptName === 'twoPoints') return describeLine(point, getDirection(point, evaluateMath(values.otherPoint)));
  const intercept = intersectLines(line, AXIS_EQUATIONS.x);
  return { ...describeLine(point, getDirection(point, intercept)), givens: [`system(${line}, ${AXIS_EQUATIONS.x})`] };
}

/** A perpendicular direction is the given line's direction rotated by a quarter turn. */
function solveParallelPerpendicular({ promptName, math: [line], values }) {
  // Every drawn slope has a denominator that divides 60, so the rise over this run is an integer.
  const [run, rise] = getDirection(intersectLines(line, 'x = 0'), intersectLines(line, 'x = 60')).map(Math.round);
  const direction = promptName === 'parallel' ? [run, rise] : [-rise, run];
  return { ...describeLine(evaluateMath(values.point), direction, { m_1: rise / run }), givens: [line] };
}

export default {
  'points-and-intercepts': solvePointsAndIntercepts,
  slope: solveSlope,
  'slope-intercept-form': solveSlopeInterceptForm,
  'line-equations': solveLineEquation,
  'parallel-perpendicular-lines': solveParallelPerpendicular,
};
