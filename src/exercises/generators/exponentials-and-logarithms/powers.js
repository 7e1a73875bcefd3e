import { createFraction, createRange, formatMath, formatValue } from '../../toolkit';

const SHARED_MISTAKES = 'exponentials-and-logarithms:shared.mistakes';

/** Above this, dividing a power by its base gives an implausible exponent. */
const MAX_MISTAKEN_EXPONENT = 50;

/** Formats the logarithm of argument. base is a number, a Fraction or 'e'. */
export function formatLog(base, argument) {
  if (base === 'e') return `ln(${formatValue(argument)})`;
  if (base === 10) return `log(${formatValue(argument)})`;
  const subscript = Number.isInteger(Number(base)) ? formatValue(base) : `(${formatValue(base)})`;
  return `log_${subscript}(${formatValue(argument)})`;
}

/** Formats base^exponent, and shows the exponent even when it is 0 or 1. */
export function formatPower(base, exponent) {
  return formatMath`${formatValue(base)}^${formatValue(exponent)}`;
}

/** Returns base^exponent as a Fraction, for an integer exponent. */
export function getPower(base, exponent) {
  return createFraction(base).pow(exponent);
}

/** Draws { base, exponent } with base in bases, an exponent of at least 2 and a power of at most maxValue. */
export function drawPower(random, bases, maxValue) {
  const powers = bases.flatMap((base) => createRange(2, 8).map((exponent) => ({ base, exponent })));
  return random.drawMember(powers.filter(({ base, exponent }) => base ** exponent <= maxValue));
}

/** Returns the exponent that a learner finds when writing the value of base^exponent as a power of base. */
export function findExponent(base, exponent, makesMistake) {
  const value = getPower(base, exponent);
  const makesSharedMistake = (name) =>
    makesMistake(`${SHARED_MISTAKES}.${name}`, { base, value, power: formatPower(base, exponent) });
  if (exponent < 0) {
    if (makesSharedMistake('omitMinus')) return -exponent;
    return exponent < -1 && makesSharedMistake('reciprocalExponent') ? createFraction(-1, exponent) : exponent;
  }
  const quotient = Number(value) / base;
  if (quotient <= MAX_MISTAKEN_EXPONENT && makesSharedMistake('divideByBase')) return quotient;
  return exponent > 2 && makesSharedMistake('miscountFactors') ? exponent - 1 : exponent;
}
