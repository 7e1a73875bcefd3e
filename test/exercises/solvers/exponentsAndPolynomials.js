import { createFunction } from '../../oracle';
import { readPrompt } from './readPrompt';

const DIVISOR_PATTERN = /\/\((.+)\)$/;

function solveSumOrDifference(prompt) {
  const { subtracted, first, second = '0' } = prompt.values;
  return subtracted ? { answer: `(${first}) + (${second}) - (${subtracted})` } : readPrompt(prompt);
}

/** A linear divisor leaves as remainder the dividend's value at its root; without it, the division is exact. */
function solveDivision(prompt) {
  if (prompt.promptName !== 'findQuotient') return readPrompt(prompt);
  const [fraction] = prompt.math;
  const [dividend, divisor] = [fraction.replace(DIVISOR_PATTERN, ''), fraction.match(DIVISOR_PATTERN)[1]];
  const evaluateDivisor = createFunction(divisor);
  const root = evaluateDivisor(0) / (evaluateDivisor(0) - evaluateDivisor(1));
  return { answer: `(${dividend} - (${createFunction(dividend)(root)}))/(${divisor})` };
}

export default {
  'exponent-rules': readPrompt,
  'negative-exponents': readPrompt,
  'add-subtract-polynomials': solveSumOrDifference,
  'multiply-polynomials': readPrompt,
  'special-products': readPrompt,
  'divide-polynomials': solveDivision,
};
