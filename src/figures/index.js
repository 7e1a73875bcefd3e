import { layoutGraph } from './graph/layoutGraph';
import { layoutLongDivision } from './layoutLongDivision';
import { layoutNumberLine } from './layoutNumberLine';
import { layoutSignChart } from './layoutSignChart';
import { layoutSyntheticDivision } from './layoutSyntheticDivision';

const LAYOUT_FUNCTIONS = {
  graph: layoutGraph,
  numberLine: layoutNumberLine,
  signChart: layoutSignChart,
  syntheticDivision: layoutSyntheticDivision,
  longDivision: layoutLongDivision,
};

/**
 * Lays out a figure for options { width, maxHeight, language }. Returns a drawing { width, height, layers, captions }
 * in points, with y pointing down. layers lists shapes (shapes.js) and labels (labels.js) from back to front, and
 * captions lists prose as { key, left, centerY }. A table that cannot fit is wider than options.width.
 */
export function layoutFigure(figure, options) {
  return { captions: [], ...LAYOUT_FUNCTIONS[figure.type](figure, options) };
}
