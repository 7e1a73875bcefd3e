import { createGroup, createNumber, mapChildren, parseMath } from '../../algebra/notation';
import { isFraction } from './numbers';

const SIGNIFICANT_DIGIT_COUNT = 15;
const COMPOUND_TYPES = ['sum', 'product', 'fraction', 'chain', 'list'];

const groupIf = (condition, node) => (condition ? createGroup(node) : node);
const groupCompound = (node) => groupIf(COMPOUND_TYPES.includes(node.type), node);
const groupOperand = (node) => groupIf(node.type === 'power', groupCompound(node));
const isNumeric = (value) => typeof value === 'number' || isFraction(value);
const isNegation = (node) => node.type === 'sum' && node.terms.length === 1 && node.terms[0].sign === '-';
const hasExplicitOperator = (node) => node.type === 'product' && node.factors.some((factor) => factor.operator);
const negateSign = (sign) => ({ '': '-', '+': '-', '-': '+' })[sign] ?? sign;

function createMagnitude(value) {
  if (!isFraction(value)) {
    if (!Number.isFinite(value)) throw new RangeError(`formatMath received the value ${value}`);
    return createNumber(Math.abs(Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))));
  }
  if (Number(value.d) === 1) return createNumber(value.n);
  return { type: 'fraction', numerator: createNumber(value.n), denominator: createNumber(value.d), operator: '/' };
}

function createValueTree(value) {
  if (!isNumeric(value)) return parseMath(typeof value === 'string' ? value : value.math);
  const magnitude = createMagnitude(value);
  return Number(value) < 0 ? { type: 'sum', terms: [{ sign: '-', node: magnitude }] } : magnitude;
}

/** Returns the value of node if it is a slot that holds a number or a Fraction, else null. */
function getSlotNumber(node, values) {
  return node.type === 'slot' && isNumeric(values[node.index]) ? values[node.index] : null;
}

function isSlotEqualTo(node, values, integer) {
  const value = getSlotNumber(node, values);
  return value !== null && Number(value) === integer;
}

function isZerothPower(node, values) {
  return node.type === 'power' && node.base.type === 'symbol' && isSlotEqualTo(node.exponent, values, 0);
}

function startsWithDigit(node) {
  const first = node.base ?? node.operand ?? node.factors?.[0].node;
  return node.type === 'number' || (node.type !== 'log' && Boolean(first) && startsWithDigit(first));
}

/** Returns the factors that stand for one filled factor, so that 2 times 3x is 2(3x) and 2 times 3^x is 2 * 3^x. */
function arrangeFactor({ operator, node }, index, factors) {
  const isJuxtaposed = index > 0 && operator === '';
  if (node.type === 'sum') return [{ operator, node: createGroup(node) }];
  if (node.type === 'fraction') {
    return [{ operator, node: groupIf(isJuxtaposed || factors[index + 1]?.operator === '', node) }];
  }
  if (isJuxtaposed && startsWithDigit(node)) {
    return [node.type === 'power' ? { operator: '*', node } : { operator, node: createGroup(node) }];
  }
  if (node.type !== 'product') return [{ operator, node }];
  return [{ operator, node: node.factors[0].node }, ...node.factors.slice(1)];
}

function joinFactors(factors) {
  if (factors.length === 0) return createNumber(1);
  if (factors.length === 1) return factors[0].node;
  return { type: 'product', factors: factors.flatMap(arrangeFactor) };
}

/** Returns the terms for sign applied to node: an added sum is spliced in, a subtracted sum is bracketed. */
function spliceTerm(sign, node) {
  if (node.type !== 'sum') return [{ sign, node }];
  return sign === '' || sign === '+' ? node.terms : [{ sign, node: createGroup(node) }];
}

function fillProductTerm(sign, templateFactors, values) {
  const coefficient = templateFactors[1].operator === '' ? getSlotNumber(templateFactors[0].node, values) : null;
  const factors = templateFactors
    .filter(({ node }) => !isZerothPower(node, values))
    .map(({ operator, node }) => ({ operator, node: fillTemplate(node, values) }));
  if (factors.length === 0) return [{ sign, node: createNumber(1) }];
  if (coefficient !== null && Number(coefficient) === 0) return [];

  let termSign = sign;
  const isLeadingOrAdded = sign === '' || (sign === '+' && templateFactors[1].operator === '');
  if (isNegation(factors[0].node) && (coefficient !== null || isLeadingOrAdded)) {
    termSign = negateSign(sign);
    factors[0] = { operator: '', node: factors[0].node.terms[0].node };
  }
  if (coefficient === null || Math.abs(Number(coefficient)) !== 1) return spliceTerm(termSign, joinFactors(factors));

  const node = joinFactors(factors.slice(1));
  const isRedundantGroup = node.type === 'group' && (termSign === '' || (termSign === '+' && !isNegation(node.body)));
  return spliceTerm(termSign, isRedundantGroup ? node.body : node);
}

function fillTerm({ sign, node }, values) {
  if (node.type === 'product') return fillProductTerm(sign, node.factors, values);
  const value = getSlotNumber(node, values);
  if (value === null) return spliceTerm(sign, fillTemplate(node, values));
  if (Number(value) === 0) return [];
  return [{ sign: Number(value) < 0 ? negateSign(sign) : sign, node: createMagnitude(value) }];
}

function fillSum(templateTerms, values) {
  const terms = templateTerms
    .flatMap((term) => fillTerm(term, values))
    .map(({ sign, node }, index) => {
      const isPositive = sign === '' || sign === '+';
      const positiveSign = index === 0 ? '' : '+';
      return { sign: isPositive ? positiveSign : sign, node };
    });
  if (terms.length === 0) return createNumber(0);
  return terms.length === 1 && terms[0].sign === '' ? terms[0].node : { type: 'sum', terms };
}

function fillFraction(node, values) {
  const numerator = fillTemplate(node.numerator, values);
  if (isSlotEqualTo(node.denominator, values, 1)) return numerator.type === 'group' ? numerator.body : numerator;
  return {
    ...node,
    numerator: groupIf(['sum', 'fraction'].includes(numerator.type) || hasExplicitOperator(numerator), numerator),
    denominator: groupCompound(fillTemplate(node.denominator, values)),
  };
}

function fillPower(node, values) {
  if (isZerothPower(node, values)) return createNumber(1);
  const base = fillTemplate(node.base, values);
  if (isSlotEqualTo(node.exponent, values, 1)) return base;
  return { ...node, base: groupOperand(base), exponent: groupOperand(fillTemplate(node.exponent, values)) };
}

/** Brackets whose content collapsed to a letter, as in (x + 0), are dropped; those around a slot are kept. */
function fillGroup(node, values) {
  const body = fillTemplate(node.body, values);
  const hasCollapsed = body.type === 'symbol' && ['sum', 'product'].includes(node.body.type);
  return hasCollapsed || body.type === 'group' ? body : { ...node, body };
}

/** Returns the tree of a formatMath template with each slot replaced by its entry in values. */
export function fillTemplate(node, values) {
  const fill = (child) => child && fillTemplate(child, values);
  switch (node.type) {
    case 'slot':
      return createValueTree(values[node.index]);
    case 'sum':
      return fillSum(node.terms, values);
    case 'product':
      return fillSum([{ sign: '', node }], values);
    case 'fraction':
      return fillFraction(node, values);
    case 'power':
      return fillPower(node, values);
    case 'group':
      return fillGroup(node, values);
    case 'postfix':
      return { ...node, operand: groupOperand(fill(node.operand)) };
    case 'symbol':
      return node.subscript ? { ...node, subscript: groupOperand(fill(node.subscript)) } : node;
    case 'log':
      return { ...node, base: node.base && groupOperand(fill(node.base)), argument: fill(node.argument) };
    case 'root':
      return { ...mapChildren(node, fill), ...(node.index && isSlotEqualTo(node.index, values, 2) && { index: null }) };
    default:
      return mapChildren(node, fill);
  }
}
