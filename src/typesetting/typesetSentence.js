import { splitMathSegments } from '../locales';
import { typesetFragments } from './typesetMath';

/**
 * Splits translated text into the units between which a line may wrap. Each is { pieces, continuesFormula }, and a
 * piece is { text } or { layout }. Whatever touches a formula, such as punctuation, is in the formula's unit.
 */
export function typesetSentence(text, language) {
  const words = [];
  const startWord = (continuesFormula) => words.push({ pieces: [], continuesFormula });
  startWord(false);
  for (const { isMath, content } of splitMathSegments(text)) {
    const pieces = isMath
      ? typesetFragments(content, language).map((layout) => ({ layout }))
      : content.split(/[ \n]/).map((word) => ({ text: word }));
    pieces.forEach((piece, index) => {
      if (index > 0) startWord(isMath);
      if (piece.text !== '') words[words.length - 1].pieces.push(piece);
    });
  }
  return words.filter(({ pieces }) => pieces.length > 0);
}
