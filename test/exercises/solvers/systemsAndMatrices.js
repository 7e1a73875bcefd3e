import { parseMath, printMath } from '../../../src/algebra/notation';
import { evaluateMath, getReducedMatrix, isValidStep, solveSystem } from '../../oracle';
import { readPrompt } from './readPrompt';

const MATRIX_ITEM = { answerKind: 'matrix' };

const getEquations = (system) => parseMath(system).args.map(printMath);

/** Returns a verifyStep that checks the row operations in a step's sentence against the matrices before and after. */
function createRowOperationVerifier(promptMatrix) {
  return ({ text, math, relation }, index, steps) => {
    const { operation, secondOperation } = text?.values ?? {};
    if (!operation || relation === 'conclusion') return undefined;
    const before = index === 0 ? promptMatrix : steps[index - 1].math;
    const lines = [before, operation, secondOperation, math].filter(Boolean);
    const facts = lines.map((line) => ({ relation: 'fact', math: line }));
    return isValidStep(facts, 1, MATRIX_ITEM, { answer: math });
  };
}

function solveThreeVariables({ math: [system] }) {
  const [first, second, third] = getEquations(system);
  const pairs = [
    [first, second],
    [first, third],
    [second, third],
  ];
  return { answer: system, unknowns: ['x', 'y', 'z'], givens: pairs.map((pair) => `system(${pair.join(', ')})`) };
}

function applyRowOperation(matrix, operation) {
  const rows = evaluateMath(matrix);
  const [combination, target] = operation.split(' -> ');
  const getEntry = (column) => evaluateMath(combination, { R_1: rows[0][column], R_2: rows[1][column] });
  return rows.map((entries, row) =>
    target === `R_${row + 1}` ? entries.map((_, column) => getEntry(column)) : entries,
  );
}

function solveRowReduction({ promptName, math: [matrix], values }) {
  if (promptName === 'applyOperation') return { answer: applyRowOperation(matrix, values.operation) };
  return { answer: getReducedMatrix(matrix), verifyStep: createRowOperationVerifier(matrix) };
}

/** The determinant in the numerator of Cramer's rule is derived from the solution, not from a replaced column. */
function solveDeterminant(prompt) {
  if (prompt.promptName === 'evaluate') return readPrompt(prompt);
  const [system] = prompt.math;
  const { variable } = prompt.values;
  const equations = getEquations(system);
  const leftSides = equations.map((equation) => equation.split(' = ')[0]);
  const rows = leftSides.map(
    (side) => `[${evaluateMath(side, { x: 1, y: 0 })}, ${evaluateMath(side, { x: 0, y: 1 })}]`,
  );
  const determinant = evaluateMath(`det([${rows.join(', ')}])`);
  const [solution] = solveSystem(equations, ['x', 'y']);
  return {
    answer: system,
    unknowns: [variable],
    bindings: { D: determinant, [`D_${variable}`]: determinant * solution[variable] },
  };
}

function solveInverse({ promptName, math: [line] }) {
  if (promptName === 'invert')
    return { answer: 'A^(-1)', definitions: [line], verifyStep: createRowOperationVerifier() };
  return { answer: 'A^(-1)B', definitions: [...parseMath(line).members.map(printMath), 'X = A^(-1)B'] };
}

export default {
  'three-variable-systems': solveThreeVariables,
  'matrix-operations': readPrompt,
  'row-reduction': solveRowReduction,
  determinants: solveDeterminant,
  'inverse-matrices': solveInverse,
};
