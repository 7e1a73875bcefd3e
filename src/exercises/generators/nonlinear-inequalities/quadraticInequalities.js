import { createIntervalConclusion, solveBySignChart } from '../../steps/signChart';
import {
  createEquivalenceStatement,
  createIntervalStatement,
  createEquivalentStep,
  createFraction,
  createRay,
  formatMath,
  formatPolynomial,
  isPerfectSquare,
  reverseSymbol,
} from '../../toolkit';
import {
  createRootFactor,
  createSolvePrompt,
  drawSortedRoots,
  drawSymbol,
  expandRationalRoots,
  factorQuadratic,
  formatFactored,
  prependSteps,
  SHARED_MISTAKES,
  SHARED_STEPS,
} from './factoredInequality';
import { solveByDiscriminant } from './quadraticFormulaChart';

const formatStandard = (polynomial, symbol) => `${formatPolynomial(polynomial)} ${symbol} 0`;

/** The faulty solution that treats the inequality like an equation. */
function solveEachFactor({ factors, symbol }) {
  const roots = factors.map(({ zeros }) => zeros[0]);
  const lines = [
    factors.map(({ math }) => `${math} ${symbol} 0`),
    roots.map((root) => formatMath`x ${symbol} ${root}`),
  ];
  const conclusion = createIntervalConclusion(roots.map((root) => createRay(symbol, root)));
  const steps = lines.map((cases) => createEquivalentStep(`${SHARED_STEPS}.simplify`, cases.join(' or ')));
  return { steps: [steps, conclusion], answer: conclusion.math };
}

function solveFactored(inequality, makesMistake) {
  const splitsFactors = inequality.factors.length === 2 && makesMistake('applySymbolToFactors');
  return splitsFactors ? solveEachFactor(inequality) : solveBySignChart(inequality, makesMistake);
}

function solveByFactoring(roots, symbol, makesMistake) {
  const { factors, sentence } = factorQuadratic(roots, makesMistake);
  const step = createEquivalentStep(sentence.name, formatFactored({ factors, symbol }), sentence.values);
  return prependSteps(step, solveFactored({ factors, symbol }, makesMistake));
}

function createFactoredProblem(roots, symbol) {
  const inequality = { factors: roots.map((root) => createRootFactor(root)), symbol };
  return {
    prompt: createSolvePrompt(formatFactored(inequality)),
    solve: (makesMistake) => solveFactored(inequality, makesMistake),
  };
}

function createStandardProblem(roots, symbol, promptContext) {
  return {
    prompt: createSolvePrompt(formatStandard(expandRationalRoots(roots), symbol), promptContext),
    solve: (makesMistake) => solveByFactoring(roots, symbol, makesMistake),
  };
}

/** The inequality is x^2 (symbol) -bx - c. */
function createRearrangedProblem(roots, symbol) {
  const [, b, c] = expandRationalRoots(roots);
  const rightSide = formatPolynomial([-b, -c]);

  function solve(makesMistake) {
    const term = formatMath`${-b}x`;
    const keepsSign = b !== 0 && makesMistake(`${SHARED_MISTAKES}.keepTermSign`, { term, opposite: formatMath`${b}x` });
    const movedRoots = keepsSign ? roots.map((root) => -root) : roots;
    const line = formatStandard(expandRationalRoots(movedRoots), symbol);
    const step = createEquivalentStep(`${SHARED_STEPS}.moveTerms`, line, { rightSide });
    return prependSteps(step, solveByFactoring(movedRoots, symbol, makesMistake));
  }

  return { prompt: createSolvePrompt(`x^2 ${symbol} ${rightSide}`), solve };
}

/** The trinomial is (x - center)^2 + height, which is always positive. */
function createZeroFreeProblem(center, height, symbol) {
  const polynomial = [1, -2 * center, center * center + height];
  return {
    prompt: createSolvePrompt(formatStandard(polynomial, symbol), 'isolated'),
    solve: (makesMistake) => solveByDiscriminant(polynomial, symbol, makesMistake),
  };
}

/** The inequality is 2 * center * x - x^2 (symbol) c, with the critical values center ± sqrt(radicand). */
function createIrrationalProblem(center, radicand, symbol) {
  const c = center * center - radicand;
  if (isPerfectSquare(radicand) || c === 0) return null;
  const polynomial = [1, -2 * center, c];

  function solve(makesMistake) {
    const nextSymbol = makesMistake('keepDirection') ? symbol : reverseSymbol(symbol);
    const steps = [
      createEquivalentStep(`${SHARED_STEPS}.moveTerms`, formatStandard([-1, 2 * center, -c], symbol), { rightSide: c }),
      createEquivalentStep('negateSides', formatStandard(polynomial, nextSymbol)),
    ];
    return prependSteps(steps, solveByDiscriminant(polynomial, nextSymbol, makesMistake));
  }

  return { prompt: createSolvePrompt(formatMath`${2 * center}x - x^2 ${symbol} ${c}`, 'exact'), solve };
}

/** Draws one of the cases that exams set: a leading coefficient above 1, a double root or no real root. */
function drawSpecialProblem(random) {
  const symbol = drawSymbol(random);
  const root = random.drawSigned(1, 6);
  const fraction = createFraction(random.drawMember(['1/2', '3/2', '5/2', '1/3', '2/3', '4/3'])).mul(random.drawSign());
  return random.drawMember([
    () => createStandardProblem([fraction, root], symbol, 'isolated'),
    () => createStandardProblem([root, root], symbol, 'isolated'),
    () => createZeroFreeProblem(root, random.drawInteger(1, 3) ** 2, symbol),
  ])();
}

const formatProduct = (first, second) => formatMath`(x - ${first})(x - ${second})`;

export default {
  variables: ['x'],

  problems: [
    (random) => createFactoredProblem(random.drawDistinct(2, -9, 9, [0]), drawSymbol(random)),
    (random) => createStandardProblem(random.drawDistinct(2, -7, 7), drawSymbol(random)),
    (random) => createRearrangedProblem(random.drawDistinct(2, -9, 9), drawSymbol(random)),
    drawSpecialProblem,
    (random) => createIrrationalProblem(random.drawSigned(1, 5), random.drawInteger(2, 15), drawSymbol(random)),
  ],

  statements: {
    betweenRoots(random, isTrue) {
      const [first, second] = drawSortedRoots(random, 2);
      const isNegative = random.drawBoolean();
      const set = isNegative === isTrue ? `(${first}, ${second})` : `(-inf, ${first}) U (${second}, inf)`;
      const inequality = `${formatProduct(first, second)} ${isNegative ? '<' : '>'} 0`;
      return createIntervalStatement(inequality, set, { first, second });
    },
    squareRoot(random, isTrue) {
      const root = random.drawInteger(2, 12);
      const result = isTrue ? `${-root} < x < ${root}` : `x < ${root}`;
      return createEquivalenceStatement(`x^2 < ${root * root}`, result, { root, example: -root - 1 });
    },
    divideByX(random, isTrue) {
      const root = random.drawInteger(2, 12);
      const result = isTrue ? `x < 0 or x > ${root}` : `x > ${root}`;
      return createEquivalenceStatement(`x^2 > ${root}x`, result, { root });
    },
    noRealZeros(random, isTrue) {
      const constant = random.drawInteger(2, 20);
      return createIntervalStatement(`x^2 + ${constant} ${isTrue ? '<' : '>'} 0`, '{}', { constant });
    },
    doubleRoot(random, isTrue) {
      const root = random.drawSigned(2, 9);
      return createIntervalStatement(formatMath`(x - ${root})^2 ${isTrue ? '>=' : '>'} 0`, '(-inf, inf)', { root });
    },
    negateSides(random, isTrue) {
      const [b, c] = random.drawDistinct(2, 2, 9);
      return createEquivalenceStatement(`-x^2 + ${b}x + ${c} > 0`, `x^2 - ${b}x - ${c} ${isTrue ? '<' : '>'} 0`);
    },
    endpoint(random, isTrue) {
      const roots = drawSortedRoots(random, 2);
      const candidate = random.drawMember(roots);
      const inequality = formatStandard(expandRationalRoots(roots), isTrue ? '<=' : '<');
      return { values: { inequality, candidate }, claim: [`x = ${candidate}`, inequality] };
    },
    factorSigns(random, isTrue) {
      const [first, second] = drawSortedRoots(random, 2);
      const inequality = `${formatProduct(first, second)} > 0`;
      const candidate = isTrue ? first - 1 : first + 1;
      if (candidate === second) return null;
      const product = `(${candidate - first})(${candidate - second}) = ${(candidate - first) * (candidate - second)}`;
      return { values: { inequality, candidate, product }, claim: [`x = ${candidate}`, inequality] };
    },
  },

  concepts: ['whyZero', 'oneTestValue', 'negativeProduct', 'negativeDiscriminant', 'singleSolution', 'opensDown'],
};
