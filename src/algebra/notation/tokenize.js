import NotationError from './NotationError';

const WORDS = 'nthRoot|sqrt|cbrt|abs|log|ln|piecewise|pi|inf|or|and|sum|binom|system|det|augmented|overline';
const OPERATORS = String.raw`[+±∓*/÷∘^_!%°≠≈∈∩()[\]{}|,;?√∛∜∅]|->?|<=>|<->|[<>]=?|=>?|\.\.\.`;

function createTokenPattern(separators) {
  const number = String.raw`\d+\.\d+\.\.\.|\d+(?:[${separators}]\d+)?|\.\d+`;
  return new RegExp(String.raw`(\s*)(?:(${number})|#(\d+)|(?=[a-z]{2})(${WORDS})|([a-zΔ])|(${OPERATORS}))`, 'iy');
}

const POINT_TOKEN_PATTERN = createTokenPattern('.');
const COMMA_TOKEN_PATTERN = createTokenPattern('.,');
const WORDS_BY_LOWER_CASE = new Map(WORDS.split('|').map((word) => [word.toLowerCase(), word]));

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const ALIASES = {
  '−': '-',
  '–': '-',
  '×': '*',
  '·': '*',
  '⋅': '*',
  '≤': '<=',
  '≥': '>=',
  '…': '...',
  π: ' pi ',
  '∞': ' inf ',
  '∪': ' U ',
  ℝ: ' R ',
};
const ALIAS_PATTERN = new RegExp(`[${Object.keys(ALIASES).join('')}]`, 'g');
const SUPERSCRIPT_PATTERN = new RegExp(`(⁻?)([${SUPERSCRIPT_DIGITS}]+)`, 'g');

function replaceAliases(text) {
  return text
    .replace(ALIAS_PATTERN, (character) => ALIASES[character])
    .replace(SUPERSCRIPT_PATTERN, (_, minus, digits) => {
      const exponent = [...digits].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join('');
      return `^(${minus ? '-' : ''}${exponent})`;
    });
}

function createLetterToken(letter, language) {
  if (letter === 'U') return { type: 'U' };
  if (language === 'es' && letter.toLowerCase() === 'o') return { type: 'or' };
  return { type: 'letter', value: letter };
}

function createToken({ 2: number, 3: slotIndex, 4: word, 5: letter, 6: operator }, language) {
  if (number) return { type: 'number', value: number.replace(',', '.') };
  if (slotIndex) return { type: 'slot', value: Number(slotIndex) };
  if (word) return { type: WORDS_BY_LOWER_CASE.get(word.toLowerCase()) };
  if (letter) return createLetterToken(letter, language);
  return { type: operator };
}

/** Splits text into allowlisted tokens. The type of a word or operator token is its own text. */
export function tokenize(text, { hasDecimalComma, hasSlots, language }) {
  const source = replaceAliases(text).trim();
  const pattern = hasDecimalComma ? COMMA_TOKEN_PATTERN : POINT_TOKEN_PATTERN;
  const tokens = [];
  pattern.lastIndex = 0;
  while (pattern.lastIndex < source.length) {
    const match = pattern.exec(source);
    const token = match && createToken(match, language);
    if (!token || (token.type === 'slot' && !hasSlots)) throw new NotationError('unknownCharacter', text);
    token.followsSpace = match[1] !== '';
    tokens.push(token);
  }
  return tokens;
}
