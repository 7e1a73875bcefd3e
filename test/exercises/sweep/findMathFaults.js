import { checkAnswer } from '../../../src/algebra';
import { getSubtopic } from '../../../src/content';
import { createRandom } from '../../../src/exercises/random';
import { isTrueClaim, isValidStep, matchesReference } from '../../oracle';
import { getSolver } from '../solvers';

const OPTION_COUNT = 4;
const MIN_CARD_COUNT = 3;
const MAX_ORDER_CARD_COUNT = 6;
const MAX_ERROR_CARD_COUNT = 8;
const CHAINED_RELATIONS = ['equalValue', 'sameSolutions', 'implication'];

const random = createRandom(1).drawFloat;

/** Returns the item as a problem of its subtopic's answer kind, and what the independent solver makes of its prompt. */
function solvePrompt(item) {
  const subtopic = getSubtopic(item.subtopicId);
  const { text, math } = item.prompt;
  const promptName = text.key.split('.').pop();
  return {
    problem: { ...item, answerKind: subtopic.answerKind, requiredForm: subtopic.requiredForm },
    reference: getSolver(subtopic)({ promptName, math, values: text.values, figure: item.figure }),
  };
}

function* findStepFaults({ problem, reference }) {
  const { steps } = problem;
  if (steps.length < 2) yield 'the solution has fewer than 2 steps';
  for (const [index, step] of steps.entries()) {
    if (!isValidStep(steps, index, problem, reference))
      yield `step ${index + 1} (${step.relation}) is invalid: ${step.math}`;
  }
  const lastStep = steps.filter((step) => !step.isAside).pop();
  if (!isValidStep([{ ...lastStep, relation: 'conclusion' }], 0, problem, reference)) {
    yield `the last step does not state the answer: ${lastStep.math}`;
  }
}

function getResult(text, item) {
  return checkAnswer(text, item, { language: 'en', random }).result;
}

function* findCheckerFaults(item, distractors) {
  const result = getResult(item.expected, item);
  if (result !== 'correct') yield `checkAnswer gives ${result} for the expected answer ${item.expected}`;
  for (const [index, distractor] of distractors.entries()) {
    if (getResult(distractor, item) !== 'wrong') yield `checkAnswer does not mark the distractor ${distractor} wrong`;
    const twin = distractors
      .slice(0, index)
      .find((other) => getResult(other, { ...item, expected: distractor }) !== 'wrong');
    if (twin) yield `the options ${twin} and ${distractor} are equivalent`;
  }
  const copiedLine = item.prompt.math.find((line) => getResult(line, item) === 'correct');
  if (copiedLine) yield `copying the prompt line ${copiedLine} is marked correct`;
}

function* findPracticeFaults(item) {
  const { problem, reference } = solvePrompt(item);
  const answer = item.options[item.correctOptionIndex];
  const distractors = item.options.filter((_, index) => index !== item.correctOptionIndex);
  const isTyped = item.answerKind !== 'choice';

  if (new Set(item.options).size !== OPTION_COUNT) yield `there are not ${OPTION_COUNT} distinct options`;
  if (item.expected !== (isTyped ? answer : item.correctOptionIndex)) yield 'expected is not the correct option';
  if (!matchesReference(answer, problem, reference)) yield `the answer ${answer} does not solve the prompt`;
  for (const wrongAnswer of new Set([...distractors, ...item.mistakes.map((mistake) => mistake.answer)])) {
    if (matchesReference(wrongAnswer, problem, reference)) yield `the wrong answer ${wrongAnswer} solves the prompt`;
  }
  if (isTyped) yield* findCheckerFaults(item, distractors);
  yield* findStepFaults({ problem, reference });
}

function* findOrderFaults(item) {
  const { cards, expected, steps } = item;
  if (cards.length < MIN_CARD_COUNT || cards.length > MAX_ORDER_CARD_COUNT) yield `there are ${cards.length} cards`;
  if (new Set(cards.map((card) => card.math)).size !== cards.length) yield 'two cards are the same';
  if (expected.every((cardIndex, index) => cardIndex === index)) yield 'the cards are already in order';

  let stepIndex = -1;
  for (const cardIndex of expected) {
    const previousIndex = stepIndex;
    stepIndex = steps.findIndex((step, index) => index > previousIndex && step.math === cards[cardIndex].math);
    if (stepIndex === -1) yield 'the expected order is not the order of the solution';
  }
  yield* findStepFaults(solvePrompt(item));
}

function* findErrorFaults(item) {
  const { cards, errorStepIndex, correction } = item;
  const { problem, reference } = solvePrompt(item);
  const context = `(${item.explanation.key}): ${cards.map((card) => card.math).join('  |  ')}`;
  if (cards.length < MIN_CARD_COUNT || cards.length > MAX_ERROR_CARD_COUNT) yield `there are ${cards.length} cards`;

  for (const [index, card] of cards.entries()) {
    // After the error, only a card that transforms the one before it can be judged.
    const isJudged = index <= errorStepIndex || CHAINED_RELATIONS.includes(card.relation);
    const hasAnchor =
      index <= errorStepIndex || cards.slice(errorStepIndex, index).some(({ relation }) => relation !== 'fact');
    if (!isJudged || !hasAnchor) continue;
    const isValid = isValidStep(cards, index, problem, reference);
    if (index === errorStepIndex && isValid) yield `the error card ${index} is valid ${context}`;
    if (index !== errorStepIndex && !isValid)
      yield `card ${index} is invalid but the error is card ${errorStepIndex} ${context}`;
  }
  if (!isValidStep([...cards.slice(0, errorStepIndex), correction], errorStepIndex, problem, reference)) {
    yield `the correction ${correction.math} is invalid ${context}`;
  }
}

function* findTrueFalseFaults({ claim, expected, prompt }) {
  if (claim.length > 0 && isTrueClaim(claim) !== expected) {
    yield `the claim of ${prompt.text.key} is not ${expected}: ${claim.join('; ')}`;
  }
}

function* findConceptFaults({ options, expected }) {
  if (!options[expected].key.endsWith('.correct')) yield 'expected is not the correct option';
}

const FAULT_FINDERS = {
  practice: findPracticeFaults,
  timed: findPracticeFaults,
  placement: findPracticeFaults,
  order: findOrderFaults,
  error: findErrorFaults,
  truefalse: findTrueFalseFaults,
  concept: findConceptFaults,
};

/** Returns a description of each mathematical fault in item, judged independently of its generator. */
export function findMathFaults(item) {
  return [...FAULT_FINDERS[item.mode](item)];
}
