import { areExpressionsEqual } from '../equivalence';
import { findExpressionFault } from '../forms';
import { hasVariable, isEquation, isExpression } from '../nodes';

/** Whether node names a quantity, as y, a_n, f(x), f^(-1)(x), h(t) and (f ∘ g)(x) do, but the product xy does not. */
function isLabel(node, variables) {
  if (node.type !== 'product') return node.type === 'symbol' || node.type === 'call';
  const [name, argument, ...rest] = node.factors.map((factor) => factor.node);
  const isFunctionName = isLabel(name, variables) && !variables.includes(name.name);
  return isFunctionName && rest.length === 0 && (argument.type === 'number' || isLabel(argument, variables));
}

/** Returns tree without a leading or trailing label such as "y =". */
export function removeLabel(tree, variables) {
  if (!isEquation(tree)) return tree;
  const [left, right] = tree.operands;
  if (right.type === 'symbol' && !hasVariable(left)) return left;
  if (isLabel(left, variables)) return right;
  return isLabel(right, variables) ? left : tree;
}

function read(tree, { variables }) {
  const expression = removeLabel(tree, variables);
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
