import { createConclusionStep, createFactStep, createMessage, createPremiseStep, createPrompt } from '../../toolkit';
import { formatOperation, WORDINGS } from './phraseOperations';

const PART_NAMES = ['A', 'B'];

/** For each form, a value of x that suits number, and the result for it. */
const EXAMPLES = {
  sum: (number) => ({ input: 30, result: 30 + number }),
  difference: (number) => ({ input: 30, result: 30 - number }),
  reversedDifference: (number) => ({ input: 2, result: number - 2 }),
  product: (number) => ({ input: 10, result: 10 * number }),
  quotient: (number) => ({ input: 3 * number, result: 3 }),
};

/** Returns the operation that a learner reads from each wording. A mistake affects the first wording that allows it. */
function readOperations(wordings, makesMistake) {
  const offeredMistakes = new Set();
  return wordings.map(([name, number = WORDINGS[name].number]) => {
    const { form, mistakes } = WORDINGS[name];
    const meaning = createMessage(`meanings.${name}`, { number });
    const mistakeNames = Object.keys(mistakes).filter((mistakeName) => !offeredMistakes.has(mistakeName));
    mistakeNames.forEach((mistakeName) => offeredMistakes.add(mistakeName));
    const mistakeName = mistakeNames.find((candidate) => makesMistake(candidate, { meaning, number }));
    return { form: mistakes[mistakeName] ?? form, number, meaning };
  });
}

function translateOperation([wording], makesMistake) {
  const [operation] = readOperations([wording], makesMistake);
  const { input, result } = EXAMPLES[WORDINGS[wording[0]].form](operation.number);
  const example = `${formatOperation(operation, String(input))} = ${result}`;
  const answer = formatOperation(operation, 'x');
  return {
    steps: [
      createFactStep('tryNumber', example, { meaning: operation.meaning, input }),
      createConclusionStep('useVariable', answer, { input }),
    ],
    answer,
  };
}

/** Names each inner part with a letter, writes the outermost operation with that letter, and substitutes back. */
function translateNestedOperations(wordings, makesMistake) {
  const operations = readOperations(wordings, makesMistake);
  const innerOperations = operations.slice(0, -1);
  const outerOperation = operations[innerOperations.length];
  const operands = ['x', ...PART_NAMES];
  const partSteps = innerOperations.map((operation, index) => {
    const [operand, part] = operands.slice(index);
    const math = `${part} = ${formatOperation(operation, operand)}`;
    return createFactStep('namePart', math, { meaning: operation.meaning, operand, part });
  });

  const part = operands[innerOperations.length];
  const outline = formatOperation(outerOperation, part);
  const content = innerOperations.reduce((operand, operation) => formatOperation(operation, operand), 'x');
  const expression = formatOperation(outerOperation, content);
  const ungroupedExpression = outline.replace(part, content);
  const needsGrouping =
    ungroupedExpression !== expression && ['product', 'quotient', 'power'].includes(outerOperation.form);
  const answer = needsGrouping && makesMistake('omitParentheses', { content }) ? ungroupedExpression : expression;
  const context = innerOperations.length > 1 ? 'nested' : undefined;
  return {
    steps: [
      partSteps,
      createPremiseStep('applyToPart', outline, { meaning: outerOperation.meaning, part }),
      createConclusionStep(needsGrouping ? 'substituteGrouped' : 'substitute', answer, { part, context }),
    ],
    answer,
  };
}

/** wordings are [name in WORDINGS, number] pairs, from the innermost operation of the phrase to the outermost. */
function createProblem(promptName, values, ...wordings) {
  const translate = wordings.length === 1 ? translateOperation : translateNestedOperations;
  return { prompt: createPrompt(promptName, [], values), solve: (makesMistake) => translate(wordings, makesMistake) };
}

function drawSingleOperation(random, names) {
  const [name, amount] = [random.drawMember(names), random.drawInteger(4, 25)];
  return createProblem(name, { amount }, [name, amount]);
}

function drawTwoOperations(random) {
  const [amount, factor] = [random.drawInteger(4, 20), random.drawInteger(4, 9)];
  return random.drawMember([
    createProblem('lessThanTriple', { amount }, ['triple'], ['lessThan', amount]),
    createProblem('moreThanDouble', { amount }, ['double'], ['moreThan', amount]),
    createProblem('lessThanSquare', { amount }, ['square'], ['lessThan', amount]),
    createProblem('lessThanMultiple', { amount, factor }, ['times', factor], ['lessThan', amount]),
  ]);
}

function drawGroupedOperations(random) {
  const [amount, factor] = random.drawDistinct(2, 3, 12);
  return random.drawMember([
    createProblem('multipleOfSum', { amount, factor }, ['sumOf', amount], ['times', factor]),
    createProblem('doubleDifference', { amount }, ['differenceOf', amount], ['double']),
    createProblem('squareOfSum', { amount }, ['sumOf', amount], ['square']),
    createProblem('halfOfDifference', { amount }, ['differenceOf', amount], ['half']),
  ]);
}

function drawThreeOperations(random) {
  const [amount, factor, addend] = random.drawDistinct(3, 3, 12);
  return random.drawMember([
    createProblem('halfOfSum', { amount }, ['triple'], ['sumOf', amount], ['half']),
    createProblem('sumWithSquare', { factor }, ['square'], ['sumWithVariable'], ['times', factor]),
    createProblem('squareOfDifference', { amount }, ['double'], ['differenceOf', amount], ['square']),
    createProblem(
      'lessThanMultipleOfSum',
      { amount, factor, addend },
      ['sumOf', addend],
      ['times', factor],
      ['lessThan', amount],
    ),
  ]);
}

/** Returns the statement that a phrase is written as translation when isTrue, and else as flawedTranslation. */
function createPhraseStatement(isTrue, translation, flawedTranslation, values) {
  const expression = isTrue ? translation : flawedTranslation;
  return { values: { ...values, expression, translation }, claim: `${expression} = ${translation}` };
}

export default {
  variables: ['x'],

  problems: [
    (random) => drawSingleOperation(random, ['moreThan', 'decreasedBy', 'times']),
    (random) => drawSingleOperation(random, ['lessThan', 'subtractedFrom', 'quotientOf']),
    drawTwoOperations,
    drawGroupedOperations,
    drawThreeOperations,
  ],

  statements: {
    lessThan(random, isTrue) {
      const amount = random.drawInteger(2, 15);
      return createPhraseStatement(isTrue, `x - ${amount}`, `${amount} - x`, { amount });
    },
    multipleOfSum(random, isTrue) {
      const [factor, amount] = random.drawDistinct(2, 3, 9);
      return createPhraseStatement(isTrue, `${factor}(x + ${amount})`, `${factor}x + ${amount}`, { factor, amount });
    },
    doubleOrSquare(random, isTrue) {
      const amount = random.drawInteger(3, 15);
      return createPhraseStatement(isTrue, `2x + ${amount}`, `x^2 + ${amount}`, { amount });
    },
    quotientOrder(random, isTrue) {
      const amount = random.drawInteger(2, 15);
      return createPhraseStatement(isTrue, `${amount}/x`, `x/${amount}`, { amount });
    },
    squareOfSum(random, isTrue) {
      const amount = random.drawInteger(3, 9);
      return createPhraseStatement(isTrue, `(x + ${amount})^2`, `x^2 + ${amount}^2`, { amount });
    },
  },

  concepts: ['orderMatters', 'readParentheses', 'costOfSeveral', 'pastAge', 'phraseOrSentence'],
};
