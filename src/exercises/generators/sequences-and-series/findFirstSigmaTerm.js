import { formatValue } from '../../toolkit';
import { formatScaledPower } from './progressions';

/** Returns the first term of the sum of coefficient * ratio^k from k = lower, and the MathString that computes it. */
export function findFirstSigmaTerm({ coefficient, ratio, lower }, makesMistake) {
  if (makesMistake('sequences-and-series:shared.mistakes.useCoefficientAsFirstTerm', { lower })) {
    return { first: coefficient, math: `a_1 = ${coefficient}` };
  }
  const first = ratio.pow(lower).mul(coefficient);
  return { first, math: `a_1 = ${formatScaledPower(coefficient, ratio, lower)} = ${formatValue(first)}` };
}
