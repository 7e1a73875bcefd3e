import { arePolynomialsEqual, getAtoms, getCoefficient, isVariableAtom, multiplyPolynomials } from './exact/polynomial';
import { areQuotientsEqual, crossMultiply } from './exact/quotient';
import { toExactValue } from './exact/toExactValue';
import { isDecimal } from './nodes';
import { someNode } from './notation';
import { areSamplesEqual, areSamplesProportional } from './numeric/compareSamples';

/**
 * Whether two expression trees have the same value: exactly where both have an exact value, otherwise by sampling.
 * options.domainHints restricts the variables, options.ignoresDomain compares only where both are defined, and
 * options.areDecimalsRounded lets a decimal in answer stand for any value that rounds to it.
 */
export function areExpressionsEqual(answer, expected, options) {
  const isRounded = options.areDecimalsRounded && someNode(answer, isDecimal);
  const answerValue = !isRounded && toExactValue(answer);
  const expectedValue = answerValue && toExactValue(expected);
  return expectedValue ? areQuotientsEqual(answerValue, expectedValue) : areSamplesEqual(answer, expected, options);
}

function arePolynomialsProportional(first, second) {
  if (first.length === 0 || second.length === 0) return first.length === second.length;
  const variables = getAtoms(first.concat(second)).filter(isVariableAtom);
  const pivot = Object.fromEntries(variables.map((name) => [name, second[0].powers[name] ?? 0]));
  return arePolynomialsEqual(
    multiplyPolynomials(first, getCoefficient(second, pivot)),
    multiplyPolynomials(second, getCoefficient(first, pivot)),
  );
}

/** Whether the expression tree answer is a nonzero constant multiple of expected. */
export function areExpressionsProportional(answer, expected, options) {
  const answerValue = toExactValue(answer);
  const expectedValue = answerValue && toExactValue(expected);
  if (!expectedValue) return areSamplesProportional(answer, expected, options);
  const { left, right } = crossMultiply(answerValue, expectedValue);
  return arePolynomialsProportional(left, right);
}
