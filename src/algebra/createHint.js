import { isDecimal } from './nodes';
import { createGroup, isAtom, mapChildren, printMath } from './notation';

function needsBrackets(child, parent) {
  switch (parent.type) {
    case 'sum':
      return child.type === 'sum';
    case 'product':
      return child.type === 'sum' || child.type === 'fraction';
    case 'fraction':
      return ['sum', 'fraction'].includes(child.type) || (child.type === 'product' && child === parent.denominator);
    case 'power':
      return child === parent.base ? !isAtom(child) && child.type !== 'abs' : !isAtom(child) || isDecimal(child);
    case 'postfix':
    case 'symbol':
      return !isAtom(child);
    case 'log':
      return child === parent.base && !isAtom(child);
    default:
      return false;
  }
}

function addBrackets(node) {
  const copy = mapChildren(node, (child) =>
    needsBrackets(child, node) ? createGroup(addBrackets(child)) : addBrackets(child),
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
