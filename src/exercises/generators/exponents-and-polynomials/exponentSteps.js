import {
  createEqualStep,
  createFraction,
  formatMath,
  formatMonomial,
  formatOperand,
  formatProduct,
  formatValue,
  getDenominator,
  getNumerator,
} from '../../toolkit';
import { getSharedKey } from './sharedText';

const VARIABLES = ['x', 'y'];
const MAX_EXPONENT = 60;

/** Formats variable^exponent, and shows an exponent of 0. */
const formatPower = (variable, exponent) => formatMath`${variable}^${exponent === 0 ? '0' : exponent}`;

/** Formats a monomial as one fraction whose exponents are all positive. */
export function formatWithPositiveExponents([coefficient, ...exponents]) {
  const fraction = createFraction(coefficient);
  const numerator = formatMonomial([Math.abs(getNumerator(fraction)), ...exponents.map((value) => Math.max(value, 0))]);
  const denominator = formatMonomial([getDenominator(fraction), ...exponents.map((value) => Math.max(-value, 0))]);
  const magnitude = denominator === '1' ? numerator : formatMath`${numerator}/${denominator}`;
  return Number(coefficient) < 0 ? formatMath`-${magnitude}` : magnitude;
}

/** Formats coefficient times each variable with its worked exponent, a MathString or an integer. */
function formatWorkedPowers(coefficient, powers) {
  const factors = powers.map(({ variable, work }) => formatMath`${variable}^${work}`);
  return formatProduct([coefficient, ...factors]);
}

function getExponents(powers) {
  return VARIABLES.map((variable) => powers.find((power) => power.variable === variable)?.exponent ?? 0);
}

function raiseCoefficient(coefficient, power, makesMistake) {
  const value = createFraction(coefficient).pow(power);
  const values = { power: formatMath`${coefficient}^${power} = ${value}` };
  if (makesMistake(getSharedKey('multiplyCoefficient'), values)) return coefficient * power;
  if (coefficient > 0)
    return power < 0 && makesMistake(getSharedKey('negatePower'), values) ? value.inverse().neg() : value;
  return makesMistake(getSharedKey('flipPowerSign'), values) ? value.neg() : value;
}

/** Raises a monomial whose coefficient is not 1 to power. formatLine places each line in the rest of the expression. */
export function raiseMonomial([coefficient, ...exponents], power, makesMistake, formatLine = (line) => line) {
  const bases = VARIABLES.map((variable, index) => ({ variable, inner: exponents[index] })).filter(
    ({ inner }) => inner,
  );
  const raisedCoefficient = formatMath`${coefficient}^${power}`;
  const skipsCoefficient = makesMistake(getSharedKey('skipCoefficient'), { power: raisedCoefficient });
  const shownCoefficient = skipsCoefficient ? coefficient : raisedCoefficient;

  const example = bases.find(({ inner }) => inner !== 1);
  const exampleMath = formatMath`${formatPower(example.variable, example.inner)}^${power} = ${example.variable}^${example.inner * power}`;
  const addsExponents = makesMistake(getSharedKey('addInPower'), { example: exampleMath });
  const powers = bases.map(({ variable, inner }) => {
    if (inner === 1) return { variable, work: power, exponent: power };
    const work = `${inner} ${addsExponents ? '+' : '*'} ${formatOperand(power)}`;
    return { variable, work, exponent: addsExponents ? inner + power : inner * power };
  });

  const value = skipsCoefficient ? coefficient : raiseCoefficient(coefficient, power, makesMistake);
  const monomial = [value, ...getExponents(powers)];
  const raisedFactors = bases.map(({ variable, inner }) => formatMath`${formatPower(variable, inner)}^${power}`);
  const steps = [
    createEqualStep(getSharedKey('raiseFactors'), formatLine(formatProduct([shownCoefficient, ...raisedFactors])), {
      power,
    }),
    createEqualStep(getSharedKey('multiplyExponents'), formatLine(formatWorkedPowers(shownCoefficient, powers))),
    createEqualStep(getSharedKey('evaluatePower'), formatLine(formatMonomial(monomial)), {
      power: formatMath`${raisedCoefficient} = ${value}`,
    }),
  ];
  return { steps, monomial };
}

// Each operation says how it treats exponents and coefficients, and which mistakes a learner makes instead.
const PRODUCT = {
  name: 'Product',
  formatPair: (first, second) => formatMath`(${first} * ${second})`,
  joinPairs: formatProduct,
  exponentOperator: '+',
  exponentMistakes: { multiplyInProduct: '*', subtractInProduct: '-' },
  coefficientOperator: '*',
  coefficientMistake: ['addCoefficients', '+'],
};
const QUOTIENT = {
  name: 'Quotient',
  formatPair: (first, second) => formatMath`${first}/${second}`,
  joinPairs: (pairs) => pairs.join(' * '),
  exponentOperator: '-',
  exponentMistakes: { divideInQuotient: '÷', addInQuotient: '+' },
  coefficientOperator: '÷',
  coefficientMistake: ['subtractCoefficients', '-'],
};
const FRACTION_METHODS = { '+': 'add', '-': 'sub', '*': 'mul', '÷': 'div' };

const applyOperator = (first, operator, second) => createFraction(first)[FRACTION_METHODS[operator]](second);
const formatOperation = (first, operator, second) => `${formatValue(first)} ${operator} ${formatOperand(second)}`;

function combineCoefficients(operation, first, second, makesMistake) {
  const value = applyOperator(first, operation.coefficientOperator, second);
  if (Number(second) === 1) return value;
  const [mistakeName, mistakenOperator] = operation.coefficientMistake;
  const result = `${formatOperation(first, operation.coefficientOperator, second)} = ${formatValue(value)}`;
  const isMistaken = makesMistake(getSharedKey(mistakeName), { result });
  return isMistaken ? applyOperator(first, mistakenOperator, second) : value;
}

function combineExponents(operation, bases, makesMistake) {
  const [{ variable, left, right }] = bases;
  const correctWork = formatOperation(left, operation.exponentOperator, right);
  const values = { result: formatMath`${variable}^${correctWork}` };
  const mistake = Object.entries(operation.exponentMistakes).find(([name]) => makesMistake(getSharedKey(name), values));
  const operator = mistake?.[1] ?? operation.exponentOperator;
  const isReversed = operation === QUOTIENT && makesMistake(getSharedKey('reverseSubtraction'), values);
  return bases.map((base) => {
    const [first, second] = isReversed ? [base.right, base.left] : [base.left, base.right];
    const exponent = Number(applyOperator(first, operator, second));
    return { variable: base.variable, work: formatOperation(first, operator, second), exponent };
  });
}

function combineMonomials(operation, first, second, makesMistake) {
  const bases = VARIABLES.map((variable, index) => ({
    variable,
    left: first[index + 1],
    right: second[index + 1],
  })).filter(({ right }) => right);
  if (bases.some(({ left }) => left === 0)) return null;
  const powers = combineExponents(operation, bases, makesMistake);
  const coefficient = combineCoefficients(operation, first[0], second[0], makesMistake);
  const isWorkable = ({ exponent }) => Number.isInteger(exponent) && Math.abs(exponent) <= MAX_EXPONENT;
  if (coefficient.equals(0) || !powers.every(isWorkable)) return null;

  const hasCoefficients = Number(first[0]) !== 1 || second[0] !== 1;
  const pairs = [
    ...(hasCoefficients ? [[formatValue(first[0]), formatValue(second[0])]] : []),
    ...bases.map(({ variable, left, right }) => [formatPower(variable, left), formatPower(variable, right)]),
  ].map((pair) => operation.formatPair(...pair));
  const monomial = [coefficient, ...getExponents(powers)];
  const context = hasCoefficients ? 'coefficients' : undefined;
  const steps = [
    pairs.length > 1 && createEqualStep(getSharedKey(`group${operation.name}`), operation.joinPairs(pairs)),
    createEqualStep(getSharedKey(`apply${operation.name}Rule`), formatWorkedPowers(coefficient, powers), { context }),
    createEqualStep(getSharedKey('evaluateExponents'), formatMonomial(monomial), { count: powers.length }),
  ];
  return { steps, monomial };
}

/** Multiplies monomials that have the same variables. Returns null if a mistake leads to no plausible monomial. */
export const solveProduct = (first, second, makesMistake) => combineMonomials(PRODUCT, first, second, makesMistake);

/** Like solveProduct, for first divided by second. */
export const solveQuotient = (first, second, makesMistake) => combineMonomials(QUOTIENT, first, second, makesMistake);

export const formatMonomialProduct = (first, second) =>
  first[0] === 1 && second[0] === 1
    ? formatMath`${formatMonomial(first)} * ${formatMonomial(second)}`
    : `(${formatMonomial(first)})(${formatMonomial(second)})`;

export const formatMonomialQuotient = (first, second) => formatMath`${formatMonomial(first)}/${formatMonomial(second)}`;
