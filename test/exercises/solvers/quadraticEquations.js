import { evaluateMath } from '../../oracle';
import { readPrompt } from './readPrompt';

const CANDIDATES = Array.from({ length: 60 }, (_, index) => index + 1);

const hasProduct = (x, { difference, total }) => x * (x + difference) === total;
const hasHypotenuse = (x, { difference, hypotenuse }) => Math.abs(Math.hypot(x, x + difference) - hypotenuse) < 1e-9;

/** A border is four strips and four corner squares. */
const hasBorderArea = (x, { width, length, total }) => 2 * x * width + 2 * x * length + 4 * x * x === total;

/** Each team plays the teams listed before it. */
const countGames = (teamCount) => (teamCount === 1 ? 0 : teamCount - 1 + countGames(teamCount - 1));

/** Whether the answer x fits the story, by prompt name. */
const STORY_CONDITIONS = {
  numberPlusSquare: (x, { total }) => x + x * x === total,
  consecutiveIntegers: (x, { total }) => x * (x + 1) === total,
  numberPair: hasProduct,
  garden: hasProduct,
  chairs: hasProduct,
  sail: (x, { difference, total }) => (x * (x + difference)) / 2 === total,
  triangle: hasHypotenuse,
  courtyard: hasHypotenuse,
  boats: hasHypotenuse,
  ball: (x, { height }) => evaluateMath(height, { x }) === 0,
  tournament: (x, { total }) => countGames(x) === total,
  banner: (x, { difference, total }) => x * (2 * x + difference) === total,
  rug: hasBorderArea,
  pool: hasBorderArea,
  photo: hasBorderArea,
};

function searchStory({ promptName, values }) {
  const answers = CANDIDATES.filter((x) => STORY_CONDITIONS[promptName](x, values));
  if (answers.length !== 1) throw new Error(`${promptName} has ${answers.length} answers, expected 1`);
  return { answer: answers[0], solutions: [{ x: answers[0] }] };
}

export default {
  'square-root-property': readPrompt,
  'completing-the-square': readPrompt,
  'quadratic-formula': readPrompt,
  'quadratic-word-problems': searchStory,
};
