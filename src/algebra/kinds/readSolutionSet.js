import { expandPlusMinus } from '../input/expandPlusMinus';
import { isConstant, isEquation, isExpression } from '../nodes';
import { getChildren, printMath } from '../notation';

const createPoint = (members) => ({ type: 'tuple', open: '(', close: ')', members });
const isName = (node) => node.type === 'symbol' || (node.type === 'tuple' && node.members.every(isName));
const isAllReals = (node) => isConstant(node, 'R') || (node.open === '(' && /^\(-inf, \+?inf\)$/.test(printMath(node)));

function isCollection(node) {
  if (node.type === 'set') return !node.members.some((member) => member.type === 'set');
  return node.type === 'list' || node.kind === 'and' || (node.kind === 'union' && !node.operators.includes('∩'));
}

/** Reads x = 2, 2 = x, x ∈ {2, 3}, f(1) = 2 or (x, y) = (1, 2). */
function listAssignedEntries(relation) {
  const [left, right] = relation.operands;
  const [label, value] = isName(right) && left.type !== 'call' && !isName(left) ? [right, left] : [left, right];
  if (label.type === 'symbol') return listEntries(value, label.name);
  if (label.type !== 'call' && !isName(label)) return [{ name: null, node: relation }];
  if (label.type !== 'tuple' || value.type !== 'tuple' || value.members.length !== label.members.length) {
    return listEntries(value);
  }
  return label.members.map((symbol, index) => ({ name: symbol.name, node: value.members[index] }));
}

/** Flattens node into entries { name, node, followsOr }. name is the variable of "x = 2", or null. */
function listEntries(node, name = null) {
  if (isCollection(node)) return getChildren(node).flatMap((child) => listEntries(child, name));
  if (node.kind === 'or') {
    return node.operands.flatMap((operand, operandIndex) =>
      listEntries(operand, name).map((entry, index) => ({ ...entry, followsOr: operandIndex > 0 && index === 0 })),
    );
  }
  const isAssignment = isEquation(node) || node.operators?.join() === '∈';
  return isAssignment && !name ? listAssignedEntries(node) : [{ name, node }];
}

/** Turns x = 1, y = 2, x = 3, y = 4 into two points. Returns null unless each point has every name once. */
function groupCoordinates(entries, names) {
  const points = [];
  for (let start = 0; start < entries.length; start += names.length) {
    const pointEntries = entries.slice(start, start + names.length);
    const members = names.map((name) => pointEntries.find((entry) => entry.name === name)?.node);
    if (!members.every(Boolean) || pointEntries.slice(1).some((entry) => entry.followsOr)) return null;
    points.push(createPoint(members));
  }
  return points;
}

/** Returns the members that entries state, or null if their names do not fit variables. */
function resolveNames(entries, variables) {
  const names = Array.from(new Set(entries.map((entry) => entry.name).filter(Boolean))).sort();
  const areNamesListed = names.every((name) => variables.includes(name));
  if (!areNamesListed && variables.length >= names.length) return null;
  if (names.length < 2) return entries.map((entry) => entry.node);
  return groupCoordinates(entries, areNamesListed ? variables.filter((name) => names.includes(name)) : names);
}

export const getCoordinates = (member) => (member.type === 'tuple' ? member.members : [member]);

/** Reads tree as { isAllReals, members, values }, where a member is an expression or a tuple, or returns null. */
export function readSolutionSet(tree, { variables }) {
  const nodes = resolveNames(listEntries(tree), variables);
  if (!nodes) return null;
  if (nodes.length === 1 && isAllReals(nodes[0])) return { isAllReals: true, members: [], values: [] };
  if (nodes.some((node) => node.type === 'tuple' && node.open + node.close !== '()')) return null;
  const members = nodes.flatMap(expandPlusMinus);
  const values = members.flatMap(getCoordinates);
  return values.every(isExpression) ? { isAllReals: false, members, values } : null;
}
