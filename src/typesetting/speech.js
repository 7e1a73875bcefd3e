import { isAtom } from '../algebra/notation';
import { splitMathSegments } from '../locales';
import { hasDecimalMember } from './formula/buildMathTree';
import { parseFormula } from './formula/parseFormula';

// Every speaker takes a node and say(key, values), which translates a key of the speech namespace.

const NAMED_POWERS = { 2: 'squared', 3: 'cubed' };
const NAMED_LETTERS = ['y', 'Δ'];

const speakNodes = (nodes, say) => nodes.map((node) => speakNode(node, say));

/** Whether node is spoken as one word, so that the construct around it needs no closing phrase. */
const isSimple = (node) => isAtom(node) && !node.subscript;

const isComposition = (node) => node.body?.factors?.some(({ operator }) => operator === '∘');

function speakMembers(members, say) {
  return speakNodes(members, say).join(
    ` ${say(hasDecimalMember(members) ? 'decimalListSeparator' : 'listSeparator')} `,
  );
}

function speakBrackets(open, body, close, say) {
  return `${say(`symbols.${open}`)} ${body} ${say(`symbols.${close}`)}`;
}

function speakNumber({ value, isRepeating }, say) {
  const number = value.replace('.', say('decimalSeparator'));
  return isRepeating ? say('repeating', { number }) : number;
}

function speakSymbol({ name, subscript }, say) {
  const letter = NAMED_LETTERS.includes(name) ? say(`letters.${name}`) : name;
  if (!subscript) return letter;
  return say(isSimple(subscript) ? 'subscript' : 'longSubscript', { letter, subscript: speakNode(subscript, say) });
}

function speakSum({ terms }, say) {
  const speakSign = (sign, index) => say(index === 0 && sign === '-' ? 'negative' : `symbols.${sign}`);
  return terms
    .map(({ sign, node }, index) => (sign ? `${speakSign(sign, index)} ` : '') + speakNode(node, say))
    .join(' ');
}

/** Juxtaposition is silent only in a plain monomial such as 5 x squared y. */
function speakProduct({ factors }, say) {
  const isPlain = (node) => isSimple(node.type === 'power' ? node.base : node);
  const isClosed = (node) => isPlain(node) && (node.type !== 'power' || node.exponent.value in NAMED_POWERS);
  const speakLink = (previous, { operator, node }) => {
    if (!operator && isClosed(previous) && isPlain(node)) return ' ';
    if (!operator && isComposition(previous)) return ` ${say('appliedTo')} `;
    const pause = previous.type === 'fraction' ? ',' : '';
    return `${pause} ${say(`symbols.${operator || '*'}`)} `;
  };
  return factors
    .map(
      (factor, index) => (index === 0 ? '' : speakLink(factors[index - 1].node, factor)) + speakNode(factor.node, say),
    )
    .join('');
}

function speakFraction(node, say) {
  const [numerator, denominator] = speakNodes([node.numerator, node.denominator], say);
  if (node.operator === '÷') return `${numerator} ${say('symbols.÷')} ${denominator}`;
  const isShort = isSimple(node.numerator) && isSimple(node.denominator);
  return say(isShort ? 'fraction' : 'longFraction', { numerator, denominator });
}

function speakPower(node, say) {
  const [base, exponent] = speakNodes([node.base, node.exponent], say);
  const key = NAMED_POWERS[node.exponent.value] ?? (isSimple(node.exponent) ? 'power' : 'longPower');
  return say(key, { base, exponent });
}

function speakRoot({ radicand, index }, say) {
  const indexedKey = index?.value === '3' ? 'cubeRoot' : 'root';
  const values = { radicand: speakNode(radicand, say), index: index && speakNode(index, say) };
  return say(index ? indexedKey : 'squareRoot', values);
}

function speakLog({ name, base, argument }, say) {
  return say(base ? 'logWithBase' : name, { base: base && speakNode(base, say), argument: speakNode(argument, say) });
}

function speakCall({ name, isInverse, args }, say) {
  const members = speakMembers(args, say);
  const argument = args.length === 1 && isSimple(args[0]) ? members : speakBrackets('(', members, ')', say);
  return say(isInverse ? 'inverseCall' : 'call', { name, argument });
}

function speakInterval({ open, close, members }, say) {
  const speakEndpoint = (node, isIncluded) => {
    const endpoint = speakNode(node, say);
    return isInfinite(node) ? endpoint : say(isIncluded ? 'included' : 'excluded', { endpoint });
  };
  return say('interval', {
    start: speakEndpoint(members[0], open === '['),
    end: speakEndpoint(members[1], close === ']'),
  });
}

const isInfinite = (node) => (node.type === 'sum' ? node.terms[0].node : node).name === 'inf';

/** (1, 2) may be a point or an interval, so it is read as written. */
function speakTuple(node, say) {
  const { open, close, members } = node;
  const isInterval = members.length === 2 && (open === '[' || close === ']' || members.some(isInfinite));
  return isInterval ? speakInterval(node, say) : speakBrackets(open, speakMembers(members, say), close, say);
}

function speakMatrix({ rows }, say) {
  const speakRow = (row, index) => say('matrixRow', { number: index + 1, entries: speakMembers(row, say) });
  return say('matrix', { rowCount: rows.length, columnCount: rows[0].length, rows: rows.map(speakRow).join('; ') });
}

function speakPiecewise(parts, say) {
  const conditions = parts.filter((_, index) => index % 2 === 1);
  const pieces = conditions.map((condition, index) => say('piece', { value: parts[2 * index], condition }));
  return say('piecewise', { pieces: pieces.join('; ') });
}

/** Each takes the spoken arguments of its construct. */
const CONSTRUCT_SPEAKERS = {
  sum: ([index, first, last, term], say) => say('summation', { index, first, last, term }),
  binom: ([total, chosen], say) => say('binomial', { total, chosen }),
  system: (equations, say) => say('system', { equations: equations.join('; ') }),
  piecewise: speakPiecewise,
  det: ([matrix], say) => say('determinant', { matrix }),
  augmented: ([left, right], say) => say(right ? 'augmentedPair' : 'augmented', { left, right }),
  overline: ([body], say) => say('overline', { body }),
};

function speakChain({ kind, operands, operators }, say) {
  const speakOperand = (node) => (kind === 'union' && node.type === 'tuple' ? speakInterval : speakNode)(node, say);
  const speakLink = (index) => (index === 0 ? '' : ` ${say(`symbols.${operators[index - 1]}`)} `);
  return operands.map((node, index) => speakLink(index) + speakOperand(node)).join('');
}

const SPEAKERS = {
  standalone: ({ name }, say) => say(`symbols.${name}`),
  number: speakNumber,
  symbol: speakSymbol,
  constant: ({ name }, say) => say(`constants.${name === '...' ? 'ellipsis' : name}`),
  sum: speakSum,
  product: speakProduct,
  fraction: speakFraction,
  power: speakPower,
  postfix: ({ operator, operand }, say) => `${speakNode(operand, say)} ${say(`symbols.${operator}`)}`,
  group: ({ bracket, body }, say) => speakBrackets(bracket, speakNode(body, say), bracket === '(' ? ')' : ']', say),
  abs: ({ body }, say) => say('absoluteValue', { body: speakNode(body, say) }),
  root: speakRoot,
  log: speakLog,
  call: speakCall,
  construct: ({ name, args }, say) => CONSTRUCT_SPEAKERS[name](speakNodes(args, say), say),
  tuple: speakTuple,
  set: ({ members }, say) =>
    members.length === 0 ? say('emptySet') : say('set', { members: speakMembers(members, say) }),
  matrix: speakMatrix,
  list: ({ members }, say) => speakMembers(members, say),
  chain: speakChain,
};

function speakNode(node, say) {
  return SPEAKERS[node.type](node, say);
}

/** Returns mathString as words for a screen reader, in the language of t. Throws NotationError. */
export function speakMath(mathString, t) {
  return speakNode(parseFormula(mathString), (key, values) => t(`speech:${key}`, { replace: values }));
}

/** Returns translated text with each formula between backticks replaced by its speech. */
export function speakText(text, t) {
  return splitMathSegments(text)
    .map(({ isMath, content }) => (isMath ? speakMath(content, t) : content))
    .join('');
}
