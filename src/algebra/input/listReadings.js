const MAX_AMBIGUOUS_COMMA_COUNT = 6;
const SET_KINDS = ['solutionSet', 'interval'];
const SET_LETTERS = ['R', 'U'];

function foldLetter(letter, { answerKind, variables }) {
  if (variables.includes(letter)) return letter;
  if (SET_KINDS.includes(answerKind) && SET_LETTERS.includes(letter.toUpperCase())) {
    return letter === 'r' || letter === 'R' ? 'R' : 'U';
  }
  return variables.includes(letter.toUpperCase()) ? letter.toUpperCase() : letter.toLowerCase();
}

/** The keypad has no "or" and no "and", so between relations the set operators stand for them. */
function replaceConnectives(text, { answerKind, variables }, language) {
  if (!SET_KINDS.includes(answerKind)) return text;
  const source = answerKind === 'interval' ? text.replace(/!=/g, '≠') : text;
  if (!/[<>≤≥≠=]/.test(source)) return source;
  const connected = source.replace(/[∪U]/g, ' or ').replace(/∩/g, ' and ');
  return language === 'es' && !variables.includes('y') ? connected.replace(/ y (?!\s*[<>≤≥≠=])/g, ' and ') : connected;
}

/** Returns every way to read each comma between two digits as a decimal separator or as a member separator. */
function listCommaReadings(text) {
  const [head, ...tails] = text
    .replace(/(^\s*|[-−+([{=;/]\s*),(?=\d)/g, '$1.')
    .replace(/(\d),(?=\d)/g, '$1\n')
    .split('\n');
  if (tails.length > MAX_AMBIGUOUS_COMMA_COUNT) return ['.', ','].map((comma) => [head, ...tails].join(comma));
  return tails.reduce(
    (readings, tail) => readings.flatMap((reading) => [`${reading}.${tail}`, `${reading},${tail}`]),
    [head],
  );
}

/** Returns the MathStrings that the learner's input may stand for, the most literal one first. */
export function listReadings(input, item, language) {
  const folded = input.replace(/\s/g, ' ').replace(/[a-z]/gi, (letter) => foldLetter(letter, item));
  const text = replaceConnectives(folded, item, language);
  return language === 'es' ? listCommaReadings(text) : [text];
}
