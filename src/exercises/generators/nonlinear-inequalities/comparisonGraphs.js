import {
  createFraction,
  createGridGraph,
  createMessage,
  formatGridPoints,
  formatMath,
  formatPoint,
  formatProduct,
  formatSum,
  markGridPoints,
} from '../../toolkit';

// A comparison is f(x) = scale * (x - roots[0])(x - roots[1])... + slope * x + intercept against the line
// slope * x + intercept. roots ascend, and a repeated root is a point where the curve touches the line.

const MAX_COORDINATE = 7;
const MAX_EXTREMUM_HEIGHT = 5;

export const getLineHeight = ({ slope, intercept }, x) => Number(slope) * x + intercept;

function getCurveHeight(comparison, x) {
  const product = comparison.roots.reduce((value, root) => value * (x - root), Number(comparison.scale));
  return product + getLineHeight(comparison, x);
}

const formatLine = ({ slope, intercept }) => formatMath`${slope}x + ${intercept}`;

export function formatCurve(comparison) {
  const factors = comparison.roots.map((root) => `(${formatMath`x - ${root}`})`);
  return formatSum([formatProduct([comparison.scale, ...factors]), formatLine(comparison)]);
}

const getCommonPoints = (comparison) => [...new Set(comparison.roots)].map((x) => [x, getLineHeight(comparison, x)]);

/** Returns the vertex of a comparison with two roots. */
export function getVertex(comparison) {
  const { roots, scale, slope } = comparison;
  const x = (roots[0] + roots[1]) / 2 - Number(slope) / (2 * Number(scale));
  return [x, getCurveHeight(comparison, x)];
}

export const hasSlantedLine = ({ slope }) => Number(slope) !== 0;
export const isParabolaAgainstLevel = (comparison) => comparison.roots.length === 2 && !hasSlantedLine(comparison);

function describeGraph(comparison) {
  const { roots, scale, intercept } = comparison;
  const points = formatGridPoints(getCommonPoints(comparison));
  const context = Number(scale) > 0 ? 'positive' : 'negative';
  if (hasSlantedLine(comparison)) return createMessage('figures.parabolaAndLine', { points, context });
  if (roots.length === 2) {
    return createMessage('figures.parabola', {
      points,
      vertex: formatPoint(...getVertex(comparison).map(Math.round)),
      context,
    });
  }
  if (new Set(roots).size === 3) return createMessage('figures.cubic', { points, context });
  const crossing = roots[0] === roots[1] ? roots[2] : roots[0];
  const [touchPoint, crossPoint] = [roots[1], crossing].map((x) => formatPoint(x, intercept));
  return createMessage('figures.touchingCubic', { touchPoint, crossPoint, context });
}

function createLineCurves(comparison) {
  const curve = { shape: 'function', expression: formatLine(comparison), style: 'secondary' };
  if (hasSlantedLine(comparison)) return [{ ...curve, label: 'g' }];
  return comparison.intercept === 0 ? [] : [{ ...curve, isDashed: true }];
}

export function createComparisonGraph(comparison) {
  const vertices = comparison.roots.length === 2 ? [getVertex(comparison)] : [];
  const commonPoints = getCommonPoints(comparison);
  const graph = createGridGraph({
    description: describeGraph(comparison),
    curves: [{ shape: 'function', expression: formatCurve(comparison), label: 'f' }, ...createLineCurves(comparison)],
    points: markGridPoints([...commonPoints, ...vertices]),
  });
  // The vertex widens the frame, but a mark on it would suggest that it bounds the solution.
  return { ...graph, points: markGridPoints(commonPoints) };
}

function fitsFrame(comparison) {
  const points = [...getCommonPoints(comparison), getVertex(comparison)];
  return points.flat().every((coordinate) => Math.abs(coordinate) <= MAX_COORDINATE);
}

/** Draws a parabola with an integer vertex that crosses y = intercept at two integers. */
export function drawParabola(random, intercept = 0) {
  const center = random.drawInteger(-3, 3);
  const radius = random.drawInteger(1, 3);
  const depth = random.drawSigned(radius, radius + 2);
  const scale = createFraction(depth, radius * radius);
  const comparison = { roots: [center - radius, center + radius], scale, slope: 0, intercept };
  return fitsFrame(comparison) ? comparison : drawParabola(random, intercept);
}

/** Returns the cubic with roots, scaled so that its local extrema stay inside the frame. sign is that of its leading term. */
function createCubic(roots, sign) {
  const monic = { roots, scale: 1, slope: 0, intercept: 0 };
  const samples = Array.from({ length: 20 }, (_, index) => roots[0] + (index * (roots[2] - roots[0])) / 20);
  const extremumHeight = Math.max(...samples.map((x) => Math.abs(getCurveHeight(monic, x))));
  return { ...monic, scale: createFraction(sign, Math.ceil(extremumHeight / MAX_EXTREMUM_HEIGHT)) };
}

export function drawCrossingCubic(random) {
  const [firstGap, secondGap] = [random.drawInteger(2, 4), random.drawInteger(2, 4)];
  const first = random.drawInteger(-5, 5 - firstGap - secondGap);
  return createCubic([first, first + firstGap, first + firstGap + secondGap], random.drawSign());
}

export function drawTouchingCubic(random) {
  const gap = random.drawInteger(3, 6);
  const first = random.drawInteger(-5, 5 - gap);
  return createCubic([first, random.drawMember([first, first + gap]), first + gap], random.drawSign());
}

export function drawParabolaAndLine(random) {
  const gap = random.drawInteger(3, 6);
  const first = random.drawInteger(-5, 5 - gap);
  const comparison = {
    roots: [first, first + gap],
    scale: createFraction(random.drawSign(), gap > 4 ? 2 : 1),
    slope: random.drawSign(),
    intercept: random.drawSigned(1, 3),
  };
  return fitsFrame(comparison) ? comparison : drawParabolaAndLine(random);
}
