import { factorQuadratic } from '../../steps/quadratic';
import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatValue,
  isInteger,
  sortAscending,
  subtractPolynomials,
} from '../../toolkit';
import {
  createBall,
  createBanner,
  createBorder,
  createConsecutiveIntegers,
  createNumberPlusSquare,
  createProduct,
  createRightTriangle,
  createSail,
  createTournament,
} from './situations';

const PYTHAGOREAN_TRIPLES = [
  [3, 4, 5],
  [6, 8, 10],
  [9, 12, 15],
  [12, 16, 20],
  [15, 20, 25],
  [5, 12, 13],
  [10, 24, 26],
  [8, 15, 17],
  [7, 24, 25],
  [20, 21, 29],
];

function solveQuadraticModel({ left, right, expansionName = 'distribute' }, makesMistake) {
  const coefficients = subtractPolynomials(left, [right]);
  const { steps: factoringSteps, roots } = factorQuadratic(coefficients, makesMistake);
  const steps = [
    createEquivalentStep(expansionName, `${formatPolynomial(left)} = ${right}`),
    createEquivalentStep('quadratic-equations:shared.steps.collectTerms', `${formatPolynomial(coefficients)} = 0`),
    factoringSteps,
    createEquivalentStep('solveFactors', formatAlternatives(roots)),
  ];
  return { steps, roots: sortAscending(roots) };
}

/** Only a mistake leads to a linear model. */
function solveLinearModel({ left: [slope, constant], right }) {
  const root = createFraction(right - constant, slope);
  const steps = [
    createEquivalentStep('isolateTerm', formatMath`${createFraction(slope)}x = ${right - constant}`),
    createEquivalentStep('solveLinear', formatMath`x = ${root}`),
  ];
  return { steps, roots: [root] };
}

function selectAnswer(roots, difference, makesMistake) {
  const [smallestRoot, largestRoot] = [roots[0], roots[roots.length - 1]];
  if (smallestRoot.lt(0) && makesMistake('keepNegative')) return smallestRoot;
  return difference && makesMistake('answerLarger', { difference }) ? largestRoot.add(difference) : largestRoot;
}

function createProblem(situation) {
  if (!situation) return null;
  const { name, values, difference, buildModel } = situation;

  function solve(makesMistake) {
    const model = buildModel(makesMistake);
    const solveModel = model.left.length === 2 ? solveLinearModel : solveQuadraticModel;
    const { steps, roots } = solveModel(model, makesMistake);
    if (!roots.some(isInteger)) return null;
    const answer = formatValue(selectAnswer(roots, difference, makesMistake));
    return {
      steps: [
        createPremiseStep(name, model.equation, values),
        model.rewritingStep,
        steps,
        roots[0].lt(0) && createFactStep('discardNegative', formatMath`${roots[0]} < 0`, {}, { isAside: true }),
        createConclusionStep('selectSolution', `x = ${answer}`),
      ],
      answer,
    };
  }

  return { prompt: createPrompt(name, [], values), solve };
}

/** Returns the draw function of a difficulty, which picks one of drawSituations. */
function createDifficulty(...drawSituations) {
  return (random) => createProblem(random.drawMember(drawSituations)(random));
}

function drawBorder(random, name, { minWidth, maxBorderWidth }) {
  const width = minWidth + random.drawInteger(0, 3);
  return createBorder(name, {
    width,
    // An even difference makes the equation monic once it is divided by 4.
    length: width + 2 * random.drawInteger(1, 3),
    borderWidth: random.drawInteger(1, maxBorderWidth),
  });
}

export default {
  variables: ['x'],

  problems: [
    createDifficulty(
      (random) => createNumberPlusSquare(random.drawInteger(3, 14)),
      (random) => createConsecutiveIntegers(random.drawInteger(3, 14)),
      (random) => createProduct('numberPair', random.drawInteger(2, 9), random.drawInteger(2, 7)),
    ),
    createDifficulty(
      (random) => createProduct('garden', random.drawInteger(3, 10), random.drawInteger(2, 7)),
      (random) => createProduct('chairs', random.drawInteger(4, 10), random.drawInteger(2, 7)),
      (random) => createSail(random.drawInteger(2, 6), random.drawInteger(2, 7)),
    ),
    (random) =>
      createProblem(
        createRightTriangle(
          random.drawMember(['triangle', 'courtyard', 'boats']),
          random.drawMember(PYTHAGOREAN_TRIPLES),
        ),
      ),
    createDifficulty(
      (random) => createBall(random.drawInteger(4, 8), random.drawInteger(1, 3)),
      (random) => createTournament(random.drawInteger(5, 16)),
      (random) => createBanner(random.drawInteger(2, 5), random.drawInteger(1, 7)),
    ),
    createDifficulty(
      (random) => drawBorder(random, 'rug', { minWidth: 4, maxBorderWidth: 2 }),
      (random) => drawBorder(random, 'pool', { minWidth: 4, maxBorderWidth: 3 }),
      (random) => drawBorder(random, 'photo', { minWidth: 8, maxBorderWidth: 3 }),
    ),
  ],

  statements: {
    borderDimensions(random, isTrue) {
      const [width, length] = random.drawDistinct(2, 3, 12);
      const sideCount = isTrue ? 2 : 1;
      const area = formatMath`(${width} + ${sideCount}x)(${length} + ${sideCount}x)`;
      return { values: { width, length, area }, claim: `${area} = (x + ${width} + x)(x + ${length} + x)` };
    },
    pythagoreanEquation(random, isTrue) {
      const [shorterLeg, longerLeg, hypotenuse] = random.drawMember(PYTHAGOREAN_TRIPLES);
      const difference = longerLeg - shorterLeg;
      const secondSquare = isTrue ? `(x + ${difference})^2` : `x^2 + ${difference}^2`;
      const math = `x^2 + ${secondSquare} = ${hypotenuse}^2`;
      return { math, values: { difference, hypotenuse }, claim: [`x = ${shorterLeg}`, math] };
    },
    possibleWidth(random, isTrue) {
      const [width, magnitude] = random.drawDistinct(2, 3, 9);
      const equation = formatMath`(x - ${width})(x + ${magnitude}) = 0`;
      const candidate = isTrue ? width : magnitude;
      return { values: { equation, candidate, width, negative: -magnitude }, claim: [`x = ${candidate}`, equation] };
    },
    consecutiveOdd(random, isTrue) {
      const smaller = 2 * random.drawInteger(1, 7) + 1;
      const larger = smaller + 2;
      const product = smaller * larger;
      const equation = `x(x + ${isTrue ? 2 : 1}) = ${product}`;
      return { values: { equation, product, smaller, larger }, claim: [`x = ${smaller}`, equation] };
    },
    triangleArea(random, isTrue) {
      const [base, difference] = [2 * random.drawInteger(2, 5), random.drawInteger(2, 7)];
      const area = (base * (base + difference)) / 2;
      const equation = `x(x + ${difference}) = ${isTrue ? 2 * area : area}`;
      return { values: { equation, difference, area }, claim: [`x = ${base}`, equation] };
    },
  },

  concepts: ['rejectedSolution', 'whyQuadratic', 'twoTimes', 'noRealSolution', 'bestCheck'],
};
