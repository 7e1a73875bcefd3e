import { expandPlusMinus } from '../input/expandPlusMinus';
import { hasVariable, isConstant, isExpression } from '../nodes';

// A region is a set of reals: either a range { from, to, isFromClosed, isToClosed, source }, whose ends are expression
// trees or ±Infinity, or { operation: union | intersection | complement | enumeration, parts }. source is the tree that
// wrote a range in interval notation.

const ALL_REALS = { from: -Infinity, to: Infinity, isFromClosed: false, isToClosed: false };
const MIRRORED_OPERATORS = { '<': '>', '<=': '>=', '>': '<', '>=': '<=', '=': '=', '≠': '≠' };

const combineRegions = (operation, parts) => (parts.every(Boolean) ? { operation, parts } : null);

function readEndpoint(node) {
  if (isConstant(node, 'inf')) return Infinity;
  if (node.type === 'sum' && node.terms.length === 1 && isConstant(node.terms[0].node, 'inf')) {
    return { '-': -Infinity, '+': Infinity }[node.terms[0].sign] ?? null;
  }
  return isExpression(node) && !hasVariable(node) ? node : null;
}

function createRange(range) {
  return range.from === null || range.to === null ? null : range;
}

function readPoints(nodes, source) {
  const points = nodes.flatMap(expandPlusMinus).map(readEndpoint);
  if (points.some((point) => point === null || typeof point === 'number')) return null;
  const ranges = points.map((point) => ({ from: point, to: point, isFromClosed: true, isToClosed: true, source }));
  return combineRegions('union', ranges);
}

function readInterval(source) {
  if (source.members.length !== 2) return null;
  const [from, to] = source.members.map(readEndpoint);
  return createRange({ from, to, isFromClosed: source.open === '[', isToClosed: source.close === ']', source });
}

function readComparison(left, operator, right, variables) {
  if (operator === '∈' && left.type === 'symbol') {
    return isVariable(left, variables) ? readRegion(right, variables) : null;
  }
  if (!(operator in MIRRORED_OPERATORS)) return null;
  if (left.type !== 'symbol') {
    return right.type === 'symbol' ? readComparison(right, MIRRORED_OPERATORS[operator], left, variables) : null;
  }
  if (!isVariable(left, variables)) return null;
  if (operator === '=') return readPoints([right]) ?? readRegion(right, variables);
  if (operator === '≠') return combineRegions('complement', [readPoints([right])]);
  const isClosed = operator.endsWith('=');
  return createRange(
    operator.startsWith('<')
      ? { ...ALL_REALS, to: readEndpoint(right), isToClosed: isClosed }
      : { ...ALL_REALS, from: readEndpoint(right), isFromClosed: isClosed },
  );
}

function isVariable(symbol, variables) {
  return variables.length === 0 || variables.includes(symbol.name);
}

function readChain({ kind, operands, operators }, variables) {
  if (kind === 'relation') {
    const comparisons = operators.map((operator, index) =>
      readComparison(operands[index], operator, operands[index + 1], variables),
    );
    return comparisons.length === 1 ? comparisons[0] : combineRegions('intersection', comparisons);
  }
  if (kind === 'arrow') return null;
  return operands
    .map((operand) => readRegion(operand, variables))
    .reduce((left, right, index) =>
      combineRegions(['U', 'or'].includes(operators[index - 1]) ? 'union' : 'intersection', [left, right]),
    );
}

/** A bare value continues the relation before it: x ≠ 3, 5 is x ≠ 3, x ≠ 5. */
function readList({ members }, variables) {
  let relation = null;
  const parts = members.map((member) => {
    if (member.kind === 'relation') relation = member;
    const continuesRelation = relation && isExpression(member) && ['=', '≠'].includes(relation.operators.join());
    return readRegion(
      continuesRelation ? { ...relation, operands: [relation.operands[0], member] } : member,
      variables,
    );
  });
  return combineRegions('enumeration', parts);
}

/** Reads R - {3}. */
function readDifference({ terms }, variables) {
  if (terms.length < 2 || terms.some(({ sign }, index) => sign !== (index === 0 ? '' : '-'))) return null;
  const [whole, ...removedParts] = terms.map(({ node }) => readRegion(node, variables));
  return combineRegions('intersection', [whole, combineRegions('complement', removedParts)]);
}

/** Reads interval notation or solved inequalities as a region. Returns null for any other tree. */
export function readRegion(tree, variables) {
  if (isConstant(tree, 'R')) return { ...ALL_REALS, source: tree };
  if (tree.type === 'tuple') return readInterval(tree);
  if (tree.type === 'set') return readPoints(tree.members, tree);
  if (tree.type === 'chain') return readChain(tree, variables);
  if (tree.type === 'list') return readList(tree, variables);
  return tree.type === 'sum' ? readDifference(tree, variables) : null;
}

export const listRanges = (region) => (region.parts ? region.parts.flatMap(listRanges) : [region]);
