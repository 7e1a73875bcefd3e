import {
  createEquivalentStep,
  createFactStep,
  createImpliedStep,
  formatMath,
  formatOperand,
  formatStandardForm,
  formatSum,
  makeNoMistake,
} from '../toolkit';
import { formatLinear } from './linear';
import {
  DEFAULT_VARIABLES,
  getSubstitutedValue,
  hasOneSolution,
  orderPair,
  prependSteps,
  solveReducedEquation,
} from './systems';

// Equations and results are those of systems.js. An isolated variable is { index, slope, intercept } with integers:
// the variable at index equals slope times the other variable plus intercept.

const formatExpression = ({ index, slope, intercept }, variables) =>
  formatMath`${slope}${variables[1 - index]} + ${intercept}`;

export function formatIsolated(isolated, variables = DEFAULT_VARIABLES) {
  return `${variables[isolated.index]} = ${formatExpression(isolated, variables)}`;
}

/** Returns steps that put isolated into equation and simplify it, and the reduced equation as solveLinear takes it. */
function reduceEquation({ isolated, equation, variables }, makesMistake) {
  const { index, slope, intercept } = isolated;
  const [variable, otherVariable] = [variables[index], variables[1 - index]];
  const [factor, otherCoefficient, total] = [equation[index], equation[1 - index], equation[2]];
  const expression = formatExpression(isolated, variables);
  const product = factor === 1 ? expression : formatMath`${factor}(${expression})`;
  const otherTerm = formatMath`${otherCoefficient}${otherVariable}`;
  const formatLine = (term) => formatMath`${formatSum(orderPair(index, term, otherTerm))} = ${total}`;

  const omitsParentheses =
    factor !== 1 &&
    intercept !== 0 &&
    makesMistake('systems:mistakes.omitParentheses', { expression, variable, product });
  const constant = omitsParentheses ? intercept : factor * intercept;
  const substituted = omitsParentheses ? formatMath`${factor}(${slope}${otherVariable}) + ${intercept}` : product;
  const expanded = formatMath`${factor * slope}${otherVariable} + ${constant}`;
  const dropsUnitTerm =
    Math.abs(otherCoefficient) === 1 &&
    makesMistake('systems:mistakes.dropUnitTerm', { term: otherTerm, coefficient: otherCoefficient });
  const coefficient = factor * slope + (dropsUnitTerm ? 0 : otherCoefficient);

  const reduced = { left: [coefficient, constant], right: [0, total], variable: otherVariable };
  const steps = [
    createImpliedStep('systems:steps.substitute', formatLine(substituted), { variable, expression }),
    createEquivalentStep('systems:steps.removeParentheses', formatLine(expanded), { factor }, { isAside: true }),
    createEquivalentStep('systems:steps.combineLikeTerms', formatLinear(reduced), { variable: otherVariable }),
  ];
  return { steps, reduced };
}

function evaluateIsolated({ isolated, variables, knownValue }, makesMistake) {
  const { index, slope, intercept } = isolated;
  const [unknown, variable] = [variables[index], variables[1 - index]];
  const input = getSubstitutedValue(knownValue, variable, makesMistake);
  const addsCoefficient =
    slope > 1 && makesMistake('systems:mistakes.addCoefficient', { coefficient: slope, variable });
  const work = addsCoefficient
    ? formatMath`${slope} + ${formatOperand(input)} + ${intercept}`
    : formatMath`${slope}(${input}) + ${intercept}`;
  const result = (addsCoefficient ? input.add(slope) : input.mul(slope)).add(intercept);
  const mistakeValues = { variable: unknown, evaluation: formatMath`${work} = ${result}` };
  const value = makesMistake('systems:mistakes.flipSecondValueSign', mistakeValues) ? result.neg() : result;
  const values = { unknown, variable, equation: formatIsolated(isolated, variables) };
  return {
    step: createFactStep('systems:steps.backSubstitute', formatMath`${unknown} = ${work} = ${value}`, values),
    value,
  };
}

/** Solves the system of an isolated variable and one equation, in at most 5 cards. The caller shows the system first. */
export function substituteIsolated({ isolated, equation, variables = DEFAULT_VARIABLES }, makesMistake) {
  const { index, slope } = isolated;
  const isSolvable = hasOneSolution([orderPair(index, 1, -slope), equation]);
  const reduction = reduceEquation({ isolated, equation, variables }, isSolvable ? makesMistake : makeNoMistake);
  if (isSolvable && reduction.reduced.left[0] === 0) return null;

  const first = solveReducedEquation(reduction.reduced, makesMistake);
  const firstFound = { variable: variables[1 - index], value: first.value, steps: [reduction.steps, first.steps] };
  if (!first.value) return first.isAlwaysTrue ? null : { steps: firstFound.steps, values: null };
  const second = evaluateIsolated({ isolated, variables, knownValue: first.value }, makesMistake);
  return { steps: [firstFound.steps, second.step], values: orderPair(index, second.value, first.value), firstFound };
}

/** Returns the row and index of a coefficient of 1, or else of -1. */
function findUnitCoefficient(equations) {
  const positions = [0, 1].flatMap((row) => [0, 1].map((index) => ({ row, index })));
  const findPosition = (unit) => positions.find(({ row, index }) => equations[row][index] === unit);
  return findPosition(1) ?? findPosition(-1);
}

/**
 * Solves two equations by substitution, in at most 6 cards. No coefficient is 0, and at least one is 1 or -1.
 * The caller shows the system first.
 */
export function solveBySubstitution({ equations, variables = DEFAULT_VARIABLES }, makesMistake) {
  const { row, index } = findUnitCoefficient(equations);
  const [source, equation] = [equations[row], equations[1 - row]];
  const [coefficient, otherCoefficient, total] = [source[index], source[1 - index], source[2]];
  const [variable, otherVariable] = [variables[index], variables[1 - index]];
  const values = { variable, coefficient, equation: formatStandardForm(source, { variables }) };
  const term = formatMath`${otherCoefficient}${otherVariable}`;
  const keepsSign = hasOneSolution(equations) && makesMistake('systems:mistakes.keepMovedSign', { ...values, term });
  const movedCoefficient = keepsSign ? otherCoefficient : -otherCoefficient;
  const isolated = { index, slope: movedCoefficient * coefficient, intercept: total * coefficient };

  const result = substituteIsolated({ isolated, equation, variables }, makesMistake);
  if (!result) return null;
  const formatLines = (line) =>
    `system(${orderPair(row, line, formatStandardForm(equation, { variables })).join(', ')})`;
  const moved = formatLines(formatMath`${coefficient}${variable} = ${movedCoefficient}${otherVariable} + ${total}`);
  return prependSteps(result, [
    coefficient === -1 && createEquivalentStep('systems:steps.moveOtherTerm', moved, values, { isAside: true }),
    createEquivalentStep('systems:steps.isolate', formatLines(formatIsolated(isolated, variables)), values),
  ]);
}
