import {
  createEqualStep,
  createFraction,
  createPrompt,
  formatMath,
  formatRadical,
  formatValue,
  getDenominator,
  getLcm,
  getNumerator,
  isInteger,
} from '../../toolkit';
import statements from './rationalExponentsStatements';

const MAX_DISTRACTOR = 5000;
const MAX_ROOT_BY_INDEX = { 2: 20, 3: 6, 4: 5, 5: 3 };
const EXPONENTS = [
  [3, 2],
  [5, 2],
  [2, 3],
  [4, 3],
  [3, 4],
  [2, 5],
  [3, 5],
];

const isSmall = (value) => Math.max(Math.abs(getNumerator(value)), getDenominator(value)) <= MAX_DISTRACTOR;

/** Returns the Fraction that a learner gets by misreading what the exponent means, or null. */
function misreadExponent({ base, root, index, power }, makesMistake) {
  const exponent = createFraction(power, index);
  const values = { exponent, index };
  if (makesMistake('multiplyBase', values)) return base.mul(exponent);
  if (power > 0 && makesMistake('takeReciprocal')) return root.pow(-power);
  const raisesToIndex = power === 1 && isSmall(base.pow(index)) && makesMistake('raiseToIndex', values);
  return raisesToIndex ? base.pow(index) : null;
}

/** Returns the index, power and root of a learner who exchanges index and power, or null unless that root is whole. */
function swapIndexAndPower({ base, index, power }, makesMistake) {
  const swappedRoot = Number(base) ** (1 / power);
  const isPossible = power > 1 && Math.abs(swappedRoot - Math.round(swappedRoot)) < 1e-9;
  if (!isPossible || !makesMistake('swapIndexAndPower', { index, power })) return null;
  return { index: power, power: index, root: createFraction(Math.round(swappedRoot)) };
}

/** The problem is (root^index)^(power/index) for a Fraction root. power may be negative. */
function createNumberProblem(root, index, power) {
  const base = root.pow(index);
  const exponent = createFraction(power, index);

  function solve(makesMistake) {
    const misreading = misreadExponent({ base, root, index, power }, makesMistake);
    if (misreading) return { steps: [], answer: formatValue(misreading) };
    const negates = power < 0 && makesMistake('negateValue');
    const inverts = power < 0 && !negates && !makesMistake('ignoreMinus');
    const positiveBase = inverts ? base.inverse() : base;
    const correct = { index, power: Math.abs(power), root: inverts ? root.inverse() : root };
    const used = swapIndexAndPower({ ...correct, base: positiveBase }, makesMistake) ?? correct;
    const radical = formatMath`nthRoot(${positiveBase}, ${used.index})`;
    const values = { radical, root: used.root, index, power: correct.power, base: positiveBase };

    if (power === 1 && makesMistake('keepRadical', values)) {
      return { steps: [], answer: formatRadical(1, Number(root), index) };
    }
    const dividesByIndex =
      used.power > 1 && isInteger(positiveBase.div(index)) && makesMistake('divideByIndex', values);
    const rootValue = dividesByIndex ? positiveBase.div(index) : used.root;
    const multipliesByPower = used.power > 1 && makesMistake('multiplyByPower', values);
    const value = multipliesByPower ? rootValue.mul(used.power) : rootValue.pow(used.power);
    if (!isSmall(value)) return null;

    const [sign, answer] = negates ? ['-', formatValue(value.neg())] : ['', formatValue(value)];
    const radicalPower = used.power === 1 ? radical : `(${radical})^${used.power}`;
    const steps = [
      power < 0 && createEqualStep('invertBase', sign + formatMath`${positiveBase}^${exponent.abs()}`),
      createEqualStep('writeAsRoot', sign + radicalPower, { ...values, context: power === 1 ? 'unit' : undefined }),
      createEqualStep('takeRoot', sign + formatMath`${rootValue}^${used.power}`, {
        ...values,
        check: formatMath`${used.root}^${index}`,
      }),
      createEqualStep('raiseToPower', answer, values),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('evaluate', formatMath`${base}^${exponent}`), solve };
}

/** Returns the steps and answer for coefficient times x^first, multiplied (sign 1) or divided (sign -1) by x^second. */
function combinePowers({ coefficient = 1, first, second, sign }, makesMistake) {
  const context = sign > 0 ? 'product' : 'quotient';
  const formatPower = (exponent) => formatMath`${coefficient}x^${exponent}`;
  const formatSum = (left, right, operatorSign) => `${left} ${operatorSign > 0 ? '+' : '-'} ${right}`;
  if (makesMistake('applyOperationToExponents', { context })) {
    const exponent = sign > 0 ? first.mul(second) : first.div(second);
    return { steps: [], answer: formatPower(exponent) };
  }
  const usedSign = makesMistake('swapOperation', { context }) ? -sign : sign;
  const denominator = getLcm(getDenominator(first), getDenominator(second));
  const keepsNumerators = makesMistake('keepNumerators', { denominator });
  const [left, right] = [first, second].map((part) => getNumerator(keepsNumerators ? part : part.mul(denominator)));
  const addsDenominators = sign > 0 && makesMistake('addDenominators', { denominator });
  const exponent = createFraction(left + usedSign * right, addsDenominators ? 2 * denominator : denominator);
  if (exponent.lte(0)) return null;
  const answer = formatPower(exponent);
  const steps = [
    createEqualStep('combineExponents', formatPower(formatSum(formatValue(first), formatValue(second), usedSign)), {
      context,
    }),
    createEqualStep(
      'useCommonDenominator',
      formatPower(formatSum(`${left}/${denominator}`, `${right}/${denominator}`, usedSign)),
      {
        denominator,
      },
    ),
    createEqualStep('combineNumerators', answer),
  ];
  return { steps, answer };
}

const createSimplifyPrompt = (math) => createPrompt('simplify', math);

function drawUnitExponent(random) {
  const index = random.drawMember([2, 2, 2, 3, 3, 4, 5]);
  const root = random.drawInteger(index === 2 ? 3 : 2, MAX_ROOT_BY_INDEX[index]);
  return createNumberProblem(createFraction(root), index, 1);
}

function drawIntegerBase(random) {
  const [power, index] = random.drawMember(EXPONENTS);
  const root = random.drawInteger(2, Math.floor(1024 ** (1 / Math.max(power, index)) + 0.01));
  return createNumberProblem(createFraction(root), index, random.drawBoolean(0.3) ? -power : power);
}

function drawFractionBase(random) {
  const [power, index] = random.drawMember(EXPONENTS.slice(0, 5));
  const root = createFraction(...random.drawDistinct(2, 1, Math.max(power, index) > 3 ? 3 : 6));
  return isInteger(root) ? null : createNumberProblem(root, index, -power);
}

function drawPowerPair(random) {
  const denominators = random.drawDistinct(2, 2, 6);
  const [first, second] = denominators.map((denominator) =>
    createFraction(random.drawInteger(1, denominator + 1), denominator),
  );
  if (isInteger(first) || isInteger(second) || getDenominator(first) === getDenominator(second)) return null;
  const sign = first.gt(second) ? random.drawSign() : 1;
  const math = formatMath`x^${first} ${sign > 0 ? '*' : '/'} x^${second}`;
  return {
    prompt: createSimplifyPrompt(math),
    solve: (makesMistake) => combinePowers({ first, second, sign }, makesMistake),
  };
}

function drawPowerOfProduct(random) {
  const [power, index] = random.drawMember([
    [3, 2],
    [2, 3],
    [4, 3],
    [3, 4],
  ]);
  const base = random.drawInteger(2, Math.max(power, index) > 3 ? 3 : 5) ** index;
  const [exponent, degree] = [createFraction(power, index), index * random.drawInteger(1, 3)];
  const second = createFraction(
    ...random.drawMember([
      [1, 2],
      [3, 2],
      [1, 3],
      [2, 3],
      [1, 4],
      [3, 4],
    ]),
  );
  const value = Math.round(base ** Number(exponent));
  const formatQuotient = (numerator) => formatMath`${numerator}/x^${second}`;

  function solve(makesMistake) {
    const skipsCoefficient = makesMistake('skipCoefficient', { base, exponent });
    const coefficient = skipsCoefficient ? base : value;
    // With unlike denominators, adding the exponents would lead to a fraction such as 149/12.
    const addsExponents = getDenominator(second) === index && makesMistake('addToInnerExponent', { degree, exponent });
    const first = addsExponents ? exponent.add(degree) : exponent.mul(degree);
    const result = combinePowers({ coefficient, first, second, sign: -1 }, makesMistake);
    if (!result || result.steps.length === 0) return result;
    const factor = skipsCoefficient ? String(base) : formatMath`${base}^${exponent}`;
    const steps = [
      createEqualStep('distributeExponent', formatQuotient(formatMath`${factor}(x^${degree})^${exponent}`), {
        exponent,
      }),
      createEqualStep('evaluateFactors', formatQuotient(formatMath`${coefficient}x^${first}`), {
        base,
        exponent,
        value,
        degree,
        first,
      }),
      result.steps,
    ];
    return { steps, answer: result.answer };
  }
  return { prompt: createSimplifyPrompt(formatQuotient(formatMath`(${base}x^${degree})^${exponent}`)), solve };
}

export default {
  variables: ['x'],
  domainHints: 'positive',

  problems: [drawUnitExponent, drawIntegerBase, drawFractionBase, drawPowerPair, drawPowerOfProduct],

  statements,

  concepts: ['denominator', 'whyHalf', 'orderOfOperations', 'negativeExponent', 'notReal'],
};
