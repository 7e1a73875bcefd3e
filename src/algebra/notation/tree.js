const CHILD_FIELDS = {
  symbol: ['subscript'],
  fraction: ['numerator', 'denominator'],
  power: ['base', 'exponent'],
  postfix: ['operand'],
  group: ['body'],
  abs: ['body'],
  root: ['radicand', 'index'],
  log: ['base', 'argument'],
};
const CHILD_LIST_FIELDS = {
  call: 'args',
  construct: 'args',
  tuple: 'members',
  set: 'members',
  list: 'members',
  chain: 'operands',
};

/** Returns the direct children of node, in reading order. */
export function getChildren(node) {
  if (node.type === 'sum') return node.terms.map((term) => term.node);
  if (node.type === 'product') return node.factors.map((factor) => factor.node);
  if (node.type === 'matrix') return node.rows.flat();
  if (node.type in CHILD_LIST_FIELDS) return node[CHILD_LIST_FIELDS[node.type]];
  return (CHILD_FIELDS[node.type] ?? []).map((field) => node[field]).filter(Boolean);
}

/** Returns a copy of node in which each direct child is replaced by transform(child). */
export function mapChildren(node, transform) {
  const mapEntries = (entries) => entries.map((entry) => ({ ...entry, node: transform(entry.node) }));
  const mapNodes = (nodes) => nodes.map((child) => transform(child));
  if (node.type === 'sum') return { ...node, terms: mapEntries(node.terms) };
  if (node.type === 'product') return { ...node, factors: mapEntries(node.factors) };
  if (node.type === 'matrix') return { ...node, rows: node.rows.map(mapNodes) };
  const copy = { ...node };
  const listField = CHILD_LIST_FIELDS[node.type];
  if (listField) copy[listField] = mapNodes(node[listField]);
  for (const field of CHILD_FIELDS[node.type] ?? []) copy[field] = node[field] && transform(node[field]);
  return copy;
}

/** Whether node or any of its descendants satisfies predicate. */
export function someNode(node, predicate) {
  return predicate(node) || getChildren(node).some((child) => someNode(child, predicate));
}

/** Returns node without its enclosing brackets. */
export function unwrapGroups(node) {
  return node.type === 'group' ? unwrapGroups(node.body) : node;
}

export const createNumber = (value) => ({ type: 'number', value: String(value), isRepeating: false });
export const createGroup = (body) => ({ type: 'group', bracket: '(', body });

/** Whether node is a single number, letter or constant. */
export const isAtom = (node) => ['number', 'symbol', 'constant'].includes(node.type);
