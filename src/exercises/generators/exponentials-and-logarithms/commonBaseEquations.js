import { solveLinear } from '../../steps/linear';
import { getDiscriminant, solveByFactoring } from '../../steps/quadratic';
import {
  addPolynomials,
  createEquivalentStep,
  createPrompt,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatSolutionSet,
  isPerfectSquare,
  scalePolynomial,
  subtractPolynomials,
} from '../../toolkit';
import statements from './commonBaseEquationsStatements';
import { drawPower, findExponent, formatPower, getPower } from './powers';

// An exponent is a polynomial in x. A degree is the integer that turns the common base into a given base: 2 for 9 = 3^2.

const MAX_DEGREES = { 2: 5, 3: 4, 4: 3, 5: 3, 6: 2, 7: 2, 10: 3 };

const formatExponential = (base, exponent) => formatPower(base, formatPolynomial(exponent));
const formatNestedPower = (base, degree, exponent) =>
  formatExponential(degree === 1 ? base : formatPower(base, degree), exponent);

/** Returns the degree that a learner finds for the base of an exponential. */
function findDegree(base, degree, makesMistake) {
  const values = { value: getPower(base, degree), power: formatPower(base, degree) };
  const omitsMinus = degree < 0 && makesMistake('exponentials-and-logarithms:shared.mistakes.omitMinus', values);
  return omitsMinus ? -degree : degree;
}

/** Returns the exponent that a learner finds for (base^degree)^(x + constant). */
function multiplyExponents(degree, constant, makesMistake) {
  const product = scalePolynomial([1, constant], degree);
  const values = { product: formatMath`${degree}(x + ${constant}) = ${formatPolynomial(product)}` };
  if (makesMistake('multiplyPartOfExponent', values)) return [degree, constant];
  return makesMistake('addExponents', values) ? [1, constant + degree] : product;
}

function equateExponents(base, left, right) {
  return createEquivalentStep('equateExponents', `${formatPolynomial(left)} = ${formatPolynomial(right)}`, { base });
}

/** Completes steps by equating the linear exponents left and right. */
function finishLinear({ base, steps, left, right }, makesMistake) {
  const { steps: linearSteps, value } = solveLinear({ left, right }, makesMistake);
  return (
    value && { steps: [steps, equateExponents(base, left, right), linearSteps], answer: formatSolutionSet([value]) }
  );
}

/** base^(exponent) = the value of base^degree */
function createConstantProblem(base, exponent, degree) {
  const exponential = formatExponential(base, exponent);
  const value = getPower(base, degree);

  function solve(makesMistake) {
    const power = formatPower(base, degree);
    if (degree > 0 && makesMistake('equateWithValue', { value, power })) {
      return finishLinear({ base, steps: [], left: exponent, right: [0, value] }, makesMistake);
    }
    const foundDegree = findExponent(base, degree, makesMistake);
    const context = degree < 0 ? 'reciprocal' : undefined;
    const math = `${exponential} = ${formatPower(base, foundDegree)}`;
    const steps = [createEquivalentStep('rewriteValue', math, { value, base, context })];
    return finishLinear({ base, steps, left: exponent, right: [0, foundDegree] }, makesMistake);
  }

  return { prompt: createPrompt('solve', formatMath`${exponential} = ${value}`), solve };
}

/** (base^leftDegree)^(x + constant) = (base^rightDegree)^x, with both bases evaluated. */
function createTwoBasesProblem(base, [leftDegree, rightDegree], constant) {
  const [leftBase, rightBase] = [base ** leftDegree, base ** rightDegree];
  const exponent = [1, constant];

  function solve(makesMistake) {
    const left = multiplyExponents(leftDegree, constant, makesMistake);
    const right = [rightDegree, 0];
    const steps = [
      createEquivalentStep(
        'rewriteBases',
        `${formatNestedPower(base, leftDegree, exponent)} = ${formatNestedPower(base, rightDegree, [1, 0])}`,
        { leftBase, rightBase, base },
      ),
      createEquivalentStep('multiplyExponents', `${formatExponential(base, left)} = ${formatExponential(base, right)}`),
    ];
    return finishLinear({ base, steps, left, right }, makesMistake);
  }

  return { prompt: createPrompt('solve', `${formatExponential(leftBase, exponent)} = ${rightBase}^x`), solve };
}

/** base^x * (base^degree)^(x + constant) = base^valueDegree, with the second base and the right side evaluated. */
function createProductProblem({ base, degree, constant, valueDegree }) {
  if (degree === valueDegree) return null;
  const value = getPower(base, valueDegree);
  const equation = formatMath`${base}^x * ${formatExponential(base ** degree, [1, constant])} = ${value}`;

  function solve(makesMistake) {
    const foundDegree = findExponent(base, valueDegree, makesMistake);
    const rightSide = formatPower(base, foundDegree);
    const exponent = multiplyExponents(degree, constant, makesMistake);
    const left = addPolynomials([1, 0], exponent);
    const formatLine = (secondFactor) => `${base}^x * ${secondFactor} = ${rightSide}`;
    const steps = [
      createEquivalentStep('rewriteBases', formatLine(formatNestedPower(base, degree, [1, constant])), {
        leftBase: base ** degree,
        rightBase: value,
        base,
      }),
      createEquivalentStep('multiplyExponents', formatLine(formatExponential(base, exponent))),
      createEquivalentStep('addExponents', `${formatExponential(base, left)} = ${rightSide}`),
    ];
    return finishLinear({ base, steps, left, right: [0, foundDegree] }, makesMistake);
  }

  return { prompt: createPrompt('solve', equation), solve };
}

/** base^(x^2) = (base^degree)^(x + constant), which has root as one of two solutions. */
function createQuadraticProblem(base, degree, root) {
  const constant = (root * (root - degree)) / degree;
  if (!Number.isInteger(constant) || constant === 0 || 2 * root === degree || Math.abs(constant) > 20) return null;
  const square = [1, 0, 0];
  const leftSide = formatExponential(base, square);
  const rightBase = getPower(base, degree);

  function solve(makesMistake) {
    const foundDegree = findDegree(base, degree, makesMistake);
    const right = multiplyExponents(foundDegree, constant, makesMistake);
    const quadratic = subtractPolynomials(square, right);
    if (!isPerfectSquare(getDiscriminant(quadratic))) return null;
    const { steps: factoringSteps, roots } = solveByFactoring(quadratic, makesMistake);
    const hasBothSigns = roots[0].lt(0) && roots[1]?.gt(0);
    const rejectsNegative = hasBothSigns && makesMistake('rejectNegativeExponent', { root: roots[0] });
    const solutions = rejectsNegative ? roots.slice(1) : roots;
    const lastStep = { ...factoringSteps[factoringSteps.length - 1], math: formatAlternatives(solutions) };
    const steps = [
      createEquivalentStep('rewriteValue', `${leftSide} = ${formatNestedPower(base, foundDegree, [1, constant])}`, {
        value: rightBase,
        base,
        context: degree < 0 ? 'reciprocal' : undefined,
      }),
      createEquivalentStep('multiplyExponents', `${leftSide} = ${formatExponential(base, right)}`),
      equateExponents(base, square, right),
      createEquivalentStep('standardForm', `${formatPolynomial(quadratic)} = 0`),
      factoringSteps.slice(0, -1),
      lastStep,
    ];
    return { steps, answer: formatSolutionSet(solutions) };
  }

  return { prompt: createPrompt('solve', `${leftSide} = ${formatExponential(rightBase, [1, constant])}`), solve };
}

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const { base, exponent } = drawPower(random, [2, 3, 4, 5, 6, 7, 10], 256);
      return createConstantProblem(base, [1, random.drawSigned(1, 9)], exponent);
    },
    (random) => {
      const { base, exponent } = drawPower(random, [2, 3, 4, 5, 7, 10], 125);
      const coefficient = random.drawInteger(2, 4);
      const constant = -exponent - coefficient * random.drawSigned(1, 3);
      return constant === 0 ? null : createConstantProblem(base, [coefficient, constant], -exponent);
    },
    (random) => {
      const base = random.drawMember([2, 2, 3, 3, 5, 10]);
      return createTwoBasesProblem(base, random.drawDistinct(2, 2, MAX_DEGREES[base]), random.drawSigned(1, 6));
    },
    (random) => {
      const base = random.drawMember([2, 2, 3, 5]);
      const [degree, magnitude] = [random.drawInteger(2, 3), random.drawInteger(2, MAX_DEGREES[base])];
      const valueDegree = random.drawSign() * magnitude;
      return createProductProblem({ base, degree, constant: random.drawSigned(1, 5), valueDegree });
    },
    (random) => {
      const base = random.drawMember([2, 3, 4, 5, 6, 7, 10]);
      const degree = random.drawSign() * random.drawInteger(2, MAX_DEGREES[base]);
      return createQuadraticProblem(base, degree, degree * random.drawInteger(2, 4));
    },
  ],

  statements,

  concepts: ['oneToOne', 'suitableEquation', 'negativeValue', 'reciprocalBase', 'baseOne', 'choiceOfBase'],
};
