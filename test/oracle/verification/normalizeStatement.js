import { someNode } from '../../../src/algebra/notation';
import { createScalar } from '../arithmetic/numbers';
import {
  createComparison,
  createConjunction,
  createDifference,
  createDisjunction,
  createSet,
  createTuple,
  createValue,
  createVariable,
  expandSigns,
  getVariables,
  isChain,
  isCollection,
  isConstant,
  isConstruct,
  isEquality,
  isStatement,
} from '../evaluation/nodes';
import { haveSameSolutions } from '../solving/findSolutions';

// A normalized statement is a tree of conjunctions and disjunctions over comparisons of two expressions.

export const ALWAYS_TRUE = createConjunction([]);
const ALWAYS_FALSE = createDisjunction([]);
const COORDINATE_NAMES = ['x', 'y', 'z', 'w'];

const hasInfinity = (node) =>
  someNode(node, (child) => isConstant(child, 'inf') || Math.abs(child.value?.re) === Infinity);
const isPoint = (node) => node.type === 'tuple' && node.open === '(' && node.close === ')' && !hasInfinity(node);

/** Two numbers are approximately equal when they differ by at most half a unit in the last written digit. */
function createApproximation(left, right) {
  const getHalfUnit = (node) => {
    if (node.type === 'sum' && node.terms.length === 1) return getHalfUnit(node.terms[0].node);
    if (node.type === 'postfix') return getHalfUnit(node.operand) / (node.operator === '%' ? 100 : 1);
    return node.type === 'number' ? 0.5 / 10 ** (node.value.split('.')[1]?.length ?? 0) : NaN;
  };
  const tolerance = getHalfUnit(right) || getHalfUnit(left) || 0.01;
  return createComparison(
    { type: 'abs', body: createDifference(left, right) },
    '<=',
    createValue(createScalar(tolerance)),
  );
}

function createIntervalMembership(subject, { open, close, members }) {
  if (members.length !== 2) return ALWAYS_FALSE;
  const compareBound = (bound, isClosed, operator) => {
    if (isClosed && hasInfinity(bound)) return ALWAYS_FALSE;
    return createComparison(subject, isClosed ? `${operator}=` : operator, bound);
  };
  return createConjunction([compareBound(members[0], open === '[', '>'), compareBound(members[1], close === ']', '<')]);
}

function createMembership(subject, collection) {
  if (isConstant(collection, 'R')) return ALWAYS_TRUE;
  if (collection.type === 'tuple') return createIntervalMembership(subject, collection);
  if (isChain(collection, 'union')) {
    const [first, ...rest] = collection.operands.map((operand) => createMembership(subject, operand));
    return rest.reduce(
      (left, right, index) =>
        (collection.operators[index] === 'U' ? createDisjunction : createConjunction)([left, right]),
      first,
    );
  }
  if (collection.type === 'sum' && collection.terms.length === 2 && collection.terms[1].node.type === 'set') {
    const [{ node: whole }, { node: excluded }] = collection.terms;
    return createConjunction([
      createMembership(subject, whole),
      ...excluded.members.map((member) => normalizePair(subject, '≠', member)),
    ]);
  }
  if (!collection.members) throw new Error(`Expected a set or interval, received a ${collection.type}; bind its name`);
  return createDisjunction(collection.members.map((member) => normalizePair(subject, '=', member)));
}

function compareTuples(left, operator, right) {
  if (left.members.length !== right.members.length) return operator === '=' ? ALWAYS_FALSE : ALWAYS_TRUE;
  const comparisons = left.members.map((member, index) => normalizePair(member, operator, right.members[index]));
  return operator === '=' ? createConjunction(comparisons) : createDisjunction(comparisons);
}

function compareCollections(left, operator, right) {
  if (!isCollection(left) || !isCollection(right)) {
    // "x = {1, 2}" and "S = (0, inf)" compare a free name, which the caller reports as unbound, with a collection.
    const name = isCollection(left) ? right : left;
    return createConjunction([createComparison(name, '=', name), operator === '=' ? ALWAYS_FALSE : ALWAYS_TRUE]);
  }
  const [first, second] = [left, right].map((node) =>
    normalizeStatement(node, { unknowns: ['#x', '#y', '#z'], isInterval: true }),
  );
  return haveSameSolutions(first, second, {}) === (operator === '=') ? ALWAYS_TRUE : ALWAYS_FALSE;
}

function normalizePair(left, operator, right) {
  if (operator === '∈') return createMembership(left, right);
  const [lefts, rights] = [expandSigns(left), expandSigns(right)];
  if (!isCollection(left) && !isCollection(right) && operator === '=' && lefts.length === 2 && rights.length === 2) {
    const matchBranches = (branches) =>
      createConjunction(lefts.map((branch, index) => createComparison(branch, '=', branches[index])));
    return createDisjunction([matchBranches(rights), matchBranches([rights[1], rights[0]])]);
  }
  const isSetComparison = (isCollection(left) || isCollection(right)) && !(isPoint(left) && isPoint(right));
  if (isSetComparison) return compareCollections(left, operator, right);
  if (isPoint(left) && lefts.length > 1 && rights.length > 1) return compareTuples(left, operator, right);
  if (lefts.length > 1 || rights.length > 1) {
    const branches = lefts.flatMap((leftBranch) =>
      rights.map((rightBranch) => normalizePair(leftBranch, operator, rightBranch)),
    );
    return operator === '≠' ? createConjunction(branches) : createDisjunction(branches);
  }
  if (isPoint(left)) return compareTuples(left, operator, right);
  return operator === '≈' ? createApproximation(left, right) : createComparison(left, operator, right);
}

/** In "x = 2, 3" or "x = 2 or 3" a bare value continues the comparison before it. */
function completeMembers(members) {
  return members.map((member, index) => {
    const previous = members.slice(0, index).findLast((candidate) => isChain(candidate, 'relation'));
    if (isStatement(member) || !previous || (isCollection(member) && !isPoint(member))) return member;
    return createComparison(previous.operands[0], previous.operators[0], member);
  });
}

/** A list is a conjunction, except that "x = 2, x = 3" lists alternative values of one variable. */
function normalizeList(members, options) {
  const statements = completeMembers(members);
  const getSubject = (node) =>
    isEquality(node) &&
    getVariables(node.operands.at(-1)).length === 0 &&
    ['symbol', 'tuple'].includes(node.operands[0].type)
      ? getVariables(node.operands[0]).join()
      : '';
  const isEnumeration = statements.every((node) => getSubject(node) && getSubject(node) === getSubject(statements[0]));
  return (isEnumeration ? createDisjunction : createConjunction)(
    statements.map((node) => normalizeStatement(node, options)),
  );
}

function getUnknownVariables(count, { unknowns }) {
  return (unknowns.length >= count ? unknowns : COORDINATE_NAMES).slice(0, count).map(createVariable);
}

function normalizeAugmentedMatrix({ args: [{ rows }] }, options) {
  const variables = getUnknownVariables(rows[0].length - 1, options);
  const createTerm = (coefficient, index) => ({
    sign: '+',
    node: { type: 'product', factors: [coefficient, variables[index]].map((node) => ({ operator: '', node })) },
  });
  return createConjunction(
    rows.map((row) => createComparison({ type: 'sum', terms: row.slice(0, -1).map(createTerm) }, '=', row.at(-1))),
  );
}

/** A bare value, point, set or interval states that the unknowns belong to it. */
function normalizeBareValue(node, options) {
  const isSingleValue = isPoint(node)
    ? !options.isInterval
    : !isCollection(node) && node.terms?.at(-1).node.type !== 'set';
  const collection = isSingleValue ? createSet([node]) : node;
  const firstMember = collection.type === 'tuple' ? null : collection.members?.[0];
  const subject =
    firstMember?.type === 'tuple'
      ? createTuple(getUnknownVariables(firstMember.members.length, options))
      : createVariable(options.unknowns[0]);
  return createMembership(subject, collection);
}

/** Normalizes a resolved tree. options.isInterval reads a bare (a, b) as an interval instead of a point. */
export function normalizeStatement(node, options) {
  if (isConstruct(node, 'augmented')) return normalizeAugmentedMatrix(node, options);
  if (!isStatement(node)) return normalizeBareValue(node, options);
  if (node.type === 'list') return normalizeList(node.members, options);
  if (node.kind === 'arrow') throw new Error(`Cannot use ${node.operators[0]} in a chain step; make the step a fact`);
  if (node.kind === 'relation') {
    const { operands, operators } = node;
    const comparisons = operators.map((operator, index) =>
      normalizePair(operands[index], operator, operands[index + 1]),
    );
    return comparisons.length === 1 ? comparisons[0] : createConjunction(comparisons);
  }
  const parts = completeMembers(node.operands ?? node.args).map((operand) => normalizeStatement(operand, options));
  return node.kind === 'or' ? createDisjunction(parts) : createConjunction(parts);
}
