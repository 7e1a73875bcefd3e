import { getChildren } from '../../../src/algebra/notation';
import { getDeterminant, reduceRows } from '../arithmetic/matrices';
import { multiply, negate, ONE, subtract, ZERO } from '../arithmetic/numbers';
import {
  addPolynomials,
  findPolynomialRoots,
  multiplyPolynomials,
  negatePolynomial,
  removeDuplicates,
  trimPolynomial,
} from '../arithmetic/polynomials';
import { evaluateNode } from '../evaluation/compileExpression';
import { createDifference, getCartesianProduct, getVariables } from '../evaluation/nodes';
import { getRationalForms } from './rationalForms';
import { createSamplePoint } from './sampleSpace';

const FREE_SAMPLE_COUNT = 8;
const POLYNOMIAL_RING = { add: addPolynomials, multiply: multiplyPolynomials, negate: negatePolynomial };

// Substituting x^STRIDE for y packs a polynomial in x and y into one in x, while its degree in x is below STRIDE.
const STRIDE = 8;
const PACKED_Y = [...Array(STRIDE).fill(ZERO), ONE];

function getDegree(node) {
  if (getVariables(node).length === 0) return 0;
  if (node.type === 'symbol') return 1;
  const degrees = getChildren(node).map(getDegree);
  if (['sum', 'matrix', 'chain'].includes(node.type)) return Math.max(...degrees);
  if (node.type === 'product') return degrees.reduce((sum, degree) => sum + degree);
  return node.type === 'fraction' && degrees[1] === 0 ? degrees[0] : Infinity;
}

export const isLinear = (equation) => getDegree(equation) <= 1;

/** Returns the solution of linear equations, generic solutions if there are infinitely many, or none. */
export function solveLinearSystem(equations, space) {
  const { variables, isComplex } = space;
  const differences = equations.map(({ operands }) => createDifference(...operands));
  const getResiduals = (unitVariable) => {
    const point = Object.fromEntries(variables.map((name) => [name, name === unitVariable ? ONE : ZERO]));
    return differences.map((difference) => evaluateNode(difference, { ...point, isComplex })).flat(2);
  };
  const columns = variables.map(getResiduals);
  const { rows, pivotColumns } = reduceRows(
    getResiduals(null).map((constant, index) => [
      ...columns.map((column) => subtract(column[index], constant)),
      negate(constant),
    ]),
  );
  if (pivotColumns.includes(variables.length)) return [];
  const length = pivotColumns.length === variables.length ? 1 : FREE_SAMPLE_COUNT;
  return Array.from({ length }, (_, sampleIndex) => {
    const point = createSamplePoint(space, sampleIndex);
    pivotColumns.forEach((pivotColumn, rowIndex) => {
      const row = rows[rowIndex];
      point[variables[pivotColumn]] = variables.reduce(
        (value, name, index) =>
          pivotColumns.includes(index) ? value : subtract(value, multiply(row[index], point[name])),
        row.at(-1),
      );
    });
    return point;
  });
}

/** Returns the coefficient of each power of y, as a polynomial in x. */
function unpackPolynomial(packed) {
  const coefficients = trimPolynomial(packed);
  const length = Math.max(1, Math.ceil(coefficients.length / STRIDE));
  return Array.from({ length }, (_, index) => trimPolynomial(coefficients.slice(index * STRIDE, (index + 1) * STRIDE)));
}

/** The determinant of the Sylvester matrix: a polynomial in x that vanishes where a and b share a root y. */
function getResultant(a, b) {
  if (a.length === 1 || b.length === 1) return a.length === 1 ? a[0] : b[0];
  const size = a.length + b.length - 2;
  const createRows = (coefficients, length) =>
    Array.from({ length }, (_, shift) =>
      Array.from({ length: size }, (__, index) => coefficients[index - shift] ?? []),
    );
  return getDeterminant([...createRows(a, b.length - 1), ...createRows(b, a.length - 1)], POLYNOMIAL_RING);
}

/**
 * Returns a superset of the first variable's values in the solutions of two equations in two variables, or null if
 * the equations share a curve.
 */
export function eliminateSecondVariable(equations, { variables, isComplex }) {
  const monomials = { [variables[0]]: [ZERO, ONE], [variables[1]]: PACKED_Y };
  const forms = equations.map(({ operands }) =>
    getRationalForms(createDifference(...operands), monomials, { isComplex }),
  );
  if (forms.includes(null)) throw new Error(`Cannot solve a non-polynomial system in ${variables}; isolate a variable`);
  const resultants = getCartesianProduct(forms).map(([a, b]) =>
    getResultant(unpackPolynomial(a.numerator), unpackPolynomial(b.numerator)),
  );
  if (resultants.some((resultant) => trimPolynomial(resultant).length === 0)) return null;
  return removeDuplicates(resultants.flatMap(findPolynomialRoots)).filter(({ im }) => isComplex || im === 0);
}
