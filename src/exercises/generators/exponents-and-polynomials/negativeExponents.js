import {
  createEqualStep,
  createFraction,
  createPrompt,
  formatMath,
  formatMonomial,
  formatOperand,
  formatValue,
  getDenominator,
  getGcd,
  getNumerator,
} from '../../toolkit';
import {
  formatMonomialProduct,
  formatMonomialQuotient,
  formatWithPositiveExponents,
  raiseMonomial,
  solveProduct,
  solveQuotient,
} from './exponentSteps';
import statements from './negativeExponentsStatements';

const MAX_POWER_OF_TEN = 6;

function removeNegativeExponents([coefficient, ...exponents], makesMistake) {
  const index = exponents.findIndex((exponent) => exponent < 0);
  const [variable, exponent] = [['x', 'y'][index], exponents[index]];
  const values = { rule: formatMath`${variable}^${exponent} = 1/${variable}^${-exponent}` };
  const fraction = createFraction(coefficient);
  let monomial = [fraction, ...exponents];
  if (makesMistake('negateValue', values)) monomial = [fraction.neg(), ...exponents.map(Math.abs)];
  else if (makesMistake('dropExponentSign', values)) monomial = [fraction, ...exponents.map(Math.abs)];
  else if (getDenominator(fraction) === 1 && Math.abs(getNumerator(fraction)) > 1) {
    if (makesMistake('moveCoefficient', { coefficient, variable })) monomial = [fraction.inverse(), ...exponents];
  }
  const answer = formatWithPositiveExponents(monomial);
  return { step: createEqualStep('takeReciprocal', answer, values), answer };
}

/** simplify(makesMistake) returns { steps, monomial }, or null. The problem then writes it as one fraction. */
function createMonomialProblem(math, simplify) {
  function solve(makesMistake) {
    const result = simplify(makesMistake);
    if (!result) return null;
    if (result.monomial.slice(1).some((exponent) => exponent < 0)) {
      const { step, answer } = removeNegativeExponents(result.monomial, makesMistake);
      return { steps: [result.steps, step], answer };
    }
    const answer = formatWithPositiveExponents(result.monomial);
    return { steps: [result.steps, createEqualStep('writeFraction', answer)], answer };
  }
  return { prompt: createPrompt('simplify', math), solve };
}

/** The expression is coefficient * x^0 * y^exponent. */
function createZeroExponentProblem(coefficient, exponent) {
  return createMonomialProblem(`${coefficient}x^0y^(${exponent})`, (makesMistake) => {
    const keepsBase = makesMistake('zeroPowerAsBase');
    const isZero = makesMistake('zeroPowerAsZero');
    const value = isZero ? 0 : 1;
    const monomial = [coefficient * value, keepsBase ? 1 : 0, isZero ? 0 : exponent];
    const steps = [
      createEqualStep('zeroPower', `${coefficient} * ${keepsBase ? 'x' : value} * y^(${exponent})`),
      createEqualStep('removeOne', formatMonomial(monomial)),
    ];
    return { steps, monomial };
  });
}

/** The expression is base^(-power) for a Fraction base. */
function createNumericProblem(base, power) {
  function solve(makesMistake) {
    const values = { rule: formatMath`${base}^${-power} = ${base.inverse()}^${power}` };
    const negatesValue = makesMistake('negateValue', values);
    const newBase = negatesValue || makesMistake('dropExponentSign', values) ? base : base.inverse();
    const sign = negatesValue ? -1 : 1;
    const [numerator, denominator] = [getNumerator(newBase), getDenominator(newBase)];
    const multiplies = makesMistake('multiplyByExponent', { power });
    const value = multiplies ? newBase.mul(power) : newBase.pow(power);
    const answer = formatValue(value.mul(sign));
    const raisedParts = formatMath`${numerator}^${power}/${denominator}^${power}`;
    const steps = [
      createEqualStep('invertBase', formatMath`${sign}${formatMath`${newBase}^${power}`}`, {
        base,
        reciprocal: newBase,
      }),
      denominator > 1 && createEqualStep('raiseParts', formatMath`${sign}${raisedParts}`, { power }),
      createEqualStep('evaluate', answer),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('evaluate', formatMath`${base}^${-power}`), solve };
}

const formatScientific = ([coefficient, exponent]) => formatMath`${formatValue(coefficient)} * 10^${exponent || '0'}`;

/** Multiplies two numbers in scientific notation, each [coefficient, exponent]. */
function createScientificProblem([firstCoefficient, firstExponent], [secondCoefficient, secondExponent]) {
  const formatExponentSum = (first, second) => `${first} + ${formatOperand(second)}`;
  const powers = formatMath`10^${firstExponent} * 10^${secondExponent}`;

  function solve(makesMistake) {
    const product = firstCoefficient * secondCoefficient;
    const sum = `${formatExponentSum(firstExponent, secondExponent)} = ${firstExponent + secondExponent}`;
    const addsCoefficients = makesMistake('addLeadingNumbers', { firstCoefficient, secondCoefficient, product });
    const coefficient = addsCoefficients ? firstCoefficient + secondCoefficient : product;
    const exponents = [firstExponent, secondExponent];
    const [left, right] = makesMistake('ignoreExponentSign', { sum }) ? exponents.map(Math.abs) : exponents;
    const exponent = left + right;

    const shift = { context: exponent > 0 ? 'right' : 'left', exponent, digitCount: Math.abs(exponent) };
    const direction = makesMistake('shiftWrongWay', shift) ? -1 : 1;
    const shortfall = makesMistake('miscountShift', { exponent, digitCount: shift.digitCount })
      ? Math.sign(exponent)
      : 0;
    const finalExponent = direction * (exponent - shortfall);
    if (Math.abs(finalExponent) > MAX_POWER_OF_TEN) return null;
    const answer = formatValue(coefficient * 10 ** finalExponent);
    const steps = [
      createEqualStep('groupScientific', `(${firstCoefficient} * ${secondCoefficient})(${powers})`),
      createEqualStep('addPowersOfTen', `${coefficient} * 10^(${formatExponentSum(left, right)})`),
      createEqualStep('evaluateExponent', formatScientific([coefficient, exponent])),
      createEqualStep('shiftPoint', answer, shift),
    ];
    return { steps, answer };
  }

  const factors = [
    [firstCoefficient, firstExponent],
    [secondCoefficient, secondExponent],
  ].map(formatScientific);
  return { prompt: createPrompt('multiplyScientific', `(${factors[0]})(${factors[1]})`), solve };
}

/** The expression is (coefficient * x^xExponent / y^yExponent)^power. */
function createPowerProblem([coefficient, xExponent, yExponent], power) {
  const formatRaised = (base) => formatMath`${base}^${power}`;
  const math = formatRaised(formatMonomialQuotient([coefficient, xExponent], [1, 0, yExponent]));
  return createMonomialProblem(math, (makesMistake) => {
    const values = { rule: formatMath`1/y^${yExponent} = y^${-yExponent}` };
    const base = [coefficient, xExponent, makesMistake('moveWithoutSignChange', values) ? yExponent : -yExponent];
    const { steps, monomial } = raiseMonomial(base, power, makesMistake);
    return { steps: [createEqualStep('moveToNumerator', formatRaised(formatMonomial(base)), values), steps], monomial };
  });
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createZeroExponentProblem(random.drawInteger(2, 12), -random.drawInteger(2, 9)),
    (random) => {
      if (random.drawBoolean()) {
        const [first, second] = [
          [1, -random.drawInteger(6, 12)],
          [1, random.drawSigned(2, 4)],
        ];
        return createMonomialProblem(formatMonomialProduct(first, second), (makesMistake) =>
          solveProduct(first, second, makesMistake),
        );
      }
      const power = random.drawInteger(2, 3);
      const [numerator, denominator] = [random.drawInteger(2, power === 2 ? 9 : 5), random.drawInteger(1, 5)];
      if (getGcd(numerator, denominator) > 1) return null;
      return createNumericProblem(createFraction(random.drawSign() * numerator, denominator), power);
    },
    (random) => {
      const [negativeExponent, sum] = [-random.drawInteger(2, 7), random.drawSigned(2, 4)];
      if (sum - negativeExponent < 2) return null;
      const exponents = random.shuffle([negativeExponent, sum - negativeExponent]);
      return createScientificProblem(...exponents.map((exponent) => [random.drawInteger(2, 9), exponent]));
    },
    (random) => {
      const coefficient = random.drawInteger(2, 6);
      const dividend = [coefficient * random.drawSigned(2, 6), -random.drawInteger(1, 5), random.drawInteger(2, 6)];
      const divisor = [coefficient, random.drawInteger(2, 6), -random.drawInteger(1, 5)];
      return createMonomialProblem(formatMonomialQuotient(dividend, divisor), (makesMistake) =>
        solveQuotient(dividend, divisor, makesMistake),
      );
    },
    (random) =>
      createPowerProblem(
        [random.drawInteger(2, 5), -random.drawInteger(2, 5), random.drawSigned(2, 5)],
        -random.drawInteger(2, 3),
      ),
  ],

  statements,

  concepts: ['meaningOfNegative', 'whyZeroPower', 'sizeOfPower', 'zeroBase', 'smallScientific'],
};
