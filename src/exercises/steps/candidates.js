import {
  createConclusionStep,
  createEquivalentStep,
  formatPolynomial,
  formatSolutionSet,
  isPerfectSquare,
  scalePolynomial,
  subtractPolynomials,
} from '../toolkit';
import { solveLinear } from './linear';
import { isWorkableSolution } from './multistepLinear';
import { getDiscriminant, solveByFactoring } from './quadratic';

// A candidate is a Fraction that solves an equation after a step that may add solutions, such as squaring.

const padToLinear = (polynomial) => [0, ...polynomial].slice(-2);

function solveLinearSides([left, right], makesMistake) {
  const { steps, value } = solveLinear({ left: padToLinear(left), right: padToLinear(right) }, makesMistake);
  return value && { steps, roots: [value] };
}

function solveQuadraticSides([left, right], makesMistake) {
  const difference = subtractPolynomials(left, right);
  const polynomial = scalePolynomial(difference, Math.sign(difference[0]));
  if (polynomial.length !== 3 || !isPerfectSquare(getDiscriminant(polynomial))) return null;
  const { steps, roots } = solveByFactoring(polynomial, makesMistake);
  const collectStep = createEquivalentStep('candidates:steps.collectTerms', `${formatPolynomial(polynomial)} = 0`);
  return { steps: [collectStep, ...steps], roots };
}

/**
 * Solves the equation between sides, two polynomials of degree at most 2; the caller shows that first line.
 * Returns steps and candidates, or null unless the roots are small rational numbers.
 */
export function findCandidates(sides, makesMistake) {
  const solveSides = sides.some((side) => side.length > 2) ? solveQuadraticSides : solveLinearSides;
  const solution = solveSides(sides, makesMistake);
  return solution?.roots.every(isWorkableSolution) ? { steps: solution.steps, candidates: solution.roots } : null;
}

function chooseSolutions(accepted, extraneous, makesMistake) {
  const [first, second] = accepted;
  if (first?.lt(0) && makesMistake('rejectNegative', { candidate: first })) {
    return accepted.filter((candidate) => candidate.gte(0));
  }
  if (extraneous && first && makesMistake('candidates:mistakes.rejectAll', { extraneous, candidate: first })) return [];
  const omitsSolution = second && !extraneous && makesMistake('candidates:mistakes.omitSolution', { first, second });
  return omitsSolution ? [first] : accepted;
}

/**
 * Completes steps with createCheckStep(candidate) for each of candidates, and a conclusion without those for which
 * isExtraneous(candidate). Returns the solution, or null if hasSolution and an earlier mistake left no candidate, since
 * an empty answer would not identify that mistake.
 * The subtopic supplies the texts steps.conclude, steps.conclude_empty, mistakes.keepExtraneous and
 * mistakes.rejectNegative.
 */
export function checkCandidates({ steps, candidates, isExtraneous, createCheckStep, hasSolution }, makesMistake) {
  const extraneous = candidates.find(isExtraneous);
  const keepsExtraneous = extraneous && makesMistake('keepExtraneous', { candidate: extraneous });
  const accepted = candidates.filter((candidate) => keepsExtraneous || !isExtraneous(candidate));
  if (accepted.length === 0 && hasSolution) return null;

  const solutions = chooseSolutions(accepted, extraneous, makesMistake);
  const answer = formatSolutionSet(solutions);
  const context = solutions.length === 0 ? 'empty' : undefined;
  const checks = candidates.map((candidate) => createCheckStep(candidate));
  return { steps: [steps, checks, createConclusionStep('conclude', answer, { context })], answer };
}
