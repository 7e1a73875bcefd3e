import { createEqualStep, formatMath, limitToFirstUse } from '../../toolkit';
import { factorWithMistakes, needsFactoring } from './factorSteps';
import { formatFraction, formatQuotient, multiplyProducts } from './products';
import { reduceQuotient } from './reduceQuotient';

const SHARED = 'rational-expressions:shared';

export const invertFraction = ([numerator, denominator]) => [denominator, numerator];

export const formatMultiplication = (first, second) => formatMath`${formatFraction(first)} * ${formatFraction(second)}`;

export const formatDivision = (first, second) => formatMath`${formatFraction(first)} ÷ ${formatFraction(second)}`;

/** Multiplies two fractions of polynomials and reduces the result. The caller shows the first line. */
export function multiplyFractions(fractions, makesMistake) {
  const makesMistakeOnce = limitToFirstUse(makesMistake);
  const [first, second] = fractions.map((fraction) => {
    const [numerator, denominator] = fraction.map((polynomial) => factorWithMistakes(polynomial, makesMistakeOnce));
    return { numerator, denominator };
  });
  const quotient = {
    numerator: multiplyProducts(first.numerator, second.numerator),
    denominator: multiplyProducts(first.denominator, second.denominator),
  };
  const { steps, answer } = reduceQuotient(quotient, makesMistake);
  return {
    steps: [
      fractions.flat().some(needsFactoring) &&
        createEqualStep(`${SHARED}.steps.factorAll`, formatMath`${formatQuotient(first)} * ${formatQuotient(second)}`),
      createEqualStep(`${SHARED}.steps.multiply`, formatQuotient(quotient)),
      steps,
    ],
    answer,
  };
}

function chooseFactors([dividend, divisor], makesMistake) {
  const values = { divisor: formatFraction(divisor), reciprocal: formatFraction(invertFraction(divisor)) };
  if (makesMistake(`${SHARED}.mistakes.invertFirst`, values)) return [invertFraction(dividend), divisor];
  return makesMistake(`${SHARED}.mistakes.skipInversion`, values)
    ? [dividend, divisor]
    : [dividend, invertFraction(divisor)];
}

/** Divides the first of two fractions of polynomials by the second. The caller shows the first line. */
export function divideFractions(fractions, makesMistake) {
  const factors = chooseFactors(fractions, makesMistake);
  const { steps, answer } = multiplyFractions(factors, makesMistake);
  return { steps: [createEqualStep(`${SHARED}.steps.invert`, formatMultiplication(...factors)), steps], answer };
}
