import { getVariableNames } from '../nodes';
import { findBreakpoints, sortNumbers } from './findBreakpoints';

const MAX_POINT_COUNT = 150;
const INTEGER_POSITIONS = [1, 2, 3, 4, 5, 6, 7, 12, 21];
const OUTER_DISTANCES = [1.7, 7.9, 61];
/** A prime above every grid size that is sampled in full, so that striding visits distinct points. */
const GRID_STRIDE = 7919;

/** Returns an irrational number between 0.3 and 0.7, different for each variable, so that no sample is a special value. */
const getOffset = (variableIndex) => 0.3 + 0.4 * (((variableIndex + 1) * Math.SQRT2 * Math.E) % 1);

function createRealPositions(breakpoints, offset, isPositive) {
  const edges = sortNumbers([0, ...breakpoints]).filter((edge) => !isPositive || edge >= 0);
  const innerPositions = edges.slice(1).map((edge, index) => edges[index] + (edge - edges[index]) * offset);
  const upperPositions = OUTER_DISTANCES.map((distance) => edges[edges.length - 1] + distance * offset);
  const lowerPositions = isPositive ? [] : OUTER_DISTANCES.map((distance) => edges[0] - distance * (1 - offset));
  return [...upperPositions, ...innerPositions, ...lowerPositions];
}

function createIntegerPositions(breakpoints) {
  const neighbors = breakpoints.flatMap((breakpoint) => [1, 2].map((distance) => Math.floor(breakpoint) + distance));
  return sortNumbers([...INTEGER_POSITIONS, ...neighbors.filter((neighbor) => neighbor > 0)]);
}

/**
 * Returns points { variable name: number } on each side of every breakpoint of trees, within domainHints. The points
 * depend on nothing else, so a verdict is reproducible.
 */
export function createSamplePoints(trees, domainHints) {
  const variables = Array.from(new Set(trees.flatMap(getVariableNames))).sort();
  const basePoint = Object.fromEntries(variables.map((name, index) => [name, OUTER_DISTANCES[0] * getOffset(index)]));
  const axes = variables.map((name, index) => {
    const breakpoints = findBreakpoints(trees, name, basePoint);
    if (domainHints === 'positiveInteger') return createIntegerPositions(breakpoints);
    return createRealPositions(breakpoints, getOffset(index), domainHints === 'positive');
  });
  const gridSize = axes.reduce((size, axis) => size * axis.length, 1);
  return Array.from({ length: Math.min(gridSize, MAX_POINT_COUNT) }, (_, pointIndex) => {
    let gridIndex = (pointIndex * GRID_STRIDE) % gridSize;
    const point = {};
    axes.forEach((axis, index) => {
      point[variables[index]] = axis[gridIndex % axis.length];
      gridIndex = Math.floor(gridIndex / axis.length);
    });
    return point;
  });
}
