import { expandPlusMinus } from '../input/expandPlusMinus';
import { isConstant, isEquation, isExpression } from '../nodes';
import { getChildren, printMath } from '../notation';

const createPoint = (members) => ({ type: 'tuple', open: '(', close: ')', members });
const isName = (node) => node.type === 'symbol' || (node.type === 'tuple' && node.members.every(isName));
const isAllReals = (node) => isConstant(node, 'R') || (node.open === '(' && /^\(-inf, \+?inf\)$/.test(printMath(node)));

/** Flattens lists, sets and connectives into entries { name, node }. name is the variable of "x = 2", if any. */
function listEntries(node, name = null) {
  if (
    node.type === 'list' ||
    node.type === 'set' ||
    ['or', 'and'].includes(node.kind) ||
    node.operators?.join('').match(/^U+$/)
  ) {
    return getChildren(node).flatMap((child) => listEntries(child, name));
  }
  if (name || !(isEquation(node) || node.operators?.join() === '∈')) return [{ name, node }];
  const [label, value] = isName(node.operands[0]) ? node.operands : [...node.operands].reverse();
  if (label.type === 'symbol') return listEntries(value, label.name);
  if (label.type === 'call') return listEntries(value);
  if (!isName(label)) return [{ name, node }];
  if (value.type !== 'tuple' || value.members.length !== label.members.length) return listEntries(value);
  return label.members.map((symbol, index) => ({ name: symbol.name, node: value.members[index] }));
}

/** Turns x = 1, y = 2, x = 3, y = 4 into two points. Returns null unless each point has every name once. */
function groupCoordinates(entries, names) {
  const points = [];
  for (let start = 0; start < entries.length; start += names.length) {
    const pointEntries = entries.slice(start, start + names.length);
    const members = names.map((name) => pointEntries.find((entry) => entry.name === name)?.node);
    if (!members.every(Boolean)) return null;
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
