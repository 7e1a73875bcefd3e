import commonBaseEquations from './commonBaseEquations';
import evaluateLogarithms from './evaluateLogarithms';
import exponentialFunctions from './exponentialFunctions';
import logarithmicEquations from './logarithmicEquations';
import logarithmicFunctions from './logarithmicFunctions';

export default {
  'exponential-functions': exponentialFunctions,
  'common-base-equations': commonBaseEquations,
  'evaluate-logarithms': evaluateLogarithms,
  'logarithmic-functions': logarithmicFunctions,
  'logarithmic-equations': logarithmicEquations,
};
