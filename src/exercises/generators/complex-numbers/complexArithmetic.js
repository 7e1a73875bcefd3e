import { formatComplex, formatMath, formatRadical } from '../../toolkit';

// A complex number is the pair [real, imaginary].

export const getConjugate = ([real, imaginary]) => [real, -imaginary];

export const multiplyComplex = ([a, b], [c, d]) => [a * c - b * d, a * d + b * c];

export const formatPair = ([real, imaginary]) => formatComplex(real, imaginary);

/** Draws a complex number whose parts are nonzero integers of magnitude at most max. */
export const drawComplex = (random, max) => [random.drawSigned(1, max), random.drawSigned(1, max)];

/** Like drawComplex, with a positive real part. */
export const drawBinomial = (random, max) => [random.drawInteger(1, max), random.drawSigned(1, max)];

/** Formats coefficient * sqrt(radicand) * i, simplified, for a positive integer radicand. */
export function formatImaginary(coefficient, radicand) {
  const magnitude = formatRadical(coefficient, radicand);
  return { 0: '0', 1: 'i', '-1': '-i' }[magnitude] ?? formatMath`${magnitude}i`;
}

/** Formats the product of two complex numbers with one term per pair of nonzero parts. */
export function formatExpansion([a, b], [c, d]) {
  return formatMath`${a * c} + ${a * d}i + ${b * c}i + ${b * d}i^2`;
}
