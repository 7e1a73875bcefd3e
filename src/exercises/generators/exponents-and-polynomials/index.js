import addSubtractPolynomials from './addSubtractPolynomials';
import dividePolynomials from './dividePolynomials';
import exponentRules from './exponentRules';
import multiplyPolynomials from './multiplyPolynomials';
import negativeExponents from './negativeExponents';
import specialProducts from './specialProducts';

export default {
  'exponent-rules': exponentRules,
  'negative-exponents': negativeExponents,
  'add-subtract-polynomials': addSubtractPolynomials,
  'multiply-polynomials': multiplyPolynomials,
  'special-products': specialProducts,
  'divide-polynomials': dividePolynomials,
};
