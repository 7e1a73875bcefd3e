import { createHint } from '../createHint';
import { getGcd } from '../exact/integers';
import { getContent, getDegree } from '../exact/polynomial';
import { haveCommonFactor } from '../exact/univariate';
import { createNumber, createProduct, hasImaginaryUnit, hasVariable, isDecimal } from '../nodes';
import { getChildren } from '../notation';
import { toRadical } from './simplifiedRadical';
import { getBase, getIntegerPolynomial, getTerms, isGroupedSum, isNumber } from './terms';

const MAX_GCD_DEGREE = 40;

/** Whether node has a radical outside any logarithm or exponent. */
export function hasRadical(node) {
  if (toRadical(node)) return true;
  if (node.type === 'power') return hasRadical(node.base);
  return node.type !== 'log' && getChildren(node).some(hasRadical);
}

const getSidePolynomial = (factors) => getIntegerPolynomial(createProduct([createNumber(1), ...factors]));

export const hasVariableDenominator = (term) => term.denominators.some(hasVariable);

/** Whether term has a variable denominator of higher degree than its numerator. */
export function isProperFraction(term) {
  const polynomials = [term.numerators, term.denominators].map(getSidePolynomial);
  return polynomials.every(Boolean) && getDegree(polynomials[0]) < getDegree(polynomials[1]);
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
  const polynomials = [term.numerators, term.denominators].map(getSidePolynomial);
  if (!polynomials.every(Boolean)) {
    const numbers = term.factors.filter(isNumber);
    const hasDecimalRatio = numbers.some(isDecimal) && term.denominators.some(isNumber);
    return hasDecimalRatio ? createHint('decimalInFraction', { part: term.node }) : null;
  }
  const divisor = getGcd(getContent(polynomials[0]), getContent(polynomials[1]));
  if (divisor > 1n) return createHint('notLowestTerms', { part: term.node, divisor: String(divisor) });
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
