/**
 * Builders for the MathML-like tree that layoutMathTree draws. Any node may also carry `id`, which puts its box in
 * the layout, and `role`, which colors it and its descendants: `{ ...createNumber('2'), id: 'a', role: 'highlight' }`.
 */

export const BASE_ROLE = 'base';
export const HIGHLIGHT_ROLE = 'highlight';

const OPERATOR_GLYPHS = {
  '-': '−',
  '*': '⋅',
  '<=': '≤',
  '>=': '≥',
  '=>': '⇒',
  '<=>': '⇔',
  '->': '→',
  '<->': '↔',
  U: '∪',
};

const CHARACTERS_BY_SPACING = {
  binary: '+−±∓⋅×÷∘∪∩',
  relation: '=≠<>≤≥≈∈⇒⇔→↔',
  open: '([{',
  close: ')]}!',
  punctuation: ',;',
  prefix: '∑',
};

// The font's default empty set looks like a slashed zero; its variant is round.
const IDENTIFIER_ATTRIBUTES = { Δ: { mathvariant: 'normal' }, '∅': { mathvariant: '-tex-variant' } };

function getDefaultSpacing(glyph) {
  const spacings = Object.keys(CHARACTERS_BY_SPACING);
  return spacings.find((spacing) => CHARACTERS_BY_SPACING[spacing].includes(glyph)) ?? 'ordinary';
}

export const createRow = (children) => ({ kind: 'mrow', children });

/** A single Latin or lower-case Greek letter is italic; anything else is upright. */
export const createIdentifier = (text) => ({ kind: 'mi', text, attributes: IDENTIFIER_ATTRIBUTES[text] });

export const createNumber = (text) => ({ kind: 'mn', text });

export const createText = (text) => ({ kind: 'mtext', text });

/** An upright name such as log: a thin space separates it from its neighbors, except from a bracket. */
export const createFunctionName = (text) => ({ kind: 'mi', text, spacing: 'prefix' });

/**
 * text is a glyph or an operator of the notation, such as '<='. spacing is a key of CHARACTERS_BY_SPACING or
 * 'ordinary'. A binary operator with no left operand is spaced as a unary one. With isStretchy, a bracket grows to
 * the height of its row.
 */
export function createOperator(text, { spacing, isStretchy = false } = {}) {
  const glyph = OPERATOR_GLYPHS[text] ?? text;
  return {
    kind: 'mo',
    text: glyph,
    spacing: spacing ?? getDefaultSpacing(glyph),
    attributes: { stretchy: isStretchy, symmetric: isStretchy },
  };
}

/** Dimensions are in em. */
export const createSpace = (width, { ascent = 0, depth = 0 } = {}) => ({
  kind: 'mspace',
  attributes: { width: `${width.toFixed(4)}em`, height: `${ascent.toFixed(4)}em`, depth: `${depth.toFixed(4)}em` },
});

export const createFraction = (numerator, denominator, { hasRule = true } = {}) => ({
  kind: 'mfrac',
  children: [numerator, denominator],
  attributes: hasRule ? undefined : { linethickness: 0 },
});

export function createScripts(base, { subscript, superscript }) {
  if (subscript && superscript) return { kind: 'msubsup', children: [base, subscript, superscript] };
  return subscript ? { kind: 'msub', children: [base, subscript] } : { kind: 'msup', children: [base, superscript] };
}

/** The limits are below and above base in display style, and beside it in inline style. */
export const createLimits = (base, lower, upper) => ({ kind: 'munderover', children: [base, lower, upper] });

export const createRadical = (radicand, index) =>
  index ? { kind: 'mroot', children: [radicand, index] } : { kind: 'msqrt', children: [radicand] };

/** notation is 'box' for a frame around body, or 'top' for a bar over it. */
export const createEnclosure = (body, notation) => ({
  kind: 'menclose',
  children: [body],
  attributes: { notation, 'data-padding': '0.14em', 'data-thickness': '0.05em' },
});

/** Whether node holds a stacked fraction, a table or limits at full size, so that brackets around it must grow. */
export function isTall({ kind, children = [] }) {
  if (['mfrac', 'mtable', 'munderover'].includes(kind)) return true;
  const hasScripts = ['msub', 'msup', 'msubsup', 'mroot'].includes(kind);
  return hasScripts ? isTall(children[0]) : children.some(isTall);
}

/** Returns body between two brackets, which grow only around a tall body. An empty open or close is left out. */
export function createFenced(open, body, close) {
  const isStretchy = isTall(body);
  const createFence = (text, spacing) => (text ? [createOperator(text, { spacing, isStretchy })] : []);
  return createRow([...createFence(open, 'open'), body, ...createFence(close, 'close')]);
}

/** rows is an array of arrays of nodes. attributes are those of MathML's mtable, such as columnalign. */
export const createTable = (rows, attributes) => ({
  kind: 'mtable',
  attributes,
  children: rows.map((cells) => ({ kind: 'mtr', children: cells.map((cell) => ({ kind: 'mtd', children: [cell] })) })),
});
