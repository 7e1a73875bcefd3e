import { isDecimal } from './nodes';
import { mapChildren, printMath } from './notation';

const wrapNode = (body) => ({ type: 'group', bracket: '(', body });
const isAtomic = (node) => ['number', 'symbol', 'constant'].includes(node.type);

function needsBrackets(child, parent) {
  switch (parent.type) {
    case 'sum':
      return child.type === 'sum';
    case 'product':
      return child.type === 'sum' || child.type === 'fraction';
    case 'fraction':
      return ['sum', 'fraction'].includes(child.type) || (child.type === 'product' && child === parent.denominator);
    case 'power':
      return child === parent.base ? !isAtomic(child) && child.type !== 'abs' : !isAtomic(child) || isDecimal(child);
    case 'postfix':
    case 'symbol':
      return !isAtomic(child);
    case 'log':
      return child === parent.base && !isAtomic(child);
    default:
      return false;
  }
}

function addBrackets(node) {
  const copy = mapChildren(node, (child) =>
    needsBrackets(child, node) ? wrapNode(addBrackets(child)) : addBrackets(child),
  );
  if (copy.type !== 'product') return copy;
  const factors = copy.factors.map((factor, index) =>
    index > 0 && /^[\d.]/.test(printMath(factor.node)) ? { ...factor, operator: '*' } : factor,
  );
  return { ...copy, factors };
}

/** Returns the MathString of a normalised tree, with only the brackets that its meaning needs. */
export const printPart = (node) => printMath(addBrackets(node));

/** Returns the hint { code, values }. A value that is a tree is printed as a MathString. */
export function createHint(code, parts = {}) {
  const values = {};
  Object.keys(parts).forEach((name) => {
    values[name] = typeof parts[name] === 'object' ? printPart(parts[name]) : parts[name];
  });
  return { code, values };
}
