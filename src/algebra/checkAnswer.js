import { createHint, printPart } from './createHint';
import { listReadings } from './input/listReadings';
import { normalizeTree } from './input/normalizeTree';
import { ANSWER_KINDS, readCanonicalAnswer } from './kinds';
import { getVariableNames, isDecimal } from './nodes';
import { NotationError, parseMath, someNode } from './notation';

const MAX_INPUT_LENGTH = 200;
const MAX_PLUS_MINUS_COUNT = 12;
const RESULTS_BY_PREFERENCE = ['correct', 'wrongForm', 'wrong'];
const WRONG_KIND_HINTS = {
  expression: 'expectedExpression',
  number: 'expectedNumber',
  equation: 'expectedEquation',
  solutionSet: 'expectedSolutions',
  interval: 'expectedInterval',
  matrix: 'expectedMatrix',
};

const refuseInput = (code, values) => ({ result: 'parseError', hint: createHint(code, values) });

/** Returns { tree } or, for text that is not a MathString, { errorCode }. */
function parseReading(text, item, language) {
  try {
    return { tree: normalizeTree(parseMath(text, { language }), item.variables) };
  } catch (error) {
    if (error instanceof NotationError) return { errorCode: error.code };
    throw error;
  }
}

function findUnknownVariable(answer, expected, item) {
  const isUnknown = (name) =>
    !item.variables.includes(name) && !expected.values.flatMap(getVariableNames).includes(name);
  return answer.values.flatMap(getVariableNames).find(isUnknown);
}

function findNearMiss(answer, expected, item) {
  const kind = ANSWER_KINDS[item.answerKind];
  const hasDecimal = answer.values.some((value) => someNode(value, isDecimal));
  const isRounded = hasDecimal && kind.areEqual(answer, expected, { ...item, areDecimalsRounded: true });
  return isRounded ? createHint('roundedDecimal') : kind.findNearMiss(answer, expected, item);
}

/** A prompt such as 3 + 2/x can already meet the required form, yet copying it is not an answer. */
function findCopiedPrompt(answer, expected, item) {
  if (item.answerKind !== 'expression' && item.answerKind !== 'number') return null;
  const isAnswer = (tree) => tree && printPart(tree) === printPart(answer.values[0]);
  const isCopy = item.prompt?.math?.some((line) => isAnswer(parseReading(line, item).tree));
  return isCopy && !isAnswer(expected.values[0]) ? createHint('copiedPrompt') : null;
}

function judgeAnswer(answer, expected, item) {
  const kind = ANSWER_KINDS[item.answerKind];
  const variable = findUnknownVariable(answer, expected, item);
  if (variable) return { result: 'wrong', hint: createHint('unknownVariable', { variable }) };
  if (!kind.areEqual(answer, expected, item)) return { result: 'wrong', hint: findNearMiss(answer, expected, item) };
  const hint = kind.findFormFault(answer, expected, item) ?? findCopiedPrompt(answer, expected, item);
  return { result: hint ? 'wrongForm' : 'correct', hint };
}

/** Judges the readings that have the shape of expected, or the first reading if none has, and keeps the best verdict. */
function judgeReadings(answers, expected, item) {
  const { getShape } = ANSWER_KINDS[item.answerKind];
  const candidates = answers.filter((answer) => getShape(answer) === getShape(expected));
  const getRank = (verdict) => RESULTS_BY_PREFERENCE.indexOf(verdict.result);
  return (candidates.length > 0 ? candidates : [answers[0]])
    .map((answer) => judgeAnswer(answer, expected, item))
    .reduce((best, verdict) => (getRank(verdict) < getRank(best) ? verdict : best));
}

/**
 * Judges the learner's input against item { answerKind, requiredForm, expected, variables, domainHints }.
 * Returns { result: correct | wrongForm | wrong | parseError, hint: { code, values } | null }. Sample points are
 * derived from the expressions, so no random source is read.
 */
export function checkAnswer(input, item, { language } = {}) {
  if (input.length > MAX_INPUT_LENGTH) return refuseInput('tooLong', { maxLength: MAX_INPUT_LENGTH });
  if (input.split(/[±∓]/).length - 1 > MAX_PLUS_MINUS_COUNT) return refuseInput('tooManySigns');

  const readings = listReadings(input, item, language).map((text) => parseReading(text, item, language));
  const trees = readings.map((reading) => reading.tree).filter(Boolean);
  if (trees.length === 0) return refuseInput(readings[0].errorCode);

  const expected = readCanonicalAnswer(item.expected, item);
  if (!expected) throw new Error(`item.expected "${item.expected}" is not of answerKind ${item.answerKind}`);
  const answers = trees.map((tree) => ANSWER_KINDS[item.answerKind].read(tree, item)).filter(Boolean);
  if (answers.length === 0) return { result: 'wrong', hint: createHint(WRONG_KIND_HINTS[item.answerKind]) };
  return judgeReadings(answers, expected, item);
}
