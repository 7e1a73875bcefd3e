import Fraction from 'fraction.js';

import { getLogarithmBase, getRootIndex } from '../nodes';
import { printMath, someNode } from '../notation';
import { EULER_NUMBER, getNaturalLogarithm, raiseToFraction } from './constants';
import { IMAGINARY_UNIT } from './polynomial';
import {
  addQuotients,
  divideQuotients,
  fromAtom,
  fromFraction,
  fromInteger,
  multiplyQuotients,
  negateQuotient,
  raiseQuotient,
  toFraction,
} from './quotient';

const MAX_FACTORIAL_OPERAND = 400n;
const RATIONAL_TYPES = ['number', 'symbol', 'sum', 'product', 'fraction'];
const CONSTANT_ATOMS = { i: IMAGINARY_UNIT, e: EULER_NUMBER, pi: '#pi' };
const REPEATING_DECIMAL_PATTERN = /^(\d+\.\d*?)(\d+?)\2+$/;

function convertNumber({ value, isRepeating }) {
  if (!isRepeating) return value.includes('.') ? fromFraction(new Fraction(value)) : fromInteger(BigInt(value));
  const match = REPEATING_DECIMAL_PATTERN.exec(value);
  return match && fromFraction(new Fraction(`${match[1]}(${match[2]})`));
}

function convertSum({ terms }, convert) {
  return terms
    .map(({ sign, node }) => (sign === '-' ? negateQuotient(convert(node)) : convert(node)))
    .reduce(addQuotients);
}

function convertPower({ base, exponent }, convert) {
  const rationalExponent = toRational(exponent);
  return rationalExponent && raiseToFraction(convert(base), rationalExponent);
}

function convertRoot(node, convert) {
  const index = toRational(getRootIndex(node));
  return index && index.n !== 0n ? raiseToFraction(convert(node.radicand), index.inverse()) : null;
}

function convertLogarithm(node, convert) {
  const logarithm = getNaturalLogarithm(convert(node.argument));
  return logarithm && divideQuotients(logarithm, getNaturalLogarithm(convert(getLogarithmBase(node))));
}

function convertPostfix({ operator, operand }, convert) {
  if (operator === '°') return convert(operand);
  if (operator === '%') return divideQuotients(convert(operand), fromInteger(100n));
  const count = toRational(operand);
  if (!count || count.d !== 1n || count.s < 0n || count.n > MAX_FACTORIAL_OPERAND) return null;
  let factorial = 1n;
  for (let factor = 2n; factor <= count.n; factor += 1n) factorial *= factor;
  return fromInteger(factorial);
}

function convertAbs({ body }) {
  const value = toRational(body);
  return value && fromFraction(value.abs());
}

const CONVERTERS = {
  number: convertNumber,
  symbol: (node) => fromAtom(printMath(node)),
  constant: ({ name }) => (name in CONSTANT_ATOMS ? fromAtom(CONSTANT_ATOMS[name]) : null),
  sum: convertSum,
  product: ({ factors }, convert) => factors.map(({ node }) => convert(node)).reduce(multiplyQuotients),
  fraction: ({ numerator, denominator }, convert) => divideQuotients(convert(numerator), convert(denominator)),
  power: convertPower,
  root: convertRoot,
  log: convertLogarithm,
  postfix: convertPostfix,
  abs: convertAbs,
};

/** Trees are immutable, and the form rules ask about the same nodes many times. */
function memoizeByNode(compute) {
  const results = new WeakMap();
  return (node) => {
    let result = results.get(node);
    if (result === undefined) {
      result = compute(node);
      results.set(node, result);
    }
    return result;
  };
}

/**
 * Returns the expression node as a quotient of polynomials. Returns null if node is undefined, too large, or applies
 * a function such as a root to a variable.
 */
export const toExactValue = memoizeByNode((node) => CONVERTERS[node.type](node, toExactValue));

/** Returns the value of node as a Fraction, or null unless it is a rational constant. */
export const toRational = memoizeByNode((node) => toFraction(toExactValue(node)));

function isRationalFunction(tree) {
  const isFunction = (node) =>
    node.type === 'power' ? toRational(node.exponent)?.d !== 1n : !RATIONAL_TYPES.includes(node.type);
  return !someNode(tree, isFunction);
}

/** Like toExactValue, but each root, logarithm or other function is left unevaluated, as a variable of its own. */
export function toFormalValue(node) {
  if (isRationalFunction(node)) return toExactValue(node);
  if (['sum', 'product', 'fraction'].includes(node.type)) return CONVERTERS[node.type](node, toFormalValue);
  const exponent = node.type === 'power' && toRational(node.exponent);
  if (exponent && exponent.d === 1n) return raiseQuotient(toFormalValue(node.base), exponent.valueOf());
  return fromAtom(JSON.stringify(node));
}
