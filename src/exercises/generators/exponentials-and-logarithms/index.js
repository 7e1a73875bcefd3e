import commonBaseEquations from './commonBaseEquations';
import condenseLogarithms from './condenseLogarithms';
import evaluateLogarithms from './evaluateLogarithms';
import expandLogarithms from './expandLogarithms';
import exponentialEquationsWithLogarithms from './exponentialEquationsWithLogarithms';
import exponentialFunctions from './exponentialFunctions';
import growthAndDecay from './growthAndDecay';
import logarithmicEquations from './logarithmicEquations';
import logarithmicFunctions from './logarithmicFunctions';

export default {
  'exponential-functions': exponentialFunctions,
  'common-base-equations': commonBaseEquations,
  'evaluate-logarithms': evaluateLogarithms,
  'logarithmic-functions': logarithmicFunctions,
  'expand-logarithms': expandLogarithms,
  'condense-logarithms': condenseLogarithms,
  'logarithmic-equations': logarithmicEquations,
  'exponential-equations-with-logarithms': exponentialEquationsWithLogarithms,
  'growth-and-decay': growthAndDecay,
};
