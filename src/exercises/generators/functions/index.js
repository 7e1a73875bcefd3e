import domainFromFormula from './domainFromFormula';
import domainRangeFromGraphs from './domainRangeFromGraphs';
import functionComposition from './functionComposition';
import functionNotation from './functionNotation';
import functionTransformations from './functionTransformations';
import inverseFunctions from './inverseFunctions';
import quadraticVertexForm from './quadraticVertexForm';
import readFunctionGraphs from './readFunctionGraphs';

export default {
  'function-notation': functionNotation,
  'read-function-graphs': readFunctionGraphs,
  'domain-range-from-graphs': domainRangeFromGraphs,
  'domain-from-formula': domainFromFormula,
  'function-transformations': functionTransformations,
  'quadratic-vertex-form': quadraticVertexForm,
  'function-composition': functionComposition,
  'inverse-functions': inverseFunctions,
};
