import { flattenSvg } from './flattenSvg';

/**
 * Lays out a tree from mathTree.js. Returns { width, ascent, depth, paths: [{ d, role }], boxes: { [id]: box } }.
 * The origin is the left end of the baseline and y points down. Path data is in UNITS_PER_EM; everything else is in
 * em. A box is { x, y, width, ascent, depth, scale }: y is its own baseline and scale its font size, below 1 in a script.
 */
export function layoutMathTree(tree, { isDisplay = true } = {}) {
  // Required on first use, so that a screen can import this module and draw before MathJax has loaded.
  const { renderSvg } = require('./renderSvg');
  const { element, size, marks } = renderSvg(tree, isDisplay);
  return { width: size.w, ascent: size.h, depth: size.d, ...flattenSvg(element, marks) };
}
