import {
  addLikeMonomials,
  createEqualStep,
  distributeMonomial,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatProduct,
  getGcd,
  negateMonomial,
} from '../../toolkit';

// A polynomial is an array of monomials, and a binomial one with two.

/** Returns the key of a text that the subtopics of this topic share. */
export const getSharedKey = (name) => `factoring:shared.${name}`;

export const flipSecondSign = ([first, second]) => [first, negateMonomial(second)];

export const isPrimitive = (polynomial) => getGcd(...polynomial.map(([coefficient]) => coefficient)) === 1;

/** Formats the product of polynomials. */
export function formatFactors(polynomials) {
  return polynomials.map((polynomial) => `(${formatMonomials(polynomial)})`).join('');
}

/** Formats the monomial factor in front of math. A factor of 1 is left out and one of -1 is a minus sign. */
export function prefixFactor(factor, math) {
  const factorMath = formatMonomial(factor);
  return formatProduct([factorMath === '1' || factorMath === '-1' ? factor[0] : factorMath, math]);
}

/** Returns the four terms of multipliers[0] * binomial + multipliers[1] * binomial. */
export function expandGroups({ binomial, multipliers }) {
  return multipliers.flatMap((multiplier) => distributeMonomial(multiplier, binomial));
}

/** Returns the three terms of the product of two linear binomials. The middle coefficient may be 0. */
export function expandTrinomial(groups) {
  const [first, outer, inner, last] = expandGroups(groups);
  return [first, addLikeMonomials([outer, inner]), last];
}

/**
 * Pairs the four terms of expandGroups(groups) and takes the common factor out of each pair, with outerFactor in front
 * of each line. Returns the steps and the two binomials whose product they lead to.
 */
export function factorGroups({ binomial, multipliers }, makesMistake, outerFactor = [1]) {
  const pairs = multipliers.map((multiplier) => formatMonomials(distributeMonomial(multiplier, binomial)));
  const formatGroup = (multiplier, terms) => `${formatMonomial(multiplier)}(${formatMonomials(terms)})`;
  const describeGroup = (index) => ({ group: `${pairs[index]} = ${formatGroup(multipliers[index], binomial)}` });
  const isNegative = multipliers[1][0] < 0;
  const binomialMistake = getSharedKey(isNegative ? 'keepSignInGroup' : 'flipBinomialSign');
  const shownBinomial = makesMistake(binomialMistake, describeGroup(1)) ? flipSecondSign(binomial) : binomial;
  const cofactor = makesMistake(getSharedKey('flipMultiplierSign'), describeGroup(1))
    ? flipSecondSign(multipliers)
    : multipliers;

  const [first, second] = multipliers.map(formatMonomial);
  const groups = formatMath`${formatGroup(cofactor[0], shownBinomial)} + ${formatGroup(cofactor[1], shownBinomial)}`;
  const steps = [
    createEqualStep(getSharedKey('pairTerms'), prefixFactor(outerFactor, `(${pairs[0]}) + (${pairs[1]})`)),
    createEqualStep(getSharedKey('factorGroups'), prefixFactor(outerFactor, groups), {
      first,
      second,
      context: isNegative ? 'negative' : undefined,
    }),
  ];
  return { steps, factors: [shownBinomial, cofactor] };
}

/** The step that takes binomial out of both groups and arrives at math. */
export function createBinomialStep(binomial, math) {
  return createEqualStep(getSharedKey('factorBinomial'), math, { binomial: formatMonomials(binomial) });
}
