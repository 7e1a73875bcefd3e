import { BASE_ROLE } from '../mathTree';
import { getHorizontalExtent, getOutline } from './outlines';

export const UNITS_PER_EM = 1000;

const TABLE_RULE_THICKNESS = 45;

/** Applies an element's transform attribute. MathJax's y points up; the y of a transform points down. */
function applyTransform(transform, attribute) {
  if (!attribute) return transform;
  let { x, y, scale } = transform;
  for (const operation of attribute.split(') ')) {
    const [name, operands] = operation.split('(');
    const [first, second] = operands.split(operands.includes(',') ? ',' : ' ').map(parseFloat);
    if (name === 'translate') {
      x += scale * first;
      y -= scale * second;
    } else if (name === 'scale' && second === undefined) {
      scale *= first;
    } else {
      throw new Error(`Unsupported SVG transform "${attribute}"`);
    }
  }
  return { x, y, scale };
}

/** The contour runs counterclockwise like the font's, so that an overlap with a glyph is filled rather than cancelled. */
function drawRectangle({ x, y, scale }, left, bottom, width, height) {
  const [scaledWidth, scaledHeight] = [Math.round(width * scale), Math.round(height * scale)];
  const outline = `h${scaledWidth}v${-scaledHeight}h${-scaledWidth}z`;
  return { x: x + left * scale, y: y - bottom * scale, outline };
}

function drawRect({ attributes }, transform) {
  const [x, y, width, height] = ['x', 'y', 'width', 'height'].map((name) => Number(attributes[name] ?? 0));
  if (attributes.fill !== 'none') return [drawRectangle(transform, x, y, width, height)];
  const thickness = Number(attributes['stroke-width']);
  return [
    drawSegment(transform, [x, y, x + width, y], thickness),
    drawSegment(transform, [x, y + height, x + width, y + height], thickness),
    drawSegment(transform, [x, y, x, y + height], thickness),
    drawSegment(transform, [x + width, y, x + width, y + height], thickness),
  ];
}

/** Draws a horizontal or vertical stroke with square caps. */
function drawSegment(transform, [x1, y1, x2, y2], thickness) {
  if (x1 !== x2 && y1 !== y2) throw new Error('Unsupported diagonal SVG line');
  const [left, bottom] = [Math.min(x1, x2) - thickness / 2, Math.min(y1, y2) - thickness / 2];
  return drawRectangle(transform, left, bottom, Math.abs(x2 - x1) + thickness, Math.abs(y2 - y1) + thickness);
}

function drawLine({ attributes }, transform) {
  const coordinates = ['x1', 'y1', 'x2', 'y2'].map((name) => Number(attributes[name]));
  return drawSegment(transform, coordinates, Number(attributes['stroke-width'] ?? TABLE_RULE_THICKNESS));
}

/** The straight part of a tall bracket arrives as a stretched glyph, clipped by a nested svg element. */
function drawExtender({ attributes, children: [glyph] }, transform) {
  if (!glyph.attributes.transform.startsWith('scale(1,')) throw new Error('Unsupported horizontal SVG extender');
  const [left, right] = getHorizontalExtent(glyph.attributes.d);
  const [x, y, height] = ['x', 'y', 'height'].map((name) => Number(attributes[name]));
  return drawRectangle(transform, x + left, y, right - left, height);
}

function drawGlyph({ attributes }, { x, y, scale }) {
  return { x, y, outline: getOutline(attributes.d, scale) };
}

function drawShapes(element, transform) {
  switch (element.kind) {
    case 'path':
      return element.attributes.d ? [drawGlyph(element, transform)] : [];
    case 'rect':
      return drawRect(element, transform);
    case 'line':
      return [drawLine(element, transform)];
    case 'svg':
      return [drawExtender(element, transform)];
    default:
      throw new Error(`Unsupported SVG element <${element.kind}>`);
  }
}

function createBox({ x, y, scale }, { w, h, d }) {
  return { x: x / UNITS_PER_EM, y: y / UNITS_PER_EM, width: w * scale, ascent: h * scale, depth: d * scale, scale };
}

/**
 * Flattens the output of renderSvg to shapes and a box per id, or throws on an unsupported element. A shape is
 * { role, x, y, outline }, in UNITS_PER_EM, where outline is path data relative to x and y.
 */
export function flattenSvg(rootElement, marks) {
  const shapes = [];
  const boxes = {};

  function visitElement(element, parentTransform, parentRole) {
    if (element.kind === 'text') throw new Error(`The math font has no glyph for "${element.children[0].value}"`);
    const transform = applyTransform(parentTransform, element.attributes.transform);
    if (element.kind !== 'g') {
      for (const shape of drawShapes(element, transform)) shapes.push({ ...shape, role: parentRole });
      return;
    }
    const mark = marks.get(element);
    if (mark?.id !== undefined) boxes[mark.id] = createBox(transform, mark.size);
    for (const child of element.children) visitElement(child, transform, mark?.role ?? parentRole);
  }

  visitElement(rootElement, { x: 0, y: 0, scale: 1 }, BASE_ROLE);
  return { shapes, boxes };
}
