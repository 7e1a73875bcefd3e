import { tokenize } from './tokenize';
import TokenStream from './TokenStream';
import { createNumber } from './tree';

const SIGNS = ['+', '-', '±', '∓'];
const SEPARATORS = [',', ';'];
const CLOSING_BRACKETS = [')', ']', '}'];
const FUNCTION_LETTERS = ['f', 'g', 'P', 'C'];
const CONSTANT_LETTERS = ['i', 'e', 'R'];
const CONSTRUCTS = ['sum', 'binom', 'system', 'piecewise', 'det', 'augmented', 'overline'];
const ROOT_INDICES = { sqrt: null, '√': null, cbrt: '3', '∛': '3', '∜': '4' };
const ATOM_STARTS = ['number', 'letter', 'slot', 'pi'];
const FACTOR_STARTS = [
  ...ATOM_STARTS,
  ...CONSTRUCTS,
  ...Object.keys(ROOT_INDICES),
  ...['(', '[', 'nthRoot', 'abs', 'log', 'ln', '?'],
];

function createChainParser(kind, operatorTypes, parseOperand) {
  return (stream) => {
    const firstOperand = parseOperand(stream);
    if (!stream.isAt(operatorTypes)) return firstOperand;
    const operands = [firstOperand];
    const operators = [];
    while (stream.isAt(operatorTypes)) {
      operators.push(stream.read().type);
      operands.push(parseOperand(stream));
    }
    return { type: 'chain', kind, operands, operators };
  };
}

const parseUnion = createChainParser('union', ['U', '∩'], parseSum);
const parseRelation = createChainParser('relation', ['=', '≠', '<', '<=', '>', '>=', '≈', '∈'], parseUnion);
const parseConjunction = createChainParser('and', ['and'], parseRelation);
const parseDisjunction = createChainParser('or', ['or'], parseConjunction);
const parseArrows = createChainParser('arrow', ['=>', '<=>', '->', '<->'], parseList);

function parseMembers(stream) {
  const members = [parseDisjunction(stream)];
  while (stream.accept(SEPARATORS)) members.push(parseDisjunction(stream));
  return members;
}

function parseList(stream) {
  const members = parseMembers(stream);
  return members.length === 1 ? members[0] : { type: 'list', members };
}

function parseSum(stream) {
  const terms = [{ sign: stream.accept(SIGNS) ?? '', node: parseProduct(stream) }];
  while (stream.isAt(SIGNS)) terms.push({ sign: stream.read().type, node: parseSigned(stream, parseProduct) });
  return terms.length === 1 && terms[0].sign === '' ? terms[0].node : { type: 'sum', terms };
}

/** Parses an operand that may carry its own minus, as in 2 * -3 or x^-1. */
function parseSigned(stream, parseOperand) {
  if (!stream.accept(['-'])) return parseOperand(stream);
  return { type: 'sum', terms: [{ sign: '-', node: parseOperand(stream) }] };
}

function joinFactors(factors) {
  return factors.length === 1 ? factors[0].node : { type: 'product', factors };
}

/** Inside bars, a bar after a factor closes them, unless it opens a pair that ends a term, as in |3 - 2|x||. */
function isAtInnerBars(stream) {
  if (!FACTOR_STARTS.includes(stream.peek(1).type)) return false;
  const types = stream.tokens.slice(stream.index + 1).map((token) => token.type);
  const closingIndex = types.indexOf('|');
  const followsOperand = [...ATOM_STARTS, ')'].includes(types[closingIndex - 1]);
  return followsOperand && [...SIGNS, '|'].includes(types[closingIndex + 1]);
}

function isAtImplicitFactor(stream) {
  return stream.isAt(FACTOR_STARTS) || (stream.isAt(['|']) && (!stream.isInsideBars() || isAtInnerBars(stream)));
}

function parseImplicitFactor(stream) {
  if (stream.current.type === 'number' && stream.peek(-1).type === 'number') {
    const followsScript = ['^', '_'].includes(stream.peek(-2).type);
    if (!followsScript || !stream.current.followsSpace) stream.fail('incomplete');
  }
  return { operator: '', node: parsePower(stream) };
}

/** A division takes the juxtaposed factors before it and one factor after it: 3x/2y is ((3x)/2)y. */
function parseProduct(stream) {
  const factors = [{ operator: '', node: parsePower(stream) }];
  let numeratorIndex = 0;
  for (;;) {
    if (stream.isAt(['*', '∘'])) {
      numeratorIndex = factors.length;
      factors.push({ operator: stream.read().type, node: parseSigned(stream, parsePower) });
    } else if (stream.isAt(['/', '÷'])) {
      const operator = stream.read().type;
      const [first, ...rest] = factors.splice(numeratorIndex);
      const numerator = joinFactors([{ operator: '', node: first.node }, ...rest]);
      const denominator = parseSigned(stream, parsePower);
      factors.push({ operator: first.operator, node: { type: 'fraction', numerator, denominator, operator } });
    } else if (isAtImplicitFactor(stream)) {
      factors.push(parseImplicitFactor(stream));
    } else {
      return joinFactors(factors);
    }
  }
}

function parseBareOperand(stream) {
  return stream.parseNested(null, () => parseSigned(stream, parsePower));
}

function parsePower(stream) {
  let base = parsePrimary(stream);
  while (stream.isAt(['!', '%', '°'])) base = { type: 'postfix', operator: stream.read().type, operand: base };
  return stream.accept(['^']) ? { type: 'power', base, exponent: parseBareOperand(stream) } : base;
}

function parseArguments(stream) {
  if (!stream.accept(['('])) stream.fail('incomplete');
  const args = stream.parseNested('(', parseMembers);
  stream.expectClosing([')']);
  return args;
}

function parseFixedArguments(stream, argumentCount) {
  const args = parseArguments(stream);
  return args.length === argumentCount ? args : stream.fail('incomplete');
}

function parseSubscript(stream) {
  if (!stream.accept(['_'])) return null;
  return stream.isAt(['(', ...ATOM_STARTS]) ? stream.parseNested(null, parsePrimary) : stream.fail('incomplete');
}

function acceptInverseMark(stream) {
  const texts = [0, 1, 2, 3, 4, 5].map((offset) => stream.peek(offset).value ?? stream.peek(offset).type);
  const mark = ['^(-1)', '^-1'].find((candidate) => texts.join('').startsWith(`${candidate}(`));
  if (mark) stream.moveTo(stream.index + mark.length);
  return Boolean(mark);
}

/** A function letter is a call only when its parenthesis touches it: P(A) is a call, P (1 + r) a product. */
function parseLetter(stream, name) {
  if (FUNCTION_LETTERS.includes(name)) {
    const isInverse = acceptInverseMark(stream);
    const isCall = isInverse || (stream.isAt(['(']) && !stream.current.followsSpace);
    if (isCall) return { type: 'call', name, isInverse, args: parseArguments(stream) };
  }
  const subscript = parseSubscript(stream);
  return CONSTANT_LETTERS.includes(name) && !subscript
    ? { type: 'constant', name }
    : { type: 'symbol', name, subscript };
}

function parseMatrixRow(stream) {
  if (!stream.accept(['['])) stream.fail('incomplete');
  const row = stream.parseNested('[', parseMembers);
  stream.expectClosing([']']);
  return row;
}

function parseMatrix(stream) {
  const rows = [parseMatrixRow(stream)];
  while (stream.accept(SEPARATORS)) rows.push(parseMatrixRow(stream));
  stream.expectClosing([']']);
  return { type: 'matrix', rows };
}

/** Tells [[1, 2], [3, 4]] from nested grouping such as [[x + 1] - 2], by what follows the first inner bracket. */
function isAtMatrixRow(stream) {
  if (!stream.isAt(['['])) return false;
  let depth = 0;
  let hasSeparator = false;
  for (let offset = 0; stream.peek(offset).type !== 'end'; offset += 1) {
    const { type } = stream.peek(offset);
    if (['(', '[', '{'].includes(type)) depth += 1;
    if (CLOSING_BRACKETS.includes(type)) depth -= 1;
    if (depth === 1 && SEPARATORS.includes(type)) hasSeparator = true;
    if (depth === 0) {
      return (
        hasSeparator || (SEPARATORS.includes(stream.peek(offset + 1).type) && stream.peek(offset + 2).type === '[')
      );
    }
  }
  return false;
}

function parseBrackets(stream, open) {
  if (open === '[' && isAtMatrixRow(stream)) return stream.parseNested(open, parseMatrix);
  const members = stream.parseNested(open, parseMembers);
  if (members.length > 1) return { type: 'tuple', open, close: stream.expectClosing([')', ']']), members };
  stream.expectClosing([open === '(' ? ')' : ']']);
  return { type: 'group', bracket: open, body: members[0] };
}

function parseSet(stream) {
  const members = stream.isAt(['}']) ? [] : stream.parseNested('{', parseMembers);
  stream.expectClosing(['}']);
  return { type: 'set', members };
}

function parseBars(stream) {
  const body = stream.parseNested('|', parseSum);
  stream.expectClosing(['|']);
  return { type: 'abs', body };
}

function parseRoot(stream, index) {
  const radicand = stream.isAt(['(']) ? parseFixedArguments(stream, 1)[0] : parseBareOperand(stream);
  return { type: 'root', radicand, index: index && createNumber(index) };
}

/** Without parentheses a logarithm takes the juxtaposed numbers and letters after it: ln 2x is ln(2x). */
function parseLogArgument(stream) {
  if (stream.isAt(['('])) return parseFixedArguments(stream, 1)[0];
  const factors = [{ operator: '', node: parseBareOperand(stream) }];
  while (stream.isAt(ATOM_STARTS)) factors.push(parseImplicitFactor(stream));
  return joinFactors(factors);
}

function parsePrimary(stream) {
  const { type, value } = stream.read();
  if (type in ROOT_INDICES) return parseRoot(stream, ROOT_INDICES[type]);
  if (CONSTRUCTS.includes(type)) return { type: 'construct', name: type, args: parseArguments(stream) };
  switch (type) {
    case 'number':
      return value.endsWith('...') ? { type, value: value.slice(0, -3), isRepeating: true } : createNumber(value);
    case 'slot':
      return { type, index: value };
    case 'letter':
      return parseLetter(stream, value);
    case 'pi':
    case 'inf':
    case '...':
    case '?':
      return { type: 'constant', name: type };
    case '∅':
      return { type: 'set', members: [] };
    case '(':
    case '[':
      return parseBrackets(stream, type);
    case '{':
      return parseSet(stream);
    case '|':
      return parseBars(stream);
    case 'abs':
      return { type, body: parseFixedArguments(stream, 1)[0] };
    case 'nthRoot': {
      const [radicand, index] = parseFixedArguments(stream, 2);
      return { type: 'root', radicand, index };
    }
    case 'log':
      return { type, name: type, base: parseSubscript(stream), argument: parseLogArgument(stream) };
    case 'ln':
      return { type: 'log', name: type, base: null, argument: parseLogArgument(stream) };
    default:
      return stream.fail('incomplete');
  }
}

/**
 * Parses a MathString into a tree, or throws NotationError.
 * options.hasDecimalComma reads a comma between digits as a decimal separator, options.language 'es' reads "o" as
 * "or", and options.hasSlots allows the #0, #1... placeholders of formatMath.
 */
export function parseMath(text, options = {}) {
  const stream = new TokenStream(tokenize(text, options), text);
  if (stream.isAt(['end'])) stream.fail('empty');
  const tree = parseArrows(stream);
  if (!stream.isAt(['end'])) stream.fail(stream.isAt(CLOSING_BRACKETS) ? 'unbalanced' : 'incomplete');
  return tree;
}
