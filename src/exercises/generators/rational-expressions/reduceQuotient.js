import { createEqualStep, formatMath, getGcd, scalePolynomial } from '../../toolkit';
import {
  createProduct,
  formatExpanded,
  formatFactored,
  formatQuotient,
  getCommonFactors,
  isReversed,
  isSameFactor,
  removeFactors,
} from './products';

// A quotient is { numerator, denominator }, two products. Each move takes one and returns null if it does not apply,
// or the next quotient with the name and values of its sentence.

const MISTAKES = 'rational-expressions:shared.mistakes';

const mapParts = ({ numerator, denominator }, transform) => ({
  numerator: transform(numerator),
  denominator: transform(denominator),
});
const hasVariable = ({ factors, degree }) => factors.length > 0 || degree > 0;

function extractMinus(quotient, makesMistake) {
  const reversed = [...quotient.numerator.factors, ...quotient.denominator.factors].find(isReversed);
  if (!reversed) return null;
  const opposite = scalePolynomial(reversed, -1);
  const values = { reversed: formatExpanded(reversed), opposite: formatExpanded(opposite) };
  const sign = makesMistake(`${MISTAKES}.cancelOpposites`, values) ? 1 : -1;
  const next = mapParts(quotient, ({ coefficient, factors, degree }) => {
    const reversedCount = factors.filter((factor) => isSameFactor(factor, reversed)).length;
    const nextFactors = factors.map((factor) => (isSameFactor(factor, reversed) ? opposite : factor));
    return createProduct(coefficient * sign ** reversedCount, nextFactors, degree);
  });
  return { next, name: 'extractMinus', values };
}

function cancelFactors(quotient, makesMistake) {
  const factors = getCommonFactors(quotient.numerator, quotient.denominator);
  if (factors.length === 0) return null;
  const values = { factor: formatFactored(createProduct(1, factors)) };
  const next = mapParts(quotient, (product) => ({ ...product, factors: removeFactors(product.factors, factors) }));
  const keepsDenominator = makesMistake(`${MISTAKES}.cancelInNumeratorOnly`, values);
  const context = formatFactored(next.numerator) === '1' ? 'whole' : undefined;
  return {
    next: keepsDenominator ? { ...next, denominator: quotient.denominator } : next,
    name: 'cancelFactors',
    values: { ...values, context },
  };
}

function cancelPowers(quotient, makesMistake) {
  const { numerator, denominator } = quotient;
  const degree = Math.min(numerator.degree, denominator.degree);
  if (degree === 0) return null;
  const next = mapParts(quotient, (product) => ({ ...product, degree: product.degree - degree }));
  const values = {
    power: formatMath`x^${degree}`,
    quotient: formatMath`x^${numerator.degree}/x^${denominator.degree}`,
    result: formatQuotient(mapParts(next, (product) => createProduct(1, [], product.degree))),
  };
  if (numerator.degree !== denominator.degree && makesMistake(`${MISTAKES}.misplacePower`, values)) {
    const swapped = {
      numerator: { ...numerator, degree: next.denominator.degree },
      denominator: { ...denominator, degree: next.numerator.degree },
    };
    return { next: swapped, name: 'cancelPowers', values };
  }
  return { next, name: 'cancelPowers', values };
}

const getCommonDivisor = ({ numerator, denominator }) => getGcd(numerator.coefficient, denominator.coefficient);

function divideCoefficients(quotient) {
  const divisor = getCommonDivisor(quotient);
  return mapParts(quotient, (product) => ({ ...product, coefficient: product.coefficient / divisor }));
}

function reduceCoefficients(quotient, makesMistake) {
  const divisor = getCommonDivisor(quotient);
  if (divisor === 1) return null;
  const next = divideCoefficients(quotient);
  const keepsDenominator = makesMistake(`${MISTAKES}.reduceNumeratorOnly`, { divisor });
  return {
    next: keepsDenominator ? { ...next, denominator: quotient.denominator } : next,
    name: 'reduceCoefficients',
    values: { divisor },
  };
}

/** Returns product as a learner leaves it after crossing out one x, even where that x is a term of a sum. */
function crossOutVariable({ coefficient, factors, degree }) {
  if (degree > 0) return createProduct(coefficient, factors, degree - 1);
  const [first, ...others] = factors;
  return createProduct(coefficient * first[first.length - 1], others);
}

/** Returns the wrong answer that a learner reads from the reduced quotient, or null. */
function misreadResult(quotient, makesMistake) {
  const { numerator, denominator } = quotient;
  if (hasVariable(numerator) && hasVariable(denominator)) {
    const sum = numerator.factors[0] ?? denominator.factors[0];
    const cancelsTerms = sum && makesMistake(`${MISTAKES}.cancelTerms`, { sum: formatExpanded(sum) });
    return cancelsTerms ? formatQuotient(divideCoefficients(mapParts(quotient, crossOutVariable))) : null;
  }
  if (formatFactored(numerator) !== '1' || formatFactored(denominator) === '1') return null;
  if (makesMistake(`${MISTAKES}.leaveZero`)) return '0';
  const values = { denominator: formatFactored(denominator) };
  return makesMistake(`${MISTAKES}.dropNumerator`, values) ? values.denominator : null;
}

/** Returns the steps that bring quotient to lowest terms, and the answer. The caller shows the first line. */
export function reduceQuotient(initialQuotient, makesMistake) {
  let quotient = initialQuotient;
  const steps = [extractMinus, cancelFactors, cancelPowers, reduceCoefficients].flatMap((applyMove) => {
    const move = applyMove(quotient, makesMistake);
    if (!move) return [];
    quotient = move.next;
    return [createEqualStep(`rational-expressions:shared.steps.${move.name}`, formatQuotient(quotient), move.values)];
  });
  const wrongAnswer = steps.length > 0 && misreadResult(quotient, makesMistake);
  if (!wrongAnswer) return { steps, answer: formatQuotient(quotient) };
  return { steps: [...steps.slice(0, -1), { ...steps[steps.length - 1], math: wrongAnswer }], answer: wrongAnswer };
}
