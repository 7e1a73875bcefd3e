import {
  createEquivalentStep,
  createFraction,
  formatMath,
  formatOperand,
  formatSum,
  getDenominator,
  getLcm,
  getNumerator,
  isFraction,
  isInteger,
} from '../toolkit';
import { formatLinear, solveLinear } from './linear';
import {
  combineLikeTerms,
  createTerm,
  distributeFactors,
  formatSummand,
  formatTerms,
  getCoefficient,
  scaleSummand,
} from './terms';

// A definition is { left, right, symbol }: two expressions in x as terms.js defines them, and = or an inequality symbol.

const MAX_DENOMINATOR = 12;
const MAX_NUMERATOR = 200;

const getSummandDenominator = ({ coefficient }) => getDenominator(createFraction(coefficient));
const isDecimal = ({ coefficient }) => !isFraction(coefficient) && !isInteger(coefficient);
const mapSummands = (sides, transform) => sides.map((side) => side.map(transform));

export function formatSides({ left, right, symbol = '=' }) {
  return `${formatTerms(left)} ${symbol} ${formatTerms(right)}`;
}

/** Whether the Fraction value is small enough to pass for the solution of an exercise. */
export function isWorkableSolution(value) {
  return getDenominator(value) <= MAX_DENOMINATOR && Math.abs(getNumerator(value)) <= MAX_NUMERATOR;
}

/** Returns the summand with an integer coefficient that a learner fails to multiply by multiplier, if any. */
function findSkippedSummand(summands, multiplier, makesMistake) {
  const summand = summands.find(({ coefficient }) => isInteger(coefficient));
  const values = summand && { term: formatSummand(summand), multiplier };
  return summand && makesMistake('terms:mistakes.skipWholeTerm', values) ? summand : null;
}

/** Multiplies both sides by 10 or 100. Coefficients have at most two decimal digits. */
function clearDecimals(sides, makesMistake) {
  const summands = sides.flat();
  if (!summands.some(isDecimal)) return null;
  const isInTenths = (summand) => 10 % getSummandDenominator(summand) === 0;
  const multiplier = summands.every(isInTenths) ? 10 : 100;
  const skippedSummand = findSkippedSummand(summands, multiplier, makesMistake);
  const tenthsSummand = multiplier === 100 && summands.find((summand) => isDecimal(summand) && isInTenths(summand));
  const scalesUnevenly =
    tenthsSummand &&
    makesMistake('terms:mistakes.scaleUnevenly', {
      term: formatSummand(tenthsSummand),
      product: formatSummand(scaleSummand(tenthsSummand, multiplier)),
    });
  return {
    expressions: mapSummands(sides, (summand) => {
      if (summand === skippedSummand) return summand;
      return scaleSummand(summand, scalesUnevenly && summand === tenthsSummand ? 10 : multiplier);
    }),
    name: 'terms:steps.clearDecimals',
    values: { multiplier },
  };
}

function formatMultiple(summand, multiplier) {
  if (summand.literal === '') return formatMath`${multiplier} * ${formatOperand(summand.coefficient)}`;
  const sign = Math.sign(Number(summand.coefficient));
  const product = formatMath`${multiplier} * ${formatSummand(scaleSummand(summand, sign))}`;
  return sign < 0 ? formatMath`-${product}` : product;
}

/** Multiplies both sides by their least common denominator. work holds the sides before the denominators cancel. */
function clearDenominators(sides, makesMistake) {
  const summands = sides.flat();
  const multiplier = getLcm(...summands.map(getSummandDenominator));
  if (multiplier === 1) return null;
  const skippedSummand = findSkippedSummand(summands, multiplier, makesMistake);
  const fractionSummand = summands.find((summand) => ![1, multiplier].includes(getSummandDenominator(summand)));
  const denominator = fractionSummand && getSummandDenominator(fractionSummand);
  const erasesDenominator =
    fractionSummand &&
    makesMistake('terms:mistakes.eraseDenominator', { multiplier, denominator, quotient: multiplier / denominator });

  function multiplySummand(summand) {
    if (summand === skippedSummand) return summand;
    const factor = erasesDenominator && summand === fractionSummand ? denominator : multiplier;
    const product = { ...scaleSummand(summand, factor), isQuotient: false };
    return product.terms?.length === 1 ? scaleSummand(product.terms[0], product.coefficient) : product;
  }

  const products = mapSummands(sides, (summand) =>
    summand === skippedSummand ? formatSummand(summand) : formatMultiple(summand, multiplier),
  );
  return {
    work: { name: 'terms:steps.multiplyByDenominator', sides: products.map(formatSum) },
    expressions: mapSummands(sides, multiplySummand),
    name: 'terms:steps.cancelDenominators',
    values: { multiplier },
  };
}

/** Returns [coefficient of x, constant], the form in which solveLinear takes a side. */
export function getLinearCoefficients(terms) {
  return [getCoefficient(terms, 'x'), getCoefficient(terms, '')];
}

function solveSimplified(definition, makesMistake) {
  const [coefficient, constant] = definition.right;
  const values = { term: formatSummand(createTerm(coefficient.abs(), 'x')), variable: 'x' };
  const hasVariableOnBothSides = !coefficient.equals(0) && !definition.left[0].equals(0);
  const context = coefficient.gt(0) ? 'subtract' : 'add';
  if (!hasVariableOnBothSides || !makesMistake('terms:mistakes.changeOneSide', { ...values, context })) {
    return solveLinear(definition, makesMistake);
  }
  const flawedDefinition = { ...definition, right: [0, constant] };
  const outcome = solveLinear(flawedDefinition, makesMistake);
  const flawedStep = createEquivalentStep('linear:steps.collectVariableTerms', formatLinear(flawedDefinition), {
    ...values,
    context,
  });
  return { ...outcome, steps: [flawedStep, ...outcome.steps] };
}

/**
 * Clears decimals or denominators, distributes and combines like terms, then continues as solveLinear, whose options
 * and result it shares. The caller shows the first line.
 */
export function solveMultistep({ left, right, symbol = '=', ...options }, makesMistake) {
  let sides = [left, right];
  const steps = [clearDecimals, clearDenominators, distributeFactors, combineLikeTerms].flatMap((applyMove) => {
    const move = applyMove(sides, makesMistake);
    if (!move) return [];
    sides = move.expressions;
    const step = createEquivalentStep(move.name, sides.map(formatTerms).join(` ${symbol} `), move.values);
    if (!move.work) return [step];
    return [createEquivalentStep(move.work.name, move.work.sides.join(` ${symbol} `), move.values), step];
  });
  const [leftCoefficients, rightCoefficients] = sides.map(getLinearCoefficients);
  const definition = { left: leftCoefficients, right: rightCoefficients, symbol, ...options };
  const outcome = solveSimplified(definition, makesMistake);
  return { ...outcome, steps: [...steps, ...outcome.steps] };
}
