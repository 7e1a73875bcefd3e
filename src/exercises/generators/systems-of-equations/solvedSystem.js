import { concludeSystem } from '../../steps/systems';
import {
  createFactStep,
  createPrompt,
  formatMath,
  formatOperand,
  getDenominator,
  getGcd,
  getNumerator,
} from '../../toolkit';

const MAX_DENOMINATOR = 3;
const MAX_NUMERATOR = 45;

/** The share of systems without a solution, at the difficulty that has them. */
export const NO_SOLUTION_PROBABILITY = 0.15;

/** Returns the equation [a, b, c] that solution satisfies. */
export const createEquation = (a, b, [x, y]) => [a, b, a * x + b * y];

/** Draws a solution with different nonzero coordinates. */
export const drawSolution = (random, min, max) => random.drawDistinct(2, min, max, [0]);

export const isReduced = (equation) => getGcd(...equation) === 1;

export function createSystemPrompt(system, mayBeEmpty) {
  return createPrompt(`systems-of-equations:shared.prompts.${mayBeEmpty ? 'solveOrEmpty' : 'solve'}`, system);
}

/** Formats the equation [a, b, c] with the coordinates of a point in place of its variables. */
export function formatSubstitutedEquation([a, b, c], [x, y]) {
  return formatMath`${a}${formatOperand(x)} + ${b}${formatOperand(y)} = ${c}`;
}

/** Like concludeSystem, but returns null for a mistake whose values no learner would accept as an answer. */
function concludePlausibly(result, makesMistake) {
  const isPlausible = (value) =>
    getDenominator(value) <= MAX_DENOMINATOR && Math.abs(getNumerator(value)) <= MAX_NUMERATOR;
  return result && (result.values ?? []).every(isPlausible) ? concludeSystem(result, makesMistake) : null;
}

/** Like concludePlausibly, followed by a check. formatChecks(values) returns the original equations with values put in. */
export function concludeAndCheck(result, formatChecks, makesMistake) {
  const solution = concludePlausibly(result, makesMistake);
  if (!solution || !result.values) return solution;
  const math = `system(${formatChecks(result.values).join(', ')})`;
  const check = createFactStep('systems-of-equations:shared.steps.check', math, {}, { isAside: true });
  return { ...solution, steps: [solution.steps, check] };
}
