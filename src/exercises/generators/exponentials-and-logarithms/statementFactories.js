import { formatMath, formatValue } from '../../toolkit';

/** Returns the statement that candidate is the only solution of equation. */
export function createSolutionStatement(equation, candidate, values) {
  return { values: { equation, candidate, ...values }, claim: formatMath`${equation} <=> x = ${candidate}` };
}

/** Returns a statement that shows f(x) = formula and is true if claim holds for that function. */
export function createFunctionStatement(formula, claim, values) {
  const definition = `f(x) = ${formula}`;
  return { math: definition, values, claim: [definition, claim] };
}

/** Returns the statement expression = expected if isTrue, else expression = mistaken. Its reason may show identity. */
export function createEqualityStatement({ expression, expected, mistaken }, isTrue, values) {
  const formatEquality = (right) => `${expression} = ${formatValue(right)}`;
  return {
    math: formatEquality(isTrue ? expected : mistaken),
    values: { identity: formatEquality(expected), ...values },
  };
}
