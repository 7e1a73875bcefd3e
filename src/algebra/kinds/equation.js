import { createHint } from '../createHint';
import { areExpressionsEqual, areExpressionsProportional } from '../equivalence';
import { findEquationFault } from '../forms';
import { createDifference, isEquation, isExpression } from '../nodes';

const DEPENDENT_VARIABLE = { type: 'symbol', name: 'y', subscript: null };

/** Reads an equation as its two sides. An expression alone is read as the right side of y = ..., which it lacks. */
function read(tree, item) {
  if (isExpression(tree)) return { values: [DEPENDENT_VARIABLE, tree], lacksLeftSide: !item.answerPrefix };
  if (!isEquation(tree)) return null;
  const values = tree.operands.map((side) => (side.type === 'call' && side.name === 'f' ? DEPENDENT_VARIABLE : side));
  return values.every(isExpression) ? { values } : null;
}

function areEqual(answer, expected, item) {
  const compare = item.areDecimalsRounded ? areExpressionsEqual : areExpressionsProportional;
  return compare(createDifference(...answer.values), createDifference(...expected.values), item);
}

function findFormFault(answer, expected, item) {
  if (answer.lacksLeftSide) return createHint('missingLeftSide', { part: answer.values[1] });
  return findEquationFault(answer.values, expected.values, item.requiredForm);
}

export default {
  read,
  getShape: () => 'equation',
  areEqual,
  findFormFault,
  findNearMiss: (answer) => (answer.lacksLeftSide ? createHint('expectedEquation') : null),
};
