import addSubtractComplexNumbers from './addSubtractComplexNumbers';
import complexQuadraticSolutions from './complexQuadraticSolutions';
import divideComplexNumbers from './divideComplexNumbers';
import imaginaryUnit from './imaginaryUnit';
import multiplyComplexNumbers from './multiplyComplexNumbers';

export default {
  'imaginary-unit': imaginaryUnit,
  'add-subtract-complex-numbers': addSubtractComplexNumbers,
  'multiply-complex-numbers': multiplyComplexNumbers,
  'divide-complex-numbers': divideComplexNumbers,
  'complex-quadratic-solutions': complexQuadraticSolutions,
};
