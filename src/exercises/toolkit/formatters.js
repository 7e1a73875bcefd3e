import { formatMath, joinMath } from './formatMath';
import { createFraction, getDenominator, getNumerator, sortAscending, splitRadicand } from './numbers';

/** Returns value as a MathString, which formatMath then shows even when it is 0 or 1. */
export function formatValue(value) {
  return formatMath`${value}`;
}

/** Like formatValue, in brackets when negative, to show a substitution such as 5 + (-3). */
export function formatOperand(value) {
  return Number(value) < 0 ? formatMath`(${value})` : formatValue(value);
}

/** Formats a subtraction that shows both operands, even a 0, with a negative subtrahend in brackets. */
export function formatDifference(minuend, subtrahend) {
  return `${formatValue(minuend)} - ${formatOperand(subtrahend)}`;
}

/** Adds terms, leaving out those that are 0. */
export function formatSum(terms) {
  const nonzeroTerms = terms.filter((term) => term !== '0');
  return nonzeroTerms.length === 0 ? '0' : joinMath(nonzeroTerms, '+');
}

/** Juxtaposes factors; a leading number is their coefficient. */
export function formatProduct(factors) {
  return joinMath(factors, '');
}

/** Returns the nonzero terms of a polynomial whose coefficients are in descending order of degree. */
export function formatPolynomialTerms(coefficients, variable = 'x') {
  return coefficients
    .map((coefficient, index) => {
      const degree = coefficients.length - 1 - index;
      return degree === 0 ? formatValue(coefficient) : formatMath`${coefficient}${variable}^${degree}`;
    })
    .filter((term) => term !== '0');
}

export function formatPolynomial(coefficients, variable = 'x') {
  return formatSum(formatPolynomialTerms(coefficients, variable));
}

/** Formats a rational coefficient times factor as one fraction, such as -3sqrt(2)/4. */
export function formatScaled(coefficient, factor) {
  const fraction = createFraction(coefficient);
  const numerator = getNumerator(fraction);
  if (numerator === 0) return '0';
  const magnitude = formatMath`${Math.abs(numerator)}${factor}/${getDenominator(fraction)}`;
  return numerator < 0 ? formatMath`-${magnitude}` : magnitude;
}

/** Formats coefficient times the root of a non-negative integer radicand, simplified. */
export function formatRadical(coefficient, radicand, index = 2) {
  if (radicand === 0) return '0';
  const { outside, inside } = splitRadicand(radicand, index);
  const factor = createFraction(coefficient).mul(outside);
  return inside === 1 ? formatValue(factor) : formatScaled(factor, formatMath`nthRoot(${inside}, ${index})`);
}

export function formatComplex(real, imaginary) {
  return formatMath`${real} + ${imaginary}i`;
}

export function formatPoint(...coordinates) {
  return formatMath`(${coordinates})`;
}

export function formatMatrix(rows) {
  return `[${rows.map((row) => `[${row.map(formatValue).join(', ')}]`).join(', ')}]`;
}

/** Formats distinct members: real numbers in ascending order, MathStrings such as points in the given order. */
function formatMembers(members) {
  const areReal = members.every((member) => typeof member !== 'string' && !Number.isNaN(Number(member)));
  return [...new Set((areReal ? sortAscending(members) : members).map(formatValue))];
}

export function formatSolutionSet(members) {
  return `{${formatMembers(members).join(', ')}}`;
}

/** Formats one or more solutions as x = 1 or x = 2. */
export function formatAlternatives(solutions, variable = 'x') {
  return formatMembers(solutions)
    .map((solution) => `${variable} = ${solution}`)
    .join(' or ');
}
