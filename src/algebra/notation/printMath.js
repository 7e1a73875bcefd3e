import { someNode } from './tree';

const printMembers = (members) => members.map(printMath).join(', ');
const printSubscript = (subscript) => (subscript ? `_${printMath(subscript)}` : '');

function printSum({ terms }) {
  return terms.map(({ sign, node }, index) => (index === 0 ? sign : ` ${sign} `) + printMath(node)).join('');
}

/** Whether writing right directly after left would merge two tokens or turn a product into a call. */
function needsSpace(left, right) {
  if (/\d$/.test(left) && /^[\d.]/.test(right)) return true;
  if (/[a-z]$/i.test(left) && /^[a-z]{2,}[(_]/i.test(right)) return true;
  if (/[fgPC]$/.test(left) && right.startsWith('(')) return true;
  return /^(pi|ln|or)$/i.test(left.slice(-1) + right[0]);
}

function printProduct({ factors }) {
  return factors.reduce((text, { operator, node }) => {
    const factorText = printMath(node);
    if (operator) return `${text} ${operator} ${factorText}`;
    return needsSpace(text, factorText) ? `${text} ${factorText}` : text + factorText;
  }, '');
}

function printRoot({ radicand, index }) {
  if (!index) return `sqrt(${printMath(radicand)})`;
  return index.value === '3' ? `cbrt(${printMath(radicand)})` : `nthRoot(${printMembers([radicand, index])})`;
}

/** Nested bars are ambiguous in linear text, so the outer pair prints as abs(). */
function printAbs({ body }) {
  return someNode(body, (node) => node.type === 'abs') ? `abs(${printMath(body)})` : `|${printMath(body)}|`;
}

const PRINTERS = {
  number: ({ value, isRepeating }) => (isRepeating ? `${value}...` : value),
  symbol: ({ name, subscript }) => name + printSubscript(subscript),
  constant: ({ name }) => name,
  sum: printSum,
  product: printProduct,
  fraction: ({ numerator, denominator, operator }) =>
    printMath(numerator) + (operator === '÷' ? ' ÷ ' : '/') + printMath(denominator),
  power: ({ base, exponent }) => `${printMath(base)}^${printMath(exponent)}`,
  postfix: ({ operator, operand }) => printMath(operand) + operator,
  group: ({ bracket, body }) => (bracket === '(' ? `(${printMath(body)})` : `[${printMath(body)}]`),
  abs: printAbs,
  root: printRoot,
  log: ({ name, base, argument }) => `${name}${printSubscript(base)}(${printMath(argument)})`,
  call: ({ name, isInverse, args }) => `${name}${isInverse ? '^(-1)' : ''}(${printMembers(args)})`,
  construct: ({ name, args }) => `${name}(${printMembers(args)})`,
  tuple: ({ open, close, members }) => open + printMembers(members) + close,
  set: ({ members }) => `{${printMembers(members)}}`,
  matrix: ({ rows }) => `[${rows.map((row) => `[${printMembers(row)}]`).join(', ')}]`,
  list: ({ members }) => printMembers(members),
  chain: ({ operands, operators }) =>
    operands.map((operand, index) => (index === 0 ? '' : ` ${operators[index - 1]} `) + printMath(operand)).join(''),
};

/** Returns the canonical MathString of tree. Brackets are printed only where tree has a group node. */
export function printMath(tree) {
  return PRINTERS[tree.type](tree);
}
