import {
  createEquivalentStep,
  createFraction,
  createPremiseStep,
  formatMath,
  formatSlopeIntercept,
  formatStandardForm,
} from '../toolkit';

function moveXTerm(line, makesMistake) {
  const [a, b, c] = line;
  const values = { term: formatMath`${Math.abs(a)}x`, context: a > 0 ? 'subtract' : 'add' };
  const xCoefficient = makesMistake('slopeIntercept:mistakes.keepXTermSign', values) ? a : -a;
  const math = formatMath`${b}y = ${xCoefficient}x + ${c}`;
  const step = createPremiseStep('slopeIntercept:steps.moveXTerm', math, { ...values, line: formatStandardForm(line) });
  return { step, xCoefficient };
}

/**
 * Solves the line [a, b, c], ax + by = c with nonzero integers and |b| > 1, for y. isDetailed writes the quotients
 * before evaluating them. Returns steps, and slope and intercept as Fractions.
 */
export function solveForY(line, makesMistake, { isDetailed = false } = {}) {
  const [, b, c] = line;
  const { step, xCoefficient } = moveXTerm(line, makesMistake);
  const values = { coefficient: b, constant: c };
  const divisor = b < 0 && makesMistake('slopeIntercept:mistakes.dropDivisorSign', values) ? -b : b;
  const constantDivisor = makesMistake('slopeIntercept:mistakes.divideOnlyXTerm', values) ? 1 : divisor;
  const quotient = createFraction(xCoefficient, divisor);
  const xTermQuotient = formatMath`${formatMath`${xCoefficient}x`}/${divisor}`;
  const flipsSign =
    isDetailed &&
    makesMistake('slopeIntercept:mistakes.flipSlopeSign', { quotient: formatMath`${xTermQuotient} = ${quotient}x` });
  const slope = flipsSign ? quotient.neg() : quotient;
  const intercept = createFraction(c, constantDivisor);

  const result = formatSlopeIntercept(slope, intercept);
  const work = formatMath`y = ${xTermQuotient} + ${formatMath`${c}/${constantDivisor}`}`;
  const steps = [
    step,
    createEquivalentStep('slopeIntercept:steps.divideTerms', isDetailed ? work : result, values),
    isDetailed && createEquivalentStep('slopeIntercept:steps.simplifyQuotients', result),
  ];
  return { steps, slope, intercept };
}
