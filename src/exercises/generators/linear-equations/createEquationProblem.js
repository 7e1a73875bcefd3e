import { formatSides, isWorkableSolution, solveMultistep } from '../../steps/multistepLinear';
import { createConclusionStep, createPrompt, formatSolutionSet } from '../../toolkit';

/** Concludes an equation whose variable has canceled. */
function concludeWithoutVariable(isAlwaysTrue, makesMistake) {
  const values = { context: isAlwaysTrue ? 'identity' : 'contradiction' };
  const readsAsZero = makesMistake('linear-equations:shared.readAsZero', values);
  const swapsOutcomes = makesMistake('linear-equations:shared.swapOutcomes', values);
  const solutionSet = isAlwaysTrue === swapsOutcomes ? '{}' : 'R';
  const answer = readsAsZero ? '{0}' : solutionSet;
  return { step: createConclusionStep('linear-equations:shared.conclude', answer, values), answer };
}

/** Returns the problem of solving equation, a definition for solveMultistep. */
export function createEquationProblem(equation) {
  function solve(makesMistake) {
    const { steps, value, isAlwaysTrue } = solveMultistep(equation, makesMistake);
    if (value !== null) return isWorkableSolution(value) ? { steps, answer: formatSolutionSet([value]) } : null;
    const { step, answer } = concludeWithoutVariable(isAlwaysTrue, makesMistake);
    return { steps: [steps, step], answer };
  }

  return { prompt: createPrompt('solve', formatSides(equation)), solve };
}
