import {
  createConclusionStep,
  createEquivalentStep,
  createFraction,
  createMessage,
  createPremiseStep,
  createPrompt,
  createRange,
  formatMath,
  formatPoint,
  formatValue,
  isInteger,
} from '../../toolkit';
import { describeConstant } from './describeConstant';
import statements from './exponentialFunctionsStatements';
import { drawPower, getPower } from './powers';

const ANSWER_PREFIX = 'f(x)';
const MAX_GRAPH_VALUE = 12;
const GRAPH_BASES = [
  2,
  2,
  3,
  3,
  4,
  5,
  ...[
    [1, 2],
    [1, 3],
    [1, 4],
    [3, 2],
    [2, 3],
    [3, 4],
  ].map((parts) => createFraction(...parts)),
];

const formatFunction = (a, b, k = 0) => formatMath`${a}${formatMath`${b}^x`} + ${k}`;
const isValidBase = (b) => Number(b) > 0 && Number(b) !== 1;

/** Completes steps with the formula ab^x + k. Returns null if a mistake has led to an impossible base. */
function writeFormula({ steps, a, b, k = 0 }, makesMistake) {
  if (!isValidBase(b) || Number(a) === 0) return null;
  const product = createFraction(a).mul(b);

  function chooseFormula() {
    if (isValidBase(a) && makesMistake('swapInitialValueAndBase', { a, b })) return formatFunction(b, a, k);
    if (isValidBase(product) && makesMistake('multiplyBeforeRaising', { a, b })) return formatFunction(1, product, k);
    return formatFunction(a, b, k !== 0 && makesMistake('omitShift', { k }) ? 0 : k);
  }

  const answer = chooseFormula();
  return { steps: [steps, createConclusionStep('writeFormula', `f(x) = ${answer}`)], answer };
}

/** Returns the base that a learner finds from ab = product. */
function findBase(a, product, makesMistake) {
  if (makesMistake('subtractValues', { a, product })) return product - a;
  return makesMistake('invertRatio', { a, product }) ? createFraction(a, product) : createFraction(product, a);
}

/** Returns the base that a learner finds from b^exponent = base^exponent. */
function takeRoot(base, exponent, makesMistake) {
  const value = getPower(base, exponent);
  if (makesMistake('divideByExponent', { exponent, value })) return value.div(exponent);
  return makesMistake('skipRoot', { exponent, value }) ? value : base;
}

function createGraph({ a, b, k }) {
  const points = [0, 1].map((x) => ({ x, y: Number(getPower(b, x).mul(a).add(k)) }));
  const heights = [0, k, ...points.map(({ y }) => y)];
  const [bottom, top] = [Math.min(...heights), Math.max(...heights)];
  const margin = Math.max(1, Math.ceil((MAX_GRAPH_VALUE - (top - bottom)) / 2));
  const [first, second] = points.map(({ x, y }) => formatPoint(x, y));
  const asymptote = {
    shape: 'line',
    points: [
      [0, k],
      [1, k],
    ],
    style: 'asymptote',
  };
  return {
    type: 'graph',
    description: createMessage('graph', { first, second, k }),
    xRange: [-6, 6],
    yRange: [bottom - margin, top + margin],
    curves: [{ shape: 'function', expression: formatFunction(a, b, k) }, ...(k === 0 ? [] : [asymptote])],
    points,
  };
}

/** f(x) = base^x, given its point at x = exponent. */
function createBaseProblem(base, exponent) {
  const value = getPower(base, exponent);

  function solve(makesMistake) {
    const b = takeRoot(base, exponent, makesMistake);
    if (!isValidBase(b)) return null;
    let answer = formatFunction(1, b);
    if (makesMistake('putVariableInBase', { b })) answer = formatMath`x^${b}`;
    else if (makesMistake('multiplyByVariable', { b })) answer = formatMath`${b}x`;
    const steps = [
      createPremiseStep('substitutePoint', formatMath`b^${exponent} = ${value}`),
      createEquivalentStep('takeRoot', formatMath`b = ${b}`),
      createConclusionStep('writeFormula', `f(x) = ${answer}`),
    ];
    return { steps, answer };
  }

  const prompt = createPrompt('throughPoint', 'f(x) = b^x', { point: formatPoint(exponent, value) });
  return { prompt, answerPrefix: ANSWER_PREFIX, solve };
}

/** Finds ab^x from its values at 0 and 1. */
function solveFromIntercept(a, product, makesMistake) {
  const b = findBase(a, product, makesMistake);
  const steps = [
    createPremiseStep('readIntercept', `a = ${a}`),
    createPremiseStep('substituteOne', `${a}b = ${product}`),
    createEquivalentStep('solveForBase', formatMath`b = ${b}`, { a }),
  ];
  return writeFormula({ steps, a, b }, makesMistake);
}

function createValuesProblem(a, b) {
  const prompt = createPrompt('fromValues', ['f(x) = ab^x', `f(0) = ${a}, f(1) = ${a * b}`]);
  return { prompt, answerPrefix: ANSWER_PREFIX, solve: (makesMistake) => solveFromIntercept(a, a * b, makesMistake) };
}

function createGraphProblem(a, b) {
  const product = Number(createFraction(a).mul(b));
  return {
    prompt: createPrompt('fromGraph', 'f(x) = ab^x'),
    figure: createGraph({ a, b, k: 0 }),
    answerPrefix: ANSWER_PREFIX,
    solve: (makesMistake) => solveFromIntercept(a, product, makesMistake),
  };
}

/** f(x) = ab^x, given its values at 1 and at 1 + gap. */
function createTwoValuesProblem({ a, base, gap }) {
  const [first, second] = [1, 1 + gap].map((x) => Number(getPower(base, x).mul(a)));

  function solve(makesMistake) {
    const b = takeRoot(base, gap, makesMistake);
    const foundA = makesMistake('firstValueAsInitial', { first }) ? first : createFraction(first, b);
    if (!isInteger(foundA)) return null;
    const steps = [
      createPremiseStep('substituteValues', `system(ab = ${first}, ab^${1 + gap} = ${second})`),
      createPremiseStep('divideEquations', formatMath`b^${gap} = ${getPower(base, gap)}`),
      createEquivalentStep('takeRoot', formatMath`b = ${b}`),
      createPremiseStep('solveForInitialValue', formatMath`a = ${foundA}`, { first }),
    ];
    return writeFormula({ steps, a: foundA, b }, makesMistake);
  }

  const prompt = createPrompt('fromValues', ['f(x) = ab^x', `f(1) = ${first}, f(${1 + gap}) = ${second}`]);
  return { prompt, answerPrefix: ANSWER_PREFIX, solve };
}

/** f(x) = ab^x + k, given its graph and asymptote. */
function createShiftedGraphProblem(a, b, k) {
  const [intercept, secondValue] = [a + k, Number(createFraction(a).mul(b)) + k];
  if (intercept === 0 || Math.max(Math.abs(intercept), Math.abs(secondValue)) > MAX_GRAPH_VALUE) return null;

  function solve(makesMistake) {
    const foundA = makesMistake('ignoreShift', { k, intercept }) ? intercept : a;
    const product = makesMistake('keepShiftSign', { k }) ? secondValue + k : secondValue - k;
    if (product === 0) return null;
    const foundB = findBase(foundA, product, makesMistake);
    const steps = [
      createPremiseStep('readAsymptote', `k = ${k}`),
      createPremiseStep('readShiftedIntercept', formatMath`a + ${k} = ${intercept}`),
      createEquivalentStep('undoShift', `a = ${foundA}`, describeConstant(k)),
      createPremiseStep('substituteOne', formatMath`${foundA}b + ${k} = ${secondValue}`, { context: 'shifted' }),
      createEquivalentStep('undoShift', formatMath`${foundA}b = ${formatValue(product)}`, describeConstant(k)),
      createEquivalentStep('solveForBase', formatMath`b = ${foundB}`, { a: foundA }),
    ];
    return writeFormula({ steps, a: foundA, b: foundB, k }, makesMistake);
  }

  const figure = createGraph({ a, b, k });
  return { prompt: createPrompt('fromGraph', 'f(x) = ab^x + k'), figure, answerPrefix: ANSWER_PREFIX, solve };
}

/** Draws [a, b] so that a and ab are integers of magnitude at most maxValue. */
function drawGraphParameters(random, maxValue) {
  const b = createFraction(random.drawMember(GRAPH_BASES));
  const magnitudes = createRange(2, maxValue).filter((a) => isInteger(b.mul(a)) && b.mul(a).lte(maxValue));
  return [(random.drawBoolean(0.3) ? -1 : 1) * random.drawMember(magnitudes), b];
}

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const { base, exponent } = drawPower(random, createRange(2, 15), 343);
      return createBaseProblem(random.drawBoolean(0.7) ? base : createFraction(1, base), exponent);
    },
    (random) => createValuesProblem(random.drawExcluding(-9, 15, [-1, 0, 1]), random.drawInteger(2, 9)),
    (random) => createGraphProblem(...drawGraphParameters(random, MAX_GRAPH_VALUE)),
    (random) => {
      const { base, exponent: gap } = drawPower(random, [2, 3, 4, 5], 27);
      const multiplier = random.drawExcluding(-5, 9, [-1, 0, 1]);
      if (random.drawBoolean(0.7)) return createTwoValuesProblem({ a: multiplier, base, gap });
      const a = multiplier * base ** (gap + 1);
      return Math.abs(a) > 200 ? null : createTwoValuesProblem({ a, base: createFraction(1, base), gap });
    },
    (random) => createShiftedGraphProblem(...drawGraphParameters(random, 10), random.drawSigned(1, 4)),
  ],

  statements,

  concepts: ['recognition', 'meaningOfBase', 'meaningOfCoefficient', 'range', 'reciprocalBase', 'longRunGrowth'],
};
