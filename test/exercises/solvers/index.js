const TOPIC_LOADERS = {
  'algebraic-expressions': () => require('./algebraicExpressions'),
  'linear-equations': () => require('./linearEquations'),
  inequalities: () => require('./inequalities'),
  'word-problems': () => require('./wordProblems'),
  lines: () => require('./lines'),
  'systems-of-equations': () => require('./systemsOfEquations'),
  'exponents-and-polynomials': () => require('./exponentsAndPolynomials'),
  factoring: () => require('./factoring'),
  'rational-expressions': () => require('./rationalExpressions'),
  radicals: () => require('./radicals'),
  'quadratic-equations': () => require('./quadraticEquations'),
  functions: () => require('./functions'),
  'absolute-value': () => require('./absoluteValue'),
  'complex-numbers': () => require('./complexNumbers'),
  'exponentials-and-logarithms': () => require('./exponentialsAndLogarithms'),
  'nonlinear-inequalities': () => require('./nonlinearInequalities'),
  'conic-sections': () => require('./conicSections'),
  'sequences-and-series': () => require('./sequencesAndSeries'),
  'advanced-functions': () => require('./advancedFunctions'),
  'advanced-polynomials': () => require('./advancedPolynomials'),
  'rational-functions': () => require('./rationalFunctions'),
  'systems-and-matrices': () => require('./systemsAndMatrices'),
  'counting-and-probability': () => require('./countingAndProbability'),
};

/**
 * Returns the solver of a subtopic. A solver sees only what the learner sees ({ promptName, math, values, figure }),
 * and returns the reference from which the oracle verifies the answer and the steps.
 */
export function getSolver({ topicId, id }) {
  return TOPIC_LOADERS[topicId]().default[id];
}
