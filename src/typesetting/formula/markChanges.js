import { getChildren, mapChildren, unwrapGroups } from '../../algebra/notation';
import { BASE_ROLE, HIGHLIGHT_ROLE } from '../mathTree';

const areEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);
const highlight = (part) => ({ ...part, role: HIGHLIGHT_ROLE });

const getTerms = (node) => (node.type === 'sum' ? node.terms : [{ sign: '', node }]);
const getFactors = (node) => (node.type === 'product' ? node.factors : [{ operator: '', node }]);
const haveSameSign = (first, second) => (first.sign || '+') === (second.sign || '+');

/** Compares terms or factors in any order. Those without an equal are paired in order if their counts agree. */
function compareEntries(entries, previousEntries) {
  const removedEntries = [...previousEntries];
  const addedEntries = entries.filter((entry) => {
    const index = removedEntries.findIndex((other) => haveSameSign(entry, other) && areEqual(entry.node, other.node));
    if (index >= 0) removedEntries.splice(index, 1);
    return index < 0;
  });
  const canPair = addedEntries.length === removedEntries.length;
  const markedEntries = entries.map((entry) => {
    if (!addedEntries.includes(entry)) return entry;
    const partner = removedEntries[addedEntries.indexOf(entry)];
    const node = canPair && haveSameSign(entry, partner) && compareNodes(entry.node, partner.node);
    return node ? { ...entry, node } : highlight(entry);
  });
  return markedEntries.every((entry) => entry.role) ? null : markedEntries;
}

function compareSums(node, previous) {
  const terms = compareEntries(getTerms(node), getTerms(previous));
  return terms && { type: 'sum', terms };
}

function compareProducts(node, previous) {
  const factors = compareEntries(node.factors, getFactors(previous));
  return factors && { ...node, factors };
}

function haveSameShape(node, previous) {
  const hasSameLabels = ['type', 'name', 'kind', 'operator'].every((field) => node[field] === previous[field]);
  return hasSameLabels && getChildren(node).length === getChildren(previous).length;
}

function compareChildren(node, previous) {
  const children = getChildren(node);
  const previousChildren = getChildren(previous);
  const markedChildren = children.map((child, index) => compareNodes(child, previousChildren[index]));
  const operatorRoles = node.operators?.map((operator, index) =>
    operator === previous.operators[index] ? undefined : HIGHLIGHT_ROLE,
  );
  // A radical or a pair of brackets is itself the unchanged part around its only child.
  if (children.length !== 1 && markedChildren.every((child) => !child)) {
    return operatorRoles?.includes(HIGHLIGHT_ROLE) ? { ...node, operatorRoles } : null;
  }
  const marked = mapChildren(node, (child) => markedChildren[children.indexOf(child)] ?? highlight(child));
  return { ...marked, operatorRoles };
}

/** Marks an operation applied to the whole of previous, such as the division in 2x/2 after 2x. */
function compareOperation(node, previous) {
  const operand = getChildren(node).find((child) => areEqual(unwrapGroups(child), unwrapGroups(previous)));
  if (!operand) return null;
  return highlight(mapChildren(node, (child) => (child === operand ? { ...child, role: BASE_ROLE } : child)));
}

/** Returns node with roles on its changed parts, or null if it has nothing in common with previous. */
function compareNodes(node, previous) {
  if (areEqual(node, previous)) return node;
  if (previous.type === 'group' && node.type !== 'group') return compareNodes(node, previous.body);
  if (node.type === 'sum') return compareSums(node, previous);
  const operation = node.type !== 'chain' && compareOperation(node, previous);
  if (operation) return operation;
  if (previous.type === 'sum') return compareSums(node, previous);
  if (node.type === 'product') return compareProducts(node, previous);
  return haveSameShape(node, previous) ? compareChildren(node, previous) : null;
}

/** Returns formula with a highlight role on what differs from previous, or unmarked if everything differs. */
export function markChanges(formula, previous) {
  const continuesLastSide = previous.kind === 'relation' && formula.type !== 'chain';
  const reference = continuesLastSide ? previous.operands[previous.operands.length - 1] : previous;
  return compareNodes(formula, reference) ?? formula;
}
