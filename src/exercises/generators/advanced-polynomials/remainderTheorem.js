import {
  createEqualStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  evaluatePolynomial,
  formatMath,
  formatPolynomial,
  formatSum,
  formatValue,
  getSum,
} from '../../toolkit';
import { formatFunction, formatZeroFactor } from './zeros';

// The problems of synthetic-division that evaluate a cubic at the root of the divisor. A coefficient may be 'k'.

const CUBIC_DEGREE = 3;

/** Returns the root that a learner takes from the divisor x - root. */
function readRoot(root, makesMistake) {
  return makesMistake('flipRootSign', { divisor: formatZeroFactor(root), root }) ? -root : root;
}

const createRootStep = (root, input) => createFactStep('findRoot', `${formatZeroFactor(root)} = 0 => x = ${input}`);

function formatSubstitution(cubic, input) {
  return formatSum(
    cubic.map((coefficient, index) => {
      const degree = CUBIC_DEGREE - index;
      if (degree === 0) return formatValue(coefficient);
      return coefficient === 'k' ? formatMath`k(${input})^${degree}` : formatMath`${coefficient}(${input})^${degree}`;
    }),
  );
}

/** Returns the values that a learner gets for input^3, input^2, input and 1. */
function getPowers(input, makesMistake) {
  const power = formatMath`${input}^3 = ${input ** 3}`;
  const multipliesByExponent = makesMistake('multiplyByExponent', { power });
  const cube = multipliesByExponent ? input * CUBIC_DEGREE : input ** 3;
  const flipsSign = input < 0 && makesMistake('flipPowerSign', { power });
  return [flipsSign ? -cube : cube, input ** 2, input, 1];
}

/** Asks for the remainder of cubic divided by x - root. */
export function createEvaluationProblem(cubic, root) {
  function solve(makesMistake) {
    const input = readRoot(root, makesMistake);
    const terms = getPowers(input, makesMistake).map((power, index) => cubic[index] * power);
    const omitsConstant = makesMistake('omitConstant', { constant: cubic[CUBIC_DEGREE] });
    const answer = formatValue(getSum(omitsConstant ? terms.slice(0, -1) : terms));
    const steps = [
      createRootStep(root, input),
      createPremiseStep('substitute', formatSubstitution(cubic, input)),
      createEqualStep('evaluateTerms', formatSum(terms)),
      createEqualStep('addTerms', answer),
    ];
    return { steps, answer };
  }

  if (evaluatePolynomial(cubic, root) === evaluatePolynomial(cubic, -root)) return null;
  return { prompt: createPrompt('remainder', formatFunction(cubic), { divisor: formatZeroFactor(root) }), solve };
}

/** Hides the coefficient at unknownIndex of cubic, which is 0 at root, and asks for it. */
export function createCoefficientProblem(cubic, root, unknownIndex) {
  if (cubic.includes(0)) return null;
  const shownCoefficients = cubic.map((coefficient, index) => (index === unknownIndex ? 'k' : coefficient));
  const polynomial = formatSum([
    formatPolynomial(cubic.map((coefficient, index) => (index < unknownIndex ? coefficient : 0))),
    formatMath`kx^${CUBIC_DEGREE - unknownIndex}`,
    formatPolynomial(cubic.slice(unknownIndex + 1)),
  ]);

  function solve(makesMistake) {
    const input = readRoot(root, makesMistake);
    const powers = getPowers(input, makesMistake);
    const coefficient = powers[unknownIndex];
    const term = formatMath`${coefficient}k`;
    const terms = powers.map((power, index) => (index === unknownIndex ? term : cubic[index] * power));
    const constant = getSum(terms.filter((_, index) => index !== unknownIndex));
    const total = makesMistake('keepSign', { equation: `${term} = ${-constant}` }) ? constant : -constant;
    const skipsDivision = makesMistake('skipDivision', { total, term, coefficient });
    const answer = formatValue(createFraction(total, skipsDivision ? 1 : coefficient));
    const steps = [
      createRootStep(root, input),
      createPremiseStep('setToZero', `${formatSubstitution(shownCoefficients, input)} = 0`),
      createEquivalentStep('evaluateTerms', `${formatSum(terms)} = 0`),
      createEquivalentStep('isolateTerm', `${term} = ${total}`),
      createEquivalentStep('divide', `k = ${answer}`, { coefficient }),
    ];
    return { steps, answer };
  }

  return {
    prompt: createPrompt('coefficient', polynomial, { divisor: formatZeroFactor(root) }),
    answerPrefix: 'k',
    solve,
  };
}
