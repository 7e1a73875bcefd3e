import {
  createEquivalentStep,
  createFraction,
  createRay,
  formatScaled,
  formatSum,
  formatValue,
  intersectIntervals,
  isInteger,
  isLessThan,
  reverseSymbol,
} from '../toolkit';

// An inequality is left (leftSymbol) ax + b (rightSymbol) right with Fraction values. Each move takes one and returns
// null if it does not apply, or the next inequality with the name and values of its sentence.

function createInequality({ left, middle, right, variable = 'x', ...options }) {
  const [a, b] = middle.map((coefficient) => createFraction(coefficient));
  return { left: createFraction(left), a, b, right: createFraction(right), variable, ...options };
}

function formatInequality({ left, leftSymbol, a, b, rightSymbol, right, variable, isConstantFirst }) {
  const terms = [formatScaled(a, variable), b];
  const middle = formatSum(isConstantFirst ? terms.reverse() : terms);
  return `${formatValue(left)} ${leftSymbol} ${middle} ${rightSymbol} ${formatValue(right)}`;
}

function moveConstant(inequality, makesMistake) {
  const { left, b, right, variable } = inequality;
  if (b.equals(0)) return null;
  const values = { constant: b.abs(), variable, context: b.gt(0) ? 'subtract' : 'add' };
  const change = makesMistake('threePart:mistakes.keepConstantSign', values) ? b : b.neg();
  const skipsLeft = makesMistake('threePart:mistakes.skipLeftConstant', values);
  return {
    next: { ...inequality, left: skipsLeft ? left : left.add(change), b: createFraction(0), right: right.add(change) },
    name: 'moveConstant',
    values,
  };
}

function removeCoefficient(inequality, makesMistake) {
  const { left, leftSymbol, a, rightSymbol, right, variable } = inequality;
  if (a.equals(1)) return null;
  const reverses = a.lt(0);
  const values = { coefficient: a, reciprocal: a.inverse(), variable };
  const context = isInteger(a) ? 'divide' : 'multiply';
  const skipsLeft =
    !reverses && !left.equals(0) && makesMistake('threePart:mistakes.skipLeftCoefficient', { ...values, context });
  const keepsBoth = reverses && makesMistake('threePart:mistakes.keepDirection', { ...values, context });
  const keepsLeft = reverses && makesMistake('threePart:mistakes.reverseOneSymbol', { ...values, context });
  return {
    next: {
      ...inequality,
      left: skipsLeft ? left : left.div(a),
      leftSymbol: reverses && !keepsBoth && !keepsLeft ? reverseSymbol(leftSymbol) : leftSymbol,
      a: createFraction(1),
      rightSymbol: reverses && !keepsBoth ? reverseSymbol(rightSymbol) : rightSymbol,
      right: right.div(a),
    },
    name: context,
    values: { ...values, context: reverses ? 'reverse' : undefined },
  };
}

function sortParts(inequality, makesMistake) {
  const { left, leftSymbol, rightSymbol, right } = inequality;
  if (isLessThan(leftSymbol) || isLessThan(rightSymbol)) return null;
  const symbols = [rightSymbol, leftSymbol].map(reverseSymbol);
  const swapsSymbols = leftSymbol !== rightSymbol && makesMistake('threePart:mistakes.swapStrictness');
  const [nextLeftSymbol, nextRightSymbol] = swapsSymbols ? symbols.reverse() : symbols;
  return {
    next: { ...inequality, left: right, leftSymbol: nextLeftSymbol, rightSymbol: nextRightSymbol, right: left },
    name: 'sortParts',
  };
}

/** Formats the inequality that solveThreePart starts from for definition. */
export function formatThreePart(definition) {
  return formatInequality(createInequality(definition));
}

/**
 * Solves left (leftSymbol) middle[0]x + middle[1] (rightSymbol) right. The caller shows that first line.
 * isConstantFirst writes 9 - 2x instead of -2x + 9. Returns steps and the solution as a list of intervals.
 */
export function solveThreePart(definition, makesMistake) {
  let inequality = createInequality(definition);
  const steps = [moveConstant, removeCoefficient, sortParts].flatMap((applyMove) => {
    const move = applyMove(inequality, makesMistake);
    if (!move) return [];
    inequality = move.next;
    return [createEquivalentStep(`threePart:steps.${move.name}`, formatInequality(inequality), move.values)];
  });
  const { left, leftSymbol, rightSymbol, right } = inequality;
  const intervals = intersectIntervals([createRay(reverseSymbol(leftSymbol), left)], [createRay(rightSymbol, right)]);
  return { steps, intervals };
}
