import { createHint } from '../createHint';
import { getVariableNames } from '../nodes';
import { findExpandedFault } from './expanded';

/** Returns the side opposite the variable that expectedSides solve for, or null if that variable is not isolated. */
export function getSolvedSide(sides, expectedSides) {
  const name = expectedSides[0].name ?? 'y';
  const index = sides.findIndex((side) => side.type === 'symbol' && side.name === name);
  return index >= 0 && !getVariableNames(sides[1 - index]).includes(name) ? sides[1 - index] : null;
}

/** Requires y = mx + b. */
export function findSlopeInterceptFault(sides, expectedSides) {
  const solvedSide = getSolvedSide(sides, expectedSides);
  return solvedSide ? findExpandedFault(solvedSide) : createHint('notSlopeIntercept');
}
