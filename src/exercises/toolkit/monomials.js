import { formatMath } from './formatMath';
import { formatSum } from './formatters';
import { getSum } from './numbers';

// A monomial is [coefficient, exponent of x, exponent of y]: [3, 2, 1] is 3x^2y. An omitted exponent is 0.

export function formatMonomial([coefficient, xExponent = 0, yExponent = 0]) {
  return formatMath`${coefficient}x^${xExponent}y^${yExponent}`;
}

/** Formats the sum of monomials in the given order, without combining like terms. */
export function formatMonomials(monomials) {
  return formatSum(monomials.map(formatMonomial));
}

export function multiplyMonomials(...monomials) {
  return monomials.reduce(
    (product, [coefficient, xExponent = 0, yExponent = 0]) => [
      product[0] * coefficient,
      product[1] + xExponent,
      product[2] + yExponent,
    ],
    [1, 0, 0],
  );
}

export function negateMonomial(monomial) {
  return multiplyMonomials([-1], monomial);
}

/** Returns each of monomials multiplied by factor. */
export function distributeMonomial(factor, monomials) {
  return monomials.map((monomial) => multiplyMonomials(factor, monomial));
}

/** Returns the arrays of like terms, in descending order of the exponent of x and then of y. */
export function groupLikeMonomials(monomials) {
  const groups = [];
  for (const monomial of distributeMonomial([1], monomials)) {
    const group = groups.find(([first]) => first[1] === monomial[1] && first[2] === monomial[2]);
    if (group) group.push(monomial);
    else groups.push([monomial]);
  }
  return groups.sort(([first], [second]) => second[1] - first[1] || second[2] - first[2]);
}

export function addLikeMonomials(monomials) {
  return [getSum(monomials.map(([coefficient]) => coefficient)), ...monomials[0].slice(1)];
}
