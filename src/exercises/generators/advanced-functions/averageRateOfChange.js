import { createEqualityStatement, evaluateRule, formatDefinition } from '../../steps/substitution';
import {
  createEqualStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatOperand,
  formatPolynomial,
  formatValue,
  makeNoMistake,
} from '../../toolkit';

const DIFFERENCE_QUOTIENT = '(f(x + h) - f(x))/h';

const createQuotientPrompt = (formula) => createPrompt('simplifyQuotient', [`f(x) = ${formula}`, DIFFERENCE_QUOTIENT]);
const formatDifference = (minuend, subtrahend) => `(${minuend} - ${formatOperand(subtrahend)})`;

/** Returns the numerator and denominator of the rate, each as formula, work and value. Both pairs are [start, end]. */
function divideChanges([start, end], [startOutput, endOutput], makesMistake) {
  const rise = {
    formula: `(f(${end}) - f(${start}))`,
    work: formatDifference(endOutput, startOutput),
    value: endOutput - startOutput,
  };
  const createRun = (to, from) => ({
    formula: formatDifference(to, from),
    work: formatDifference(to, from),
    value: to - from,
  });
  const run = createRun(end, start);

  if (makesMistake('averageOutputs')) {
    const work = `(${endOutput} + ${formatOperand(startOutput)})`;
    return [
      { formula: `(f(${end}) + f(${start}))`, work, value: endOutput + startOutput },
      { formula: '2', work: '2', value: 2 },
    ];
  }
  if (makesMistake('invertRatio')) return [run, rise];
  if (makesMistake('mixOrder')) return [rise, createRun(start, end)];
  const addsInputs = start < 0 && makesMistake('dropInputSign', { difference: `${end} - (${start}) = ${end - start}` });
  return [rise, addsInputs ? { ...run, value: end + start } : run];
}

function createRateProblem(rule, [start, end]) {
  const endEvaluation = evaluateRule(rule, [end], makeNoMistake);

  function solve(makesMistake) {
    const evaluations = [evaluateRule(rule, [start], makesMistake), endEvaluation];
    const [numerator, denominator] = divideChanges(
      [start, end],
      evaluations.map(({ result }) => result[0]),
      makesMistake,
    );
    if (numerator.value === 0 || denominator.value === 0) return null;
    const [startValue, endValue] = evaluations.map(
      ({ lines }, index) => `f(${[start, end][index]}) = ${lines.substitute} = ${lines.combine}`,
    );
    const omitsDivision = makesMistake('omitDivision', { length: end - start });
    const answer = formatValue(createFraction(numerator.value, omitsDivision ? 1 : denominator.value));
    const steps = [
      createEqualStep('writeRate', `${numerator.formula}/${denominator.formula}`),
      createEqualStep('evaluateEnds', `${numerator.work}/${denominator.work}`, { startValue, endValue }),
      createEqualStep('findChanges', `${numerator.value}/${formatOperand(denominator.value)}`),
      createEqualStep('divideChanges', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('findRate', formatDefinition('f', rule), { interval: `[${start}, ${end}]` }), solve };
}

/** Returns the solution of a learner who writes f(x) + h for f(x + h). */
function solveWithShiftedOutput(formula) {
  const steps = [
    createFactStep('shiftInput', `f(x + h) = ${formula} + h`),
    createFactStep('subtractFunction', 'f(x + h) - f(x) = h'),
    createPremiseStep('factorNumerator', 'h/h'),
    createEqualStep('cancel', '1'),
  ];
  return { steps, answer: '1' };
}

/** Returns the coefficients of xh and h^2 in a(x + h)^2. */
function expandSquare(a, makesMistake) {
  if (makesMistake('omitMiddleTerm')) return [0, a];
  return makesMistake('distributePartly', { coefficient: a }) ? [2, 1] : [2 * a, a];
}

function createQuadraticQuotientProblem([a, b, c]) {
  const formula = formatPolynomial([a, b, c]);

  function solve(makesMistake) {
    if (makesMistake('shiftOutput')) return solveWithShiftedOutput(formula);
    const [mixed, square] = expandSquare(a, makesMistake);
    const difference = formatMath`${mixed}xh + ${square}h^2 + ${b}h`;
    const steps = [
      createFactStep('shiftInput', formatMath`f(x + h) = ${a}(x + h)^2 + ${b}(x + h) + ${c}`),
      createFactStep('expand', formatMath`f(x + h) = ${a}x^2 + ${mixed}xh + ${square}h^2 + ${b}x + ${b}h + ${c}`),
    ];
    if (makesMistake('subtractFirstTermOnly')) {
      const numerator = formatMath`${mixed}xh + ${square}h^2 + ${b}h + ${2 * b}x + ${2 * c}`;
      const answer = formatMath`${numerator}/h`;
      const lastSteps = [
        createFactStep('subtractFunction', `f(x + h) - f(x) = ${numerator}`),
        createPremiseStep('divideByIncrement', answer),
      ];
      return { steps: [steps, lastSteps], answer, isDistractor: false };
    }
    const cofactor = makesMistake('loseLastTerm', { term: formatMath`${b}h`, coefficient: b })
      ? formatMath`${mixed}x + ${square}h`
      : formatMath`${mixed}x + ${square}h + ${b}`;
    const answer = makesMistake('dropIncrement') ? formatMath`${mixed}x + ${b}` : cofactor;
    const lastSteps = [
      createFactStep('subtractFunction', `f(x + h) - f(x) = ${difference}`),
      createPremiseStep('factorNumerator', `(h(${cofactor}))/h`),
      createEqualStep('cancel', answer),
    ];
    return { steps: [steps, lastSteps], answer };
  }

  return { prompt: createQuotientPrompt(formula), solve };
}

/** The function is constant / (x + shift). */
function createRationalQuotientProblem(constant, shift) {
  const [denominator, shiftedDenominator] = [formatMath`x + ${shift}`, formatMath`x + h + ${shift}`];
  const formula = formatMath`${constant}/${denominator}`;
  const product = `(${shiftedDenominator})(${denominator})`;
  const formatOverProduct = (numerator) => `(${numerator})/(h${product})`;

  function cancelIncrement(coefficient, makesMistake) {
    if (makesMistake('keepIncrement')) return formatMath`${coefficient}h/${product}`;
    return makesMistake('dropIncrement') ? `${coefficient}/(${denominator})^2` : `${coefficient}/(${product})`;
  }

  function solve(makesMistake) {
    if (makesMistake('shiftOutput')) return solveWithShiftedOutput(formula);
    const swapsFactors = makesMistake('useOwnDenominator');
    const [first, second] = swapsFactors ? [shiftedDenominator, denominator] : [denominator, shiftedDenominator];
    const magnitude = makesMistake('distributePartly', { coefficient: constant }) ? 1 : constant;
    const coefficient = swapsFactors ? magnitude : -magnitude;
    const answer = cancelIncrement(coefficient, makesMistake);
    const steps = [
      createEqualStep('substituteBoth', `(${constant}/(${shiftedDenominator}) - ${formula})/h`),
      createEqualStep('combineFractions', formatOverProduct(`${constant}(${first}) - ${constant}(${second})`)),
      createEqualStep('simplifyNumerator', formatOverProduct(formatMath`${coefficient}h`)),
      createEqualStep('cancel', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createQuotientPrompt(formula), solve };
}

function createRateStatement({ rule, start, end, rates: [rate, falseRate] }, isTrue) {
  const math = formatDefinition('f', rule);
  const claimed = isTrue ? rate : falseRate;
  if (rate === falseRate) return null;
  const claim = [math, `(f(${end}) - f(${start}))/(${end - start}) = ${claimed}`];
  return { math, values: { interval: `[${start}, ${end}]`, claimed, rate }, claim };
}

export default {
  variables: ['x', 'h'],

  problems: [
    (random) => {
      const start = random.drawInteger(1, 5);
      return createRateProblem([1, 0, random.drawSigned(1, 9)], [start, start + random.drawInteger(2, 5)]);
    },
    (random) =>
      createRateProblem(
        [random.drawMember([-2, -1, 2]), random.drawSigned(1, 5), 0],
        [-random.drawInteger(1, 4), random.drawInteger(1, 4)],
      ),
    (random) => createQuadraticQuotientProblem([random.drawInteger(2, 6), random.drawSigned(1, 9), 0]),
    (random) =>
      createQuadraticQuotientProblem([-random.drawInteger(2, 5), random.drawSigned(2, 7), random.drawSigned(1, 9)]),
    (random) => createRationalQuotientProblem(random.drawInteger(2, 9), random.drawSigned(1, 7)),
  ],

  statements: {
    linearRate(random, isTrue) {
      const [slope, start, length] = random.drawDistinct(3, 2, 7);
      const rates = [slope, slope * length];
      return createRateStatement({ rule: [slope, random.drawSigned(1, 9)], start, end: start + length, rates }, isTrue);
    },
    equalOutputs(random, isTrue) {
      const end = random.drawInteger(2, 7);
      return createRateStatement({ rule: [1, 0, 0], start: -end, end, rates: [0, end ** 2] }, isTrue);
    },
    shiftedInput(random, isTrue) {
      const [slope, constant] = random.drawDistinct(2, 2, 9);
      const results = [`${slope}x + ${slope}h + ${constant}`, `${slope}x + h + ${constant}`];
      return createEqualityStatement({ f: [slope, constant] }, 'f(x + h)', results, isTrue);
    },
    subtractAllTerms(random, isTrue) {
      const [slope, constant] = random.drawDistinct(2, 2, 9);
      const results = [`${slope}h`, `${slope}h + ${2 * constant}`];
      return createEqualityStatement({ f: [slope, constant] }, 'f(x + h) - f(x)', results, isTrue);
    },
    cancelEveryTerm(random, isTrue) {
      const coefficient = random.drawInteger(2, 9);
      const math = `(${coefficient}xh + h^2)/h = ${coefficient}x + ${isTrue ? 'h' : 'h^2'}`;
      return { math, values: { result: `${coefficient}x + h` } };
    },
  },

  concepts: ['secant', 'zeroRate', 'units', 'meaningOfIncrement', 'constantRate'],
};
