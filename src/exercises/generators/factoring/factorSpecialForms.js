import {
  createEqualStep,
  createFactStep,
  createPrompt,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatPolynomial,
  getGcd,
  makeNoMistake,
  multiplyMonomials,
  multiplyPolynomials,
} from '../../toolkit';
import { flipSecondSign, formatFactors, getSharedKey } from './factoringSteps';

// roots is [a, b], the two monomials with positive coefficients that a pattern is written in.

const raiseMonomial = (monomial, power) => multiplyMonomials(...Array(power).fill(monomial));
const formatRaised = (monomial, power) => formatMath`${formatMonomial(monomial)}^${power}`;
const scaleMonomial = (factor, monomial) => multiplyMonomials([factor], monomial);
const getOperator = (sign) => (sign < 0 ? '-' : '+');
const getPatternValues = (roots) => ({ a: formatMonomial(roots[0]), b: formatMonomial(roots[1]) });

/** Writes two terms as powers of roots. Returns the step and the roots that the learner found. */
function findRoots(roots, power, makesMistake) {
  const terms = roots.map((root) => raiseMonomial(root, power));
  const index = roots.findIndex(([coefficient]) => coefficient > 1);
  const values = { identity: `${formatMonomial(terms[index])} = ${formatRaised(roots[index], power)}` };
  const skipsRoot = makesMistake('skipRoot', values);
  let coefficient = roots[index][0];
  if (skipsRoot) coefficient = terms[index][0];
  else if (terms[index][0] % power === 0 && makesMistake('divideInsteadOfRoot', { ...values, power })) {
    coefficient = terms[index][0] / power;
  }
  const foundRoots = roots.map((root, rootIndex) => (rootIndex === index ? [coefficient, ...root.slice(1)] : root));
  // Nobody writes 169 = 169^2, so the skipped root of a constant first shows in the next step.
  const isConstant = !roots[index][1] && !roots[index][2];
  const identities = (skipsRoot && isConstant ? roots : foundRoots)
    .map((root, rootIndex) => [formatMonomial(terms[rootIndex]), formatRaised(root, power)])
    .filter(([term, raised]) => term !== raised)
    .map((sides) => sides.join(' = '));
  return { step: createFactStep(power === 2 ? 'findSquares' : 'findCubes', identities.join(', ')), foundRoots };
}

function createProblem(polynomial, solve) {
  return { prompt: createPrompt(getSharedKey('prompt'), formatMonomials(polynomial)), solve };
}

function createSquaresProblem(roots) {
  return createProblem(flipSecondSign(roots.map((root) => raiseMonomial(root, 2))), (makesMistake) => {
    const { step, foundRoots } = findRoots(roots, 2, makesMistake);
    const difference = flipSecondSign(foundRoots);
    let answer = formatFactors([foundRoots, difference]);
    if (makesMistake(getSharedKey('differenceAsSquare'))) answer = `${formatFactors([difference])}^2`;
    else if (makesMistake('twoSums')) answer = `${formatFactors([foundRoots])}^2`;
    const steps = [
      step,
      createEqualStep('writeSquares', foundRoots.map((root) => formatRaised(root, 2)).join(' - ')),
      createEqualStep('applySquares', answer, getPatternValues(foundRoots)),
    ];
    return { steps, answer };
  });
}

function createTrinomialProblem(roots, sign) {
  const middleTerm = multiplyMonomials([2 * sign], ...roots);
  return createProblem([raiseMonomial(roots[0], 2), middleTerm, raiseMonomial(roots[1], 2)], (makesMistake) => {
    const { step, foundRoots } = findRoots(roots, 2, makesMistake);
    const [first, second] = foundRoots;
    const { a, b } = getPatternValues(foundRoots);
    const values = { middleTerm: formatMonomial(middleTerm) };
    const shownSign = makesMistake('flipMiddleSign', values) ? -sign : sign;
    const binomial = [first, scaleMonomial(shownSign, second)];
    const answer = makesMistake('squareAsConjugates', values)
      ? formatFactors([foundRoots, flipSecondSign(foundRoots)])
      : `${formatFactors([binomial])}^2`;
    const pattern = `${formatRaised(first, 2)} ${getOperator(shownSign)} 2(${a})(${b}) + ${formatRaised(second, 2)}`;
    const steps = [
      step,
      createEqualStep('writeTrinomial', pattern, values),
      createEqualStep(shownSign < 0 ? 'applyDifferenceSquared' : 'applySumSquared', answer, { a, b }),
    ];
    return { steps, answer };
  });
}

/** Returns the signs that the learner writes in (a + inner * b)(a^2 + middle * ab + last * b^2). */
function chooseCubePattern(sign, makesMistake) {
  const pattern = { inner: sign, middle: -sign, last: 1 };
  if (makesMistake('swapCubeSigns')) return { ...pattern, inner: -sign, middle: sign };
  if (makesMistake('repeatCubeSign')) return { ...pattern, middle: sign };
  if (makesMistake('doubleCubeMiddle')) return { ...pattern, middle: -2 * sign };
  return makesMistake('negateCubeLast') ? { ...pattern, last: -1 } : pattern;
}

function createCubesProblem(roots, sign) {
  const cubes = [raiseMonomial(roots[0], 3), scaleMonomial(sign, raiseMonomial(roots[1], 3))];
  const square = `${formatRaised(roots[0], 2)} = ${formatMonomial(raiseMonomial(roots[0], 2))}`;

  return createProblem(cubes, (makesMistake) => {
    // A wrong cube root gives numbers too large to be tempting, so only the pattern is mistaken here.
    const { step } = findRoots(roots, 3, makeNoMistake);
    const [first, second] = roots;
    const { a, b } = getPatternValues(roots);
    const { inner, middle, last } = chooseCubePattern(sign, makesMistake);
    const binomial = [first, scaleMonomial(inner, second)];
    const skipsSquare = first[0] > 1 && makesMistake('skipCoefficientSquare', { square });
    const trinomial = [
      skipsSquare ? [first[0], 2] : raiseMonomial(first, 2),
      multiplyMonomials([middle], first, second),
      multiplyMonomials([last], second, second),
    ];
    const crossTerm = `${getOperator(middle)} ${Math.abs(middle) === 1 ? '' : Math.abs(middle)}(${a})(${b})`;
    const pattern = `${formatRaised(first, 2)} ${crossTerm} ${getOperator(last)} ${formatRaised(second, 2)}`;
    const answer = formatFactors([binomial, trinomial]);
    const steps = [
      step,
      createEqualStep('writeCubes', `${formatRaised(first, 3)} ${getOperator(sign)} ${formatRaised(second, 3)}`),
      createEqualStep(sign < 0 ? 'applyCubeDifference' : 'applyCubeSum', `${formatFactors([binomial])}(${pattern})`, {
        a,
        b,
      }),
      createEqualStep('simplifyTrinomial', answer),
    ];
    return { steps, answer };
  });
}

/** Draws coprime coefficients for a multiple of x and a constant, or a multiple of y when yExponent is 1. */
function drawRoots(random, firstRange, secondRange, yExponent = 0) {
  const [first, second] = [random.drawInteger(...firstRange), random.drawInteger(...secondRange)];
  if (getGcd(first, second) > 1 || first === second) return drawRoots(random, firstRange, secondRange, yExponent);
  return [
    [first, 1],
    [second, 0, yExponent],
  ];
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const roots = drawRoots(random, [1, 1], [2, 16]);
      return createSquaresProblem(random.drawBoolean(0.3) ? roots.reverse() : roots);
    },
    (random) =>
      random.drawBoolean(0.3)
        ? createTrinomialProblem(drawRoots(random, [1, 1], [2, 12]), random.drawSign())
        : createSquaresProblem(drawRoots(random, [2, 10], [1, 11], random.drawInteger(0, 1))),
    (random) => createTrinomialProblem(drawRoots(random, [2, 9], [1, 9]), random.drawSign()),
    (random) => createCubesProblem(drawRoots(random, [1, 4], [1, 6]), random.drawSign()),
    (random) => createCubesProblem(drawRoots(random, [2, 6], [1, 6], 1), random.drawSign()),
  ],

  statements: {
    differenceOfSquares(random, isTrue) {
      const root = random.drawInteger(2, 12);
      return {
        math: `x^2 - ${root ** 2} = (x - ${root})(x ${isTrue ? '+' : '-'} ${root})`,
        values: { root, square: root ** 2 },
      };
    },
    sumOfSquares(random, isTrue) {
      const [coefficient, root] = random.shuffle([2, 3, 5, 7]);
      const binomial = formatPolynomial([coefficient ** 2, 0, (isTrue ? -1 : 1) * root ** 2]);
      return { values: { binomial }, claim: `${binomial} = (${coefficient}x + ${root})(${coefficient}x - ${root})` };
    },
    perfectSquare(random, isTrue) {
      const root = random.drawInteger(3, 11);
      const trinomial = formatPolynomial([1, isTrue ? 2 * root : root, root ** 2]);
      return { values: { trinomial, root, double: 2 * root }, claim: `${trinomial} = (x + ${root})^2` };
    },
    cubeMiddleTerm(random, isTrue) {
      const root = random.drawInteger(2, 6);
      const trinomial = formatPolynomial([1, isTrue ? -root : -2 * root, root ** 2]);
      return { math: `x^3 + ${root ** 3} = (x + ${root})(${trinomial})`, values: { root } };
    },
    cubeBinomial(random, isTrue) {
      const root = random.drawSigned(2, 6);
      const [binomial, trinomial] = [
        [1, root],
        [1, -root, root ** 2],
      ];
      const cubes = formatPolynomial(multiplyPolynomials(binomial, trinomial));
      const factor = formatPolynomial([1, isTrue ? root : -root]);
      const factored = `(${formatPolynomial(binomial)})(${formatPolynomial(trinomial)})`;
      return { values: { factor, cubes, factored }, claim: `${factor} = 0 => ${cubes} = 0` };
    },
  },

  concepts: ['noPattern', 'recognizeSquare', 'whyOppositeSigns', 'squarePowers', 'cubeTrinomial'],
};
