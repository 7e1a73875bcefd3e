import {
  addLikeMonomials,
  createEqualStep,
  formatMonomial,
  formatMonomials,
  groupLikeMonomials,
  negateMonomial,
} from '../../toolkit';
import { getSharedKey } from './sharedText';

const describeSum = (group) => ({ sum: `${formatMonomials(group)} = ${formatMonomial(addLikeMonomials(group))}` });

/** Combines the like terms among monomials. Returns the step and the resulting MathString. */
export function combineLikeTerms(monomials, makesMistake) {
  const groups = groupLikeMonomials(monomials);
  const sums = groups.map(addLikeMonomials);
  const findGroupIndex = (predicate) =>
    groups.findIndex((group, index) => group.length > 1 && sums[index][0] !== 0 && predicate(group));

  // A doubled exponent that merges with another term would not be recognizable as this mistake.
  const isExponentUnused = (xExponent, yExponent) => sums.every((sum) => sum[1] !== xExponent || sum[2] !== yExponent);
  const variableIndex = findGroupIndex(
    ([[, xExponent, yExponent]]) => xExponent > 0 && isExponentUnused(2 * xExponent, 2 * yExponent),
  );
  const negativeIndex = findGroupIndex((group) => group.some(([coefficient]) => coefficient < 0));
  if (variableIndex >= 0 && makesMistake(getSharedKey('addLikeExponents'), describeSum(groups[variableIndex]))) {
    const [coefficient, xExponent, yExponent] = sums[variableIndex];
    sums[variableIndex] = [coefficient, 2 * xExponent, 2 * yExponent];
  }
  if (negativeIndex >= 0 && makesMistake(getSharedKey('flipSumSign'), describeSum(groups[negativeIndex]))) {
    sums[negativeIndex] = negateMonomial(sums[negativeIndex]);
  }
  const answer = formatMonomials(groupLikeMonomials(sums).map(addLikeMonomials));
  return { step: createEqualStep(getSharedKey('combineLikeTerms'), answer), answer };
}

/** Returns the terms of a subtracted polynomial once its parentheses are removed. */
export function negateTerms(monomials, makesMistake) {
  const negated = monomials.map(negateMonomial);
  const values = { result: `-(${formatMonomials(monomials)}) = ${formatMonomials(negated)}` };
  return makesMistake(getSharedKey('negateFirstOnly'), values) ? [negated[0], ...monomials.slice(1)] : negated;
}
