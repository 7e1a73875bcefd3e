import { findNodes } from '../nodes';
import { compileExpression } from './compileExpression';
import { createSamplePoints } from './createSamplePoints';
import { divide, mayBeZero, multiply, subtract, UNDEFINED } from './estimate';

const TOLERANCE = 1e-9;
const MAX_VERIFIABLE_DIGIT_COUNT = 11;

function getLongLiterals(tree) {
  const countDigits = ({ value }) => value.replace('.', '').replace(/^0+|0+$/g, '').length;
  const isLongLiteral = (node) => node.type === 'number' && countDigits(node) > MAX_VERIFIABLE_DIGIT_COUNT;
  return findNodes(tree, isLongLiteral).map((node) => node.value);
}

/** Floating point cannot tell a calculator's 16 digits from the irrational number that they approximate. */
function hasUnverifiableLiteral(answer, expected) {
  return getLongLiterals(answer).some((literal) => !getLongLiterals(expected).includes(literal));
}

/** Yields samples { point, estimate } of expected wherever it is defined. A wrong answer seldom needs a second one. */
function* sampleExpected(answer, expected, domainHints) {
  const evaluate = compileExpression(expected);
  let hasSample = false;
  // n! and (-2)^n are defined only at integers.
  for (const domain of [domainHints, 'positiveInteger']) {
    for (const point of createSamplePoints([answer, expected], domain)) {
      const estimate = evaluate(point);
      if (estimate.failure) continue;
      hasSample = true;
      yield { point, estimate };
    }
    if (hasSample) return;
  }
}

function compareSamples(samples, evaluate, { areDecimalsRounded, ignoresDomain }) {
  let hasPreciseAgreement = false;
  for (const { point, estimate } of samples) {
    const difference = subtract(evaluate(point), estimate);
    if (difference === UNDEFINED && !ignoresDomain) return false;
    if (difference.failure) continue;
    if (!mayBeZero(difference)) return false;
    if (areDecimalsRounded || difference.error <= TOLERANCE * Math.max(1, estimate.value.abs())) {
      hasPreciseAgreement = true;
    }
  }
  return hasPreciseAgreement;
}

/** Whether answer agrees with expected at every sample point, and does so precisely at one or more. */
export function areSamplesEqual(answer, expected, options) {
  if (!options.areDecimalsRounded && hasUnverifiableLiteral(answer, expected)) return false;
  const samples = sampleExpected(answer, expected, options.domainHints);
  return compareSamples(samples, compileExpression(answer, options.areDecimalsRounded), options);
}

/** Whether answer is a nonzero constant multiple of expected at every sample point. */
export function areSamplesProportional(answer, expected, options) {
  if (hasUnverifiableLiteral(answer, expected)) return false;
  const samples = Array.from(sampleExpected(answer, expected, options.domainHints));
  const evaluate = compileExpression(answer);
  const scale = samples
    .map(({ point, estimate }) => divide(estimate, evaluate(point)))
    .find((ratio) => !ratio.failure && !mayBeZero(ratio));
  return Boolean(scale) && compareSamples(samples, (point) => multiply(evaluate(point), scale), options);
}
