import { formatSides, solveMultistep } from '../../steps/multistepLinear';
import { createTerm } from '../../steps/terms';
import {
  createConclusionStep,
  createMessage,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatSum,
  formatValue,
  getDenominator,
} from '../../toolkit';

const MAX_ANSWER = 2000;
const MAX_DENOMINATOR = 12;

// In a word problem these lead to answers that nobody would choose, such as 768 notebooks bought for 118 dollars.
const IMPLAUSIBLE_MISTAKES = ['linear:mistakes.multiplyByCoefficient', 'terms:mistakes.ignoreUnitCoefficient'];

export const createVariableTerm = (coefficient = 1) => createTerm(coefficient, 'x');

/** Returns a True/False statement that shows model when isTrue, and else flawedModel. Both are equations. */
export function createModelStatement(isTrue, model, flawedModel, values) {
  const equation = isTrue ? model : flawedModel;
  return { values: { ...values, equation, model }, claim: `${equation} <=> ${model}` };
}

/** Returns a True/False statement that shows value as result when isTrue, and else flawedValue. */
export function createResultStatement(isTrue, { value, flawedValue, definition }, values) {
  const result = isTrue ? value : flawedValue;
  return { values: { ...values, result, value }, claim: [`x = ${result}`, definition] };
}

/** Formats the Fraction value as an answer, or returns null if nobody would take it for one. */
function formatAnswer(value, { isCount, allowsFractions, allowsNegatives }) {
  if (value.equals(0) || value.abs().gt(MAX_ANSWER) || (value.lt(0) && !allowsNegatives)) return null;
  const denominator = getDenominator(value);
  if (isCount && denominator > 1) return null;
  if (allowsFractions && denominator <= MAX_DENOMINATOR) return formatValue(value);
  return 100 % denominator === 0 ? formatValue(Number(value)) : null;
}

/** Formats coefficient * x + constant with solution written in place of x. */
function formatSubstitution([coefficient, constant], solution) {
  const term = Math.abs(coefficient) === 1 ? solution.mul(coefficient) : formatMath`${coefficient}(${solution})`;
  return formatSum(coefficient < 0 ? [constant, term] : [term, constant]);
}

/** Returns the quantity that a learner reports, as [coefficient, constant], or null for x itself. */
function chooseQuantity({ askedQuantity, otherQuantity }, structure, values, makesMistake) {
  if (askedQuantity && makesMistake('word-problems:shared.reportVariable', values)) return null;
  if (otherQuantity && makesMistake('reportOtherQuantity', { context: structure })) return otherQuantity;
  return askedQuantity ?? null;
}

/**
 * Returns a word problem. Its texts are prompts.<structure>_<situation>, unknowns.<structure>_<situation>, which says
 * what x stands for, steps.<structure>, which builds the equation, and steps.<structure>Answer for an askedQuantity.
 * isCount, allowsFractions and allowsNegatives limit the answers, right or wrong; by default they are positive decimals.
 * createModel(makesMistake) returns:
 * - equation: its two sides, each an expression as steps/terms.js defines it.
 * - flawedEquations: the equation that each mistake leads to, by the mistake's name.
 * - askedQuantity: [coefficient, constant], if the question asks for coefficient * x + constant instead of x.
 * - otherQuantity: likewise, a quantity that a learner may report by mistake.
 * - conversionStep: a step that precedes the equation. textValues: values for texts, besides those of the prompt.
 */
export function createWordProblem({ structure, situation, values, createModel, isDetailed, ...answerOptions }) {
  const unknown = createMessage(`unknowns.${structure}_${situation}`);

  function solve(makesMistake) {
    const model = createModel(makesMistake);
    const textValues = { ...values, ...model.textValues, unknown };
    const mistakeName = Object.keys(model.flawedEquations).find((name) => makesMistake(name, textValues));
    const [left, right] = model.flawedEquations[mistakeName] ?? model.equation;
    const makesPlausibleMistake = (name, mistakeValues) =>
      !IMPLAUSIBLE_MISTAKES.includes(name) && makesMistake(name, mistakeValues);
    const { steps, value: solution } = solveMultistep({ left, right, isDetailed }, makesPlausibleMistake);
    if (solution === null) return null;

    const quantity = chooseQuantity(model, structure, textValues, makesMistake);
    const answer = formatAnswer(quantity ? solution.mul(quantity[0]).add(quantity[1]) : solution, answerOptions);
    if (answer === null) return null;
    const conclusion = quantity ? `${formatSubstitution(quantity, solution)} = ${answer}` : answer;
    const conclusionName = model.askedQuantity ? `${structure}Answer` : 'word-problems:shared.answer';
    return {
      steps: [
        model.conversionStep,
        createPremiseStep(structure, formatSides({ left, right }), textValues),
        steps,
        createConclusionStep(conclusionName, conclusion, textValues),
      ],
      answer,
    };
  }

  return { prompt: createPrompt(structure, [], { ...values, context: situation }), solve };
}
