import { factorQuadratic } from '../../steps/quadratic';
import {
  createEquivalentStep,
  createPrompt,
  formatMath,
  formatPolynomial,
  formatProduct,
  formatSolutionSet,
  getDenominator,
  getGcd,
  getNumerator,
  multiplyPolynomials,
  subtractPolynomials,
} from '../../toolkit';
import { solveIsolated, solveZeroProduct } from './zeroProduct';

const formatFactors = (factors) => formatProduct(factors.map((factor) => formatPolynomial(factor)));
const prependSteps = (steps, solution) => ({ ...solution, steps: [steps, solution.steps] });

/** Solves left = right, two polynomials, by collecting every term on the left and factoring. */
function solveEquation(left, right, makesMistake) {
  const coefficients = subtractPolynomials(left, right);
  const { steps, roots } = factorQuadratic(coefficients, makesMistake);
  const factors = roots.map((root) => [getDenominator(root), -getNumerator(root)]);
  const collectStep = createEquivalentStep('collectTerms', `${formatPolynomial(coefficients)} = 0`);
  return prependSteps([collectStep, steps], solveZeroProduct(factors, makesMistake));
}

/** The mistaken solution that sets each factor equal to total, as if total were 0. */
function splitNonzeroProduct(factors, total, makesMistake) {
  const alternatives = factors.map((factor) => `${formatPolynomial(factor)} = ${total}`).join(' or ');
  const equations = factors.map(([coefficient, constant]) => [coefficient, total - constant]);
  return prependSteps(createEquivalentStep('splitProduct', alternatives), solveIsolated(equations, makesMistake));
}

function createFactoredProblem(factors) {
  const [[a, b], [c, d]] = factors;
  if (Math.abs(a * d) === Math.abs(b * c)) return null;
  return {
    prompt: createPrompt('solve', `${formatFactors(factors)} = 0`),
    solve: (makesMistake) => solveZeroProduct(factors, makesMistake),
  };
}

/** The equation is x^2 + bx = total, with the given roots. */
function createMonicProblem(firstRoot, secondRoot) {
  const [b, total] = [-firstRoot - secondRoot, -firstRoot * secondRoot];
  if (b === 0) return null;
  const left = [1, b, 0];
  const leftFactors = [
    [1, 0],
    [1, b],
  ];
  return {
    prompt: createPrompt('solve', `${formatPolynomial(left)} = ${total}`),
    solve: (makesMistake) =>
      makesMistake('splitNonzeroProduct', { total })
        ? splitNonzeroProduct(leftFactors, total, makesMistake)
        : solveEquation(left, [total], makesMistake),
  };
}

/** The equation is ax^2 = bx. */
function createZeroRootProblem(a, b) {
  return {
    prompt: createPrompt('solve', formatMath`${a}x^2 = ${b}x`),
    solve: (makesMistake) =>
      makesMistake('divideByVariable')
        ? solveIsolated([[a, b]], makesMistake)
        : solveEquation([a, 0, 0], [b, 0], makesMistake),
  };
}

/** The product of factors is expanded, with its linear term, and its constant if movesConstant, on the right. */
function createGeneralProblem(factors, movesConstant) {
  const [a, b, c] = multiplyPolynomials(...factors);
  if (b === 0) return null;
  const [left, right] = movesConstant
    ? [
        [a, 0, 0],
        [-b, -c],
      ]
    : [
        [a, 0, c],
        [-b, 0],
      ];
  return {
    prompt: createPrompt('solve', `${formatPolynomial(left)} = ${formatPolynomial(right)}`),
    solve: (makesMistake) => solveEquation(left, right, makesMistake),
  };
}

/** The equation sets the product of factors equal to its nonzero value at root. */
function createNonzeroProductProblem(factors, root) {
  const [firstValue, secondValue] = factors.map(([coefficient, constant]) => coefficient * root + constant);
  const total = firstValue * secondValue;
  const left = multiplyPolynomials(...factors);
  if (total === 0 || Math.abs(total) > 40 || left[1] === 0) return null;

  function solve(makesMistake) {
    if (makesMistake('splitNonzeroProduct', { total })) return splitNonzeroProduct(factors, total, makesMistake);
    if (makesMistake('ignoreRightSide', { total })) return solveZeroProduct(factors, makesMistake);
    const expandStep = createEquivalentStep('expand', `${formatPolynomial(left)} = ${total}`, { total });
    return prependSteps(expandStep, solveEquation(left, [total], makesMistake));
  }

  return { prompt: createPrompt('solve', `${formatFactors(factors)} = ${total}`), solve };
}

const drawMonicFactor = (random, max) => [1, random.drawSigned(1, max)];

function drawGeneralFactor(random, maxCoefficient) {
  const factor = [random.drawInteger(2, maxCoefficient), random.drawSigned(1, 7)];
  return getGcd(...factor) === 1 ? factor : drawGeneralFactor(random, maxCoefficient);
}

export default {
  variables: ['x'],

  problems: [
    (random) => createFactoredProblem([drawMonicFactor(random, 12), drawMonicFactor(random, 12)]),
    (random) =>
      random.drawBoolean(0.35)
        ? createFactoredProblem([[random.drawInteger(2, 7), 0], drawMonicFactor(random, 12)])
        : createFactoredProblem([drawGeneralFactor(random, 5), drawMonicFactor(random, 9)]),
    (random) => createMonicProblem(random.drawSigned(1, 9), random.drawSigned(2, 10)),
    (random) => {
      if (random.drawBoolean(0.3)) return createZeroRootProblem(random.drawInteger(2, 6), random.drawSigned(7, 20));
      const factor = drawGeneralFactor(random, 4);
      const otherFactor = random.drawBoolean(0.2) ? factor : drawMonicFactor(random, 5);
      return createGeneralProblem([factor, otherFactor], random.drawBoolean());
    },
    (random) =>
      createNonzeroProductProblem([drawGeneralFactor(random, 3), drawMonicFactor(random, 5)], random.drawSigned(1, 4)),
  ],

  statements: {
    rootSigns(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const equation = formatMath`(x - ${first})(x + ${second}) = 0`;
      const [left, right] = isTrue ? [first, -second] : [-first, second];
      return { values: { equation, left, right, first, second }, claim: `${equation} <=> x = ${left} or x = ${right}` };
    },
    zeroRoot(random, isTrue) {
      const [root, coefficient] = random.drawDistinct(2, 2, 9);
      const equation = formatMath`${coefficient}x^2 = ${coefficient * root}x`;
      const solutions = formatSolutionSet([root, isTrue ? 0 : -root]);
      return {
        values: { equation, solutions, root, factored: formatMath`${coefficient}x(x - ${root}) = 0` },
        claim: `${equation} <=> x ∈ ${solutions}`,
      };
    },
    nonzeroProduct(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 1, 7);
      const total = isTrue ? 0 : random.drawInteger(2, 12);
      const equation = formatMath`(x + ${first})(x - ${second}) = ${total}`;
      const [left, right] = [formatMath`x + ${first} = ${total}`, formatMath`x - ${second} = ${total}`];
      return { values: { equation, left, right }, claim: `${equation} => ${left} or ${right}` };
    },
    fractionalRoot(random, isTrue) {
      const [coefficient, constant] = random.shuffle([2, 3, 5, 7]);
      const equation = formatMath`(${coefficient}x - ${constant})(x + ${random.drawInteger(1, 9)}) = 0`;
      const candidate = isTrue ? `${constant}/${coefficient}` : `${coefficient}/${constant}`;
      return { values: { equation, candidate, coefficient, constant }, claim: [`x = ${candidate}`, equation] };
    },
    doubleRoot(random, isTrue) {
      const root = random.drawSigned(2, 9);
      const factors = [
        [1, -root],
        [1, isTrue ? -root : root],
      ];
      const equation = `${formatPolynomial(multiplyPolynomials(...factors))} = 0`;
      return {
        values: { equation, root, factored: `${formatFactors(factors)} = 0` },
        claim: `${equation} <=> x = ${root}`,
      };
    },
  },

  concepts: ['whyZero', 'divideByVariable', 'constantFactor', 'meaningOfOr', 'solutionCount'],
};
