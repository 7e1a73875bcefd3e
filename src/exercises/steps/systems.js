import {
  createConclusionStep,
  createEquivalentStep,
  createFraction,
  createImpliedStep,
  createPremiseStep,
  formatMath,
  formatOperand,
  formatPoint,
  formatSolutionSet,
  formatStandardForm,
  formatSum,
  formatValue,
  getLcm,
  makeNoMistake,
} from '../toolkit';
import { formatLinear, solveLinear } from './linear';

// An equation is [a, b, c] with integers, for ax + by = c; an index is 0 for the first variable and 1 for the second.
// A solver returns { steps, values, firstFound }, or null for a dependent system or a mistake that leads nowhere.
// values are two Fractions in the order of variables, or null if there is no solution. firstFound has the variable,
// value and steps of the unknown that is found first.

export const DEFAULT_VARIABLES = ['x', 'y'];

export function formatSystem(equations, variables = DEFAULT_VARIABLES) {
  return `system(${equations.map((equation) => formatStandardForm(equation, { variables })).join(', ')})`;
}

/** Returns the pair that has member at index and otherMember at the other index. */
export function orderPair(index, member, otherMember) {
  return index === 0 ? [member, otherMember] : [otherMember, member];
}

export function hasOneSolution([first, second]) {
  return first[0] * second[1] !== first[1] * second[0];
}

/** Solves the one-variable equation that a system was reduced to. Its value is null if the equation is false. */
export function solveReducedEquation(definition, makesMistake) {
  const { left, right, variable } = definition;
  if (left[0] !== 0) return solveLinear(definition, makesMistake);
  const createMisreading = (value) => ({
    steps: [createEquivalentStep('systems:steps.divideOutUnknown', formatMath`${variable} = ${value}`, { variable })],
    value: createFraction(value),
  });
  const values = { variable, statement: formatLinear(definition) };
  if (makesMistake('systems:mistakes.readAsZero', values)) return createMisreading(0);
  if (makesMistake('systems:mistakes.readAsValue', values)) return createMisreading(right[1] - left[1]);
  return { steps: [], value: null, isAlwaysTrue: left[1] === right[1] };
}

/** Returns value as it is written when it is substituted for variable. */
export function getSubstitutedValue(value, variable, makesMistake) {
  return value.lt(0) && makesMistake('systems:mistakes.dropValueSign', { variable, value }) ? value.abs() : value;
}

/** Prefers the variable that needs the fewest and smallest factors, and then the one that cancels by adding. */
function chooseEliminatedIndex([first, second]) {
  const getCost = (index) => {
    const multiple = getLcm(first[index], second[index]);
    const factors = [first, second].map((equation) => multiple / Math.abs(equation[index]));
    const needsSubtraction = first[index] * second[index] > 0;
    return 100 * factors.filter((factor) => factor > 1).length + factors[0] + factors[1] + (needsSubtraction ? 0.5 : 0);
  };
  return getCost(0) < getCost(1) ? 0 : 1;
}

function scaleEquations({ equations, variables, index }, makesMistake) {
  const multiple = getLcm(...equations.map((equation) => equation[index]));
  const factors = equations.map((equation) => multiple / Math.abs(equation[index]));
  const scaled = equations.map((equation, row) => equation.map((number) => number * factors[row]));
  const row = factors.findIndex((factor) => factor > 1);
  if (row === -1) return { step: null, scaled };

  const keptIndex = 1 - index;
  const values = { factor: factors[row], product: scaled[row][2], variable: variables[keptIndex] };
  if (makesMistake('systems:mistakes.scaleLeftOnly', values)) scaled[row][2] = equations[row][2];
  if (makesMistake('systems:mistakes.scaleOneTerm', values)) scaled[row][keptIndex] = equations[row][keptIndex];
  const step = createEquivalentStep('systems:steps.scale', formatSystem(scaled, variables), {
    firstFactor: factors[0],
    secondFactor: factors[1],
    variable: variables[index],
    context: factors.includes(1) ? ['first', 'second'][row] : 'both',
  });
  return { step, scaled };
}

function combineEquations({ equations: [first, second], variables, index }, makesMistake) {
  const keptIndex = 1 - index;
  const subtracts = first[index] === second[index];
  const [sign, operator, context] = subtracts ? [-1, '-', 'subtract'] : [1, '+', 'add'];
  const values = { variable: variables[index], context };
  const rightWork = formatMath`${formatValue(first[2])} ${operator} ${formatOperand(second[2])}`;
  const result = formatMath`${rightWork} = ${first[2] + sign * second[2]}`;

  const addsAll = subtracts && makesMistake('systems:mistakes.addEqualTerms', values);
  const addsKeptTerm =
    subtracts && makesMistake('systems:mistakes.subtractFirstTermOnly', { variable: variables[keptIndex] });
  const mixesOperations = makesMistake('systems:mistakes.mixOperations', { result, context });
  const coefficient = first[keptIndex] + (addsAll || addsKeptTerm ? 1 : sign) * second[keptIndex];
  const total = first[2] + (addsAll || mixesOperations ? -sign : sign) * second[2];

  const formatLeftSide = ([a, b]) => formatMath`${a}${variables[0]} + ${b}${variables[1]}`;
  const work = `(${formatLeftSide(first)}) ${operator} (${formatLeftSide(second)}) = ${rightWork}`;
  const reduced = { left: [coefficient, 0], right: [0, total], variable: variables[keptIndex] };
  const steps = [
    createImpliedStep('systems:steps.combine', work, values, { isAside: true }),
    createImpliedStep('systems:steps.cancel', formatLinear(reduced), values),
  ];
  return { steps, reduced };
}

/** Returns steps that remove the variable at index, and the reduced equation as solveLinear takes it. */
function eliminateVariable({ equations, variables, index }, makesMistake) {
  const readyEquation = equations.find((equation) => equation[index] === 0);
  if (readyEquation) {
    const variable = variables[1 - index];
    const reduced = { left: [readyEquation[1 - index], 0], right: [0, readyEquation[2]], variable };
    const step = createImpliedStep('systems:steps.startWithOneUnknown', formatLinear(reduced), { variable });
    return { steps: [step], reduced };
  }
  const { step, scaled } = scaleEquations({ equations, variables, index }, makesMistake);
  const { steps, reduced } = combineEquations({ equations: scaled, variables, index }, makesMistake);
  return { steps: [step, steps], reduced };
}

/** Finds the variable at index from knownValue of the other one, in the equation with its smallest coefficient. */
function backSubstitute({ equations, variables, index, knownValue }, makesMistake) {
  const getCost = (equation) => Math.abs(equation[index]) + (equation[index] < 0 ? 0.5 : 0) || Infinity;
  const equation = getCost(equations[0]) <= getCost(equations[1]) ? equations[0] : equations[1];
  const [unknown, variable] = [variables[index], variables[1 - index]];
  const value = getSubstitutedValue(knownValue, variable, makesMistake);
  const terms = orderPair(
    index,
    formatMath`${equation[index]}${unknown}`,
    formatMath`${equation[1 - index]}(${value})`,
  );
  const definition = {
    left: [equation[index], value.mul(equation[1 - index])],
    right: [0, equation[2]],
    variable: unknown,
    isConstantFirst: index === 1,
  };
  // The other linear mistakes are made on the reduced equation; one name must not cause two errors.
  const linear = solveLinear(
    definition,
    (name, values) => name === 'linear:mistakes.keepConstantSign' && makesMistake(name, values),
  );
  const evaluation = formatMath`${formatLinear(definition)} => ${unknown} = ${linear.value}`;
  const flipsSign =
    linear.steps.length > 0 && makesMistake('systems:mistakes.flipSecondValueSign', { variable: unknown, evaluation });
  const result = flipsSign ? linear.value.neg() : linear.value;
  const lastStep = linear.steps[linear.steps.length - 1];
  const values = { unknown, variable, equation: formatStandardForm(equation, { variables }) };
  const steps = [
    createPremiseStep('systems:steps.backSubstitute', formatMath`${formatSum(terms)} = ${equation[2]}`, values),
    createEquivalentStep('systems:steps.evaluateKnownTerm', formatLinear(definition), {}, { isAside: true }),
    linear.steps.slice(0, -1),
    lastStep && { ...lastStep, math: formatMath`${unknown} = ${result}` },
  ];
  return { steps, value: result };
}

/** Solves two equations by elimination, in at most 6 cards. The caller shows the system first. */
export function solveByElimination({ equations, variables = DEFAULT_VARIABLES }, makesMistake) {
  const missingIndex = [0, 1].find((index) => equations.some((equation) => equation[index] === 0));
  const index = missingIndex ?? chooseEliminatedIndex(equations);
  const isSolvable = hasOneSolution(equations);
  // Any line follows from a contradiction, so a slip before reaching it could not be called invalid.
  const elimination = eliminateVariable({ equations, variables, index }, isSolvable ? makesMistake : makeNoMistake);
  if (isSolvable && elimination.reduced.left[0] === 0) return null;

  const first = solveReducedEquation(elimination.reduced, makesMistake);
  const firstFound = { variable: variables[1 - index], value: first.value, steps: [elimination.steps, first.steps] };
  if (!first.value) return first.isAlwaysTrue ? null : { steps: firstFound.steps, values: null };
  const second = backSubstitute({ equations, variables, index, knownValue: first.value }, makesMistake);
  return { steps: [firstFound.steps, second.steps], values: orderPair(index, second.value, first.value), firstFound };
}

/** Returns the result of a solver with earlierSteps before its own. */
export function prependSteps(result, earlierSteps) {
  const { steps, firstFound } = result;
  return {
    ...result,
    steps: [earlierSteps, steps],
    firstFound: firstFound && { ...firstFound, steps: [earlierSteps, firstFound.steps] },
  };
}

/** Ends the result of a solver with its ordered pair or the empty set. Returns steps and the solution set as answer. */
export function concludeSystem({ steps, values, firstFound }, makesMistake, variables = DEFAULT_VARIABLES) {
  if (!values) return { steps: [steps, createConclusionStep('systems:steps.noSolution', '{}')], answer: '{}' };
  if (makesMistake('systems:mistakes.stopAtOneUnknown', { variable: firstFound.variable })) {
    const answer = formatSolutionSet([firstFound.value]);
    const conclusion = createConclusionStep('systems:steps.writeSolution', answer);
    return { steps: [firstFound.steps, conclusion], answer, isDistractor: false };
  }
  const names = { first: variables[0], second: variables[1] };
  const pair = formatPoint(...(makesMistake('systems:mistakes.swapUnknowns', names) ? [...values].reverse() : values));
  return {
    steps: [steps, createConclusionStep('systems:steps.writePair', `${formatPoint(...variables)} = ${pair}`, names)],
    answer: formatSolutionSet([pair]),
  };
}
