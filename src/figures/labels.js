import { createOperator, layoutMathTree, typesetMath } from '../typesetting';

/**
 * A label is typeset math: { type: 'label', text, paths, size, width, ascent, height, color, hasHalo }, in points.
 * A positioned label also has the edges of its box: left, top, right and bottom.
 */

function createLabelFromLayout(text, layout, { size, color = 'text', hasHalo = false }) {
  const [width, ascent, depth] = [layout.width, layout.ascent, layout.depth].map((length) => length * size);
  return { type: 'label', text, paths: layout.paths, size, width, ascent, height: ascent + depth, color, hasHalo };
}

export function createLabel(math, { language, isDisplay = false, ...style }) {
  return createLabelFromLayout(math, typesetMath(math, { language, isDisplay }), style);
}

/** Returns the label of a sign or bracket, which is not a MathString on its own. */
export function createSymbolLabel(symbol, style) {
  return createLabelFromLayout(symbol, layoutMathTree(createOperator(symbol)), style);
}

/** Positions label by one of left, centerX or right, and one of top, centerY, baseline or bottom. */
export function positionLabel(label, { left, centerX, right, top, centerY, baseline, bottom }) {
  const { width, ascent, height } = label;
  const boxLeft = [left, centerX - width / 2, right - width].find(Number.isFinite);
  const boxTop = [top, centerY - height / 2, baseline - ascent, bottom - height].find(Number.isFinite);
  return { ...label, left: boxLeft, top: boxTop, right: boxLeft + width, bottom: boxTop + height };
}

/** Returns the largest value of dimension ('width', 'height' or 'ascent') among labels, or 0 if there are none. */
export function getMaximum(labels, dimension) {
  return Math.max(0, ...labels.map((label) => label[dimension]));
}

/** Returns the step between labelled integer ticks that are unitLength apart, so that each label has minSpacing. */
export function getTickStep(unitLength, minSpacing) {
  return [1, 2, 5].find((step) => step * unitLength >= minSpacing) ?? 10;
}
