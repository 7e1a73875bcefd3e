import { layoutFigure } from '../../src/figures';
import { getRegionCorners } from '../../src/figures/graph/clipping';
import { createViewport } from '../../src/figures/graph/createViewport';
import { createObstacle, placeLabels } from '../../src/figures/graph/placeLabels';

const OPTIONS = { width: 256, maxHeight: 240, language: 'en' };
const EMPTY_GRAPH = { type: 'graph', xRange: [-6, 6], yRange: [-4, 4] };

const layoutLayers = (contents) => layoutFigure({ ...EMPTY_GRAPH, ...contents }, OPTIONS).layers;

test('both axes have the same scale', () => {
  const { toCanvas } = createViewport({ xRange: [-3, 12], yRange: [-2, 4] }, OPTIONS);
  const [[originX, originY], [unitX, unitY]] = [toCanvas([0, 0]), toCanvas([1, 1])];
  expect(unitX - originX).toBeCloseTo(originY - unitY);
});

test('a graph shrinks to maxHeight', () => {
  expect(createViewport({ xRange: [-3, 3], yRange: [-5, 5] }, OPTIONS).height).toBeCloseTo(240);
});

test('a tall graph exceeds maxHeight to keep a countable grid', () => {
  expect(createViewport({ xRange: [-3, 3], yRange: [-12, 12] }, OPTIONS).unitLength).toBe(14);
});

test('a region is the intersection of its half-planes with the frame', () => {
  const halfPlanes = [
    { a: 1, b: 0, c: 0 },
    { a: -1, b: 1, c: 0 },
  ];
  expect(getRegionCorners(halfPlanes, { xMin: -4, xMax: 4, yMin: -4, yMax: 4 })).toEqual([
    [0, 4],
    [4, 4],
    [0, 0],
  ]);
});

test('ticks are labelled at a regular step', () => {
  const texts = layoutLayers({})
    .filter(({ type }) => type === 'label')
    .map(({ text }) => text);
  expect(texts).toEqual(['-6', '-4', '-2', '2', '4', '6', 'x', '-4', '-2', '2', '4', 'y']);
});

test.each([
  [true, 'surface'],
  [false, 'primary'],
])('a point with isOpen %s is filled with %s', (isOpen, fill) => {
  expect(layoutLayers({ points: [{ x: 1, y: 1, isOpen }] }).pop()).toMatchObject({ stroke: 'primary', fill });
});

test('an asymptote is dashed', () => {
  const curves = [{ shape: 'function', expression: '2', style: 'asymptote' }];
  expect(layoutLayers({ curves }).filter(({ dashes }) => dashes)).toHaveLength(1);
});

test.each([
  ['x/2', 2],
  ['sqrt(x)', 1],
  ['sqrt(4 - x^2)', 0],
])('%s has %i arrowheads', (expression, count) => {
  const layers = layoutLayers({ curves: [{ shape: 'function', expression }] });
  expect(layers.filter(({ fill }) => fill === 'primary')).toHaveLength(count);
});

describe('a label', () => {
  const canvas = { width: 100, height: 100 };
  const createBox = (left) => ({ left, right: left + 20, top: 10, bottom: 20 });

  test('avoids an obstacle', () => {
    expect(placeLabels([[createBox(0), createBox(50)]], [createObstacle([10, 15], 2)], canvas)).toEqual([
      createBox(50),
    ]);
  });

  test('avoids an earlier label', () => {
    expect(placeLabels([[createBox(0)], [createBox(10), createBox(50)]], [], canvas)[1]).toEqual(createBox(50));
  });

  test('that is optional is omitted rather than put on another', () => {
    expect(placeLabels([[createBox(0)], [createBox(10)]], [], canvas, { isOptional: true })).toEqual([createBox(0)]);
  });

  test('stays in the canvas', () => {
    expect(placeLabels([[createBox(90), createBox(50)]], [], canvas)).toEqual([createBox(50)]);
  });
});
