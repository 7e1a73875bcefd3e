import { createIdentifier, createOperator, createRow, createSpace, createTable } from '../mathTree';

const BREAK_PENALTIES = {
  arrow: 0,
  or: 0,
  and: 1,
  member: 1,
  union: 2,
  relation: 3,
  term: 8,
  factor: 11,
  implicitFactor: 12,
};
const BRACKET_PENALTY = 14;
const LINE_PENALTY = 10;
const IMBALANCE_PENALTY = 3;

const INDENT_EM = 0.5;
const OPERATOR_SPACE_EM = 0.28;
const DOT_WIDTH_EM = 0.5;

/**
 * Returns { tree, breaks }: a copy of tree in which each node that may start a line has an id, and those breaks in
 * reading order. Only rows break; fractions, scripts, radicals and tables stay whole.
 */
export function findBreaks(root) {
  const breaks = [];

  function markNode(node, bracketDepth) {
    const marked = { ...node };
    if (node.breakKind) {
      marked.id = breaks.length;
      const penalty = BREAK_PENALTIES[node.breakKind] + bracketDepth * BRACKET_PENALTY;
      breaks.push({ id: marked.id, penalty, needsDot: node.breakKind === 'implicitFactor' });
    }
    if (node.kind === 'mrow') {
      const childDepth = bracketDepth + (node.children[0]?.spacing === 'open' ? 1 : 0);
      marked.children = node.children.map((child) => markNode(child, childDepth));
    }
    return marked;
  }

  return { tree: markNode(root, 0), breaks };
}

/** Returns the start of the formula, its breaks and its end, each with its x and the indent of a line starting there. */
function getPositions({ breaks, layout }) {
  const getIndent = ({ needsDot }) => INDENT_EM + OPERATOR_SPACE_EM + (needsDot ? DOT_WIDTH_EM : 0);
  return [
    { x: 0, indent: 0 },
    ...breaks.map((lineBreak) => ({ ...lineBreak, x: layout.boxes[lineBreak.id].x, indent: getIndent(lineBreak) })),
    { x: layout.width, penalty: 0 },
  ];
}

const getLineWidth = (start, end) => start.indent + end.x - start.x;

/** Returns an upper bound in em of the narrowest width to which formula, a { breaks, layout }, can be wrapped. */
export function getNarrowestWidth(formula) {
  const positions = getPositions(formula);
  const narrowestWidths = [0];
  for (const end of positions.slice(1)) {
    const widths = narrowestWidths.map((width, index) => Math.max(width, getLineWidth(positions[index], end)));
    narrowestWidths.push(Math.min(...widths));
  }
  return narrowestWidths[positions.length - 1];
}

/** Returns the cheapest breaks with which no line exceeds maxWidthEm, or the narrowest width if that is larger. */
export function chooseBreaks(formula, maxWidthEm) {
  const positions = getPositions(formula);
  const widthLimit = Math.max(maxWidthEm, getNarrowestWidth(formula));
  const solutions = [{ cost: 0, lineEnds: [] }];
  for (const end of positions.slice(1)) {
    const candidates = solutions.map(({ cost, lineEnds }, index) => {
      const fill = getLineWidth(positions[index], end) / widthLimit;
      const lineCost = fill > 1 ? Infinity : LINE_PENALTY + end.penalty + IMBALANCE_PENALTY * fill ** 2;
      return { cost: cost + lineCost, lineEnds: [...lineEnds, end] };
    });
    solutions.push(candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)));
  }
  return solutions[positions.length - 1].lineEnds.slice(0, -1);
}

/** Returns one tree per line. A row that spans several lines is repeated in each, so that its role is kept. */
export function splitAtBreaks(node, breaks) {
  if (node.kind !== 'mrow') return [node];
  const lines = [[]];
  for (const child of node.children) {
    if (breaks.some(({ id }) => id === child.id)) lines.push([]);
    const [firstPart, ...otherParts] = splitAtBreaks(child, breaks);
    lines[lines.length - 1].push(firstPart);
    lines.push(...otherParts.map((part) => [part]));
  }
  return lines.map((children) => ({ ...node, children }));
}

/** The empty operand keeps an operator at the start of line binary. */
export const continueLine = (...line) => createRow([createIdentifier(''), ...line]);

/** Returns tree on several lines, indented after the first. A break between juxtaposed factors gains a dot. */
export function stackLines(tree, breaks, isDisplay) {
  const [firstLine, ...otherLines] = splitAtBreaks(tree, breaks);
  const indentLine = (line, index) =>
    continueLine(createSpace(INDENT_EM), ...(breaks[index].needsDot ? [createOperator('*')] : []), line);
  const rows = [firstLine, ...otherLines.map(indentLine)].map((line) => [line]);
  return createTable(rows, { displaystyle: isDisplay, columnalign: 'left', rowspacing: '0.45em' });
}
