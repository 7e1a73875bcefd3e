import { createHint } from '../createHint';
import { toExactValue, toRational } from '../exact/toExactValue';
import { findFirstResult, hasImaginaryUnit, hasVariable, isConstant } from '../nodes';
import { getChildren } from '../notation';
import { findFractionFault, hasRadical, hasVariableDenominator, isProperFraction } from './simplifiedFraction';
import { findRadicalFault, isFractionalPower, toRadical } from './simplifiedRadical';
import { createTerm, findPair, getBase, getKey, getTerms, hasValue, isGroupedSum, isNumber, joinTerms } from './terms';

const reportArithmetic = (part) => createHint('unfinishedArithmetic', { part });

function findPowerFault(power, options) {
  const { base, exponent } = power;
  const exponentTerms = getTerms(exponent);
  if (exponentTerms.length === 1 && exponentTerms[0].minusCount === 1)
    return createHint('negativeExponent', { part: power });
  if (isConstant(base, 'i')) return createHint('powerOfImaginaryUnit', { part: power });
  if (hasValue(exponent, 0) || (hasValue(exponent, 1) && !options.allowsIdentities)) return reportArithmetic(power);
  if (hasVariable(exponent)) return null;
  if (toRadical(power)) return findRadicalFault(power);
  if (isGroupedSum(base))
    return hasRadical(base) || hasImaginaryUnit(base) ? createHint('notMultipliedOut', { part: power }) : null;
  return ['symbol', 'constant', 'log', 'abs'].includes(base.type)
    ? null
    : createHint('unappliedExponent', { part: power });
}

function findOperationFault(factor, options) {
  if (factor.type === 'root') return findRadicalFault(factor);
  if (factor.type === 'power') return findPowerFault(factor, options);
  return factor.type === 'abs' && !hasVariable(factor) ? reportArithmetic(factor) : null;
}

function findFactorFault(factor, options) {
  if (isNumber(factor)) return factor.isRepeating ? createHint('repeatingDecimal', { part: factor }) : null;
  if (factor.type === 'symbol' || factor.type === 'constant') return null;
  if (factor.type === 'sum') return findSimplifiedFault(factor, options);
  if (toRational(factor) && !isConstant(getBase(factor), 'i')) return reportArithmetic(factor);
  return (
    findOperationFault(factor, options) ??
    findFirstResult(getChildren(factor), (operand) => findSimplifiedFault(operand, options))
  );
}

function hasUnfinishedCoefficient(term, { allowsIdentities }) {
  const coefficients = term.numerators.filter(isNumber);
  const divisors = term.denominators.filter(isNumber);
  if (coefficients.length > 1 || divisors.length > 1 || divisors.some((divisor) => hasValue(divisor, 1))) return true;
  const isIdentity = (coefficient) =>
    hasValue(coefficient, 0) || (hasValue(coefficient, 1) && term.fractions.length === 0);
  return !allowsIdentities && coefficients.some(isIdentity);
}

function findUncombinedFactors(term) {
  const symbolicFactors = term.factors.filter((factor) => !isNumber(factor));
  if (symbolicFactors.length < 2) return null;
  const radicals = findPair(symbolicFactors.filter(toRadical), (factor) => toRadical(factor).index);
  if (radicals) return createHint('separateRadicals', { first: radicals[0], second: radicals[1] });

  const isIrrationalSum = (factor) => isGroupedSum(factor) && (hasRadical(factor) || hasImaginaryUnit(factor));
  const irrationalSum = term.numerators.find(isIrrationalSum);
  const isMultiplier = (factor) =>
    factor !== irrationalSum && (hasRadical(factor) || (hasImaginaryUnit(factor) && hasImaginaryUnit(irrationalSum)));
  if (irrationalSum && term.numerators.some(isMultiplier)) return createHint('notMultipliedOut', { part: term.node });

  const plainPowers = symbolicFactors.filter((factor) => !isGroupedSum(factor) && !toRadical(factor));
  const roots = symbolicFactors.filter((factor) => factor.type === 'root' || isFractionalPower(factor));
  const powers =
    findPair(plainPowers, (factor) => getKey(getBase(factor))) ??
    findPair(roots, (factor) => getKey(getBase(factor.radicand ?? factor)));
  return powers && createHint('repeatedBase', { first: powers[0], second: powers[1] });
}

function findTermFault(term, options) {
  if (term.minusCount > 1) return createHint('repeatedMinus', { part: joinTerms([term]) });
  const fault = findFirstResult(term.factors, (factor) => findFactorFault(factor, options));
  if (fault || term.factors.length === 1) return fault;
  if (hasUnfinishedCoefficient(term, options) && !term.hasNestedFraction) return reportArithmetic(term.node);
  const isHiddenRational = term.denominators.some((factor) => factor.type === 'log') && toRational(term.node);
  return isHiddenRational ? reportArithmetic(term.node) : (findFractionFault(term) ?? findUncombinedFactors(term));
}

/** Returns the hint for the first two terms that differ only in their numeric coefficients. */
export function findLikeTerms(terms) {
  const getSideKey = (factors) =>
    factors
      .filter((factor) => !isNumber(factor))
      .map(getKey)
      .sort();
  const pair = findPair(terms, (term) => `${getSideKey(term.numerators)}/${getSideKey(term.denominators)}`);
  if (!pair) return null;
  if (pair[0].factors.every(isNumber)) return reportArithmetic(joinTerms(pair));
  return createHint('likeTerms', { first: joinTerms([pair[0]]), second: joinTerms([pair[1]]) });
}

/** Allows a polynomial plus one proper fraction, which is how a division is written. */
function findSumFault(terms, { allowsIdentities, allowsSeveralFractions }) {
  const fractions = terms.filter(hasVariableDenominator);
  const improperFraction = fractions.find(
    (term) => !isProperFraction(term) && term.factors.map(getBase).some(isGroupedSum),
  );
  if (improperFraction || (fractions.length > 1 && !allowsSeveralFractions)) {
    const first = improperFraction ?? fractions[0];
    const second = fractions.find((term) => term !== first) ?? terms.find((term) => term !== first);
    return createHint('separateFractions', { first: first.node, second: second.node });
  }
  const groupedTerm = terms.find((term) => !fractions.includes(term) && term.numerators.some(isPolynomialGroup));
  if (groupedTerm) return createHint('notMultipliedOut', { part: joinTerms([groupedTerm]) });
  const zeroTerm = !allowsIdentities && terms.find((term) => isNumber(term.node) && hasValue(term.node, 0));
  return zeroTerm ? reportArithmetic(joinTerms(terms)) : findLikeTerms(terms);
}

/** Whether factor is a sum or a whole power of a sum. */
export function isPolynomialGroup(factor) {
  return isGroupedSum(factor) || (isGroupedSum(getBase(factor)) && toRational(factor.exponent)?.d === 1n);
}

/**
 * Requires finished arithmetic, lowest terms, combined like terms, positive exponents and simplified radicals.
 * options.allowsIdentities accepts 1x, x^1 and + 0; options.allowsSeveralFractions accepts 1/x + 1/y.
 */
export function findSimplifiedFault(node, options = {}) {
  if (node.type !== 'sum') return findTermFault(createTerm(node), options);
  const terms = getTerms(node);
  return (
    findFirstResult(terms, (term) => findTermFault(term, options)) ??
    (terms.length > 1 ? findSumFault(terms, options) : null)
  );
}

/** Checks a whole answer, which may not hide a simple expected value, as sqrt(28 + 10sqrt(3)) hides 5 + sqrt(3). */
export function findSimplifiedAnswerFault(answer, expected, options = {}) {
  const allowsSeveralFractions = isGroupedSum(expected) && getTerms(expected).filter(hasVariableDenominator).length > 1;
  const fault = findSimplifiedFault(answer, { ...options, allowsSeveralFractions });
  if (fault || hasVariable(expected)) return fault;
  const isHidden = toRational(expected)
    ? !getTerms(answer).every((term) => term.factors.every(isNumber) || hasValue(term.node, 0))
    : toExactValue(expected) && !toExactValue(answer);
  return isHidden ? reportArithmetic(answer) : null;
}
