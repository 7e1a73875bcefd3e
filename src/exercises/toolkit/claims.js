/** Returns a True/False statement that claims given and result have the same solutions. Its text shows both. */
export function createEquivalenceStatement(given, result, values = {}) {
  return { values: { given, result, ...values }, claim: `${given} <=> ${result}` };
}

/** Returns a True/False statement that set, in interval notation, solves inequality. */
export function createIntervalStatement(inequality, set, values) {
  return { values: { inequality, set, ...values }, claim: `${inequality} <=> x ∈ ${set}` };
}
