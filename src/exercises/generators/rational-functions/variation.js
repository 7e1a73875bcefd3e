import {
  createConclusionStep,
  createEquivalentStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatValue,
  getDenominator,
  getNumerator,
} from '../../toolkit';

// A factor of a model is { variable, power, isInverse, known, target }: power names an entry of POWERS, and known and
// target are the values of variable in the given case and in the case asked for.

const POWERS = {
  plain: { format: (base) => base, evaluate: (value) => value },
  square: { format: (base) => `${base}^2`, evaluate: (value) => value ** 2 },
  root: { format: (base) => `sqrt(${base})`, evaluate: Math.sqrt },
};

const MAX_GIVEN_OUTPUT = 200;
const MAX_NUMERATOR = 2000;
const MAX_DENOMINATOR = 25;

const withoutPowers = (factors) => factors.map((factor) => ({ ...factor, power: 'plain' }));

/** Formats constant times factors. field selects what stands for each factor: its variable, known or target. */
function formatModel(constant, factors, field) {
  const formatPart = (isInverse) =>
    factors
      .filter((factor) => Boolean(factor.isInverse) === isInverse)
      .map((factor) => POWERS[factor.power].format(factor[field]));
  const coefficient = formatValue(constant).includes('/') ? `(${formatValue(constant)})` : formatValue(constant);
  const numerator = [coefficient, ...formatPart(false)].join(field === 'variable' ? '' : ' * ');
  const [denominator] = formatPart(true);
  if (!denominator) return numerator;
  return formatPart(false).length > 0 ? `(${numerator})/${denominator}` : `${numerator}/${denominator}`;
}

/** Returns the number that multiplies k when each factor has the value in field. */
function getMultiplier(factors, field) {
  return factors.reduce((product, factor) => {
    const value = POWERS[factor.power].evaluate(factor[field]);
    return factor.isInverse ? product.div(value) : product.mul(value);
  }, createFraction(1));
}

function getVariationKind(factors) {
  const hasInverse = factors.some((factor) => factor.isInverse);
  if (factors.length === 1) return hasInverse ? 'inverse' : 'direct';
  return hasInverse ? 'combined' : 'joint';
}

function chooseModel(factors, makesMistake) {
  const last = factors[factors.length - 1];
  const values = { variable: last.variable, context: last.isInverse ? 'inverse' : 'direct' };
  if (makesMistake('swapKind', values)) return [...factors.slice(0, -1), { ...last, isInverse: !last.isInverse }];
  const power = POWERS[last.power].format(last.variable);
  return last.power !== 'plain' && makesMistake('omitPower', { power, variable: last.variable })
    ? withoutPowers(factors)
    : factors;
}

function createProblem(promptName, factors, constant) {
  const output = factors.length === 1 ? 'y' : 'z';
  const knownOutput = Number(getMultiplier(factors, 'known').mul(constant));
  const last = factors[factors.length - 1];
  if (!Number.isInteger(knownOutput) || knownOutput > MAX_GIVEN_OUTPUT || Number(constant) === 1) return null;
  if (knownOutput === last.target) return null;
  const [knownMultiplier, targetMultiplier] = ['known', 'target'].map((field) => getMultiplier(factors, field));
  // The given output, k and the answer must be three different numbers.
  if (knownMultiplier.equals(1) || targetMultiplier.equals(1) || targetMultiplier.equals(knownMultiplier)) return null;
  const formatCase = (field) => factors.map((factor) => `${factor.variable} = ${factor[field]}`).join(', ');

  function solve(makesMistake) {
    if (promptName === 'direct' && makesMistake('addChange')) {
      const answer = formatValue(knownOutput + last.target - last.known);
      return { steps: [], answer };
    }
    const model = chooseModel(factors, makesMistake);
    const multiplier = getMultiplier(model, 'known');
    const product = formatMath`${getNumerator(multiplier)}k/${getDenominator(multiplier)}`;
    const repeatsOperation = makesMistake('repeatOperation', { equation: `${knownOutput} = ${product}` });
    const k = repeatsOperation ? multiplier.mul(knownOutput) : multiplier.inverse().mul(knownOutput);
    const power = POWERS[last.power].format(last.target);
    const finalModel =
      last.power !== 'plain' && makesMistake('omitFinalPower', { power }) ? withoutPowers(model) : model;
    const result = makesMistake('stopAtConstant', { k }) ? k : getMultiplier(finalModel, 'target').mul(k);
    if (getNumerator(result) > MAX_NUMERATOR || getDenominator(result) > MAX_DENOMINATOR) return null;
    const steps = [
      createPremiseStep('writeModel', `${output} = ${formatModel('k', model, 'variable')}`, {
        context: getVariationKind(model),
      }),
      createPremiseStep('substituteKnown', `${knownOutput} = ${formatModel('k', model, 'known')}`),
      factors.some((factor) => factor.power !== 'plain' || factor !== last) &&
        createEquivalentStep('simplify', `${knownOutput} = ${product}`),
      createEquivalentStep('findConstant', formatMath`k = ${k}`),
      createPremiseStep('substituteTarget', `${output} = ${formatModel(k, finalModel, 'target')}`),
      createConclusionStep('evaluate', formatMath`${output} = ${result}`),
    ];
    return { steps, answer: formatValue(result) };
  }

  const values = { output: knownOutput, known: formatCase('known'), target: formatCase('target') };
  return { prompt: createPrompt(promptName, [], values), answerPrefix: output, solve };
}

/** Draws a factor whose two values are distinct members of values. */
function drawFactor(random, values, fields) {
  const [known, target] = random.shuffle(values);
  return { variable: 'x', power: 'plain', known, target, ...fields };
}

function drawInverseProblem(random, promptName, factor) {
  const [known, target] = [factor.known, factor.target].map(POWERS[factor.power].evaluate);
  const constant = createFraction(known).lcm(target).mul(random.drawInteger(1, 6));
  return createProblem(promptName, [{ ...factor, isInverse: true }], constant);
}

function drawSquareProblem(random) {
  const factor = drawFactor(random, [2, 3, 4, 5, 6], { power: 'square' });
  if (random.drawBoolean(0.35)) return createProblem('directSquare', [factor], random.drawInteger(2, 7));
  return drawInverseProblem(random, 'inverseSquare', factor);
}

/** Claims that multiplying x by scale multiplies y by the first of ratios, or by the second in the false version. */
function createScalingStatement(formula, scale, [ratio, falseRatio], isTrue) {
  const claimed = isTrue ? ratio : falseRatio;
  return { values: { scale, claimed, ratio }, claim: [`f(x) = ${formula}`, `f(${scale}x) = (${claimed}) * f(x)`] };
}

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createProblem('direct', [drawFactor(random, [2, 4, 6, 8, 10, 12])], createFraction(random.drawInteger(3, 16), 2)),
    (random) => drawInverseProblem(random, 'inverse', drawFactor(random, [2, 3, 4, 5, 6, 8, 10, 12])),
    drawSquareProblem,
    (random) => {
      const factors = [
        drawFactor(random, [2, 3, 4, 5, 6]),
        drawFactor(random, [2, 3, 4], { variable: 'y', power: 'square' }),
      ];
      return createProblem('joint', factors, createFraction(random.drawMember([1, 3, 4, 6]), 2));
    },
    (random) => {
      const divisor = drawFactor(random, [4, 9, 16, 25], { variable: 'y', power: 'root', isInverse: true });
      const [known, target] = random.drawDistinct(2, 2, 4);
      const factor = {
        variable: 'x',
        power: 'plain',
        known: known * Math.sqrt(divisor.known),
        target: target + random.drawInteger(0, 6),
      };
      return createProblem('combined', [factor, divisor], random.drawInteger(2, 9));
    },
  ],

  statements: {
    inverseScaling(random, isTrue) {
      const scale = random.drawInteger(2, 9);
      return createScalingStatement('1/x', scale, [`1/${scale}`, scale], isTrue);
    },
    squareScaling(random, isTrue) {
      const scale = random.drawInteger(3, 9);
      return createScalingStatement('x^2', scale, [scale ** 2, 2 * scale], isTrue);
    },
    inverseSquareScaling(random, isTrue) {
      const scale = random.drawInteger(2, 6);
      return createScalingStatement('1/x^2', scale, [`1/${scale ** 2}`, `1/${scale}`], isTrue);
    },
    noConstantTerm(random, isTrue) {
      const [slope, constant] = random.drawDistinct(2, 2, 9);
      const formula = isTrue ? `x/${slope}` : `${slope}x + ${constant}`;
      return { math: `y = ${formula}`, claim: [`f(x) = ${formula}`, 'f(2x) = 2f(x)'] };
    },
    inverseConstant(random, isTrue) {
      const [x, ratio] = random.drawDistinct(2, 2, 6);
      const y = x * ratio;
      const claimed = isTrue ? x * y : ratio;
      return { values: { x, y, claimed, constant: x * y }, claim: `${y} = ${claimed}/${x}` };
    },
  },

  concepts: ['directGraph', 'inverseInvariant', 'inverseContext', 'jointMeaning', 'constantMeaning'],
};
