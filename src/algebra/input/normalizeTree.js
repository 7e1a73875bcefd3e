import { createProduct } from '../nodes';
import { mapChildren } from '../notation';

/**
 * Returns tree without group nodes, so that redundant brackets cannot affect a verdict. A letter in variables is a
 * variable even where the parser read a constant or a function name.
 */
export function normalizeTree(tree, variables) {
  if (tree.type === 'number' || (tree.type === 'symbol' && !tree.subscript)) return tree;
  if (tree.type === 'group') return normalizeTree(tree.body, variables);
  const node = mapChildren(tree, (child) => normalizeTree(child, variables));
  if (node.type === 'symbol' || !variables.includes(node.name)) return node;
  const symbol = { type: 'symbol', name: node.name, subscript: null };
  if (node.type === 'constant') return symbol;
  return node.args.length === 1 && !node.isInverse ? createProduct([symbol, node.args[0]]) : node;
}
