import { getDiscriminant, solveByFormula, substituteIntoFormula } from '../../steps/quadratic';
import {
  addPolynomials,
  createEquivalentStep,
  createPrompt,
  expandRoots,
  formatMath,
  formatOperand,
  formatPolynomial,
  formatSolutionSet,
  getGcd,
  isPerfectSquare,
  multiplyPolynomials,
  subtractPolynomials,
} from '../../toolkit';
import { getPlusMinusRoots } from './plusMinusRoots';

const formatStandard = (coefficients) => `${formatPolynomial(coefficients)} = 0`;
const formatSides = (left, right) => `${formatPolynomial(left)} = ${formatPolynomial(right)}`;

/** Solves ax^2 + bx + c = 0 with the shared steps, or with a mistake in the division that ends them. */
function applyFormula(coefficients, makesMistake) {
  const { steps, formula } = substituteIntoFormula(coefficients, makesMistake);
  const { offset, discriminant, denominator } = formula;
  const concludeWith = (line, roots) => ({
    steps: [steps, createEquivalentStep('quadratic:steps.reduce', line, { denominator })],
    roots,
  });
  if (discriminant > 0 && makesMistake('divideRadicalOnly')) {
    const roots = getPlusMinusRoots(offset * denominator, discriminant, denominator);
    return concludeWith(formatMath`x = ${offset} ± sqrt(${discriminant})/${denominator}`, roots);
  }
  if (discriminant < 0 && makesMistake('ignoreNegativeDiscriminant', { discriminant })) {
    const roots = getPlusMinusRoots(offset, -discriminant, denominator);
    return concludeWith(formatMath`x = (${offset} ± sqrt(${-discriminant}))/${denominator}`, roots);
  }
  return solveByFormula(coefficients, makesMistake);
}

/** The prompt's equation, which preparationSteps rewrite if it needs them, says that polynomial left equals right. */
function createProblem(left, right, { equation = formatSides(left, right), preparationSteps = [] } = {}) {
  const trueCoefficients = subtractPolynomials(left, right);
  if (trueCoefficients.includes(0) || getGcd(...trueCoefficients) !== 1) return null;
  const hasRightSide = right.some((coefficient) => coefficient !== 0);

  function solve(makesMistake) {
    const keepsSigns = hasRightSide && makesMistake('keepMovedSigns', { equation: formatStandard(trueCoefficients) });
    const coefficients = keepsSigns ? addPolynomials(left, right) : trueCoefficients;
    const { steps, roots } = applyFormula(coefficients, makesMistake);
    const collectStep = createEquivalentStep(
      'quadratic-equations:shared.steps.collectTerms',
      formatStandard(coefficients),
    );
    return { steps: [preparationSteps, collectStep, steps], answer: formatSolutionSet(roots) };
  }

  return { prompt: createPrompt('solve', equation), solve };
}

/** The equation is x(ax + b) = -c. */
function createProductProblem([a, b, c]) {
  const [left, right] = [[a, b, 0], [-c]];
  return createProblem(left, right, {
    equation: formatMath`x(${a}x + ${b}) = ${-c}`,
    preparationSteps: [createEquivalentStep('distribute', formatSides(left, right))],
  });
}

/** The equation is x(x + leftShift)/leftDivisor = (x + rightShift)/rightDivisor, with coprime divisors. */
function createFractionProblem([leftDivisor, rightDivisor], [leftShift, rightShift]) {
  const left = [rightDivisor, rightDivisor * leftShift, 0];
  const right = [leftDivisor, leftDivisor * rightShift];
  if (leftShift === rightShift || getDiscriminant(subtractPolynomials(left, right)) <= 0) return null;
  const clearedEquation = formatMath`${rightDivisor}x(x + ${leftShift}) = ${leftDivisor}(x + ${rightShift})`;
  return createProblem(left, right, {
    equation: formatMath`x(x + ${leftShift})/${leftDivisor} = (x + ${rightShift})/${rightDivisor}`,
    preparationSteps: [
      createEquivalentStep('clearDenominators', clearedEquation, { multiplier: leftDivisor * rightDivisor }),
      createEquivalentStep('distribute', formatSides(left, right)),
    ],
  });
}

const drawQuadratic = (random) => [random.drawInteger(2, 5), random.drawSigned(2, 7), random.drawSigned(1, 5)];

function formatDiscriminant([a, b, c]) {
  return `${formatOperand(b)}^2 - 4(${a})(${c}) = ${getDiscriminant([a, b, c])}`;
}

export default {
  variables: ['x'],

  problems: [
    (random) => createProblem(expandRoots(random.drawDistinct(2, -9, 6, [0])), [0]),
    (random) => {
      const factor = [random.drawInteger(2, 3), random.drawSigned(1, 5)];
      return createProblem(multiplyPolynomials(factor, [1, random.drawSigned(1, 4)]), [0]);
    },
    (random) => {
      const [a, b, c] = drawQuadratic(random);
      const discriminant = getDiscriminant([a, b, c]);
      return discriminant < 0 || isPerfectSquare(discriminant) ? null : createProblem([a, 0, 0], [-b, -c]);
    },
    (random) => {
      const factor = [random.drawInteger(2, 4), random.drawSigned(1, 5)];
      return createProductProblem(
        random.drawBoolean(0.25) ? multiplyPolynomials(factor, factor) : drawQuadratic(random),
      );
    },
    (random) =>
      createFractionProblem(random.shuffle([2, random.drawMember([3, 5])]), [
        random.drawSigned(1, 3),
        random.drawSigned(1, 4),
      ]),
  ],

  statements: {
    oppositeOfB(random, isTrue) {
      const coefficients = drawQuadratic(random);
      const b = coefficients[1];
      const offset = isTrue ? -b : b;
      return { values: { equation: formatStandard(coefficients), offset, b }, claim: `${offset} = -(${b})` };
    },
    discriminantSign(random, isTrue) {
      const [a, b, c] = [random.drawInteger(1, 3), random.drawSigned(5, 9), -random.drawInteger(1, 4)];
      const discriminant = getDiscriminant([a, b, isTrue ? c : -c]);
      return {
        values: { equation: formatStandard([a, b, c]), discriminant, computation: formatDiscriminant([a, b, c]) },
        claim: `(${b})^2 - 4(${a})(${c}) = ${discriminant}`,
      };
    },
    standardForm(random, isTrue) {
      const [a, b, constant] = drawQuadratic(random);
      const c = isTrue ? constant : -constant;
      return {
        values: { equation: formatSides([a, b, 0], [-constant]), a, c, standard: formatStandard([a, b, constant]) },
        claim: `${formatPolynomial([a, b, 0])} - (${-constant}) = ${formatPolynomial([a, b, c])}`,
      };
    },
    reduceBothTerms(random, isTrue) {
      const [offset, multiplier] = [random.drawSigned(2, 7), random.drawInteger(2, 3)];
      const radical = `sqrt(${random.drawMember([2, 3, 5, 7])})`;
      const reduced = `${offset} + ${multiplier}${radical}`;
      const result = isTrue ? reduced : `${offset} + ${2 * multiplier}${radical}`;
      return { math: `(${2 * offset} + ${2 * multiplier}${radical})/2 = ${result}`, values: { reduced } };
    },
    solutionCount(random, isTrue) {
      const half = random.drawSigned(3, 6);
      const coefficients = [1, 2 * half, half ** 2 + (isTrue ? -random.drawInteger(1, 5) : random.drawInteger(0, 3))];
      return {
        values: { equation: formatStandard(coefficients), computation: formatDiscriminant(coefficients) },
        claim: `(${coefficients[1]})^2 - 4(${coefficients[2]}) > 0`,
      };
    },
  },

  concepts: ['zeroDiscriminant', 'precondition', 'origin', 'squareDiscriminant', 'oppositeSigns'],
};
