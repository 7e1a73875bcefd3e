import { checkCandidates } from '../../steps/candidates';
import { createFactStep, createFraction, formatMath, formatPolynomial, formatValue } from '../../toolkit';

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

/** Completes steps with a check of each Fraction in candidates against the arguments of the original equation. */
export function checkArguments({ equation, steps, candidates }, makesMistake) {
  return checkCandidates(
    {
      steps,
      candidates,
      isExtraneous: (candidate) => Boolean(findInvalidArgument(equation, candidate)),
      createCheckStep: (candidate) => createCheckStep(equation, candidate),
      hasSolution: equation.hasSolution,
    },
    makesMistake,
  );
}
