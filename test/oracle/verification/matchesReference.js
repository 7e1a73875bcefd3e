import { isUndefined } from '../arithmetic/numbers';
import { evaluateNode } from '../evaluation/compileExpression';
import {
  createComparison,
  createConjunction,
  createDisjunction,
  createValue,
  createVariable,
  getVariables,
  hasImaginaryUnit,
  isChain,
  isConstruct,
  isExpression,
  isStatement,
  toNode,
} from '../evaluation/nodes';
import { findSolutions, haveSameSolutions } from '../solving/findSolutions';
import { createSampleSpace } from '../solving/sampleSpace';
import { getProblem } from './Problem';

/** Rewrites a statement with finitely many solutions as one about names alone. */
function projectSolutions(statement, names, problem) {
  if (getVariables(statement).every((name) => names.includes(name))) return statement;
  const restricted = problem.restrictToDomain(statement, statement);
  const points = findSolutions(restricted, [], createSampleSpace([restricted], problem.options));
  const describePoint = (point) =>
    createConjunction(names.map((name) => createComparison(createVariable(name), '=', createValue(point[name]))));
  return createDisjunction(points.map(describePoint));
}

function getExpectedStatement(problem) {
  const prefersSolutions = problem.solutions && (!problem.answer || isStatement(problem.answer));
  const isFinite = problem.item.answerKind === 'solutionSet' || problem.item.answerKind === 'number';
  const statement = prefersSolutions && isFinite ? createDisjunction(problem.solutions) : problem.getAnswerStatement();
  if (!statement)
    throw new Error(`reference.answer must be a statement or set for answerKind ${problem.item.answerKind}`);
  return statement;
}

/** A value matches an equation when it is the only solution for the first unknown. */
function matchesValue(node, problem) {
  const expectedValue = problem.getAnswerValue();
  if (expectedValue) return problem.haveEqualValues(problem.valueScope.resolveAll(node), expectedValue);
  const [name] = problem.unknowns;
  const actual = problem.normalize(createComparison(createVariable(name), '=', problem.resolveAsStatement(node)));
  const expected = getExpectedStatement(problem);
  return problem.haveSameSolutions(
    actual,
    problem.item.answerKind === 'number' ? projectSolutions(expected, [name], problem) : expected,
  );
}

/** A listed solution such as ln(-4) would otherwise just add nothing to the set. */
function hasUndefinedValue(statement, { isComplex }) {
  if (!isChain(statement, 'relation')) return statement.operands.some((part) => hasUndefinedValue(part, { isComplex }));
  const point = { isComplex: isComplex || hasImaginaryUnit(statement) };
  return statement.operands.some((side) => getVariables(side).length === 0 && isUndefined(evaluateNode(side, point)));
}

function matchesStatement(node, problem) {
  const expected = getExpectedStatement(problem);
  const actual = problem.normalize(problem.resolveAsStatement(node));
  const { answerKind } = problem.item;
  if (hasUndefinedValue(actual, problem.options)) return false;
  if (answerKind === 'choice' && node.type === 'tuple' && isStatement(problem.answer))
    return problem.isImplication(actual, expected);
  if (hasImaginaryUnit(actual) && !problem.options.isComplex && !hasImaginaryUnit(expected)) return false;
  if (answerKind !== 'solutionSet' && answerKind !== 'interval') return problem.haveSameSolutions(actual, expected);
  const names = problem.unknowns.filter((name) => getVariables(expected).includes(name));
  // reference.domain selects among the reference's solutions; the answer must list exactly those.
  const projected = answerKind === 'interval' ? expected : projectSolutions(expected, names, problem);
  return haveSameSolutions(actual, problem.restrictToDomain(projected, projected), problem.options);
}

export function matchesAnswerNode(node, problem) {
  // The bar of an augmented matrix is not part of its value.
  if (problem.item.answerKind === 'matrix' && isConstruct(node, 'augmented') && node.args.length === 1) {
    return matchesAnswerNode(node.args[0], problem);
  }
  const isValueChoice = problem.item.answerKind === 'choice' && isExpression(node);
  if (problem.hasValueAnswer || isValueChoice) return isExpression(node) && matchesValue(node, problem);
  return matchesStatement(node, problem);
}

/** Whether answer, a MathString of item.answerKind, means the same as reference. */
export function matchesReference(answer, item, reference) {
  return matchesAnswerNode(toNode(answer), getProblem(item, reference));
}
