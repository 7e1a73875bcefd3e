import { getChildren, mapChildren, parseMath, someNode, unwrapGroups } from '../../../src/algebra/notation';
import { importScalar } from '../arithmetic/numbers';

// Besides the notation's nodes, a resolved tree has `value` nodes, which hold a scalar, and `call` nodes with an
// `invoke` function. Each of its symbols is a free variable.

const MAX_CACHE_SIZE = 2000;

export function memoizeByObject(compute) {
  const cache = new WeakMap();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key);
  };
}

function memoizeByText(compute) {
  const cache = new Map();
  return (text) => {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    if (!cache.has(text)) cache.set(text, compute(text));
    return cache.get(text);
  };
}

export const parseText = memoizeByText((text) => unwrapGroups(parseMath(text)));

export const createValue = (value) => ({ type: 'value', value });
export const createVariable = (name) => ({ type: 'symbol', name, subscript: null });
export const createTuple = (members) => ({ type: 'tuple', open: '(', close: ')', members });
export const createSet = (members) => ({ type: 'set', members });
export const createConjunction = (operands) => ({ type: 'chain', kind: 'and', operands });
export const createDisjunction = (operands) => ({ type: 'chain', kind: 'or', operands });

export function createComparison(left, operator, right) {
  return { type: 'chain', kind: 'relation', operands: [left, right], operators: [operator] };
}

export function createDifference(left, right) {
  return {
    type: 'sum',
    terms: [
      { sign: '', node: left },
      { sign: '-', node: right },
    ],
  };
}

/** Converts a MathString, number, { re, im }, array of rows (a matrix) or other array (a set) to a tree. */
export function toNode(input) {
  if (typeof input === 'string') return parseText(input);
  if (typeof input === 'number' || typeof input?.re === 'number') return createValue(importScalar(input));
  if (!Array.isArray(input)) throw new Error(`Expected a MathString, number or array, received ${input}`);
  if (!Array.isArray(input[0])) return createSet(input.map(toNode));
  return { type: 'matrix', rows: input.map((row) => row.map(toNode)) };
}

export const isChain = (node, kind) => node.type === 'chain' && node.kind === kind;
export const isConstant = (node, name) => node.type === 'constant' && node.name === name;
export const isConstruct = (node, name) => node.type === 'construct' && node.name === name;
export const isEllipsis = (node) => isConstant(node, '...');
export const isEquality = (node) => isChain(node, 'relation') && node.operators[0] === '=';
export const isName = (node) => node.type === 'symbol' || node.type === 'call';
export const hasMatrix = (node) => someNode(node, (child) => child.type === 'matrix');
export const hasImaginaryUnit = memoizeByObject((node) =>
  someNode(node, (child) => isConstant(child, 'i') || Boolean(child.value?.im)),
);

export function isStatement(node) {
  if (node.type === 'list') return isStatement(node.members[0]);
  return (node.type === 'chain' && node.kind !== 'union') || isConstruct(node, 'system');
}

/** Whether node is a set, interval, union, point or list of values. */
export function isCollection(node) {
  if (node.type === 'list') return !isStatement(node);
  return node.type === 'set' || node.type === 'tuple' || isChain(node, 'union') || isConstant(node, 'R');
}

export const isExpression = (node) => !isStatement(node) && !isCollection(node) && !isConstruct(node, 'augmented');

/** Returns the names of the free variables of a resolved tree. */
export const getVariables = memoizeByObject((node) => {
  if (node.type === 'symbol') return [node.name];
  const indexName = isConstruct(node, 'sum') ? node.args[0].name : null;
  const names = getChildren(node).flatMap((child) => getVariables(child));
  return names.filter((name, index) => name !== indexName && names.indexOf(name) === index);
});

export const getAllVariables = (nodes) => [...new Set(nodes.flatMap((node) => getVariables(node)))];
export const hasVariable = (node, name) => getVariables(node).includes(name);

export function substituteVariable(node, name, replacement) {
  if (!hasVariable(node, name)) return node;
  return node.type === 'symbol'
    ? replacement
    : mapChildren(node, (child) => substituteVariable(child, name, replacement));
}

const hasDoubleSign = (node, signs) =>
  someNode(node, (child) => child.type === 'sum' && child.terms.some(({ sign }) => signs.includes(sign)));

function chooseSigns(node, signs) {
  const copy = mapChildren(node, (child) => chooseSigns(child, signs));
  if (copy.type !== 'sum') return copy;
  return { ...copy, terms: copy.terms.map((term) => ({ ...term, sign: signs[term.sign] ?? term.sign })) };
}

/** Returns the trees that the ± signs of node stand for. The coordinates of a point vary independently, unless ∓ occurs. */
export function expandSigns(node) {
  if (!hasDoubleSign(node, ['±', '∓'])) return [node];
  if (node.type === 'tuple' && !hasDoubleSign(node, ['∓'])) {
    return getCartesianProduct(node.members.map(expandSigns)).map((members) => ({ ...node, members }));
  }
  return [chooseSigns(node, { '±': '+', '∓': '-' }), chooseSigns(node, { '±': '-', '∓': '+' })];
}

export function getCartesianProduct(lists) {
  return lists.reduce((tuples, list) => tuples.flatMap((tuple) => list.map((entry) => [...tuple, entry])), [[]]);
}
