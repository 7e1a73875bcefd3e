import {
  createConclusionStep,
  createEquivalentStep,
  createPremiseStep,
  createPrompt,
  formatMath,
  limitToFirstUse,
} from '../../toolkit';

// A function is the list of operations [type, operand] that it applies to its input, in order.

const INVERSE_NAME = 'f^(-1)(x)';

const OPERATIONS = {
  add: { inverse: 'subtract', format: (math, operand) => formatMath`${math} + ${operand}` },
  subtract: { inverse: 'add', format: (math, operand) => formatMath`${math} - ${operand}` },
  subtractFrom: { inverse: 'subtractFrom', format: (math, operand) => formatMath`${operand} - ${math}` },
  multiply: { inverse: 'divide', format: (math, operand) => formatMath`${operand}${math}` },
  divide: { inverse: 'multiply', format: (math, operand) => formatMath`${math}/${operand}` },
  cube: { inverse: 'cubeRoot', format: (math) => formatMath`${math}^3` },
  cubeRoot: { inverse: 'cube', format: (math) => formatMath`cbrt(${math})` },
};

const applyOperation = (math, [type, operand]) => OPERATIONS[type].format(math, operand);
const formatOperations = (operations, variable = 'x') => operations.reduce(applyOperation, variable);
const isShift = ([type]) => type === 'add' || type === 'subtract';
const drawShift = (random, max = 9) => [random.drawMember(['add', 'subtract']), random.drawInteger(2, max)];

/** Returns the operation that the learner applies to both sides to undo the given one. */
function chooseUndoing(operation, makesMistake) {
  const [type, operand] = operation;
  const values = { operand, context: type };
  if (type === 'subtractFrom') return [makesMistake('loseNegativeSign', { operand }) ? 'subtract' : type, operand];
  if (type === 'cube' && makesMistake('divideByExponent')) return ['divide', 3];
  if (type === 'cubeRoot' && makesMistake('multiplyByIndex')) return ['multiply', 3];
  if (isShift(operation) && makesMistake('repeatShift', values)) return operation;
  if (['multiply', 'divide'].includes(type) && makesMistake('repeatScaling', values)) return operation;
  return [OPERATIONS[type].inverse, operand];
}

/** Solves x = f(y) for y by undoing operations from the last to the first. */
function isolateOutput(operations, makesMistake) {
  let inverse = 'x';
  const steps = [...operations].reverse().map((operation, index) => {
    inverse = applyOperation(inverse, chooseUndoing(operation, makesMistake));
    const remaining = formatOperations(operations.slice(0, operations.length - 1 - index), 'y');
    return createEquivalentStep('undo', `${inverse} = ${remaining}`, { operand: operation[1], context: operation[0] });
  });
  return { steps, inverse };
}

const swapLastTwo = (operations) => [...operations.slice(0, -2), ...operations.slice(-2).reverse()];

/** Whether the last two operations can be swapped without leaving uncombined constants, as in x + 9 - 6. */
function canSwapLastTwo(operations) {
  const swapped = swapLastTwo(operations);
  return (
    operations.length > 1 && !swapped.slice(1).some((operation, index) => isShift(operation) && isShift(swapped[index]))
  );
}

function formatReciprocal(operations) {
  const [type, operand] = operations[operations.length - 1];
  return type === 'divide'
    ? formatMath`${operand}/${formatOperations(operations.slice(0, -1))}`
    : formatMath`1/${formatOperations(operations)}`;
}

function createProblem(operations) {
  const operands = operations.map(([, operand]) => operand).filter(Boolean);
  // With a repeated number, a step would not show which operation it undoes.
  if (new Set(operands).size < operands.length) return null;
  const formula = formatOperations(operations);
  const createConclusion = (answer) => createConclusionStep('conclude', `${INVERSE_NAME} = ${answer}`);

  function solve(makesMistake) {
    const nameStep = createPremiseStep('nameOutput', `y = ${formula}`);
    const createShortcut = (answer) => ({ steps: [nameStep, createConclusion(answer)], answer });
    if (makesMistake('takeReciprocal')) return createShortcut(formatReciprocal(operations));
    if (makesMistake('negateFormula')) return createShortcut(formatMath`-${formula}`);

    const keepsOrder = canSwapLastTwo(operations) && makesMistake('keepOrder');
    const { steps, inverse } = isolateOutput(
      keepsOrder ? swapLastTwo(operations) : operations,
      limitToFirstUse(makesMistake),
    );
    const swapStep = createPremiseStep('swapVariables', `x = ${formatOperations(operations, 'y')}`);
    return { steps: [nameStep, swapStep, steps, createConclusion(inverse)], answer: inverse };
  }

  return { prompt: createPrompt('findInverse', `f(x) = ${formula}`), answerPrefix: INVERSE_NAME, solve };
}

/** Returns the statement that the function with operations has trueInverse, or else falseInverse, as its inverse. */
function createInverseStatement(operations, [trueInverse, falseInverse], isTrue) {
  const math = `f(x) = ${formatOperations(operations)}`;
  const claimed = isTrue ? trueInverse : falseInverse;
  return { math, values: { claimed, inverse: trueInverse }, claim: [math, `f(${claimed}) = x`] };
}

export default {
  variables: ['x'],
  keys: ['cbrt'],

  problems: [
    (random) =>
      createProblem([
        random.drawBoolean(0.7)
          ? drawShift(random, 20)
          : [random.drawMember(['multiply', 'divide']), random.drawInteger(2, 12)],
      ]),
    (random) => {
      const shift = random.drawBoolean(0.75) ? drawShift(random, 12) : ['subtractFrom', random.drawInteger(2, 12)];
      return createProblem([['multiply', random.drawInteger(2, 9)], shift]);
    },
    (random) => {
      const [factor, divisor] = random.shuffle([2, 3, 5, 7]);
      return createProblem([['multiply', factor], drawShift(random), ['divide', divisor]]);
    },
    (random) =>
      createProblem(
        random.drawBoolean()
          ? [['cube'], ['multiply', random.drawInteger(2, 7)], drawShift(random)]
          : [drawShift(random), ['cube'], drawShift(random)],
      ),
    // A factor of 3 would be confused with the index of the root beside it.
    (random) =>
      createProblem([drawShift(random), ['cubeRoot'], ['multiply', random.drawMember([2, 4, 5])], drawShift(random)]),
  ],

  statements: {
    notReciprocal(random, isTrue) {
      const factor = random.drawInteger(2, 9);
      return createInverseStatement([['multiply', factor]], [`x/${factor}`, `1/(${factor}x)`], isTrue);
    },
    notOpposite(random, isTrue) {
      const shift = random.drawInteger(2, 15);
      return createInverseStatement([['add', shift]], [`x - ${shift}`, `-x - ${shift}`], isTrue);
    },
    reverseOrder(random, isTrue) {
      const [factor, shift] = random.drawDistinct(2, 2, 9);
      const operations = [
        ['multiply', factor],
        ['add', shift],
      ];
      return createInverseStatement(operations, [`(x - ${shift})/${factor}`, `x/${factor} - ${shift}`], isTrue);
    },
    rootOfWhole(random, isTrue) {
      const shift = random.drawInteger(2, 9);
      return createInverseStatement(
        [['cube'], ['subtract', shift]],
        [`cbrt(x + ${shift})`, `cbrt(x) + ${shift}`],
        isTrue,
      );
    },
    ownInverse(random, isTrue) {
      const total = random.drawInteger(2, 15);
      return createInverseStatement([['subtractFrom', total]], [`${total} - x`, `${total} + x`], isTrue);
    },
    swapPoint(random, isTrue) {
      const [x, y] = random.drawDistinct(2, 2, 9);
      return { values: { x, y, claimed: isTrue ? `(${y}, ${x})` : `(${-x}, ${-y})` }, claim: [] };
    },
    cancelInverse(random, isTrue) {
      const input = random.drawInteger(2, 15);
      return { values: { input, claimed: isTrue ? input : 1 }, claim: [] };
    },
    oneToOne(random, isTrue) {
      const [shift, input] = random.drawDistinct(2, 2, 6);
      const math = formatMath`f(x) = x^${isTrue ? 3 : 2} + ${shift}`;
      return { math, values: { input }, claim: [math, `f(x) = f(${input}) <=> x = ${input}`] };
    },
  },

  concepts: ['meaning', 'reflection', 'domainAndRange', 'horizontalLine', 'verification', 'context'],
};
