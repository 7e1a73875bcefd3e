import {
  createFenced,
  createFraction,
  createFunctionName,
  createIdentifier,
  createNumber,
  createOperator,
  createRadical,
  createRow,
  createScripts,
  isTall,
  layoutMathTree,
} from '../typesetting';
import { endsOperand, getDefinition, getGlyph, hasRole, matchBrackets } from './nodes';

/** Space between an infix symbol and the caret after it, in em. */
const INFIX_CARET_GAP = 0.14;

/** The caret's extent above and below the baseline, in em at scale 1. */
export const CARET_EXTENT = { ascent: 0.8, depth: 0.22 };

/** The box with this id starts at offset 0 of the row at path, or ends at a later offset. */
const getBoxId = (path, offset) => `${path.join('.')}:${offset}`;

export const createPlaceholder = () => ({ ...createIdentifier('□'), role: 'placeholder' });

const TEMPLATE_BUILDERS = {
  fraction: ([numerator, denominator]) => createFraction(numerator, denominator),
  sqrt: ([radicand]) => createRadical(radicand),
  cbrt: ([radicand]) => createRadical(radicand, createNumber('3')),
  nthRoot: ([index, radicand]) => createRadical(radicand, index),
  abs: ([body]) => createFenced('|', body, '|'),
};

function buildSymbol(node, language) {
  const glyph = getGlyph(node.keyId, language);
  if (hasRole(node, 'digit', 'decimal')) return createNumber(glyph);
  return hasRole(node, 'operand') ? createIdentifier(glyph) : createOperator(glyph);
}

/** Builds the trees of row's nodes from startIndex up to endIndex. */
function buildRange(row, path, language, startIndex, endIndex) {
  const { partners } = matchBrackets(row);
  const markEnd = (tree, index) => ({ ...tree, id: getBoxId(path, index + 1) });
  const buildSlots = (index) =>
    row[index].slots.map((slot, slotIndex) => buildSlot(slot, [...path, index, slotIndex], language));

  function buildFunctionName(index) {
    const { functionName, slotCount } = getDefinition(row[index].keyId);
    if (!functionName) return [];
    const name = createFunctionName(functionName);
    return [slotCount ? createScripts(name, { subscript: buildSlots(index)[0] }) : name];
  }

  /** An unclosed bracket encloses the rest of the range, so it grows while its content is being typed. */
  function buildBrackets(openIndex, closeIndex) {
    const body = buildRange(row, path, language, openIndex + 1, closeIndex);
    const isStretchy = body.some(isTall);
    const buildBracket = (index) => markEnd(createOperator(getGlyph(row[index].keyId), { isStretchy }), index);
    return createRow([buildBracket(openIndex), ...body, ...(closeIndex < endIndex ? [buildBracket(closeIndex)] : [])]);
  }

  const trees = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    const node = row[index];
    if (hasRole(node, 'opening')) {
      const closeIndex = partners.get(index) ?? endIndex;
      trees.push(...buildFunctionName(index), buildBrackets(index, closeIndex));
      index = closeIndex;
    } else if (node.keyId === 'power') {
      const base = endsOperand(row[index - 1]) ? trees.pop() : createPlaceholder();
      trees.push(markEnd(createScripts(base, { superscript: buildSlots(index)[0] }), index));
    } else {
      const tree = node.slots ? TEMPLATE_BUILDERS[node.keyId](buildSlots(index)) : buildSymbol(node, language);
      trees.push(markEnd(tree, index));
    }
  }
  return trees;
}

function buildRow(row, path, language) {
  // An empty operand gives a trailing operator its final spacing, so that it does not move at the next key.
  const padding = endsOperand(row[row.length - 1]) ? [] : [createNumber('')];
  return { ...createRow([...buildRange(row, path, language, 0, row.length), ...padding]), id: getBoxId(path, 0) };
}

function buildSlot(row, path, language) {
  return row.length > 0 ? buildRow(row, path, language) : { ...createPlaceholder(), id: getBoxId(path, 0) };
}

function listCaretPositions(row, path, boxes) {
  const { x, y, width, scale } = boxes[getBoxId(path, 0)];
  const positions = [{ path, offset: 0, x: row.length > 0 ? x : x + width / 2, y, scale }];
  row.forEach((node, index) => {
    node.slots?.forEach((slot, slotIndex) =>
      positions.push(...listCaretPositions(slot, [...path, index, slotIndex], boxes)),
    );
    const box = boxes[getBoxId(path, index + 1)];
    const isInfix = hasRole(node, 'sign', 'operator', 'relation', 'separator') && endsOperand(row[index - 1]);
    const gap = isInfix && scale === 1 ? INFIX_CARET_GAP : 0;
    positions.push({ path, offset: index + 1, x: box.x + box.width + gap, y, scale });
  });
  return positions;
}

/** Typesets cell. Returns the layout of layoutMathTree with caretPositions, each { path, offset, x, y, scale } in em. */
export function layoutCell(cell, cellIndex, language) {
  const layout = layoutMathTree(buildRow(cell, [cellIndex], language));
  return { ...layout, caretPositions: listCaretPositions(cell, [cellIndex], layout.boxes) };
}

export function findCaretPosition(layout, caret) {
  const boxId = getBoxId(caret.path, caret.offset);
  return layout.caretPositions.find(({ path, offset }) => getBoxId(path, offset) === boxId);
}

/** Returns the caret nearest to point, which is in the layout's coordinates. */
export function findNearestCaret(layout, point) {
  function measureDistance({ x, y, scale }) {
    const centerY = y - (scale * (CARET_EXTENT.ascent - CARET_EXTENT.depth)) / 2;
    return Math.hypot(point.x - x, point.y - centerY);
  }
  // A tap beyond the answer continues it, at whatever height.
  const { caretPositions } = layout;
  const { path, offset } =
    point.x > layout.width + 0.5
      ? caretPositions[caretPositions.length - 1]
      : caretPositions.reduce((nearest, position) =>
          measureDistance(position) < measureDistance(nearest) ? position : nearest,
        );
  return { path, offset };
}
