import { createGroup, isAtom, mapChildren, parseMath, someNode, unwrapGroups } from '../../algebra/notation';

/** Symbols that a sentence may quote on their own, as in "`<` becomes `>`". */
export const STANDALONE_SYMBOLS = '+ - ± * ÷ ∘ = ≠ < <= > >= ≈ U ∩ ( ) [ ] { } | ! log ln'.split(' ');

const isStackedFraction = (node) => node.type === 'fraction' && node.operator === '/' && !node.isSlashed;
const isNegativeFraction = (node) =>
  node.type === 'sum' && node.terms.length === 1 && isStackedFraction(node.terms[0].node);
const isFractionGroup = (node) => node.type === 'group' && isStackedFraction(node.body);

function startsWithDigit(node) {
  if (node.type === 'power') return startsWithDigit(node.base);
  return node.type === 'postfix' ? startsWithDigit(node.operand) : node.type === 'number';
}

/** A sign never touches another operator: 5 - -3 is set as 5 - (-3). */
const encloseSigned = (node) => (node.type === 'sum' ? createGroup(node) : node);

/** A script or a postfix after a bare root or logarithm would seem to belong to its argument. */
const encloseFunction = (node) => (['root', 'log'].includes(node.type) ? createGroup(node) : node);

/** Restores the brackets of a logarithm that another factor follows: ln(2)x, not ln 2x. */
function encloseLogArgument(node) {
  return node.type === 'log' && node.argument.type !== 'group'
    ? { ...node, argument: createGroup(node.argument) }
    : node;
}

/** Whether the fraction in the brackets of factors[index] reads the same without them. */
function hasRedundantBrackets(factors, index, followsSign) {
  const { operator, node } = factors[index];
  const next = factors[index + 1];
  if (node.type !== 'group') return false;
  const isCoefficient = next?.operator === '' && !startsWithDigit(next.node);
  if (isNegativeFraction(node.body)) return index === 0 && !followsSign && isCoefficient && next.node.type !== 'group';
  if (!isStackedFraction(node.body) || (index > 0 && operator === '')) return false;
  if (next?.operator !== '') return true;
  const precedesFraction =
    next.node.type === 'group' && (isFractionGroup(next.node) || isNegativeFraction(next.node.body));
  return isCoefficient && !precedesFraction;
}

function adaptProduct({ factors }, { followsSign }) {
  const adaptFactor = ({ operator, node }, index) => {
    const needsDot = index > 0 && operator === '' && startsWithDigit(node) && factors[index - 1].node.type !== 'group';
    const factor = { operator: needsDot ? '*' : operator };
    if (hasRedundantBrackets(factors, index, followsSign)) return { ...factor, node: node.body };
    if (index === factors.length - 1) return { ...factor, node: encloseSigned(node) };
    return { ...factor, node: node.isSlashed ? createGroup(node) : encloseLogArgument(encloseSigned(node)) };
  };
  return { type: 'product', factors: factors.map(adaptFactor) };
}

function encloseTrailingLog(node) {
  if (node.type !== 'product') return encloseLogArgument(node);
  const lastFactor = node.factors[node.factors.length - 1];
  return {
    ...node,
    factors: [...node.factors.slice(0, -1), { ...lastFactor, node: encloseLogArgument(lastFactor.node) }],
  };
}

/** A learner can read log x - 5 as log(x - 5), so an argument stays bare only before another logarithm. */
function adaptSum({ terms }) {
  const adaptTerm = ({ sign, node }, index) => {
    const isEndClear = index === terms.length - 1 || someNode(terms[index + 1].node, ({ type }) => type === 'log');
    return { sign, node: encloseSigned(isEndClear ? node : encloseTrailingLog(node)) };
  };
  return { type: 'sum', terms: terms.map(adaptTerm) };
}

function adaptFraction(node, { isInScript }) {
  if (node.operator === '/' && !isInScript) return mapChildren(node, unwrapGroups);
  const adaptOperand = (operand) =>
    isFractionGroup(operand) ? operand.body : encloseLogArgument(encloseSigned(operand));
  return { ...mapChildren(node, adaptOperand), isSlashed: node.operator === '/' };
}

function adaptLog(node, { isInScript }) {
  const log = mapChildren(node, unwrapGroups);
  const canStayBare = !isInScript && (isAtom(log.argument) || log.argument.type === 'abs');
  return canStayBare ? log : encloseLogArgument(log);
}

/** Each adapter receives a node whose children are already adapted. */
const ADAPTERS = {
  symbol: (node) => mapChildren(node, unwrapGroups),
  sum: adaptSum,
  product: adaptProduct,
  fraction: adaptFraction,
  power: (node) => ({ ...node, base: encloseFunction(node.base), exponent: unwrapGroups(node.exponent) }),
  postfix: (node) => mapChildren(node, encloseFunction),
  root: (node) => mapChildren(node, unwrapGroups),
  log: adaptLog,
};

function adaptNode(node, context) {
  const scripts = [node.exponent, node.subscript, node.index, node.type === 'log' && node.base];
  const adaptChild = (child) =>
    adaptNode(child, {
      isInScript: context.isInScript || scripts.includes(child),
      followsSign: node.type === 'sum' && node.terms.some((term) => term.node === child && term.sign !== ''),
    });
  const adapted = mapChildren(node, adaptChild);
  return ADAPTERS[node.type]?.(adapted, context) ?? adapted;
}

/**
 * Parses mathString into a notation tree whose group nodes are exactly the brackets that a textbook prints, those of
 * a logarithm included. A fraction inside a script has isSlashed, since it would be too small to read when stacked.
 * One of STANDALONE_SYMBOLS gives { type: 'standalone', name }.
 */
export function parseFormula(mathString) {
  if (STANDALONE_SYMBOLS.includes(mathString)) return { type: 'standalone', name: mathString };
  return adaptNode(parseMath(mathString), { isInScript: false, followsSign: false });
}
