import { parseMath, unwrapGroups } from '../../src/algebra/notation';
import { getKeypadPages } from '../../src/editor';

const KEY_IDS = {
  '.': 'decimal',
  '+': 'plus',
  '-': 'minus',
  '±': 'plusMinus',
  '*': 'times',
  '!': 'factorial',
  '=': 'equals',
  '<': 'less',
  '>': 'greater',
  '<=': 'lessEqual',
  '>=': 'greaterEqual',
  '(': 'leftParenthesis',
  ')': 'rightParenthesis',
  '[': 'leftBracket',
  ']': 'rightBracket',
  U: 'union',
  R: 'reals',
  inf: 'infinity',
};

const getKeyId = (text) => KEY_IDS[text] ?? text;
const getOptionalKeys = (text) => (text ? [getKeyId(text)] : []);

function joinKeys(nodes, getJoinerKeyId) {
  return nodes.flatMap((node, index) => [...(index > 0 ? [getJoinerKeyId(index - 1)] : []), ...getKeys(node)]);
}

const getMemberKeys = (members) => joinKeys(members, () => 'separator');
const getSlotKeys = (node) => [...getKeys(unwrapGroups(node)), 'right'];

function getFractionKeys({ numerator, denominator, operator }) {
  if (operator === '÷') return [...getKeys(numerator), 'divide', ...getKeys(denominator)];
  const isSimpleNumerator = ['number', 'symbol'].includes(numerator.type);
  const numeratorKeys = isSimpleNumerator
    ? [...getKeys(numerator), 'fraction']
    : ['fraction', ...getSlotKeys(numerator)];
  return [...numeratorKeys, ...getSlotKeys(denominator)];
}

function getPowerKeys({ base, exponent }) {
  if (exponent.value === '2') return [...getKeys(base), 'square'];
  // A sign leaves an exponent that holds only digits, so 2^(1 - n) is typed with its parentheses.
  const firstTerm = unwrapGroups(exponent).terms?.[0];
  const needsParentheses = firstTerm?.sign === '' && firstTerm.node.type === 'number';
  return [...getKeys(base), 'power', ...(needsParentheses ? [...getKeys(exponent), 'right'] : getSlotKeys(exponent))];
}

function getRootKeys({ radicand, index }) {
  if (!index) return ['sqrt', ...getSlotKeys(radicand)];
  return [...(index.value === '3' ? ['cbrt'] : ['nthRoot', ...getSlotKeys(index)]), ...getSlotKeys(radicand)];
}

const KEY_GETTERS = {
  number: ({ value }) => [...value].map(getKeyId),
  symbol: ({ name, subscript }) => (subscript ? [name, 'subscript'] : [name]),
  constant: ({ name }) => [getKeyId(name)],
  sum: ({ terms }) => terms.flatMap(({ sign, node }) => [...getOptionalKeys(sign), ...getKeys(node)]),
  product: ({ factors }) => factors.flatMap(({ operator, node }) => [...getOptionalKeys(operator), ...getKeys(node)]),
  fraction: getFractionKeys,
  power: getPowerKeys,
  postfix: ({ operator, operand }) => [...getKeys(operand), getKeyId(operator)],
  group: ({ body }) => ['leftParenthesis', ...getKeys(body), 'rightParenthesis'],
  abs: ({ body }) => ['abs', ...getSlotKeys(body)],
  root: getRootKeys,
  log: ({ name, base, argument }) => [
    ...(base ? ['logBase', ...getSlotKeys(base)] : [name]),
    ...getKeys(argument),
    'rightParenthesis',
  ],
  tuple: ({ open, close, members }) => [getKeyId(open), ...getMemberKeys(members), getKeyId(close)],
  set: ({ members }) => (members.length > 0 ? ['leftBrace', ...getMemberKeys(members), 'rightBrace'] : ['emptySet']),
  matrix: ({ rows }) => joinKeys(rows.flat(), () => 'right'),
  list: ({ members }) => getMemberKeys(members),
  chain: ({ operands, operators }) => joinKeys(operands, (index) => getKeyId(operators[index])),
};

/** A node type that cannot be typed stands for itself, and so fails as a missing key. */
function getKeys(node) {
  return node.type in KEY_GETTERS ? KEY_GETTERS[node.type](node) : [node.type];
}

/** Returns the ids of the keys that type mathString, without page switches. Throws if item's keypad lacks one. */
export function getKeySequence(mathString, item) {
  const tree = parseMath(mathString);
  const omitsBraces = item.answerKind === 'solutionSet' && tree.type === 'set' && tree.members.length > 0;
  const keyIds = omitsBraces ? getMemberKeys(tree.members) : getKeys(tree);

  const availableKeyIds = getKeypadPages(item).flat(2);
  const missingKeyId = keyIds.find((keyId) => !availableKeyIds.includes(keyId));
  if (missingKeyId) throw new Error(`Cannot type "${mathString}": key "${missingKeyId}" is on neither keypad page`);
  return keyIds;
}
