import determinants from './determinants';
import inverseMatrices from './inverseMatrices';
import matrixOperations from './matrixOperations';
import rowReduction from './rowReduction';
import threeVariableSystems from './threeVariableSystems';

export default {
  'three-variable-systems': threeVariableSystems,
  'matrix-operations': matrixOperations,
  'row-reduction': rowReduction,
  determinants,
  'inverse-matrices': inverseMatrices,
};
