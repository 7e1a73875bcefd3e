import { checkAnswer } from '../algebra';

function gradeText(item, text, options) {
  const { result, hint } = checkAnswer(text, item, options);
  const matchesText = ({ answer }) =>
    checkAnswer(text, { ...item, expected: answer, requiredForm: 'any' }, options).result === 'correct';
  const mistake = result === 'wrong' ? item.mistakes.find(matchesText) : undefined;
  return { result, hint: hint ?? null, explanation: mistake?.explanation ?? null };
}

function isCorrectSelection(item, { optionIndex, order, stepIndex, isTrue }) {
  if (item.answerKind === 'order') return item.expected.every((cardIndex, index) => cardIndex === order[index]);
  if (item.answerKind === 'stepIndex') return stepIndex === item.errorStepIndex;
  if (item.answerKind === 'boolean') return isTrue === item.expected;
  return optionIndex === item.correctOptionIndex;
}

/**
 * Grades a response of any mode: { text }, { optionIndex }, { order }, { stepIndex } or { isTrue }.
 * explanation is the item's reason, or the common error that a wrong answer matches, or null.
 */
export function gradeAnswer(item, response, options) {
  if ('text' in response) return gradeText(item, response.text, options);
  const mistake = item.mistakes?.find(({ answer }) => answer === item.options[response.optionIndex]);
  return {
    result: isCorrectSelection(item, response) ? 'correct' : 'wrong',
    hint: null,
    explanation: item.explanation ?? mistake?.explanation ?? null,
  };
}
