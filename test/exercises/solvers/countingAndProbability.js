import { memoize } from '../../../src/typesetting/memoize';
import { evaluateMath } from '../../oracle';
import { countMatches, listArrangements, listIntegers, listItems, listSequences, listSubsets } from './enumeration';
import { readPrompt } from './readPrompt';

const CACHE_SIZE = 2000;

const isFirstKind = (kind) => kind === 0;
const isMultipleOf = (divisor) => (integer) => integer % divisor === 0;
const hasFirstKind = (group) => group.some(isFirstKind);

/** Binds n_1, n_2, ... to the number of options at each position, given the earlier entries of one sequence. */
function createSequenceReference(sequences) {
  const [sample] = sequences;
  const optionCounts = sample.map((_, position) => {
    const matches = sequences.filter((sequence) =>
      sample.slice(0, position).every((entry, index) => entry === sequence[index]),
    );
    return [`n_${position + 1}`, new Set(matches.map((sequence) => sequence[position])).size];
  });
  return { answer: sequences.length, bindings: Object.fromEntries(optionCounts) };
}

const countDistinctRows = memoize((kindCounts) => {
  const items = listItems(...kindCounts);
  return new Set(listArrangements(items, items.length).map((row) => row.join())).size;
}, CACHE_SIZE);

function createRowReference(kindCounts) {
  return { answer: countDistinctRows([...kindCounts].sort()), bindings: { n: listItems(...kindCounts).length } };
}

const PERMUTATION_SOLVERS = {
  twoChoices: ({ first, second }) => createSequenceReference(listSequences([first, second].map(listIntegers))),
  code: ({ poolSize, size }) => createSequenceReference(listSequences(Array(size).fill(listIntegers(poolSize)))),
  permutation: ({ poolSize, size }) => createSequenceReference(listArrangements(listIntegers(poolSize), size)),
  restricted: ({ poolSize, size, eligibleCount }) =>
    createSequenceReference(listArrangements(listIntegers(poolSize), size).filter(([first]) => first <= eligibleCount)),
  identical: ({ first, second, third }) => createRowReference([first, second, third]),
  repeatedDigits(_, [line]) {
    const digits = line.split(', ');
    return createRowReference([...new Set(digits)].map((digit) => countMatches(digits, (other) => other === digit)));
  },
};

const COMBINATION_SOLVERS = {
  group: ({ poolSize, size }) => ({ answer: listSubsets(listIntegers(poolSize), size).length }),
  joint({ first, second, firstSize, secondSize }) {
    const groups = listSubsets(listItems(first, second), firstSize + secondSize);
    return {
      answer: countMatches(groups, (group) => countMatches(group, isFirstKind) === firstSize),
      bindings: {
        a: listSubsets(listIntegers(first), firstSize).length,
        b: listSubsets(listIntegers(second), secondSize).length,
      },
    };
  },
  required({ poolSize, size, requiredCount }) {
    const members = listIntegers(poolSize);
    const isOptional = (member) => member > requiredCount;
    const groups = listSubsets(members, size).filter((group) =>
      listIntegers(requiredCount).every((member) => group.includes(member)),
    );
    return {
      answer: groups.length,
      bindings: { n: countMatches(members, isOptional), r: countMatches(groups[0], isOptional) },
    };
  },
  atLeastOne({ first, second, size }) {
    const groups = listSubsets(listItems(first, second), size);
    return {
      answer: countMatches(groups, hasFirstKind),
      bindings: { a: groups.length, b: countMatches(groups, (group) => !hasFirstKind(group)) },
    };
  },
};

const BINOMIAL_SOLVERS = {
  expand: (_, math) => readPrompt({ math }),

  /** Takes one term from each factor in every possible way, and adds the products that have the requested power. */
  findTerm({ power }, [line]) {
    const [, first, sign, second, exponent] = line.match(/^\((\S+) ([+-]) (\S+)\)\^(\d+)$/);
    const terms = [`(${first})`, `(${sign === '-' ? '-' : ''}${second})`];
    const getGrowth = (math) => evaluateMath(math, { x: 2, y: 1 }) / evaluateMath(math, { x: 1, y: 1 });
    const products = listSequences(Array(Number(exponent)).fill(terms))
      .map((factors) => factors.sort().join(''))
      .filter((product) => getGrowth(product) === getGrowth(power));
    return { answer: `${products.length}${products[0]}` };
  },
};

function getProbability(outcomes, isFavorable) {
  return `${countMatches(outcomes, isFavorable)}/${outcomes.length}`;
}

function createEventReference(outcomes, isFavorable) {
  return {
    answer: getProbability(outcomes, isFavorable),
    bindings: { m: countMatches(outcomes, isFavorable), n: outcomes.length },
  };
}

const EVENT_SOLVERS = {
  singleItem: ({ first, second }) => createEventReference(listItems(first, second), isFirstKind),
  multiple: ({ last, divisor }) => createEventReference(listIntegers(last), isMultipleOf(divisor)),
  totalOfTwo: ({ last, sum }) =>
    createEventReference(listSequences([last, last].map(listIntegers)), ([first, second]) => first + second === sum),
  allOfOneKind: ({ first, second, size }) =>
    createEventReference(listSubsets(listItems(first, second), size), (group) => group.every(isFirstKind)),
  exactCount: ({ first, second, size, firstSize }) =>
    createEventReference(
      listSubsets(listItems(first, second), size),
      (group) => countMatches(group, isFirstKind) === firstSize,
    ),
};

function createUnionReference(outcomes, isInA, isInB) {
  const union = getProbability(outcomes, (outcome) => isInA(outcome) || isInB(outcome));
  const definitions = [
    `P(A) = ${getProbability(outcomes, isInA)}`,
    `P(B) = ${getProbability(outcomes, isInB)}`,
    `P(A ∩ B) = ${getProbability(outcomes, (outcome) => isInA(outcome) && isInB(outcome))}`,
    `P(A U B) = ${union}`,
  ];
  return { answer: union, definitions };
}

const COMPOUND_SOLVERS = {
  complement({ probability }) {
    const [count, total] = probability.split('/').map(Number);
    return { answer: getProbability(listIntegers(total), (outcome) => outcome > count) };
  },
  exclusive: ({ first, second, third }) =>
    createUnionReference(listItems(first, second, third), isFirstKind, (kind) => kind === 1),
  multiples: ({ last, firstDivisor, secondDivisor }) =>
    createUnionReference(listIntegers(last), isMultipleOf(firstDivisor), isMultipleOf(secondDivisor)),
  neither({ first, second, both, total }) {
    // The members of A come first, and B starts with the last `both` of them.
    const members = listIntegers(total);
    const isInA = (member) => member <= first;
    const membersOfB = members.slice(first - both).slice(0, second);
    const isInB = (member) => membersOfB.includes(member);
    return {
      ...createUnionReference(members, isInA, isInB),
      answer: getProbability(members, (member) => !isInA(member) && !isInB(member)),
    };
  },
  atLeastOne({ first, second, size }) {
    const groups = listSubsets(listItems(first, second), size);
    return {
      answer: getProbability(groups, hasFirstKind),
      definitions: [`P(A) = ${getProbability(groups, (group) => !hasFirstKind(group))}`],
    };
  },
};

function createSolver(solversByPrompt) {
  return memoize(({ promptName, values, math }) => solversByPrompt[promptName](values, math), CACHE_SIZE);
}

export default {
  'counting-and-permutations': createSolver(PERMUTATION_SOLVERS),
  combinations: createSolver(COMBINATION_SOLVERS),
  'binomial-theorem': createSolver(BINOMIAL_SOLVERS),
  'basic-probability': createSolver(EVENT_SOLVERS),
  'compound-probability': createSolver(COMPOUND_SOLVERS),
};
