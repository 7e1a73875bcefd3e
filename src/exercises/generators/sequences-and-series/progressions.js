import { createFraction, createRange, formatMath, formatSum, formatValue } from '../../toolkit';

const SHOWN_TERM_COUNT = 3;

export const getArithmeticTerm = (first, difference, index) =>
  createFraction(difference)
    .mul(index - 1)
    .add(first);

export const getGeometricTerm = (first, ratio, index) =>
  createFraction(ratio)
    .pow(index - 1)
    .mul(first);

export const getArithmeticTerms = (first, difference, count = SHOWN_TERM_COUNT) =>
  createRange(1, count).map((index) => getArithmeticTerm(first, difference, index));

export const getGeometricTerms = (first, ratio, count = SHOWN_TERM_COUNT) =>
  createRange(1, count).map((index) => getGeometricTerm(first, ratio, index));

export const formatSequence = (terms) => `${terms.map(formatValue).join(', ')}, ...`;

/**
 * Formats terms as a series that continues to lastTerm, or without end if lastTerm is omitted.
 * The signs of terms and of the next term must be all equal or alternate.
 */
export function formatSeries(terms, lastTerm) {
  const isNextNegative = Number(terms[terms.length - 2]) < 0;
  const start = `${formatSum(terms)} ${isNextNegative ? '-' : '+'} ...`;
  if (lastTerm === undefined) return start;
  return `${start} ${Number(lastTerm) < 0 ? '-' : '+'} ${formatValue(createFraction(lastTerm).abs())}`;
}

/** Formats coefficient * base^exponent. An exponent of 1 is left out. */
export const formatScaledPower = (coefficient, base, exponent) =>
  exponent === 1 ? formatMath`${coefficient}(${base})` : formatMath`${coefficient}${formatMath`${base}^${exponent}`}`;

export const formatQuotient = (dividend, divisor) => formatMath`${formatValue(dividend)}/${formatValue(divisor)}`;

/** Draws a positive Fraction less than 1 whose denominator, in lowest terms, is at most maxDenominator. */
export function drawProperFraction(random, maxDenominator) {
  const denominator = random.drawInteger(2, maxDenominator);
  return createFraction(random.drawInteger(1, denominator - 1), denominator);
}
