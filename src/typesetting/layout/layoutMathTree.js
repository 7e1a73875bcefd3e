import { BASE_ROLE } from '../mathTree';
import { drawTree, joinShapes } from './drawing';
import { drawIncrementally } from './drawIncrementally';

function createLayout({ shapes, ...measurements }) {
  return { ...measurements, paths: joinShapes(shapes) };
}

/**
 * Lays out a tree from mathTree.js. Returns { width, ascent, depth, paths: [{ d, role }], boxes: { [id]: box } }.
 * The origin is the left end of the baseline and y points down. Path data is in UNITS_PER_EM; everything else is in
 * em. A box is { x, y, width, ascent, depth, scale }: y is its own baseline and scale its font size, below 1 in a script.
 * Parts that earlier trees shared with this one come from a cache, which makes a keystroke cheap.
 */
export function layoutMathTree(tree, { isDisplay = true } = {}) {
  return createLayout(drawIncrementally(tree, { isDisplay, isCramped: false }, BASE_ROLE));
}

/** Returns the same layout as layoutMathTree in a single MathJax pass, which is faster for an unrelated tree. */
export function layoutWholeTree(tree, { isDisplay = true } = {}) {
  return createLayout(drawTree(tree, { isDisplay, isCramped: false }));
}
