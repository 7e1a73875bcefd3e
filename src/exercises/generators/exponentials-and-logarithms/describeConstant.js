/** Returns the values of the sentence that removes the term constant from one side of an equation. */
export function describeConstant(constant) {
  return { constant: Math.abs(constant), context: constant > 0 ? 'subtract' : 'add' };
}
