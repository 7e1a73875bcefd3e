import {
  createEquivalenceStatement,
  createEquivalentStep,
  createFraction,
  createPrompt,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatSolutionSet,
  formatValue,
  getGcd,
  isPerfectSquare,
} from '../../toolkit';
import { getPlusMinusRoots } from './plusMinusRoots';

const NONSQUARE_RADICANDS = [2, 3, 5, 6, 7, 8, 10, 11, 12, 13, 15, 18, 20, 24, 27, 28, 32, 40, 45, 48, 50];

const formatSquareRoot = (radicand) => formatValue(getPlusMinusRoots(0, radicand, 1)[1]);

function createMoveStep(constant, line) {
  return createEquivalentStep(constant > 0 ? 'subtractConstant' : 'addConstant', line, { amount: Math.abs(constant) });
}

/** Returns the steps that isolate square in coefficient * square + constant = total, and its value as radicand. */
function isolateSquare({ square, coefficient, constant, total }, makesMistake) {
  const keepsSign = constant !== 0 && makesMistake('keepConstantSign', { constant, opposite: -constant });
  const product = keepsSign ? total + constant : total - constant;
  const skipsDivision = coefficient !== 1 && makesMistake('skipDivision', { coefficient });
  const radicand = skipsDivision ? product : product / coefficient;
  const steps = [
    constant !== 0 && createMoveStep(constant, formatMath`${coefficient}${square} = ${product}`),
    createEquivalentStep('isolateSquare', formatMath`${square} = ${radicand}`, { coefficient }),
  ];
  return { steps, radicand };
}

/** Returns the index of each root kept (0 for the negative, 1 for the positive), their symbol and their square. */
function takeRoots(radicand, makesMistake) {
  const bothRoots = { rootIndices: [0, 1], symbol: '±', rootSquare: Math.abs(radicand) };
  if (radicand < 0) {
    if (makesMistake('moveSignOutside', { radicand })) return { ...bothRoots, rootIndices: [0], symbol: '-' };
    return makesMistake('ignoreNegativeSquare', { radicand }) ? bothRoots : null;
  }
  if (makesMistake('omitNegativeRoot', { radicand, radical: formatSquareRoot(radicand) })) {
    return { ...bothRoots, rootIndices: [1], symbol: '' };
  }
  if (makesMistake('halveInsteadOfRoot', { radicand })) return { ...bothRoots, rootSquare: (radicand / 2) ** 2 };
  return makesMistake('skipRoot', { radicand }) ? { ...bothRoots, rootSquare: radicand ** 2 } : bothRoots;
}

/** Solves (slope * x + shift)^2 = radicand. */
function solveSquare([slope, shift], radicand, makesMistake) {
  const choice = takeRoots(radicand, makesMistake);
  if (!choice) return { steps: [createEquivalentStep('noRealRoots', '{}', { radicand })], roots: [] };
  const { rootIndices, symbol, rootSquare } = choice;
  const keepsSign = shift !== 0 && makesMistake('keepShiftSign', { constant: shift, opposite: -shift });
  const offset = keepsSign ? shift : -shift;
  const roots = getPlusMinusRoots(offset, rootSquare, slope).filter((_, index) => rootIndices.includes(index));

  const base = formatPolynomial([slope, shift]);
  const radical = formatSquareRoot(rootSquare);
  const unsimplifiedRadical = rootSquare === Math.abs(radicand) ? `sqrt(${rootSquare})` : radical;
  const numerator = `${offset} ${symbol || '+'} ${radical}`;
  const steps = [
    createEquivalentStep('takeRoots', `${base} = ${symbol}${unsimplifiedRadical}`),
    createEquivalentStep('simplifyRoot', `${base} = ${symbol}${radical}`, { radicand, radical }),
    shift !== 0 && createMoveStep(shift, formatMath`${slope}x = ${numerator}`),
    slope !== 1 && createEquivalentStep('divide', `x = (${numerator})/${slope}`, { coefficient: slope }),
    shift !== 0 && isPerfectSquare(rootSquare) && createEquivalentStep('splitRoots', formatAlternatives(roots)),
  ];
  return { steps, roots };
}

/** The equation is coefficient * (base)^2 + constant = total, where the linear polynomial base has the square radicand. */
function createProblem({ radicand, coefficient = 1, constant = 0, base = [1, 0] }) {
  if (getGcd(...base) !== 1) return null;
  const square = formatMath`${formatPolynomial(base)}^2`;
  const total = coefficient * radicand + constant;

  function solve(makesMistake) {
    const isolated = isolateSquare({ square, coefficient, constant, total }, makesMistake);
    if (isolated.radicand === 0 || !Number.isInteger(isolated.radicand)) return null;
    const { steps, roots } = solveSquare(base, isolated.radicand, makesMistake);
    return { steps: [isolated.steps, steps], answer: formatSolutionSet(roots) };
  }

  const equation = formatMath`${coefficient}${square} + ${constant} = ${total}`;
  return { prompt: createPrompt('quadratic-equations:shared.prompts.solve', equation), solve };
}

const drawRadicand = (random) =>
  random.drawBoolean(0.4) ? random.drawInteger(3, 7) ** 2 : random.drawMember(NONSQUARE_RADICANDS);

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const radicand = random.drawInteger(3, 20) ** 2;
      return createProblem({ radicand, constant: random.drawBoolean(0.3) ? -radicand : 0 });
    },
    (random) => createProblem({ radicand: drawRadicand(random), coefficient: random.drawSigned(2, 5) }),
    (random) =>
      createProblem({
        radicand: random.drawBoolean(0.15) ? -(random.drawInteger(2, 5) ** 2) : drawRadicand(random),
        coefficient: random.drawInteger(2, 4),
        constant: random.drawSigned(2, 20),
      }),
    (random) => createProblem({ radicand: drawRadicand(random), base: [1, random.drawSigned(1, 9)] }),
    (random) =>
      createProblem({
        radicand: drawRadicand(random),
        coefficient: random.drawInteger(2, 3),
        constant: random.drawSigned(2, 12),
        base: [random.drawInteger(2, 5), random.drawSigned(1, 7)],
      }),
  ],

  statements: {
    bothSigns(random, isTrue) {
      const root = random.drawInteger(3, 12);
      const equation = `x^2 = ${root ** 2}`;
      const solutions = formatSolutionSet(isTrue ? [-root, root] : [root]);
      return { values: { equation, solutions, root, square: root ** 2 }, claim: `${equation} <=> x ∈ ${solutions}` };
    },
    rootNotHalf(random, isTrue) {
      const root = 2 * random.drawInteger(2, 7);
      const square = root ** 2;
      return createEquivalenceStatement(`x^2 = ${square}`, `x = ±${isTrue ? root : square / 2}`, { root, square });
    },
    negativeSquare(random, isTrue) {
      const root = random.drawInteger(2, 12);
      const square = isTrue ? root ** 2 : -(root ** 2);
      const equation = formatMath`x^2 - ${square} = 0`;
      return { values: { equation, square }, claim: `x = ±${root} <=> ${equation}` };
    },
    isolateFirst(random, isTrue) {
      const [factor, root] = random.drawDistinct(2, 2, 5);
      const result = `${isTrue ? factor : factor ** 2}x = ±${factor * root}`;
      const values = {
        coefficient: factor ** 2,
        square: root ** 2,
        root,
        resultRoot: createFraction(root, isTrue ? 1 : factor),
      };
      return createEquivalenceStatement(`${factor ** 2}x^2 = ${(factor * root) ** 2}`, result, values);
    },
    shiftedSquare(random, isTrue) {
      const [center, root] = random.drawDistinct(2, 2, 9);
      const result = formatAlternatives([center + root, isTrue ? center - root : -center - root]);
      return createEquivalenceStatement(`(x - ${center})^2 = ${root ** 2}`, result, {
        roots: `x - ${center} = ±${root}`,
      });
    },
  },

  concepts: ['whyTwoSigns', 'oneSolution', 'suitableEquation', 'symmetry', 'irrationalSolutions'],
};
