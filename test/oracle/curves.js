import { createFunction } from './tools';

const getSlope = ([x1, y1], [x2, y2]) => (y2 - y1) / (x2 - x1);

/** The harmonic mean of the adjacent slopes, or 0 at an extreme, keeps a cubic monotone between points. */
function getTangents(slopes) {
  const inner = slopes
    .slice(1)
    .map((next, index) => (next * slopes[index] > 0 ? 2 / (1 / next + 1 / slopes[index]) : 0));
  return [slopes[0], ...inner, slopes.at(-1)];
}

function createPolylineFunction({ points: unsortedPoints, isSmooth, extendsLeft, extendsRight }) {
  const points = [...unsortedPoints].sort(([a], [b]) => a - b);
  const slopes = points.slice(1).map((point, index) => getSlope(points[index], point));
  const tangents = getTangents(slopes);
  const extendRay = ([x0, y0], slope, x) => y0 + slope * (x - x0);
  return (x) => {
    if (x < points[0][0]) return extendsLeft ? extendRay(points[0], slopes[0], x) : NaN;
    if (x > points.at(-1)[0]) return extendsRight ? extendRay(points.at(-1), slopes.at(-1), x) : NaN;
    const index = Math.max(0, points.findIndex(([pointX]) => pointX >= x) - 1);
    const chord = extendRay(points[index], slopes[index], x);
    if (!isSmooth) return chord;
    const width = points[index + 1][0] - points[index][0];
    const t = (x - points[index][0]) / width;
    const bend = (1 - t) * (tangents[index] - slopes[index]) - t * (tangents[index + 1] - slopes[index]);
    return chord + width * t * (1 - t) * bend;
  };
}

/** Returns a figure's function, polyline or non-vertical line as (number) => number, NaN where it is not drawn. */
export function getCurveFunction(curve) {
  if (curve.shape === 'polyline') return createPolylineFunction(curve);
  if (curve.shape === 'line')
    return createPolylineFunction({ points: curve.points, extendsLeft: true, extendsRight: true });
  if (curve.shape !== 'function') throw new Error(`A ${curve.shape} is not a function; use getCurveEquation`);
  const calculate = createFunction(curve.expression, curve.variable);
  return (input) => (input < (curve.from ?? -Infinity) || input > (curve.to ?? Infinity) ? NaN : calculate(input));
}

/** Returns the equation in x and y of a figure's function (ignoring from and to), line, ellipse or hyperbola. */
export function getCurveEquation(curve) {
  if (curve.shape === 'function') return `${curve.variable === 'y' ? 'x' : 'y'} = ${curve.expression}`;
  if (curve.shape === 'line') {
    const [[x1, y1], [x2, y2]] = curve.points;
    return `((${y2}) - (${y1}))(x - (${x1})) = ((${x2}) - (${x1}))(y - (${y1}))`;
  }
  if (!curve.center) throw new Error(`A ${curve.shape} has no equation; use getCurveFunction`);
  const xTerm = `((x - (${curve.center[0]}))/${curve.radiusX})^2`;
  const yTerm = `((y - (${curve.center[1]}))/${curve.radiusY})^2`;
  if (curve.shape === 'ellipse') return `${xTerm} + ${yTerm} = 1`;
  return curve.axis === 'y' ? `${yTerm} - ${xTerm} = 1` : `${xTerm} - ${yTerm} = 1`;
}
