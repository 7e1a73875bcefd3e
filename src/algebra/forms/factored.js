import { createHint } from '../createHint';
import { isReducible } from '../exact/isReducible';
import { getAtoms, getContent } from '../exact/polynomial';
import { toRational } from '../exact/toExactValue';
import { findFirstResult, getVariableNames, hasVariable } from '../nodes';
import { findExpandedFault } from './expanded';

import { createTerm, getIntegerPolynomial, isGroupedSum } from './terms';

function findSumFault(sum, isWholeAnswer) {
  const polynomial = getIntegerPolynomial(sum);
  const variables = getVariableNames(sum);
  const atoms = polynomial && getAtoms(polynomial);
  if (!atoms?.every((atom) => variables.includes(atom))) {
    return createHint(isWholeAnswer ? 'notFactored' : 'nonIntegerFactor', { part: sum });
  }
  const hasCommonFactor =
    getContent(polynomial) > 1n || atoms.some((atom) => polynomial.every((term) => term.powers[atom]));
  if (polynomial.length > 1 && (hasCommonFactor || isReducible(polynomial))) {
    if (isWholeAnswer) return createHint('notFactored', { part: sum });
    return createHint(hasCommonFactor ? 'commonFactor' : 'reducibleFactor', { part: sum });
  }
  return findExpandedFault(sum);
}

function findFactorFault(factor) {
  if (factor.type === 'symbol' || factor.type === 'number') return null;
  if (isGroupedSum(factor)) return findSumFault(factor, false);
  const exponent = factor.type === 'power' && toRational(factor.exponent);
  if (exponent && exponent.d === 1n && exponent.compare(0) > 0) return findProductFault(factor.base);
  return createHint('nonIntegerFactor', { part: factor });
}

function findProductFault(product) {
  const term = createTerm(product);
  if (term.denominators.some(hasVariable)) return createHint('nonIntegerFactor', { part: product });
  return findFirstResult(term.factors, findFactorFault);
}

/** Requires a rational constant times polynomials that are primitive and irreducible over the integers. */
export function findFactoredFault(answer) {
  return isGroupedSum(answer) ? findSumFault(answer, true) : findProductFault(answer);
}
