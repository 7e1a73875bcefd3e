import { mapChildren } from '../../../src/algebra/notation';
import { areMatricesEqual } from '../arithmetic/matrices';
import { isMatrix } from '../arithmetic/values';
import { evaluateNode } from '../evaluation/compileExpression';
import { createValue, isChain } from '../evaluation/nodes';

const isRowName = (node) => node.type === 'symbol' && node.name === 'R' && node.subscript?.type === 'number';
const getRowIndex = (node) => Number(node.subscript.value) - 1;

/** Whether node has the form R_2 - 2R_1 -> R_2, R_2 -> R_2 - 2R_1 or R_1 <-> R_2. */
export function isRowOperation(node) {
  return (
    isChain(node, 'arrow') &&
    ['->', '<->'].includes(node.operators[0]) &&
    node.operands.length === 2 &&
    node.operands.some(isRowName)
  );
}

function applyRowOperation(rows, { operands: [left, right], operators: [operator] }, scope) {
  const result = [...rows];
  if (operator === '<->') {
    [result[getRowIndex(left)], result[getRowIndex(right)]] = [rows[getRowIndex(right)], rows[getRowIndex(left)]];
    return result;
  }
  const [target, combination] = isRowName(right) ? [right, left] : [left, right];
  const substituteRows = (node) =>
    isRowName(node) ? createValue([rows[getRowIndex(node)]]) : mapChildren(node, substituteRows);
  [result[getRowIndex(target)]] = evaluateNode(scope.resolveAll(substituteRows(combination)));
  return result;
}

/** Whether applying operations in order turns the matrix before into the matrix after (both resolved trees). */
export function areValidRowOperations(before, operations, after, scope) {
  const [rows, expectedRows] = [before, after].map((node) => evaluateNode(node));
  if (!isMatrix(rows) || !isMatrix(expectedRows))
    throw new Error('A row operation needs a matrix step before and after it');
  return areMatricesEqual(
    operations.reduce((current, operation) => applyRowOperation(current, operation, scope), rows),
    expectedRows,
  );
}
