import { mapEntries, reduceRows } from './arithmetic/matrices';
import { areEqual, createScalar, snapToFraction, toReal } from './arithmetic/numbers';
import { isMatrix } from './arithmetic/values';
import { compileExpression, evaluateNode } from './evaluation/compileExpression';
import {
  createComparison,
  createConjunction,
  createValue,
  getAllVariables,
  hasImaginaryUnit,
  parseText,
  toNode,
} from './evaluation/nodes';
import Scope from './evaluation/Scope';
import { findSolutions } from './solving/findSolutions';
import { createSampleSpace } from './solving/sampleSpace';
import { normalizeStatement } from './verification/normalizeStatement';

const SLOPE_STEP = 1e-6;
const MAX_CORRECTION = 1e-9;
const SCOPE_KEYS = ['definitions', 'bindings', 'isComplex'];

/** scope is an array of definitions, an object of bindings, or { definitions, bindings, isComplex }. */
function createScope(scope = {}) {
  if (Array.isArray(scope)) return new Scope({ definitions: scope });
  return new Scope(SCOPE_KEYS.some((key) => key in scope) ? scope : { bindings: scope });
}

function exportScalar(value) {
  if (Math.abs(value.re) === Infinity) return value.re;
  const { re, im } = snapToFraction(value);
  return im === 0 ? re : { re, im };
}

const exportValue = (value) => (isMatrix(value) ? mapEntries(value, exportScalar) : exportScalar(value));

/** Returns a number (NaN if undefined), { re, im }, the rows of a matrix, or an array for a point, set or list. */
export function evaluateMath(mathString, scope) {
  const tree = createScope(scope).resolveAll(toNode(mathString));
  const point = { isComplex: scope?.isComplex || hasImaginaryUnit(tree) };
  const evaluate = (node) => {
    if (node.members) return node.members.map(evaluate);
    if (node.type === 'chain') return Boolean(evaluateNode(normalizeStatement(node, { unknowns: ['x'] }), point));
    return exportValue(evaluateNode(node, point));
  };
  return evaluate(tree);
}

/** Returns (number) => number, NaN where mathString is undefined. */
export function createFunction(mathString, variable = 'x', scope = {}) {
  const evaluate = compileExpression(createScope(scope).resolve(toNode(mathString), (name) => name !== variable));
  return (input) => {
    return toReal(evaluate({ [variable]: createScalar(input) }));
  };
}

function solveStatements(nodes, unknowns, { isComplex }) {
  const statement = createConjunction(nodes.map((node) => normalizeStatement(node, { unknowns })));
  const space = createSampleSpace([statement], { isComplex });
  const unboundNames = space.variables.filter((name) => !unknowns.includes(name));
  if (unboundNames.length > 0) throw new Error(`Unbound ${unboundNames.join(', ')} while solving for ${unknowns}`);
  const points = findSolutions(statement, [], { ...space, variables: unknowns });
  const isSamePoint = (a, b) => unknowns.every((name) => areEqual(a[name], b[name]));
  const comparePoints = (a, b) =>
    unknowns.map((name) => a[name].re - b[name].re || a[name].im - b[name].im).find(Boolean) ?? 0;
  return points
    .filter((point, index) => points.findIndex((other) => isSamePoint(point, other)) === index)
    .sort(comparePoints)
    .map((point) => Object.fromEntries(unknowns.map((name) => [name, exportScalar(point[name])])));
}

/** Returns the solutions [{ x, y }, ...] of a system that has finitely many, in ascending order. */
export function solveSystem(equations, unknowns, { isComplex, scope } = {}) {
  const resolver = createScope(scope);
  const nodes = [equations]
    .flat()
    .map((text) => resolver.resolve(parseText(text), (name) => !unknowns?.includes(name)));
  return solveStatements(nodes, unknowns ?? getAllVariables(nodes).sort(), { isComplex });
}

/** Returns the solutions, numbers or { re, im }, of a statement that has finitely many, in ascending order. */
export function solveEquation(statement, { variable = 'x', ...options } = {}) {
  return solveSystem(statement, [variable], options).map((solution) => solution[variable]);
}

/** Returns a statement that is true exactly where expression is defined. Pass its definitions in the reference. */
export const getDomainStatement = (expression) => `0 * (${expression}) = 0`;

/** Applies one Newton step, since a root found from expanded coefficients loses digits to cancellation. */
function refineInput(calculate, input, output) {
  const slope = (calculate(input + SLOPE_STEP) - calculate(input - SLOPE_STEP)) / (2 * SLOPE_STEP);
  const correction = (calculate(input) - output) / slope;
  return Math.abs(correction) < MAX_CORRECTION ? input - correction : input;
}

/** Returns the inverse of a function of x as (number) => number, NaN outside its range. domain is a statement or interval. */
export function createInverse(mathString, { domain, scope } = {}) {
  const resolver = createScope(scope);
  const expression = resolver.resolve(parseText(mathString), (name) => name !== 'x');
  const restrictions = domain
    ? [normalizeStatement(resolver.resolveFunctions(parseText(domain)), { unknowns: ['x'], isInterval: true })]
    : [];
  const calculate = createFunction(mathString, 'x', scope);
  const inputs = new Map();
  return (output) => {
    if (!inputs.has(output)) {
      const statement = createConjunction([
        createComparison(expression, '=', createValue(createScalar(output))),
        ...restrictions,
      ]);
      const points = findSolutions(statement, [], createSampleSpace([statement], {}));
      if (points.length > 1)
        throw new Error(`"${mathString}" takes the value ${output} more than once; restrict its domain`);
      inputs.set(output, points.length === 0 ? NaN : refineInput(calculate, points[0].x.re, output));
    }
    return inputs.get(output);
  };
}

/** Returns the rows of the reduced row-echelon form of matrix, a MathString or an array of rows. */
export function getReducedMatrix(matrix) {
  return exportValue(reduceRows(evaluateNode(createScope().resolveAll(toNode(matrix)))).rows);
}
