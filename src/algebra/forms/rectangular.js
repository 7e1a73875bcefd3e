import { createHint } from '../createHint';
import { toRational } from '../exact/toExactValue';
import { findFirstResult, hasImaginaryUnit } from '../nodes';
import { findSimplifiedFault } from './simplified';
import { findDenominatorFault } from './simplifiedFraction';
import { getBase, getTerms, isGroupedSum, isNumber, joinTerms } from './terms';

const isComplexGroup = (factor) => isGroupedSum(getBase(factor)) && hasImaginaryUnit(factor);

function findGroupFault(term) {
  if (!term.numerators.some(isComplexGroup)) return null;
  const code = term.denominators.length > 0 ? 'unseparatedParts' : 'notMultipliedOut';
  return findDenominatorFault(term) ?? createHint(code, { part: joinTerms([term]) });
}

function findPartFault(terms) {
  if (terms.length === 0) return null;
  const part = joinTerms(terms);
  const fault = findSimplifiedFault(part, { allowsIdentities: true });
  const isHiddenRational = toRational(part)?.n > 0n && !terms.every((term) => term.factors.every(isNumber));
  return fault ?? (isHiddenRational ? createHint('unfinishedArithmetic', { part }) : null);
}

/** Requires a + bi, with a and b simplified and in separate terms. */
export function findRectangularFault(answer) {
  const terms = getTerms(answer);
  const imaginaryTerms = terms.filter((term) => hasImaginaryUnit(term.node));
  const realTerms = terms.filter((term) => !imaginaryTerms.includes(term));
  return findFirstResult(terms, findGroupFault) ?? findPartFault(imaginaryTerms) ?? findPartFault(realTerms);
}
