import { completeSquareInExpression } from '../../steps/completingSquare';
import {
  createConclusionStep,
  createEquivalentStep,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatPolynomial,
  getGcd,
} from '../../toolkit';

const INVERSE_NAME = 'f^(-1)(x)';

const formatSquare = (h, variable) => (h === 0 ? `${variable}^2` : formatMath`(${variable} - ${h})^2`);
const formatVertexForm = (h, k, variable) => formatMath`${formatSquare(h, variable)} + ${k}`;
const createSwapStep = (formula) => createPremiseStep('swapVariables', `x = ${formula}`);

function concludeInverse(steps, name, answer, values) {
  return { steps: [steps, createConclusionStep(name, `${INVERSE_NAME} = ${answer}`, values)], answer };
}

/** Formats the quotient of two linear polynomials. */
function formatQuotient(numerator, denominator, variable = 'x') {
  return formatMath`${formatPolynomial(numerator, variable)}/${formatPolynomial(denominator, variable)}`;
}

/** Solves x = (y - h)^2 + k for y on one side of h: 1 for the right and -1 for the left. */
function undoSquare({ h, k, side }, makesMistake) {
  const shift = makesMistake('keepConstantSign', { constant: k }) ? -k : k;
  const radicand = formatMath`x - ${shift}`;
  const branch = {
    condition: `y ${side > 0 ? '>=' : '<='} ${h}`,
    base: formatMath`y - ${h}`,
    context: side > 0 ? 'right' : 'left',
  };
  const sign = makesMistake('chooseOtherRoot', branch) ? -side : side;
  const splitsRoot = h === 0 && makesMistake('splitRoot', { radicand });
  const formatRoot = (offset) =>
    splitsRoot
      ? formatMath`${offset} + ${sign}sqrt(x) - ${sign * shift}`
      : formatMath`${offset} + ${sign}sqrt(${radicand})`;
  const steps = [
    createEquivalentStep('isolateSquare', `${formatSquare(h, 'y')} = ${radicand}`, {
      constant: Math.abs(k),
      context: k > 0 ? 'subtract' : 'add',
    }),
    createEquivalentStep('takeRoot', `${branch.base} = ${formatRoot(0)}`, branch),
  ];
  if (h === 0) return concludeInverse(steps, 'nameInverse', formatRoot(0));
  const offset = makesMistake('keepShiftSign', { base: branch.base }) ? -h : h;
  return concludeInverse(steps, 'undoShift', formatRoot(offset), {
    constant: Math.abs(h),
    context: h > 0 ? 'add' : 'subtract',
  });
}

function createRestrictedProblem(formula, { h, side }, solve) {
  const domain = side > 0 ? `[${h}, inf)` : `(-inf, ${h}]`;
  return {
    prompt: createPrompt('invertRestricted', `f(x) = ${formula}`, { domain }),
    answerPrefix: INVERSE_NAME,
    solve,
  };
}

function createVertexFormProblem(parabola) {
  const { h, k } = parabola;
  const formula = formatVertexForm(h, k, 'x');
  return createRestrictedProblem(formula, parabola, (makesMistake) => {
    if (h === 0 && makesMistake('takeReciprocal')) return concludeInverse([], 'nameInverse', `1/(${formula})`);
    const solution = undoSquare(parabola, makesMistake);
    return { ...solution, steps: [createSwapStep(formatVertexForm(h, k, 'y')), solution.steps] };
  });
}

function createExpandedProblem(parabola) {
  const { h, k } = parabola;
  const coefficients = [1, -2 * h, h ** 2 + k];
  return createRestrictedProblem(formatPolynomial(coefficients), parabola, (makesMistake) => {
    const completion = completeSquareInExpression(coefficients, makesMistake, { variable: 'y' });
    // With another vertex, the given domain would no longer select one root.
    if (!completion.h.equals(h) || completion.k.equals(0)) return null;
    const solution = undoSquare({ ...parabola, k: Number(completion.k) }, makesMistake);
    const [additionStep] = completion.steps;
    const steps = [
      createSwapStep(formatPolynomial(coefficients, 'y')),
      { ...additionStep, relation: 'sameSolutions', math: `x = ${additionStep.math}` },
      createEquivalentStep('writeSquare', `x = ${completion.math}`),
    ];
    return { ...solution, steps: [steps, solution.steps] };
  });
}

/** The function is (ax + b)/(cx + d). */
function createRationalProblem([a, b], [c, d]) {
  if (a * d === b * c || Math.abs(a) === Math.abs(d) || getGcd(c, d) !== 1) return null;
  const [numerator, denominator] = [formatPolynomial([a, b], 'y'), formatPolynomial([c, d], 'y')];

  function solve(makesMistake) {
    if (makesMistake('takeReciprocal')) return concludeInverse([], 'nameInverse', formatQuotient([c, d], [a, b]));
    const [xTerm, constant] = makesMistake('distributePartly', { denominator }) ? [0, d] : [d, 0];
    const movedY = makesMistake('keepTermSign', { term: formatMath`${a}y` }) ? a : -a;
    const movedX = makesMistake('keepOtherTermSign', { term: formatMath`${d}x` }) ? xTerm : -xTerm;
    const [dividend, divisor] = [
      [movedX, b - constant],
      [c, movedY],
    ];
    if (dividend.every((coefficient) => coefficient === 0) || movedX * movedY === (b - constant) * c) return null;
    const rightSide = formatPolynomial(dividend);
    const steps = [
      createSwapStep(formatQuotient([a, b], [c, d], 'y')),
      createEquivalentStep('clearDenominator', `x(${denominator}) = ${numerator}`, { denominator }),
      createEquivalentStep('distribute', formatMath`${c}xy + ${xTerm}x + ${constant} = ${numerator}`),
      createEquivalentStep('collectTerms', formatMath`${c}xy + ${movedY}y = ${rightSide}`),
      createEquivalentStep('factorOutput', `y(${formatPolynomial(divisor)}) = ${rightSide}`),
    ];
    const values = { divisor: formatPolynomial(divisor) };
    const answer = makesMistake('invertQuotient', values)
      ? formatQuotient(divisor, dividend)
      : formatQuotient(dividend, divisor);
    return concludeInverse(steps, 'divideByFactor', answer, values);
  }

  return {
    prompt: createPrompt('invert', `f(x) = ${formatQuotient([a, b], [c, d])}`),
    answerPrefix: INVERSE_NAME,
    solve,
  };
}

export default {
  variables: ['x'],

  problems: [
    (random) => createVertexFormProblem({ h: 0, k: random.drawSigned(2, 20), side: 1 }),
    (random) =>
      createVertexFormProblem({ h: random.drawInteger(-6, 6), k: random.drawSigned(1, 9), side: random.drawSign() }),
    (random) =>
      createRationalProblem([random.drawInteger(2, 7), random.drawSigned(1, 9)], [1, random.drawSigned(2, 9)]),
    (random) =>
      createRationalProblem(
        [random.drawSigned(2, 7), random.drawSigned(1, 9)],
        [random.drawInteger(2, 5), random.drawSigned(1, 7)],
      ),
    (random) =>
      createExpandedProblem({
        h: random.drawSigned(2, 6),
        k: random.drawSigned(1, 9),
        side: random.drawBoolean(0.7) ? -1 : 1,
      }),
  ],

  statements: {
    negativeBranch(random, isTrue) {
      const k = random.drawSigned(1, 9);
      const math = formatMath`f(x) = x^2 + ${k}`;
      const claimed = formatMath`${isTrue ? -1 : 1}sqrt(x - ${k})`;
      return { math, values: { claimed }, claim: [math, `g(x) = ${claimed}`, 'x <= 0 => g(f(x)) = x'] };
    },
    notReciprocal(random, isTrue) {
      const [numerator, shift] = random.drawDistinct(2, 2, 9);
      const math = `f(x) = ${numerator}/(x + ${shift})`;
      const inverse = `${numerator}/x - ${shift}`;
      const claimed = isTrue ? inverse : `(x + ${shift})/${numerator}`;
      return { math, values: { claimed, inverse }, claim: [math, `f(${claimed}) = x`] };
    },
    restrictAtVertex(random, isTrue) {
      const h = random.drawInteger(2, 9);
      const start = isTrue ? h : 0;
      const math = `f(x) = ${formatVertexForm(h, random.drawSigned(1, 9), 'x')}`;
      return { math, values: { domain: `[${start}, inf)`, h }, claim: [math, `x >= ${start} => f(x + 1) > f(x)`] };
    },
    inverseDomain(random, isTrue) {
      const [h, k] = random.drawDistinct(2, 1, 9);
      const claimedStart = isTrue ? k : h;
      const math = `f(x) = ${formatVertexForm(h, k, 'x')}`;
      const values = { domain: `[${h}, inf)`, claimed: `[${claimedStart}, inf)`, range: `[${k}, inf)` };
      // f increases on its domain, so its range starts at f(h).
      return { math, values, claim: [math, `f(${h}) = ${claimedStart}`] };
    },
    factorOutput(random, isTrue) {
      const [coefficient, constant] = random.drawDistinct(2, 2, 9);
      const equation = `xy = ${coefficient}y + ${constant}`;
      const solved = `y = ${constant}/(x - ${coefficient})`;
      const claimed = isTrue ? solved : `y = (${coefficient}y + ${constant})/x`;
      return { math: equation, values: { claimed, solved }, claim: [] };
    },
  },

  concepts: ['whyRestrict', 'signOfRoot', 'asymptotes', 'twoOccurrences', 'whereToRestrict'],
};
