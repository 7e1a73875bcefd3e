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

const getPowerKey = (atom, exponent) => `${atom}^${exponent} `;

/** Returns the term coefficient * powers, with i^2 and whole powers of a prime moved into the coefficient. */
function createTerm(coefficient, powers) {
  const term = { coefficient, powers: {}, key: '' };
  Object.keys(powers)
    .sort()
    .forEach((atom) => {
      let exponent = powers[atom];
      if (atom === IMAGINARY_UNIT) for (; exponent >= 2; exponent -= 2) term.coefficient = -term.coefficient;
      if (isPrimeAtom(atom)) for (; exponent >= ROOT_ORDER; exponent -= ROOT_ORDER) term.coefficient *= BigInt(atom);
      if (exponent === 0) return;
      term.powers[atom] = exponent;
      term.key += getPowerKey(atom, exponent);
    });
  return term;
}

/** Returns the term atom^exponent, for an exponent that needs no reduction. */
export function createPower(atom, exponent) {
  return exponent === 0 ? ONE[0] : { coefficient: 1n, powers: { [atom]: exponent }, key: getPowerKey(atom, exponent) };
}

export const createConstant = (coefficient) => (coefficient === 0n ? [] : [{ coefficient, powers: {}, key: '' }]);
export const ONE = createConstant(1n);

const withCoefficient = ({ powers, key }, coefficient) => ({ coefficient, powers, key });

function combineTerms(terms) {
  const combined = [];
  const keys = [];
  terms.forEach((term) => {
    const index = keys.indexOf(term.key);
    if (index >= 0) {
      combined[index] = withCoefficient(term, term.coefficient + combined[index].coefficient);
    } else {
      combined.push(term);
      keys.push(term.key);
    }
  });
  return combined.length === terms.length ? terms : combined.filter((term) => term.coefficient !== 0n);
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
  if (first.length === 1 && second.length === 1) return [multiplyTerms(first[0], second[0])];
  return combineTerms(first.flatMap((left) => second.map((right) => multiplyTerms(left, right))));
}

export const addPolynomials = (first, second) => combineTerms(first.concat(second));
export const negatePolynomial = (polynomial) => polynomial.map((term) => withCoefficient(term, -term.coefficient));

export function arePolynomialsEqual(first, second) {
  const isInSecond = ({ key, coefficient }) =>
    second.some((term) => term.key === key && term.coefficient === coefficient);
  return first.length === second.length && first.every(isInSecond);
}

/** Returns the greatest common divisor of the coefficients. */
export const getContent = (polynomial) => polynomial.reduce((gcd, term) => getGcd(gcd, term.coefficient), 0n);

export function getAtoms(polynomial) {
  return Object.keys(polynomial.reduce((atoms, term) => Object.assign(atoms, term.powers), {}));
}

function sumExponents(powers) {
  return Object.keys(powers).reduce((sum, atom) => (isVariableAtom(atom) ? sum + powers[atom] : sum), 0);
}

/** Returns the degree in atom, or the total degree in all variables if atom is omitted. */
export function getDegree(polynomial, atom) {
  return polynomial.reduce(
    (degree, { powers }) => Math.max(degree, atom ? (powers[atom] ?? 0) : sumExponents(powers)),
    0,
  );
}

/** Returns the polynomial that multiplies the monomial with the given exponents, { atom: exponent }. */
export function getCoefficient(polynomial, exponents) {
  const atoms = Object.keys(exponents);
  const zeroExponents = Object.fromEntries(atoms.map((atom) => [atom, 0]));
  return polynomial
    .filter(({ powers }) => atoms.every((atom) => (powers[atom] ?? 0) === exponents[atom]))
    .map(({ coefficient, powers }) => createTerm(coefficient, { ...powers, ...zeroExponents }));
}
