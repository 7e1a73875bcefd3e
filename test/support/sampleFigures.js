const createGraph = (xRange, yRange, contents) => ({
  type: 'graph',
  xRange,
  yRange,
  ...contents,
});
const createFunction = (expression, options) => ({ shape: 'function', expression, ...options });
const createLine = ([x1, y1, x2, y2], options) => ({
  shape: 'line',
  points: [
    [x1, y1],
    [x2, y2],
  ],
  ...options,
});
const createEndpoint = (value, label = String(value)) => ({ value, label });
const asymptote = { style: 'asymptote' };

/** One valid figure for every type, curve shape and style. The tests and the dev gallery share them. */
export const SAMPLE_FIGURES = {
  ellipse: createGraph([-6, 6], [-5, 5], {
    curves: [{ shape: 'ellipse', center: [1, -1], radiusX: 4, radiusY: 2 }],
    points: [
      { x: 1, y: -1, label: 'C' },
      { x: -3, y: -1 },
      { x: 5, y: -1, label: '(5, -1)' },
      { x: 1, y: 1 },
    ],
  }),
  transformation: createGraph([-6, 6], [-4, 5], {
    curves: [
      createFunction('sqrt(x + 4) - 2', { label: 'g' }),
      createFunction('sqrt(x)', { style: 'reference', label: 'y = sqrt(x)' }),
    ],
    points: [
      { x: -4, y: -2 },
      { x: 5, y: 1 },
    ],
  }),
  rational: createGraph([-7, 7], [-5, 7], {
    curves: [
      createFunction('(x^2 + 3x + 2)/(x^2 - x - 2)'),
      createLine([2, 0, 2, 1], { ...asymptote, label: 'x = 2' }),
      createLine([0, 1, 1, 1], { ...asymptote, label: 'y = 1' }),
    ],
    points: [{ x: -1, y: -1 / 3, isOpen: true }],
  }),
  hyperbola: createGraph([-13, 13], [-13, 13], {
    curves: [
      { shape: 'hyperbola', center: [1, 0], radiusX: 2, radiusY: 6, axis: 'y' },
      createLine([1, 0, 2, 3], asymptote),
      createLine([1, 0, 2, -3], asymptote),
    ],
    points: [
      { x: 1, y: 6, label: '(1, 6)' },
      { x: 1, y: -6, label: '(1, -6)' },
    ],
  }),
  smoothPolyline: createGraph([-5, 5], [-4, 5], {
    curves: [
      {
        shape: 'polyline',
        points: [
          [-4, -3],
          [-2, 4],
          [1, -2],
          [3, 2],
        ],
        isSmooth: true,
        extendsRight: true,
        label: 'f',
      },
      createLine([0, 2, 3, 2], { style: 'secondary', label: 'g' }),
    ],
    points: [
      { x: -4, y: -3, isOpen: true },
      { x: -2, y: 4 },
      { x: 1, y: -2 },
      { x: 3, y: 2 },
    ],
  }),
  piecewise: createGraph([-5, 5], [-4, 4], {
    curves: [
      {
        shape: 'polyline',
        points: [
          [-2, 0],
          [1, 3],
        ],
        extendsLeft: true,
      },
      createFunction('(x - 2)^2 - 3', { from: 1 }),
    ],
    points: [
      { x: 1, y: 3 },
      { x: 1, y: -2, isOpen: true },
    ],
  }),
  halfPlanes: createGraph([-6, 6], [-6, 6], {
    curves: [createLine([0, 2, 2, 3], { isDashed: true }), createLine([0, -3, -1, -1], { style: 'secondary' })],
    regions: [
      {
        halfPlanes: [
          { a: 1, b: -2, c: -4 },
          { a: 2, b: 1, c: -3 },
        ],
      },
    ],
  }),
  logarithm: createGraph([-1, 12], [-4, 4], {
    curves: [createFunction('log(x - 2)'), createLine([2, 0, 2, 1], asymptote)],
    points: [
      { x: 3, y: 0, label: '(3, 0)' },
      { x: 12, y: 1, label: '(12, 1)' },
    ],
  }),
  exponential: createGraph([-4, 6], [0, 14], {
    curves: [createFunction('12(1/3)^x')],
    points: [
      { x: 0, y: 12, label: '(0, 12)' },
      { x: 1, y: 4, label: '(1, 4)' },
    ],
  }),
  sidewaysParabola: createGraph([-4, 8], [-4, 6], {
    curves: [
      createFunction('(y - 1)^2/4 - 1', { variable: 'y' }),
      createLine([-2, 0, -2, 1], { ...asymptote, label: 'x = -2' }),
    ],
    points: [
      { x: -1, y: 1, label: 'V' },
      { x: 0, y: 1, label: 'F', style: 'secondary' },
    ],
  }),
  ruledNumberLine: {
    type: 'numberLine',
    range: [-6, 6],
    intervals: [
      { from: null, to: createEndpoint(-2), isToClosed: true },
      { from: createEndpoint(2.5, '5/2'), to: null },
    ],
  },
  schematicNumberLine: {
    type: 'numberLine',
    intervals: [
      { from: createEndpoint(3 - Math.sqrt(7), '3 - sqrt(7)'), to: createEndpoint(0.5, '1/2'), isToClosed: true },
    ],
    points: [createEndpoint(12)],
  },
  signChart: {
    type: 'signChart',
    boundaries: [
      { label: '-3', isIncluded: true },
      { label: '-1/2', isIncluded: true },
      { label: '2', isUndefined: true },
    ],
    rows: [
      { label: 'x + 3', signs: ['-', '+', '+', '+'] },
      { label: '2x + 1', signs: ['-', '-', '+', '+'] },
      { label: '(x - 2)^2', signs: ['+', '+', '+', '+'] },
    ],
    signs: ['+', '-', '+', '+'],
    selected: [true, false, true, true],
  },
  syntheticDivision: {
    type: 'syntheticDivision',
    root: '-3',
    coefficients: ['2', '0', '-7', '12', '-40'],
    products: ['-6', '18', '-33', '63'],
    sums: ['2', '-6', '11', '-21', '23'],
  },
  longDivision: {
    type: 'longDivision',
    divisor: 'x - 2',
    dividend: ['2x^3', '0x^2', '-7x', '5'],
    quotient: ['2x^2', '4x', '1'],
    rows: [
      { column: 0, terms: ['2x^3', '-4x^2'], isSubtracted: true },
      { column: 1, terms: ['4x^2', '-7x'] },
      { column: 1, terms: ['4x^2', '-8x'], isSubtracted: true },
      { column: 2, terms: ['x', '5'] },
      { column: 2, terms: ['x', '-2'], isSubtracted: true },
      { column: 3, terms: ['7'] },
    ],
  },
  quadraticDivisor: {
    type: 'longDivision',
    divisor: 'x^2 - 3x + 1',
    dividend: ['-2x^4', '6x^3', '10x^2', '-31x', '15'],
    quotient: ['-2x^2', '0x', '12'],
    rows: [
      { column: 0, terms: ['-2x^4', '6x^3', '-2x^2'], isSubtracted: true },
      { column: 2, terms: ['12x^2', '-31x', '15'] },
      { column: 2, terms: ['12x^2', '-36x', '12'], isSubtracted: true },
      { column: 3, terms: ['5x', '3'] },
    ],
  },
};
