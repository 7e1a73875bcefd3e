import complexZeros from './complexZeros';
import polynomialGraphs from './polynomialGraphs';
import quadraticFormEquations from './quadraticFormEquations';
import rationalZeros from './rationalZeros';
import syntheticDivision from './syntheticDivision';

export default {
  'quadratic-form-equations': quadraticFormEquations,
  'synthetic-division': syntheticDivision,
  'polynomial-graphs': polynomialGraphs,
  'rational-zeros': rationalZeros,
  'complex-zeros': complexZeros,
};
