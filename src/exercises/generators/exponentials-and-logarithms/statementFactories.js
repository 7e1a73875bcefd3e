import { formatMath, formatValue } from '../../toolkit';

/** Returns the statement that candidate is the only solution of equation. */
export function createSolutionStatement(equation, candidate, values) {
  return { values: { equation, candidate, ...values }, claim: formatMath`${equation} <=> x = ${candidate}` };
}

/** Returns the statement that equation and result have the same solutions. */
export function createEquivalenceStatement(equation, result, values) {
  return { values: { equation, result, ...values }, claim: `${equation} <=> ${result}` };
}

/** Returns the statement expression = expected if isTrue, else expression = mistaken. Its reason may show identity. */
export function createEqualityStatement({ expression, expected, mistaken }, isTrue, values) {
  const formatEquality = (right) => `${expression} = ${formatValue(right)}`;
  return {
    math: formatEquality(isTrue ? expected : mistaken),
    values: { identity: formatEquality(expected), ...values },
  };
}
