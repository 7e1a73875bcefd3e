import { createEqualStep, createPremiseStep, createRange, getFactorial, getProduct } from '../../toolkit';

/** Returns factorCount consecutive integers in descending order from first. */
export function getDescendingFactors(first, factorCount) {
  return createRange(0, factorCount - 1).map((index) => first - index);
}

function countPermutations(poolSize, size) {
  return getProduct(getDescendingFactors(poolSize, size));
}

export function countCombinations(poolSize, size) {
  return countPermutations(poolSize, size) / getFactorial(size);
}

/** Returns the notation and the value of C(poolSize, size), or of P(poolSize, size) if isOrdered. */
export function createSelectionCount(poolSize, size, isOrdered = false) {
  return isOrdered
    ? { math: `P(${poolSize}, ${size})`, value: countPermutations(poolSize, size) }
    : { math: `C(${poolSize}, ${size})`, value: countCombinations(poolSize, size) };
}

/** Formats name = notation = value for a count { math, value }, without repeating a notation that is the value. */
export function formatCount(name, { math, value }) {
  return math === String(value) ? `${name} = ${value}` : `${name} = ${math} = ${value}`;
}

/** Ends steps with a count { math, value } under the sentence stepName. Returns null unless it is a positive integer. */
export function concludeCount(steps, stepName, { math, value }) {
  if (!Number.isInteger(value) || value <= 0) return null;
  const answer = String(value);
  return { steps: [steps, createPremiseStep(stepName, math), createEqualStep('evaluate', answer)], answer };
}

/** Returns a True/False statement that claims result is the value of expression. Its text shows result. */
export function createValueStatement(expression, result, values) {
  return { values: { ...values, result }, claim: `${expression} = ${result}` };
}
