import {
  createEqualStep,
  createPrompt,
  distributeMonomial,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatPolynomial,
  getGcd,
  multiplyPolynomials,
} from '../../toolkit';
import {
  createBinomialStep,
  expandGroups,
  expandTrinomial,
  factorGroups,
  flipSecondSign,
  formatFactors,
  getSharedKey,
  isPrimitive,
  prefixFactor,
} from './factoringSteps';

/** Returns [a, b] for the binomial a^2 ± b^2 whose first term is a power of x and whose second is a constant. */
const getSquareRoots = ([[leading, degree], [constant]]) => [
  [Math.sqrt(leading), degree / 2],
  [Math.sqrt(Math.abs(constant))],
];

/**
 * The polynomial is factor times rest. factorRest(makesMistake) returns optional finished steps and then stages, each
 * { math, createStep }: math lacks the common factor, and createStep takes the line with it.
 */
function createProblem(factor, rest, factorRest) {
  if (!isPrimitive(rest)) return null;
  const factorMath = formatMonomial(factor);

  function solve(makesMistake) {
    const { steps = [], stages } = factorRest(makesMistake);
    const lastIndex = stages.length - 1;
    let lastFactor = factor;
    if (factorMath !== '1' && makesMistake('loseCommonFactor', { factor: factorMath })) lastFactor = [1];
    else if (factor[0] > 1 && factor[1] && makesMistake('loseVariable', { factor: factorMath }))
      lastFactor = [factor[0]];
    const lines = stages.map(({ math }, index) => prefixFactor(index === lastIndex ? lastFactor : factor, math));
    const commonStep = createEqualStep('takeOutFactor', prefixFactor(factor, formatMonomials(rest)), {
      factor: factorMath,
    });
    return {
      steps: [commonStep, steps, stages.map(({ createStep }, index) => createStep(lines[index]))],
      answer: lines[lastIndex],
    };
  }

  return { prompt: createPrompt(getSharedKey('prompt'), formatMonomials(distributeMonomial(factor, rest))), solve };
}

const createStage = (name, math, values) => ({ math, createStep: (line) => createEqualStep(name, line, values) });

/** Returns the stages that factor difference, a^2 - b^2 with a linear, behind the finished factors in prefix. */
function factorSquares(difference, prefix, makesMistake) {
  const roots = getSquareRoots(difference);
  const constant = -difference[1][0];
  const values = { difference: formatMonomials(difference), constant, root: roots[1][0] };
  const shownRoots = constant > 1 && makesMistake('skipRoot', values) ? [roots[0], [constant]] : roots;
  const squares = shownRoots.map((root) => formatMath`${formatMonomial(root)}^2`).join(' - ');
  const factors = makesMistake(getSharedKey('differenceAsSquare'))
    ? `${formatFactors([flipSecondSign(shownRoots)])}^2`
    : formatFactors([shownRoots, flipSecondSign(shownRoots)]);
  return [createStage('writeSquares', `${prefix}(${squares})`, values), createStage('applySquares', prefix + factors)];
}

/** Returns the stages that factor x^4 - root^4 behind the finished factors in prefix. */
function factorFourthPowers(root, prefix, makesMistake) {
  const sum = [[1, 2], [root ** 2]];
  const difference = flipSecondSign(sum);
  const values = { sum: formatMonomials(sum), difference: formatMonomials(difference) };
  const [plus, minus] = [
    [[1, 1], [root]],
    [[1, 1], [-root]],
  ];
  const sumMath = makesMistake('factorSumOfSquares', values) ? `${formatFactors([plus])}^2` : formatFactors([sum]);
  const differenceMath = makesMistake(getSharedKey('differenceAsSquare'))
    ? `${formatFactors([minus])}^2`
    : formatFactors([plus, minus]);
  const repeatsDifference = makesMistake('repeatDifference', values);
  const [firstMath, lastMath] = repeatsDifference
    ? [`${formatFactors([difference])}^2`, `${formatFactors([plus])}^2${formatFactors([minus])}^2`]
    : [formatFactors([sum, difference]), sumMath + differenceMath];
  return [
    createStage('factorFourthPowers', prefix + firstMath, { constant: root ** 4, square: root ** 2 }),
    createStage('factorAgain', prefix + lastMath, values),
  ];
}

function createSquaresProblem(factor, coefficient, root) {
  const difference = [[coefficient ** 2, 2], [-(root ** 2)]];
  return createProblem(factor, difference, (makesMistake) => ({ stages: factorSquares(difference, '', makesMistake) }));
}

/** The polynomial is factor * (x + constant)(binomial). */
function createTrinomialProblem(factor, constant, binomial) {
  const factors = [[[1, 1], [constant]], binomial];
  const trinomial = expandTrinomial({ binomial: factors[0], multipliers: binomial });
  if (trinomial[1][0] === 0 || formatMonomials(factors[0]) === formatMonomials(binomial)) return null;
  const values = {
    product: trinomial[0][0] * trinomial[2][0],
    sum: trinomial[1][0],
    middleTerm: formatMonomial(trinomial[1]),
  };

  return createProblem(factor, trinomial, (makesMistake) => {
    const [first, second] = makesMistake('swapSigns', values) ? factors.map(flipSecondSign) : factors;
    const groups = { binomial: first, multipliers: second };
    const splitStep = createEqualStep(
      'splitMiddleTerm',
      prefixFactor(factor, formatMonomials(expandGroups(groups))),
      values,
    );
    const grouping = factorGroups(groups, makesMistake, factor);
    const stage = {
      math: formatFactors(grouping.factors),
      createStep: (line) => createBinomialStep(grouping.factors[0], line),
    };
    return { steps: [splitStep, grouping.steps], stages: [stage] };
  });
}

/** The polynomial is factor * (x + constant)(x^degree - root^degree), for a degree of 2 or 4. */
function createGroupingProblem({ factor, constant, root, degree }) {
  if (Math.abs(constant) === root) return null;
  const groups = { binomial: [[1, 1], [constant]], multipliers: [[1, degree], [-(root ** degree)]] };

  return createProblem(factor, expandGroups(groups), (makesMistake) => {
    const { steps, factors } = factorGroups(groups, makesMistake, factor);
    const [binomial, cofactor] = factors;
    const stages = [{ math: formatFactors(factors), createStep: (line) => createBinomialStep(binomial, line) }];
    // After a sign mistake the cofactor is a sum, which does not factor.
    if (cofactor[1][0] > 0) return { steps, stages };
    const prefix = formatFactors([binomial]);
    const laterStages =
      degree === 2 ? factorSquares(cofactor, prefix, makesMistake) : factorFourthPowers(root, prefix, makesMistake);
    return { steps, stages: [...stages, ...laterStages] };
  });
}

function createFourthPowerProblem(factor, root) {
  return createProblem(factor, [[1, 4], [-(root ** 4)]], (makesMistake) => ({
    stages: factorFourthPowers(root, '', makesMistake),
  }));
}

export default {
  variables: ['x'],

  problems: [
    (random) => createSquaresProblem([random.drawInteger(2, 7)], 1, random.drawInteger(2, 7)),
    (random) =>
      random.drawBoolean(0.4)
        ? createSquaresProblem([random.drawInteger(2, 5), 1], random.drawInteger(1, 3), random.drawInteger(2, 5))
        : createTrinomialProblem([random.drawInteger(2, 5)], random.drawSigned(1, 6), [
            [1, 1],
            [random.drawSigned(2, 6)],
          ]),
    (random) =>
      createTrinomialProblem([random.drawInteger(2, 4), 1], random.drawSigned(1, 5), [
        [random.drawInteger(2, 3), 1],
        [random.drawSigned(1, 5)],
      ]),
    (random) =>
      random.drawBoolean(0.35)
        ? createFourthPowerProblem([random.drawInteger(2, 5), random.drawInteger(0, 2)], random.drawInteger(1, 3))
        : createGroupingProblem({
            factor: [1],
            constant: random.drawSigned(1, 7),
            root: random.drawInteger(2, 5),
            degree: 2,
          }),
    (random) =>
      createGroupingProblem({
        factor: [random.drawInteger(2, 4)],
        constant: random.drawSigned(1, 5),
        root: random.drawInteger(1, 2),
        degree: 4,
      }),
  ],

  statements: {
    hiddenDifference(random, isTrue) {
      const [factor, root] = random.drawDistinct(2, 2, 7);
      const square = root ** 2;
      const binomial = formatPolynomial([1, 0, isTrue ? square : -square]);
      // A quadratic with no real zero has no linear factor.
      return { values: { expression: `${factor}(${binomial})`, square, root }, claim: `${binomial} > 0` };
    },
    hiddenCommonFactor(random, isTrue) {
      const [coefficient, other, constant] = random.shuffle([2, 3, 5, 7]);
      const firstConstant = isTrue ? other : coefficient * other;
      const binomial = `${coefficient}x + ${firstConstant}`;
      return {
        values: { expression: `(${binomial})(x - ${constant})`, binomial, coefficient },
        claim: `${getGcd(coefficient, firstConstant)} = 1`,
      };
    },
    keepCommonFactor(random, isTrue) {
      const [factor, root] = random.drawDistinct(2, 2, 6);
      const polynomial = formatPolynomial([factor, 0, -factor * root ** 2, 0]);
      const result = prefixFactor([factor, isTrue ? 1 : 0], `(x + ${root})(x - ${root})`);
      return { math: `${polynomial} = ${result}`, values: { factor } };
    },
    fourthPowers(random, isTrue) {
      const root = random.drawInteger(2, 5);
      const firstFactor = isTrue ? `(x^2 + ${root ** 2})` : `(x + ${root})^2`;
      return {
        math: `x^4 - ${root ** 4} = ${firstFactor}(x + ${root})(x - ${root})`,
        values: { square: root ** 2, root },
      };
    },
    factorOutsideSquare(random, isTrue) {
      const [factor, root] = random.drawDistinct(2, 2, 5);
      const polynomial = formatPolynomial(multiplyPolynomials([factor], [1, root], [1, root]));
      const result = isTrue ? `${factor}(x + ${root})^2` : `(${factor}x + ${factor * root})^2`;
      return { math: `${polynomial} = ${result}`, values: { factor, square: factor ** 2 } };
    },
  },

  concepts: ['firstMove', 'meaningOfComplete', 'fourTerms', 'limitOfCheck', 'degreeOfFactors'],
};
