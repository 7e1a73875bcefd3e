import { createHint } from '../createHint';
import { findFirstResult, hasVariable } from '../nodes';
import { findLikeTerms, findSimplifiedFault } from './simplified';
import { getTerms, hasValue, joinTerms } from './terms';

/** Whether node is x or x - h: a variable with the coefficient 1, plus constants. */
export function isShiftedVariable(node) {
  const variableTerms = getTerms(node).filter((term) => hasVariable(term.node));
  return variableTerms.length === 1 && variableTerms[0].sign !== '-' && variableTerms[0].node.type === 'symbol';
}

/** Returns the only factor of term that has a variable, if it is in the numerator. */
export function getVariableFactor(term) {
  const factors = term.factors.filter(hasVariable);
  return factors.length === 1 && term.numerators.includes(factors[0]) ? factors[0] : null;
}

export const isSquare = (factor) => factor?.type === 'power' && hasValue(factor.exponent, 2);

const findPartFault = (term) => findSimplifiedFault(joinTerms([term]), { allowsIdentities: true });

/** Requires a(x - h)^2 + k. */
export function findVertexFault(answer) {
  const terms = getTerms(answer);
  const variableTerms = terms.filter((term) => hasVariable(term.node));
  const square = variableTerms.length === 1 ? getVariableFactor(variableTerms[0]) : null;
  if (!isSquare(square)) return createHint('notVertexForm', { part: answer });
  if (!isShiftedVariable(square.base)) return createHint('coefficientInSquare', { part: square });
  return findLikeTerms(terms) ?? findFirstResult(terms, findPartFault);
}
