import { createHint } from '../createHint';
import { areExpressionsEqual } from '../equivalence';
import { findValueFault } from '../forms';
import { createProduct, isExpression } from '../nodes';
import { removeLabel } from './expression';

/** Returns the rows of a matrix, or of a scalar times a matrix. */
function getRows(tree) {
  if (tree.type !== 'product') return tree.rows;
  const factors = tree.factors.map((factor) => factor.node);
  return factors.pop().rows?.map((row) => row.map((entry) => createProduct([...factors, entry])));
}

function read(tree, { variables }) {
  const rows = getRows(removeLabel(tree, variables));
  const values = rows?.flat();
  return values?.every(isExpression) ? { rows, values } : null;
}

const getShape = ({ rows }) => rows.map((row) => row.length).join();

function findWrongIndices(answer, expected, item) {
  return answer.values.flatMap((value, index) =>
    areExpressionsEqual(value, expected.values[index], item) ? [] : [index],
  );
}

function areEqual(answer, expected, item) {
  return getShape(answer) === getShape(expected) && findWrongIndices(answer, expected, item).length === 0;
}

function findNearMiss(answer, expected, item) {
  const columnCount = expected.rows[0].length;
  if (getShape(answer) !== getShape(expected)) {
    return createHint('wrongDimensions', { rowCount: expected.rows.length, columnCount });
  }
  const [index, ...otherIndices] = findWrongIndices(answer, expected, item);
  if (otherIndices.length > 0) return null;
  return createHint('wrongEntry', { row: Math.floor(index / columnCount) + 1, column: (index % columnCount) + 1 });
}

export default { read, getShape, areEqual, findFormFault: findValueFault, findNearMiss };
