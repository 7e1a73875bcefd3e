import { traceCurve } from '../../src/figures/graph/traceCurve';

const FRAME = { xMin: -6, xMax: 6, yMin: -6, yMax: 6 };

const traceFunction = (expression, options) => traceCurve({ shape: 'function', expression, ...options }, FRAME);
const getEnds = ({ points }) => [points[0], points[points.length - 1]];
const matchPoint = (x, y) => [expect.closeTo(x, 2), expect.closeTo(y, 2)];

describe('a function', () => {
  test('is clipped where it leaves the frame', () => {
    const [run] = traceFunction('x^2 - 3');
    expect(getEnds(run)).toEqual([matchPoint(-3, 6), matchPoint(3, 6)]);
    expect(run).toMatchObject({ isStartClipped: true, isEndClipped: true });
  });

  test.each(['1/(x - 2)', '1/(x - 2)^2', '1/(50(x - 2))', 'abs(x - 2)/(x - 2)'])('%s breaks at x = 2', (expression) => {
    const sides = traceFunction(expression).map(({ points }) => [...new Set(points.map(([x]) => Math.sign(x - 2)))]);
    expect(sides).toEqual([[-1], [1]]);
  });

  test('passes through a hole without a spike', () => {
    const runs = traceFunction('(x^2 - 5x + 6)/(x - 3)');
    expect(runs).toHaveLength(1);
    expect(runs[0].points.filter(([x, y]) => Math.abs(y - (x - 2)) > 1e-6)).toEqual([]);
  });

  test('stays connected at a vertical tangent', () => {
    expect(traceFunction('cbrt(x - 1)')).toHaveLength(1);
  });

  test('starts at the edge of its domain, unclipped', () => {
    const [run] = traceFunction('sqrt(x + 4) - 1');
    expect(run.points[0]).toEqual(matchPoint(-4, -1));
    expect(run.isStartClipped).toBe(false);
  });

  test('follows a logarithm to the bottom of the frame', () => {
    const [run] = traceFunction('log(x - 2) + 3');
    expect(run.points[0]).toEqual(matchPoint(2, -6));
  });

  test('ends at from and to', () => {
    expect(getEnds(traceFunction('2x', { from: -1, to: 2 })[0])).toEqual([matchPoint(-1, -2), matchPoint(2, 4)]);
  });

  test('of y opens sideways', () => {
    expect(getEnds(traceFunction('y^2 + 2', { variable: 'y' })[0])).toEqual([matchPoint(6, -2), matchPoint(6, 2)]);
  });
});

describe('a polyline', () => {
  const points = [
    [-4, -3],
    [-3, 4],
    [2, 3],
    [3, -2],
    [5, 1],
  ];

  test('has its extremes on its points when smooth', () => {
    const heights = traceCurve({ shape: 'polyline', points, isSmooth: true }, FRAME)[0].points.map(([, y]) => y);
    const extremes = heights.filter((y, index) => (y - heights[index - 1]) * (heights[index + 1] - y) <= 0);
    expect(extremes).toEqual([4, -2]);
  });

  test('continues only its extended end to the frame', () => {
    const [run] = traceCurve({ shape: 'polyline', points, extendsRight: true }, FRAME);
    expect(getEnds(run)).toEqual([matchPoint(-4, -3), matchPoint(6, 2.5)]);
  });
});

test('a vertical line crosses the whole frame', () => {
  const [run] = traceCurve(
    {
      shape: 'line',
      points: [
        [2, 0],
        [2, 1],
      ],
    },
    FRAME,
  );
  expect(getEnds(run)).toEqual([matchPoint(2, -6), matchPoint(2, 6)]);
});

test.each([
  [{ shape: 'ellipse' }, 1, (xTerm, yTerm) => xTerm + yTerm],
  [{ shape: 'hyperbola', axis: 'x' }, 2, (xTerm, yTerm) => xTerm - yTerm],
  [{ shape: 'hyperbola', axis: 'y' }, 2, (xTerm, yTerm) => yTerm - xTerm],
])('%j has %i branches that satisfy its equation', (conic, branchCount, combineTerms) => {
  const runs = traceCurve({ ...conic, center: [1, -1], radiusX: 3, radiusY: 2 }, FRAME);
  const values = runs.flatMap(({ points }) => points).map(([x, y]) => combineTerms((x - 1) ** 2 / 9, (y + 1) ** 2 / 4));
  expect(runs).toHaveLength(branchCount);
  expect(values.filter((value) => Math.abs(value - 1) > 0.01)).toEqual([]);
});
