import { createHint } from '../createHint';
import { findNodes } from '../nodes';
import { getTerms, joinTerms } from './terms';

export const findLogarithms = (tree) => findNodes(tree, (node) => node.type === 'log');

/** Requires one logarithm, with no coefficient and no other term. */
export function findSingleLogarithmFault(answer) {
  const logarithms = findLogarithms(answer);
  if (logarithms.length > 1) return createHint('severalLogarithms', { first: logarithms[0], second: logarithms[1] });
  if (answer.type === 'log') return null;
  const outerTerm = getTerms(answer).find((term) => findLogarithms(term.node).length === 0);
  if (outerTerm) return createHint('termOutsideLogarithm', { part: joinTerms([outerTerm]) });
  return createHint('logarithmCoefficient', { part: answer });
}
