import {
  createFraction,
  formatMath,
  formatScaled,
  formatSum,
  formatValue,
  getDenominator,
  isFraction,
} from '../toolkit';

// An expression is an array of summands. A summand is a term, { coefficient, literal }, or a group,
// { coefficient, terms }: a factor times an expression in parentheses. A coefficient is a number or a Fraction.

const LITERAL_ORDER = ['x^2', 'xy', 'y^2', 'a', 'b', 'x', 'y', ''];

/** literal is the letter part of the term, one of LITERAL_ORDER; it is empty for a constant. */
export function createTerm(coefficient, literal = '') {
  return { coefficient, literal };
}

const isNonzero = ({ coefficient }) => Number(coefficient) !== 0;

/** Returns the nonzero terms of coefficient * x + constant. */
export function createLinearTerms(coefficient, constant = 0) {
  return [createTerm(coefficient, 'x'), createTerm(constant)].filter(isNonzero);
}

export function createGroup(coefficient, terms) {
  return { coefficient, terms };
}

/** Returns a group that is written as a fraction. A negative denominator puts a minus sign before the fraction. */
export function createQuotient(terms, denominator) {
  return { coefficient: createFraction(1, denominator), terms, isQuotient: true };
}

export function scaleSummand(summand, factor) {
  return { ...summand, coefficient: createFraction(summand.coefficient).mul(factor) };
}

export function formatSummand({ coefficient, literal, terms, isQuotient }) {
  if (isQuotient) {
    const quotient = formatMath`${formatTerms(terms)}/${getDenominator(coefficient)}`;
    return Number(coefficient) < 0 ? formatMath`-${quotient}` : quotient;
  }
  if (terms && Number(coefficient) === 1) {
    return terms.length === 1 ? formatTerms(terms) : formatMath`(${formatTerms(terms)})`;
  }
  if (terms) return formatMath`${coefficient}(${formatTerms(terms)})`;
  if (literal === '') return formatValue(coefficient);
  return isFraction(coefficient) ? formatScaled(coefficient, literal) : formatMath`${coefficient}${literal}`;
}

export function formatTerms(summands) {
  return formatSum(summands.map(formatSummand));
}

/** Returns the sum of the coefficients of the terms that have literal, as a Fraction. */
export function getCoefficient(terms, literal) {
  return terms
    .filter((term) => term.literal === literal)
    .reduce((sum, term) => sum.add(term.coefficient), createFraction(0));
}

/** Returns one array of like terms per literal that occurs in terms, in the conventional order. */
export function groupLikeTerms(terms) {
  const termSets = LITERAL_ORDER.map((literal) => terms.filter((term) => term.literal === literal));
  return termSets.filter((likeTerms) => likeTerms.length > 0);
}

/** Returns terms with like terms added and zero terms removed. */
export function sumLikeTerms(terms) {
  return groupLikeTerms(terms)
    .map(([{ literal }]) => createTerm(getCoefficient(terms, literal), literal))
    .filter(isNonzero);
}

function getDistributionValues(groups) {
  if (groups.every(({ terms }) => terms.length === 1)) return { context: 'product' };
  const scaledGroups = groups.filter(({ coefficient }) => Number(coefficient) !== 1);
  if (scaledGroups.length === 0) return { context: 'plus' };
  if (scaledGroups.length > 1) return { context: 'several' };
  const [{ coefficient }] = scaledGroups;
  return { factor: coefficient, context: Number(coefficient) === -1 ? 'minus' : 'single' };
}

/**
 * Multiplies out the groups of several expressions, such as the sides of an equation; a mistake affects one group.
 * Returns the new expressions with the name and values of the step's sentence, or null if there is no group.
 */
export function distributeFactors(expressions, makesMistake) {
  const groups = expressions.flat().filter((summand) => summand.terms);
  if (groups.length === 0) return null;
  const sumGroups = groups.filter(({ terms }) => terms.length > 1);
  const scaledGroup = sumGroups.find(({ coefficient }) => Math.abs(Number(coefficient)) !== 1);
  const negativeGroup = sumGroups.find(({ coefficient }) => Number(coefficient) < 0);

  function expandGroup(group) {
    const products = group.terms.map((term) => scaleSummand(term, group.coefficient));
    const values = {
      factor: group.coefficient,
      expansion: `${formatSummand({ ...group, isQuotient: false })} = ${formatTerms(products)}`,
    };
    if (group === scaledGroup && makesMistake('terms:mistakes.multiplyFirstTermOnly', values)) {
      return [products[0], ...group.terms.slice(1)];
    }
    if (group === negativeGroup && makesMistake('terms:mistakes.changeFirstSignOnly', values)) {
      return [products[0], ...products.slice(1).map((product) => scaleSummand(product, -1))];
    }
    return products;
  }

  return {
    expressions: expressions.map((summands) =>
      summands.flatMap((summand) => (summand.terms ? expandGroup(summand) : summand)),
    ),
    name: 'terms:steps.distribute',
    values: getDistributionValues(groups),
  };
}

/** Returns terms with the coefficients that a learner reads before adding like terms; a mistake affects one term. */
export function readCoefficients(terms, likeTermSets, makesMistake) {
  const likeTerms = likeTermSets.filter((termSet) => termSet.length > 1).flat();
  const negativeTerm = likeTerms.find(({ coefficient }) => Number(coefficient) < 0);
  const unitTerm = likeTerms.find(({ coefficient, literal }) => literal !== '' && Math.abs(Number(coefficient)) === 1);
  return terms.map((term) => {
    const values = { term: formatSummand(term), coefficient: term.coefficient };
    if (term === negativeTerm && makesMistake('terms:mistakes.dropTermSign', values)) return scaleSummand(term, -1);
    if (term === unitTerm && makesMistake('terms:mistakes.ignoreUnitCoefficient', values)) return scaleSummand(term, 0);
    return term;
  });
}

/** Like distributeFactors, for adding the like terms of each expression. Returns null if there are none. */
export function combineLikeTerms(expressions, makesMistake) {
  const hasLikeTerms = (terms) => groupLikeTerms(terms).length < terms.length;
  if (!expressions.some(hasLikeTerms)) return null;
  const likeTermSets = expressions.flatMap(groupLikeTerms);
  const addTerms = (terms) => sumLikeTerms(readCoefficients(terms, likeTermSets, makesMistake));
  const sums = likeTermSets
    .filter((likeTerms) => likeTerms.length > 1)
    .map((likeTerms) => `${formatTerms(likeTerms)} = ${formatTerms(addTerms(likeTerms))}`);
  return {
    expressions: expressions.map((terms) => (hasLikeTerms(terms) ? addTerms(terms) : terms)),
    name: 'terms:steps.combine',
    values: { firstSum: sums[0], secondSum: sums[1], context: ['single', 'pair'][sums.length - 1] ?? 'several' },
  };
}
