import { areExpressionsEqual } from '../equivalence';
import { findExpressionFault } from '../forms';
import { hasVariable, isEquation, isExpression } from '../nodes';

/** Whether node names a quantity, as y, a_n, f(x), f^(-1)(x), h(t) and (f ∘ g)(x) do. */
export function isLabel(node) {
  if (node.type !== 'product') return node.type === 'symbol' || node.type === 'call';
  const [name, argument, ...rest] = node.factors.map((factor) => factor.node);
  return rest.length === 0 && isLabel(name) && (isLabel(argument) || argument.type === 'number');
}

function removeLabel(tree) {
  if (!isEquation(tree)) return tree;
  const [left, right] = tree.operands;
  if (right.type === 'symbol' && !hasVariable(left)) return left;
  if (isLabel(left)) return right;
  return isLabel(right) ? left : tree;
}

function read(tree) {
  const expression = removeLabel(tree);
  return isExpression(expression) ? { values: [expression] } : null;
}

export default {
  read,
  getShape: () => 'expression',
  areEqual: (answer, expected, item) => areExpressionsEqual(answer.values[0], expected.values[0], item),
  findFormFault: (answer, expected, item) =>
    findExpressionFault(answer.values[0], expected.values[0], item.requiredForm),
  findNearMiss: () => null,
};
