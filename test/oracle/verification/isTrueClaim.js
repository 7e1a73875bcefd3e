import Scope from '../evaluation/Scope';
import { evaluateNode } from '../evaluation/compileExpression';
import { getVariables, isChain, isEquality, isStatement, parseText } from '../evaluation/nodes';
import { haveSameSolutions, holdsWhereDefined, isImplication } from '../solving/findSolutions';
import { ALWAYS_TRUE, normalizeStatement } from './normalizeStatement';

const hasEquation = (statement) =>
  isChain(statement, 'relation') ? isEquality(statement) : statement.operands.some(hasEquation);

function isTrueArrow(antecedent, operator, consequent) {
  if (operator === '<=>') return haveSameSolutions(antecedent, consequent, {});
  if (operator !== '=>') throw new Error(`Cannot verify a claim with ${operator}`);
  // A condition such as x > 0 qualifies an identity, which may still be undefined at isolated values.
  const isQualifiedIdentity = !hasEquation(antecedent) && isEquality(consequent);
  return (
    isImplication(antecedent, consequent, {}) || (isQualifiedIdentity && holdsWhereDefined(antecedent, consequent, {}))
  );
}

/** Whether the last of lines holds for all values of its free variables, given the definitions before it. */
export function isTrueClaim(lines) {
  const claim = new Scope({ definitions: lines.slice(0, -1) }).resolveAll(parseText(lines.at(-1)));
  if (!isStatement(claim)) throw new Error(`The claim "${lines.at(-1)}" is not a statement`);
  const variables = [...getVariables(claim)].sort();
  const options = { unknowns: variables.length > 0 ? variables : ['x'], isInterval: variables.length <= 1 };
  if (isChain(claim, 'arrow')) {
    const statements = claim.operands.map((operand) => normalizeStatement(operand, options));
    return claim.operators.every((operator, index) => isTrueArrow(statements[index], operator, statements[index + 1]));
  }
  const statement = normalizeStatement(claim, options);
  if (variables.length === 0) return evaluateNode(statement) ?? evaluateNode(statement, { isComplex: true }) ?? false;
  return holdsWhereDefined(ALWAYS_TRUE, statement, {});
}
