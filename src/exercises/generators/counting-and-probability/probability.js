import { createEqualStep, createFraction, createMessage, createPrompt, formatValue, getGcd } from '../../toolkit';

const getSharedKey = (name) => `counting-and-probability:shared.${name}`;

/** Returns a prompt whose text ends by asking for a fraction in lowest terms. */
export function createProbabilityPrompt(name, values) {
  return createPrompt(name, [], { ...values, instruction: createMessage(getSharedKey('enterFraction')) });
}

export function formatProbability(numerator, denominator) {
  return formatValue(createFraction(numerator, denominator));
}

/** Ends steps, whose last line is numerator/denominator, in lowest terms. Returns null unless that is positive. */
export function concludeProbability(steps, [numerator, denominator], makesMistake) {
  if (numerator <= 0 || denominator <= 0) return null;
  const divisor = getGcd(numerator, denominator);
  // The mistake is recognizable only if its result keeps the denominator in lowest terms.
  const keepsDenominator = divisor > 1 && getGcd(numerator / divisor, denominator) === 1;
  const reducesNumeratorOnly = keepsDenominator && makesMistake(getSharedKey('reduceNumeratorOnly'));
  const answer = formatProbability(reducesNumeratorOnly ? numerator / divisor : numerator, denominator);
  return { steps: [steps, divisor > 1 && createEqualStep(getSharedKey('reduce'), answer, { divisor })], answer };
}
