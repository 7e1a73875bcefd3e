import { checkAnswer } from '../../../src/algebra';
import { createRandom } from '../../../src/exercises/random';
import { LANGUAGES } from '../../../src/locales';
import { mathSizes } from '../../../src/styles/typography';
import { getMinimumWidthEm, MIN_MATH_SCALE, typesetSentence } from '../../../src/typesetting';
import { getFigureProblems } from '../../support/getFigureProblems';
import { typeAnswer } from '../../support/typeAnswer';
import { getDisplayedMath, getFigures, getMessages, renderMessage } from './itemContent';

// The points that each kind of line has on a screen 320 points wide, after margins, padding and step numbers.
const NARROWEST_CONTAINERS = {
  promptLines: { width: 256, size: mathSizes.prompt },
  answers: { width: 224, size: mathSizes.step },
  stepLines: { width: 240, size: mathSizes.step },
};

const random = createRandom(1).drawFloat;

function* findWidthFaults(item) {
  for (const [kind, lines] of Object.entries(getDisplayedMath(item))) {
    const { width, size } = NARROWEST_CONTAINERS[kind];
    for (const math of lines) {
      if (getMinimumWidthEm(math) * size * MIN_MATH_SCALE > width) yield `${math} does not fit a narrow screen`;
    }
  }
}

function* findKeypadFaults(item) {
  if (typeof item.expected !== 'string') return;
  for (const language of LANGUAGES) {
    const { text, usesSecondPage } = typeAnswer(item.expected, item, language);
    const { result } = checkAnswer(text, item, { language, random });
    if (result !== 'correct') yield `typing ${item.expected} in ${language} gives ${text}, which is ${result}`;
    if (usesSecondPage) yield `typing ${item.expected} needs the second keypad page`;
  }
}

/** Returns a description of each fault in drawing item or typing its answer. Throws if a formula does not typeset. */
export function findDisplayFaults(item) {
  for (const message of getMessages(item)) {
    LANGUAGES.forEach((language) => typesetSentence(renderMessage(message, language).text, language));
  }
  return [...findWidthFaults(item), ...findKeypadFaults(item), ...getFigures(item).flatMap(getFigureProblems)];
}
