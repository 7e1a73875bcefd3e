import { createScalar, isUndefined } from '../arithmetic/numbers';
import { removeDuplicates } from '../arithmetic/polynomials';
import { compileExpression, evaluateNode } from '../evaluation/compileExpression';
import {
  createConjunction,
  getCartesianProduct,
  getVariables,
  hasVariable,
  isChain,
  isEquality,
  substituteVariable,
} from '../evaluation/nodes';
import { getTestValues } from './criticalPoints';
import { createSamplePoint, createSampleSpace, isInSampleSpace } from './sampleSpace';
import { eliminateSecondVariable, isLinear, solveLinearSystem } from './systems';

const MAX_SLICE_COUNT = 120;
const SUFFICIENT_SLICE_COUNT = 24;
const REQUIRED_SLICE_COUNT = 4;
const LATTICE_COORDINATES = Array.from({ length: 25 }, (_, index) => createScalar(index - 12));
const CORNER_OFFSETS = [-0.0437, 0.0437];
const SMALL_INTEGERS = Array.from({ length: 30 }, (_, index) => createScalar(index + 1));

/** Returns the disjunctive normal form of statement: an array of alternatives, each an array of comparisons. */
function getAlternatives(statement) {
  if (isChain(statement, 'or')) return statement.operands.flatMap(getAlternatives);
  if (!isChain(statement, 'and')) return [[statement]];
  return getCartesianProduct(statement.operands.map(getAlternatives)).map((parts) => parts.flat());
}

function searchLine(statement, others, space, variable, basePoint) {
  const { criticalValues, intervalValues } = getTestValues([statement, ...others], variable, basePoint);
  const values = [...criticalValues, ...(space.integerVariables.includes(variable) ? SMALL_INTEGERS : intervalValues)];
  if (space.isPositive) values.push(...getPositiveTestValues(criticalValues));
  if (space.isComplex) values.push(createSamplePoint(space, 0)[variable]);
  const test = compileExpression(statement);
  return values
    .map((value) => ({ ...basePoint, [variable]: value }))
    .filter((point) => isInSampleSpace(point, space) && test(point));
}

/** Returns a value between 0 and the smallest positive critical value. */
function getPositiveTestValues(criticalValues) {
  return [createScalar(0.4371 * Math.min(1, ...criticalValues.map(({ re }) => re).filter((x) => x > 0)))];
}

/** Searches lines parallel to each of axes, until enough of them have met the solution set. */
function searchSlices(statement, others, space, axes) {
  return axes.flatMap((variable) => {
    const searchFrom = (basePoint) => searchLine(statement, others, space, variable, basePoint);
    const slices = [];
    for (let index = 0; index < (slices.length === 0 ? MAX_SLICE_COUNT : SUFFICIENT_SLICE_COUNT); index += 1) {
      const points = searchFrom(createSamplePoint(space, index));
      if (points.length > 0) slices.push(points);
      if (slices.length === REQUIRED_SLICE_COUNT) break;
    }
    if (slices.length > 0) return slices.flat();
    // Generic slices miss an isolated solution, such as that of x^2 + y^2 = 0.
    return LATTICE_COORDINATES.flatMap((value) =>
      searchFrom({ ...Object.fromEntries(space.variables.map((name) => [name, value])), isComplex: space.isComplex }),
    );
  });
}

/** Searches on both sides of each corner of a region in the plane, which generic slices may pass at a distance. */
function searchCorners(statement, others, space) {
  const edges = [statement, ...others]
    .flatMap((node) => getAlternatives(node).flat())
    .filter((comparison) => !isEquality(comparison) && isLinear(comparison));
  const corners = edges
    .flatMap((edge, index) => edges.slice(0, index).map((other) => solveLinearSystem([edge, other], space)))
    .filter((points) => points.length === 1)
    .flat();
  return [space.variables, [...space.variables].reverse()].flatMap(([variable, fixedVariable]) =>
    removeDuplicates(corners.map((corner) => corner[fixedVariable])).flatMap(({ re }) =>
      CORNER_OFFSETS.flatMap((offset) =>
        searchLine(statement, others, space, variable, {
          isComplex: space.isComplex,
          [fixedVariable]: createScalar(re + offset),
        }),
      ),
    ),
  );
}

function findIsolatedVariable(equations) {
  const pairs = equations.flatMap(({ operands: [left, right] }) => [
    { target: left, expression: right },
    { target: right, expression: left },
  ]);
  return pairs.find(({ target, expression }) => target.type === 'symbol' && !hasVariable(expression, target.name));
}

function solveBySubstitution(statement, others, space, { target: { name }, expression }) {
  const [reduced, ...reducedOthers] = [statement, ...others].map((node) => substituteVariable(node, name, expression));
  const reducedSpace = { ...space, variables: space.variables.filter((variable) => variable !== name) };
  return findSolutions(reduced, reducedOthers, reducedSpace)
    .map((point) => ({ ...point, [name]: evaluateNode(expression, point) }))
    .filter((point) => !isUndefined(point[name]));
}

/** An equation such as x = x, which substitution leaves behind, constrains nothing. */
function isIdentity(equation, space) {
  const results = [0, 1, 2, 3, 4, 5].map((index) => evaluateNode(equation, createSamplePoint(space, index)));
  return results.includes(true) && !results.includes(false);
}

function findCandidates(comparisons, others, space) {
  const statement = createConjunction(comparisons);
  const equations = comparisons.filter((comparison) => isEquality(comparison) && !isIdentity(comparison, space));
  if (equations.some((equation) => getVariables(equation).length === 0)) return [];
  const hasOnlyEquations = [statement, ...others].every((node) => getAlternatives(node).flat().every(isEquality));
  if (equations.length > 0 && hasOnlyEquations && !space.isPositive && comparisons.every(isLinear)) {
    return solveLinearSystem(equations, space);
  }
  const axes = equations.length === 0 ? space.variables : getVariables(equations[0]);
  if (equations.length === 0 && axes.length === 2) {
    return [...searchSlices(statement, others, space, axes), ...searchCorners(statement, others, space)];
  }
  if (equations.length === 0) return searchSlices(statement, others, space, axes);
  if (equations.length === 1) return searchSlices(statement, [], space, axes);
  if (equations.every(isLinear)) return solveLinearSystem(equations, space);
  const isolated = findIsolatedVariable(equations);
  if (isolated) return solveBySubstitution(statement, others, space, isolated);
  if (space.variables.length > 2) throw new Error(`Cannot solve a nonlinear system in ${space.variables}`);
  const [first, second] = space.variables;
  const firstValues = eliminateSecondVariable(equations.slice(0, 2), space);
  if (!firstValues) return searchSlices(statement, others, space, axes);
  return firstValues.flatMap((value) =>
    searchLine(statement, others, space, second, { isComplex: space.isComplex, [first]: value }),
  );
}

/**
 * Returns points of space that satisfy a normalized statement: all of them if they are finitely many, and otherwise
 * representatives of each part into which the statements in others divide the solution set.
 */
export function findSolutions(statement, others, space) {
  const origin = { isComplex: space.isComplex };
  if (space.variables.length === 0) return evaluateNode(statement, origin) ? [origin] : [];
  if (space.variables.length === 1) return searchLine(statement, others, space, space.variables[0], origin);
  return getAlternatives(statement)
    .flatMap((comparisons) => findCandidates(comparisons, others, space))
    .filter((point) => isInSampleSpace(point, space) && evaluateNode(statement, point));
}

/** Returns the truth (true, false or undefined) of consequent at representative solutions of antecedent. */
export function testAtSolutions(antecedent, consequent, options) {
  const space = createSampleSpace([antecedent, consequent], options);
  return findSolutions(antecedent, [consequent], space).map(compileExpression(consequent));
}

export const isImplication = (antecedent, consequent, options) =>
  testAtSolutions(antecedent, consequent, options).every(Boolean);
export const haveSameSolutions = (a, b, options) => isImplication(a, b, options) && isImplication(b, a, options);

/** Whether consequent holds at every solution of antecedent at which it is defined, and there is such a solution. */
export function holdsWhereDefined(antecedent, consequent, options) {
  const results = testAtSolutions(antecedent, consequent, options);
  return results.includes(true) && !results.includes(false);
}
