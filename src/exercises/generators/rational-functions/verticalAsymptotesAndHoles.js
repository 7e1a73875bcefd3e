import { formatRootFactor } from '../../steps/quadratic';
import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  evaluatePolynomial,
  formatAlternatives,
  formatMath,
  formatPoint,
  formatSolutionSet,
  formatValue,
} from '../../toolkit';
import { createAsymptoteGraph } from './asymptoteGraphs';
import { drawFractionalRoot, formatExpanded, formatFactored, multiplyRootFactors } from './rootPolynomials';

// A function is { zeros, poles, holes }: the roots of its numerator alone, of its denominator alone, and of both.
// Without zeros or holes, its numerator is constant.

const MAX_HOLE_HEIGHT = 8;

function formatQuotient({ zeros, poles, holes, constant }, formatRoots) {
  const numerator = constant ?? formatRoots([...holes, ...zeros]);
  return formatMath`${numerator}/${formatRoots([...holes, ...poles])}`;
}

const formatFormula = (rational) => formatQuotient(rational, formatExpanded);
const formatReduced = (rational) => formatQuotient({ ...rational, holes: [] }, formatFactored);
const evaluateRoots = (roots, x) => evaluatePolynomial(multiplyRootFactors(roots), x);
const getHoleHeight = ({ zeros, poles }, x) => createFraction(evaluateRoots(zeros, x), evaluateRoots(poles, x));

function createGraph(rational) {
  const points = rational.holes.map((x) => ({ x, y: Number(getHoleHeight(rational, x)), isOpen: true }));
  if (points.some(({ y }) => Math.abs(y) > MAX_HOLE_HEIGHT)) return undefined;
  return createAsymptoteGraph({ formula: formatReduced(rational), poles: rational.poles, points });
}

function createReductionSteps(rational) {
  const { poles, holes } = rational;
  const [hole] = holes;
  return [
    poles.length + holes.length > 1 && createFactStep('factor', `f(x) = ${formatQuotient(rational, formatFactored)}`),
    holes.length > 0 &&
      createFactStep('cancel', `f(x) = ${formatReduced(rational)}`, { factor: formatRootFactor(hole), hole }),
  ];
}

/** Returns the roots of the polynomial that the learner sets equal to 0. */
function chooseRoots({ zeros, poles, holes, constant }, makesMistake) {
  const [hole] = holes;
  if (constant) return makesMistake('assumeAxis', { denominator: formatFactored(poles) }) ? [0] : poles;
  if (zeros.length > 0 && makesMistake('useNumerator')) return zeros;
  if (holes.length === 0) return makesMistake('includeNumerator') ? [...zeros, ...poles] : poles;
  const values = { factor: formatRootFactor(hole), hole };
  if (makesMistake('keepCanceledFactor', values)) return [...holes, ...poles];
  return makesMistake('giveHoleInstead', values) ? holes : poles;
}

function solveFactors(roots, makesMistake) {
  const root = roots.find((candidate) => candidate !== 0);
  const copiesSigns = root && makesMistake('copySign', { factor: formatRootFactor(root), root });
  const solutions = copiesSigns ? roots.map((value) => createFraction(value).neg()) : roots;
  return roots.length > 1 && makesMistake('missFactor') ? solutions.slice(1) : solutions;
}

function createAsymptoteProblem({ zeros = [], holes = [], ...fields }) {
  const rational = { zeros, holes, ...fields };
  const { constant } = rational;

  function solve(makesMistake) {
    const roots = chooseRoots(rational, makesMistake);
    const solutions = solveFactors(roots, makesMistake);
    const answer = formatSolutionSet(constant && makesMistake('copyNumerator', { constant }) ? [constant] : solutions);
    const steps = [
      createReductionSteps(rational),
      createEquivalentStep('zeroDenominator', `${formatFactored(roots)} = 0`, {
        context: holes.length > 0 ? 'reduced' : undefined,
      }),
      createEquivalentStep('solveFactors', formatAlternatives(solutions), {
        context: roots.length > 1 ? 'several' : undefined,
      }),
      createConclusionStep('listAsymptotes', answer, {}, { figure: createGraph(rational) }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('findAsymptotes', `f(x) = ${formatFormula(rational)}`), solve };
}

function createHoleProblem({ zero, pole, hole }) {
  const rational = { zeros: [zero], poles: [pole], holes: [hole] };
  const factor = formatRootFactor(hole);
  const figure = createGraph(rational);
  if (!figure) return null;

  function findHeight(x, makesMistake) {
    const [slope, constant] = multiplyRootFactors([zero]);
    const numerator = formatMath`${slope}(${x}) + ${constant}`;
    if (makesMistake('useZeroHeight')) return { work: [], y: 0 };
    if (makesMistake('omitDenominator')) return { work: [numerator], y: evaluateRoots([zero], x) };
    return { work: [`(${numerator})/(${formatMath`${formatValue(x)} - ${pole}`})`], y: getHoleHeight(rational, x) };
  }

  function solve(makesMistake) {
    const x = makesMistake('copySign', { factor, root: hole }) ? -hole : hole;
    if (x === pole) return null;
    const { work, y } = findHeight(x, makesMistake);
    const point = makesMistake('swapCoordinates') ? formatPoint(y, x) : formatPoint(x, y);
    const steps = [
      createReductionSteps(rational),
      createPremiseStep('locateHole', `x = ${x}`),
      createFactStep('findHeight', ['y', ...work, formatMath`${y}`].join(' = ')),
      createConclusionStep('writeHole', `(x, y) = ${point}`, {}, { figure }),
    ];
    return { steps, answer: `{${point}}` };
  }

  return { prompt: createPrompt('findHole', `f(x) = ${formatFormula(rational)}`), solve };
}

/** Claims a vertical asymptote at input, which holds when the outputs next to it are large. */
function createAsymptoteStatement({ zeros = [], holes = [], ...fields }, input, values) {
  const math = `f(x) = ${formatQuotient({ zeros, holes, ...fields }, formatFactored)}`;
  return { math, values: { input, ...values }, claim: [math, `abs(f(${input} + 0.00001)) > 100`] };
}

const drawRoots = (random, count) => random.drawDistinct(count, -5, 5, [0]);

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const [constant, distance] = random.drawDistinct(2, 1, 8);
      return createAsymptoteProblem({ constant, poles: [random.drawSign() * distance] });
    },
    (random) => {
      const [zero, ...poles] = drawRoots(random, 3);
      return createAsymptoteProblem({ zeros: [zero], poles });
    },
    (random) => {
      const [hole, pole] = random.drawDistinct(2, -7, 7, [0]);
      return createAsymptoteProblem({ holes: [hole], poles: [0, random.drawBoolean() ? -hole : pole] });
    },
    (random) => {
      const [zero, hole] = drawRoots(random, 2);
      return createAsymptoteProblem({ zeros: [zero], holes: [hole], poles: [drawFractionalRoot(random)] });
    },
    (random) => {
      const [hole, pole] = drawRoots(random, 2);
      return createHoleProblem({
        zero: drawFractionalRoot(random),
        pole: random.drawBoolean(0.3) ? -hole : pole,
        hole,
      });
    },
  ],

  statements: {
    poleSign(random, isTrue) {
      const pole = random.drawSigned(1, 9);
      return createAsymptoteStatement({ constant: random.drawInteger(1, 9), poles: [pole] }, isTrue ? pole : -pole, {
        pole,
      });
    },
    numeratorZero(random, isTrue) {
      const [zero, pole] = drawRoots(random, 2);
      return createAsymptoteStatement({ zeros: [zero], poles: [pole] }, isTrue ? pole : zero, { zero, pole });
    },
    canceledFactor(random, isTrue) {
      const [hole, pole] = drawRoots(random, 2);
      return createAsymptoteStatement({ holes: [hole], poles: [pole] }, isTrue ? pole : hole, { hole, pole });
    },
    holeHeight(random, isTrue) {
      const hole = random.drawSigned(2, 7);
      const math = `f(x) = ${formatFormula({ zeros: [-hole], poles: [], holes: [hole] })}`;
      const height = isTrue ? 2 * hole : 0;
      const values = { claimed: formatPoint(hole, height), reduced: formatRootFactor(-hole), hole, height: 2 * hole };
      return { math, values, claim: [math, `abs(f(${hole} + 0.001) - (${height})) < 0.01`] };
    },
    noRealZeros(random, isTrue) {
      const root = random.drawInteger(2, 9);
      const denominator = formatMath`x^2 + ${root ** 2 * (isTrue ? 1 : -1)}`;
      return { math: `f(x) = x/(${denominator})`, values: { square: root ** 2, root }, claim: `${denominator} > 0` };
    },
  },

  concepts: ['nearAsymptote', 'holeOrAsymptote', 'valueAtHole', 'crossing', 'repeatedFactor'],
};
