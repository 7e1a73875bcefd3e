import { mapChildren, someNode } from '../../../src/algebra/notation';

const isFunctionName = (node) => node.type === 'symbol' && ['f', 'g'].includes(node.name);

/** Whether node combines only the functions f and g, as in f∘g or f - g. */
export function isFunctionExpression(node) {
  return (
    someNode(node, isFunctionName) && !someNode(node, (child) => child.type === 'symbol' && !isFunctionName(child))
  );
}

export function applyFunctionExpression(node, argument) {
  if (isFunctionName(node)) return { type: 'call', name: node.name, isInverse: false, args: [argument] };
  if (node.type === 'power' && isFunctionName(node.base) && node.exponent.type !== 'number') {
    return { type: 'call', name: node.base.name, isInverse: true, args: [argument] };
  }
  if (node.type === 'product' && node.factors[1].operator === '∘') {
    return node.factors.reduceRight((inner, factor) => applyFunctionExpression(factor.node, inner), argument);
  }
  return mapChildren(node, (child) => applyFunctionExpression(child, argument));
}
