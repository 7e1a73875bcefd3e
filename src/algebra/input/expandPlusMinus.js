import { findNodes, isPlusMinus } from '../nodes';
import { mapChildren } from '../notation';

const MAX_SIGN_COUNT = 4;

function listPlusMinusTerms(tree) {
  return findNodes(tree, (node) => node.type === 'sum').flatMap((sum) => sum.terms.filter(isPlusMinus));
}

function replaceSigns(tree, chooseSign) {
  const node = mapChildren(tree, (child) => replaceSigns(child, chooseSign));
  if (node.type !== 'sum') return node;
  const terms = node.terms.map((term, index) =>
    isPlusMinus(term) ? { ...term, sign: chooseSign(tree.terms[index]) } : term,
  );
  return terms.length === 1 && terms[0].sign === '+' ? terms[0].node : { ...node, terms };
}

/**
 * Returns the trees that tree stands for. Each ± is independent, unless a ∓ links all the signs. A tree with more than
 * MAX_SIGN_COUNT signs is returned unexpanded, and so is not an expression.
 */
export function expandPlusMinus(tree) {
  const terms = listPlusMinusTerms(tree);
  if (terms.length === 0 || terms.length > MAX_SIGN_COUNT) return [tree];
  if (terms.some((term) => term.sign === '∓')) {
    return ['±', '∓'].map((plusSign) => replaceSigns(tree, (term) => (term.sign === plusSign ? '+' : '-')));
  }
  return Array.from({ length: 2 ** terms.length }, (_, signMask) =>
    replaceSigns(tree, (term) => ((signMask >> terms.indexOf(term)) & 1 ? '-' : '+')),
  );
}
