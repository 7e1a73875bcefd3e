import { haveSameRowSpace } from '../arithmetic/matrices';
import { createScalar } from '../arithmetic/numbers';
import { isMatrix } from '../arithmetic/values';
import { evaluateNode } from '../evaluation/compileExpression';
import {
  createComparison,
  createValue,
  getVariables,
  hasMatrix,
  isConstruct,
  isEllipsis,
  isExpression,
  isStatement,
  parseText,
  substituteVariable,
} from '../evaluation/nodes';
import { isValidConclusion } from './isValidConclusion';
import { areRelated, isValidFact } from './isValidFact';
import { matchesAnswerNode } from './matchesReference';
import { getProblem } from './Problem';
import { areValidRowOperations, isRowOperation } from './rowOperations';

const STATEMENT_RELATIONS = ['sameSolutions', 'implication'];

const isMatrixStep = (node) => node.type === 'matrix' || isConstruct(node, 'augmented');

/** Returns the tree of the latest step before index that has one of relations, or is a premise accepted by isAnchor. */
function findAnchor(steps, index, relations, isAnchor) {
  const step = steps
    .slice(0, index)
    .findLast(
      ({ relation, math }) => relations.includes(relation) || (relation === 'premise' && isAnchor(parseText(math))),
    );
  return step && parseText(step.math);
}

function hasEqualValue(node, anchor, problem) {
  if (!isExpression(node)) throw new Error('An equalValue step must be an expression; use fact or sameSolutions');
  const expected = anchor ? problem.valueScope.resolveAll(anchor) : problem.getAnswerValue();
  if (!expected) throw new Error('An equalValue step needs an earlier expression or a reference.answer that is one');
  const actual = problem.valueScope.resolveAll(node);
  if (problem.haveEqualValues(actual, expected)) return true;
  problem.assertNamesBound(actual, [expected]);
  return false;
}

function areRowEquivalent(nodes, problem) {
  const [a, b] = nodes.map((node) => evaluateNode(problem.scope.resolveAll(node)));
  return isMatrix(a) && isMatrix(b) && haveSameRowSpace(a, b);
}

function followsAnchor(node, previous, isEquivalence, problem) {
  const anchor = previous ?? problem.answer;
  if (!anchor) throw new Error('A statement step needs an earlier premise or a reference.answer');
  if (isMatrixStep(node) && !isStatement(anchor) && hasMatrix(problem.scope.resolveAll(anchor))) {
    return areRowEquivalent([anchor, node], problem);
  }
  if (isExpression(anchor) && problem.item.answerKind === 'equation') {
    return areRelated(createComparison(parseText('y'), '=', anchor), node, isEquivalence, problem);
  }
  if (isExpression(anchor) && problem.hasValueAnswer) {
    throw new Error('A statement step has no statement to follow; make the first one a premise');
  }
  return areRelated(anchor, node, isEquivalence, problem);
}

/** A list of terms must agree with the sequence a_n, or with a reference answer in n. */
function isValidTermList({ members }, problem) {
  const rule = problem.scope.hasSequence('a')
    ? problem.scope.resolveFunctions(parseText('a_n'))
    : problem.getAnswerValue();
  if (!rule || !getVariables(rule).includes('n'))
    throw new Error('A list of terms needs a_n in reference.definitions or bindings');
  const ellipsisIndex = members.findIndex(isEllipsis);
  return members
    .slice(0, ellipsisIndex === -1 ? undefined : ellipsisIndex)
    .every((member, index) =>
      problem.haveEqualValues(
        problem.scope.resolveAll(member),
        substituteVariable(rule, 'n', createValue(createScalar(index + 1))),
      ),
    );
}

function isValidMatrixPremise(node, isReducedNext, problem) {
  const expected = problem.getAnswerValue();
  if (!expected || !hasMatrix(expected) || problem.item.answerKind !== 'matrix') {
    return node.type === 'matrix'
      ? hasEqualValue(node, null, problem)
      : isValidFact(node, problem, { isPremise: true });
  }
  if (node.type === 'matrix' && !isReducedNext) return hasEqualValue(node, null, problem);
  if (node.type === 'matrix' || node.args.length === 1) return areRowEquivalent([node, problem.answer], problem);
  const [left, right] = node.args;
  const product = {
    type: 'product',
    factors: [left, problem.answer].map((factor) => ({ operator: '', node: factor })),
  };
  return isValidFact(createComparison(product, '=', right), problem);
}

/** Checks the row operations that stand between two matrix steps, as a group. */
function isValidRowOperation(nodes, index, problem) {
  const start = nodes.findLastIndex((node, nodeIndex) => nodeIndex < index && isMatrixStep(node));
  const end = nodes.findIndex((node, nodeIndex) => nodeIndex > index && isMatrixStep(node));
  if (start === -1 || end === -1) throw new Error('A row operation needs a matrix step before and after it');
  const [before, after] = [nodes[start], nodes[end]].map((node) => problem.scope.resolveAll(node));
  return areValidRowOperations(before, nodes.slice(start, end).filter(isRowOperation), after, problem.scope);
}

function isValidAssertion(node, steps, index, problem) {
  const isPremise = steps[index].relation === 'premise';
  if (isStatement(node) && !isRowOperation(node)) return isValidFact(node, problem, { isPremise });
  if (isRowOperation(node))
    return isValidRowOperation(
      steps.map(({ math }) => parseText(math)),
      index,
      problem,
    );
  if (isMatrixStep(node)) {
    const nextStep = steps.slice(index + 1).find(({ relation }) => relation !== 'fact');
    return isValidMatrixPremise(node, STATEMENT_RELATIONS.includes(nextStep?.relation), problem);
  }
  if (node.type === 'list' && problem.hasValueAnswer) return isValidTermList(node, problem);
  if (!isExpression(node)) return matchesAnswerNode(node, problem);
  return hasEqualValue(node, null, problem);
}

function applyDefaultCheck(steps, index, problem) {
  const { math, relation } = steps[index];
  const node = parseText(math);
  if (relation === 'conclusion') return isValidConclusion(node, problem);
  if (relation === 'premise' || relation === 'fact') return isValidAssertion(node, steps, index, problem);
  if (relation === 'equalValue')
    return hasEqualValue(node, findAnchor(steps, index, [relation], isExpression), problem);
  if (!STATEMENT_RELATIONS.includes(relation)) throw new Error('Unknown relation');
  const anchor = findAnchor(
    steps,
    index,
    STATEMENT_RELATIONS,
    (premise) => !isExpression(premise) || isMatrixStep(premise),
  );
  return followsAnchor(node, anchor, relation === 'sameSolutions', problem);
}

/** Whether steps[index] has its stated relation to the steps before it. Throws if the step cannot be evaluated. */
export function isValidStep(steps, index, item, reference) {
  const { math, relation } = steps[index];
  try {
    return (
      reference.verifyStep?.(steps[index], index, steps) ?? applyDefaultCheck(steps, index, getProblem(item, reference))
    );
  } catch (error) {
    throw new Error(`Step ${index} (${relation}) "${math}": ${error.message}`, { cause: error });
  }
}
