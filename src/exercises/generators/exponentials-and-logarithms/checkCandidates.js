import {
  createConclusionStep,
  createFactStep,
  createFraction,
  formatMath,
  formatPolynomial,
  formatSolutionSet,
  formatValue,
} from '../../toolkit';

// An equation is { linearArguments, format, hasSolution }. Each argument of a logarithm is [a, b] for ax + b, and
// format takes one MathString per argument and returns the equation.

const evaluateArgument = ([a, b], x) => createFraction(x).mul(a).add(b);

export function formatEquation({ linearArguments, format }) {
  return format(...linearArguments.map((argument) => formatPolynomial(argument)));
}

function findInvalidArgument({ linearArguments }, candidate) {
  return linearArguments.find((argument) => evaluateArgument(argument, candidate).lte(0));
}

export function createCheckStep(equation, candidate) {
  const invalidArgument = findInvalidArgument(equation, candidate);
  if (invalidArgument) {
    const [a, b] = invalidArgument;
    const math = formatMath`${a}(${candidate}) + ${b} < 0`;
    const values = { candidate, argument: formatPolynomial(invalidArgument) };
    return createFactStep('reject', math, values, { isAside: true });
  }
  const argumentValues = equation.linearArguments.map((argument) => formatValue(evaluateArgument(argument, candidate)));
  return createFactStep('check', equation.format(...argumentValues), { candidate }, { isAside: true });
}

/**
 * Completes steps with a check of each Fraction in candidates against the original equation. Returns the solution, or
 * null if an earlier mistake left no candidate, since an empty answer would not identify that mistake.
 */
export function checkCandidates({ equation, steps, candidates }, makesMistake) {
  const extraneous = candidates.find((candidate) => findInvalidArgument(equation, candidate));
  const keepsExtraneous = extraneous && makesMistake('keepExtraneous', { candidate: extraneous });
  const accepted = candidates.filter((candidate) => keepsExtraneous || !findInvalidArgument(equation, candidate));
  if (accepted.length === 0 && equation.hasSolution) return null;

  const rejectsNegative = accepted[0]?.lt(0) && makesMistake('rejectNegative', { candidate: accepted[0] });
  const solutions = rejectsNegative ? accepted.filter((candidate) => candidate.gte(0)) : accepted;
  const answer = formatSolutionSet(solutions);
  const context = solutions.length === 0 ? 'empty' : undefined;
  const checks = candidates.map((candidate) => createCheckStep(equation, candidate));
  return { steps: [steps, checks, createConclusionStep('conclude', answer, { context })], answer };
}
