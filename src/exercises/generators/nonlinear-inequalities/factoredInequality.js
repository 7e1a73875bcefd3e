import { createFactor, formatFactors, solveBySignChart } from '../../steps/signChart';
import {
  createEquivalentStep,
  createFraction,
  createPrompt,
  formatMath,
  getDenominator,
  getNumerator,
  INEQUALITY_SYMBOLS,
  multiplyPolynomials,
  sortAscending,
} from '../../toolkit';

export const SHARED_STEPS = 'nonlinear-inequalities:shared.steps';
export const SHARED_MISTAKES = 'nonlinear-inequalities:shared.mistakes';

export const drawSymbol = (random) => random.drawMember(INEQUALITY_SYMBOLS);
export const formatFactored = ({ factors, symbol }) => `${formatFactors(factors)} ${symbol} 0`;
export const drawSortedRoots = (random, count) => sortAscending(random.drawDistinct(count, -8, 8, [0]));

/**
 * context adds a notation hint: 'exact' for irrational endpoints, 'isolated' for a single value. A difficulty shows its
 * hint in every prompt, so that the hint does not reveal the answer.
 */
export const createSolvePrompt = (inequality, context) =>
  createPrompt('nonlinear-inequalities:shared.prompts.solve', inequality, { context });

/** Returns the linear factor with integer coefficients that is zero at root. options are those of createFactor. */
export function createRootFactor(root, options) {
  const fraction = createFraction(root);
  return createFactor([getDenominator(fraction), -getNumerator(fraction)], options);
}

/** Returns the polynomial with integer coefficients whose zeros are roots. */
export const expandRationalRoots = (roots) =>
  multiplyPolynomials(...roots.map((root) => createRootFactor(root).polynomial));

/** Returns solution, a { steps, answer } or null, with steps before its own. */
export const prependSteps = (steps, solution) => solution && { ...solution, steps: [steps, solution.steps] };

/** Returns the step that shows inequality in factored form, followed by its sign chart. */
export function solveAfterFactoring({ name, values }, inequality, makesMistake) {
  const step = createEquivalentStep(name, formatFactored(inequality), values);
  return prependSteps(step, solveBySignChart(inequality, makesMistake));
}

function createRootFactors([first, second]) {
  if (Number(first) === Number(second)) return [createRootFactor(first, { power: 2 })];
  return (Number(second) === 0 ? [second, first] : [first, second]).map((root) => createRootFactor(root));
}

function describeFactoring([first, second]) {
  const [a, b, c] = expandRationalRoots([first, second]);
  if (c === 0) return { name: 'quadratic:steps.factorCommon', values: { variable: 'x' } };
  if (b === 0) return { name: 'quadratic:steps.factorSquares' };
  if (Number(first) === Number(second)) return { name: 'quadratic:steps.factorSquare' };
  if (a > 1) return { name: 'quadratic:steps.factorGeneral', values: { leadingTerm: `${a}x^2`, constant: c } };
  return { name: 'quadratic:steps.factorMonic', values: { first: -first, second: -second, sum: b, product: c } };
}

/** Factors the quadratic with the two given roots. Returns its factors and the sentence of that step. */
export function factorQuadratic(roots, makesMistake) {
  const [, b, c] = expandRationalRoots(roots);
  const sentence = describeFactoring(roots);
  if (b === 0) {
    const identity = `x^2 - ${-c} = ${formatFactors(createRootFactors(roots))}`;
    const root = Math.abs(roots[0]);
    const usesSquare = makesMistake(`${SHARED_MISTAKES}.factorAsSquare`, { identity });
    return { factors: createRootFactors(usesSquare ? [root, root] : roots), sentence };
  }
  const swapsSigns = makesMistake('quadratic:mistakes.swapFactorSigns', { middleTerm: formatMath`${b}x` });
  return { factors: createRootFactors(swapsSigns ? roots.map((root) => createFraction(root).neg()) : roots), sentence };
}
