import * as v from 'valibot';

const MAX_SPAN = 30;

const number = v.pipe(v.number(), v.finite());
const integer = v.pipe(v.number(), v.integer());
const radius = v.pipe(number, v.gtValue(0));
const math = v.pipe(v.string(), v.nonEmpty());
const flag = v.optional(v.boolean());
const point = v.strictTuple([number, number]);
const signs = v.array(v.picklist(['+', '-']));
const style = v.optional(v.picklist(['primary', 'secondary', 'reference', 'asymptote']));
const terms = v.pipe(v.array(math), v.nonEmpty());
const range = v.pipe(
  v.strictTuple([integer, integer]),
  v.check(
    ([min, max]) => max > min && max - min <= MAX_SPAN,
    `Expected an increasing range that spans at most ${MAX_SPAN}`,
  ),
);
const endpoint = v.nullable(v.strictObject({ value: number, label: math }));
const createOptionalList = (entries) => v.optional(v.array(v.strictObject(entries)), []);

function createCurveSchema(shape, entries) {
  return v.strictObject({ shape: v.literal(shape), style, isDashed: flag, label: v.optional(math), ...entries });
}

function createFigureSchema(type, entries) {
  const description = v.optional(v.object({ key: v.string() }));
  return v.strictObject({ type: v.literal(type), description, ...entries });
}

const curve = v.variant('shape', [
  createCurveSchema('function', {
    expression: math,
    variable: v.optional(v.picklist(['x', 'y'])),
    from: v.optional(number),
    to: v.optional(number),
  }),
  createCurveSchema('polyline', {
    points: v.pipe(v.array(point), v.minLength(2)),
    isSmooth: flag,
    extendsLeft: flag,
    extendsRight: flag,
  }),
  createCurveSchema('line', { points: v.strictTuple([point, point]) }),
  createCurveSchema('ellipse', { center: point, radiusX: radius, radiusY: radius }),
  createCurveSchema('hyperbola', { center: point, radiusX: radius, radiusY: radius, axis: v.picklist(['x', 'y']) }),
]);

/** The data of every figure type. Parsing turns an omitted list into an empty one. */
export const figureSchema = v.variant('type', [
  createFigureSchema('graph', {
    xRange: range,
    yRange: range,
    curves: v.optional(v.array(curve), []),
    points: createOptionalList({ x: number, y: number, isOpen: flag, style, label: v.optional(math) }),
    regions: createOptionalList({ halfPlanes: v.array(v.strictObject({ a: number, b: number, c: number })) }),
  }),
  createFigureSchema('numberLine', {
    range: v.optional(range),
    intervals: createOptionalList({ from: endpoint, to: endpoint, isFromClosed: flag, isToClosed: flag }),
    points: createOptionalList({ value: number, label: v.optional(math), isOpen: flag }),
  }),
  createFigureSchema('signChart', {
    boundaries: v.array(v.strictObject({ label: math, isUndefined: flag, isIncluded: flag })),
    rows: v.array(v.strictObject({ label: math, signs })),
    signs,
    selected: v.array(v.boolean()),
  }),
  createFigureSchema('syntheticDivision', { root: math, coefficients: terms, products: terms, sums: terms }),
  createFigureSchema('longDivision', {
    divisor: math,
    dividend: terms,
    quotient: terms,
    rows: v.array(v.strictObject({ column: v.pipe(integer, v.minValue(0)), terms, isSubtracted: flag })),
  }),
]);
