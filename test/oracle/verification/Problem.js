import Scope from '../evaluation/Scope';
import {
  createComparison,
  createConjunction,
  createDisjunction,
  createVariable,
  getAllVariables,
  getVariables,
  hasImaginaryUnit,
  isExpression,
  isStatement,
  memoizeByObject,
  parseText,
  toNode,
} from '../evaluation/nodes';
import { haveSameSolutions, isImplication } from '../solving/findSolutions';
import { haveEqualValues } from './haveEqualValues';
import { normalizeStatement } from './normalizeStatement';

// A reference answer given as a JavaScript function is bound to this name.
const ANSWER_FUNCTION_NAME = 'P';
const VALUE_KINDS = ['expression', 'number', 'matrix'];

/** An item and its reference, prepared once for all the checks on them. */
class Problem {
  constructor(item, reference) {
    const { answer, definitions, solutions } = reference;
    const isFunction = typeof answer === 'function';
    const bindings = { ...reference.bindings, ...(isFunction && { [ANSWER_FUNCTION_NAME]: answer }) };
    this.item = item;
    this.scope = new Scope({ definitions, bindings });
    this.answer =
      answer === undefined
        ? null
        : toNode(isFunction ? `${ANSWER_FUNCTION_NAME}(${item.variables?.[0] ?? 'x'})` : answer);
    this.hasValueAnswer = VALUE_KINDS.includes(item.answerKind);
    this.unknowns = reference.unknowns ?? this.inferUnknowns(solutions);
    this.options = {
      unknowns: this.unknowns,
      isInterval: item.answerKind === 'interval',
      domainHints: item.domainHints,
      isComplex:
        reference.isComplex ||
        item.requiredForm === 'rectangular' ||
        Boolean(this.answer && hasImaginaryUnit(this.answer)),
    };
    this.normalize = memoizeByObject((node) => normalizeStatement(node, this.options));
    this.resolveAsStatement = memoizeByObject((node) =>
      this.scope.resolve(node, (name) => !this.unknowns.includes(name)),
    );
    this.domain = [reference.domain ?? []]
      .flat()
      .map((text) => this.normalize(this.scope.resolveFunctions(parseText(text))));
    this.givens = (reference.givens ?? []).map(parseText);
    this.solutions = solutions?.map((solution) => this.createSolutionStatement(solution));
    const isSingleSolution = solutions?.length === 1;
    this.valueScope = isSingleSolution
      ? new Scope({ definitions, bindings: { ...bindings, ...solutions[0] } })
      : this.scope;
  }

  inferUnknowns(solutions) {
    if (solutions?.length > 0) return Object.keys(solutions[0]);
    const variables =
      this.answer && isStatement(this.answer) ? getVariables(this.scope.resolveFunctions(this.answer)) : [];
    const unboundVariables = variables.filter((name) => !this.scope.namedValues.has(name) || 'xyz'.includes(name));
    return unboundVariables.length > 0 ? unboundVariables.sort() : ['x', 'y', 'z'];
  }

  createSolutionStatement(solution) {
    const comparisons = Object.entries(solution).map(([name, value]) =>
      createComparison(this.scope.resolveFunctions(parseText(name)), '=', this.scope.resolveAll(toNode(value))),
    );
    return this.normalize(createConjunction(comparisons));
  }

  /** The reference answer as a normalized statement about the unknowns, or null if it is the value asked for. */
  getAnswerStatement() {
    if (!this.answer) return this.solutions ? createDisjunction(this.solutions) : null;
    const resolved = this.resolveAsStatement(this.answer);
    if (!isExpression(resolved)) return this.normalize(resolved);
    if (this.item.answerKind === 'equation') return createComparison(createVariable('y'), '=', resolved);
    return this.item.answerKind === 'solutionSet' ? this.normalize(resolved) : null;
  }

  getAnswerValue() {
    if (!this.answer && this.solutions?.length === 1) return this.valueScope.resolveAll(parseText(this.unknowns[0]));
    return this.answer && isExpression(this.answer) ? this.valueScope.resolveAll(this.answer) : null;
  }

  /** Returns the statements of reference.domain that speak only of the variables of nodes. */
  getDomain(nodes) {
    if (this.domain.length === 0) return null;
    const variables = getAllVariables(nodes);
    return createConjunction(
      this.domain.filter((node) => getVariables(node).every((name) => variables.includes(name))),
    );
  }

  restrictToDomain(statement, other) {
    const domain = this.getDomain([statement, other]);
    return domain ? createConjunction([statement, domain]) : statement;
  }

  isImplication(antecedent, consequent) {
    return isImplication(this.restrictToDomain(antecedent, consequent), consequent, this.options);
  }

  haveSameSolutions(a, b) {
    return haveSameSolutions(this.restrictToDomain(a, b), this.restrictToDomain(b, a), this.options);
  }

  haveEqualValues(a, b) {
    return haveEqualValues(a, b, { ...this.options, domain: this.getDomain([a, b]) });
  }

  /** Throws if a resolved tree has a free name that the problem does not mention, since its check means nothing. */
  assertNamesBound(node, otherNodes = []) {
    const problemNodes = [this.answer ?? [], this.givens].flat().map((source) => this.scope.resolveAll(source));
    const knownNames = [
      'x',
      ...this.unknowns,
      ...(this.item.variables ?? []),
      ...getAllVariables([...problemNodes, ...(this.solutions ?? []), ...otherNodes]),
    ];
    const unboundNames = getVariables(node).filter((name) => !knownNames.includes(name));
    if (unboundNames.length > 0) {
      throw new Error(
        `Unbound ${unboundNames.join(', ')}: add to reference.bindings, definitions, solutions or givens`,
      );
    }
  }
}

const getProblems = memoizeByObject(() => new WeakMap());

export function getProblem(item, reference) {
  const problems = getProblems(reference);
  if (!problems.has(item)) problems.set(item, new Problem(item, reference));
  return problems.get(item);
}
