import { createHint } from '../createHint';
import { areExpressionsEqual } from '../equivalence';
import { getDegree } from '../exact/polynomial';
import { toExactValue } from '../exact/toExactValue';
import { createDifference, findFirstResult } from '../nodes';
import { findExpandedFault } from './expanded';
import { findExpandedLogarithmFault } from './expandedLogarithm';
import { findFactoredFault } from './factored';
import { findRectangularFault } from './rectangular';
import { findSimplifiedAnswerFault } from './simplified';
import { findSingleLogarithmFault } from './singleLogarithm';
import { findSlopeInterceptFault, getSolvedSide } from './slopeIntercept';
import { findStandardConicFault } from './standardConic';
import { findStandardLineFault } from './standardLine';
import { findVertexFault } from './vertex';

// Each function returns the hint for the first fault of an answer that is already equal to expected, or null.

const EXPRESSION_FORMS = {
  factored: findFactoredFault,
  expanded: findExpandedFault,
  simplified: findSimplifiedAnswerFault,
  slopeIntercept: findExpandedFault,
  rectangular: findRectangularFault,
  vertex: findVertexFault,
  singleLogarithm: findSingleLogarithmFault,
  expandedLogarithm: findExpandedLogarithmFault,
};

export function findExpressionFault(answer, expected, requiredForm) {
  return EXPRESSION_FORMS[requiredForm]?.(answer, expected) ?? null;
}

/** Checks each member, coordinate, endpoint or entry of answer against the expected value that it equals. */
export function findValueFault(answer, expected, item) {
  if (!(item.requiredForm in EXPRESSION_FORMS)) return null;
  return findFirstResult(answer.values, (value) => {
    const expectedValue = expected.values.find((candidate) => areExpressionsEqual(value, candidate, item));
    return findExpressionFault(value, expectedValue ?? value, item.requiredForm);
  });
}

function findSolvedFormFault(sides, expectedSides, requiredForm) {
  const solvedSide = getSolvedSide(sides, expectedSides);
  if (!solvedSide) return createHint('notIsolated', { variable: expectedSides[0] });
  return findExpressionFault(solvedSide, expectedSides[1], requiredForm);
}

function findStandardFault(sides, expectedSides) {
  if (getDegree(toExactValue(createDifference(...expectedSides)).numerator) === 1) return findStandardLineFault(sides);
  if (expectedSides[0].type === 'symbol') return findSolvedFormFault(sides, expectedSides, 'vertex');
  return findStandardConicFault(sides, expectedSides);
}

export function findEquationFault(sides, expectedSides, requiredForm) {
  if (requiredForm === 'any') return null;
  if (requiredForm === 'slopeIntercept') return findSlopeInterceptFault(sides, expectedSides);
  if (requiredForm === 'standard') return findStandardFault(sides, expectedSides);
  if (expectedSides[0].type === 'symbol') return findSolvedFormFault(sides, expectedSides, requiredForm);
  return findFirstResult(sides, (side) => findExpressionFault(side, side, requiredForm));
}
