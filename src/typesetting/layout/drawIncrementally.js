import { createIdentifier, createRow, createSpace } from '../mathTree';
import { memoize } from '../memoize';
import { drawTree, insertDrawing } from './drawing';

const SCRIPT_KINDS = ['msub', 'msup', 'msubsup', 'munderover'];
const OPERAND_SPACINGS = [undefined, 'ordinary', 'close'];

const drawCachedTree = memoize(drawTree, 300);

/** After an operand, TeX's spacing does not depend on what came earlier, so a row can be cut there. */
function endsWithOperand({ kind, children, spacing }) {
  if (kind === 'mrow') return children.length > 0 && endsWithOperand(children[children.length - 1]);
  if (SCRIPT_KINDS.includes(kind)) return endsWithOperand(children[0]);
  return kind !== 'mspace' && OPERAND_SPACINGS.includes(spacing);
}

/** Splits the children of a row into pieces such as "3", "x^2", "+ 5". A stretchy bracket needs its whole row. */
function splitIntoPieces(children) {
  if (children.some((child) => child.attributes?.stretchy)) return [children];
  const pieces = [[]];
  children.forEach((child, index) => {
    if (index > 0 && endsWithOperand(children[index - 1])) pieces.push([createIdentifier('')]);
    pieces[pieces.length - 1].push(child);
  });
  return pieces;
}

/**
 * Returns { template, ids, slots }. template is the cache key of a piece: its ids are indices into ids, and the
 * full-size contents of its fractions, radicals and brackets are empty spaces, to be filled with the drawings in slots.
 */
function createTemplate(piece, style) {
  const ids = [];
  const slots = [];

  function createSlot(node, styleChanges, role) {
    const drawing = drawIncrementally(node, { ...style, ...styleChanges }, role);
    const id = `slot${slots.length}`;
    slots.push({ id, drawing });
    return { ...createSpace(drawing.width, drawing), id };
  }

  function copyNode(node, copyChildren, parentRole) {
    const id = node.id === undefined ? undefined : ids.push(node.id) - 1;
    return { ...node, id, children: node.children && copyChildren(node, node.role ?? parentRole) };
  }

  const copyWhole = (node) => copyNode(node, ({ children }) => children.map(copyWhole));

  function copyWithSlots({ kind, children }, role) {
    const [first, ...rest] = children;
    if (kind === 'mfrac' && style.isDisplay) {
      return [
        createSlot(first, { isDisplay: false }, role),
        createSlot(rest[0], { isDisplay: false, isCramped: true }, role),
      ];
    }
    if (kind === 'msqrt' || kind === 'mroot')
      return [createSlot(first, { isCramped: true }, role), ...rest.map(copyWhole)];
    if (kind !== 'mrow') return children.map(copyWhole);
    if (first?.spacing !== 'open' || rest.length < 2)
      return children.map((child) => copyNode(child, copyWithSlots, role));
    const closing = rest[rest.length - 1].spacing === 'close' ? [rest.pop()] : [];
    return [copyWhole(first), createSlot(createRow(rest), {}, role), ...closing.map(copyWhole)];
  }

  return { template: copyNode(piece, copyWithSlots), ids, slots };
}

function appendPiece(target, piece, style) {
  const { template, ids, slots } = createTemplate(piece, style);
  const { width, ascent, depth, shapes, boxes } = drawCachedTree(template, style);
  const boxesById = Object.fromEntries(ids.map((id, index) => [id, boxes[index]]));
  insertDrawing(target, { shapes, boxes: boxesById }, target.width, 0);
  for (const { id, drawing } of slots) insertDrawing(target, drawing, target.width + boxes[id].x, boxes[id].y);
  target.width += width;
  target.ascent = Math.max(target.ascent, ascent);
  target.depth = Math.max(target.depth, depth);
}

/** Returns the drawing of tree, as drawTree does, but runs MathJax only on the pieces that are not yet cached. */
export function drawIncrementally(tree, style, parentRole) {
  const { children, id, role = parentRole } = tree.kind === 'mrow' ? tree : createRow([tree]);
  const drawing = { width: 0, ascent: 0, depth: 0, shapes: [], boxes: {} };
  for (const piece of splitIntoPieces(children)) appendPiece(drawing, { ...createRow(piece), role }, style);
  const { width, ascent, depth } = drawing;
  if (id !== undefined) drawing.boxes[id] = { x: 0, y: 0, width, ascent, depth, scale: 1 };
  return drawing;
}
