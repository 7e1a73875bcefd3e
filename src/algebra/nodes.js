import { createNumber, getChildren, printMath, someNode } from './notation';

// Helpers for normalised trees, which have no group nodes (see input/normalizeTree).

const OPERATION_TYPES = ['number', 'symbol', 'fraction', 'power', 'postfix', 'abs', 'root', 'log'];
const NUMERIC_CONSTANTS = ['i', 'e', 'pi'];

export const createSum = (terms) => ({ type: 'sum', terms });
export const createProduct = (nodes) => ({ type: 'product', factors: nodes.map((node) => ({ operator: '', node })) });

export function createDifference(minuend, subtrahend) {
  return createSum([
    { sign: '', node: minuend },
    { sign: '-', node: subtrahend },
  ]);
}

export const isConstant = (node, name) => node.type === 'constant' && node.name === name;
export const isDecimal = (node) => node.type === 'number' && node.value.includes('.');
export const isPlusMinus = (term) => term.sign === '±' || term.sign === '∓';
export const isEquation = (node) => node.type === 'chain' && node.operators.join() === '=';
export const hasVariable = (tree) => someNode(tree, (node) => node.type === 'symbol');
export const hasImaginaryUnit = (tree) => someNode(tree, (node) => isConstant(node, 'i'));

export const getRootIndex = (root) => root.index ?? createNumber(2);

export function getLogarithmBase({ name, base }) {
  return base ?? (name === 'ln' ? { type: 'constant', name: 'e' } : createNumber(10));
}

/** Returns tree and its descendants that satisfy predicate, each child before its parent. */
export function findNodes(tree, predicate) {
  const matches = [];
  const visitNode = (node) => {
    if (node.type !== 'symbol') getChildren(node).forEach(visitNode);
    if (predicate(node)) matches.push(node);
  };
  visitNode(tree);
  return matches;
}

export function getVariableNames(tree) {
  return Array.from(new Set(findNodes(tree, (node) => node.type === 'symbol').map(printMath)));
}

/** Returns the first truthy result of find over entries, or null. */
export function findFirstResult(entries, find) {
  for (let index = 0; index < entries.length; index += 1) {
    const result = find(entries[index]);
    if (result) return result;
  }
  return null;
}

function isOperation(node) {
  if (node.type === 'constant') return NUMERIC_CONSTANTS.includes(node.name);
  if (node.type === 'sum') return !node.terms.some(isPlusMinus);
  if (node.type === 'product') return node.factors.every((factor) => factor.operator !== '∘');
  return OPERATION_TYPES.includes(node.type);
}

/** Whether tree has a single value, unlike a set, a relation, infinity or an expression with ±. */
export const isExpression = (tree) => !someNode(tree, (node) => !isOperation(node));
