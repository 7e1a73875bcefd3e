import { ANSWER_KINDS, readCanonicalAnswer } from './kinds';
import { NotationError } from './notation';

/**
 * Whether two canonical MathStrings of item.answerKind have the same value wherever both are defined, in any form.
 * False if either is malformed or undefined. Options of an answerKind without a value, such as choice, compare as text.
 */
export function areEquivalent(first, second, { answerKind, variables = [], domainHints }) {
  if (!(answerKind in ANSWER_KINDS)) return first === second;
  const options = { answerKind, variables, domainHints, ignoresDomain: true };
  try {
    const answers = [first, second].map((mathString) => readCanonicalAnswer(mathString, options));
    return answers.every(Boolean) && ANSWER_KINDS[answerKind].areEqual(answers[0], answers[1], options);
  } catch (error) {
    if (error instanceof NotationError) return false;
    throw error;
  }
}
