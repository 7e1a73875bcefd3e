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
 * Returns { template, ids, slots }. template is the cache key of a piece: its ids are indices into ids, and both parts
 * of a full-size fraction are empty spaces, to be filled with the drawings in slots.
 */
function createTemplate(piece, style) {
  const ids = [];
  const slots = [];

  function createSlot(node, isCramped, role) {
    const drawing = drawIncrementally(node, { isDisplay: false, isCramped }, role);
    const id = `slot${slots.length}`;
    slots.push({ id, drawing });
    return { ...createSpace(drawing.width, drawing), id };
  }

  function copyNode(node, isFullSize, parentRole) {
    const role = node.role ?? parentRole;
    const id = node.id === undefined ? undefined : ids.push(node.id) - 1;
    const copyChild = (child, index) =>
      isFullSize && node.kind === 'mfrac'
        ? createSlot(child, style.isCramped || index === 1, role)
        : copyNode(child, isFullSize && node.kind === 'mrow', role);
    return { ...node, id, children: node.children?.map(copyChild) };
  }

  return { template: copyNode(piece, style.isDisplay), ids, slots };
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
