import { formatLinear, solveLinearCases } from '../../steps/linear';
import { createConclusionStep, createNumberLine, formatSolutionSet } from '../../toolkit';
import { SHARED_STEPS } from './isolation';

export const formatCases = (cases) => cases.map(formatLinear).join(' or ');

/** Solves the linear equations in cases after previousSteps. Returns null if a mistake cancels the variable. */
export function solveEquationCases(previousSteps, cases, makesMistake) {
  const { steps, outcomes } = solveLinearCases(cases, makesMistake);
  const solutions = outcomes.map((outcome) => outcome.value);
  if (solutions.includes(null)) return null;
  const answer = formatSolutionSet(solutions);
  const distinctSolutions = solutions.filter((solution, index) => index === 0 || !solution.equals(solutions[0]));
  const conclusion = createConclusionStep(
    `${SHARED_STEPS}.listSolutions`,
    answer,
    { count: distinctSolutions.length },
    { figure: createNumberLine([], distinctSolutions) },
  );
  return { steps: [previousSteps, steps, conclusion], answer };
}
