import {
  createConjunction,
  createDisjunction,
  getAllVariables,
  getVariables,
  isChain,
  isEquality,
} from '../evaluation/nodes';
import { holdsWhereDefined, testAtSolutions } from '../solving/findSolutions';
import { ALWAYS_TRUE } from './normalizeStatement';

/** Returns what a fact may follow from: the solutions or else the reference's statement, and each given. */
function getAssumptions(problem) {
  const { solutions, givens, scope } = problem;
  const answerStatement = problem.getAnswerStatement();
  const known = solutions?.length > 0 ? createDisjunction(solutions) : answerStatement;
  return [known ?? [], givens.map((given) => problem.normalize(scope.resolveAll(given)))].flat();
}

/** Everything follows from a contradiction, so an equation must follow from one of its parts or restate it. */
function followsFromContradiction(assumption, statement, isPremise, problem) {
  if (!isEquality(statement))
    return !isChain(statement, 'and') || (isPremise && problem.isImplication(statement, assumption));
  if (isPremise && problem.isImplication(statement, assumption)) return true;
  return (
    isChain(assumption, 'and') && assumption.operands.some((part) => followsFrom(part, statement, isPremise, problem))
  );
}

function followsFrom(assumption, statement, isPremise, problem) {
  const assumedNames = getVariables(assumption);
  const names = getVariables(statement);
  if (!names.some((name) => assumedNames.includes(name))) return false;
  const results = testAtSolutions(problem.restrictToDomain(assumption, statement), statement, problem.options);
  // A name that the assumption leaves free ranges over all values, including those where a side is undefined.
  if (!names.every((name) => assumedNames.includes(name))) return results.includes(true) && !results.includes(false);
  return results.length > 0
    ? results.every(Boolean)
    : followsFromContradiction(assumption, statement, isPremise, problem);
}

function holdsInProblem(statement, isPremise, problem) {
  if (getAssumptions(problem).some((assumption) => followsFrom(assumption, statement, isPremise, problem))) return true;
  if (holdsWhereDefined(problem.restrictToDomain(ALWAYS_TRUE, statement), statement, problem.options)) return true;
  return isChain(statement, 'and') && statement.operands.every((part) => holdsInProblem(part, isPremise, problem));
}

/** Whether consequent holds at the solutions of antecedent that also satisfy an assumption, as in x = 2 => y = 5. */
function followsInProblem(antecedent, consequent, problem) {
  return [ALWAYS_TRUE, ...getAssumptions(problem)].some((assumption) => {
    const results = testAtSolutions(createConjunction([antecedent, assumption]), consequent, problem.options);
    return results.length > 0 && results.every(Boolean);
  });
}

/** Compares two statements with their scalar names free, and then with the names that only one of them has bound. */
export function areRelated(first, second, isEquivalence, problem) {
  const compare = (nodes) => {
    const [a, b] = nodes.map((node) => problem.normalize(node));
    return isEquivalence ? problem.haveSameSolutions(a, b) : problem.isImplication(a, b);
  };
  const { scope } = problem;
  const freeNodes = [first, second].map((node) => scope.resolveFunctions(node));
  const [firstNames, secondNames] = freeNodes.map((node) => getVariables(problem.normalize(node)));
  const isShared = (name) => firstNames.includes(name) && secondNames.includes(name);
  const isBound = (name) => scope.namedValues.has(name) && !isShared(name);
  if (![...firstNames, ...secondNames].some(isBound)) return compare(freeNodes);
  const boundNodes = [first, second].map((node) => scope.resolve(node, isBound));
  const keepsVariables = boundNodes.every((node) => getVariables(problem.normalize(node)).length > 0);
  return (keepsVariables && compare(boundNodes)) || compare(freeNodes);
}

function isValidArrow(first, operator, second, problem) {
  if (operator !== '=>' && operator !== '<=>')
    throw new Error(`Cannot verify ${operator}; handle it in reference.verifyStep`);
  const [antecedent, consequent] = [first, second].map((node) =>
    problem.normalize(problem.scope.resolveFunctions(node)),
  );
  if (areRelated(first, second, operator === '<=>', problem)) return true;
  const hasNewName = getAllVariables([antecedent, consequent]).length > getVariables(antecedent).length;
  return (
    operator === '=>' &&
    hasNewName &&
    followsInProblem(antecedent, problem.normalize(problem.resolveAsStatement(second)), problem)
  );
}

/** Whether a statement holds given the problem. */
export function isValidFact(node, problem, { isPremise = false } = {}) {
  if (isChain(node, 'arrow')) {
    return node.operators.every((operator, index) =>
      isValidArrow(node.operands[index], operator, node.operands[index + 1], problem),
    );
  }
  const resolved = problem.scope.resolveAll(node);
  if (holdsInProblem(problem.normalize(resolved), isPremise, problem)) return true;
  problem.assertNamesBound(resolved);
  return false;
}
