import { flattenSvg, UNITS_PER_EM } from './flattenSvg';

/**
 * Returns the drawing of tree: { width, ascent, depth, shapes, boxes }. style is { isDisplay, isCramped }; TeX
 * cramps a denominator, which lowers its exponents.
 */
export function drawTree(tree, style) {
  // Required on first use, so that a screen can import this module and draw before MathJax has loaded.
  const { renderSvg } = require('./renderSvg');
  const { element, size, marks } = renderSvg(tree, style);
  return { width: size.w, ascent: size.h, depth: size.d, ...flattenSvg(element, marks) };
}

/** Adds the shapes and boxes of source to target, with the origin of source at x and y, in em. */
export function insertDrawing(target, source, x, y) {
  for (const { role, outline, x: shapeX, y: shapeY } of source.shapes) {
    target.shapes.push({ role, outline, x: shapeX + x * UNITS_PER_EM, y: shapeY + y * UNITS_PER_EM });
  }
  for (const id of Object.keys(source.boxes)) {
    const box = source.boxes[id];
    target.boxes[id] = { ...box, x: box.x + x, y: box.y + y };
  }
}

/** Returns one path per role, so that a formula needs few native views. */
export function joinShapes(shapes) {
  const commandsByRole = {};
  for (const { role, outline, x, y } of shapes) {
    (commandsByRole[role] ??= []).push(`M${Math.round(x)} ${Math.round(y)}`, outline);
  }
  return Object.entries(commandsByRole).map(([role, commands]) => ({ role, d: commands.join('') }));
}
