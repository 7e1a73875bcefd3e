import { getDotPath, safeParse } from 'valibot';

import { areEquivalent, createRealFunction } from '../../src/algebra';
import { layoutFigure } from '../../src/figures';
import { getRegionCorners } from '../../src/figures/graph/clipping';
import { areBoxesOverlapping } from '../../src/figures/graph/placeLabels';
import { traceCurve } from '../../src/figures/graph/traceCurve';
import { getDistance } from '../../src/figures/shapes';
import { figureSchema } from './figureSchema';

/** The room for a step's figure on a 320-point screen. */
const NARROWEST_LAYOUT = { width: 252, maxHeight: 190, language: 'en' };
const MIN_SCALE = 0.62;
const MIN_VISIBLE_LENGTH = 1;
const TOLERANCE = 1e-9;

const isInRange = (value, [min, max]) => value >= min && value <= max;
const isIncreasing = (values) => values.every((value, index) => index === 0 || value > values[index - 1]);
const evaluateMath = (math) => createRealFunction(math)(0);
const addTerms = (terms) => terms.map((term) => `(${term})`).join(' + ');

function areEqual(first, second) {
  const variables = [...new Set(`${first} ${second}`.replace(/sqrt/g, '').match(/[a-hj-z]/g))];
  return areEquivalent(first, second, { answerKind: 'expression', variables });
}

/** Each check returns a list whose entries are a problem's description, or false. */
function checkCurve(curve, index, { xRange, yRange }, frame) {
  const name = `curves[${index}]`;
  if (curve.isSmooth && !isIncreasing(curve.points.map(([x]) => x))) {
    return [`${name} is smooth, but the x of its points does not increase`];
  }
  if (curve.shape === 'line' && getDistance(...curve.points) === 0) {
    return [`${name} is a line through two equal points`];
  }
  const runs = traceCurve(curve, frame);
  const visibleLength = runs
    .flatMap(({ points }) => points.slice(1).map((point, pointIndex) => getDistance(points[pointIndex], point)))
    .reduce((total, length) => total + length, 0);
  const isOutside = ([x, y]) => !isInRange(x, xRange) || !isInRange(y, yRange);
  const isEllipseClipped = ({ center: [h, k], radiusX, radiusY }) =>
    [-1, 1].some((side) => isOutside([h + side * radiusX, k + side * radiusY]));
  return [
    visibleLength < MIN_VISIBLE_LENGTH && `${name} is not visible in the frame`,
    curve.shape === 'polyline' && curve.points.some(isOutside) && `${name} has a point outside the frame`,
    curve.shape === 'ellipse' && isEllipseClipped(curve) && `${name} is an ellipse that leaves the frame`,
  ];
}

function checkGraph(figure) {
  const { xRange, yRange, curves, points, regions } = figure;
  const frame = {
    xMin: xRange[0] - TOLERANCE,
    xMax: xRange[1] + TOLERANCE,
    yMin: yRange[0] - TOLERANCE,
    yMax: yRange[1] + TOLERANCE,
  };
  return [
    curves.length + points.length === 0 && 'the graph has no curve and no point',
    ...curves.flatMap((curve, index) => checkCurve(curve, index, figure, frame)),
    ...points.map(
      ({ x, y }) => !(isInRange(x, xRange) && isInRange(y, yRange)) && `point (${x}, ${y}) is outside the frame`,
    ),
    ...regions.map(
      ({ halfPlanes }, index) =>
        getRegionCorners(halfPlanes, frame).length < 3 && `regions[${index}] is not visible in the frame`,
    ),
  ];
}

function checkNumberLine({ range, intervals, points }) {
  const endpoints = intervals.flatMap(({ from, to }) => [from, to]).filter(Boolean);
  return [
    ...intervals.map(
      ({ from, to }, index) => from && to && from.value >= to.value && `intervals[${index}] does not increase`,
    ),
    ...[...endpoints, ...points].map(
      ({ value }) => range && !isInRange(value, range) && `value ${value} is outside the range`,
    ),
    ...points.map(({ value, label }) => !range && !label && `point ${value} has neither a label nor ticks`),
    ...endpoints.map(
      ({ value, label }) => Math.abs(evaluateMath(label) - value) > 0.01 && `label ${label} is not the value ${value}`,
    ),
  ];
}

function checkSignChart({ boundaries, rows, signs, selected }) {
  const intervalCount = boundaries.length + 1;
  if ([signs, selected, ...rows.map((row) => row.signs)].some(({ length }) => length !== intervalCount)) {
    return [`signs, selected and every row must have ${intervalCount} entries`];
  }
  const getProductSign = (index) => (rows.filter((row) => row.signs[index] === '-').length % 2 === 0 ? '+' : '-');
  const selectedSigns = new Set(signs.filter((_, index) => selected[index]));
  return [
    !isIncreasing(boundaries.map(({ label }) => evaluateMath(label))) && 'the boundaries do not increase',
    ...boundaries.map(
      ({ label, isUndefined, isIncluded }) =>
        isUndefined && isIncluded && `boundary ${label} is undefined, but included`,
    ),
    ...signs.map(
      (sign, index) =>
        rows.length > 0 && sign !== getProductSign(index) && `signs[${index}] is not the product of its column`,
    ),
    signs.some((sign, index) => selectedSigns.has(sign) && !selected[index]) &&
      'selected omits an interval of the selected sign',
  ];
}

function checkSyntheticDivision({ root, coefficients, products, sums }) {
  if (products.length !== coefficients.length - 1 || sums.length !== coefficients.length) {
    return [`expected ${coefficients.length - 1} products and ${coefficients.length} sums`];
  }
  const columnProducts = ['0', ...products];
  return [
    ...sums.map(
      (sum, index) =>
        !areEqual(sum, addTerms([coefficients[index], columnProducts[index]])) &&
        `sums[${index}] is not the sum of its column`,
    ),
    ...products.map(
      (product, index) =>
        !areEqual(product, `(${root})(${sums[index]})`) && `products[${index}] is not root times the previous sum`,
    ),
  ];
}

function checkLongDivision({ divisor, dividend, quotient, rows }) {
  const product = `(${divisor})(${addTerms(quotient)})`;
  const subtractedTerms = rows.filter(({ isSubtracted }) => isSubtracted).flatMap(({ terms }) => terms);
  return [
    quotient.length > dividend.length && 'the quotient has more terms than the dividend',
    ...rows.map(
      ({ column, terms }, index) =>
        column + terms.length > dividend.length && `rows[${index}] extends past the dividend`,
    ),
    subtractedTerms.length > 0 &&
      !areEqual(addTerms(subtractedTerms), product) &&
      'the subtracted rows do not add up to divisor times quotient',
  ];
}

function checkLayout(figure) {
  const { width, height, layers } = layoutFigure(figure, NARROWEST_LAYOUT);
  const labels = layers.filter(({ type }) => type === 'label');
  const isOutside = ({ left, top, right, bottom }) => left < -1 || top < -1 || right > width + 1 || bottom > height + 1;
  return [
    NARROWEST_LAYOUT.width / width < MIN_SCALE &&
      `the figure needs ${Math.round(width)} points, too wide for a small phone`,
    layers.some(({ d = '' }) => d.includes('NaN')) && 'a shape has a coordinate that is not a number',
    ...labels.map((label) => isOutside(label) && `label ${label.text} is outside the drawing`),
    ...labels.flatMap((label, index) =>
      labels
        .slice(0, index)
        .map((other) => areBoxesOverlapping(label, other, -1) && `label ${label.text} overlaps label ${other.text}`),
    ),
  ];
}

const CHECKS = {
  graph: checkGraph,
  numberLine: checkNumberLine,
  signChart: checkSignChart,
  syntheticDivision: checkSyntheticDivision,
  longDivision: checkLongDivision,
};

/** Returns what is wrong with figure's schema, else with its mathematics, else with its layout on a small phone. */
export function getFigureProblems(figure) {
  const { success, output, issues } = safeParse(figureSchema, figure);
  if (!success) {
    return issues.map((issue) => `${getDotPath(issue)}: ${issue.message}`);
  }
  const problems = CHECKS[output.type](output).filter(Boolean);
  return problems.length > 0 ? problems : checkLayout(output).filter(Boolean);
}
