import { createFactor, formatFactors, solveBySignChart } from '../../steps/signChart';
import {
  createEquivalenceStatement,
  createIntervalStatement,
  createEquivalentStep,
  formatMath,
  formatPolynomial,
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
  SHARED_STEPS,
  solveAfterFactoring,
} from './factoredInequality';

/** Returns the factor root - x. */
const createReversedFactor = (root) => createFactor([-1, root]);

function createFactoredProblem(factors, symbol) {
  const hasSquare = factors.some(({ power }) => power === 2);
  return {
    prompt: createSolvePrompt(formatFactored({ factors, symbol }), hasSquare ? 'isolated' : undefined),
    solve: (makesMistake) => solveBySignChart({ factors, symbol }, makesMistake),
  };
}

/** Solves (outerFactors)(the quadratic with roots) (symbol) 0. */
function solveWithQuadraticFactor(outerFactors, roots, symbol, makesMistake) {
  const { factors, sentence } = factorQuadratic(roots, makesMistake);
  return solveAfterFactoring(sentence, { factors: [...outerFactors, ...factors], symbol }, makesMistake);
}

/** The inequality is x^3 + bx^2 (symbol) -cx, where x^2 + bx + c has roots. */
function createCommonFactorProblem(roots, symbol) {
  const quadratic = expandRationalRoots(roots);
  const [, b, c] = quadratic;
  const rightSide = formatMath`${-c}x`;

  function solve(makesMistake) {
    const dividesByX = makesMistake('divideByX');
    const outerFactors = dividesByX ? [] : [createRootFactor(0)];
    const factoredLine = formatFactored({ factors: [...outerFactors, createFactor(quadratic)], symbol });
    const moveTerms = `${SHARED_STEPS}.moveTerms`;
    const steps = dividesByX
      ? [
          createEquivalentStep('divideByX', formatMath`x^2 + ${b}x ${symbol} ${-c}`),
          createEquivalentStep(moveTerms, factoredLine, { rightSide: -c }),
        ]
      : [
          createEquivalentStep(moveTerms, `${formatPolynomial([...quadratic, 0])} ${symbol} 0`, { rightSide }),
          createEquivalentStep('factorOutX', factoredLine),
        ];
    return prependSteps(steps, solveWithQuadraticFactor(outerFactors, roots, symbol, makesMistake));
  }

  return { prompt: createSolvePrompt(formatMath`x^3 + ${b}x^2 ${symbol} ${rightSide}`), solve };
}

/** The left side is (x - root)(x^2 + constant), multiplied out. constant is a square or the opposite of one. */
function createGroupingProblem(root, constant, symbol) {
  const linearFactor = createRootFactor(root);
  const factors = [linearFactor, createFactor([1, 0, constant])];
  const squareRoot = Math.sqrt(Math.abs(constant));
  const roots = [-squareRoot, squareRoot];
  const groups = formatMath`x^2(${linearFactor.math}) + ${constant}(${linearFactor.math}) ${symbol} 0`;

  function solve(makesMistake) {
    const groupingStep = createEquivalentStep('groupTerms', groups);
    const sentence = {
      name: 'factorOutBinomial',
      values: { binomial: linearFactor.math, sum: factors[1].math, context: constant > 0 ? 'positive' : undefined },
    };
    if (constant > 0 && !makesMistake('factorSumOfSquares', { sum: factors[1].math })) {
      return prependSteps(groupingStep, solveAfterFactoring(sentence, { factors, symbol }, makesMistake));
    }
    const steps = [
      groupingStep,
      createEquivalentStep(sentence.name, formatFactored({ factors, symbol }), sentence.values),
    ];
    return prependSteps(steps, solveWithQuadraticFactor([linearFactor], roots, symbol, makesMistake));
  }

  return {
    prompt: createSolvePrompt(`${formatPolynomial([1, -root, constant, -root * constant])} ${symbol} 0`),
    solve,
  };
}

/** Draws count distinct nonzero roots, and then a positive one for a factor such as 5 - x. */
function drawRootsWithPositive(random, count) {
  const positiveRoot = random.drawInteger(1, 7);
  return [...random.drawDistinct(count, -7, 7, [0, positiveRoot]), positiveRoot];
}

function drawReversedFactorProblem(random, power) {
  const [first, second, third] = drawRootsWithPositive(random, 2);
  const factors = [createRootFactor(first, { power }), createRootFactor(second), createReversedFactor(third)];
  return createFactoredProblem(factors, drawSymbol(random));
}

function drawCommonFactorProblem(random) {
  const root = random.drawInteger(2, 10);
  const roots = random.drawBoolean(0.4) ? [-root, root] : random.drawDistinct(2, -6, 6, [0]);
  return createCommonFactorProblem(roots, drawSymbol(random));
}

function drawGroupingProblem(random) {
  const [magnitude, squareRoot] = random.drawDistinct(2, 1, 5);
  if (squareRoot === 1) return null;
  const constant = (random.drawBoolean(0.25) ? 1 : -1) * squareRoot ** 2;
  return createGroupingProblem(magnitude * random.drawSign(), constant, drawSymbol(random));
}

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createFactoredProblem(
        [0, ...random.drawDistinct(2, -8, 8, [0])].map((root) => createRootFactor(root)),
        drawSymbol(random),
      ),
    (random) => drawReversedFactorProblem(random, 1),
    drawCommonFactorProblem,
    drawGroupingProblem,
    (random) => drawReversedFactorProblem(random, 2),
  ],

  statements: {
    signChange(random, isTrue) {
      const [root, otherRoot] = random.shuffle([random.drawInteger(2, 7), -random.drawInteger(2, 7)]);
      const power = random.drawMember(isTrue ? [3, 5] : [2, 4]);
      const product = formatFactors([createRootFactor(root, { power }), createRootFactor(otherRoot)]);
      return { values: { product, root, power }, claim: [`f(x) = ${product}`, `f(${root - 1}) * f(${root + 1}) < 0`] };
    },
    lastInterval(random, isTrue) {
      const [first, second, third] = drawRootsWithPositive(random, 2);
      const lastFactor = isTrue ? createRootFactor(third) : createReversedFactor(third);
      const product = formatFactors([createRootFactor(first), createRootFactor(second), lastFactor]);
      const largest = Math.max(first, second, third);
      return { values: { product, largest, factor: lastFactor.math }, claim: `x > ${largest} => ${product} > 0` };
    },
    divideByX(random, isTrue) {
      const square = random.drawInteger(2, 9) ** 2;
      const result = isTrue ? `x(x^2 - ${square}) > 0` : `x^2 - ${square} > 0`;
      return createEquivalenceStatement(`x^3 > ${square}x`, result);
    },
    positiveFactor(random, isTrue) {
      const [root, squareRoot] = random.drawDistinct(2, 2, 7);
      const factor = `x^2 ${isTrue ? '+' : '-'} ${squareRoot ** 2}`;
      return createEquivalenceStatement(`(${factor})(x - ${root}) > 0`, `x > ${root}`, { factor, squareRoot });
    },
    isolatedSolution(random, isTrue) {
      const [doubleRoot, root] = drawSortedRoots(random, 2);
      const inequality = formatMath`(x - ${doubleRoot})^2(x - ${root}) >= 0`;
      const ray = `[${root}, inf)`;
      return createIntervalStatement(inequality, isTrue ? `{${doubleRoot}} U ${ray}` : ray, { doubleRoot });
    },
    excludedRoot(random, isTrue) {
      const [root, doubleRoot] = drawSortedRoots(random, 2);
      const inequality = formatMath`(x - ${doubleRoot})^2(x - ${root}) > 0`;
      const set = isTrue ? `(${root}, ${doubleRoot}) U (${doubleRoot}, inf)` : `(${root}, inf)`;
      return createIntervalStatement(inequality, set, { doubleRoot });
    },
    oddPower(random, isTrue) {
      const root = random.drawInteger(2, 5);
      const result = isTrue ? `x < ${root}` : `${-root} < x < ${root}`;
      return createEquivalenceStatement(`x^3 < ${root ** 3}`, result, { root });
    },
    firstInterval(random, isTrue) {
      const roots = drawSortedRoots(random, 3);
      const product = formatFactors(roots.map((root) => createRootFactor(root)));
      const inequality = `${product} ${isTrue ? '<' : '>'} 0`;
      return { values: { inequality, smallest: roots[0] }, claim: `x < ${roots[0]} => ${inequality}` };
    },
  },

  concepts: ['whereSignChanges', 'evenPower', 'whyNotDivide', 'intervalCount', 'countNegatives', 'oddDegree'],
};
