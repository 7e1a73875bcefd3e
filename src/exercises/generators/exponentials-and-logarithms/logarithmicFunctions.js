import { solveLinear, solveLinearCases } from '../../steps/linear';
import {
  ALL_REALS,
  createConclusionStep,
  createEquivalentStep,
  createMessage,
  createNumberLine,
  createPrompt,
  createRay,
  formatIntervals,
  formatMath,
  formatPoint,
  intersectIntervals,
  isLessThan,
  reverseSymbol,
} from '../../toolkit';
import statements from './logarithmicFunctionsStatements';
import { formatLog } from './powers';

const BASES = [2, 3, 5, 10, 'e'];

function concludeDomain(steps, intervals, name = 'conclude') {
  const answer = formatIntervals(intervals);
  if (answer === '{}') return null;
  return { steps: [steps, createConclusionStep(name, answer, {}, { figure: createNumberLine(intervals) })], answer };
}

const chooseSymbol = (makesMistake) => (makesMistake('includeZeroArgument') ? '>=' : '>');

/** Formats ax + b, with the constant first when a is negative. */
const formatArgument = ([a, b]) => (a < 0 ? formatMath`${b} + ${a}x` : formatMath`${a}x + ${b}`);

function createInequality(argument, symbol) {
  return { left: argument, right: [0, 0], symbol, isConstantFirst: argument[0] < 0 };
}

/** The graph of log_base(direction * (x - h)) + k, whose formula the learner does not see. */
function createGraphProblem({ base, h, k, direction }) {
  const points = [1, base].map((distance, index) => ({ x: h + direction * distance, y: k + index }));
  const [first, second] = points.map(({ x, y }) => formatPoint(x, y));
  const context = direction > 0 ? 'right' : 'left';
  const visibleInputs = [0, h, h + 5 * direction];
  const center = Math.round((Math.min(...visibleInputs) + Math.max(...visibleInputs)) / 2);
  const figure = {
    type: 'graph',
    description: createMessage('graph', { h, first, second }),
    xRange: [center - 7, center + 7],
    yRange: [-5, 5],
    curves: [
      {
        shape: 'function',
        expression: formatMath`${formatLog(base, formatArgument([direction, -direction * h]))} + ${k}`,
      },
      {
        shape: 'line',
        points: [
          [h, 0],
          [h, 1],
        ],
        style: 'asymptote',
      },
    ],
    points,
  };

  function solve(makesMistake) {
    if (makesMistake('giveRange')) return concludeDomain([], [ALL_REALS]);
    const strictSymbol = direction > 0 ? '>' : '<';
    let [symbol, boundary] = [strictSymbol, h];
    if (makesMistake('assumePositive', { h })) [symbol, boundary] = ['>', 0];
    else if (makesMistake('startAtPoint', { point: first })) boundary = points[0].x;
    else if (makesMistake('includeAsymptote', { h })) symbol = `${strictSymbol}=`;
    const step = createEquivalentStep('readAsymptote', `x ${symbol} ${boundary}`, { h, context });
    return concludeDomain(step, [createRay(symbol, boundary)], 'concludeFromGraph');
  }

  return { prompt: createPrompt('fromGraph'), figure, solve };
}

/** f(x) = log_base(ax + b) + k */
function createLinearProblem(base, [a, b], k) {
  const argument = formatArgument([a, b]);

  function solve(makesMistake) {
    if (makesMistake('testVariableOnly', { argument })) return concludeDomain([], [createRay('>', 0)]);
    const movesDomain = makesMistake('useVerticalShift', { k });
    const symbol = chooseSymbol(makesMistake);
    const condition = movesDomain ? [a, b + k] : [a, b];
    const linear = solveLinear(createInequality(condition, symbol), makesMistake);
    const step = createEquivalentStep('requirePositive', `${formatArgument(condition)} ${symbol} 0`, { k });
    return concludeDomain([step, linear.steps], [createRay(linear.symbol, linear.value)]);
  }

  return { prompt: createPrompt('fromFormula', formatMath`f(x) = ${formatLog(base, argument)} + ${k}`), solve };
}

/** f(x) = log_base(x^2 - bound^2), or log_base(bound^2 - x^2) when isInside. */
function createQuadraticProblem(base, bound, isInside) {
  const square = bound ** 2;
  const argument = isInside ? `${square} - x^2` : `x^2 - ${square}`;

  function solve(makesMistake) {
    const positiveSymbol = chooseSymbol(makesMistake);
    const symbol = isInside ? reverseSymbol(positiveSymbol) : positiveSymbol;
    const foundBound = makesMistake('skipSquareRoot', { square, bound }) ? square : bound;
    const steps = [
      createEquivalentStep('requirePositiveSquare', `${argument} ${positiveSymbol} 0`),
      createEquivalentStep('isolateSquare', `x^2 ${symbol} ${square}`),
    ];
    if (makesMistake('omitAbsoluteValue', { bound })) {
      const step = createEquivalentStep('takeSquareRoot', `x ${symbol} ${foundBound}`);
      return concludeDomain([steps, step], [createRay(symbol, foundBound)]);
    }
    const foundSymbol = makesMistake('swapRegions', { argument }) ? reverseSymbol(symbol) : symbol;
    const [lower, upper] = [createRay(reverseSymbol(foundSymbol), -foundBound), createRay(foundSymbol, foundBound)];
    const isBetween = isLessThan(foundSymbol);
    const cases = isBetween
      ? `${-foundBound} ${foundSymbol} x ${foundSymbol} ${foundBound}`
      : `x ${reverseSymbol(foundSymbol)} ${-foundBound} or x ${foundSymbol} ${foundBound}`;
    const rootSteps = [
      createEquivalentStep('takeSquareRoot', `|x| ${symbol} ${foundBound}`),
      createEquivalentStep('removeBars', cases, { bound, context: isInside ? 'inside' : 'outside' }),
    ];
    return concludeDomain([steps, rootSteps], isBetween ? intersectIntervals([lower], [upper]) : [lower, upper]);
  }

  return { prompt: createPrompt('fromFormula', `f(x) = ${formatLog(base, argument)}`), solve };
}

/** The sum or difference of the logarithms of two linear arguments. */
function createTwoLogarithmsProblem(base, linearArguments, operator) {
  const argumentLines = linearArguments.map(formatArgument);

  function solve(makesMistake) {
    const symbol = chooseSymbol(makesMistake);
    const ignoredIndex = [0, 1].find((index) =>
      makesMistake(index === 0 ? 'ignoreFirstLogarithm' : 'ignoreSecondLogarithm', { argument: argumentLines[index] }),
    );
    const conditions = linearArguments.filter((_, index) => index !== ignoredIndex);
    const inequalities = conditions.map((argument) => createInequality(argument, symbol));
    const { steps, outcomes } = solveLinearCases(inequalities, makesMistake, 'and');
    const rays = outcomes.map((outcome) => [createRay(outcome.symbol, outcome.value)]);
    const intervals = makesMistake('useUnion')
      ? rays.flat()
      : rays.reduce((first, second) => intersectIntervals(first, second));
    const math = conditions.map((argument) => `${formatArgument(argument)} ${symbol} 0`).join(' and ');
    return concludeDomain([createEquivalentStep('requireBothPositive', math), steps], intervals, 'intersect');
  }

  const formula = argumentLines.map((argument) => formatLog(base, argument)).join(` ${operator} `);
  return { prompt: createPrompt('fromFormula', `f(x) = ${formula}`), solve };
}

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createGraphProblem({
        base: random.drawInteger(2, 4),
        h: random.drawSigned(1, 6),
        k: random.drawInteger(-1, 1),
        direction: random.drawBoolean(0.75) ? 1 : -1,
      }),
    (random) => createLinearProblem(random.drawMember(BASES), [1, random.drawSigned(1, 12)], random.drawSigned(1, 7)),
    (random) => {
      const magnitude = random.drawInteger(2, 5);
      const argument = [-magnitude, magnitude * random.drawInteger(1, 8)];
      return createLinearProblem(random.drawMember(BASES), argument, random.drawSigned(1, 7));
    },
    (random) => createQuadraticProblem(random.drawMember(BASES), random.drawInteger(2, 10), random.drawBoolean()),
    (random) => {
      const upper = random.drawInteger(1, 9);
      const lower = random.drawExcluding(-9, upper - 1, [0]);
      const second = random.drawBoolean(0.75) ? [-1, upper] : [2, -2 * upper];
      return createTwoLogarithmsProblem(random.drawMember(BASES), [[1, -lower], second], random.drawMember(['+', '-']));
    },
  ],

  statements,

  concepts: ['positiveArgument', 'range', 'inverseGraph', 'commonPoint', 'nearAsymptote', 'movingAsymptote'],
};
