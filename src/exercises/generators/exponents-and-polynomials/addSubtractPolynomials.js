import {
  addLikeMonomials,
  createEqualStep,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatPolynomial,
  formatSum,
  groupLikeMonomials,
  negateMonomial,
} from '../../toolkit';
import { combineLikeTerms, negateTerms } from './likeTerms';

// An operation is { added, subtracted }: the polynomials to add, and optionally the one to subtract from their sum.

const formatGrouped = (monomials) => `(${formatMonomials(monomials)})`;
const formatLikeTerms = (group) => (group.length > 1 ? formatGrouped(group) : formatMonomials(group));

function formatOperation({ added, subtracted }) {
  const sum = added.map(formatGrouped).join(' + ');
  return subtracted ? `${sum} - ${formatGrouped(subtracted)}` : sum;
}

/** Returns monomials as a learner copies them into groups, which may cost one its minus sign. */
function copyTerms(monomials, makesMistake) {
  const negativeTerm = monomials.slice(1).find(([coefficient]) => coefficient < 0);
  if (!negativeTerm || !makesMistake('dropSign', { term: formatMonomial(negativeTerm) })) return monomials;
  return monomials.map((monomial) => (monomial === negativeTerm ? negateMonomial(monomial) : monomial));
}

function simplifyOperation({ added, subtracted }, makesMistake) {
  const terms = [...added.flat(), ...(subtracted ? negateTerms(subtracted, makesMistake) : [])];
  const groups = groupLikeMonomials(copyTerms(terms, makesMistake));
  const { step, answer } = combineLikeTerms(groups.flat(), makesMistake);
  const steps = [
    createEqualStep(subtracted ? 'changeSigns' : 'removeParentheses', formatMonomials(terms)),
    createEqualStep('groupLikeTerms', formatSum(groups.map(formatLikeTerms))),
    step,
  ];
  return { steps, answer };
}

/** Whether at most maxCount groups of like terms cancel, so that the answer still looks like the exercise. */
function hasFewCancellations({ added, subtracted = [] }, maxCount) {
  const groups = groupLikeMonomials([...added.flat(), ...subtracted.map(negateMonomial)]);
  return groups.filter((group) => addLikeMonomials(group)[0] === 0).length <= maxCount;
}

function createSymbolicProblem(operation) {
  if (!hasFewCancellations(operation, 0)) return null;
  return {
    prompt: createPrompt(operation.subtracted ? 'subtract' : 'add', formatOperation(operation)),
    solve: (makesMistake) => simplifyOperation(operation, makesMistake),
  };
}

function createVerbalProblem(operation) {
  if (!hasFewCancellations(operation, 1)) return null;
  const [first, second] = operation.added.map(formatMonomials);
  const subtracted = formatMonomials(operation.subtracted);

  function solve(makesMistake) {
    const isReversed = makesMistake('reverseOrder', { subtracted });
    const written = isReversed ? { added: [operation.subtracted], subtracted: operation.added.flat() } : operation;
    const { steps, answer } = simplifyOperation(written, makesMistake);
    return { steps: [createPremiseStep('translate', formatOperation(written)), steps], answer };
  }

  return {
    prompt: createPrompt(second ? 'subtractFromSum' : 'subtractFrom', [], { subtracted, first, second }),
    solve,
  };
}

/** Draws one term for each pair of exponents, the first with a positive coefficient. */
function drawPolynomial(random, exponents) {
  return exponents.map((pair, index) => [index === 0 ? random.drawInteger(1, 7) : random.drawSigned(1, 9), ...pair]);
}

const LINEAR = [[1], [0]];
const QUADRATIC = [[2], [1], [0]];
const [X_SQUARED, MIXED, Y_SQUARED] = [
  [2, 0],
  [1, 1],
  [0, 2],
];

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createSymbolicProblem({ added: [drawPolynomial(random, LINEAR), drawPolynomial(random, LINEAR)] }),
    (random) =>
      random.drawBoolean()
        ? createSymbolicProblem({ added: [drawPolynomial(random, LINEAR)], subtracted: drawPolynomial(random, LINEAR) })
        : createSymbolicProblem({ added: [drawPolynomial(random, QUADRATIC), drawPolynomial(random, QUADRATIC)] }),
    (random) =>
      createSymbolicProblem({
        added: [drawPolynomial(random, QUADRATIC)],
        subtracted: drawPolynomial(random, QUADRATIC),
      }),
    (random) =>
      createVerbalProblem({
        added: [drawPolynomial(random, [[3], [random.drawInteger(1, 2)], [0]])],
        subtracted: drawPolynomial(random, [[3], [2], [random.drawInteger(0, 1)]]),
      }),
    (random) =>
      createVerbalProblem({
        added: [drawPolynomial(random, [MIXED, Y_SQUARED]), drawPolynomial(random, [X_SQUARED, Y_SQUARED])],
        subtracted: drawPolynomial(random, [X_SQUARED, MIXED]),
      }),
  ],

  statements: {
    keepExponent(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const degree = random.drawInteger(2, 5);
      return {
        math: `${first}x^${degree} + ${second}x^${degree} = ${first + second}x^${isTrue ? degree : 2 * degree}`,
        values: { degree, sum: first + second },
      };
    },
    negateEveryTerm(random, isTrue) {
      const [b, c] = random.drawDistinct(2, 2, 9);
      return {
        math: `-(${formatPolynomial([1, -b, c])}) = ${formatPolynomial(isTrue ? [-1, b, -c] : [-1, -b, c])}`,
        values: { result: formatPolynomial([-1, b, -c]) },
      };
    },
    likeTerms(random, isTrue) {
      const [firstCoefficient, secondCoefficient] = random.drawDistinct(2, 2, 9);
      const exponents = random.drawDistinct(2, 1, 4);
      const first = formatMonomial([firstCoefficient, ...exponents]);
      const second = formatMonomial([secondCoefficient, ...(isTrue ? exponents : [...exponents].reverse())]);
      return { values: { first, second }, claim: `${first}/${firstCoefficient} = ${second}/${secondCoefficient}` };
    },
    subtractFrom(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9).map((coefficient) => `${coefficient}x`);
      const result = isTrue ? `${second} - ${first}` : `${first} - ${second}`;
      return { values: { first, second, result }, claim: `${second} - ${first} = ${result}` };
    },
    hiddenCoefficient(random, isTrue) {
      const [coefficient, degree] = [random.drawInteger(3, 12), random.drawInteger(2, 4)];
      const result = isTrue ? formatMath`${coefficient - 1}x^${degree}` : coefficient;
      return {
        math: `${coefficient}x^${degree} - x^${degree} = ${result}`,
        values: { coefficient, degree, difference: coefficient - 1 },
      };
    },
  },

  concepts: ['meaningOfLikeTerms', 'meaningOfSubtraction', 'degreeOfSum', 'reversedSubtraction', 'whyCombine'],
};
