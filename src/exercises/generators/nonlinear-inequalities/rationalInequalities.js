import { solveLinear } from '../../steps/linear';
import { createFactor, createIntervalConclusion, solveBySignChart } from '../../steps/signChart';
import {
  createEquivalenceStatement,
  createIntervalStatement,
  createEquivalentStep,
  createRay,
  formatMath,
  formatPolynomial,
  getGcd,
  scalePolynomial,
  subtractPolynomials,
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

const createPoleFactor = (pole) => createRootFactor(pole, { isDenominator: true });

/** The faulty solution that clears the denominators and keeps the symbol. line is the resulting linear inequality. */
function solveByMultiplying(line, definition, makesMistake) {
  const { steps, symbol, value } = solveLinear(definition, makesMistake);
  const conclusion = createIntervalConclusion([createRay(symbol, value)]);
  const firstStep = createEquivalentStep(`${SHARED_STEPS}.simplify`, line);
  return { steps: [firstStep, steps, conclusion], answer: conclusion.math };
}

function createQuotientProblem(numerator, denominator, symbol) {
  const inequality = { factors: [createFactor(numerator), createFactor(denominator, { isDenominator: true })], symbol };
  const [numeratorMath, denominatorMath] = inequality.factors.map(({ math }) => math);

  function solve(makesMistake) {
    if (!makesMistake('multiplyByDenominator', { denominator: denominatorMath })) {
      return solveBySignChart(inequality, makesMistake);
    }
    return solveByMultiplying(`${numeratorMath} ${symbol} 0`, { left: numerator, right: [0, 0], symbol }, makesMistake);
  }

  return { prompt: createSolvePrompt(formatFactored(inequality)), solve };
}

/** Simplifies the numerator minuend - multiplier * (subtrahend) over poleFactors, and solves. */
function solveCombined({ minuend, multiplier, subtrahend, poleFactors, symbol }, makesMistake) {
  const product = scalePolynomial(subtrahend, multiplier);
  const expansion = formatMath`${-multiplier}(${formatPolynomial(subtrahend)}) = ${formatPolynomial(scalePolynomial(product, -1))}`;
  const missesSign = multiplier > 0 && makesMistake('distributeSign', { expansion });
  const numerator = subtractPolynomials(minuend, missesSign ? [product[0], -product[1]] : product);
  const factors = [createFactor(numerator), ...poleFactors];
  if (numerator[1] === 0 || poleFactors.some(({ zeros }) => zeros[0].equals(factors[0].zeros[0]))) return null;
  return solveAfterFactoring({ name: 'simplifyNumerator' }, { factors, symbol }, makesMistake);
}

/** The inequality is numerator/(x - pole) (symbol) bound. */
function createConstantBoundProblem({ numerator, pole, bound, symbol }) {
  const poleFactor = createPoleFactor(pole);
  const [numeratorMath, denominatorMath] = [formatPolynomial(numerator), poleFactor.math];
  const fraction = `(${numeratorMath})/(${denominatorMath})`;
  const parts = { minuend: numerator, multiplier: bound, subtrahend: poleFactor.polynomial, poleFactors: [poleFactor] };

  function solve(makesMistake) {
    if (makesMistake('multiplyByDenominator', { denominator: denominatorMath })) {
      const right = scalePolynomial(poleFactor.polynomial, bound);
      const line = `${numeratorMath} ${symbol} ${formatPolynomial(right)}`;
      return solveByMultiplying(line, { left: numerator, right, symbol }, makesMistake);
    }
    if (makesMistake('ignoreBound', { bound })) {
      const factors = [createFactor(numerator), poleFactor];
      return solveAfterFactoring({ name: 'subtractRightSide' }, { factors, symbol }, makesMistake);
    }
    const steps = [
      createEquivalentStep('subtractRightSide', formatMath`${fraction} - ${bound} ${symbol} 0`),
      createEquivalentStep(
        'combineFractions',
        formatMath`(${numeratorMath} - ${bound}(${denominatorMath}))/(${denominatorMath}) ${symbol} 0`,
        {
          denominator: denominatorMath,
        },
      ),
    ];
    return prependSteps(steps, solveCombined({ ...parts, symbol }, makesMistake));
  }

  return { prompt: createSolvePrompt(`${fraction} ${symbol} ${bound}`), solve };
}

/** The numerator is the quadratic with roots, multiplied out. */
function createQuadraticNumeratorProblem(roots, pole, symbol) {
  const poleFactor = createPoleFactor(pole);
  const numerator = createFactor(expandRationalRoots(roots));

  function solve(makesMistake) {
    const { factors } = factorQuadratic(roots, makesMistake);
    if (factors.some(({ zeros }) => zeros[0].equals(pole))) return null;
    const multiplies = makesMistake('multiplyByDenominator', { denominator: poleFactor.math });
    const inequality = { factors: multiplies ? factors : [...factors, poleFactor], symbol };
    return solveAfterFactoring({ name: multiplies ? 'clearDenominator' : 'factorNumerator' }, inequality, makesMistake);
  }

  return { prompt: createSolvePrompt(formatFactored({ factors: [numerator, poleFactor], symbol })), solve };
}

/** The inequality is numerators[0]/(x - poles[0]) (symbol) numerators[1]/(x - poles[1]). */
function createTwoFractionProblem(numerators, poles, symbol) {
  const poleFactors = poles.map(createPoleFactor);
  const [first, second] = poleFactors;
  const [left, right] = poleFactors.map(({ math }, index) => `${numerators[index]}/(${math})`);
  const denominator = `(${first.math})(${second.math})`;
  const minuend = scalePolynomial(second.polynomial, numerators[0]);
  const subtracted = scalePolynomial(first.polynomial, numerators[1]);
  const [slope, intercept] = subtractPolynomials(minuend, subtracted);
  if (intercept % slope !== 0 || Math.abs(intercept / slope) > 12) return null;

  function solve(makesMistake) {
    if (makesMistake('crossMultiply', { denominator })) {
      const line = `${formatPolynomial(minuend)} ${symbol} ${formatPolynomial(subtracted)}`;
      return solveByMultiplying(line, { left: minuend, right: subtracted, symbol }, makesMistake);
    }
    const numerator = formatMath`${numerators[0]}(${second.math}) - ${numerators[1]}(${first.math})`;
    const steps = [
      createEquivalentStep('subtractRightSide', `${left} - ${right} ${symbol} 0`),
      createEquivalentStep('combineFractions', `(${numerator})/(${denominator}) ${symbol} 0`, { denominator }),
    ];
    const parts = { minuend, multiplier: numerators[1], subtrahend: first.polynomial, poleFactors, symbol };
    return prependSteps(steps, solveCombined(parts, makesMistake));
  }

  return { prompt: createSolvePrompt(`${left} ${symbol} ${right}`), solve };
}

function drawReversedNumeratorProblem(random) {
  const denominator = [random.drawInteger(2, 3), random.drawSigned(1, 7)];
  if (getGcd(...denominator) > 1) return null;
  return createQuotientProblem([-1, random.drawInteger(1, 9)], denominator, drawSymbol(random));
}

function drawConstantBoundProblem(random) {
  const [root, pole] = random.drawDistinct(2, -7, 7, [0]);
  const bound = random.drawMember([-2, -1, 1, 2, 3, 4]);
  // After subtracting bound, the numerator is slope * (x - root).
  const slope = random.drawMember([-1, 1, 1, 2]);
  const numerator = [slope + bound, -slope * root - bound * pole];
  if (numerator[0] < 1 || numerator[1] === 0 || Math.abs(numerator[1]) > 15) return null;
  return createConstantBoundProblem({ numerator, pole, bound, symbol: drawSymbol(random) });
}

const formatQuotient = (root, pole) => formatMath`(x - ${root})/(x - ${pole})`;

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const [root, pole] = random.drawDistinct(2, -9, 9, [0]);
      return createQuotientProblem([1, -root], [1, -pole], drawSymbol(random));
    },
    drawReversedNumeratorProblem,
    drawConstantBoundProblem,
    (random) => {
      const [pole, ...roots] = random.drawDistinct(3, -6, 6, [0]);
      return createQuadraticNumeratorProblem(roots, pole, drawSymbol(random));
    },
    (random) =>
      createTwoFractionProblem(random.drawDistinct(2, 1, 6), random.drawDistinct(2, -5, 5, [0]), drawSymbol(random)),
  ],

  statements: {
    criticalValue(random, isTrue) {
      const [root, pole] = random.drawDistinct(2, -8, 8, [0]);
      const inequality = `${formatQuotient(root, pole)} >= 0`;
      const candidate = isTrue ? root : pole;
      return { values: { inequality, candidate }, claim: `x = ${candidate} => ${inequality}` };
    },
    brackets(random, isTrue) {
      const [root, pole] = drawSortedRoots(random, 2);
      const set = `[${root}, ${pole}${isTrue ? ')' : ']'}`;
      return createIntervalStatement(`${formatQuotient(root, pole)} <= 0`, set, { root, pole });
    },
    multiplyByX(random, isTrue) {
      const numerator = random.drawInteger(2, 12);
      const result = isTrue ? `0 < x < ${numerator}` : `x < ${numerator}`;
      return createEquivalenceStatement(`${numerator}/x > 1`, result, { numerator });
    },
    quotientAndProduct(random, isTrue) {
      const [root, pole] = drawSortedRoots(random, 2);
      const symbol = isTrue ? '>' : '>=';
      const product = formatMath`(x - ${root})(x - ${pole}) ${symbol} 0`;
      return createEquivalenceStatement(`${formatQuotient(root, pole)} ${symbol} 0`, product, { pole });
    },
    constantNumerator(random, isTrue) {
      const pole = random.drawSigned(1, 9);
      const numerator = random.drawSigned(2, 9);
      const result = `x ${numerator > 0 === isTrue ? '>' : '<'} ${pole}`;
      return createEquivalenceStatement(formatMath`${numerator}/(x - ${pole}) > 0`, result, { numerator });
    },
    positiveDenominator(random, isTrue) {
      const [root, squareRoot] = random.drawDistinct(2, 2, 7);
      const denominator = `x^2 ${isTrue ? '+' : '-'} ${squareRoot ** 2}`;
      return createEquivalenceStatement(`(x - ${root})/(${denominator}) < 0`, `x - ${root} < 0`, { denominator });
    },
    subtractBound(random, isTrue) {
      const [constant, pole] = random.drawDistinct(2, 2, 9);
      const numerator = isTrue ? constant + pole : -constant - pole;
      const identity = `x + ${constant} - (x - ${pole}) = ${constant + pole}`;
      return createEquivalenceStatement(`(x + ${constant})/(x - ${pole}) > 1`, `${numerator}/(x - ${pole}) > 0`, {
        identity,
      });
    },
    squaredDenominator(random, isTrue) {
      const [root, pole] = drawSortedRoots(random, 2);
      const set = isTrue ? `(${root}, ${pole}) U (${pole}, inf)` : `(${root}, inf)`;
      return createIntervalStatement(formatMath`(x - ${root})/(x - ${pole})^2 > 0`, set, { pole });
    },
  },

  concepts: ['whyNotMultiply', 'criticalValues', 'excludedValue', 'positiveQuotient', 'firstMove', 'zeroQuotient'],
};
