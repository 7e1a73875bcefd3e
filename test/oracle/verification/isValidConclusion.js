import { printMath } from '../../../src/algebra/notation';
import { createSet, getVariables, isCollection, isEquality, isName, isStatement } from '../evaluation/nodes';
import { isValidFact } from './isValidFact';
import { matchesAnswerNode } from './matchesReference';

/** In "name = a = b ≈ c" the last exact value is the answer, and the chain must hold wherever it can be evaluated. */
function isValidValueConclusion(node, problem) {
  const statement = node.type === 'list' ? node.members[0] : node;
  if (!isEquality(statement)) return matchesAnswerNode(statement, problem);
  const { operands, operators } = statement;
  if (!matchesAnswerNode(operands[operators.lastIndexOf('=') + 1], problem)) return false;
  const isLabel = getVariables(problem.valueScope.resolveAll(operands[0])).length > 0;
  const chain = isLabel ? { ...statement, operands: operands.slice(1), operators: operators.slice(1) } : statement;
  return chain.operators.length === 0 || isValidFact(chain, problem);
}

/** Rewrites "S = {1, 2}" or "x_1 = 1, x_2 = 2" as the bare set. */
function removeLabels(node, { unknowns }) {
  const isLabelled = (member) =>
    isEquality(member) &&
    (isName(member.operands[0]) || member.operands[0].type === 'constant') &&
    (isCollection(member.operands.at(-1)) || !unknowns.includes(printMath(member.operands[0])));
  const members = node.type === 'list' ? node.members : [node];
  if (!isStatement(node) || !members.every(isLabelled)) return node;
  const values = members.map(({ operands }) => operands.at(-1));
  return values.length === 1 ? values[0] : createSet(values);
}

export function isValidConclusion(node, problem) {
  if (problem.hasValueAnswer) return isValidValueConclusion(node, problem);
  const isSet = ['solutionSet', 'interval'].includes(problem.item.answerKind);
  return matchesAnswerNode(isSet ? removeLabels(node, problem) : node, problem);
}
