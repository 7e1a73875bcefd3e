import {
  endsOperand,
  findTermStart,
  getDefinition,
  getGlyph,
  hasRole,
  holdsOnlyDigits,
  matchBrackets,
  startsOperand,
} from './nodes';
import { isAnswerEmpty, splitMatrixRows } from './state';

/** No MathString contains empty parentheses, so they make an unfinished answer a parse error. */
const UNFINISHED_MARKER = '()';

const holdsFraction = (row) => row.some((node) => node.keyId === 'fraction');

function isParenthesized(row) {
  const isPair = row[0]?.keyId === 'leftParenthesis' && row[row.length - 1].keyId === 'rightParenthesis';
  return isPair && matchBrackets(row).partners.get(0) === row.length - 1;
}

/** Whether row is read as one operand after "/" or "^" without further parentheses. */
function isAtomic(row) {
  const isSingleOperand = row.length === 1 && hasRole(row[0], 'operand') && !holdsFraction(row);
  return isSingleOperand || holdsOnlyDigits(row) || isParenthesized(row);
}

function isSingleTerm(row) {
  return isParenthesized(row) || (findTermStart(row, row.length) === 0 && !holdsFraction(row));
}

/** A bracket left open in a slot must not pair with one outside it. Slots always use the decimal point. */
function serializeSlot(row) {
  const isFinished = row.length > 0 && matchBrackets(row).isBalanced;
  return (isFinished ? '' : UNFINISHED_MARKER) + serializeRow(row, 'en');
}

function serializeOperand(row, isBare) {
  return isBare ? serializeSlot(row) : `(${serializeSlot(row)})`;
}

/** Whether the node at index is the divisor of a "÷", with or without a sign of its own. */
function isDivisor(row, index) {
  return row[index - (hasRole(row[index - 1], 'sign') ? 2 : 1)]?.keyId === 'divide';
}

function serializeFraction([numerator, denominator], row, index) {
  const numeratorText = serializeOperand(numerator, isSingleTerm(numerator));
  const text = `${numeratorText}/${serializeOperand(denominator, isAtomic(denominator))}`;
  const bindsLeft = endsOperand(row[index - 1]) || isDivisor(row, index);
  const bindsRight = startsOperand(row[index + 1]) || hasRole(row[index + 1], 'postfix');
  return bindsLeft || bindsRight ? `(${text})` : text;
}

function serializePower([exponent], row, index) {
  const mayMergeWithNext = hasRole(row[index + 1], 'digit', 'decimal') && !isParenthesized(exponent);
  return `^${serializeOperand(exponent, isAtomic(exponent) && !mayMergeWithNext)}`;
}

const TEMPLATE_SERIALIZERS = {
  fraction: serializeFraction,
  power: serializePower,
  sqrt: ([radicand]) => `sqrt(${serializeSlot(radicand)})`,
  cbrt: ([radicand]) => `cbrt(${serializeSlot(radicand)})`,
  nthRoot: ([index, radicand]) => `nthRoot(${serializeSlot(radicand)}, ${serializeSlot(index)})`,
  abs: ([body]) => `abs(${serializeSlot(body)})`,
  logBase: ([base]) => `log_${serializeOperand(base, holdsOnlyDigits(base))}(`,
};

/** A Spanish comma after an operand stays a comma, so that the checker can read (4,7) as a point. */
function serializeDecimal(previous, language) {
  return endsOperand(previous) ? getGlyph('decimal', language) : '.';
}

function serializeNode(row, index, language) {
  const node = row[index];
  const previous = row[index - 1];
  if (node.slots) return TEMPLATE_SERIALIZERS[node.keyId](node.slots, row, index);
  if (hasRole(node, 'decimal')) return serializeDecimal(previous, language);
  if (hasRole(node, 'separator')) return `${getGlyph('separator', language)} `;
  const { text } = getDefinition(node.keyId);
  const isInfix = hasRole(node, 'operator', 'relation') || (hasRole(node, 'sign') && endsOperand(previous));
  return isInfix ? ` ${text} ` : text;
}

/** Adjacent letters could spell a word of the notation, and f, g, P or C before a parenthesis a function call. */
function needsSpace(left, right) {
  return /^(?:[a-zA-Z]{2}|[fgPC][(^])$/.test(left.slice(-1) + right[0]);
}

function serializeRow(row, language) {
  return row.reduce((text, node, index) => {
    // Linear text would attach a postfix to the exponent before it, not to the whole power.
    const marker = row[index - 1]?.keyId === 'power' && hasRole(node, 'postfix') ? UNFINISHED_MARKER : '';
    const nodeText = marker + serializeNode(row, index, language);
    return needsSpace(text, nodeText) ? `${text} ${nodeText}` : text + nodeText;
  }, '');
}

/** Returns the MathString of state, which is '' for an empty answer and does not parse for an unfinished one. */
export function serializeAnswer(state, language) {
  if (isAnswerEmpty(state)) return '';
  if (!state.columnCount) return serializeRow(state.cells[0], language).trim();
  const rowTexts = splitMatrixRows(state.cells.map(serializeSlot), state.columnCount);
  return `[${rowTexts.map((cellTexts) => `[${cellTexts.join(', ')}]`).join(', ')}]`;
}
