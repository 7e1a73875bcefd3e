import { formatLinear, solveLinear } from '../../steps/linear';
import { formatSystem, getSubstitutedValue } from '../../steps/systems';
import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createImpliedStep,
  createPremiseStep,
  formatMath,
  formatOperand,
  formatSum,
  getLcm,
  makeNoMistake,
} from '../../toolkit';
import { formatSignedTerms } from './matrices';

// An equation is [a, b, c, d] with integers, for ax + by + cz = d. An index is the position of a variable in VARIABLES.

export const VARIABLES = ['x', 'y', 'z'];

const formatLeftSide = ([a, b, c]) => formatMath`${a}x + ${b}y + ${c}z`;

export const formatEquation = (equation) => `${formatLeftSide(equation)} = ${equation[3]}`;

/** Returns the combination of the equations in two rows that has no term at index, and the step that shows it. */
function combineRows({ equations, rows, index }, makesMistake) {
  const [first, second] = rows.map((row) => equations[row]);
  const multiple = getLcm(first[index], second[index]);
  const factors = [multiple / Math.abs(first[index]), (-Math.sign(first[index]) * multiple) / second[index]];
  const result = first.map((entry, column) => factors[0] * entry + factors[1] * second[column]);
  const [firstName, secondName] = rows.map((row) => `E_${row + 1}`);
  const combination = formatMath`${factors[0]}${firstName} + ${factors[1]}${secondName}`;
  const formatCombination = (operands, formatUnscaled) =>
    formatSignedTerms(
      operands.map((operand, row) => {
        if (Math.abs(factors[row]) > 1) return `${factors[row]}(${operand})`;
        return `${factors[row] < 0 ? '-' : ''}${formatUnscaled(operand)}`;
      }),
    );
  const rightWork = formatCombination([first[3], second[3]], formatOperand);
  const leftWork = formatCombination([first, second].map(formatLeftSide), (side) => `(${side})`);

  const values = { combination, equation: formatEquation(result) };
  if (factors.some((factor) => Math.abs(factor) > 1) && makesMistake('scaleLeftOnly', values)) {
    result[3] = first[3] + Math.sign(factors[1]) * second[3];
  }
  if (factors[1] < 0 && makesMistake('addRightSides', values))
    result[3] = factors[0] * first[3] - factors[1] * second[3];
  const sentenceValues = { combination, variable: VARIABLES[index], first: rows[0] + 1, second: rows[1] + 1 };
  return {
    equation: result,
    combination,
    step: createFactStep('combineEquations', `${leftWork} = ${rightWork}`, sentenceValues, { isAside: true }),
  };
}

/** Removes the variable at index with the equation in pivotRow. Returns steps and the system in the other variables. */
export function eliminateVariable({ equations, index, pivotRow }, makesMistake) {
  const otherRows = [0, 1, 2].filter((row) => row !== pivotRow);
  const mistakeRow = otherRows.find((row) => equations[row][index] !== 0);
  const results = otherRows.map((row) => {
    if (equations[row][index] === 0) return { equation: equations[row] };
    const rows = [Math.min(row, pivotRow), Math.max(row, pivotRow)];
    return combineRows({ equations, rows, index }, row === mistakeRow ? makesMistake : makeNoMistake);
  });
  const removeIndex = (members) => members.filter((_, column) => column !== index);
  const system = { equations: results.map(({ equation }) => removeIndex(equation)), variables: removeIndex(VARIABLES) };
  const [combination, secondCombination] = results.map((result) => result.combination).filter(Boolean);
  const context = secondCombination ? undefined : 'single';
  const values = { variable: VARIABLES[index], combination, secondCombination, context };
  const systemStep = createImpliedStep('writeReducedSystem', formatSystem(system.equations, system.variables), values);
  return { steps: [results.map(({ step }) => step), systemStep], system };
}

/**
 * Finds the variable at index from equation and knownValues, which has a Fraction for each variable already found.
 * Returns the substitution step, the steps that solve it and the value.
 */
export function substituteKnownValues({ equation, index, knownValues }, makesMistake) {
  const unknown = VARIABLES[index];
  const knownIndices = [0, 1, 2].filter((column) => column !== index && equation[column] !== 0);
  const isLast = knownValues.filter(Boolean).length === 2;
  const values = [...knownValues];
  const negativeIndex = knownIndices.find((column) => values[column].lt(0));
  if (isLast && negativeIndex !== undefined) {
    values[negativeIndex] = getSubstitutedValue(values[negativeIndex], VARIABLES[negativeIndex], makesMistake);
  }
  const terms = [0, 1, 2].map((column) => {
    if (column === index) return formatMath`${equation[column]}${unknown}`;
    return knownIndices.includes(column) ? formatMath`${equation[column]}(${values[column]})` : '0';
  });
  const constant = knownIndices.reduce(
    (sum, column) => sum.add(values[column].mul(equation[column])),
    createFraction(0),
  );
  const definition = { left: [equation[index], constant], right: [0, equation[3]], variable: unknown };
  const correct = solveLinear(definition, makeNoMistake);
  const evaluation = formatMath`${formatLinear(definition)} => ${unknown} = ${correct.value}`;
  const keepsSign = makesMistake(isLast ? 'keepLastConstantSign' : 'keepConstantSign', { evaluation });
  const linear = solveLinear(definition, (name) => keepsSign && name === 'linear:mistakes.keepConstantSign');
  // A card can show the division directly after the substitution, so its sentence also accounts for the constant.
  const divisionValues = { unknown, coefficient: equation[index] };
  const [constantStep, divisionStep] = linear.steps;
  const linearSteps = divisionStep
    ? [constantStep, createEquivalentStep('divideByCoefficient', divisionStep.math, divisionValues)]
    : linear.steps;
  return {
    substitution: createPremiseStep('substitute', `${formatSum(terms)} = ${equation[3]}`, {
      unknown,
      equation: formatEquation(equation),
      count: knownIndices.length,
    }),
    steps: [createEquivalentStep('evaluateKnownTerms', formatLinear(definition)), ...linearSteps],
    value: linear.value,
  };
}
