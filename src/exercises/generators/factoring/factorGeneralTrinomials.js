import {
  createEqualStep,
  createFactStep,
  createPrompt,
  distributeMonomial,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatOperand,
  formatPolynomial,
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

// The largest |ac| whose factor pairs can still be searched by hand.
const MAX_PAIR_PRODUCT = 240;

/** Returns the binomials that the learner's split of the middle term leads to. */
function chooseGroups(groups, makesMistake) {
  const { binomial, multipliers } = groups;
  const getMiddleTerm = (candidate) => formatMonomial(expandTrinomial(candidate)[1]);
  const middleTerm = getMiddleTerm(groups);
  const swapped = { binomial: [binomial[0], multipliers[1]], multipliers: [multipliers[0], binomial[1]] };
  if (makesMistake('swapConstants', { middleTerm, wrongTerm: getMiddleTerm(swapped) })) return swapped;
  if (!makesMistake('swapSigns', { middleTerm })) return groups;
  return { binomial: flipSecondSign(binomial), multipliers: flipSecondSign(multipliers) };
}

/** The trinomial is sign * binomial * multipliers, two binomials whose first terms are positive multiples of x. */
function createProblem(groups, sign = 1) {
  const trinomial = expandTrinomial(groups);
  const [[a], [b], [c]] = trinomial;
  if (b === 0 || b * b === 4 * a * c || Math.abs(a * c) > MAX_PAIR_PRODUCT || !isPrimitive(trinomial)) return null;
  const [, outer, inner] = expandGroups(groups);
  const formatPair = (operator) => `${outer[0]} ${operator} ${formatOperand(inner[0])}`;
  const pairFact = `${formatPair('*')} = ${a * c}, ${formatPair('+')} = ${b}`;
  const leadingTerm = formatMonomial(trinomial[0]);

  function solve(makesMistake) {
    const chosenGroups = chooseGroups(groups, makesMistake);
    const { steps: groupSteps, factors } = factorGroups(chosenGroups, makesMistake, [sign]);
    const usesPair = makesMistake('usePairAsConstants', { first: outer[0], second: inner[0], leadingTerm });
    let answerFactors = factors;
    if (makesMistake('ignoreLeadingCoefficient', { leadingTerm })) {
      answerFactors = factors.map(([, second]) => [[1, 1], second]);
    } else if (usesPair) {
      answerFactors = [outer, inner].map(([coefficient, , yExponent]) => [
        [1, 1],
        [coefficient, 0, yExponent],
      ]);
    }
    const answer = prefixFactor([sign < 0 && makesMistake('dropMinus') ? 1 : sign], formatFactors(answerFactors));
    // A learner who uses the pair as the constants never splits or groups, so there are no steps to show.
    if (usesPair) return { steps: [], answer };
    const steps = [
      sign < 0 && createEqualStep('takeOutMinus', prefixFactor([sign], formatMonomials(trinomial))),
      createFactStep(
        'findPair',
        pairFact,
        { product: `${a} * ${formatOperand(c)} = ${a * c}`, sum: b },
        { isAside: true },
      ),
      createEqualStep('splitMiddleTerm', prefixFactor([sign], formatMonomials(expandGroups(chosenGroups))), {
        middleTerm: formatMonomial(trinomial[1]),
      }),
      groupSteps,
      createBinomialStep(factors[0], answer),
    ];
    return { steps, answer };
  }

  return {
    prompt: createPrompt(getSharedKey('prompt'), formatMonomials(distributeMonomial([sign], trinomial))),
    solve,
  };
}

/** Returns the groups of (ax + b)(cx + d), with by and dy when yExponent is 1. */
function createGroups([a, b], [c, d], yExponent = 0) {
  return {
    binomial: [
      [a, 1],
      [b, 0, yExponent],
    ],
    multipliers: [
      [c, 1],
      [d, 0, yExponent],
    ],
  };
}

/** Draws [coefficient, constant] with no common factor. */
function drawCoprimePair(random, coefficients, drawConstant) {
  const pair = [random.drawMember(coefficients), drawConstant()];
  return isPrimitive(pair.map((value) => [value])) ? pair : drawCoprimePair(random, coefficients, drawConstant);
}

function drawSignedGroups(random, coefficients, yExponent) {
  const drawPair = () => drawCoprimePair(random, coefficients, () => random.drawSigned(1, 7));
  return createGroups(drawPair(), drawPair(), yExponent);
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) =>
      createProblem(
        createGroups(
          [1, random.drawInteger(1, 7)],
          drawCoprimePair(random, [2, 3, 5], () => random.drawInteger(1, 5)),
        ),
      ),
    (random) =>
      createProblem(
        createGroups(
          [1, -random.drawInteger(1, 7)],
          drawCoprimePair(random, [2, 3, 5], () => random.drawSigned(1, 5)),
        ),
      ),
    (random) => createProblem(drawSignedGroups(random, [2, 3, 4])),
    (random) => createProblem(drawSignedGroups(random, [2, 3, 4, 5], 1)),
    (random) => createProblem(drawSignedGroups(random, [2, 3, 4], 1), -1),
  ],

  statements: {
    constantPositions(random, isTrue) {
      const [a, first, second] = random.shuffle([2, 3, 5, 7]);
      const trinomial = formatPolynomial(multiplyPolynomials([a, first], [1, second]));
      const [left, right] = isTrue ? [first, second] : [second, first];
      return {
        math: `${trinomial} = (${a}x + ${left})(x + ${right})`,
        values: { sum: `${a * right}x + ${left}x = ${a * right + left}x` },
      };
    },
    pairProduct(random, isTrue) {
      const [a, first, second] = random.shuffle([2, 3, 5, 7]);
      const coefficients = multiplyPolynomials([a, first], [1, second]);
      const c = coefficients[2];
      const candidate = isTrue ? a * c : c;
      return {
        values: { trinomial: formatPolynomial(coefficients), candidate, a, c, product: a * c },
        claim: `${first} * ${a * second} = ${candidate}`,
      };
    },
    leadingTerm(random, isTrue) {
      const [a, first, second] = random.shuffle([2, 3, 5, 7]);
      const trinomial = formatPolynomial(multiplyPolynomials([a, first], [1, -second]));
      return { math: formatMath`${trinomial} = (${a}x + ${first})(${isTrue ? 1 : a}x - ${second})`, values: { a } };
    },
    leadingMinus(random, isTrue) {
      const [a, b, c] = random.drawDistinct(3, 2, 9);
      return {
        math: `${formatPolynomial([-a, b, c])} = -(${formatPolynomial([a, -b, isTrue ? -c : c])})`,
        values: { inside: formatPolynomial([a, -b, -c]) },
      };
    },
    isFactor(random, isTrue) {
      const [a, first, second] = random.shuffle([2, 3, 5, 7]);
      const trinomial = formatPolynomial(multiplyPolynomials([a, -first], [1, second]));
      const factor = formatPolynomial([a, isTrue ? -first : first]);
      return {
        values: { factor, trinomial, factored: `(${a}x - ${first})(x + ${second})` },
        claim: `${factor} = 0 => ${trinomial} = 0`,
      };
    },
  },

  concepts: ['sourceOfMiddleTerm', 'whySplit', 'orderOfSplit', 'impossibleFactor', 'sameSigns'],
};
