import { createHint } from '../createHint';
import { toRational } from '../exact/toExactValue';
import { findFirstResult } from '../nodes';
import { findFactoredFault } from './factored';
import { findLikeTerms } from './simplified';
import { findLogarithms } from './singleLogarithm';
import { getIntegerPolynomial, getKey, getTerms, isGroupedSum } from './terms';

const HINTS_BY_ARGUMENT_TYPE = {
  product: 'productInLogarithm',
  fraction: 'quotientInLogarithm',
  power: 'powerInLogarithm',
  root: 'powerInLogarithm',
};

function findArgumentFault(logarithm, expectedKeys) {
  if (toRational(logarithm)) return createHint('unevaluatedLogarithm', { part: logarithm });
  const argument = logarithm.argument.type === 'abs' ? logarithm.argument.body : logarithm.argument;
  if (argument.type in HINTS_BY_ARGUMENT_TYPE)
    return createHint(HINTS_BY_ARGUMENT_TYPE[argument.type], { part: logarithm });
  if (!isGroupedSum(argument) || expectedKeys.includes(getKey(argument))) return null;
  const isProduct = !getIntegerPolynomial(argument) || findFactoredFault(argument);
  return isProduct ? createHint('factorableLogarithm', { part: argument }) : null;
}

/** Requires logarithms without a product, quotient, power or root inside. A sum that expected keeps may stay. */
export function findExpandedLogarithmFault(answer, expected) {
  const expectedKeys = findLogarithms(expected).map((logarithm) => getKey(logarithm.argument));
  return (
    findFirstResult(findLogarithms(answer), (logarithm) => findArgumentFault(logarithm, expectedKeys)) ??
    findLikeTerms(getTerms(answer))
  );
}
