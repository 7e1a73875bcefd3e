import { createConjugateRoots } from '../../steps/quadratic';
import { createFraction } from '../../toolkit';

/**
 * Returns (offset - sqrt(radicand)) / denominator and (offset + sqrt(radicand)) / denominator. radicand is a
 * non-negative integer or the square of half an integer.
 */
export function getPlusMinusRoots(offset, radicand, denominator) {
  const distance = Math.sqrt(radicand);
  if (!Number.isInteger(2 * distance)) return createConjugateRoots(offset, radicand, denominator).roots;
  return [-1, 1].map((sign) => createFraction(offset + sign * distance, denominator));
}
