// Loaded on first use, so that a session evaluates only the topics that it draws from.
const TOPIC_LOADERS = {
  'algebraic-expressions': () => require('./algebraic-expressions'),
  'linear-equations': () => require('./linear-equations'),
  inequalities: () => require('./inequalities'),
  'word-problems': () => require('./word-problems'),
  lines: () => require('./lines'),
  'systems-of-equations': () => require('./systems-of-equations'),
  'exponents-and-polynomials': () => require('./exponents-and-polynomials'),
  factoring: () => require('./factoring'),
  'rational-expressions': () => require('./rational-expressions'),
  radicals: () => require('./radicals'),
  'quadratic-equations': () => require('./quadratic-equations'),
  functions: () => require('./functions'),
  'absolute-value': () => require('./absolute-value'),
  'complex-numbers': () => require('./complex-numbers'),
  'exponentials-and-logarithms': () => require('./exponentials-and-logarithms'),
  'nonlinear-inequalities': () => require('./nonlinear-inequalities'),
  'conic-sections': () => require('./conic-sections'),
  'sequences-and-series': () => require('./sequences-and-series'),
  'advanced-functions': () => require('./advanced-functions'),
  'advanced-polynomials': () => require('./advanced-polynomials'),
  'rational-functions': () => require('./rational-functions'),
  'systems-and-matrices': () => require('./systems-and-matrices'),
  'counting-and-probability': () => require('./counting-and-probability'),
};

/** Returns the generator of a subtopics.json entry. */
export function getGenerator({ topicId, generatorId }) {
  return TOPIC_LOADERS[topicId]().default[generatorId];
}
