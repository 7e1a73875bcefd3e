import { dividePolynomials } from '../../steps/division';
import {
  createEquivalentStep,
  createFactStep,
  createPrompt,
  expandRoots,
  formatAlternatives,
  formatComplex,
  formatMath,
  formatPolynomial,
  formatProduct,
  formatSolutionSet,
  makeNoMistake,
  multiplyPolynomials,
} from '../../toolkit';
import {
  createSearchProblem,
  factorLastQuadratic,
  formatFunction,
  formatZeroFactor,
  formatZeroProduct,
  getMistakeName,
  solveFactoredEquation,
} from './zeros';

/** Returns the monic quadratic whose zeros are real ± imaginary * i. */
const expandConjugates = (real, imaginary) => [1, -2 * real, real ** 2 + imaginary ** 2];

const formatConjugateFactors = (real, imaginary) =>
  formatProduct([1, -1].map((sign) => formatZeroFactor(formatComplex(real, sign * imaginary))));

/** The polynomial is (x - realZero)(x^2 + constant), shown factored. */
function createFactoredProblem(realZero, constant) {
  const quadratic = [1, 0, constant];
  return {
    prompt: createPrompt('find', `f(x) = ${formatProduct([formatZeroFactor(realZero), formatPolynomial(quadratic)])}`),
    solve: (makesMistake) => solveFactoredEquation([realZero], quadratic, makesMistake),
  };
}

/** The quartic has the given zero real + imaginary * i, its conjugate, and the two realZeros. */
function createGivenZeroProblem(real, imaginary, realZeros) {
  const divisor = expandConjugates(real, imaginary);
  const quotient = expandRoots(realZeros);
  const polynomial = multiplyPolynomials(divisor, quotient);
  const [zero, conjugate] = [formatComplex(real, imaginary), formatComplex(real, -imaginary)];
  const [divisorMath, quotientMath] = [formatPolynomial(divisor), formatPolynomial(quotient)];
  const { figure } = dividePolynomials(polynomial, divisor, makeNoMistake);

  function listZeros(roots, makesMistake) {
    if (makesMistake(getMistakeName('omitSecondRoot'), { context: 'imaginary' })) return [...roots, zero];
    if (makesMistake('omitRealZeros', { quotient: quotientMath })) return [zero, conjugate];
    if (makesMistake(getMistakeName('discardQuadratic'), { quadratic: divisorMath, context: 'imaginary' }))
      return roots;
    const negatesRealPart = makesMistake('negateRealPart', { zero, conjugate });
    return [...roots, zero, negatesRealPart ? formatComplex(-real, imaginary) : conjugate];
  }

  function solve(makesMistake) {
    const { step: factoringStep, roots } = factorLastQuadratic([divisorMath], quotient, makesMistake);
    const zeros = listZeros(roots, makesMistake);
    const steps = [
      createFactStep('conjugate', `f(${conjugate}) = 0`, { zero }),
      createFactStep('multiplyFactors', `${formatConjugateFactors(real, imaginary)} = ${divisorMath}`),
      createEquivalentStep('divide', formatZeroProduct([divisorMath, quotientMath]), {}, { figure }),
      factoringStep,
      createEquivalentStep('collectZeros', formatAlternatives(zeros)),
    ];
    return { steps, answer: formatSolutionSet(zeros) };
  }

  return { prompt: createPrompt('findWithZero', formatFunction(polynomial), { zero }), solve };
}

/** Draws x^2 + bx + c with an odd b and a negative discriminant, so that its zeros have fractions and a radical. */
function drawIrreducibleQuadratic(random) {
  const b = random.drawMember([-3, -1, 1, 3]);
  return [1, b, Math.ceil(b ** 2 / 4) + random.drawInteger(0, 4)];
}

export default {
  variables: ['x'],
  keys: ['i'],

  problems: [
    (random) => createFactoredProblem(random.drawSigned(1, 9), random.drawInteger(2, 9) ** 2),
    (random) => createFactoredProblem(random.drawSigned(1, 9), random.drawMember([2, 3, 5, 7, 8, 10, 12, 18, 20])),
    (random) =>
      createSearchProblem(
        [random.drawSigned(1, 3)],
        expandConjugates(random.drawSigned(1, 3), random.drawInteger(1, 3)),
      ),
    (random) => createSearchProblem([random.drawSigned(1, 3)], drawIrreducibleQuadratic(random)),
    (random) =>
      createGivenZeroProblem(random.drawSigned(1, 2), random.drawSigned(1, 2), random.drawDistinct(2, -3, 3, [0])),
  ],

  statements: {
    conjugateZero(random, isTrue) {
      const [real, imaginary] = [random.drawSigned(1, 7), random.drawSigned(2, 7)];
      const [zero, conjugate] = [formatComplex(real, imaginary), formatComplex(real, -imaginary)];
      const partner = isTrue ? conjugate : formatComplex(-real, random.drawSign() * imaginary);
      return {
        values: { zero, conjugate, partner },
        claim: [`x = ${partner}`, `${formatPolynomial(expandConjugates(real, imaginary))} = 0`],
      };
    },
    sumOfSquares(random, isTrue) {
      const root = random.drawInteger(2, 12);
      const [realZeros, imaginaryZeros] = [`±${root}`, `±${root}i`];
      const isSum = random.drawBoolean(0.7);
      const [correctZeros, wrongZeros] = isSum ? [imaginaryZeros, realZeros] : [realZeros, imaginaryZeros];
      const square = isSum ? -(root ** 2) : root ** 2;
      const polynomial = formatPolynomial([1, 0, -square]);
      const zeros = isTrue ? correctZeros : wrongZeros;
      return {
        values: { polynomial, zeros, correctZeros, square },
        claim: [`x = ${zeros.slice(1)}`, `${polynomial} = 0`],
      };
    },
    conjugateProduct(random, isTrue) {
      const [real, imaginary] = [random.drawInteger(3, 6), random.drawInteger(1, 2)];
      const [a, b, c] = expandConjugates(real, imaginary);
      const quadratic = formatPolynomial([a, b, isTrue ? c : real ** 2 - imaginary ** 2]);
      return {
        math: `${formatConjugateFactors(real, imaginary)} = ${quadratic}`,
        values: { constant: `${real}^2 + ${imaginary}^2 = ${c}` },
      };
    },
    nonrealCount(random, isTrue) {
      const nonrealCount = 2 * random.drawInteger(1, 3) + (isTrue ? 0 : 1);
      return { values: { nonrealCount, degree: nonrealCount + random.drawInteger(1, 3) }, claim: [] };
    },
    leastDegree(random, isTrue) {
      const [real, ...parts] = random.drawDistinct(4, 1, 7);
      const [first, second] = [formatMath`${parts[0]}i`, formatComplex(parts[1], -parts[2])];
      const degree = isTrue ? random.drawInteger(5, 6) : random.drawInteger(3, 4);
      return { values: { real, first, second, degree }, claim: [] };
    },
  },

  concepts: ['oddDegree', 'graphOfNonrealZeros', 'zeroCount', 'conjugateCondition', 'negativeDiscriminant'],
};
