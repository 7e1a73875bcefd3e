import { createHint } from '../createHint';
import { getGcd } from '../exact/integers';
import { getContent, getDegree } from '../exact/polynomial';
import { toFormalValue } from '../exact/toExactValue';
import { haveCommonFactor } from '../exact/univariate';
import { createProduct, hasImaginaryUnit, hasVariable, isDecimal } from '../nodes';
import { createNumber, getChildren, someNode } from '../notation';
import { isFractionalPower, toRadical } from './simplifiedRadical';
import { getBase, getTerms, isGroupedSum, isNumber } from './terms';

const MAX_GCD_DEGREE = 40;
const UNIT = createNumber(1);

/** Whether node has a radical outside any logarithm or exponent. In a sum, x^(1/2) counts as one. */
export function hasRadical(node) {
  if (toRadical(node) || (isGroupedSum(node) && someNode(node, isFractionalPower))) return true;
  if (node.type === 'power') return hasRadical(node.base);
  return node.type !== 'log' && getChildren(node).some(hasRadical);
}

/** Returns the numerator and denominator of term as polynomials, up to a constant, or null if they are too large. */
function getSidePolynomials({ numerators, denominators }) {
  const values = [numerators, denominators].map((factors) => toFormalValue(createProduct([UNIT, ...factors])));
  return values.every(Boolean) ? values.map((value) => value.numerator) : null;
}

export const hasVariableDenominator = (term) => term.denominators.some(hasVariable);

/** Whether term has a variable denominator of higher degree than its numerator. */
export function isProperFraction(term) {
  const polynomials = getSidePolynomials(term);
  return polynomials !== null && getDegree(polynomials[0]) < getDegree(polynomials[1]);
}

function isComplexFraction(term) {
  const containsFraction = (factor) =>
    isGroupedSum(factor) && getTerms(factor).some((inner) => inner.fractions.length > 0);
  return (
    term.hasNestedFraction ||
    (hasVariableDenominator(term) ? term.factors.map(getBase) : term.factors).some(containsFraction)
  );
}

function findCommonFactor(term) {
  const hasDecimal = term.factors.some((factor) => getTerms(factor).some((inner) => inner.factors.some(isDecimal)));
  if (hasDecimal && term.denominators.some(isNumber)) return createHint('decimalInFraction', { part: term.node });
  const polynomials = getSidePolynomials(term);
  if (!polynomials) return null;
  const divisor = getGcd(getContent(polynomials[0]), getContent(polynomials[1]));
  if (divisor > 1n && !hasDecimal) return createHint('notLowestTerms', { part: term.node, divisor: String(divisor) });
  const isTooLarge = polynomials.flat().length > 2 && getDegree(polynomials.flat()) > MAX_GCD_DEGREE;
  return isTooLarge || haveCommonFactor(polynomials) ? createHint('uncanceledFactor', { part: term.node }) : null;
}

/** Requires a denominator without radicals and without i. */
export function findDenominatorFault({ node, denominators }) {
  if (denominators.some(hasImaginaryUnit)) return createHint('imaginaryDenominator', { part: node });
  return denominators.some(hasRadical) ? createHint('radicalInDenominator', { part: node }) : null;
}

/** Requires one fraction in lowest terms with a rational denominator. A numeric coefficient may stand before it. */
export function findFractionFault(term) {
  if (term.fractions.length === 0) return null;
  if (isComplexFraction(term)) return createHint('complexFraction', { part: term.node });
  const symbolicFractions = term.fractions.filter((fraction) => hasVariable(fraction) || hasRadical(fraction));
  if (symbolicFractions.length > 1)
    return createHint('separateFractions', { first: symbolicFractions[0], second: symbolicFractions[1] });
  return findDenominatorFault(term) ?? findCommonFactor(term);
}
