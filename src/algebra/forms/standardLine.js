import { createHint } from '../createHint';
import { getContent } from '../exact/polynomial';
import { createDifference, hasVariable, isDecimal } from '../nodes';
import { someNode } from '../notation';
import { findExpandedFault } from './expanded';
import { getIntegerPolynomial, getTerms } from './terms';

/** Requires Ax + By = C with coprime integers and A > 0, or B > 0 if A is 0. */
export function findStandardLineFault(sides) {
  const [variableSide, constantSide] = hasVariable(sides[0]) ? sides : [sides[1], sides[0]];
  if (hasVariable(constantSide) || !getTerms(variableSide).every((term) => hasVariable(term.node))) {
    return createHint('notStandardLine');
  }
  const fault = findExpandedFault(variableSide) ?? findExpandedFault(constantSide);
  if (fault) return fault;

  const polynomial = getIntegerPolynomial(createDifference(variableSide, constantSide));
  if (!polynomial) {
    const part = sides.find((side) => someNode(side, (node) => node.type === 'fraction' || isDecimal(node)));
    return createHint('nonIntegerCoefficient', { part: part ?? variableSide });
  }
  const divisor = getContent(polynomial);
  if (divisor > 1n) return createHint('commonDivisor', { divisor: String(divisor) });
  const leadingTerm = polynomial.find((term) => term.powers.x) ?? polynomial.find((term) => term.key !== '');
  return leadingTerm.coefficient < 0n ? createHint('negativeLeadingCoefficient', { part: variableSide }) : null;
}
