/**
 * An answer is a row: an array of nodes. A node is { keyId }, and a template node also has slots, an array of rows.
 * In a definition, text is the MathString of a symbol and glyph is its character on screen.
 */
const DEFINITIONS = {
  decimal: { role: 'decimal', text: '.', glyph: '.' },
  plus: { role: 'sign', text: '+', glyph: '+' },
  minus: { role: 'sign', text: '-', glyph: '−' },
  plusMinus: { role: 'sign', text: '±', glyph: '±' },
  times: { role: 'operator', text: '*', glyph: '×' },
  divide: { role: 'operator', text: '÷', glyph: '÷' },
  equals: { role: 'relation', text: '=', glyph: '=' },
  less: { role: 'relation', text: '<', glyph: '<' },
  greater: { role: 'relation', text: '>', glyph: '>' },
  lessEqual: { role: 'relation', text: '<=', glyph: '≤' },
  greaterEqual: { role: 'relation', text: '>=', glyph: '≥' },
  union: { role: 'relation', text: 'U', glyph: '∪' },
  separator: { role: 'separator', text: ',', glyph: ',' },
  factorial: { role: 'postfix', text: '!', glyph: '!' },
  pi: { role: 'operand', text: 'pi', glyph: 'π' },
  infinity: { role: 'operand', text: 'inf', glyph: '∞' },
  emptySet: { role: 'operand', text: '{}', glyph: '∅' },
  reals: { role: 'operand', text: 'R', glyph: 'ℝ' },
  leftParenthesis: { role: 'opening', text: '(', glyph: '(' },
  leftBracket: { role: 'opening', text: '[', glyph: '[' },
  leftBrace: { role: 'opening', text: '{', glyph: '{' },
  rightParenthesis: { role: 'closing', text: ')', glyph: ')' },
  rightBracket: { role: 'closing', text: ']', glyph: ']' },
  rightBrace: { role: 'closing', text: '}', glyph: '}' },
  // A logarithm includes its opening parenthesis, so the extent of its argument is never ambiguous.
  log: { role: 'opening', text: 'log(', glyph: '(', functionName: 'log' },
  ln: { role: 'opening', text: 'ln(', glyph: '(', functionName: 'ln' },
  logBase: { role: 'opening', glyph: '(', functionName: 'log', slotCount: 1 },
  fraction: { role: 'operand', slotCount: 2 },
  power: { role: 'postfix', slotCount: 1 },
  sqrt: { role: 'operand', slotCount: 1 },
  cbrt: { role: 'operand', slotCount: 1 },
  nthRoot: { role: 'operand', slotCount: 2 },
  abs: { role: 'operand', slotCount: 1 },
};

const SPANISH_PUNCTUATION = { decimal: ',', separator: ';' };

/** Returns the definition of keyId. Digits and variable letters are their own key ids. */
export function getDefinition(keyId) {
  if (keyId in DEFINITIONS) return DEFINITIONS[keyId];
  if (keyId.length !== 1) throw new Error(`Unknown keyId "${keyId}"`);
  return { role: /\d/.test(keyId) ? 'digit' : 'operand', text: keyId, glyph: keyId };
}

export function getGlyph(keyId, language) {
  return (language === 'es' && SPANISH_PUNCTUATION[keyId]) || getDefinition(keyId).glyph;
}

export function createNode(keyId) {
  const { slotCount } = getDefinition(keyId);
  return slotCount ? { keyId, slots: Array.from({ length: slotCount }, () => []) } : { keyId };
}

/** Whether node has one of roles. node is undefined past either end of a row. */
export function hasRole(node, ...roles) {
  return node !== undefined && roles.includes(getDefinition(node.keyId).role);
}

export const startsOperand = (node) => hasRole(node, 'digit', 'decimal', 'operand', 'opening');
export const endsOperand = (node) => hasRole(node, 'digit', 'decimal', 'operand', 'closing', 'postfix');
export const holdsOnlyDigits = (row) => row.length > 0 && row.every((node) => hasRole(node, 'digit'));

/** Pairs the brackets of row, whatever their shape. partners maps the index of each paired bracket to its partner's. */
export function matchBrackets(row) {
  const partners = new Map();
  const openIndices = [];
  let hasStrayClosing = false;
  row.forEach((node, index) => {
    if (hasRole(node, 'opening')) openIndices.push(index);
    if (!hasRole(node, 'closing')) return;
    const openIndex = openIndices.pop();
    if (openIndex === undefined) hasStrayClosing = true;
    else partners.set(openIndex, index).set(index, openIndex);
  });
  const hasUnclosed = openIndices.length > 0;
  return { partners, hasUnclosed, isBalanced: !hasUnclosed && !hasStrayClosing };
}

/** Returns the index at which the run of juxtaposed factors that ends at endIndex starts. */
export function findTermStart(row, endIndex) {
  const { partners } = matchBrackets(row);
  let index = endIndex;
  while (endsOperand(row[index - 1])) {
    const factorIndex = hasRole(row[index - 1], 'closing') ? partners.get(index - 1) : index - 1;
    if (factorIndex === undefined) break;
    index = factorIndex;
  }
  return index;
}
