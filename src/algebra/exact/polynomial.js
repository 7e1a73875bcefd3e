import { getGcd } from './integers';

// A polynomial is an array of terms { coefficient: BigInt, powers: { atom: exponent }, key } with distinct keys.
// An atom is a variable or a constant. The atom "#i" is the imaginary unit, "#pi", "#e" and "#ln2" are
// transcendental, and the atom "2" is the ROOT_ORDER-th root of the prime 2. Distinct terms are linearly
// independent over the rationals, so only the empty polynomial is zero.

/** Divisible by every root index up to 16. */
export const ROOT_ORDER = 720720;
export const IMAGINARY_UNIT = '#i';

export const isPrimeAtom = (atom) => atom[0] >= '1' && atom[0] <= '9';
export const isVariableAtom = (atom) => atom[0] !== '#' && !isPrimeAtom(atom);

/** Returns the term coefficient * powers, with i^2 and whole powers of a prime moved into the coefficient. */
export function createTerm(coefficient, powers) {
  const term = { coefficient, powers: {}, key: '' };
  Object.keys(powers)
    .sort()
    .forEach((atom) => {
      let exponent = powers[atom];
      if (atom === IMAGINARY_UNIT) for (; exponent >= 2; exponent -= 2) term.coefficient = -term.coefficient;
      if (isPrimeAtom(atom)) for (; exponent >= ROOT_ORDER; exponent -= ROOT_ORDER) term.coefficient *= BigInt(atom);
      if (exponent === 0) return;
      term.powers[atom] = exponent;
      term.key += `${atom}^${exponent} `;
    });
  return term;
}

export const createConstant = (coefficient) => (coefficient === 0n ? [] : [{ coefficient, powers: {}, key: '' }]);
export const ONE = createConstant(1n);

const withCoefficient = ({ powers, key }, coefficient) => ({ coefficient, powers, key });

export function combineTerms(terms) {
  if (terms.length < 2) return terms;
  const termsByKey = new Map();
  terms.forEach((term) => {
    const likeTerm = termsByKey.get(term.key);
    termsByKey.set(term.key, likeTerm ? withCoefficient(term, term.coefficient + likeTerm.coefficient) : term);
  });
  return Array.from(termsByKey.values()).filter((term) => term.coefficient !== 0n);
}

function multiplyTerms(first, second) {
  const coefficient = first.coefficient * second.coefficient;
  if (first.key === '') return withCoefficient(second, coefficient);
  if (second.key === '') return withCoefficient(first, coefficient);
  const powers = Object.assign({}, first.powers);
  Object.keys(second.powers).forEach((atom) => {
    powers[atom] = (powers[atom] ?? 0) + second.powers[atom];
  });
  return createTerm(coefficient, powers);
}

export function multiplyPolynomials(first, second) {
  if (first === ONE) return second;
  if (second === ONE) return first;
  return combineTerms(first.flatMap((left) => second.map((right) => multiplyTerms(left, right))));
}

export const addPolynomials = (first, second) => combineTerms(first.concat(second));
export const negatePolynomial = (polynomial) => polynomial.map((term) => withCoefficient(term, -term.coefficient));

export function arePolynomialsEqual(first, second) {
  return first.length === second.length && addPolynomials(first, negatePolynomial(second)).length === 0;
}

/** Returns the greatest common divisor of the coefficients. */
export const getContent = (polynomial) => polynomial.reduce((gcd, term) => getGcd(gcd, term.coefficient), 0n);

export function getAtoms(polynomial) {
  return Array.from(new Set(polynomial.flatMap((term) => Object.keys(term.powers))));
}

/** Returns the degree in atom, or the total degree in all variables if atom is omitted. */
export function getDegree(polynomial, atom) {
  const getTermDegree = ({ powers }) =>
    (atom ? [atom] : Object.keys(powers).filter(isVariableAtom)).reduce((sum, name) => sum + (powers[name] ?? 0), 0);
  return polynomial.reduce((degree, term) => Math.max(degree, getTermDegree(term)), 0);
}

/** Returns the polynomial that multiplies the monomial with the given exponents, { atom: exponent }. */
export function getCoefficient(polynomial, exponents) {
  const atoms = Object.keys(exponents);
  const zeroExponents = Object.fromEntries(atoms.map((atom) => [atom, 0]));
  return polynomial
    .filter(({ powers }) => atoms.every((atom) => (powers[atom] ?? 0) === exponents[atom]))
    .map(({ coefficient, powers }) => createTerm(coefficient, { ...powers, ...zeroExponents }));
}
