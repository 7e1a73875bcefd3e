import addSubtractRationalExpressions from './addSubtractRationalExpressions';
import complexFractions from './complexFractions';
import multiplyDivideRationalExpressions from './multiplyDivideRationalExpressions';
import rationalEquations from './rationalEquations';
import simplifyRationalExpressions from './simplifyRationalExpressions';

export default {
  'simplify-rational-expressions': simplifyRationalExpressions,
  'multiply-divide-rational-expressions': multiplyDivideRationalExpressions,
  'add-subtract-rational-expressions': addSubtractRationalExpressions,
  'complex-fractions': complexFractions,
  'rational-equations': rationalEquations,
};
