import { checkAnswer } from '../../algebra';
import { drawProblem } from '../drawProblem';
import { areSameAnswer, solveWithMistakes } from '../solutions';
import { createMessage } from '../toolkit';

const DISTRACTOR_COUNT = 3;

function explainMistakes([first, second]) {
  if (!second) return first.explanation;
  return createMessage('mistakes:pair', { first: first.explanation, second: second.explanation });
}

/** Collects the wrong answers that the mistakes of one problem lead to, and the first that can be distractors. */
function createWrongAnswerList(problem, solution, answerFormat, random) {
  const entries = [];
  const distractors = [];

  // A distractor in another form than the answer would give itself away.
  function hasRequiredForm(answer) {
    if (answerFormat.answerKind === 'choice') return true;
    const options = { language: 'en', random: random.drawFloat };
    return checkAnswer(answer, { ...answerFormat, expected: answer }, options).result === 'correct';
  }

  function addMistakes(mistakes) {
    const names = mistakes.map((mistake) => mistake.name);
    const { answer, isDistractor = true } = solveWithMistakes(problem, names) ?? {};
    const knownAnswers = [solution.answer, ...entries.map((entry) => entry.answer)];
    if (!answer || knownAnswers.includes(answer)) return;
    // Only options must differ from each other in value. Comparing every pair would dominate the time per item.
    const isOption = isDistractor && distractors.length < DISTRACTOR_COUNT;
    const comparedAnswers = isOption ? knownAnswers : [solution.answer];
    if (comparedAnswers.some((comparedAnswer) => areSameAnswer(answer, comparedAnswer, answerFormat))) return;
    entries.push({ answer, explanation: explainMistakes(mistakes) });
    if (isOption && hasRequiredForm(answer)) distractors.push(answer);
  }

  return { entries, distractors, addMistakes };
}

function getPairs(members) {
  return members.flatMap((first, index) => members.slice(index + 1).map((second) => [first, second]));
}

/** Returns the fields of an item that is answered by typing or by choosing an option, or null. */
export function createPracticeFields(request) {
  const { generator, answerFormat, random } = request;
  return drawProblem(request, (problem, solution) => {
    const { entries, distractors, addMistakes } = createWrongAnswerList(problem, solution, answerFormat, random);
    // The topic's own mistakes come first, so they become the distractors and explain a wrong answer that two share.
    const mistakes = random.shuffle(solution.mistakes).sort((first, second) => first.isBorrowed - second.isBorrowed);
    mistakes.forEach((mistake) => addMistakes([mistake]));
    for (const pair of getPairs(mistakes)) {
      if (distractors.length < DISTRACTOR_COUNT) addMistakes(pair);
    }
    if (distractors.length < DISTRACTOR_COUNT) return null;

    const options = random.shuffle([solution.answer, ...distractors]);
    const correctOptionIndex = options.indexOf(solution.answer);
    return {
      ...answerFormat,
      keys: generator.keys ?? [],
      answerPrefix: problem.answerPrefix,
      expected: answerFormat.answerKind === 'choice' ? correctOptionIndex : solution.answer,
      options,
      correctOptionIndex,
      mistakes: entries,
    };
  });
}
