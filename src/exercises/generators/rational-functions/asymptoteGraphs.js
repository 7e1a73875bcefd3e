import { createLineCurve } from '../../toolkit';

const createAsymptote = (points) => createLineCurve(points, { style: 'asymptote' });

/**
 * Returns the graph of formula with dashed asymptotes: vertical ones at poles, and line, [slope, intercept], if given.
 * The frame extends halfSpan units from the origin; the default is wide enough to show the branches beyond the poles.
 */
export function createAsymptoteGraph({ formula, poles, line, points = [], description, halfSpan = 10 }) {
  const verticalAsymptotes = poles.map((pole) => createAsymptote([0, 1].map((y) => [Number(pole), y])));
  const lineAsymptotes = line ? [createAsymptote([0, 1].map((x) => [x, Number(line[0]) * x + Number(line[1])]))] : [];
  const curves = [...verticalAsymptotes, ...lineAsymptotes, { shape: 'function', expression: formula }];
  const range = [-halfSpan, halfSpan];
  return { type: 'graph', description, xRange: range, yRange: range, curves, points };
}
