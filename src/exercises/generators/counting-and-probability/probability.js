import { createEqualStep, createFraction, createMessage, createPrompt, formatValue, getGcd } from '../../toolkit';
import { SHARED } from './counting';

/** Returns a prompt whose text ends by asking for a fraction in lowest terms. */
export function createProbabilityPrompt(name, values) {
  return createPrompt(name, [], { ...values, instruction: createMessage(`${SHARED}.enterFraction`) });
}

export function formatProbability(numerator, denominator) {
  return formatValue(createFraction(numerator, denominator));
}

/** Ends steps, whose last line is numerator/denominator, in lowest terms. Returns null unless that is positive. */
export function concludeProbability(steps, [numerator, denominator], makesMistake) {
  if (numerator <= 0 || denominator <= 0) return null;
  const divisor = getGcd(numerator, denominator);
  const reducesNumeratorOnly = divisor > 1 && makesMistake(`${SHARED}.reduceNumeratorOnly`);
  const answer = formatProbability(reducesNumeratorOnly ? numerator / divisor : numerator, denominator);
  return { steps: [steps, divisor > 1 && createEqualStep(`${SHARED}.reduce`, answer, { divisor })], answer };
}
