import { toRational } from '../exact/toExactValue';
import { getLogarithmBase, getRootIndex, hasVariable, isDecimal } from '../nodes';
import { createNumber, printMath } from '../notation';
import {
  abs,
  add,
  createImaginaryUnit,
  divide,
  fromNumber,
  getFactorial,
  getLogarithm,
  multiply,
  negate,
  raiseComplex,
  raiseEven,
  raiseOdd,
  raiseReal,
  subtract,
  UNDEFINED,
} from './estimate';
import { createCompiler } from './mathjs';

const compileSource = createCompiler({
  add,
  subtract,
  multiply,
  divide,
  unaryMinus: negate,
  factorial: getFactorial,
  abs,
  ln: getLogarithm,
  raiseComplex,
  raiseEven,
  raiseOdd,
  raiseReal,
});

const REAL_CONSTANTS = { e: Math.E, pi: Math.PI };

/** Returns how far a decimal may be from the value that it was rounded or, from two digits on, truncated from. */
function getRoundingError({ value }) {
  const digitCount = value.length - value.indexOf('.') - 1;
  return (digitCount === 1 ? 0.5 : 0.99) * 10 ** -digitCount;
}

/** A coefficient such as 0.5 or 0.25 is far more likely to be exact than rounded. */
const mayBeRounded = (node, tree) => isDecimal(node) && !(node.value.endsWith('5') && hasVariable(tree));

function estimateNumber(node, isRounded) {
  if (!node.isRepeating) return fromNumber(Number(node.value), isRounded ? getRoundingError(node) : 0);
  const value = toRational(node);
  return value ? fromNumber(value.valueOf()) : UNDEFINED;
}

/** An even root of a negative constant is imaginary, but an even root of a variable has only its real domain. */
function choosePowerFunction(base, exponent) {
  const rationalExponent = toRational(exponent);
  if (!rationalExponent) return 'raiseReal';
  if (rationalExponent.d % 2n === 0n) return hasVariable(base) ? 'raiseReal' : 'raiseComplex';
  return rationalExponent.n % 2n === 0n ? 'raiseEven' : 'raiseOdd';
}

/** Prints tree for mathjs with explicit operators. Each leaf is printed as the name that bindLeaf returns. */
function printSource(tree, bindLeaf) {
  const print = (node) => printSource(node, bindLeaf);
  const printPower = (base, exponent) => `${choosePowerFunction(base, exponent)}(${print(base)},${print(exponent)})`;
  switch (tree.type) {
    case 'sum':
      return `(${tree.terms
        .map(({ sign, node }) => sign + print(node))
        .join('')
        .replace(/^\+/, '')})`;
    case 'product':
      return `(${tree.factors.map(({ node }) => print(node)).join('*')})`;
    case 'fraction':
      return `(${print(tree.numerator)}/${print(tree.denominator)})`;
    case 'power':
      return printPower(tree.base, tree.exponent);
    case 'root':
      return printPower(tree.radicand, {
        type: 'fraction',
        numerator: createNumber(1),
        denominator: getRootIndex(tree),
      });
    case 'log':
      return `(ln(${print(tree.argument)})/ln(${print(getLogarithmBase(tree))}))`;
    case 'abs':
      return `abs(${print(tree.body)})`;
    case 'postfix':
      if (tree.operator === '!') return `factorial(${print(tree.operand)})`;
      return `(${print(tree.operand)}/${print(createNumber(tree.operator === '%' ? 100 : 1))})`;
    default:
      return bindLeaf(tree);
  }
}

/**
 * Returns evaluate(point), which estimates the expression tree at a point { variable name: number }. mathjs receives
 * only generated names and operators, never the learner's text. With areDecimalsRounded, the last digit of each
 * decimal counts as uncertain.
 */
export function compileExpression(tree, areDecimalsRounded = false) {
  const scope = new Map();
  const variableLeaves = [];
  const bindLeaf = (leaf) => {
    const scopeName = `v${scope.size}`;
    if (leaf.type === 'symbol') {
      variableLeaves.push({ scopeName, name: printMath(leaf) });
      scope.set(scopeName, UNDEFINED);
    } else if (leaf.type === 'number') {
      scope.set(scopeName, estimateNumber(leaf, areDecimalsRounded && mayBeRounded(leaf, tree)));
    } else {
      scope.set(scopeName, leaf.name === 'i' ? createImaginaryUnit() : fromNumber(REAL_CONSTANTS[leaf.name]));
    }
    return scopeName;
  };
  const expression = compileSource(printSource(tree, bindLeaf));
  return (point = {}) => {
    variableLeaves.forEach(({ scopeName, name }) => scope.set(scopeName, fromNumber(point[name])));
    return expression.evaluate(scope);
  };
}
