import { drawUntilAccepted } from '../drawProblem';
import { createMessage } from '../toolkit';

/** Returns the fields of a True/False item, or null. */
export function createTrueFalseFields({ generator, random }) {
  const name = random.drawMember(Object.keys(generator.statements));
  const isTrue = random.drawBoolean();
  const statement = drawUntilAccepted(random, () => generator.statements[name](random, isTrue));
  if (!statement) return null;

  const { math = [], claim = math, figure } = statement;
  // The i18next context selects text_true or text_false where a statement words its two versions differently.
  const values = { ...statement.values, context: String(isTrue) };
  return {
    answerKind: 'boolean',
    prompt: { text: createMessage(`statements.${name}.text`, values), math: [math].flat() },
    figure,
    claim: [claim].flat(),
    expected: isTrue,
    explanation: createMessage(`statements.${name}.reason`, values),
    steps: [],
  };
}
