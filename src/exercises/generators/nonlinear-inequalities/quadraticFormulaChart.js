import { createConjugateRoots, getDiscriminant } from '../../steps/quadratic';
import { createFactor, createIntervalConclusion, readSignChart } from '../../steps/signChart';
import {
  ALL_REALS,
  createFactStep,
  createFraction,
  formatMath,
  formatOperand,
  formatPolynomial,
  isLessThan,
  isPerfectSquare,
} from '../../toolkit';
import { prependSteps } from './factoredInequality';

// These functions solve x^2 + bx + c (symbol) 0 when the trinomial does not factor over the integers.

function solveWithoutZeros([, b, c], symbol, makesMistake) {
  const isAlwaysTrue = !isLessThan(symbol);
  const swapsOutcome = makesMistake(isAlwaysTrue ? 'noZerosMeansNone' : 'noZerosMeansAll');
  const intervals = isAlwaysTrue === swapsOutcome ? [] : [ALL_REALS];
  const conclusion = createIntervalConclusion(intervals, intervals.length > 0 ? 'always' : 'never');
  const testStep = createFactStep('testWithoutZeros', formatMath`x = 0 => (0)^2 + ${b}(0) + ${c} = ${c} > 0`);
  return { steps: [testStep, conclusion], answer: conclusion.math };
}

function getZeros(offset, discriminant) {
  if (!isPerfectSquare(discriminant)) return createConjugateRoots(offset, discriminant, 2);
  const roots = [-1, 1].map((sign) => createFraction(offset + sign * Math.sqrt(discriminant), 2));
  return { roots, combined: formatMath`${createFraction(offset, 2)} ± ${createFraction(Math.sqrt(discriminant), 2)}` };
}

function solveWithZeros(polynomial, symbol, discriminant, makesMistake) {
  const [, b] = polynomial;
  const offset = makesMistake('quadratic:mistakes.keepSignOfB', { b, opposite: -b }) ? b : -b;
  const { roots, combined } = getZeros(offset, discriminant);
  const formula = formatMath`x = (${offset} ± sqrt(${discriminant}))/2`;
  const steps = [
    createFactStep('applyFormula', `${formatPolynomial(polynomial)} = 0 => ${formula}`),
    createFactStep('simplifyZeros', `${formula} => x = ${combined}`),
  ];
  const factors = [createFactor(polynomial, { zeros: roots })];
  return prependSteps(steps, readSignChart({ factors, symbol }, makesMistake));
}

function findDiscriminant(polynomial, makesMistake) {
  const [, b, c] = polynomial;
  const discriminant = getDiscriminant(polynomial);
  if (makesMistake('flipProductSign', { product: `-4(1)(${c}) = ${-4 * c}` })) return b * b + 4 * c;
  return discriminant < 0 && makesMistake('ignoreDiscriminantSign', { discriminant }) ? -discriminant : discriminant;
}

export function solveByDiscriminant(polynomial, symbol, makesMistake) {
  const [, b, c] = polynomial;
  const discriminant = findDiscriminant(polynomial, makesMistake);
  const step = createFactStep('findDiscriminant', `${formatOperand(b)}^2 - 4(1)(${c}) = ${discriminant}`);
  if (discriminant > 0) return prependSteps(step, solveWithZeros(polynomial, symbol, discriminant, makesMistake));
  // Only a mistake gives a discriminant of 0, or a negative one with c < 0, and it cannot be carried through.
  if (discriminant === 0 || c < 0) return null;
  return prependSteps(step, solveWithoutZeros(polynomial, symbol, makesMistake));
}
