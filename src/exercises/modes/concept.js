import { createMessage } from '../toolkit';

const OPTION_NAMES = ['correct', 'wrong1', 'wrong2', 'wrong3'];

/** Returns the fields of a Concept item. */
export function createConceptFields({ generator, random }) {
  const name = random.drawMember(generator.concepts);
  const optionNames = random.shuffle(OPTION_NAMES);
  const correctOptionIndex = optionNames.indexOf('correct');
  return {
    answerKind: 'choice',
    prompt: { text: createMessage(`concepts.${name}.question`), math: [] },
    options: optionNames.map((optionName) => createMessage(`concepts.${name}.${optionName}`)),
    correctOptionIndex,
    expected: correctOptionIndex,
    explanation: createMessage(`concepts.${name}.reason`),
    steps: [],
  };
}
