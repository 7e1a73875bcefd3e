import {
  add,
  areEqual,
  createScalar,
  divide,
  getMagnitude,
  multiply,
  ONE,
  raise,
  subtract,
  UNDEFINED,
} from './numbers';

const MAX_TERM_COUNT = 5000;

function createArithmeticRule([first, second]) {
  const difference = subtract(second, first);
  return (index) => add(first, multiply(difference, createScalar(index)));
}

function createGeometricRule([first, second]) {
  const ratio = divide(second, first);
  return (index) => multiply(first, raise(ratio, createScalar(index)));
}

function fitsRule(terms, getTerm, startIndex = 0) {
  return terms.every((term, index) => areEqual(term, getTerm(startIndex + index)));
}

/** Returns the arithmetic and geometric rules, from a zero-based index to a term, that produce leadingTerms. */
export function findProgressionRules(leadingTerms) {
  if (leadingTerms.length < 2) throw new Error('An ellipsis needs at least 2 terms before it');
  const rules = [createArithmeticRule(leadingTerms), createGeometricRule(leadingTerms)];
  return rules.filter((getTerm) => fitsRule(leadingTerms, getTerm));
}

/** Returns every term of "leadingTerms, ..., trailingTerms", or null if no progression joins the two. */
export function completeProgression(leadingTerms, trailingTerms) {
  for (const getTerm of findProgressionRules(leadingTerms)) {
    const terms = [];
    while (terms.length < MAX_TERM_COUNT) {
      if (fitsRule(trailingTerms, getTerm, terms.length)) return [...terms, ...trailingTerms];
      terms.push(getTerm(terms.length));
    }
  }
  return null;
}

/** Returns the sum of the infinite series that starts with leadingTerms; undefined unless geometric and convergent. */
export function sumGeometricSeries(leadingTerms) {
  const ratio = divide(leadingTerms[1], leadingTerms[0]);
  const isConvergent = getMagnitude(ratio) + ratio.error < 1;
  if (!isConvergent || !fitsRule(leadingTerms, createGeometricRule(leadingTerms))) return UNDEFINED;
  return divide(leadingTerms[0], subtract(ONE, ratio));
}

/** Sums "leadingTerms + ...", whose first term may stand outside the series, as in 0.2 + 0.013 + 0.00013 + ... */
export function sumEllipsisSeries(leadingTerms) {
  if (fitsRule(leadingTerms, createGeometricRule(leadingTerms))) return sumGeometricSeries(leadingTerms);
  return add(leadingTerms[0], sumGeometricSeries(leadingTerms.slice(1)));
}

/** Reads the digits of "0.2131313..." with the shortest repeating block. Digits that never repeat are a truncation. */
export function readRepeatingDecimal(text) {
  const [integerDigits, digits] = text.split('.');
  for (let length = 1; length < digits.length; length += 1) {
    for (let period = 1; period <= length && length + period <= digits.length; period += 1) {
      const prefixLength = length - period;
      if (digits.slice(prefixLength, -period) !== digits.slice(length)) continue;
      const prefix = Number(integerDigits + digits.slice(0, prefixLength));
      const block = Number(digits.slice(prefixLength, length));
      return createScalar((prefix + block / (10 ** period - 1)) / 10 ** prefixLength);
    }
  }
  return createScalar(Number(text), 0, 10 ** -digits.length);
}
