import {
  createConjugateRoots,
  factorQuadratic,
  formatRootFactor,
  getDiscriminant,
  solveByFormula,
} from '../../steps/quadratic';
import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPrompt,
  createRange,
  evaluatePolynomial,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatProduct,
  formatSolutionSet,
  getDenominator,
  getGcd,
  getNumerator,
  isInteger,
  isPerfectSquare,
  multiplyPolynomials,
} from '../../toolkit';
import { divideByZeroFactor } from './syntheticTable';

// The steps that find the zeros of f: split off known zeros until a quadratic is left, then solve that quadratic.

/** A larger constant has too many divisors to test on paper. */
const MAX_CONSTANT = 20;

const getStepName = (name) => `advanced-polynomials:shared.steps.${name}`;
export const getMistakeName = (name) => `advanced-polynomials:shared.mistakes.${name}`;
const createLine = (name, ...stepArguments) => createEquivalentStep(getStepName(name), ...stepArguments);

export const formatFunction = (polynomial) => `f(x) = ${formatPolynomial(polynomial)}`;
export const formatZeroFactor = (zero) => formatMath`x - ${zero}`;
export const formatZeroProduct = (factors) => `${formatProduct(factors)} = 0`;

/** Returns the polynomial with coprime integer coefficients whose zeros are the rational numbers zeros. */
export function expandZeros(zeros) {
  const fractions = zeros.map((zero) => createFraction(zero));
  return multiplyPolynomials(...fractions.map((zero) => [getDenominator(zero), -getNumerator(zero)]));
}

export function getDivisors(integer) {
  return createRange(1, Math.abs(integer)).filter((divisor) => integer % divisor === 0);
}

/** Returns the two square roots of a nonzero integer, which are imaginary when it is negative. */
export function getSquareRoots(radicand) {
  if (isPerfectSquare(radicand)) return [-Math.sqrt(radicand), Math.sqrt(radicand)];
  return createConjugateRoots(0, radicand, 1).roots;
}

/** Ends a solution with the step named stepName, which lists zeros. */
function concludeWithZeros(steps, zeros, stepName = 'solveFactors', values = {}) {
  return { steps: [steps, createLine(stepName, formatAlternatives(zeros), values)], answer: formatSolutionSet(zeros) };
}

/** Returns the step that finds zero among the candidates of the rational zero theorem. */
function createCandidateStep(polynomial, zero) {
  const numerators = getDivisors(polynomial[polynomial.length - 1]).map((divisor) => `±${divisor}`);
  return createFactStep(getStepName('testCandidates'), formatMath`f(${zero}) = 0`, {
    numerators: numerators.join(', '),
    denominators: getDivisors(polynomial[0]).join(', '),
    context: polynomial[0] === 1 ? 'monic' : undefined,
  });
}

/** Returns the zeros that a learner reads from the linear factors of zeros, which are Fractions. */
function readLinearFactors(zeros, makesMistake) {
  const describeZero = (zero) => ({ zero, factor: `${formatRootFactor(zero)} = 0` });
  const fraction = zeros.find((zero) => !isInteger(zero) && !zeros.some((other) => other.equals(zero.inverse())));
  const negativeZero = zeros.find((zero) => zero.lt(0));
  const positiveZeros = zeros.filter((zero) => zero.gt(0));
  if (fraction && makesMistake(getMistakeName('invertFraction'), describeZero(fraction))) {
    return zeros.map((zero) => (isInteger(zero) ? zero : zero.inverse()));
  }
  if (makesMistake(getMistakeName('copyFactorSigns'), describeZero(zeros[0]))) return zeros.map((zero) => zero.neg());
  const hasBothSigns = negativeZero && positiveZeros.length > 0;
  return hasBothSigns && makesMistake(getMistakeName('omitNegativeZeros'), { zero: negativeZero })
    ? positiveZeros
    : zeros;
}

/** Returns the step that factors quadratic in a product whose other factors are otherFactors, and its zeros. */
export function factorLastQuadratic(otherFactors, quadratic, makesMistake) {
  const { roots } = factorQuadratic(quadratic, makesMistake);
  const quadraticFactors = [roots[0], roots[roots.length - 1]].map((root) => formatRootFactor(root));
  const line = formatZeroProduct([getGcd(...quadratic), ...otherFactors, ...quadraticFactors]);
  return { step: createLine('factorQuadratic', line, { quadratic: formatPolynomial(quadratic) }), roots };
}

function solveRationalQuadratic(knownZeros, quadratic, makesMistake) {
  const { step, roots } = factorLastQuadratic(knownZeros.map(formatZeroFactor), quadratic, makesMistake);
  return concludeWithZeros(step, readLinearFactors([...knownZeros, ...roots], makesMistake));
}

/** Solves ax^2 + c = 0, where a divides c, next to knownZeros. */
function solvePureQuadratic(knownZeros, [a, , c], makesMistake) {
  const trueRadicand = -c / a;
  const equation = `x^2 = ${trueRadicand}`;
  const keepsSign = trueRadicand < 0 && makesMistake(getMistakeName('keepConstantSign'), { equation });
  const radicand = keepsSign ? -trueRadicand : trueRadicand;
  const context = radicand < 0 ? 'imaginary' : undefined;
  const skipsRoot = makesMistake(getMistakeName('skipSquareRoot'), { radicand });
  const roots = getSquareRoots(skipsRoot ? radicand * Math.abs(radicand) : radicand);
  const omitsRoot = makesMistake(getMistakeName('omitSecondRoot'), { equation, context });
  const step = createLine('isolateSquare', `${formatAlternatives(knownZeros)} or x^2 = ${radicand}`);
  return concludeWithZeros(step, [...knownZeros, ...roots.slice(omitsRoot ? 1 : 0)], 'takeRoots', { context });
}

function solveGeneralQuadratic(knownZeros, quadratic, makesMistake) {
  const { steps, roots } = solveByFormula(quadratic, makesMistake, { isComplex: true });
  const lines = steps.map((step) => ({ ...step, math: `${formatAlternatives(knownZeros)} or ${step.math}` }));
  if (makesMistake(getMistakeName('omitSecondRoot'), { context: 'imaginary' })) {
    const zeros = [...knownZeros, ...roots.slice(1)];
    const lastLine = { ...lines[lines.length - 1], math: formatAlternatives(zeros) };
    return { steps: [...lines.slice(0, -1), lastLine], answer: formatSolutionSet(zeros) };
  }
  return { steps: lines, answer: formatSolutionSet([...knownZeros, ...roots]) };
}

/** Solves the product of the factors of knownZeros and quadratic, set equal to 0. The caller shows that line. */
export function solveFactoredEquation(knownZeros, quadratic, makesMistake) {
  const discriminant = getDiscriminant(quadratic);
  const fractions = knownZeros.map((zero) => createFraction(zero));
  if (isPerfectSquare(discriminant)) return solveRationalQuadratic(fractions, quadratic, makesMistake);
  const zeros = readLinearFactors(fractions, makesMistake);
  const values = { quadratic: formatPolynomial(quadratic), context: discriminant < 0 ? 'imaginary' : undefined };
  const splitStep = createLine('splitFactors', `${formatAlternatives(zeros)} or ${values.quadratic} = 0`);
  if (makesMistake(getMistakeName('discardQuadratic'), values)) return concludeWithZeros(splitStep, zeros);
  const solveQuadratic = quadratic[1] === 0 ? solvePureQuadratic : solveGeneralQuadratic;
  const { steps, answer } = solveQuadratic(zeros, quadratic, makesMistake);
  return { steps: [splitStep, steps], answer };
}

/** Finds every zero of polynomial by dividing out the factors of rationalZeros, in order, which leaves a quadratic. */
export function solveByDivision(polynomial, rationalZeros, makesMistake) {
  const [firstZero] = rationalZeros;
  const values = { zero: firstZero, factor: formatZeroFactor(firstZero) };
  const flipsSign = makesMistake(getMistakeName('flipFactorSign'), values);
  const factorZeros = [flipsSign ? -firstZero : firstZero, ...rationalZeros.slice(1)];

  const divisionSteps = [];
  let remainingFactor = polynomial;
  for (const [index, zero] of rationalZeros.entries()) {
    const { quotient, figure } = divideByZeroFactor(remainingFactor, zero);
    const factors = [...factorZeros.slice(0, index + 1).map(formatZeroFactor), formatPolynomial(quotient)];
    const name = index === 0 ? 'divideFirst' : 'divideNext';
    divisionSteps.push(createLine(name, formatZeroProduct(factors), { zero }, { figure }));
    remainingFactor = quotient;
  }
  if (makesMistake(getMistakeName('stopAtFirstZero'), values)) {
    return concludeWithZeros(divisionSteps[0], factorZeros.slice(0, 1));
  }
  const [a, b, c] = remainingFactor;
  const quadratic = formatPolynomial(remainingFactor);
  if (a === 1 && b !== 0 && makesMistake(getMistakeName('readCoefficientsAsZeros'), { quadratic })) {
    return concludeWithZeros(divisionSteps, [...factorZeros, b, c]);
  }
  const { steps, answer } = solveFactoredEquation(factorZeros, remainingFactor, makesMistake);
  return { steps: [divisionSteps, steps], answer };
}

/** The polynomial is quadratic times the factors of testedZeros, which the solution finds by testing candidates. */
export function createSearchProblem(testedZeros, quadratic) {
  const polynomial = multiplyPolynomials(expandZeros(testedZeros), quadratic);
  if (Math.abs(evaluatePolynomial(polynomial, 0)) > MAX_CONSTANT) return null;

  function solve(makesMistake) {
    const { steps, answer } = solveByDivision(polynomial, testedZeros, makesMistake);
    return { steps: [createCandidateStep(polynomial, testedZeros[0]), steps], answer };
  }

  return { prompt: createPrompt('find', formatFunction(polynomial)), solve };
}
