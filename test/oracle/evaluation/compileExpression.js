import { printMath } from '../../../src/algebra/notation';
import { joinColumns } from '../arithmetic/matrices';
import {
  conjugate,
  countCombinations,
  createScalar,
  divide,
  EULER_NUMBER,
  getFactorial,
  getNaturalLogarithm,
  IMAGINARY_UNIT,
  INFINITY,
  isUndefined,
  isZero,
  ONE,
  raise,
  subtract,
  toInteger,
  UNDEFINED,
  ZERO,
} from '../arithmetic/numbers';
import {
  completeProgression,
  readRepeatingDecimal,
  sumEllipsisSeries,
  sumGeometricSeries,
} from '../arithmetic/progressions';
import {
  addValues,
  applyBars,
  areValuesEqual,
  divideValues,
  isMatrix,
  multiplyValues,
  negateValue,
  raiseValue,
} from '../arithmetic/values';
import { isEllipsis, memoizeByObject } from './nodes';

// A point maps variable names to scalars. Its isComplex property allows even roots of negative numbers.

const CONSTANTS = { i: IMAGINARY_UNIT, e: EULER_NUMBER, pi: createScalar(Math.PI), inf: INFINITY };
const SERIES_SAMPLE_COUNT = 5;
const MAX_SUMMATION_LENGTH = 1000;
const TWO = createScalar(2);
const TEN = createScalar(10);
const HUNDRED = createScalar(100);

const POSTFIX_OPERATIONS = { '!': getFactorial, '%': (value) => divide(value, HUNDRED), '°': (value) => value };
const ORDER_TESTS = {
  '<': (difference) => difference < 0,
  '<=': (difference) => difference <= 0,
  '>': (difference) => difference > 0,
  '>=': (difference) => difference >= 0,
};

function failCompilation(description) {
  throw new Error(`Cannot evaluate ${description} as a value; rewrite the step or handle it in reference.verifyStep`);
}

const compileConstant = (value) => () => value;

function compileOperation(operate, firstNode, secondNode) {
  const evaluateFirst = compileNode(firstNode);
  if (!secondNode) return (point) => operate(evaluateFirst(point));
  const evaluateSecond = compileNode(secondNode);
  return (point) => operate(evaluateFirst(point), evaluateSecond(point), point.isComplex);
}

function compileList(nodes) {
  const evaluators = nodes.map(compileNode);
  return (point) => evaluators.map((evaluate) => evaluate(point));
}

/** Folds the values of entries with combine. One entry may be an ellipsis that stands for a progression. */
function compileFold(entries, compileEntry, combine) {
  const ellipsisIndex = entries.findIndex(({ node }) => isEllipsis(node));
  const evaluators = entries.filter(({ node }) => !isEllipsis(node)).map(compileEntry);
  if (ellipsisIndex === -1) return evaluators.reduce((left, right) => (point) => combine(left(point), right(point)));
  return (point) => {
    const values = evaluators.map((evaluate) => evaluate(point));
    if (ellipsisIndex === values.length) return combine === addValues ? sumEllipsisSeries(values) : UNDEFINED;
    return (
      completeProgression(values.slice(0, ellipsisIndex), values.slice(ellipsisIndex))?.reduce(combine) ?? UNDEFINED
    );
  };
}

function compileTerm({ sign, node }) {
  if (sign === '±' || sign === '∓') failCompilation(`the sign ${sign}`);
  return sign === '-' ? compileOperation(negateValue, node) : compileNode(node);
}

function compileSummation([indexNode, ...operands]) {
  const [evaluateStart, evaluateEnd, evaluateTerm] = operands.map(compileNode);
  return (point) => {
    const start = toInteger(evaluateStart(point));
    const end = evaluateEnd(point);
    const length = end === INFINITY ? SERIES_SAMPLE_COUNT : toInteger(end) - start + 1;
    if (!(length >= 0 && length <= MAX_SUMMATION_LENGTH)) return UNDEFINED;
    const terms = Array.from({ length }, (_, offset) =>
      evaluateTerm({ ...point, [indexNode.name]: createScalar(start + offset) }),
    );
    return end === INFINITY ? sumGeometricSeries(terms) : terms.reduce(addValues, ZERO);
  };
}

function compilePiecewise(args) {
  const evaluators = args.map(compileNode);
  return (point) => {
    for (let index = 0; index < evaluators.length; index += 2) {
      if (index + 1 === evaluators.length || evaluators[index + 1](point)) return evaluators[index](point);
    }
    return UNDEFINED;
  };
}

/** Returns undefined where a side is undefined. */
function compareValues(left, operator, right) {
  if (isUndefined(left) || isUndefined(right)) return undefined;
  if (operator === '=') return areValuesEqual(left, right);
  if (operator === '≠') return !areValuesEqual(left, right);
  if (isMatrix(left) || isMatrix(right) || left.im !== 0 || right.im !== 0) return undefined;
  return ORDER_TESTS[operator](isZero(subtract(left, right)) ? 0 : left.re - right.re);
}

/** Three-valued logic: one operand equal to decisiveResult decides, and otherwise an undefined operand spreads. */
function compileConnective(operands, decisiveResult) {
  const tests = operands.map(compileNode);
  return (point) => {
    let result = !decisiveResult;
    for (const test of tests) {
      const operandResult = test(point);
      if (operandResult === decisiveResult) return decisiveResult;
      if (operandResult === undefined) result = undefined;
    }
    return result;
  };
}

function compileChain({ kind, operands, operators }) {
  if (kind === 'and' || kind === 'or') return compileConnective(operands, kind === 'or');
  if (kind !== 'relation') failCompilation(`a chain of ${operators[0]}`);
  const tests = operators.map((operator, index) =>
    compileOperation((left, right) => compareValues(left, operator, right), operands[index], operands[index + 1]),
  );
  return tests.reduce((first, second) => (point) => first(point) && second(point));
}

function compileLogarithm({ name, base, argument }) {
  if (name === 'ln') return compileOperation(getNaturalLogarithm, argument);
  const getLogarithm = (value, baseValue = TEN) => divide(getNaturalLogarithm(value), getNaturalLogarithm(baseValue));
  return compileOperation(getLogarithm, argument, base);
}

const CONSTRUCT_COMPILERS = {
  sum: compileSummation,
  piecewise: compilePiecewise,
  binom: ([n, k]) => compileOperation(countCombinations, n, k),
  det: ([matrix]) => compileOperation((value) => (isMatrix(value) ? applyBars(value) : UNDEFINED), matrix),
  overline: ([operand]) => compileOperation(conjugate, operand),
  augmented: ([left, right]) => (right ? compileOperation(joinColumns, left, right) : compileNode(left)),
  system: (operands) => compileConnective(operands, false),
};

const COMPILERS = {
  value: ({ value }) => compileConstant(value),
  number: ({ value, isRepeating }) =>
    compileConstant(isRepeating ? readRepeatingDecimal(value) : createScalar(Number(value))),
  constant: (node) => compileConstant(CONSTANTS[node.name] ?? failCompilation(`"${printMath(node)}"`)),
  symbol:
    ({ name }) =>
    (point) =>
      point[name] ?? failCompilation(`the unbound name ${name} (add it to bindings)`),
  sum: ({ terms }) => compileFold(terms, compileTerm, addValues),
  product: ({ factors }) => compileFold(factors, ({ node }) => compileNode(node), multiplyValues),
  fraction: ({ numerator, denominator }) => compileOperation(divideValues, numerator, denominator),
  power: ({ base, exponent }) => compileOperation(raiseValue, base, exponent),
  postfix: ({ operator, operand }) => compileOperation(POSTFIX_OPERATIONS[operator], operand),
  abs: ({ body }) => compileOperation(applyBars, body),
  root: ({ radicand, index }) =>
    compileOperation(
      (value, indexValue, isComplex) => raise(value, divide(ONE, indexValue), isComplex),
      radicand,
      index ?? { type: 'value', value: TWO },
    ),
  log: compileLogarithm,
  call: ({ invoke, args }) => compileOperation(invoke, ...args),
  construct: ({ name, args }) => CONSTRUCT_COMPILERS[name](args),
  matrix: ({ rows }) => {
    const evaluators = rows.map(compileList);
    return (point) => evaluators.map((evaluateRow) => evaluateRow(point));
  },
  chain: compileChain,
};

function compileNode(node) {
  return (COMPILERS[node.type] ?? failCompilation(`a ${node.type}`))(node);
}

/** Compiles a resolved expression to (point) => value, or a normalized statement to (point) => boolean | undefined. */
export const compileExpression = memoizeByObject(compileNode);

export const evaluateNode = (node, point = {}) => compileExpression(node)(point);
