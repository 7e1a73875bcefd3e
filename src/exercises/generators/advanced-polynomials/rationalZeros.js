import {
  createFraction,
  createPrompt,
  evaluatePolynomial,
  expandRoots,
  formatMath,
  formatPolynomial,
  formatProduct,
  formatRadical,
  formatSolutionSet,
  getDenominator,
  getNumerator,
  multiplyPolynomials,
} from '../../toolkit';
import {
  createSearchProblem,
  expandZeros,
  formatFunction,
  formatZeroFactor,
  getDivisors,
  solveByDivision,
} from './zeros';

function createGivenZeroProblem(givenZero, otherZeros) {
  const polynomial = expandZeros([givenZero, ...otherZeros]);
  return {
    prompt: createPrompt('findWithZero', formatFunction(polynomial), { zero: givenZero }),
    solve: (makesMistake) => solveByDivision(polynomial, [givenZero], makesMistake),
  };
}

function drawFraction(random) {
  const [numerator, denominator] = random.drawMember([
    [1, 2],
    [3, 2],
    [1, 3],
    [2, 3],
    [1, 4],
  ]);
  return createFraction(random.drawSign() * numerator, denominator);
}

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const givenZero = random.drawInteger(1, 3);
      return createGivenZeroProblem(givenZero, random.drawDistinct(2, -5, 5, [0, givenZero]));
    },
    (random) => createGivenZeroProblem(-random.drawInteger(1, 4), random.drawDistinct(2, -6, 6, [0])),
    (random) =>
      createSearchProblem([random.drawSigned(1, 2)], expandZeros([drawFraction(random), random.drawSigned(2, 5)])),
    (random) =>
      createSearchProblem(
        [random.drawSign(), random.drawSigned(1, 2)],
        expandZeros([drawFraction(random), random.drawSigned(2, 4)]),
      ),
    (random) =>
      createSearchProblem([random.drawSigned(1, 2), drawFraction(random)], [1, 0, -random.drawMember([2, 3, 5, 6, 7])]),
  ],

  statements: {
    candidateOrder(random, isTrue) {
      const [leading, constant] = random.shuffle([2, 3, 5, 7]);
      const polynomial = formatPolynomial([leading, 0, random.drawSigned(1, 9), constant]);
      const candidate = isTrue ? createFraction(constant, leading) : createFraction(leading, constant);
      return { values: { polynomial, candidate, leading, constant }, claim: [] };
    },
    candidateIsZero(random, isTrue) {
      const zeros = random.shuffle([1, 2, 3]).map((magnitude) => random.drawSign() * magnitude);
      const coefficients = expandRoots(zeros);
      const polynomial = formatPolynomial(coefficients);
      const candidate = isTrue ? zeros[0] : -zeros[0];
      return {
        values: { polynomial, candidate, value: evaluatePolynomial(coefficients, candidate) },
        claim: [`x = ${candidate}`, `${polynomial} = 0`],
      };
    },
    factorOfZero(random, isTrue) {
      const zero = drawFraction(random);
      const [numerator, denominator] = [getNumerator(zero), getDenominator(zero)];
      const correctFactor = formatMath`${denominator}x - ${numerator}`;
      const factor = isTrue ? correctFactor : formatMath`${denominator}x + ${numerator}`;
      return { values: { zero, factor, correctFactor }, claim: [formatMath`x = ${zero}`, `${factor} = 0`] };
    },
    negativeCandidates(random, isTrue) {
      const zero = (isTrue ? 1 : -1) * random.drawMember([2, 3, 5, 7]);
      // The quadratic factor has no real zero.
      const coefficients = multiplyPolynomials([1, -zero], [1, random.drawSign(), 1]);
      const polynomial = formatPolynomial(coefficients);
      const candidates = formatSolutionSet(getDivisors(zero));
      return {
        values: { polynomial, candidates, zero, constant: -zero },
        claim: `${polynomial} = 0 => x ∈ ${candidates}`,
      };
    },
    irrationalZeros(random, isTrue) {
      const zero = random.drawSigned(1, 6);
      const radicand = random.drawMember(isTrue ? [49, 64, 81, 100] : [30, 42, 70, 82]);
      const polynomial = formatProduct([formatZeroFactor(zero), formatPolynomial([1, 0, -radicand])]);
      return { values: { polynomial, zero, radicand, root: formatRadical(1, radicand) }, claim: [] };
    },
  },

  concepts: ['meaningOfCandidates', 'noCandidateWorks', 'purposeOfDividing', 'monicPolynomial', 'repeatedZero'],
};
