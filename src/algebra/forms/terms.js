import { toFormalValue, toRational } from '../exact/toExactValue';
import { createSum } from '../nodes';
import { getChildren, printMath } from '../notation';

export const isNumber = (node) => node.type === 'number';
export const isGroupedSum = (node) => node.type === 'sum' && node.terms.length > 1;

export const hasValue = (node, integer) => toRational(node)?.valueOf() === integer;

function collectFactors(node, term, side, isInFraction) {
  if (node.type === 'sum' && node.terms.length === 1) {
    if (node.terms[0].sign === '-') term.minusCount += 1;
    collectFactors(node.terms[0].node, term, side, isInFraction);
  } else if (node.type === 'product') {
    node.factors.forEach((factor) => collectFactors(factor.node, term, side, isInFraction && side === 'denominators'));
  } else if (node.type === 'fraction') {
    term.fractions.push(node);
    if (isInFraction) term.hasNestedFraction = true;
    collectFactors(node.numerator, term, side, true);
    collectFactors(node.denominator, term, side === 'numerators' ? 'denominators' : 'numerators', true);
  } else {
    term[side].push(node);
  }
}

/**
 * Flattens the products, fractions and signs of node into a term:
 * { node, sign, numerators, denominators, factors, fractions, minusCount, hasNestedFraction }.
 * A coefficient in a numerator, as in (3/4)x/y, is not a nested fraction.
 */
export function createTerm(node, sign = '') {
  const minusCount = sign === '-' ? 1 : 0;
  const term = { node, sign, numerators: [], denominators: [], fractions: [], minusCount, hasNestedFraction: false };
  collectFactors(node, term, 'numerators', false);
  term.factors = term.numerators.concat(term.denominators);
  return term;
}

/** Returns the terms of node. Brackets around a sum that is only added are ignored. */
export function getTerms(node) {
  if (node.type !== 'sum') return [createTerm(node)];
  return node.terms.flatMap((term) =>
    term.sign !== '-' && isGroupedSum(term.node) ? getTerms(term.node) : [createTerm(term.node, term.sign)],
  );
}

/** Returns the tree of the sum of terms. */
export function joinTerms(terms) {
  const entries = terms.map(({ sign, node }, index) => ({ sign: sign === '-' ? sign : index > 0 ? '+' : '', node }));
  return entries.length === 1 && entries[0].sign === '' ? entries[0].node : createSum(entries);
}

/** Returns a string that is equal for trees that differ only in the order of terms and factors. */
export function getKey(node) {
  if (node.type === 'number') return String(Number(node.value));
  if (node.type === 'symbol' || node.type === 'constant') return printMath(node);
  if (node.type === 'sum')
    return `(${node.terms.map((term) => (term.sign === '-' ? '-' : '') + getKey(term.node)).sort()})`;
  const keys = getChildren(node).map(getKey);
  if (node.type === 'root' && !node.index) keys.push('2');
  return `${node.name ?? node.type}(${node.type === 'product' ? keys.sort() : keys})`;
}

/** Returns the formal polynomial of node if its coefficients are integers, otherwise null. */
export function getIntegerPolynomial(node) {
  const value = toFormalValue(node);
  if (!value || value.denominator.length !== 1 || value.denominator[0].key !== '') return null;
  const divisor = value.denominator[0].coefficient;
  if (divisor === 1n) return value.numerator;
  if (value.numerator.some((term) => term.coefficient % divisor !== 0n)) return null;
  return value.numerator.map(({ coefficient, powers, key }) => ({ coefficient: coefficient / divisor, powers, key }));
}

/** Returns the repeated factor of a power, or node itself. */
export const getBase = (node) => (node.type === 'power' ? node.base : node);

/** Returns the first two entries for which getEntryKey returns the same key, or null. */
export function findPair(entries, getEntryKey) {
  if (entries.length < 2) return null;
  const keys = entries.map(getEntryKey);
  const index = keys.findIndex((key, keyIndex) => keys.indexOf(key) < keyIndex);
  return index < 0 ? null : [entries[keys.indexOf(keys[index])], entries[index]];
}
