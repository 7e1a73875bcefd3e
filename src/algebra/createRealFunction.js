import { readCanonicalAnswer } from './kinds';
import { compileExpression } from './numeric/compileExpression';
import { isReal } from './numeric/estimate';

/** Returns mathString as a function of variable, which is NaN wherever it has no real value. */
export function createRealFunction(mathString, variable = 'x') {
  const answer = readCanonicalAnswer(mathString, { answerKind: 'expression', variables: [variable] });
  if (!answer) throw new Error(`mathString "${mathString}" is not an expression`);
  const evaluate = compileExpression(answer.values[0]);
  return (input) => {
    const estimate = evaluate({ [variable]: input });
    return isReal(estimate) ? estimate.value.re : NaN;
  };
}
