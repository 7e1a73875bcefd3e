import { createFactStep, formatValue } from '../../toolkit';
import { formatScaledPower } from './progressions';

export const formatGeneralTerm = (first, ratio) => `a_n = ${formatScaledPower(first, ratio, 'n - 1')}`;

/** Returns the first term of a_n = coefficient * ratio^(n - 1), and the step that states it. ratio is a Fraction. */
export function readGeneralTerm({ coefficient, ratio }, makesMistake) {
  const includesRatio = makesMistake('sequences-and-series:shared.mistakes.includeRatioInFirstTerm', { coefficient });
  const first = includesRatio ? ratio.mul(coefficient) : coefficient;
  const math = `a_1 = ${formatValue(first)}, r = ${formatValue(ratio)}`;
  return { step: createFactStep('sequences-and-series:shared.steps.readGeneralTerm', math), first };
}
