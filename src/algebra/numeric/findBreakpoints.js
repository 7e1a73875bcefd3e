import { getAtoms, getDegree, isVariableAtom } from '../exact/polynomial';
import { toExactValue, toRational } from '../exact/toExactValue';
import { findNodes, getVariableNames } from '../nodes';
import { compileExpression } from './compileExpression';
import { isReal } from './estimate';

const BISECTION_COUNT = 40;
const MAX_POLYNOMIAL_DEGREE = 12;
const MAX_SCANNED_ARGUMENT_COUNT = 6;
const SCAN_MAGNITUDES = [0.001, 0.11, 1.1, 3.3, 11, 110, 1100, 1.1e6];
const SCAN_POSITIONS = SCAN_MAGNITUDES.flatMap((magnitude) => [-magnitude, magnitude]);

export const sortNumbers = (numbers) => Array.from(new Set(numbers)).sort((first, second) => first - second);

/** Returns a zero of evaluate between each two adjacent positions at which its signs differ. */
function findSignChanges(evaluate, positions) {
  const signs = positions.map((position) => Math.sign(evaluate(position)));
  return positions.flatMap((position, index) => {
    if (signs[index] === 0) return [position];
    if (signs[index] !== -signs[index + 1]) return [];
    let low = position;
    let high = positions[index + 1];
    for (let count = 0; count < BISECTION_COUNT; count += 1) {
      const middle = (low + high) / 2;
      if (Math.sign(evaluate(middle)) === signs[index]) low = middle;
      else high = middle;
    }
    return [high];
  });
}

/** Returns the real roots and turning points of the polynomial with the given coefficients, lowest degree first. */
function findPolynomialBreakpoints(coefficients) {
  if (coefficients.length < 2) return [];
  if (coefficients.length === 2) return [-coefficients[0] / coefficients[1]];
  const derivative = coefficients.slice(1).map((coefficient, index) => coefficient * (index + 1));
  const turningPoints = findPolynomialBreakpoints(derivative);
  const leadingCoefficient = coefficients[coefficients.length - 1];
  const rootBound = 1 + Math.max(...coefficients.map((coefficient) => Math.abs(coefficient / leadingCoefficient)));
  const evaluate = (x) => coefficients.reduceRight((sum, coefficient) => sum * x + coefficient, 0);
  return turningPoints.concat(findSignChanges(evaluate, sortNumbers([-rootBound, rootBound, ...turningPoints])));
}

function getNumericCoefficients(polynomial, variable, point) {
  const coefficients = new Array(getDegree(polynomial, variable) + 1).fill(0);
  polynomial.forEach(({ coefficient, powers }) => {
    coefficients[powers[variable] ?? 0] += Object.keys(powers).reduce(
      (product, atom) => (atom === variable ? product : product * point[atom] ** powers[atom]),
      Number(coefficient),
    );
  });
  return coefficients;
}

/** Returns the operand at whose zeros node changes its formula or leaves its domain, if it has one. */
function getBranchArgument(node) {
  if (node.type === 'power') return toRational(node.exponent)?.d === 1n ? null : node.base;
  return node.radicand ?? node.argument ?? node.body ?? null;
}

/** Two answers to one exercise share most of their arguments. */
function getDistinctBranchArguments(trees) {
  const branchArguments = trees.flatMap((tree) => findNodes(tree, getBranchArgument)).map(getBranchArgument);
  return Array.from(new Map(branchArguments.map((argument) => [JSON.stringify(argument), argument])).values());
}

function getRationalPolynomials(node) {
  const value = toExactValue(node);
  const polynomials = value && [value.numerator, value.denominator];
  const isSupported = (polynomial) =>
    getAtoms(polynomial).every(isVariableAtom) && getDegree(polynomial) <= MAX_POLYNOMIAL_DEGREE;
  return polynomials?.every(isSupported) ? polynomials : null;
}

/**
 * Returns the sorted values of variable at which the argument of a root, logarithm or absolute value in trees changes
 * sign. The other variables keep their values from point.
 */
export function findBreakpoints(trees, variable, point) {
  const branchArguments = getDistinctBranchArguments(trees).filter((argument) =>
    getVariableNames(argument).includes(variable),
  );
  const breakpoints = branchArguments
    .flatMap((argument) => getRationalPolynomials(argument) ?? [])
    .flatMap((polynomial) => findPolynomialBreakpoints(getNumericCoefficients(polynomial, variable, point)));
  branchArguments
    .filter((argument) => !getRationalPolynomials(argument))
    .slice(0, MAX_SCANNED_ARGUMENT_COUNT)
    .forEach((argument) => {
      const evaluate = compileExpression(argument);
      const evaluateReal = (position) => {
        const estimate = evaluate({ ...point, [variable]: position });
        return isReal(estimate) ? estimate.value.re : NaN;
      };
      breakpoints.push(...findSignChanges(evaluateReal, sortNumbers(SCAN_POSITIONS.concat(breakpoints))));
    });
  return sortNumbers(breakpoints.filter(Number.isFinite).map((breakpoint) => Number(breakpoint.toPrecision(9))));
}
